import type { Booking, Stop } from './api/bookingRecord';

/** Where an active trip is heading, or waiting. A missed Arrived or Left holds nothing up. */
export function nextStopOf({ stops, status }: Pick<Booking, 'stops' | 'status'>): Stop | null {
  const hasBoarded = status === 'picked_up';
  const passed = stops.findLastIndex((stop) => stop.leftAt !== null || (hasBoarded && stop.boards));
  const reached = stops.findLastIndex((stop) => stop.arrivedAt !== null);
  const furthest = hasBoarded
    ? stops.length - 1
    : Math.max(
        0,
        stops.findIndex((stop) => stop.boards),
      );
  return stops[Math.min(Math.max(passed + 1, reached), furthest)] ?? null;
}
