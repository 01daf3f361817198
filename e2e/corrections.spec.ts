import { bookingsApi } from '@ambufleet/core/api/bookings';
import { correctionsApi } from '@ambufleet/core/api/corrections';
import { savedPlacesApi } from '@ambufleet/core/api/places';
import { createTrackedOperator, installHighStreet } from '../backend/src/testing/tracking';
import { passPickup } from './harness/driver';
import { actOnBooking, expectAccessible, fill, press, saveDialog, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

let at;
const world = useWorld({ prepareDataDir: async (dataDir) => (at = await installHighStreet(dataDir)) });

test('a correction reaches the driver, whose offline steps stay with their own stop', async ({ open }) => {
  const { dispatcher, admin, book, addCrew, drive } = await createTrackedOperator(world());
  await dispatcher.api(savedPlacesApi.create, { body: { name: 'Shalby', area: 'South Road', ...at('s') } });
  const stops = [
    { kind: 'pickup', address: 'Nurse’s hostel', ...at('g') },
    { kind: 'pickup', address: 'Home', boards: true, ...at('p') },
    { kind: 'drop', address: 'City Hospital', ...at('d') },
  ];
  const crew = await addCrew();
  const { id } = await drive(await book({ stops }), crew, 'dispatched');
  const phone = await open(crew.driver, '', { viewport: PHONE });
  await press(phone, 'Accept');
  await phone.getByRole('button', { name: 'Arrived' }).waitFor();
  await phone.context().setOffline(true);
  await passPickup(phone);

  const desk = await open(dispatcher, `bookings/${id}`);
  await actOnBooking(desk, 'Correct details');
  await fill(desk, { 'Patient name': 'Kamla Devi' });
  await press(desk, 'Add a pickup');
  await fill(desk, { 'Pickup 3': 'Shalby' });
  await desk.getByRole('option', { name: 'Shalby' }).first().click();
  await press(desk, 'Make pickup 3 earlier');
  await press(desk, 'Make pickup 2 earlier');
  await fill(desk, { 'Distance (optional)': '20' });
  await expect(desk.getByRole('status', { name: 'Fare after the change' })).toContainText('20 km · ₹1,200');

  await admin.api(correctionsApi.correct, { params: { id }, body: { condition: 'Needs a stretcher' } });
  await expect(shown(desk, 'Condition: Needs a stretcher')).toBeVisible();
  await expectAccessible(desk);
  await press(desk, 'Take their changes');
  await saveDialog(desk, 'Save at ₹1,200');
  await expect(shown(desk, 'Details corrected: name')).toBeVisible();

  await phone.context().setOffline(false);
  await expect(shown(phone, 'The stops have changed')).toBeVisible();
  await expect(shown(phone, 'Kamla Devi')).toBeVisible();
  await expect(shown(phone, 'Needs a stretcher')).toBeVisible();
  await expect(shown(phone, /Pickup 3 of 3/i)).toBeVisible();
  const left = async () =>
    (await dispatcher.api(bookingsApi.read, { params: { id } })).stops.filter(({ leftAt }) => leftAt);
  await expect.poll(left).toMatchObject([{ seq: 2, address: 'Nurse’s hostel' }]);
});
