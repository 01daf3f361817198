import { invoicesApi } from '@ambufleet/core/api/invoices';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { reportsApi } from '@ambufleet/core/api/reports';
import { shiftsApi } from '@ambufleet/core/api/shifts';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { knownMigrations } from '../../db/migrations';
import { createOperator } from '../../testing/operator';
import { startWorld } from '../../testing/world';

let world, operator, admin, crew, city, lake;
const on = (day) => world.clock.set(`2027-${day}T06:00:00Z`);
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-25T06:00:00Z' });
});
beforeEach(async () => {
  on('01-25');
  operator = await createOperator(world);
  ({ admin } = operator);
  crew = await operator.addCrew();
  await admin.api(shiftsApi.update, { params: crew.shift, body: { end: '2027-06-01T00:00:00Z' } });
  [city, lake] = [await operator.addHospital('City'), await operator.addHospital('Lake')];
});
afterAll(() => world.close());

const pay = (bookingId, method, amount = 130_000) =>
  admin.api(paymentsApi.create, { body: { bookingId, method, amount } });
const billedTrip = async ({ hospital }) =>
  pay((await operator.drive(await operator.book({ hospitalId: hospital.id }), crew, 'dropped')).id, 'billed');
const issue = async ({ hospital }, period) =>
  (await admin.api(invoicesApi.issue, { body: { period, hospitalId: hospital.id } })).items[0];
const reverse = (params) => admin.api(paymentsApi.reverse, { params, body: { reason: 'Patient paid' } });
const receive = (params, amount) => admin.api(invoicesApi.pay, { params, body: { amount, method: 'bank' } });
const read = (params) => admin.api(invoicesApi.read, { params });
const balances = async () => (await admin.api(invoicesApi.balances)).items;
const report = async (name, to = '2027-12-31') =>
  (await admin.api(reportsApi[name], { query: { from: '2027-01-01', to } })).items;

it('takes a reversed trip off its invoice by a numbered credit note, and leaves the invoice as issued', async () => {
  const [billed, early] = [await billedTrip(city), await billedTrip(city)];
  expect(await reverse(early)).toMatchObject({ creditNoteNumber: null });
  const issued = await read(await issue(city, '2027-01'));
  on('02-10');
  expect(await reverse(billed)).toMatchObject({ creditNoteNumber: 'C/26-27/000001' });
  await pay(billed.bookingId, 'cash');

  on('03-01');
  expect(await read(issued)).toEqual({
    ...issued,
    credited: 130_000,
    due: 0,
    status: 'paid',
    creditNotes: [expect.objectContaining({ bookingId: billed.bookingId, amount: 130_000 })],
  });
  await expect(receive(issued, 1)).rejects.toThrow('₹0 owed');
  expect((await balances())[0]).toMatchObject({ outstanding: 0, overdue: 0, notInvoiced: 0, drafts: [] });
  expect(await report('outstanding')).toMatchObject([{ invoiced: 130_000, credited: 130_000, overdue: 0 }]);
  expect(await report('outstanding', '2027-01-31')).toMatchObject([{ credited: 0, outstanding: 130_000 }]);
});

it('keeps an overpayment for that hospital alone, until it is refunded or invoiced again', async () => {
  const billed = await billedTrip(city);
  await billedTrip(lake);
  const january = await issue(city, '2027-01');
  await issue(lake, '2027-01');
  const [payment] = (await receive(january, 130_000)).payments;
  await reverse(billed);
  const [owes, isOwed] = [
    { outstanding: 130_000, inCredit: 0 },
    { outstanding: 0, inCredit: 130_000 },
  ];
  expect(await balances()).toMatchObject([isOwed, owes]);
  expect(await report('outstanding')).toMatchObject([owes, isOwed]);

  const refund = (amount) =>
    admin.api(invoicesApi.refund, { params: january, body: { amount, method: 'bank' } });
  await expect(refund(130_001)).rejects.toThrow('₹1,300 in credit');
  expect(await refund(30_000)).toMatchObject({ due: -100_000 });

  on('02-10');
  await billedTrip(city);
  const february = await issue(city, '2027-02');
  expect(february).toMatchObject({ total: 130_000, due: 30_000, status: 'part_paid' });
  expect(await report('collections')).toMatchObject([{ bank: 100_000, total: 100_000 }]);

  const undo = ({ id }, paymentId) =>
    admin.api(invoicesApi.reversePayment, { params: { id, paymentId }, body: { reason: 'Bounced' } });
  await expect(undo(february, (await read(february)).payments[0].id)).rejects.toThrow('Only a payment');
  await undo(january, payment.id);
  expect((await balances())[0]).toMatchObject({ outstanding: 160_000, inCredit: 0 });
});

