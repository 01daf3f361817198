import type { Notification } from '@ambufleet/core/api/notifications';
import { isActive } from '@ambufleet/core/bookingStatus';
import { isIncoming } from '@ambufleet/core/nextStep';
import { toMillis } from '@ambufleet/core/time';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { isInFront } from '../../data/duty/announce';
import { beat, settle } from '../../data/duty/service';
import { useRingsWhenLocked } from '../../data/duty/sharing';
import { device } from '../../data/offline/device';
import { selectTrips, type DeviceState } from '../../data/offline/slices';
import { isRecent, usePush } from '../../data/push/usePush';
import { describeMessage } from '../../data/push/wording';
import { useDevice, useSync } from '../../data/queries/driver';
import { toServerTime } from '../../platform/clock';
import { prepareNotices, showNotice, withdrawNotice } from '../../platform/notices';
import { BEAT } from '../../platform/position';
import { useT } from '../../text/i18n';
import { toast } from '../../ui/toast';

function hasIncomingTrip(state: DeviceState): boolean {
  return selectTrips(state).some(isIncoming);
}

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** A closed app cannot begin to report by itself, so the phone tells the driver to open it. */
function useShiftReminder(): void {
  const t = useT();
  const start = useDevice(({ snapshot }) => snapshot.duty?.next?.start);
  useEffect(() => {
    const id = 'shift';
    const words = { title: t('ring.shiftBegun'), body: t('ring.openForTrips') };
    void prepareNotices(t('ring.channel')).then(() =>
      start ? showNotice({ id, ...words, at: toMillis(start) - toServerTime(0) }) : withdrawNotice(id),
    );
  }, [start, t]);
}

/** Runs behind every screen of a driver: the queue, push, the beat and the wake lock. */
export function DriverServices({ userId }: { userId: string }) {
  const { refetch } = useSync({ poll: true });
  const inFront = useSyncExternalStore(onAppStateChange, isInFront);
  const incoming = useDevice(hasIncomingTrip);
  const onTrip = useDevice((state) => selectTrips(state).some(({ status }) => isActive(status)));
  const onDuty = useDevice(({ snapshot }) => !!snapshot.duty?.onDuty);
  const ringsWhenLocked = useRingsWhenLocked();
  const stayAwake = inFront && (onTrip || (onDuty && !ringsWhenLocked));

  async function readAfter(message: Notification) {
    await refetch();
    if (message.kind === 'assigned' && isRecent(message) && hasIncomingTrip(device.store.getState()))
      toast(describeMessage(message));
  }

  usePush(userId, (message) => isInFront() && void readAfter(message));
  useShiftReminder();

  useEffect(() => void settle({ again: true }), [inFront]);
  useEffect(() => void settle(), [incoming, onTrip, onDuty]);
  useEffect(() => {
    const timer = setInterval(() => void beat(), BEAT);
    return () => clearInterval(timer);
  }, []);

  // A browser may refuse the lock, and lets it go whenever the page is hidden.
  useEffect(() => {
    if (!stayAwake) return;
    const held = activateKeepAwakeAsync();
    void Promise.allSettled([held]);
    return () => void Promise.allSettled([held.then(() => deactivateKeepAwake())]);
  }, [stayAwake]);

  return null;
}
