import fc from 'fast-check';
import { expect, it } from 'vitest';
import { offsetPoint } from '../../../demo/town/osmFile';
import { drivenKm } from './driven';

const fixAt = (east: number, north: number, speedKmh: number | null) => ({
  ...offsetPoint({ lat: 26.9, lon: 75.8 }, east, north),
  speedKmh,
});

it('counts drift for nothing', () => {
  const wander = fc.integer({ min: -15, max: 15 });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(wander, wander, fc.constantFrom(null, 0, 2, 6)), { maxLength: 120, size: 'max' }),
      (fixes) => {
        expect(drivenKm(fixes.map((fix) => fixAt(...fix)))).toBe(0);
      },
    ),
    { seed: 1 },
  );
});

it('counts a drive however slowly it goes, and whatever speed is reported', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 400 }), fc.constantFrom(null, 0, 4, 40), (step, speedKmh) => {
      const fixes = Array.from({ length: 201 }, (_, index) => fixAt(0, index * step, speedKmh));
      expect(drivenKm(fixes)).toBeGreaterThan(step * 0.198 - 0.15);
      expect(drivenKm(fixes)).toBeLessThan(step * 0.202);
    }),
    { seed: 1 },
  );
});
