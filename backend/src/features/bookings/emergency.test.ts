import { randomUUID } from 'node:crypto';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { candidatesApi } from '@ambufleet/core/api/candidates';
import { emergenciesApi } from '@ambufleet/core/api/emergencies';
import { fleetApi } from '@ambufleet/core/api/fleet';
import { mishapsApi } from '@ambufleet/core/api/mishaps';
import { notificationsApi } from '@ambufleet/core/api/notifications';
import { formatPosition, savedPlacesApi } from '@ambufleet/core/api/places';
import { tripsApi } from '@ambufleet/core/api/trips';
import { VEHICLE_TYPES, vehiclesApi } from '@ambufleet/core/api/vehicles';
import type { Point } from '@ambufleet/core/geo';
import { nextStep } from '@ambufleet/core/nextStep';
import { pinOf } from '@ambufleet/core/stopIdentity';
import { MINUTE } from '@ambufleet/core/time';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { installSketch } from '../../testing/maps';
import { createTrackedOperator, northOf, type TrackedOperator } from '../../testing/tracking';
import { startWorld, type World } from '../../testing/world';

let world: World;
let op: TrackedOperator;
let at: (name: string) => Point;

/** From the pickup `p`, the hospital `r` is nearest as the crow flies, but the only bridge to it is beyond `d`. */
const SKETCH = {
  drawing: [
    `${' '.repeat(20)}r${' '.repeat(29)}b`,
    '',
    '',
    '',
    '',
    `g${' '.repeat(19)}p  t   n${' '.repeat(22)}d`,
  ].join('\n'),
  ways: { gptndbr: {} },
  nodes: {
    r: { amenity: 'hospital', name: 'Riverside Hospital' },
    d: { amenity: 'hospital', name: 'District Hospital' },
    t: { amenity: 'hospital', name: 'Smile Dental Hospital' },
    n: { amenity: 'hospital', name: 'Day Care Hospital', emergency: 'no' },
  },
};

beforeAll(async () => {
  world = await startWorld({
    frozenAt: '2027-01-06T04:30:00Z',
    prepareDataDir: async (dir) => (at = await installSketch(dir, SKETCH)),
  });
});
beforeEach(async () => void (op = await createTrackedOperator(world)));
afterAll(() => world.close());

const pickup = (name = 'p') => ({ kind: 'pickup' as const, address: 'Highway', ...at(name) });
const hospital = () => ({ address: 'District Hospital', ...at('d') });
const emergency = (more = {}) => ({ priority: 'emergency', vehicleType: 'BLS', stops: [pickup()], ...more });
const post = (member, { id }, path, body = {}) => member.send('POST', `/bookings/${id}/${path}`, body);
const read = (params) => op.dispatcher.api(bookingsApi.read, { params });
const sendNearest = (more = {}, options = {}) =>
  op.dispatcher.api(bookingsApi.create, {
    body: emergency({ sendNearest: true, upgrade: true, ...more }),
    ...options,
  });

/** South of the pickup, so that no river lies between. */
async function crewAt(km: number, type = 'BLS', carries = []) {
  const crew = await op.addCrew(type);
  await op.admin.api(vehiclesApi.update, { params: crew.vehicle, body: { carries } });
  await op.send(op.fixOf(crew, northOf(at('p'), -km * 1000)));
  return crew;
}

