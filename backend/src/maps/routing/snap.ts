import { EARTH_RADIUS_KM, type Point, RADIANS_PER_DEGREE } from '@ambufleet/core/geo';
import { indexLines, lineAt, type Position } from '../lines';
import type { RoadGraph } from './roadGraph';

/** Further than this from a road, a distance would leave out too much of the trip to bill on. */
export const MAX_SNAP_METRES = 1000;

const METRES_PER_DEGREE = EARTH_RADIUS_KM * 1000 * RADIANS_PER_DEGREE;

export interface Snap extends Point {
  edge: number;
  /** How far along the edge, from 0 to 1. */
  fraction: number;
  gapMetres: number;
}

function project({ lat, lon }: Point, line: Position[], edge: number, narrowing: number): Snap {
  const best = { lat, lon, edge, fraction: 0, gapMetres: Infinity };
  let travelled = 0;
  for (let at = 1; at < line.length; at++) {
    const [from, to] = [line[at - 1]!, line[at]!];
    const [x, y] = [(lon - from[0]) * narrowing, lat - from[1]];
    const [dx, dy] = [(to[0] - from[0]) * narrowing, to[1] - from[1]];
    const length = Math.sqrt(dx * dx + dy * dy);
    const along = Math.min(1, Math.max(0, (x * dx + y * dy) / length ** 2 || 0));
    const gapMetres = Math.sqrt((x - along * dx) ** 2 + (y - along * dy) ** 2) * METRES_PER_DEGREE;
    if (gapMetres < best.gapMetres) {
      best.gapMetres = gapMetres;
      best.fraction = travelled + along * length;
      best.lon = from[0] + along * (to[0] - from[0]);
      best.lat = from[1] + along * dy;
    }
    travelled += length;
  }
  best.fraction = best.fraction / travelled || 0;
  return best;
}

/**
 * Finds the nearest point on the largest road network in reach, which passes over a campus road that joins
 * nothing and a one-way street with no way out.
 */
export function createSnapper(graph: RoadGraph): (point: Point, minKmh?: number) => Snap | null {
  const index = indexLines(graph.lines);
  const largest = graph.networkSize.reduce((most, size) => Math.max(most, size), 0);

  function snapWithin(point: Point, metres: number, minNetworkSize: number, minKmh: number): Snap | null {
    const narrowing = Math.cos(point.lat * RADIANS_PER_DEGREE);
    const [tall, wide] = [metres / METRES_PER_DEGREE, metres / METRES_PER_DEGREE / narrowing];
    let best: Snap | null = null;
    let bestSize = minNetworkSize;
    for (const edge of index.search(point.lon - wide, point.lat - tall, point.lon + wide, point.lat + tall)) {
      const size = graph.networkSize[edge]!;
      if (size < bestSize || graph.kmh[edge]! < minKmh) continue;
      const snap = project(point, lineAt(graph.lines, edge), edge, narrowing);
      if (snap.gapMetres > metres || (best && size === bestSize && snap.gapMetres >= best.gapMetres))
        continue;
      [best, bestSize] = [snap, size];
    }
    return best;
  }

  // Most stops are beside a road, and the small search is much the quicker.
  return (point, minKmh = 0) =>
    snapWithin(point, MAX_SNAP_METRES / 10, largest, minKmh) ?? snapWithin(point, MAX_SNAP_METRES, 1, minKmh);
}
