import { MAX_SIGNATURE_LENGTH, SIGNATURE_BOX } from '@ambufleet/core/api/receipts';

export type Stroke = { x: number; y: number }[];

export interface SignaturePadProps {
  onChange(strokes: Stroke[]): void;
}

export const PAD_HEIGHT = 240;
const MARGIN = 4;
const MOST_POINTS = MAX_SIGNATURE_LENGTH / 'L600 240'.length;

export function toPathData(strokes: readonly Stroke[]): string {
  // A lone point is drawn as a line to itself, which shows as a dot.
  const lines = strokes.map((stroke) => (stroke.length === 1 ? [...stroke, ...stroke] : stroke));
  return lines.flatMap((line) => line.map(({ x, y }, index) => `${index ? 'L' : 'M'}${x} ${y}`)).join('');
}

/** Scales the strokes into the receipt's box, and thins a long scribble to what the server takes. */
export function toSignature(drawn: readonly Stroke[]): string {
  const strokes = drawn.slice(0, MOST_POINTS / 4);
  const points = strokes.flat();
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const scale = Math.min(
    2,
    (SIGNATURE_BOX.width - 2 * MARGIN) / (Math.max(...xs) - left),
    (SIGNATURE_BOX.height - 2 * MARGIN) / (Math.max(...ys) - top),
  );
  const stride = Math.ceil(points.length / (MOST_POINTS / 2));
  return toPathData(
    strokes.map((stroke) =>
      stroke
        .filter((_, index) => index % stride === 0)
        .map(({ x, y }) => ({
          x: Math.round((x - left) * scale) + MARGIN,
          y: Math.round((y - top) * scale) + MARGIN,
        })),
    ),
  );
}