describe('a trip without its drop', () => {
  it('runs to the pickup, asks the desk, and is priced from the pickup once the drop is set', async () => {
    const crew = await op.addCrew();
    await op.visit(crew, [at('g')]);
    const booking = await op.book(emergency());
    expect(booking).toMatchObject({ priority: 'emergency', routeKm: null, fareQuoted: null, fareLines: [] });
    const trip = async () => (await op.dispatcher.api(fleetApi.card, { params: crew.vehicle })).trip;

    const { code } = await op.drive(booking, crew, 'dispatched');
    await world.runJobs();
    expect(await trip()).toMatchObject({
      eta: { km: 2 },
      approachPolyline: expect.any(String),
      geofence: 'off',
    });
    const aboard = await crew.driver.api(tripsApi.verifyCode, { params: booking, body: { code } });
    expect(nextStep(aboard).kind).toBe('askDrop');
    expect(await trip()).toMatchObject({ nextStop: null, eta: null });
    expect((await post(crew.driver, booking, 'transition', { to: 'dropped' })).body.code).toBe('drop_needed');
    expect((await post(op.dispatcher, booking, 'price', { manualKm: 9 })).body.code).toBe('drop_needed');

    for (let asks = 0; asks < 2; asks++) {
      world.clock.advance(MINUTE);
      await post(crew.driver, booking, 'ask-drop');
    }
    const openAsks = async () => (await op.alertsOf(crew, 'drop_needed')).map(({ clearedAt }) => !clearedAt);
    expect(await openAsks()).toEqual([true, false]);

    // It has set off the wrong way meanwhile, which is neither billed nor off route.
    await op.visit(crew, [at('g')]);
    const body = { drop: hospital() };
    const preview = await op.dispatcher.api(mishapsApi.previewDrop, { params: booking, body });
    expect(preview).toMatchObject({ routeKm: 3, fare: 100_000, before: { fare: null }, turnedAt: null });
    expect((await post(op.dispatcher, booking, 'change-drop', { ...body, expectedFare: 5 })).status).toBe(
      409,
    );
    const set = (await post(op.dispatcher, booking, 'change-drop', { ...body, expectedFare: preview.fare }))
      .body;
    expect(set).toMatchObject({ routeKm: 3, fareQuoted: 100_000, diversions: null });
    expect(nextStep(set)).toMatchObject({ kind: 'drop', stop: { seq: 2, boards: false } });
    expect((await crew.driver.api(notificationsApi.list)).items.at(-1).kind).toBe('drop_set');
    // A colleague's stale dialog, and an ask that was queued offline.
    expect((await post(op.dispatcher, booking, 'change-drop', body)).body.field).toBe('reason');
    expect((await post(crew.driver, booking, 'ask-drop')).status).toBe(200);
    expect(await openAsks()).toEqual([false, false]);

    await world.runJobs();
    await op.visit(crew, [at('g'), at('g'), at('g')]);
    expect([(await trip()).geofence, await op.alertsOf(crew, 'route_deviation')]).toEqual(['armed', []]);
    expect((await post(crew.driver, booking, 'transition', { to: 'dropped' })).body.fareFinal).toBe(100_000);
  });

  it('is handed to a relief, who is asked to accept and to take over first', async () => {
    const [first, relief] = [await op.addCrew(), await op.addCrew()];
    const booking = await op.drive(await op.book(emergency()), first, 'picked_up');
    await op.visit(first, [at('t')]);
    const body = { vehicleId: relief.vehicle.id, reason: 'Puncture' };
    const steps = [await post(op.dispatcher, booking, 'change-crew', body)];
    for (const path of ['accept', 'take-over']) steps.push(await post(relief.driver, booking, path));
    expect(steps.map((answer) => nextStep(answer.body).kind)).toEqual(['accept', 'takeOver', 'askDrop']);
  });

  it('takes its drop from a correction, and is billed to it though it is corrected again behind an offline driver', async () => {
    const crew = await op.addCrew();
    const booking = await op.drive(await op.book(emergency()), crew, 'picked_up');
    await post(crew.driver, booking, 'ask-drop');
    const correct = async (drop) =>
      (await post(op.dispatcher, booking, 'correct', { stops: [pickup(), { ...drop, kind: 'drop' }] })).body;
    expect(await correct(hospital())).toMatchObject({ routeKm: 3 });
    expect(await op.alertsOf(crew, 'drop_needed')).toMatchObject([{ clearedAt: expect.any(String) }]);

    world.clock.advance(MINUTE);
    const step = { to: 'dropped', at: new Date(world.clock.now()).toISOString(), pin: pinOf(at('d')) };
    world.clock.advance(MINUTE);
    expect(await correct({ address: 'Riverside Hospital', ...at('r') })).toMatchObject({ routeKm: 6.5 });
    expect((await post(crew.driver, booking, 'transition', step)).body).toMatchObject({
      routeKm: 3,
      stops: [{}, hospital()],
    });
    expect(await op.alertsOf(crew, 'earlier_drop')).toHaveLength(1);
  });

  it('keeps every pickup when its drop is set while Pending', async () => {
    const booking = await op.book(emergency({ stops: [pickup('g'), { ...pickup(), boards: true }] }));
    expect(booking).toMatchObject({ routeKm: null, fareQuoted: null });
    expect((await post(op.dispatcher, booking, 'change-drop', { drop: hospital() })).body).toMatchObject({
      status: 'pending',
      routeKm: 5,
      stops: [{ boards: false }, { boards: true }, { kind: 'drop', seq: 3 }],
    });
  });

  it('is refused for anything but a single emergency, naming the field', async () => {
    const { send } = op.dispatcher;
    const saved = await op.book(emergency());
    const answers = [
      await send('POST', '/bookings', emergency({ priority: 'routine' })),
      await send('POST', '/bookings', emergency({ priority: undefined })),
      await send('POST', '/bookings', emergency({ stops: [{ ...hospital(), kind: 'drop' }] })),
      await send('POST', '/bookings', emergency({ stops: Array(5).fill(pickup()) })),
      await send('PATCH', `/bookings/${saved.id}`, { priority: 'routine' }),
      await send('POST', '/bookings', emergency({ manualKm: 12 })),
      await send('POST', '/bookings', emergency({ needs: ['helicopter'] })),
      await send('POST', '/booking-series', emergency({ weekdays: [1], until: '2027-01-30' })),
    ];
    const fields = [...Array(5).fill('stops'), 'manualKm', 'needs.0', 'priority'];
    expect(answers.map(({ body }) => body.field)).toEqual(fields);
    expect((await op.dispatcher.api(bookingsApi.list)).items).toMatchObject([{ id: saved.id, version: 1 }]);
  });
});

