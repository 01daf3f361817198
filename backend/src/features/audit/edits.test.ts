import { afterAll, beforeAll, expect, it } from 'vitest';
import { auditEntries } from '../../db/schema/audit';
import { createOperator, nextPhone } from '../../testing/operator';
import { startWorld } from '../../testing/world';

let world, operator, admin, paths;
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-06T04:30:00Z' });
  operator = await createOperator(world);
  ({ admin } = operator);
  const { vehicle, shift } = await operator.addCrew();
  const { hospital } = await operator.addHospital();
  const add = async (path, body) => `${path}/${(await admin.send('POST', path, body)).body.id}`;
  const staff = await add('/staff', { name: 'Ward sister', hospitalId: hospital.id });
  paths = {
    user: `/users/${operator.dispatcher.user.id}`,
    vehicle: `/vehicles/${vehicle.id}`,
    tracker: `/vehicles/${vehicle.id}/ac-source`,
    hospital: `/hospitals/${hospital.id}`,
    'rate card': `/rate-cards/${(await admin.send('GET', '/rate-cards')).body.items[0].id}`,
    shift: `/shifts/${shift.id}`,
    staff,
    duty: await add('/staff-duties', { staffId: staff.slice(-36), start: day(7), end: day(8) }),
    place: await add('/saved-places', { name: 'Gate', lat: 26.9, lon: 75.8 }),
    settings: '/organisation',
  };
});
afterAll(() => world.close());

const day = (date) => `2027-01-${String(date).padStart(2, '0')}T00:00:00.000Z`;
const trail = async (query = '') => (await admin.send('GET', `/audit?${query}`)).body.items;

it.each([
  ['user', 'name', 'Asha', 'Asha Rao', 'Asha R'],
  ['vehicle', 'gpsDeviceId', null, 'b', 'c'],
  ['tracker', 'acSource', 'none', 'bit0', 'bit1'],
  ['hospital', 'creditDays', 10, 20, 40],
  ['rate card', 'baseFare', 90_000, 120_000, 110_000],
  ['shift', 'end', day(8), day(9), day(10)],
  ['staff', 'position', 'Nurse', 'Matron', null],
  ['duty', 'end', day(9), day(10), day(11)],
  ['place', 'directions', 'Left', 'Right', 'Ahead'],
  ['settings', 'retentionYears', 5, 8, 1],
])("refuses to overwrite an unseen change to a %s's %s", async (kind, field, seen, theirs, mine) => {
  const edit = (value, ...expected) =>
    admin.send(kind === 'tracker' ? 'PUT' : 'PATCH', paths[kind], {
      [field]: value,
      ...(expected.length > 0 && { expected: { [field]: expected[0] } }),
    });
  expect((await edit(seen)).status).toBe(200);
  expect((await edit(theirs, seen)).status).toBe(200);
  const entries = await trail();
  expect(entries[0].changes).toMatchObject([{ field }]);

  expect((await edit(theirs, seen)).status, 'a repeat').toBe(200);
  expect(await edit(mine, seen)).toMatchObject({
    status: 409,
    body: { code: 'edited_elsewhere', current: { [field]: theirs } },
  });
  expect(await trail()).toEqual(entries);
  expect((await edit(mine, theirs)).status).toBe(200);
});

