import { color, tones } from '../theme';
import type { Stroke } from './surface';

interface StrokeStyle {
  color: string;
  width: number;
  dashed?: boolean;
}

/** In the order of drawing, lowest first. */
export const STROKE_STYLES: Record<Stroke['kind'], StrokeStyle> = {
  approach: { color: tones.grey.text, width: 3, dashed: true },
  estimate: { color: color.route, width: 3, dashed: true },
  route: { color: color.route, width: 4 },
  gap: { color: color.text, width: 2, dashed: true },
  trail: { color: tones.blue.solid, width: 4 },
  offRoute: { color: color.accent, width: 6 },
  move: { color: color.text, width: 3 },
  tether: { color: tones.grey.text, width: 1.25 },
};

export const STROKE_ORDER = Object.keys(STROKE_STYLES);
