import { distanceKm } from '@ambufleet/core/geo';
import { decodePolyline, encodePolyline } from '@ambufleet/core/polyline';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Corridor } from './corridor';

const STEPS = 400;
const offset = fc.integer({ min: -1200, max: 1200 }).map((steps) => steps / 100_000);

it('agrees with the great-circle distance to every point along the line', () => {
  const property = fc.property(
    fc.integer({ min: -60, max: 60 }),
    fc.array(fc.tuple(offset, offset), { minLength: 1, maxLength: 5 }),
    fc.array(fc.tuple(offset, offset), { minLength: 5 }),
    (lat, corners, probes) => {
      const place = ([north, east]: [number, number]) => ({ lat: lat + north, lon: 76 + east });
      const polyline = encodePolyline(corners.map(place));
      const along = decodePolyline(polyline).flatMap((to, index, line) => {
        const from = line[index - 1] ?? to;
        return Array.from({ length: STEPS + 1 }, (_, step) => ({
          lat: from.lat + ((to.lat - from.lat) * step) / STEPS,
          lon: from.lon + ((to.lon - from.lon) * step) / STEPS,
        }));
      });
      const corridor = new Corridor([polyline]);
      for (const probe of probes.map(place)) {
        const metres = 1000 * Math.min(...along.map((point) => distanceKm(point, probe)));
        if (Math.abs(metres - 500) > 0.5) expect(corridor.contains(probe)).toBe(metres < 500);
      }
    },
  );
  fc.assert(property, { seed: 4, numRuns: 60 });
});
