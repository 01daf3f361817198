import type { Alert } from '@ambufleet/core/api/alerts';
import { SECOND } from '@ambufleet/core/time';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AcknowledgeDialog } from '../../components/alerts/AcknowledgeDialog';
import { needsCall } from '../../components/alerts/guides';
import { useOpenAlerts } from '../../data/queries/alerts';
import { go, navigationRef } from '../../navigation/go';
import { playChime } from '../../platform/chime';
import { gap } from '../../theme';
import { useLayout } from '../../theme/useLayout';
import { OverDialogs, useIsDialogOpen } from '../../ui/overDialogs';
import { AlertBanner } from './AlertBanner';
import { arrivals } from './arrivals';
import { SosBanner } from './SosBanner';
import { soundOn, useAlarm } from './sound';

/** On a phone the banner covers the header, so it leaves by itself. The count on the menu stays. */
const PHONE_STAY = 15 * SECOND;

/** Sounds each new alert, and shows it over whatever screen is open until it is dismissed or acknowledged. */
export function AlertWatcher() {
  const open = useOpenAlerts().data;
  const [acknowledging, setAcknowledging] = useState<Alert | null>(null);
  const [sos, ...moreSos] =
    open?.items.filter(({ id, kind }) => kind === 'sos' && id !== acknowledging?.id) ?? [];
  useAlarm(sos !== undefined);
  const isCovered = useIsDialogOpen();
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

  // Once the driver has answered, or a vehicle has been sent, there is nobody left to chase.
  const [worst, ...others] =
    open?.items.filter(({ id, kind, clearedAt }) => unseen.includes(id) && !(needsCall(kind) && clearedAt)) ??
    [];
  const outage = worst?.kind === 'stale_position' && Boolean(open?.feedSilentSince);

  function view() {
    setUnseen([]);
    const only = !outage && others.length === 0 ? worst : undefined;
    if (only?.vehicleId) go('LiveMap', { vehicleId: only.vehicleId });
    else if (only?.bookingId) go('Booking', { id: only.bookingId });
    else go('Alerts');
  }

  const banner = sos ? (
    <SosBanner
      alert={sos}
      others={moreSos.length}
      onAcknowledge={isCovered ? undefined : () => setAcknowledging(sos)}
    />
  ) : (
    worst && (
      <AlertBanner
        alert={worst}
        others={others.length}
        outage={outage}
        onView={isCovered ? undefined : view}
        onDismiss={() => setUnseen([])}
      />
    )
  );
  return (
    <>
      {banner && isCovered && <OverDialogs lane="alert">{banner}</OverDialogs>}
      {banner && !isCovered && <View style={[styles.lane, { top: insets.top + gap.md }]}>{banner}</View>}
      {acknowledging && <AcknowledgeDialog alert={acknowledging} onClose={() => setAcknowledging(null)} />}
    </>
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
});
