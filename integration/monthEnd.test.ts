import { auditApi } from '@ambufleet/core/api/audit';
import { correctionsApi } from '@ambufleet/core/api/corrections';
import { dashboardApi } from '@ambufleet/core/api/dashboard';
import { hospitalsApi } from '@ambufleet/core/api/hospitals';
import { invoicesApi } from '@ambufleet/core/api/invoices';
import { organisationApi } from '@ambufleet/core/api/organisation';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { privacyApi } from '@ambufleet/core/api/privacy';
import { receiptsApi } from '@ambufleet/core/api/receipts';
import { reportsApi } from '@ambufleet/core/api/reports';
import { shiftsApi } from '@ambufleet/core/api/shifts';
import { costsApi } from '@ambufleet/core/api/tripCosts';
import { tripsApi } from '@ambufleet/core/api/trips';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import { HOUR } from '@ambufleet/core/time';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { readFiledTrips, TRIPS_PER_SLICE } from '../backend/src/features/reports/register/trips';
import { createOperator } from '../backend/src/testing/operator';
import { readRegister } from '../backend/src/testing/register';
import { startWorld } from '../backend/src/testing/world';
import { creditNoteDocument, invoiceDocument } from '../mobile/src/screens/invoices/invoiceFiles';
import { paymentDocument, receiptDocument } from '../mobile/src/text/print/receipt';
import { wordsOf } from './printedWords';

const NOW = '2027-01-31T10:00+05:30';
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };

let world, operator, admin, crew, hospital;
beforeAll(async () => {
  world = await startWorld({ frozenAt: NOW });
});
beforeEach(async () => {
  world.clock.set(NOW);
  operator = await createOperator(world);
  ({ admin } = operator);
  crew = await operator.addCrew();
  ({ hospital } = await operator.addHospital('City'));
});
afterAll(() => world.close());

const dropped = async (fields) => operator.drive(await operator.book(fields), crew, 'dropped');
const pay = ({ id }, method, amount = 130_000) =>
  admin.api(paymentsApi.create, { body: { bookingId: id, method, amount } });
const billed = async (fields) => pay(await dropped({ hospitalId: hospital.id, ...fields }), 'billed');
const issue = async () => (await admin.api(invoicesApi.issue, { body: { period: '2027-01' } })).items[0];
const settle = (params, body) => admin.api(invoicesApi.pay, { params, body });
const reverse = (params) => admin.api(paymentsApi.reverse, { params, body: { reason: 'Mistake' } });
const printTrip = async (params) => wordsOf(receiptDocument(await admin.api(receiptsApi.read, { params })));
const report = async (name, query) => (await admin.api(reportsApi[name], { query })).items;

test('TDS and a write-off settle an invoice without being collected, and a payment counts on its own day', async () => {
  await billed();
  const invoice = await issue();
  world.clock.set('2027-02-03T10:00+05:30');
  const transfer = { amount: 120_000, method: 'bank', receivedOn: '2027-01-31' };
  for (const receivedOn of ['2027-02-04', '2026-01-31', '31/01/2027'])
    await expect(settle(invoice, { ...transfer, receivedOn })).rejects.toThrow(/after today|a year|a date/);
  await expect(settle(invoice, { ...transfer, tds: 10_001 })).rejects.toThrow('₹100 left');
  const { payments } = await settle(invoice, transfer);
  await settle(invoice, { amount: 2600, method: 'tds' });
  expect(await settle(invoice, { amount: 7400, method: 'write_off' })).toMatchObject({
    ...{ status: 'paid', due: 0, tds: 2600, writtenOff: 7400 },
    payments: [{ receivedOn: '2027-01-31' }, { receivedOn: '2027-02-03' }, {}],
  });
  expect(await admin.api(dashboardApi.read)).toMatchObject({ collectedToday: 0 });
  expect(await report('collections', JANUARY)).toMatchObject([{ total: 120_000 }]);
  expect(await report('outstanding', JANUARY)).toMatchObject([{ received: 120_000, outstanding: 10_000 }]);
  expect(await report('outstanding', FEBRUARY)).toMatchObject([
    { received: 0, tds: 2600, writtenOff: 7400, outstanding: 0 },
  ]);

  const params = { id: invoice.id, paymentId: payments[0].id };
  await admin.api(invoicesApi.reversePayment, { params, body: { reason: 'Wrong day' } });
  expect(await report('collections', JANUARY)).toMatchObject([{ total: 0 }]);
  expect(await report('collections', FEBRUARY)).toEqual([]);
});

