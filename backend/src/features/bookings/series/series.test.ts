import { bookingsApi } from '@ambufleet/core/api/bookings';
import { dashboardApi } from '@ambufleet/core/api/dashboard';
import { fleetApi } from '@ambufleet/core/api/fleet';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { savedTripsApi } from '@ambufleet/core/api/savedTrips';
import { seriesApi } from '@ambufleet/core/api/series';
import { tripsApi } from '@ambufleet/core/api/trips';
import { reachOf, reachOfPause, tripsToResume } from '@ambufleet/core/series';
import { DAY, formatIst, HOUR, istDay, toIso } from '@ambufleet/core/time';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createOperator, JAIPUR_STOPS } from '../../../testing/operator';
import { startWorld } from '../../../testing/world';

let world, operator, desk;
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-06T02:30:00Z' });
});
beforeEach(async () => {
  operator = await createOperator(world);
  desk = operator.dispatcher;
});
afterAll(() => world.close());

const [HOME, CLINIC] = JAIPUR_STOPS;
const idsOf = (trips) => trips.map(({ id }) => id);
const each = (trips, field) => trips.map((trip) => trip[field]);
const clockTimes = (trips) => trips.map(({ scheduledAt }) => formatIst(scheduledAt, 'HH:mm'));

/** Daily at 08:00 for three days, from today. */
async function bookSeries(fields = {}, member = desk) {
  const now = world.clock.now();
  const body = {
    ...{ vehicleType: 'BLS', stops: JAIPUR_STOPS, manualKm: member === desk ? 25 : undefined },
    ...{ scheduledAt: toIso(now), weekdays: [0, 1, 2, 3, 4, 5, 6], until: istDay(now + 2 * DAY) },
    ...fields,
  };
  return (await member.api(bookingsApi.createSeries, { body })).items;
}
const act = async (endpoint, { id }, trips, body = {}, member = desk) =>
  (await member.api(endpoint, { params: { id }, body: { tripIds: idsOf(trips), ...body } })).items;
const read = async ({ id }) => (await desk.api(savedTripsApi.read, { params: { id } })).items;
const refusal = (code) => ({ problem: { code } });

async function dueNow() {
  const { waiting } = await desk.api(dashboardApi.read);
  const pins = (await desk.api(fleetApi.waiting)).items;
  const query = { status: ['pending'], wanted: true, to: toIso(world.clock.now() + HOUR) };
  const listed = (await desk.api(bookingsApi.list, { query })).items;
  expect([waiting, idsOf(listed).sort()]).toEqual([pins.length, idsOf(pins).sort()]);
  return idsOf(pins);
}

it('books a priced return for each trip, on the next day if its time is earlier', async () => {
  const trips = await bookSeries({ returnAt: '12:30' });
  expect(clockTimes(trips)).toEqual(['08:00', '12:30', '08:00', '12:30', '08:00', '12:30']);
  expect(trips[3]).toMatchObject({
    returnOf: trips[2].id,
    fareQuoted: 130_000,
    stops: [
      { address: CLINIC.address, kind: 'pickup', boards: true, seq: 1 },
      { address: HOME.address, kind: 'drop', boards: false, seq: 2 },
    ],
  });
  const [out, back] = await bookSeries({ returnAt: '02:00' });
  expect(Date.parse(back.scheduledAt) - Date.parse(out.scheduledAt)).toBe(18 * HOUR);
  await expect(bookSeries({ returnAt: '25:00' })).rejects.toMatchObject({ problem: { field: 'returnAt' } });
});

it('changes the rest, turning the stops round for returns and moving each return with its trip', async () => {
  const trips = await bookSeries({ returnAt: '12:30' });
  const named = reachOf(trips, trips[2], 'rest').trips.map(({ id, version }) => ({ id, version }));
  const stops = [{ ...HOME, address: 'New home', lat: 26.95 }, CLINIC];
  const scheduledAt = toIso(Date.parse(trips[2].scheduledAt) + 2 * HOUR);
  const body = { trips: named, stops, scheduledAt, manualKm: 30 };
  const { items } = await desk.api(savedTripsApi.update, { params: { id: trips[2].id }, body });
  expect(clockTimes(items)).toEqual(['08:00', '12:30', '10:00', '14:30', '10:00', '14:30']);
  expect(items.map(({ scheduledAt }) => istDay(scheduledAt))).toEqual(
    trips.map(({ scheduledAt }) => istDay(scheduledAt)),
  );
  expect(each(items, 'fareQuoted')).toEqual([130_000, 130_000, 140_000, 140_000, 140_000, 140_000]);
  expect(each(items[4].stops, 'address')).toEqual(['New home', CLINIC.address]);
  expect(each(items[5].stops, 'address')).toEqual([CLINIC.address, 'New home']);
});

