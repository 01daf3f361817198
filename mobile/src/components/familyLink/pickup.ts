import type { Booking, Stop } from '@ambufleet/core/api/bookingRecord';
import { isBeforePickup } from '@ambufleet/core/bookingStatus';
import { distanceKm, type Point } from '@ambufleet/core/geo';
import { hasBoarded } from '@ambufleet/core/stopIdentity';

/** A few doors: moving the pickup by less would tell the driver nothing. */
const SAME_SPOT_KM = 0.025;

export function isAt(location: Point, pickup: Point | null | undefined): boolean {
  return !!pickup && distanceKm(location, pickup) <= SAME_SPOT_KM;
}

/** The stop that a caller's location would replace: where the patient is still to board. */
export function pickupToLocate(booking: Booking): Stop | undefined {
  if (!isBeforePickup(booking.status) || hasBoarded(booking)) return undefined;
  return booking.stops.find(({ boards }) => boards);
}
