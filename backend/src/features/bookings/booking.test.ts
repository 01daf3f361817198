import { bookingsApi } from '@ambufleet/core/api/bookings';
import { quotesApi } from '@ambufleet/core/api/quotes';
import { rateCardsApi } from '@ambufleet/core/api/rateCards';
import { formatIst } from '@ambufleet/core/time';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { RoutingUnavailable } from '../../maps/types';
import { installSketch } from '../../testing/maps';
import { createOperator, JAIPUR_STOPS, STANDARD_RATES } from '../../testing/operator';
import { startWorld } from '../../testing/world';

let world, operator, at;
beforeAll(async () => {
  const drawing = `a${' '.repeat(49)}b${' '.repeat(69)}c${' '.repeat(29)}d`;
  world = await startWorld({
    frozenAt: '2027-01-06T04:30:00Z',
    prepareDataDir: async (dir) =>
      (at = await installSketch(dir, { drawing, ways: { abcd: { highway: 'primary' } } })),
  });
  operator = await createOperator(world);
});
afterAll(() => world.close());

const through = (names) =>
  [...names].map((name, index) => ({
    ...at(name),
    address: name,
    kind: index < names.length - 1 ? 'pickup' : 'drop',
  }));
const edit = (booking, body, member = operator.dispatcher) =>
  member.send('PATCH', `/bookings/${booking.id}`, body);
const count = async () =>
  (await operator.dispatcher.api(bookingsApi.list, { query: { limit: 200 } })).items.length;

describe('a new booking', () => {
  it('is priced by the server from the road, whatever the client claims', async () => {
    const booking = await operator.book({
      stops: through('abd'),
      fareQuoted: 100,
      routeKm: 1,
      status: 'completed',
    });
    expect(booking).toMatchObject({ source: 'road', routeKm: 15, fareQuoted: 110_000, status: 'pending' });
    expect(booking.stops.map(({ seq, boards }) => [seq, boards])).toEqual([
      [1, true],
      [2, false],
      [3, false],
    ]);
    expect(booking.code).toMatch(/^\d{4}$/);
  });

  it('takes an unknown patient, age 0 and a landline', async () => {
    expect(
      await operator.book({
        patientName: ' ',
        patientAge: 0,
        patientPhone: '0141-2560291',
        vehicleType: 'bls',
      }),
    ).toMatchObject({
      patientName: null,
      patientAge: 0,
      patientSex: 'unknown',
      patientPhone: '+911412560291',
      vehicleType: 'BLS',
    });
  });

  it('saves as fare pending off the map, without a rate card, or when routing fails', async () => {
    expect(await operator.book({ stops: JAIPUR_STOPS })).toMatchObject({
      source: 'estimate',
      fareQuoted: null,
    });
    expect(await operator.book({ stops: through('ad'), vehicleType: 'ALS' })).toMatchObject({
      routeKm: 15,
      fareQuoted: null,
    });
    vi.spyOn(world.context.maps, 'route').mockRejectedValueOnce(new RoutingUnavailable());
    const unrouted = await operator.book({ stops: through('ad') });
    expect(unrouted).toMatchObject({ routeKm: null, fareQuoted: null });
    expect((await operator.dispatcher.send('POST', `/bookings/${unrouted.id}/price`)).body.fareQuoted).toBe(
      110_000,
    );
  });

  it.each([
    ['patientAge', { patientAge: -1 }],
    ['patientPhone', { patientPhone: '12345' }],
    ['patientName', { patientName: 'a\0b' }],
    ['vehicleType', { vehicleType: 'bus' }],
    ['scheduledAt', { scheduledAt: 'tomorrow' }],
    ['manualKm', { manualKm: 0 }],
    ['stops', { stops: JAIPUR_STOPS.toReversed() }],
    ['stops', { stops: [...Array(5).fill(JAIPUR_STOPS[0]), JAIPUR_STOPS[1]] }],
    ['stops.1.lat', { stops: [JAIPUR_STOPS[0], { ...JAIPUR_STOPS[1], lat: 91 }] }],
    ['hospitalId', { hospitalId: '00000000-0000-4000-8000-000000000000' }],
  ])('names %s when it is bad, and stores nothing', async (field, fields) => {
    const before = await count();
    await expect(operator.book(fields)).rejects.toMatchObject({
      problem: { field, message: expect.stringContaining(field) },
    });
    expect(await count()).toBe(before);
  });

  it('is made once, however often and however fast its key is sent', async () => {
    const before = await count();
    const body = { vehicleType: 'BLS', stops: through('ab') };
    const send = () =>
      operator.dispatcher.send('POST', '/bookings', body, { 'Idempotency-Key': 'double-tap' });
    const answers = [...(await Promise.all([send(), send(), send(), send()])), await send()];
    expect(new Set(answers.map(({ status, body: { id, code } }) => `${status} ${id} ${code}`)).size).toBe(1);
    expect(await count()).toBe(before + 1);
  });

  it('repeats on Indian weekdays, each with its own code, and refuses more than sixty', async () => {
    const body = {
      vehicleType: 'BLS',
      stops: through('ab'),
      scheduledAt: '2027-01-07T05:00',
      weekdays: [1, 4],
      until: '2027-01-14',
    };
    const { items } = await operator.dispatcher.api(bookingsApi.createSeries, { body });
    expect(items.map(({ scheduledAt }) => formatIst(scheduledAt, 'ddd D HH:mm'))).toEqual([
      'Thu 7 05:00',
      'Mon 11 05:00',
      'Thu 14 05:00',
    ]);
    expect(new Set(items.map(({ code }) => code)).size).toBeGreaterThan(1);
    expect(
      (await operator.dispatcher.send('POST', '/booking-series', { ...body, until: '2027-12-31' })).body
        .field,
    ).toBe('until');
  });
});

