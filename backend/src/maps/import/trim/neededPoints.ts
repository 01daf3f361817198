import type { Position } from '../../lines';
import { project } from '../../routing/snap';

/** Less than a road is wide, or a mapper is sure of. */
const STRAY_METRES = 2;

/**
 * Tells which points a line needs so as not to stray from its course, by Douglas and Peucker's method. Its ends are
 * among them, and those that are `isFixed`.
 */
export function neededPoints(line: readonly Position[], isFixed: (at: number) => boolean): boolean[] {
  const isNeeded = line.map((_, at) => at === 0 || at === line.length - 1 || isFixed(at));
  for (let start = 0; start < line.length - 1;) {
    const end = isNeeded.indexOf(true, start + 1);
    const chord = [line[start]!, line[end]!];
    let [furthest, mostMetres] = [-1, STRAY_METRES];
    for (let at = start + 1; at < end; at++) {
      const { gapMetres } = project({ lat: line[at]![1], lon: line[at]![0] }, chord);
      if (gapMetres > mostMetres) [furthest, mostMetres] = [at, gapMetres];
    }
    if (furthest < 0) start = end;
    else isNeeded[furthest] = true;
  }
  return isNeeded;
}
