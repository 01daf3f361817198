import { createOperator } from '../backend/src/testing/operator';
import { expectAccessible, fill, openFromMenu, press, saveDialog, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld({ frozenAt: '2027-01-06T10:00+05:30' });

const cell = (page, row, day) => page.getByRole('button', { name: new RegExp(` for ${row}, ${day} Jan$`) });

test('a switched-off driver leaves gaps and comes back to their shifts; deleting a day spares the rest', async ({
  open,
}) => {
  const operator = await createOperator(world());
  const { driver, vehicle, shift } = await operator.addCrew();
  const relief = await operator.addUser('driver', { name: 'Salim Relief' });
  const { name, phone } = driver.user;
  await operator.admin.send('PATCH', `/shifts/${shift.id}`, {
    start: '2027-01-04T08:00',
    end: '2027-01-10T20:00',
  });
  const admin = await open(operator.admin, 'drivers', { viewport: PHONE });
  const driversPhone = await open(driver, '', { viewport: PHONE });
  await expect(shown(driversPhone, 'On duty')).toBeVisible();

  await press(admin, name);
  await admin.getByRole('switch', { name: 'Active' }).click();
  await press(admin, 'Save');
  await expect(shown(admin, 'Leave 1 current or coming shift without a driver?')).toBeVisible();
  await press(admin, 'Not now');
  await press(admin, 'Save');
  await press(admin, 'Switch off');
  await expect(driversPhone.getByLabel('Mobile number')).toBeVisible();

  const desk = await open(operator.dispatcher, 'roster?by=vehicle');
  const onDay = (day) => cell(desk, vehicle.regNumber, day);
  await expect(shown(desk, '1 gap this week')).toBeVisible();
  await expect(onDay('Tue 5')).toContainText(name);
  await expect(onDay('Fri 8')).toContainText('Needs a relief');
  await expectAccessible(desk);
  await onDay('Fri 8').click();
  await saveDialog(desk, 'Save', { Driver: relief.user.name });
  await expect(onDay('Fri 8')).toContainText(relief.user.name);
  await expect(shown(await open(relief, '', { viewport: PHONE }), /^Next: .*8 Jan/)).toBeVisible();

  await press(admin, name);
  await admin.getByRole('switch', { name: 'Active' }).click();
  await saveDialog(admin, 'Save');
  await expect(
    shown(await open(await world().signIn(phone), '', { viewport: PHONE }), 'On duty'),
  ).toBeVisible();

  await desk.reload();
  await expect(onDay('Sat 9')).toContainText(name);
  await onDay('Sat 9').click();
  await press(desk, 'Delete day');
  await expect(shown(desk, 'Sat 9 Jan 00:00 to Sun 10 Jan 00:00 comes off the roster.')).toBeVisible();
  await press(desk.getByRole('dialog', { name: 'Delete this day?' }), 'Delete day');
  await expect(onDay('Sat 9')).toHaveAccessibleName(/^Add a shift/);
  for (const day of ['Mon 4', 'Tue 5', 'Thu 7', 'Sun 10']) await expect(onDay(day)).toContainText(name);

  await openFromMenu(admin, 'Vehicles');
  await press(admin, vehicle.regNumber);
  await press(admin, 'Delete');
  await expect(shown(admin, 'This also removes 3 current or coming shifts.')).toBeVisible();
});

test("two admins with stale dialogs keep each other's changes, and the trail says what changed", async ({
  open,
}) => {
  const operator = await createOperator(world());
  const { coordinator } = await operator.addHospital();
  const first = await open(operator.admin, 'users');
  const second = await open(await operator.addUser('admin'), 'users', { viewport: PHONE });
  // This page polls nothing of its own.
  const theirs = await open(coordinator, 'staff');
  await expect(shown(theirs, 'No staff yet')).toBeVisible();

  await press(second, coordinator.user.name);
  await press(first, coordinator.user.name);
  await first.getByRole('switch', { name: 'Active' }).click();
  await saveDialog(first, 'Save');
  await saveDialog(second, 'Save', { Name: 'Farah Khan' });
  await expect(second.getByRole('group').filter({ hasText: 'Farah Khan' })).toContainText('Deactivated');
  await expect(theirs.getByLabel('Mobile number')).toBeVisible();

  const openCard = async () => {
    for (const page of [first, second]) await press(page, 'BLS');
  };
  for (const page of [first, second]) await openFromMenu(page, 'Rate cards');
  await openCard();
  await saveDialog(first, 'Save', { 'Base fare': '1200' });
  await saveDialog(second, 'Save', { 'Each minute’s wait': '7' });
  await expect(shown(second, '₹1,200')).toBeVisible();

  await openCard();
  await saveDialog(first, 'Save', { 'Base fare': '1300' });
  await fill(second.getByRole('dialog'), { 'Base fare': '1250' });
  await press(second, 'Save');
  await expect(second.getByRole('alert').filter({ hasText: 'Base fare is now ₹1,300.' })).toBeInViewport();
  await saveDialog(second, 'Save');

  for (const page of [first, second]) await openFromMenu(page, 'Settings');
  await fill(second, { 'Keep patient data for': '1' });
  await fill(first, { 'Keep patient data for': '8', 'Response target': '12' });
  await press(first, 'Save settings');
  await expect(second.getByLabel('Response target')).toHaveValue('12');
  await press(second, 'Save settings');
  await expect(shown(second, 'Retention in years is now 8.')).toBeInViewport();

  await openFromMenu(first, 'Audit');
  for (const change of [
    'Active: on → off',
    `Name: ${coordinator.user.name} → Farah Khan`,
    'Each minute’s wait: ₹5 → ₹7',
    'Base fare: ₹1,300 → ₹1,250',
  ]) {
    await expect(shown(first, change)).toBeVisible();
  }
});

test('the second dispatcher to acknowledge an alert is told so, and both see both notes', async ({
  open,
}) => {
  const operator = await createOperator(world());
  const crew = await operator.addCrew();
  const booking = await operator.drive(await operator.book(), crew, 'dispatched');
  const code = booking.code === '0000' ? '1111' : '0000';
  for (let tries = 0; tries < 5; tries++)
    await crew.driver.send('POST', `/bookings/${booking.id}/verify-code`, { code });
  const [first, second] = [
    await open(operator.dispatcher, 'alerts'),
    await open(operator.admin, 'alerts', { viewport: PHONE }),
  ];

  for (const page of [first, second]) await press(page.getByRole('article'), 'Acknowledge');
  await saveDialog(first, 'Acknowledge', { Note: 'Rang the driver' });
  await saveDialog(second, 'Acknowledge', { Note: 'Rang the ward' });
  await expect(
    shown(second, /had acknowledged this at 10:00: “Rang the driver”. Your note was added./),
  ).toBeVisible();
  await press(first, 'See earlier alerts');
  await expect(first.getByRole('article')).toContainText(
    /Rang the driver.*Owner added at 10:00: Rang the ward/,
  );
});
