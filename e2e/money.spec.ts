import { invoicesApi } from '@ambufleet/core/api/invoices';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { tripsApi } from '@ambufleet/core/api/trips';
import { formatIst } from '@ambufleet/core/time';
import { createOperator } from '../backend/src/testing/operator';
import { completeTrip, dropPatient, printed, recordPayment } from './harness/driver';
import { expectAccessible, fill, openFromMenu, press, saveDialog, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld();
const ON_PHONE = { viewport: PHONE };

async function setUp() {
  const operator = await createOperator(world());
  const crew = await operator.addCrew();
  const trip = async (status, fields?) => operator.drive(await operator.book(fields), crew, status);
  const pay = ({ id }, method = 'cash' as const) =>
    crew.driver.api(paymentsApi.create, { body: { bookingId: id, amount: 130_000, method } });
  return { operator, crew, trip, pay };
}

async function recordAtDesk(desk, takenBy) {
  await press(desk, 'Record payment');
  await desk.getByRole('radio', { name: takenBy, exact: true }).click();
  await saveDialog(desk, 'Record payment');
}

test('a Completed trip that owes again shows one balance to driver, desk and owner, and either collects it', async ({
  open,
}) => {
  const { operator, crew, trip, pay } = await setUp();
  const booking = await trip('dropped', { patientName: 'Asha Verma' });
  await trip('dropped', { patientName: 'Ravi Kumar' });
  const phone = await open(crew.driver, '', ON_PHONE);
  await press(phone, /Asha Verma/);
  await pay(booking);
  await expect(shown(phone, 'Settled')).toBeVisible();

  const desk = await open(operator.dispatcher, 'bookings');
  const selected = desk.getByRole('region', { name: 'Selected booking' });
  await expect(selected).toContainText('Ravi Kumar');
  await fill(desk, { 'Search name, number or phone': 'Nobody' });
  await expect(selected).toHaveCount(0);
  await fill(desk, { 'Search name, number or phone': 'Asha' });
  await expect(selected).toContainText('Asha Verma');
  await press(desk, /^Reverse ₹1,300/);
  await expect(desk.getByRole('dialog')).toContainText('B-000001 · Asha Verma');
  await saveDialog(desk, 'Reverse payment', { Reason: 'The UPI failed' });
  await expect(shown(phone, /^To collect$/)).toBeVisible();
  await expect(phone.getByText('Settled')).toHaveCount(0);
  await operator.admin.api(tripsApi.adjustFare, {
    params: booking,
    body: { fareFinal: 180_000, reason: 'Oxygen' },
  });
  await expect(shown(desk, '₹1,800 to collect')).toBeVisible();
  await expect(shown(phone, /^₹1,800$/)).toBeVisible();

  const owner = await open(operator.admin);
  await expect(shown(owner, '₹3,100')).toBeVisible();
  await press(owner, /^Owed by callers/);
  await expect(shown(owner, '₹1,300 to collect')).toBeVisible();
  await openFromMenu(owner, 'Reports');
  await expect(owner.getByRole('row', { name: /Direct callers ₹1,800 1 ₹0 ₹0 ₹0 ₹1,800/ })).toBeVisible();
  await owner.getByRole('radio', { name: 'Owed by callers' }).click();
  await expect(owner.getByRole('row', { name: /Total ₹3,100/ })).toBeVisible();

  await phone.context().setOffline(true);
  await recordPayment(phone, 'Cash', '1000');
  await expect(shown(phone, /^₹800$/)).toBeVisible();
  await phone.context().setOffline(false);
  await expect(shown(desk, '₹800 to collect')).toBeVisible();
  await expect(selected).toContainText('Left to pay₹800');
  await recordAtDesk(desk, 'Me');
  await expect(shown(phone, 'Settled')).toBeVisible();
  await expect(phone.getByText(/^R\/\d\d-\d\d\/\d+ · Cash/)).toHaveCount(2);
  await completeTrip(phone);
  await openFromMenu(owner, 'Dashboard');
  await expect(shown(owner, 'on 1 trip')).toBeVisible();
});

test('phoned-in cash counts once; a new driver hears of cash that is held, and the first of each ending', async ({
  open,
}) => {
  const { operator, crew, trip } = await setUp();
  const relief = await operator.addCrew();
  const booking = await trip('dropped');
  const phone = await open(crew.driver, '', ON_PHONE);
  await press(phone, /B-000001/);
  await phone.context().setOffline(true);
  await recordPayment(phone);
  await completeTrip(phone);
  const desk = await open(operator.dispatcher, `bookings/${booking.id}`);
  await recordAtDesk(desk, 'Me');
  await phone.context().setOffline(false);
  await expect(shown(phone, /went to the office for review/)).toBeVisible();

  await press(desk, 'Review');
  await press(desk, 'Mark duplicate');
  await expect(desk.getByRole('dialog')).toContainText(
    /B-000001 · Test Patient.*The same money as₹1,300 · R\//,
  );
  await saveDialog(desk, 'Mark duplicate');
  await expect(shown(phone, '₹1,300 for B-000001 was already recorded')).toBeVisible();
  await expect(phone.getByText(/went to the office for review/)).toHaveCount(0);

  const second = await trip('picked_up');
  await operator.dispatcher.api(tripsApi.changeCrew, {
    params: second,
    body: { vehicleId: relief.vehicle.id, reason: 'No signal' },
  });
  await crew.driver.api(paymentsApi.create, {
    body: { bookingId: second.id, assignmentId: second.assignmentId, amount: 100_000, method: 'cash' },
  });
  const reliefPhone = await open(relief.driver, '', ON_PHONE);
  await press(reliefPhone, 'Accept');
  await expect(shown(reliefPhone, '₹1,000 has already been paid')).toBeVisible();
  await press(reliefPhone, 'Patient on board');
  await press(reliefPhone, 'Yes, on board');
  await dropPatient(reliefPhone);
  await press(reliefPhone, 'Record payment');
  await expect(reliefPhone.getByLabel('Amount')).toHaveValue('300');
  await reliefPhone.getByRole('radio', { name: 'Cash' }).click();
  await press(reliefPhone, 'Save payment');
  await press(desk, 'Apply to the trip');
  await saveDialog(desk, 'Apply to the trip');
  await expect(shown(reliefPhone, 'Settled')).toBeVisible();
  await expect(shown(phone, '₹1,000 for B-000002 was applied to the trip')).toBeVisible();
});

test('reversing an invoiced trip gives the hospital a credit note, and the owner a refund to make', async ({
  open,
}) => {
  const { operator, trip, pay } = await setUp();
  const { hospital, coordinator } = await operator.addHospital('City Hospital');
  const billed = await pay(await trip('dropped', { hospitalId: hospital.id }), 'billed');
  const period = formatIst(world().clock.now(), 'YYYY-MM');
  const [invoice] = (await operator.admin.api(invoicesApi.issue, { body: { period } })).items;
  await operator.admin.api(invoicesApi.pay, { params: invoice, body: { amount: 50_000, method: 'bank' } });
  const reversal = await operator.dispatcher.api(paymentsApi.reverse, {
    params: billed,
    body: { reason: 'Patient pays' },
  });
  const number = String(reversal.creditNoteNumber);

  const theirs = await open(coordinator, `invoices/${invoice.id}`, ON_PHONE);
  await press(theirs, `Print or save ${number}`);
  for (const text of [number, `Against ${invoice.number}`, 'B-000001', '₹1,300'])
    await expect(printed(theirs)).toContainText(text);
  await expectAccessible(theirs);

  const owner = await open(operator.admin, `invoices/${invoice.id}`);
  await press(owner, 'Record refund');
  await saveDialog(owner, 'Save');
  await expect(shown(theirs, /^Credited/)).toBeVisible();
  await press(owner, 'Print or save');
  await expect(printed(owner)).toContainText(
    new RegExp(`Total\\s*₹1,300\\s*Credit note ${number}\\s*₹1,300\\s*To pay\\s*₹0`),
  );
});
