import type { TrackPart } from '@ambufleet/core/api/fleet';
import { and, eq } from 'drizzle-orm';
import { auditEntries } from '../../../db/schema/audit';
import { assignments } from '../../../db/schema/bookings';
import { users } from '../../../db/schema/users';
import { vehicles } from '../../../db/schema/vehicles';
import type { Db } from '../../../db/types';
import type { BookingRecord } from '../../../http/host';

export type Spell = Omit<TrackPart, 'travelledKm' | 'gaps'>;

/** Each crew that held a trip, in turn, and when the patient came into its vehicle. */
export async function readSpells(db: Db, booking: BookingRecord, now: string): Promise<Spell[]> {
  const { vehicleId, startedAt, endedAt } = assignments;
  const { regNumber, type } = vehicles;
  const rows = await db
    .select({ vehicleId, regNumber, type, driverName: users.name, from: startedAt, to: endedAt })
    .from(assignments)
    .innerJoin(vehicles, eq(vehicles.id, vehicleId))
    .innerJoin(users, eq(users.id, assignments.driverId))
    .where(eq(assignments.bookingId, booking.id))
    .orderBy(startedAt, endedAt);
  const handovers = await db
    .select({ at: auditEntries.at })
    .from(auditEntries)
    .where(and(eq(auditEntries.bookingId, booking.id), eq(auditEntries.action, 'patient_handed_over')));
  const pickedUpAt = booking.stops.find(({ boards }) => boards)?.leftAt ?? booking.pickedUpAt;
  const boardings = [...(pickedUpAt ? [pickedUpAt] : []), ...handovers.map(({ at }) => at)];

  let carrier: string | undefined;
  return rows.map((row, index) => {
    const boarding = boardings.find((at) => rows.findLastIndex(({ from }) => from <= at) === index);
    // A relief that was called off never had the patient, who stayed where they were.
    const boardedAt = boarding ?? (carrier === row.vehicleId ? row.from : null);
    if (boardedAt) carrier = row.vehicleId;
    return { ...row, to: row.to ?? now, boardedAt };
  });
}
