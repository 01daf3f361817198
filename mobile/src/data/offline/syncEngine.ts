import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { cashApi } from '@ambufleet/core/api/cash';
import { ApiError, type ApiClient } from '@ambufleet/core/api/client';
import { MAX_PAGE_SIZE } from '@ambufleet/core/api/fields';
import { serverApi } from '@ambufleet/core/api/server';
import { shiftsApi } from '@ambufleet/core/api/shifts';
import { tripsApi } from '@ambufleet/core/api/trips';
import { ACTIVE_STATUSES } from '@ambufleet/core/bookingStatus';
import { findStop, pinOf } from '@ambufleet/core/stopIdentity';
import { MINUTE, SECOND, toIso, toMillis } from '@ambufleet/core/time';
import type { UnknownAction } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { awaitsCode, deliver, distrustingPortals, isFinalRefusal, type TripStep } from './actions';
import type { DeviceStore } from './deviceStore';
import {
  cashRead,
  delivered,
  dutyRead,
  recorded,
  refused,
  selectUnsent,
  timeChecked,
  tripRead,
  tripsRead,
} from './slices';
import { earliestTime, needsTimeCheck, waitedAtLeast } from './stopwatch';

/** Carries one driver's actions to the server, and their trips back. */
export interface SyncEngine {
  /** Queues a step, which shows at once. Resolves when it is on disk; `sync` sends it. */
  record(trip: Booking, step: TripStep): Promise<void>;
  /** Sends what is queued, then reads the trips. Rejects if the server could not be reached. */
  sync(): Promise<void>;
  /** Never queued. What is queued goes first, since Arrived must precede it. Gives up after ten seconds. */
  verifyCode(trip: Booking, code: string): Promise<void>;
  setDuty(onDuty: boolean): Promise<void>;
  readCash(): Promise<void>;
}

interface SyncEngineParts {
  device: DeviceStore;
  api: ApiClient;
  userId: string;
  newKey: () => string;
  /** The server's time, as well as this device knows it. */
  now: () => number;
  /** Milliseconds on a clock that the user cannot set. */
  uptime: () => number;
}

const READ = { timeout: 8 * SECOND };
const CODE_PATIENCE = 10 * SECOND;

/** Names the stop as the driver saw it, since the desk may correct the list before the step is sent. */
function pinned({ stops }: Booking, step: TripStep): TripStep {
  if (step.kind !== 'arrive' && step.kind !== 'depart' && step.kind !== 'drop') return step;
  const stop = step.kind === 'drop' ? stops.at(-1) : stops[step.seq - 1];
  return { ...step, pin: stop && pinOf(stop) };
}

