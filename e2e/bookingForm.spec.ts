import { bookingsApi } from '@ambufleet/core/api/bookings';
import { rateCardsApi } from '@ambufleet/core/api/rateCards';
import { formatRupees } from '@ambufleet/core/money';
import { DAY, istDay } from '@ambufleet/core/time';
import { installTown } from '../backend/src/testing/maps';
import { createOperator, STANDARD_RATES } from '../backend/src/testing/operator';
import { choosePlace, chooseStops, placeBox, savedBooking, tapMap } from './harness/bookingForm';
import { bookNewCaller, bookRepeatCaller } from './harness/keyCounts';
import { expectAccessible, fill, press, shown } from './harness/steps';
import { DESKTOP, expect, PHONE, test, useWorld } from './harness/test';

let town;
const world = useWorld({ prepareDataDir: async (dataDir) => (town = await installTown(dataDir)) });

const read = (member, id) => member.api(bookingsApi.read, { params: { id } });
const listed = async (member) => (await member.api(bookingsApi.list, {})).items;
const fareSoFar = (page) => page.getByRole('status', { name: 'Fare so far' }).filter({ visible: true });
const choose = (page, name) => page.getByRole('radio', { name }).click();
const stopAt = ({ name, lat, lon }, kind) => ({ kind, address: name, lat, lon });

async function drag(page, handle, by) {
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + by.x, y + height / 2 + by.y, { steps: 3 });
  await page.mouse.up();
}

async function dragByFinger(page, handle, by) {
  await handle.scrollIntoViewIfNeeded();
  const { x, y } = await handle.boundingBox();
  const browser = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x: x + 20, y: y + 20 }]);
  for (const share of [0.3, 0.6, 1]) await touch('touchMove', [{ x: x + 20, y: y + 20 + share * by.y }]);
  await touch('touchEnd', []);
}

test('by keyboard, a new caller takes at most 8 keys and a repeat 5, and Assign is one more', async ({
  open,
}) => {
  const operator = await createOperator(world(), town.name);
  const { vehicle } = await operator.addCrew();
  const page = await open(operator.dispatcher, 'bookings');

  const first = await bookNewCaller(page, '9829012345', town);
  expect(first.actions).toBeLessThanOrEqual(8);
  const booking = await read(operator.dispatcher, first.id);
  expect(booking).toMatchObject({
    patientName: 'Kamla Devi',
    patientAge: 72,
    condition: 'Chest pain',
    source: 'road',
  });
  expect(booking.stops[1].address).toContain(town.hospitals[0].name);
  const message = await shown(page, /is confirmed/).innerText();
  for (const part of [booking.number, booking.code, formatRupees(booking.fareQuoted)])
    expect(message).toContain(part);
  expect(message).not.toMatch(/Chest|Kamla/);
  await expectAccessible(page);

  await page.keyboard.press('a');
  await press(page, new RegExp(`^Assign ${vehicle.regNumber}`));
  await expect(shown(page, `Assigned to ${vehicle.regNumber}`)).toBeVisible();

  await press(page, 'Back');
  const second = await bookRepeatCaller(page, '098290 12345');
  expect(second.actions).toBeLessThanOrEqual(5);
  expect(await read(operator.dispatcher, second.id)).toMatchObject({
    patientName: 'Kamla Devi',
    stops: booking.stops,
  });

  await page.keyboard.press('r');
  await expect(placeBox(page, 'Drop')).toHaveValue(booking.stops[0].address);
  await expect(placeBox(page, 'Pickup')).toHaveValue(booking.stops[1].address);
  await expect(shown(page, 'Possible duplicate: same phone')).toBeVisible();
});

