import { bookingsApi } from '@ambufleet/core/api/bookings';
import { dashboardApi } from '@ambufleet/core/api/dashboard';
import { notificationsApi } from '@ambufleet/core/api/notifications';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { reportsApi } from '@ambufleet/core/api/reports';
import { tripsApi } from '@ambufleet/core/api/trips';
import { leftToCollect } from '@ambufleet/core/balance';
import { nextStep } from '@ambufleet/core/nextStep';
import { MINUTE, toIso } from '@ambufleet/core/time';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createOperator } from '../../testing/operator';
import { startWorld } from '../../testing/world';

let world, operator, desk, crew;
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-10T06:00:00Z' });
});
beforeEach(async () => {
  operator = await createOperator(world);
  desk = operator.dispatcher;
  crew = await operator.addCrew();
});
afterAll(() => world.close());

const later = () => world.clock.set(toIso(world.clock.now() + MINUTE));
const droppedTrip = async () => operator.drive(await operator.book(), crew, 'dropped');
const pay = (member, { id }, amount, more?) =>
  member.api(paymentsApi.create, { body: { bookingId: id, amount, method: 'cash', ...more } });
const queued = (booking, amount, more?) =>
  pay(crew.driver, booking, amount, { assignmentId: booking.assignmentId, ...more });
const review = ({ id }, outcome, more?) =>
  desk.api(paymentsApi.review, { params: { id }, body: { outcome, ...more } });
const reverse = ({ id }) => desk.api(paymentsApi.reverse, { params: { id }, body: { reason: 'Mistake' } });
const read = ({ id }, member = desk) => member.api(bookingsApi.read, { params: { id } });
const inReview = async () => (await desk.api(paymentsApi.list, { query: { state: 'review' } })).items;
const told = async (member) => (await member.api(notificationsApi.list)).items.at(-1);
const report = async (name, from = '2027-01-01') =>
  (await operator.admin.api(reportsApi[name], { query: { from, to: '2027-01-31' } })).items;

it('lists a reversed payment, a raised fare and an unpaid drop as owed, until driver or desk collects', async () => {
  const [reversed, raised, unpaid] = [await droppedTrip(), await droppedTrip(), await droppedTrip()];
  await reverse(await pay(crew.driver, reversed, 130_000));
  await pay(crew.driver, raised, 130_000);
  await operator.admin.api(tripsApi.adjustFare, {
    params: raised,
    body: { fareFinal: 180_000, reason: 'Oxygen' },
  });
  expect(await told(crew.driver)).toMatchObject({
    kind: 'money_owed',
    money: { amount: 50_000, bookingNumber: raised.number },
  });

  expect(await desk.api(dashboardApi.read)).toMatchObject({ owedByCallers: 310_000, tripsOwing: 3 });
  expect(await report('revenue')).toMatchObject([{ revenue: 310_000, collected: 130_000, owed: 180_000 }]);
  expect(await report('owed', '2027-01-20')).toMatchObject([
    { key: reversed.id, owed: 130_000, days: 0 },
    { key: unpaid.id, owed: 130_000 },
    { key: raised.id, owed: 50_000, fare: 180_000 },
  ]);
  const onPhone = async (more?) =>
    (await crew.driver.api(bookingsApi.list, { query: { unfinished: true, ...more } })).items;
  expect((await onPhone()).map((trip) => nextStep(trip).kind)).toEqual(['pay', 'pay', 'pay']);

  later();
  await queued(reversed, 130_000);
  later();
  await pay(desk, raised, 50_000);
  expect((await desk.api(bookingsApi.list, { query: { owing: true } })).items).toMatchObject([
    { id: unpaid.id },
  ]);
  expect(await onPhone({ changedSince: toIso(world.clock.now()) })).toMatchObject([
    { id: unpaid.id },
    { id: raised.id, balance: 0 },
  ]);
  expect(await report('revenue')).toMatchObject([{ revenue: 310_000, collected: 310_000, owed: 0 }]);
});

