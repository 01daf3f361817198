import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { Store } from '@reduxjs/toolkit';
import { createTransform, persistReducer, persistStore } from 'redux-persist';
import { createStore } from '../../platform/store';
import { isOpen } from './localTrip';
import { orderedStorage, type KeyValueStorage } from './orderedStorage';
import { deviceReducer, savingChanged, type DeviceState, type Snapshot } from './slices';

export interface DeviceStore {
  store: Store<DeviceState>;
  /** Resolves once the saved state is loaded. Dispatch nothing before. */
  loaded: Promise<void>;
  /** Resolves once the state as it stands is on disk. */
  save(): Promise<void>;
}

/** What a trip that an earlier release saved does not say. */
const SINCE_ADDED = {
  priority: 'routine',
  needs: [],
  lacks: [],
  dropAskedAt: null,
} satisfies Partial<Booking>;

const openTripsOnly = createTransform(
  (snapshot: Snapshot) => ({ ...snapshot, trips: snapshot.trips.filter(isOpen) }),
  (saved: Snapshot) => ({ ...saved, trips: saved.trips.map((trip) => ({ ...SINCE_ADDED, ...trip })) }),
  { whitelist: ['snapshot'] },
);

export function createDeviceStore(disk: KeyValueStorage, base: Store = createStore()): DeviceStore {
  const storage = orderedStorage(disk);
  const store: Store<DeviceState> = base;
  base.replaceReducer(
    // One key, so that an action leaves the queue in the same write that brings its effect on the trip.
    persistReducer<DeviceState>(
      {
        key: 'device',
        storage,
        whitelist: ['outbox', 'snapshot'],
        transforms: [openTripsOnly],
        // With a timeout, a slow disk is taken for an empty one and overwritten.
        timeout: 0,
      },
      deviceReducer,
    ),
  );
  const persistor = persistStore(store);

  return {
    store,
    loaded: new Promise((resolve) => {
      persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
    }),
    async save() {
      await persistor.flush();
      const [write] = await Promise.allSettled([storage.written()]);
      store.dispatch(savingChanged({ failing: write.status === 'rejected' }));
      if (write.status === 'rejected') throw write.reason;
    },
  };
}
