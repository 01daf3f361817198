import { bookingsApi } from '@ambufleet/core/api/bookings';
import { candidatesApi } from '@ambufleet/core/api/candidates';
import { correctionsApi } from '@ambufleet/core/api/corrections';
import { emergenciesApi } from '@ambufleet/core/api/emergencies';
import { fleetApi } from '@ambufleet/core/api/fleet';
import { mishapsApi } from '@ambufleet/core/api/mishaps';
import { formatPosition } from '@ambufleet/core/api/places';
import { quotesApi } from '@ambufleet/core/api/quotes';
import { routingApi } from '@ambufleet/core/api/routing';
import { tripsApi } from '@ambufleet/core/api/trips';
import { distanceKm } from '@ambufleet/core/geo';
import { decodePolyline } from '@ambufleet/core/polyline';
import { DAY, HOUR, toIso } from '@ambufleet/core/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTrackedOperator, northOf } from '../../testing/tracking';
import { installTwoRoads } from '../../testing/twoRoads';
import { startWorld } from '../../testing/world';
import { routeApproaches } from '../tracking/trips/approaches';

let world, operator, api, at, road;
const stopsAt = (names) =>
  [...names].map((name, index) => ({
    ...at(name),
    address: name,
    kind: index < names.length - 1 ? 'pickup' : 'drop',
  }));
const choices = async (names) => (await api(routingApi.choices, { body: { stops: stopsAt(names) } })).items;

beforeAll(async () => {
  world = await startWorld({ prepareDataDir: async (dataDir) => (at = await installTwoRoads(dataDir)) });
  operator = await createTrackedOperator(world, 'Nagpur');
  ({ api } = operator.dispatcher);
  ({ road } = (await choices('pd'))[1]);
});
afterAll(() => world.close());

test('the shorter road is the usual one, and only a clearly different one is offered beside it', async () => {
  expect(await choices('pd')).toMatchObject([{ routeKm: 22 }, { routeKm: 22.9, road: { name: 'Uttarpur' } }]);
  expect(await choices('pm')).toHaveLength(1);
  expect(await choices('pp')).toHaveLength(1);
});

test('the server prices the choice, and passes over a waypoint that is on no sensible road', async () => {
  const quote = (road) => api(quotesApi.quote, { body: { stops: stopsAt('pd'), vehicleType: 'BLS', road } });
  expect(await quote(road)).toMatchObject({ fare: 125_800, road });
  for (const metres of [1500, 90_000]) {
    const through = { ...northOf(at('n'), metres), heading: 90 };
    expect((await quote({ ...road, through })).fare).toBe(124_000);
  }
});

test.each([
  ['another vehicle type', () => ({ vehicleType: 'ALS' }), 22.9, true],
  ['a pickup at another gate', () => ({ stops: stopsAt('qd') }), 22.6, true],
  ['a further pickup close by', () => ({ stops: stopsAt('pqd') }), 22.9, true],
  ['another drop', () => ({ stops: stopsAt('pm') }), 11, false],
  ['the usual road', () => ({ road: null }), 22, false],
])('an edit to %s', async (_, change, routeKm, isKept) => {
  const { id } = await operator.book({ stops: stopsAt('pd'), road });
  const edited = await api(bookingsApi.update, { params: { id }, body: change() });
  expect(edited).toMatchObject({ routeKm, road: isKept ? road : null });
});

test('a series takes the road there and back', async () => {
  const first = world.clock.now() + HOUR;
  const times = {
    scheduledAt: toIso(first),
    until: toIso(first + DAY + HOUR),
    weekdays: [0, 1, 2, 3, 4, 5, 6],
  };
  const body = { ...times, stops: stopsAt('pd'), vehicleType: 'BLS', road, returnAt: 'when_ready' };
  const { items } = await api(bookingsApi.createSeries, { body });
  expect(items.map(({ routeKm }) => routeKm)).toEqual([22.9, 22.9, 22.9, 22.9]);
});

test('a coordinator neither chooses a road nor undoes the choice', async () => {
  const { hospital, coordinator } = await operator.addHospital();
  const trip = { stops: stopsAt('pd'), vehicleType: 'BLS', hospitalId: hospital.id, road };
  expect((await coordinator.send('POST', '/bookings', trip)).status).toBe(403);
  const { id } = await operator.book(trip);
  expect((await coordinator.api(bookingsApi.update, { params: { id }, body: { road: null } })).road).toEqual(
    road,
  );
});

