import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openMenuPage } from '../navigation/go';
import { useT } from '../text/i18n';
import { color, corner, gap } from '../theme';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { MenuList } from './MenuList';
import type { MenuScreen } from './registry';

const MOST_TABS = 5;

interface TabProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  current: boolean;
  Badge?: ComponentType;
}

function Tab({ icon: Icon, label, current, Badge, ...rest }: TabProps) {
  const ink = current ? color.brandPressed : color.muted;
  return (
    <Touchable
      aria-current={current ? 'page' : undefined}
      activeColor="transparent"
      style={styles.tab}
      {...rest}
    >
      <View style={[styles.icon, current && styles.currentIcon]}>
        <Icon size={20} color={ink} />
      </View>
      <Text
        variant="strong"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={[styles.label, { color: ink }]}
      >
        {label}
      </Text>
      {Badge && (
        <View style={styles.badge}>
          <Badge />
        </View>
      )}
    </Touchable>
  );
}

export function TabBar({ menu, current }: { menu: MenuScreen[]; current: string | undefined }) {
  const t = useT();
  const [moreOpen, setMoreOpen] = useState(false);
  const { bottom } = useSafeAreaInsets();
  const tabs = menu.length > MOST_TABS ? menu.slice(0, MOST_TABS - 1) : menu;
  const rest = menu.slice(tabs.length);
  const closeMore = () => setMoreOpen(false);
  return (
    <View role="navigation" aria-label={t('common.menu')} style={[styles.bar, { paddingBottom: bottom }]}>
      {tabs.map(({ name, title, menu: { icon, label = title, Badge } }) => (
        <Tab
          key={name}
          role="link"
          icon={icon}
          label={label}
          Badge={Badge}
          current={name === current}
          onPress={() => openMenuPage(name)}
        />
      ))}
      {rest.length > 0 && (
        <Tab
          icon={Ellipsis}
          label="More"
          current={rest.some(({ name }) => name === current)}
          onPress={() => setMoreOpen(true)}
        />
      )}
      {moreOpen && (
        <Dialog title="More" onClose={closeMore}>
          <MenuList look="light" menu={rest} current={current} onChosen={closeMore} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: color.surface,
    borderTopColor: color.line,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  icon: { paddingHorizontal: gap.lg, paddingVertical: gap.xs, borderRadius: corner.pill },
  currentIcon: { backgroundColor: color.brandWash },
  label: { fontSize: 11, lineHeight: 16 },
  badge: { position: 'absolute', top: 2, left: '54%' },
});
