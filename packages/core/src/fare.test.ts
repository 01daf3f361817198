import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeFare as priceTrip } from './fare';

const computeFare = (rateCard, routeKm, waitingMinutes = 0) =>
  priceTrip({ rateCard, routeKm, source: 'road', scheduledAt: '2027-01-06T18:00:00Z' }, { waitingMinutes });

const rates = { baseFare: 100_000, includedKm: 10, perKm: 2000, waitingPerMin: 500 };
const anyTrip = fc.record({
  baseFare: fc.nat(1_000_000_000),
  includedTenths: fc.nat(1000),
  perKm: fc.nat(1_000_000),
  waitingPerMin: fc.nat(1_000_000),
  tenths: fc.nat(100_000),
  minutes: fc.nat(1440),
});
const price = ({ includedTenths, tenths, minutes, ...rest }) =>
  computeFare({ ...rest, includedKm: includedTenths / 10 }, tenths / 10, minutes);
const always = (check) => fc.assert(fc.property(anyTrip, check), { seed: 1, numRuns: 2000 });

describe('the fare', () => {
  it.each([
    [25, 0, 130_000],
    [10, 0, 100_000],
    [3.2, 0, 100_000],
    [10.1, 4, 102_200],
  ])('for %d km and %d minutes of waiting is %d paise', (km, minutes, fare) => {
    expect(computeFare(rates, km, minutes).fare).toBe(fare);
  });

  it('rounds half a rupee up, once', () => {
    expect(computeFare({ ...rates, perKm: 500 }, 10.1).fare).toBe(100_100);
    expect(computeFare({ ...rates, perKm: 495 }, 10.1).fare).toBe(100_000);
  });

  it('equals exact integer arithmetic', () => {
    always((trip) => {
      const extraTenths = BigInt(Math.max(0, trip.tenths - trip.includedTenths));
      const tenthsOfPaise =
        BigInt(trip.baseFare + trip.minutes * trip.waitingPerMin) * 10n + extraTenths * BigInt(trip.perKm);
      expect(price(trip).fare).toBe(Number(((tenthsOfPaise + 500n) / 1000n) * 100n));
    });
  });

  it('is the sum of its lines, each in whole paise', () => {
    always((trip) => {
      const { fare, lines } = price(trip);
      expect(lines.reduce((sum, { amount }) => sum + amount, 0)).toBe(fare);
      expect(lines.every(({ amount }) => Number.isInteger(amount))).toBe(true);
    });
  });

  it('never falls with more distance or more waiting', () => {
    always((trip) => {
      expect(
        price({ ...trip, tenths: trip.tenths + 1, minutes: trip.minutes + 1 }).fare,
      ).toBeGreaterThanOrEqual(price(trip).fare);
    });
  });
});
