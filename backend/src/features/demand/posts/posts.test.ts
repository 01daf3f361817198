import { distanceKm } from '@ambufleet/core/geo';
import { expect, test } from 'vitest';
import { tripsOfLength } from '../advice/ownTrips';
import { straightLine } from '../advice/travel';
import { cellAt, centreOf, neighboursOf } from '../cells';
import { advisePosts } from './advisePosts';

const TOWN = cellAt({ lat: 26, lon: 75 });

/** One vehicle, busy half of the time. */
function advise(cells, travel, stands?) {
  const expectation = {
    cells,
    expected: new Float64Array(cells.length).fill(1),
    callsByHour: [0.5],
    hours: [0],
  };
  return advisePosts({ travel, expectation, count: 1, trips: tripsOfLength(60), stands });
}

test.each([15, 60])('a stated trip length is what a call holds a vehicle for, at %i km/h too', (speedKmh) => {
  // The Pollaczek–Khinchine queue: P(wait ≤ t) = (1 − ρ) e^(λt), for t up to the shortest trip.
  const slackHours = (5 - 0.3) / speedKmh;
  const { coverage } = advise([TOWN], straightLine(5, speedKmh));
  expect(coverage).toBeCloseTo(0.5 * Math.exp(0.5 * slackHours), 1.5);
});

test('without a map, a post stands between two cells if that reaches both, but a stand stays where it is', () => {
  const cells = [TOWN, neighboursOf(TOWN)[0]];
  const [post] = advise(cells, straightLine(0.9, 30)).posts;
  for (const cell of cells) expect(distanceKm(centreOf(post), centreOf(cell))).toBeLessThan(0.7);
  expect(advise(cells, straightLine(0.9, 30), [TOWN]).posts).toEqual([TOWN]);
});
