import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { systemClock } from '../clock';
import {
  createPostgresDatabase,
  makeTempDir,
  removeDir,
  seedEmbeddedDatabase,
  testPostgresUrl,
} from '../testing/database';
import { setUpOperator } from '../testing/operator';
import { OWNER_PHONE, runCommand, startServer } from '../testing/serverProcess';
import { describeStorage } from './whereabouts';

test('a database is named without its password', () => {
  const databaseUrl = 'postgres://me:p@ss@db.example.org:5433/fleet?password=hunter2';
  expect(describeStorage({ dataDir: '', databaseUrl })).toBe('PostgreSQL at db.example.org:5433/fleet');
});

test.skipIf(!testPostgresUrl)('a folder that moved to PostgreSQL works on no other database', async () => {
  const root = await makeTempDir();
  const [moved, other] = [
    await createPostgresDatabase(testPostgresUrl),
    await createPostgresDatabase(testPostgresUrl),
  ];
  onTestFinished(() => Promise.all([moved.drop(), other.drop(), removeDir(root)]));
  const [dataDir, file] = [path.join(root, 'data'), path.join(root, 'move.backup')];
  const [serve, backup, restore] = [
    ['serve', '--port', '0'],
    ['backup', file],
    ['restore', file],
  ];
  const run = (args, database, folder = dataDir) =>
    runCommand([...args, '--data', folder], { env: { DATABASE_URL: database?.url } });
  const refusal = (words) => ({ status: 1, stderr: expect.stringContaining(words) });

  await seedEmbeddedDatabase(dataDir);
  let server = await startServer({ dataDir });
  onTestFinished(() => server.stop());
  const operator = await setUpOperator(await server.signIn(OWNER_PHONE), { ...server, clock: systemClock });
  await operator.book();
  await run(backup);
  expect(await run(restore, moved)).toMatchObject(refusal('Another Ambufleet process'));
  await server.stop();
  expect(await run(serve, moved)).toMatchObject(refusal('is empty. Move the data'));
  const secret = await readFile(path.join(dataDir, 'secret'));
  await writeFile(path.join(dataDir, 'secret'), 'x'.repeat(32));
  expect(await run(restore, moved)).toMatchObject(refusal('belongs to another installation'));
  await writeFile(path.join(dataDir, 'secret'), secret);
  expect(await run(restore, moved)).toMatchObject({ status: 0 });

  for (const command of [serve, backup, restore])
    expect(await run(command)).toMatchObject(refusal('Set DATABASE_URL'));
  expect(await run(serve, other)).toMatchObject(refusal('leads to another database'));
  expect((await run(backup, moved)).stdout).toMatch(
    /^Backed up PostgreSQL at .*: 1 organisation, 1 booking /,
  );
  expect(await run(restore, other, path.join(root, 'rehearsal'))).toMatchObject({ status: 0 });
  for (const command of [serve, backup])
    expect(await run(command, other)).toMatchObject(refusal('leads to another database'));

  // The first release moved a folder without a note, which the first start now writes.
  await removeDir(path.join(dataDir, 'postgresql.json'));
  server = await startServer({ dataDir, databaseUrl: moved.url });
  expect(await run(backup)).toMatchObject(refusal('Set DATABASE_URL'));
});