/** Rejects once the time is up, whatever `work` is waiting for, and aborts its signal. */
function within(patience: number, work: (signal: AbortSignal) => Promise<void>): Promise<void> {
  const limit = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ApiError(0, { code: 'offline', message: 'Cannot reach the server.' }));
      limit.abort();
    }, patience);
    void work(limit.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createSyncEngine({
  device,
  userId,
  newKey,
  now,
  uptime,
  ...parts
}: SyncEngineParts): SyncEngine {
  const api = distrustingPortals(parts.api);
  const { store } = device;
  const isSignedIn = () => store.getState().snapshot.userId === userId;
  const unsent = () => (isSignedIn() ? selectUnsent(store.getState()) : []);
  // One exchange at a time, so that a slow read cannot undo a later write.
  const exchanges = new Mutex();
  let waitingSync: Promise<void> | null = null;

  function keep(answer: UnknownAction): void {
    if (isSignedIn()) store.dispatch(answer);
  }

  async function sendQueued(): Promise<void> {
    // A trip that waits for its code keeps its own steps back, and no other trip's.
    const heldBack = new Set<string>();
    const next = () => unsent().find(({ bookingId }) => !heldBack.has(bookingId));
    for (let action = next(); action; action = next()) {
      await device.save();
      // Whoever signed in during the save must not send it under their own name.
      if (!isSignedIn()) return;
      try {
        const delivery = await deliver(api, action, uptime());
        store.dispatch(
          delivered(isSignedIn() ? { action, ...delivery } : { action, payment: delivery.payment }),
        );
      } catch (error) {
        if (!isFinalRefusal(error)) throw error;
        if (awaitsCode(error)) heldBack.add(action.bookingId);
        else store.dispatch(refused({ action, problem: error.problem }));
      }
    }
  }

  async function checkTime(): Promise<void> {
    if (!needsTimeCheck(store.getState().snapshot.timeCheck, uptime(), now())) return;
    const health = await api(serverApi.health, READ);
    keep(timeChecked({ serverTime: toMillis(health.now), uptime: uptime() }));
  }

  /** Left takes the stopwatch's reading with it. */
  function timed({ id, assignmentId }: Booking, step: TripStep): TripStep {
    const { outbox, snapshot } = store.getState();
    const onServer = snapshot.trips.find((trip) => trip.id === id);
    if (step.kind !== 'depart' || !onServer) return step;
    const stop = findStop(onServer.stops, step, 'leftAt');
    const arrival = outbox.lastArrival;
    const isHere =
      arrival?.assignmentId === assignmentId &&
      arrival.step.kind === 'arrive' &&
      findStop(onServer.stops, arrival.step, 'leftAt') === stop;
    const readings = {
      uptime: uptime(),
      uptimeAtArrival: isHere ? arrival.uptime : undefined,
      check: snapshot.timeCheck,
    };
    return { ...step, waitedMs: waitedAtLeast(onServer, stop?.seq ?? step.seq, readings) };
  }

  async function readTrips(): Promise<void> {
    if (!isSignedIn()) return;
    const { updatedAt } = store.getState().snapshot;
    const query = {
      status: [...ACTIVE_STATUSES, 'dropped' as const, 'completed' as const],
      unfinished: true,
      // The desk may have settled or corrected a trip that the phone still shows.
      changedSince: updatedAt === null ? undefined : toIso(updatedAt - MINUTE),
      limit: MAX_PAGE_SIZE,
    };
    const [page, duty] = await Promise.all([
      api(bookingsApi.list, { ...READ, query }),
      api(shiftsApi.readDuty, READ),
      checkTime(),
    ]);
    keep(dutyRead(duty));
    // The next read asks for changes since this one, so the phone's own clock must have no say in it.
    const at = earliestTime(store.getState().snapshot.timeCheck, uptime());
    keep(tripsRead({ trips: page.items, unsent: unsent(), at }));
  }

  return {
    record(trip, step) {
      const { id: bookingId, number: bookingNumber, assignmentId } = trip;
      const at = toIso(Math.max(now(), earliestTime(store.getState().snapshot.timeCheck, uptime())));
      const action = { key: newKey(), userId, bookingId, bookingNumber, assignmentId, at, uptime: uptime() };
      store.dispatch(recorded({ ...action, step: timed(trip, pinned(trip, step)) }));
      return device.save();
    },

    // Calls share a sync that has yet to start, or they would pile up behind a network that hangs.
    sync: () =>
      (waitingSync ??= exchanges.runExclusive(async () => {
        waitingSync = null;
        // An action that cannot go yet stays counted on screen, and must not hide a new trip.
        await Promise.allSettled([sendQueued()]);
        await readTrips();
      })),

    verifyCode: ({ id, assignmentId }, code) =>
      within(CODE_PATIENCE, (signal) =>
        exchanges.runExclusive(async () => {
          await sendQueued();
          const trip = await api(tripsApi.verifyCode, {
            signal,
            params: { id },
            body: { code, assignmentId },
          });
          keep(tripRead(trip));
        }),
      ),

    readCash: () =>
      exchanges.runExclusive(async () => {
        keep(cashRead({ cash: await api(cashApi.own, READ), unsent: unsent() }));
      }),

    setDuty: (onDuty) =>
      exchanges.runExclusive(async () => {
        keep(dutyRead(await api(shiftsApi.setDuty, { body: { onDuty } })));
      }),
  };
}
