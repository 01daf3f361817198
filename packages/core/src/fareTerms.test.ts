import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeFare } from './fare';
import { estimateFare, leastFare } from './fareLimits';
import { runsAlong } from './priceTerms';

const at = (time) => `2027-01-06T${time}:00+05:30`;
const STATE_CAP = {
  ...{ baseFare: 50_000, includedKm: 10, perKm: 1250, waitingPerMin: 500, returnPercent: 100 },
  ...{ night: { from: '22:00', to: '06:00', percent: 20 }, freeWaitingMinutes: 15 },
};
const TRIP = { rateCard: STATE_CAP, routeKm: 50, source: 'road', scheduledAt: at('12:00') };
const OXYGEN = { extraId: '1', name: 'Oxygen', price: 30_000, unit: 'hour', quantity: 2, used: null };
const ESCORT = { extraId: '2', name: 'Escort', price: 200, unit: 'km', quantity: null, used: null };
const JAIPUR = { name: 'Jaipur', lat: 26.91, lon: 75.79, radiusKm: 25 };
const DELHI = { name: 'Delhi', lat: 28.61, lon: 77.21, radiusKm: 25 };
const FIXED = { origin: JAIPUR, destination: DELHI, bothWays: false, price: 1_800_000 };

const itemised = (changes, incurred?) =>
  computeFare({ ...TRIP, ...changes }, incurred)?.lines.map(({ label, amount }) => [label, amount / 100]);

describe('worked examples', () => {
  it.each([
    ['12:00', 1500],
    ['21:59', 1500],
    ['22:00', 1800],
    ['00:00', 1800],
    ['05:59', 1800],
    ['06:00', 1500],
  ])('50 km counted both ways, booked for %s, is ₹%d', (time, rupees) => {
    expect(computeFare({ ...TRIP, scheduledAt: at(time) }).fare).toBe(rupees * 100);
  });

  it('takes a night that does not cross midnight', () => {
    const rateCard = { ...STATE_CAP, night: { from: '00:00', to: '05:00', percent: 20 } };
    const fares = ['23:59', '00:00', '05:00'].map(
      (time) => computeFare({ ...TRIP, rateCard, scheduledAt: at(time) }).fare,
    );
    expect(fares).toEqual([150_000, 180_000, 150_000]);
  });

  it('adds the night charge to base and distance only', () => {
    const incurred = { waitingMinutes: 25, costs: [{ kind: 'toll', amount: 8550 }] };
    expect(itemised({ scheduledAt: at('23:00'), extras: [OXYGEN, ESCORT] }, incurred)).toEqual([
      ['Base fare, 10 km included', 500],
      ['40 extra km × ₹12.50', 500],
      ['Return, 40 km × ₹12.50', 500],
      ['Night charge, 20%', 300],
      ['Oxygen, 2 h × ₹300', 600],
      ['Escort, 50 km × ₹2', 100],
      ['Waiting, 10 min × ₹5, after 15 free', 50],
      ['Tolls, at cost', 85.5],
      ['Rounded to the rupee', 0.5],
    ]);
  });

  it('covers booked extras by an agreed fare, and charges what was used beyond them', () => {
    const agreed = { agreedFare: 1_800_000, routeKm: null, source: null };
    expect(
      itemised({ ...agreed, extras: [{ ...OXYGEN, used: 3.5 }, ESCORT] }, { waitingMinutes: 16 }),
    ).toEqual([
      ['Agreed fare', 18_000],
      ['Oxygen, 2 h, included', 0],
      ['Oxygen, 1.5 h × ₹300', 450],
      ['Escort, included', 0],
      ['Waiting, 1 min × ₹5, after 15 free', 5],
    ]);
    expect(computeFare({ ...TRIP, ...agreed, extras: [{ ...OXYGEN, used: 1 }] }).fare).toBe(1_800_000);
    expect(itemised({ agreedFare: 0, rateCard: null })).toEqual([['Agreed fare', 0]]);
  });

  it('needs no map or card for a fixed price, unless an extra goes by the route', () => {
    const fixed = { fixedPrice: FIXED, rateCard: null, source: 'estimate', scheduledAt: at('23:00') };
    expect(itemised({ ...fixed, extras: [OXYGEN] })).toEqual([
      ['Fixed price, Jaipur → Delhi', 18_000],
      ['Oxygen, 2 h × ₹300', 600],
    ]);
    expect(itemised({ ...fixed, extras: [ESCORT] })).toBeUndefined();
  });

  it('matches a route by every pickup and the drop', () => {
    const matches = (stops, bothWays = false) => runsAlong({ ...FIXED, bothWays }, stops);
    expect(matches([JAIPUR, { lat: 26.8, lon: 75.8 }, DELHI])).toBe(true);
    expect(matches([JAIPUR, { lat: 27.55, lon: 76.6 }, DELHI])).toBe(false);
    expect([matches([DELHI, JAIPUR]), matches([DELHI, JAIPUR], true)]).toEqual([false, true]);
    expect(matches([JAIPUR, { ...DELHI, kind: 'pickup' }])).toBe(false);
  });

  it('shows an estimate as a range in round figures', () => {
    expect(estimateFare({ ...TRIP, source: 'estimate' })).toEqual({ low: 125_000, high: 185_000 });
    expect(estimateFare(TRIP)).toBeNull();
  });

  it('never lets rounding deepen a discount', () => {
    expect([leastFare(130_100, 10), leastFare(130_000, 0), leastFare(130_000, null)]).toEqual([
      117_100, 130_000, 0,
    ]);
  });
});

