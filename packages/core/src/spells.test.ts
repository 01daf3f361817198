import fc from 'fast-check';
import { expect, it } from 'vitest';
import { without } from './spells';
import { HOUR, toIso } from './time';

const spell = fc
  .tuple(fc.nat(24), fc.integer({ min: 1, max: 24 }))
  .map(([hour, length]) => ({ start: toIso(hour * HOUR), end: toIso((hour + length) * HOUR) }));

it('leaves each hour of a spell exactly once, unless it was taken out', () => {
  const property = fc.property(spell, fc.array(spell, { maxLength: 4 }), (whole, taken) => {
    const left = without(whole, taken);
    for (let hour = 0; hour < 48; hour++) {
      const covers = ({ start, end }) => start <= toIso(hour * HOUR) && toIso(hour * HOUR) < end;
      expect(left.filter(covers)).toHaveLength(Number(covers(whole) && !taken.some(covers)));
    }
    expect(left.every(({ start, end }) => start < end)).toBe(true);
  });
  fc.assert(property, { seed: 11 });
});
