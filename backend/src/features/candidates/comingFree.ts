import type { ComingFree } from '@ambufleet/core/api/candidates';
import { lacking } from '@ambufleet/core/api/needs';
import type { Point } from '@ambufleet/core/geo';
import { MINUTE, toMillis } from '@ambufleet/core/time';
import { inArray } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import type { BookingRecord, Context } from '../../http/host';
import { drivingMinutes } from '../../maps/routing/estimate';
import type { Tracked } from '../tracking/fleet/types';
import { isStale } from '../tracking/rules/silence';
import { timeActiveTrips, timeDrive } from '../tracking/trips/eta';
import { describe, measure, nearestFirst, type Outlook } from './candidates';

const MOST_TIMED = 6;
const MOST_SHOWN = 2;
const FREE_WITHIN_MINUTES = 30;

/** Without a fresh fix, nothing says how far it has got. */
function isFinishing(
  { unit: { vehicle, trip }, tracker }: Tracked,
  booking: BookingRecord,
  now: number,
): boolean {
  if (!trip?.boardedAt || trip.bookingId === booking.id || !tracker.fix || isStale(tracker, now))
    return false;
  return (
    !vehicle.maintenance &&
    vehicle.type === booking.vehicleType &&
    lacking(booking.needs, vehicle.carries).length === 0
  );
}

/** Vehicles that could drop their patient and still be at the target in under `toBeat` minutes, soonest first. */
export async function findComingFree(
  context: Context,
  vehicles: Iterable<Tracked>,
  target: Point,
  toBeat: number,
  { booking, organisation: { citySpeedKmh }, now }: Outlook,
): Promise<ComingFree[]> {
  const ids = [...vehicles]
    .filter((tracked) => isFinishing(tracked, booking, now))
    .map((tracked) => measure(tracked, target, now))
    .filter(({ km }) => drivingMinutes(km ?? 0, citySpeedKmh) < toBeat)
    .sort(nearestFirst)
    .slice(0, MOST_TIMED)
    .map(({ tracked }) => tracked.unit.vehicle.id);
  if (ids.length === 0) return [];

  const trips = await timeActiveTrips(context, booking.orgId, inArray(bookings.vehicleId, ids));
  const timed = await Promise.all(
    trips.map(async ({ tracked, free }): Promise<ComingFree[]> => {
      const {
        vehicle: { bookingNumber },
        shiftEnd,
      } = tracked.unit;
      if (!free || !bookingNumber || !shiftEnd || toMillis(shiftEnd) <= free.at) return [];
      const freeInMinutes = Math.round((free.at - now) / MINUTE);
      if (freeInMinutes > FREE_WITHIN_MINUTES) return [];
      const etaMinutes = freeInMinutes + (await timeDrive(context.maps, free, target, citySpeedKmh)).minutes;
      return [{ ...describe(measure(tracked, target, now)), bookingNumber, freeInMinutes, etaMinutes }];
    }),
  );
  return timed
    .flat()
    .filter(({ etaMinutes }) => etaMinutes < toBeat)
    .sort((one, other) => one.etaMinutes - other.etaMinutes)
    .slice(0, MOST_SHOWN);
}
