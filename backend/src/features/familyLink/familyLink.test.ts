import { bookingsApi } from '@ambufleet/core/api/bookings';
import { correctionsApi } from '@ambufleet/core/api/corrections';
import { earlyLinksApi, familyLinkApi, trackApi } from '@ambufleet/core/api/familyLink';
import { fleetApi } from '@ambufleet/core/api/fleet';
import { notificationsApi } from '@ambufleet/core/api/notifications';
import { organisationApi } from '@ambufleet/core/api/organisation';
import { tripsApi } from '@ambufleet/core/api/trips';
import { reachOf } from '@ambufleet/core/familyLink';
import { distanceKm } from '@ambufleet/core/geo';
import { decodePolyline } from '@ambufleet/core/polyline';
import { DAY, HOUR, MINUTE, toIso } from '@ambufleet/core/time';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { familyLinks } from '../../db/schema/familyLinks';
import { tileAt } from '../../testing/maps';
import { createTrackedOperator, installHighStreet, northOf } from '../../testing/tracking';
import { startWorld } from '../../testing/world';
import { timeActiveTrips } from '../tracking/trips/eta';
import { isAround } from './tileReach';
import { firstNameOf } from './view';

let world, at, operator, desk;

beforeAll(async () => {
  world = await startWorld({
    frozenAt: '2027-01-06T04:30:00Z',
    prepareDataDir: async (dataDir) => (at = await installHighStreet(dataDir)),
  });
  operator = await createTrackedOperator(world);
  desk = operator.dispatcher.api;
});
afterAll(() => world.close());

const of = ({ id }) => ({ params: { id } });
const view = ({ trackingToken: token }) => world.anonymous.api(trackApi.read, { params: { token } });
const statusOf = async ({ trackingToken }, path = '') =>
  (await world.anonymous.send('GET', `/track/${trackingToken}${path}`)).status;
const locate = async ({ trackingToken }, body = { ...at('s'), accuracy: 12 }) =>
  (await world.anonymous.send('POST', `/track/${trackingToken}/location`, body)).status;
const stop = (kind, name, fields?) => ({ kind, address: `Gupta house ${name}`, ...at(name), ...fields });
const book = (fields?, booker = operator) =>
  booker.book({ stops: [stop('pickup', 'p'), stop('drop', 'd')], ...fields });
const now = () => toIso(world.clock.now());

