import { privacyApi } from '@ambufleet/core/api/privacy';
import { DAY, toIso } from '@ambufleet/core/time';
import { createOperator } from '../backend/src/testing/operator';
import { completeTrip, recordPayment } from './harness/driver';
import { expectAccessible, fill, press, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld();
const ASKED = 'The patient asked for erasure';

test('a patient’s request names what remains, tells everyone on those trips, and erases each when it ends', async ({
  open,
}) => {
  const { admin, dispatcher, book, drive, addCrew, addHospital } = await createOperator(world());
  const [crew, { hospital, coordinator }] = [await addCrew(), await addHospital()];
  const patient = { patientName: 'Ramkali Devi', patientPhone: '9876501234', hospitalId: hospital.id };
  const done = await drive(await book(patient), crew, 'dropped');
  await crew.driver.send('POST', '/payments', { bookingId: done.id, amount: 130_000, method: 'cash' });
  const unpaid = await drive(await book(patient), crew, 'dropped');
  const upcoming = await book({ ...patient, scheduledAt: toIso(world().clock.now() + 2 * DAY) });
  const son = await book({
    ...patient,
    patientName: 'Mohan Lal',
    scheduledAt: toIso(world().clock.now() + DAY),
  });

  const office = await open(admin, 'privacy');
  await fill(office, { 'Patient’s phone or name': 'ramkali' });
  await press(office, 'Pick all');
  await press(office, 'Log and anonymise');
  await expect(shown(office, `Not ended yet: ${upcoming.number}, ${unpaid.number}.`)).toBeVisible();
  await press(office, 'Anonymise for good');
  await expect(shown(office, '1 booking anonymised')).toContainText(`${unpaid.number}, ${upcoming.number}`);
  await expect(shown(office, `${son.number}. Search for the phone`)).toBeVisible();
  const owed = office.getByRole('button', { name: /Ramkali Devi/ });
  await expect(owed).toHaveText([/Erased once paid/, /Erased after the trip/]);
  await expectAccessible(office);

  const desk = await open(dispatcher, 'bookings/new');
  await fill(desk, { Phone: patient.patientPhone });
  await expect(desk.getByRole('listbox', { name: 'Earlier patients' }).getByRole('option')).toHaveText([
    /Mohan Lal/,
  ]);
  await desk.goto(`bookings/${unpaid.id}`);
  await expect(shown(desk, ASKED)).toBeVisible();

  const phone = await open(crew.driver, `trips/${unpaid.id}`, { viewport: PHONE });
  await expect(shown(phone, ASKED)).toBeVisible();
  await recordPayment(phone);
  await expect(shown(desk, 'The addresses were erased')).toBeVisible();
  await expect(owed).toHaveText([/Erased after the trip/]);
  await completeTrip(phone);
  await expect.poll(() => phone.evaluate(() => JSON.stringify(localStorage))).not.toContain('Ramkali');

  const ward = await open(coordinator, `bookings/${upcoming.id}`, { viewport: PHONE });
  await expect(shown(ward, ASKED)).toBeVisible();
  await coordinator.send('POST', `/bookings/${upcoming.id}/transition`, { to: 'cancelled' });
  await expect(shown(ward, 'The addresses were erased')).toBeVisible();
  await expect(office.getByText('Still owed to patients')).toHaveCount(0);
  for (const page of [office, desk, phone, ward]) await expect(shown(page, 'Ramkali')).toHaveCount(0);
});

test('an admin erases a driver who was deleted without asking', async ({ open }) => {
  const { admin, addUser } = await createOperator(world());
  const { user } = await addUser('driver', { name: 'Bhanwar Lal' });
  await admin.send('DELETE', `/users/${user.id}`);

  const page = await open(admin, 'privacy', { viewport: PHONE });
  await press(page, 'Erase Bhanwar Lal');
  await press(page, 'Erase for good');
  await expect(page.getByText('Deleted users')).toHaveCount(0);
  expect((await admin.api(privacyApi.deletedUsers)).items).toEqual([]);
});

test('an admin on a stale page is asked about today’s count, and told what was done already', async ({
  open,
}) => {
  const { admin, book } = await createOperator(world());
  const cancelled = async (patientName) => {
    const { id } = await book({ patientName });
    await admin.send('POST', `/bookings/${id}/transition`, { to: 'cancelled', reason: 'test' });
    return id;
  };
  const [bookingId] = [await cancelled('Asks Twice'), await cancelled('Older'), await cancelled('Old')];
  world().clock.advance(2 * 366 * DAY);
  const colleague = await world().signIn(admin.user.phone);
  await colleague.send('PATCH', '/organisation', { retentionYears: 1 });

  const page = await open(colleague, 'privacy', { viewport: PHONE });
  await fill(page, { 'Patient’s phone or name': 'twice' });
  await press(page, 'Pick all');
  await colleague.api(privacyApi.patientRequest, { body: { bookingIds: [bookingId] } });
  await press(page, 'Log and anonymise');
  await press(page, 'Anonymise for good');
  await expect(shown(page, 'Already requested or anonymised')).toBeVisible();

  await expect(page.getByRole('button', { name: 'Anonymise 2 bookings' })).toBeVisible();
  await colleague.api(privacyApi.anonymise);
  await press(page, 'Anonymise 2 bookings');
  await expect(shown(page, 'Nothing is left to anonymise')).toBeVisible();
});
