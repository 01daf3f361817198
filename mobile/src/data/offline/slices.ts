import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { CashInHand } from '@ambufleet/core/api/cash';
import type { Problem } from '@ambufleet/core/api/fields';
import type { Notification } from '@ambufleet/core/api/notifications';
import type { Duty } from '@ambufleet/core/api/shifts';
import { REVIEW_REASONS } from '@ambufleet/core/reviewReasons';
import { DAY, MINUTE, toMillis } from '@ambufleet/core/time';
import { hasLeftWithoutCode } from '@ambufleet/core/waiting';
import { combineReducers, createAction, createReducer, createSelector, original } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';
import { values } from '../../platform/store';
import type { Delivery, QueuedAction } from './actions';
import { applyAction, carriedOn, isOpen } from './localTrip';
import type { TimeCheck } from './stopwatch';

/** An action that did not take effect. `review`: the office holds the payment, and will settle it. */
export interface Setback {
  action: QueuedAction;
  outcome: 'refused' | 'review';
  message: string;
  /** The refusal, to be worded in the language of the day. The first release did not store it. */
  problem?: Problem;
}

interface Outbox {
  waiting: QueuedAction[];
  setbacks: Setback[];
  /** Kept after it is sent, since the wait is timed from it. */
  lastArrival?: QueuedAction;
}

/** What the server last said to one user. */
export interface Snapshot {
  userId: string | null;
  trips: Booking[];
  duty: Duty | null;
  cash?: CashInHand;
  /** On the server's clock, to the minute. Null until the first read. */
  updatedAt: number | null;
  timeCheck?: TimeCheck;
  /** Saved in one write with the notice that it brought, so that a restart neither misses nor repeats one. */
  pushCursor: string | null;
  notice: Notification | null;
  /** How the reviews of the driver's payments ended, until each is dismissed. */
  reviews?: Notification[];
}

export const recorded = createAction<QueuedAction>('outbox/recorded');
export const delivered = createAction<Delivery & { action: QueuedAction }>('outbox/delivered');
export const refused = createAction<{ action: QueuedAction; problem: Problem }>('outbox/refused');
export const setbackDismissed = createAction<string>('outbox/setbackDismissed');
export const setbackRetried = createAction<QueuedAction>('outbox/setbackRetried');
export const userChanged = createAction<string | null>('snapshot/userChanged');
export const tripsRead = createAction<{ trips: Booking[]; unsent: QueuedAction[]; at: number }>(
  'snapshot/tripsRead',
);
export const tripRead = createAction<Booking>('snapshot/tripRead');
export const timeChecked = createAction<TimeCheck>('snapshot/timeChecked');
export const dutyRead = createAction<Duty>('snapshot/dutyRead');
export const cashRead = createAction<{ cash: CashInHand; unsent: QueuedAction[] }>('snapshot/cashRead');
export const cursorMoved = createAction<string>('snapshot/cursorMoved');
export const noticeChanged = createAction<Notification | null>('snapshot/noticeChanged');
export const standbyEnded = createAction('snapshot/standbyEnded');
export const reviewEnded = createAction<Notification>('snapshot/reviewEnded');
export const reviewDismissed = createAction<string>('snapshot/reviewDismissed');
export const savingChanged = createAction<{ failing: boolean }>('saving/changed');

const outbox = createReducer<Outbox>({ waiting: [], setbacks: [] }, (on) => {
  const remove = (state: Outbox, key: string) => {
    state.waiting = state.waiting.filter((action) => action.key !== key);
    state.setbacks = state.setbacks.filter(({ action }) => action.key !== key);
  };
  on.addCase(recorded, (state, { payload }) => {
    state.waiting.push(payload);
    if (payload.step.kind === 'arrive') state.lastArrival = payload;
  })
    .addCase(delivered, (state, { payload: { action, payment } }) => {
      remove(state, action.key);
      if (!payment || action.step.kind !== 'pay') return;
      // The answer was lost, and the office has dealt with it since.
      if (payment.state === 'returned' || payment.state === 'duplicate') return;
      // The server applies what is owed, and holds the rest of a larger payment for review.
      const held = action.step.amount - (payment.state === 'applied' ? payment.amount : 0);
      if (held === 0) return;
      state.setbacks.push({
        action: { ...action, step: { ...action.step, amount: held } },
        outcome: 'review',
        message: `${payment.reviewReason ?? REVIEW_REASONS.excess}.`,
      });
    })
    .addCase(refused, (state, { payload }) => {
      remove(state, payload.action.key);
      state.setbacks.push({ ...payload, outcome: 'refused', message: payload.problem.message });
    })
    .addCase(reviewEnded, (state, { payload: { bookingId, money } }) => {
      let reviewed = money?.amount ?? 0;
      state.setbacks = state.setbacks.filter(({ outcome, action }) => {
        if (outcome !== 'review' || action.bookingId !== bookingId || action.step.kind !== 'pay') return true;
        const part = Math.min(reviewed, action.step.amount);
        reviewed -= part;
        action.step.amount -= part;
        return action.step.amount > 0;
      });
    })
    .addCase(setbackDismissed, (state, { payload }) => {
      state.setbacks = state.setbacks.filter(({ action }) => action.key !== payload);
    })
    .addCase(setbackRetried, (state, { payload }) => {
      remove(state, payload.key);
      state.waiting.push(payload);
    });
});