it('credits a reversal that races with issuing exactly once', async () => {
  const [billed] = [await billedTrip(city), await billedTrip(city)];
  await Promise.all([reverse(billed), issue(city, '2027-01')]);
  expect((await balances())[0]).toMatchObject({ outstanding: 130_000, notInvoiced: 0 });
});

it('shows a deleted hospital again once it is owed money back', async () => {
  const billed = await billedTrip(city);
  await receive(await issue(city, '2027-01'), 130_000);
  await admin.send('DELETE', `/users/${city.coordinator.user.id}`);
  await admin.send('DELETE', `/hospitals/${city.hospital.id}`);
  expect(await balances()).toHaveLength(1);
  await reverse(billed);
  expect((await balances())[0]).toMatchObject({ hospitalName: 'City', inCredit: 130_000 });
});

/** As the first release did it. */
const reverseWithoutNote = ({ id, bookingId }) =>
  world.context.db
    .execute(sql`with original as (update payments set reversed = true where id = ${id} returning *),
      booking as (update bookings set paid = 0, billed = 0 where id = ${bookingId})
      insert into payments (org_id, booking_id, amount, method, state, reverses_id, collected_by, recorded_by, recorded_at)
      select org_id, booking_id, -amount, method, state, id, collected_by, recorded_by, ${new Date(world.clock.now()).toISOString()}
      from original`);

async function upgrade() {
  const steps = knownMigrations().flatMap((migration) => migration.sql);
  for (const step of steps.filter((text) => text.includes('INSERT INTO invoice_payments')))
    await world.context.db.execute(sql.raw(step));
}

it('upgrades waiting reversals to credit notes, and moves back the credit that a later invoice took', async () => {
  const [taken, waiting, prepaid] = [await billedTrip(city), await billedTrip(city), await billedTrip(lake)];
  const [cityJanuary, lakeJanuary] = [await issue(city, '2027-01'), await issue(lake, '2027-01')];
  await receive(lakeJanuary, 130_000);
  on('02-10');
  await reverseWithoutNote(taken);
  const [kept] = [await billedTrip(city), await billedTrip(city), await billedTrip(lake)];
  const [cityFebruary, lakeFebruary] = [
    await read(await issue(city, '2027-02')),
    await issue(lake, '2027-02'),
  ];
  expect(cityFebruary.lines.map(({ amount }) => amount)).toEqual([-130_000, 130_000, 130_000]);
  await reverseWithoutNote(waiting);
  on('03-10');
  await reverseWithoutNote(prepaid);

  await upgrade();

  expect(await read(cityFebruary)).toMatchObject({
    ...{ total: cityFebruary.total, lines: cityFebruary.lines, due: 260_000, creditNotes: [] },
    payments: [{ kind: 'transfer', amount: -130_000, reference: cityJanuary.number }],
  });
  expect(await read(cityJanuary)).toMatchObject({
    total: 260_000,
    due: 0,
    overdue: false,
    creditNotes: [{ number: 'C/26-27/000001', bookingId: waiting.bookingId }],
  });
  expect(await read(lakeFebruary)).toMatchObject({ due: 0, payments: [{ reference: lakeJanuary.number }] });
  expect(await balances()).toMatchObject([
    { outstanding: 260_000, notInvoiced: 0, inCredit: 0 },
    { outstanding: 0, notInvoiced: 0, inCredit: 0 },
  ]);
  expect(await reverse(kept)).toMatchObject({ creditNoteNumber: 'C/26-27/000003' });
});

it.each([
  ['not at all', 0, [0, 260_000]],
  ['in part', 30_000, [0, 230_000]],
  ['in full', 130_000, [0, 130_000]],
])('leaves the same sum owed where the invoice of a netted trip was paid %s', async (_, paid, dues) => {
  const netted = await billedTrip(city);
  const january = await issue(city, '2027-01');
  if (paid) await receive(january, paid);
  on('02-10');
  await reverseWithoutNote(netted);
  await billedTrip(city);
  await billedTrip(city);
  const february = await issue(city, '2027-02');
  const books = async () => [await report('outstanding', '2027-01-31'), await report('collections')];
  const [before, [{ outstanding }]] = [await books(), await balances()];
  await upgrade();
  expect([(await read(january)).due, (await read(february)).due]).toEqual(dues);
  expect([await books(), (await balances())[0].outstanding]).toEqual([before, outstanding]);
});
