import { bookingsApi } from '@ambufleet/core/api/bookings';
import { candidatesApi } from '@ambufleet/core/api/candidates';
import { fleetApi } from '@ambufleet/core/api/fleet';
import { mishapsApi } from '@ambufleet/core/api/mishaps';
import { notificationsApi } from '@ambufleet/core/api/notifications';
import { shiftsApi } from '@ambufleet/core/api/shifts';
import { tripsApi } from '@ambufleet/core/api/trips';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import { CODE_TRIES } from '@ambufleet/core/bookingStatus';
import { distanceKm, type Point } from '@ambufleet/core/geo';
import { isIncoming, nextStep } from '@ambufleet/core/nextStep';
import { decodePolyline } from '@ambufleet/core/polyline';
import { pinOf } from '@ambufleet/core/stopIdentity';
import { HOUR, MINUTE, toIso } from '@ambufleet/core/time';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import type { TestCrew } from '../../../testing/operator';
import { createTrackedOperator, installHighStreet, type TrackedOperator } from '../../../testing/tracking';
import { startWorld, type World } from '../../../testing/world';

let world: World;
let op: TrackedOperator;
let first: TestCrew;
let relief: TestCrew;
let at: (name: string) => Point;

beforeAll(async () => {
  world = await startWorld({
    frozenAt: '2027-01-06T04:30:00Z',
    prepareDataDir: async (dir) => (at = await installHighStreet(dir)),
  });
  op = await createTrackedOperator(world);
});
beforeEach(async () => void ([first, relief] = [await op.addCrew(), await op.addCrew()]));
afterAll(() => world.close());

const now = () => toIso(world.clock.now());
const place = (name: string) => ({ address: `Place ${name}`, ...at(name) });
/** So many km along the 3 km from `p` to `d`. */
const along = (km: number) => ({
  lat: at('p').lat,
  lon: at('p').lon + ((at('d').lon - at('p').lon) * km) / 3,
});
const read = (params) => op.dispatcher.api(bookingsApi.read, { params });
const post = (member, { id }, path, body = {}) => member.send('POST', `/bookings/${id}/${path}`, body);
const tripOnMap = async ({ vehicle }: TestCrew) =>
  (await op.dispatcher.api(fleetApi.card, { params: vehicle })).trip!;
const lastNotice = async ({ driver }: TestCrew) => (await driver.api(notificationsApi.list)).items.at(-1);
const drop = ({ driver }: TestCrew, params) =>
  driver.api(tripsApi.transition, { params, body: { to: 'dropped' } });
const changeCrew = (params, { vehicle }: TestCrew, more = {}) =>
  op.dispatcher.api(tripsApi.changeCrew, {
    params,
    body: { vehicleId: vehicle.id, reason: 'Breakdown', ...more },
  });
const divert = (params, to: string, more = {}) =>
  op.dispatcher.api(tripsApi.changeDrop, { params, body: { drop: place(to), reason: 'No bed', ...more } });

async function driveTo(crew: TestCrew, point: Point, fields = {}) {
  world.clock.advance(4 * MINUTE);
  await op.visit(crew, [point], fields);
}

/** From `p` to `d`, with the patient aboard the first crew's vehicle. */
async function startTrip(fields = {}) {
  const stops = [
    { kind: 'pickup' as const, ...place('p') },
    { kind: 'drop' as const, ...place('d') },
  ];
  return op.drive(await op.book({ stops, ...fields }), first, 'picked_up');
}

async function startTwoPickups(boarding: number) {
  const pickups = ['g', 'p'].map((name, index) => ({
    kind: 'pickup' as const,
    ...place(name),
    boards: index + 1 === boarding,
  }));
  return op.drive(
    await op.book({ stops: [...pickups, { kind: 'drop', ...place('d') }] }),
    first,
    'dispatched',
  );
}

