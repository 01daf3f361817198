import { CODE_TRIES } from '@ambufleet/core/bookingStatus';
import { and, eq, isNull } from 'drizzle-orm';
import { alerts } from '../../db/schema/alerts';
import { notify } from '../notifications/notify';
import type { LockedBooking } from './lockedBooking';

export async function raiseCodeLock({ tx, record, caller: { now } }: LockedBooking): Promise<void> {
  const { orgId, vehicleId, driverId, id: bookingId } = record;
  if (!vehicleId) return;
  await tx
    .insert(alerts)
    .values({ kind: 'code_locked', orgId, vehicleId, driverId, bookingId, raisedAt: now });
  await notify(tx, orgId, now, [
    { userId: null, message: { kind: 'alert', alertKind: 'code_locked', vehicleId, bookingId } },
  ]);
}

export async function clearCodeLock({ tx, record, caller }: LockedBooking): Promise<void> {
  await tx
    .update(alerts)
    .set({ clearedAt: caller.now })
    .where(and(eq(alerts.bookingId, record.id), eq(alerts.kind, 'code_locked'), isNull(alerts.clearedAt)));
}

/** A new crew inherits the tries, so a lock is raised again in their name. */
export async function passCodeLock(booking: LockedBooking): Promise<void> {
  if (booking.record.codeAttempts < CODE_TRIES) return;
  await clearCodeLock(booking);
  await raiseCodeLock(booking);
}