test('a payment that is put right in the next month counts once, in its own', async () => {
  await billed();
  const { id } = await issue();
  async function payAndReverseAt(moment) {
    const { payments } = await settle({ id }, { amount: 130_000, method: 'bank' });
    world.clock.set(moment);
    const params = { id, paymentId: payments.at(-1).id };
    await admin.api(invoicesApi.reversePayment, { params, body: { reason: 'It came less TDS' } });
    expect(await admin.api(dashboardApi.read)).toMatchObject({ collectedToday: 0 });
  }
  await payAndReverseAt(NOW);
  await payAndReverseAt('2027-02-03T10:00+05:30');
  await settle({ id }, { amount: 127_400, tds: 2600, method: 'bank', receivedOn: '2027-01-31' });
  expect(await report('collections', JANUARY)).toMatchObject([{ total: 127_400 }]);
  expect(await report('outstanding', JANUARY)).toMatchObject([{ outstanding: 0, inCredit: 0 }]);
  expect(await report('collections', FEBRUARY)).toEqual([]);
});

test('a credit note shrinks a write-off before it leaves the hospital in credit', async () => {
  const [first, second] = [await billed(), await billed()];
  const params = await issue();
  await settle(params, { amount: 50_000, method: 'bank' });
  for (const amount of [200_000, 10_000]) await settle(params, { amount, method: 'write_off' });
  await reverse(first);
  expect(await admin.api(invoicesApi.read, { params })).toMatchObject({ due: 0, writtenOff: 80_000 });
  await reverse(second);
  expect(await admin.api(invoicesApi.read, { params })).toMatchObject({ due: -50_000, writtenOff: 0 });
});

test("an invoice has what rule 49 asks for, and loses the patient's reference and route to erasure", async () => {
  const setGstin = (gstin) => admin.api(hospitalsApi.update, { params: hospital, body: { gstin } });
  await setGstin('08aaacc1234f1z5');
  const { bookingId } = await billed({ patientReference: 'UH-1' });
  const { stops } = await admin.api(correctionsApi.correct, {
    params: { id: bookingId },
    body: { patientReference: 'UH-77' },
  });
  const params = await issue();
  await setGstin(null);
  const { bill } = await admin.api(receiptsApi.read, { params: { id: bookingId } });
  expect(bill, 'a second bill for the same trip').toBeNull();
  const invoice = await admin.api(invoicesApi.read, { params });
  const route = stops.map(({ address }) => address).join(' → ');
  for (const words of [
    'GSTIN 08AAACC1234F1Z5',
    'UH-77',
    route,
    crew.vehicle.regNumber,
    'Authorised signatory',
  ])
    expect(wordsOf(invoiceDocument(invoice))).toContain(words);
  const lines = [...invoice.lines, { ...invoice.lines[0], vehicleType: 'mortuary', amount: 200_000 }];
  expect(wordsOf(invoiceDocument({ ...invoice, lines }))).toMatch(
    /SAC 999315 ₹1,300 Transport of the deceased ₹2,000.*entry 74.*Schedule III/,
  );

  await admin.api(privacyApi.patientRequest, { body: { bookingIds: [bookingId] } });
  expect((await admin.api(invoicesApi.read, { params })).lines).toMatchObject([
    { patientReference: null, route: [], amount: 130_000 },
  ]);
});

test('a part-paid trip has one bill and several receipts, and a mortuary trip claims no exemption', async () => {
  const params = await dropped();
  const read = () => admin.api(receiptsApi.read, { params });
  const mistake = await pay(params, 'card', 500);
  const { bill } = await read();
  await reverse(mistake);
  world.clock.advance(HOUR);
  await pay(params, 'cash', 100_000);
  await pay(params, 'upi', 30_000);
  const receipt = await read();
  expect(receipt.bill).toEqual(bill);
  expect(wordsOf(receiptDocument(receipt))).toMatch(
    /Bill of supply Bill T\/26-27\/000001 31 Jan 2027, 10:00.*SAC 999315.*R\/26-27\/000002.*R\/26-27\/000003.*Authorised signatory/,
  );
  expect(wordsOf(paymentDocument(receipt, receipt.payments[1]))).toMatch(
    /Receipt R\/26-27\/000003.*Against bill T\/26-27\/000001.*UPI ₹300/,
  );
  const mortuary = wordsOf(
    receiptDocument({ ...receipt, booking: { ...receipt.booking, vehicleType: 'mortuary' } }),
  );
  expect(mortuary).toContain('Schedule III');
  expect(mortuary).not.toMatch(/exempt|999315/);
});

