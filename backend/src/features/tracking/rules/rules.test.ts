import { alertsApi } from '@ambufleet/core/api/alerts';
import { fleetApi } from '@ambufleet/core/api/fleet';
import { notificationsApi } from '@ambufleet/core/api/notifications';
import { tripsApi } from '@ambufleet/core/api/trips';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import type { Point } from '@ambufleet/core/geo';
import { decodePolyline } from '@ambufleet/core/polyline';
import { MINUTE, SECOND, toIso } from '@ambufleet/core/time';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import type { TestCrew } from '../../../testing/operator';
import {
  createTrackedOperator,
  installHighStreet,
  northOf,
  type TrackedOperator,
} from '../../../testing/tracking';
import { startWorld, type World } from '../../../testing/world';

let world: World;
let op: TrackedOperator;
let crew: TestCrew;
let at: (name: string) => Point;
/** Halfway along the booked route, far from any of its corners. */
let midway: Point;

beforeAll(async () => {
  world = await startWorld({
    frozenAt: '2027-01-06T04:30:00Z',
    prepareDataDir: async (dir) => (at = await installHighStreet(dir)),
  });
  op = await createTrackedOperator(world);
  const [start] = decodePolyline((await op.bookTrip(at('p'), at('d'))).routePolyline!);
  midway = { lat: start!.lat, lon: (at('p').lon + at('d').lon) / 2 };
});
beforeEach(async () => void (crew = await op.addCrew()));
afterAll(() => world.close());

const now = () => toIso(world.clock.now());
const thrice = (point: Point) => [point, point, point];
const deviations = () => op.alertsOf(crew, 'route_deviation');
const card = () => op.dispatcher.api(fleetApi.card, { params: crew.vehicle });

async function startTrip(status: 'dispatched' | 'picked_up') {
  return op.drive(await op.bookTrip(at('p'), at('d')), crew, status);
}

async function wait(milliseconds: number) {
  world.clock.advance(milliseconds);
  await world.runJobs();
}

describe('route deviation', () => {
  it('needs over 500 m for three fixes in a row, and is one alert an episode', async () => {
    await op.visit(crew, [midway]);
    const booking = await startTrip('dispatched');
    const [near, off] = [northOf(midway, 499), northOf(midway, 501)];
    await op.visit(crew, [...thrice(near), off, off, near, off, off]);
    expect(await deviations()).toEqual([]);

    await op.restart();
    await op.visit(crew, [off]);
    const raised = { bookingId: booking.id, bookingNumber: booking.number, raisedAt: now(), clearedAt: null };
    await op.visit(crew, thrice(off));
    await op.send(
      ...[1, 2, 3].map((age) => op.fixOf(crew, near, { at: toIso(world.clock.now() - age * SECOND) })),
    );
    expect(await deviations()).toMatchObject([raised]);
    expect((await op.listed(crew)).alerts).toEqual(['route_deviation']);
    const { items } = await op.dispatcher.api(notificationsApi.list);
    expect(items.filter(({ alertKind }) => alertKind === 'route_deviation')).toMatchObject([
      { bookingId: booking.id },
    ]);

    await op.visit(crew, [near]);
    const clearedAt = now();
    await op.visit(crew, thrice(off));
    expect(await deviations()).toMatchObject([{ clearedAt: null }, { clearedAt }]);
  });

  it('counts the road to the pickup as the route, from the moment of assignment', async () => {
    await op.visit(crew, [at('g')]);
    await startTrip('dispatched');
    await op.visit(crew, thrice(northOf(at('g'), 800)));
    expect(await deviations()).toMatchObject([{ clearedAt: null }]);
    await op.visit(crew, [northOf(at('g'), 100)]);
    expect(await deviations()).toMatchObject([{ clearedAt: now() }]);
  });

  it('stores an episode that began and ended within one batch', async () => {
    await op.visit(crew, [midway]);
    await startTrip('picked_up');
    const points = [...thrice(northOf(midway, 800)), midway];
    await op.send(
      ...points.map((point, step) =>
        op.fixOf(crew, point, { at: toIso(world.clock.now() + (step + 1) * SECOND) }),
      ),
    );
    expect(await deviations()).toMatchObject([{ clearedAt: now() }]);
  });

  it('ignores spikes, and counts both fixes of a confirmed jump', async () => {
    await op.visit(crew, [midway]);
    await startTrip('picked_up');
    const far = northOf(midway, 4000);
    await op.visit(crew, [far, midway, far, midway, far, midway, far, far]);
    expect(await deviations()).toEqual([]);
    await op.visit(crew, [far]);
    expect(await deviations()).toHaveLength(1);
  });

  it('arms on first reaching the route when there is no approach, and ends at the drop', async () => {
    const booking = await startTrip('picked_up');
    const off = northOf(midway, 800);
    await op.visit(crew, thrice(off));
    expect([await deviations(), (await card()).trip?.geofence]).toEqual([[], 'waiting']);
    await op.visit(crew, [midway, ...thrice(off)]);
    expect((await card()).trip?.geofence).toBe('armed');

    await crew.driver.api(tripsApi.transition, { params: booking, body: { to: 'dropped' } });
    const clearedAt = now();
    await op.visit(crew, thrice(off));
    expect(await deviations()).toMatchObject([{ clearedAt }]);
  });

  it('is off without a road route, and says so', async () => {
    await op.visit(crew, [midway]);
    await op.drive(await op.book(), crew, 'dispatched');
    await op.visit(crew, thrice(midway));
    expect(await deviations()).toEqual([]);
    expect((await card()).trip).toMatchObject({ geofence: 'off', eta: { source: 'estimate' } });
  });

  it('follows a diversion from where the vehicle is', async () => {
    await op.visit(crew, [at('p')]);
    const booking = await startTrip('picked_up');
    world.clock.advance(2 * MINUTE);
    await op.visit(crew, [midway]);
    const body = { drop: { address: 'Other hospital', ...at('s') }, reason: 'No bed' };
    await op.dispatcher.api(tripsApi.changeDrop, { params: booking, body });
    await op.visit(crew, thrice(midway));
    expect(await deviations()).toEqual([]);
    world.clock.advance(2 * MINUTE);
    await op.visit(crew, thrice(at('d')));
    expect(await deviations()).toHaveLength(1);
  });
});

