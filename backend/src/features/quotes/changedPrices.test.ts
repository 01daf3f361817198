import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { installSketch } from '../../testing/maps';
import { createOperator, JAIPUR_STOPS, STANDARD_RATES } from '../../testing/operator';
import { startWorld } from '../../testing/world';
import { stretchedFare } from './terms';

const [JAIPUR] = JAIPUR_STOPS;
const DELHI = { kind: 'drop', address: 'Ansari Nagar', lat: 28.567, lon: 77.21 };
const TRANSFER = { vehicleType: 'BLS', stops: [JAIPUR, DELHI] };
const ROAD = { drawing: `p${' '.repeat(40)}d`, ways: { pd: {} } };

let world, at, operator, admin, desk;
beforeAll(async () => {
  world = await startWorld({
    frozenAt: '2027-01-06T04:30:00Z',
    prepareDataDir: async (dir) => (at = await installSketch(dir, ROAD)),
  });
});
beforeEach(async () => {
  operator = await createOperator(world);
  ({ admin, dispatcher: desk } = operator);
});
afterAll(() => world.close());

/** The answer, or the field that a refusal names. */
async function send(member, path, sent?, method = 'POST') {
  const { status, body } = await member.send(method, path, sent);
  return status < 300 ? body : (body.field ?? status);
}

