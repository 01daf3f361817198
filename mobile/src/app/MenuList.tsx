import { Platform, StyleSheet, View } from 'react-native';
import { openMenuPage } from '../navigation/go';
import { color, corner, gap, size } from '../theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { MenuScreen } from './registry';

const LOOKS = {
  dark: {
    ink: color.mutedOnDark,
    currentInk: color.onDark,
    hover: color.nightRaised,
    current: color.nightActive,
  },
  light: { ink: color.text, currentInk: color.text, hover: color.fill, current: color.brandWash },
};

/** A mouse needs less room than a thumb, which lets an admin's whole rail fit a laptop's screen. */
const HAS_MOUSE = Platform.OS === 'web' && window.matchMedia('(pointer: fine)').matches;

interface MenuListProps {
  menu: MenuScreen[];
  current: string | undefined;
  look: keyof typeof LOOKS;
  onChosen?: () => void;
}

/** Menu entries under their groups' names, for the rail and the More sheet. */
export function MenuList({ menu, current, look, onChosen }: MenuListProps) {
  const inks = LOOKS[look];
  const grouped = menu.length > 6;
  return (
    <View>
      {menu.map(({ name, title, menu: { icon: Icon, label = title, group, Badge } }, index) => {
        const isCurrent = name === current;
        const ink = isCurrent ? inks.currentInk : inks.ink;
        return (
          <View key={name}>
            {grouped && index > 0 && group !== menu[index - 1]?.menu.group && (
              <Text variant="eyebrow" tone={look === 'dark' ? 'mutedOnDark' : 'muted'} style={styles.group}>
                {group}
              </Text>
            )}
            <Touchable
              role="link"
              aria-current={isCurrent ? 'page' : undefined}
              activeColor={isCurrent ? inks.current : inks.hover}
              style={[
                styles.entry,
                HAS_MOUSE && look === 'dark' && styles.tight,
                isCurrent && { backgroundColor: inks.current },
              ]}
              onPress={() => {
                onChosen?.();
                openMenuPage(name);
              }}
            >
              <Icon size={18} color={ink} />
              <Text variant="strong" style={{ flexGrow: 1, color: ink }}>
                {label}
              </Text>
              {Badge && <Badge />}
              {isCurrent && <View style={styles.dot} />}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: gap.md, paddingTop: gap.md, paddingBottom: gap.xs },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    minHeight: size.target,
    paddingHorizontal: gap.md,
    borderRadius: corner.small,
  },
  tight: { minHeight: 32 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: color.brand },
});
