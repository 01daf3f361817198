import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, stat, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { routingApi } from '@ambufleet/core/api/routing';
import { tripsApi } from '@ambufleet/core/api/trips';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { systemClock } from '../clock';
import type { Storage } from '../db/open';
import { lockFolder } from '../folderLock';
import { connect } from '../testing/client';
import { blankStorage, makeTempDir, removeDir, seedEmbeddedDatabase } from '../testing/database';
import { installTown } from '../testing/maps';
import { setUpOperator } from '../testing/operator';
import { OWNER_PHONE, runCommand, startCommand, startServer } from '../testing/serverProcess';
import { backUp } from './backUp';
import { type BackupRecord, readBackup, verifyBackup, writeBackup } from './format';
import { removeAbandonedCopy, workspaceOf } from './leftovers';
import { restore } from './restore';

vi.mock('node:fs/promises', async (load) => {
  const real = await load();
  return { ...real, statfs: vi.fn(real.statfs) };
});

const AWKWARD_TEXT = 'सीता "S", (a\\b) {NULL}\n\'\u2028🚑';
const CONTENTS = /1 organisation, 2 bookings \(the newest made .+\), 1 payment, and the map of Neelsagar/;
const PATIENCE = { timeout: 120_000 };

let root: string;
let source: string;
let original: string;
let before: Awaited<ReturnType<typeof runAndBackUp>>;

/** Backs up a running server that has one paid trip and one waiting for its patient code. */
async function runAndBackUp() {
  const dataDir = (source = path.join(root, 'source'));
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
      stdout: expect.stringMatching(`^Backed up the embedded database in ${dataDir}: ${CONTENTS.source}`),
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

async function emptyStorage(): Promise<Storage> {
  const storage = await blankStorage();
  onTestFinished(storage.remove);
  return storage;
}

async function pretendFullDisk() {
  onTestFinished(() => void vi.mocked(statfs).mockReset());
  vi.mocked(statfs).mockResolvedValue({ ...(await statfs(root)), bavail: 25_000, bsize: 4000 });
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
  const storage = await emptyStorage();
  const restored = await runCommand(['restore', original, '--data', storage.dataDir], {
    env: { DATABASE_URL: storage.databaseUrl },
  });
  expect(restored).toMatchObject({ status: 0, stdout: expect.stringMatching(CONTENTS), stderr: '' });

  const again = path.join(root, 'again.backup');
  await backUp(again, storage);
  // A PostgreSQL database also has an id of its own among its settings.
  const stored = async (file) =>
    (await recordsOf(file)).slice(1).filter(({ table }) => table !== 'server_settings');
  expect(await stored(again)).toEqual(await stored(original));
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

test('a restore that fails part-way leaves nothing, and can be run again', async () => {
  const storage = await emptyStorage();
  const orphaned = await rewritten((records) =>
    records.filter((record) => !(record.kind === 'rows' && record.table === 'users')),
  );
  await expect(restore(orphaned, storage)).rejects.toMatchObject({ cause: { code: '23503' } });
  expect((await readdir(storage.dataDir)).filter((name) => name !== 'database')).toEqual([]);
  await pretendFullDisk();
  expect(await restore(original, storage, { roomCheck: false })).toMatch(CONTENTS);
});

test('a disk without room is refused before anything is written', async () => {
  await pretendFullDisk();
  const refusal = /no space left .* needs about \d+.\d MB in .*, and 100.0 MB is free/;
  const dataDir = path.join(root, 'small', 'data');
  await expect(restore(original, { dataDir })).rejects.toThrow(refusal);
  await expect(backUp(path.join(root, 'small'), { dataDir: source })).rejects.toThrow(refusal);
  expect(existsSync(path.join(root, 'small'))).toBe(false);
});

test.each(['SIGINT', 'SIGKILL'])(
  'a backup that gets %s leaves no copy and no partial file',
  async (signal) => {
    const dataDir = path.join(root, signal);
    await seedEmbeddedDatabase(dataDir);
    // A pipe that nobody writes to holds the backup at the start of its file.
    execFileSync('mkfifo', [path.join(dataDir, 'secret')]);
    const file = path.join(root, `${signal}.backup`);
    const backup = startCommand(['backup', file, '--data', dataDir]);
    onTestFinished(() => backup.end('SIGKILL'));
    const leftovers = () => [workspaceOf(dataDir).copyDir, `${file}.partial`].filter(existsSync);
    await expect.poll(leftovers, PATIENCE).toHaveLength(2);
    await backup.end(signal);
    await expect.poll(leftovers, PATIENCE).toEqual([]);
  },
);

test('a copy that a power cut left is deleted, unless a backup is using it', async () => {
  const { copyDir, workspace } = workspaceOf(source);
  await mkdir(copyDir, { recursive: true });
  const unlock = await lockFolder(workspace);
  await removeAbandonedCopy(source).finally(unlock);
  expect(existsSync(copyDir)).toBe(true);
  await (await startServer({ dataDir: source })).stop();
  expect(existsSync(copyDir)).toBe(false);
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
