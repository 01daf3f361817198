import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { color, corner, gap, size, tones } from '../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  primary: { ground: color.brand, active: color.brandPressed, ink: color.onDark, edge: 'transparent' },
  dark: { ground: color.text, active: color.nightRaised, ink: color.onDark, edge: 'transparent' },
  secondary: { ground: color.surface, active: color.fill, ink: color.text, edge: color.fieldLine },
  quiet: { ground: 'transparent', active: color.fill, ink: color.text, edge: 'transparent' },
  danger: { ground: color.surface, active: tones.red.wash, ink: tones.red.text, edge: color.fieldLine },
};

export interface ButtonProps extends Omit<TouchableProps, 'onPress' | 'children'> {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  /** `large` is a screen's one next step. */
  size?: 'small' | 'regular' | 'large';
  icon?: LucideIcon;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  size: scale = 'regular',
  icon: Icon,
  busy,
  style,
  ...rest
}: ButtonProps) {
  const { ground, active, ink, edge } = KINDS[kind];
  return (
    <Touchable
      aria-busy={busy}
      // A busy button stays enabled, so that it keeps the keyboard's focus.
      onPress={() => busy || onPress()}
      activeColor={active}
      style={[styles.button, styles[scale], { backgroundColor: ground, borderColor: edge }, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={ink} />
      ) : (
        Icon && <Icon size={18} color={ink} />
      )}
      <Text variant={scale === 'small' ? 'strong' : 'cardTitle'} align="center" style={{ color: ink }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.sm,
    maxWidth: '100%',
    borderRadius: corner.pill,
    borderWidth: 1,
  },
  small: { minHeight: size.target, paddingHorizontal: gap.lg },
  regular: { minHeight: size.control, paddingHorizontal: 20 },
  large: { minHeight: 60, paddingHorizontal: gap.xl },
});
