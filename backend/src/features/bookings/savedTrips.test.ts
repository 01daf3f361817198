import { randomUUID } from 'node:crypto';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { hospitalsApi } from '@ambufleet/core/api/hospitals';
import { rateCardsApi } from '@ambufleet/core/api/rateCards';
import { savedTripsApi } from '@ambufleet/core/api/savedTrips';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createOperator, JAIPUR_STOPS, STANDARD_RATES } from '../../testing/operator';
import { startWorld } from '../../testing/world';

let world, operator, desk;
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-06T04:30:00Z' });
  operator = await createOperator(world);
  desk = operator.dispatcher;
});
afterAll(() => world.close());

const TRIP = { vehicleType: 'BLS', stops: JAIPUR_STOPS };
const REPEAT = { ...TRIP, scheduledAt: '2027-01-07T05:00', weekdays: [1, 4], until: '2027-01-14' };
const settle = async (body, member = desk) => (await member.api(savedTripsApi.settle, { body })).items;
const tripsOf = async ({ id }) => (await desk.api(savedTripsApi.read, { params: { id } })).items;
const countBookings = async () => (await desk.api(bookingsApi.list, { query: { limit: 200 } })).items.length;
const repeat = async () => (await desk.api(bookingsApi.createSeries, { body: REPEAT })).items;

describe('a save whose answer was lost', () => {
  it('is found by its key, single or repeat, and only by the one who sent it', async () => {
    const { coordinator } = await operator.addHospital();
    const [single, series] = [randomUUID(), randomUUID()];
    const booking = await coordinator.api(bookingsApi.create, { body: TRIP, idempotencyKey: single });
    const { items } = await desk.api(bookingsApi.createSeries, { body: REPEAT, idempotencyKey: series });
    expect(await settle({ key: single })).toEqual([]);
    for (let asked = 0; asked < 2; asked++) {
      expect(await settle({ key: single }, coordinator)).toEqual([booking]);
      expect(await settle({ key: series })).toEqual(items);
    }
  });

  it('stores nothing when it arrives after it was given up', async () => {
    const [booking, key] = [await operator.book(), randomUUID()];
    const before = await countBookings();
    expect(await settle({ key })).toEqual([]);
    expect(await settle({ key, bookingId: booking.id })).toEqual([]);
    await Promise.allSettled([
      desk.api(bookingsApi.create, { body: TRIP, idempotencyKey: key }),
      desk.api(bookingsApi.createSeries, { body: REPEAT, idempotencyKey: key }),
      desk.api(bookingsApi.update, { params: booking, body: { condition: 'Late' }, idempotencyKey: key }),
    ]);
    expect(await countBookings()).toBe(before);
    expect(await tripsOf(booking)).toEqual([booking]);
    expect(await settle({ key })).toEqual([]);
  });

  it('is either found or never stored, when the question overtakes it', async () => {
    for (let round = 0; round < 8; round++) {
      const [key, before] = [randomUUID(), await countBookings()];
      const save = desk.api(bookingsApi.create, { body: TRIP, idempotencyKey: key }).catch(() => null);
      for (let delay = 0; delay < round; delay++) await desk.send('GET', '/me');
      const [found] = await Promise.all([settle({ key }), save]);
      expect(await countBookings()).toBe(before + found.length);
    }
  });

  it('is found when it was an edit', async () => {
    const [{ id }, key] = [await operator.book(), randomUUID()];
    await desk.api(bookingsApi.update, { params: { id }, body: { condition: 'Mine' }, idempotencyKey: key });
    expect(await settle({ key, bookingId: id })).toMatchObject([{ id, condition: 'Mine', version: 2 }]);
  });
});

describe('an edit of a repeat', () => {
  const edit = ([first], body) => desk.send('PATCH', `/bookings/${first.id}/series`, body);

  it('changes and reprices the named trips, each at its own time and with its own code', async () => {
    const trips = await repeat();
    await edit(trips, { trips: trips.slice(1), condition: 'Wheelchair', manualKm: 25 });
    const changed = { condition: 'Wheelchair', fareQuoted: 130_000, version: 2 };
    expect(await tripsOf(trips[2])).toMatchObject([
      trips[0],
      ...trips.slice(1).map(({ scheduledAt, code }) => ({ ...changed, scheduledAt, code })),
    ]);
  });

  it('changes none if one has been edited, is under way or is not of the repeat', async () => {
    const trips = await repeat();
    const refusal = async (named) => (await edit(trips, { trips: named, condition: 'No' })).body.code;
    await operator.admin.api(bookingsApi.update, { params: trips[2], body: { patientAge: 60 } });
    expect(await refusal(trips)).toBe('edited_elsewhere');
    await operator.drive(trips[1], await operator.addCrew(), 'dispatched');
    expect(await refusal(trips.slice(0, 2))).toBe('wrong_status');
    expect(await refusal([trips[0], await operator.book()])).toBe('invalid');
    expect((await tripsOf(trips[0])).map(({ condition }) => condition)).toEqual([null, null, null]);
  });
});

it('books no repeat whose first trip has passed', async () => {
  const before = await countBookings();
  const from = (scheduledAt) => desk.send('POST', '/booking-series', { ...REPEAT, scheduledAt });
  expect((await from('2027-01-04T05:00')).body.field).toBe('scheduledAt');
  expect(await countBookings()).toBe(before);
  expect((await from('2027-01-06T05:00')).body.items).toHaveLength(3);
});

it('prices a pending fare on any edit, once it can be priced', async () => {
  const { id, fareQuoted } = await operator.book({ vehicleType: 'ALS' });
  expect(fareQuoted).toBeNull();
  await operator.admin.api(rateCardsApi.create, { body: { vehicleType: 'ALS', ...STANDARD_RATES } });
  expect(await desk.api(bookingsApi.update, { params: { id }, body: {} })).toMatchObject({
    fareQuoted: 130_000,
    source: 'manual',
  });
});

it('routes a trip that was booked with no map, on its first edit after one is imported', async () => {
  const { id, source } = await operator.book({ stops: JAIPUR_STOPS });
  expect(source).toBe('estimate');
  const route = { ...(await world.context.maps.route(JAIPUR_STOPS, 20)), source: 'road', routeKm: 25 };
  vi.spyOn(world.context.maps, 'route').mockResolvedValueOnce(route);
  const edited = await desk.api(bookingsApi.update, { params: { id }, body: { stops: JAIPUR_STOPS } });
  expect(edited).toMatchObject({ source: 'road', fareQuoted: 130_000 });
});

it('lets an edit keep a switched-off hospital, but not choose one', async () => {
  const { id: hospitalId } = (await operator.addHospital()).hospital;
  const [theirs, other] = [await operator.book({ hospitalId }), await operator.book()];
  await operator.admin.api(hospitalsApi.update, { params: { id: hospitalId }, body: { active: false } });
  expect((await desk.send('PATCH', `/bookings/${theirs.id}`, { hospitalId })).status).toBe(200);
  expect((await desk.send('PATCH', `/bookings/${other.id}`, { hospitalId })).body.field).toBe('hospitalId');
});
