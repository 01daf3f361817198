import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { color, gap, tones, type Tone } from '../theme';
import { IconDisc } from './IconDisc';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceRowProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  detail: string;
  trailing?: ReactNode;
  /** What Enter would take. */
  highlighted: boolean;
}

export function ChoiceRow({ icon, tone, title, detail, trailing, highlighted, ...rest }: ChoiceRowProps) {
  return (
    <Touchable style={[styles.row, highlighted && styles.highlighted]} {...rest}>
      <IconDisc icon={icon} tone={tone} diameter={32} />
      <Column grow gap="none">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {detail !== '' && (
          <Text variant="caption" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </Column>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    minHeight: 52,
    paddingVertical: 6,
    paddingLeft: 9,
    paddingRight: gap.md,
    borderLeftColor: 'transparent',
    borderLeftWidth: 3,
  },
  highlighted: { backgroundColor: color.fill, borderLeftColor: tones.blue.solid },
});
