import { STALE_AFTER } from '@ambufleet/core/api/fleet';
import type { Whereabouts } from '@ambufleet/core/api/mishaps';
import { boardedAt, openHandover } from '@ambufleet/core/handover';
import { MINUTE, toMillis } from '@ambufleet/core/time';
import { eq } from 'drizzle-orm';
import { vehiclePositions } from '../../db/schema/vehicles';
import type { Db } from '../../db/types';
import type { BookingRecord, Context } from '../../http/host';
import { namePosition } from '../../maps/places/finder';

/** A fix from just before boarding was made while the vehicle stood there. An older one may be from anywhere. */
const BOARDING_TAKES = MINUTE;
const UNKNOWN: Whereabouts = { place: null, fixAt: null, stale: false };

/** Where a patient who has boarded is: at an open handover, or wherever the tracker has had them since. */
export async function readWhereabouts(db: Db, booking: BookingRecord, now: string): Promise<Whereabouts> {
  const handover = openHandover(booking);
  if (handover) return { ...UNKNOWN, place: handover.place };
  const since = boardedAt(booking);
  if (!since || !booking.vehicleId || booking.droppedAt) return UNKNOWN;
  const [position] = await db
    .select({ lat: vehiclePositions.lastLat, lon: vehiclePositions.lastLon, at: vehiclePositions.lastFixAt })
    .from(vehiclePositions)
    .where(eq(vehiclePositions.vehicleId, booking.vehicleId));
  const { lat = null, lon = null, at } = position ?? {};
  if (lat === null || lon === null || !at || toMillis(at) < toMillis(since) - BOARDING_TAKES) return UNKNOWN;
  const { address } = namePosition({ lat, lon }, null);
  return {
    place: { address, lat, lon, directions: null, approximate: false },
    fixAt: at,
    stale: toMillis(now) - toMillis(at) > STALE_AFTER,
  };
}

/** The same, with a name for a tracker's position. Too slow for a transaction. */
export async function describeWhereabouts(
  { db, places }: Context,
  booking: BookingRecord,
  now: string,
): Promise<Whereabouts> {
  const { place, ...fix } = await readWhereabouts(db, booking, now);
  const nearby = place && fix.fixAt && (await places.describe({ lat: place.lat, lon: place.lon }));
  return { ...fix, place: nearby ? { ...place, address: namePosition(place, nearby).address } : place };
}
