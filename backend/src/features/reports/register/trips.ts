import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Payment } from '@ambufleet/core/api/payments';
import { and, eq, sql } from 'drizzle-orm';
import { asBulkWork } from '../../../db/bulkWork';
import { bookings, filedAt } from '../../../db/schema/bookings';
import type { Db } from '../../../db/types';
import type { ReportScope } from '../scope';

/** Few enough that a dispatcher whose call waits behind one slice does not feel it. */
export const TRIPS_PER_SLICE = 50;

type Tender = Pick<Payment, 'amount' | 'method'> &
  Record<'receipt' | 'invoice' | 'creditNote', string | null>;

const tenders = sql<Tender[]>`(
  select coalesce(json_agg(json_build_object(
    'amount', amount, 'method', method, 'receipt', case when not reversed then receipt_number end,
    'invoice', (select number from invoices where id = payments.invoice_id),
    'creditNote', (select number from credit_notes where id = payments.credit_note_id)
  ) order by position) filter (where state = 'applied'), '[]')
  from payments where booking_id = bookings.id)`;

/** Most of a slice's time goes on carrying its fields, so it has no others. */
const FIELDS = [
  ...(['serial', 'number', 'status', 'patientName', 'patientReference', 'referralSource'] as const),
  ...(['scheduledAt', 'dispatchedAt', 'firstArrivedAt', 'pickedUpAt', 'droppedAt'] as const),
  ...(['vehicleType', 'routeKm', 'source', 'rateCard', 'fixedPrice', 'extras', 'agreedFare'] as const),
  ...(['waitingMinutes', 'costs', 'fareQuoted', 'fareFinal', 'paid', 'billed', 'writtenOff'] as const),
];
const ownFields = Object.fromEntries(FIELDS.map((name) => [name, bookings[name]])) as Pick<
  typeof bookings,
  (typeof FIELDS)[number]
>;

/** Run it with the `filedAt` and `serial` to start after. */
export function sliceQuery(db: Db, { orgId, to }: ReportScope, trips: number) {
  const after = sql`(${sql.placeholder('filedAt')}::timestamptz, ${sql.placeholder('serial')}::int)`;
  return db
    .select({
      ...ownFields,
      tenders,
      filedAt: sql`${filedAt}`.mapWith(bookings.createdAt),
      route: sql<string[]>`jsonb_path_query_array(stops, '$[*].address')`,
      hospitalName: sql<string | null>`(select name from hospitals where id = bookings.hospital_id)`,
      regNumber: sql<string | null>`(select reg_number from vehicles where id = bookings.vehicle_id)`,
      driverName: sql<string | null>`(select name from users where id = bookings.driver_id)`,
      billNumber: sql<string | null>`(select number from trip_bills where booking_id = bookings.id)`,
    })
    .from(bookings)
    .where(and(eq(bookings.orgId, orgId), sql`(${filedAt}, serial) > ${after} and ${filedAt} < ${to}`))
    .orderBy(filedAt, bookings.serial)
    .limit(trips);
}

export type FiledTrip = Awaited<ReturnType<typeof sliceQuery>>[number];

/** The range's trips by date. The database reads one slice ahead of the taker, no more, and none is empty. */
export async function* readFiledTrips(db: Db, scope: ReportScope): AsyncGenerator<FiledTrip[]> {
  const query = sliceQuery(db, scope, TRIPS_PER_SLICE);
  // An unpaid trip that is paid meanwhile moves to today, where it would be met again.
  const unpaid = new Set<number>();
  const readAfter = (trip: Pick<FiledTrip, 'filedAt' | 'serial'>) => asBulkWork(() => query.execute(trip));
  let reading: Promise<FiledTrip[]> | undefined = readAfter({ filedAt: scope.from, serial: 0 });
  while (reading) {
    const slice: FiledTrip[] = await reading;
    const lastOfFull = slice[TRIPS_PER_SLICE - 1];
    reading = lastOfFull && readAfter(lastOfFull);
    // A download that is given up never awaits it.
    reading?.catch(() => {});
    // Lets the query leave before this thread is busy with the file.
    await nextTurn();
    const unseen = slice.filter(({ serial }) => !unpaid.has(serial));
    for (const { status, serial } of unseen) if (status === 'dropped') unpaid.add(serial);
    if (unseen.length > 0) yield unseen;
  }
}
