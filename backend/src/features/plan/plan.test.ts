import { tripsApi } from '@ambufleet/core/api/trips';
import { fromIst, toIso } from '@ambufleet/core/time';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createOperator, JAIPUR_STOPS } from '../../testing/operator';
import { startWorld } from '../../testing/world';
import { dispatchDue } from './autoDispatch';

const date = '2027-01-07';
const at = (time) => toIso(fromIst(`${date}T${time}`));
/** With no map, the drive between the two stops is an estimate of 10 km and 28 minutes, so a run takes 48. */
const [HOME, HOSPITAL] = JAIPUR_STOPS;

let world, operator, one, two;
beforeAll(async () => void (world = await startWorld({ frozenAt: at('00:00') })));
afterAll(() => world.close());

const desk = async (method, path, body?) => (await operator.dispatcher.send(method, path, body)).body;
const edit = async (path, body) => expect((await operator.admin.send('PATCH', path, body)).status).toBe(200);
const book = (time, fields?) => operator.book({ stops: JAIPUR_STOPS, scheduledAt: at(time), ...fields });
const pencil = ({ id }, crew, rest?) =>
  desk('PUT', `/bookings/${id}/plan`, { vehicleId: crew?.vehicle.id ?? null, ...rest });
const plan = () => desk('GET', `/plan?date=${date}`);
const problems = async () => (await plan()).items.map((run) => run.problems.join());
const statusOf = async ({ id }) => (await desk('GET', `/bookings/${id}`)).status;

beforeEach(async () => {
  world.clock.set(fromIst('2027-01-06T20:00'));
  operator = await createOperator(world);
  [one, two] = [await operator.addCrew(), await operator.addCrew()];
  for (const { vehicle } of [one, two]) await edit(`/vehicles/${vehicle.id}`, { homeStand: HOSPITAL });
});

it('holds nothing for a pencil, and shows each role only its share', async () => {
  const { hospital, coordinator } = await operator.addHospital();
  const booking = await book('06:00', {
    hospitalId: hospital.id,
    stops: [{ ...HOME, address: 'Sharma Niwas' }, HOSPITAL],
  });
  expect(await pencil(booking, one)).toMatchObject({
    status: 'pending',
    vehicleId: null,
    plannedVehicleId: one.vehicle.id,
  });
  expect(await desk('GET', `/vehicles/${one.vehicle.id}`)).toMatchObject({ state: 'available' });
  expect((await plan()).items).toMatchObject([
    { bookingId: booking.id, leaveAt: at('05:32'), end: at('06:48'), emptyKm: 10, problems: [] },
  ]);
  await edit('/organisation', { pickupMinutes: 20 });
  expect((await plan()).items).toMatchObject([{ end: at('06:58') }]);

  expect((await coordinator.send('GET', `/bookings/${booking.id}`)).body).toMatchObject({
    arranged: true,
    plannedVehicleId: null,
    plannedRegNumber: null,
  });
  const trail = (await coordinator.send('GET', `/bookings/${booking.id}/audit`)).body.items;
  expect(trail).toMatchObject([{ action: 'created' }]);
  const own = (await one.driver.send('GET', '/me/plan')).body;
  expect(own.items).toEqual([
    {
      leaveAt: at('05:32'),
      start: at('06:00'),
      regNumber: one.vehicle.regNumber,
      from: expect.any(String),
      to: expect.any(String),
    },
  ]);
  expect(JSON.stringify(own)).not.toMatch(/Sharma|Patient/);
  expect((await one.driver.send('GET', `/bookings/${booking.id}`)).status).toBe(404);
  expect((await two.driver.send('GET', '/me/plan')).body.items).toEqual([]);
});

