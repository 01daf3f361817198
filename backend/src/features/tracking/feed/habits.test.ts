import { alertsApi } from '@ambufleet/core/api/alerts';
import { fleetApi } from '@ambufleet/core/api/fleet';
import { gpsApi } from '@ambufleet/core/api/gps';
import { organisationApi } from '@ambufleet/core/api/organisation';
import { phoneApi } from '@ambufleet/core/api/phone';
import { tripsApi } from '@ambufleet/core/api/trips';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import { decodePolyline } from '@ambufleet/core/polyline';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@ambufleet/core/time';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createTrackedOperator, installHighStreet, northOf } from '../../../testing/tracking';
import { startWorld } from '../../../testing/world';

const PARKED = { speedKmh: 0, ignition: false };
const DRIVING = { speedKmh: 40, ignition: true };
const SHENZHEN = { lat: 22.54, lon: 114.06 };
const CHENNAI = { lat: 13.08, lon: 80.27 };

let world, at, op, crew;
beforeAll(async () => {
  world = await startWorld({
    frozenAt: '2027-01-06T04:30:00Z',
    prepareDataDir: async (dataDir) => (at = await installHighStreet(dataDir)),
  });
  op = await createTrackedOperator(world);
});
beforeEach(async () => void (crew = await op.addCrew()));
afterAll(() => world.close());

const ago = (milliseconds = 0) => toIso(world.clock.now() - milliseconds);
const placed = ({ lat, lon }) => ({ lastLat: expect.closeTo(lat, 5), lastLon: expect.closeTo(lon, 5) });
const alerts = async (query = { vehicleId: crew.vehicle.id }) =>
  (await op.dispatcher.api(alertsApi.list, { query })).items;
const kinds = async () => (await alerts()).map(({ kind }) => kind);
const acknowledge = (params) => op.dispatcher.api(alertsApi.acknowledge, { params, body: {} });
const card = () => op.dispatcher.api(fleetApi.card, { params: crew.vehicle });
const health = async () =>
  (await op.admin.api(gpsApi.devices, { query: { q: crew.vehicle.regNumber } })).items[0];
const byPhone = (point) => crew.driver.api(phoneApi.report, { body: { fixes: [{ ...point, at: ago() }] } });
const osmAnd = (fields = '') =>
  world.anonymous.send('POST', `/gps/osmand/${op.key}?id=${crew.vehicle.gpsDeviceId}&${fields}`);
const traccar = ({ lat, lon }, fields) =>
  op.feed.send('POST', '/gps/traccar', {
    position: {
      fixTime: ago(),
      deviceTime: ago(),
      valid: true,
      latitude: lat,
      longitude: lon,
      accuracy: 0,
      ...fields,
    },
    device: { uniqueId: crew.vehicle.gpsDeviceId },
  });

async function pass(milliseconds) {
  world.clock.advance(milliseconds);
  await world.runJobs();
}
async function repeat(times, every, send) {
  for (let turn = 0; turn < times; turn++) {
    await pass(every);
    await send(turn);
  }
}
async function startTrip(status, booking?) {
  const trip = await op.drive(booking ?? (await op.bookTrip(at('p'), at('d'))), crew, status);
  if (status === 'dispatched') await crew.driver.api(tripsApi.accept, { params: trip });
  return trip;
}