it('never leaves a return behind when its trip alone is moved', async () => {
  const later = ({ scheduledAt }, by) => toIso(Date.parse(scheduledAt) + by);
  const move = (trip, by) =>
    desk.api(bookingsApi.update, { params: { id: trip.id }, body: { scheduledAt: later(trip, by) } });
  const timed = await bookSeries({ returnAt: '12:30', until: istDay(world.clock.now() + 3 * DAY) });
  await move(timed[0], HOUR);
  await move(timed[2], 6 * HOUR);
  await move(timed[4], 5 * DAY);
  await move(timed[7], 7 * DAY + HOUR);
  await move(timed[6], 7 * DAY);
  const moves = [HOUR, 0, 6 * HOUR, 6 * HOUR, 5 * DAY, 5 * DAY, 7 * DAY, 7 * DAY + HOUR];
  expect(each(await read(timed[0]), 'scheduledAt')).toEqual(timed.map((trip, at) => later(trip, moves[at])));

  for (const [returnAt, returnMove, tripMove, inAll] of [
    ['12:30', 7 * DAY, 7 * DAY + 5 * HOUR, 7 * DAY + 5 * HOUR],
    ['12:30', -DAY, 5 * HOUR - DAY, 5 * HOUR - DAY],
    ['06:00', 7 * DAY, 7 * DAY, 7 * DAY],
    ['06:00', -DAY, -DAY, -DAY],
  ]) {
    const [trip, movedFirst] = (await bookSeries({ returnAt })).slice(4);
    await move(movedFirst, returnMove);
    await move(trip, tripMove);
    expect((await read(trip))[5].scheduledAt).toBe(later(movedFirst, inAll));
  }

  const [out, back] = await bookSeries({ returnAt: 'when_ready' });
  const body = { trips: [{ id: out.id, version: out.version }], scheduledAt: later(out, 4 * DAY) };
  const { items } = await desk.api(savedTripsApi.update, { params: { id: out.id }, body });
  expect(items[1]).toMatchObject({
    whenReady: true,
    scheduledAt: body.scheduledAt,
    version: back.version + 1,
  });
});

it('cancels a "when ready" return that nobody called for, a whole day after its trip', async () => {
  const trips = await bookSeries({ returnAt: 'when_ready' });
  await operator.drive(trips[0], await operator.addCrew(), 'dropped');
  await act(seriesApi.cancel, trips[2], [trips[2]], { reason: 'other' });
  const prepaid = await bookSeries({ returnAt: 'when_ready' });
  for (const { id } of [prepaid[1], prepaid[3]])
    await desk.api(paymentsApi.create, { body: { bookingId: id, amount: 20_000, method: 'cash' } });
  await operator.drive(prepaid[0], await operator.addCrew(), 'dropped');
  await act(seriesApi.cancel, prepaid[2], [prepaid[2]], { reason: 'other' });
  const returnsAfter = async (days) => {
    world.clock.advance(days * DAY);
    await world.runJobs();
    return each(
      (await read(trips[0])).filter(({ returnOf }) => returnOf),
      'status',
    );
  };
  expect(await returnsAfter(1)).toEqual(['pending', 'pending', 'pending']);
  expect(await returnsAfter(1)).toEqual(['cancelled', 'pending', 'pending']);
  expect(await returnsAfter(3)).toEqual(['cancelled', 'cancelled', 'pending']);
  const { items } = await desk.api(bookingsApi.audit, { params: { id: trips[1].id } });
  expect(each(items, 'action').slice(-2)).toEqual(['return_unused', 'cancelled']);
  const [, wayHome, , needless] = await read(prepaid[0]);
  expect([wayHome.status, needless.status, needless.balance]).toEqual(['pending', 'cancelled', -20_000]);
});

it('cancels the rest, but no trip that set out after it was counted, nor its way home', async () => {
  const trips = await bookSeries({ returnAt: 'when_ready' });
  const counted = reachOf(trips, trips[0], 'rest').trips;
  await operator.drive(trips[2], await operator.addCrew(), 'dispatched');
  expect(idsOf(reachOf(await read(trips[0]), trips[0], 'rest').leftAlone)).toEqual(idsOf(trips.slice(2, 4)));
  const after = await act(seriesApi.cancel, trips[0], counted, { reason: 'caller_cancelled' });
  expect(each(after, 'status')).toEqual([
    'cancelled',
    'cancelled',
    'dispatched',
    'pending',
    'cancelled',
    'cancelled',
  ]);
  await expect(
    act(seriesApi.cancel, trips[3], [await operator.book()], { reason: 'other' }),
  ).rejects.toMatchObject({
    problem: { field: 'tripIds' },
  });
});

