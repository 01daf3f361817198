import { dashboardApi } from '@ambufleet/core/api/dashboard';
import { invoicesApi } from '@ambufleet/core/api/invoices';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { rateCardsApi } from '@ambufleet/core/api/rateCards';
import { reportsApi } from '@ambufleet/core/api/reports';
import { shiftsApi } from '@ambufleet/core/api/shifts';
import { tripsApi } from '@ambufleet/core/api/trips';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createOperator, STANDARD_RATES } from '../../testing/operator';
import { startWorld } from '../../testing/world';

/*
 * January 2027, in rupees. Standard: 1,000 with 10 km, 20 a km, 5 a minute. City Hospital: 800 and 17.50 a km.
 *
 *  A   5 Jan  direct  25 km, waited 7 min  1,335  cash 1,000.50 + UPI 334.50
 *  B  12 Jan  City    12.3 km              840    (840.25 rounded) billed
 *  C  12 Jan  direct  8 km, 20 min late    1,000  cash, reversed; card 900, written off 100
 *  D  20 Jan  Lake    30 km                1,400  cash 400 + billed 1,000
 *  E  31 Jan  City    20 km                975    billed at 22:30 offline, synced on 2 Feb after the invoices
 *  F   1 Feb  City    10 km                800    dispatched 23:40 on 31 Jan, billed at 00:10
 */
let world, operator, admin, crew, city, lake;
const ist = (time) => `2027-${time}+05:30`;
const at = (time) => world.clock.set(ist(time));
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };
const report = async (name, query) => (await admin.api(reportsApi[name], { query })).items;
const pay = (booking, method, amount, more) =>
  crew.driver.api(paymentsApi.create, { body: { bookingId: booking.id, method, amount, ...more } });

async function trip(fields, [booked, arrived, boarded, dropped]) {
  at(booked);
  const booking = await operator.drive(await operator.book(fields), crew, 'dispatched');
  const params = { id: booking.id };
  at(arrived);
  await crew.driver.api(tripsApi.arrive, { params: { ...params, seq: 1 } });
  at(boarded);
  await crew.driver.api(tripsApi.verifyCode, { params, body: { code: booking.code } });
  at(dropped);
  return crew.driver.api(tripsApi.transition, { params, body: { to: 'dropped' } });
}
const on = (day, ...times) => times.map((time) => `${day}T${time}`);

beforeAll(async () => {
  world = await startWorld({ frozenAt: ist('01-05T10:00') });
  operator = await createOperator(world);
  ({ admin } = operator);
  crew = await operator.addCrew();
  [city, lake] = [await operator.addHospital('City'), await operator.addHospital('Lake')];
  await admin.api(shiftsApi.update, {
    params: crew.shift,
    body: { start: ist('01-02T00:00'), end: ist('02-02T00:00') },
  });
  await admin.api(rateCardsApi.create, {
    body: {
      ...STANDARD_RATES,
      vehicleType: 'BLS',
      hospitalId: city.hospital.id,
      baseFare: 80_000,
      perKm: 1750,
    },
  });
});
afterAll(() => world.close());