describe('sending the nearest', () => {
  it('sends one vehicle however often a lost answer is retried', async () => {
    const [far, near] = [await crewAt(4), await crewAt(1)];
    const keyed = { idempotencyKey: randomUUID() };
    const answers = await Promise.all([sendNearest({}, keyed), sendNearest({}, keyed)]);
    answers.push(await sendNearest({}, keyed));
    const sent = { id: answers[0].id, status: 'dispatched', vehicleId: near.vehicle.id };
    expect(answers).toMatchObject([sent, sent, sent]);
    expect((await op.listed(far)).free).toBe(true);
    expect((await op.listed(near)).bookingPriority).toBe('emergency');
    expect((await near.driver.api(notificationsApi.list)).items).toMatchObject([{ kind: 'assigned' }]);
  });

  it('gives racing calls a vehicle each, and saves the one that is left without', async () => {
    const crews = [await crewAt(1), await crewAt(2), await crewAt(0, 'PTS'), await crewAt(0, 'mortuary')];
    const booked = await Promise.all([sendNearest(), sendNearest(), sendNearest()]);
    const expected = [crews[0].vehicle.id, crews[1].vehicle.id, null];
    expect(booked.map(({ vehicleId }) => vehicleId).sort()).toEqual(expected.sort());
    expect(booked.find(({ vehicleId }) => !vehicleId).status).toBe('pending');
  });

  it('takes a bigger vehicle only if allowed, and only if it is much nearer or alone has what is needed', async () => {
    const [basic, advanced] = [await crewAt(4), await crewAt(1, 'ALS', ['ventilator'])];
    async function whoGoes(more) {
      const booking = await sendNearest(more);
      await post(op.dispatcher, booking, 'transition', { to: 'cancelled' });
      return booking.vehicleId;
    }
    expect(await whoGoes({})).toBe(basic.vehicle.id);
    expect(await whoGoes({ needs: ['ventilator'] })).toBe(advanced.vehicle.id);
    expect(await whoGoes({ needs: ['ventilator'], upgrade: false })).toBe(basic.vehicle.id);
    world.clock.advance(4 * MINUTE);
    await op.send(op.fixOf(basic, northOf(at('p'), -7000)));
    expect(await whoGoes({})).toBe(advanced.vehicle.id);
  });

  it('goes some way further for equipment, but not any distance', async () => {
    const [near, equipped] = [await crewAt(1), await crewAt(40, 'BLS', ['oxygen'])];
    expect((await sendNearest({ needs: ['oxygen'] })).vehicleId).toBe(near.vehicle.id);
    const [bare, stocked] = [await crewAt(1), await crewAt(9, 'BLS', ['oxygen'])];
    const sent = [];
    for (let calls = 0; calls < 3; calls++) sent.push((await sendNearest({ needs: ['oxygen'] })).vehicleId);
    expect(sent).toEqual([stocked, bare, equipped].map(({ vehicle }) => vehicle.id));
  });

  it('takes an ALS that nobody has listed to carry what an ALS does', async () => {
    const [, advanced] = [await op.addCrew(), await op.addCrew('ALS')];
    expect(await sendNearest({ needs: ['oxygen', 'ventilator'] })).toMatchObject({
      vehicleId: advanced.vehicle.id,
      lacks: [],
    });
  });

  it('is not for a coordinator, whose emergency is announced to the desk', async () => {
    const { coordinator } = await op.addHospital();
    expect((await coordinator.send('POST', '/bookings', emergency({ sendNearest: true }))).status).toBe(403);
    const book = async (body) => (await coordinator.send('POST', '/bookings', body)).body;
    const urgent = await book(emergency());
    const worsened = await book({ vehicleType: 'BLS', stops: [pickup(), { ...hospital(), kind: 'drop' }] });
    for (const patientAge of [60, 61])
      await coordinator.send('PATCH', `/bookings/${worsened.id}`, { priority: 'emergency', patientAge });
    await op.book(emergency());
    expect((await op.dispatcher.api(notificationsApi.list)).items).toMatchObject(
      [urgent, worsened].map(({ id }) => ({ kind: 'emergency', bookingId: id })),
    );
  });
});

