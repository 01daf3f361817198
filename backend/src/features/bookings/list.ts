import type { bookingsApi } from '@ambufleet/core/api/bookings';
import type { Received } from '@ambufleet/core/api/endpoint';
import { readSerial } from '@ambufleet/core/bookingNumber';
import { OPEN_STATUSES } from '@ambufleet/core/bookingStatus';
import { normalisePhone, readCallerPart } from '@ambufleet/core/phone';
import { and, desc, eq, gte, ilike, inArray, lt, not, or, sql, type SQL } from 'drizzle-orm';
import { bookings, owing, owingRefund, urgent, wanted } from '../../db/schema/bookings';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { pageByOffset, pageByPosition, type Page } from '../../http/paging';
import { contains, inPhone, likeLiteral, visibleTo, when } from '../../http/scope';
import { selectBookings, type BookingWithNames } from './view';

type Query = Received<typeof bookingsApi.list>['query'];

/** The trigram index finds a word of one or two letters only where it starts a word of the name. */
function inName(word: string): SQL | undefined {
  if (word.length >= 3) return contains(bookings.patientName, word);
  const start = `${likeLiteral(word)}%`;
  return or(ilike(bookings.patientName, start), ilike(bookings.patientName, `% ${start}`));
}

function inContactNumber(text: string): SQL | undefined {
  const whole = normalisePhone(text);
  if (whole) return eq(bookings.patientPhone, whole);
  return when(readCallerPart(text), (part) => inPhone(bookings.patientPhone, part));
}

/** A booking number, part of a phone, or words of a name. */
function matchesSearch(actor: Actor, text: string): SQL | undefined {
  const serial = readSerial(text);
  const byPhone = actor.role === 'driver' ? undefined : inContactNumber(text);
  if (serial !== null) return or(eq(bookings.serial, serial), byPhone);
  return byPhone ?? and(...text.split(/\s+/).map(inName));
}

/** Open emergencies, and the booking whose number was typed, which phones with those digits would bury. */
function leading({ q = '' }: Query): SQL {
  const serial = readSerial(q);
  return serial === null ? urgent : sql`(${urgent} or ${bookings.serial} = ${serial})`;
}

function pageOf(db: Db, actor: Actor, query: Query, part: SQL): Promise<Page<BookingWithNames>> {
  const matching = and(
    part,
    visibleTo(actor, bookings),
    query.status?.length ? inArray(bookings.status, query.status) : undefined,
    when(query.hospitalId, (id) => eq(bookings.hospitalId, id)),
    when(query.from, (from) => gte(bookings.scheduledAt, from)),
    when(query.to, (to) => lt(bookings.scheduledAt, to)),
    when(query.completedFrom, (from) => gte(bookings.completedAt, from)),
    query.owing ? owing : undefined,
    query.wanted ? wanted : undefined,
    query.refundOwed ? owingRefund : undefined,
    query.unfinished
      ? or(
          inArray(bookings.status, OPEN_STATUSES),
          owing,
          when(query.changedSince, (since) => gte(bookings.changedAt, since)),
        )
      : undefined,
    when(query.q, (text) => matchesSearch(actor, text)),
  );
  if (query.order === 'due') {
    return pageByOffset(
      query,
      selectBookings(db).where(matching).orderBy(bookings.scheduledAt, bookings.serial),
    );
  }
  // A range of dates is read in its own order, so that an old one does not walk back through every later booking.
  const order = query.from || query.to ? [bookings.scheduledAt, bookings.serial] : [bookings.serial];
  const key = sql.join(order, sql`, `);
  const after = (serial: number): SQL =>
    sql`(${key}) < (select ${key} from ${bookings} where ${bookings.orgId} = ${actor.orgId} and ${bookings.serial} = ${serial}::bigint)`;
  return pageByPosition(query, (position) =>
    selectBookings(db)
      .where(and(matching, when(position, after)))
      .orderBy(...order.map(desc)),
  );
}

/** These lead a cursor that is still among the emergencies, and one at the start of the rest. */
const [AMONG_URGENT, AFTER_URGENT] = ['e', 'r'];

/** The leading ones, then the rest. They are read apart so that each part follows an index. */
export async function listBookings(db: Db, actor: Actor, query: Query): Promise<Page<BookingWithNames>> {
  const { cursor = '', limit } = query;
  const rest = (limit: number, cursor?: string) =>
    pageOf(db, actor, { ...query, limit, cursor }, not(leading(query)));
  if (cursor === AFTER_URGENT) return rest(limit);
  if (cursor && !cursor.startsWith(AMONG_URGENT)) return rest(limit, cursor);

  const first = await pageOf(db, actor, { ...query, cursor: cursor.slice(1) }, leading(query));
  if (first.nextCursor) return { ...first, nextCursor: AMONG_URGENT + first.nextCursor };
  const room = limit - first.items.length;
  const { items, nextCursor } = await rest(room);
  return {
    items: [...first.items, ...items],
    nextCursor: nextCursor && (room > 0 ? nextCursor : AFTER_URGENT),
  };
}
