import { formatIst } from '@ambufleet/core/time';
import { sql } from 'drizzle-orm';
import { type Db, queryRows } from '../db/types';
import { readCurrentMap } from '../maps/mapFolder';

function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en-IN')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Enough for an operator to tell a stale copy from the real thing. It reads only what every schema has had. */
export async function describeContents(db: Db, dataDir: string): Promise<string> {
  const [found] = await queryRows<Record<'organisations' | 'bookings' | 'payments' | 'newest', number>>(
    db,
    sql`select (select count(*)::int from organisations) as organisations,
      (select count(*)::int from payments) as payments,
      count(*)::int as bookings, (extract(epoch from max(created_at)) * 1000)::float8 as newest
      from bookings`,
  );
  const { organisations, bookings, payments, newest } = found!;
  const map = readCurrentMap(dataDir)?.map;
  return [
    counted(organisations, 'organisation'),
    counted(bookings, 'booking') +
      (bookings ? ` (the newest made ${formatIst(newest, 'D MMM YYYY, HH:mm')})` : ''),
    counted(payments, 'payment'),
    map ? `and the map of ${map.towns[0] ?? map.fileName}` : 'and no map',
  ].join(', ');
}