describe('a bigger vehicle', () => {
  it('goes only in place of a lesser type, and the assign list says the same', async () => {
    const crews = [];
    for (const type of VEHICLE_TYPES) crews.push(await op.addCrew(type));
    const [allowed, offered] = [[], []];
    for (const vehicleType of VEHICLE_TYPES) {
      const booking = await op.book({ vehicleType });
      const { items, bigger } = await op.dispatcher.api(candidatesApi.list, { params: booking });
      expect(items.map(({ type }) => type)).toEqual([vehicleType]);
      offered.push(...bigger.map(({ type }) => `${type} for ${vehicleType}`));
      for (const { vehicle } of crews.filter(({ vehicle }) => vehicle.type !== vehicleType)) {
        const move = { to: 'dispatched', vehicleId: vehicle.id };
        expect((await post(op.dispatcher, booking, 'transition', move)).status).toBe(409);
        if ((await post(op.dispatcher, booking, 'transition', { ...move, upgrade: true })).status !== 200)
          continue;
        allowed.push(`${vehicle.type} for ${vehicleType}`);
        await post(op.dispatcher, booking, 'transition', { to: 'pending' });
      }
    }
    expect(allowed).toEqual(['ALS for BLS', 'BLS for PTS', 'ALS for PTS']);
    expect(offered).toEqual(allowed);
  });

  it('keeps the booked fare through a change of crew, and offers a lesser type only to a patient aboard', async () => {
    const [first, advanced] = [await op.addCrew(), await op.addCrew('ALS')];
    const [lesser, van] = [await op.addCrew('PTS'), await op.addCrew('mortuary')];
    const booking = await op.drive(await op.book(), first, 'dispatched');
    const change = ({ vehicle }, upgrade) =>
      post(op.dispatcher, booking, 'change-crew', { vehicleId: vehicle.id, upgrade, reason: 'No answer' });
    expect((await change(advanced, undefined)).status).toBe(409);
    expect((await change(advanced, true)).body).toMatchObject({ assignedType: 'ALS', fareQuoted: 130_000 });
    const { items } = await op.dispatcher.api(bookingsApi.audit, { params: booking });
    expect(items.filter(({ action }) => action === 'upgraded')).toMatchObject([{ from: 'BLS', to: 'ALS' }]);

    const candidates = () => op.dispatcher.api(candidatesApi.list, { params: booking });
    expect([(await change(lesser, true)).status, (await candidates()).lesser]).toEqual([409, []]);

    await post(advanced.driver, booking, 'verify-code', { code: booking.code });
    expect((await change(van, true)).status).toBe(409);
    expect(await candidates()).toMatchObject({
      items: [{ vehicleId: first.vehicle.id }],
      bigger: [],
      lesser: [{ vehicleId: lesser.vehicle.id }],
    });
    expect((await change(lesser, undefined)).body).toMatchObject({ assignedType: 'PTS' });
    const trail = (await op.dispatcher.api(bookingsApi.audit, { params: booking })).items;
    expect(trail.at(-2)).toMatchObject({ action: 'lesser_type_sent', from: 'BLS', to: 'Patient transport' });
    expect((await post(lesser.driver, booking, 'transition', { to: 'dropped' })).body.fareFinal).toBe(
      130_000,
    );
  });
});

