import { usersApi } from '@ambufleet/core/api/users';
import { nameOwners } from '../backend/src/features/auth/owners';
import { createOperator } from '../backend/src/testing/operator';
import { expectAccessible, fill, openFromMenu, press, shown, signInByCode } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld();

test('check 1: on a fresh install a new admin signs in, sets up, and sees zeros and "No bookings yet"', async ({
  open,
}) => {
  await nameOwners(world().context.db, ['+919811122233'], world().clock.now());
  const page = await open(null);
  await fill(page, { 'Mobile number': '98111 00000' });
  await press(page, 'Send code');
  await expect(shown(page, 'Ask your admin to invite you')).toBeVisible();
  await expectAccessible(page);

  await signInByCode(page, world(), '098111-22233');
  await press(page, 'Create organisation');
  await expect(shown(page, 'Organisation name is required')).toBeVisible();
  await fill(page, { 'Organisation name': 'Pink City Ambulance', City: 'Jaipur', 'Your name': 'Meera Rao' });
  await press(page, 'Create organisation');

  await expect(page).toHaveURL(/\/app\/dashboard$/);
  for (const tile of [/Open tickets 0/i, /Today’s revenue ₹0/i, /Available 0/i, /On trip 0/i, /Offline 0/i]) {
    await expect(page.getByRole('button', { name: tile })).toBeVisible();
  }
  await expect(shown(page, 'No bookings yet – create one')).toBeVisible();
  await expect(shown(page, '0 of 6 done')).toBeVisible();
  await expectAccessible(page);
});

test('pages have URLs that survive reload and Back, and a role gets only its own', async ({ open }) => {
  const operator = await createOperator(world());
  const booking = await operator.book();
  const page = await open(operator.dispatcher, '', { viewport: PHONE });
  await openFromMenu(page, 'Vehicles');
  await expect(page).toHaveURL(/\/app\/vehicles$/);
  await openFromMenu(page, 'Bookings');
  await press(page, new RegExp(booking.number));
  await expect(page).toHaveURL(`bookings/${booking.id}`);
  await page.goBack();
  await expect(page).toHaveTitle('Bookings · Ambufleet');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Vehicles', exact: true })).toBeVisible();

  await page.goto(`bookings/${booking.id}`);
  await expect(page.getByRole('heading', { name: booking.number })).toBeVisible();
  await press(page, 'Back');
  await expect(page).toHaveURL(/\/app\/bookings$/);

  await page.goto('users');
  await expect(page).toHaveURL(/\/app\/dashboard$/);
});

test('with no network the last data stays, and an ended session returns to sign-in', async ({ open }) => {
  const operator = await createOperator(world());
  const booking = await operator.book();
  const page = await open(operator.dispatcher, 'bookings');
  await expect(shown(page, booking.number)).toBeVisible();

  await page.context().setOffline(true);
  await expect(shown(page, /^Offline – last updated \d\d:\d\d$/)).toBeVisible();
  await expect(shown(page, booking.number)).toBeVisible();

  await operator.admin.api(usersApi.update, {
    params: { id: operator.dispatcher.user.id },
    body: { active: false },
  });
  await page.context().setOffline(false);
  await expect(shown(page, 'Your session has ended')).toBeVisible();
  await expect(page.getByText(booking.number)).toHaveCount(0);
});
