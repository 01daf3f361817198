import { alertName } from '@ambufleet/core/api/alerts';
import { SECOND } from '@ambufleet/core/time';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SILENT_FEED } from '../../components/alerts/SilentFeedNotice';
import { useOpenAlerts, useOpenSos } from '../../data/queries/alerts';
import { go, navigationRef } from '../../navigation/go';
import { playChime } from '../../platform/chime';
import { dotted } from '../../text/format';
import { color, corner, gap, lift, size, tones } from '../../theme';
import { useLayout } from '../../theme/useLayout';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { arrivals } from './arrivals';
import { SosBanner } from './SosBanner';
import { soundOn } from './sound';

/** On a phone the banner covers the header, so it leaves by itself. The count on the menu stays. */
const PHONE_STAY = 15 * SECOND;

/** Sounds each new alert, and shows it over whatever screen is open until it is dismissed or acknowledged. */
export function AlertWatcher() {
  const open = useOpenAlerts().data;
  const sos = useOpenSos();
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  const previous = useRef(open);
  const [unseen, setUnseen] = useState<readonly string[]>([]);

  useEffect(() => {
    const arrived = previous.current && open ? arrivals(previous.current, open) : [];
    const ids = arrived.filter(({ kind }) => kind !== 'sos').map(({ id }) => id);
    previous.current = open;
    if (!open || ids.length === 0) return;
    if (soundOn.get()) void playChime();
    AccessibilityInfo.announceForAccessibility('New alert');
    if (navigationRef.getCurrentRoute()?.name === 'Alerts') return;
    setUnseen((before) => [...ids, ...before].slice(0, open.items.length));
  }, [open]);

  useEffect(() => {
    if (!isPhone || unseen.length === 0) return;
    const timer = setTimeout(() => setUnseen([]), PHONE_STAY);
    return () => clearTimeout(timer);
  }, [isPhone, unseen]);

  // Once the driver has answered there is nobody left to call.
  const [newest, ...others] =
    open?.items.filter(
      ({ id, kind, clearedAt }) => unseen.includes(id) && !(kind === 'unaccepted' && clearedAt),
    ) ?? [];
  const lane = [styles.lane, { top: insets.top + gap.md }];
  if (sos[0]) {
    return (
      <View style={lane}>
        <SosBanner alert={sos[0]} others={sos.length - 1} />
      </View>
    );
  }
  if (!newest) return null;
  const outage = newest.kind === 'stale_position' && open?.feedSilentSince;

  function view() {
    setUnseen([]);
    if (newest?.vehicleId && !outage && others.length === 0) go('LiveMap', { vehicleId: newest.vehicleId });
    else go('Alerts');
  }

  return (
    <View style={lane}>
      <Row role="alert" gap="none" style={styles.banner}>
        <Touchable activeColor={color.brandPressed} style={styles.body} onPress={view}>
          <TriangleAlert size={22} color={color.onDark} />
          <Column grow gap="none">
            <Text variant="strong" tone="onDark">
              {outage ? SILENT_FEED : `New alert: ${alertName(newest.kind, newest.vehicleType)}`}
            </Text>
            <Text variant="caption" tone="onDark">
              {outage
                ? 'No vehicle is reporting'
                : dotted(
                    newest.regNumber,
                    newest.bookingNumber,
                    others.length > 0 && `${others.length} more`,
                  )}
            </Text>
          </Column>
          <Text variant="strong" tone="onDark" style={styles.link}>
            View
          </Text>
        </Touchable>
        <Touchable
          aria-label="Dismiss the alert banner"
          activeColor={color.brandPressed}
          style={styles.dismiss}
          onPress={() => setUnseen([])}
        >
          <X size={20} color={color.onDark} />
        </Touchable>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: gap.md,
    right: gap.md,
    zIndex: 1,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: 420,
    maxWidth: '100%',
    paddingRight: gap.xs,
    borderRadius: corner.card,
    backgroundColor: tones.red.text,
    ...lift,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    padding: gap.md,
    borderRadius: corner.card,
  },
  link: { textDecorationLine: 'underline' },
  dismiss: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
});
