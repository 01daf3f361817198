import type { TripBill } from '@ambufleet/core/api/receipts';
import { isOwing } from '@ambufleet/core/balance';
import { fareLinesOf } from '@ambufleet/core/bookingLines';
import { toIso } from '@ambufleet/core/time';
import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { bookings } from '../../db/schema/bookings';
import { hospitals } from '../../db/schema/hospitals';
import { tripBills, type TripOnIssue } from '../../db/schema/invoices';
import { vehicles } from '../../db/schema/vehicles';
import type { Db } from '../../db/types';
import type { BookingChange, BookingRecord } from '../../http/host';
import { found } from '../../http/refusals';
import { asRecipient } from '../hospitals/recipient';
import { takeBillNumber } from '../organisation/counters';

/**
 * What is on a hospital's account gets none, since its bill is the month's invoice. Until a hospital's trip is
 * settled, nobody knows how much of it that will be.
 */
function needsBill(booking: BookingRecord): boolean {
  const { fareFinal, paid, billed, writtenOff, hospitalId } = booking;
  return !!fareFinal && paid - billed + writtenOff > 0 && !(hospitalId && isOwing(booking));
}

const relieved = alias(vehicles, 'relieved');

async function readParties(tx: Db, bookingId: string) {
  const rows = await tx
    .select({
      hospital: hospitals,
      regNumber: vehicles.regNumber,
      assignedType: vehicles.type,
      relievedRegNumber: relieved.regNumber,
    })
    .from(bookings)
    .leftJoin(hospitals, eq(hospitals.id, bookings.hospitalId))
    .leftJoin(vehicles, eq(vehicles.id, bookings.vehicleId))
    .leftJoin(relieved, eq(relieved.id, sql`(${bookings.handover} ->> 'vehicleId')::uuid`))
    .where(eq(bookings.id, bookingId));
  return found(rows, 'booking');
}

/** Where a hospital's share is on its invoice, the rest is the patient's. */
function addressed(trip: Omit<TripOnIssue, 'hospitalName'>, hospital: typeof hospitals.$inferSelect | null) {
  return {
    trip: { ...trip, hospitalName: hospital?.name ?? null },
    recipient: hospital && trip.billed === 0 ? asRecipient(hospital) : null,
  };
}

export async function issueTripBill({ context, tx, before, after }: BookingChange): Promise<void> {
  if (!needsBill(after) || (before && needsBill(before) && before.paid === after.paid)) return;
  const { id: bookingId, orgId, fareFinal, billed, waitingMinutes, costs, extras } = after;
  // A trip that is paid again after a reversal keeps its bill.
  if (await tx.$count(tripBills, eq(tripBills.bookingId, bookingId))) return;
  const { hospital, ...vehicle } = await readParties(tx, bookingId);
  const contents = addressed({ fareFinal, billed, waitingMinutes, costs, extras, ...vehicle }, hospital);
  const issuedAt = toIso(context.clock.now());
  const number = await takeBillNumber(tx, orgId, 'T', issuedAt);
  await tx.insert(tripBills).values({ bookingId, orgId, number, issuedAt, ...contents });
}

/** A bill that names the wrong hospital is put right with its trip, and the new one's staff must not read the old one's. */
export async function readdressTripBill({ tx, before, after }: BookingChange): Promise<void> {
  if (!before || before.hospitalId === after.hospitalId) return;
  const ofTrip = eq(tripBills.bookingId, after.id);
  const [bill] = await tx.select().from(tripBills).where(ofTrip);
  if (!bill) return;
  const { hospital } = await readParties(tx, after.id);
  await tx.update(tripBills).set(addressed(bill.trip, hospital)).where(ofTrip);
}

export async function readTripBill(db: Db, booking: BookingRecord): Promise<TripBill | null> {
  const [bill] = await db.select().from(tripBills).where(eq(tripBills.bookingId, booking.id));
  return bill
    ? { ...bill, trip: { ...bill.trip, fareLines: fareLinesOf({ ...booking, ...bill.trip }) } }
    : null;
}
