import type { Organisation } from '@ambufleet/core/api/organisation';
import { dropOf, pickupsOf } from '@ambufleet/core/stops';
import { MINUTE, toMillis } from '@ambufleet/core/time';
import type { BookingRecord } from '../../../http/host';
import { drivingMinutes, estimateRoute } from '../../../maps/routing/estimate';

export type Pace = Pick<Organisation, 'citySpeedKmh' | 'pickupMinutes' | 'dropMinutes'>;
type Routed = Pick<BookingRecord, 'stops' | 'legs' | 'source' | 'routeKm' | 'onRoads'>;

/** Allowed for the drive of an emergency whose hospital is not yet known. */
const OPEN_DROP_MINUTES = 20;

function minutesByPins({ stops, legs }: Routed, citySpeedKmh: number): number {
  // A trip that was booked while routing was down has no legs.
  const known = legs.length > 0 ? legs : estimateRoute(stops, citySpeedKmh, '').legs;
  return known.reduce((sum, { minutes }) => sum + minutes, 0);
}

function roadMinutes(trip: Routed, citySpeedKmh: number): number {
  if (!dropOf(trip.stops)) return OPEN_DROP_MINUTES;
  const byPins = minutesByPins(trip, citySpeedKmh);
  if (trip.source !== 'manual') return byPins;
  // A typed distance is better than an estimate, but one shorter than the map's road only sets the fare.
  return Math.max(Math.ceil(drivingMinutes(trip.routeKm!, citySpeedKmh)), trip.onRoads ? byPins : 0);
}

/** From reaching the first pickup to being free at the drop. */
export function tripMinutes(trip: Routed, { citySpeedKmh, pickupMinutes, dropMinutes }: Pace): number {
  return roadMinutes(trip, citySpeedKmh) + pickupsOf(trip.stops).length * pickupMinutes + dropMinutes;
}

/** When an active trip should end. Its ETA, `etaEnd`, goes by the pins, and knows nothing of a longer typed distance. */
export function expectedEnd(
  trip: Routed & Pick<BookingRecord, 'scheduledAt' | 'pickedUpAt'>,
  etaEnd: number,
  pace: Pace,
  now: number,
): number {
  if (trip.source !== 'manual' || dropOf(trip.stops)?.arrivedAt) return etaEnd;
  if (roadMinutes(trip, pace.citySpeedKmh) <= minutesByPins(trip, pace.citySpeedKmh)) return etaEnd;
  const start = trip.pickedUpAt
    ? toMillis(trip.pickedUpAt) - pace.pickupMinutes * MINUTE
    : Math.max(toMillis(trip.scheduledAt), now);
  return Math.max(etaEnd, start + tripMinutes(trip, pace) * MINUTE);
}
