import { isActive } from '@ambufleet/core/bookingStatus';
import { MINUTE, toMillis } from '@ambufleet/core/time';
import { useQueryClient } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactNode } from 'react';
import { Platform, Vibration } from 'react-native';
import { Provider } from 'react-redux';
import { go } from '../../navigation/go';
import { device, deviceReady } from '../../offline/device';
import { noticeChanged, selectTrips } from '../../offline/slices';
import { usePush } from '../../push/usePush';
import { describeMessage } from '../../push/wording';
import { useDevice, useSync } from '../../queries/driver';
import { refreshReads } from '../../queries/hooks';
import { serverNow } from '../../session/clock';
import { useProfile } from '../../session/useProfile';
import { useSignal } from '../../signal';
import { toast } from '../../ui/toast';
import { nextStep } from './nextStep';

const RING = [0, 700, 300, 700, 1500];
/** A first sign-in is handed the whole of the last day, most of which is no longer news. */
const NEWS_FOR = 15 * MINUTE;

/** A browser refuses, with an error in the console, until the page has been touched. */
function mayVibrate(): boolean {
  return Platform.OS !== 'web' || navigator.userActivation?.hasBeenActive;
}

function isNews({ at }: { at: string }): boolean {
  return serverNow() - toMillis(at) < NEWS_FOR;
}

function DriverServices({ userId }: { userId: string }) {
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

/** Alerts are announced by the alert list, which knows which of them are still open. */
function DeskServices({ userId }: { userId: string }) {
  const client = useQueryClient();
  usePush(userId, (message) => {
    const { kind, bookingId: id } = message;
    if (kind !== 'declined' || !id || !isNews(message)) return;
    void refreshReads(client);
    toast(describeMessage(message), {
      trouble: true,
      action: { label: 'Open', onPress: () => go('Booking', { id }) },
    });
  });
  return null;
}

/** What runs behind every screen of a signed-in user: push, and a driver's queue. */
export function DeviceServices({ children }: { children: ReactNode }) {
  const { id, role } = useProfile().user;
  if (!useSignal(deviceReady)) return null;
  return (
    <Provider store={device.store}>
      {role === 'driver' && <DriverServices userId={id} />}
      {(role === 'admin' || role === 'dispatcher') && <DeskServices userId={id} />}
      {children}
    </Provider>
  );
}
