import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { color, corner, gap, size } from '../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Given, the chip is a checkbox; left out, a button. */
  selected?: boolean;
  icon?: LucideIcon;
}

export function Chip({ label, selected, icon: Icon, style, ...rest }: ChipProps) {
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      activeColor={selected ? color.nightRaised : color.line}
      style={[styles.chip, { backgroundColor: selected ? color.text : color.fill }, style]}
      {...rest}
    >
      {Icon && <Icon size={16} color={selected ? color.onDark : color.text} />}
      <Text variant="strong" tone={selected ? 'onDark' : 'plain'} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: size.target,
    maxWidth: '100%',
    minHeight: size.target,
    paddingHorizontal: gap.lg,
    borderRadius: corner.pill,
  },
});
