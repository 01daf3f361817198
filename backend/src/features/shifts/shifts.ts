import { describeInterval } from '@ambufleet/core/intervals';
import { and, eq, getTableColumns, ne, not, or } from 'drizzle-orm';
import { shifts } from '../../db/schema/shifts';
import { users } from '../../db/schema/users';
import { vehicles } from '../../db/schema/vehicles';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { conflict, found, invalid } from '../../http/refusals';
import { visibleRow } from '../../http/scope';
import { checkHours, touches } from './rosterHours';

export type ShiftPlan = Pick<typeof shifts.$inferSelect, 'id' | 'driverId' | 'vehicleId' | 'start' | 'end'>;

export function selectShifts(db: Db) {
  return db
    .select({ ...getTableColumns(shifts), driverName: users.name, regNumber: vehicles.regNumber })
    .from(shifts)
    .innerJoin(users, eq(users.id, shifts.driverId))
    .innerJoin(vehicles, eq(vehicles.id, shifts.vehicleId));
}

/** Locks the vehicle and the driver, and refuses a shift that cannot be worked, naming the clash. */
export async function checkShift(tx: Db, actor: Actor, plan: ShiftPlan): Promise<void> {
  checkHours(plan);
  const vehicleRows = await tx
    .select()
    .from(vehicles)
    .where(visibleRow(actor, vehicles, plan.vehicleId))
    .for('no key update');
  found(vehicleRows, 'vehicle', 'vehicleId');
  const userRows = await tx
    .select()
    .from(users)
    .where(visibleRow(actor, users, plan.driverId))
    .for('no key update');
  const driver = found(userRows, 'driver', 'driverId');
  if (driver.role !== 'driver' || !driver.active) throw invalid('driverId', 'must be an active driver');

  const [clash] = await selectShifts(tx)
    .where(
      and(
        or(
          eq(shifts.driverId, plan.driverId),
          and(eq(shifts.vehicleId, plan.vehicleId), not(shifts.suspended)),
        ),
        touches(shifts, plan.start, plan.end),
        ne(shifts.id, plan.id),
      ),
    )
    .limit(1);
  if (clash) {
    const message = `This overlaps ${clash.driverName}'s shift on ${clash.regNumber}, ${describeInterval(clash)}.`;
    throw conflict('shift_overlap', message, { shiftId: clash.id });
  }
}

export async function lockShift(tx: Db, actor: Actor, id: string): Promise<typeof shifts.$inferSelect> {
  return found(
    await tx
      .select()
      .from(shifts)
      .where(visibleRow(actor, shifts, id))
      .for('update'),
    'shift',
  );
}
