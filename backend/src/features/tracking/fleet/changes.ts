import { MINUTE, toIso } from '@ambufleet/core/time';
import { sql, type SQL } from 'drizzle-orm';
import { currentSnapshot, parseSnapshot, writtenSince, type Snapshot } from '../../../db/snapshot';
import { queryRows, type Db } from '../../../db/types';

/** How far back `fleet_changes` can be relied on. Its rows are kept for twice as long. */
export const CHANGES_REACH = 30 * MINUTE;

/** Where a reader of the fleet has got to. */
export interface Cursor extends Snapshot {
  /** Shifts start and end without any write. */
  at: number;
}

/** The rows of `fleet_changes` that a reader has not seen. */
export function unseenChanges(orgId: string, seen: Snapshot): SQL {
  return sql`select subject_id from fleet_changes where org_id = ${orgId} and ${writtenSince(sql`xid`, seen)}`;
}

export interface Changes {
  cursor: Cursor;
  feedVersion: number;
  keyIds: string[];
  /** Vehicles whose unit may have changed, deleted ones included. */
  vehicleIds: string[];
}

/** What has happened since `seen`; with none, only where things stand. Call it outside a transaction. */
export async function readChanges(db: Db, orgId: string, seen: Cursor | null, now: number): Promise<Changes> {
  // Servers' clocks differ a little, so the window may run either way.
  const [from, to] = [Math.min(seen?.at ?? now, now), Math.max(seen?.at ?? now, now)].map(toIso);
  const changed = seen
    ? sql`${unseenChanges(orgId, seen)}
        union select vehicle_id from shifts where org_id = ${orgId} and starts_at > ${from} and starts_at <= ${to}
        union select vehicle_id from shifts where org_id = ${orgId} and ends_at > ${from} and ends_at <= ${to}`
    : sql`select null::uuid where false`;
  const [row] = await queryRows<{ snapshot: string; version: string | null; keys: string[]; ids: string[] }>(
    db,
    sql`select ${currentSnapshot} as snapshot,
      (select version from feed_versions where org_id = ${orgId}) as version,
      array(select id from gps_keys where org_id = ${orgId}) as keys, array(${changed}) as ids`,
  );
  const { snapshot, version, keys, ids } = row!;
  return {
    cursor: { ...parseSnapshot(snapshot), at: now },
    feedVersion: Number(version),
    keyIds: keys,
    vehicleIds: ids.length > 0 ? await vehiclesOf(db, ids, from!, to!) : [],
  };
}

/** The vehicles that these vehicles, drivers and bookings bear on. */
async function vehiclesOf(db: Db, ids: string[], from: string, to: string): Promise<string[]> {
  const changed = sql`any(${sql.param(ids)}::uuid[])`;
  const rows = await queryRows<{ id: string }>(
    db,
    sql`select id from vehicles where id = ${changed}
      union select vehicle_id from shifts where driver_id = ${changed} and ends_at > ${from} and starts_at <= ${to}
      union select vehicle_id from bookings
        where (id = ${changed} or driver_id = ${changed}) and status in ('dispatched', 'picked_up')`,
  );
  return rows.map(({ id }) => id);
}