describe('positions that must not be believed', () => {
  it('tower fixes move nothing and count as alive, but cannot hide a whole ride', async () => {
    await op.visit(crew, [at('p')], DRIVING);
    await startTrip('picked_up');
    const tower = () => traccar(northOf(at('p'), 900), { accuracy: 2000 });
    await repeat(3, 3 * MINUTE, tower);
    expect(await op.listed(crew)).toMatchObject({ ...placed(at('p')), alerts: [] });
    expect(await health()).toMatchObject({ status: 'live', discards: [{ reason: 'vague', count: 3 }] });
    await repeat(3, 3 * MINUTE, tower);
    expect(await alerts()).toMatchObject([{ kind: 'stale_position', clearedAt: null }]);
  });

  it('a fix dated 1,024 weeks back moves the marker, and one from an unset clock says why not', async () => {
    await op.visit(crew, [at('p')]);
    world.clock.advance(MINUTE);
    const fixTime = ago(1024 * 7 * DAY);
    await traccar(northOf(at('p'), 200), { fixTime, deviceTime: fixTime });
    expect(await op.listed(crew)).toMatchObject({ ...placed(northOf(at('p'), 200)), lastFixAt: ago() });
    expect((await traccar(at('p'), { fixTime: '2000-01-01T00:00:00Z' })).body.reasons).toEqual({
      too_old: 1,
    });
  });

  it('120 fixes within 15 m at speed 0 are no distance driven', async () => {
    const params = await startTrip('picked_up');
    world.clock.advance(20 * MINUTE);
    const drift = (_, step) =>
      op.fixOf(crew, northOf(at('p'), (step * 7) % 15), { ...PARKED, at: ago(step * 10 * SECOND) });
    expect(await op.send(...Array.from({ length: 120 }, drift))).toMatchObject({ accepted: 120 });
    expect((await op.dispatcher.api(fleetApi.track, { params })).travelledKm).toBe(0);
  });

  it.each([SHENZHEN, CHENNAI])('an impossible %o is discarded however long it is repeated', async (far) => {
    await op.visit(crew, [at('p')]);
    await op.visit(crew, Array(4).fill(far));
    world.clock.advance(2 * DAY);
    await op.visit(crew, [far]);
    expect(await op.listed(crew)).toMatchObject(placed(at('p')));
    expect((await health()).discards).toMatchObject([{ reason: 'impossible', count: 5 }]);
  });

  const drive = (from) => [0, 400, 800, 1200, 1600, 2000].map((metres) => northOf(from, metres));
  const withLostSign = () => drive({ ...at('s'), lon: -at('s').lon });

  it('a stray first fix in India gives way once the vehicle drives', async () => {
    await op.visit(crew, [CHENNAI, ...drive(at('s')), ...drive(CHENNAI)]);
    expect(await op.listed(crew)).toMatchObject(placed(northOf(at('s'), 2000)));
  });

  it.each([
    ['a factory’s default', () => [SHENZHEN]],
    ['a lost sign', withLostSign],
  ])('%s gives way to two fixes of a standing vehicle, and never wins again', async (_, strays) => {
    await op.visit(crew, [...strays(), at('s'), at('s')]);
    expect(await op.listed(crew)).toMatchObject(placed(at('s')));
    await op.visit(crew, [...strays(), ...strays()]);
    expect(await op.listed(crew)).toMatchObject(placed(at('s')));
  });

  it.each(['text/plain', 'application/octet-stream'])('an OsmAnd form sent as %s is read', async (type) => {
    const form = `id=${crew.vehicle.gpsDeviceId}&lat=${at('p').lat}&lon=${at('p').lon}`;
    await world.anonymous.send('POST', `/gps/osmand/${op.key}`, form, { 'content-type': type });
    expect(await op.listed(crew)).toMatchObject(placed(at('p')));
  });

  it('Traccar Client is answered 200 for what cannot be read, so that its queue moves on', async () => {
    const json = { 'content-type': 'application/json' };
    const answers = [
      await osmAnd('lat=north&lon=1'),
      await world.anonymous.send('POST', `/gps/osmand/${op.key}`, '{"dev', json),
    ];
    expect(answers).toMatchObject(Array(2).fill({ status: 200, body: { accepted: 0, discarded: 1 } }));
    expect((await health()).discards).toMatchObject([{ reason: 'malformed', count: 1 }]);
    expect(await world.anonymous.send('POST', '/gps/osmand/wrong', '{"dev', json)).toMatchObject({
      status: 401,
      body: { code: 'bad_key' },
    });
  });
});

