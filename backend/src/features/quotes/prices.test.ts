import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createOperator, JAIPUR_STOPS } from '../../testing/operator';
import { startWorld } from '../../testing/world';

const NIGHT = { from: '22:00', to: '06:00', percent: 20 };
const STATE_CAP = {
  ...{ vehicleType: 'BLS', name: 'State cap', baseFare: 50_000, includedKm: 10, perKm: 1250 },
  ...{ waitingPerMin: 500, returnPercent: 100, night: NIGHT, freeWaitingMinutes: 15 },
};
const [JAIPUR] = JAIPUR_STOPS;
const DELHI = { kind: 'drop', address: 'Ansari Nagar', lat: 28.567, lon: 77.21 };
const ALWAR = { kind: 'drop', address: 'Alwar', lat: 27.55, lon: 76.6 };
const TO_DELHI = {
  ...{ vehicleType: 'BLS', price: 900_000 },
  origin: { name: 'Jaipur', lat: 26.91, lon: 75.79, radiusKm: 25 },
  destination: { name: 'Delhi', lat: 28.61, lon: 77.21, radiusKm: 25 },
};
const TRIP = { vehicleType: 'BLS', stops: JAIPUR_STOPS, manualKm: 50 };
const TONIGHT = '2027-01-06T23:00';

let world;
beforeAll(async () => {
  world = await startWorld({ frozenAt: '2027-01-06T04:30:00Z' });
});
afterAll(() => world.close());

/** Each call gives its answer, or the status and field of its refusal. */
function callsOf(member) {
  const call = (method) => async (path, sent?) => {
    const { status, body } = await member.send(method, path, sent);
    return status < 300 ? body : [status, body.field];
  };
  return { get: call('GET'), post: call('POST'), patch: call('PATCH'), remove: call('DELETE') };
}

async function open() {
  const operator = await createOperator(world);
  const [admin, desk] = [callsOf(operator.admin), callsOf(operator.dispatcher)];
  const stateCap = await admin.post('/rate-cards', STATE_CAP);
  const oxygen = await admin.post('/extras', { name: 'Oxygen', price: 30_000, unit: 'hour' });
  const trailOf = async ({ id }) =>
    (await desk.get(`/bookings/${id}/audit`)).items.map(({ action, from, to }) => [action, from, to]);
  return { operator, admin, desk, stateCap, oxygen, trailOf };
}

describe('rate cards', () => {
  it('always leave a type and customer exactly one default', async () => {
    const { admin, stateCap } = await open();
    const defaults = async () =>
      (await admin.get('/rate-cards')).items
        .filter((card) => card.isDefault)
        .map((card) => `${card.vehicleType} ${card.name}`);
    expect(await defaults()).toEqual(['BLS null']);
    await admin.patch(`/rate-cards/${stateCap.id}`, { isDefault: true });
    expect(await defaults()).toEqual(['BLS State cap']);
    expect((await admin.post('/quotes', TRIP)).fare).toBe(150_000);
    expect(await admin.patch(`/rate-cards/${stateCap.id}`, { isDefault: false })).toEqual([422, 'isDefault']);
    await admin.patch(`/rate-cards/${stateCap.id}`, { vehicleType: 'ALS' });
    expect(await defaults()).toEqual(['ALS State cap', 'BLS null']);

    const rivals = await Promise.all(
      ['A', 'B', 'C'].map((name) => admin.post('/rate-cards', { ...STATE_CAP, name, isDefault: true })),
    );
    expect(await defaults()).toHaveLength(2);
    for (const { id } of rivals) await admin.remove(`/rate-cards/${id}`);
    expect(await defaults()).toEqual(['ALS State cap', 'BLS null']);
  });

  it('audit a night window, and guard it against an unseen change', async () => {
    const { admin, stateCap } = await open();
    const change = (percent) =>
      admin.patch(`/rate-cards/${stateCap.id}`, { night: { ...NIGHT, percent }, expected: { night: NIGHT } });
    await change(25);
    expect(await change(30)).toEqual([409, undefined]);
    expect((await admin.get('/audit?action=rate_card_changed')).items).toMatchObject([
      {
        subject: 'BLS, State cap',
        changes: [{ field: 'night', from: '20% from 22:00 to 06:00', to: '25% from 22:00 to 06:00' }],
      },
    ]);
  });
});

