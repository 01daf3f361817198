import type { TripTrack } from '@ambufleet/core/api/fleet';
import { distanceKm, roundKm } from '@ambufleet/core/geo';
import { toIso } from '@ambufleet/core/time';
import { eq } from 'drizzle-orm';
import { tripFixes, tripLines } from '../../../db/schema/tracking';
import type { Db } from '../../../db/types';
import type { BookingRecord } from '../../../http/host';
import { unpackFix, type Fix } from '../fix';
import { Corridor } from '../rules/corridor';
import { isJump } from '../rules/jump';
import { preferTracker } from '../rules/source';

interface VehicleFix extends Fix {
  vehicleId: string;
}

/** A backlog is stored unjudged, so a lone fix far from both its neighbours is left out here. */
function withoutSpikes(fixes: VehicleFix[]): VehicleFix[] {
  return fixes.filter((fix, index) => {
    const [before, after] = [fixes[index - 1], fixes[index + 1]];
    return !(before && after && isJump(before, fix) && isJump(fix, after) && !isJump(before, after));
  });
}

export async function readTripFixes(db: Db, bookingId: string): Promise<VehicleFix[]> {
  const rows = await db
    .select({ vehicleId: tripFixes.vehicleId, at: tripFixes.at, reading: tripFixes.reading })
    .from(tripFixes)
    .where(eq(tripFixes.bookingId, bookingId))
    .orderBy(tripFixes.at);
  return withoutSpikes(preferTracker(rows.map((row) => ({ ...unpackFix(row), vehicleId: row.vehicleId }))));
}

export function readTripLines(db: Db, bookingId: string): Promise<(typeof tripLines.$inferSelect)[]> {
  return db.select().from(tripLines).where(eq(tripLines.bookingId, bookingId)).orderBy(tripLines.createdAt);
}

export async function readTrack(db: Db, { id, routePolyline, onRoads }: BookingRecord): Promise<TripTrack> {
  const fixes = await readTripFixes(db, id);
  const otherPolylines = (await readTripLines(db, id)).flatMap(({ polyline }) => polyline ?? []);
  const corridor = onRoads && routePolyline ? new Corridor([...otherPolylines, routePolyline]) : null;
  const lastOf = new Map<string, Fix>();
  const reachedRoute = new Set<string>();
  let travelledKm = 0;
  const points = fixes.map(({ vehicleId, ...fix }) => {
    travelledKm += distanceKm(lastOf.get(vehicleId) ?? fix, fix);
    lastOf.set(vehicleId, fix);
    const isOnRoute = corridor?.contains(fix) ?? true;
    if (isOnRoute) reachedRoute.add(vehicleId);
    const isArmed = reachedRoute.has(vehicleId) || otherPolylines.length > 0;
    return { ...fix, at: toIso(fix.at), offRoute: isArmed && !isOnRoute };
  });
  return { points, routePolyline, otherPolylines, travelledKm: roundKm(travelledKm) };
}
