import { bookingsApi } from '@ambufleet/core/api/bookings';
import { hospitalsApi } from '@ambufleet/core/api/hospitals';
import { rateCardsApi } from '@ambufleet/core/api/rateCards';
import { DAY, istDay } from '@ambufleet/core/time';
import { createOperator, STANDARD_RATES } from '../backend/src/testing/operator';
import { chooseStops, placeBox, savedBooking, tapMap } from './harness/bookingForm';
import { expectAccessible, fill, press, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld();

const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test('one call is held while another is taken, and a second tab overwrites neither', async ({ open }) => {
  const { dispatcher } = await createOperator(world());
  const page = await open(dispatcher, 'bookings/new');
  await fill(page, { Phone: '98290 11111', 'Patient name': 'First caller' });
  await page.keyboard.press('Alt+h');
  await expect(field(page, 'Phone')).toHaveValue('');
  await expect(field(page, 'Phone')).toBeFocused();
  await page.keyboard.type('98290 22222');

  const tab = await page.context().newPage();
  await tab.goto('bookings/new');
  await fill(tab, { Phone: '98290 33333' });
  await expect(tab.getByRole('button', { name: /^Resume/ })).toHaveCount(2);
  await expectAccessible(tab);
  await page.reload();
  await expect(field(page, 'Phone')).toHaveValue('98290 22222');
  await expect(field(page, 'Phone')).not.toBeFocused();

  await press(tab, /^Resume 98290 22222/);
  await expect(field(tab, 'Phone')).toHaveValue('98290 22222');
  await expect(shown(page, 'It was opened in another tab')).toBeVisible();
  await press(page, 'Open the form here');
  await press(page, /^Resume First caller/);
  await expect(field(page, 'Phone')).toHaveValue('98290 11111');
  await chooseStops(page, ['26.91, 75.74', '26.90, 75.81']);
  await press(page, 'Save booking');
  await savedBooking(page);
  await expect(tab.getByRole('button', { name: /^Resume/ })).toHaveText([/^98290 33333/]);
});

test('a refusal comes into view, and a slip on the map or in a stop loses nothing', async ({ open }) => {
  const { admin, dispatcher, book, addHospital } = await createOperator(world());
  const { hospital } = await addHospital();
  const { id, stops } = await book({ hospitalId: hospital.id });
  await admin.api(hospitalsApi.update, { params: hospital, body: { active: false } });
  const page = await open(dispatcher, `bookings/new?copyOf=${id}`);
  const [pickup, drop] = [placeBox(page, 'Pickup'), placeBox(page, 'Drop')];

  await fill(page, { 'Distance (km)': '25' });
  await drop.fill('Elsewhere');
  await drop.press('Escape');
  await expect(field(page, 'Distance (km)')).toHaveValue('25');

  await pickup.click();
  await field(page, 'Patient name').click();
  await expect(shown(page, 'Drag a pin to move it')).toBeVisible();
  await tapMap(page, { x: 600, y: 100 });
  await pickup.click();
  await expect(pickup).toHaveValue(stops[0].address);
  await tapMap(page, { x: 560, y: 60 });
  await expect(pickup).not.toHaveValue(stops[0].address);
  await press(page, 'Undo');
  await expect(pickup).toHaveValue(stops[0].address);
  await expect(field(page, 'Distance (km)')).toHaveValue('25');

  await page.getByRole('button', { name: /^Drop: / }).hover();
  const { x, y, width, height } = await page.getByRole('button', { name: /^Drop: / }).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 8, y + height / 2, { steps: 3 });
  await page.mouse.up();
  await expect(shown(page, 'Drop moved')).toBeVisible();

  await field(page, 'Phone').click();
  await page.keyboard.press('Control+Enter');
  await expect(shown(page, 'Hospital has been switched off')).toBeInViewport({ ratio: 1 });
  await fill(page, { Hospital: 'None: the patient pays' });
  for (const name of ['Female', 'Repeat']) {
    await radio(page, name).press('Space');
    await expect(radio(page, name)).toBeChecked();
  }
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await page.getByRole('checkbox', { name: 'Mon' }).press('Space');
  await fill(page, {
    Starting: `${istDay(Date.now() - 8 * DAY)}T07:30`,
    'Last day': istDay(Date.now() + 8 * DAY),
  });
  await field(page, 'Phone').click();
  await page.keyboard.press('Control+Enter');
  await expect(shown(page, 'Starting puts the first trip in the past')).toBeInViewport({ ratio: 1 });

  await radio(page, 'Now').click();
  await press(page, 'Save booking');
  const saved = await dispatcher.api(bookingsApi.read, { params: await savedBooking(page) });
  expect(saved).toMatchObject({ patientSex: 'female', stops: [stops[0], { address: stops[1].address }] });
  expect(saved.stops[1].lon).toBeLessThan(stops[1].lon);
});

test('on a phone, an edit prices a pending fare, and a long conflict keeps its buttons in reach', async ({
  open,
}) => {
  const { admin, dispatcher, book } = await createOperator(world());
  const { id, stops } = await book({ vehicleType: 'ALS' });
  await admin.api(rateCardsApi.create, { body: { vehicleType: 'ALS', ...STANDARD_RATES } });
  const page = await open(dispatcher, `bookings/${id}/edit`, { viewport: { ...PHONE, height: 640 } });
  await expect(page.getByRole('status', { name: 'Fare so far' })).toContainText('₹1,300Was pending');

  await fill(page, { Condition: 'Mine' });
  const long = 'A long account of it. '.repeat(20);
  const body = { condition: long, stops: stops.map((stop) => ({ ...stop, directions: long })) };
  await admin.api(bookingsApi.update, { params: { id }, body });
  await press(page, 'Save changes');
  await expect(shown(page, 'Not saved')).toBeVisible();
  const keepMine = page.getByRole('button', { name: 'Keep mine' });
  await expect(keepMine).toBeInViewport({ ratio: 1 });
  await keepMine.click();
  await press(page, 'Save changes');
  await expect(shown(page, /updated$/)).toBeVisible();
  expect(await admin.api(bookingsApi.read, { params: { id } })).toMatchObject({
    condition: 'Mine',
    fareQuoted: 130_000,
  });
});
