import { DAY, fromIst, HOUR } from '@ambufleet/core/time';
import fc from 'fast-check';
import { gridDisk, latLngToCell } from 'h3-js';
import { expect, test } from 'vitest';
import { seededRandom } from '../../../random';
import { forecast } from './forecast';
import { choosePosts, rankPosts } from './posts';
import { sum } from './shrink';
import { hoursIn } from './week';

const MONDAY = fromIst('2026-06-01');
const cellIds = gridDisk(latLngToCell(26.9, 75.8, 7), 2);

/** Pickups drawn from a known rate an hour, for the weeks before MONDAY. */
function simulate(weeks, rateOf) {
  const random = seededRandom(3);
  const rows = [];
  for (let tick = -weeks * 168 * 20; tick < 0; tick++) {
    const hour = Math.floor(tick / 20);
    cellIds.forEach((_, cell) => {
      if (random() < rateOf(cell, ((hour % 24) + 24) % 24, hour / 168) / 20)
        rows.push([MONDAY + (tick * HOUR) / 20, cell]);
    });
  }
  return {
    times: Float64Array.from(rows, ([at]) => at),
    cells: Int32Array.from(rows, ([, cell]) => cell),
    cellIds,
  };
}
const between = (past, from, to) => forecast(past, hoursIn(MONDAY + from * HOUR, MONDAY + to * HOUR));
const expectNear = (value, truth, tolerance) => expect(Math.abs(value / truth - 1)).toBeLessThan(tolerance);

test("learns the day's rhythm, and a cell's own where it differs", () => {
  const past = simulate(10, (cell, hour) =>
    cell < 4 ? (hour < 4 ? 1 : 0.1) : hour >= 8 && hour < 20 ? 0.4 : 0.1,
  );
  expectNear(sum(between(past, 12, 16).values()), 4 * (4 * 0.1 + 15 * 0.4), 0.1);
  expectNear(between(past, 0, 4).get(cellIds[0]), 4, 0.25);
  expectNear(between(past, 12, 16).get(cellIds[0]), 0.4, 0.5);
});

test('follows demand that has moved, and is not fooled by a gap in the records', () => {
  const moved = simulate(20, (cell, _hour, week) => (cell < 9 === week > -4 ? 0.5 : 0.05));
  expectNear(between(moved, 0, 168).get(cellIds[0]), 84, 0.25);
  const withGap = simulate(20, (_cell, _hour, week) => (week > -12 && week < -1 ? 0 : 0.2));
  expectNear(sum(between(withGap, 0, 168).values()), 168 * 19 * 0.2, 0.1);
});

test("a day's forecast is never negative, nor over twice all the pickups ever seen", () => {
  const pickups = fc.array(fc.tuple(fc.oneof(fc.nat(3), fc.nat(900 * DAY)), fc.nat(18)), {
    minLength: 1,
    maxLength: 40,
  });
  fc.assert(
    fc.property(pickups, (rows) => {
      rows.sort(([one], [other]) => other - one);
      const past = {
        times: Float64Array.from(rows, ([ago]) => MONDAY - ago),
        cells: Int32Array.from(rows, ([, cell]) => cell),
        cellIds,
      };
      const expected = [...between(past, 0, 24).values()];
      expect(expected.every((value) => value >= 0)).toBe(true);
      expect(sum(expected)).toBeGreaterThan(0);
      expect(sum(expected)).toBeLessThan(rows.length * 2);
    }),
    { seed: 1 },
  );
});

test('on small problems the search finds the best pair of posts', () => {
  const places = fc.array(fc.uniqueArray(fc.nat(9), { minLength: 1, maxLength: 5 }), {
    minLength: 2,
    maxLength: 10,
  });
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 10, maxLength: 10 }),
      places,
      (weights, sets) => {
        const demand = Float64Array.from(weights);
        const reaches = sets.map((cells) => ({
          cells: Int32Array.from(cells),
          parts: new Float32Array(cells.length).fill(1),
        }));
        const best = Math.max(
          ...sets.flatMap((one) =>
            sets.map((other) => sum([...new Set([...one, ...other])].map((cell) => weights[cell]))),
          ),
        );
        const chosen = choosePosts(demand, reaches, 2).map((place) => reaches[place]);
        expect(sum(rankPosts(demand, chosen, []).ranked.map(({ adds }) => adds))).toBeCloseTo(best, 1);
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