describe('a breakdown with the patient aboard', () => {
  it('sends the relief to the broken vehicle, which leaves the road, and bills nothing for it', async () => {
    const booking = await startTrip();
    await driveTo(first, along(1));
    await op.visit(relief, [at('g')], { acOn: false });
    const changed = await changeCrew(booking, relief, { offRoad: true });
    expect(changed.stops).toEqual(booking.stops);
    expect((await op.listed(first)).state).toBe('maintenance');
    expect(await lastNotice(first)).toMatchObject({ kind: 'unassigned', relief: relief.vehicle.regNumber });

    const held = await relief.driver.api(bookingsApi.read, { params: booking });
    expect(nextStep(held).kind).toBe('accept');
    expect(held.handover).toMatchObject({
      regNumber: first.vehicle.regNumber,
      driverPhone: first.driver.user.phone,
    });
    expect(distanceKm(held.handover!.place!, along(1))).toBeLessThan(0.01);

    world.clock.advance(20 * MINUTE);
    await world.runJobs();
    const onMap = await tripOnMap(relief);
    expect(onMap).toMatchObject({
      unansweredSince: held.handover!.calledAt,
      eta: { km: 3 },
      geofence: 'armed',
    });
    expect(distanceKm(decodePolyline(onMap.approachPolyline!)[0]!, at('g'))).toBeLessThan(0.01);
    expect(await op.alertsOf(relief, 'ac_off')).toEqual([]);

    expect(nextStep((await post(relief.driver, booking, 'accept')).body).kind).toBe('takeOver');
    await op.visit(relief, [along(1)], { acOn: false });
    const aboard = (await post(relief.driver, booking, 'take-over')).body;
    expect([nextStep(aboard).kind, aboard.handover.driverPhone]).toEqual(['drop', null]);
    expect(await tripOnMap(relief)).toMatchObject({ handover: null, eta: { km: 2 } });
    await driveTo(relief, along(2), { acOn: false });
    await driveTo(relief, at('d'), { acOn: false });
    expect(await op.alertsOf(relief, 'ac_off')).toHaveLength(1);
    expect(await drop(relief, booking)).toMatchObject({ routeKm: 3, waitingMinutes: 0, fareFinal: 100_000 });

    await op.dispatcher.api(mishapsApi.setMaintenance, {
      params: first.vehicle,
      body: { maintenance: false },
    });
    expect((await op.listed(first)).state).toBe('available');
  });

  it('takes no fix from before the pickup for its position, and lets the desk give one', async () => {
    await op.visit(first, [at('g')]);
    await driveTo(relief, at('s'));
    const booking = await startTrip();
    expect((await changeCrew(booking, relief)).handover).toMatchObject({ place: null });
    expect(await tripOnMap(relief)).toMatchObject({ eta: null, approachPolyline: null, geofence: 'waiting' });

    const body = { place: { ...place('g'), directions: 'Under the flyover' } };
    await op.dispatcher.api(mishapsApi.moveHandover, { params: booking, body });
    await world.runJobs();
    expect(await tripOnMap(relief)).toMatchObject({ handover: body, eta: { km: 4 }, geofence: 'armed' });
    expect((await lastNotice(relief))?.kind).toBe('handover_moved');
    await op.visit(relief, [at('s'), at('s'), at('s')]);
    expect(await op.alertsOf(relief, 'route_deviation')).toEqual([]);
  });

  it('follows the patient through a second and a third breakdown', async () => {
    const [second, third] = [await op.addCrew('ALS'), await op.addCrew()];
    const booking = await startTrip();
    await driveTo(first, along(1));
    const { handover } = await changeCrew(booking, relief);
    await driveTo(relief, at('g'));
    const { target } = await op.dispatcher.api(candidatesApi.list, { params: booking });
    expect(distanceKm(target!, along(1))).toBeLessThan(0.01);
    expect(await changeCrew(booking, second)).toMatchObject({
      assignedType: 'ALS',
      vehicleType: 'BLS',
      handover: { ...handover, calledAt: now() },
    });
    expect((await lastNotice(first))?.relief).toBe(second.vehicle.regNumber);
    expect((await lastNotice(relief))?.relief).toBeUndefined();

    await post(second.driver, booking, 'take-over');
    await driveTo(second, along(2));
    const again = (await changeCrew(booking, third)).handover!;
    expect(again).toMatchObject({ driverPhone: second.driver.user.phone, doneAt: null });
    expect(distanceKm(again.place!, along(2))).toBeLessThan(0.01);

    const repaired = await changeCrew(booking, second);
    expect([repaired.handover, nextStep(repaired).kind]).toEqual([null, 'drop']);
  });

  it('lets a relief decline, and asks the desk for another', async () => {
    const booking = await startTrip();
    await driveTo(first, along(1));
    const { handover, assignmentId } = await changeCrew(booking, relief);
    const decline = { to: 'pending', at: now(), assignmentId, reason: 'Too far away' };
    const declined = (await post(relief.driver, booking, 'transition', decline)).body;
    expect([declined.status, isIncoming(declined)]).toEqual(['picked_up', false]);
    expect((await post(relief.driver, booking, 'transition', decline)).status).toBe(200);
    world.clock.advance(2 * MINUTE);
    await world.runJobs();
    expect(await op.alertsOf(relief, 'relief_declined')).toMatchObject([{ clearedAt: null }]);
    expect(await op.alertsOf(relief, 'unaccepted')).toEqual([]);

    const next = await changeCrew(booking, await op.addCrew());
    expect([isIncoming(next), next.handover]).toEqual([true, { ...handover, calledAt: now() }]);
    expect(await op.alertsOf(relief, 'relief_declined')).toMatchObject([{ clearedAt: now() }]);
    expect((await op.listed(relief)).state).toBe('available');
  });

  it('lets a relief who declined go after all', async () => {
    const booking = await startTrip();
    await changeCrew(booking, relief);
    await post(relief.driver, booking, 'transition', { to: 'pending' });
    expect(nextStep((await post(relief.driver, booking, 'accept')).body).kind).toBe('takeOver');
    expect(await op.alertsOf(relief, 'relief_declined')).toMatchObject([{ clearedAt: now() }]);
  });

  it("does not replace a colleague's relief, nor take it off the road, from a stale screen", async () => {
    const booking = await startTrip();
    await changeCrew(booking, relief);
    const stale = { assignmentId: booking.assignmentId, offRoad: true };
    await expect(changeCrew(booking, await op.addCrew(), stale)).rejects.toThrow('has just changed the crew');
    expect(await op.listed(relief)).toMatchObject({ bookingId: booking.id, maintenance: false });
  });
});

