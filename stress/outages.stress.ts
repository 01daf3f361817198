import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { appendFile, rm } from 'node:fs/promises';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { authApi } from '@ambufleet/core/api/auth';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { routingApi } from '@ambufleet/core/api/routing';
import { serverApi } from '@ambufleet/core/api/server';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { outageOf } from '../backend/src/db/errors';
import { openDatabase } from '../backend/src/db/open';
import { connect } from '../backend/src/testing/client';
import { processTree } from '../backend/src/testing/processTree';
import { OWNER_PHONE, runCommand } from '../backend/src/testing/serverProcess';
import { several, Site } from './site';
import { sized } from './size';
import { smallDisk } from './smallDisk';
import { Workload } from './workload';

test('PostgreSQL crashing gives a clear error, and the same server recovers', async () => {
  const site = await Site.open('postgres');
  const workload = await Workload.mixed(site);
  // More often than the pool has connections, in full, in case each crash leaks one.
  for (let round = 0; round < sized(2, 25); round++) {
    await workload.progress(4);
    await site.postgres!.crash();
    await expect(connect(site.server.url).api(serverApi.health)).rejects.toMatchObject({ status: 503 });
    await site.postgres!.start();
  }
  await workload.progress(4);
  await workload.expectNothingLost();
  expect(new Set(site.outages)).toEqual(new Set(['database_unavailable']));
});

test('the routing process, killed under load, comes back', async () => {
  const site = await Site.open('embedded');
  const workload = await Workload.mixed(site);
  for (let round = 0; round < sized(2, 20); round++) {
    // Stops that no cache holds.
    const stops = site.town.hospitals
      .slice(0, 2)
      .map(({ lat, lon }) => ({ lat: lat + (round + 1) / 5000, lon }));
    expect(await site.desk(routingApi.route, { body: { stops } })).toMatchObject({ source: 'road' });
    const routers = processTree(site.server.child.pid!).filter(({ command }) =>
      command.includes('router.worker'),
    );
    expect(routers).not.toEqual([]);
    for (const { pid } of routers) process.kill(pid, 'SIGKILL');
    await workload.progress(4);
  }
  await workload.expectNothingLost();
  expect(site.outages.filter((code) => code !== 'routing_unavailable')).toEqual([]);
});

test('a hanging SMS gateway fails sign-in clearly, holds up nothing else, and is used again', async () => {
  const texts: string[] = [];
  let hanging = true;
  const gateway = http.createServer((request, response) => {
    if (hanging) return;
    texts.push(decodeURIComponent(request.url ?? ''));
    response.end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => gateway.close().closeAllConnections());

  const site = await Site.open('embedded');
  const workload = await Workload.mixed(site);
  await site.stopServers();
  const env = {
    AMBUFLEET_SMS_URL: `http://127.0.0.1:${(gateway.address() as AddressInfo).port}/?text={text}`,
  };
  const { api } = connect((await site.addServer({ env })).url);
  const paidBefore = workload.receipts.length;
  const body = { phone: OWNER_PHONE };

  await expect(api(authApi.requestCode, { body })).rejects.toMatchObject({
    status: 503,
    problem: { code: 'sms_failed' },
  });
  expect(workload.receipts.length).toBeGreaterThan(paidBefore);
  hanging = false;
  await api(authApi.requestCode, { body });
  const code = /\d{6}/.exec(texts[0]!)![0];
  expect(await api(authApi.verifyCode, { body: { ...body, code } })).toHaveProperty('token');
  await workload.expectNothingLost();
});

test('a full disk gives a clear error, and the same server recovers once there is room', async ({ skip }) => {
  const disk = await smallDisk(200);
  if (!disk) return skip('a small disk cannot be mounted here');
  const site = await Site.open('embedded', { dataDir: path.join(disk, 'data') });
  const workload = await Workload.mixed(site);
  const { id } = await workload.book();
  // Notes that do not compress, so that the tables and the log must both grow.
  workload.repeat(0, () =>
    site.desk(bookingsApi.addNote, { params: { id }, body: { note: randomBytes(700).toString('base64') } }),
  );

  const ballast = path.join(disk, 'ballast');
  for (let round = 0; round < sized(1, 10); round++) {
    await workload.progress(4);
    await expect(appendFile(ballast, Buffer.alloc(200 * 1024 * 1024))).rejects.toMatchObject({
      code: 'ENOSPC',
    });
    const before = site.outages.length;
    await workload.until(() => site.outages.length > before + 20);
    const backup = await runCommand(['backup', path.join(disk, 'backup.gz'), '--data', site.options.dataDir]);
    expect(backup).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^error: .*no space left.*\n$/i),
    });
    await rm(ballast);
  }
  await workload.progress(4);
  await workload.expectNothingLost();
  expect(site.outages).toContain('disk_full');
  expect(site.outages).not.toContain('offline');
});

test('the embedded engine, stopped by a log that cannot grow, recovers once there is room', async ({
  skip,
}) => {
  const disk = await smallDisk(120);
  if (!disk) return skip('a small disk cannot be mounted here');
  const { db, close } = await openDatabase({ dataDir: disk });
  onTestFinished(close);
  await db.execute(sql`create table kept as select 1`);
  const ballast = path.join(disk, 'ballast');
  await expect(appendFile(ballast, Buffer.alloc(120 * 1024 * 1024))).rejects.toMatchObject({
    code: 'ENOSPC',
  });

  const floodTheLog = sql`select pg_logical_emit_message(true, '', repeat('x', 1000000)) from generate_series(1, 40)`;
  const outages = await several(20, () => db.execute(floodTheLog).catch(outageOf));
  expect(new Set(outages)).toEqual(new Set(['disk_full']));
  await rm(ballast);
  await vi.waitFor(() => db.execute(floodTheLog), { timeout: 60_000, interval: 250 });
  expect((await db.execute(sql`select * from kept`)).rows).toHaveLength(1);
});
