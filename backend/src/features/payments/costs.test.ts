import { bookingsApi } from '@ambufleet/core/api/bookings';
import { cashApi } from '@ambufleet/core/api/cash';
import { invoicesApi } from '@ambufleet/core/api/invoices';
import { notificationsApi } from '@ambufleet/core/api/notifications';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { costsApi } from '@ambufleet/core/api/tripCosts';
import { tripsApi } from '@ambufleet/core/api/trips';
import { MINUTE, toIso } from '@ambufleet/core/time';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createOperator, JAIPUR_STOPS } from '../../testing/operator';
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

const trip = async (status, fields?) => operator.drive(await operator.book(fields), crew, status);
const add = (member, params, amount, more?) =>
  member.api(costsApi.add, { params, body: { kind: 'toll', amount, ...more } });
const remove = (member, { id, costs }) =>
  member.api(costsApi.remove, { params: { id, costId: costs.at(-1).id } });
const drop = (params, { driver } = crew) =>
  driver.api(tripsApi.transition, { params, body: { to: 'dropped' } });
const pay = ({ id }, amount, method = 'cash') =>
  desk.api(paymentsApi.create, { body: { bookingId: id, amount, method } });
const linesOf = ({ fareLines }) => fareLines.map(({ kind, amount }) => [kind, amount]);

it('comes on top of an agreed fare, once each, and leaves the quote alone', async () => {
  const booking = await trip('picked_up', { agreedFare: 1_800_000 });
  const id = crypto.randomUUID();
  await add(crew.driver, booking, 33_500, { id });
  await add(crew.driver, booking, 33_500, { id });
  await remove(crew.driver, await add(crew.driver, booking, 335_000));
  await add(desk, booking, 5000, { kind: 'parking' });
  const dropped = await drop(booking);
  expect(dropped).toMatchObject({ fareQuoted: 1_800_000, fareFinal: 1_838_500 });
  expect(linesOf(dropped)).toEqual([
    ['agreed', 1_800_000],
    ['toll', 33_500],
    ['parking', 5000],
  ]);
  await expect(remove(crew.driver, dropped)).rejects.toThrow('Someone else added this');
});

it('is charged once when the desk has added it by phone before the queued copy arrives', async () => {
  const booking = await trip('picked_up');
  const at = toIso(world.clock.now() + MINUTE);
  world.clock.set(toIso(world.clock.now() + 5 * MINUTE));
  await add(desk, booking, 9000);
  const id = crypto.randomUUID();
  expect((await add(crew.driver, booking, 9000, { id, at })).costs).toMatchObject([{ id, amount: 9000 }]);
  // Further booths that charge the same are tolls of their own.
  await add(crew.driver, booking, 9000, { at });
  await add(desk, booking, 9000);
  await add(crew.driver, booking, 9000);
  expect((await drop(booking)).fareFinal).toBe(130_000 + 4 * 9000);
});

it.each([0, 150, -100, 1_000_100])('refuses %i paise, naming the field', async (amount) => {
  const { id } = await trip('dispatched');
  const { body } = await crew.driver.send('POST', `/bookings/${id}/costs`, { kind: 'toll', amount });
  expect(body.field).toBe('amount');
});

it('is refused until a vehicle is sent', async () => {
  await expect(add(desk, await operator.book(), 100)).rejects.toThrow('Pending');
});

it('is taken from a driver whose trip is back in Pending, and joins the fare', async () => {
  const booking = await trip('dispatched');
  await desk.api(tripsApi.transition, { params: booking, body: { to: 'pending' } });
  await add(crew.driver, booking, 9000);
  await expect(add((await operator.addCrew()).driver, booking, 100)).rejects.toMatchObject({ status: 404 });
  expect((await operator.drive(booking, crew, 'dropped')).fareFinal).toBe(139_000);
});

it("on a cancelled trip leaves its charge alone, and is offered at the driver's handover", async () => {
  const booking = await trip('dispatched');
  await pay(booking, 50_000);
  await desk.api(tripsApi.transition, { params: booking, body: { to: 'cancelled', charge: 20_000 } });
  await remove(crew.driver, await add(crew.driver, booking, 90_000));
  expect(await add(crew.driver, booking, 9000)).toMatchObject({ fareFinal: 20_000, balance: -30_000 });
  expect((await desk.api(cashApi.tripCosts, { params: crew.driver.user })).items).toEqual([
    { bookingNumber: booking.number, amount: 9000 },
  ]);
});

it('after completion is owed, beside any adjustment, and is owed back if it is taken off once paid', async () => {
  const booking = await trip('dropped');
  await desk.api(tripsApi.adjustFare, { params: booking, body: { fareFinal: 120_000, reason: 'Agreed' } });
  await pay(booking, 120_000);
  const owing = await add(desk, booking, 9000);
  expect(owing).toMatchObject({ status: 'completed', balance: 9000 });
  expect(linesOf(owing).slice(2)).toEqual([
    ['toll', 9000],
    ['adjustment', -10_000],
  ]);
  expect((await crew.driver.api(notificationsApi.list)).items.at(-1)).toMatchObject({
    kind: 'money_owed',
    money: { amount: 9000 },
  });
  await pay(booking, 9000);
  await remove(desk, owing);
  expect(await remove(desk, owing)).toMatchObject({ balance: -9000 });
});

it('taken off, completes a trip that owed only that, and shrinks a write-off before any refund', async () => {
  const paid = await add(crew.driver, await trip('dropped'), 9000);
  await pay(paid, 130_000);
  expect(await remove(crew.driver, paid)).toMatchObject({ status: 'completed', balance: 0 });

  const forgiven = await add(crew.driver, await trip('dropped'), 9000);
  await operator.admin.api(tripsApi.writeOff, { params: forgiven, body: { reason: 'Hardship' } });
  expect(await remove(desk, forgiven)).toMatchObject({ writtenOff: 130_000, balance: 0 });
});

it('is taken from a crew that has since been relieved, and joins a fare priced later', async () => {
  const relief = await operator.addCrew();
  const booking = await trip('picked_up', { stops: JAIPUR_STOPS });
  await desk.api(tripsApi.changeCrew, {
    params: booking,
    body: { vehicleId: relief.vehicle.id, reason: 'Puncture' },
  });
  expect(await add(crew.driver, booking, 9000)).toMatchObject({ patientName: null, stops: [] });
  expect(await drop(booking, relief)).toMatchObject({ fareFinal: null });
  await desk.api(tripsApi.price, { params: booking, body: { manualKm: 25 } });
  expect(await desk.api(bookingsApi.read, { params: booking })).toMatchObject({
    fareQuoted: 130_000,
    fareFinal: 139_000,
  });
});

it("reaches a hospital's invoice, less the advance, and cannot come off unseen once billed", async () => {
  const { hospital } = await operator.addHospital();
  const booking = await trip('picked_up', { hospitalId: hospital.id });
  await pay(booking, 30_000);
  const withToll = await add(crew.driver, booking, 9000);
  await pay(booking, (await drop(booking)).balance, 'billed');
  const { items } = await operator.admin.api(invoicesApi.issue, { body: { period: '2027-01' } });
  expect(items).toMatchObject([{ total: 109_000 }]);
  await expect(remove(desk, withToll)).rejects.toThrow('billed to its hospital');
});
