import { and, eq, getTableColumns, or, type SQL } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import { payments } from '../../db/schema/payments';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { inOrganisation, visibleTo } from '../../http/scope';

/** The payments of the caller's bookings, and those that they took themselves. */
export function selectPayments(db: Db, actor: Actor, filter: SQL | undefined) {
  return db
    .select({ ...getTableColumns(payments), bookingNumber: bookings.number, recordedByName: users.name })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .innerJoin(users, eq(users.id, payments.recordedBy))
    .where(
      and(
        inOrganisation(actor, payments),
        or(visibleTo(actor, bookings), eq(payments.collectedBy, actor.id)),
        filter,
      ),
    )
    .orderBy(payments.position);
}
