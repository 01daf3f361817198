import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { queryRows, type Database, type Db } from '../../../db/types';
import { openTestDatabase } from '../../../testing/database';
import { loadUnits } from './units';

/** Columns that the mirror reads and no trigger watches, by why none has to. */
const NEED_NO_TRIGGER = {
  'never changes': ['users.id', 'bookings.id', 'bookings.number'],
  'changes only with a booking’s status, assignment or route': [
    ...['vehicle_id', 'driver_id', 'picked_up_at', 'on_roads'].map((name) => `bookings.${name}`),
    ...['id', 'booking_id', 'vehicle_id', 'started_at', 'ended_at'].map((name) => `assignments.${name}`),
  ],
  'changes only while the booking holds no vehicle': ['bookings.priority'],
  'is mirrored by feed version': [
    ...[
      'vehicle_id',
      'last_lat',
      'last_lon',
      'last_speed_kmh',
      'heading',
      'ignition',
      'ac_on',
      'last_fix_at',
    ],
  ].map((name) => `vehicle_positions.${name}`),
};

let database: Database;
beforeAll(async () => void (database = await openTestDatabase()));
afterAll(() => database.close());

/** The statements that `load` sends, with their parameters written in. */
async function statementsOf(load: (db: Db) => Promise<unknown>): Promise<string[]> {
  const statements: string[] = [];
  const literal = (value: unknown) => pg.escapeLiteral(Array.isArray(value) ? `{${value}}` : String(value));
  const recorder = {
    async query({ text }, values) {
      statements.push(text.replace(/\$(\d+)/g, (_, at) => literal(values[at - 1])));
      return { rows: [] };
    },
  };
  await load(drizzle({ client: recorder, casing: 'snake_case' }));
  return statements;
}

/** PostgreSQL records the columns that a view reads, and those that a trigger's condition compares. */
function unwatchedColumns(load: (db: Db) => Promise<unknown>): Promise<string[]> {
  return database.db.transaction(async (tx) => {
    for (const [index, statement] of (await statementsOf(load)).entries()) {
      await tx.execute(sql.raw(`create view mirrored_${index} as select 1 from (${statement}) as loaded`));
    }
    const rows = await queryRows<{ name: string }>(
      tx,
      sql`select attrelid::regclass || '.' || attname as name
        from pg_rewrite
          join pg_depend on classid = 'pg_rewrite'::regclass and objid = pg_rewrite.oid
          join pg_attribute on attrelid = refobjid and attnum = refobjsubid
        where ev_class::regclass::text like 'mirrored_%' and not exists (
          select from pg_trigger
          where tgrelid = attrelid and tgfoid = 'note_fleet_change'::regproc
            and pg_get_triggerdef(oid) ~ 'AFTER .*UPDATE.* ON '
            and (tgqual is null and tgattr = '' or exists (
              select from pg_depend where classid = 'pg_trigger'::regclass and objid = pg_trigger.oid
                and refobjid = attrelid and refobjsubid = attnum)))`,
    );
    const [{ views }] = await queryRows(
      tx,
      sql`select string_agg(viewname, ', ') as views from pg_views where viewname like 'mirrored_%'`,
    );
    await tx.execute(sql.raw(`drop view ${views}`));
    return [...new Set(rows.map(({ name }) => name))].sort();
  });
}

test('a trigger watches every column that the fleet’s mirror reads', async () => {
  const unwatched = await unwatchedColumns((db) => loadUnits(db, randomUUID(), '2027-01-06T00:00Z', null));
  const excused = Object.values(NEED_NO_TRIGGER).flat();
  expect(unwatched.filter((column) => !excused.includes(column))).toEqual([]);
  expect(unwatched).toContain('users.id');
});

test('the check finds a table with no trigger, and a column that a trigger’s condition leaves out', async () => {
  const careless = sql`select hospitals.name, users.name, users.push_token from hospitals, users where ${true}`;
  expect(await unwatchedColumns((db) => db.execute(careless))).toEqual([
    'hospitals.name',
    'users.push_token',
  ]);
});
