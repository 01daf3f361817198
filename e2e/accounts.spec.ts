import { readFile } from 'node:fs/promises';
import { invoicesApi } from '@ambufleet/core/api/invoices';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { createOperator } from '../backend/src/testing/operator';
import { printed } from './harness/driver';
import { expectAccessible, fill, openFromMenu, press, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld({ frozenAt: '2027-01-06T04:30:00Z' });

async function billTrip(operator, crew, hospital, patientName) {
  const booking = await operator.drive(
    await operator.book({ patientName, hospitalId: hospital.id }),
    crew,
    'dropped',
  );
  await crew.driver.api(paymentsApi.create, {
    body: { bookingId: booking.id, amount: 130_000, method: 'billed' },
  });
  return booking;
}

async function exported(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV')]);
  return readFile(await download.path(), 'utf8');
}

test("check 10: a coordinator sees only their own hospital's bookings and outstanding balance", async ({
  open,
}) => {
  const operator = await createOperator(world());
  const crew = await operator.addCrew();
  const [own, other] = [
    await operator.addHospital('City Hospital'),
    await operator.addHospital('Lake Hospital'),
  ];
  await billTrip(operator, crew, own.hospital, 'Own Patient');
  const foreign = await billTrip(operator, crew, other.hospital, 'Other Patient');
  await billTrip(operator, crew, other.hospital, 'Other Patient');
  await operator.admin.api(invoicesApi.issue, { body: { period: '2027-01' } });

  const page = await open(own.coordinator, '', { viewport: PHONE });
  await expect(shown(page, '₹1,300')).toBeVisible();
  await openFromMenu(page, 'Bookings');
  await expect(shown(page, 'Own Patient')).toBeVisible();
  await openFromMenu(page, 'Invoices');
  await expect(shown(page, 'I/26-27/000001')).toBeVisible();
  await expect(page.getByText(/Other Patient|Lake Hospital|₹2,600|000002/)).toHaveCount(0);

  await openFromMenu(page, 'Staff');
  await press(page, 'Add staff member');
  await fill(page, { Name: 'Night Nurse', Phone: '0141 2560291' });
  await press(page, 'Save');
  await expect(shown(page, '0141 2560291')).toBeVisible();
  await openFromMenu(page, 'Roster');
  await press(page, 'Add a duty for Night Nurse, Wed 6 Jan');
  await press(page, 'Save');
  await expect(shown(page, '10:00–22:00')).toBeVisible();
  await expectAccessible(page);

  await page.goto(`${world().url}/app/bookings/${foreign.id}`);
  await expect(shown(page, 'There is no such booking.')).toBeVisible();
});

test('an admin adds a hospital, invoices it, takes a part payment and reads the reports', async ({
  open,
}) => {
  const operator = await createOperator(world());
  const page = await open(operator.admin, 'hospitals');
  await press(page, 'Add hospital');
  await fill(page, { Name: '=City & <b>Sons</b>', 'Billing phone': '98290 12345', 'Credit days': '15' });
  await press(page, 'Save');
  await expect(shown(page, '15 days')).toBeVisible();
  const [hospital] = (await operator.admin.send('GET', '/hospitals')).body.items;
  await billTrip(operator, await operator.addCrew(), hospital, '+आशा <i>Devi</i>');

  await page.goto(`${world().url}/app/hospitals/${hospital.id}`);
  await press(page, 'Issue January 2027');
  await press(page, 'Issue invoices');
  await press(page, 'I/26-27/000001');
  await expect(shown(page, 'Open · due 21 Jan 2027')).toBeVisible();
  await press(page, 'Record payment');
  await fill(page, { Amount: '500.50', Method: 'Cheque' });
  await press(page, 'Save');
  await expect(shown(page, '₹799.50')).toBeVisible();
  await expectAccessible(page);
  expect(await exported(page)).toContain(
    `I/26-27/000001,2027-01-06,B-000001,"'+आशा <i>Devi</i>",BLS,25,1300`,
  );
  await press(page, 'Print or save');
  for (const text of ['=City & <b>Sons</b>', '+आशा <i>Devi</i>', '₹799.50'])
    await expect(printed(page)).toContainText(text);

  await openFromMenu(page, 'Reports');
  await expect(page.getByRole('row', { name: /City.*₹1,300 1 ₹0 ₹1,300/ })).toBeVisible();
  await page.getByRole('radio', { name: 'Outstanding' }).click();
  await expect(page.getByRole('row', { name: /City.*₹799.50/ })).toBeVisible();
  expect(await exported(page)).toContain(`"'=City & <b>Sons</b>",799.5,0,1300,0,500.5,0`);
  await fill(page, { Dates: 'Last month' });
  await expect(shown(page, 'Nothing on these dates')).toBeVisible();
});

test('a dispatcher rosters a night shift, is told of a clash, and copies the week', async ({ open }) => {
  const operator = await createOperator(world());
  const { driver, vehicle } = await operator.addCrew();
  const page = await open(operator.dispatcher, 'roster');
  await press(page, `Add a shift for ${driver.user.name}, Fri 8 Jan`);
  await fill(page, { Vehicle: vehicle.regNumber, Start: '2027-01-06T20:00', End: '2027-01-07T08:00' });
  await press(page, 'Save');
  await expect(
    shown(page, `This overlaps ${driver.user.name}'s shift on ${vehicle.regNumber}`),
  ).toBeVisible();
  await fill(page, { Start: '2027-01-08T20:00', End: '2027-01-09T08:00' });
  await press(page, 'Save');
  await expect(shown(page, '20:00–08:00 +1')).toBeVisible();

  await press(page, 'Next week');
  await press(page, 'Copy last week');
  await expect(shown(page, 'Copied 2 shifts')).toBeVisible();
  await page.getByRole('radio', { name: 'By vehicle' }).click();
  await press(page, /^20:00–08:00 \+1 .* Fri 15 Jan$/);
  await press(page, 'Delete');
  await press(page, 'Delete shift');
  await expect(
    page.getByRole('button', { name: `Add a shift for ${vehicle.regNumber}, Fri 15 Jan` }),
  ).toBeVisible();
});

test('an admin erases a user, logs a patient’s request, anonymises old trips and finds it all in the audit trail', async ({
  open,
}) => {
  const operator = await createOperator(world());
  const [crew, { hospital }] = [await operator.addCrew(), await operator.addHospital()];
  for (const name of ['Old Patient', 'Asking Patient']) await billTrip(operator, crew, hospital, name);
  await crew.driver.send('POST', '/me/deletion-request');
  world().clock.set('2030-02-01T00:00:00Z');

  const page = await open(await world().signIn(operator.admin.user.phone), 'privacy', { viewport: PHONE });
  await press(page, `Erase ${crew.driver.user.name}`);
  await press(page, 'Erase for good');
  await expect(shown(page, 'Nobody has asked')).toBeVisible();
  await fill(page, { 'Patient’s phone or name': 'asking' });
  await press(page, 'Pick all');
  await press(page, 'Log and anonymise');
  await press(page, 'Anonymise for good');
  await press(page, 'Anonymise 1 booking');
  await press(page, 'Anonymise for good');
  await expect(shown(page, 'Anonymised 1 booking')).toBeVisible();

  await openFromMenu(page, 'Audit trail');
  await fill(page, { Action: 'Anonymised', 'Booking number': 'b2' });
  await expect(page.getByText(/^Anonymised: /)).toHaveText(['Anonymised: patient request']);
  await fill(page, { Action: 'Patient dropped' });
  await expect(page.getByRole('group').filter({ hasText: 'Patient dropped' })).toContainText('Deleted user');
});