describe('a parked vehicle', () => {
  const wake = (place) => (turn) => op.visit(crew, [northOf(place, (turn % 3) * 20)], PARKED);

  it('that reports every 15 minutes alerts once, and then only if it oversleeps or misses a trip', async () => {
    await repeat(12, 15 * MINUTE, wake(at('g')));
    await repeat(3, 15 * MINUTE, wake(at('s')));
    expect(await kinds()).toEqual(['stale_position']);
    expect(await health()).toMatchObject({ sleepsWhenParked: true });
    await pass(31 * MINUTE);
    expect(await alerts()).toMatchObject([{ clearedAt: null }, {}]);

    const { id } = await startTrip('dispatched');
    await pass(5 * MINUTE);
    expect(await kinds()).toHaveLength(2);
    await pass(SECOND);
    expect(await alerts()).toMatchObject([{ bookingId: id, clearedAt: null }, { clearedAt: ago() }, {}]);
  });

  it('is not excused a long silence because it once had one', async () => {
    await repeat(4, 15 * MINUTE, wake(at('g')));
    await repeat(1, 10 * HOUR, wake(at('g')));
    await repeat(2, 15 * MINUTE, wake(at('s')));
    await pass(2 * HOUR);
    expect((await op.listed(crew)).alerts).toEqual(['stale_position']);
  });

  it.each([
    ['after hours with it off', 1, PARKED, 3 * HOUR],
    ['after minutes with it off', 2, PARKED, 10 * MINUTE],
    ['with no word that it stopped', 2, { speedKmh: 0 }, 3 * HOUR],
  ])('that its engine wakes %s alerts %i times', async (_, count, standing, nap) => {
    for (const place of 'gpds') {
      await op.visit(crew, [at(place), at(place)], standing);
      await pass(nap);
      await op.visit(crew, [northOf(at(place), 200)], DRIVING);
    }
    expect(await kinds()).toHaveLength(count);
  });

  it('that is sent out in its first silence alerts at once, or among sleepers after five minutes', async () => {
    const desk = await createTrackedOperator(world);
    async function sendSilent(standing, silentFor = 6 * MINUTE) {
      const sent = await desk.addCrew();
      await desk.visit(sent, [at('g')], standing);
      await pass(silentFor);
      await desk.drive(await desk.book(), sent, 'dispatched');
      await pass(SECOND);
      return () => desk.alertsOf(sent, 'stale_position');
    }
    expect(await (await sendSilent(PARKED))()).toHaveLength(2);

    const lot = await Promise.all([1, 2, 3].map(() => desk.addCrew()));
    await repeat(3, 15 * MINUTE, () => desk.send(...lot.map((each) => desk.fixOf(each, at('g'), PARKED))));
    expect(await (await sendSilent({ speedKmh: 0, ignition: true }))()).toHaveLength(2);
    const silences = await sendSilent(PARKED);
    expect(await silences()).toMatchObject([{ clearedAt: null }]);
    await pass(5 * MINUTE);
    expect(await silences()).toHaveLength(2);

    // A dispatch does not put off a silence's first alert.
    const firstSilence = await sendSilent(PARKED, 4 * MINUTE);
    await pass(MINUTE);
    expect(await firstSilence()).toHaveLength(1);
  });

  it('is not taken to have parked because a moving fix is sent again minutes later', async () => {
    await op.visit(crew, [at('g')], DRIVING);
    const fixTime = ago();
    await pass(4 * MINUTE);
    await traccar(at('g'), { fixTime, speed: 22, attributes: { ignition: false } });
    await pass(MINUTE + SECOND);
    expect(await op.listed(crew)).toMatchObject({ ignition: false, alerts: ['stale_position'] });
  });

  it.each([
    ['a tunnel', { lat: 0, lon: 0 }],
    ['tower fixes', { accuracy: 2000 }],
  ])('that came in through %s is alive, though its marker greys', async (_, blind) => {
    await op.visit(crew, [at('g')], DRIVING);
    const say = (motion) => () => op.send(op.fixOf(crew, at('g'), { ...motion, ...blind }));
    await repeat(3, MINUTE, say(DRIVING));
    await repeat(8, MINUTE, say(PARKED));
    expect([await kinds(), (await op.listed(crew)).stale]).toEqual([[], true]);
    await pass(6 * MINUTE);
    expect(await kinds()).toEqual(['stale_position']);
  });

  it.each([
    ['OsmAnd', PARKED, []],
    ['Traccar', PARKED, []],
    ['OsmAnd', DRIVING, ['stale_position']],
  ])('is alive by a heartbeat from %s only if it was standing (%o)', async (sender, motion, raised) => {
    await op.visit(crew, [at('g')], motion);
    const fixTime = ago();
    await repeat(5, 4 * MINUTE, () => (sender === 'OsmAnd' ? osmAnd() : traccar(at('g'), { fixTime })));
    expect([await kinds(), (await op.listed(crew)).stale]).toEqual([raised, raised.length > 0]);
  });

  it('is alive by its heartbeats while it idles, though they cannot vouch for its marker', async () => {
    await op.visit(crew, [at('g')], { speedKmh: 0, ignition: true });
    await repeat(5, 4 * MINUTE, () => osmAnd('ignition=true'));
    expect([await kinds(), (await op.listed(crew)).stale]).toEqual([[], true]);
    await repeat(2, 4 * MINUTE, () => osmAnd('ignition=true&speed=20'));
    expect(await kinds()).toEqual(['stale_position']);
  });

  it('keeps an acknowledged silence on the map, raises another for a trip, and no AC alert from before it', async () => {
    await op.visit(crew, [at('p')], { ...PARKED, acOn: false });
    await pass(HOUR);
    await acknowledge((await alerts())[0]);
    expect((await op.listed(crew)).alerts).toEqual(['stale_position']);
    const { id } = await startTrip('picked_up');
    await repeat(3, 3 * MINUTE, () => osmAnd());
    expect(await alerts()).toMatchObject([
      { kind: 'stale_position', bookingId: id, ackAt: null, clearedAt: null },
      {},
    ]);
  });
});

