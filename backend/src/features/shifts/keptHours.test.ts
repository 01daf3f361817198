import { formatIst } from '@ambufleet/core/time';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createOperator, STANDARD_RATES } from '../../testing/operator';
import { startWorld } from '../../testing/world';

const jan = (time) => `2027-01-${time}+05:30`;

let world, operator, admin, crew, driverPath, shiftPath;
beforeAll(async () => {
  world = await startWorld({ frozenAt: jan('06T10:00') });
});
afterAll(() => world.close());

// One long shift, of which 50 hours are worked.
beforeEach(async () => {
  world.clock.set(jan('06T10:00'));
  operator = await createOperator(world);
  ({ admin } = operator);
  crew = await operator.addCrew();
  driverPath = `/users/${crew.driver.user.id}`;
  shiftPath = `/shifts/${crew.shift.id}`;
  await admin.send('PATCH', shiftPath, { start: jan('04T08:00'), end: jan('10T08:00') });
});

const get = async (path) => (await admin.send('GET', path)).body;
const hours = ({ start, end }) => [start, end].map((time) => formatIst(time, 'D HH')).join('–');
const roster = async ({ user } = crew.driver) =>
  (await get(`/shifts?driverId=${user.id}`)).items.map(
    (shift) => hours(shift) + (shift.suspended ? ' gap' : ''),
  );
const shiftHours = async () =>
  (await get('/reports/utilization?from=2027-01-01&to=2027-01-31')).items.find(
    ({ key }) => key === crew.vehicle.id,
  ).shiftHours;
const state = async () => (await get(`/vehicles/${crew.vehicle.id}`)).state;
const addShift = ({ user }, start, end) =>
  admin.send('POST', '/shifts', {
    driverId: user.id,
    vehicleId: crew.vehicle.id,
    start: jan(start),
    end: jan(end),
  });

it.each([
  [{ active: false }, { active: true }],
  [{ role: 'dispatcher' }, { role: 'driver' }],
])('keeps shifts uncounted after %j, and gives back what no relief took', async (away, back) => {
  await addShift(crew.driver, '11T08:00', '11T20:00');
  expect(await get(`${driverPath}/dependants`)).toEqual({ shifts: 2 });
  await admin.send('PATCH', driverPath, away);
  expect(await roster()).toEqual(['4 08–6 10', '6 10–10 08 gap', '11 08–11 20 gap']);
  expect(await state()).toBe('offline');

  const relief = await operator.addUser('driver');
  expect((await addShift(relief, '08T00:00', '09T00:00')).status).toBe(201);
  world.clock.set(jan('07T10:00'));
  expect(await shiftHours()).toBe(50);

  await admin.send('PATCH', driverPath, back);
  expect(await roster()).toEqual(['4 08–6 10', '7 10–8 00', '9 00–10 08', '11 08–11 20']);
  expect(await roster(relief)).toEqual(['8 00–9 00']);
  expect([await state(), await shiftHours()]).toEqual(['available', 50]);
});

it('deletes one day of a long shift, then the rest, and worked hours only when told that they were not', async () => {
  const remove = (query) => admin.send('DELETE', shiftPath + query);
  expect((await remove('?from=2027-01-08&to=2027-01-08')).body).toEqual({ id: crew.shift.id });
  expect(await roster()).toEqual(['4 08–8 00', '9 00–10 08']);
  expect((await remove('?from=2027-01-08&to=2027-01-08')).status).toBe(409);

  shiftPath = `/shifts/${(await get('/shifts')).items[0].id}`;
  await remove('');
  expect(await roster()).toEqual(['4 08–6 10', '9 00–10 08']);
  expect((await remove('')).body.code).toBe('already_worked');
  expect(await shiftHours()).toBe(50);

  await remove('?from=2027-01-05&to=2027-01-05&neverWorked=true');
  expect(await shiftHours()).toBe(26);
  expect((await get('/audit?action=shift_deleted')).items[0]).toMatchObject({
    subject: crew.vehicle.regNumber,
    from: 'Tue 5 Jan 00:00 to Wed 6 Jan 00:00',
    changes: [{ field: 'driverId', from: crew.driver.user.name }],
  });
});

it('leaves worked hours with whoever worked them when a running shift is handed over or put off', async () => {
  const relief = await operator.addUser('driver');
  await admin.send('PATCH', shiftPath, { driverId: relief.user.id });
  expect([await roster(), await roster(relief)]).toEqual([['4 08–6 10'], ['6 10–10 08']]);
  world.clock.set(jan('06T12:00'));
  await admin.send('PATCH', shiftPath, { start: jan('09T08:00') });
  expect(await roster(relief)).toEqual(['6 10–6 12', '9 08–10 08']);
});

it.each(['users', 'vehicles'])(
  'counts the shifts that go with deleted %s, and spares the past',
  async (kind) => {
    const path = kind === 'users' ? driverPath : `/vehicles/${crew.vehicle.id}`;
    await addShift(crew.driver, '02T08:00', '02T20:00');
    await addShift(crew.driver, '11T08:00', '11T20:00');
    expect(await get(`${path}/dependants`)).toEqual({ shifts: 2 });
    await admin.send('DELETE', path);
    expect(await roster()).toEqual(['2 08–2 20', '4 08–6 10']);
  },
);

it("counts what goes with a hospital or a staff member, and keeps the member's worked duties", async () => {
  const { hospital, coordinator } = await operator.addHospital();
  await admin.send('POST', '/rate-cards', { ...STANDARD_RATES, vehicleType: 'BLS', hospitalId: hospital.id });
  const { id: staffId } = (await coordinator.send('POST', '/staff', { name: 'Night nurse' })).body;
  for (const day of ['05', '06', '07'])
    await coordinator.send('POST', '/staff-duties', {
      staffId,
      start: jan(`${day}T08:00`),
      end: jan(`${day}T16:00`),
    });
  expect(await get(`/hospitals/${hospital.id}/dependants`)).toEqual({ rateCards: 1, staff: 1 });
  expect(await get(`/staff/${staffId}/dependants`)).toEqual({ duties: 2 });

  await coordinator.send('DELETE', `/staff/${staffId}`);
  const { items } = (await coordinator.send('GET', '/staff-duties')).body;
  expect(items.map((duty) => `${duty.staffName} ${hours(duty)}`)).toEqual([
    'Night nurse 5 08–5 16',
    'Night nurse 6 08–6 10',
  ]);
});
