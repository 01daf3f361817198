import type { Organisation } from '@ambufleet/core/api/organisation';
import { dropOf, pickupsOf } from '@ambufleet/core/stops';
import { drivingMinutes, estimateRoute } from '../../maps/routing/estimate';
import type { Booked } from './bookings';

/** Allowed for the drive of an emergency whose hospital is not yet known. */
const OPEN_DROP_MINUTES = 20;

function roadMinutes({ stops, legs, source, routeKm, onRoads }: Booked, citySpeedKmh: number): number {
  if (!dropOf(stops)) return OPEN_DROP_MINUTES;
  // A trip that was booked while routing was down has no legs.
  const known = legs.length > 0 ? legs : estimateRoute(stops, citySpeedKmh, '').legs;
  const mapped = known.reduce((sum, { minutes }) => sum + minutes, 0);
  if (source !== 'manual') return mapped;
  // A typed distance is better than an estimate, but one shorter than the map's road only sets the fare.
  return Math.max(Math.ceil(drivingMinutes(routeKm!, citySpeedKmh)), onRoads ? mapped : 0);
}

/** From reaching the first pickup to being free at the drop. */
export function runMinutes(
  booking: Booked,
  { citySpeedKmh, pickupMinutes, dropMinutes }: Organisation,
): number {
  return roadMinutes(booking, citySpeedKmh) + pickupsOf(booking.stops).length * pickupMinutes + dropMinutes;
}
