import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { lacking } from '@ambufleet/core/api/needs';
import { balanceOf } from '@ambufleet/core/balance';
import { fareLinesOf } from '@ambufleet/core/bookingLines';
import { isActive, isBeforePickup } from '@ambufleet/core/bookingStatus';
import { openHandover } from '@ambufleet/core/handover';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { bookings } from '../../db/schema/bookings';
import { familyLinks } from '../../db/schema/familyLinks';
import { hospitals } from '../../db/schema/hospitals';
import { users } from '../../db/schema/users';
import { vehicles } from '../../db/schema/vehicles';
import type { Db } from '../../db/types';
import type { Actor, BookingRecord, Context } from '../../http/host';
import { found } from '../../http/refusals';
import { inOrganisation } from '../../http/scope';
import { showCode } from './patientCode';

export const NO_PATIENT_DATA = {
  patientName: null,
  patientAge: null,
  patientSex: 'unknown',
  patientPhone: null,
  patientReference: null,
  condition: null,
  needs: [],
  stops: [],
  routePolyline: null,
  road: null,
  handover: null,
  diversions: null,
  formerDrops: null,
} satisfies Partial<BookingRecord>;

const NO_LINK = { trackingToken: null, callerLocation: null, linkSms: null };

type RelievedCrew = Pick<NonNullable<Booking['handover']>, 'regNumber' | 'driverName' | 'driverPhone'>;

const relievedCrew = sql<RelievedCrew | null>`case when ${bookings.handover} is not null then (
  select json_build_object('regNumber', vehicle.reg_number, 'driverName', driver.name, 'driverPhone', driver.phone)
  from vehicles vehicle, users driver
  where vehicle.id = (${bookings.handover} ->> 'vehicleId')::uuid
    and driver.id = (${bookings.handover} ->> 'driverId')::uuid) end`;

const plannedVehicle = alias(vehicles, 'planned_vehicle');

export function selectBookings(db: Db) {
  return db
    .select({
      ...getTableColumns(bookings),
      position: bookings.serial,
      hospitalName: hospitals.name,
      regNumber: vehicles.regNumber,
      assignedType: vehicles.type,
      carries: vehicles.carries,
      relievedCrew,
      plannedRegNumber: plannedVehicle.regNumber,
      plannedOffRoad: plannedVehicle.maintenance,
      driverName: users.name,
      driverPhone: users.phone,
      trackingToken: familyLinks.trackingToken,
      callerLocation: familyLinks.callerLocation,
      linkSms: familyLinks.linkSms,
    })
    .from(bookings)
    .leftJoin(familyLinks, eq(familyLinks.bookingId, bookings.id))
    .leftJoin(hospitals, eq(hospitals.id, bookings.hospitalId))
    .leftJoin(vehicles, eq(vehicles.id, bookings.vehicleId))
    .leftJoin(
      plannedVehicle,
      and(eq(plannedVehicle.id, bookings.plannedVehicleId), isNull(plannedVehicle.archivedAt)),
    )
    .leftJoin(users, eq(users.id, bookings.driverId));
}

export type BookingWithNames = Awaited<ReturnType<typeof selectBookings>>[number];

function handoverOf(row: BookingWithNames): Booking['handover'] {
  const { handover, relievedCrew: crew } = row;
  return handover && crew && { ...handover, ...crew, driverPhone: openHandover(row) && crew.driverPhone };
}

function isTheirs(actor: Actor, booking: BookingRecord): boolean {
  if (actor.role === 'driver') return booking.driverId === actor.id;
  return actor.role !== 'hospital' || booking.hospitalId === actor.hospitalId;
}

/** A trip that was billed afresh after its drop still has the first hospital's card, which is not the second's to read. */
function cardShownTo(actor: Actor, { rateCard }: BookingRecord): Booking['rateCard'] {
  const owner = rateCard?.hospitalId;
  return actor.role === 'hospital' && owner && owner !== actor.hospitalId ? null : rateCard;
}

function pencilShownTo(
  { role }: Actor,
  row: BookingWithNames,
): Pick<Booking, 'arranged' | 'plannedVehicleId' | 'plannedRegNumber'> {
  const stands = row.plannedRegNumber !== null && row.status === 'pending' && !row.paused && !row.whenReady;
  const shown = stands && (role === 'admin' || role === 'dispatcher');
  return {
    arranged: stands && !row.plannedOffRoad,
    plannedVehicleId: shown ? row.plannedVehicleId : null,
    plannedRegNumber: shown ? row.plannedRegNumber : null,
  };
}

/** A booking as this caller may see it. One that they have just let go of comes without its patient. */
export function presentBooking(actor: Actor, row: BookingWithNames): Booking {
  const lacks = row.carries && isActive(row.status) ? lacking(row.needs, row.carries) : [];
  const booking = {
    ...row,
    ...pencilShownTo(actor, row),
    ...((actor.role === 'driver' || !isTheirs(actor, row)) && NO_LINK),
    lacks,
    handover: handoverOf(row),
    rateCard: cardShownTo(actor, row),
    fareLines: fareLinesOf(row),
    balance: balanceOf(row),
  };
  if (!isTheirs(actor, row))
    return { ...booking, ...NO_PATIENT_DATA, lacks: [], referralSource: null, driverPhone: null };
  const closed = row.status === 'completed' || row.status === 'cancelled';
  return actor.role === 'driver' && closed ? { ...booking, patientPhone: null } : booking;
}

export function presentWithCode(secret: Buffer, actor: Actor, row: BookingWithNames): Booking {
  const shown = actor.role !== 'driver' && isTheirs(actor, row) && isBeforePickup(row.status);
  return { ...presentBooking(actor, row), code: shown ? showCode(secret, row.codeNonce) : undefined };
}

/** Renders the answer to a write, which has already checked the caller's right to the booking. */
export function bookingRenderer({
  db,
  secret,
}: Context): (call: { actor: Actor }, id: string) => Promise<Booking> {
  return async ({ actor }, id) => {
    const rows = await selectBookings(db).where(and(eq(bookings.id, id), inOrganisation(actor, bookings)));
    return presentWithCode(secret, actor, found(rows, 'booking'));
  };
}