test('each document reprints as it was issued, whatever becomes of the settings, the hospital and the vehicle', async () => {
  const broken = await operator.addCrew();
  const rename = async (era) => {
    const gstin = `08AAACC${era}234F1Z5`;
    await admin.api(organisationApi.update, {
      body: { name: `Fleet ${era}`, address: `${era} Tonk Road`, gstin },
    });
    await admin.api(hospitalsApi.update, { params: hospital, body: { name: `Hospital ${era}`, gstin } });
    await admin.api(vehiclesApi.update, { params: crew.vehicle, body: { regNumber: `RJ 14 PA 000${era}` } });
    await admin.api(vehiclesApi.update, {
      params: broken.vehicle,
      body: { regNumber: `RJ 14 PB 000${era}` },
    });
  };
  await rename(1);
  const trip = await operator.drive(await operator.book({ hospitalId: hospital.id }), broken, 'picked_up');
  await admin.api(tripsApi.changeCrew, {
    params: trip,
    body: { vehicleId: crew.vehicle.id, reason: 'Clutch' },
  });
  await crew.driver.api(tripsApi.transition, { params: trip, body: { to: 'dropped' } });
  await pay(trip, 'cash', 100_000);
  await rename(2);
  await pay(trip, 'upi', 30_000);
  const billing = await billed();
  await rename(3);
  const params = await issue();
  await rename(4);
  await reverse(billing);
  async function printAll() {
    const receipt = await admin.api(receiptsApi.read, { params: trip });
    const invoice = await admin.api(invoicesApi.read, { params });
    return [
      paymentDocument(receipt, receipt.payments[0]),
      receiptDocument(receipt),
      invoiceDocument(invoice),
      creditNoteDocument(invoice.creditNotes[0], invoice),
    ].map(wordsOf);
  }
  const issued = await printAll();
  issued.forEach((words, index) => expect(words).toContain(`Fleet ${index + 1} ${index + 1} Tonk Road`));
  expect(issued[1]).toContain('In relief of RJ 14 PB 0002');
  expect(issued[2]).toContain('RJ 14 PA 0003');
  await rename(5);
  expect(await printAll()).toEqual(issued);
});

test("an unpaid invoice gives today's UPI ID, and a paid one that of its issue", async () => {
  const setUpi = (upiId) => admin.api(organisationApi.update, { body: { upiId } });
  await setUpi('old@bank');
  await billed();
  const params = await issue();
  await setUpi('new@bank');
  expect((await admin.api(invoicesApi.read, { params })).issuer.upiId).toBe('new@bank');
  expect((await settle(params, { amount: 130_000, method: 'bank' })).issuer.upiId).toBe('old@bank');
});

test("a hospital's trip that is paid on the spot is made out to it, until the hospital is corrected", async () => {
  const body = { gstin: '08AAACC1234F1Z5', billingAddress: 'JLN Marg' };
  await admin.api(hospitalsApi.update, { params: hospital, body });
  const params = await dropped({ hospitalId: hospital.id });
  await pay(params, 'upi');
  expect(await printTrip(params)).toContain('Billed to City JLN Marg GSTIN 08AAACC1234F1Z5');
  await admin.api(correctionsApi.correct, { params, body: { hospitalId: null } });
  expect(await printTrip(params)).not.toMatch(/Billed to|Hospital City|GSTIN/);
});

test.each([
  ['cash', 'billed'],
  ['billed', 'cash'],
])("a trip settled by %s and then %s has a bill for the patient's share alone", async (...methods) => {
  const params = await dropped({ hospitalId: hospital.id });
  for (const method of methods) {
    expect(await printTrip(params)).not.toContain('Bill of supply');
    await pay(params, method, method === 'cash' ? 30_000 : 100_000);
  }
  const words = await printTrip(params);
  expect(words).toMatch(
    /Bill of supply.*hospital’s invoice −₹1,000 Total ₹300 Payments [^₹]*Cash ₹300 Balance due ₹0/,
  );
  expect(words).not.toContain('Billed to');
  expect((await issue()).total).toBe(100_000);
});

test('a bill keeps its lines and total, and lists what has changed below them', async () => {
  const params = await dropped({ hospitalId: hospital.id });
  const cash = await pay(params, 'cash');
  const [issued] = (await printTrip(params)).split('Payments');
  await admin.api(costsApi.add, { params, body: { kind: 'toll', amount: 9000 } });
  await admin.api(tripsApi.adjustFare, { params, body: { fareFinal: 135_000, reason: 'Late' } });
  const changes = 'Changes since issue Tolls, at cost ₹90 Adjustment −₹40';
  expect(await printTrip(params)).toContain(`${issued}${changes} Total now ₹1,350`);
  await reverse(cash);
  await pay(params, 'billed', 135_000);
  expect(await printTrip(params)).toContain(
    `${issued}${changes} Charged on the hospital’s invoice −₹1,350 Total now ₹0`,
  );
});

