import { once } from 'node:events';
import { stat, writeFile } from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';
import { authApi } from '@ambufleet/core/api/auth';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { version } from '../paths';
import { connect } from '../testing/client';
import { makeTempDir, removeDir } from '../testing/database';
import { runCommand, type ServerProcess, setUpOwner, startServer } from '../testing/serverProcess';

let root: string;
let dataDir: string;
let server: ServerProcess;

beforeAll(async () => {
  root = await makeTempDir();
  dataDir = path.join(root, 'new', 'data');
  server = await startServer({ dataDir });
});
afterAll(async () => {
  await server.stop();
  await removeDir(root);
});

async function expectRefusal(args: string[], words: string, env = {}) {
  const { status, stderr } = await runCommand(args, { env });
  expect(stderr).toContain(words);
  // The log warns where the dashboard has not been built.
  expect(stderr.replace(/^\{.*must exist.*\n/, '')).toMatch(/^error: .*\n$/);
  expect(status).toBe(1);
}

test('--version and --help answer', async () => {
  expect(await runCommand(['--version'])).toMatchObject({ status: 0, stdout: `${version}\n` });
  expect((await runCommand(['--help'])).stdout).toMatch(/serve[^]*backup[^]*restore[^]*DATABASE_URL/);
});

test('a first start is safe by default', async () => {
  expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect((await stat(dataDir)).mode & 0o777).toBe(0o700);
  expect((await stat(path.join(dataDir, 'secret'))).mode & 0o777).toBe(0o600);
  const { send } = connect(server.url);
  expect((await send('GET', '/health')).headers).toMatchObject({ 'x-content-type-options': 'nosniff' });
  expect((await send('POST', '/demo/sign-in', { role: 'admin' })).status).toBe(404);
});

test('a folder in use, a bad setting and an unreachable database each get one line', async () => {
  const hangsUp = net.createServer((socket) => socket.destroy());
  await once(hangsUp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void hangsUp.close());
  const DATABASE_URL = `postgres://user:hunter2@127.0.0.1:${(hangsUp.address() as net.AddressInfo).port}/none`;

  const serve = ['serve', '--data', dataDir, '--port', '0'];
  await expectRefusal(serve, `Another Ambufleet process is using ${dataDir}`);
  await expectRefusal(serve, 'Cannot use the PostgreSQL database in DATABASE_URL', { DATABASE_URL });
  await expectRefusal([...serve, '--owner', '12345'], 'Indian mobile number');
  await expectRefusal(['serve', '--port', '70000'], 'from 0 to 65535');
  await expectRefusal(['serve', '--data', path.join(dataDir, 'secret', 'below')], 'not a directory');
});

test('it stops cleanly, refuses a taken port or another secret, and starts again with its sessions', async () => {
  const { token } = await setUpOwner(server);
  await server.end('SIGTERM');
  expect(server.child.exitCode).toBe(0);

  const squatter = net.createServer();
  await once(squatter.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void squatter.close());
  const serve = ['serve', '--data', dataDir, '--port', String((squatter.address() as net.AddressInfo).port)];
  await expectRefusal(serve, 'is in use. Stop what is using it');
  await writeFile(path.join(dataDir, 'secret'), 'x'.repeat(32));
  await expectRefusal(serve, 'set up with another secret');
  await expectRefusal([...serve, '--replace-secret'], 'is in use');

  server = await startServer({ dataDir });
  expect((await connect(server.url, token).api(authApi.readProfile)).organisation?.city).toBe('Jaipur');
});
