import { alertsApi } from '@ambufleet/core/api/alerts';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { intakeApi } from '@ambufleet/core/api/intake';
import { privacyApi } from '@ambufleet/core/api/privacy';
import { DAY, MINUTE, toIso } from '@ambufleet/core/time';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { JAIPUR_STOPS } from '../../testing/operator';
import { tablesWith } from '../../testing/traces';
import { createTrackedOperator, northOf } from '../../testing/tracking';
import { startWorld } from '../../testing/world';
import { raiseAlerts } from '../alerts/alerts';
import { nameOwnersOnce } from '../auth/owners';

let world;
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-06T04:30:00Z' });
});
afterAll(() => world.close());

const numbers = (bookings) => bookings.map(({ number }) => number);
const pay = (member, { id }, fields) =>
  member.send('POST', '/payments', { bookingId: id, amount: 130_000, method: 'cash', ...fields });
const ask = (admin, ...bookings) =>
  admin.api(privacyApi.patientRequest, { body: { bookingIds: bookings.map(({ id }) => id) } });

it("names what remains of a patient's request, stops suggesting them, and erases each booking when it ends", async () => {
  const { admin, dispatcher, book, drive, addCrew } = await createTrackedOperator(world);
  const crew = await addCrew();
  const stops = [{ ...JAIPUR_STOPS[0], address: 'Gulmohar Kothi' }, JAIPUR_STOPS[1]];
  const patient = { patientName: 'Ramkali Devi', patientPhone: '9876501234', stops, manualKm: 25 };
  const done = await drive(await book(patient), crew, 'dropped');
  await pay(crew.driver, done);
  const unpaid = await drive(await book(patient), crew, 'dropped');
  const upcoming = await book({ ...patient, scheduledAt: toIso(world.clock.now() + 2 * DAY) });
  const son = await book({ patientName: 'Mohan', patientPhone: patient.patientPhone });
  const suggested = async () => [
    (await dispatcher.api(intakeApi.patients, { body: { phone: patient.patientPhone } })).items.map(
      ({ patientName }) => patientName,
    ),
    JSON.stringify((await dispatcher.send('GET', '/places?q=Gulmohar Kothi')).body).includes(
      'Gulmohar Kothi',
    ),
  ];
  expect(await suggested()).toEqual([['Mohan', 'Ramkali Devi'], true]);

  const outcome = await ask(admin, done, unpaid, upcoming);
  expect([outcome.anonymised, numbers(outcome.owed), numbers(outcome.samePhone)]).toEqual([
    1,
    numbers([unpaid, upcoming]),
    [son.number],
  ]);
  expect(await ask(admin, done, unpaid, upcoming)).toMatchObject({ anonymised: 0, owed: outcome.owed });
  expect(await suggested()).toEqual([['Mohan'], false]);

  const owed = async () => numbers((await admin.api(privacyApi.owed)).items);
  await world.runJobs();
  expect(await owed()).toEqual(numbers([unpaid, upcoming]));
  await pay(crew.driver, unpaid, { method: 'upi', reference: 'Ramkali@bank' });
  await world.runJobs();
  expect(await owed()).toEqual([upcoming.number]);
  await dispatcher.send('POST', `/bookings/${upcoming.id}/transition`, {
    to: 'cancelled',
    reason: 'Ramkali is well',
  });
  await world.runJobs();
  expect([await owed(), await tablesWith(world.context.db, ['Ramkali', 'Gulmohar'])]).toEqual([[], []]);

  expect((await admin.api(bookingsApi.audit, { params: upcoming })).items.slice(-3)).toMatchObject([
    { action: 'erasure_requested', actorName: 'Owner' },
    { action: 'cancelled' },
    { action: 'anonymised', to: 'patient request', actorName: 'Owner' },
  ]);
  expect(await admin.api(bookingsApi.read, { params: son })).toMatchObject({ patientName: 'Mohan' });
});

it.each(['again', 'late'])("discards an erased trip's fixes that a tracker sends %s", async (when) => {
  const { admin, book, drive, addCrew, fixOf, send, historyOf } = await createTrackedOperator(world);
  const crew = await addCrew();
  const fixAt = (metres) => (world.clock.advance(MINUTE), fixOf(crew, northOf(JAIPUR_STOPS[0], metres)));
  const trip = await drive(await book(), crew, 'picked_up');
  const fixes = [0, 100, 200].map(fixAt);
  if (when === 'again') await send(...fixes);
  await crew.driver.send('POST', `/bookings/${trip.id}/transition`, { to: 'dropped' });
  await pay(crew.driver, trip);
  await ask(admin, trip);

  expect(await send(...fixes, fixAt(300))).toMatchObject({ accepted: 1, discarded: 3 });
  expect((await admin.send('GET', `/bookings/${trip.id}/track`)).body.points).toEqual([]);
  expect(await historyOf(crew)).toHaveLength(1);
});

