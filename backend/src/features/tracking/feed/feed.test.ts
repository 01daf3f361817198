import { gpsApi } from '@ambufleet/core/api/gps';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@ambufleet/core/time';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { connect } from '../../../testing/client';
import type { TestCrew } from '../../../testing/operator';
import { createTrackedOperator, northOf, type TrackedOperator } from '../../../testing/tracking';
import { startWorld, type World } from '../../../testing/world';

const HERE = { lat: 26.9012, lon: 75.8034 };
const FAR = { lat: 26.9512, lon: 75.8034 };
const FORM = { 'content-type': 'application/x-www-form-urlencoded' };

let world: World;
let op: TrackedOperator;
let crew: TestCrew;

beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-06T04:30:00Z' });
  op = await createTrackedOperator(world);
});
beforeEach(async () => void (crew = await op.addCrew()));
afterAll(() => world.close());

const ago = (milliseconds: number) => toIso(world.clock.now() - milliseconds);

function traccar(position: object) {
  const base = {
    id: 0,
    fixTime: ago(0),
    deviceTime: ago(0),
    valid: true,
    latitude: HERE.lat,
    longitude: HERE.lon,
  };
  const device = { id: 41, uniqueId: crew.vehicle.gpsDeviceId };
  return op.feed.send('POST', '/gps/traccar', { position: { ...base, ...position }, device });
}

async function discards() {
  const { items } = await op.admin.api(gpsApi.devices, { query: { q: crew.vehicle.regNumber } });
  return Object.fromEntries(items[0]!.discards.map(({ reason, count }) => [reason, count]));
}

describe('protocols', () => {
  const moving = {
    lastLat: HERE.lat,
    lastLon: HERE.lon,
    lastSpeedKmh: 45,
    heading: 118,
    ignition: true,
    acOn: false,
  };
  const fields = () =>
    `id=${crew.vehicle.gpsDeviceId}&lat=26.9012&lon=75.8034&speed=24.298&bearing=118&ignition=true&ac=false`;
  const osmAnd = (method: string, query: string, body?: unknown, headers?: Record<string, string>) =>
    world.anonymous.send(method, `/gps/osmand/${op.key}${query}`, body, headers);

  it.each<[string, () => Promise<{ body: unknown }>]>([
    [
      'a batch',
      () =>
        op.feed.send('POST', '/gps/fixes', {
          fixes: [op.fixOf(crew, HERE, { speedKmh: 45, heading: 118, ignition: true, acOn: false })],
        }),
    ],
    ['Traccar', () => traccar({ speed: 24.298, course: 118, attributes: { ignition: 1, ac: false } })],
    ['an OsmAnd GET', () => osmAnd('GET', `?${fields()}`)],
    ['an OsmAnd POST with a query', () => osmAnd('POST', `?${fields()}`)],
    ['an OsmAnd form', () => osmAnd('POST', '', fields(), FORM)],
    [
      'Traccar Client 9',
      () =>
        osmAnd('POST', '', {
          device_id: crew.vehicle.gpsDeviceId,
          location: {
            timestamp: ago(0),
            coords: { latitude: HERE.lat, longitude: HERE.lon, speed: 12.5, heading: 118 },
            extras: { ignition: true, ac: false },
          },
        }),
    ],
  ])('stores a fix from %s', async (_name, post) => {
    expect((await post()).body).toEqual({ accepted: 1, discarded: 0 });
    const expected = { ...moving, lastFixAt: ago(0) };
    expect(await op.listed(crew)).toMatchObject(expected);
    expect(await op.admin.api(vehiclesApi.read, { params: crew.vehicle })).toMatchObject(expected);
  });

  it('keeps the rest of a batch that has bad fixes, and names the causes', async () => {
    const fixes = [
      op.fixOf(crew, { lat: 91, lon: 0 }),
      null,
      op.fixOf(crew, HERE, { at: 'noon' }),
      op.fixOf(crew, HERE),
    ];
    expect((await op.feed.send('POST', '/gps/fixes', { fixes })).body).toEqual({
      accepted: 1,
      discarded: 3,
      reasons: { malformed: 3 },
      problems: [
        { index: 0, message: 'lat must be a number from -90 to 90' },
        { index: 1, message: 'a fix must be an object' },
        { index: 2, message: expect.stringContaining('at must be an ISO 8601 time') },
      ],
    });
    expect(await discards()).toEqual({ malformed: 2 });
  });

  it.each([
    ['/gps/fixes', { fixes: 'none' }, 400, 'fixes must be a list'],
    ['/gps/fixes', { fixes: Array(5001).fill({}) }, 413, 'at most 5000'],
    ['/gps/fixes', { fixes: ['x'.repeat(5_000_000)] }, 413, 'bytes'],
    ['/gps/traccar', { position: {} }, 400, 'device must be an object'],
    [
      '/gps/traccar',
      { position: { latitude: 'north', longitude: 1 }, device: { uniqueId: '1' } },
      400,
      'latitude',
    ],
  ])('refuses a malformed post to %s (%#)', async (path, body, status, cause) => {
    expect(await op.feed.send('POST', path, body)).toMatchObject({
      status,
      body: { message: expect.stringContaining(cause) },
    });
  });

  it('reads the AC from the source that the admin chose', async () => {
    const cases = [
      [{ acSource: 'bit2', acInverted: false }, { input: 4, ac: false }, true],
      [{ acSource: 'bit2', acInverted: true }, { input: 5 }, false],
      [{ acSource: 'in1', acInverted: false }, { in1: true }, true],
      [{ acSource: 'acStatus', acInverted: true }, { ac: true }, null],
      [{ acSource: 'none', acInverted: false }, { ac: false }, null],
    ] as const;
    for (const [body, attributes, acOn] of cases) {
      await op.admin.api(gpsApi.setAcSource, { params: crew.vehicle, body });
      world.clock.advance(SECOND);
      await traccar({ attributes });
      expect((await op.listed(crew)).acOn).toBe(acOn);
    }
  });
});