describe('SOS', () => {
  it.each([
    ['Traccar', () => traccar(at('p'), { attributes: { alarm: 'lowBattery,sos' } })],
    ['an AIS-140 tracker', () => traccar(at('p'), { attributes: { emergency: true } })],
    ['Traccar Client, with no position', () => osmAnd('alarm=sos')],
    ...[{ alarm: 'sos' }, { extras: { alarm: 'sos' } }].map((location) => [
      `Traccar Client 9, as ${JSON.stringify(location)},`,
      () =>
        world.anonymous.send('POST', `/gps/osmand/${op.key}`, {
          device_id: crew.vehicle.gpsDeviceId,
          location,
        }),
    ]),
    [
      'a tracker whose clock is ahead',
      () => op.send(op.fixOf(crew, at('p'), { sos: true, at: ago(-5.5 * HOUR) })),
    ],
  ])('from %s is raised once a press', async (_sender, press) => {
    await press();
    await acknowledge((await alerts())[0]);
    await press();
    expect(await kinds()).toEqual(['sos']);
    await op.visit(crew, [at('p')]);
    world.clock.advance(SECOND);
    await press();
    expect(await alerts()).toMatchObject([
      { kind: 'sos', ackAt: null, driverName: crew.driver.user.name },
      {},
    ]);
  });

  it('says where, and is not raised again by a tracker that stays latched, until it is pressed', async () => {
    await traccar(at('p'), { attributes: { emergency: false, alarm: 'powerCut' } });
    expect(await kinds()).toEqual([]);
    const latched = () => traccar(at('p'), { attributes: { emergency: true } });
    await repeat(2, SECOND, latched);
    await acknowledge((await alerts())[0]);
    await repeat(2, SECOND, latched);
    expect(await alerts()).toMatchObject([{ place: { lat: expect.closeTo(at('p').lat, 5) } }]);
    const pressed = () => traccar(at('p'), { attributes: { emergency: true, alarm: 'sos' } });
    await repeat(2, SECOND, async () => [await pressed(), await acknowledge((await alerts())[0])]);
    expect(await kinds()).toEqual(['sos', 'sos']);
  });

  it('from a device that no vehicle has is raised once a press, for five devices at a time', async () => {
    const press = (deviceId) => op.send({ deviceId, at: ago(), ...at('p'), sos: true });
    const open = async () => (await alerts({ kind: 'sos', open: true })).filter(({ deviceId }) => deviceId);
    await repeat(2, SECOND, () => press('spare'));
    expect(await open()).toMatchObject([
      { deviceId: 'spare', vehicleId: null, place: { lat: expect.closeTo(at('p').lat, 5) } },
    ]);
    await acknowledge((await open())[0]);
    expect([(await press('spare')).reasons, await open()]).toEqual([{ unknown_device: 1 }, []]);
    await repeat(7, SECOND, (turn) => press(turn === 0 ? 'spare' : `spare-${turn}`));
    expect(await open()).toMatchObject([{}, {}, {}, {}, { deviceId: 'spare' }]);
  });
});

