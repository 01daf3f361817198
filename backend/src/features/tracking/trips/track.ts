import { eq } from 'drizzle-orm';
import { tripFixes, tripLines } from '../../../db/schema/tracking';
import type { Db } from '../../../db/types';
import { unpackFix, type Fix } from '../fix';
import { isJump, isSpike } from '../rules/jump';
import { preferTracker } from '../rules/source';

interface VehicleFix extends Fix {
  vehicleId: string;
}

/** A backlog, or the first fix after a gap, is stored unjudged, so spikes are left out here. */
function withoutSpikes(fixes: VehicleFix[]): VehicleFix[] {
  return fixes.filter((fix, index) => {
    const [before, after, afterThat] = [fixes[index - 1], fixes[index + 1], fixes[index + 2]];
    if (!after) return true;
    // A first fix that the next two contradict is where the vehicle never was.
    if (!before) return !(afterThat && isJump(fix, after) && !isJump(after, afterThat));
    return !isSpike(before, fix, after);
  });
}

export async function readTripFixes(db: Db, bookingId: string): Promise<VehicleFix[]> {
  const rows = await db
    .select({ vehicleId: tripFixes.vehicleId, at: tripFixes.at, reading: tripFixes.reading })
    .from(tripFixes)
    .where(eq(tripFixes.bookingId, bookingId))
    .orderBy(tripFixes.at);
  const fixes = preferTracker(rows.map((row) => ({ ...unpackFix(row), vehicleId: row.vehicleId })));
  return [...new Set(fixes.map(({ vehicleId }) => vehicleId))]
    .flatMap((id) => withoutSpikes(fixes.filter(({ vehicleId }) => vehicleId === id)))
    .sort((one, other) => one.at - other.at);
}

export function readTripLines(db: Db, bookingId: string): Promise<(typeof tripLines.$inferSelect)[]> {
  return db.select().from(tripLines).where(eq(tripLines.bookingId, bookingId)).orderBy(tripLines.createdAt);
}
