import { HOUR, toIso } from '@ambufleet/core/time';
import { toPosition } from '../../platform/position';
import { MOST_FIXES, toFix, withFix } from './trail';

const NOW = Date.UTC(2027, 0, 1);
const UNKNOWN = { latitude: 26.9126004, longitude: 75.7423, accuracy: 4.6, speed: -1, heading: -1 };

test.each([
  ['its own wrong clock', NOW - HOUR - 1000],
  ['the satellites', NOW - 1000],
])('a position stamped by %s gets the true time, and no reading that the phone lacks', (_, time) => {
  const fix = { at: toIso(NOW - 1000), lat: 26.9126, lon: 75.7423, accuracy: 5 };
  expect(toFix(toPosition(UNKNOWN, time), NOW, HOUR)).toEqual(fix);
});

test('a day with no signal stays within the bound, in order, from its first fix to its last', () => {
  const unsent = Array.from({ length: 20_000 }, (_, index) => index).reduce(withFix, []);
  expect(unsent.length).toBeLessThanOrEqual(MOST_FIXES);
  expect([unsent[0], unsent.at(-1)]).toEqual([0, 19_999]);
  expect(unsent).toEqual([...unsent].sort((a, b) => a - b));
});
