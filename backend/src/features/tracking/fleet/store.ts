import { toIso } from '@ambufleet/core/time';
import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Db } from '../../../db/types';
import { DEGREE_STEPS, inSteps, MEASURE_STEPS, packReading, type Signals } from '../fix';
import { unseenChanges, type Cursor } from './changes';
import type { DiscardTally, Draft, HistoryRow, EditedVehicle } from './draft';
import type { Memory, Tracker } from './types';

/** A column of rows from one parameter. The values must need no quoting: ids, numbers and booleans. */
function plain(type: string, values: (string | number | boolean | null)[]): SQL {
  return sql`unnest(${`{${values.map((value) => value ?? 'null').join()}}`}::${sql.raw(type)}[])`;
}

/** A column of rows from one parameter, for texts without line breaks. */
function lines(values: string[]): SQL {
  return sql`unnest(string_to_array(${values.join('\n')}, chr(10)))`;
}

function scaled(values: (number | null)[], steps: number): SQL {
  const whole = values.map((value) => inSteps(value, steps));
  return sql`${plain('int4', whole)} / ${sql.raw(String(steps))}::float8`;
}

function writeTrackers(edited: EditedVehicle[]): SQL {
  const trackers = edited.map(({ tracker }) => tracker);
  const ids = edited.map(({ unit }) => unit.vehicle.id);
  const signal = (field: keyof Signals) => trackers.map((tracker) => tracker[field]);
  const of = (field: keyof NonNullable<Tracker['fix']>) => trackers.map(({ fix }) => fix?.[field] ?? null);
  return sql`insert into vehicle_positions
      (vehicle_id, last_lat, last_lon, last_speed_kmh, heading, last_fix_at, ignition, ac_on, memory, version)
    select ${plain('uuid', ids)},
      ${scaled(of('lat'), DEGREE_STEPS)}, ${scaled(of('lon'), DEGREE_STEPS)},
      ${scaled(of('speedKmh'), MEASURE_STEPS)}, ${scaled(of('heading'), MEASURE_STEPS)},
      to_timestamp(${plain('int8', of('at'))} / 1000::float8),
      ${plain('bool', signal('ignition'))}, ${plain('bool', signal('acOn'))},
      ${lines(trackers.map(({ memory }) => JSON.stringify(memory)))}, version
    from claimed
    on conflict (vehicle_id) do update set last_lat = excluded.last_lat, last_lon = excluded.last_lon,
      last_speed_kmh = excluded.last_speed_kmh, heading = excluded.heading, last_fix_at = excluded.last_fix_at,
      ignition = excluded.ignition, ac_on = excluded.ac_on, memory = excluded.memory, version = excluded.version`;
}

function fixColumns(rows: HistoryRow[]): SQL {
  const [ids, times] = [rows.map(({ vehicleId }) => vehicleId), rows.map(({ fix }) => fix.at)];
  return sql`${plain('uuid', ids)}, ${plain('int8', times)}, ${lines(rows.map(({ fix }) => packReading(fix)))}`;
}

function writeTripFixes(rows: HistoryRow[]): SQL {
  const bookingIds = rows.map(({ bookingId }) => bookingId);
  return sql`insert into trip_fixes (booking_id, vehicle_id, at, reading)
    select ${plain('uuid', bookingIds)}, ${fixColumns(rows)} from claimed on conflict do nothing`;
}

function writeLateTracks(rows: HistoryRow[]): SQL {
  const bookingIds = [...new Set(rows.map(({ bookingId }) => bookingId))];
  return sql`insert into late_tracks (booking_id) select ${plain('uuid', bookingIds)} from claimed`;
}

function writeOtherFixes(rows: HistoryRow[]): SQL {
  return sql`insert into recent_fixes (vehicle_id, at, reading)
    select ${fixColumns(rows)} from claimed on conflict do nothing`;
}

function writeDiscards(orgId: string, tallies: DiscardTally[], now: number): SQL {
  return sql`insert into feed_discards (org_id, device_id, reason, count, last_at)
    select ${orgId}, "deviceId", reason, count, ${toIso(now)}
    from claimed, json_to_recordset(${JSON.stringify(tallies)}::json) as tally ("deviceId" text, reason text, count int)
    on conflict (org_id, device_id, reason)
      do update set count = feed_discards.count + excluded.count, last_at = excluded.last_at`;
}

export interface Basis {
  orgId: string;
  feedVersion: number;
  /** If given, a change to the fleet beyond this cursor also refuses the write. */
  cursor?: Cursor;
}

/**
 * Stores a draft, but for its alerts, in one statement, as the next feed version. Stores nothing and answers
 * false if the draft was worked out from a copy of the fleet that is out of date.
 */
export async function storeDraft(
  db: Db,
  draft: Draft,
  { orgId, feedVersion, cursor }: Basis,
): Promise<boolean> {
  const onTrips = draft.history.filter(({ bookingId }) => bookingId !== null);
  const late = onTrips.filter(
    (row) => row.bookingId !== draft.vehicles.get(row.vehicleId)?.unit.trip?.bookingId,
  );
  const others = draft.history.filter(({ bookingId }) => bookingId === null);
  const writes = [
    draft.vehicles.size > 0 && writeTrackers([...draft.vehicles.values()]),
    onTrips.length > 0 && writeTripFixes(onTrips),
    late.length > 0 && writeLateTracks(late),
    others.length > 0 && writeOtherFixes(others),
    draft.discards.size > 0 && writeDiscards(orgId, [...draft.discards.values()], draft.now),
  ].filter((write) => write !== false);
  const claimed = await queryRows(
    db,
    sql`with claimed as (
      update feed_versions set version = version + 1 where org_id = ${orgId} and version = ${feedVersion}
        ${cursor && sql`and not exists (${unseenChanges(orgId, cursor)})`}
      returning version
    ) ${sql.join(writes.map((write, index) => sql`, ${sql.raw(`write${index}`)} as (${write})`))}
    select 1 from claimed`,
  );
  return claimed.length > 0;
}

/** Holds off every other write of the organisation's trackers until the transaction ends. */
export async function lockFeed(tx: Db, orgId: string): Promise<number> {
  const [row] = await queryRows<{ version: string }>(
    tx,
    sql`insert into feed_versions (org_id) values (${orgId})
      on conflict (org_id) do update set version = feed_versions.version returning version`,
  );
  return Number(row!.version);
}

interface TrackerRow extends Pick<Tracker, 'ignition' | 'acOn' | 'version'> {
  id: string;
  at: number | null;
  lat: number;
  lon: number;
  speedKmh: number | null;
  heading: number | null;
  memory: string;
}

export async function loadTrackers(
  db: Db,
  orgId: string,
  afterVersion: number,
): Promise<Map<string, Tracker>> {
  const rows = await queryRows<TrackerRow>(
    db,
    sql`select id, round(date_part('epoch', last_fix_at) * 1000) as at, last_lat as lat, last_lon as lon,
        last_speed_kmh as "speedKmh", heading, ignition, ac_on as "acOn", memory, version::float8
      from vehicle_positions join vehicles on id = vehicle_id
      where org_id = ${orgId} and version > ${afterVersion} and archived_at is null`,
  );
  return new Map(
    rows.map(({ id, at, lat, lon, speedKmh, heading, ignition, acOn, memory, version }) => {
      const fix = at === null ? null : { at, lat, lon, speedKmh, heading };
      return [id, { fix, ignition, acOn, memory: JSON.parse(memory) as Memory, version }];
    }),
  );
}