describe('AC off', () => {
  const acAlerts = () => op.alertsOf(crew, 'ac_off');

  it('counts from pickup, raises after five minutes but not at them, and clears', async () => {
    await op.visit(crew, [midway], { acOn: false });
    await wait(4 * MINUTE);
    await startTrip('picked_up');
    await wait(5 * MINUTE);
    expect(await acAlerts()).toEqual([]);
    await op.restart();
    await wait(SECOND);
    await op.visit(crew, [midway], { acOn: false });
    expect(await acAlerts()).toMatchObject([{ clearedAt: null }]);

    await op.visit(crew, [midway], { acOn: true });
    const clearedAt = now();
    await op.visit(crew, [midway], { acOn: false });
    await wait(5 * MINUTE);
    expect(await acAlerts()).toMatchObject([{ clearedAt }]);
    await op.visit(crew, [midway], { acOn: false });
    expect(await acAlerts()).toHaveLength(2);
  });

  it.each([
    ['before pickup', 'dispatched', false],
    ['without a sensor', 'picked_up', undefined],
  ] as const)('raises nothing %s', async (_name, status, acOn) => {
    await startTrip(status);
    await op.visit(crew, [midway], { acOn });
    await wait(10 * MINUTE);
    expect(await acAlerts()).toEqual([]);
  });
});

