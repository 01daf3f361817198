import type { Booking, Stop } from '@ambufleet/core/api/bookingRecord';
import type { Point } from '@ambufleet/core/geo';
import { fitRoad, isPastThrough } from '@ambufleet/core/roadChoice';
import { MINUTE, toMillis } from '@ambufleet/core/time';

/** With no position, a waypoint is given only on setting out: later it might lead the vehicle back. */
const SETTING_OUT = 5 * MINUTE;

/** The road that the desk chose to this stop, with its waypoint while that is still ahead. */
export function roadAhead(
  { road, stops, routePolyline }: Pick<Booking, 'road' | 'stops' | 'routePolyline'>,
  stop: Stop,
  position: Point | null,
  now: number,
): { name: string | null; through?: Point } | null {
  const fit = fitRoad(road, stops);
  if (!fit || !routePolyline || stops[fit.leg + 1]?.seq !== stop.seq) return null;
  const isPast = position
    ? isPastThrough(fit.road, routePolyline, position)
    : now - toMillis(stops[fit.leg]?.leftAt ?? now) > SETTING_OUT;
  return { name: fit.road.name, through: isPast ? undefined : fit.road.through };
}
