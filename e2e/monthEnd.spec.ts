import { invoicesApi } from '@ambufleet/core/api/invoices';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { readSheet } from 'read-excel-file/node';
import { createOperator } from '../backend/src/testing/operator';
import { printed } from './harness/driver';
import {
  actOnBooking,
  expectAccessible,
  fill,
  openFromMenu,
  press,
  saveDialog,
  shown,
} from './harness/steps';
import { expect, test, useWorld } from './harness/test';

const world = useWorld({ frozenAt: '2027-01-06T04:30:00Z' });

test('an admin closes the month: a reference, an invoice paid less TDS, and the register', async ({
  open,
}) => {
  const operator = await createOperator(world());
  const { admin } = operator;
  const { hospital } = await operator.addHospital('City Hospital');
  const crew = await operator.addCrew();
  const { id: bookingId } = await operator.drive(
    await operator.book({ hospitalId: hospital.id }),
    crew,
    'dropped',
  );
  await admin.api(paymentsApi.create, { body: { bookingId, amount: 30_000, method: 'cash' } });
  await admin.api(paymentsApi.create, { body: { bookingId, amount: 100_000, method: 'billed' } });
  await admin.api(invoicesApi.issue, { body: { period: '2027-01' } });

  const page = await open(admin, `bookings/${bookingId}`);
  await actOnBooking(page, 'Correct details');
  await saveDialog(page, 'Save correction', { 'Patient reference': 'UHID-4471' });
  await expect(shown(page, 'UHID-4471')).toBeVisible();
  await press(page, 'Print or save R/26-27/000001');
  await expect(printed(page)).toContainText(/Against bill T\/26-27\/000001.*Cash\s*₹300/s);

  await openFromMenu(page, 'Invoices');
  await press(page, 'I/26-27/000001');
  await press(page, 'Record payment');
  await fill(page, { Amount: '980', 'Received on': '2027-01-07' });
  await press(page, 'The other ₹20 is TDS');
  await press(page, 'Save');
  await expect(shown(page, /cannot be after today/i)).toBeVisible();
  await saveDialog(page, 'Save', { 'Received on': '2027-01-05' });
  await expect(shown(page, '5 Jan 2027 · TDS')).toBeVisible();
  await press(page, 'Print or save');
  await expect(printed(page)).toContainText(/UHID-4471.*Paid\s*₹980\s*TDS deducted\s*₹20\s*To pay\s*₹0/s);

  await openFromMenu(page, 'Reports');
  await press(page, 'Trip register');
  await page.getByRole('switch', { name: 'Include patient names' }).click();
  await expectAccessible(page);
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Download')]);
  const [, row] = await readSheet(await download.path());
  expect(row).toEqual(expect.arrayContaining(['B-000001', 'UHID-4471', 1300, 'I/26-27/000001']));
});
