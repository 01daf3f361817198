import { randomUUID } from 'node:crypto';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { openHandover } from '@ambufleet/core/handover';
import { isLesser, mayStandIn } from '@ambufleet/core/upgrades';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { assignments, bookings } from '../../db/schema/bookings';
import { users } from '../../db/schema/users';
import { vehicles } from '../../db/schema/vehicles';
import type { Db } from '../../db/types';
import type { BookingRecord } from '../../http/host';
import { conflict, found, type Refusal } from '../../http/refusals';
import { visibleRow } from '../../http/scope';
import type { AuditEvent } from '../audit/record';
import { tellOfTrip } from '../notifications/notify';
import { moveShiftToSpare } from '../shifts/spareVehicle';
import { holdsCrew } from '../vehicles/activeTrips';
import { selectCrews, type Crew } from '../vehicles/crew';
import { clearCodeLock, passCodeLock } from './codeLock';
import { finishedWork, handoverLeftBy, handoverTo } from './handover';
import type { LockedBooking } from './lockedBooking';
import { markReady } from './series/whenReady';

export interface CrewChoice {
  vehicleId: string;
  driverId?: string | null;
  /** Allows a more capable type than the booked one. */
  upgrade?: boolean;
  /** An earlier assignment of this crew to the trip, whose id it takes up again. */
  resumes?: string;
}

type Held = Pick<BookingRecord, 'assignmentId' | 'acceptedAt'> & Record<'vehicleId' | 'driverId', string>;

/** Tells the loser of a race who won it. */
async function takenBy(tx: Db, trip: SQL): Promise<Refusal> {
  const [winner] = await tx
    .select({ bookingNumber: bookings.number, regNumber: vehicles.regNumber, assignedBy: users.name })
    .from(bookings)
    .innerJoin(assignments, eq(assignments.id, bookings.assignmentId))
    .innerJoin(vehicles, eq(vehicles.id, assignments.vehicleId))
    .innerJoin(users, eq(users.id, assignments.assignedBy))
    .where(and(trip, holdsCrew()));
  const message = winner
    ? `${winner.assignedBy} has already assigned ${winner.regNumber} to ${winner.bookingNumber}.`
    : 'That crew was busy a moment ago. Try again.';
  return conflict('taken', message, winner);
}

function whyUnfit(
  crew: Crew,
  booking: BookingRecord,
  { driverId, upgrade }: Omit<CrewChoice, 'vehicleId'>,
): string | null {
  // With the patient aboard, another type needs no asking for. The booked type sets the fare either way.
  const standsIn = (upgrade || booking.status !== 'pending') && mayStandIn(crew.type, booking);
  if (crew.type !== booking.vehicleType && !standsIn) {
    return `is ${VEHICLE_TYPE_NAMES[crew.type]}, and this booking needs ${VEHICLE_TYPE_NAMES[booking.vehicleType]}`;
  }
  if (crew.state === 'maintenance') return 'is in maintenance';
  if (crew.state === 'offline') return 'has no driver on duty';
  return driverId && driverId !== crew.driverId ? 'has another driver on duty' : null;
}

/** A vehicle with no driver on duty, as it would be with this one. */
async function asSpare(tx: Db, vehicle: Crew, driverId: string): Promise<Crew> {
  const [driver] = await tx
    .select({ busyWith: bookings.number })
    .from(users)
    .leftJoin(bookings, and(eq(bookings.driverId, users.id), holdsCrew()))
    .where(and(eq(users.id, driverId), eq(users.role, 'driver'), users.active));
  return driver ? { ...vehicle, state: 'available', driverId, driverBusyWith: driver.busyWith } : vehicle;
}

