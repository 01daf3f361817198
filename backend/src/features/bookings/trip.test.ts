import { bookingsApi } from '@ambufleet/core/api/bookings';
import { dashboardApi } from '@ambufleet/core/api/dashboard';
import { notificationsApi } from '@ambufleet/core/api/notifications';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { shiftsApi } from '@ambufleet/core/api/shifts';
import { tripsApi } from '@ambufleet/core/api/trips';
import { BOOKING_STATUSES } from '@ambufleet/core/bookingStatus';
import { HOUR, MINUTE, toIso } from '@ambufleet/core/time';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { alerts } from '../../db/schema/alerts';
import { createOperator, JAIPUR_STOPS } from '../../testing/operator';
import { startWorld } from '../../testing/world';

let world, operator;
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-06T04:30:00Z' });
  operator = await createOperator(world);
});
afterAll(() => world.close());

const post = (member, booking, step, body?, headers?) =>
  member.send('POST', `/bookings/${booking.id}/${step}`, body, headers);
const move = (member, booking, body) => post(member, booking, 'transition', body);
const read = (booking) => operator.dispatcher.api(bookingsApi.read, { params: { id: booking.id } });
const trail = async (booking) =>
  (await operator.dispatcher.api(bookingsApi.audit, { params: { id: booking.id } })).items;
const wrongCodeFor = ({ code }) => (code === '0000' ? '1111' : '0000');
const kindsFor = async (member) => (await member.api(notificationsApi.list)).items.map(({ kind }) => kind);

