import { DAY, HOUR, MINUTE, toIso } from '@ambufleet/core/time';
import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Db } from '../../db/types';
import { CLOCK_TOLERANCE, unpackFix, type Fix } from './fix';
import { CHANGES_REACH } from './fleet/changes';
import { preferTracker } from './rules/source';

const KEEP_EVERY_FIX = HOUR;
const KEEP_THINNED = 7 * DAY;
export const THINNED_SLOT = 5 * MINUTE;
const ROWS_AT_ONCE = 2000;
const MOST_UNKNOWN_DEVICES = 10_000;

/** Repeats a statement that answers how many rows it dealt with, so that other queries get their turn. */
async function inSlices(db: Db, statement: SQL): Promise<void> {
  while ((await db.execute<{ count: number }>(statement)).rows[0]?.count === ROWS_AT_ONCE);
}

function deleteOldest(table: string, column: string, before: number): SQL {
  const [from, order] = [sql.identifier(table), sql.identifier(column)];
  return sql`delete from ${from} where ctid = any(array(
    select ctid from ${from} where ${order} < ${before} order by ${order} limit ${ROWS_AT_ONCE} for update skip locked
  ))`;
}

/** Every stored fix of a vehicle from `from` up to `to`, on trips or not. */
export async function readHistory(db: Db, vehicleId: string, from: number, to: number): Promise<Fix[]> {
  const wanted = sql`fix.vehicle_id = ${vehicleId} and at >= ${from} and at < ${to}`;
  const rows = await queryRows<{ at: number; reading: string }>(
    db,
    sql`select at::float8, reading from recent_fixes fix where ${wanted}
      union select at, reading from thinned_fixes fix where ${wanted}
        and slot between ${Math.floor(from / THINNED_SLOT)} and ${Math.floor(to / THINNED_SLOT)}
      union select at, reading from trip_fixes fix join assignments using (booking_id, vehicle_id) where ${wanted}
        and coalesce(ended_at, 'infinity') >= ${toIso(from - CLOCK_TOLERANCE)}
        and started_at <= ${toIso(to + CLOCK_TOLERANCE)}
      order by 1`,
  );
  return preferTracker(rows.map(unpackFix));
}

/** Thins fixes outside trips after an hour, and drops them after seven days. Trips' fixes are not touched. */
export async function tidyHistory(db: Db, now: number): Promise<void> {
  await inSlices(
    db,
    sql`with old as (${deleteOldest('recent_fixes', 'at', now - KEEP_EVERY_FIX)} returning *),
      kept as (
        insert into thinned_fixes (slot, vehicle_id, at, reading)
        select distinct on (1, 2) at / ${THINNED_SLOT}, vehicle_id, at, reading from old order by 1, 2, 3
        on conflict do nothing
      )
      select count(*)::int from old`,
  );
  const firstSlot = Math.floor((now - KEEP_THINNED) / THINNED_SLOT);
  await inSlices(
    db,
    sql`with old as (${deleteOldest('thinned_fixes', 'slot', firstSlot)} returning 1) select count(*)::int from old`,
  );
}

/** Forgets old discards, and changes that every reader has seen or will not ask for. */
export async function tidyLogs(db: Db, now: number): Promise<void> {
  await db.execute(sql`delete from feed_discards where ctid = any(array(
    select ctid from feed_discards where last_at < ${toIso(now - KEEP_THINNED)} or ctid in (
      select ctid from (
        select ctid, row_number() over (partition by org_id order by last_at desc) as place
        from feed_discards where reason = 'unknown_device'
      ) ranked where place > ${MOST_UNKNOWN_DEVICES}
    ) for update skip locked
  ))`);
  await db.execute(
    sql`delete from fleet_changes where at < now() - make_interval(secs => ${(2 * CHANGES_REACH) / 1000})`,
  );
}
