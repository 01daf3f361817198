import { BRIEF_CANDIDATES, candidatesApi } from '@ambufleet/core/api/candidates';
import { shiftsApi } from '@ambufleet/core/api/shifts';
import { tripsApi } from '@ambufleet/core/api/trips';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import type { Point } from '@ambufleet/core/geo';
import { HOUR, MINUTE, toIso, toMillis } from '@ambufleet/core/time';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { installSketch } from '../../testing/maps';
import { createTrackedOperator, type TrackedOperator } from '../../testing/tracking';
import { startWorld, type World } from '../../testing/world';

/** `a` is 300 m from the pickup `p`, but across a railway whose bridge is 3 km east. `b` is 1 km along the road. */
const drawing = [
  `${' '.repeat(10)}a${' '.repeat(29)}x`,
  '',
  '',
  `b${' '.repeat(9)}p  h${' '.repeat(26)}y`,
].join('\n');

let world: World;
let op: TrackedOperator;
let at: (name: string) => Point;
beforeAll(async () => {
  world = await startWorld({
    frozenAt: '2027-01-06T05:00:00Z',
    prepareDataDir: async (dataDir) => (at = await installSketch(dataDir, { drawing, ways: { axyhpb: {} } })),
  });
});
beforeEach(async () => void (op = await createTrackedOperator(world, 'Nagpur')));
afterAll(() => world.close());

async function crewAt(place: Point) {
  const crew = await op.addCrew();
  await op.send(op.fixOf(crew, place));
  return crew;
}
const offersFor = (params: { id: string }, query = {}) =>
  op.dispatcher.api(candidatesApi.list, { params, query });

it('keeps straight-line order, but names the quickest by road and sends it to an emergency', async () => {
  const ids = [(await crewAt(at('a'))).vehicle.id, (await crewAt(at('b'))).vehicle.id];
  const booking = await op.bookTrip(at('p'), at('y'));
  const { items, quickestId } = await offersFor(booking);
  expect(items.map(({ vehicleId }) => vehicleId)).toEqual(ids);
  expect(quickestId).toBe(ids[1]);
  expect((await offersFor(booking, { eta: false })).quickestId).toBeNull();

  const stops = [{ kind: 'pickup' as const, address: 'Home', ...at('p') }];
  expect((await op.book({ stops, priority: 'emergency', sendNearest: true })).vehicleId).toBe(ids[1]);
});

it('shows a vehicle about to come free only while it would be there sooner, and never among the items', async () => {
  const [across, busy] = [await crewAt(at('a')), await crewAt(at('h'))];
  const trip = await op.drive(await op.bookTrip(at('y'), at('h')), busy, 'picked_up');
  await busy.driver.api(tripsApi.arrive, { params: { id: trip.id, seq: 2 }, body: {} });
  world.clock.advance(4 * MINUTE);
  const booking = await op.bookTrip(at('p'), at('y'));
  expect(await offersFor(booking)).toMatchObject({
    items: [{ vehicleId: across.vehicle.id }],
    comingFree: [{ vehicleId: busy.vehicle.id, bookingNumber: trip.number, freeInMinutes: 6, etaMinutes: 7 }],
  });
  await crewAt(at('b'));
  expect((await offersFor(booking)).comingFree).toEqual([]);
});

it('goes by a typed distance for the end of a shift, and for who is coming free', async () => {
  const crew = await crewAt(at('p'));
  const end = toIso(world.clock.now() + 2 * HOUR);
  await op.admin.api(shiftsApi.update, { params: crew.shift, body: { end } });
  const short = await op.bookTrip(at('p'), at('h'));
  const long = await op.book({ stops: short.stops, manualKm: 120 });
  expect((await offersFor(short)).items).toMatchObject([{ warnings: [] }]);
  expect((await offersFor(long)).items).toMatchObject([{ warnings: ['shift_ending'] }]);

  await op.drive(long, crew, 'picked_up');
  expect((await offersFor(short)).comingFree).toEqual([]);
  await crew.driver.api(tripsApi.arrive, { params: { id: long.id, seq: 2 }, body: {} });
  expect((await offersFor(short)).comingFree).toMatchObject([{ freeInMinutes: 10 }]);
});

it('has a vehicle returning from an outstation drop until it is near home', async () => {
  const north = (degrees: number) => ({ ...at('p'), lat: at('p').lat + degrees });
  const [outbound, untracked, inbound] = [await op.addCrew(), await op.addCrew(), await op.addCrew()];
  await op.admin.api(vehiclesApi.update, {
    params: untracked.vehicle,
    body: { homeStand: { address: 'Garage', ...at('b') } },
  });
  await op.drive(await op.bookTrip(north(2), at('p')), inbound, 'dropped');
  for (const crew of [outbound, untracked])
    await op.drive(await op.bookTrip(at('p'), north(2)), crew, 'dropped');
  async function hoursToGo() {
    const { backAt } = await op.dispatcher.api(vehiclesApi.list);
    return [outbound, untracked, inbound].map(
      ({ vehicle: { id } }) => backAt[id] && Math.round((toMillis(backAt[id]) - world.clock.now()) / HOUR),
    );
  }

  expect(await hoursToGo()).toEqual([7, 7, undefined]);
  world.clock.advance(3 * HOUR);
  await op.send(op.fixOf(outbound, north(0.5)));
  expect(await hoursToGo()).toEqual([2, 4, undefined]);
  const { items } = await offersFor(await op.bookTrip(at('p'), at('y')), { eta: false });
  expect(items.at(-1)).toMatchObject({
    vehicleId: untracked.vehicle.id,
    assumed: 'last_drop',
    backAt: expect.any(String),
  });
  world.clock.advance(5 * HOUR);
  await op.send(op.fixOf(outbound, north(0.1)));
  expect(await hoursToGo()).toEqual([undefined, undefined, undefined]);
  expect((await op.listed(untracked)).assumed?.basis).toBe('home_stand');
});

it('keeps a brief list to the nearest, and the pencilled vehicle however far it is', async () => {
  for (let count = 0; count < BRIEF_CANDIDATES + 2; count++) await op.addCrew();
  const booking = await op.book({ scheduledAt: toIso(world.clock.now() + HOUR) });
  const { items } = await offersFor(booking);
  const last = items.at(-1)!;
  await op.dispatcher.send('PUT', `/bookings/${booking.id}/plan`, { vehicleId: last.vehicleId });
  expect(await offersFor(booking, { brief: true })).toMatchObject({
    items: [...items.slice(0, BRIEF_CANDIDATES), last],
    leftOut: 1,
  });
});