describe('the approach', () => {
  const fromSouth = () => [0, 400, 800, 1200].map((metres) => northOf(at('s'), metres));

  it('is drawn from the first fresh fix after a silence, and a real detour gets its own road', async () => {
    await op.visit(crew, [at('g')], DRIVING);
    await pass(40 * MINUTE);
    await startTrip('dispatched');
    await pass(SECOND);
    await op.send(
      ...[30 * MINUTE, 90 * SECOND, MINUTE, 30 * SECOND].map((age) =>
        op.fixOf(crew, at('s'), { at: ago(age) }),
      ),
    );
    await op.visit(crew, fromSouth(), DRIVING);
    expect(await kinds()).not.toContain('route_deviation');
    const { trip } = await card();
    expect(trip).toMatchObject({ geofence: 'armed', detourPolyline: null });
    expect(decodePolyline(trip.approachPolyline)[0].lat).toBeCloseTo(at('s').lat, 4);

    world.clock.advance(2 * MINUTE);
    await op.visit(crew, Array(3).fill(at('g')), DRIVING);
    const { trip: strayed, vehicle } = await card();
    expect([vehicle.alerts, strayed.eta.km]).toEqual([['route_deviation'], expect.closeTo(2, 0)]);
    expect(decodePolyline(strayed.detourPolyline)[0].lon).toBeCloseTo(at('g').lon, 4);
  });

  it.each([
    [100, 2],
    [1500, 1],
  ])('stays beside the new one only if the tracker wakes nearby (%i m)', async (metres, lines) => {
    await op.visit(crew, [at('s')], PARKED);
    await pass(HOUR);
    const params = await startTrip('dispatched');
    await op.visit(crew, [northOf(at('s'), metres)], DRIVING);
    await world.runJobs();
    expect((await op.dispatcher.api(fleetApi.track, { params })).otherPolylines).toHaveLength(lines);
  });

  it('is not drawn from a spike that a tracker wakes with, which adds no distance either', async () => {
    await op.visit(crew, [at('s')], PARKED);
    await pass(HOUR);
    const params = await startTrip('dispatched');
    await op.visit(crew, [northOf(at('p'), 3000), ...fromSouth()], DRIVING);
    world.clock.advance(3 * MINUTE);
    await op.visit(crew, [northOf(at('p'), 3000), northOf(at('s'), 1600), northOf(at('s'), 2000)], DRIVING);
    expect(await kinds()).not.toContain('route_deviation');
    expect((await op.dispatcher.api(fleetApi.track, { params })).travelledKm).toBe(2);
  });

  it('is drawn again when the tracker wakes far from the phone that stood in for it', async () => {
    await op.visit(crew, [at('s')], PARKED);
    world.clock.advance(HOUR);
    await byPhone(at('g'));
    await startTrip('dispatched');
    await pass(SECOND);
    await op.visit(crew, fromSouth(), DRIVING);
    expect(await kinds()).not.toContain('route_deviation');
  });
});

