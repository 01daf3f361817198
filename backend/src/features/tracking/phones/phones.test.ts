import { authApi } from '@ambufleet/core/api/auth';
import { candidatesApi } from '@ambufleet/core/api/candidates';
import { fleetApi } from '@ambufleet/core/api/fleet';
import { gpsApi } from '@ambufleet/core/api/gps';
import { intakeApi } from '@ambufleet/core/api/intake';
import { notificationsApi } from '@ambufleet/core/api/notifications';
import { parkingApi } from '@ambufleet/core/api/parking';
import { phoneApi } from '@ambufleet/core/api/phone';
import { shiftsApi } from '@ambufleet/core/api/shifts';
import { tripsApi } from '@ambufleet/core/api/trips';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@ambufleet/core/time';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createTrackedOperator, installHighStreet, northOf } from '../../../testing/tracking';
import { startWorld } from '../../../testing/world';

let world, at, operator, crew;
beforeAll(async () => {
  world = await startWorld({
    frozenAt: '2027-01-06T04:30:00Z',
    prepareDataDir: async (dataDir) => (at = await installHighStreet(dataDir)),
  });
});
beforeEach(async () => {
  operator = await createTrackedOperator(world);
  crew = await operator.addCrew();
});
afterAll(() => world.close());

const fixAt = (point, ago = 0) => ({ ...point, at: toIso(world.clock.now() - ago) });
const report = (fixes = [], since?, { driver } = crew) =>
  driver.api(phoneApi.report, { body: { fixes, since } });
const desk = (endpoint, id) => operator.dispatcher.api(endpoint, { params: { id } });
const setDuty = (onDuty) => crew.driver.api(shiftsApi.setDuty, { body: { onDuty } });
const near = ({ lat }) => expect.closeTo(lat, 5);
const alertsShown = async () => (await operator.listed(crew)).alerts;

async function pass(milliseconds) {
  world.clock.advance(milliseconds);
  await world.runJobs();
}
async function carry(points, every = 10 * SECOND) {
  for (const point of points) {
    await pass(every);
    await report([fixAt(point)]);
  }
}
const startTrip = async (status = 'picked_up') =>
  operator.drive(await operator.bookTrip(at('p'), at('d')), crew, status);

describe('a phone’s report', () => {
  it('places, ranks and times a vehicle, leaves a track, and sets off the geofence', async () => {
    await report([{ ...fixAt(at('g')), speedKmh: 12, ignition: true, acOn: false }]);
    expect(await operator.listed(crew)).toMatchObject({
      source: 'phone',
      lastSpeedKmh: 12,
      ignition: null,
      acOn: null,
    });
    const booking = await operator.bookTrip(at('p'), at('d'));
    expect((await desk(candidatesApi.list, booking.id)).items).toMatchObject([
      { distanceKm: expect.closeTo(2, 1), etaMinutes: expect.any(Number), assumed: null, warnings: [] },
    ]);
    await operator.drive(booking, crew, 'picked_up');
    await carry([at('g'), at('p'), ...[800, 810, 820].map((metres) => northOf(at('p'), metres))], MINUTE);
    expect(await alertsShown()).toEqual(['route_deviation']);
    expect((await desk(fleetApi.track, booking.id)).points.map(({ byPhone }) => byPhone)).toEqual(
      Array(5).fill(true),
    );
  });

  it('carries notifications once, and says what the driver is doing', async () => {
    const idle = await report();
    expect(idle).toEqual({ accepted: 0, notifications: [], cursor: '0', duty: 'on' });
    const { id, number } = await startTrip('dispatched');
    const asked = await report([], idle.cursor);
    expect(asked).toMatchObject({
      duty: 'trip',
      unanswered: id,
      notifications: [{ kind: 'assigned', bookingNumber: number }],
    });
    expect(asked.notifications).toEqual((await crew.driver.api(notificationsApi.list)).items);
    expect((await report()).notifications).toHaveLength(1);
    expect(await report([], toIso(world.clock.now()))).toMatchObject({
      notifications: [],
      cursor: asked.cursor,
    });

    await crew.driver.api(tripsApi.accept, { params: { id } });
    await setDuty(false);
    expect(await report([], asked.cursor)).toEqual({ ...idle, cursor: asked.cursor, duty: 'trip' });
  });

  it('answers each of many phones for itself, in few bytes', async () => {
    const crews = [crew, await operator.addCrew(), await operator.addCrew()];
    await startTrip('dispatched');
    await crews[2].driver.api(shiftsApi.setDuty, { body: { onDuty: false } });
    const answers = await Promise.all([...crews, ...crews].map((each) => report([], '0', each)));
    expect(answers.map(({ duty }) => duty)).toEqual(['trip', 'on', 'off', 'trip', 'on', 'off']);
    const { headers } = await crew.driver.send('POST', '/me/fixes', { fixes: [] });
    expect(Object.keys(headers).sort()).toEqual([
      'connection',
      'content-length',
      'content-type',
      'date',
      'keep-alive',
    ]);
  });

  it('with no fix is stored only often enough to show that the phone is there', async () => {
    const heard = [];
    const start = world.clock.now();
    for (let turn = 0; turn < 4; turn++) {
      await report();
      heard.push(Date.parse((await desk(fleetApi.card, crew.vehicle.id)).phoneHeardAt) - start);
      await pass(9 * SECOND);
    }
    expect(heard).toEqual([0, 0, 0, 27 * SECOND]);
  });

  it('from a second phone counts only if that one is moving, or the first falls silent', async () => {
    const second = { driver: await world.signIn(crew.driver.user.phone) };
    const home = northOf(at('p'), 900);
    async function markerAfter(wait, point, phone = crew) {
      await pass(wait);
      await report([fixAt(point)], undefined, phone);
      return (await operator.listed(crew)).lastLat;
    }
    await markerAfter(0, home, second);
    expect(await markerAfter(MINUTE, { ...at('p'), speedKmh: 30 })).toEqual(near(at('p')));
    expect(await markerAfter(MINUTE, home, second)).toEqual(near(at('p')));
    expect(await markerAfter(4 * MINUTE, home, second)).toEqual(near(home));
  });

  it('drops a bad or vague fix alone, refuses a bad body, and ends with the session', async () => {
    const fixes = [
      { at: 'noon', lat: 1, lon: 1 },
      { ...fixAt(at('d')), accuracy: 1500 },
      fixAt(at('d'), -HOUR),
      fixAt(at('g'), SECOND),
    ];
    expect(await report(fixes)).toMatchObject({ accepted: 1, problems: [{ index: 0 }] });
    await expect(report([], 'soon')).rejects.toMatchObject({ status: 400 });
    await expect(report(Array(1001).fill(fixAt(at('g'))))).rejects.toMatchObject({ status: 413 });
    await crew.driver.api(authApi.signOut);
    await expect(report([fixAt(at('d'))])).rejects.toMatchObject({ status: 401 });
    expect((await operator.historyOf(crew)).map(({ lon }) => lon)).toEqual([expect.closeTo(at('g').lon, 5)]);
  });
});

