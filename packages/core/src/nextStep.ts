import type { Booking, Stop } from './api/bookingRecord';
import { isOwing } from './balance';
import { openHandover, unansweredSince } from './handover';
import { nextStopOf } from './nextStop';

export type NextStep =
  | { kind: 'accept' | 'takeOver' | 'arrive' | 'depart' | 'code' | 'drop'; stop: Stop }
  | { kind: 'awaitFare' | 'pay' | 'complete' };

export function nextStep(trip: Booking): NextStep {
  const stop = nextStopOf(trip);
  if (trip.status === 'dropped') return { kind: trip.balance === null ? 'awaitFare' : 'pay' };
  if (trip.status === 'completed' || !stop) return { kind: isOwing(trip) ? 'pay' : 'complete' };
  if (unansweredSince(trip)) return { kind: 'accept', stop };
  if (openHandover(trip)) return { kind: 'takeOver', stop };
  if (stop.kind === 'drop') return { kind: 'drop', stop };
  if (stop.arrivedAt) return { kind: stop.boards ? 'code' : 'depart', stop };
  return { kind: 'arrive', stop };
}

export function isIncoming(trip: Booking): boolean {
  return nextStep(trip).kind === 'accept';
}