describe('a driver who carries on in a spare', () => {
  async function addSpare() {
    const body = { regNumber: first.vehicle.regNumber.replace('ZZ', 'SP'), type: 'BLS' as const };
    return { ...first, vehicle: await op.admin.api(vehiclesApi.create, { body }) };
  }
  const carryOn = (booking, spare) =>
    changeCrew(booking, spare, { driverId: first.driver.user.id, offRoad: true });

  it.each([
    ['with the patient', startTrip, 'takeOver'],
    ['before the pickup', () => startTwoPickups(1), 'arrive'],
  ])('%s keeps the trip and the queued steps', async (_name, start, step) => {
    const [booking, spare] = [await start(), await addSpare()];
    await post(first.driver, booking, 'accept');
    const { spares } = await op.dispatcher.api(candidatesApi.list, { params: booking });
    expect(spares).toMatchObject([{ vehicleId: spare.vehicle.id }]);
    await expect(changeCrew(booking, spare)).rejects.toThrow('has no driver on duty');

    const changed = await carryOn(booking, spare);
    expect([changed.assignmentId, nextStep(changed).kind]).toEqual([booking.assignmentId, step]);
    await post(first.driver, booking, 'verify-code', { code: booking.code ?? '0000' });
    await drop(first, booking);
    expect([(await op.listed(first)).state, (await op.listed(spare)).state]).toEqual([
      'maintenance',
      'available',
    ]);
  });

  it("keeps the hours worked, and gives way to the spare's next shift", async () => {
    const [booking, spare] = [await startTrip(), await addSpare()];
    const [vehicleId, driverId] = [spare.vehicle.id, (await op.addUser('driver')).user.id];
    const [start, end] = [2, 10].map((hours) => toIso(world.clock.now() + hours * HOUR));
    await op.admin.api(shiftsApi.create, { body: { vehicleId, driverId, start, end } });
    await carryOn(booking, spare);
    const query = { driverId: first.driver.user.id };
    expect((await op.admin.api(shiftsApi.list, { query })).items).toMatchObject([
      { vehicleId: first.vehicle.id, start: first.shift.start, end: now() },
      { vehicleId, start: now(), end: start },
      { vehicleId: first.vehicle.id, start, end: first.shift.end },
    ]);
  });
});