describe('under a discount limit, a dispatcher', () => {
  beforeEach(() => send(admin, '/organisation', { maxDiscountPercent: 10 }, 'PATCH'));

  it("cannot type much less than the map's road", async () => {
    const card = { name: 'By km', vehicleType: 'BLS', baseFare: 0, includedKm: 0, perKm: 100_000 };
    await send(admin, '/rate-cards', { ...card, waitingPerMin: 0, isDefault: true });
    const stops = JAIPUR_STOPS.map((stop, index) => ({ ...stop, ...at('pd'[index]) }));
    const trip = { vehicleType: 'BLS', stops };
    const { routeKm, source } = await send(desk, '/quotes', trip);
    expect(source).toBe('road');
    for (const path of ['/quotes', '/bookings'])
      expect(await send(desk, path, { ...trip, manualKm: routeKm * 0.8 })).toBe('manualKm');
    expect(await send(desk, '/bookings', { ...trip, manualKm: routeKm * 0.95 })).toHaveProperty('id');
  });

  it('cannot type much less than the straight line, at any stage of a trip', async () => {
    const { id } = await send(desk, '/bookings', TRANSFER);
    const post = (path, sent) => send(desk, `/bookings/${id}/${path}`, sent);
    const short = { manualKm: 20 };
    expect(await send(desk, `/bookings/${id}`, short, 'PATCH')).toBe('manualKm');
    await operator.drive(await post('correct', {}), await operator.addCrew(), 'picked_up');
    expect(await post('correct', short)).toBe('manualKm');
    for (const path of ['change-drop/preview', 'change-drop'])
      expect(await post(path, { ...short, drop: { ...DELHI, lat: 28.6 }, reason: 'No bed' })).toBe(
        'manualKm',
      );
    await post('transition', { to: 'dropped', reason: 'Phoned' });
    expect(await post('price', short)).toBe('manualKm');
    // The straight line is 234 km, which is ₹5,480, and two discounts do not add up.
    expect(await post('price', { manualKm: 210 })).toMatchObject({ fareFinal: 500_000 });
    expect(await post('adjust-fare', { fareFinal: 460_000, reason: 'Goodwill' })).toBe('fareFinal');
  });

  it('cannot measure an agreed fare against a short distance or a nearer drop', async () => {
    expect(await send(desk, '/bookings', { ...TRANSFER, manualKm: 20, agreedFare: 120_000 })).toBe(
      'agreedFare',
    );
    const { id } = await send(desk, '/bookings', { ...TRANSFER, stops: JAIPUR_STOPS, agreedFare: 100_000 });
    expect(await send(desk, `/bookings/${id}/correct`, { stops: TRANSFER.stops })).toBe('agreedFare');
  });

  it.each([
    ['their own, up to the limit', 'dispatcher', 120_000, 522_000],
    ["an admin's half price, in proportion", 'admin', 65_000, 290_000],
    ["an admin's free trip, not at all", 'admin', 0, 0],
    ['one that covers the longer trip, not at all', 'dispatcher', 550_000, 550_000],
  ])('raises an agreed fare by lengthening a trip under way: %s', async (_name, role, agreedFare, fare) => {
    // By the rates, 25 km is ₹1,300 and 250 km is ₹5,800.
    const longer = { manualKm: 250, drop: DELHI, stops: TRANSFER.stops, reason: 'No bed' };
    for (const path of ['change-drop', 'correct']) {
      const booked = { ...TRANSFER, stops: JAIPUR_STOPS, manualKm: 25, agreedFare };
      const { id } = await operator.drive(
        await send(operator[role], '/bookings', booked),
        await operator.addCrew(),
        'dispatched',
      );
      const preview = (member) => send(member, `/bookings/${id}/${path}/preview`, longer);
      expect(await preview(admin)).toMatchObject({ fare: agreedFare, raisesAgreedFare: false });
      expect(await preview(desk)).toMatchObject({ fare, raisesAgreedFare: fare > agreedFare });
      const saved = await send(desk, `/bookings/${id}/${path}`, { ...longer, expectedFare: fare });
      expect(saved).toMatchObject({ agreedFare: fare, fareQuoted: fare });
    }
  });

  it("cannot stretch an emergency's agreed fare with its first drop", async () => {
    const call = { vehicleType: 'BLS', priority: 'emergency', stops: [JAIPUR], agreedFare: 90_000 };
    const { id } = await send(desk, '/bookings', call);
    await send(desk, `/bookings/${id}/change-drop`, { drop: DELHI, manualKm: 250 });
    const { items } = await send(desk, `/bookings/${id}/audit`, undefined, 'GET');
    expect(items.at(-1)).toMatchObject({ action: 'fare_agreed', from: '₹5,800', to: '₹5,220' });
  });

  it("leaves an admin's price for an emergency alone when giving it its drop", async () => {
    const call = { vehicleType: 'BLS', priority: 'emergency', stops: [JAIPUR], agreedFare: 300_000 };
    const { id } = await send(admin, '/bookings', call);
    const saved = await send(desk, `/bookings/${id}/change-drop`, { drop: DELHI, manualKm: 250 });
    expect(saved).toMatchObject({ agreedFare: 300_000 });
  });

  it.each([
    ['dispatcher', 550_000],
    ['admin', 300_000],
  ])(
    'leaves a fare that the %s agreed on an estimate alone by typing the real distance',
    async (role, agreedFare) => {
      const booking = await send(operator[role], '/bookings', { ...TRANSFER, agreedFare });
      expect(booking.source).toBe('estimate');
      await operator.drive(booking, await operator.addCrew(), 'dispatched');
      const saved = await send(desk, `/bookings/${booking.id}/correct`, { manualKm: 320 });
      expect(saved).toMatchObject({ routeKm: 320, agreedFare });
    },
  );

  it("cannot agree a fare on a hospital's cheap card and then take the hospital off", async () => {
    const hospitalId = (await operator.addHospital()).hospital.id;
    const rates = { vehicleType: 'BLS', baseFare: 50_000, includedKm: 30, perKm: 0, waitingPerMin: 0 };
    await send(admin, '/rate-cards', { ...rates, hospitalId });
    const booking = await operator.book({ hospitalId, agreedFare: 50_000 });
    const takeOff = () => send(desk, `/bookings/${booking.id}/correct`, { hospitalId: null });
    expect(await takeOff()).toBe('agreedFare');
    await operator.drive(booking, await operator.addCrew(), 'dispatched');
    expect(await takeOff()).toMatchObject({ agreedFare: 117_000 });
  });

  it("can still edit a booking that has an admin's short distance", async () => {
    const { id } = await send(admin, '/bookings', { ...TRANSFER, manualKm: 20 });
    expect(await send(desk, `/bookings/${id}`, { patientName: 'Asha' }, 'PATCH')).toMatchObject({
      fareQuoted: 120_000,
    });
  });
});

