import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { notificationsApi } from '@ambufleet/core/api/notifications';
import { tripsApi } from '@ambufleet/core/api/trips';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import { HOUR, SECOND, toIso } from '@ambufleet/core/time';
import { afterAll, beforeAll, expect, it } from 'vitest';
import type { TestCrew } from '../../testing/operator';
import { createTrackedOperator, type TrackedOperator } from '../../testing/tracking';
import { startWorld, type World } from '../../testing/world';

let world: World;
let op: TrackedOperator;
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-06T05:00:00Z' });
  op = await createTrackedOperator(world);
});
afterAll(() => world.close());

const undo = ({ id, assignmentId, vehicleId }: Booking, more = {}, idempotencyKey?: string) =>
  op.dispatcher.api(tripsApi.undoAssignment, {
    params: { id },
    body: { assignmentId: assignmentId!, vehicleId: vehicleId!, ...more },
    idempotencyKey,
  });
const lastTold = async ({ driver }: TestCrew) => (await driver.api(notificationsApi.list)).items.at(-1);

function changeCrew({ id }: Booking, vehicleId: string, driverId?: string) {
  world.clock.advance(SECOND);
  return op.dispatcher.api(tripsApi.changeCrew, {
    params: { id },
    body: { vehicleId, driverId, reason: 'Breakdown', offRoad: true },
  });
}

it('frees the vehicle and tells its driver, even one who has accepted', async () => {
  const crew = await op.addCrew();
  const sent = await op.drive(await op.book(), crew, 'dispatched');
  await crew.driver.api(tripsApi.accept, { params: sent, body: {} });
  expect(await undo(sent, {}, 'undo-once')).toMatchObject({
    status: 'pending',
    vehicleId: null,
    acceptedAt: null,
  });
  expect((await undo(sent, {}, 'undo-once')).status).toBe('pending');
  expect((await op.listed(crew)).free).toBe(true);
  expect(await lastTold(crew)).toMatchObject({ kind: 'unassigned', undone: true });
  const { items } = await op.dispatcher.api(bookingsApi.audit, { params: sent });
  expect(items.slice(-2).map(({ action }) => action)).toEqual(['accepted', 'assignment_undone']);
});

it('leaves a pencilled run to go by itself at its time', async () => {
  const [planned, slip] = [await op.addCrew(), await op.addCrew()];
  await op.admin.send('PATCH', '/organisation', { autoDispatch: true });
  const run = await op.book({ scheduledAt: toIso(world.clock.now() + 2 * HOUR) });
  await op.dispatcher.send('PUT', `/bookings/${run.id}/plan`, { vehicleId: planned.vehicle.id });
  await undo(await op.drive(run, slip, 'dispatched'));
  world.clock.advance(2 * HOUR);
  await world.runJobs();
  expect((await op.dispatcher.api(bookingsApi.read, { params: run })).vehicleId).toBe(planned.vehicle.id);
});

it.each<[string, (sent: Booking, crew: TestCrew) => unknown]>([
  [
    'its crew has arrived',
    ({ id }, { driver }) => driver.api(tripsApi.arrive, { params: { id, seq: 1 }, body: {} }),
  ],
  [
    'has moved on',
    ({ id, code }, { driver }) => driver.api(tripsApi.verifyCode, { params: { id }, body: { code: code! } }),
  ],
  [
    'is now Pending',
    ({ id }, { driver }) => driver.api(tripsApi.transition, { params: { id }, body: { to: 'pending' } }),
  ],
  ['another crew', async (sent) => changeCrew(sent, (await op.addCrew()).vehicle.id)],
  ['over a minute ago', () => world.clock.advance(61 * SECOND)],
])('refuses, saying “%s”', async (why, happen) => {
  const crew = await op.addCrew();
  const sent = await op.drive(await op.book(), crew, 'dispatched');
  await happen(sent, crew);
  await expect(undo(sent)).rejects.toMatchObject({ status: 409, message: expect.stringContaining(why) });
});

it.each([
  ['dispatched', 'relief'],
  ['picked_up', 'relief'],
  ['picked_up', 'spare'],
] as const)(
  'gives a %s trip back from a %s, under the assignment that its phone knows',
  async (status, kind) => {
    const crew = await op.addCrew();
    const held = await op.drive(await op.book(), crew, status);
    const relief = kind === 'relief' ? await op.addCrew() : null;
    const vehicle =
      relief?.vehicle ??
      (await op.admin.api(vehiclesApi.create, { body: { regNumber: 'RJ 14 SP 0001', type: 'BLS' } }));
    const changed = await changeCrew(held, vehicle.id, (relief ?? crew).driver.user.id);
    world.clock.advance(3 * SECOND);

    expect(await undo(changed, { formerVehicleId: crew.vehicle.id, backOnRoad: true })).toMatchObject({
      status,
      vehicleId: crew.vehicle.id,
      assignmentId: held.assignmentId,
      handover: null,
    });
    expect(await op.listed(crew)).toMatchObject({ state: 'on_trip', maintenance: false });
    expect((await op.listed({ ...crew, vehicle })).state).toBe(relief ? 'available' : 'offline');
    expect((await lastTold(crew))?.kind).toBe('given_back');
    if (relief) expect(await lastTold(relief)).toMatchObject({ undone: true });
  },
);
