import { candidatesApi } from '@ambufleet/core/api/candidates';
import { fleetApi } from '@ambufleet/core/api/fleet';
import { gpsApi } from '@ambufleet/core/api/gps';
import { shiftsApi } from '@ambufleet/core/api/shifts';
import { tripsApi } from '@ambufleet/core/api/trips';
import { usersApi } from '@ambufleet/core/api/users';
import { afterMovement, vehiclesApi, type FleetVehicle } from '@ambufleet/core/api/vehicles';
import type { Point } from '@ambufleet/core/geo';
import { HOUR, MINUTE, SECOND, toIso } from '@ambufleet/core/time';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { shifts } from '../../../db/schema/shifts';
import { vehicles } from '../../../db/schema/vehicles';
import { buildServer, type Server } from '../../../server';
import { connect } from '../../../testing/client';
import { testPostgresUrl } from '../../../testing/database';
import { createTrackedOperator, installHighStreet, northOf } from '../../../testing/tracking';
import { startWorld, type World } from '../../../testing/world';

let world: World;
let at: (name: string) => Point;
/** A second server on the same database. */
let twin: Server;
let twinUrl: string;

beforeAll(async () => {
  world = await startWorld({
    frozenAt: '2027-01-06T04:30:00Z',
    prepareDataDir: async (dir) => (at = await installHighStreet(dir)),
  });
  twin = await buildServer(world.context);
  twinUrl = await twin.app.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(async () => {
  twin.app.server.closeAllConnections();
  await twin.app.close();
  await world.close();
});

const inAWhile = (milliseconds: number) => toIso(world.clock.now() + milliseconds);

/** A dashboard that asks the two servers in turn, and holds only what their answers tell it. */
function watch(token: string) {
  const servers = [connect(world.url, token), connect(twinUrl, token)];
  const held = new Map<string, FleetVehicle>();
  let since: string | undefined;
  return {
    held,
    async poll() {
      const answer = await servers.reverse()[0]!.api(vehiclesApi.list, { query: { since } });
      expect(answer.full).toBe(since === undefined);
      since = answer.cursor;
      for (const vehicle of answer.items) held.set(vehicle.id, vehicle);
      for (const id of answer.removedIds) held.delete(id);
      return answer;
    },
  };
}

describe('GET /vehicles', () => {
  it('gives a move briefly when asked, and any other change whole', async () => {
    const op = await createTrackedOperator(world);
    const [moving, booked] = [await op.addCrew(), await op.addCrew()];
    const list = (query?) => op.dispatcher.api(vehiclesApi.list, { query });
    world.clock.advance(10_000);
    const before = await list();
    await op.visit(moving, [{ lat: 26.9, lon: 75.8 }], { speedKmh: 30, ignition: true, acOn: false });
    await op.drive(await op.book(), booked, 'dispatched');

    const { items, moved } = await list({ since: before.cursor, brief: true });
    expect(items).toEqual([await op.listed(booked)]);
    const held = before.items.find(({ id }) => id === moving.vehicle.id);
    expect(moved.map((movement) => afterMovement(held, movement))).toEqual([await op.listed(moving)]);
  });

  it('gives each change, and only the vehicle that it touches, from either server', async () => {
    const op = await createTrackedOperator(world);
    const [crew, spare] = [await op.addCrew(), await op.addCrew()];
    const { api } = op.admin;
    const { poll, held } = watch(op.dispatcher.token);
    const booking = await op.bookTrip(at('p'), at('d'));
    const driverId = crew.driver.user.id;
    const wait = (milliseconds: number) => () => world.clock.advance(milliseconds);
    async function after(change: () => unknown, ...expected: Partial<FleetVehicle>[]) {
      await change();
      const { items } = await poll();
      expect(items).toMatchObject(expected);
    }

    await after(wait(0), { id: crew.vehicle.id }, { id: spare.vehicle.id });
    await after(wait(SECOND));
    await after(() => op.visit(crew, [at('g')], { speedKmh: 12 }), { lastSpeedKmh: 12 });
    await after(() => api(usersApi.update, { params: { id: driverId }, body: { name: 'Asha' } }), {
      driverName: 'Asha',
    });
    await after(wait(5 * MINUTE + 1), { stale: true });
    await after(() => twin.runJobs(), { alerts: ['stale_position'] });
    await after(() => op.visit(crew, [at('g')]), { stale: false, alerts: [] });
    const switchOff = (switchedOff: boolean) => () =>
      world.context.db.update(shifts).set({ switchedOff }).where(eq(shifts.id, crew.shift.id));
    await after(switchOff(true), { state: 'offline' });
    await after(switchOff(false), { state: 'available' });
    await after(() => api(shiftsApi.remove, { params: spare.shift }), {
      id: spare.vehicle.id,
      state: 'offline',
    });
    await after(
      async () => {
        await op.drive(booking, crew, 'picked_up');
        await world.runJobs();
      },
      { state: 'on_trip', bookingNumber: booking.number },
    );

    // The driver's next shift, in the spare vehicle, starts before the trip ends.
    await api(shiftsApi.update, { params: crew.shift, body: { end: inAWhile(MINUTE) } });
    const next = {
      driverId,
      vehicleId: spare.vehicle.id,
      start: inAWhile(2 * MINUTE),
      end: inAWhile(3 * MINUTE),
    };
    await api(shiftsApi.create, { body: next });
    await poll();
    world.clock.advance(2 * MINUTE);
    await poll();
    expect(held.get(spare.vehicle.id)).toMatchObject({ state: 'available', free: false });
    const drop = () => crew.driver.api(tripsApi.transition, { params: booking, body: { to: 'dropped' } });
    await after(drop, { state: 'offline' }, { free: true });
    await after(wait(MINUTE), { id: spare.vehicle.id, state: 'offline' });

    await after(() => api(vehiclesApi.create, { body: { regNumber: 'RJ 01 A 1', type: 'ALS' } }), {
      type: 'ALS',
    });
    await after(() => api(vehiclesApi.remove, { params: spare.vehicle }));
    expect([...held.values()]).toEqual((await api(vehiclesApi.list)).items);
  });

  it('gives the whole fleet for a cursor that is old, foreign or from a restored database', async () => {
    const op = await createTrackedOperator(world);
    await op.addCrew();
    const list = (since?: string) => op.admin.api(vehiclesApi.list, { query: { since } });
    const { cursor } = await list();
    const whole = { full: true, items: [{ orgId: op.orgId }] };
    for (const since of ['nonsense', `zzzz${cursor}`, cursor.replace(/^(\w+-\w+-)/, '$1zz')]) {
      expect(await list(since)).toMatchObject(whole);
    }
    world.clock.advance(HOUR);
    expect(await list(cursor)).toMatchObject(whole);
  });

  it.runIf(testPostgresUrl)('does not miss a transaction that commits after a later one', async () => {
    const op = await createTrackedOperator(world);
    const [slow, quick] = [await op.addCrew(), await op.addCrew()];
    const { poll } = watch(op.admin.token);
    await poll();
    await world.context.db.transaction(async (tx) => {
      await tx.update(vehicles).set({ maintenance: true }).where(eq(vehicles.id, slow.vehicle.id));
      await op.admin.api(vehiclesApi.update, { params: quick.vehicle, body: { maintenance: true } });
      expect((await poll()).items).toMatchObject([{ id: quick.vehicle.id }]);
    });
    expect((await poll()).items).toMatchObject([{ id: slow.vehicle.id, state: 'maintenance' }]);
  });
});

describe('two servers', () => {
  it('share the rules, the fixes and the keys', async () => {
    const op = await createTrackedOperator(world);
    const crew = await op.addCrew();
    const feeds = [op.feed, connect(twinUrl, op.key)];
    const post = (turn: number, fix: ReturnType<typeof op.fixOf>) =>
      feeds[turn % 2]!.api(gpsApi.fixes, { body: { fixes: [fix] } });
    await op.visit(crew, [at('p')]);
    await op.drive(await op.bookTrip(at('p'), at('d')), crew, 'picked_up');
    for (const turn of [1, 2, 3]) {
      expect(await op.alertsOf(crew, 'route_deviation')).toEqual([]);
      world.clock.advance(10 * SECOND);
      await post(turn, op.fixOf(crew, northOf(at('p'), 800), { acOn: false }));
    }
    expect(await op.alertsOf(crew, 'route_deviation')).toHaveLength(1);

    const fixes = Array.from({ length: 20 }, (_, step) =>
      op.fixOf(crew, northOf(at('p'), 800), { at: inAWhile(step + 1), acOn: false }),
    );
    const receipts = await Promise.all(fixes.flatMap((fix) => [post(0, fix), post(1, fix)]));
    expect(receipts.filter(({ accepted }) => accepted === 1)).toHaveLength(20);
    expect(await op.historyOf(crew)).toHaveLength(24);

    world.clock.advance(6 * MINUTE);
    await Promise.all([world.runJobs(), twin.runJobs()]);
    for (const kind of ['route_deviation', 'ac_off', 'stale_position'] as const) {
      expect(await op.alertsOf(crew, kind)).toHaveLength(1);
    }

    await op.admin.api(gpsApi.revokeKey, { params: { id: op.keyId } });
    await expect(post(1, op.fixOf(crew, at('p')))).rejects.toMatchObject({ status: 401 });
    expect((await op.listed(crew)).stale).toBe(true);
  });
});

describe('dispatching', () => {
  it('offers free vehicles by straight line, with road times, warnings, and why nearer ones are left out', async () => {
    const op = await createTrackedOperator(world);
    const [stale, ending, unseen, busy] = [
      await op.addCrew(),
      await op.addCrew(),
      await op.addCrew(),
      await op.addCrew(),
    ];
    const otherType = await op.addCrew('ALS');
    const lesser = await op.addCrew('PTS');
    await op.visit(stale, [at('d')]);
    world.clock.advance(6 * MINUTE);
    await op.send(
      op.fixOf(ending, at('g')),
      op.fixOf(busy, at('p')),
      op.fixOf(otherType, northOf(at('p'), 200)),
      op.fixOf(lesser, northOf(at('p'), 300)),
    );
    await op.admin.api(shiftsApi.update, { params: ending.shift, body: { end: inAWhile(15 * MINUTE) } });
    const underWay = await op.drive(await op.bookTrip(at('p'), at('s')), busy, 'picked_up');
    const booking = await op.bookTrip(at('p'), at('d'));
    await op.book({ scheduledAt: inAWhile(46 * MINUTE) });

    const { api } = op.dispatcher;
    expect((await api(fleetApi.waiting)).items).toMatchObject([
      { id: booking.id, address: 'Home', ...at('p') },
    ]);
    expect(await api(candidatesApi.list, { params: booking })).toMatchObject({
      items: [
        { vehicleId: ending.vehicle.id, distanceKm: 2, roadKm: 2, etaMinutes: 6, warnings: ['shift_ending'] },
        {
          vehicleId: stale.vehicle.id,
          driverId: stale.driver.user.id,
          distanceKm: 3,
          warnings: ['stale_fix'],
        },
        { vehicleId: unseen.vehicle.id, distanceKm: null, etaMinutes: null, warnings: ['no_fix'] },
      ],
      bigger: [{ vehicleId: otherType.vehicle.id, distanceKm: 0.2 }],
      notOffered: [
        { explanation: `On trip ${underWay.number}` },
        { explanation: 'Patient transport, not BLS' },
      ],
    });

    await op.visit(busy, [northOf(at('p'), 300)]);
    const relief = await api(candidatesApi.list, { params: underWay, query: { eta: false } });
    expect(relief.items[0]).toMatchObject({
      vehicleId: otherType.vehicle.id,
      distanceKm: 0.1,
      etaMinutes: null,
    });
  });
});
