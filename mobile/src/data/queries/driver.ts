import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { receiptsApi } from '@ambufleet/core/api/receipts';
import { DAY, istDay, MINUTE } from '@ambufleet/core/time';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useContext } from 'react';
import { useSelector } from 'react-redux';
import { PageContext } from '../../navigation/pageContext';
import { serverNow, toServerTime, useNow } from '../../platform/clock';
import { reportError } from '../../platform/crashReports';
import { WORKS_WHEN_LOCKED } from '../../platform/location';
import { api } from '../api';
import type { TripStep } from '../offline/actions';
import { device } from '../offline/device';
import { selectUnsentCash, type DeviceState } from '../offline/slices';
import { createSyncEngine, type SyncEngine } from '../offline/syncEngine';
import { useProfile } from '../session/useProfile';
import { FAST_POLL, POLL, READS, useAll, useRead } from './hooks';

const syncEngines = new Map<string, SyncEngine>();

export const useDevice = useSelector.withTypes<DeviceState>();

/** One for each user, even across sign-ins, so that no action is ever in flight twice. */
export function syncEngineOf(userId: string): SyncEngine {
  const clocks = { now: serverNow, uptime: () => performance.now() };
  const syncEngine =
    syncEngines.get(userId) ?? createSyncEngine({ device, api, userId, newKey: randomUUID, ...clocks });
  syncEngines.set(userId, syncEngine);
  return syncEngine;
}

export function useSyncEngine(): SyncEngine {
  return syncEngineOf(useProfile().user.id);
}

/** The state of the exchange with the server. What it reads lands in the device's store. One caller polls. */
export function useSync({ poll = false } = {}) {
  const syncEngine = useSyncEngine();
  const updatedAt = useDevice(({ snapshot }) => snapshot.updatedAt);
  const { error, refetch } = useQuery({
    queryKey: [READS, 'driver'],
    queryFn: () => syncEngine.sync().then(() => null),
    // Without data, react-query would clear the error at each try, and the offline notice would blink.
    initialData: null,
    initialDataUpdatedAt: 0,
    retry: false,
    refetchInterval: poll && FAST_POLL,
    // Behind another app, a phone's reports say when there is something to read.
    refetchIntervalInBackground: !WORKS_WHEN_LOCKED,
  });
  if (updatedAt === null) return { data: undefined, error, refetch, dataUpdatedAt: 0 };
  return { data: true, error, refetch, dataUpdatedAt: updatedAt - toServerTime(0) };
}

/** The server's last figure, with the cash that is still queued. Undefined until it has first been read. */
export function useCashInHand() {
  const syncEngine = useSyncEngine();
  useQuery({
    queryKey: [READS, 'cash'],
    queryFn: () => syncEngine.readCash().then(() => null),
    subscribed: useContext(PageContext).focused,
    retry: false,
    refetchInterval: POLL,
  });
  const cash = useDevice(({ snapshot }) => snapshot.cash);
  const unsent = useDevice(selectUnsentCash);
  return cash && { ...cash, inHand: cash.inHand + unsent, unsent };
}

/** Never rejects: a step that could not be saved is still queued, and a second try would record it twice. */
export function useRecordStep(): (trip: Booking, step: TripStep) => Promise<void> {
  const syncEngine = useSyncEngine();
  return async (trip, step) => {
    await syncEngine.record(trip, step).catch((error: unknown) => reportError(error, 'queue'));
    // If this fails, the poll tries again and shows why.
    void Promise.allSettled([syncEngine.sync()]);
  };
}

/** Since yesterday began, so that a night shift keeps its receipts past midnight. */
export function useRecentlyCompleted() {
  const completedFrom = istDay(useNow(MINUTE) - DAY);
  return useAll(bookingsApi.list, { query: { status: ['completed'], completedFrom } }, { poll: MINUTE });
}

/** Read afresh each time that the trip's queued actions have all gone. */
export function useReceipt(id: string, allSent: boolean) {
  return useRead(receiptsApi.read, { params: { id } }, { enabled: allSent, staleTime: 0 });
}

export function readReceipt(id: string) {
  return api(receiptsApi.read, { params: { id } });
}
