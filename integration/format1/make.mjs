// Makes stored.tar.br with the first release itself. From the root of this repository:
//
//   mkdir ../first && git archive 6e95f84 | tar -x -C ../first
//   cp -r integration/format1 ../first/integration/ && cd ../first
//   npm ci && npm run build && npx tsx integration/format1/make.mjs
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { DAY, HOUR, MINUTE, toIso, toMillis } from '@ambufleet/core/time';
import { chromium, expect } from '@playwright/test';
import { backUp } from '../../backend/src/backup/backUp';
import { announceMap } from '../../backend/src/db/runningServers';
import { startAmbufleet } from '../../backend/src/start';
import { connect } from '../../backend/src/testing/client';
import { makeTempDir, removeDir } from '../../backend/src/testing/database';
import { historyAround, importCsv } from '../../backend/src/testing/demand';
import { installTown } from '../../backend/src/testing/maps';
import { createTrackedOperator } from '../../backend/src/testing/tracking';
import { chooseStops } from '../../e2e/harness/bookingForm';
import { launchOptions, PHONE, signedInState } from '../../e2e/harness/browser';
import { dropPatient, recordPayment } from '../../e2e/harness/driver';
import { fill, press } from '../../e2e/harness/steps';

const root = await makeTempDir();
const dataDir = path.join(root, 'data');
const town = await installTown(dataDir);
let now = toMillis('2026-12-20T04:30:00Z');
let lastText;
const clock = { now: () => now, advance: (milliseconds) => (now += milliseconds) };
const sms = { kind: 'sms', send: async (_to, text) => (lastText = text) };
const { url, server, close } = await startAmbufleet({ dataDir, host: '127.0.0.1', port: 0, clock, sms });
const { db } = server.context;

async function call(member, method, address, body) {
  const answer = await member.send(method, address, body, { 'idempotency-key': crypto.randomUUID() });
  assert(answer.status < 300, `${address}: ${JSON.stringify(answer.body)}`);
  return answer.body;
}
const get = (member, address) => call(member, 'GET', address);
const post = (member, address, body) => call(member, 'POST', address, body);
async function signIn(phone) {
  await post(connect(url), '/auth/otp', { phone });
  const signedIn = await post(connect(url), '/auth/verify', { phone, code: lastText.slice(0, 6) });
  return { ...connect(url, signedIn.token), ...signedIn };
}

const operator = await createTrackedOperator({ url, context: server.context, clock, signIn });
const { admin, dispatcher } = operator;
const { hospital, coordinator } = await operator.addHospital('Lakeside Hospital');
const crews = [];
for (let count = 0; count < 5; count++) crews.push(await operator.addCrew());
const [first, second, third] = crews;
const [home, other] = town.localities;
const stop = (kind, { name, lat, lon }, rest) => ({ kind, address: name, lat, lon, ...rest });
const stops = [stop('pickup', home, { directions: 'Blue gate' }), stop('drop', town.hospitals[1])];
const trips = {};
const book = async (name, fields) =>
  (trips[name] = await operator.book({ patientName: name, stops, ...fields }));
const act = (member, name, action, body) => post(member, `/bookings/${trips[name].id}/${action}`, body);
const pay = (member, name, amount, method, rest) =>
  post(member, '/payments', { bookingId: trips[name].id, amount, method, ...rest });
const dropped = async (name, fields) =>
  operator.drive(await book(name, { manualKm: 25, ...fields }), first, 'dropped');

// December: the office's records, and every way that a trip's money can end.
await call(admin, 'PATCH', '/organisation', { city: town.name, address: '1 Lake Road', upiId: 'trial@upi' });
await post(admin, '/rate-cards', {
  vehicleType: 'ALS',
  hospitalId: hospital.id,
  baseFare: 250_000,
  includedKm: 5,
  perKm: 4000,
  waitingPerMin: 0,
});
await post(dispatcher, '/saved-places', {
  ...town.landmarks[0],
  name: 'East gate',
  directions: 'Use the ramp',
});
const nurse = await post(coordinator, '/staff', { name: 'Meera Nair', position: 'Nurse' });
await post(coordinator, '/staff-duties', {
  staffId: nurse.id,
  start: toIso(now),
  end: toIso(now + 8 * HOUR),
});
await call(admin, 'PUT', `/vehicles/${third.vehicle.id}/ac-source`, { acSource: 'in2', acInverted: true });

