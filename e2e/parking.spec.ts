import { historyAround, importCsv } from '../backend/src/testing/demand';
import { createTrackedOperator } from '../backend/src/testing/tracking';
import { expectAccessible, fill, press, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld();
const BUSY = { lat: 26.9, lon: 75.8, pickups: 300, spreadKm: 1.2 };
const QUIET = { lat: 26.83, lon: 75.8 };

test('the desk parks, moves and recalls a vehicle, and asks what one more would buy', async ({ open }) => {
  test.slow();
  const operator = await createTrackedOperator(world());
  const crew = await operator.addCrew();
  await operator.admin.send('PATCH', `/vehicles/${crew.vehicle.id}`, {
    homeStand: { address: 'Garage', ...QUIET },
  });
  await importCsv(operator.admin, historyAround([BUSY, { ...QUIET, pickups: 60 }], world().clock.now(), 56));
  const page = await open(operator.dispatcher, 'demand', { viewport: PHONE });
  const choose = (name: string) => page.getByRole('radio', { name }).click();

  await page.getByLabel('Hours', { exact: true }).focus();
  await expect
    .poll(() => page.getByRole('button', { name: 'Lower the sheet' }).boundingBox())
    .toMatchObject({ y: 68 });
  await fill(page, { Hours: 'Night 19:00–07:00' });
  await choose('Park');
  await expect(
    shown(page, 'of next week’s calls would be reached within 10 minutes from 1 post'),
  ).toBeVisible();
  await page.getByRole('switch', { name: 'Only at real stands' }).click();
  await expect(shown(page, /^Costs \d\d points/)).toBeVisible();
  await press(page, 'One vehicle more');
  await expect(page.getByRole('group', { name: 'Standby posts' })).toContainText('1. Garage2 vehicles');
  await fill(page, { Days: 'Weekends' });
  await expect(shown(page, 'next week’s calls (Weekends)')).toBeVisible();
  await page.getByLabel('Vehicle type').selectOption('ALS');
  await expect(shown(page, /^Too few .+ pickups$/)).toBeVisible();
  await press(page, 'Show all vehicles');
  await press(page, 'One vehicle fewer');

  await choose('What if');
  await page.route('**/demand/what-if*', () => undefined, { times: 1 });
  await press(page, 'Replay');
  await expect(page.getByRole('progressbar', { name: 'Replay' })).toBeVisible();
  await Promise.all([page.waitForEvent('requestfailed'), press(page, 'Cancel')]);
  await press(page, 'Replay');
  await expect(shown(page, /^That is \d+ calls more than with 1 \(\d\d points, .+ Add at: /)).toBeVisible();
  await expect(shown(page, 'too few calls to be sure')).toBeVisible();
  await expect(page.getByRole('img', { name: /1 vehicle \d+%, .* 4 vehicles 9\d%/ })).toBeVisible();
  await expectAccessible(page);

  const phone = await open(crew.driver, '', { viewport: PHONE });
  await choose('Coverage');
  await expect(shown(page, 'estimated from straight-line distance')).toBeAttached();
  await press(page, 'Send to driver');
  await expect(phone.getByRole('button', { name: 'Navigate' })).toBeVisible();
  await press(page, 'Recall');
  await expect(shown(phone, 'The move to standby is cancelled')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Navigate' })).toBeHidden();
});
