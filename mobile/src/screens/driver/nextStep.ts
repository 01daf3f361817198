import type { Booking, Stop } from '@ambufleet/core/api/bookingRecord';

export type NextStep =
  | { kind: 'accept' | 'arrive' | 'depart' | 'code' | 'drop'; stop: Stop }
  | { kind: 'awaitFare' | 'pay' | 'complete' };

/** A missed Arrived or Left never holds the driver back: a later milestone counts as passing that stop. */
function currentStop({ stops, status }: Booking): Stop | undefined {
  const boarding = stops.find(({ boards }) => boards)?.seq ?? 1;
  const reached = Math.max(
    status === 'picked_up' ? boarding + 1 : 1,
    ...stops.map(({ seq, arrivedAt, leftAt }) => (leftAt ? seq + 1 : arrivedAt ? seq : 1)),
  );
  const seq = Math.min(reached, status === 'dispatched' ? boarding : stops.length);
  return stops.find((stop) => stop.seq === seq);
}

export function nextStep(trip: Booking): NextStep {
  const stop = currentStop(trip);
  if (trip.status === 'dropped') return { kind: trip.balance === null ? 'awaitFare' : 'pay' };
  if (trip.status === 'completed' || !stop) return { kind: 'complete' };
  if (stop.kind === 'drop') return { kind: 'drop', stop };
  if (stop.arrivedAt) return { kind: stop.boards ? 'code' : 'depart', stop };
  const started = trip.acceptedAt ?? trip.pickedUpAt ?? trip.stops.find(({ arrivedAt }) => arrivedAt);
  return { kind: started ? 'arrive' : 'accept', stop };
}

export function isIncoming(trip: Booking): boolean {
  return nextStep(trip).kind === 'accept';
}

export function nameStop({ stops }: Booking, { kind, seq }: Stop): string {
  if (kind === 'drop') return 'Drop';
  return stops.length > 2 ? `Pickup ${seq} of ${stops.length - 1}` : 'Pickup';
}
