import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import type { ApiClient } from '@ambufleet/core/api/client';
import { MAX_PAGE_SIZE } from '@ambufleet/core/api/fields';
import { shiftsApi } from '@ambufleet/core/api/shifts';
import { tripsApi } from '@ambufleet/core/api/trips';
import { ACTIVE_STATUSES } from '@ambufleet/core/bookingStatus';
import { SECOND, toIso } from '@ambufleet/core/time';
import type { UnknownAction } from '@reduxjs/toolkit';
import { deliver, distrustingPortals, isFinalRefusal, type TripStep } from './actions';
import type { DeviceStore } from './deviceStore';
import { delivered, dutyRead, recorded, refused, selectUnsent, tripRead, tripsRead } from './slices';

/** Carries one driver's actions to the server, and their trips back. */
export interface Courier {
  /** Queues a step, which shows at once. Resolves when it is on disk; `sync` sends it. */
  record(trip: Booking, step: TripStep): Promise<void>;
  /** Sends what is queued, then reads the trips. Rejects if the server could not be reached. */
  sync(): Promise<void>;
  /** Never queued. What is queued goes first, since Arrived must precede it. */
  verifyCode(trip: Booking, code: string): Promise<void>;
  setDuty(onDuty: boolean): Promise<void>;
}

interface CourierParts {
  device: DeviceStore;
  api: ApiClient;
  userId: string;
  newKey: () => string;
  /** The server's time, as well as this device knows it. */
  now: () => number;
}

const READ = { timeout: 8 * SECOND };

export function createCourier({ device, userId, newKey, now, ...parts }: CourierParts): Courier {
  const api = distrustingPortals(parts.api);
  const { store } = device;
  const isSignedIn = () => store.getState().snapshot.userId === userId;
  const unsent = () => (isSignedIn() ? selectUnsent(store.getState()) : []);
  let turn: Promise<unknown> = Promise.resolve();
  let waitingSync: Promise<void> | null = null;

  /** One exchange at a time, so that a slow read cannot undo a later write. */
  function inTurn(exchange: () => Promise<void>): Promise<void> {
    const result = turn.then(exchange, exchange);
    turn = result;
    return result;
  }

  function keep(answer: UnknownAction): void {
    if (isSignedIn()) store.dispatch(answer);
  }

  async function sendQueued(): Promise<void> {
    for (let action = unsent()[0]; action; action = unsent()[0]) {
      await device.save();
      // Whoever signed in during the save must not send it under their own name.
      if (!isSignedIn()) return;
      try {
        const delivery = await deliver(api, action);
        store.dispatch(
          delivered(isSignedIn() ? { action, ...delivery } : { action, payment: delivery.payment }),
        );
      } catch (error) {
        if (!isFinalRefusal(error)) throw error;
        store.dispatch(refused({ action, message: error.message }));
      }
    }
  }

  async function readTrips(): Promise<void> {
    if (!isSignedIn()) return;
    const query = { status: [...ACTIVE_STATUSES, 'dropped' as const], limit: MAX_PAGE_SIZE };
    const [page, duty] = await Promise.all([
      api(bookingsApi.list, { ...READ, query }),
      api(shiftsApi.readDuty, READ),
    ]);
    keep(dutyRead(duty));
    keep(tripsRead({ trips: page.items, unsent: unsent(), at: now() }));
  }

  return {
    record({ id: bookingId, number: bookingNumber, assignmentId }, step) {
      const at = toIso(now());
      store.dispatch(recorded({ key: newKey(), userId, bookingId, bookingNumber, assignmentId, at, step }));
      return device.save();
    },

    // Calls share a sync that has yet to start, or they would pile up behind a network that hangs.
    sync: () =>
      (waitingSync ??= inTurn(async () => {
        waitingSync = null;
        // An action that cannot go yet stays counted on screen, and must not hide a new trip.
        await Promise.allSettled([sendQueued()]);
        await readTrips();
      })),

    verifyCode: ({ id, assignmentId }, code) =>
      inTurn(async () => {
        await sendQueued();
        const trip = await api(tripsApi.verifyCode, { params: { id }, body: { code, assignmentId } });
        keep(tripRead(trip));
      }),

    setDuty: (onDuty) =>
      inTurn(async () => {
        keep(dutyRead(await api(shiftsApi.setDuty, { body: { onDuty } })));
      }),
  };
}
