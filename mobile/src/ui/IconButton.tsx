import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { color, corner, lift, size } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  filled: { ground: color.fill, active: color.line, ink: color.text },
  quiet: { ground: 'transparent', active: color.line, ink: color.muted },
  floating: { ground: color.surface, active: color.fill, ink: color.text },
  dark: { ground: color.nightRaised, active: color.muted, ink: color.onDark },
};

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  /** `floating` is for use over a map. */
  kind?: keyof typeof KINDS;
}

export function IconButton({ icon: Icon, label, kind = 'filled', style, ...rest }: IconButtonProps) {
  const { ground, active, ink } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      activeColor={active}
      style={[styles.round, { backgroundColor: ground }, kind === 'floating' && lift, style]}
      {...rest}
    >
      <Icon size={20} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
});
