import type { Booking, Handover, HandoverPlace, Stop } from './api/bookingRecord';
import { openHandover } from './handover';
import { awaitsDrop } from './stops';

/** Where an active trip is heading, or waiting. A missed Arrived or Left holds nothing up. Null while it awaits its drop. */
export function nextStopOf({ stops, status }: Pick<Booking, 'stops' | 'status'>): Stop | null {
  const hasBoarded = status === 'picked_up';
  const passed = stops.findLastIndex((stop) => stop.leftAt !== null || (hasBoarded && stop.boards));
  const reached = stops.findLastIndex((stop) => stop.arrivedAt !== null);
  const drop = awaitsDrop(stops) ? stops.length : stops.length - 1;
  const furthest = hasBoarded
    ? drop
    : Math.max(
        0,
        stops.findIndex((stop) => stop.boards),
      );
  return stops[Math.min(Math.max(passed + 1, reached), furthest)] ?? null;
}

/** Where the crew must drive now: to an open handover, whose place may be unknown, or else to the next stop. */
export function nextPlaceOf(
  trip: Pick<Booking, 'stops' | 'status'> & { handover: Handover | null },
): HandoverPlace | null {
  const handover = openHandover(trip);
  return handover ? handover.place : nextStopOf(trip);
}

/** Whether the vehicle may have set out for the drop, so that changing it turns it round. Left can be missed. */
export function isBoundForDrop({ stops, status }: Pick<Booking, 'stops' | 'status'>): boolean {
  if (awaitsDrop(stops)) return false;
  const [pickup, drop] = stops.slice(-2);
  return !!pickup?.leftAt || (status === 'picked_up' && !!(pickup?.arrivedAt ?? drop?.arrivedAt));
}
