import { shiftsApi } from '@ambufleet/core/api/shifts';
import { staffApi, staffDutiesApi } from '@ambufleet/core/api/staff';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createOperator } from '../../testing/operator';
import { startWorld } from '../../testing/world';

let world, operator;
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-06T04:30:00Z' });
  operator = await createOperator(world);
});
afterAll(() => world.close());

const addShift = ({ driver }, { vehicle }, start, end) =>
  operator.dispatcher.send('POST', '/shifts', {
    driverId: driver.user.id,
    vehicleId: vehicle.id,
    start: `2027-${start}`,
    end: `2027-${end}`,
  });

it('lets shifts cross midnight and meet end to end, and names the clash of an overlap', async () => {
  const [one, two] = [await operator.addCrew(), await operator.addCrew()];
  expect((await addShift(one, one, '01-11T20:00', '01-12T08:00')).status).toBe(201);
  expect((await addShift(two, one, '01-12T08:00', '01-12T20:00')).status).toBe(201);
  const clash = `${one.driver.user.name}'s shift on ${one.vehicle.regNumber}, Mon 11 Jan 20:00 to Tue 12 Jan 08:00`;
  for (const [driver, vehicle] of [
    [one, two],
    [two, one],
  ]) {
    expect(await addShift(driver, vehicle, '01-12T06:00', '01-12T07:00')).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining(clash) },
    });
  }
  expect((await addShift(one, one, '01-13T08:00', '01-13T08:00')).body.field).toBe('end');
  const rivals = await Promise.all(
    Array.from({ length: 5 }, () => addShift(one, two, '01-14T08:00', '01-14T20:00')),
  );
  expect(rivals.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409]);
});

it('copies last week once, passing over what would overlap', async () => {
  const crew = await operator.addCrew();
  for (const day of ['02-01', '02-07', '02-08']) await addShift(crew, crew, `${day}T08:00`, `${day}T20:00`);
  const copy = () => operator.dispatcher.api(shiftsApi.copyWeek, { body: { weekStart: '2027-02-08' } });
  expect([await copy(), await copy()]).toEqual([
    { copied: 1, skipped: 1, already: 1 },
    { copied: 0, skipped: 2, already: 2 },
  ]);
  const { items } = await crew.driver.api(shiftsApi.list, {
    query: { from: '2027-02-14', to: '2027-02-14' },
  });
  expect(items).toMatchObject([{ start: '2027-02-14T02:30:00.000Z' }]);
});

it('takes a vehicle offline when its driver switches off, for that shift only', async () => {
  const crew = await operator.addCrew();
  await addShift(crew, crew, '01-07T10:00', '01-07T20:00');
  const state = async () => (await operator.admin.send('GET', `/vehicles/${crew.vehicle.id}`)).body.state;
  expect(await state()).toBe('available');
  await crew.driver.api(shiftsApi.setDuty, { body: { onDuty: false } });
  expect(await state()).toBe('offline');
  world.clock.set('2027-01-07T10:00+05:30');
  expect(await state()).toBe('available');
  world.clock.set('2027-01-07T20:00+05:30');
  expect(await state()).toBe('offline');
  expect((await crew.driver.send('PUT', '/me/duty', { onDuty: true })).body.code).toBe('no_shift');
});

it('compares plates without spaces or case, and frees a plate when its vehicle is deleted', async () => {
  const add = (regNumber) => operator.admin.send('POST', '/vehicles', { regNumber, type: 'ALS' });
  const { body } = await add('ka 01 ab 1234');
  expect(await add('KA01-AB1234')).toMatchObject({ status: 409, body: { field: 'regNumber' } });
  await operator.admin.send('DELETE', `/vehicles/${body.id}`);
  expect((await add('KA01AB1234')).status).toBe(201);
});

it("keeps a hospital's duties from overlapping", async () => {
  const { coordinator } = await operator.addHospital();
  const { id: staffId } = await coordinator.api(staffApi.create, { body: { name: 'Night nurse' } });
  const body = { staffId, start: '2027-01-11T22:00', end: '2027-01-12T06:00' };
  const duty = await coordinator.api(staffDutiesApi.create, { body });
  await expect(coordinator.api(staffDutiesApi.create, { body })).rejects.toThrow(
    "Night nurse's duty, Mon 11 Jan 22:00",
  );
  expect(
    (await coordinator.api(staffDutiesApi.update, { params: duty, body: { end: '2027-01-12T07:00' } })).end,
  ).toBe('2027-01-12T01:30:00.000Z');
});
