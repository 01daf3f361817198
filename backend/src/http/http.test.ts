import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { makeTempDir, removeDir } from '../testing/database';
import { createOperator, JAIPUR_STOPS } from '../testing/operator';
import { startWorld } from '../testing/world';

let world, operator, scratch;
beforeAll(async () => {
  scratch = await makeTempDir();
  const webDir = path.join(scratch, 'web');
  await mkdir(webDir);
  await writeFile(path.join(webDir, 'index.html'), '<p>the app</p>');
  await writeFile(path.join(scratch, 'private.txt'), 'private');
  world = await startWorld({ webDir, logStream: { write: (line) => world.logLines.push(line) } });
  operator = await createOperator(world);
});
afterAll(async () => {
  await world.close();
  await removeDir(scratch);
});

const inject = (url, options = {}) =>
  world.app.inject({ url, headers: { authorization: `Bearer ${operator.admin.token}` }, ...options });

it('refuses to start with a route that does not say who may call it', async () => {
  const extraFeatures = [({ app }) => void app.get('/forgotten', () => 'open')];
  const { buildServer } = await import('../server');
  await expect(buildServer(world.context, { extraFeatures })).rejects.toThrow(
    'GET /forgotten does not say who may call it',
  );
});

it('logs no fault for a call that its caller left and a stop then cut short', async () => {
  const lines = [];
  const { buildServer } = await import('../server');
  const { app } = await buildServer(
    { ...world.context },
    { logStream: { write: (line) => lines.push(line) } },
  );
  app.addHook('preHandler', async (request, reply) => {
    request.socket.destroy();
    await Promise.all([once(reply.raw, 'close'), app.close()]);
  });
  const failed = new Promise((resolve) =>
    app.addHook('onSend', async (_request, reply) => resolve(reply.statusCode)),
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const headers = { authorization: `Bearer ${operator.admin.token}` };
  await expect(fetch(`${url}/demand`, { headers })).rejects.toThrow();
  expect([await failed, lines]).toEqual([500, []]);
});

it('keeps patient data out of the answer and the log when a query fails, and stores nothing', async () => {
  const { db } = world.context;
  await db.execute(
    sql`alter table bookings add constraint refuse_her check (patient_name not like 'Zubeida%')`,
  );
  const answer = await operator.admin.send('POST', '/bookings?q=Zubeida', {
    patientName: 'Zubeida\n    at Zubeida',
    vehicleType: 'BLS',
    stops: JAIPUR_STOPS,
  });
  expect(answer).toMatchObject({ status: 500, body: { code: 'internal' } });
  expect(world.logLines.join()).toContain('refuse_her');
  expect(world.logLines.join() + JSON.stringify(answer.body)).not.toMatch(/Zubeida|Vaishali/);
  expect((await operator.book()).number).toBe('B-000001');
});

it.each([
  ['broken JSON', 'application/json', '{"name":', 400],
  ['a form', 'application/x-www-form-urlencoded', 'name=City', 400],
  ['a list', 'application/json', '[]', 400],
  ['deep nesting', 'application/json', '['.repeat(30_000) + ']'.repeat(30_000), 400],
  ['a huge body', 'application/json', JSON.stringify({ name: 'x'.repeat(70_000) }), 413],
])('answers %s with a code and a message', async (_name, type, payload, status) => {
  const headers = { authorization: `Bearer ${operator.admin.token}`, 'content-type': type };
  const answer = await inject('/hospitals', { method: 'POST', headers, payload });
  expect([answer.statusCode, answer.json()]).toEqual([
    status,
    { code: expect.any(String), message: expect.any(String) },
  ]);
});

it.each(['/bookings/not-an-id', '/nowhere', '/demo/sign-in'])('answers %s with 404', async (url) => {
  expect((await inject(url, { method: url.includes('demo') ? 'POST' : 'GET' })).json().code).toBe(
    'not_found',
  );
});

it("serves the app's screens with security headers, and nothing outside its folder", async () => {
  expect((await inject('/')).headers.location).toBe('/app');
  const page = await inject('/app/bookings/new');
  expect(page.body).toBe('<p>the app</p>');
  expect(page.headers['content-security-policy']).toContain("script-src 'self'");
  for (const url of ['/app/..%2fprivate.txt', '/app/%252e%252e/private.txt', '/app/missing.js']) {
    expect([403, 404]).toContain((await inject(url)).statusCode);
  }
});

it('limits sign-in calls from one address', async () => {
  const ask = () => inject('/auth/otp', { method: 'POST', payload: { phone: '9999999999' } });
  const answers = await Promise.all(Array.from({ length: 101 }, ask));
  expect(
    answers
      .filter(({ statusCode }) => statusCode === 429)
      .map(({ headers }) => Number(headers['retry-after']) > 0),
  ).toEqual([true]);
});