const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const tenths = (most) => fc.nat(most * 10).map((value) => value / 10);
const hundredths = fc.nat(1_000_000).map((value) => value / 100);
const timeOfDay = fc.nat(1439).map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16));
const anyTerms = fc.record({
  rateCard: fc.record({
    ...{ baseFare: fc.nat(1_000_000_000), includedKm: tenths(100), perKm: fc.nat(1_000_000) },
    ...{
      waitingPerMin: fc.nat(1_000_000),
      returnPercent: maybe(fc.nat(100)),
      freeWaitingMinutes: maybe(fc.nat(60)),
    },
    night: maybe(fc.record({ from: timeOfDay, to: timeOfDay, percent: fc.nat(200) })),
  }),
  routeKm: tenths(10_000),
  source: fc.constantFrom('road', 'manual'),
  scheduledAt: timeOfDay.map(at),
  extras: fc.array(
    fc.oneof(
      fc.record({
        unit: fc.constant('km'),
        price: fc.nat(10_000_000),
        quantity: maybe(hundredths),
        used: maybe(hundredths),
      }),
      fc.record({
        unit: fc.constantFrom('hour', 'trip'),
        price: fc.nat(10_000_000),
        quantity: hundredths,
        used: maybe(hundredths),
      }),
    ),
    { maxLength: 3 },
  ),
  fixedPrice: fc.oneof(fc.constant(null), fc.constant(null), fc.constant(FIXED)),
  agreedFare: fc.oneof(
    fc.constant(null),
    fc.constant(null),
    fc.nat(10_000_000).map((rupees) => rupees * 100),
  ),
});
const always = (check) => fc.assert(fc.property(anyTerms, fc.nat(1440), check), { seed: 1, numRuns: 500 });

describe('on any terms', () => {
  it('the lines are whole paise, and add up to a fare in whole rupees', () => {
    always((terms, waitingMinutes) => {
      const { fare, lines } = computeFare(terms, { waitingMinutes });
      expect(lines.reduce((sum, { amount }) => sum + amount, 0)).toBe(fare);
      expect([fare % 100, lines.every(({ amount }) => Number.isSafeInteger(amount))]).toEqual([0, true]);
      expect(Math.abs(lines.find(({ kind }) => kind === 'rounding')?.amount ?? 0)).toBeLessThan(60);
    });
  });

  it('rules that are unset, zero or missing leave the plain formula', () => {
    always(
      (
        { rateCard: { baseFare, includedKm, perKm, waitingPerMin }, routeKm, scheduledAt },
        waitingMinutes,
      ) => {
        const further = BigInt(Math.max(0, Math.round(routeKm * 10) - Math.round(includedKm * 10)));
        const exact = BigInt(baseFare + waitingMinutes * waitingPerMin) * 10n + further * BigInt(perKm);
        const unset = { returnPercent: null, night: null, freeWaitingMinutes: null };
        const zero = { returnPercent: 0, night: { ...STATE_CAP.night, percent: 0 }, freeWaitingMinutes: 0 };
        for (const rules of [{}, unset, zero]) {
          const rateCard = { baseFare, includedKm, perKm, waitingPerMin, ...rules };
          const { fare } = computeFare(
            { rateCard, routeKm, source: 'road', scheduledAt },
            { waitingMinutes },
          );
          expect(fare).toBe(Number(((exact + 500n) / 1000n) * 100n));
        }
      },
    );
  });

  it('a longer trip or wait never costs less', () => {
    always((terms, more) => {
      const { fare } = computeFare(terms);
      expect(computeFare({ ...terms, routeKm: terms.routeKm + more / 10 }).fare).toBeGreaterThanOrEqual(fare);
      expect(computeFare(terms, { waitingMinutes: more }).fare).toBeGreaterThanOrEqual(fare);
    });
  });

  it('an estimated distance is never billed, and its range holds the fare for that distance', () => {
    always((terms) => {
      const estimated = { ...terms, source: 'estimate' };
      expect(computeFare(estimated)).toEqual(computeFare({ ...terms, routeKm: null, source: null }));
      const { fare } = computeFare(terms);
      const { low, high } = estimateFare(estimated) ?? { low: fare, high: fare };
      expect([low <= fare, fare <= high]).toEqual([true, true]);
    });
  });
});