it('names each problem, as soon as anything causes it', async () => {
  const [first, second] = [await pencil(await book('06:00'), one), await pencil(await book('06:30'), one)];
  expect(await problems()).toEqual(['overlap', 'overlap']);
  await edit(`/bookings/${second.id}`, { scheduledAt: at('07:00') });
  expect((await plan()).items[1].explanations).toEqual([
    `No time to get there after ${first.number}: 16 min late`,
  ]);
  for (const [path, change, expected] of [
    [`/bookings/${second.id}`, { scheduledAt: at('07:16') }, ['', '']],
    [`/shifts/${one.shift.id}`, { end: at('07:30') }, ['', 'no_shift']],
    [
      `/bookings/${first.id}`,
      { vehicleType: 'ALS', needs: ['ventilator'] },
      ['wrong_type,equipment', 'no_shift'],
    ],
    [
      `/vehicles/${one.vehicle.id}`,
      { maintenance: true },
      ['wrong_type,equipment,maintenance', 'maintenance,no_shift'],
    ],
  ]) {
    await edit(path, change);
    expect(await problems()).toEqual(expected);
  }
  await desk('POST', `/bookings/${first.id}/transition`, { to: 'cancelled', reason: 'test' });
  expect(await pencil(first, two)).toMatchObject({ code: 'wrong_status' });
  await operator.admin.send('DELETE', `/vehicles/${one.vehicle.id}`);
  expect(await plan()).toMatchObject({ items: [], unplanned: [{ bookingId: second.id }] });
  expect(await pencil(second, two, { expectedVehicleId: null })).toMatchObject({ arranged: true });
});

it('sees a clash across midnight, from either side', async () => {
  await edit(`/vehicles/${two.vehicle.id}`, { maintenance: true });
  await pencil(await book('00:10'), one);
  const late = await operator.book({ stops: JAIPUR_STOPS, scheduledAt: '2027-01-06T23:40' });
  expect(await desk('POST', '/plan/suggest', { date: '2027-01-06', keepFree: {} })).toMatchObject({
    items: [],
    unplanned: [{ reason: 'overlap' }],
  });
  await pencil(late, one);
  // This evening's trip is over long before, and is no part of tomorrow.
  await operator.drive(await operator.book(), one, 'picked_up');
  expect(await problems()).toEqual(['overlap']);
  expect((await plan()).vehicles[0].overnight).toEqual([{ number: late.number, end: at('00:28') }]);
});

it('times a run by its typed distance, before it is sent and after', async () => {
  // 30 km of city at 22 km/h and 90 of open road at 45, with 20 minutes at the stops.
  const long = await pencil(await book('06:00', { manualKm: 120 }), one);
  await pencil(await book('09:00'), one);
  expect((await plan()).items).toMatchObject([{ end: at('09:42') }, { problems: ['overlap'] }]);
  world.clock.set(at('06:10'));
  await operator.drive(long, one, 'picked_up');
  expect((await plan()).items).toMatchObject([{ end: at('09:42') }, { problems: ['overlap'] }]);
  world.clock.set(at('08:00'));
  await one.driver.api(tripsApi.arrive, { params: { id: long.id, seq: 2 }, body: {} });
  expect((await plan()).items).toMatchObject([{ end: at('08:10') }, { problems: [] }]);
});

it('does not start a vehicle from its stand if it cannot be back there', async () => {
  const stops = [HOME, { ...HOSPITAL, lat: 28.6 }];
  await operator.drive(await operator.book({ stops }), one, 'dropped');
  await pencil(await book('01:00'), one);
  expect(await problems()).toEqual(['no_time']);
});

it('carries a delay over midnight', async () => {
  await pencil(await book('00:00', { scheduledAt: '2027-01-06T23:40' }), one);
  await pencil(await book('01:00'), one);
  expect(await problems()).toEqual(['']);
  world.clock.set(at('00:00'));
  expect((await plan()).items).toMatchObject([
    { problems: ['overlap'], explanations: ['Held up by B-000001, which has not left yet'] },
  ]);
});

it('does not start a vehicle from the drop of a run that never went', async () => {
  await edit(`/vehicles/${one.vehicle.id}`, { homeStand: HOME });
  await pencil(await book('06:00'), one);
  await pencil(
    await book('15:00', {
      stops: [
        { ...HOSPITAL, kind: 'pickup' },
        { ...HOME, kind: 'drop' },
      ],
    }),
    one,
  );
  world.clock.set(at('14:30'));
  expect((await desk('GET', '/plan/due')).items).toMatchObject([{ leaveAt: at('14:32'), problems: [] }]);
});

