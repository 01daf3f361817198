import { setImmediate as nextTurn } from 'node:timers/promises';
import { toIso, type Moment } from '@ambufleet/core/time';
import { sql } from 'drizzle-orm';
import { asBulkWork } from '../../../db/bulkWork';
import { filedAt } from '../../../db/schema/bookings';
import { queryRows, type Db } from '../../../db/types';
import type { BookingRecord } from '../../../http/host';
import type { ReportScope } from '../scope';

/** Few enough that a dispatcher whose call waits behind one slice does not feel it. */
export const TRIPS_PER_SLICE = 100;

export type FiledTrip = Pick<
  BookingRecord,
  'serial' | 'number' | 'status' | 'referralSource' | 'vehicleType'
> &
  Pick<
    BookingRecord,
    'patientName' | 'patientReference' | 'routeKm' | 'source' | 'waitingMinutes' | 'costs'
  > &
  Pick<BookingRecord, 'rateCard' | 'fixedPrice' | 'extras' | 'agreedFare' | 'fareQuoted' | 'fareFinal'> &
  Record<'paid' | 'billed' | 'writtenOff' | 'cash' | 'upi' | 'card' | 'invoiced', number> &
  Record<'filedAt' | 'scheduledAt', Moment> &
  Record<'dispatchedAt' | 'firstArrivedAt' | 'pickedUpAt' | 'droppedAt', Moment | null> &
  Record<'hospital' | 'vehicle' | 'driver' | 'bill', string | null> & { route: string[] } &
  // Their numbers, with spaces between, in any order and perhaps repeated.
  Record<'receipts' | 'invoices' | 'creditNotes', string | null>;

const millis = (time: string) => sql.raw(`round(date_part('epoch', ${time}) * 1000)`);
const paidWhere = (condition: string) =>
  sql.raw(`coalesce(sum(amount::float8) filter (where ${condition}), 0)`);

/** By hand, since Drizzle takes longer over a row than the database does. `NAMED` come as ids. */
function readSlice(db: Db, { orgId, to }: ReportScope, after: Pick<FiledTrip, 'filedAt' | 'serial'>) {
  return queryRows<FiledTrip>(
    db,
    sql`select serial, number, status, referral_source as "referralSource", vehicle_type as "vehicleType",
        patient_name as "patientName", patient_reference as "patientReference",
        hospital_id as hospital, vehicle_id as vehicle, driver_id as driver,
        ${millis('filed_at')} as "filedAt", ${millis('scheduled_at')} as "scheduledAt",
        ${millis('dispatched_at')} as "dispatchedAt", ${millis('first_arrived_at')} as "firstArrivedAt",
        ${millis('picked_up_at')} as "pickedUpAt", ${millis('dropped_at')} as "droppedAt",
        jsonb_path_query_array(stops, '$[*].address') as route, route_km as "routeKm", source,
        rate_card as "rateCard", fixed_price as "fixedPrice", extras, waiting_minutes as "waitingMinutes", costs,
        agreed_fare::float8 as "agreedFare", fare_quoted::float8 as "fareQuoted", fare_final::float8 as "fareFinal",
        paid::float8, billed::float8, written_off::float8 as "writtenOff",
        (select number from trip_bills where booking_id = bookings.id) as bill, tendered.*
      from bookings, lateral (select ${filedAt} as filed_at) as filed, lateral (
        select ${paidWhere("method = 'cash'")} as cash, ${paidWhere("method = 'upi'")} as upi,
          ${paidWhere("method = 'card'")} as card,
          ${paidWhere('coalesce(invoice_id, credit_note_id) is not null')} as invoiced,
          string_agg(receipt_number, ' ') filter (where not reversed) as receipts,
          string_agg((select number from invoices where id = payments.invoice_id), ' ')
            filter (where invoice_id is not null) as invoices,
          string_agg((select number from credit_notes where id = payments.credit_note_id), ' ')
            filter (where credit_note_id is not null) as "creditNotes"
        from payments where booking_id = bookings.id and state = 'applied') as tendered
      where org_id = ${orgId} and filed_at < ${to}
        and (filed_at, serial) > (${toIso(after.filedAt)}::timestamptz, ${after.serial}::int)
      order by filed_at, serial limit ${sql.raw(String(TRIPS_PER_SLICE))}`,
  );
}

const NAMED = ['hospital', 'vehicle', 'driver'] as const;

/** Puts names in place of ids. Looking each up for every trip would double the database's work. */
async function fillInNames(
  db: Db,
  trips: FiledTrip[],
  known: Map<string | null, string | null>,
): Promise<void> {
  const unknown = new Set(
    NAMED.flatMap((field) => trips.map((trip) => trip[field]).filter((id) => !known.has(id))),
  );
  if (unknown.size > 0) {
    const wanted = sql`id = any(${sql.param([...unknown])}::uuid[])`;
    const query = sql`select id, name from hospitals where ${wanted} union all select id, name from users where ${wanted}
      union all select id, reg_number from vehicles where ${wanted}`;
    for (const { id, name } of await queryRows<{ id: string; name: string }>(db, query)) known.set(id, name);
  }
  for (const trip of trips) for (const field of NAMED) trip[field] = known.get(trip[field]) ?? null;
}

/** The range's trips by date. The database reads one slice ahead of the taker, no more, and none is empty. */
export async function* readFiledTrips(db: Db, scope: ReportScope): AsyncGenerator<FiledTrip[]> {
  const names = new Map([[null, null]]);
  // An unpaid trip that is paid meanwhile moves to today, where it would be met again.
  const unpaid = new Set<number>();
  const readAfter = (trip: Pick<FiledTrip, 'filedAt' | 'serial'>) =>
    asBulkWork(() => readSlice(db, scope, trip));
  let reading: Promise<FiledTrip[]> | undefined = readAfter({ filedAt: scope.from, serial: 0 });
  while (reading) {
    const slice: FiledTrip[] = await reading;
    await fillInNames(db, slice, names);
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