it('counts phoned-in cash once, under the driver, and tells them', async () => {
  const booking = await droppedTrip();
  const original = await pay(desk, booking, 130_000);
  const copy = await queued(booking, 130_000);
  expect(await review(copy, 'duplicate')).toMatchObject({ state: 'duplicate', duplicateOf: original.id });
  expect(await report('collections')).toMatchObject([
    { name: crew.driver.user.name, cash: 130_000, inReview: 0 },
  ]);
  expect(await read(booking)).toMatchObject({ paid: 130_000, inReview: 0 });
  expect(await told(crew.driver)).toMatchObject({ money: { amount: 130_000, outcome: 'duplicate' } });
  await expect(review(copy, 'returned')).rejects.toThrow('not in review');

  await reverse(original);
  expect(await inReview()).toMatchObject([{ id: copy.id }]);
  expect(await read(booking)).toMatchObject({ balance: 130_000, inReview: 130_000 });
  await expect(review(copy, 'duplicate')).rejects.toThrow('no such cash payment');
});

it("holds the driver's copy of a phoned-in part payment, although the fare has room for it", async () => {
  const [named, unnamed] = [await droppedTrip(), await droppedTrip()];
  expect(await pay(desk, named, 50_000, { collectedBy: crew.driver.user.id })).toMatchObject({
    collectedByName: crew.driver.user.name,
    recordedBy: desk.user.id,
  });
  const at = toIso(world.clock.now());
  later();
  await pay(desk, unnamed, 50_000);
  for (const booking of [named, unnamed]) {
    const copy = await queued(booking, 50_000, { at });
    expect(leftToCollect(await read(booking))).toBe(80_000);
    await review(copy, 'duplicate');
    expect(await read(booking)).toMatchObject({ paid: 50_000, inReview: 0 });
  }
  expect(await queued(named, 50_000)).toMatchObject({ state: 'applied' });
  expect([(await read(named)).balance, (await read(unnamed)).balance]).toEqual([30_000, 80_000]);
});

it('keeps in review whatever a decision does not account for', async () => {
  const booking = await droppedTrip();
  const first = await pay(desk, booking, 100_000);
  const second = await pay(desk, booking, 30_000);
  const copy = await queued(booking, 150_000);
  await expect(review(copy, 'duplicate')).rejects.toThrow('several payments');
  await review(copy, 'duplicate', { duplicateOf: first.id });
  await reverse(second);
  expect(await review((await inReview())[0], 'applied')).toMatchObject({ amount: 30_000 });
  expect(await inReview()).toMatchObject([{ amount: 20_000, collectedBy: crew.driver.user.id }]);
  expect(await read(booking)).toMatchObject({ balance: 0, inReview: 20_000 });
});

it('lets the desk name only a driver of the trip as having taken the money', async () => {
  const [booking, stranger] = [await droppedTrip(), await operator.addUser('driver')];
  await expect(pay(desk, booking, 100, { collectedBy: stranger.user.id })).rejects.toThrow('a driver of');
  await expect(pay(crew.driver, booking, 100, { collectedBy: desk.user.id })).rejects.toThrow('yourself');
});

it('tells a new driver of the cash that the first one holds', async () => {
  const relief = await operator.addCrew();
  const booking = await operator.drive(await operator.book(), crew, 'picked_up');
  await desk.api(tripsApi.changeCrew, {
    params: booking,
    body: { vehicleId: relief.vehicle.id, reason: 'No signal' },
  });
  await queued(booking, 100_000);
  expect(await told(relief.driver)).toMatchObject({ kind: 'money_held', money: { amount: 100_000 } });
  expect(await read(booking, relief.driver)).toMatchObject({ inReview: 100_000 });
  expect(leftToCollect({ ...(await read(booking)), fareFinal: 130_000 })).toBe(30_000);
  expect((await desk.api(paymentsApi.collectors, { params: booking })).items).toHaveLength(2);
});