it('says that a driver has gone off duty, and does not take an unknown position for the nearest', async () => {
  const [run, nowhere] = [await pencil(await book('06:00'), one), await operator.addCrew()];
  expect((await desk('GET', `/bookings/${run.id}/plan/options`)).items.at(-1).vehicleId).toBe(
    nowhere.vehicle.id,
  );
  await book('06:00', { stops: [{ ...HOME, lon: 75.8 }, HOSPITAL] });
  expect((await desk('POST', '/plan/suggest', { date })).changes).toMatchObject([
    { vehicleId: two.vehicle.id },
  ]);
  await one.driver.send('PUT', '/me/duty', { onDuty: false });
  const explanations = [`${one.driver.user.name} has gone off duty`];
  for (const time of ['05:00', '05:30']) {
    world.clock.set(at(time));
    expect((await plan()).items).toMatchObject([{ explanations }]);
  }
});

it('suggests without storing, says why runs are left over, and stores all or nothing', async () => {
  const runs = [await book('06:00'), await book('06:10'), await book('09:00')];
  await book('09:00', { vehicleType: 'ALS' });
  await book('10:00', { needs: ['incubator'] });
  await book('12:00', { vehicleType: 'PTS' });
  await book('22:00');
  const suggest = (wish) => desk('POST', '/plan/suggest', { date, ...wish });
  const reasons = async (wish) => (await suggest(wish)).unplanned.map(({ reason }) => reason);
  expect(await reasons({ keepFree: { BLS: 1 } })).toEqual([
    'kept_free',
    'wrong_type',
    'equipment',
    'wrong_type',
    'no_shift',
  ]);
  expect(await reasons({ keepFree: {}, upgrade: true })).toEqual(['wrong_type', 'equipment', 'no_shift']);
  const { changes } = await suggest({});
  expect([changes.length, await problems()]).toEqual([3, []]);

  const colleague = await operator.addUser('dispatcher', { name: 'Meena' });
  const other = [one, two].find(({ vehicle }) => vehicle.id !== changes[2].vehicleId);
  await colleague.send('PUT', `/bookings/${runs[2].id}/plan`, { vehicleId: other.vehicle.id });
  expect((await desk('POST', '/plan/changes', { changes })).message).toContain(
    `Meena has put ${runs[2].number} on ${other.vehicle.regNumber}`,
  );
  expect(await problems()).toEqual(['']);
  await pencil(runs[2], null);
  await desk('POST', '/plan/changes', { changes });
  expect(await problems()).toEqual(['', '', '']);
  const trail = (await desk('GET', `/bookings/${runs[2].id}/audit`)).items.map(({ action }) => action);
  expect(trail).toEqual(['created', 'pencilled', 'taken_off_the_plan', 'pencilled']);
  world.clock.set(at('09:30'));
  expect((await suggest({})).unplanned[0].explanation).toContain('Its time has passed');
});

it('keeps vehicles free by the forecast, unless told otherwise', async () => {
  for (const time of ['06:00', '06:00', '15:00']) await book(time);
  expect(await desk('GET', `/plan/keep-free?date=${date}`)).toMatchObject({
    keepFree: { BLS: 0 },
    advised: { BLS: 1, ALS: 0 },
  });
  expect((await desk('POST', '/plan/suggest', { date })).unplanned).toEqual([]);
  const calls = Array.from(
    { length: 24 * 28 },
    (_, hour) => `${toIso(world.clock.now() - (hour + 1) * 3_600_000)},26.9,75.8`,
  );
  await operator.admin.send('POST', '/demand/imports', `time,lat,lon\n${calls.join('\n')}`, {
    'Content-Type': 'text/csv',
  });
  expect(await desk('POST', '/plan/suggest', { date })).toMatchObject({
    keepFree: { BLS: 1 },
    unplanned: [{ reason: 'kept_free' }],
  });
  expect(await desk('POST', '/plan/suggest', { date, keepFree: { BLS: 0 } })).toMatchObject({
    unplanned: [],
  });
});

