import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { MAX_IMPORT_BYTES } from '@ambufleet/core/api/historyImports';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { unlessStalled } from '../../../http/uploads';
import { importCsv } from '../../../testing/demand';
import { createOperator } from '../../../testing/operator';
import { startWorld } from '../../../testing/world';

const FILE = 'time,lat,lon\n2026-12-01 10:00,26.9,75.8\n';

let world;
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-06T04:30:00Z' });
});
afterAll(() => world.close());

/** Promises the largest file, and stops after its first line. */
function stall(url, token) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'text/csv',
    'content-length': MAX_IMPORT_BYTES,
  };
  const call = request(url, { method: 'POST', headers, agent: false }).on('error', () => {});
  call.write(FILE);
  return call;
}

it('lets others import while uploads are stalled, and frees their places when they end', async () => {
  const [first, second, other] = [
    await createOperator(world),
    await createOperator(world),
    await createOperator(world),
  ];
  const refusals = [];
  const stalled = [first, first, first, second, second, second].map(({ admin }) =>
    stall(`${world.url}/demand/imports`, admin.token).on('response', ({ statusCode }) =>
      refusals.push(statusCode),
    ),
  );
  await vi.waitFor(() => expect(refusals).toEqual([429, 429]), 20_000);
  expect(await importCsv(other.admin, FILE)).toMatchObject({ imported: 1 });

  for (const call of stalled) call.destroy();
  expect(await vi.waitFor(() => importCsv(first.admin, FILE), 20_000)).toMatchObject({ imported: 1 });
});

it('hangs up on an upload that falls silent', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  stall(`http://127.0.0.1:${server.address().port}`, '');
  const [body] = await once(server, 'request');
  await expect(unlessStalled(body, () => text(body), 50)).rejects.toThrow('aborted');
  server.close();
});
