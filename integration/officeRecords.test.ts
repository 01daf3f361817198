import { auditApi } from '@ambufleet/core/api/audit';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { hospitalsApi } from '@ambufleet/core/api/hospitals';
import { usersApi } from '@ambufleet/core/api/users';
import { inputLabel } from '@ambufleet/core/plainWords';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { hospitals } from '../backend/src/db/schema/hospitals';
import { nameOwnersOnce } from '../backend/src/features/auth/owners';
import { createOperator, JAIPUR_STOPS } from '../backend/src/testing/operator';
import { startWorld } from '../backend/src/testing/world';

let world, operator, api;
beforeAll(async () => {
  world = await startWorld();
  operator = await createOperator(world);
  ({ api } = operator.admin);
});
afterAll(() => world.close());

it('finds part of a phone however it is typed, after the booking of that number', async () => {
  for (const patientPhone of ['9829012345', '0141 2345678', '9414000100'])
    await operator.book({ patientPhone });
  for (const [q, serials] of [
    ['2345', [2, 1]],
    ['98290 12', [1]],
    ['098290-12', [1]],
    ['+91 98290', [1]],
    ['0091 982', [1]],
    ['(0141) 234', [2]],
    ['1982', []],
    ['0001', [1, 3]],
    ['B-0001', [1]],
  ]) {
    const found = [];
    let cursor;
    do {
      const page = await api(bookingsApi.list, { query: { q, limit: 1, cursor } });
      found.push(...page.items.map(({ number }) => Number(number.slice(2))));
      cursor = page.nextCursor;
    } while (cursor);
    expect([q, found]).toEqual([q, serials]);
  }
  await api(usersApi.create, { body: { name: 'Mohan', phone: '9829054321', role: 'driver' } });
  expect((await api(usersApi.list, { query: { q: '098290-54' } })).items).toMatchObject([{ name: 'Mohan' }]);
});

it('refuses a second hospital of one name, and still edits those stored before that rule', async () => {
  const add = (name) => api(hospitalsApi.create, { body: { name, creditDays: 0, billingPhone: '108' } });
  const edit = (params, body) => api(hospitalsApi.update, { params, body });
  const [first, other] = [await add('St. Mary’s'), await add('Lake')];
  await expect(add('st marys')).rejects.toThrow('Name is that of another hospital');
  await expect(edit(other, { name: first.name })).rejects.toThrow('another hospital');
  await world.context.db.insert(hospitals).values({ orgId: operator.orgId, name: first.name, creditDays: 0 });
  expect(await edit(first, { name: first.name, creditDays: 9 })).toMatchObject({
    creditDays: 9,
    billingPhone: '108',
  });
  await api(hospitalsApi.remove, { params: other });
  expect((await add('Lake')).name).toBe('Lake');
});

it('changes a toll-free number that an earlier release stored with +91', async () => {
  const expected = { billingPhone: '+911800112233' };
  const row = { ...expected, orgId: operator.orgId, name: 'Old', creditDays: 0 };
  const [params] = await world.context.db.insert(hospitals).values(row).returning();
  const edit = (billingPhone) => api(hospitalsApi.update, { params, body: { billingPhone, expected } });
  expect((await edit('108')).billingPhone).toBe('108');
  await expect(edit('102')).rejects.toThrow('Billing phone is now 108');
});

it('words a refusal without any field of the API', async () => {
  const { hospital } = await operator.addHospital();
  await api(hospitalsApi.update, { params: hospital, body: { active: false } });
  await expect(operator.book({ hospitalId: hospital.id })).rejects.toThrow(
    /^Hospital has been switched off\.$/,
  );
  const stops = [JAIPUR_STOPS[0], { ...JAIPUR_STOPS[1], lat: 91 }];
  await expect(operator.book({ stops })).rejects.toThrow('Latitude (stop 2) must be');
  const document = JSON.stringify((await world.anonymous.send('GET', '/openapi.json')).body);
  const fields = [...new Set(document.match(/(?<=")[a-z]\w+(?=":)/g))];
  expect(fields).toContain('patientPhone');
  expect(fields.map(inputLabel).filter((label) => /^[a-z]|[a-z][A-Z]/.test(label))).toEqual([]);
});

it('warns of an owner whom an organisation has invited, and keeps a deleted user in the audit filter', async () => {
  const { db, secret } = world.context;
  const { user } = await operator.addUser('dispatcher');
  const name = () => nameOwnersOnce(db, secret, [user.phone, operator.admin.user.phone], world.clock.now());
  expect(await name()).toEqual([expect.stringContaining('"Test Ambulance" has invited')]);
  await api(usersApi.remove, { params: user });
  expect((await api(auditApi.people)).items.at(-1)).toMatchObject({
    id: user.id,
    deletedAt: expect.any(String),
  });
  expect(await name()).toEqual([]);
  expect((await world.anonymous.send('POST', '/auth/otp', { phone: user.phone })).status).toBe(200);
});
