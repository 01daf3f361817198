import type { Received } from '@ambufleet/core/api/endpoint';
import type { tripsApi } from '@ambufleet/core/api/trips';
import { isActive, STATUS_NAMES, UNDO_WITHIN } from '@ambufleet/core/bookingStatus';
import { toMillis } from '@ambufleet/core/time';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { assignments } from '../../db/schema/bookings';
import { conflict, found } from '../../http/refusals';
import { notify, tellOfTrip } from '../notifications/notify';
import { setMaintenance } from '../vehicles/maintenance';
import { holdCrew, returnToPending } from './assignment';
import { passCodeLock } from './codeLock';
import { handoverTo, handoverLeftBy } from './handover';
import type { LockedBooking } from './lockedBooking';

type Request = Received<typeof tripsApi.undoAssignment>['body'];

/** Accept is no bar: a driver often taps it before the desk has seen its slip. */
async function whyTooLate({ tx, record, caller }: LockedBooking, request: Request): Promise<string | null> {
  const { status, stops, handover } = record;
  if (!isActive(status)) return `is now ${STATUS_NAMES[status]}`;
  if (record.assignmentId !== request.assignmentId || record.vehicleId !== request.vehicleId)
    return 'has been given to another crew since';
  const { startedAt } = found(
    await tx.select().from(assignments).where(eq(assignments.id, request.assignmentId)),
    'assignment',
  );
  const steps = [handover?.doneAt, ...stops.flatMap(({ arrivedAt, leftAt }) => [arrivedAt, leftAt])];
  if (steps.some((at) => at && toMillis(at) >= toMillis(startedAt)))
    return 'has moved on: its crew has arrived. Use Change crew';
  return toMillis(caller.now) - toMillis(startedAt) > UNDO_WITHIN
    ? 'was assigned over a minute ago. Use Change crew'
    : null;
}

/** The crew resumes its own assignment, so that what its phone queued meanwhile still counts. */
async function giveBack(booking: LockedBooking, vehicleId: string): Promise<void> {
  const { tx, record: before, caller } = booking;
  const { id: resumes, driverId } = found(
    await tx
      .select()
      .from(assignments)
      .where(
        and(
          eq(assignments.bookingId, before.id),
          eq(assignments.vehicleId, vehicleId),
          isNotNull(assignments.endedAt),
        ),
      )
      .orderBy(desc(assignments.endedAt))
      .limit(1),
    'earlier crew',
  );
  const { regNumber, ...held } = await holdCrew(booking, { vehicleId, driverId, resumes });
  const handover = handoverTo(await handoverLeftBy(tx, before, caller.now), held, caller.now);
  await booking.change(
    { ...held, handover },
    { action: 'assignment_undone', subjectId: vehicleId, to: `back to ${regNumber}` },
  );
  await passCodeLock(booking);
  await tellOfTrip(booking, driverId, 'assigned');
  // A trip that is under way does not ring, and its driver may have been told to wait for the relief.
  await tellOfTrip(booking, driverId, 'given_back');
}

export async function undoAssignment(booking: LockedBooking, request: Request): Promise<void> {
  const { tx, caller } = booking;
  const { id: bookingId, number: bookingNumber, orgId, driverId } = booking.record;
  const tooLate = await whyTooLate(booking, request);
  if (tooLate) throw conflict('too_late', `Not undone. ${bookingNumber} ${tooLate}.`);

  const { formerVehicleId, backOnRoad } = request;
  if (formerVehicleId) {
    if (backOnRoad) await setMaintenance(tx, caller, formerVehicleId, false);
    await giveBack(booking, formerVehicleId);
  } else {
    await returnToPending(booking, { action: 'assignment_undone', at: caller.now });
  }
  if (booking.record.driverId === driverId) return;
  await notify(tx, orgId, caller.now, [
    { userId: driverId, message: { kind: 'unassigned', bookingId, bookingNumber, undone: true } },
  ]);
}
