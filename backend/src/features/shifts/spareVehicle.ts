import { randomUUID } from 'node:crypto';
import { describeInterval, within, without } from '@ambufleet/core/intervals';
import { and, eq, gt, lte, not } from 'drizzle-orm';
import { shifts } from '../../db/schema/shifts';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { recordAudit } from '../audit/record';
import { reshape } from './rosterHours';

/** Moves the rest of a driver's shift to a spare, until someone else is rostered on that. Both must be locked. */
export async function moveShiftToSpare(
  tx: Db,
  { actor, now }: { actor: Actor; now: string },
  { driverId, vehicleId }: Record<'driverId' | 'vehicleId', string>,
): Promise<void> {
  const unfinished = and(gt(shifts.end, now), not(shifts.suspended));
  const [shift] = await tx
    .select()
    .from(shifts)
    .where(and(eq(shifts.driverId, driverId), lte(shifts.start, now), unfinished))
    .for('update');
  const [next] = await tx
    .select({ start: shifts.start })
    .from(shifts)
    .where(and(eq(shifts.vehicleId, vehicleId), unfinished))
    .orderBy(shifts.start)
    .limit(1);
  const hours = shift && within(shift, { start: now, end: next?.start });
  if (!shift || !hours) return;

  const id = randomUUID();
  await reshape(tx, shifts, shift, without(shift, [hours]));
  await tx.insert(shifts).values({ ...shift, ...hours, id, vehicleId });
  await recordAudit(tx, actor, {
    action: 'shift_changed',
    subjectId: id,
    to: describeInterval(hours),
    changes: [{ field: 'vehicleId', from: shift.vehicleId, to: vehicleId }],
    at: now,
  });
}
