import { toPixel, toPoint, type Pixel } from './projection';
import { LEVELS, type Mark, type Stroke } from './surface';

const RING_GAP = 54;
const RINGS = 8;
/** Pictures have clear margins, which may overlap. */
const SOLID_SHARE = 0.78;

/** Tried first, and too small to need a tether. */
const NUDGES = [8, 16];

function ring(radius: number, places: number): Pixel[] {
  return Array.from({ length: places }, (_, place) => {
    const angle = (2 * Math.PI * place) / places;
    return { x: Math.cos(angle) * radius, y: Math.sin(angle) * radius };
  });
}

const NEAR_PLACES = [{ x: 0, y: 0 }, ...NUDGES.flatMap((radius) => ring(radius, 8))];
const PLACES = [
  ...NEAR_PLACES,
  ...ring(RING_GAP / 2, 8),
  ...Array.from({ length: RINGS }, (_, index) => ring((index + 1) * RING_GAP, 6 * (index + 1))).flat(),
];

interface Box extends Pixel {
  halfWidth: number;
  halfHeight: number;
}

/** Moves each mark that an earlier one would cover to the nearest free place. Stops and what is chosen stay put. */
export function fanOut(marks: readonly Mark[], zoom: number): { marks: Mark[]; tethers: Stroke[] } {
  const taken: Box[] = [];
  const tethers: Stroke[] = [];
  const placed = marks.map((mark) => {
    if (!mark.icon) return mark;
    const { width, height, anchorY } = mark.icon;
    const spot = toPixel(mark, zoom);
    const middleY = spot.y - anchorY + height / 2;
    const halfWidth = (width * SOLID_SHARE) / 2;
    const halfHeight = (height * SOLID_SHARE) / 2;
    const shift =
      mark.level === LEVELS.stop || mark.level === LEVELS.selected
        ? PLACES[0]
        : PLACES.find(({ x, y }) =>
            taken.every(
              (box) =>
                Math.abs(spot.x + x - box.x) >= halfWidth + box.halfWidth ||
                Math.abs(middleY + y - box.y) >= halfHeight + box.halfHeight,
            ),
          );
    if (!shift) return mark;
    taken.push({ x: spot.x + shift.x, y: middleY + shift.y, halfWidth, halfHeight });
    if (shift === PLACES[0]) return mark;

    const moved = toPoint({ x: spot.x + shift.x, y: spot.y + shift.y }, zoom);
    // A moving vehicle would glide away from its tether, and a cluster has no one spot to be tied to.
    if (!mark.pointer && mark.target?.kind !== 'cluster' && !NEAR_PLACES.includes(shift))
      tethers.push({ id: `tether:${mark.key}`, kind: 'tether', points: [mark, moved] });
    return { ...mark, ...moved };
  });
  return { marks: placed, tethers };
}
