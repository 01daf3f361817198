import fc from 'fast-check';
import { expect, test } from 'vitest';
import { seededRandom } from '../../random';
import { createOneToMany } from './shortestPaths';

const [SIDE, EDGES] = [12, 300];

test('shortcuts change no distance, within their area or beyond it', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(), fc.boolean(), async (seed, backward) => {
      const random = seededRandom(seed);
      const below = (count) => Math.floor(random() * count);
      const from = Uint32Array.from({ length: EDGES }, () => below(SIDE * (SIDE - 1)));
      const search = createOneToMany(
        {
          junctionCount: SIDE * SIDE,
          from,
          to: from.map((junction) => junction + [0, 1, 1, 1, SIDE, SIDE, SIDE][below(7)]),
          metres: Float32Array.from(from, () => 50 + 400 * random()),
          kmh: Uint8Array.from(from, () => 20 + below(40)),
          oneway: Uint8Array.from(from, () => Number(random() < 0.2)),
        },
        backward,
      );
      const spots = Array.from({ length: 8 }, () => ({ edge: below(EDGES), fraction: random() }));
      search(spots[0], spots, 300 + below(3000));
      const exits = await search.shortcutsFor(spots);
      for (const origin of spots) {
        const metres = (...rest) =>
          Array.from(search(origin, spots, Infinity, ...rest), (found) => found || 0);
        expect(metres(exits)).toEqual(metres().map((found) => expect.closeTo(found, 1)));
      }
    }),
    { seed: 17, numRuns: 50 },
  ));
