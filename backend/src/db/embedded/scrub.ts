import { getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import { asBulkWork } from '../bulkWork';

/** Of the columns in $2, those of table $1 that can hold words or positions. */
const WORDY_COLUMNS = `select attnum, attname from pg_attribute
  where attrelid = $1::regclass and attname = any($2) and atttypid::regtype in ('text', 'jsonb', 'float8')`;

async function scrubTable(pool: pg.Pool, table: string, columns: string[]): Promise<void> {
  const run = <Row extends object>(text: string, values?: unknown[]) =>
    asBulkWork(async () => (await pool.query<Row>(text, values)).rows);
  await run(`vacuum ${table}`);

  // An index keeps deleted keys as signposts, which no vacuum removes.
  const indexed = await run<{ index: string; column: string }>(
    `select indexrelid::regclass::text as index, quote_ident(attname) as column
      from pg_index, (${WORDY_COLUMNS}) as wordy where indrelid = $1::regclass and attnum = any(indkey)`,
    [table, columns],
  );
  for (const index of new Set(indexed.map((row) => row.index))) await run(`reindex index ${index}`);

  // Statistics quote sample values. Only those of columns that are searched are needed again at once.
  await run(
    `delete from pg_statistic using (${WORDY_COLUMNS}) as wordy where starelid = $1::regclass and staattnum = attnum`,
    [table, columns],
  );
  const searched = [...new Set(indexed.map((row) => row.column))];
  if (searched.length > 0) await run(`analyze ${table} (${searched.join()})`);
}

/** Old log files are kept under future names, to be overwritten. This uses them all up, and has them deleted. */
async function replaceLog(pool: pg.Pool): Promise<void> {
  await pool.query('set wal_recycle = off');
  try {
    await asBulkWork(() => pool.query('checkpoint'));
    const files = await pool.query("select from pg_ls_waldir() where name ~ '^[0-9A-F]{24}$'");
    for (let left = files.rows.length; left > 0; left--) {
      // A switch does nothing to a file that has no record yet.
      await asBulkWork(() =>
        pool.query("select pg_logical_emit_message(false, 'scrub', ''), pg_switch_wal()"),
      );
    }
    await pool.query('checkpoint');
  } finally {
    await pool.query('reset wal_recycle');
  }
}

/** Removes these columns' old values from tables, indexes, statistics and the log, with requests served in between. */
export async function scrubFiles(pool: pg.Pool, columns: readonly PgColumn[]): Promise<void> {
  for (const table of new Set(columns.map((column) => column.table))) {
    const names = columns.filter((column) => column.table === table).map(({ name }) => toSnakeCase(name));
    await scrubTable(pool, getTableName(table), names);
  }
  await pool.query('vacuum pg_statistic');
  await replaceLog(pool);
}
