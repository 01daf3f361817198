import { bookingsApi } from '@ambufleet/core/api/bookings';
import { dashboardApi } from '@ambufleet/core/api/dashboard';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { privacyApi } from '@ambufleet/core/api/privacy';
import { receiptsApi } from '@ambufleet/core/api/receipts';
import { reportsApi } from '@ambufleet/core/api/reports';
import { tripsApi } from '@ambufleet/core/api/trips';
import { MINUTE, toIso } from '@ambufleet/core/time';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createOperator, JAIPUR_STOPS } from '../../testing/operator';
import { startWorld } from '../../testing/world';
import { anonymiseOwed } from '../privacy/patientRequests';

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
const pay = ({ id }, amount, more?, member = desk) =>
  member.api(paymentsApi.create, { body: { bookingId: id, amount, method: 'cash', ...more } });
const refund = (params, amount) => desk.api(paymentsApi.refund, { params, body: { amount, method: 'upi' } });
const reverse = (params) => desk.api(paymentsApi.reverse, { params, body: { reason: 'Mistake' } });
const cancel = (params, charge?, member = desk) =>
  member.api(tripsApi.transition, { params, body: { to: 'cancelled', reason: 'caller_cancelled', charge } });
const adjust = (params, fareFinal) =>
  desk.api(tripsApi.adjustFare, { params, body: { fareFinal, reason: 'Agreed' } });
const read = (params) => desk.api(bookingsApi.read, { params });
const report = async (name) =>
  (await operator.admin.api(reportsApi[name], { query: { from: '2027-01-01', to: '2027-01-31' } })).items;

async function bookWith(advance, fields?) {
  const booking = await operator.book(fields);
  return { ...booking, advance: await pay(booking, advance) };
}

describe('an advance', () => {
  it('has a receipt at once, is not yet revenue, and leaves the driver the balance', async () => {
    const booking = await bookWith(500_000, { agreedFare: 1_800_000 });
    expect(booking.advance).toMatchObject({ kind: 'advance', receiptNumber: 'R/26-27/000001' });
    expect(await desk.api(receiptsApi.read, { params: booking })).toMatchObject({
      booking: { status: 'pending', paid: 500_000, balance: null },
      payments: [{ id: booking.advance.id }],
    });
    expect(await desk.api(dashboardApi.read)).toMatchObject({ collectedToday: 500_000, revenueToday: 0 });
    expect(await report('advances')).toMatchObject([{ advance: 500_000, quoted: 1_800_000 }]);

    expect(await operator.drive(booking, crew, 'dropped')).toMatchObject({ balance: 1_300_000 });
    expect(await pay(booking, 1_300_000, {}, crew.driver)).toMatchObject({ kind: 'fare' });
    expect(await report('revenue')).toMatchObject([{ revenue: 1_800_000, collected: 1_800_000 }]);
    expect(await report('advances')).toEqual([]);
  });

  it('is money taken by the desk: never billed, by a driver, or on a cancelled booking', async () => {
    const { hospital } = await operator.addHospital();
    const booking = await operator.drive(
      await operator.book({ hospitalId: hospital.id }),
      crew,
      'dispatched',
    );
    await expect(pay(booking, 100, { method: 'billed' })).rejects.toThrow('Dispatched');
    await expect(pay(booking, 100, {}, crew.driver)).rejects.toThrow('Dispatched');
    expect(await cancel(booking)).toMatchObject({ paid: 0, fareFinal: null });
    await expect(pay(booking, 100)).rejects.toThrow('Cancelled');
  });

  it('above the final fare completes the trip, and the rest is owed back', async () => {
    const booking = await operator.drive(await bookWith(200_000), crew, 'dropped');
    expect(booking).toMatchObject({ status: 'completed', balance: -70_000 });
    const { assignmentId } = booking;
    expect(await pay(booking, 130_000, { assignmentId }, crew.driver)).toMatchObject({
      state: 'review',
      amount: 130_000,
    });
    await expect(pay(booking, 100)).rejects.toThrow('Nothing is owed');
    expect(await report('revenue')).toMatchObject([
      { revenue: 130_000, collected: 200_000, owed: 0, refundsOwed: 70_000 },
    ]);

    await expect(refund(booking, 70_001)).rejects.toThrow('more than the ₹700');
    expect(await refund(booking, 70_000)).toMatchObject({ amount: -70_000, receiptNumber: 'V/26-27/000001' });
    await expect(refund(booking, 100)).rejects.toThrow('No refund is owed');
    expect(await report('collections')).toContainEqual(
      expect.objectContaining({ total: 130_000, refunded: 70_000 }),
    );
  });

  it('on a pending fare waits for the price', async () => {
    const booking = await operator.drive(await bookWith(50_000, { stops: JAIPUR_STOPS }), crew, 'dropped');
    await pay(booking, 60_000);
    expect(await read(booking)).toMatchObject({ status: 'dropped', paid: 110_000, balance: null });
    expect(await desk.api(tripsApi.price, { params: booking, body: { manualKm: 12 } })).toMatchObject({
      status: 'completed',
      balance: -6000,
    });
  });

  it('does not move the times of a driver with no signal', async () => {
    const booking = await operator.drive(await operator.book(), crew, 'picked_up');
    later();
    const at = toIso(world.clock.now());
    later();
    await pay(booking, 50_000);
    const dropped = await crew.driver.api(tripsApi.transition, {
      params: booking,
      body: { to: 'dropped', at },
    });
    expect(dropped.droppedAt).toBe(at);
  });

  it('that a driver took is not mistaken for an equal balance', async () => {
    const booking = await operator.drive(await operator.book(), crew, 'picked_up');
    await pay(booking, 65_000, { collectedBy: crew.driver.user.id });
    later();
    await crew.driver.api(tripsApi.transition, { params: booking, body: { to: 'dropped' } });
    await pay(booking, 65_000, { assignmentId: booking.assignmentId }, crew.driver);
    expect(await read(booking)).toMatchObject({ status: 'completed', balance: 0 });
  });
});

