import { bookingsApi } from '@ambufleet/core/api/bookings';
import { tripsApi } from '@ambufleet/core/api/trips';
import { DAY, istDay } from '@ambufleet/core/time';
import { createOperator } from '../backend/src/testing/operator';
import { savedBooking } from './harness/bookingForm';
import { expectAccessible, fill, press, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld();

/** Newest first, without the trip that the form was filled from. */
const booked = async (member) => (await member.api(bookingsApi.list, {})).items.slice(0, -1);

/** The server stores the next save, and the browser hears nothing. */
async function loseAnswer(page, button) {
  let isLost = false;
  await page.route(/\/(booking-series|bookings(\/[\w-]{36})?)$/, async (route) => {
    if (isLost || route.request().method() === 'GET') return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
  await press(page, button);
  await expect(shown(page, 'Perhaps not saved')).toBeVisible();
}

test('after a lost answer and a reload, one booking holds both my change and a colleague’s', async ({
  open,
}) => {
  const { admin, dispatcher, book, addCrew, drive } = await createOperator(world());
  const page = await open(dispatcher, `bookings/new?copyOf=${(await book()).id}`);
  await loseAnswer(page, 'Save booking');
  await fill(page, { Phone: '98290 12345', 'Directions for Pickup': 'Blue gate, second floor' });

  const [{ id, number }] = await booked(admin);
  const colleague = await open(admin, `bookings/${id}/edit`);
  await fill(colleague, { 'Directions for Drop': 'Trauma centre ramp' });
  await loseAnswer(colleague, 'Save changes');
  await expect(shown(colleague, 'Everything in this form is stored')).toBeVisible();
  await expect(colleague.getByText('Someone else')).toHaveCount(0);

  await page.reload();
  await expect(shown(page, `${number} was saved, and someone else has changed it`)).toBeVisible();
  await expect(shown(page, /^Drop: .*Trauma centre ramp/)).toBeVisible();
  await press(page, 'Save booking');
  await expect(shown(page, 'Not saved')).toBeVisible();
  await press(page, 'Take their changes');
  await press(page, 'Save booking');
  expect((await savedBooking(page)).id).toBe(id);
  const stops = [{ directions: 'Blue gate, second floor' }, { directions: 'Trauma centre ramp' }];
  expect(await booked(admin)).toMatchObject([{ id, patientPhone: '+919829012345', stops }]);

  await expect(shown(colleague, /^Phone: 9829012345\s+Pickup: .*Blue gate/)).toBeVisible();
  const crew = await addCrew();
  await drive({ id }, crew, 'dispatched');
  const phone = await open(crew.driver, '', { viewport: PHONE });
  await press(phone, 'Accept');
  await expect(shown(phone, 'Blue gate, second floor')).toBeVisible();
});

test('a change to a booking that has since been assigned or cancelled is listed as not stored, and can be corrected', async ({
  open,
}) => {
  const { admin, dispatcher, book, addCrew, drive } = await createOperator(world());
  const path = `bookings/new?copyOf=${(await book()).id}`;
  const page = await open(dispatcher, path, { viewport: PHONE });
  await loseAnswer(page, 'Save booking');
  const [assigned] = await booked(admin);
  await drive(assigned, await addCrew(), 'dispatched');
  await fill(page, { Condition: 'Needs oxygen' });
  await press(page, 'Save booking');
  await expect(shown(page, `${assigned.number} was saved, and is now Dispatched`)).toBeVisible();
  await expect(shown(page, 'these changes are not stored')).toBeVisible();
  await expect(shown(page, 'Condition: Needs oxygen')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Store as a correction');
  await press(page, 'Save correction');
  await expect(shown(page, /^Assigned to/)).toBeVisible();
  expect((await booked(admin))[0]).toMatchObject({ id: assigned.id, condition: 'Needs oxygen' });

  await page.goto(path);
  await loseAnswer(page, 'Save booking');
  const [cancelled] = await booked(admin);
  await admin.api(tripsApi.transition, { params: cancelled, body: { to: 'cancelled', reason: 'duplicate' } });
  await press(page, 'Save booking');
  await expect(page.getByRole('heading', { name: 'Booking cancelled' })).toBeVisible();
  await expect(shown(page, `booking ${cancelled.number} is cancelled`)).not.toContainText('confirmed');
  expect(await booked(admin)).toMatchObject([{ status: 'cancelled' }, { id: assigned.id }]);
});

test("a coordinator's repeat is booked once, and takes the change on every trip that it can", async ({
  open,
}) => {
  const { dispatcher, book, addHospital, addCrew, drive } = await createOperator(world());
  const { hospital, coordinator } = await addHospital();
  const earlier = await book({ hospitalId: hospital.id });
  const page = await open(coordinator, `bookings/new?copyOf=${earlier.id}`, { viewport: PHONE });
  const inDays = (days) => istDay(Date.now() + days * DAY);
  await page.getByRole('radio', { name: 'Repeat' }).click();
  await page.getByRole('checkbox', { name: 'Mon' }).click();
  await fill(page, { Starting: `${inDays(1)}T07:30`, 'Last day': inDays(21) });
  await loseAnswer(page, 'Save bookings');
  const first = (await booked(coordinator)).at(-1);
  await drive(first, await addCrew(), 'dispatched');

  await fill(page, { 'Last day': inDays(28), Condition: 'Wheelchair' });
  await press(page, 'Save bookings');
  await expect(shown(page, 'Your change of days or times is not stored')).toBeVisible();
  await press(page, 'Keep the saved times');
  await expect(shown(page, `${first.number} is Dispatched, and will not get them`)).toBeVisible();
  await press(page, 'Save bookings');
  await savedBooking(page);
  await page.reload();
  await expect(shown(page, '3 trips are booked')).toContainText(/(code \d{4}.*){3}/s);

  const trips = await booked(coordinator);
  expect(trips.map(({ condition }) => condition)).toEqual(['Wheelchair', 'Wheelchair', null]);
  const desk = await open(dispatcher, `bookings/${trips[0].id}`);
  await expect(shown(desk, 'Wheelchair')).toBeVisible();
});
