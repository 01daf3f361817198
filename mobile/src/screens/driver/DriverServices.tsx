import type { Notification } from '@ambufleet/core/api/notifications';
import { isActive } from '@ambufleet/core/bookingStatus';
import { isIncoming } from '@ambufleet/core/nextStep';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { Platform, Vibration } from 'react-native';
import { device } from '../../data/offline/device';
import { noticeChanged, reviewEnded, selectTrips, type DeviceState } from '../../data/offline/slices';
import { isRecent, usePush } from '../../data/push/usePush';
import { describeMessage } from '../../data/push/wording';
import { useDevice, useSync } from '../../data/queries/driver';
import { toast } from '../../ui/toast';

const RING = [0, 700, 300, 700, 1500];

/** A browser refuses, with an error in the console, until the page has been touched. */
function mayVibrate(): boolean {
  return Platform.OS !== 'web' || navigator.userActivation?.hasBeenActive;
}

function hasIncomingTrip(state: DeviceState): boolean {
  return selectTrips(state).some(isIncoming);
}

/** Runs behind every screen of a driver: the queue, push, the ring and the wake lock. */
export function DriverServices({ userId }: { userId: string }) {
  const { refetch } = useSync({ poll: true });
  const incoming = useDevice(hasIncomingTrip);
  const working = useDevice(
    ({ snapshot }) => !!snapshot.duty?.onDuty || snapshot.trips.some(({ status }) => isActive(status)),
  );

  async function announce(message: Notification) {
    await refetch();
    if (message.kind !== 'assigned') {
      toast(describeMessage(message), { trouble: message.kind !== 'standby' && !message.money });
      if (!hasIncomingTrip(device.store.getState()) && mayVibrate()) Vibration.vibrate(RING);
    } else if (hasIncomingTrip(device.store.getState())) {
      toast(describeMessage(message));
    }
  }

  usePush(userId, (message) => {
    // Other news of money shows on its trip, and must not push out the dispatcher's last word.
    if (message.kind === 'payment_reviewed') device.store.dispatch(reviewEnded(message));
    else if (!message.money)
      device.store.dispatch(noticeChanged(message.kind === 'assigned' ? null : message));
    if (isRecent(message)) void announce(message);
  });

  useEffect(() => {
    if (!incoming || !mayVibrate()) return;
    Vibration.vibrate(RING, true);
    return () => Vibration.cancel();
  }, [incoming]);

  // Polled push cannot wake a locked phone. A browser may refuse the lock, and the app works without it.
  useEffect(() => {
    if (!working) return;
    const held = activateKeepAwakeAsync();
    void Promise.allSettled([held]);
    return () => void Promise.allSettled([held.then(() => deactivateKeepAwake())]);
  }, [working]);

  return null;
}
