import { rateCardsApi } from '@ambufleet/core/api/rateCards';
import { installSketch } from '../backend/src/testing/maps';
import { createOperator } from '../backend/src/testing/operator';
import { chooseStops, savedBooking } from './harness/bookingForm';
import { fill, press, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const ROAD_OF_25_KM = {
  drawing: `a${' '.repeat(249)}b`,
  ways: { ab: { highway: 'primary' } },
  nodes: { a: { name: 'West Gate', place: 'suburb' }, b: { name: 'East End Hospital', amenity: 'hospital' } },
};
const world = useWorld({ prepareDataDir: (dataDir) => installSketch(dataDir, ROAD_OF_25_KM) });

test('check 2: with a BLS card of ₹1,000, 10 km included and ₹20 a km, 25 km is ₹1,300', async ({ open }) => {
  const { admin } = await createOperator(world(), 'Nagpur');
  const [{ id }] = (await admin.api(rateCardsApi.list, {})).items;
  await admin.api(rateCardsApi.remove, { params: { id } });
  const page = await open(admin, 'rate-cards', { viewport: PHONE });
  await page.getByRole('button', { name: 'Add rate card' }).first().click();
  await fill(page, { 'Base fare': '1,000', 'Included distance': '10', 'Each further km': '20' });
  await press(page, 'Save');
  await expect(shown(page, 'Rate card added')).toBeVisible();

  await page.goto('bookings/new');
  await chooseStops(page, ['West Gate', 'East End Hospital']);
  await expect(page.getByRole('region', { name: 'Fare' })).toContainText(
    /^25 km.*By road.*₹1,000.*15 extra km × ₹20₹300Total₹1,300/,
  );
  await press(page, 'Save booking');
  await savedBooking(page);
  await expect(shown(page, 'B-000001 · ₹1,300')).toBeVisible();
});