const BLANK: Snapshot = {
  userId: null,
  trips: [],
  duty: null,
  updatedAt: null,
  pushCursor: null,
  notice: null,
};

/** Such a trip is no longer in the server's list of open ones, but its receipt may still be on screen. */
function isJustCompleted(trip: Booking, now: number): boolean {
  return trip.status === 'completed' && !isOpen(trip) && now - toMillis(trip.droppedAt ?? now) < DAY;
}

function cashTakenIn({ step }: QueuedAction): number {
  return step.kind === 'pay' && step.method === 'cash' ? step.amount : 0;
}

function replaceTrip(state: Snapshot, trip: Booking): void {
  state.trips = state.trips.flatMap((held) =>
    held.id !== trip.id ? [held] : trip.driverId === state.userId ? [trip] : [],
  );
}

// Equal answers leave the state untouched, so that polling neither redraws the screen nor writes to disk.
const snapshot = createReducer(BLANK, (on) => {
  on.addCase(userChanged, (state, { payload: userId }) =>
    userId === state.userId ? state : { ...BLANK, userId },
  )
    .addCase(tripsRead, (state, { payload: { trips, unsent, at } }) => {
      const held = original(state)?.trips ?? [];
      // The server's copy may already count a payment whose answer was lost, so it waits until that is settled.
      const fresh = trips.filter(
        ({ id }) => unsent.find(({ bookingId }) => bookingId === id)?.step.kind !== 'pay',
      );
      const kept = held.filter(
        (trip) =>
          !fresh.some(({ id }) => id === trip.id) &&
          (unsent.some(({ bookingId }) => bookingId === trip.id) || isJustCompleted(trip, at)),
      );
      state.trips = replaceEqualDeep(held, [...fresh, ...kept]);
      state.updatedAt = at - (at % MINUTE);
    })
    .addCase(tripRead, (state, { payload }) => replaceTrip(state, payload))
    .addCase(delivered, (state, { payload: { action, trip, payment } }) => {
      if (trip) replaceTrip(state, trip);
      if (state.cash?.driverId === action.userId) state.cash.inHand += cashTakenIn(action);
      if (payment?.state !== 'applied') return;
      const taken: QueuedAction = { ...action, step: { ...payment, kind: 'pay' } };
      state.trips = state.trips.map((held) => applyAction(held, taken));
    })
    .addCase(timeChecked, (state, { payload }) => {
      state.timeCheck = payload;
    })
    .addCase(dutyRead, (state, { payload }) => {
      state.duty = replaceEqualDeep(original(state)?.duty, payload);
    })
    .addCase(cashRead, (state, { payload: { cash, unsent } }) => {
      // Cash at the head of its trip's queue may have arrived with its answer lost, and would count twice.
      const isInDoubt = (action: QueuedAction) =>
        cashTakenIn(action) > 0 && unsent.find(({ bookingId }) => bookingId === action.bookingId) === action;
      if (!unsent.some(isInDoubt)) state.cash = replaceEqualDeep(original(state)?.cash, cash);
    })
    .addCase(cursorMoved, (state, { payload }) => {
      state.pushCursor = payload;
    })
    .addCase(reviewEnded, (state, { payload }) => {
      (state.reviews ??= []).push(payload);
    })
    .addCase(reviewDismissed, (state, { payload }) => {
      state.reviews = state.reviews?.filter(({ id }) => id !== payload);
    })
    .addCase(standbyEnded, (state) => {
      if (state.notice?.kind === 'standby') state.notice = null;
    })
    .addCase(noticeChanged, (state, { payload }) => {
      state.notice = payload;
    });
});

const savingFails = createReducer(false, (on) =>
  on.addCase(savingChanged, (_, { payload }) => payload.failing),
);

export const deviceReducer = combineReducers({ outbox, snapshot, savingFails, values });
export type DeviceState = ReturnType<typeof deviceReducer>;

const selectUserId = (state: DeviceState) => state.snapshot.userId;

/** Another driver's actions stay on the phone, unseen and unsent, until that driver signs in again. */
export const selectUnsent = createSelector(
  [(state: DeviceState) => state.outbox.waiting, selectUserId],
  (waiting, userId) => waiting.filter((action) => action.userId === userId),
);

export const selectUnsentCash = createSelector([selectUnsent], (unsent) =>
  unsent.reduce((sum, action) => sum + cashTakenIn(action), 0),
);

export const selectSetbacks = createSelector(
  [(state: DeviceState) => state.outbox.setbacks, selectUserId],
  (setbacks, userId) => setbacks.filter(({ action }) => action.userId === userId),
);

/** The driver's trips, with what they have recorded since the server last answered. */
export const selectTrips = createSelector(
  [(state: DeviceState) => state.snapshot.trips, selectUnsent],
  (trips, unsent) =>
    trips
      .map((trip) => unsent.reduce(applyAction, carriedOn(trip)))
      .filter(({ driverId }) => driverId !== null),
);

/** Trips that the driver has carried on with, and whose code the server says nobody has entered. */
export const selectLackingCode = createSelector([(state: DeviceState) => state.snapshot.trips], (trips) =>
  trips.filter(hasLeftWithoutCode),
);