describe('an edit of a trip that was unassigned after its first pickup', () => {
  const pickup = (name: string, boards = false) => ({ kind: 'pickup', ...place(name), boards });
  const edit = ({ id }, ...pickups) =>
    op.dispatcher.send('PATCH', `/bookings/${id}`, { stops: [...pickups, { kind: 'drop', ...place('d') }] });

  async function unassigned(boarding: number) {
    const booking = await startTwoPickups(boarding);
    await post(first.driver, booking, 'stops/1/arrive');
    world.clock.advance(7 * MINUTE);
    await post(first.driver, booking, 'stops/1/depart');
    return (await post(op.dispatcher, booking, 'transition', { to: 'pending' })).body;
  }

  it('keeps that pickup and its waiting', async () => {
    const booking = await unassigned(2);
    expect((await edit(booking, pickup('g'), pickup('s', true))).body.stops[0]).toEqual(booking.stops[0]);
    expect(await op.drive(booking, relief, 'dropped')).toMatchObject({ waitingMinutes: 7 });
  });

  it('sends the next driver there again if the patient turns out to be there', async () => {
    const booking = await unassigned(2);
    await edit(booking, pickup('g', true), pickup('p'));
    await op.drive(booking, relief, 'dispatched');
    const accepted = (await post(relief.driver, booking, 'accept')).body;
    expect(nextStep(accepted)).toMatchObject({ kind: 'arrive', stop: { seq: 1, boards: true } });
  });

  it('refuses an order in which the next driver would skip a pickup', async () => {
    const booking = await unassigned(2);
    expect((await edit(booking, pickup('s'), pickup('g'), pickup('p', true))).body.field).toBe('stops');
  });

  it('keeps the handover of a patient who has boarded, unless they now board elsewhere', async () => {
    const booking = await unassigned(1);
    const kept = (await edit(booking, pickup('g', true), pickup('s'))).body;
    expect([kept.stops[0], kept.handover]).toEqual([booking.stops[0], booking.handover]);
    expect((await edit(booking, pickup('p', true))).body.handover).toBeNull();
  });
});

describe('a change of crew between pickups', () => {
  it.each([1, 2])(
    'keeps the finished stop and bills no wait for the relief, boarding at %i',
    async (boarding) => {
      const booking = await startTwoPickups(boarding);
      await post(first.driver, booking, 'stops/1/arrive');
      world.clock.advance(7 * MINUTE);
      await (boarding === 1
        ? post(first.driver, booking, 'verify-code', { code: booking.code })
        : post(first.driver, booking, 'stops/1/depart'));
      world.clock.advance(5 * MINUTE);
      const [finished] = (await post(first.driver, booking, 'stops/2/arrive')).body.stops;
      world.clock.advance(10 * MINUTE);

      const changed = await changeCrew(booking, relief);
      expect(changed.stops).toMatchObject([finished, { arrivedAt: null }, {}]);
      expect(nextStep(changed)).toMatchObject({ kind: 'accept', stop: { seq: 2 } });
      world.clock.advance(40 * MINUTE);
      await post(relief.driver, booking, 'stops/2/arrive');
      world.clock.advance(2 * MINUTE);
      await (boarding === 2
        ? post(relief.driver, booking, 'verify-code', { code: booking.code })
        : post(relief.driver, booking, 'stops/2/depart'));
      expect(nextStep(await read(booking)).kind).toBe('drop');
      expect(await drop(relief, booking)).toMatchObject({ waitingMinutes: 9, fareFinal: 104_500 });
    },
  );

  it('keeps it through Unassign too, and ranks vehicles by the pickup still to make', async () => {
    const booking = await startTwoPickups(2);
    await post(first.driver, booking, 'stops/1/arrive');
    const [finished] = (await post(first.driver, booking, 'stops/1/depart')).body.stops;
    expect((await post(op.dispatcher, booking, 'transition', { to: 'pending' })).body.stops[0]).toEqual(
      finished,
    );
    expect((await op.dispatcher.api(candidatesApi.list, { params: booking })).target).toEqual(at('p'));
  });

  it('raises a code lock again in the name of the new crew', async () => {
    const booking = await startTwoPickups(1);
    const code = booking.code === '0000' ? '0001' : '0000';
    for (let tries = 0; tries < CODE_TRIES; tries++)
      await post(first.driver, booking, 'verify-code', { code });
    expect((await changeCrew(booking, relief)).codeAttempts).toBe(CODE_TRIES);
    expect(await op.alertsOf(first, 'code_locked')).toMatchObject([{ clearedAt: now() }]);
    expect(await op.alertsOf(relief, 'code_locked')).toMatchObject([{ clearedAt: null }]);
    await post(op.dispatcher, booking, 'reissue-code');
    expect(await op.alertsOf(relief, 'code_locked')).toMatchObject([{ clearedAt: now() }]);
  });
});

