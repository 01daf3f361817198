import { picture, type MarkerIcon } from '../icons';
import type { Mark } from '../surface';

const STEP_DEGREES = 15;

/** A marker on Android cannot be turned once it is made, so the turn is drawn, in steps that keep the bitmaps few. */
export function turnedPointer({ pointer }: Mark): MarkerIcon | undefined {
  if (!pointer) return undefined;
  const { svg, width, height, anchorY } = pointer.icon;
  const degrees = (Math.round(pointer.degrees / STEP_DEGREES) * STEP_DEGREES) % 360;
  const reach = Math.ceil(Math.hypot(width / 2, Math.max(anchorY, height - anchorY)));
  const drawing = svg.replace(/^<svg[^>]*>|<\/svg>$/g, '');
  return picture(2 * reach, 2 * reach, reach, `<g transform="rotate(${degrees})">${drawing}</g>`);
}