describe('what a link shows', () => {
  it('follows one trip, and gives away nothing of the patient or of the trips around it', async () => {
    const crew = await operator.addCrew();
    await operator.visit(crew, [at('g')]);
    const booking = await book({ patientName: 'Zubeida', condition: 'Stroke' });
    expect(await view(booking)).toMatchObject({ status: 'pending', vehicle: null, etaMinutes: null });

    await operator.drive(booking, crew, 'dispatched');
    expect(await view(booking)).toEqual({
      ...{ status: 'dispatched', number: booking.number, operator: { name: 'Test Ambulance', phone: null } },
      vehicle: {
        regNumber: crew.vehicle.regNumber,
        lat: expect.closeTo(at('g').lat, 6),
        lon: expect.closeTo(at('g').lon, 6),
      },
      driver: { firstName: 'Test', phone: crew.driver.user.phone },
      etaMinutes: 6,
      arrival: { to: 'pickup', arrivedAt: null, eta: { km: 2, minutes: 6, source: 'road', oldFixAt: null } },
      ...{
        pickup: at('p'),
        drop: null,
        takesLocation: true,
        isRelief: false,
        waitsFor: null,
        scheduledAt: null,
      },
      ...{ now: now(), mapId: world.context.maps.current().id },
    });
    const { polyline } = await world.anonymous.api(trackApi.road, {
      params: { token: booking.trackingToken },
    });
    expect(distanceKm(decodePolyline(polyline).at(-1), at('p'))).toBeLessThan(0.01);
    const { x, y } = tileAt(at('p'), 14);
    expect(await statusOf(booking, `/map/tiles/14/${x}/${y}`)).toBe(200);
    expect(await statusOf(booking, `/map/tiles/14/${x + 9}/${y}`)).toBe(404);

    await crew.driver.api(tripsApi.verifyCode, { ...of(booking), body: { code: booking.code } });
    expect(await view(booking)).toMatchObject({ etaMinutes: 14, pickup: null, drop: at('d') });
    expect(await locate(booking)).toBe(409);
    expect((await view(booking)).driver.phone).toBe(crew.driver.user.phone);
    await operator.admin.api(organisationApi.update, { body: { phone: '1412345678' } });
    expect((await view(booking)).driver).toEqual({ firstName: 'Test', phone: null });
    world.clock.advance(MINUTE);
    await crew.driver.api(tripsApi.transition, { ...of(booking), body: { to: 'dropped' } });

    const next = await operator.drive(await book(), crew, 'dispatched');
    expect(await view(next)).toMatchObject({
      vehicle: { lat: null, lon: null },
      driver: { phone: crew.driver.user.phone },
    });
    await operator.visit(crew, [northOf(at('g'), 20)]);
    expect((await view(next)).vehicle.lat).toBeCloseTo(northOf(at('g'), 20).lat, 6);
    expect(await view(booking)).toMatchObject({
      status: 'dropped',
      vehicle: null,
      driver: null,
      etaMinutes: null,
      drop: null,
    });
    expect(await statusOf(booking, `/map/tiles/14/${x}/${y}`)).toBe(404);
    await locate(next);
    expect(await crew.driver.api(bookingsApi.read, of(next))).toMatchObject({
      trackingToken: null,
      callerLocation: null,
    });
  });

  it('has the ETA of the desk, the map and the coordinator, by way of an earlier pickup, and tells of an old fix', async () => {
    const [crew, { hospital, coordinator }] = [await operator.addCrew(), await operator.addHospital()];
    await operator.visit(crew, [at('g')]);
    const fixAt = now();
    const stops = [stop('pickup', 'p'), stop('pickup', 's', { boards: true }), stop('drop', 'd')];
    const booking = await operator.drive(await book({ stops, hospitalId: hospital.id }), crew, 'dispatched');
    async function arrival() {
      const shown = (await view(booking)).arrival;
      expect((await coordinator.api(familyLinkApi.arrivals)).items).toEqual([
        { ...shown, bookingId: booking.id },
      ]);
      expect((await desk(familyLinkApi.arrivals, { query: { bookingIds: [booking.id] } })).items).toEqual([
        { ...shown, bookingId: booking.id },
      ]);
      expect((await desk(fleetApi.card, of(crew.vehicle))).trip.arrival).toEqual(shown);
      return shown;
    }
    // Two drives of 2 km at 22 km/h, and ten minutes at the first stop.
    expect((await arrival()).eta).toMatchObject({ km: 4, minutes: 22, oldFixAt: null });
    const { free } = (await timeActiveTrips(world.context, operator.orgId)).find(
      (trip) => trip.booking.id === booking.id,
    );
    expect(free).toEqual({ ...at('d'), at: world.clock.now() + (22 + 10 + 14 + 10) * MINUTE });

    world.clock.advance(3 * MINUTE);
    expect((await arrival()).eta).toMatchObject({ minutes: 22, oldFixAt: fixAt });
    await crew.driver.api(tripsApi.arrive, { params: { id: booking.id, seq: 1 } });
    world.clock.advance(4 * MINUTE);
    expect((await arrival()).eta).toMatchObject({ km: 2, minutes: 12 });
    await crew.driver.api(tripsApi.arrive, { params: { id: booking.id, seq: 2 } });
    expect(await arrival()).toMatchObject({ to: 'pickup', arrivedAt: now(), eta: { minutes: 0 } });
    await desk(tripsApi.transition, { ...of(booking), body: { to: 'pending' } });
    expect(await view(booking)).toMatchObject({
      status: 'pending',
      vehicle: null,
      driver: null,
      arrival: null,
    });
  });

  it('leads a browser to the page, and stays out of referrers, caches and search engines', async () => {
    const url = `${world.url}/track/${(await book()).trackingToken}`;
    const page = await fetch(url, { headers: { accept: 'text/html' } });
    expect(await page.text()).toContain('id="sendLocation"');
    for (const { headers } of [page, await fetch(url)])
      expect(Object.fromEntries(headers)).toMatchObject({
        'referrer-policy': 'no-referrer',
        'cache-control': 'no-store',
        'x-robots-tag': 'noindex',
      });
  });
});