for (const [size, viewport] of Object.entries({ desktop: DESKTOP, phone: PHONE })) {
  test(`check 3: a booking with two pickups is Pending, shows its code and is audited (${size})`, async ({
    open,
  }) => {
    const { admin, dispatcher, addCrew } = await createOperator(world(), town.name);
    await addCrew();
    await admin.api(rateCardsApi.create, {
      body: { vehicleType: 'ALS', ...STANDARD_RATES, baseFare: 250_000 },
    });
    const [near, far, hospital] = [town.localities[0], town.localities.at(-5), town.hospitals[0]];
    const page = await open(dispatcher, 'bookings/new', { viewport, hasTouch: size === 'phone' });

    await fill(page, { Phone: '12345' });
    await press(page, 'Save booking');
    await expect(shown(page, 'Phone must be an Indian number')).toBeVisible();
    await expect(shown(page, 'Pickup is required')).toBeVisible();
    await fill(page, { Phone: '98290 12345', Pickup: 'https://maps.app.goo.gl/Xy12' });
    await expect(shown(page, 'A short link holds no position')).toBeVisible();

    const pasted = `[06/01/27, 10:15] Asha: here https://maps.google.com/?q=${far.lat},${far.lon}`;
    await chooseStops(page, [near.name.replace(/(.)(.)(.)/, '$1$3$2'), pasted, hospital.name]);
    await fill(page, { 'Directions for Pickup 1': 'Third floor, no lift' });
    await expect(page.getByRole('radio', { name: /^BLS/ })).toContainText(/₹1,\d{3}.*1 free/);
    await expect(page.getByRole('radio', { name: /^ALS/ })).toContainText(/₹2,\d{3}.*None free/);
    await expect(page.getByRole('region', { name: 'Fare' })).toContainText(
      /Base fare, 10 km included.*Standard BLS.*₹5 a minute/,
    );
    await expect(shown(page, /^Save [\d.]+ km/)).toBeVisible();
    await expectAccessible(page);

    const first = placeBox(page, 'Pickup 1');
    const nearFirst = new RegExp(`^${near.name}`);
    await expect(first).toHaveValue(nearFirst);
    await press(page, 'Use this order');
    await expect(first).not.toHaveValue(nearFirst);
    await page.getByRole('slider', { name: 'Move Pickup 2' }).press('ArrowUp');
    await expect(first).toHaveValue(nearFirst);
    const dragRow = size === 'phone' ? dragByFinger : drag;
    await dragRow(page, page.getByRole('slider', { name: 'Move Pickup 1' }), { x: 0, y: 110 });
    await expect(first).not.toHaveValue(nearFirst);

    await page.reload();
    await expect(shown(page, 'Your unsaved draft is back')).toBeVisible();
    await page.getByRole('button', { name: 'Save booking' }).dblclick();
    const { id, code } = await savedBooking(page);
    await expect(shown(page, 'Pending')).toBeVisible();
    expect(await listed(dispatcher)).toHaveLength(1);
    expect(await read(dispatcher, id)).toMatchObject({
      status: 'pending',
      code,
      patientPhone: '+919829012345',
      stops: [{ lat: far.lat }, { boards: true, directions: 'Third floor, no lift' }, { kind: 'drop' }],
    });
    expect((await dispatcher.api(bookingsApi.audit, { params: { id } })).items[0].action).toBe('created');
  });
}

