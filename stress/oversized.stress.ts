import { createWriteStream } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { SECOND } from '@ambufleet/core/time';
import { expect, test } from 'vitest';
import { runCommand } from '../backend/src/testing/serverProcess';
import { listOperations } from './openApi';
import { Site } from './site';
import { isShort } from './size';
import { Workload } from './workload';

const MEGABYTE = 1024 * 1024;
const memoryCap = { NODE_OPTIONS: '--max-old-space-size=384' };

function nested(depth: number): string {
  return '['.repeat(depth) + ']'.repeat(depth);
}

function* filler(megabytes: number) {
  for (let sent = 0; sent < megabytes; sent++) yield Buffer.alloc(MEGABYTE, '9');
}

/** The status, or 0 where the server hung up before the whole request was sent. */
function send(url: string, options: http.RequestOptions, body: Iterable<string | Buffer>): Promise<number> {
  return new Promise((resolve) => {
    const request = http.request(url, { ...options, agent: false }, (response) => {
      resolve(response.statusCode ?? 0);
      request.destroy();
    });
    request.on('error', () => resolve(0));
    pipeline(body, request).catch(() => {});
  });
}

test('oversized and deeply nested input is refused by a server with a capped heap', async () => {
  const site = await Site.open('embedded', { env: memoryCap });
  const faults: string[] = [];
  async function expectRefused(
    method: string,
    route: string,
    what: string,
    body: Iterable<string | Buffer>,
    headers = {},
  ) {
    const isFeed = /^\/gps\/(fixes|traccar|osmand)/.test(route);
    const authorization = `Bearer ${isFeed ? site.gpsKey : site.operator.admin.token}`;
    const url =
      site.server.url + route.replace('{key}', site.gpsKey).replace(/\{\w+\}/g, site.operator.orgId);
    const start = performance.now();
    const status = await send(
      url,
      { method, headers: { authorization, 'content-type': 'application/json', ...headers } },
      body,
    );
    const seconds = (performance.now() - start) / SECOND;
    // A feed answers 200 and counts the fix as malformed, so that a tracker does not send it for ever.
    const isRefusal = status === 0 || (status >= 400 && status < 500) || (status === 200 && isFeed);
    if (!isRefusal || (!isShort && seconds > 3))
      faults.push(`${method} ${route.slice(0, 60)}, ${what}: ${status} in ${seconds.toFixed(1)} s`);
  }

  for (const { method, path: route, input } of await listOperations(site)) {
    if (method === 'GET' || route === '/auth/sign-out') continue;
    await expectRefused(method, route, '2 GB announced', ['{'], { 'content-length': 2048 * MEGABYTE });
    const fields = Object.keys(input.properties?.body?.properties ?? {});
    if (fields.length === 0) continue;
    await expectRefused(method, route, '200 MB unannounced', filler(200), { 'transfer-encoding': 'chunked' });
    for (const field of fields) {
      await expectRefused(method, route, `${field} nested`, [`{"${field}":${nested(30_000)}}`], {
        'transfer-encoding': 'chunked',
      });
    }
  }
  const csv = { 'content-type': 'text/csv' };
  await expectRefused('POST', '/gps/fixes', 'a deep fix', [`{"fixes":[${nested(500_000)}]}`]);
  await expectRefused('POST', '/gps/fixes', 'too many fixes', [`{"fixes":[${'{},'.repeat(300_000)}{}]}`]);
  await expectRefused('POST', '/gps/traccar', 'a deep position', [`{"position":${nested(30_000)}}`]);
  await expectRefused('POST', '/bookings', 'too many stops', [`{"stops":[${'{},'.repeat(20_000)}{}]}`]);
  await expectRefused('POST', '/demand/imports', 'one endless line', filler(20), csv);
  await expectRefused('POST', '/demand/imports', 'endless columns', [','.repeat(20 * MEGABYTE)], csv);
  await expectRefused('POST', '/demand/imports', '500 MB', filler(500), csv);
  await expectRefused('GET', `/places?q=${'a'.repeat(100_000)}`, 'a long query', []);
  await expectRefused('GET', '/bookings', 'a long header', [], { cookie: 'a'.repeat(100_000) });
  expect(faults, site.loggedErrors()).toEqual([]);

  // The same process still does the main job.
  const workload = new Workload(site);
  await workload.takeTrip(await site.operator.addCrew());
  await workload.expectNothingLost();
  expect(site.outages).toEqual([]);

  const bomb = path.join(site.options.dataDir, 'bomb');
  await pipeline(filler(600), createGzip({ level: 1 }), createWriteStream(bomb));
  for (const command of [['restore'], ['map', 'import']]) {
    const { status, stderr } = await runCommand([...command, bomb, '--data', site.options.dataDir], {
      env: memoryCap,
    });
    expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringMatching(/^error: .*\n$/m) });
  }
});
