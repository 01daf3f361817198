import { bookingsApi } from '@ambufleet/core/api/bookings';
import { privacyApi } from '@ambufleet/core/api/privacy';
import { DAY } from '@ambufleet/core/time';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { bookings } from '../../db/schema/bookings';
import { createOperator, JAIPUR_STOPS } from '../../testing/operator';
import { startWorld } from '../../testing/world';

let world;
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-06T04:30:00Z' });
});
afterAll(() => world.close());

const cancel = (member, { id }) =>
  member.send('POST', `/bookings/${id}/transition`, { to: 'cancelled', reason: 'test' });

it("takes an erased user out of bookings' and saved places' words, and changes nothing else", async () => {
  const { admin, book, drive, addCrew } = await createOperator(world);
  const [crew, relief] = [await addCrew(), await addCrew()];
  const { id } = crew.driver.user;
  await admin.send('PATCH', `/users/${id}`, { name: 'Ram Prasad', phone: '9829054321' });
  const [directions, blanked] = [
    'Ram Mandir, "gate 2"\nram prasad knows',
    'Ram Mandir, "gate 2"\n[Deleted user] knows',
  ];
  const stops = [{ ...JAIPUR_STOPS[0], directions }, JAIPUR_STOPS[1]];
  const words = { stops, condition: 'Ring 98290 54321', referralSource: 'Ram Prasad' };
  const [named, anonymised, plain] = [await book(words), await book(words), await book()];
  const foreign = await createOperator(world);
  const theirs = await foreign.book(words);
  await cancel(admin, anonymised);
  await admin.api(privacyApi.patientRequest, { body: { bookingIds: [anonymised.id] } });
  const relieved = await drive(await book(), await addCrew(), 'picked_up');
  const change = { vehicleId: relief.vehicle.id, reason: 'Puncture', handoverAt: stops[0] };
  expect((await admin.send('POST', `/bookings/${relieved.id}/change-crew`, change)).status).toBe(200);
  await admin.send('POST', '/saved-places', { ...stops[0], name: 'Temple' });

  await admin.api(privacyApi.eraseUser, { params: { id } });
  const read = (params, member = admin) => member.api(bookingsApi.read, { params });
  expect(await read(named)).toMatchObject({
    version: named.version + 1,
    condition: 'Ring [Deleted user]',
    referralSource: '[Deleted user]',
    stops: [{ ...named.stops[0], directions: blanked }, named.stops[1]],
    handover: null,
  });
  expect(await read(anonymised)).toMatchObject({ referralSource: '[Deleted user]', stops: [] });
  expect((await read(relieved)).handover.place).toMatchObject({ directions: blanked });
  expect((await admin.send('GET', '/saved-places')).body.items).toMatchObject([{ directions: blanked }]);
  expect((await read(plain)).version).toBe(plain.version);
  expect(await read(theirs, foreign.admin)).toMatchObject({ referralSource: 'Ram Prasad' });
});

it('says so when an erasure has been made already, and audits it once', async () => {
  const { admin, book, addCrew } = await createOperator(world);
  const params = (await addCrew()).driver.user;
  const erase = (idempotencyKey) => admin.api(privacyApi.eraseUser, { params, idempotencyKey });
  await erase('first');
  await erase('first');
  await expect(erase('second')).rejects.toThrow('already been erased');
  expect((await admin.send('GET', '/audit?action=user_erased')).body.items).toHaveLength(1);

  const booking = await book();
  await cancel(admin, booking);
  const ask = () => admin.api(privacyApi.patientRequest, { body: { bookingIds: [booking.id] } });
  expect([await ask(), await ask()]).toMatchObject([
    { logged: 1, anonymised: 1 },
    { logged: 0, anonymised: 0 },
  ]);
});

it('anonymises no more than was previewed, though the period has been shortened since', async () => {
  const { admin, book } = await createOperator(world);
  for (const days of [400, 1200]) {
    const booking = await book();
    await cancel(admin, booking);
    const cancelledAt = new Date(world.clock.now() - days * DAY).toISOString();
    await world.context.db.update(bookings).set({ cancelledAt }).where(eq(bookings.id, booking.id));
  }
  const { cutoff, cancelled } = await admin.api(privacyApi.preview);
  await admin.send('PATCH', '/organisation', { retentionYears: 1 });
  const anonymise = (body) => admin.api(privacyApi.anonymise, { body });
  expect([cancelled, await anonymise({ endedBefore: cutoff })]).toEqual([1, { anonymised: 1 }]);
  expect(await anonymise({ endedBefore: '2030-01-01T00:00:00Z' })).toEqual({ anonymised: 1 });
});
