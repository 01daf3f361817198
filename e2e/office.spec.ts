import { bookingsApi } from '@ambufleet/core/api/bookings';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { rateCardsApi } from '@ambufleet/core/api/rateCards';
import { tripsApi } from '@ambufleet/core/api/trips';
import { createOperator, STANDARD_RATES } from '../backend/src/testing/operator';
import { expectAccessible, fill, openFromMenu, press, saveDialog, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld();

async function fromMore(page, action) {
  await press(page, 'More actions');
  await press(page.getByRole('dialog'), action);
}

test('check 11: deleting a vehicle on an active trip is refused with a message, as is its driver', async ({
  open,
}) => {
  const operator = await createOperator(world());
  const crew = await operator.addCrew();
  const booking = await operator.drive(await operator.book(), crew, 'picked_up');
  const page = await open(operator.admin, 'drivers');
  const dialog = page.getByRole('dialog');
  async function remove(name, noun) {
    await press(page, name);
    await press(page, 'Delete');
    await press(page, `Delete ${noun}`);
  }

  await remove(crew.driver.user.name, 'driver');
  await expect(dialog.getByRole('alert')).toContainText(booking.number);
  await press(dialog, 'Close');
  await openFromMenu(page, 'Vehicles');
  await remove(crew.vehicle.regNumber, 'vehicle');
  await expect(dialog.getByRole('alert')).toContainText(booking.number);
  await expectAccessible(page);
  await press(dialog, 'Close');
  await expect(page.getByRole('row', { name: crew.vehicle.regNumber })).toContainText('On trip');

  await crew.driver.api(tripsApi.transition, { params: { id: booking.id }, body: { to: 'dropped' } });
  await remove(crew.vehicle.regNumber, 'vehicle');
  await expect(shown(page, 'No vehicles yet')).toBeVisible();
});

test('an admin manages users, rates and settings, and each refusal shows beside its field', async ({
  open,
}) => {
  const operator = await createOperator(world());
  const { hospital } = await operator.addHospital('City Hospital');
  const page = await open(operator.admin, 'users', { viewport: PHONE });
  const dialog = page.getByRole('dialog');

  await press(page, 'Invite user');
  await fill(page, { Name: 'Farah <b>Khan</b>', 'Mobile number': operator.dispatcher.user.phone });
  await press(dialog, 'Invite');
  await expect(shown(page, 'Mobile number already belongs to a user')).toBeVisible();
  await page.keyboard.press('Escape');
  await press(page, 'Keep editing');
  await page.getByRole('radio', { name: 'Hospital coordinator' }).click();
  await saveDialog(page, 'Invite', { 'Mobile number': '0 98290-11111', Hospital: 'City Hospital' });

  await press(page, 'Farah <b>Khan</b>');
  await press(page, 'Issue a sign-in code');
  const [code] = /\d{6}/.exec(await shown(page, /^Sign-in code \d{6}$/).innerText());
  await press(dialog, 'Close');
  const invited = await open(null, '', { viewport: PHONE });
  await fill(invited, { 'Mobile number': '9829011111' });
  await invited.keyboard.press('Enter');
  await fill(invited, { Code: code });
  await invited.keyboard.press('Enter');
  await expect(invited.getByRole('heading', { name: 'City Hospital' })).toBeVisible();

  await openFromMenu(page, 'Rate cards');
  await press(page, 'Add rate card');
  await fill(page, { 'Applies to': 'City Hospital', 'Base fare': '12,5', 'Each further km': '17.50' });
  await press(dialog, 'Save');
  await expect(shown(page, 'Base fare must be in rupees')).toBeVisible();
  await expect(shown(page, 'Included distance is required')).toBeVisible();
  await saveDialog(page, 'Save', { 'Base fare': '₹1,250', 'Included distance': '5' });
  const { items } = await operator.admin.api(rateCardsApi.list);
  expect(items.find((card) => card.hospitalId === hospital.id)).toMatchObject({
    baseFare: 125_000,
    includedKm: 5,
    perKm: 1750,
    waitingPerMin: 0,
  });

  await openFromMenu(page, 'Settings');
  await fill(page, { Name: 'Pink City Ambulance', 'UPI ID (optional)': 'pinkcity' });
  await press(page, 'Save settings');
  await expect(shown(page, 'UPI ID must look like name@bank')).toBeVisible();
  await fill(page, { 'UPI ID (optional)': 'pinkcity@okbank' });
  await press(page, 'Save settings');
  await expect(shown(page, 'Settings saved')).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Pink City Ambulance');
});

test('the desk runs a trip for a silent driver, prices it, and settles the money', async ({ open }) => {
  const operator = await createOperator(world());
  const crew = await operator.addCrew('ALS');
  const booking = await operator.drive(await operator.book({ vehicleType: 'ALS' }), crew, 'dispatched');
  world().clock.advance(61_000);
  const page = await open(operator.admin, `bookings/${booking.id}`);
  await expect(page.getByRole('button', { name: 'Call driver' })).toBeVisible();
  await expectAccessible(page);

  await fromMore(page, 'Re-issue code');
  await saveDialog(page, 'Issue new code');
  await expect(page.getByTestId('patient-code')).not.toHaveText(booking.code);

  await fromMore(page, 'Change drop');
  await fill(page, { 'New drop': '26.85, 75.80' });
  await page.getByRole('option').first().click();
  await fill(page, { 'Distance (optional)': '25' });
  await expect(page.getByRole('status', { name: 'Fare after the change' })).toContainText(/New fare\s*25 km/);
  await saveDialog(page, 'Change drop', { Reason: 'No bed free' });

  for (const step of ['Arrived at pickup', 'Patient picked up', 'Patient dropped']) {
    // The dialog offers the steps of the booking as it was on opening.
    if (step === 'Patient dropped') await expect(shown(page, /^Pickup · .*left/)).toBeVisible();
    await press(page, 'Act for the driver');
    await page.getByRole('radio', { name: step }).click();
    await saveDialog(page, 'Record', { Reason: 'Phone is dead' });
  }

  await press(page, 'Price trip');
  await press(page.getByRole('dialog'), 'Price trip');
  await expect(shown(page, 'There is no ALS rate card')).toBeVisible();
  await operator.admin.api(rateCardsApi.create, { body: { vehicleType: 'ALS', ...STANDARD_RATES } });
  await saveDialog(page, 'Price trip');

  await press(page, 'Record payment');
  await expect(page.getByLabel('Amount')).toBeFocused();
  await page.getByRole('radio', { name: 'Me', exact: true }).click();
  await saveDialog(page, 'Record payment', { Amount: '900' });
  await press(page, /^Reverse ₹900/);
  await saveDialog(page, 'Reverse payment', { Reason: 'Typed the wrong amount' });
  await press(page, 'Record payment');
  await page.getByRole('radio', { name: 'Me', exact: true }).click();
  await saveDialog(page, 'Record payment', { Amount: '1,000' });
  await fromMore(page, 'Adjust fare');
  await saveDialog(page, 'Adjust fare', { 'New fare': '1200', Reason: 'Agreed with the family' });
  await fromMore(page, 'Write off');
  await saveDialog(page, 'Write off', { Reason: 'Cannot pay' });
  await press(page, 'Add note');
  await saveDialog(page, 'Add note', { Note: 'Family thanked the crew' });

  const trail = page.getByRole('list', { name: 'Audit trail' });
  for (const line of [
    'No bed free',
    'Phone is dead',
    'Fare adjusted: ₹1,300 → ₹1,200',
    'Written off: ₹200',
    'Family thanked',
  ])
    await expect(trail).toContainText(line);
  expect(await operator.admin.api(bookingsApi.read, { params: { id: booking.id } })).toMatchObject({
    status: 'completed',
    fareFinal: 120_000,
    paid: 100_000,
    writtenOff: 20_000,
  });

  await openFromMenu(page, 'Dashboard');
  await press(page, /Today’s revenue ₹1,200/i);
  await expect(page.getByRole('radio', { name: 'Completed today' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'New alert: Trip not accepted' })).toHaveCount(0);
  await expect(page.getByRole('button', { name: booking.number })).toBeVisible();
});

test('the list pages, searches and filters; a booking is unassigned and cancelled; stray cash is reviewed', async ({
  open,
}) => {
  const operator = await createOperator(world());
  const { hospital } = await operator.addHospital('City Hospital');
  const crew = await operator.addCrew();
  const oldest = await operator.book({ patientName: 'Asha Verma', hospitalId: hospital.id });
  await operator.drive(oldest, crew, 'dispatched');
  for (let count = 0; count < 55; count++) await operator.book();
  const page = await open(operator.dispatcher, 'bookings');
  const row = (number) => page.getByRole('button', { name: number });

  await row('B-000056').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(row(oldest.number)).toBeVisible({ timeout: 500 });
  }).toPass();

  await fill(page, { Hospital: 'City Hospital' });
  await expect(row(/B-0000/)).toHaveCount(1);
  await fill(page, { Dates: 'Yesterday' });
  await press(page, 'Clear filters');
  await page.getByRole('searchbox').fill('verma');
  await expect(row(/B-0000/)).toHaveCount(1);
  expect(page.url()).not.toContain('verma');
  await row(oldest.number).click();

  await fromMore(page, 'Unassign');
  await saveDialog(page, 'Unassign');
  await expect(row(oldest.number)).toContainText('Pending');
  await fromMore(page, 'Cancel booking');
  await press(page.getByRole('dialog'), 'Cancel booking');
  await expect(shown(page, 'Reason is required')).toBeVisible();
  await page.getByRole('radio', { name: 'Duplicate' }).click();
  await saveDialog(page, 'Cancel booking');
  await expect(row(oldest.number)).toContainText('Cancelled');

  await crew.driver.api(paymentsApi.create, {
    body: { bookingId: oldest.id, amount: 50_000, method: 'cash' },
  });
  await openFromMenu(page, 'Dashboard');
  await press(page, 'Review');
  await press(page, 'Mark handed back');
  await saveDialog(page, 'Mark handed back');
  await expect(shown(page, 'Nothing to review')).toBeVisible();
});