describe('faults of real feeds', () => {
  beforeEach(() => op.visit(crew, [HERE]));

  it('does not move for 0,0 or an invalid fix, and still answers 200', async () => {
    world.clock.advance(SECOND);
    const discarded = { status: 200, body: { accepted: 0, discarded: 1 } };
    expect(
      await traccar({ latitude: 0, longitude: 0, fixTime: '1980-01-06T00:00:00.000+00:00' }),
    ).toMatchObject(discarded);
    expect(await traccar({ valid: false, latitude: 26.902 })).toMatchObject(discarded);
    expect(await op.listed(crew)).toMatchObject({ lastLat: HERE.lat, lastFixAt: ago(SECOND), alerts: [] });
    expect(await discards()).toEqual({ no_position: 2 });
  });

  it('discards a time over two minutes ahead, and the next good fix wins', async () => {
    const ahead = [5.5 * HOUR, 2 * MINUTE + 1].map((lead) => op.fixOf(crew, FAR, { at: ago(-lead) }));
    expect(await op.send(...ahead)).toMatchObject({ accepted: 0, reasons: { future: 2 } });
    await op.visit(crew, [{ ...HERE, lat: 26.902 }]);
    expect(await op.listed(crew)).toMatchObject({ lastLat: 26.902, lastFixAt: ago(0) });
    expect(await op.send(op.fixOf(crew, HERE, { at: ago(-2 * MINUTE) }))).toMatchObject({ accepted: 1 });
    expect(await discards()).toEqual({ future: 2 });
  });

  it('keeps a shuffled, repeated backlog once each, and the marker never steps back', async () => {
    const batches = fc.array(fc.array(fc.integer({ min: 1, max: 25 }), { minLength: 1, maxLength: 8 }), {
      minLength: 2,
      maxLength: 6,
    });
    const property = fc.asyncProperty(batches, async (sent) => {
      const start = world.clock.now();
      const timeOf = (step: number) => toIso(start + step * SECOND);
      world.clock.advance(30 * SECOND);
      const seen = new Set<number>();
      for (const steps of sent) {
        const before = seen.size;
        steps.forEach((step) => seen.add(step));
        const receipt = await op.send(
          ...steps.map((step) => op.fixOf(crew, northOf(HERE, step), { at: timeOf(step) })),
        );
        expect(receipt.accepted).toBe(seen.size - before);
        expect((await op.listed(crew)).lastFixAt).toBe(timeOf(Math.max(...seen)));
      }
      const history = await op.historyOf(crew, { from: timeOf(1), to: timeOf(30) });
      expect(history.map(({ at }) => at)).toEqual([...seen].sort((a, b) => a - b).map(timeOf));
    });
    await fc.assert(property, { seed: 4, numRuns: 12 });
  });

  it('counts a repeated fix once: it ends no silence, though its newer ignition and AC are taken', async () => {
    const fixTime = ago(0);
    world.clock.advance(6 * MINUTE);
    await world.runJobs();
    const repeat = await traccar({ fixTime, attributes: { ignition: false, ac: true } });
    expect(repeat.body).toMatchObject({ accepted: 0, reasons: { duplicate: 1 } });
    await traccar({ fixTime, deviceTime: ago(MINUTE), attributes: { ignition: true, ac: false } });
    expect(await op.listed(crew)).toMatchObject({
      lastFixAt: fixTime,
      stale: true,
      ignition: false,
      acOn: true,
    });
    expect(await op.alertsOf(crew, 'stale_position')).toMatchObject([{ clearedAt: null }]);
    expect(await op.historyOf(crew)).toHaveLength(1);
  });

  it('ignores a fix kilometres away and then back, over and over', async () => {
    for (let round = 0; round < 4; round++) {
      await op.visit(crew, [FAR]);
      await op.send(op.fixOf(crew, FAR));
      expect((await op.listed(crew)).lastLat).toBe(HERE.lat);
      await op.visit(crew, [HERE]);
    }
    expect(await op.historyOf(crew)).toHaveLength(5);
    expect(await discards()).toEqual({ jump: 4, duplicate: 4 });
  });

  it('believes a jump that the next fix confirms, even across a restart', async () => {
    await op.visit(crew, [FAR]);
    await op.restart();
    await op.visit(crew, [{ ...FAR, lat: 26.9515 }]);
    expect((await op.listed(crew)).lastLat).toBe(26.9515);
    expect((await op.historyOf(crew)).map(({ lat }) => lat)).toEqual([HERE.lat, FAR.lat, 26.9515]);
  });

  it('lists an unknown device until it is attached', async () => {
    const stranger = () => op.send(op.fixOf(crew, HERE, { deviceId: 'new, "unit"', at: ago(-SECOND) }));
    expect(await stranger()).toMatchObject({ reasons: { unknown_device: 1 } });
    expect((await op.admin.api(gpsApi.unknownDevices)).items).toEqual([
      { deviceId: 'new, "unit"', fixes: 1, lastSeenAt: ago(0) },
    ]);
    await op.admin.api(vehiclesApi.update, { params: crew.vehicle, body: { gpsDeviceId: 'new, "unit"' } });
    expect(await stranger()).toEqual({ accepted: 1, discarded: 0 });
    expect((await op.admin.api(gpsApi.unknownDevices)).items).toEqual([]);
  });
});

