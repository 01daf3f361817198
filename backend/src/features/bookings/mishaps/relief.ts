import type { HandoverPlace, placeInput } from '@ambufleet/core/api/bookingRecord';
import type { Milestone, tripsApi } from '@ambufleet/core/api/trips';
import { ACTIVE_STATUSES } from '@ambufleet/core/bookingStatus';
import { boardedAt, openHandover } from '@ambufleet/core/handover';
import { stopPointOf } from '@ambufleet/core/stops';
import type { z } from 'zod';
import type { BookingRecord, Call, Commit, Context } from '../../../http/host';
import { conflict } from '../../../http/refusals';
import { notify, tellOfTrip } from '../../notifications/notify';
import { setMaintenance } from '../../vehicles/maintenance';
import { assign, holdCrew, unassign, type CrewChoice } from '../assignment';
import { passCodeLock } from '../codeLock';
import { finishedWork, handoverTo, handoverLeftBy } from '../handover';
import { lockBooking, readBookingRecord, type LockedBooking } from '../lockedBooking';
import { describeWhereabouts } from '../whereabouts';

type PlaceInput = z.output<typeof placeInput>;

function toPlace({ address, directions, approximate, ...point }: PlaceInput): HandoverPlace {
  return {
    address,
    ...stopPointOf(point),
    directions: directions ?? null,
    approximate: approximate ?? false,
  };
}

function noHandover({ number }: BookingRecord) {
  return conflict('no_handover', `No patient is waiting to be handed over on ${number}.`, { number });
}

/** The status stands for a patient aboard, or a driver who stays on. A relief's first call is at the vehicle that holds the patient. */
async function sendRelief(
  booking: LockedBooking,
  choice: CrewChoice & { reason: string },
  place: HandoverPlace | null,
): Promise<void> {
  const { tx, record: before, caller } = booking;
  const { regNumber, ...held } = await holdCrew(booking, choice);
  const left = await handoverLeftBy(tx, before, caller.now, place);
  const handover = handoverTo(left, held, caller.now);
  await booking.change(
    { ...held, ...finishedWork(before), handover, lastMilestoneAt: caller.now },
    { action: 'crew_changed', subjectId: held.vehicleId, to: regNumber, note: choice.reason },
  );
  await passCodeLock(booking);

  const relieved = new Set([before.driverId, handover?.driverId ?? null]);
  const notices = [...relieved]
    .filter((userId) => userId !== null && userId !== held.driverId)
    .map((userId) => {
      const relief = userId === handover?.driverId ? regNumber : undefined;
      return {
        userId,
        message: { kind: 'unassigned' as const, bookingId: before.id, bookingNumber: before.number, relief },
      };
    });
  await notify(tx, before.orgId, caller.now, notices);
  await tellOfTrip(booking, held.driverId, 'assigned');
}

export async function changeCrew(
  context: Context,
  call: Call<typeof tripsApi.changeCrew>,
  commit: Commit,
): Promise<string> {
  const { assignmentId, offRoad, handoverAt, ...choice } = call.body;
  const before = await readBookingRecord(context.db, call.actor, call.params.id);
  const tracked = handoverAt ? null : await describeWhereabouts(context, before, call.now);
  const place = handoverAt ? toPlace(handoverAt) : tracked?.fixAt ? tracked.place : null;

  return commit(async (tx) => {
    const booking = await lockBooking(context, tx, call, before.id);
    booking.expectStatus(ACTIVE_STATUSES, 'handed to another crew');
    const { number, vehicleId, assignmentId: current } = booking.record;
    if (current !== (assignmentId ?? before.assignmentId) || vehicleId !== before.vehicleId)
      throw conflict('reassigned', `Someone else has just changed the crew of ${number}.`);
    if (offRoad && vehicleId) await setMaintenance(tx, call, vehicleId, true);
    if (boardedAt(booking.record) || choice.driverId === booking.record.driverId) {
      await sendRelief(booking, choice, place);
    } else {
      await unassign(booking, call.now, choice.reason);
      await assign(booking, choice);
    }
    return before.id;
  });
}

export async function moveHandover(booking: LockedBooking, place: PlaceInput): Promise<void> {
  const handover = openHandover(booking.record);
  if (!handover) throw noHandover(booking.record);
  await booking.change({ handover: { ...handover, place: toPlace(place) } }, { action: 'handover_moved' });
  if (booking.record.driverId) await tellOfTrip(booking, booking.record.driverId, 'handover_moved');
}

/** The first time recorded stands, and a drop that the desk has recorded meanwhile implies it. */
export async function takeOver(booking: LockedBooking, step: Milestone): Promise<void> {
  const at = booking.timeOf(step);
  const { handover } = booking.record;
  if (!handover) throw noHandover(booking.record);
  if (handover.doneAt || booking.record.droppedAt) return;
  booking.expectStatus(ACTIVE_STATUSES, 'handed over');
  await booking.change(
    { handover: { ...handover, doneAt: at }, lastMilestoneAt: at },
    { action: 'patient_handed_over', at, note: step.reason },
  );
}