it('leaves an agreed fare that was within the limit within it, and raises it no further than that needs', () => {
  const km = fc.integer({ min: 10, max: 500 });
  const rupeesFor = (routeKm) => 800 + 20 * routeKm;
  const cases = fc.tuple(km, km, fc.nat(100), fc.nat(300));
  fc.assert(
    fc.property(cases, ([booked, changed, maxDiscountPercent, above]) => {
      const least = (routeKm) => 100 * Math.ceil((rupeesFor(routeKm) * (100 - maxDiscountPercent)) / 100);
      const agreedFare = least(booked) + 100 * above;
      const over = (routeKm) => ({ rateCard: STANDARD_RATES, source: 'road', legs: [], routeKm, agreedFare });
      expect(stretchedFare({ maxDiscountPercent }, over(changed), over(booked))).toBe(
        Math.max(agreedFare, least(changed)),
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it.each([
  [true, 900_000],
  [false, null],
])('a fixed price taken for a series, with bothWays %s, prices its return at %s', async (bothWays, fare) => {
  const end = ({ address: name, lat, lon }) => ({ name, lat, lon, radiusKm: 25 });
  const route = { vehicleType: 'BLS', origin: end(JAIPUR), destination: end(DELHI), bothWays };
  const fixed = await send(admin, '/fixed-prices', { ...route, price: 900_000 });
  const repeat = { weekdays: [4], scheduledAt: '2027-01-07T06:00', until: '2027-01-07', returnAt: '16:00' };
  const { items } = await send(desk, '/booking-series', { ...TRANSFER, ...repeat });
  const trips = items.map(({ id, version }) => ({ id, version }));
  const edited = await send(
    desk,
    `/bookings/${items[0].id}/series`,
    { trips, fixedPriceId: fixed.id },
    'PATCH',
  );
  expect(edited.items.map(({ fareQuoted }) => fareQuoted)).toEqual([900_000, fare]);
});

it('audits the night charge that a return gains by being ready late', async () => {
  const rates = { vehicleType: 'BLS', baseFare: 50_000, includedKm: 10, perKm: 1250, waitingPerMin: 0 };
  const night = { from: '22:00', to: '06:00', percent: 20 };
  await send(admin, '/rate-cards', {
    ...rates,
    name: 'State cap',
    isDefault: true,
    returnPercent: 100,
    night,
  });
  const repeat = {
    weekdays: [3],
    scheduledAt: '2027-01-06T18:00',
    until: '2027-01-06',
    returnAt: 'when_ready',
  };
  const trip = { vehicleType: 'BLS', stops: JAIPUR_STOPS, manualKm: 50 };
  const [, back] = (await send(desk, '/booking-series', { ...trip, ...repeat })).items;
  world.clock.set('2027-01-06T22:00:00+05:30');
  await send(desk, `/bookings/${back.id}/ready`, {});
  const { items } = await send(desk, `/bookings/${back.id}/audit`, undefined, 'GET');
  expect(items.at(-1)).toMatchObject({ action: 'patient_ready', from: '₹1,500', to: '₹1,800' });
});

it("keeps one hospital's card from the hospital that a finished trip is moved to", async () => {
  const [first, second] = [await operator.addHospital('First'), await operator.addHospital('Second')];
  const rates = { vehicleType: 'BLS', baseFare: 70_000, includedKm: 30, perKm: 900, waitingPerMin: 100 };
  await send(admin, '/rate-cards', { ...rates, name: 'First contract', hospitalId: first.hospital.id });
  const booking = await operator.book({ hospitalId: first.hospital.id });
  const read = ({ coordinator }) => send(coordinator, `/bookings/${booking.id}`, undefined, 'GET');
  await operator.drive(booking, await operator.addCrew(), 'dropped');
  expect((await read(first)).rateCard.name).toBe('First contract');
  await send(desk, `/bookings/${booking.id}/correct`, { hospitalId: second.hospital.id });
  expect(await read(second)).toMatchObject({ rateCard: null, fareFinal: 70_000 });
});
