import { authApi } from '@ambufleet/core/api/auth';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { tripsApi } from '@ambufleet/core/api/trips';
import { nextStep } from '@ambufleet/core/nextStep';
import { HOUR, MINUTE } from '@ambufleet/core/time';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { seededRandom } from '../backend/src/random';
import { createOperator, JAIPUR_STOPS } from '../backend/src/testing/operator';
import { startWorld } from '../backend/src/testing/world';
import { selectSetbacks, selectTrips, selectUnsent } from '../mobile/src/data/offline/slices';
import { createLocalGateway } from '../mobile/src/data/push/localGateway';
import { FaultyPhone } from './faultyPhone';

const SEEDS = Array.from(
  { length: Number(process.env.AMBUFLEET_QUEUE_SEEDS ?? 20) },
  (_, index) => index + 1,
);
const AUDITED_AS = { accept: 'accepted', arrive: 'arrived', depart: 'left', drop: 'dropped', sign: 'signed' };
const [PICKUP, DROP] = JAIPUR_STOPS;

let world;
const faultsSeen = new Set();
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-06T04:30:00Z' });
});
afterAll(() => world.close());

const total = (payments) => payments.reduce((sum, { amount }) => sum + amount, 0);

/** One trip, in which the driver presses whatever the screen offers while things go wrong around them. */
async function driveThroughFaults(seed) {
  const random = seededRandom(seed * 7919);
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  const operator = await createOperator(world);
  const [crew, relief] = [await operator.addCrew(), await operator.addCrew()];
  const boarding = pick([0, 1, 2]);
  const stops = [...[0, 1, 2].map((index) => ({ ...PICKUP, boards: index === boarding })), DROP];
  const booking = await operator.book({ stops, manualKm: pick([3.3, 25, 41.7]) });
  const params = { id: booking.id };
  const read = () => operator.dispatcher.api(bookingsApi.read, { params });
  await operator.drive(booking, crew, 'dispatched');

  const skew = seed % 4 === 0 ? pick([-26 * HOUR, -4 * MINUTE, 9 * HOUR]) : 0;
  const reassignAt = { 0: 'picked_up', 3: pick(['dispatched', 'picked_up']) }[seed % 6];
  const phone = new FaultyPhone(random, () => world.clock.now() + skew);
  const signInAgain = async () => phone.signIn(await world.signIn(crew.driver.user.phone));
  const recorded = [];
  let reassigned = false;
  let fareShown;

  async function record(trip, step) {
    const saving = phone.syncEngine.record(trip, step);
    recorded.push(selectUnsent(phone.state).at(-1));
    // A driver who is told that the phone cannot save keeps the app open until it can.
    const insist = () => phone.device.save().catch(insist);
    await saving.catch(insist);
  }

  async function pressNext(trip) {
    const { kind, stop } = nextStep(trip);
    if (kind === 'code') return phone.attempt(phone.syncEngine.verifyCode(trip, booking.code));
    if (kind !== 'pay') return record(trip, { kind, seq: stop.seq });
    fareShown ??= trip.fareFinal;
    if (!recorded.some(({ step }) => step.kind === 'sign'))
      return record(trip, { kind: 'sign', path: 'M1 1L9 9' });
    const amount = Math.min(trip.balance, pick([40_050, 70_000, Infinity]));
    return record(trip, { kind, amount, method: pick(['cash', 'upi', 'card']), reference: null });
  }

  const mishaps = {
    restart: () => phone.launch(),
    'session ended': () => phone.member.api(authApi.signOut).catch(() => {}),
    async 'another driver'() {
      phone.signIn(relief.driver);
      expect(selectUnsent(phone.state)).toEqual([]);
      await phone.attempt(phone.syncEngine.sync());
      await signInAgain();
    },
  };

  await phone.launch();
  phone.signIn(crew.driver);
  phone.faultRate = 0.1;
  for (let turn = 0; ; turn++) {
    expect(turn, 'turns without finishing').toBeLessThan(400);
    if (!phone.member) await signInAgain();
    const [trip] = selectTrips(phone.state);
    if (trip && trip.status !== 'completed') await pressNext(trip);
    world.clock.advance(random() * 5 * MINUTE);

    const onServer = await read();
    if (!reassigned && recorded.length > 0 && onServer.status === reassignAt) {
      await operator.dispatcher.api(tripsApi.changeCrew, {
        params,
        body: { vehicleId: relief.vehicle.id, reason: 'Breakdown' },
      });
      phone.offline = reassigned = true;
    }
    // These drivers hear nothing of it until they have been paid.
    if (reassigned && seed % 6 === 0 && trip && trip.status !== 'completed') continue;
    if (phone.member && random() < 0.2) {
      const mishap = pick(Object.keys(mishaps));
      faultsSeen.add(mishap);
      await mishaps[mishap]();
    }
    if (random() < (reassigned ? 0.1 : 0.35)) phone.offline = !phone.offline;
    await phone.attempt(phone.syncEngine.sync());
    const over = reassigned ? selectTrips(phone.state).length === 0 : onServer.status === 'completed';
    if (over && phone.state.outbox.waiting.length === 0 && phone.member) break;
  }

  for (const fault of phone.faultsSeen) faultsSeen.add(fault);
  return { operator, crew, phone, params, recorded, reassigned, skew, fareShown, booking: await read() };
}