it('lets one of several edits from the same reading win, and audits it from and to', async () => {
  const answers = await Promise.all(
    [2100, 2200, 2300].map((perKm) =>
      admin.send('PATCH', paths['rate card'], { perKm, expected: { perKm: 2000 } }),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  const { perKm } = answers.find(({ status }) => status === 200).body;
  expect(answers.find(({ status }) => status === 409).body.message).toContain(
    `Each further km is now ₹${perKm / 100}.`,
  );
  expect((await trail())[0].changes).toEqual([{ field: 'perKm', from: 2000, to: perKm }]);
});

it('keeps names and phones out of the lasting trail, so that erasing a user leaves none', async () => {
  const { user } = await operator.addUser('driver', { name: 'Imran Shaikh' });
  await admin.send('PATCH', paths.shift, { driverId: user.id });
  await admin.send('PATCH', `/users/${user.id}`, {
    name: 'Irfan Sheikh',
    phone: '9829012345',
    active: false,
  });
  const [renamed, rostered] = await trail();
  expect(renamed.changes).toEqual([
    { field: 'name' },
    { field: 'phone' },
    { field: 'active', from: true, to: false },
  ]);
  expect(renamed.note).toMatch(/^Name: Imran Shaikh → Irfan Sheikh\nPhone: .+ → .*98290 12345$/);
  expect(rostered.changes[0]).toMatchObject({ field: 'driverId', to: 'Irfan Sheikh' });

  await admin.send('POST', `/users/${user.id}/erase`);
  const left = JSON.stringify([await trail('limit=200'), await world.context.db.select().from(auditEntries)]);
  expect(left).not.toMatch(/Imran|Irfan|98290 ?12345/);
  expect(left).toContain('{"field":"active","from":true,"to":false}');
});

it("keeps a second dispatcher's note on an alert, and shows a coordinator none of the desk's words", async () => {
  const { hospital, coordinator } = await operator.addHospital();
  const crew = await operator.addCrew();
  const booking = await operator.drive(await operator.book({ hospitalId: hospital.id }), crew, 'dispatched');
  const path = `/bookings/${booking.id}`;
  const code = booking.code === '0000' ? '1111' : '0000';
  for (let tries = 0; tries < 5; tries++) await crew.driver.send('POST', `${path}/verify-code`, { code });
  const [alert] = (await admin.send('GET', `/alerts?bookingId=${booking.id}`)).body.items;
  const acknowledge = async (who, note) => (await who.send('POST', `/alerts/${alert.id}/ack`, { note })).body;

  await acknowledge(operator.dispatcher, 'Desk: rang the driver');
  expect((await acknowledge(operator.dispatcher, 'Desk: rang the driver')).laterNotes).toEqual([]);
  expect(await acknowledge(admin, 'Desk: rang the ward')).toMatchObject({
    ackBy: operator.dispatcher.user.id,
    ackNote: 'Desk: rang the driver',
    laterNotes: [{ byName: admin.user.name, at: '2027-01-06T04:30:00.000Z', note: 'Desk: rang the ward' }],
  });

  await admin.send('POST', `${path}/notes`, { note: 'Desk: this hospital pays late' });
  await admin.send('POST', `${path}/transition`, { to: 'pending', reason: 'Desk: a better fare came up' });
  await coordinator.send('POST', `${path}/transition`, { to: 'cancelled', reason: 'Bed not ready' });
  const notesFor = async (who) =>
    (await who.send('GET', `${path}/audit`)).body.items.flatMap(({ note }) => note ?? []);
  expect(await notesFor(coordinator)).toEqual(['Bed not ready']);
  expect((await notesFor(admin)).filter((note) => note.startsWith('Desk'))).toHaveLength(3);
});

it("lets no admin become, or remove, the owner or another admin's sign-in", async () => {
  const [second, third] = [await operator.addUser('admin'), await operator.addUser('admin')];
  const tries = (who, { user }) => [
    () => who.send('POST', `/users/${user.id}/sign-in-code`),
    () => who.send('PATCH', `/users/${user.id}`, { phone: nextPhone() }),
    () => who.send('PATCH', `/users/${user.id}`, { role: 'dispatcher' }),
  ];
  const owner = `/users/${admin.user.id}`;
  for (const attempt of [
    ...tries(second, admin),
    ...tries(second, third),
    () => second.send('PATCH', owner, { active: false }),
    () => second.send('DELETE', owner),
    () => second.send('POST', `${owner}/erase`),
  ]) {
    expect(await attempt()).toMatchObject({
      status: 403,
      body: { message: expect.stringMatching(/^Only the owner/) },
    });
  }
  expect((await second.send('GET', '/me')).body.managesMap).toBe(false);
  expect(
    (await second.send('PATCH', owner, { name: 'Meera', phone: admin.user.phone, role: 'admin' })).status,
  ).toBe(200);
  for (const attempt of tries(admin, third)) expect((await attempt()).status).toBe(200);

  await admin.send('PATCH', owner, { active: false });
  expect((await second.send('GET', '/me')).body.managesMap).toBe(true);
  expect((await second.send('PATCH', owner, { active: true, phone: nextPhone() })).status).toBe(403);
});