it('warns of the run that an emergency upsets, and mends it with one move', async () => {
  const [early] = [await pencil(await book('06:00'), one), await pencil(await book('10:00'), one)];
  world.clock.set(at('05:10'));
  const emergency = await operator.book({ stops: JAIPUR_STOPS, priority: 'emergency' });
  const upsets = async () => (await desk('GET', `/bookings/${emergency.id}/plan/upsets`)).items;
  expect(await upsets()).toMatchObject([
    { vehicleId: one.vehicle.id, number: early.number, lateMinutes: 54 },
  ]);
  await operator.drive(emergency, one, 'dispatched');
  expect(await upsets()).toMatchObject([{ number: early.number }]);
  expect(await problems()).toEqual(['', 'overlap', '']);
  expect((await desk('GET', '/plan/due')).troubled).toMatchObject([{ bookingId: early.id }]);
  const repair = async () => (await desk('POST', '/plan/repair', { date })).changes;
  expect(await repair()).toEqual([
    { bookingId: early.id, vehicleId: two.vehicle.id, expectedVehicleId: one.vehicle.id },
  ]);
  // With nobody else to go, late is better than never.
  await edit(`/vehicles/${two.vehicle.id}`, { maintenance: true });
  expect(await repair()).toEqual([]);
});

it('brings a run up when it is time to leave, and sends it by itself only if asked, and only once', async () => {
  const run = await pencil(await book('06:00'), one);
  const due = async () => (await desk('GET', '/plan/due')).items;
  world.clock.set(at('05:26'));
  expect(await due()).toEqual([]);
  world.clock.set(at('05:27'));
  await world.runJobs();
  expect(await due()).toMatchObject([{ bookingId: run.id, regNumber: one.vehicle.regNumber, free: true }]);
  const stale = { vehicleId: one.vehicle.id, start: at('05:45') };
  expect(await desk('POST', `/bookings/${run.id}/plan/dispatch`, stale)).toMatchObject({
    code: 'plan_changed',
  });

  await edit('/organisation', { autoDispatch: true });
  await world.runJobs();
  expect(await statusOf(run)).toBe('dispatched');
  const { assignmentId, vehicleId } = await desk('GET', `/bookings/${run.id}`);
  await operator.dispatcher.api(tripsApi.undoAssignment, { params: run, body: { assignmentId, vehicleId } });
  await world.runJobs();
  expect(await statusOf(run)).toBe('pending');
  await operator.drive(run, two, 'dispatched');
  await desk('POST', `/bookings/${run.id}/transition`, { to: 'pending' });
  await world.runJobs();
  expect([await statusOf(run), (await due()).length]).toEqual(['pending', 1]);

  await operator.drive(run, one, 'dispatched');
  await one.driver.send('POST', `/bookings/${run.id}/transition`, { to: 'pending' });
  expect(await plan()).toMatchObject({ items: [], unplanned: [{ bookingId: run.id }] });
});

it('still sends by itself a run that was taken back the night before, or put off', async () => {
  await edit('/organisation', { autoDispatch: true });
  const run = await pencil(await book('06:00'), one);
  await operator.drive(run, two, 'dispatched');
  for (const [time, due] of [
    ['06:00', '05:30'],
    ['08:00', '07:30'],
  ]) {
    await desk('POST', `/bookings/${run.id}/transition`, { to: 'pending' });
    await edit(`/bookings/${run.id}`, { scheduledAt: at(time) });
    world.clock.set(at(due));
    // As two servers would.
    await Promise.all([dispatchDue(world.context), dispatchDue(world.context)]);
    expect(await desk('GET', `/bookings/${run.id}`)).toMatchObject({ vehicleId: one.vehicle.id });
  }
  const { items: trail } = await desk('GET', `/bookings/${run.id}/audit`);
  expect(trail.filter(({ action }) => action === 'dispatched_automatically')).toHaveLength(2);
});

it('sends nothing by itself ahead of the vehicle’s earlier run, or of a waiting emergency', async () => {
  await edit('/organisation', { autoDispatch: true });
  const first = await pencil(await book('06:00'), one);
  const far = await pencil(await book('07:00', { stops: [{ ...HOME, lat: 27.2 }, HOSPITAL] }), one);
  const statusesAt = async (time) => {
    world.clock.set(at(time));
    await dispatchDue(world.context);
    return [await statusOf(first), await statusOf(far)];
  };
  expect(await statusesAt('05:15')).toEqual(['pending', 'pending']);
  expect((await desk('GET', '/plan/due')).items).toMatchObject([{ bookingId: far.id }]);
  const emergency = await operator.book({ stops: JAIPUR_STOPS, priority: 'emergency' });
  expect(await statusesAt('05:28')).toEqual(['pending', 'pending']);
  await operator.drive(emergency, two, 'dispatched');
  expect(await statusesAt('05:29')).toEqual(['dispatched', 'pending']);
});
