import { shiftsApi } from '@ambufleet/core/api/shifts';
import { formatIst } from '@ambufleet/core/time';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createOperator } from '../../testing/operator';
import { startWorld } from '../../testing/world';

let world;
beforeAll(async () => (world = await startWorld({ frozenAt: '2027-01-06T10:00:00+05:30' })));
afterAll(() => world.close());

async function rostered(hours) {
  const { admin, dispatcher, addUser } = await createOperator(world);
  const [asha, babu] = [await addUser('driver', { name: 'A' }), await addUser('driver', { name: 'B' })];
  const vehicle = (await admin.send('POST', '/vehicles', { regNumber: 'RJ14AA0001', type: 'BLS' })).body;
  const pattern = {
    driverId: asha.user.id,
    vehicleId: vehicle.id,
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    ...hours,
  };
  const add = (change?) => dispatcher.api(shiftsApi.addPattern, { body: { ...pattern, ...change } });
  const list = async () => (await dispatcher.api(shiftsApi.list)).items;
  const roster = async () =>
    (await list()).map(
      ({ driverName, start, end }) => `${driverName} ${formatIst(start, 'D HH')}-${formatIst(end, 'D HH')}`,
    );
  await add();
  return { dispatcher, other: babu.user.id, add, list, roster };
}

it('adds night shifts on the chosen weekdays once, grows, and names a clash', async () => {
  const nights = {
    startTime: '20:00',
    endTime: '08:00',
    weekdays: [1, 4],
    firstDay: '2027-01-07',
    lastDay: '2027-01-11',
  };
  const { add, roster, other, dispatcher } = await rostered(nights);
  expect(await add()).toMatchObject({ shifts: 2 });
  expect(await add({ lastDay: '2027-01-14' })).toMatchObject({ shifts: 3 });
  await expect(add({ driverId: other, weekdays: [0, 1] })).rejects.toThrow(
    "A's shift on RJ14AA0001, Mon 11 Jan",
  );
  await expect(add({ lastDay: '2028-01-14' })).rejects.toThrow('within a year');
  await expect(add({ weekdays: [2] })).rejects.toThrow('none of the chosen');
  expect(await roster()).toEqual(['A 7 20-8 08', 'A 11 20-12 08', 'A 14 20-15 08']);

  const copy = () => dispatcher.api(shiftsApi.copyWeek, { body: { weekStart: '2027-01-18' } });
  expect((await Promise.all([copy(), copy()])).map(({ copied, already }) => copied + already)).toEqual([
    2, 2,
  ]);
});

it('changes or deletes one day, or that day and the rest, and leaves worked hours alone', async () => {
  const endToEnd = { startTime: '08:00', endTime: '08:00', firstDay: '2027-01-05', lastDay: '2027-01-09' };
  const { dispatcher, other, list, roster } = await rostered(endToEnd);
  const [, today, seventh, eighth] = await list();
  const change = (params, body, following) =>
    dispatcher.api(shiftsApi.update, { params, body, query: { following } });
  await change(eighth, { driverId: other }, false);
  await change(seventh, { start: '2027-01-07T09:00', end: '2027-01-08T09:00' }, true);
  expect(await roster()).toEqual([
    'A 5 08-6 08',
    'A 6 08-7 08',
    'A 7 09-8 09',
    'B 8 09-9 09',
    'A 9 09-10 09',
  ]);
  await change(today, { driverId: other }, true);
  await dispatcher.api(shiftsApi.remove, { params: eighth, query: { following: true } });
  expect(await roster()).toEqual(['A 5 08-6 08', 'A 6 08-6 10', 'B 6 10-7 08', 'B 7 09-8 09']);
});

it('changes the rest from a shift that was handed over after midnight', async () => {
  const hours = { startTime: '23:00', endTime: '11:00', firstDay: '2027-01-05', lastDay: '2027-01-06' };
  const { dispatcher, other, list, roster } = await rostered(hours);
  const [params] = await list();
  await dispatcher.api(shiftsApi.update, { params, body: { driverId: other } });
  await dispatcher.api(shiftsApi.update, {
    params,
    body: { end: '2027-01-06T12:00' },
    query: { following: true },
  });
  expect(await roster()).toEqual(['A 5 23-6 10', 'B 6 10-6 12', 'A 6 23-7 12']);
});
