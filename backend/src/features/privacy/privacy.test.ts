import { bookingsApi } from '@ambufleet/core/api/bookings';
import { organisationApi } from '@ambufleet/core/api/organisation';
import { privacyApi } from '@ambufleet/core/api/privacy';
import { reportsApi } from '@ambufleet/core/api/reports';
import { MINUTE } from '@ambufleet/core/time';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createOperator } from '../../testing/operator';
import { tablesWith } from '../../testing/traces';
import { createTrackedOperator, installHighStreet, northOf } from '../../testing/tracking';
import { startWorld } from '../../testing/world';

let world, at;
beforeAll(async () => {
  world = await startWorld({
    frozenAt: '2027-01-06T04:30:00Z',
    prepareDataDir: async (dir) => (at = await installHighStreet(dir)),
  });
});
afterAll(() => world.close());

it('leaves nothing of a patient in the whole database once retention has passed, and keeps the money', async () => {
  const operator = await createTrackedOperator(world);
  const [crew, { hospital }] = [await operator.addCrew(), await operator.addHospital()];
  const home = { lat: at('p').lat + 0.000_123_457, lon: at('p').lon };
  const patient = {
    patientName: 'Zubeida Quereshi',
    patientPhone: '9876501234',
    condition: 'Zubeida has chest pain',
    hospitalId: hospital.id,
    stops: [
      { kind: 'pickup', address: "Zubeida's house", directions: 'Ask for Zubeida', ...home },
      { kind: 'drop', address: 'Hospital', ...at('d') },
    ],
  };
  const write = async (member, method, path, body) => {
    const answer = await member.send(method, path, body, {
      'Idempotency-Key': `Zubeida ${crypto.randomUUID()}`,
    });
    expect([path, answer.status < 300]).toEqual([path, true]);
  };

  const cancelled = await operator.book(patient);
  await write(operator.dispatcher, 'POST', `/bookings/${cancelled.id}/transition`, {
    to: 'cancelled',
    reason: 'Zubeida felt better',
  });
  await operator.visit(crew, [at('g')]);
  const trip = await operator.drive(await operator.book(patient), crew, 'picked_up');
  await operator.visit(crew, [home, ...[300, 600, 700, 800].map((metres) => northOf(home, metres))]);
  const [deviation] = await operator.alertsOf(crew, 'route_deviation');
  await write(operator.dispatcher, 'POST', `/alerts/${deviation.id}/ack`, {
    note: "Fetching Zubeida's papers",
  });
  await write(crew.driver, 'POST', `/bookings/${trip.id}/notes`, { note: 'Zubeida is stable' });
  await write(crew.driver, 'POST', `/bookings/${trip.id}/transition`, { to: 'dropped' });
  await write(crew.driver, 'PUT', `/bookings/${trip.id}/signature`, { path: 'M111 22L333 44' });
  await write(crew.driver, 'POST', '/payments', {
    bookingId: trip.id,
    amount: 40_000,
    method: 'upi',
    reference: 'Zubeida@bank',
  });
  await write(crew.driver, 'POST', '/payments', { bookingId: trip.id, amount: 60_000, method: 'billed' });
  await write(operator.admin, 'POST', '/invoices', { period: '2027-01' });
  await operator.admin.api(organisationApi.update, { body: { retentionYears: 1 } });
  const traces = ['Zubeida', '9876501234', 'M111 22', home.lat.toFixed(6).slice(0, -1), trip.routePolyline];
  expect(await tablesWith(world.context.db, traces)).toEqual(
    expect.arrayContaining(['alerts', 'audit_notes', 'bookings', 'payments', 'signatures']),
  );

  world.clock.set('2028-01-06T04:29:00Z');
  const admin = await world.signIn(operator.admin.user.phone);
  expect(await admin.api(privacyApi.anonymise)).toEqual({ anonymised: 0 });
  world.clock.advance(10 * MINUTE);
  expect(await admin.api(privacyApi.preview)).toMatchObject({ completed: 1, cancelled: 1 });
  expect([await admin.api(privacyApi.anonymise), await admin.api(privacyApi.anonymise)]).toEqual([
    { anonymised: 2 },
    { anonymised: 0 },
  ]);

  expect(await tablesWith(world.context.db, traces)).toEqual([]);
  const query = { from: '2027-01-01', to: '2027-01-31' };
  expect((await admin.api(reportsApi.revenue, { query })).items).toMatchObject([
    { revenue: 100_000, billed: 60_000 },
  ]);
  expect((await admin.send('GET', '/demand?from=2027-01-01&to=2027-01-31')).body.total).toBe(2);
  expect((await admin.send('POST', `/bookings/${trip.id}/notes`, { note: 'Zubeida called' })).status).toBe(
    409,
  );
});

it('erases a user who asked, and keeps their trips under "Deleted user"', async () => {
  const { admin, addCrew, book, drive } = await createOperator(world);
  const crew = await addCrew();
  const { user } = crew.driver;
  await admin.send('PATCH', `/users/${user.id}`, { name: 'Bhanwar Lal' });
  await crew.driver.send('PATCH', '/me', { pushToken: 'push-bhanwar' });
  await crew.driver.send('POST', '/me/deletion-request');
  const trip = await drive(await book(), crew, 'picked_up');
  expect((await admin.api(privacyApi.requests)).items).toMatchObject([{ id: user.id }]);
  await expect(admin.api(privacyApi.eraseUser, { params: user })).rejects.toThrow('active trip');

  await crew.driver.send('POST', `/bookings/${trip.id}/transition`, { to: 'dropped' });
  await admin.api(privacyApi.eraseUser, { params: user });
  expect((await crew.driver.send('GET', '/me')).status).toBe(401);
  expect(await tablesWith(world.context.db, ['Bhanwar', 'push-bhanwar', user.phone])).toEqual([]);
  expect((await admin.api(bookingsApi.audit, { params: trip })).items.at(-1)).toMatchObject({
    action: 'dropped',
    actorName: 'Deleted user',
  });
  expect((await admin.api(privacyApi.requests)).items).toEqual([]);
});

it.each([
  sql`update audit_entries set action = 'x'`,
  sql`delete from audit_entries`,
  sql`truncate audit_entries cascade`,
])('has the database itself refuse change %# to the audit trail', async (statement) => {
  await expect(world.context.db.execute(statement)).rejects.toMatchObject({
    cause: { message: 'The audit trail is append-only' },
  });
});