describe('keys', () => {
  it('send fixes to their own organisation and nothing else, until revoked', async () => {
    const other = await createTrackedOperator(world);
    expect(await other.send(op.fixOf(crew, HERE))).toMatchObject({ reasons: { unknown_device: 1 } });
    expect((await other.feed.send('GET', '/vehicles')).status).toBe(401);
    expect((await other.admin.send('POST', '/gps/fixes', { fixes: [] })).status).toBe(401);
    expect((await other.admin.send('DELETE', `/gps/keys/${op.keyId}`)).status).toBe(404);
    const { items } = await other.admin.api(gpsApi.keys);
    expect(items).toEqual([{ id: other.keyId, name: 'Test feed', createdAt: ago(0), lastUsedAt: ago(0) }]);

    await other.admin.api(gpsApi.revokeKey, { params: { id: other.keyId } });
    await expect(other.send()).rejects.toMatchObject({ status: 401 });
    const refused = await world.anonymous.send('GET', `/gps/osmand/${other.key}?id=1`);
    const mistyped = await world.anonymous.send('GET', `/gps/osmand/${op.key}/extra`);
    expect([refused.status, mistyped.status]).toEqual([401, 404]);
    expect(JSON.stringify([world.logLines, refused.body, mistyped.body])).not.toMatch(/gps[\da-f]{32}/);
  });

  it('are the same for a retried request', async () => {
    const create = () => op.admin.api(gpsApi.createKey, { body: { name: 'Phones' }, idempotencyKey: 'once' });
    const first = await create();
    expect(await create()).toEqual(first);
    expect(await connect(world.url, first.key).api(gpsApi.fixes, { body: { fixes: [] } })).toEqual({
      accepted: 0,
      discarded: 0,
    });
  });
});

describe('storage', () => {
  it('has every acknowledged fix of concurrent requests after a restart', async () => {
    const fixes = Array.from({ length: 150 }, (_, index) =>
      op.fixOf(crew, HERE, { at: ago(index * SECOND) }),
    );
    const receipts = await Promise.all(fixes.map((fix) => op.send(fix)));
    expect(receipts.every(({ accepted }) => accepted === 1)).toBe(true);
    await op.restart();
    expect(await op.historyOf(crew)).toHaveLength(150);
    expect((await op.listed(crew)).lastFixAt).toBe(ago(0));
  });

  it("thins history after an hour and drops it after 7 days, but keeps a trip's", async () => {
    world.clock.set('2027-01-06T12:00:00Z');
    const day = { from: ago(0), to: ago(-DAY) };
    await op.visit(crew, Array(59).fill(HERE));
    world.clock.advance(10 * SECOND);
    await op.drive(await op.book(), crew, 'dispatched');
    await op.visit(crew, Array(5).fill(HERE));
    const countAfter = async (wait: number) => {
      world.clock.advance(wait);
      await world.runJobs();
      return (await op.historyOf(crew, day)).length;
    };
    expect(await countAfter(45 * MINUTE)).toBe(64);
    expect(await countAfter(20 * MINUTE)).toBe(2 + 5);
    expect(await countAfter(6 * DAY)).toBe(2 + 5);
    expect(await countAfter(DAY)).toBe(5);
  });
});