describe('a location', () => {
  it('comes to a form, whose link then follows its booking and no other', async () => {
    const early = await desk(earlyLinksApi.create);
    expect(await view(early)).toMatchObject({ status: 'pending', number: null, takesLocation: true });
    expect(await locate(early)).toBe(200);
    const callerLocation = { ...at('s'), accuracy: 12, at: now() };
    expect(await desk(earlyLinksApi.read, of(early))).toMatchObject({ callerLocation });

    const body = { vehicleType: 'BLS', stops: [stop('pickup', 'p'), stop('drop', 'd')], linkId: early.id };
    expect((await operator.admin.api(bookingsApi.create, { body })).callerLocation).toBeNull();
    const booking = await book({ linkId: early.id });
    expect(booking).toMatchObject({ trackingToken: early.trackingToken, callerLocation });
    expect((await book({ linkId: early.id })).trackingToken).not.toBe(early.trackingToken);
    expect((await view(early)).number).toBe(booking.number);
  });

  it('moves no stop by itself, tells the desk once, and must be on Earth', async () => {
    const booking = await book();
    expect(await locate(booking, { lat: 91, lon: 0 })).toBe(400);
    expect(await locate(booking, { ...at('s'), accuracy: -1 })).toBe(400);
    await locate(booking, { ...at('g'), accuracy: 900 });
    await locate(booking);
    expect(await desk(bookingsApi.read, of(booking))).toMatchObject({
      stops: booking.stops,
      callerLocation: { ...at('s'), accuracy: 12 },
    });
    const { items } = await desk(notificationsApi.list);
    expect(items.filter(({ bookingId }) => bookingId === booking.id)).toMatchObject([
      { kind: 'caller_location' },
    ]);
  });
});

it('limits each link by itself, so that neither a guesser nor a busy link shuts out others at their address', async () => {
  const [busy, other] = [await book(), await book()];
  const tally = async (count, call) =>
    (await Promise.all(Array.from({ length: count }, call))).filter((status) => status === 429).length;
  expect(await tally(245, () => statusOf(busy))).toBe(5);
  expect(await tally(22, () => locate(busy))).toBe(2);
  expect(await tally(103, () => statusOf({ trackingToken: crypto.randomUUID().replaceAll('-', '') }))).toBe(
    3,
  );
  expect([await statusOf(other), await locate(other)]).toEqual([200, 200]);
  expect(world.logLines.join()).not.toContain(busy.trackingToken);
  await operator.restart();
  expect(await statusOf(other)).toBe(200);
});

it('texts a link once it is turned on: once, when the trip is due, and afresh to a corrected number', async () => {
  const texter = await createTrackedOperator(world);
  const { api, send } = texter.admin;
  const texts = async () => (
    await world.runJobs(),
    world.outbox.splice(0).filter(({ text }) => text.includes('/t?k='))
  );
  const textOf = ({ trackingToken }, to = '+919800000001') => ({
    to,
    text: `Test Ambulance: follow your ambulance, or send us your location: https://desk.example.org/t?k=${trackingToken}`,
  });
  const booking = await book({}, texter);
  expect(await texts()).toEqual([]);
  expect((await send('POST', `/bookings/${booking.id}/link/sms`)).status).toBe(409);
  expect((await send('PATCH', '/organisation', { textsLinks: true })).status).toBe(422);
  expect((await send('PATCH', '/organisation', { publicAddress: 'desk.example.org' })).status).toBe(400);
  await api(organisationApi.update, {
    body: { textsLinks: true, publicAddress: 'https://Desk.example.org/app/' },
  });

  const later = await book({ scheduledAt: toIso(world.clock.now() + HOUR) }, texter);
  await book({ patientPhone: '1412345678' }, texter);
  expect(await texts()).toEqual([textOf(booking)]);
  world.clock.advance(16 * MINUTE);
  expect(await texts()).toEqual([textOf(later)]);

  const corrected = await api(correctionsApi.correct, {
    ...of(booking),
    body: { patientPhone: '9800000002' },
  });
  expect(await texts()).toEqual([textOf(corrected, '+919800000002')]);
  expect(await statusOf(booking)).toBe(404);

  const mistyped = await texter.dispatcher.api(earlyLinksApi.create);
  const textTo = (phone) => texter.dispatcher.api(earlyLinksApi.text, { ...of(mistyped), body: { phone } });
  await textTo('9800000009');
  const early = await textTo('9800000001');
  expect(await book({ linkId: early.id }, texter)).toMatchObject({
    trackingToken: early.trackingToken,
    linkSms: 'sent',
  });
  expect(await texts()).toEqual([textOf(mistyped, '+919800000009'), textOf(early)]);
  expect(await statusOf(mistyped)).toBe(404);
});

