import { DAY, HOUR, MINUTE, SECOND, toIso } from '@ambufleet/core/time';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createTrackedOperator, northOf } from '../../../testing/tracking';
import { startWorld } from '../../../testing/world';

const HERE = { lat: 26.9, lon: 75.8 };
const NOWHERE = { lat: undefined, lon: undefined };
const BLIND_DRIVE = { lat: 0, lon: 0, ignition: true };
const tower = (metres) => ({ ...northOf(HERE, metres), accuracy: 2000 });

let world, op, crews;
const toQuery = (fields) => new URLSearchParams(JSON.parse(JSON.stringify(fields))).toString();
const SENDERS = {
  batch: (deviceId, { lat = 0, lon = 0, alarm, ...rest }) =>
    op.feed.send('POST', '/gps/fixes', {
      fixes: [{ deviceId, lat, lon, speedKmh: 0, sos: !!alarm, ...rest }],
    }),
  traccar: (uniqueId, { at, lat: latitude = 0, lon: longitude = 0, accuracy = 0, ...attributes }) =>
    op.feed.send('POST', '/gps/traccar', {
      position: { fixTime: at, deviceTime: at, latitude, longitude, speed: 0, accuracy, attributes },
      device: { uniqueId },
    }),
  query: (id, { at: timestamp, ...rest }) =>
    world.anonymous.send('GET', `/gps/osmand/${op.key}?${toQuery({ id, timestamp, speed: 0, ...rest })}`),
  form: (id, { at, ...rest }) =>
    world.anonymous.send(
      'POST',
      `/gps/osmand/${op.key}`,
      toQuery({ id, timestamp: Date.parse(at) / SECOND, speed: 0, ...rest }),
      {
        'content-type': 'application/x-www-form-urlencoded',
      },
    ),
  json: (id, { at: timestamp, lat: latitude, lon: longitude, accuracy, ...extras }) =>
    world.anonymous.send('POST', `/gps/osmand/${op.key}`, {
      device_id: id,
      location: { timestamp, coords: { latitude, longitude, speed: 0, accuracy }, extras },
    }),
};
const PROTOCOLS = Object.keys(SENDERS);

/** Sends each message through every protocol. It is a vehicle parked `HERE`, but for what it says. */
async function play(every, messages) {
  for (const { ahead = 0, ...message } of messages) {
    world.clock.advance(every);
    await world.runJobs();
    const sent = { ...HERE, ignition: false, at: toIso(world.clock.now() + ahead), ...message };
    for (const name of PROTOCOLS)
      expect((await SENDERS[name](crews[name].vehicle.gpsDeviceId, sent)).status, name).toBe(200);
  }
}
async function expectAll({ lat }, fields) {
  for (const name of PROTOCOLS)
    expect(await op.listed(crews[name]), name).toMatchObject({ lastLat: expect.closeTo(lat, 5), ...fields });
}

beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-06T04:30:00Z' });
  op = await createTrackedOperator(world);
});
beforeEach(async () => {
  crews = {};
  for (const name of PROTOCOLS) crews[name] = await op.addCrew();
  await play(SECOND, [{}]);
});
afterAll(() => world.close());

it('no fault moves the marker or alerts, and true moves still count', async () => {
  const [far, near] = [northOf(HERE, 4000), northOf(HERE, 100)];
  await play(10 * SECOND, [
    ...[{ lat: 0, lon: 0 }, { ...near, ahead: 5.5 * HOUR }, { ...near, ahead: -HOUR }, far, {}, far, {}],
    ...Array(3).fill(tower(900)),
    ...Array(3).fill({ lat: 22.54, lon: 114.06 }),
  ]);
  await expectAll(HERE, { alerts: [] });
  await play(10 * SECOND, [{ ...near, ahead: -1024 * 7 * DAY }]);
  await expectAll(near, { lastFixAt: toIso(world.clock.now()) });
  await play(10 * SECOND, [far, far]);
  await expectAll(far, { alerts: [] });
});

it.each([
  ['heartbeats', Array(6).fill(NOWHERE), false],
  ['tower fixes nearby', Array(6).fill(tower(900)), false],
  ['an engine started before the sky is found', [NOWHERE, BLIND_DRIVE, { ignition: true }], false],
  ['no position with the engine running', Array(3).fill(BLIND_DRIVE), true],
  ['heartbeats after such a drive', [BLIND_DRIVE, BLIND_DRIVE, NOWHERE, NOWHERE], true],
  ['tower fixes from across town', Array(6).fill(tower(12_000)), true],
])(
  'a parked vehicle that sends %s is lost only if it may have been driven',
  async (_what, messages, stale) => {
    await play(3 * MINUTE, messages);
    await expectAll(HERE, { stale, alerts: stale ? ['stale_position'] : [] });
  },
);

it('an SOS is heard though its position cannot be read', async () => {
  await play(SECOND, [{ lat: 'NaN', alarm: 'sos' }]);
  await expectAll(HERE, { alerts: ['sos'] });
});
