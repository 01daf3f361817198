import { randomUUID } from 'node:crypto';
import type { Shift } from '@ambufleet/core/api/shifts';
import { describeInterval, type Interval } from '@ambufleet/core/intervals';
import { and, eq, getTableColumns, not, or } from 'drizzle-orm';
import { shifts } from '../../db/schema/shifts';
import { users } from '../../db/schema/users';
import { vehicles } from '../../db/schema/vehicles';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { conflict, found, invalid } from '../../http/refusals';
import { visibleRow } from '../../http/scope';
import { checkHours, following, hoursAlreadyWorked, touches } from './rosterHours';

export type ShiftRecord = typeof shifts.$inferSelect;
export type ShiftPlan = Pick<ShiftRecord, 'id' | 'driverId' | 'vehicleId' | 'start' | 'end'>;

export function selectShifts(db: Db) {
  return db
    .select({ ...getTableColumns(shifts), driverName: users.name, regNumber: vehicles.regNumber })
    .from(shifts)
    .innerJoin(users, eq(users.id, shifts.driverId))
    .innerJoin(vehicles, eq(vehicles.id, shifts.vehicleId));
}

type Crew = Pick<ShiftPlan, 'driverId' | 'vehicleId'>;

/** Locks the vehicle and the driver, and gives the shifts that keep either of them within the hours. */
export async function lockCrew(tx: Db, actor: Actor, crew: Crew, { start, end }: Interval): Promise<Shift[]> {
  const vehicleRows = await tx
    .select()
    .from(vehicles)
    .where(visibleRow(actor, vehicles, crew.vehicleId))
    .for('no key update');
  found(vehicleRows, 'vehicle', 'vehicleId');
  const userRows = await tx
    .select()
    .from(users)
    .where(visibleRow(actor, users, crew.driverId))
    .for('no key update');
  const driver = found(userRows, 'driver', 'driverId');
  if (driver.role !== 'driver' || !driver.active) throw invalid('driverId', 'must be an active driver');

  const keepsEither = or(
    eq(shifts.driverId, crew.driverId),
    and(eq(shifts.vehicleId, crew.vehicleId), not(shifts.suspended)),
  );
  return selectShifts(tx)
    .where(and(keepsEither, touches(shifts, start, end)))
    .orderBy(shifts.start);
}

export function refuseClash(clash: Shift | undefined): void {
  if (!clash) return;
  const message = `This overlaps ${clash.driverName}'s shift on ${clash.regNumber}, ${describeInterval(clash)}.`;
  throw conflict('shift_overlap', message, { shiftId: clash.id });
}

/** Refuses a shift that cannot be worked, naming the clash. */
export async function checkShift(tx: Db, actor: Actor, plan: ShiftPlan): Promise<void> {
  checkHours(plan);
  refuseClash((await lockCrew(tx, actor, plan, plan)).find(({ id }) => id !== plan.id));
}

export async function changeShift(
  tx: Db,
  { actor, now }: { actor: Actor; now: string },
  before: ShiftRecord,
  change: Partial<ShiftPlan>,
): Promise<void> {
  const wanted = { ...before, ...change };
  const sameDriver = wanted.driverId === before.driverId;
  const handedOver = !sameDriver || wanted.vehicleId !== before.vehicleId;
  const worked = hoursAlreadyWorked(before, wanted, handedOver, now);
  const after = following(wanted, worked);
  await checkShift(tx, actor, after);
  await tx
    .update(shifts)
    .set({ ...after, switchedOff: before.switchedOff && sameDriver, suspended: false })
    .where(eq(shifts.id, before.id));
  if (worked) await tx.insert(shifts).values({ ...before, ...worked, id: randomUUID() });
}

export async function lockShift(tx: Db, actor: Actor, id: string): Promise<ShiftRecord> {
  return found(
    await tx
      .select()
      .from(shifts)
      .where(visibleRow(actor, shifts, id))
      .for('update'),
    'shift',
  );
}
