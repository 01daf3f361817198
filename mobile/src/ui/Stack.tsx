import { View, type FlexAlignType, type ViewProps, type ViewStyle } from 'react-native';
import { gap as gaps } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof gaps | 'none';
  align?: FlexAlignType;
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

export function Column({ gap = 'md', align, justify, wrap, grow, style, ...rest }: StackProps) {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : gaps[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}

export function Row({ style, ...rest }: StackProps) {
  return <Column gap="sm" align="center" style={[{ flexDirection: 'row' }, style]} {...rest} />;
}