describe('running late', () => {
  const late = ({ id }) => alerts({ bookingId: id, kind: 'running_late' });
  const stops = () => [
    { kind: 'pickup', address: 'Home', ...at('p') },
    { kind: 'drop', address: 'Hospital', ...at('d') },
  ];

  it('is raised as soon as the pickup is out of reach, once, and ends on arrival', async () => {
    await op.visit(crew, [at('g')], PARKED);
    const booking = await startTrip('dispatched', await op.book({ stops: stops(), scheduledAt: ago(-HOUR) }));
    world.clock.advance((75 - (await card()).trip.eta.minutes) * MINUTE);
    const stand = async () => [await op.send(op.fixOf(crew, at('g'), PARKED)), await world.runJobs()];
    await stand();
    expect(await late(booking)).toEqual([]);
    await repeat(2, SECOND, stand);
    expect(await late(booking)).toMatchObject([{ vehicleId: crew.vehicle.id, clearedAt: null }]);
    await crew.driver.api(tripsApi.arrive, { params: { id: booking.id, seq: 1 } });
    await world.runJobs();
    expect(await late(booking)).toMatchObject([{ clearedAt: ago() }]);
  });

  it.each([
    ['ten minutes ahead', 10, 1],
    ['now', 0, 0],
  ])(
    'for a vehicle sent from far away to a booking for %s (%i) is raised %i times',
    async (_, ahead, count) => {
      const desk = await createTrackedOperator(world);
      await desk.admin.api(organisationApi.update, { body: { citySpeedKmh: 5 } });
      const far = await desk.addCrew();
      await desk.visit(far, [at('d')], PARKED);
      await desk.drive(
        await desk.book({ stops: stops(), scheduledAt: ago(-ahead * MINUTE) }),
        far,
        'dispatched',
      );
      await repeat(2, SECOND, () => {});
      expect(await desk.alertsOf(far, 'running_late')).toHaveLength(count);
    },
  );

  it('waits for a backlog to reach the dispatch, and for a second fix after a gap', async () => {
    await op.visit(crew, [at('p')], DRIVING);
    const booking = await op.book({ stops: stops(), scheduledAt: ago(-HOUR) });
    world.clock.advance(70 * MINUTE);
    await startTrip('dispatched', booking);
    async function lateAfter(place, fields?) {
      await op.visit(crew, [place], { ...DRIVING, ...fields });
      await repeat(2, SECOND, () => {});
      return late(booking);
    }
    expect(await lateAfter(at('d'), { at: ago(30 * MINUTE) })).toEqual([]);
    expect(await lateAfter(northOf(at('p'), -400))).toEqual([]);
    world.clock.advance(90 * SECOND);
    expect(await lateAfter(at('d'))).toEqual([]);
    expect(await lateAfter(at('d'))).toHaveLength(1);
  });

  it('is raised for an emergency with no vehicle for two minutes, and again two minutes after it loses one', async () => {
    const [emergency, routine] = [await op.book({ priority: 'emergency' }), await op.book()];
    await pass(2 * MINUTE - SECOND);
    expect(await late(emergency)).toEqual([]);
    await repeat(2, SECOND, () => {});
    expect([await late(emergency), await late(routine)]).toMatchObject([[{ vehicleId: null }], []]);
    await startTrip('dispatched', emergency);
    const clearedAt = ago();
    await op.dispatcher.api(tripsApi.transition, {
      params: emergency,
      body: { to: 'pending', reason: 'Puncture' },
    });
    await pass(MINUTE);
    expect(await late(emergency)).toMatchObject([{ clearedAt }]);
    await pass(MINUTE);
    expect(await late(emergency)).toHaveLength(2);
  });
});

