import { readdirSync } from 'node:fs';
import { getTableName, is } from 'drizzle-orm';
import { getTableConfig, jsonb, PgTable, pgTable, uuid } from 'drizzle-orm/pg-core';
import { expect, it } from 'vitest';
import { columnsOf, keep } from '../../db/erasers';
import { erasers } from '../all';

const files = readdirSync(new URL('../../db/schema', import.meta.url));
const modules = await Promise.all(files.map((file) => import(`../../db/schema/${file.slice(0, -3)}.ts`)));
const schema = modules.flatMap((exported) => Object.values(exported)).filter((value) => is(value, PgTable));

/** By a foreign key, however indirectly, or by a column's name where a table has no keys. */
function isTied(table, seen = []) {
  if (['bookings', 'users'].includes(getTableName(table))) return true;
  if (columnsOf(table).some(({ name }) => /(booking|user|driver)Ids?$/i.test(name))) return true;
  return getTableConfig(table)
    .foreignKeys.map((key) => key.reference().foreignTable)
    .some((parent) => !seen.includes(parent) && isTied(parent, [...seen, table]));
}

function isFreeForm(column) {
  return /^(text|varchar|json|double|real|numeric|bytea)/.test(column.getSQLType()) && !column.enumValues;
}

function uncovered(tables, list) {
  const covered = list.flatMap(({ erases, keeps = [] }) => [...erases, ...keeps]);
  return tables
    .filter((table) => isTied(table))
    .flatMap((table) =>
      list.some((eraser) => eraser.table === table)
        ? columnsOf(table)
            .filter((column) => isFreeForm(column) && !covered.includes(column))
            .map(({ name }) => `${getTableName(table)}.${name}`)
        : [getTableName(table)],
    );
}

it('has an eraser, or a reason for none, for all that is tied to a booking or a user', () => {
  expect(uncovered(schema, erasers)).toEqual([]);
});

it('notices a new table, a new column, and a table tied only through another', () => {
  const vitals = pgTable('vitals', { bookingId: uuid(), readings: jsonb() });
  expect(uncovered([vitals], erasers)).toEqual(['vitals']);
  expect(uncovered([vitals], [keep(vitals)])).toEqual(['vitals.readings']);
  expect(uncovered(schema, [])).toEqual(expect.arrayContaining(['audit_notes', 'trip_fixes', 'sessions']));
});