test('pins, late and failed quotes, an estimate, a saved place and a save whose answer is lost', async ({
  open,
}) => {
  const { dispatcher } = await createOperator(world(), town.name);
  const page = await open(dispatcher, 'bookings/new');
  const pickup = placeBox(page, 'Pickup');

  await tapMap(page);
  await expect(pickup).toHaveValue(new RegExp(town.name));
  const tapped = await pickup.inputValue();
  await drag(page, page.getByRole('button', { name: /^Pickup: / }), { x: 40, y: 40 });
  await expect(pickup).not.toHaveValue(tapped);
  await expect(pickup).toHaveValue(new RegExp(town.name));

  await page.route('**/quotes', (route) => route.abort());
  await choosePlace(page, 'Drop', town.hospitals[1].name);
  await expect(fareSoFar(page)).toContainText('No fareThe route failed');
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/quotes', (route) => held.then(() => route.continue()), { times: 1 });
  await Promise.all([page.waitForRequest('**/quotes'), press(page, 'Retry')]);
  await page.route('**/quotes', (route) => route.continue());
  await choosePlace(page, 'Drop', 'Jabalpur');
  await expect(fareSoFar(page)).toContainText('Fare pending');
  release();
  await expect(shown(page, 'Approximate: the middle of the area')).toBeVisible();
  await press(page, /^Accept [\d.]+ km/);
  await expect(fareSoFar(page)).toContainText('₹');

  await press(page, 'Save Pickup as a place');
  await fill(page, { Name: 'Quokka gate', 'Directions for the driver': 'Ramp on the left' });
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await choosePlace(page, 'Pickup', 'quoka');
  await expect(page.getByLabel('Directions for Pickup')).toHaveValue('Ramp on the left');
  // The accepted distance stands for the same two points, and for no others.
  await expect(fareSoFar(page)).toContainText('₹');
  await press(page, 'Swap');
  await expect(fareSoFar(page)).toContainText('Fare pending');

  await page.route('**/bookings', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Save booking');
  await expect(shown(page, 'Perhaps not saved')).toBeVisible();
  await page.reload();
  await fill(page, { 'Patient name': 'Added later' });
  await press(page, 'Save booking');
  await savedBooking(page);
  expect(await listed(dispatcher)).toMatchObject([{ patientName: 'Added later', fareQuoted: null }]);

  await page.goto('saved-places');
  await press(page, /^Quokka gate/);
  await press(page, 'Delete');
  await press(page.getByRole('dialog', { name: /^Delete/ }), /^Delete/);
  await expect(shown(page, 'No saved places yet')).toBeVisible();
});

test("an edit shows the fare's change, and cannot overwrite a colleague's unseen", async ({ open }) => {
  const { admin, dispatcher, book } = await createOperator(world(), town.name);
  await admin.api(rateCardsApi.create, {
    body: { vehicleType: 'ALS', ...STANDARD_RATES, baseFare: 250_000 },
  });
  const { id, scheduledAt } = await book({
    stops: [stopAt(town.localities[0], 'pickup'), stopAt(town.hospitals[0], 'drop')],
  });
  const page = await open(dispatcher, `bookings/${id}/edit`, { viewport: PHONE });

  await choose(page, /^ALS/);
  await expect(fareSoFar(page)).toContainText('₹2,500Was ₹1,000, ₹1,500 more');
  await fill(page, { Condition: 'Mine' });
  await admin.api(bookingsApi.update, { params: { id }, body: { condition: 'Theirs', patientAge: 40 } });
  await press(page, 'Save changes');
  await expect(shown(page, 'You both changed: Condition')).toBeVisible();
  await expect(shown(page, 'Condition: Theirs')).toBeVisible();
  expect(await read(admin, id)).toMatchObject({ condition: 'Theirs', vehicleType: 'BLS' });

  await press(page, 'Keep mine');
  await press(page, 'Save changes');
  await expect(shown(page, /updated$/)).toBeVisible();
  expect(await read(admin, id)).toMatchObject({
    condition: 'Mine',
    patientAge: 40,
    fareQuoted: 250_000,
    scheduledAt,
  });
});

test('a coordinator books again for their own hospital, on chosen weekdays, at its rates', async ({
  open,
}) => {
  const { admin, addHospital, addCrew, book } = await createOperator(world(), town.name);
  await addCrew();
  const { hospital, coordinator } = await addHospital('Lakeside Kidney Care');
  const card = { vehicleType: 'BLS', hospitalId: hospital.id, ...STANDARD_RATES, baseFare: 80_000 };
  await admin.api(rateCardsApi.create, { body: card });
  const stops = [stopAt(town.localities[0], 'pickup'), stopAt(town.hospitals[0], 'drop')];
  const { id } = await book({ stops, hospitalId: hospital.id });
  const page = await open(coordinator, `bookings/new?copyOf=${id}`, { viewport: PHONE });

  await expect(page.getByRole('region', { name: 'Fare' })).toContainText(
    '₹800Lakeside Kidney Care BLS rate card',
  );
  await expect(
    page.getByText(/\d free|by hand/).or(page.getByLabel('Hospital', { exact: true })),
  ).toHaveCount(0);
  await choose(page, 'Repeat');
  for (const day of await page.getByRole('checkbox').all())
    await day.setChecked(/Mon|Thu/.test(await day.innerText()));
  const inDays = (days) => istDay(Date.now() + days * DAY);
  await fill(page, { Starting: `${inDays(1)}T07:30`, 'Last day': inDays(400) });
  await press(page, 'Save bookings');
  await expect(shown(page, 'more than 60 trips. Choose an earlier date')).toBeVisible();
  await fill(page, { 'Last day': inDays(14) });
  await press(page, 'Save bookings');

  await savedBooking(page);
  const message = await shown(page, '4 trips are booked').innerText();
  const trips = (await listed(coordinator)).filter(({ seriesId }) => seriesId);
  expect(message.match(/(Mon|Thu) .*7:30 am/g)).toHaveLength(4);
  for (const trip of trips)
    expect(message).toContain(`${trip.number}, code ${(await read(coordinator, trip.id)).code}`);
  await expect(page.getByRole('button', { name: 'Assign' })).toHaveCount(0);
});