describe('duty', () => {
  it('keeps a buffered fix only if its own time was on duty', async () => {
    const buffer = [fixAt(at('g'), 2 * HOUR)];
    for (const onDuty of [false, true, true, false]) {
      buffer.push(fixAt(at('g')));
      await pass(MINUTE);
      await setDuty(onDuty);
      await pass(MINUTE);
    }
    expect(await report([...buffer, fixAt(at('p'))])).toMatchObject({ accepted: 3, duty: 'off' });
    const kept = await operator.historyOf(crew, { from: buffer[0].at, to: toIso(world.clock.now() + 1) });
    expect(kept.map((fix) => fix.at)).toEqual([1, 3, 4].map((index) => buffer[index].at));
  });

  it('follows a trip past its shift, and ignores the next driver until the vehicle is back', async () => {
    const next = { driver: await operator.addUser('driver') };
    const [start, end] = [crew.shift.end, toIso(world.clock.now() + 2 * DAY)];
    await operator.admin.api(shiftsApi.create, {
      body: { driverId: next.driver.user.id, vehicleId: crew.vehicle.id, start, end },
    });
    const { id } = await startTrip();
    await pass(DAY + MINUTE);
    const [aboard, atHome] = [fixAt(at('p')), fixAt(at('s'), SECOND)];
    expect(await report([atHome], null, next)).toMatchObject({ accepted: 0, duty: 'on' });
    await pass(MINUTE);
    await crew.driver.api(tripsApi.transition, { params: { id }, body: { to: 'dropped' } });
    await pass(MINUTE);
    expect(await report([aboard, fixAt(at('d'))])).toMatchObject({ accepted: 1, duty: 'off' });
    expect((await report([atHome, fixAt(at('p'))], null, next)).accepted).toBe(1);
    expect((await desk(fleetApi.track, id)).points).toMatchObject([{ at: aboard.at }]);
  });

  it('is a lost signal only while the driver is on it', async () => {
    const other = await operator.addCrew();
    for (const each of [crew, other]) {
      await report([fixAt(at('g'))], null, each);
      await each.driver.api(shiftsApi.setDuty, { body: { onDuty: false } });
    }
    await pass(HOUR);
    expect((await operator.dispatcher.api(vehiclesApi.list)).feedSilentSince).toBeNull();
    await setDuty(true);
    await pass(MINUTE);
    expect(await operator.alertsOf(crew, 'stale_position')).toEqual([]);

    await carry([at('g')]);
    await pass(6 * MINUTE);
    expect(await alertsShown()).toEqual(['stale_position']);
    const { id } = await operator.bookTrip(at('p'), at('d'));
    expect((await desk(candidatesApi.list, id)).items[0].warnings).toEqual(['stale_fix', 'silent_phone']);
    await report();
    expect((await desk(candidatesApi.list, id)).items[0]).toMatchObject({
      warnings: ['stale_fix'],
      phoneHeardAt: toIso(world.clock.now()),
    });
  });
});