it('names the field of bad input, and stores nothing', async () => {
  const { admin, desk, stateCap, oxygen } = await open();
  const fixed = await admin.post('/fixed-prices', TO_DELHI);
  const foreign = await open();
  const cards = [
    [{ name: 'state CAP' }, 'name'],
    [{ name: null }, 'name'],
    [{ returnPercent: 101 }, 'returnPercent'],
    [{ night: { ...NIGHT, from: '25:00' } }, 'night.from'],
    [{ night: { ...NIGHT, to: '22:00' } }, 'night.to'],
    [{ freeWaitingMinutes: -1 }, 'freeWaitingMinutes'],
  ];
  for (const [fault, field] of cards)
    expect((await admin.post('/rate-cards', { ...STATE_CAP, name: 'New', ...fault }))[1]).toBe(field);
  const trips = [
    [{ rateCardId: stateCap.id, vehicleType: 'ALS' }, 'rateCardId'],
    [{ rateCardId: foreign.stateCap.id }, 'rateCardId'],
    [{ fixedPriceId: fixed.id }, 'fixedPriceId'],
    [{ extras: [{ extraId: foreign.oxygen.id }] }, 'extras.0.extraId'],
    [{ extras: [{ extraId: oxygen.id, quantity: 0 }] }, 'extras.0.quantity'],
    [{ extras: [{ extraId: oxygen.id }, { extraId: oxygen.id }] }, 'extras'],
    [{ agreedFare: -100 }, 'agreedFare'],
    [{ agreedFare: 150 }, 'agreedFare'],
  ];
  for (const [fault, field] of trips)
    for (const path of ['/quotes', '/bookings'])
      expect((await desk.post(path, { ...TRIP, ...fault }))[1]).toBe(field);
  expect((await admin.get('/rate-cards')).items).toHaveLength(2);
  expect((await desk.get('/bookings')).items).toEqual([]);
});