test('the geofence, a new price and a diversion all go by the chosen road', async () => {
  const crew = await operator.addCrew();
  const { id } = await operator.drive(await operator.book({ stops: stopsAt('pd'), road }), crew, 'picked_up');
  const params = { id };
  expect((await api(tripsApi.price, { params, body: {} })).routeKm).toBe(22.9);

  for (const [name, alerts] of [
    ['p', 0],
    ['n', 0],
    ['m', 1],
  ]) {
    world.clock.advance(HOUR / 4);
    await operator.visit(
      crew,
      [0, 30, 60, 90].map((metres) => northOf(at(name), metres)),
      { speedKmh: 20 },
    );
    expect(await operator.alertsOf(crew, 'route_deviation')).toHaveLength(alerts);
  }

  const drivenTo = async (name) =>
    (await api(mishapsApi.previewDrop, { params, body: { drop: stopsAt('m')[0], turnedAt: at(name) } }))
      .drivenKm;
  expect([await drivenTo('a'), await drivenTo('b')]).toEqual([1, 21.9]);
});

const takesRamp = (line) => decodePolyline(line).some((point) => distanceKm(point, at('u')) < 0.01);
const onFlyover = (names) =>
  stopsAt(names).map((stop, index) => (index ? stop : { ...stop, carriageway: 'flyover' }));

test('a stop on a flyover is priced and timed from there, until an edit takes it down', async () => {
  const offered = (name) => api(routingApi.carriageways, { query: { at: formatPosition(at(name)) } });
  expect(await offered('c')).toEqual({ items: ['flyover'], usual: null });
  expect(await offered('m')).toEqual({ items: [], usual: null });

  const stops = onFlyover('cd');
  expect((await api(quotesApi.quote, { body: { stops, vehicleType: 'BLS' } })).routeKm).toBe(21.8);
  const { items: roads } = await api(routingApi.choices, { body: { stops } });
  expect(roads.map(({ routePolyline }) => takesRamp(routePolyline))).toEqual([true, true]);
  const query = { near: formatPosition(at('c')), carriageway: 'flyover' };
  expect((await api(emergenciesApi.nearestHospitals, { query })).items).toMatchObject([{ roadKm: 21.8 }]);

  const { id, ...booked } = await operator.book({ stops });
  expect(booked).toMatchObject({ routeKm: 21.8, stops: [{ carriageway: 'flyover' }, {}] });
  const edited = await api(bookingsApi.update, { params: { id }, body: { stops: stopsAt('cd') } });
  expect(edited.routeKm).toBe(20.6);
  expect(edited.stops[0]).not.toHaveProperty('carriageway');
});

test.each([
  ['a trip', 'cd', 21.8],
  ['an emergency with no drop', 'c', null],
])('a correction of %s sends the crew up the flyover', async (_, names, routeKm) => {
  const crew = await operator.addCrew();
  await operator.visit(crew, [at('p')], { speedKmh: 0 });
  const [below, above] = [stopsAt('cd'), onFlyover('cd')].map((stops) => stops.slice(0, names.length));
  const booking = await operator.book({ stops: below, priority: 'emergency' });
  const params = { id: booking.id };
  await operator.drive(booking, crew, 'dispatched');
  async function approach() {
    await routeApproaches(world.context);
    const { trip } = await api(fleetApi.card, { params: { id: crew.vehicle.id } });
    return { km: trip.eta.km, climbs: takesRamp(trip.approachPolyline) };
  }
  expect(await approach()).toEqual({ km: 1.4, climbs: false });

  await api(correctionsApi.correct, { params, body: { stops: above, reason: 'On top' } });
  expect(await approach()).toEqual({ km: 1.8, climbs: true });
  const seen = await crew.driver.api(bookingsApi.read, { params });
  expect([seen.routeKm, seen.stops[0].carriageway]).toEqual([routeKm, 'flyover']);

  const relief = await operator.addCrew();
  await operator.visit(relief, [at('p')], { speedKmh: 0 });
  const { items } = await api(candidatesApi.list, { params });
  expect(items.find(({ vehicleId }) => vehicleId === relief.vehicle.id).roadKm).toBe(1.8);
});