it('lets a coordinator act on their own hospital’s series only', async () => {
  const [ours, theirs] = [await operator.addHospital(), await operator.addHospital()];
  const trips = await bookSeries({}, ours.coordinator);
  await expect(act(seriesApi.pause, trips[0], trips, {}, theirs.coordinator)).rejects.toMatchObject({
    status: 404,
  });
  expect(each(await act(seriesApi.pause, trips[0], trips, {}, ours.coordinator), 'paused')).toEqual([
    true,
    true,
    true,
  ]);
});

it('keeps a "when ready" return from being due until someone says so, and bills no wait before that', async () => {
  const [out, back, , tomorrows] = await bookSeries({ returnAt: 'when_ready' });
  const crew = await operator.addCrew();
  expect(await dueNow()).toEqual([out.id]);
  await operator.drive(out, crew, 'dropped');
  world.clock.advance(5 * HOUR);
  expect(await dueNow()).toEqual([]);

  const ready = ({ id }) => desk.api(seriesApi.ready, { params: { id } });
  await expect(ready(tomorrows)).rejects.toMatchObject(refusal('not_awaited'));
  const due = { whenReady: false, scheduledAt: toIso(world.clock.now()) };
  expect(await ready(back)).toMatchObject(due);
  world.clock.advance(HOUR);
  expect(await ready(back)).toMatchObject(due);
  expect(await dueNow()).toEqual([back.id]);
});

it('takes sending a vehicle as word that the patient is ready', async () => {
  const [, back] = await bookSeries({ returnAt: 'when_ready' });
  world.clock.advance(HOUR);
  expect(await operator.drive(back, await operator.addCrew(), 'dispatched')).toMatchObject({
    whenReady: false,
    scheduledAt: toIso(world.clock.now()),
  });
});

it('never holds an emergency back with a pause or a wait for the patient’s word', async () => {
  const trips = await bookSeries({ returnAt: 'when_ready' });
  await act(seriesApi.pause, trips[0], trips);
  const body = { priority: 'emergency' };
  expect(await desk.api(bookingsApi.update, { params: { id: trips[1].id }, body })).toMatchObject({
    paused: false,
    whenReady: false,
  });
  expect((await act(seriesApi.pause, trips[0], trips))[1].paused).toBe(false);
  expect(await dueNow()).toEqual([trips[1].id]);
});

it('pauses trips so that none is due or assigned, cancels those missed, and resumes the rest', async () => {
  const { coordinator } = await operator.addHospital();
  const trips = await bookSeries({}, coordinator);
  await desk.api(paymentsApi.create, { body: { bookingId: trips[0].id, amount: 20_000, method: 'cash' } });
  expect(idsOf(reachOfPause(trips, trips[0], istDay(trips[2].scheduledAt)).trips)).toEqual(
    idsOf(trips.slice(0, 2)),
  );
  await act(seriesApi.pause, trips[0], reachOfPause(trips, trips[0]).trips);
  expect(await dueNow()).toEqual([]);
  const body = { to: 'dispatched', vehicleId: (await operator.addCrew()).vehicle.id };
  await expect(desk.api(tripsApi.transition, { params: { id: trips[0].id }, body })).rejects.toMatchObject(
    refusal('paused'),
  );

  world.clock.advance(DAY);
  await world.runJobs();
  const paused = await read(trips[0]);
  expect(each(paused, 'status')).toEqual(['cancelled', 'pending', 'pending']);
  expect([paused[0].balance, (await desk.api(dashboardApi.read)).refundsOwed]).toEqual([-20_000, 20_000]);
  const trail = await coordinator.api(bookingsApi.audit, { params: { id: trips[0].id } });
  expect(each(trail.items, 'action')).toContain('missed_while_paused');
  const now = world.clock.now();
  const resumed = await act(seriesApi.resume, trips[0], tripsToResume(paused, istDay(now), now));
  expect(each(resumed.slice(1), 'code')).toEqual(each(trips.slice(1), 'code'));
  expect(await dueNow()).toEqual([trips[1].id]);
  const { items } = await desk.api(bookingsApi.audit, { params: { id: trips[1].id } });
  expect(each(items, 'action').slice(-2)).toEqual(['paused', 'resumed']);
});
