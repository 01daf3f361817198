import type { Booking, Stop } from './api/bookingRecord';
import { isOwing } from './balance';
import { hasDeclinedHandover, openHandover, unansweredSince } from './handover';
import { nextStopOf } from './nextStop';
import { awaitsDrop } from './stops';

export type NextStep =
  | { kind: 'arrive' | 'depart' | 'code' | 'drop'; stop: Stop }
  /** `stop` is null where the patient is aboard and the drop is still to be set. */
  | { kind: 'accept' | 'takeOver' | 'askDrop'; stop: Stop | null }
  | { kind: 'awaitFare' | 'pay' | 'complete' };

export function nextStep(trip: Booking): NextStep {
  const stop = nextStopOf(trip);
  if (trip.status === 'dropped') return { kind: trip.balance === null ? 'awaitFare' : 'pay' };
  if (trip.status === 'completed' || !(stop || awaitsDrop(trip.stops)))
    return { kind: isOwing(trip) ? 'pay' : 'complete' };
  if (unansweredSince(trip) || hasDeclinedHandover(trip)) return { kind: 'accept', stop };
  if (openHandover(trip)) return { kind: 'takeOver', stop };
  if (!stop) return { kind: 'askDrop', stop };
  if (stop.kind === 'drop') return { kind: 'drop', stop };
  if (stop.arrivedAt) return { kind: stop.boards ? 'code' : 'depart', stop };
  return { kind: 'arrive', stop };
}

export function isIncoming(trip: Booking): boolean {
  return nextStep(trip).kind === 'accept' && !hasDeclinedHandover(trip);
}
