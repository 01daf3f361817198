import { isActive } from '@ambufleet/core/bookingStatus';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { Platform, Vibration } from 'react-native';
import { device } from '../../offline/device';
import { noticeChanged, selectTrips } from '../../offline/slices';
import { isNews, usePush } from '../../push/usePush';
import { describeMessage } from '../../push/wording';
import { useDevice, useSync } from '../../queries/driver';
import { toast } from '../../ui/toast';
import { nextStep } from './nextStep';

const RING = [0, 700, 300, 700, 1500];

/** A browser refuses, with an error in the console, until the page has been touched. */
function mayVibrate(): boolean {
  return Platform.OS !== 'web' || navigator.userActivation?.hasBeenActive;
}

/** Runs behind every screen of a driver: the queue, push, the ring and the wake lock. */
export function DriverServices({ userId }: { userId: string }) {
  const { refetch } = useSync({ poll: true });
  const incoming = useDevice((state) => selectTrips(state).some((trip) => nextStep(trip).kind === 'accept'));
  const working = useDevice(
    ({ snapshot }) => !!snapshot.duty?.onDuty || snapshot.trips.some(({ status }) => isActive(status)),
  );

  usePush(userId, (message) => {
    device.store.dispatch(noticeChanged(message.kind === 'assigned' ? null : message));
    if (!isNews(message)) return;
    toast(describeMessage(message), { trouble: message.kind !== 'assigned' && message.kind !== 'standby' });
    if (!incoming && message.kind !== 'assigned' && mayVibrate()) Vibration.vibrate(RING);
    void refetch();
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