test.each(['csv', 'xlsx'])(
  'the %s register names patients only when asked, and audits that',
  async (format) => {
    const patientName = '=सीता & <b>"S" _x0041_ \uffff.';
    const trip = await dropped({ patientName, patientReference: 'UH-77' });
    await pay(trip, 'cash', 100_050);
    const query = { ...JANUARY, format };
    const unnamed = await readRegister(admin, query);
    expect(unnamed).toMatchObject([
      {
        Date: format === 'csv' ? '2027-01-31 10:00' : expect.any(Date),
        ...{ Booking: trip.number, Km: 25, Vehicle: crew.vehicle.regNumber, Driver: crew.driver.user.name },
        ...{
          'Base fare': 1000,
          'Extra km charge': 300,
          Fare: 1300,
          Cash: 1000.5,
          Balance: 299.5,
          Revenue: null,
        },
        ...{ Bill: 'T/26-27/000001', Receipts: 'R/26-27/000001' },
      },
    ]);
    if (format === 'xlsx') expect(+unnamed[0].Date).toBeCloseTo(Date.parse('2027-01-31T10:00Z'), -1);
    expect(JSON.stringify(unnamed)).not.toMatch(/सीता|UH-77/);
    expect(await readRegister(admin, { ...FEBRUARY, format })).toEqual([]);
    expect(await readRegister(admin, { ...query, patientNames: true })).toMatchObject([
      { Patient: format === 'csv' ? `'${patientName}` : patientName, 'Patient reference': 'UH-77' },
    ]);
    const trail = await admin.api(auditApi.list, { query: { action: 'register_exported_with_names' } });
    expect(trail.items).toMatchObject([{ to: '2027-01-01 to 2027-01-31' }]);
  },
);

test("the register names a trip's hospital, and each of its documents once", async () => {
  const trip = await dropped({ hospitalId: hospital.id });
  await pay(trip, 'upi', 30_000);
  await pay(trip, 'billed', 60_000);
  const mistake = await pay(trip, 'billed', 40_000);
  await issue();
  await reverse(mistake);
  expect(await readRegister(admin, { ...JANUARY, format: 'csv' })).toMatchObject([
    {
      ...{ Hospital: 'City', UPI: 300, Invoiced: 600, Receipts: 'R/26-27/000001, R/26-27/000002' },
      ...{ Invoices: 'I/26-27/000001', 'Credit notes': 'C/26-27/000001' },
    },
  ]);
});

test('the register has each trip once across slices, though one is paid while it is being read', async () => {
  const trip = await dropped();
  const { db } = world.context;
  // The second slice is read ahead, so only a third could meet the paid trip again.
  const length = 2 * TRIPS_PER_SLICE + 5;
  await db.execute(sql`insert into bookings select copy.* from bookings, generate_series(2, ${length}::int) n,
    jsonb_populate_record(bookings, jsonb_build_object('id', md5(n::text), 'serial', n)) copy where bookings.id = ${trip.id}`);
  const serials = [];
  for await (const slice of readFiledTrips(db, {
    orgId: trip.orgId,
    from: JANUARY.from,
    to: FEBRUARY.to,
    now: NOW,
  })) {
    world.clock.advance(HOUR);
    if (serials.length === 0) await pay(trip, 'cash');
    serials.push(...slice.map(({ serial }) => serial));
  }
  expect(serials).toEqual(Array.from({ length }, (_, index) => index + 1));
});

test('utilization leaves out what a trip ran past its shift', async () => {
  await admin.api(shiftsApi.update, {
    params: crew.shift,
    body: { start: '2027-01-31T09:00', end: '2027-01-31T11:00' },
  });
  const params = await operator.drive(await operator.book(), crew, 'picked_up');
  world.clock.advance(8 * HOUR);
  const figures = [{ tripHours: 8, shiftHours: 2, offShiftHours: 7, utilizationPercent: 50 }];
  expect(await report('utilization', JANUARY)).toMatchObject(figures);
  await crew.driver.api(tripsApi.transition, { params, body: { to: 'dropped' } });
  expect(await report('utilization', JANUARY)).toMatchObject(figures);
  expect(await report('utilization', FEBRUARY)).toMatchObject([{ tripHours: 0, utilizationPercent: null }]);
});
