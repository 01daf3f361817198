import { bookingsApi } from '@ambufleet/core/api/bookings';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createOperator } from '../../testing/operator';
import { startWorld } from '../../testing/world';

let world, operator, crew;
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-03-31T18:00:00Z' });
  operator = await createOperator(world);
  crew = await operator.addCrew();
});
afterAll(() => world.close());

const droppedTrip = async () => operator.drive(await operator.book(), crew, 'dropped');
const pay = (booking, amount, more = {}, member = crew.driver) =>
  member.send('POST', '/payments', { bookingId: booking.id, amount, method: 'cash', ...more });
const read = (booking) => operator.admin.api(bookingsApi.read, { params: { id: booking.id } });
const paymentsOf = async (booking) =>
  (await operator.admin.api(paymentsApi.list, { query: { bookingId: booking.id } })).items;

it('numbers receipts without gaps, starting again on 1 April, and never takes more than is owed', async () => {
  const booking = await droppedTrip();
  const answers = await Promise.all(Array.from({ length: 6 }, () => pay(booking, 40_000)));
  expect(
    answers
      .map(({ body }) => body.receiptNumber)
      .filter(Boolean)
      .sort(),
  ).toEqual([1, 2, 3].map((n) => `R/26-27/00000${n}`));
  world.clock.set('2027-03-31T18:30:00Z');
  expect((await pay(booking, 10_000)).body.receiptNumber).toBe('R/27-28/000001');
  expect(await read(booking)).toMatchObject({ status: 'completed', balance: 0 });
  expect((await pay(booking, 100)).body.code).toBe('nothing_owed');
});

it('refuses billing before the drop, or without a hospital', async () => {
  expect((await pay(await operator.book(), 100, { method: 'billed' }, operator.dispatcher)).body.code).toBe(
    'wrong_status',
  );
  expect((await pay(await droppedTrip(), 130_000, { method: 'billed' })).body.field).toBe('method');
});

it('reverses a mistake once, and takes the right payment after it', async () => {
  const booking = await droppedTrip();
  const { body: mistake } = await pay(booking, 130_000);
  const reverse = () =>
    operator.dispatcher.send('POST', `/payments/${mistake.id}/reverse`, { reason: 'It was UPI' });
  expect((await reverse()).body).toMatchObject({ amount: -130_000, reversesId: mistake.id });
  expect((await reverse()).status).toBe(409);
  expect(await read(booking)).toMatchObject({ status: 'completed', balance: 130_000 });
  await pay(booking, 130_000, { method: 'upi' }, operator.dispatcher);
  expect((await read(booking)).balance).toBe(0);
});

it('completes a trip whose rest is adjusted away or written off', async () => {
  const [adjusted, forgiven] = [await droppedTrip(), await droppedTrip()];
  for (const booking of [adjusted, forgiven]) await pay(booking, 100_000);
  const adjust = (fareFinal) =>
    operator.admin.send('POST', `/bookings/${adjusted.id}/adjust-fare`, { fareFinal, reason: 'Agreed' });
  expect((await adjust(90_000)).body).toMatchObject({ status: 'completed', balance: -10_000 });
  const { body } = await adjust(100_000);
  expect([body.status, body.fareLines.at(-1)]).toEqual([
    'completed',
    { kind: 'adjustment', label: 'Adjustment', amount: -30_000 },
  ]);
  expect(
    (await operator.admin.send('POST', `/bookings/${forgiven.id}/write-off`, { reason: 'Hardship' })).body,
  ).toMatchObject({
    status: 'completed',
    fareFinal: 130_000,
    writtenOff: 30_000,
  });
});

it("holds a relieved driver's cash for review, and applies it when the desk says", async () => {
  const relief = await operator.addCrew();
  const booking = await operator.drive(await operator.book(), crew, 'picked_up');
  await operator.dispatcher.send('POST', `/bookings/${booking.id}/change-crew`, {
    vehicleId: relief.vehicle.id,
    reason: 'No signal',
  });
  const { body: stray } = await pay(booking, 130_000, { assignmentId: booking.assignmentId });
  expect(stray).toMatchObject({
    state: 'review',
    receiptNumber: null,
    reviewReason: 'The trip was reassigned',
  });
  expect((await pay(booking, 100, {}, (await operator.addCrew()).driver)).status).toBe(404);

  await relief.driver.send('POST', `/bookings/${booking.id}/transition`, { to: 'dropped' });
  const { body: applied } = await operator.dispatcher.send('POST', `/payments/${stray.id}/review`, {
    outcome: 'applied',
  });
  expect(applied).toMatchObject({ state: 'applied', receiptNumber: expect.stringMatching(/^R\//) });
  expect((await read(booking)).status).toBe('completed');
});

it('splits a queued overpayment into the fare and an excess to review', async () => {
  const booking = await droppedTrip();
  await pay(booking, 131_000, { assignmentId: booking.assignmentId });
  expect(await paymentsOf(booking)).toMatchObject([
    { amount: 130_000, state: 'applied' },
    { amount: 1000, state: 'review' },
  ]);
});
