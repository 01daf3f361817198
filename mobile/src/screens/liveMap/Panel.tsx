import X from 'lucide-react-native/icons/x';
import { createContext, useContext, type ComponentType, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, corner, gap, lift } from '../../theme';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useShortcut } from '../../ui/useShortcut';

const PANEL_WIDTH = 400;
/** How much of the map's left side the panel covers. */
export const PANEL_REACH = PANEL_WIDTH + gap.md;

/** Inside the sheet, scrolling has to share its gestures with dragging. */
export const PanelScroller = createContext<ComponentType<ScrollViewProps> | undefined>(undefined);

export function SidePanel({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="region"
      aria-label="Fleet"
      style={[styles.side, { top: gap.md + insets.top, bottom: gap.md + insets.bottom }]}
    >
      {children}
    </View>
  );
}

interface DetailPageProps {
  title: string;
  subtitle?: string;
  symbol?: ReactNode;
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** Takes the list's place in the sheet or the panel. */
export function DetailPage({ title, subtitle, symbol, closeLabel, onClose, children }: DetailPageProps) {
  const Scroller = useContext(PanelScroller) ?? ScrollView;
  useShortcut('escape', onClose);
  return (
    <>
      <Row style={styles.header}>
        {symbol}
        <Column grow gap="none">
          <Text variant="section" numberOfLines={1}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        <IconButton icon={X} label={closeLabel} onPress={onClose} />
      </Row>
      <Scroller keyboardShouldPersistTaps="handled" tabIndex={0}>
        <Column gap="lg" style={styles.body}>
          {children}
        </Column>
      </Scroller>
    </>
  );
}

const styles = StyleSheet.create({
  side: {
    position: 'absolute',
    left: gap.md,
    width: PANEL_WIDTH,
    paddingTop: gap.lg,
    overflow: 'hidden',
    borderRadius: corner.sheet,
    backgroundColor: color.surface,
    ...lift,
  },
  header: { paddingHorizontal: gap.lg, paddingBottom: gap.md },
  body: { padding: gap.lg, paddingTop: 0 },
});
