import { toPixel, toPoint, type Pixel } from './projection';
import type { Mark, Stroke } from './surface';

const RING_GAP = 54;
const RINGS = 8;
/** Pictures have clear margins, which may overlap. */
const SOLID_SHARE = 0.78;

/** The spot itself, then rings of places around it. */
const PLACES: Pixel[] = [{ x: 0, y: 0 }];
for (let ring = 1; ring <= RINGS; ring++) {
  for (let step = 0; step < 6 * ring; step++) {
    const angle = (step * Math.PI) / (3 * ring);
    PLACES.push({ x: Math.cos(angle) * ring * RING_GAP, y: Math.sin(angle) * ring * RING_GAP });
  }
}

interface Box extends Pixel {
  halfWidth: number;
  halfHeight: number;
}

/** Moves each mark that an earlier one would cover to the nearest free place around it. */
export function fanOut(marks: readonly Mark[], zoom: number): { marks: Mark[]; tethers: Stroke[] } {
  const taken: Box[] = [];
  const tethers: Stroke[] = [];
  const placed = marks.map((mark) => {
    if (!mark.art) return mark;
    const { width, height, anchorY } = mark.art;
    const spot = toPixel(mark, zoom);
    const middleY = spot.y - anchorY + height / 2;
    const halfWidth = (width * SOLID_SHARE) / 2;
    const halfHeight = (height * SOLID_SHARE) / 2;
    const shift = PLACES.find(({ x, y }) =>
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
    // A moving vehicle would glide away from its tether.
    if (!mark.pointer) tethers.push({ id: `tether:${mark.key}`, kind: 'tether', points: [mark, moved] });
    return { ...mark, ...moved };
  });
  return { marks: placed, tethers };
}