describe('with a tracker as well', () => {
  it('the phone stands in on a trip, without a false alert, until the tracker is back', async () => {
    await operator.visit(crew, [at('p')]);
    const { id } = await startTrip();
    await operator.visit(crew, [at('p')], { ignition: true, acOn: false });
    const beside = northOf(at('p'), 30);
    await carry([beside]);
    expect(await operator.listed(crew)).toMatchObject({
      source: 'tracker',
      lastLat: near(at('p')),
      acOn: false,
    });

    await carry(Array(7).fill(beside), MINUTE);
    await operator.restart();
    await pass(SECOND);
    expect(await operator.listed(crew)).toMatchObject({
      source: 'phone',
      lastLat: near(beside),
      ignition: null,
      acOn: null,
      stale: false,
      alerts: [],
    });
    expect((await operator.admin.api(gpsApi.devices)).items).toMatchObject([
      { status: 'stale', discards: [] },
    ]);

    await operator.send(operator.fixOf(crew, at('p'), { ...fixAt({}, 3 * SECOND), acOn: true }));
    await carry([beside]);
    expect(await operator.listed(crew)).toMatchObject({
      source: 'tracker',
      lastLat: near(at('p')),
      acOn: true,
    });
    const sources = (await desk(fleetApi.track, id)).points.map(({ byPhone }) => (byPhone ? 'p' : 't'));
    expect(sources.join('')).toBe('tppppppt');
  });

  it('a phone that was left behind is shown, and is not the vehicle leaving its route', async () => {
    const far = northOf(at('p'), 6000);
    await operator.visit(crew, [at('p')]);
    await startTrip();
    await operator.visit(crew, [at('p')]);
    await carry([far, far], MINUTE);
    expect(await desk(fleetApi.card, crew.vehicle.id)).toMatchObject({
      phoneApartKm: 6,
      vehicle: { source: 'tracker' },
    });

    await carry(Array(6).fill(far), MINUTE);
    expect(await desk(fleetApi.card, crew.vehicle.id)).toMatchObject({
      phoneApartKm: 6,
      vehicle: { source: 'phone', lastLat: near(far), alerts: [] },
      trip: { geofence: 'waiting' },
    });
    await operator.visit(crew, [at('p')]);
    await carry([at('p')]);
    expect(await desk(fleetApi.card, crew.vehicle.id)).toMatchObject({
      phoneApartKm: null,
      vehicle: { source: 'tracker', lastLat: near(at('p')), alerts: [] },
      trip: { geofence: 'armed' },
    });
    expect(await operator.alertsOf(crew, 'stale_position')).toEqual([]);
  });
});

it('assumes the home stand or the last drop, and says so wherever it ranks the vehicle', async () => {
  const { api } = operator.dispatcher;
  const { id } = await operator.bookTrip(at('p'), at('d'));
  async function expectRanked(assumed, km) {
    const ranked = { assumed, distanceKm: expect.closeTo(km, 1) };
    expect((await desk(candidatesApi.list, id)).items).toMatchObject([
      { ...ranked, etaMinutes: expect.any(Number) },
    ]);
    expect((await api(intakeApi.vehicles, { body: { pickup: at('p') } })).items[0].nearest).toMatchObject(
      ranked,
    );
    expect(await api(parkingApi.coverage)).toMatchObject({ withoutPosition: 0, assumed: assumed ? 1 : 0 });
    expect((await operator.listed(crew)).assumed?.basis ?? null).toBe(assumed);
  }
  const homeStand = { address: 'Garage', ...at('g') };
  await operator.admin.api(vehiclesApi.update, { params: { id: crew.vehicle.id }, body: { homeStand } });
  await expectRanked('home_stand', 2);
  await startTrip('dropped');
  await expectRanked('last_drop', 3);

  await pass(2 * HOUR - MINUTE);
  const { cursor } = await api(vehiclesApi.list);
  await pass(2 * MINUTE);
  expect((await api(vehiclesApi.list, { query: { since: cursor } })).items).toHaveLength(1);
  await expectRanked('home_stand', 2);
  await report([fixAt(at('p'))]);
  await expectRanked(null, 0);
});
