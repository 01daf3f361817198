import { phoneApi } from '@ambufleet/core/api/phone';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import { MINUTE, toIso } from '@ambufleet/core/time';
import { JAIPUR_STOPS } from '../backend/src/testing/operator';
import { createTrackedOperator, northOf } from '../backend/src/testing/tracking';
import { faultsOf, press, saveDialog, shown } from './harness/steps';
import { expect, test, useWorld } from './harness/test';

const world = useWorld();
const pickup = { lat: JAIPUR_STOPS[0]!.lat, lon: JAIPUR_STOPS[0]!.lon };

test('the desk ranks by phone and stand, is warned of a silent phone, and hears of no answer and an SOS', async ({
  open,
}) => {
  const { clock } = world();
  const operator = await createTrackedOperator(world());
  const [byPhone, byNothing] = [await operator.addCrew(), await operator.addCrew()];
  const booking = await operator.book();
  await byPhone.driver.api(phoneApi.report, {
    body: { fixes: [{ ...northOf(pickup, 1000), at: toIso(clock.now()) }] },
  });

  const page = await open(operator.admin, 'vehicles');
  await shown(page, byNothing.vehicle.regNumber).click();
  const stand = northOf(pickup, 3000);
  await page.getByLabel('Home stand (optional)').fill(`${stand.lat}, ${stand.lon}`);
  await page.getByRole('option').first().click();
  await saveDialog(page, 'Save');
  const { homeStand } = await operator.admin.api(vehiclesApi.read, { params: { id: byNothing.vehicle.id } });
  expect(homeStand?.lat).toBeCloseTo(stand.lat, 4);

  await page.goto(`map?vehicleId=${byPhone.vehicle.id}`);
  await expect(shown(page, /Position from the driver’s phone/)).toBeVisible();

  clock.advance(3 * MINUTE);
  await page.goto(`map?bookingId=${booking.id}`);
  await expect(
    page.getByRole('button', { name: /^Assign .*3(\.0)? km away.*Assumed at home stand/ }),
  ).toBeVisible();
  await press(page, /^Assign .*Phone silent, last heard 3 min ago/);
  await press(page.getByRole('dialog'), 'Send anyway');
  await expect(shown(page, /is dispatched to/)).toBeVisible();

  clock.advance(MINUTE);
  await world().runJobs();
  await page.goto('alerts');
  const unaccepted = page.getByRole('article', { name: /^Trip not accepted/ });
  await expect(unaccepted.getByRole('button', { name: 'Call driver' })).toBeVisible();

  await byNothing.driver.api(phoneApi.sos, { body: { place: stand } });
  const sos = page.getByRole('alert').filter({ hasText: `SOS from ${byNothing.driver.user.name}` });
  await expect(sos.getByRole('button', { name: 'Call driver' })).toBeVisible({ timeout: 15_000 });
  expect(await faultsOf(page)).toEqual([]);
  await press(sos, 'Acknowledge');
  await saveDialog(page, 'Acknowledge', { Note: 'Driver is safe' });
  await expect(sos).toHaveCount(0);
});
