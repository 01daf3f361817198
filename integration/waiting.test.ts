import { alertsApi } from '@ambufleet/core/api/alerts';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { tripsApi } from '@ambufleet/core/api/trips';
import { nextStep } from '@ambufleet/core/nextStep';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@ambufleet/core/time';
import { waitsToConfirm } from '@ambufleet/core/waiting';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { checkLateTracks } from '../backend/src/features/tracking/trips/lateTracks';
import { seededRandom } from '../backend/src/random';
import { JAIPUR_STOPS } from '../backend/src/testing/operator';
import { createTrackedOperator, northOf } from '../backend/src/testing/tracking';
import { startWorld } from '../backend/src/testing/world';
import {
  selectLackingCode,
  selectSetbacks,
  selectTrips,
  selectUnsent,
} from '../mobile/src/data/offline/slices';
import { FaultyPhone } from './faultyPhone';

const [PICKUP, DROP] = JAIPUR_STOPS;
const PICKUP_POINT = { lat: PICKUP.lat, lon: PICKUP.lon };
const FARE = 130_000;
const PER_MINUTE = 500;

let world, operator;
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-06T04:30:00Z' });
  operator = await createTrackedOperator(world);
});
afterEach(() => void vi.useRealTimers());
afterAll(() => world.close());

const wait = (minutes) => world.clock.advance(minutes * MINUTE);

/** A driver who has accepted a ₹1,300 trip, whose phone is in touch. */
async function setOut(fields?) {
  const crew = await operator.addCrew();
  const booking = await operator.book({ manualKm: 25, ...fields });
  await operator.drive(booking, crew, 'dispatched');
  const phone = new FaultyPhone(seededRandom(1), world.clock.now);
  phone.member = crew.driver;
  await phone.launch();
  const params = { id: booking.id };
  const shown = () => selectTrips(phone.state)[0];
  const sync = () => phone.attempt(phone.syncEngine.sync());
  const desk = (endpoint, body?, seq?) =>
    operator.dispatcher.api(endpoint, { params: { ...params, seq }, body });
  const trip = {
    ...{ crew, phone, shown, sync, desk, code: booking.code },
    read: () => desk(bookingsApi.read),
    deskEntersCode: () => desk(tripsApi.verifyCode, { code: booking.code, reason: 'No signal' }),
    enterCode: () => phone.syncEngine.verifyCode(shown(), booking.code),
    alerts: async () =>
      (await operator.dispatcher.api(alertsApi.list, { query: { bookingId: booking.id } })).items,
    payments: async () =>
      (await operator.dispatcher.api(paymentsApi.list, { query: { bookingId: booking.id } })).items,
    async press(kind, step = {}) {
      await phone.syncEngine.record(shown(), { kind, ...step });
      await sync();
    },
    async dropAndTakeCash() {
      await trip.press('drop');
      const amount = shown().balance;
      await trip.press('pay', { amount, method: 'cash', reference: null });
      return amount;
    },
    async reconnect() {
      phone.offline = false;
      await sync();
      return trip.read();
    },
    sleep(minutes) {
      wait(minutes);
      phone.sleep(minutes * MINUTE);
    },
  };
  await sync();
  await trip.press('accept');
  wait(10);
  return trip;
}

describe('over an hour', () => {
  async function waitAndDrop(minutes) {
    const trip = await setOut();
    await trip.press('arrive', { seq: 1 });
    wait(minutes);
    await trip.enterCode();
    await trip.dropAndTakeCash();
    return trip;
  }

  test('three days bill nothing, the trip completes, and the desk is asked', async () => {
    const trip = await waitAndDrop((3 * DAY) / MINUTE);
    expect(await trip.read()).toMatchObject({ status: 'completed', fareFinal: FARE });
    expect(await trip.alerts()).toMatchObject([{ kind: 'waiting_to_confirm', ackAt: null }]);
  });

  test('waiting that was paid for and is then struck out is owed back', async () => {
    const trip = await waitAndDrop(90);
    expect(await trip.desk(tripsApi.confirmWaiting, { minutes: 0 }, 1)).toMatchObject({
      balance: -60 * PER_MINUTE,
    });
  });

  test('what the desk confirms after Dropped is an adjustment, made once', async () => {
    const trip = await waitAndDrop(90);
    await expect(trip.desk(tripsApi.confirmWaiting, { minutes: 91 }, 1)).rejects.toThrow('the 90 recorded');
    const confirmed = await trip.desk(tripsApi.confirmWaiting, { minutes: 80 }, 1);
    expect(confirmed).toMatchObject({ waitingMinutes: 80, balance: 20 * PER_MINUTE });
    expect(confirmed.fareLines.map(({ kind }) => kind)).toEqual(['base', 'distance', 'waiting']);
    expect(waitsToConfirm(confirmed)).toEqual([]);
    await expect(trip.desk(tripsApi.confirmWaiting, { minutes: 90 }, 1)).rejects.toThrow('already');
  });

  test('what the desk confirms before Dropped is in the fare that an offline phone shows', async () => {
    const trip = await setOut();
    await trip.press('arrive', { seq: 1 });
    wait(90);
    await trip.enterCode();
    await trip.desk(tripsApi.confirmWaiting, { minutes: 15 }, 1);
    await trip.sync();
    trip.phone.offline = true;
    expect(await trip.dropAndTakeCash()).toBe(FARE + 15 * PER_MINUTE);
    expect(await trip.reconnect()).toMatchObject({ status: 'completed', waitingMinutes: 15 });
  });
});