await dropped('Paid', { condition: 'सीता "S", (a\\b) {NULL}\n🚑', patientAge: 0, referralSource: 'Dr Rao' });
await call(first.driver, 'PUT', `/bookings/${trips.Paid.id}/signature`, { path: 'M1 1L9 9' });
await pay(first.driver, 'Paid', 30_000, 'upi', { reference: 'UTR123' });
await pay(first.driver, 'Paid', 100_000, 'cash');
await act(dispatcher, 'Paid', 'notes', { note: 'Son rang back' });
await dropped('Written off');
await pay(dispatcher, 'Written off', 50_000, 'cash');
await act(admin, 'Written off', 'write-off', { reason: 'Hardship' });
await dropped('Erased');
await pay(first.driver, 'Erased', 130_000, 'card');
await post(admin, '/privacy/patient-requests', { bookingIds: [trips.Erased.id] });
await dropped('Unpaid');
await dropped('Billed', { hospitalId: hospital.id });
await pay(first.driver, 'Billed', 130_000, 'billed');
await dropped('Reversed', { hospitalId: hospital.id });
const billing = await pay(first.driver, 'Reversed', 130_000, 'billed');
await book('Cancelled');
await act(dispatcher, 'Cancelled', 'transition', { to: 'cancelled', reason: 'duplicate' });
const { assignmentId } = await operator.drive(
  await book('Crew changed', { manualKm: 25 }),
  first,
  'picked_up',
);
await act(dispatcher, 'Crew changed', 'change-crew', { vehicleId: second.vehicle.id, reason: 'Puncture' });
await act(second.driver, 'Crew changed', 'transition', { to: 'dropped' });
await pay(first.driver, 'Crew changed', 130_000, 'cash', { assignmentId });

// January: the invoice, a billing reversed after it, and a fleet at work.
clock.advance(16 * DAY - 2 * HOUR);
const [invoice] = (await post(admin, '/invoices', { period: '2026-12' })).items;
await post(admin, `/invoices/${invoice.id}/payments`, { amount: 60_000, method: 'bank' });
await post(dispatcher, `/payments/${billing.id}/reverse`, { reason: 'The family pays' });
await pay(dispatcher, 'Reversed', 130_000, 'cash');
for (const { driver, vehicle } of crews) {
  const shift = { driverId: driver.user.id, vehicleId: vehicle.id };
  await post(admin, '/shifts', { ...shift, start: toIso(now), end: toIso(now + 12 * HOUR) });
}
await operator.visit(third, [home]);
await operator.send({ ...operator.fixOf(third, home), deviceId: 'unknown-tracker' });
clock.advance(2 * HOUR);
await server.runJobs();
await post(dispatcher, '/alerts/ack', { kind: 'stale_position', note: 'Parked indoors' });
const spots = town.localities.slice(-3).map((place) => ({ ...place, pickups: 200 }));
await importCsv(admin, historyAround(spots, now));
await call(admin, 'PATCH', '/organisation', { targetMinutes: 4 });
for (const crew of crews) await operator.visit(crew, [home], { acOn: true });
await expect
  .poll(async () => (await get(dispatcher, '/demand/coverage')).moves, { timeout: 60_000 })
  .not.toEqual([]);

await post(coordinator, '/booking-series', {
  patientName: 'Dialysis',
  vehicleType: 'ALS',
  stops,
  scheduledAt: toIso(now + DAY),
  weekdays: [1, 3],
  until: '2027-01-12',
});
await book('Fare pending', { vehicleType: 'PTS' });
await operator.drive(
  await book('Under way', {
    manualKm: 25,
    stops: [stop('pickup', other), { ...stops[0], boards: true }, stops[1]],
  }),
  second,
  'dispatched',
);
await act(second.driver, 'Under way', 'accept');
await operator.visit(second, [other]);
await act(second.driver, 'Under way', 'stops/1/arrive');
clock.advance(4 * MINUTE);
await act(second.driver, 'Under way', 'stops/1/depart');
await operator.drive(await book('Queued', { manualKm: 25 }), third, 'picked_up');
await operator.visit(third, [home, home], { acOn: true });
await post(crews[4].driver, '/me/deletion-request');
const { code: signInCode } = await post(admin, `/users/${crews[3].driver.user.id}/sign-in-code`);
await announceMap(db, server.context.maps.current().id);

