import type { Booking } from '@ambufleet/core/api/bookingRecord';
import {
  INVOICE_ENTRY_KINDS,
  INVOICE_ENTRY_METHODS,
  INVOICE_PAYMENT_METHODS,
  type Recipient,
} from '@ambufleet/core/api/invoices';
import { inArray, sql } from 'drizzle-orm';
import { boolean, date, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { insertionOrder, instant, paise, primaryId } from '../columns';
import { bookingReference } from './bookings';
import { hospitalReference } from './hospitals';
import { owningOrganisation } from './organisations';
import { userReference } from './users';

/** Issued before documents had a service code and a signatory line, and so still printed without them. */
function firstLayout() {
  return boolean().notNull().default(false);
}

/** What a bill prints that can still change once the fare is final. People's details are left out, for erasure. */
export type TripOnIssue = Pick<
  Booking,
  | 'fareFinal'
  | 'billed'
  | 'waitingMinutes'
  | 'costs'
  | 'extras'
  | 'hospitalName'
  | 'regNumber'
  | 'assignedType'
> & { relievedRegNumber?: string | null };

/** The one bill of supply of a trip that its caller pays for, however many receipts it has. */
export const tripBills = pgTable(
  'trip_bills',
  {
    bookingId: bookingReference().primaryKey(),
    orgId: owningOrganisation(),
    number: text().notNull(),
    issuedAt: instant().notNull(),
    firstLayout: firstLayout(),
    recipient: jsonb().$type<Recipient>(),
    trip: jsonb().$type<TripOnIssue>().notNull(),
  },
  (table) => [uniqueIndex('trip_bills_one_per_number').on(table.orgId, table.number)],
);

/** Its lines are the billed payments that carry its id. */
export const invoices = pgTable(
  'invoices',
  {
    id: primaryId(),
    position: insertionOrder(),
    orgId: owningOrganisation(),
    hospitalId: hospitalReference().notNull(),
    number: text().notNull(),
    period: text().notNull(),
    hospitalName: text().notNull(),
    billingName: text(),
    billingAddress: text(),
    hospitalGstin: text(),
    firstLayout: firstLayout(),
    bookingIds: uuid().array().notNull(),
    /** As they were on issue, by vehicle. */
    plates: jsonb().$type<Record<string, string>>().notNull().default({}),
    total: paise().notNull(),
    paid: paise().notNull().default(0),
    /** Parts of `paid`. */
    tds: paise().notNull().default(0),
    writtenOff: paise().notNull().default(0),
    /** The sum of its credit notes. */
    credited: paise().notNull().default(0),
    dueDate: date().notNull(),
    issuedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('invoices_one_per_month').on(table.hospitalId, table.period),
    index('invoices_by_organisation').on(table.orgId, table.position),
  ],
);

/** Negative where the hospital has overpaid. */
export const invoiceDue = sql`(${invoices.total} - ${invoices.paid} - ${invoices.credited})`;

export const invoicePayments = pgTable(
  'invoice_payments',
  {
    id: primaryId(),
    position: insertionOrder(),
    orgId: owningOrganisation(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id),
    kind: text({ enum: INVOICE_ENTRY_KINDS }).notNull().default('payment'),
    amount: paise().notNull(),
    method: text({ enum: INVOICE_ENTRY_METHODS }).notNull(),
    reference: text(),
    reversed: boolean().notNull().default(false),
    recordedBy: userReference().notNull(),
    recordedAt: instant().notNull(),
    /** The start of the day on which it was received, where that is before the day of recording. */
    backdatedTo: instant(),
  },
  (table) => [
    index('invoice_payments_by_invoice').on(table.invoiceId),
    index('invoice_payments_by_time').on(table.orgId, table.recordedAt),
  ],
);

/** When an entry counts in the reports. */
export const receivedAt = sql`coalesce(backdated_to, recorded_at)`;
/** Not TDS, a write-off or credit moved. */
export const isMoney = inArray(invoicePayments.method, INVOICE_PAYMENT_METHODS);

/** Its one line is the reversal that carries its id. */
export const creditNotes = pgTable(
  'credit_notes',
  {
    id: primaryId(),
    position: insertionOrder(),
    orgId: owningOrganisation(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id),
    number: text().notNull(),
    amount: paise().notNull(),
    issuedAt: instant().notNull(),
    firstLayout: firstLayout(),
  },
  (table) => [
    uniqueIndex('credit_notes_one_per_number').on(table.orgId, table.number),
    index('credit_notes_by_invoice').on(table.invoiceId),
  ],
);