describe('a queued Decline', () => {
  it.each([
    [[], 'pending'],
    [['accept'], 'dispatched'],
    [['stops/1/arrive'], 'dispatched'],
  ])('after the desk recorded %j leaves the trip %s', async (steps, status) => {
    const booking = await startTwoPickups(1);
    const decline = { to: 'pending', at: now(), assignmentId: booking.assignmentId };
    world.clock.advance(MINUTE);
    for (const step of steps) await post(op.dispatcher, booking, step, { reason: 'By phone' });
    const answer = await post(first.driver, booking, 'transition', decline);
    expect([answer.status, (await read(booking)).status]).toEqual([status === 'pending' ? 200 : 409, status]);
  });

  it('that was pressed after the last step stands', async () => {
    const booking = await startTwoPickups(1);
    await post(first.driver, booking, 'accept');
    world.clock.advance(MINUTE);
    const decline = { to: 'pending', at: now(), assignmentId: booking.assignmentId };
    expect((await post(first.driver, booking, 'transition', decline)).body.status).toBe('pending');
  });
});

describe('a diversion', () => {
  const preview = (params, to: string, more = {}) =>
    op.dispatcher.api(mishapsApi.previewDrop, { params, body: { drop: place(to), ...more } });

  it('bills the road to each turn plus the new leg, as previewed', async () => {
    const booking = await startTrip();
    await driveTo(first, at('d'));
    expect(await preview(booking, 's')).toMatchObject({ routeKm: 8, drivenKm: 3, before: { routeKm: 3 } });
    expect((await read(booking)).routeKm).toBe(3);
    await divert(booking, 's');
    await driveTo(first, at('s'));

    const shown = await preview(booking, 'g');
    expect(shown).toMatchObject({ routeKm: 12, drivenKm: 8, fare: 104_000 });
    await expect(divert(booking, 'g', { expectedFare: 100_000 })).rejects.toThrow('The fare is now ₹1,040');
    await driveTo(first, at('p'));
    const diverted = await divert(booking, 'g', { turnedAt: shown.turnedAt, expectedFare: shown.fare });
    expect(diverted).toMatchObject({
      stops: [{ seq: 1 }, { seq: 2, kind: 'drop', ...place('g') }],
      diversions: [{ from: 'Place d' }, { from: 'Place s' }],
      legs: [{ km: 12 }],
    });
    expect((await post(op.dispatcher, booking, 'price')).body.routeKm).toBe(12);
    expect(await drop(first, booking)).toMatchObject({ routeKm: 12, source: 'road', fareFinal: 104_000 });
  });

  it('bills what was driven, wherever and however often it turns', async () => {
    // Tenths of a km east of `p`. The drop swaps between the street's ends, `g` at -20 and `d` at 30.
    const turns = fc.array(fc.integer({ min: -19, max: 29 }), { minLength: 1, maxLength: 3 });
    const property = fc.asyncProperty(turns, async (tenths) => {
      const booking = await startTrip();
      for (const [index, turn] of tenths.entries())
        await divert(booking, index % 2 ? 'd' : 'g', { turnedAt: along(turn / 10) });
      const path = [0, ...tenths, tenths.length % 2 ? -20 : 30];
      const driven = path.slice(1).reduce((sum, to, from) => sum + Math.abs(to - path[from]!), 0) / 10;
      expect((await drop(first, booking)).routeKm).toBeCloseTo(driven, 1);
    });
    await fc.assert(property, { seed: 11, numRuns: 12 });
  });

  it('has no turn while pickups remain', async () => {
    await op.visit(first, [at('s')]);
    const booking = await startTwoPickups(1);
    expect(await divert(booking, 's')).toMatchObject({ routeKm: 4, diversions: null });
    await post(first.driver, booking, 'verify-code', { code: booking.code });
    expect(await divert(booking, 'd')).toMatchObject({ routeKm: 5, diversions: null });
  });

  it('asks where a vehicle with no recent fix turned', async () => {
    const booking = await startTrip();
    await driveTo(first, along(1));
    world.clock.advance(6 * MINUTE);
    const refusal = await post(op.dispatcher, booking, 'change-drop/preview', { drop: place('s') });
    expect([refusal.status, refusal.body.field]).toEqual([422, 'turnedAt']);
    expect((await divert(booking, 's', { turnedAt: at('d') })).routeKm).toBe(8);
  });

  it('goes ahead where nobody says, and is then priced only by a typed distance', async () => {
    const booking = await startTrip();
    expect(await divert(booking, 's')).toMatchObject({
      routeKm: null,
      fareQuoted: null,
      stops: [{}, place('s')],
    });
    expect((await divert(booking, 'g', { turnedAt: at('s') })).fareQuoted).toBeNull();
    expect((await post(op.dispatcher, booking, 'price')).body.field).toBe('manualKm');
    expect((await post(op.dispatcher, booking, 'price', { manualKm: 12 })).body.fareQuoted).toBe(104_000);
  });

  it('keeps a typed distance for the part already driven', async () => {
    const booking = await startTrip({ manualKm: 24 });
    expect(await preview(booking, 's', { turnedAt: along(1.5) })).toMatchObject({
      drivenKm: 12,
      routeKm: 15.5,
    });
    expect(await divert(booking, 's', { manualKm: 30 })).toMatchObject({ routeKm: 30, fareQuoted: 140_000 });
    await driveTo(first, at('s'));
    expect(await divert(booking, 'g')).toMatchObject({ routeKm: 34, source: 'manual', fareQuoted: 148_000 });
  });

  it('is never billed on an estimate', async () => {
    const booking = await startTrip({ manualKm: 24 });
    const offTheMap = { drop: { address: 'Far away', lat: 22, lon: 80 }, turnedAt: at('d') };
    expect(await divert(booking, 's', offTheMap)).toMatchObject({ source: 'estimate', fareQuoted: null });
  });

  it('turns where the patient waits, not where the relief is', async () => {
    const booking = await startTrip();
    await driveTo(first, at('d'));
    await op.visit(relief, [at('g')]);
    await changeCrew(booking, relief);
    expect((await divert(booking, 's')).routeKm).toBe(8);
  });
});

