import { bookingsApi } from '@ambufleet/core/api/bookings';
import { savedTripsApi } from '@ambufleet/core/api/savedTrips';
import { DAY, formatIst, istDay, toIso } from '@ambufleet/core/time';
import { createOperator, JAIPUR_STOPS } from '../backend/src/testing/operator';
import { savedBooking } from './harness/bookingForm';
import { actOnBooking, expectAccessible, fill, press, saveDialog, shown } from './harness/steps';
import { DESKTOP, expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld();
const inDays = (days) => istDay(Date.now() + days * DAY);
const tripsOf = async (member, { id }) => (await member.api(savedTripsApi.read, { params: { id } })).items;
const bookDaily = async (member, fields) =>
  (
    await member.api(bookingsApi.createSeries, {
      body: {
        patientName: 'Kamla Devi',
        vehicleType: 'BLS',
        stops: JAIPUR_STOPS,
        weekdays: [0, 1, 2, 3, 4, 5, 6],
        ...fields,
      },
    })
  ).items;

for (const [size, viewport] of Object.entries({ desktop: DESKTOP, phone: PHONE })) {
  test(`a series is paused, resumed and stopped, and a trip under way is left alone (${size})`, async ({
    open,
  }) => {
    const { dispatcher, addCrew, drive } = await createOperator(world());
    const trips = await bookDaily(dispatcher, {
      manualKm: 25,
      scheduledAt: `${inDays(1)}T07:30`,
      until: inDays(14),
    });
    const page = await open(dispatcher, `bookings/${trips[2].id}`, { viewport });
    await expect(shown(page, 'Trip 3 of 14 in a series')).toBeVisible();

    await press(page, 'Pause');
    await saveDialog(page, 'Pause 4 trips', { 'First day back (optional)': inDays(7) });
    await expect(shown(page, '10 to come · 4 paused')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Assign', exact: true })).toHaveCount(0);
    await press(page, 'Resume');
    await saveDialog(page, 'Resume 4 trips');

    await drive(trips[3], await addCrew(), 'dispatched');
    await page.reload();
    await actOnBooking(page, 'Cancel booking');
    await expect(shown(page, `${trips[3].number} is under way, and is left alone.`)).toBeVisible();
    await expectAccessible(page);
    await press(page, /^This and the rest\s*11 trips/);
    await page.getByRole('radio', { name: 'Caller cancelled' }).click();
    await saveDialog(page, 'Cancel 11 trips');
    await expect(shown(page, '1 under way · 2 to come · 11 cancelled')).toBeVisible();
    const statuses = (await tripsOf(dispatcher, trips[0])).map(({ status }) => status);
    expect(statuses).toEqual([
      'pending',
      'pending',
      'cancelled',
      'dispatched',
      ...Array(10).fill('cancelled'),
    ]);
  });
}

test('a coordinator books returns and moves the rest, and one "when ready" is due once they say so', async ({
  open,
}) => {
  const { dispatcher, book, addHospital } = await createOperator(world());
  const { hospital, coordinator } = await addHospital();
  const earlier = await book({ hospitalId: hospital.id });
  const ward = await open(coordinator, `bookings/new?copyOf=${earlier.id}`, { viewport: PHONE });
  await ward.getByRole('radio', { name: 'Repeat' }).click();
  await ward.getByRole('checkbox', { name: 'Mon' }).click();
  await ward.getByRole('radio', { name: 'At a time' }).click();
  await fill(ward, { Starting: `${inDays(1)}T07:30`, 'Last day': inDays(21), 'Return time': '12:00' });
  await press(ward, 'Save bookings');
  const trips = await tripsOf(coordinator, await savedBooking(ward));

  await ward.goto(`bookings/${trips[2].id}`);
  await actOnBooking(ward, 'Edit');
  await press(ward, /^This and the rest/);
  await expect(shown(ward, /^Changes go to 4 trips \(2 returns\)/)).toBeVisible();
  await fill(ward, { 'Pickup time': `${istDay(trips[2].scheduledAt)}T09:00` });
  await press(ward, 'Save changes');
  await expect(shown(ward, '4 trips updated')).toBeVisible();
  const times = (await tripsOf(coordinator, trips[0])).map(({ scheduledAt }) =>
    formatIst(scheduledAt, 'HH:mm'),
  );
  expect(times).toEqual(['07:30', '12:00', '09:00', '13:30', '09:00', '13:30']);

  const today = { scheduledAt: toIso(world().clock.now()), until: inDays(1), returnAt: 'when_ready' };
  const [, back] = await bookDaily(coordinator, today);
  const desk = await open(dispatcher);
  await expect(shown(desk, 'Kamla Devi')).toBeVisible();
  await expect(desk.getByText(back.number)).toHaveCount(0);
  await ward.goto(`bookings/${back.id}`);
  await press(ward, 'Patient is ready');
  await expect(shown(ward, `${back.number} is due now`)).toBeVisible();
  await desk.reload();
  await expect(shown(desk, back.number)).toBeVisible();
});