describe('a booking', () => {
  it('keeps the lines of its quote, whatever becomes of the prices', async () => {
    const { admin, desk, stateCap, oxygen } = await open();
    const trip = {
      ...TRIP,
      rateCardId: stateCap.id,
      scheduledAt: TONIGHT,
      extras: [{ extraId: oxygen.id, quantity: 2 }],
    };
    const [quote, { id }] = [await desk.post('/quotes', trip), await desk.post('/bookings', trip)];
    expect(quote.fare).toBe(240_000);
    await admin.remove(`/rate-cards/${stateCap.id}`);
    await admin.remove(`/extras/${oxygen.id}`);

    const edit = (changes) => desk.patch(`/bookings/${id}`, changes);
    expect(await edit({ ...trip, patientName: 'Asha' })).toMatchObject({
      fareQuoted: 240_000,
      fareLines: quote.lines,
    });
    expect((await edit({ scheduledAt: '2027-01-07T09:00' })).fareQuoted).toBe(210_000);
    expect((await edit({ extras: [{ extraId: oxygen.id, quantity: 0.5 }] })).fareQuoted).toBe(165_000);
    expect((await edit({ extras: null, rateCardId: null })).fareQuoted).toBe(180_000);
  });

  it('stays on a chosen card when it is rerouted, and leaves it with its type', async () => {
    const { desk, stateCap } = await open();
    const { id } = await desk.post('/bookings', { ...TRIP, rateCardId: stateCap.id });
    expect((await desk.patch(`/bookings/${id}`, { manualKm: 30 })).fareQuoted).toBe(100_000);
    expect(await desk.patch(`/bookings/${id}`, { vehicleType: 'ALS' })).toMatchObject({
      rateCard: null,
      fareQuoted: null,
    });
  });

  it('in a series is priced for its own time', async () => {
    const { desk, stateCap } = await open();
    const repeat = { weekdays: [3, 4], until: '2027-01-07', scheduledAt: TONIGHT };
    const { items } = await desk.post('/booking-series', { ...TRIP, ...repeat, rateCardId: stateCap.id });
    expect(items.map(({ fareQuoted }) => fareQuoted)).toEqual([180_000, 180_000]);
    await desk.patch(`/bookings/${items[1].id}`, { scheduledAt: '2027-01-07T10:00' });
    const trips = items.map(({ id }, at) => ({ id, version: at + 1 }));
    const edited = await desk.patch(`/bookings/${items[0].id}/series`, { trips, manualKm: 30 });
    expect(edited.items.map(({ fareQuoted }) => fareQuoted)).toEqual([120_000, 100_000]);
  });

  it('is charged for the hours really used, before and after the drop', async () => {
    const { operator, desk, oxygen, trailOf } = await open();
    const booking = await operator.book({ extras: [{ extraId: oxygen.id, quantity: 2 }] });
    const use = (quantity) =>
      desk.post(`/bookings/${booking.id}/extras`, { extras: [{ extraId: oxygen.id, quantity }] });
    await operator.drive(booking, await operator.addCrew(), 'picked_up');
    expect((await use(3.5)).fareQuoted).toBe(235_000);
    expect(
      (await desk.post(`/bookings/${booking.id}/transition`, { to: 'dropped', reason: 'Phoned' })).fareFinal,
    ).toBe(235_000);
    const after = await use(1);
    expect([after.fareFinal, after.fareLines.map(({ kind }) => kind)]).toEqual([
      160_000,
      ['base', 'distance', 'extra'],
    ]);
    expect(await trailOf(booking)).toContainEqual(['extras_set', null, 'Oxygen, 3.5 h']);
  });
});

describe('with no map', () => {
  it('a quote is only a range, until a fixed price is taken', async () => {
    const { operator, admin, desk } = await open();
    const fixed = await admin.post('/fixed-prices', TO_DELHI);
    const trip = { vehicleType: 'BLS', stops: [JAIPUR, DELHI] };
    const quote = await desk.post('/quotes', trip);
    expect(quote).toMatchObject({ fare: null, pendingReason: 'estimate', fixedPrices: [fixed] });
    expect(quote.estimate.low).toBeLessThan(quote.estimate.high);
    expect((await desk.post('/quotes', { ...trip, stops: [JAIPUR, ALWAR] })).fixedPrices).toEqual([]);

    const booking = await desk.post('/bookings', { ...trip, fixedPriceId: fixed.id });
    await admin.patch(`/fixed-prices/${fixed.id}`, { price: 1_000_000 });
    await operator.drive(booking, await operator.addCrew(), 'dispatched');
    const divert = (drop, manualKm?) =>
      desk.post(`/bookings/${booking.id}/change-drop`, { drop, manualKm, reason: 'No bed' });
    expect((await divert({ ...DELHI, lat: 28.64 })).fareQuoted).toBe(900_000);
    expect(await divert(ALWAR, 150)).toMatchObject({ fixedPrice: null, fareQuoted: 380_000 });
  });

  it('an agreed fare is audited, outlives a diversion and is what the trip ends on', async () => {
    const { operator, desk, trailOf } = await open();
    const booking = await operator.book({ stops: [JAIPUR, DELHI], agreedFare: 1_800_000 });
    const path = `/bookings/${booking.id}`;
    await operator.drive(booking, await operator.addCrew(), 'picked_up');
    const diversion = { drop: ALWAR, manualKm: 150, reason: 'No bed' };
    expect(await desk.post(`${path}/change-drop/preview`, diversion)).toMatchObject({
      fare: 1_800_000,
      computedFare: 380_000,
    });
    await desk.post(`${path}/change-drop`, diversion);
    await desk.post(`${path}/agreed-fare`, { agreedFare: 900_000 });
    expect((await desk.post(`${path}/transition`, { to: 'dropped', reason: 'Phoned' })).fareFinal).toBe(
      900_000,
    );
    expect(await desk.post(`${path}/agreed-fare`, { agreedFare: 100 })).toEqual([409, undefined]);
    expect((await trailOf(booking)).filter(([action]) => action === 'fare_agreed')).toEqual([
      ['fare_agreed', null, '₹18,000'],
      ['fare_agreed', '₹3,800', '₹9,000'],
    ]);
  });

  it('agreeing a fare settles a trip that was dropped with none', async () => {
    const { operator, desk } = await open();
    const { id } = await operator.drive(
      await operator.book({ stops: JAIPUR_STOPS }),
      await operator.addCrew(),
      'dropped',
    );
    expect(await desk.post(`/bookings/${id}/agreed-fare`, { agreedFare: 0 })).toMatchObject({
      fareFinal: 0,
      status: 'completed',
    });
  });
});