describe('an edit', () => {
  it('keeps the frozen rate card until the stops, type or hospital change', async () => {
    const own = await createOperator(world);
    const booking = await own.book({ stops: through('ac') });
    await own.admin.api(rateCardsApi.update, {
      params: { id: booking.rateCard.id },
      body: { baseFare: 200_000 },
    });
    const renamed = await edit(
      booking,
      { patientName: 'Renamed', stops: through('ac'), vehicleType: 'BLS' },
      own.dispatcher,
    );
    expect(renamed.body).toMatchObject({
      patientName: 'Renamed',
      patientPhone: booking.patientPhone,
      fareQuoted: 104_000,
    });
    expect((await edit(booking, { stops: through('ad') }, own.dispatcher)).body.fareQuoted).toBe(210_000);
  });

  it('drops a typed distance when the stops move', async () => {
    const booking = await operator.book({ stops: through('ab'), manualKm: 25 });
    expect((await edit(booking, { condition: 'Stable' })).body).toMatchObject({
      source: 'manual',
      fareQuoted: 130_000,
    });
    expect((await edit(booking, { stops: through('ad') })).body).toMatchObject({
      source: 'road',
      fareQuoted: 110_000,
    });
  });

  it('cannot overwrite another unseen, or touch a dispatched trip', async () => {
    const booking = await operator.book();
    const answers = await Promise.all(
      ['One', 'Two'].map((patientName) => edit(booking, { patientName, version: booking.version })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    await operator.drive(booking, await operator.addCrew(), 'dispatched');
    expect((await edit(booking, { patientName: 'Late' })).body.code).toBe('wrong_status');
  });
});

it("gives a coordinator their hospital's rate, and no say over hospital or distance", async () => {
  const [{ hospital, coordinator }, other] = [await operator.addHospital(), await operator.addHospital()];
  await operator.admin.api(rateCardsApi.create, {
    body: { ...STANDARD_RATES, vehicleType: 'BLS', hospitalId: hospital.id, baseFare: 80_000 },
  });
  const body = { vehicleType: 'BLS', stops: through('ad') };
  expect(await coordinator.api(quotesApi.quote, { body })).toMatchObject({
    fare: 90_000,
    faresByType: { BLS: 90_000, ALS: null },
  });
  expect((await other.coordinator.api(quotesApi.quote, { body })).fare).toBe(110_000);
  const booking = await coordinator.api(bookingsApi.create, { body });
  expect(booking).toMatchObject({ hospitalId: hospital.id, fareQuoted: 90_000 });

  for (const overreach of [{ manualKm: 1 }, { hospitalId: other.hospital.id }]) {
    expect((await coordinator.send('POST', '/bookings', { ...body, ...overreach })).status).toBe(403);
    expect((await edit(booking, overreach, coordinator)).status).toBe(403);
  }
  await operator.drive(booking, await operator.addCrew(), 'dispatched');
  expect(
    (await coordinator.send('POST', `/bookings/${booking.id}/transition`, { to: 'cancelled' })).status,
  ).toBe(403);
});

it('lists by number, name, phone and day, a page at a time', async () => {
  const own = await createOperator(world);
  await own.book({ patientName: 'Asha Verma', scheduledAt: '2027-01-07T00:10' });
  await own.book({ patientName: '100% Kumar', patientPhone: '9811111111' });
  await own.book({ patientName: 'आशा' });
  const list = (query) => own.dispatcher.api(bookingsApi.list, { query });
  const serials = async (query) => (await list(query)).items.map(({ number }) => Number(number.slice(2)));
  expect(await serials({ q: 'verma ASH' })).toEqual([1]);
  expect(await serials({ q: '00%' })).toEqual([2]);
  expect(await serials({ q: 'v' })).toEqual([1]);
  expect(await serials({ q: '%' })).toEqual([]);
  const firstOfRange = await list({ from: '2027-01-01', limit: 2 });
  expect(firstOfRange.items.map(({ number }) => number)).toEqual(['B-000001', 'B-000003']);
  expect(await serials({ from: '2027-01-01', cursor: firstOfRange.nextCursor })).toEqual([2]);
  for (const q of ['098111 11111', '098111 11', '+91 981', '8111111'])
    expect(await serials({ q })).toEqual([2]);
  expect(await serials({ q: '097111 11' })).toEqual([]);
  expect(await serials({ status: '', hospitalId: '', from: '', q: '' })).toEqual([3, 2, 1]);
  expect(await serials({ q: 'आशा' })).toEqual([3]);
  expect(await serials({ q: 'b-000003' })).toEqual([3]);
  expect(await serials({ from: '2027-01-07', to: '2027-01-07' })).toEqual([1]);
  const { nextCursor: cursor } = await list({ limit: 2 });
  await own.book();
  expect(await serials({ limit: 2, cursor })).toEqual([1]);
});
