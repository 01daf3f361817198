import { and, desc, eq, getTableColumns, max, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { assignments, bookings } from '../../db/schema/bookings';
import { creditNotes } from '../../db/schema/invoices';
import { payments } from '../../db/schema/payments';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { inOrganisation, visibleTo } from '../../http/scope';

const collectors = alias(users, 'collectors');

/** The payments of the caller's bookings, and those that they took themselves. */
export function selectPayments(db: Db, actor: Actor, filter: SQL | undefined) {
  return db
    .select({
      ...getTableColumns(payments),
      bookingNumber: bookings.number,
      recordedByName: users.name,
      collectedByName: collectors.name,
      creditNoteNumber: creditNotes.number,
    })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .innerJoin(users, eq(users.id, payments.recordedBy))
    .innerJoin(collectors, eq(collectors.id, payments.collectedBy))
    .leftJoin(creditNotes, eq(creditNotes.id, payments.creditNoteId))
    .where(
      and(
        inOrganisation(actor, payments),
        or(visibleTo(actor, bookings), eq(payments.collectedBy, actor.id)),
        filter,
      ),
    )
    .orderBy(payments.position);
}

export function selectDriversOf(db: Db, bookingId: string) {
  return db
    .select({ id: users.id, name: users.name })
    .from(assignments)
    .innerJoin(users, eq(users.id, assignments.driverId))
    .where(eq(assignments.bookingId, bookingId))
    .groupBy(users.id)
    .orderBy(desc(max(assignments.startedAt)));
}

export function selectPaymentsOf(db: Db, bookingId: string) {
  return db.select().from(payments).where(eq(payments.bookingId, bookingId)).orderBy(payments.position);
}
