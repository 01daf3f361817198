import { distanceKm } from '@ambufleet/core/geo';
import { gainInTime, shareInTime } from '@ambufleet/core/sureness';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { seededRandom } from '../../../random';
import { DemandGrid } from '../advice/demandGrid';
import { learnRoads } from '../advice/roadCache';
import { driving, straightLine } from '../advice/travel';
import { cellAt, centreOf } from '../cells';
import { CallMaker } from './drawCalls';
import { fixedPosts } from './policies/fixedPosts';
import { stayAtDrop } from './policies/stayAtDrop';
import { countInTime, replay, vehicleAt } from './simulator';

const km = (north) => ({ lat: 26 + north / 111.195, lon: 75 });
const roads = { speedKmh: 60, km: distanceKm };
const call = (at, from, to, minutesToFree, type = 0) => ({
  at,
  ...km(from),
  drop: km(to),
  minutesToFree,
  type,
});
const waitsOf = ({ waits }) => Array.from(waits, Math.round);

test('a call waits for a busy vehicle, which also turns round on its way back', () => {
  const calls = [call(0, 4, 10, 16), call(5, 12, 10, 8), call(34, 7, 7, 1), call(35, 0, 0, 1, 2)];
  const replayed = replay(calls, [vehicleAt(km(0))], fixedPosts([km(0)]), roads);
  expect(waitsOf(replayed)).toEqual([4, 17, 1, Infinity]);
  expect(replayed).toMatchObject({ approachKm: expect.closeTo(7), standbyKm: expect.closeTo(4) });
  expect(waitsOf(replay(calls, [vehicleAt(km(0))], stayAtDrop, roads))[2]).toBe(3);
});

test('with a vehicle for every call, the first is met from the nearest post and none is left waiting', () => {
  const place = fc.nat(30);
  fc.assert(
    fc.property(fc.array(fc.tuple(place, place, place), { minLength: 1 }), (rows) => {
      const posts = rows.map(([post]) => km(post));
      const calls = rows.map(([, from, to], number) => call(number * 7, from, to, 20));
      const waits = waitsOf(
        replay(
          calls,
          posts.map((post) => vehicleAt(post)),
          fixedPosts(posts),
          roads,
        ),
      );
      expect(waits[0]).toBe(Math.min(...rows.map(([post]) => Math.abs(post - rows[0][1]))));
      expect(Math.max(...waits)).toBeLessThanOrEqual(30);
    }),
    { seed: 1 },
  );
});

test("drawn calls queue as Erlang's formula says", () => {
  const grid = new DemandGrid(straightLine(5, 6e7), { cells: [cellAt(km(0))], expected: Float64Array.of(1) });
  const random = seededRandom(2);
  const calls = new CallMaker(grid, { minutes: 60, own: [] })
    .draw(20_000, [2])
    .map((drawn) => ({ ...drawn, minutesToFree: -60 * Math.log(1 - random()) }));
  const replayed = replay(calls, Array(3).fill(vehicleAt(km(0))), stayAtDrop, grid);
  expect(1 - countInTime(replayed, 0.001) / calls.length).toBeCloseTo(4 / 9, 1);
});

test('the margin holds the true share about 19 times in 20, though bad days make calls late together', () => {
  const random = seededRandom(1);
  const month = () =>
    Array.from({ length: 28 }, () => ({ calls: 100, inTime: 70 + Math.round(20 * random()) }));
  const held = Array.from({ length: 1000 }, () => shareInTime(month())).filter(
    ({ share, margin }) => Math.abs(share - 0.8) <= margin,
  );
  expect(Math.abs(held.length - 950)).toBeLessThan(25);
  const days = month();
  const better = days.map((day) => ({ ...day, inTime: day.inTime + 1 }));
  expect(gainInTime(days, better)).toEqual({ share: 0.01, margin: 3 / 2800 });
});

test('no drive gets farther than its radius, so the search for the nearest vehicle skips none', () => {
  const travel = driving(10, 22, { id: 'map', bounds: { south: 25, north: 26.15, west: 74, east: 76 } });
  const cells = [...new Set(Array.from({ length: 100 }, (_, step) => cellAt(km(step / 5))))];
  const located = cells.map((id) => ({ id, ...centreOf(id) }));
  const straightRoads = located.flatMap((from) => located.map((to) => distanceKm(from, to)));
  const measured = Float32Array.from(straightRoads, (length) => (length > travel.measuredKm ? NaN : length));
  learnRoads(travel, { sources: located, targets: located }, measured);
  const grid = new DemandGrid(travel, { cells, expected: Float64Array.from(cells, () => 1) });
  const place = fc.nat(2000).map((step) => km(step / 100));
  fc.assert(
    fc.property(place, place, (from, to) => grid.radiusOf(grid.km(from, to)) >= distanceKm(from, to) - 1e-6),
    { seed: 1, numRuns: 2000 },
  );
});
