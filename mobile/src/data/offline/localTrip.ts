import type { Booking, Stop } from '@ambufleet/core/api/bookingRecord';
import type { Cost } from '@ambufleet/core/api/costs';
import { balanceOf, finalFareWith, isOwing } from '@ambufleet/core/balance';
import { fareLinesOf } from '@ambufleet/core/bookingLines';
import { isActive } from '@ambufleet/core/bookingStatus';
import { computeFare } from '@ambufleet/core/fare';
import { openHandover } from '@ambufleet/core/handover';
import { findStop } from '@ambufleet/core/stopIdentity';
import { countWaitingMinutes, hasLeftWithoutCode } from '@ambufleet/core/waiting';
import type { QueuedAction } from './actions';

/** The server holds a step's time to no earlier than the one before, and waiting is billed on those times. */
function notBeforeEarlierSteps(trip: Booking, at: string): string {
  const stopTimes = trip.stops.flatMap(({ arrivedAt, leftAt }) => [arrivedAt, leftAt]);
  const relayTimes = [trip.handover?.calledAt, trip.handover?.doneAt];
  return [trip.dispatchedAt, trip.acceptedAt, trip.pickedUpAt, ...relayTimes, ...stopTimes].reduce<string>(
    (latest, time) => (time && time > latest ? time : latest),
    at,
  );
}

function stamped(trip: Booking, seq: number, field: keyof Stop & `${string}At`, at: string): Booking {
  const stops = trip.stops.map((stop) => (stop.seq === seq ? { ...stop, [field]: stop[field] ?? at } : stop));
  return { ...trip, stops };
}

/** A driver who has left with the patient goes on as if picked up, while the server still waits for the code. */
export function carriedOn(trip: Booking): Booking {
  return hasLeftWithoutCode(trip) ? { ...trip, status: 'picked_up' } : trip;
}

function declined(trip: Booking, at: string): Booking {
  const handover = openHandover(trip);
  if (trip.pickedUpAt) return handover ? { ...trip, handover: { ...handover, declinedAt: at } } : trip;
  return isActive(trip.status) ? { ...trip, status: 'pending', driverId: null } : trip;
}

function arrived(trip: Booking, seq: number, at: string, farKm: number | undefined): Booking {
  // What the meter holds may be of an earlier crew's unfinished wait.
  const stops = trip.stops.map((stop) =>
    stop.seq === seq ? { ...stop, meter: { ...(stop.leftAt && stop.meter), farKm } } : stop,
  );
  return stamped({ ...trip, stops }, seq, 'arrivedAt', at);
}

function departed(trip: Booking, seq: number, at: string, waitedMs: number | undefined): Booking {
  const stops = trip.stops.map((stop) =>
    stop.seq === seq ? { ...stop, meter: { waitedMs, ...stop.meter } } : stop,
  );
  return carriedOn(stamped({ ...trip, stops }, seq, 'leftAt', at));
}

function withBalance(trip: Booking, least = -Infinity): Booking {
  const owed = balanceOf(trip);
  if (owed === null) return trip;
  const balance = Math.max(least, owed);
  return { ...trip, balance, status: balance <= 0 && trip.status === 'dropped' ? 'completed' : trip.status };
}

/** A trip that the first release saved on the phone lacks them. */
export function costsOf({ costs = [] }: Partial<Booking>): Cost[] {
  return costs;
}

/** `cost` takes the place of any with that id, which the server's copy has if only its answer was lost. */
function withCost(trip: Booking, id: string, cost?: Cost): Booking {
  const costs = costsOf(trip)
    .filter((other) => other.id !== id)
    .concat(cost ?? []);
  const changed = { ...trip, costs, fareFinal: finalFareWith(trip, costs) };
  return withBalance({ ...changed, fareLines: fareLinesOf(changed) });
}

function dropped(trip: Booking, at: string): Booking {
  const waitingMinutes = countWaitingMinutes(trip.stops, trip.scheduledAt);
  const atDrop: Booking = { ...trip, status: 'dropped', droppedAt: at, waitingMinutes };
  const priced = computeFare(atDrop, atDrop);
  return priced ? withBalance({ ...atDrop, fareFinal: priced.fare, fareLines: priced.lines }) : atDrop;
}

/** The trip as the server will have it once it takes the action. */
export function applyAction(trip: Booking, action: QueuedAction): Booking {
  if (action.bookingId !== trip.id || action.assignmentId !== trip.assignmentId) return trip;
  const { step } = action;
  const at = notBeforeEarlierSteps(trip, action.at);
  switch (step.kind) {
    case 'accept':
      return { ...trip, acceptedAt: trip.acceptedAt ?? at };
    case 'decline':
      return declined(trip, at);
    case 'takeOver':
      return { ...trip, handover: trip.handover && { ...trip.handover, doneAt: trip.handover.doneAt ?? at } };
    case 'askDrop':
      return { ...trip, dropAskedAt: at };
    case 'arrive': {
      const stop = findStop(trip.stops, step, 'arrivedAt');
      return stop && !stop.arrivedAt ? arrived(trip, stop.seq, at, step.farKm) : trip;
    }
    case 'depart': {
      const stop = findStop(trip.stops, step, 'leftAt');
      return stop ? departed(trip, stop.seq, at, step.waitedMs) : trip;
    }
    case 'drop':
      return trip.status === 'picked_up' ? dropped(trip, at) : trip;
    case 'pay': {
      const billed = step.method === 'billed' ? trip.billed + step.amount : trip.billed;
      // The server holds any excess for review, so it is not owed back.
      return withBalance({ ...trip, paid: trip.paid + step.amount, billed }, Math.min(0, trip.balance ?? 0));
    }
    case 'addCost':
      return withCost(trip, step.cost.id, { ...step.cost, addedBy: action.userId, at: action.at });
    case 'removeCost':
      return withCost(trip, step.costId);
    case 'sign':
    case 'complete':
      return trip;
  }
}

/** Dropped and not yet settled, or owing again since it completed. */
export function awaitsMoney(trip: Booking): boolean {
  return trip.status === 'dropped' || isOwing(trip);
}

export function isOpen(trip: Booking): boolean {
  return isActive(trip.status) || awaitsMoney(trip);
}
