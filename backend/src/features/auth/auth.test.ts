import { DAY, MINUTE } from '@ambufleet/core/time';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { sessions, signInCodes } from '../../db/schema/users';
import { connect } from '../../testing/client';
import { createOperator } from '../../testing/operator';
import { startWorld } from '../../testing/world';
import { nameOwners } from './owners';

let world, operator;
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-06T04:30:00Z' });
  operator = await createOperator(world);
});
afterAll(() => world.close());

const ask = (phone) => world.anonymous.send('POST', '/auth/otp', { phone });
const verify = (phone, code) => world.anonymous.send('POST', '/auth/verify', { phone, code });
const lastCode = () => /\d{6}/.exec(world.outbox.at(-1).text)[0];
const newPhone = async () => (await operator.addUser('driver')).user.phone;

describe('signing in', () => {
  it('takes a named owner through setup on one token, and seals them from other organisations', async () => {
    await nameOwners(world.context.db, ['091234 56789'], world.clock.now() + DAY);
    expect((await ask('9123456789')).body).toEqual({ sentBy: 'sms' });
    const { body } = await verify('+91 91234-56789', lastCode());
    expect(body.user).toMatchObject({ role: 'admin', orgId: null, phone: '+919123456789' });

    const owner = connect(world.url, body.token);
    expect((await owner.send('GET', '/dashboard')).body.code).toBe('setup_needed');
    expect((await owner.send('POST', '/organisation', { name: 'Second', city: 'Pune' })).status).toBe(201);
    expect((await owner.send('POST', '/organisation', { name: 'Third', city: 'Pune' })).status).toBe(409);
    expect((await owner.send('GET', '/rate-cards')).body.items).toEqual([]);
    expect((await owner.send('GET', '/me')).body.managesMap).toBe(false);
    expect((await operator.admin.send('GET', '/me')).body.managesMap).toBe(true);
  });

  it('tells an unknown number to ask for an invitation, and sends nothing', async () => {
    const sent = world.outbox.length;
    expect(await ask('9999999999')).toMatchObject({
      status: 403,
      body: { message: 'Ask your admin to invite you' },
    });
    expect(world.outbox).toHaveLength(sent);
  });

  it('takes a code once, for five minutes and five tries, and stores neither code nor token', async () => {
    const phone = await newPhone();
    await ask(phone);
    expect(JSON.stringify(await world.context.db.select().from(signInCodes))).not.toContain(
      `"${lastCode()}"`,
    );
    world.clock.advance(5 * MINUTE);
    const { body } = await verify(phone, lastCode());
    expect(JSON.stringify(await world.context.db.select().from(sessions))).not.toContain(body.token);
    expect((await verify(phone, lastCode())).body.code).toBe('code_expired');

    await ask(phone);
    world.clock.advance(5 * MINUTE + 1);
    expect((await verify(phone, lastCode())).body.code).toBe('code_expired');

    await ask(phone);
    const wrong = lastCode() === '000000' ? '111111' : '000000';
    const tries = await Promise.all(Array.from({ length: 9 }, () => verify(phone, wrong)));
    expect(tries.filter((answer) => answer.body.code === 'wrong_code')).toHaveLength(5);
    expect((await verify(phone, lastCode())).status).toBe(422);
  });

  it('sends one phone five codes in fifteen minutes', async () => {
    const phone = await newPhone();
    const answers = await Promise.all(Array.from({ length: 7 }, () => ask(phone)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429, 429]);
    world.clock.advance(15 * MINUTE);
    expect((await ask(phone)).status).toBe(200);
  });

  it("keeps an admin's code good when the app asks for an SMS, and audits it", async () => {
    const { user } = await operator.addUser('driver');
    const { body } = await operator.admin.send('POST', `/users/${user.id}/sign-in-code`);
    expect((await ask(user.phone)).body).toEqual({ sentBy: 'admin' });
    expect((await verify(user.phone, body.code)).status).toBe(200);
    const { body: trail } = await operator.admin.send('GET', '/audit?action=sign_in_code_issued');
    expect(trail.items).toMatchObject([{ subject: user.name }]);
  });
});

describe('a session', () => {
  const isOpen = async (member) => (await member.send('GET', '/me')).status === 200;

  it('ends at sign-out, and for good on deactivation', async () => {
    const [leaving, deactivated] = [
      await operator.addUser('dispatcher'),
      await operator.addUser('dispatcher'),
    ];
    await leaving.send('POST', '/auth/sign-out');
    for (const active of [false, true])
      await operator.admin.send('PATCH', `/users/${deactivated.user.id}`, { active });
    expect([await isOpen(leaving), await isOpen(deactivated)]).toEqual([false, false]);
  });

  it('slides for thirty days', async () => {
    const idle = await operator.addUser('dispatcher');
    world.clock.advance(29 * DAY);
    expect(await isOpen(operator.admin)).toBe(true);
    world.clock.advance(2 * DAY);
    expect([await isOpen(operator.admin), await isOpen(idle)]).toEqual([true, false]);
  });
});

it('never lets the last admin go, even when two remove each other at once', async () => {
  const { admin, addUser } = await createOperator(world);
  const self = `/users/${admin.user.id}`;
  for (const [method, path, body] of [
    ['DELETE', self],
    ['PATCH', self, { active: false }],
    ['PATCH', self, { role: 'driver' }],
    ['POST', `${self}/erase`],
  ]) {
    expect((await admin.send(method, path, body)).body.code).toBe('last_admin');
  }
  const other = await addUser('admin');
  const answers = await Promise.all([
    admin.send('DELETE', `/users/${other.user.id}`),
    other.send('DELETE', self),
  ]);
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
});
