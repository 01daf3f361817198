import { problem } from '@ambufleet/core/api/fields';
import { gpsApi } from '@ambufleet/core/api/gps';
import { expect, test } from 'vitest';
import { seededRandom } from '../backend/src/random';
import { Inputs } from './inputs';
import { listOperations, type Operation } from './openApi';
import { DATABASES, Site } from './site';
import { seed, sized } from './size';
import { Workload } from './workload';

const ROUNDS = sized(20, 400);
const TRIP_STATUSES = ['dispatched', 'picked_up', 'dropped'] as const;

interface Input {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

function inUrl(value: unknown): string {
  return encodeURIComponent(
    typeof value === 'string' ? Buffer.from(value).toString() : (JSON.stringify(value) ?? ''),
  );
}

function urlOf({ path }: Operation, input: Input): string {
  const pairs = Object.entries(input.query ?? {}).flatMap(([name, value]) =>
    [value].flat().map((each) => `${inUrl(name)}=${inUrl(each)}`),
  );
  return `${path.replace(/\{(\w+)\}/g, (_, name: string) => inUrl(input.path?.[name]))}?${pairs.join('&')}`;
}

test.for(DATABASES)('bad input on every route never gives a 500: %s', async (database) => {
  const site = await Site.open(database);
  const { operator } = site;
  const workload = new Workload(site);
  const [crew, { coordinator }] = [await operator.addCrew(), await operator.addHospital()];
  await workload.takeTrip(crew);
  await workload.sendFixes([crew.vehicle]);
  const members = [operator.admin, operator.admin, operator.dispatcher, crew.driver, coordinator];
  const spared = [
    ...members.map(({ user }) => user.id),
    ...(await site.desk(gpsApi.keys)).items.map(({ id }) => id),
  ];
  const inputs = new Inputs(site.town, seededRandom(seed), new Set(spared));
  const operations = (await listOperations(site)).filter(({ path }) => path !== '/auth/sign-out');
  const faults = new Map<string, string>();
  const reached = new Set<string>();

  async function attempt(operation: Operation, spoiled: boolean) {
    const { method, path, access, input: schema } = operation;
    const plausible = inputs.plausible(schema, '', path) as Input;
    if (plausible.path?.key) plausible.path.key = site.gpsKey;
    const input = spoiled ? (inputs.spoil(schema, plausible) as Input) : plausible;
    const allowed = members.filter(({ user }) => access.includes(user.role));
    const token = access.includes('feed')
      ? site.gpsKey
      : inputs.pick(allowed.length > 0 ? allowed : members).token;
    const body = method === 'GET' ? undefined : JSON.stringify(input.body);
    const url = urlOf(operation, input);
    const response = await fetch(site.server.url + url, {
      method,
      body,
      redirect: 'manual',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    });
    const text = await response.text();
    const answer: unknown =
      text && response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : null;
    const name = `${method} ${path}`;
    if (response.ok) reached.add(name);
    if (response.ok && !/\}\/./.test(path)) inputs.learn(path, answer);
    // Node itself answers 431 to an address that is too long, before any code of ours.
    const isExplained = response.status < 400 || response.status === 431 || problem.safeParse(answer).success;
    if (response.status >= 500 || !isExplained) {
      faults.set(
        name,
        `${response.status} ${text.slice(0, 100)} for ${url.slice(0, 300)} ${body?.slice(0, 600) ?? ''}`,
      );
    }
  }

  // Signed in now, since the rounds use up this address's sign-ins.
  const freshCrews = [];
  while (freshCrews.length < TRIP_STATUSES.length * sized(2, 10)) freshCrews.push(await operator.addCrew());

  for (let round = 0; round < ROUNDS; round++) {
    // Trips in each status, since most calls on a booking refuse all but one or two.
    for (const status of round % 10 === 0 ? TRIP_STATUSES : []) {
      const fresh = freshCrews.pop();
      const booking = fresh && (await operator.book().catch(() => null));
      if (booking)
        inputs.learn('/bookings', await operator.drive(booking, fresh, status).catch(() => booking));
    }
    for (const operation of operations) await attempt(operation, round % 4 !== 0);
  }
  console.log(
    `${ROUNDS * operations.length} calls on ${operations.length} routes, of which ${reached.size} also took some input.`,
  );
  expect(Object.fromEntries(faults), site.loggedErrors()).toEqual({});
  expect(reached.size).toBeGreaterThan(operations.length / 2);
});