it('reconciles a month to the paisa across the dashboard, the reports and the invoices', async () => {
  const today = () => admin.api(dashboardApi.read);
  const atCity = { hospitalId: city.hospital.id };

  const a = await trip({ referralSource: 'Dr. Rao' }, on('01-05', '10:00', '10:15', '10:22', '11:00'));
  await pay(a, 'cash', 100_050);
  await pay(a, 'upi', 33_450);
  expect(await today()).toMatchObject({ revenueToday: 133_500, collectedToday: 133_500 });

  await pay(
    await trip({ ...atCity, manualKm: 12.3 }, on('01-12', '09:00', '09:05', '09:05', '09:30')),
    'billed',
    84_000,
  );
  const c = await trip(
    { manualKm: 8, referralSource: 'dr rao' },
    on('01-12', '15:00', '15:20', '15:20', '16:00'),
  );
  await admin.api(paymentsApi.reverse, {
    params: await pay(c, 'cash', 100_000),
    body: { reason: 'Paid by card' },
  });
  await pay(c, 'card', 90_000);
  await admin.api(tripsApi.writeOff, { params: c, body: { reason: 'Late' } });
  expect(await today()).toMatchObject({ revenueToday: 184_000, collectedToday: 90_000 });

  const d = await trip(
    { hospitalId: lake.hospital.id, manualKm: 30 },
    on('01-20', '08:00', '08:10', '08:10', '09:30'),
  );
  await pay(d, 'cash', 40_000);
  await pay(d, 'billed', 100_000);

  const e = await trip({ ...atCity, manualKm: 20 }, on('01-31', '22:00', '22:05', '22:05', '22:30'));
  await pay(
    await trip({ ...atCity, manualKm: 10 }, [...on('01-31', '23:40', '23:45', '23:45'), '02-01T00:10']),
    'billed',
    80_000,
  );
  expect(await today()).toMatchObject({ revenueToday: 80_000, collectedToday: 0, openTickets: 1 });

  const issue = async (period) => (await admin.api(invoicesApi.issue, { body: { period } })).items;
  const [january, again] = await Promise.all([issue('2027-01'), issue('2027-01')]);
  expect(again).toEqual(january);
  expect(january).toMatchObject([
    {
      hospitalName: 'Lake',
      number: 'I/26-27/000002',
      total: 100_000,
      bookingIds: [d.id],
      dueDate: '2027-03-03',
    },
    { hospitalName: 'City', number: 'I/26-27/000001', total: 84_000, status: 'open' },
  ]);

  at('02-02T09:00');
  await pay(e, 'billed', 97_500, { at: ist('01-31T22:30'), assignmentId: e.assignmentId });
  expect(await issue('2027-01')).toEqual(january);
  await admin.api(invoicesApi.pay, { params: january[0], body: { amount: 60_025, method: 'cheque' } });
  expect(await today()).toMatchObject({ revenueToday: 0, collectedToday: 60_025 });

  expect(await report('revenue', JANUARY)).toMatchObject([
    { name: 'Direct callers', trips: 2, revenue: 233_500, collected: 223_500, billed: 0, writtenOff: 10_000 },
    { name: 'City', trips: 2, revenue: 181_500, collected: 0, billed: 181_500, writtenOff: 0 },
    { name: 'Lake', trips: 1, revenue: 140_000, collected: 40_000, billed: 100_000, writtenOff: 0 },
  ]);
  expect(await report('revenue', FEBRUARY)).toMatchObject([{ name: 'City', trips: 1, revenue: 80_000 }]);
  expect(await report('collections', JANUARY)).toMatchObject([
    { name: crew.driver.user.name, cash: 140_050, upi: 33_450, card: 90_000, total: 223_500 + 40_000 },
  ]);
  expect(await report('collections', FEBRUARY)).toMatchObject([
    { name: 'Hospital invoices', bank: 60_025, total: 60_025 },
  ]);
  expect(await report('referrals', JANUARY)).toMatchObject([
    { name: 'No referral', trips: 3, revenue: 321_500 },
    { trips: 2, revenue: 233_500 },
  ]);
  expect(await report('drivers', JANUARY)).toMatchObject([{ trips: 5, onTimePercent: 80, deviations: 0 }]);
  // 60 + 30 + 60 + 90 + 30 minutes, and the 20 of F that fall in January, over 30 days on shift.
  expect(await report('utilization', JANUARY)).toMatchObject([
    { tripHours: 4.83, shiftHours: 720, utilizationPercent: 0.7 },
  ]);
  expect(await report('utilization', { from: '2026-12-01', to: '2026-12-31' })).toMatchObject([
    { utilizationPercent: null },
  ]);

  at('03-03T23:59');
  expect((await admin.api(invoicesApi.balances)).items).toMatchObject([
    {
      hospitalName: 'City',
      outstanding: 84_000,
      overdue: 0,
      notInvoiced: 177_500,
      drafts: [{ period: '2027-02', amount: 177_500 }],
    },
    { hospitalName: 'Lake', outstanding: 39_975, overdue: 0, notInvoiced: 0 },
  ]);
  const [february] = await issue('2027-02');
  expect((await admin.api(invoicesApi.read, { params: february })).lines).toMatchObject([
    { bookingId: e.id, amount: 97_500 },
    { amount: 80_000 },
  ]);

  at('03-04T00:00');
  expect(await report('outstanding', { from: '2027-03-01', to: '2027-03-31' })).toMatchObject([
    { name: 'City', invoiced: 177_500, received: 0, outstanding: 181_500 + 80_000, overdue: 84_000 },
    { name: 'Lake', invoiced: 0, received: 0, outstanding: 39_975, overdue: 39_975 },
  ]);
  expect(await admin.api(invoicesApi.read, { params: january[0] })).toMatchObject({
    status: 'part_paid',
    overdue: true,
  });
});

it('refuses overpaying an invoice, reverses a payment once, and keeps a hospital that owes', async () => {
  const [invoice] = (await admin.api(invoicesApi.list, { query: { hospitalId: lake.hospital.id } })).items;
  await admin.send('DELETE', `/users/${lake.coordinator.user.id}`);
  expect((await admin.send('DELETE', `/hospitals/${lake.hospital.id}`)).body.message).toContain('owes');
  const receive = (amount) =>
    admin.api(invoicesApi.pay, { params: invoice, body: { amount, method: 'bank' } });
  await expect(receive(39_976)).rejects.toThrow('₹399.75');
  const paid = await receive(39_975);
  expect(paid).toMatchObject({ status: 'paid', overdue: false });

  const reverse = () =>
    admin.api(invoicesApi.reversePayment, {
      params: { id: invoice.id, paymentId: paid.payments[0].id },
      body: { reason: 'Bounced' },
    });
  expect(await reverse()).toMatchObject({ status: 'part_paid', paid: 39_975 });
  await expect(reverse()).rejects.toThrow('only once');
});
