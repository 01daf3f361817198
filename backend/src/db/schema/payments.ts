import { PAYMENT_KINDS, PAYMENT_METHODS, PAYMENT_STATES } from '@ambufleet/core/api/payments';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { insertionOrder, instant, paise, primaryId } from '../columns';
import { bookingReference } from './bookings';
import { owningOrganisation } from './organisations';
import { userReference } from './users';

export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    position: insertionOrder(),
    orgId: owningOrganisation(),
    bookingId: bookingReference().notNull(),
    kind: text({ enum: PAYMENT_KINDS }).notNull().default('fare'),
    amount: paise().notNull(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    reference: text(),
    receiptNumber: text(),
    state: text({ enum: PAYMENT_STATES }).notNull(),
    reviewReason: text(),
    reversesId: uuid(),
    /** The payment that records the same money. In review, the one that seems to. */
    duplicateOf: uuid(),
    reversed: boolean().notNull().default(false),
    /** Who holds the money. A reversal keeps the original's, so that their total nets out. */
    collectedBy: userReference().notNull(),
    /** The same, where they took it as a driver. Null on what was taken before handovers were recorded. */
    heldBy: userReference(),
    recordedBy: userReference().notNull(),
    recordedAt: instant().notNull(),
    /** The invoice that took this billed amount. */
    invoiceId: uuid(),
    /** On the reversal of an amount that was already invoiced, which no later invoice takes. */
    creditNoteId: uuid(),
  },
  (table) => [
    uniqueIndex('payments_one_per_receipt').on(table.orgId, table.receiptNumber),
    index('payments_by_booking').on(table.bookingId),
    index('payments_by_state').on(table.orgId, table.state, table.position),
    index('payments_cash_held')
      .on(table.heldBy, table.state, table.amount)
      .where(sql`${table.method} = 'cash' and ${table.heldBy} is not null`),
    index('payments_by_time').on(table.orgId, table.recordedAt),
    index('payments_by_credit_note')
      .on(table.creditNoteId)
      .where(sql`${table.creditNoteId} is not null`),
    index('payments_by_invoice')
      .on(table.invoiceId, table.orgId)
      .where(sql`${table.method} = 'billed'`),
  ],
);
