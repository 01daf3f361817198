import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { makeTempDir, removeDir, seedEmbeddedDatabase } from '../testing/database';
import { asBulkWork } from './bulkWork';
import { connectDatabase } from './open';

let dataDir, database;
beforeAll(async () => {
  dataDir = await makeTempDir();
  await seedEmbeddedDatabase(dataDir);
  database = await connectDatabase({ dataDir });
});
afterAll(async () => {
  await database.close();
  await removeDir(dataDir);
});

const query = () => database.pool.query('select');

test('bulk work does not rest while nobody else uses the database', async () => {
  await asBulkWork(query);
  let hasWaited = false;
  await asBulkWork(async () => {
    await database.db.transaction((tx) => tx.execute(sql`select pg_sleep(0.02)`));
    void nextTurn().then(() => (hasWaited = true));
  });
  expect(hasWaited).toBe(false);
});

test('a request of several queries waits behind only one slice', async () => {
  let answered = 0;
  async function request() {
    for (; answered < 5; answered++) await query();
  }
  await asBulkWork(async () => {
    await sleep(300);
    const own = query();
    void request();
    await own;
  });
  expect(answered).toBe(5);
});

test('bulk work goes on though the database is never free', async () => {
  const held = await asBulkWork(() => query().then(() => database.pool.connect()));
  expect(database.pool.idleCount).toBe(0);
  held.release();
});