it("erases a deleted driver, and their name and phone from notes, but not another's name", async () => {
  const { admin, dispatcher, book, drive, addCrew } = await createTrackedOperator(world);
  const crew = await addCrew();
  const { id } = crew.driver.user;
  await admin.send('PATCH', `/users/${id}`, { name: 'Bhawar Laal' });
  const [theirs, other] = [await drive(await book(), crew, 'dropped'), await book()];
  await pay(crew.driver, theirs, { method: 'upi', reference: 'to 9829012345@bank' });
  await admin.send('PATCH', `/users/${id}`, { name: 'Bhanwar Lal', phone: '9829012345' });
  const notes = [
    [theirs, 'Bhanwar has the cash', '[Deleted user] has the cash'],
    [theirs, 'Bhanwari opened the gate', 'Bhanwari opened the gate'],
    [other, 'Ask BHANWAR  LAL, +91 98290-12345.', 'Ask [Deleted user], [Deleted user].'],
    [other, 'Son is Bhanwar Singh, ref 19829012345', 'Son is Bhanwar Singh, ref 19829012345'],
  ];
  for (const [params, note] of notes) await dispatcher.api(bookingsApi.addNote, { params, body: { note } });
  await admin.send('DELETE', `/users/${id}`);
  expect((await admin.api(privacyApi.deletedUsers)).items).toMatchObject([{ id }]);

  await admin.api(privacyApi.eraseUser, { params: { id } });
  const entries = (await admin.send('GET', '/audit?action=note')).body.items.toReversed();
  expect(entries.map(({ note }) => note)).toEqual(notes.map(([, , after]) => after));
  expect(
    await tablesWith(world.context.db, [
      'Bhawar',
      'Bhanwar Lal',
      '9829012345@',
      '+919829012345',
      crew.driver.user.phone,
    ]),
  ).toEqual([]);
  expect((await admin.api(privacyApi.deletedUsers)).items).toEqual([]);
});

it('stores no payment reference or alert note that comes after anonymising', async () => {
  const { orgId, admin, book, drive, addCrew } = await createTrackedOperator(world);
  const crew = await addCrew();
  const trip = await drive(await book(), crew, 'dropped');
  await pay(crew.driver, trip);
  const alert = { kind: 'ac_off', vehicleId: crew.vehicle.id, bookingId: trip.id, driverId: null };
  const { vehicle } = await addCrew();
  await raiseAlerts(
    world.context.db,
    orgId,
    [alert, { ...alert, vehicleId: vehicle.id, bookingId: null }],
    toIso(world.clock.now()),
  );
  await ask(admin, trip);

  expect(
    (
      await pay(crew.driver, trip, {
        method: 'upi',
        reference: 'Sugna@bank',
        at: toIso(world.clock.now()),
        assignmentId: trip.assignmentId,
      })
    ).status,
  ).toBe(201);
  await admin.api(alertsApi.acknowledgeAll, { body: { kind: 'ac_off', note: 'Told the family' } });
  const { items } = await admin.api(alertsApi.list, { query: { kind: 'ac_off' } });
  expect(items.map(({ ackNote }) => ackNote)).toEqual(['Told the family', null]);
  expect(await tablesWith(world.context.db, ['Sugna'])).toEqual([]);
});

it('does not bring an erased owner back when the server starts with --owner again', async () => {
  const { db, secret } = world.context;
  await nameOwnersOnce(db, secret, ['98111 22233'], world.clock.now());
  const owner = await world.signIn('+919811122233');
  await owner.send('POST', '/organisation', { name: 'Leaving Ambulance', city: 'Jaipur' });
  await owner.send('POST', '/users', { name: 'Successor', phone: '9811122244', role: 'admin' });
  await owner.api(privacyApi.eraseUser, { params: owner.user });

  await nameOwnersOnce(db, secret, ['+919811122233', '9811122255'], world.clock.now());
  expect(await tablesWith(db, ['9811122233'])).toEqual([]);
  expect((await world.signIn('+919811122255')).user).toMatchObject({ role: 'admin', orgId: null });
});