it('orders alerts by harm: an SOS, a patient on board, a trip, the rest, and last what is over', async () => {
  const desk = await createTrackedOperator(world);
  const crews = [];
  for (const status of ['sos', 'picked_up', 'dispatched', 'idle', 'recovered']) {
    const each = await desk.addCrew();
    await desk.visit(each, [at('p')], { sos: status === 'sos' });
    if (['picked_up', 'dispatched'].includes(status))
      await desk.drive(await desk.bookTrip(at('p'), at('d')), each, status);
    await pass(6 * MINUTE);
    if (status === 'recovered') await desk.visit(each, [at('p')]);
    crews.push(each.vehicle.id);
  }
  const { items } = await desk.dispatcher.api(alertsApi.list, { query: { order: 'harm', open: true } });
  expect(items.map(({ vehicleId, kind }) => `${crews.indexOf(vehicleId)} ${kind}`)).toEqual([
    ...['0 sos', '1 stale_position', '2 unaccepted'],
    ...[2, 3, 0, 4].map((index) => `${index} stale_position`),
  ]);
});

describe('a tracker', () => {
  const detach = () =>
    op.admin.api(vehiclesApi.update, { params: crew.vehicle, body: { gpsDeviceId: null } });

  it('takes its position and alerts with it when detached, and leaves the phone’s', async () => {
    await op.visit(crew, [at('p')], { acOn: false });
    await startTrip('picked_up');
    await pass(6 * MINUTE);
    expect((await op.listed(crew)).alerts).toHaveLength(2);
    await detach();
    await pass(HOUR);
    expect(await op.listed(crew)).toMatchObject({ lastLat: null, acOn: null, stale: false, alerts: [] });

    crew = await op.addCrew();
    await byPhone(at('g'));
    await detach();
    expect(await op.listed(crew)).toMatchObject({ ...placed(at('g')), source: 'phone' });
  });

  it('moves to another vehicle in one step, unless either has changed', async () => {
    const other = await op.addCrew();
    await op.send(op.fixOf(crew, at('g')), op.fixOf(other, at('d')));
    const move = (replaces) =>
      op.admin.api(gpsApi.moveTracker, {
        params: crew.vehicle,
        body: { deviceId: crew.vehicle.gpsDeviceId, vehicleId: other.vehicle.id, replaces },
      });
    await expect(move(null)).rejects.toMatchObject({ status: 409 });
    await move(other.vehicle.gpsDeviceId);
    await op.visit(crew, [at('g')]);
    await move(other.vehicle.gpsDeviceId);
    expect([await op.listed(crew), await op.listed(other)]).toMatchObject([
      { gpsDeviceId: null, lastLat: null },
      placed(at('g')),
    ]);
  });

  it('shows the values that it last sent, and that the AC source is not among them', async () => {
    await osmAnd('lat=26.9&lon=75.8&input=4&batt=80');
    expect(await health()).toMatchObject({
      acSourceMissing: true,
      attributes: [
        ['input', '4'],
        ['batt', '80'],
      ],
    });
    await op.admin.api(gpsApi.setAcSource, { params: crew.vehicle, body: { acSource: 'bit2' } });
    expect((await health()).acSourceMissing).toBe(false);
  });
});

it('after the server’s clock is put back, the next fix moves the marker and silence is noticed', async () => {
  const mute = await op.addCrew();
  await op.send(op.fixOf(crew, at('g'), { acOn: false }), op.fixOf(mute, at('g')));
  await pass(-5 * HOUR);
  await op.visit(crew, [at('d')], { acOn: true });
  expect(await op.listed(crew)).toMatchObject({ ...placed(at('d')), acOn: true, lastFixAt: ago() });
  await pass(6 * MINUTE);
  for (const each of [crew, mute]) expect((await op.listed(each)).alerts).toEqual(['stale_position']);
});
