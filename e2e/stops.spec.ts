import { bookingsApi } from '@ambufleet/core/api/bookings';
import { formatPosition, savedPlacesApi } from '@ambufleet/core/api/places';
import { tripsApi } from '@ambufleet/core/api/trips';
import { createTrackedOperator } from '../backend/src/testing/tracking';
import { installTwoRoads } from '../backend/src/testing/twoRoads';
import { choosePlace, placeBox, savedBooking } from './harness/bookingForm';
import { fill, press, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

let at: Awaited<ReturnType<typeof installTwoRoads>>;
const world = useWorld({ prepareDataDir: async (dataDir) => (at = await installTwoRoads(dataDir)) });

test('doubtful places are asked about, and the words, the road and the spot are followed through', async ({
  open,
}) => {
  const operator = await createTrackedOperator(world(), 'Nagpur');
  const { api } = operator.admin;
  const { hospital, coordinator } = await operator.addHospital('Seva Sadan');
  const page = await open(operator.admin, `hospitals/${hospital.id}`);
  await press(page, 'Edit');
  await fill(page, { 'Also called': 'Lal Kothi, SSH' });
  await placeBox(page, 'Where').fill('East End Hospital');
  await page.getByRole('option').first().click();
  await press(page, 'Save');
  await expect(shown(page, 'Lal Kothi, SSH')).toBeVisible();

  await page.goto('bookings/new');
  await placeBox(page, 'Phone').fill('9811100022');
  const pickup = placeBox(page, 'Pickup');
  await pickup.fill('shastri nagar');
  await pickup.press('Enter');
  await expect(shown(page, 'Which one?')).toBeVisible();
  await pickup.press('Enter');
  await expect(pickup).toHaveValue('shastri nagar');
  await pickup.press('ArrowDown');
  await pickup.press('Enter');
  await expect(pickup).toHaveValue(/^Shastri Nagar/);

  await pickup.fill('ahmedabad');
  await pickup.press('Enter');
  await expect(page.getByText(/^In Gujarat, \d+ km from your city/)).toBeVisible();
  await expect(pickup).toHaveValue('ahmedabad');
  await press(page, 'Yes, use it');
  await expect(pickup).toHaveValue(/^Ahmedabad/);

  await choosePlace(page, 'Pickup', 'Flat 3, Shanti Apartments, West Gate');
  await press(page, 'Save Pickup as a place');
  await page.getByRole('dialog').getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await api(savedPlacesApi.list, {})).items).toMatchObject([{ approximate: true }]);
  await choosePlace(page, 'Drop', 'lal kothi');
  await page.getByRole('radio', { name: /Via Uttarpur/ }).click();
  await expect(page.getByRole('region', { name: 'Fare' })).toContainText('Total₹1,258');
  await press(page, 'Save booking');
  const { id, code } = await savedBooking(page);
  const booking = await api(bookingsApi.read, { params: { id } });
  expect(booking).toMatchObject({
    fareQuoted: 125_800,
    stops: [
      { directions: 'Flat 3, Shanti Apartments', approximate: true },
      { address: expect.stringMatching(/^Seva Sadan/) },
    ],
  });

  const crew = await operator.addCrew();
  await operator.drive(booking, crew, 'dispatched');
  await operator.visit(crew, [at('q')], { speedKmh: 0 });
  await crew.driver.api(tripsApi.verifyCode, { params: { id }, body: { code } });
  const phone = await open(crew.driver, '', { viewport: PHONE });
  await press(phone, 'Continue trip');
  await expect(shown(phone, 'Go via Uttarpur')).toBeVisible();
  await expect(shown(phone, /^The pin is approximate/)).toBeVisible();

  await page.goto('bookings/new');
  await placeBox(page, 'Phone').fill('9811100022');
  await page.getByRole('option', { name: /Name unknown/ }).click();
  await expect(page.getByText(/boarded 300 m from this pin/)).toBeVisible();
  await press(page, 'Use that spot');
  await expect(page.getByRole('region', { name: 'Fare' })).toContainText('21.7 km');
  await expect(page.getByText(/^Approximate/)).toHaveCount(0);

  await choosePlace(page, 'Pickup', formatPosition(at('c')));
  await expect(page.getByRole('region', { name: 'Fare' })).toContainText('20.6 km');
  await page.getByRole('radio', { name: 'On the flyover' }).click();
  await expect(page.getByRole('region', { name: 'Fare' })).toContainText('21.8 km');
  await press(page, 'Save Pickup as a place');
  await expect(placeBox(page, 'Where')).toBeVisible();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(0);

  const ward = await open(coordinator, 'bookings/new', { viewport: PHONE });
  await ward.getByRole('option', { name: 'Seva Sadan' }).first().click();
  await expect(placeBox(ward, 'Pickup')).toHaveValue(/^Seva Sadan/);
});

test('a list for earlier text leaves no row behind, and Enter takes nothing from it', async ({ open }) => {
  const operator = await createTrackedOperator(world(), 'Nagpur');
  const page = await open(operator.dispatcher, 'bookings/new');
  let held = Promise.resolve();
  await page.route(/\/places\?.*q=/, async (route) => {
    const json = await (await route.fetch()).json();
    await held;
    // Rows that are alike in every field.
    await route.fulfill({ json: { ...json, items: [json.items[0], ...json.items] } });
  });
  const [pickup, rows] = [placeBox(page, 'Pickup'), page.getByRole('option')];
  async function typeAhead(text, keys) {
    await pickup.fill('uttarpur');
    await expect(rows.first()).toContainText('Uttarpur');
    let answer;
    held = new Promise((resolve) => (answer = resolve));
    await pickup.fill(text);
    for (const key of keys) await pickup.press(key);
    await expect(rows.first()).toContainText('Uttarpur');
    answer();
  }

  await typeAhead('east end hospital', ['ArrowDown', 'Enter']);
  await expect(rows.first()).toContainText('East End Hospital');
  await expect(rows.filter({ hasText: /^Uttarpur/ })).toHaveCount(0);
  await expect(pickup).toHaveValue('east end hospital');

  await typeAhead('west gate', ['Enter']);
  await expect(pickup).toHaveValue(/^West Gate/);
});