test.each([
  ['driving in from 8 km', { 0: 8000, 10: 4000, 20: 0 }, 5],
  ['one far fix, then one at the door', { 0: 8000, 20: 0 }, 5],
  ['parked 600 m off', { 0: 600, 12: 600, 24: 600 }, 0],
  ['at the door', { 0: 80, 20: 120 }, 25],
  ['a tracker that fell silent on the way', { '-8': 8000 }, 25],
])('25 minutes after Arrived, %s', async (_name, metresAtMinute, billed) => {
  const trip = await setOut();
  const arrival = world.clock.now();
  await trip.press('arrive', { seq: 1 });
  wait(25);
  await trip.enterCode();
  // They come as a backlog, after the code.
  const fixes = Object.entries(metresAtMinute).map(([minute, metres]) =>
    operator.fixOf(trip.crew, northOf(PICKUP_POINT, metres), {
      at: toIso(arrival + Number(minute) * MINUTE),
    }),
  );
  await operator.send(...fixes);
  await trip.press('drop');
  expect((await trip.read()).waitingMinutes).toBe(billed);
});

describe('fixes that come after a wait of 25 minutes was paid for', () => {
  async function paidTrip() {
    const trip = await setOut();
    const arrival = world.clock.now();
    await trip.press('arrive', { seq: 1 });
    wait(25);
    await trip.enterCode();
    await trip.dropAndTakeCash();
    async function sendLate(metresAtMinute, source = 'tracker') {
      const fixes = Object.entries(metresAtMinute).map(([minute, metres]) =>
        operator.fixOf(trip.crew, northOf(PICKUP_POINT, metres), {
          at: toIso(arrival + Number(minute) * MINUTE),
        }),
      );
      await (source === 'phone'
        ? trip.crew.driver.send('POST', '/me/fixes', { fixes })
        : operator.send(...fixes));
      await checkLateTracks(world.context);
      return waitsToConfirm(await trip.read());
    }
    return { ...trip, sendLate };
  }

  test.each(['tracker', 'phone'])(
    'from a %s that was elsewhere ask the desk, which refunds it',
    async (source) => {
      const trip = await paidTrip();
      expect(await trip.sendLate({ 0: 8000, 10: 4000, 20: 0 }, source)).toMatchObject([
        { recorded: 5, billed: 25 },
      ]);
      expect(await trip.read()).toMatchObject({ fareFinal: FARE + 25 * PER_MINUTE, balance: 0 });
      expect(await trip.alerts()).toMatchObject([{ kind: 'waiting_to_confirm', clearedAt: null }]);
      expect(await trip.desk(tripsApi.confirmWaiting, { minutes: 5 }, 1)).toMatchObject({
        balance: -20 * PER_MINUTE,
      });
      expect(await trip.sendLate({ 22: 900, 24: 900 }, source)).toEqual([]);
    },
  );

  test('ask nothing over one minute', async () => {
    const trip = await paidTrip();
    expect(await trip.sendLate({ 0: 600, 1: 0 })).toEqual([]);
    expect(await trip.alerts()).toEqual([]);
  });

  test('end their alert when the rest of the backlog bears the wait out', async () => {
    const trip = await paidTrip();
    expect(await trip.sendLate({ '-1': 600 })).toMatchObject([{ recorded: 21 }]);
    expect(await trip.sendLate({ 0: 0 })).toEqual([]);
    expect(await trip.alerts()).toMatchObject([{ clearedAt: expect.any(String) }]);
  });
});

test('Arrived pressed 8 km off with no signal and no fixes bills only what follows the drive', async () => {
  const trip = await setOut();
  trip.phone.offline = true;
  await trip.press('arrive', { seq: 1, farKm: 8 });
  wait(30);
  await trip.deskEntersCode();
  await trip.press('depart', { seq: 1 });
  expect(await trip.dropAndTakeCash()).toBe(FARE + 6 * PER_MINUTE);
  expect(await trip.reconnect()).toMatchObject({ status: 'completed', waitingMinutes: 6, balance: 0 });
});