test.each(SEEDS)('seed %i: each action is applied once, in order, or visibly refused', async (seed) => {
  const { operator, crew, phone, params, recorded, reassigned, skew, fareShown, booking } =
    await driveThroughFaults(seed);
  const driverId = crew.driver.user.id;
  const setbacks = selectSetbacks(phone.state);
  const refusedKeys = setbacks.filter(({ outcome }) => outcome === 'refused').map(({ action }) => action.key);

  expect(phone.sendings.filter(({ userId, saved }) => userId !== driverId || !saved)).toEqual([]);
  expect([...new Set(phone.sendings.map(({ key }) => key))]).toEqual(recorded.map(({ key }) => key));

  const audit = await operator.dispatcher.api(bookingsApi.audit, { params });
  const audited = audit.items
    .map(({ action }) => action)
    .filter((action) => Object.values(AUDITED_AS).includes(action));
  const applied = recorded.filter(({ key, step }) => step.kind !== 'pay' && !refusedKeys.includes(key));
  expect(audited).toEqual(applied.map(({ step }) => AUDITED_AS[step.kind]));

  const { items: payments } = await operator.dispatcher.api(paymentsApi.list);
  const inReview = setbacks.filter(({ outcome }) => outcome === 'review').map(({ action }) => action.step);
  expect(total(payments)).toBe(total(recorded.map(({ step }) => step).filter(({ kind }) => kind === 'pay')));
  expect(total(payments.filter(({ state }) => state === 'applied'))).toBe(booking.paid);
  expect(total(payments.filter(({ state }) => state === 'review'))).toBe(total(inReview));

  if (reassigned) faultsSeen.add(inReview.length > 0 ? 'reassigned with money' : 'reassigned');
  else expect(booking).toMatchObject({ status: 'completed', balance: 0 });
  if (!reassigned && !skew) expect([booking.fareFinal, setbacks]).toEqual([fareShown, []]);
});

test('those seeds met every kind of fault', () => {
  const kinds = [
    'lost reply',
    'repeat',
    'restart mid-send',
    'slow storage',
    'failed write',
    'portal',
    'proxy',
    '401',
  ];
  expect([...faultsSeen]).toEqual(
    expect.arrayContaining([...kinds, 'restart', 'another driver', 'reassigned with money']),
  );
});

async function phoneWithMoneyToCollect() {
  const operator = await createOperator(world);
  const crew = await operator.addCrew();
  await operator.drive(await operator.book(), crew, 'dropped');
  const phone = new FaultyPhone(seededRandom(1), world.clock.now);
  phone.member = crew.driver;
  await phone.launch();
  await phone.syncEngine.sync();
  const trip = () => selectTrips(phone.state)[0];
  return {
    phone,
    trip,
    payPart: () =>
      phone.syncEngine.record(trip(), { kind: 'pay', amount: 50_000, method: 'cash', reference: null }),
    paidOnServer: async () => total((await operator.dispatcher.api(paymentsApi.list)).items),
  };
}

test('a payment that the phone cannot save is flagged, and goes only once it is saved', async () => {
  const { phone, payPart, paidOnServer } = await phoneWithMoneyToCollect();
  phone.constantFault = 'failed write';
  await expect(payPart()).rejects.toThrow('full');
  await phone.syncEngine.sync();
  expect([phone.state.savingFails, await paidOnServer()]).toEqual([true, 0]);

  phone.constantFault = null;
  await phone.syncEngine.sync();
  expect([phone.state.savingFails, await paidOnServer()]).toEqual([false, 50_000]);
});

test('a payment whose answer is lost is counted once on screen, before and after it is settled', async () => {
  const { phone, trip, payPart, paidOnServer } = await phoneWithMoneyToCollect();
  await payPart();
  for (const fault of ['lost reply', 'lost reply', null]) {
    phone.constantFault = fault;
    await phone.syncEngine.sync();
    expect([trip().balance, await paidOnServer()]).toEqual([80_000, 50_000]);
  }
});

test('no push message is missed or repeated across restarts', async () => {
  const operator = await createOperator(world);
  const crew = await operator.addCrew();
  const booking = await operator.book();
  const move = (to) =>
    operator.dispatcher.api(tripsApi.transition, {
      params: { id: booking.id },
      body: { to, vehicleId: crew.vehicle.id },
    });
  const phone = new FaultyPhone(seededRandom(1), world.clock.now);
  phone.member = crew.driver;
  const heard = [];

  async function openAppUntilItHears(count) {
    await phone.launch();
    const gateway = createLocalGateway({
      api: phone.api,
      device: phone.device,
      deviceName: 'Test',
      intervalMs: 5,
    });
    gateway.onMessage(({ kind }) => heard.push(kind));
    const stop = gateway.register(crew.driver.user.id);
    await vi.waitUntil(() => heard.length >= count, 30_000);
    await phone.device.save();
    stop();
  }

  await move('dispatched');
  await openAppUntilItHears(1);
  await move('pending');
  await move('dispatched');
  await openAppUntilItHears(3);
  await move('cancelled');
  await openAppUntilItHears(4);
  expect(heard).toEqual(['assigned', 'unassigned', 'assigned', 'cancelled']);
});