describe('a trip', () => {
  it('runs from booking to cash, with waiting billed and every step audited', async () => {
    const crew = await operator.addCrew();
    const { driver } = crew;
    const booking = await operator.book();
    const params = { id: booking.id };
    expect(booking).toMatchObject({ number: 'B-000001', status: 'pending', fareQuoted: 130_000 });

    await operator.drive(booking, crew, 'dispatched');
    expect(await kindsFor(driver)).toEqual(['assigned']);
    const heardSince = (since) => driver.api(notificationsApi.list, { query: { since } });
    const { items, cursor } = await heardSince('2027-01-06T04:29:00Z');
    expect([items.length, (await heardSince(cursor)).items]).toEqual([1, []]);
    expect(await driver.api(tripsApi.accept, { params })).not.toHaveProperty('code');
    await driver.api(tripsApi.arrive, { params: { ...params, seq: 1 } });
    world.clock.advance(7.9 * MINUTE);
    await driver.api(tripsApi.verifyCode, { params, body: { code: booking.code } });
    expect(await read(booking)).not.toHaveProperty('code');
    const dropped = await driver.api(tripsApi.transition, { params, body: { to: 'dropped' } });
    expect(dropped).toMatchObject({ waitingMinutes: 7, fareFinal: 133_500, balance: 133_500 });
    expect((await move(driver, booking, { to: 'completed' })).body.code).toBe('unpaid');

    const body = { bookingId: booking.id, amount: 133_500, method: 'cash' };
    expect((await driver.api(paymentsApi.create, { body })).receiptNumber).toBe('R/26-27/000001');
    expect((await move(driver, booking, { to: 'completed' })).body).toMatchObject({
      status: 'completed',
      patientPhone: null,
    });
    expect((await trail(booking)).map(({ action }) => action)).toEqual([
      'created',
      'distance_set',
      'assigned',
      'accepted',
      'arrived',
      'picked_up',
      'dropped',
      'payment_recorded',
      'completed',
    ]);
    expect(await operator.admin.api(dashboardApi.read)).toMatchObject({
      openTickets: 0,
      revenueToday: 133_500,
      collectedToday: 133_500,
      vehicles: { available: 1, on_trip: 0, offline: 0, maintenance: 0 },
    });
  });

  it('makes no status move but those of the specification', async () => {
    const allowed = {
      pending: ['dispatched', 'cancelled'],
      dispatched: ['pending', 'cancelled'],
      picked_up: ['dropped'],
      dropped: [],
    };
    const spare = await operator.addCrew();
    for (const [from, targets] of Object.entries(allowed)) {
      const booking = await operator.book();
      if (from !== 'pending') await operator.drive(booking, await operator.addCrew(), from);
      for (const to of BOOKING_STATUSES.filter((status) => !targets.includes(status))) {
        const { status } = await move(operator.admin, booking, { to, vehicleId: spare.vehicle.id });
        expect([from, to, status]).toEqual([from, to, 409]);
      }
      expect((await read(booking)).status).toBe(from);
    }
  });

  it('returns to Pending when declined, forgets its milestones, and keeps its tries', async () => {
    const crew = await operator.addCrew();
    const booking = await operator.drive(await operator.book(), crew, 'dispatched');
    await post(crew.driver, booking, 'stops/1/arrive');
    await post(crew.driver, booking, 'verify-code', { code: wrongCodeFor(booking) });
    expect((await move(crew.driver, booking, { to: 'pending' })).body).toMatchObject({
      status: 'pending',
      patientName: null,
    });
    expect(await read(booking)).toMatchObject({
      driverId: null,
      codeAttempts: 1,
      stops: [{ arrivedAt: null }, {}],
    });
    expect((await trail(booking)).at(-1)).toMatchObject({
      action: 'declined',
      from: 'dispatched',
      to: 'pending',
    });
    expect(await kindsFor(operator.dispatcher)).toContain('declined');
    expect((await crew.driver.send('GET', `/bookings/${booking.id}`)).status).toBe(404);

    await operator.drive(booking, crew, 'dispatched');
    expect(
      (await post(crew.driver, booking, 'accept', { assignmentId: booking.assignmentId })).body.code,
    ).toBe('reassigned');
  });

  it("holds a device's time between the previous milestone and now", async () => {
    const crew = await operator.addCrew();
    const booking = await operator.drive(await operator.book(), crew, 'dispatched');
    world.clock.advance(10 * MINUTE);
    const early = await post(crew.driver, booking, 'stops/1/arrive', { at: '2020-01-01T00:00:00Z' });
    expect(early.body.stops[0].arrivedAt).toBe(booking.dispatchedAt);
    const late = await post(crew.driver, booking, 'stops/1/depart', { at: '2030-01-01T00:00:00Z' });
    expect(late.body.stops[0].leftAt).toBe(toIso(world.clock.now()));
  });

  it('changes crew and drop after pickup, with a requote and no status move', async () => {
    const [first, second] = [await operator.addCrew(), await operator.addCrew('ALS')];
    const booking = await operator.drive(await operator.book(), first, 'picked_up');
    await post(operator.dispatcher, booking, 'change-crew', {
      vehicleId: second.vehicle.id,
      reason: 'Breakdown',
    });
    const drop = { address: 'Trauma centre', lat: 26.95, lon: 75.85 };
    const { body } = await post(operator.dispatcher, booking, 'change-drop', {
      drop,
      manualKm: 30,
      reason: 'No bed',
    });
    expect(body).toMatchObject({ status: 'picked_up', driverId: second.driver.user.id, fareQuoted: 140_000 });
    expect(body.stops).toMatchObject([{ leftAt: booking.pickedUpAt }, { ...drop, seq: 2, kind: 'drop' }]);
    expect(await kindsFor(first.driver)).toEqual(['assigned', 'unassigned']);
    expect(await kindsFor(second.driver)).toEqual(['assigned', 'drop_changed']);
  });

  it('can be dispatched with its fare pending, and must be priced before it is paid', async () => {
    const crew = await operator.addCrew();
    const booking = await operator.drive(await operator.book({ stops: JAIPUR_STOPS }), crew, 'dropped');
    expect(booking).toMatchObject({ source: 'estimate', fareQuoted: null, fareFinal: null });
    const pay = () =>
      crew.driver.send('POST', '/payments', { bookingId: booking.id, amount: 104_000, method: 'upi' });
    expect((await pay()).body.code).toBe('fare_pending');
    expect((await post(operator.dispatcher, booking, 'price', {})).body.field).toBe('manualKm');
    expect((await post(operator.dispatcher, booking, 'price', { manualKm: 12 })).body.fareFinal).toBe(
      104_000,
    );
    await pay();
    expect((await read(booking)).status).toBe('completed');
  });

  it.each([
    ['Caller cancelled', 'caller_cancelled'],
    ['duplicate', 'duplicate'],
    ['Went by auto', 'other'],
  ])('reads the reason for cancelling "%s" as %s', async (reason, cancelReason) => {
    const { body } = await move(operator.dispatcher, await operator.book(), { to: 'cancelled', reason });
    expect(body).toMatchObject({ status: 'cancelled', cancelReason });
  });
});

describe('the patient code', () => {
  it('locks at the fifth wrong try, alerts once, and opens again when re-issued', async () => {
    const crew = await operator.addCrew();
    const booking = await operator.drive(await operator.book(), crew, 'dispatched');
    const enter = (code) => post(crew.driver, booking, 'verify-code', { code });
    const tries = await Promise.all(Array.from({ length: 8 }, () => enter(wrongCodeFor(booking))));
    expect(tries.filter(({ status }) => status === 423).length).toBeGreaterThanOrEqual(4);
    expect(await read(booking)).toMatchObject({ codeAttempts: 5 });
    expect((await enter(booking.code)).status).toBe(423);
    const alertRows = () => world.context.db.select().from(alerts).where(eq(alerts.bookingId, booking.id));
    expect(await alertRows()).toMatchObject([{ kind: 'code_locked', clearedAt: null }]);

    const { body: reissued } = await post(operator.dispatcher, booking, 'reissue-code');
    expect(await enter(booking.code)).toMatchObject({ status: 422, body: { attemptsLeft: 4 } });
    expect((await enter(reissued.code)).body.status).toBe('picked_up');
    expect((await alertRows())[0].clearedAt).not.toBeNull();
  });
});