test("Arrived pressed 8 km off bills nothing while the phone's own fixes are far", async () => {
  const trip = await setOut();
  await trip.press('arrive', { seq: 1 });
  for (const metres of [8000, 6000, 4000, 2000, 0]) {
    const fixes = [{ at: toIso(world.clock.now()), ...northOf(PICKUP_POINT, metres) }];
    await trip.crew.driver.send('POST', '/me/fixes', { fixes });
    wait(5);
  }
  await trip.enterCode();
  await trip.press('drop');
  expect((await trip.read()).waitingMinutes).toBe(5);
});

test('an offline drop and its cash settle the trip, though the desk has diverted it since', async () => {
  const trip = await setOut();
  await trip.enterCode();
  trip.phone.offline = true;
  await trip.dropAndTakeCash();
  wait(5);
  const drop = { address: 'Another hospital', ...northOf(DROP, 3000) };
  await trip.desk(tripsApi.changeDrop, { drop, manualKm: 40, reason: 'No bed' });
  expect(await trip.reconnect()).toMatchObject({ status: 'completed', fareFinal: FARE, stops: [{}, DROP] });
});

describe("the phone's clock", () => {
  const setBy = (minutes) => (trip) => void (trip.phone.clockError += minutes * MINUTE);
  const restart = (trip) => trip.phone.launch();
  const reboot = (trip) => trip.phone.reboot();
  const sleep = (minutes) => (trip) => trip.sleep(minutes);
  const awake = (minutes) => () => wait(minutes);
  const arrive = (trip) => trip.press('arrive', { seq: 1 });
  const offline = (trip) => void (trip.phone.offline = true);
  const online = (trip) => trip.reconnect();

  test.each([
    ['put forward', [offline, arrive, awake(5), setBy(30)], 5],
    ['put back before Arrived', [offline, setBy(-30), arrive, awake(5), setBy(30)], 5],
    ['put forward, with a restart', [offline, arrive, awake(5), setBy(30), restart], 5],
    ['put forward, with a reboot', [offline, arrive, awake(3), setBy(30), reboot, awake(2)], 2],
    ['put back after a sleep', [offline, sleep(30), setBy(-30), arrive, setBy(30), awake(5)], 5],
    ['put forward after an Arrived that was sent', [arrive, offline, awake(5), setBy(30), restart], 5],
    ['asleep with no signal', [offline, arrive, awake(5), sleep(20)], 5],
    ['asleep, then in touch', [arrive, awake(5), sleep(20), online, offline], 25],
  ])('%s', async (_name, events, billed) => {
    const trip = await setOut({ stops: [PICKUP, { ...PICKUP, boards: true }, DROP] });
    for (const event of events) await event(trip);
    await trip.press('depart', { seq: 1 });
    await trip.deskEntersCode();
    await trip.press('depart', { seq: 2 });
    expect(await trip.dropAndTakeCash()).toBe(FARE + billed * PER_MINUTE);
    trip.sleep(45);
    expect(await trip.reconnect()).toMatchObject({ status: 'completed', waitingMinutes: billed, balance: 0 });
  });

  test('put forward does not turn an early arrival into waiting', async () => {
    const trip = await setOut({ scheduledAt: toIso(world.clock.now() + 40 * MINUTE) });
    for (const event of [offline, setBy(30), arrive, awake(35)]) await event(trip);
    await trip.press('depart', { seq: 1 });
    await trip.deskEntersCode();
    expect(await trip.dropAndTakeCash()).toBe(FARE + 5 * PER_MINUTE);
    expect((await trip.reconnect()).waitingMinutes).toBe(5);
  });

  test('put forward does not hide what the desk then does to a completed trip', async () => {
    const trip = await setOut();
    await trip.enterCode();
    await trip.dropAndTakeCash();
    for (const event of [setBy(30), online, offline]) await event(trip);
    const { id: bookingId } = await trip.desk(tripsApi.adjustFare, {
      fareFinal: FARE + 5000,
      reason: 'Toll',
    });
    await trip.desk(paymentsApi.create, { bookingId, amount: 5000, method: 'upi' });
    await trip.reconnect();
    expect(trip.shown()).toMatchObject({ fareFinal: FARE + 5000, balance: 0 });
  });

  test('what a sleeping phone could not time is left for the desk to confirm', async () => {
    const trip = await setOut();
    for (const event of [offline, arrive, awake(5), sleep(20), online]) await event(trip);
    await trip.enterCode();
    expect(waitsToConfirm(await trip.read())).toMatchObject([{ recorded: 25, billed: 5 }]);
  });

  test('a queue from the first release, which has no uptime, is sent on its own times', async () => {
    const trip = await setOut();
    for (const event of [offline, arrive, awake(7)]) await event(trip);
    await trip.press('depart', { seq: 1 });
    const [[key, stored]] = trip.phone.disk;
    const added = ['uptime', 'waitedMs', 'lastArrival', 'timeCheck'];
    const older = Object.entries(JSON.parse(stored)).map(([part, json]) => [
      part,
      JSON.stringify(JSON.parse(json), (name, value) => (added.includes(name) ? undefined : value)),
    ]);
    trip.phone.disk.set(key, JSON.stringify(Object.fromEntries(older)));
    await trip.phone.reboot();
    await trip.reconnect();
    await trip.enterCode();
    await trip.press('drop');
    expect((await trip.read()).waitingMinutes).toBe(7);
  });
});