describe('stale position', () => {
  const silences = () => op.alertsOf(crew, 'stale_position');
  const setMaintenance = (maintenance: boolean) =>
    op.admin.api(vehiclesApi.update, { params: crew.vehicle, body: { maintenance } });

  it('raises at 5:01 and not at 5:00, once a silence, and frees nothing', async () => {
    await wait(10 * MINUTE);
    await op.visit(crew, [midway]);
    const lastFix = world.clock.now();
    await wait(5 * MINUTE);
    expect([await silences(), (await op.listed(crew)).stale]).toEqual([[], false]);
    await wait(SECOND);
    expect(await op.listed(crew)).toMatchObject({
      stale: true,
      state: 'available',
      alerts: ['stale_position'],
    });

    await op.restart();
    await wait(10 * MINUTE);
    await op.send(op.fixOf(crew, midway, { at: toIso(lastFix + MINUTE) }));
    await wait(MINUTE);
    expect(await silences()).toMatchObject([{ clearedAt: null }]);
    await op.visit(crew, [at('d')]);
    expect(await silences()).toMatchObject([{ clearedAt: now() }]);
    await wait(6 * MINUTE);
    expect(await silences()).toHaveLength(2);
  });

  it('spares a vehicle in maintenance, and ends with the vehicle', async () => {
    await op.visit(crew, [midway]);
    await setMaintenance(true);
    await wait(6 * MINUTE);
    expect(await silences()).toEqual([]);
    await setMaintenance(false);
    await wait(SECOND);
    await op.admin.api(vehiclesApi.remove, { params: crew.vehicle });
    await wait(SECOND);
    expect(await silences()).toMatchObject([{ clearedAt: now() }]);
  });

  it('says once that the whole feed is silent, and takes acknowledgements singly or all at once', async () => {
    const desk = await createTrackedOperator(world);
    const crews = await Promise.all(Array.from({ length: 6 }, () => desk.addCrew()));
    await desk.send(...crews.map((each) => desk.fixOf(each, midway)));
    const feedSilentSince = now();
    await wait(6 * MINUTE);
    const { api, user } = desk.dispatcher;
    const { items, ...summary } = await api(alertsApi.list);
    expect(summary).toEqual({ nextCursor: null, unacknowledged: 6, feedSilentSince });
    expect((await api(notificationsApi.list)).items).toHaveLength(1);

    const params = { id: items[0]!.id };
    await expect(op.admin.api(alertsApi.acknowledge, { params, body: {} })).rejects.toMatchObject({
      status: 404,
    });
    await api(alertsApi.acknowledge, { params, body: { note: 'Called the driver' } });
    const again = await desk.admin.api(alertsApi.acknowledge, { params, body: { note: 'Later' } });
    expect(again).toMatchObject({ ackBy: user.id, ackByName: user.name, ackNote: 'Called the driver' });
    expect(await api(alertsApi.acknowledgeAll, { body: { kind: 'stale_position' } })).toEqual({
      acknowledged: 5,
    });

    await desk.visit(crews[0]!, [midway]);
    const after = await api(alertsApi.list, { query: { acknowledged: false } });
    expect(after).toMatchObject({ items: [], unacknowledged: 0, feedSilentSince: null });
  });
});

describe("a trip's track", () => {
  it('shows on the card, replays with its late backlog, and goes when the booking is anonymised', async () => {
    await op.visit(crew, [at('g')]);
    const booking = await startTrip('dispatched');
    await world.runJobs();
    await op.visit(crew, [at('g'), northOf(at('g'), 600)], { speedKmh: 30, acOn: true });
    const { trip, driverPhone, shiftEnd } = await card();
    expect({ driverPhone, shiftEnd }).toEqual({
      driverPhone: crew.driver.user.phone,
      shiftEnd: crew.shift.end,
    });
    expect(trip).toMatchObject({ nextStop: { seq: 1 }, eta: { source: 'road', km: expect.closeTo(2, 0) } });
    expect(decodePolyline(trip!.trailPolyline)).toHaveLength(2);
    expect(decodePolyline(trip!.approachPolyline!).at(-1)!.lon).toBeCloseTo(at('p').lon, 4);

    await crew.driver.api(tripsApi.verifyCode, { params: booking, body: { code: booking.code! } });
    expect((await card()).trip?.nextStop?.kind).toBe('drop');
    world.clock.advance(3 * MINUTE);
    const delayed = op.fixOf(crew, at('p'));
    world.clock.advance(MINUTE);
    await crew.driver.api(tripsApi.transition, { params: booking, body: { to: 'dropped' } });
    await op.send(delayed);
    await op.visit(crew, [at('p')]);
    expect(await op.send(delayed)).toMatchObject({ accepted: 0 });

    const track = () => op.dispatcher.api(fleetApi.track, { params: booking });
    expect(await track()).toMatchObject({
      points: [
        { speedKmh: 30, acOn: true, offRoute: false },
        { offRoute: true },
        { at: delayed.at, offRoute: false },
      ],
      travelledKm: 2.7,
    });

    await crew.driver.send('POST', '/payments', { bookingId: booking.id, amount: 100_000, method: 'cash' });
    await op.admin.send('POST', '/privacy/patient-requests', { bookingIds: [booking.id] });
    expect(await track()).toMatchObject({ points: [], otherPolylines: [] });
  });
});