describe('the end of a link', () => {
  it('comes when it is revoked or replaced, which is audited', async () => {
    const booking = await book();
    await locate(booking);
    const replaced = await desk(familyLinkApi.reissue, of(booking));
    expect([await statusOf(booking), await locate(booking), await statusOf(replaced)]).toEqual([
      404, 404, 200,
    ]);
    expect(replaced.callerLocation).toBeNull();
    expect((await desk(familyLinkApi.revoke, of(booking))).trackingToken).toBeNull();
    expect(await statusOf(replaced)).toBe(404);
    const { items } = await desk(bookingsApi.audit, of(booking));
    expect(items.map(({ action }) => action)).toEqual(['created', 'link_reissued', 'link_revoked']);
  });

  it('comes with time, and with erasure', async () => {
    const [early, forgotten, cancelled, erased] = [
      await desk(earlyLinksApi.create),
      await book(),
      await book(),
      await book(),
    ];
    await locate(erased);
    for (const booking of [cancelled, erased])
      await desk(tripsApi.transition, { ...of(booking), body: { to: 'cancelled' } });
    await operator.admin.send('POST', '/privacy/patient-requests', { bookingIds: [erased.id] });
    const statuses = () => Promise.all([erased, cancelled, early, forgotten].map((link) => statusOf(link)));
    expect(await statuses()).toEqual([404, 200, 200, 200]);
    world.clock.advance(2 * HOUR);
    expect(await statuses()).toEqual([404, 404, 200, 200]);
    world.clock.advance(10 * HOUR);
    expect(await statuses()).toEqual([404, 404, 404, 200]);
    world.clock.advance(2.5 * DAY);
    expect(await statuses()).toEqual([404, 404, 404, 404]);

    await world.runJobs();
    for (const { trackingToken } of [early, erased])
      expect(await world.context.db.$count(familyLinks, eq(familyLinks.trackingToken, trackingToken))).toBe(
        0,
      );
  });
});

it('opens the tiles under a trip anywhere on the map, and none far from it', () => {
  const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
  fc.assert(
    fc.property(fc.record({ lat: degrees(80), lon: degrees(179) }), fc.nat(14), (place, z) => {
      const tile = tileAt(place, z);
      expect([
        isAround([place], tile),
        isAround([place], { ...tile, y: tile.y + 5 }),
        isAround([], tile),
      ]).toEqual([true, false, false]);
    }),
    { seed: 16 },
  );
});

it.each([
  ['Ramesh Kumar Meena', 'Ramesh'],
  ['K.S. Suresh', 'Suresh'],
  ['Mohd. Irfan Khan', 'Irfan'],
  ['श्री रमेश मीणा', 'रमेश'],
])('calls %s %s', (name, first) => expect(firstNameOf(name)).toBe(first));

it.each([
  ['this_computer', ['http://localhost:4400', 'https://127.0.0.1', 'http://[::1]:4400']],
  [
    'this_network',
    [
      'http://192.168.1.5:4400',
      'https://10.0.0.2',
      'http://172.20.1.1',
      'http://100.64.0.1',
      'http://desk',
      'https://desk.local',
    ],
  ],
  ['plain_http', ['http://desk.example.org', 'http://172.32.0.1']],
  ['everywhere', ['https://desk.example.org', 'https://10.example.org', 'https://localhost.example.org']],
])('knows the addresses that reach %s', (reach, addresses) => {
  for (const address of addresses) expect(reachOf(address), address).toBe(reach);
});