describe('a cancellation', () => {
  it('keeps the stated charge as revenue, and owes the rest until it is refunded', async () => {
    const booking = await bookWith(50_000);
    await expect(cancel(booking, 50_100)).rejects.toThrow('Charge is more than the ₹500');
    expect((await read(booking)).status).toBe('pending');
    expect(await cancel(booking, 20_000)).toMatchObject({
      balance: -30_000,
      fareLines: [{ label: 'Cancellation charge', amount: 20_000 }],
    });
    expect(await desk.api(dashboardApi.read)).toMatchObject({
      revenueToday: 20_000,
      refundsOwed: 30_000,
      tripsOwedRefund: 1,
      owedByCallers: 0,
    });
    expect(await report('revenue')).toMatchObject([
      { trips: 0, revenue: 20_000, cancellationCharges: 20_000, collected: 50_000, refundsOwed: 30_000 },
    ]);
    expect(await report('refunds')).toMatchObject([{ key: booking.id, refundOwed: 30_000, days: 0 }]);
    const listed = async () => (await desk.api(bookingsApi.list, { query: { refundOwed: true } })).items;
    expect(await listed()).toHaveLength(1);

    const paidBack = await refund(booking, 30_000);
    expect(await listed()).toEqual([]);
    await expect(reverse(booking.advance)).rejects.toThrow('Reverse the refund first');
    await reverse(paidBack);
    expect(await listed()).toMatchObject([{ balance: -30_000 }]);
    await reverse(booking.advance);
    expect(await read(booking)).toMatchObject({ paid: 0, fareFinal: 0, balance: 0 });
  });

  it('by a coordinator owes it all, until the desk states a charge', async () => {
    const { hospital, coordinator } = await operator.addHospital();
    const booking = await bookWith(50_000, { hospitalId: hospital.id });
    await expect(cancel(booking, 100, coordinator)).rejects.toThrow('Only a dispatcher');
    expect(await cancel(booking, null, coordinator)).toMatchObject({ balance: -50_000 });
    await expect(adjust(booking, 60_000)).rejects.toThrow('The final fare is more than');
    expect(await adjust(booking, 10_000)).toMatchObject({ status: 'cancelled', balance: -40_000 });
  });

  it("keeps the patient's name and phone, though erasure was asked for, until the refund is paid", async () => {
    const booking = await cancel(await bookWith(50_000));
    const outcome = await operator.admin.api(privacyApi.patientRequest, {
      body: { bookingIds: [booking.id] },
    });
    expect(outcome).toMatchObject({ anonymised: 0, owed: [{ id: booking.id }] });
    await refund(booking, 50_000);
    await anonymiseOwed(world.context);
    expect(await read(booking)).toMatchObject({ patientPhone: null, balance: 0 });
  });

  it('is passed over by retention while it owes a refund', async () => {
    await cancel(await bookWith(50_000));
    await cancel(await operator.book());
    world.clock.set('2031-01-10T06:00:00Z');
    const admin = await world.signIn(operator.admin.user.phone);
    expect(await admin.api(privacyApi.anonymise, { body: {} })).toEqual({ anonymised: 1 });
    const { items } = await admin.api(bookingsApi.list, { query: { refundOwed: true } });
    expect(items).toMatchObject([{ patientName: 'Test Patient' }]);
  });
});
