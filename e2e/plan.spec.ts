import { planApi } from '@ambufleet/core/api/plan';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import { fromIst, MINUTE, toIso } from '@ambufleet/core/time';
import { createOperator, JAIPUR_STOPS } from '../backend/src/testing/operator';
import { actOnBooking, expectAccessible, openFromMenu, press, saveDialog, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const date = '2027-01-07';
const world = useWorld({ frozenAt: fromIst('2027-01-06T20:00') });

test('plans twenty runs, loses a vehicle, repairs the plan, and dispatches the first run in time', async ({
  open,
}) => {
  const operator = await createOperator(world());
  const { admin, dispatcher } = operator;
  const { hospital, coordinator } = await operator.addHospital();
  const crews = [];
  for (let count = 0; count < 5; count++) crews.push(await operator.addCrew());
  for (let run = 0; run < 20; run++) {
    const scheduledAt = toIso(fromIst(`${date}T06:00`) + run * 30 * MINUTE);
    await operator.book({
      patientName: `Patient <${run}>`,
      stops: JAIPUR_STOPS,
      hospitalId: hospital.id,
      scheduledAt,
    });
  }
  const [lost, other] = crews.map(({ vehicle }) => vehicle);

  const page = await open(dispatcher, 'bookings');
  const rowOf = (plate: string) => page.getByRole('group', { name: plate });
  const run = (number: number, within = page.locator('body')) =>
    within.getByRole('button', { name: `Patient <${number}>` });

  await test.step('Assign offers to pencil what is not due', async () => {
    await page.getByRole('radio', { name: 'Tomorrow' }).click();
    await run(0).click();
    await expect(page.getByRole('heading', { name: 'Patient <0>' })).toBeVisible();
    await actOnBooking(page, 'Assign');
    await press(page, 'Dispatch now');
    await expect(page.getByRole('button', { name: `Assign ${lost!.regNumber}` })).toBeVisible();
    await press(page, 'Pencil it instead');
    await press(page, `Pencil in on ${lost!.regNumber}`);
    await expect(run(0)).toContainText(`Pencilled on ${lost!.regNumber}`);
  });

  await test.step('by drag and by keyboard', async () => {
    await openFromMenu(page, 'Day plan');
    await expect(shown(page, 'Nothing is booked for this day')).toBeVisible();
    await page.getByRole('radio', { name: 'Tomorrow' }).click();
    await run(1).dragTo(rowOf(lost!.regNumber).getByText(lost!.regNumber));
    await expect(shown(page, 'B-000002: Overlaps B-000001')).toBeVisible();
    await run(1).dragTo(page.getByRole('region', { name: 'To plan' }));
    await expect(shown(page, /^1 of 20 runs planned/)).toBeVisible();
    await page.keyboard.press('p');
    await page.getByRole('button', { name: `Pencil in on ${other!.regNumber}` }).press('Enter');
    await expect(run(1, rowOf(other!.regNumber))).toBeVisible();
  });

  await test.step('a suggestion is shown first, and can be undone', async () => {
    for (const undoes of [true, false]) {
      await press(page, 'Suggest a plan');
      await saveDialog(page, 'Suggest', undoes ? { 'BLS to keep free': '1' } : {});
      await expect(shown(page, /20 of 20 runs planned · 3 vehicles.*keeps 1 BLS free/)).toBeVisible();
      expect((await dispatcher.api(planApi.read, { query: { date } })).items).toHaveLength(2);
      await press(page, 'Use this plan');
      if (!undoes) break;
      await press(page, 'Undo');
      await expect(shown(page, /^2 of 20 runs planned/)).toBeVisible();
    }
    await press(page, 'Print the run sheet');
    await expect(page.frameLocator('#printed-document').locator('tbody tr')).toHaveCount(20);
    await expect(page.frameLocator('#printed-document').locator('body')).toContainText('Patient <19>');
  });

  await test.step('a vehicle goes off the road', async () => {
    await admin.api(vehiclesApi.update, { params: { id: lost!.id }, body: { maintenance: true } });
    await expect(shown(page, '7 runs have a problem')).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Repair');
    await expect(shown(page, 'This repair moves 7 runs')).toBeVisible();
    await press(page, 'Use this repair');
    await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  });
  const { items } = await dispatcher.api(planApi.read, { query: { date } });
  expect([items.length, items.flatMap(({ problems }) => problems)]).toEqual([20, []]);
  const first = items.find(({ number }) => number === 'B-000001')!;
  const { vehicle, driver } = crews.find((crew) => crew.vehicle.id === first.vehicleId)!;

  const ward = await open(coordinator, `bookings/${first.bookingId}`);
  await expect(shown(ward, 'Vehicle arranged')).toBeVisible();
  await ward.close();
  const phone = await open(driver, '', { viewport: PHONE });
  await expect(shown(phone, 'Tomorrow 06:00')).toBeVisible();
  await expect(phone.getByText('Patient <')).toHaveCount(0);

  world().clock.set(first.leaveAt);
  await openFromMenu(page, 'Dashboard');
  await press(page, `Dispatch ${vehicle.regNumber} to B-000001`);
  await expect(shown(phone, /New trip.*B-000001/)).toBeVisible();
});
