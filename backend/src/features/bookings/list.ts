import type { bookingsApi } from '@ambufleet/core/api/bookings';
import type { Received } from '@ambufleet/core/api/endpoint';
import { normalisePhone } from '@ambufleet/core/phone';
import { and, desc, eq, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { pageByOffset, pageByPosition, type Page } from '../../http/paging';
import { contains, visibleTo, when } from '../../http/scope';
import { readSerial } from './numbers';
import { selectBookings, type BookingWithNames } from './view';

type Query = Received<typeof bookingsApi.list>['query'];

/** A booking number, a phone, or words of a name. */
function matchesSearch(actor: Actor, text: string): SQL | undefined {
  const serial = readSerial(text);
  if (serial !== null) return eq(bookings.serial, serial);
  const phone = normalisePhone(text);
  if (phone && actor.role !== 'driver') return eq(bookings.patientPhone, phone);
  return and(...text.split(/\s+/).map((word) => contains(bookings.patientName, word)));
}

export function listBookings(db: Db, actor: Actor, query: Query): Promise<Page<BookingWithNames>> {
  const matching = and(
    visibleTo(actor, bookings),
    query.status?.length ? inArray(bookings.status, query.status) : undefined,
    when(query.hospitalId, (id) => eq(bookings.hospitalId, id)),
    when(query.from, (from) => gte(bookings.scheduledAt, from)),
    when(query.to, (to) => lt(bookings.scheduledAt, to)),
    when(query.completedFrom, (from) => gte(bookings.completedAt, from)),
    when(query.q, (text) => matchesSearch(actor, text)),
  );
  if (query.order === 'due') {
    return pageByOffset(
      query,
      selectBookings(db).where(matching).orderBy(bookings.scheduledAt, bookings.serial),
    );
  }
  return pageByPosition(query, (position) =>
    selectBookings(db)
      .where(
        and(
          matching,
          when(position, (serial) => sql`${bookings.serial} < ${serial}::bigint`),
        ),
      )
      .orderBy(desc(bookings.serial)),
  );
}