describe('a Dropped from a phone that has not seen the diversion', () => {
  it.each([
    ['before it', -5, null, 'd'],
    ['before it, though at the new drop', -5, 's', 's'],
    ['after it', 5, null, 's'],
    ['after it, though at the old drop', 5, 'd', 'd'],
  ])('pressed %s', async (_name, minutesLater, position, ending) => {
    const booking = await startTrip({ manualKm: 24 });
    const pressedAt = toIso(world.clock.now() + (10 + minutesLater) * MINUTE);
    world.clock.advance(10 * MINUTE);
    await divert(booking, 'g', { turnedAt: along(1) });
    const diverted = await divert(booking, 's', { turnedAt: at('d'), manualKm: 30 });
    world.clock.advance(10 * MINUTE);
    if (position) await op.send(op.fixOf(first, at(position), { at: pressedAt }));

    const step = { to: 'dropped', at: pressedAt, assignmentId: booking.assignmentId, pin: pinOf(at('d')) };
    const { fareQuoted, routeKm, stops, diversions } = ending === 'd' ? booking : diverted;
    expect((await post(first.driver, booking, 'transition', step)).body).toMatchObject({
      ...{ routeKm, stops, diversions },
      fareFinal: fareQuoted,
    });
    expect(await op.alertsOf(first, 'earlier_drop')).toHaveLength(ending === 'd' ? 1 : 0);
  });
});

it('adjusts no fare that has changed since it was read', async () => {
  const booking = await drop(first, await startTrip());
  const adjust = (fareFinal: number) =>
    post(op.dispatcher, booking, 'adjust-fare', {
      fareFinal,
      expectedFare: booking.fareFinal,
      reason: 'Agreed',
    });
  expect([(await adjust(120_000)).status, (await adjust(120_000)).status]).toEqual([200, 200]);
  expect((await adjust(110_000)).body.message).toContain('has just changed to ₹1,200');
});