it('flags what a vehicle lacks, to the desk and the driver, until it is listed', async () => {
  const crew = await crewAt(1, 'BLS', ['oxygen']);
  const booking = await op.book({ needs: ['Paramedic', 'oxygen', 'oxygen'] });
  expect(booking).toMatchObject({ needs: ['oxygen', 'paramedic'], lacks: [] });
  expect((await op.dispatcher.api(candidatesApi.list, { params: booking })).items[0].lacks).toEqual([
    'paramedic',
  ]);
  await op.drive(booking, crew, 'dispatched');
  expect((await crew.driver.api(bookingsApi.read, { params: booking })).lacks).toEqual(['paramedic']);

  const edit = (body) => op.admin.send('PATCH', `/vehicles/${crew.vehicle.id}`, body);
  expect((await edit({ carries: ['paramedic'], expected: { carries: [] } })).status).toBe(409);
  await edit({ carries: ['paramedic', 'oxygen'], expected: { carries: ['oxygen'] } });
  expect((await read(booking)).lacks).toEqual([]);
});

it('lists open emergencies first, in every order and at every size of page', async () => {
  const booked = [];
  for (const isEmergency of [false, true, true, false, true, false]) {
    world.clock.advance(MINUTE);
    booked.push(await op.book(isEmergency ? emergency() : {}));
  }
  await post(op.dispatcher, booked[2], 'transition', { to: 'cancelled' });
  const places = (items) => items.map(({ id }) => booked.findIndex((booking) => booking.id === id));

  for (const [query, expected] of [
    [{}, [4, 1, 5, 3, 2, 0]],
    [{ from: '2027-01-01' }, [4, 1, 5, 3, 2, 0]],
    [{ order: 'due' }, [1, 4, 0, 2, 3, 5]],
  ]) {
    for (const limit of [1, 2, 3, 6]) {
      const items = [];
      let cursor;
      do {
        const page = await op.dispatcher.api(bookingsApi.list, { query: { ...query, limit, cursor } });
        expect(page.items).toHaveLength(limit);
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      expect(places(items)).toEqual(expected);
    }
  }
  expect(places((await op.dispatcher.api(fleetApi.waiting)).items)).toEqual([1, 4, 0, 3, 5]);
});

it('offers hospitals that take emergencies, by road, with the organisation’s own pin for one', async () => {
  const nearest = async (from) =>
    (await op.dispatcher.api(emergenciesApi.nearestHospitals, { query: { near: formatPosition(from) } }))
      .items;
  expect(await nearest(at('p'))).toMatchObject([
    { name: 'District Hospital', distanceKm: 3, roadKm: 3 },
    { name: 'Riverside Hospital', distanceKm: 0.5, roadKm: 6.5 },
  ]);
  const gate = { name: 'District Hospital casualty', directions: 'Gate 2', ...northOf(at('d'), 50) };
  for (const body of [gate, { name: 'Our garage', ...at('g') }])
    await op.dispatcher.api(savedPlacesApi.create, { body });
  expect(await nearest(at('p'))).toMatchObject([gate, { name: 'Riverside Hospital' }]);
  expect(await nearest({ lat: 12.9, lon: 77.6 })).toEqual([]);
});
