import { existsSync } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { routingApi } from '@ambufleet/core/api/routing';
import { tripsApi } from '@ambufleet/core/api/trips';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { systemClock } from '../clock';
import { appliedMigrations, knownMigrations } from '../db/migrations';
import { openDatabase, type Storage } from '../db/open';
import { connect } from '../testing/client';
import {
  createPostgresDatabase,
  makeTempDir,
  removeDir,
  seedEmbeddedDatabase,
  testPostgresUrl,
} from '../testing/database';
import { installTown } from '../testing/maps';
import { setUpOperator } from '../testing/operator';
import { OWNER_PHONE, runCommand, startServer } from '../testing/serverProcess';
import { backUp } from './backUp';
import { type BackupRecord, readBackup, verifyBackup, writeBackup } from './format';
import { restore } from './restore';

const AWKWARD_TEXT = 'सीता "S", (a\\b) {NULL}\n\'\u2028🚑';

let root: string;
let original: string;
let before: Awaited<ReturnType<typeof runAndBackUp>>;

/** Backs up a running server that has one paid trip and one waiting for its patient code. */
async function runAndBackUp() {
  const dataDir = path.join(root, 'source');
  await seedEmbeddedDatabase(dataDir);
  const town = await installTown(dataDir);
  const server = await startServer({ dataDir });
  try {
    const operator = await setUpOperator(await server.signIn(OWNER_PHONE), { ...server, clock: systemClock });
    const crew = await operator.addCrew();
    const paid = await operator.drive(await operator.book(), crew, 'dropped');
    await crew.driver.api(paymentsApi.create, {
      body: { bookingId: paid.id, amount: 130_000, method: 'cash' },
    });
    const waiting = await operator.drive(
      await operator.book({ condition: AWKWARD_TEXT }),
      crew,
      'dispatched',
    );
    expect(await runCommand(['backup', original, '--data', dataDir])).toMatchObject({
      status: 0,
      stderr: '',
    });
    return { town, waiting, token: operator.admin.token };
  } finally {
    await server.stop();
  }
}

beforeAll(async () => {
  root = await makeTempDir();
  original = path.join(root, 'original.backup');
  before = await runAndBackUp();
});
afterAll(() => removeDir(root));

async function emptyStorage(name: string): Promise<Storage> {
  const postgres = testPostgresUrl ? await createPostgresDatabase(testPostgresUrl) : undefined;
  onTestFinished(() => postgres?.drop());
  return { dataDir: path.join(root, name), databaseUrl: postgres?.url };
}

async function recordsOf(file: string) {
  const records = [];
  for await (const record of readBackup(file)) records.push(record);
  return records;
}

async function rewritten(change: (records: BackupRecord[]) => BackupRecord[]) {
  const file = path.join(root, 'rewritten.backup');
  const records = change((await recordsOf(original)).slice(0, -1));
  await writeBackup(
    file,
    (async function* () {
      yield* records;
    })(),
  );
  return file;
}

test('restore brings back every row, session, patient code, counter and road', async () => {
  expect((await stat(original)).mode & 0o777).toBe(0o600);
  const storage = await emptyStorage('target');
  const restored = await runCommand(['restore', original, '--data', storage.dataDir], {
    env: { DATABASE_URL: storage.databaseUrl },
  });
  expect(restored).toMatchObject({ status: 0, stderr: '' });

  const again = path.join(root, 'again.backup');
  await backUp(again, storage);
  expect((await recordsOf(again)).slice(1)).toEqual((await recordsOf(original)).slice(1));
  await expect(restore(original, storage)).rejects.toThrow('restore never overwrites');

  const server = await startServer(storage);
  onTestFinished(() => server.stop());
  const { api } = connect(server.url, before.token);
  const params = { id: before.waiting.id };
  expect(await api(bookingsApi.read, { params })).toEqual(before.waiting);
  await api(tripsApi.verifyCode, { params, body: { code: before.waiting.code! } });
  await api(tripsApi.transition, { params, body: { to: 'dropped' } });
  const payment = await api(paymentsApi.create, {
    body: { bookingId: params.id, amount: 130_000, method: 'upi' },
  });
  expect(payment.receiptNumber).toMatch(/000002$/);
  expect((await api(bookingsApi.audit, { params })).items.at(-1)?.to).toBe('completed');
  expect(await api(routingApi.route, { body: { stops: before.town.hospitals.slice(0, 2) } })).toMatchObject({
    source: 'road',
  });
  await expect(restore(original, storage)).rejects.toThrow(/is running|Another Ambufleet process/);
});

test("a restore that fails part-way leaves nothing, and an older version's backup is brought up to date", async () => {
  const storage = await emptyStorage('older');
  const orphaned = await rewritten((records) =>
    records.filter((record) => !(record.kind === 'rows' && record.table === 'users')),
  );
  await expect(restore(orphaned, storage)).rejects.toMatchObject({ cause: { code: '23503' } });
  expect(existsSync(path.join(storage.dataDir, 'secret'))).toBe(false);

  const older = await rewritten((records) =>
    records.map((record) =>
      'migrations' in record ? { ...record, migrations: record.migrations.slice(0, 2) } : record,
    ),
  );
  await restore(older, storage);
  const { db, close } = await openDatabase(storage);
  onTestFinished(close);
  expect(await appliedMigrations(db)).toHaveLength(knownMigrations().length);
  await expect(db.execute(sql`delete from audit_entries`)).rejects.toMatchObject({
    cause: { message: 'The audit trail is append-only' },
  });
});

test("a newer version's backup, and one that would write outside the folder, are refused", async () => {
  const storage = { dataDir: path.join(root, 'untouched') };
  const newer = await rewritten((records) =>
    records.map((record) =>
      'migrations' in record ? { ...record, migrations: [...record.migrations, 'next'] } : record,
    ),
  );
  await expect(restore(newer, storage)).rejects.toThrow('written by a newer version');
  const escaping = await rewritten((records) => [
    ...records,
    { kind: 'file', path: ['..', 'secret'], base64: '' },
  ]);
  await expect(restore(escaping, storage)).rejects.toThrow('is damaged');
  expect(existsSync(storage.dataDir)).toBe(false);
});

test('a backup that is cut short or has a changed byte is refused', async () => {
  const bytes = await readFile(original);
  const damaged = path.join(root, 'damaged.backup');
  async function expectRefused(content: Uint8Array) {
    await writeFile(damaged, content);
    await expect(verifyBackup(damaged)).rejects.toThrow('is damaged');
  }
  await expectRefused(Buffer.alloc(0));
  await expectRefused(gzipSync(gunzipSync(bytes).subarray(0, -'{"kind":"end"}\n'.length)));
  // Gzip's first ten bytes are a label that no checksum covers.
  const anyPlace = fc.integer({ min: 10, max: bytes.length - 1 });
  await fc.assert(
    fc.asyncProperty(anyPlace, async (place) => {
      await expectRefused(bytes.subarray(0, place));
      await expectRefused(bytes.with(place, bytes[place]! ^ 0xff));
    }),
    { seed: 1, numRuns: 20 },
  );
});
