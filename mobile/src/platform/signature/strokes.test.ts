import { receiptsApi } from '@ambufleet/core/api/receipts';
import fc from 'fast-check';
import { toSignature } from './strokes';

const accepted = (strokes) => receiptsApi.sign.body.safeParse({ path: toSignature(strokes) }).success;

test('the server takes whatever is drawn, on or off the pad', () => {
  const coordinate = fc.double({ min: -3000, max: 3000, noNaN: true });
  const stroke = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 });
  fc.assert(fc.property(fc.array(stroke, { minLength: 1 }), accepted), { seed: 6 });
});

test('a long scribble and a rain of dots are thinned to fit', () => {
  const points = Array.from({ length: 9000 }, (_, index) => ({ x: index % 597, y: index % 233 }));
  expect(accepted([points])).toBe(true);
  expect(accepted(points.map((point) => [point]))).toBe(true);
});
