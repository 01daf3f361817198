import { bookingsApi } from '@ambufleet/core/api/bookings';
import { extrasApi } from '@ambufleet/core/api/extras';
import { fixedPricesApi } from '@ambufleet/core/api/fixedPrices';
import { organisationApi } from '@ambufleet/core/api/organisation';
import { rateCardsApi } from '@ambufleet/core/api/rateCards';
import { createOperator } from '../backend/src/testing/operator';
import { choosePlace, placeBox, savedBooking } from './harness/bookingForm';
import { actOnBooking, expectAccessible, fill, press, saveDialog, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld({ frozenAt: '2027-01-06T17:30:00Z' });
const [JAIPUR, DELHI] = ['26.9126, 75.7423', '28.567, 77.21'];

test('an admin sets a named card, an extra and a fixed price', async ({ open }) => {
  const { admin } = await createOperator(world());
  const page = await open(admin, 'rate-cards');
  await page.getByRole('button', { name: 'Add rate card' }).first().click();
  await fill(page, {
    Name: 'State cap',
    'Base fare': '500',
    'Included distance': '10',
    'Each further km': '12.50',
  });
  const samples = page.getByRole('status', { name: 'Sample trips' });
  await expect(samples).toContainText(/8 km by day₹500.*₹688.*50 km at night₹1,000/);
  await press(page, 'Return km, night, free waiting');
  await fill(page, { 'Return km': '100' });
  await expect(samples).toContainText('50 km at night₹1,500');
  await page.getByRole('switch', { name: 'Night charge' }).click();
  await expect(samples).toContainText('50 km at night₹1,800');
  await expectAccessible(page);
  await saveDialog(page, 'Save');

  await press(page, 'Add extra');
  await page.getByRole('radio', { name: 'By the hour' }).click();
  await saveDialog(page, 'Save', { Name: 'Oxygen', Price: '300' });
  await press(page, 'Add fixed price');
  for (const [name, town] of Object.entries({ From: 'Jaipur', To: 'Delhi' })) {
    await page.getByRole('combobox', { name, exact: true }).fill(town);
    await page
      .getByRole('option', { name: new RegExp(`^${town}`) })
      .first()
      .click();
  }
  await press(page, 'Yes, use it');
  await saveDialog(page, 'Save', { Price: '18,000' });
  await expect(shown(page, 'Jaipur ↔ Delhi')).toBeVisible();
  await expect(shown(page, 'Night 20% from 22:00 to 06:00')).toBeVisible();

  await page.getByRole('button', { name: 'BLS', exact: true }).last().click();
  await page.getByRole('switch', { name: 'Night charge' }).click();
  await saveDialog(page, 'Save');
  expect((await admin.api(rateCardsApi.list)).items[1]).toMatchObject({ returnPercent: 100, night: null });
});

test('with no map, the desk goes from a range to a fixed price to an agreed fare', async ({ open }) => {
  const operator = await createOperator(world());
  const { admin, dispatcher } = operator;
  const end = (name, lat, lon) => ({ name, lat, lon, radiusKm: 25 });
  const route = { origin: end('Jaipur', 26.91, 75.79), destination: end('Delhi', 28.61, 77.21) };
  await admin.api(fixedPricesApi.create, { body: { ...route, vehicleType: 'BLS', price: 1_800_000 } });
  await admin.api(extrasApi.create, { body: { name: 'Oxygen', price: 30_000, unit: 'hour' } });
  await admin.api(extrasApi.create, { body: { name: 'Freezer box', price: 150_000, unit: 'trip' } });
  const rates = { baseFare: 50_000, includedKm: 10, perKm: 1250, waitingPerMin: 500, returnPercent: 100 };
  await admin.api(rateCardsApi.create, { body: { ...rates, vehicleType: 'BLS', name: 'Outstation' } });
  await admin.api(organisationApi.update, { body: { maxDiscountPercent: 10 } });

  const page = await open(dispatcher, 'bookings/new', { viewport: PHONE });
  const fare = page.getByRole('region', { name: 'Fare' });
  await choosePlace(page, 'Pickup', JAIPUR);
  await placeBox(page, 'Drop').fill(DELHI);
  await placeBox(page, 'Drop').press('Enter');
  await press(page, 'Yes, use it');
  await expect(fare).toContainText(/Not a quote: about ₹[\d,]+–₹[\d,]+/);
  await press(page, /^Price: /);
  await page.getByRole('radio', { name: 'Outstation' }).click();
  await press(page, 'Use ₹18,000');
  for (const name of [/^Freezer box/, /^Oxygen, /]) await page.getByRole('checkbox', { name }).click();
  await fill(page, { 'Oxygen: hours': '5' });
  await page.getByRole('checkbox', { name: /^Freezer box/ }).click();
  await expect(fare).toContainText(/Fixed price, Jaipur → Delhi₹18,000Oxygen, 5 h × ₹300₹1,500Total₹19,500/);

  await fill(page, { 'Agreed fare': '17,000' });
  await press(page, 'Save booking');
  await expect(shown(page, 'Agreed fare must be at least ₹17,550')).toBeInViewport();
  await fill(page, { 'Agreed fare': '18,000' });
  await expect(fare).toContainText('₹1,500 (8%) below the ₹19,500');
  await expectAccessible(page);
  await press(page, 'Save booking');
  const { id } = await savedBooking(page);
  await expect(shown(page, /Agreed fare ₹18,000\. On top: .*tolls.*waiting, at ₹5 a minute/)).toBeVisible();

  await page.goto(`bookings/${id}`);
  await actOnBooking(page, 'Edit');
  await fill(page, { 'Patient name': 'Kamla Devi' });
  await press(page, 'Save changes');
  await expect(page.getByRole('button', { name: 'Change agreed fare' })).toBeVisible();
  const booking = await dispatcher.api(bookingsApi.read, { params: { id } });
  expect(booking).toMatchObject({ version: 2, fareQuoted: 1_800_000, rateCard: { name: 'Outstation' } });

  await operator.drive(booking, await operator.addCrew(), 'picked_up');
  await press(page, 'Extras used');
  await fill(page.getByRole('dialog'), { Oxygen: '6.5' });
  await expect(page.getByRole('status', { name: 'Fare after the change' })).toContainText('₹18,450');
  await saveDialog(page, 'Save extras');
  await expect(shown(page, 'Oxygen, 1.5 h × ₹300')).toBeVisible();
});
