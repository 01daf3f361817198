import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { color } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** The background under a finger or a pointer. */
  activeColor?: string;
}

/** Whatever can be tapped: a button by default, and it shows that it was pressed. */
export function Touchable({ style, activeColor = color.fill, disabled, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed, hovered }) => [
        style,
        (pressed || hovered) && !disabled && { backgroundColor: activeColor },
        pressed && { opacity: 0.85 },
        disabled && { opacity: 0.5 },
      ]}
      {...rest}
    />
  );
}
