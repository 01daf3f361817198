import { cashApi } from '@ambufleet/core/api/cash';
import { hospitalsApi } from '@ambufleet/core/api/hospitals';
import { staffApi } from '@ambufleet/core/api/staff';
import { costsApi } from '@ambufleet/core/api/tripCosts';
import { createOperator } from '../backend/src/testing/operator';
import { completeTrip, recordPayment } from './harness/driver';
import { expectAccessible, fill, openFromMenu, press, saveDialog, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld();

test('driver and desk see one figure of cash, through a lost answer, a handover and its undoing', async ({
  open,
}) => {
  const operator = await createOperator(world());
  const crew = await operator.addCrew();
  const booking = await operator.drive(await operator.book(), crew, 'dropped');
  await crew.driver.api(costsApi.add, { params: booking, body: { kind: 'toll', amount: 20_000 } });
  const phone = await open(crew.driver, '', { viewport: PHONE });
  const card = phone.getByRole('group', { name: 'Cash in hand' });
  await expect(card).toHaveText('Cash in hand₹0');
  await phone.route('**/payments', (route) => route.fetch().then(() => route.abort()));
  await press(phone, /Test Patient/);
  await recordPayment(phone);
  await completeTrip(phone);
  await phone.waitForResponse('**/me/cash');
  await expect(card).toContainText('Cash in hand₹1,500₹1,500 of it is not sent yet');
  await phone.unrouteAll({ behavior: 'wait' });

  const desk = await open(operator.dispatcher, 'cash');
  await press(desk, crew.driver.user.name);
  await fill(desk, { 'Handed over': '700', Diesel: '500' });
  await press(desk, 'Paid in cash');
  await press(desk, 'Enter ₹100 as a shortfall');
  await expectAccessible(desk);
  await saveDialog(desk, 'Record handover');
  await expect(card).toContainText('Cash in hand₹0Short this month: ₹100');
  await expect(card).toContainText('Tolls and parking₹200');

  await desk.getByRole('radio', { name: 'Handovers' }).click();
  await press(desk, 'Undo');
  await saveDialog(desk, 'Undo handover', { Reason: 'Wrong driver' });
  await expect(shown(desk, 'Drivers hold ₹1,500')).toBeVisible();
  await expect(card).toHaveText('Cash in hand₹1,500');

  await desk.getByRole('radio', { name: 'In hand' }).click();
  await press(desk, crew.driver.user.name);
  await fill(desk, { 'Handed over': '400' });
  const expected = { inHand: 150_000, lastHandoverId: null };
  await operator.admin.api(cashApi.handOver, {
    body: { driverId: crew.driver.user.id, amount: 40_000, expected },
  });
  await press(desk, 'Record handover');
  await expect(shown(desk, 'now ₹1,100. Their last handover: Handed over ₹400')).toBeVisible();
});

test('a small phone shows each fault, and asks before work or rank is lost', async ({ open }) => {
  const { admin, dispatcher, addHospital } = await createOperator(world());
  const { hospital, coordinator } = await addHospital(
    'Santokba Durlabhji Memorial Hospital and Medical Research Institute',
  );
  await admin.api(staffApi.create, { body: { name: 'Sister Mary', hospitalId: hospital.id } });
  await admin.api(hospitalsApi.update, { params: hospital, body: { active: false } });
  const small = { viewport: { width: 360, height: 640 } };
  const form = await open(coordinator, 'bookings/new', small);
  await expect(shown(form, 'Your hospital cannot book here')).toBeInViewport();
  await expect(shown(await open(dispatcher, `hospitals/${hospital.id}`, small), 'Sister Mary')).toBeVisible();
  await dispatcher.send('POST', '/me/deletion-request');

  const page = await open(admin, '', small);
  await expect(shown(page, '1 deletion request')).toBeVisible();
  await openFromMenu(page, 'Audit');
  expect((await shown(page, 'Hospital added').boundingBox()).height).toBeLessThan(50);

  await openFromMenu(page, 'Users');
  await press(page, 'Invite user');
  await fill(page, { Name: 'Meena', 'Mobile number': '9829012345' });
  await page.getByRole('radio', { name: 'Hospital coordinator' }).click();
  await page.setViewportSize({ width: 360, height: 420 });
  await press(page, 'Invite');
  await expect(shown(page, 'Hospital is required')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize(small.viewport);
  await page.goBack();
  await press(page, 'Keep editing');
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Meena');
  await page.goBack();
  await press(page, 'Discard');
  await expect(page).toHaveURL(/users$/);
  await page.goBack();
  await expect(shown(page, 'Hospital added')).toBeVisible();
  await page.goForward();

  await press(page, admin.user.name);
  await page.getByRole('radio', { name: 'Dispatcher' }).click();
  await press(page, 'Save');
  await expect(shown(page, 'Give up being an admin?')).toBeVisible();
});
