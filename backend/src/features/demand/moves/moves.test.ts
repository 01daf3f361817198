import fc from 'fast-check';
import { expect, test } from 'vitest';
import { straightLine } from '../advice/travel';
import { cellAt, centreOf } from '../cells';
import { TYPE_CODES } from '../history/importedRows';
import { vehicleAt } from '../replay/simulator';
import { adviseMoves } from './adviseMoves';
import { fleetCover } from './fleetCover';

const place = fc.record({
  lat: fc.nat(12).map((step) => 26 + step / 100),
  lon: fc.nat(12).map((step) => 75 + step / 100),
});

function situationOf(cells, callsAnHour) {
  const mix = Float32Array.from({ length: cells.length * TYPE_CODES }, (_, at) =>
    Number(at % TYPE_CODES === 0),
  );
  const expectation = { stamp: cells.join(), cells, expected: new Float64Array(cells.length).fill(1), mix };
  return { travel: straightLine(2, 30), expectation, callsAnHour, tripMinutes: 48 };
}

test('advice that is followed comes to rest, and moves no busy vehicle and none twice', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(
        place.map((point) => cellAt(point)),
        { minLength: 2, maxLength: 6 },
      ),
      fc.array(fc.tuple(place, fc.constantFrom(0, 0, 0, 10)), { minLength: 2, maxLength: 7 }),
      fc.constantFrom(0.1, 1, 3),
      (cells, vehicles, callsAnHour) => {
        const situation = situationOf(cells, callsAnHour);
        const fleet = vehicles.map(([point, freeAt]) => vehicleAt(point, { freeAt }));
        for (let round = 0; round < 4; round++) {
          const moves = adviseMoves(situation, { fleet });
          expect(new Set(moves.map(({ vehicle }) => vehicle)).size).toBe(moves.length);
          for (const { vehicle, cell } of moves)
            expect(Object.assign(fleet[vehicle], centreOf(cell)).freeAt).toBe(0);
        }
        expect(adviseMoves(situation, { fleet })).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});

test('coverage allows for later moves as far as the desk sends them, and only with a vehicle to move', () => {
  const [town, outskirts] = [26, 26.04].map((lat) => ({ lat, lon: 75 }));
  const sharesOf = (...places) =>
    [0, 0.5, 1, 3].map((movesACall) => {
      const fleet = places.map((at) => vehicleAt(at));
      const request = { trips: { minutes: 48, own: [] }, fleet, moves: [], movesACall };
      return fleetCover(situationOf([cellAt(town)], 1), request).coverage;
    });
  const [never, half, always, more] = sharesOf(town, outskirts);
  expect([half, always, more]).toEqual([
    expect.closeTo((never + always) / 2),
    expect.toSatisfy((share) => share > never + 0.03 && share < 1),
    always,
  ]);
  expect(new Set(sharesOf(town)).size).toBe(1);
});
