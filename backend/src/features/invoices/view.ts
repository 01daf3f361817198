import type { Balance, Invoice, InvoiceInFull } from '@ambufleet/core/api/invoices';
import { istDay } from '@ambufleet/core/time';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import { hospitals } from '../../db/schema/hospitals';
import { creditNotes, invoiceDue, invoicePayments, invoices } from '../../db/schema/invoices';
import { payments } from '../../db/schema/payments';
import type { Db } from '../../db/types';
import { found } from '../../http/refusals';
import { visibleRow, visibleTo } from '../../http/scope';
import type { Caller } from '../bookings/lockedBooking';
import { readUninvoiced } from '../hospitals/drafts';
import { hospitalTies } from '../hospitals/hospitals';
import { readLetterheads } from '../organisation/letterheads';
import { readOrganisation } from '../organisation/organisation';

export type InvoiceRecord = typeof invoices.$inferSelect;

export function dueOn({ total, paid, credited }: InvoiceRecord): number {
  return total - paid - credited;
}

export function presentInvoice(row: InvoiceRecord, now: string): Invoice {
  const due = dueOn(row);
  if (due <= 0) return { ...row, due, status: 'paid', overdue: false };
  return { ...row, due, status: row.paid > 0 ? 'part_paid' : 'open', overdue: istDay(now) > row.dueDate };
}

export function onInvoice(id: string): SQL | undefined {
  return and(sql`${payments.method} = 'billed'`, eq(payments.invoiceId, id));
}

const TRIP = {
  bookingId: bookings.id,
  bookingNumber: bookings.number,
  completedAt: sql`${bookings.completedAt}`.mapWith(bookings.createdAt),
  patientName: bookings.patientName,
  patientReference: bookings.patientReference,
  route: sql<string[]>`jsonb_path_query_array(${bookings.stops}, '$[*].address')`,
  vehicleId: bookings.vehicleId,
  vehicleType: bookings.vehicleType,
  // An agreed fare or a fixed price may have been billed with no real distance.
  routeKm: sql<number | null>`case when ${bookings.source} <> 'estimate' then ${bookings.routeKm} end`,
};

export async function readInvoice(db: Db, { actor, now }: Caller, id: string): Promise<InvoiceInFull> {
  const invoice = found(
    await db
      .select()
      .from(invoices)
      .where(visibleRow(actor, invoices, id)),
    'invoice',
  );
  const amount = sql<number>`sum(${payments.amount})::float8`;
  const lines = await db
    .select({ ...TRIP, amount })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(onInvoice(id))
    .groupBy(bookings.id)
    .having(sql`${amount} <> 0`)
    .orderBy(bookings.completedAt, bookings.serial);
  const received = await db
    .select()
    .from(invoicePayments)
    .where(eq(invoicePayments.invoiceId, id))
    .orderBy(invoicePayments.position);
  const notes = await db
    .select({ ...getTableColumns(creditNotes), ...TRIP })
    .from(creditNotes)
    .innerJoin(payments, eq(payments.creditNoteId, creditNotes.id))
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(eq(creditNotes.invoiceId, id))
    .orderBy(creditNotes.position);
  const dated = received.map((entry) => ({
    ...entry,
    receivedOn: istDay(entry.backdatedTo ?? entry.recordedAt),
  }));
  const organisation = await readOrganisation(db, actor.orgId);
  const issuerOf = await readLetterheads(db, organisation);
  const withPlate = <Trip extends { vehicleId: string | null }>(trip: Trip) => ({
    ...trip,
    regNumber: invoice.plates[trip.vehicleId ?? ''] ?? null,
  });
  return {
    ...presentInvoice(invoice, now),
    // A reminder must not send money to an account that has been closed.
    issuer: { ...issuerOf(invoice.number), ...(dueOn(invoice) > 0 && { upiId: organisation.upiId }) },
    lines: lines.map(withPlate),
    payments: dated,
    creditNotes: notes.map((note) => ({ ...withPlate(note), issuer: issuerOf(note.number) })),
  };
}

/** A deleted hospital comes back for as long as a later correction leaves something between it and the operator. */
export async function readBalances(db: Db, { actor, now }: Caller): Promise<Balance[]> {
  const owed = sql`greatest(${invoiceDue}, 0)`;
  const rows = await db
    .select({
      hospitalId: hospitals.id,
      hospitalName: hospitals.name,
      archivedAt: hospitals.archivedAt,
      inCredit: sql<number>`coalesce(sum(greatest(-${invoiceDue}, 0)), 0)::float8`,
      outstanding: sql<number>`coalesce(sum(${owed}), 0)::float8`,
      overdue: sql<number>`coalesce(sum(${owed}) filter (where ${invoices.dueDate} < ${istDay(now)}), 0)::float8`,
    })
    .from(hospitals)
    .leftJoin(invoices, eq(invoices.hospitalId, hospitals.id))
    .where(visibleTo(actor, { orgId: hospitals.orgId }, hospitalTies))
    .groupBy(hospitals.id)
    .orderBy(hospitals.name);
  const uninvoiced = await readUninvoiced(db, actor.orgId);
  return rows.flatMap((row) => {
    const { total, drafts } = uninvoiced(row.hospitalId);
    const settled = !row.outstanding && !row.inCredit && !total;
    return row.archivedAt && settled ? [] : [{ ...row, notInvoiced: total, drafts }];
  });
}