describe('a pickup with no signal', () => {
  async function waitOffline() {
    const trip = await setOut();
    trip.phone.offline = true;
    const arrivedAt = toIso(world.clock.now());
    await trip.press('arrive', { seq: 1 });
    wait(20);
    return { ...trip, arrivedAt };
  }

  async function carryOn(trip) {
    await trip.press('depart', { seq: 1 });
    expect(nextStep(trip.shown()).kind).toBe('drop');
    wait(30);
    expect(await trip.dropAndTakeCash()).toBe(FARE + 20 * PER_MINUTE);
    trip.sleep(HOUR / MINUTE);
  }

  test.each([['the code'], ['Arrived and the code']])(
    'ends with the true arrival and waiting when the desk recorded %s',
    async (recorded) => {
      const trip = await waitOffline();
      if (recorded !== 'the code') await trip.desk(tripsApi.arrive, {}, 1);
      await trip.deskEntersCode();
      await carryOn(trip);
      expect(await trip.reconnect()).toMatchObject({
        status: 'completed',
        waitingMinutes: 20,
        stops: [{ arrivedAt: trip.arrivedAt }, {}],
      });
      expect([selectSetbacks(trip.phone.state), await trip.alerts()]).toEqual([[], []]);
    },
  );

  test('asks the desk about the waiting when it has recorded the drop too', async () => {
    const trip = await waitOffline();
    await trip.deskEntersCode();
    await trip.desk(tripsApi.transition, { to: 'dropped' });
    const booking = await trip.reconnect();
    expect(booking).toMatchObject({ fareFinal: FARE, stops: [{ arrivedAt: trip.arrivedAt }, {}] });
    expect(waitsToConfirm(booking)).toMatchObject([{ recorded: 20, billed: 0 }]);
  });

  test.each(['enterCode', 'deskEntersCode'])(
    'keeps the drop and the cash while nobody has entered the code, until %s',
    async (enter) => {
      const trip = await waitOffline();
      await carryOn(trip);
      expect(await trip.reconnect()).toMatchObject({ status: 'dispatched', pickedUpAt: null, paid: 0 });
      expect(selectUnsent(trip.phone.state).map(({ step }) => step.kind)).toEqual(['drop', 'pay']);
      expect(selectLackingCode(trip.phone.state)).toHaveLength(1);
      expect(await trip.alerts()).toMatchObject([{ kind: 'code_missing', clearedAt: null }]);

      await trip[enter]();
      expect(await trip.reconnect()).toMatchObject({ status: 'completed', waitingMinutes: 20 });
      expect(await trip.alerts()).toMatchObject([{ clearedAt: expect.any(String) }]);
    },
  );

  test('sends the cash for review when the desk cancels instead', async () => {
    const trip = await waitOffline();
    await carryOn(trip);
    await trip.reconnect();
    await trip.desk(tripsApi.transition, { to: 'cancelled' });
    await trip.sync();
    expect(await trip.payments()).toMatchObject([{ state: 'review', amount: FARE + 20 * PER_MINUTE }]);
    expect(selectTrips(trip.phone.state)).toEqual([]);
  });

  test('gives up on the code in ten seconds behind a hanging call, and does not send it later', async () => {
    const trip = await setOut();
    const { driver } = trip.crew;
    let recover;
    const hang = new Promise((resolve) => (recover = resolve));
    trip.phone.member = { ...driver, api: (...call) => hang.then(() => driver.api(...call)) };
    const polling = trip.sync();

    vi.useFakeTimers({ toFake: ['setTimeout'] });
    const refusal = expect(trip.enterCode()).rejects.toThrow('Cannot reach the server');
    vi.advanceTimersByTime(10 * SECOND);
    vi.useRealTimers();
    await refusal;
    recover();
    await polling;
    expect((await trip.reconnect()).status).toBe('dispatched');
  });
});