/** The locks make rivals take turns; the unique indexes on active trips are the guarantee. */
export async function holdCrew(
  booking: LockedBooking,
  { vehicleId, driverId, upgrade, resumes }: CrewChoice,
): Promise<Held & { regNumber: string }> {
  const {
    tx,
    record,
    caller: { actor, now },
  } = booking;
  const readCrew = async (): Promise<Crew> =>
    found(await selectCrews(tx, actor.orgId, now, eq(vehicles.id, vehicleId)), 'vehicle', 'vehicleId');

  await tx
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(visibleRow(actor, vehicles, vehicleId))
    .for('no key update');
  const wanted = driverId ?? (await readCrew()).driverId;
  if (wanted)
    await tx
      .select({ id: users.id })
      .from(users)
      .where(visibleRow(actor, users, wanted))
      .for('no key update');

  const listed = await readCrew();
  const ownDrivers = [record.driverId, openHandover(record)?.driverId];
  const isSpare = listed.state === 'offline' && !!driverId && ownDrivers.includes(driverId);
  const crew = isSpare ? await asSpare(tx, listed, driverId) : listed;
  if (crew.bookingId) throw await takenBy(tx, eq(bookings.id, crew.bookingId));
  const unfit = whyUnfit(crew, record, { driverId: wanted, upgrade });
  if (unfit || !crew.driverId) throw conflict('not_available', `${crew.regNumber} ${unfit}.`);
  // A driver may carry their own trip on in a replacement vehicle.
  if (crew.driverBusyWith && crew.driverBusyWith !== record.number) {
    throw await takenBy(tx, eq(bookings.driverId, crew.driverId));
  }

  const held = { vehicleId, driverId: crew.driverId };
  if (isSpare) await moveShiftToSpare(tx, booking.caller, held);
  await endAssignment(booking, now);
  // A driver who stays on keeps the assignment's id, so that the steps and cash queued on their phone still count.
  const staysOn = crew.driverId === record.driverId;
  const keptId = staysOn ? record.assignmentId : resumes;
  if (keptId) await tx.update(assignments).set({ id: randomUUID() }).where(eq(assignments.id, keptId));
  const assignmentId = keptId ?? randomUUID();
  await tx.insert(assignments).values({
    ...held,
    id: assignmentId,
    orgId: actor.orgId,
    bookingId: record.id,
    assignedBy: actor.id,
    startedAt: now,
  });
  if (crew.type !== record.vehicleType) {
    const [from, to] = [record.vehicleType, crew.type].map((type) => VEHICLE_TYPE_NAMES[type]);
    const action = isLesser(crew.type, record.vehicleType) ? 'lesser_type_sent' : 'upgraded';
    await booking.audit({ action, subjectId: vehicleId, from, to });
  }
  return { ...held, assignmentId, acceptedAt: staysOn ? record.acceptedAt : null, regNumber: crew.regNumber };
}

export async function endAssignment({ tx, record }: LockedBooking, at: string): Promise<void> {
  if (!record.assignmentId) return;
  await tx
    .update(assignments)
    .set({ endedAt: at })
    .where(and(eq(assignments.id, record.assignmentId), isNull(assignments.endedAt)));
}

export async function assign(booking: LockedBooking, choice: CrewChoice): Promise<void> {
  if (booking.record.status === 'dispatched')
    throw await takenBy(booking.tx, eq(bookings.id, booking.record.id));
  booking.expectMove('dispatched');
  if (booking.record.paused)
    throw conflict('paused', `${booking.record.number} is paused. Resume its series first.`);
  // Whoever sends a vehicle knows that the patient is ready.
  if (booking.record.whenReady) await markReady(booking);
  const { regNumber, ...held } = await holdCrew(booking, choice);
  const { now } = booking.caller;
  await booking.move(
    'dispatched',
    { ...held, dispatchedAt: now, handover: handoverTo(booking.record.handover, held, now) },
    { action: 'assigned', subjectId: held.vehicleId, note: regNumber },
  );
  await passCodeLock(booking);
  await tellOfTrip(booking, held.driverId, 'assigned');
}

/** Tells nobody. */
export async function returnToPending(
  booking: LockedBooking,
  event: Pick<AuditEvent, 'action' | 'at' | 'note'>,
): Promise<void> {
  booking.expectMove('pending');
  const { tx, record, caller } = booking;
  await clearCodeLock(booking);
  await endAssignment(booking, event.at);
  await booking.move(
    'pending',
    {
      vehicleId: null,
      driverId: null,
      assignmentId: null,
      dispatchedAt: null,
      acceptedAt: null,
      dropAskedAt: null,
      plannedVehicleId: event.action === 'declined' ? null : record.plannedVehicleId,
      ...finishedWork(record),
      handover: await handoverLeftBy(tx, record, caller.now),
    },
    event,
  );
}

/** The driver declines, or a dispatcher takes the trip back. */
export async function unassign(booking: LockedBooking, at: string, note?: string | null): Promise<void> {
  const { record, caller } = booking;
  const declined = caller.actor.role === 'driver';
  await returnToPending(booking, { action: declined ? 'declined' : 'unassigned', at, note });
  await (declined
    ? tellOfTrip(booking, null, 'declined')
    : tellOfTrip(booking, record.driverId, 'unassigned'));
}
