import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProfile } from '../data/session/useProfile';
import { useT } from '../text/i18n';
import { color, gap, size } from '../theme';
import { Logo } from '../ui/Logo';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { MenuList } from './MenuList';
import type { MenuScreen } from './registry';

export function Rail({ menu, current }: { menu: MenuScreen[]; current: string | undefined }) {
  const t = useT();
  const { user, organisation } = useProfile();
  const insets = useSafeAreaInsets();
  const list = (account: boolean) => (
    <MenuList
      look="dark"
      current={current}
      menu={menu.filter((screen) => (screen.menu.group === 'Account') === account)}
    />
  );
  return (
    <View
      role="navigation"
      aria-label={t('common.menu')}
      style={[styles.rail, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Row gap="md" style={styles.brand}>
        <Logo />
        <Column grow gap="none">
          <Text variant="strong" tone="onDark" numberOfLines={2}>
            {organisation.name}
          </Text>
          <Text variant="caption" tone="mutedOnDark" numberOfLines={1}>
            {t(`role.${user.role}`)}
          </Text>
        </Column>
      </Row>
      <ScrollView contentContainerStyle={styles.entries}>{list(false)}</ScrollView>
      <View style={styles.account}>{list(true)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    width: size.rail,
    backgroundColor: color.night,
    borderRightColor: color.nightRaised,
    borderRightWidth: 1,
  },
  brand: { padding: 20 },
  entries: { paddingHorizontal: gap.md, paddingBottom: gap.md },
  account: {
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm,
    borderTopColor: color.nightRaised,
    borderTopWidth: 1,
  },
});
