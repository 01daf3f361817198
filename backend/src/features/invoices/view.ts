import type { Balance, Invoice, InvoiceInFull } from '@ambufleet/core/api/invoices';
import { istDay } from '@ambufleet/core/time';
import { and, eq, sql } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import { hospitals } from '../../db/schema/hospitals';
import { invoicePayments, invoices } from '../../db/schema/invoices';
import { payments } from '../../db/schema/payments';
import type { Db } from '../../db/types';
import { found } from '../../http/refusals';
import { visibleRow, visibleTo } from '../../http/scope';
import type { Caller } from '../bookings/lockedBooking';
import { readUninvoiced } from '../hospitals/drafts';
import { hospitalTies } from '../hospitals/hospitals';

export function presentInvoice(row: typeof invoices.$inferSelect, now: string): Invoice {
  if (row.paid >= row.total) return { ...row, status: 'paid', overdue: false };
  return { ...row, status: row.paid > 0 ? 'part_paid' : 'open', overdue: istDay(now) > row.dueDate };
}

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
    .select({
      bookingId: bookings.id,
      bookingNumber: bookings.number,
      completedAt: sql`${bookings.completedAt}`.mapWith(bookings.createdAt),
      patientName: bookings.patientName,
      vehicleType: bookings.vehicleType,
      routeKm: bookings.routeKm,
      amount,
    })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(and(sql`${payments.method} = 'billed'`, eq(payments.invoiceId, id)))
    .groupBy(bookings.id)
    .having(sql`${amount} <> 0`)
    .orderBy(bookings.completedAt, bookings.serial);
  const received = await db
    .select()
    .from(invoicePayments)
    .where(eq(invoicePayments.invoiceId, id))
    .orderBy(invoicePayments.position);
  return { ...presentInvoice(invoice, now), lines, payments: received };
}

export async function readBalances(db: Db, { actor, now }: Caller): Promise<Balance[]> {
  const owed = sql`${invoices.total} - ${invoices.paid}`;
  const rows = await db
    .select({
      hospitalId: hospitals.id,
      hospitalName: hospitals.name,
      outstanding: sql<number>`coalesce(sum(${owed}), 0)::float8`,
      overdue: sql<number>`coalesce(sum(${owed}) filter (where ${invoices.dueDate} < ${istDay(now)}), 0)::float8`,
    })
    .from(hospitals)
    .leftJoin(invoices, eq(invoices.hospitalId, hospitals.id))
    .where(visibleTo(actor, hospitals, hospitalTies))
    .groupBy(hospitals.id)
    .orderBy(hospitals.name);
  const uninvoiced = await readUninvoiced(db, actor.orgId);
  return rows.map((row) => {
    const { total, drafts } = uninvoiced(row.hospitalId);
    return { ...row, notInvoiced: total, drafts };
  });
}
