import fs from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { makeTempDir, removeDir, seedEmbeddedDatabase } from '../../testing/database';
import { outageOf } from '../errors';
import type { Driver } from '../pool';
import { startEngine } from './engine';
import { copyEmbeddedDatabase } from './liveCopy';
import { embeddedFolder, openEmbedded } from './open';

const patiently = { timeout: 40_000, interval: 100 };
const timings = { upkeepMs: 50, idleTransactionMs: 60_000, statementMs: 60_000 };

let root: string;
let dataDir: string;
let driver: Driver;

async function valueOf(query: string, { pool } = driver) {
  return Object.values((await pool.query(query)).rows[0])[0];
}

beforeAll(async () => {
  root = await makeTempDir();
  dataDir = path.join(root, 'live');
  await seedEmbeddedDatabase(dataDir);
  driver = await openEmbedded(dataDir, timings);
  driver.startUpkeep!();
  await driver.pool.query('create table notes (id serial primary key, body text)');
});
afterAll(async () => {
  await driver.close();
  await removeDir(root);
});

test('every commit is synced to the disk, and a read is not', async () => {
  await seedEmbeddedDatabase(path.join(root, 'counted'));
  const engine = await startEngine(embeddedFolder(path.join(root, 'counted')), (reason) =>
    expect.unreachable(reason),
  );
  await engine.exec('create table counted (n int)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 10; n++) await engine.exec(`insert into counted values (${n})`);
  expect(fsync).toHaveBeenCalledTimes(10);
  await engine.exec('select 1');
  expect(fsync).toHaveBeenCalledTimes(10);
  fsync.mockRestore();
  await engine.close();
});

test('a folder in use cannot be opened again', async () => {
  await expect(openEmbedded(dataDir)).rejects.toThrow(`Another Ambufleet process is using ${dataDir}`);
});

test('a damaged folder is reported and left as it is', async () => {
  const damaged = path.join(root, 'damaged');
  await seedEmbeddedDatabase(damaged);
  const control = path.join(embeddedFolder(damaged), 'global', 'pg_control');
  await writeFile(control, 'x');
  await expect(openEmbedded(damaged)).rejects.toThrow(/Cannot open the database in .*pg_control/);
  await rm(path.join(embeddedFolder(damaged), 'PG_VERSION'));
  await expect(openEmbedded(damaged)).rejects.toThrow('something other than a whole database');
  expect(fs.readFileSync(control, 'utf8')).toBe('x');
});

test('changed tables are vacuumed and analysed, and the log is checkpointed', async () => {
  const lastCheckpoint = 'select redo_lsn from pg_control_checkpoint()';
  const before = await valueOf(lastCheckpoint);
  await driver.pool.query(`
    create table churn as select generate_series(1, 5000) as n;
    delete from churn where n > 1000;
    select pg_logical_emit_message(false, 'filler', repeat('x', 1024 * 1024)) from generate_series(1, 65)`);
  await vi.waitFor(async () => {
    expect(await valueOf("select reltuples from pg_class where relname = 'churn'")).toBe(1000);
    expect(await valueOf("select pg_stat_get_vacuum_count('churn'::regclass)::int")).toBeGreaterThan(0);
    expect(await valueOf("select count(*) from pg_stats where tablename = 'churn'")).toBe('1');
    expect(await valueOf(lastCheckpoint)).not.toBe(before);
  }, patiently);
});

test('a transaction that waits on the outer database is rolled back, not left to hang', async () => {
  const db = drizzle(driver.pool);
  const mistake = db.transaction(async (tx) => {
    await tx.execute("insert into notes (body) values ('inside')");
    timings.idleTransactionMs = 100;
    await db.execute('select 1');
  });
  await expect(mistake).rejects.toThrow();
  timings.idleTransactionMs = 60_000;
  expect(await valueOf("select count(*) from notes where body = 'inside'")).toBe('0');
});

test('an endless statement is stopped, and the engine recovers with every commit', async () => {
  await driver.pool.query("insert into notes (body) values ('kept')");
  const db = drizzle(driver.pool);
  const error = await db
    .transaction(async (tx) => {
      timings.statementMs = 100;
      await tx.execute('do $$ begin loop end loop; end $$').finally(() => (timings.statementMs = 60_000));
    })
    .catch((thrown) => thrown);
  expect(outageOf(error)).toBe('unreachable');
  expect(await valueOf("select count(*) from notes where body = 'kept'")).toBe('1');
});

test('a copy taken under writes opens with every earlier commit and no half of a later one', async () => {
  const addTen = () => driver.pool.query("insert into notes (body) select 'ten' from generate_series(1, 10)");
  await addTen();
  let copying = true;
  const writer = (async () => {
    while (copying) await addTen();
  })();
  await copyEmbeddedDatabase(dataDir, path.join(root, 'copy')).finally(() => (copying = false));
  await writer;

  const copy = await openEmbedded(path.join(root, 'copy'));
  const count = Number(await valueOf("select count(*) from notes where body = 'ten'", copy));
  await copy.close();
  expect(count).toBeGreaterThanOrEqual(10);
  expect(count % 10).toBe(0);
});