describe('assignment', () => {
  const twenty = (make) => Promise.all(Array.from({ length: 20 }, make));

  async function expectOneWinner(attempts) {
    const answers = await Promise.all(
      attempts.map(([booking, vehicle]) =>
        move(operator.dispatcher, booking, { to: 'dispatched', vehicleId: vehicle.id }),
      ),
    );
    const [winner, ...others] = answers.filter(({ status }) => status === 200);
    expect(others).toEqual([]);
    const losers = answers.filter((answer) => answer !== winner);
    expect(losers.map(({ status }) => status)).toEqual(Array(19).fill(409));
    for (const { body } of losers) {
      expect(body).toMatchObject({
        bookingNumber: winner.body.number,
        assignedBy: operator.dispatcher.user.name,
      });
    }
  }

  it('gives one vehicle to one of twenty bookings', async () => {
    const { vehicle } = await operator.addCrew();
    await expectOneWinner((await twenty(() => operator.book())).map((booking) => [booking, vehicle]));
  });

  it('gives one booking to one of twenty vehicles', async () => {
    const booking = await operator.book();
    await expectOneWinner((await twenty(() => operator.addCrew())).map(({ vehicle }) => [booking, vehicle]));
  });

  it('gives one driver one trip, whichever of twenty vehicles is named', async () => {
    const crews = await twenty(() => operator.addCrew());
    const bookings = await twenty(() => operator.book());
    const driverId = crews[7].driver.user.id;
    const answers = await Promise.all(
      crews.map(({ vehicle }, index) =>
        move(operator.dispatcher, bookings[index], { to: 'dispatched', vehicleId: vehicle.id, driverId }),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
  });

  it('keeps a driver whose trip outlives the shift from a second trip in another vehicle', async () => {
    const [crew, other] = [await operator.addCrew(), await operator.addCrew()];
    const first = await operator.drive(await operator.book(), crew, 'dispatched');
    for (const { shift } of [crew, other])
      await operator.admin.api(shiftsApi.remove, { params: { id: shift.id } });
    const times = { start: toIso(world.clock.now()), end: toIso(world.clock.now() + HOUR) };
    await operator.admin.api(shiftsApi.create, {
      body: { driverId: crew.driver.user.id, vehicleId: other.vehicle.id, ...times },
    });
    const answer = await move(operator.dispatcher, await operator.book(), {
      to: 'dispatched',
      vehicleId: other.vehicle.id,
    });
    expect(answer).toMatchObject({ status: 409, body: { bookingNumber: first.number } });
  });

  it('refuses the wrong type, maintenance and a driver who has switched off', async () => {
    const [als, broken, resting] = [
      await operator.addCrew('ALS'),
      await operator.addCrew(),
      await operator.addCrew(),
    ];
    await operator.admin.send('PATCH', `/vehicles/${broken.vehicle.id}`, {
      state: 'maintenance',
      gpsDeviceId: 860000000000017,
    });
    await resting.driver.api(shiftsApi.setDuty, { body: { onDuty: false } });
    const booking = await operator.book();
    const refusal = async ({ vehicle }) =>
      (await move(operator.dispatcher, booking, { to: 'dispatched', vehicleId: vehicle.id })).body.message;
    expect(await refusal(als)).toContain('needs BLS');
    expect(await refusal(broken)).toContain('maintenance');
    expect(await refusal(resting)).toContain('no driver on duty');
  });

  it('keeps a vehicle and a driver on a trip from being deleted', async () => {
    const crew = await operator.addCrew();
    const booking = await operator.drive(await operator.book(), crew, 'picked_up');
    const paths = [`/vehicles/${crew.vehicle.id}`, `/users/${crew.driver.user.id}`];
    for (const path of paths) {
      expect(await operator.admin.send('DELETE', path)).toMatchObject({
        status: 409,
        body: { message: expect.stringContaining(booking.number) },
      });
    }
    await move(crew.driver, booking, { to: 'dropped' });
    for (const path of paths) expect((await operator.admin.send('DELETE', path)).status).toBe(200);
    expect(await read(booking)).toMatchObject({ regNumber: crew.vehicle.regNumber });
  });
});
