import { MINUTE, toIso } from '@ambufleet/core/time';
import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Db } from '../../../db/types';

/** How far back `fleet_changes` can be relied on. Its rows are kept for twice as long. */
export const CHANGES_REACH = 30 * MINUTE;

/**
 * How much of the fleet's story a reader has seen. Transactions commit out of order, so a time or a counter
 * would miss some: this is PostgreSQL's own snapshot, of the next transaction id and those still running.
 */
export interface Horizon {
  nextXid: number;
  runningXids: number[];
  /** Shifts start and end without any write. */
  at: number;
}

/** The rows of `fleet_changes` that a reader at `horizon` has not seen. */
export function unseenChanges(orgId: string, { nextXid, runningXids }: Horizon): SQL {
  const oldest = Math.min(nextXid, ...runningXids);
  // The upper bound leaves out rows that a restore brought from another database.
  return sql`select subject_id from fleet_changes
    where org_id = ${orgId} and xid >= ${oldest} and xid < pg_snapshot_xmax(pg_current_snapshot())::text::bigint
      and (xid >= ${nextXid} or xid = any(${sql.param(runningXids)}::bigint[]))`;
}

export interface News {
  horizon: Horizon;
  feedVersion: number;
  keyIds: string[];
  /** Vehicles whose posting may have changed, deleted ones included. */
  vehicleIds: string[];
}

/** What has happened since `seen`; with none, only where things stand. Call it outside a transaction. */
export async function readNews(db: Db, orgId: string, seen: Horizon | null, now: number): Promise<News> {
  // Servers' clocks differ a little, so the window may run either way.
  const [from, to] = [Math.min(seen?.at ?? now, now), Math.max(seen?.at ?? now, now)].map(toIso);
  const subjects = seen
    ? sql`${unseenChanges(orgId, seen)}
        union select vehicle_id from shifts where org_id = ${orgId} and starts_at > ${from} and starts_at <= ${to}
        union select vehicle_id from shifts where org_id = ${orgId} and ends_at > ${from} and ends_at <= ${to}`
    : sql`select null::uuid where false`;
  const [row] = await queryRows<{ snapshot: string; version: string | null; keys: string[]; ids: string[] }>(
    db,
    sql`select pg_current_snapshot()::text as snapshot,
      (select version from feed_versions where org_id = ${orgId}) as version,
      array(select id from gps_keys where org_id = ${orgId}) as keys, array(${subjects}) as ids`,
  );
  const { snapshot, version, keys, ids } = row!;
  const [, nextXid, running = ''] = snapshot.split(':');
  return {
    horizon: {
      nextXid: Number(nextXid),
      runningXids: running.split(',').filter(Boolean).map(Number),
      at: now,
    },
    feedVersion: Number(version),
    keyIds: keys,
    vehicleIds: ids.length > 0 ? await vehiclesOf(db, ids, from!, to!) : [],
  };
}

/** The vehicles that these vehicles, drivers and bookings bear on. */
async function vehiclesOf(db: Db, subjectIds: string[], from: string, to: string): Promise<string[]> {
  const subjects = sql`any(${sql.param(subjectIds)}::uuid[])`;
  const rows = await queryRows<{ id: string }>(
    db,
    sql`select id from vehicles where id = ${subjects}
      union select vehicle_id from shifts where driver_id = ${subjects} and ends_at > ${from} and starts_at <= ${to}
      union select vehicle_id from bookings
        where (id = ${subjects} or driver_id = ${subjects}) and status in ('dispatched', 'picked_up')`,
  );
  return rows.map(({ id }) => id);
}