it("holds a dispatcher to the admin's discount limit, by every way in", async () => {
  const { operator, admin, desk } = await open();
  await admin.patch('/organisation', { maxDiscountPercent: 10 });
  const refused = [422, 'agreedFare'];
  expect(await desk.post('/bookings', { ...TRIP, agreedFare: 161_900 })).toEqual(refused);
  expect(
    await desk.post('/bookings', { vehicleType: 'BLS', stops: [JAIPUR, DELHI], agreedFare: 200_000 }),
  ).toEqual(refused);
  const own = await desk.post('/bookings', { ...TRIP, agreedFare: 162_000 });
  expect(await desk.patch(`/bookings/${own.id}`, { manualKm: 200 })).toEqual(refused);
  expect(await desk.post(`/bookings/${own.id}/agreed-fare`, { agreedFare: 100_000 })).toEqual(refused);
  await operator.drive(own, await operator.addCrew(), 'dropped');
  const lower = { fareFinal: 150_000, reason: 'Goodwill' };
  expect(await desk.post(`/bookings/${own.id}/adjust-fare`, lower)).toEqual([422, 'fareFinal']);
  expect((await admin.post(`/bookings/${own.id}/adjust-fare`, lower)).fareFinal).toBe(150_000);

  const { id } = await admin.post('/bookings', { ...TRIP, agreedFare: 50_000 });
  expect((await desk.patch(`/bookings/${id}`, { patientName: 'Asha', agreedFare: 50_000 })).fareQuoted).toBe(
    50_000,
  );
});

it("gives a coordinator no say over the fare but their hospital's own cards", async () => {
  const { operator, admin, desk, stateCap, oxygen } = await open();
  await admin.patch('/organisation', { maxDiscountPercent: 50 });
  const { hospital, coordinator } = await operator.addHospital();
  const ward = callsOf(coordinator);
  const trip = { vehicleType: 'BLS', stops: JAIPUR_STOPS };
  expect((await ward.get('/organisation')).maxDiscountPercent).toBeNull();
  expect(await ward.post('/bookings', { ...trip, agreedFare: 0 })).toEqual([403, undefined]);
  expect(await ward.post('/bookings', { ...trip, rateCardId: stateCap.id })).toEqual([422, 'rateCardId']);
  const own = await admin.post('/rate-cards', { ...STATE_CAP, hospitalId: hospital.id });
  expect((await ward.post('/quotes', trip)).rateCards).toEqual([own]);

  const { id } = await desk.post('/bookings', { ...TRIP, hospitalId: hospital.id, agreedFare: 120_000 });
  const edit = (changes) => ward.patch(`/bookings/${id}`, changes);
  expect((await edit({ scheduledAt: TONIGHT, agreedFare: null })).fareQuoted).toBe(120_000);
  expect(await edit({ extras: [{ extraId: oxygen.id }] })).toMatchObject({
    agreedFare: null,
    fareQuoted: 210_000,
  });
});