// What the app itself keeps, on a driver's phone without signal and at a desk with half a form.
const browser = await chromium.launch(launchOptions);
async function storedAfter(member, address, steps, words) {
  const context = await browser.newContext({
    viewport: PHONE,
    storageState: await signedInState(url, member),
  });
  await context.clock.setSystemTime(now);
  const page = await context.newPage();
  await page.goto(`${url}/app/${address}`);
  await steps(page, context);
  const read = () => page.evaluate('JSON.stringify(localStorage)');
  await expect.poll(read).toContain(words);
  return JSON.parse(await read().finally(() => context.close()));
}
const phone = await storedAfter(
  third.driver,
  '',
  async (page, context) => {
    await press(page, 'Continue trip');
    await page.getByRole('button', { name: 'Dropped' }).waitFor();
    await context.route('**', (route) => route.abort());
    await dropPatient(page);
    await recordPayment(page);
  },
  'cash',
);
const desk = await storedAfter(
  dispatcher,
  'bookings/new',
  async (page) => {
    await chooseStops(page, [home.name, town.hospitals[0].name]);
    await fill(page, {
      Phone: '9829012345',
      'Directions for Pickup': 'Behind the temple',
      'Patient name': 'Kamla Devi',
    });
  },
  'Kamla Devi',
);
const deskWithLostAnswer = await storedAfter(
  admin,
  'bookings/new',
  async (page, context) => {
    await chooseStops(page, [other.name, town.hospitals[0].name]);
    await fill(page, { 'Patient name': 'Mohan Lal' });
    await context.route(`${url}/bookings`, (route) => route.fetch().then(() => route.abort()));
    await Promise.all([
      page.waitForEvent('requestfailed', (request) => request.url() === `${url}/bookings`),
      press(page, 'Save booking'),
    ]);
  },
  'unanswered',
);
await browser.close();
assert.equal((await get(admin, `/bookings/${trips.Queued.id}`)).status, 'picked_up');

const bookings = (await get(admin, '/bookings')).items;
const addresses = [
  ...[
    '/organisation',
    '/users',
    '/vehicles',
    '/hospitals',
    '/rate-cards',
    '/saved-places',
    '/staff',
    '/payments',
    '/invoices',
    '/alerts',
    '/gps/keys',
    '/gps/unknown-devices',
    '/gps/devices',
    '/demand/imports',
    '/privacy/requests',
    '/map',
  ],
  ...['/shifts', '/staff-duties', '/demand/areas'].map(
    (address) => `${address}?from=2026-12-01&to=2027-01-31`,
  ),
  `/vehicles/${third.vehicle.id}/history`,
  `/bookings/${trips.Paid.id}/receipt`,
  `/bookings/${trips.Queued.id}/track`,
  ...bookings.flatMap(({ id }) => [`/bookings/${id}`, `/bookings/${id}/audit`]),
];
const answers = {};
for (const address of addresses) answers[address] = await get(admin, address);
const rows = {};
for (const { name } of (
  await db.execute("select tablename as name from pg_tables where schemaname = 'public'")
).rows) {
  rows[name] = (await db.execute(`select count(*)::int from ${name}`)).rows[0].count;
  assert(rows[name] > 0, `${name} is empty`);
}
const members = { admin, dispatcher, coordinator, underWay: second.driver, queued: third.driver };
const facts = {
  now: toIso(now),
  members: Object.fromEntries(
    Object.entries(members).map(([name, { user, token }]) => [name, { user, token }]),
  ),
  trips: Object.fromEntries(Object.entries(trips).map(([name, { id, code }]) => [name, { id, code }])),
  signIn: { phone: crews[3].driver.user.phone, code: signInCode },
  ...{ gpsKey: operator.key, phone, desk, deskWithLostAnswer, answers, rows },
};
writeFileSync(path.join(root, 'facts.json'), JSON.stringify(facts));
await close();
await backUp(path.join(root, 'all.backup'), { dataDir });

const tar = execFileSync('tar', ['-c', '--owner=0', '--group=0', '--numeric-owner', '-C', root, '.'], {
  maxBuffer: 2 ** 28,
});
for (const folder of [path.dirname(root) + '/ambufleet', process.cwd()]) assert(!tar.includes(folder));
const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
writeFileSync(new URL('stored.tar.br', import.meta.url), brotliCompressSync(tar, { params }));
await removeDir(root);
