import { within, without } from '@ambufleet/core/intervals';
import { and, eq, gt, not, type SQL } from 'drizzle-orm';
import { shifts } from '../../db/schema/shifts';
import type { Db } from '../../db/types';
import { reshape, touches } from './rosterHours';

type Holder = 'driverId' | 'vehicleId';

function toCome(holder: Holder, id: string, now: string): SQL | undefined {
  return and(eq(shifts[holder], id), gt(shifts.end, now));
}

export function countShiftsToCome(db: Db, holder: Holder, id: string, now: string): Promise<number> {
  return db.$count(shifts, toCome(holder, id, now));
}

/** Parts a running shift at `now`, so that what follows can change and the worked hours cannot. */
async function setWorkedHoursApart(tx: Db, holder: Holder, id: string, now: string): Promise<void> {
  const running = and(eq(shifts[holder], id), touches(shifts, now, now), not(shifts.suspended));
  for (const shift of await tx.select().from(shifts).where(running).for('update')) {
    await reshape(tx, shifts, shift, [
      { start: shift.start, end: now },
      { start: now, end: shift.end },
    ]);
  }
}

/** For a deleted driver or vehicle. Worked hours stay for the reports. */
export async function endShiftsOf(tx: Db, holder: Holder, id: string, now: string): Promise<void> {
  await setWorkedHoursApart(tx, holder, id, now);
  await tx.delete(shifts).where(toCome(holder, id, now));
}

export async function suspendShiftsOf(tx: Db, driverId: string, now: string): Promise<void> {
  await setWorkedHoursApart(tx, 'driverId', driverId, now);
  await tx
    .update(shifts)
    .set({ suspended: true })
    .where(toCome('driverId', driverId, now));
}

/** A driver gets back the hours that are still to come, except those that a relief has been given. */
export async function resumeShiftsOf(tx: Db, driverId: string, now: string): Promise<void> {
  const theirs = and(eq(shifts.driverId, driverId), shifts.suspended);
  for (const shift of await tx.select().from(shifts).where(theirs).for('update')) {
    const reliefs = await tx
      .select()
      .from(shifts)
      .where(
        and(
          eq(shifts.vehicleId, shift.vehicleId),
          not(shifts.suspended),
          touches(shifts, shift.start, shift.end),
        ),
      );
    const ahead = within(shift, { start: now });
    await reshape(tx, shifts, shift, ahead ? without(ahead, reliefs) : []);
  }
  await tx.update(shifts).set({ suspended: false }).where(theirs);
}
