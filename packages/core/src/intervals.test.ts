import fc from 'fast-check';
import { expect, it } from 'vitest';
import { without } from './intervals';
import { HOUR, toIso } from './time';

const interval = fc
  .tuple(fc.nat(24), fc.integer({ min: 1, max: 24 }))
  .map(([hour, length]) => ({ start: toIso(hour * HOUR), end: toIso((hour + length) * HOUR) }));

it('leaves each hour of an interval exactly once, unless it was taken out', () => {
  const property = fc.property(interval, fc.array(interval, { maxLength: 4 }), (whole, taken) => {
    const left = without(whole, taken);
    for (let hour = 0; hour < 48; hour++) {
      const covers = ({ start, end }) => start <= toIso(hour * HOUR) && toIso(hour * HOUR) < end;
      expect(left.filter(covers)).toHaveLength(Number(covers(whole) && !taken.some(covers)));
    }
    expect(left.every(({ start, end }) => start < end)).toBe(true);
  });
  fc.assert(property, { seed: 11 });
});
