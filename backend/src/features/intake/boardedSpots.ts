import type { Stop } from '@ambufleet/core/api/bookingRecord';
import type { BoardedSpot } from '@ambufleet/core/api/intake';
import { distanceKm } from '@ambufleet/core/geo';
import { MINUTE, SECOND, toMillis } from '@ambufleet/core/time';
import { isFarFrom } from '@ambufleet/core/waiting';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { isRemembered } from '../../db/erasers';
import { bookings } from '../../db/schema/bookings';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { visibleTo } from '../../http/scope';
import type { Fix } from '../tracking/fix';
import { readTripFixes } from '../tracking/trips/track';

const TRIPS_READ = 4;
/** What GPS wanders by while a vehicle stands. */
const DRIFT_KM = 0.05;
const STANDING_KMH = 5;
/** A tracker reports seldom once the engine is off. */
const STANDING_FIX_LASTS = 5 * MINUTE;
const SPEEDLESS_FIX_LASTS = 30 * SECOND;
/** A shorter halt may be a traffic light, where a late code was entered. */
const LEAST_HALT = MINUTE;

function haltAt(fixes: readonly Fix[], at: number): Fix | undefined {
  const last = fixes.findLast((fix) => fix.at <= at);
  if (!last || (last.speedKmh ?? 0) > STANDING_KMH) return;
  if (at - last.at > (last.speedKmh === null ? SPEEDLESS_FIX_LASTS : STANDING_FIX_LASTS)) return;
  const before = fixes.filter((fix) => fix.at > at - LEAST_HALT && fix.at <= at);
  return before.every((fix) => distanceKm(fix, last) <= DRIFT_KM) ? last : undefined;
}

/** Null where the fixes cannot be trusted, or only agree with an exact pin. */
export function spotOf(stops: readonly Stop[], fixes: readonly Fix[]): BoardedSpot | null {
  const pickup = stops.find(({ boards }) => boards);
  if (!pickup?.leftAt) return null;
  const halt = haltAt(fixes, toMillis(pickup.leftAt));
  // The pin may have been as wrong as an approximate one.
  if (!halt || isFarFrom({ ...pickup, approximate: true }, halt)) return null;
  const offKm = distanceKm(pickup, halt);
  const isAtAnotherStop = stops.some((stop) => distanceKm(stop, halt) < offKm);
  if (isAtAnotherStop || (offKm <= DRIFT_KM && !pickup.approximate)) return null;
  const { address, directions, lat, lon, leftAt } = pickup;
  return { address, directions, lat: halt.lat, lon: halt.lon, bookedPin: { lat, lon }, boardedAt: leftAt };
}

/** Read from the trips' own fixes, so no copy of a patient's door outlives the booking. */
export async function findBoardedSpots(db: Db, actor: Actor, phone: string): Promise<BoardedSpot[]> {
  const { id, stops, patientPhone, pickedUpAt } = bookings;
  const trips = await db
    .select({ id, stops })
    .from(bookings)
    .where(and(visibleTo(actor, bookings), eq(patientPhone, phone), isNotNull(pickedUpAt), isRemembered))
    .orderBy(desc(pickedUpAt))
    .limit(TRIPS_READ);
  const spots: BoardedSpot[] = [];
  for (const trip of trips) {
    const spot = spotOf(trip.stops, await readTripFixes(db, trip.id));
    if (spot && spots.every((later) => distanceKm(later, spot) > DRIFT_KM)) spots.push(spot);
  }
  return spots;
}
