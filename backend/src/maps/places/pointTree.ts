import { distanceKm, type Point } from '@ambufleet/core/geo';
import Flatbush from 'flatbush';
import { packText, textAt, type PackedText } from './packedText';

export interface NamedPoint extends Point {
  name: string;
  reachKm?: number;
}

/** Named points to look up by position. Like a gazetteer, it is plain data that can be stored. */
export interface PointTree {
  names: PackedText;
  positions: Float64Array;
  reaches: Float32Array;
  tree: ArrayBufferLike | null;
}

export function buildPointTree(points: readonly NamedPoint[]): PointTree {
  const tree = points.length > 0 ? new Flatbush(points.length) : null;
  for (const { lat, lon } of points) tree?.add(lon, lat);
  tree?.finish();
  return {
    names: packText(points.map(({ name }) => name)),
    positions: Float64Array.from(points.flatMap(({ lat, lon }) => [lat, lon])),
    reaches: Float32Array.from(points, ({ reachKm = 0 }) => reachKm),
    tree: tree?.data ?? null,
  };
}

export type Nearest = (point: Point, withinKm: number) => (NamedPoint & { km: number }) | null;

/** The tree measures in degrees, which are not square, so its first few are measured again in km. */
const SHORTLIST = 3;

/** About the nearest `count` to a point, in no promised order. */
export function neighboursIn({
  names,
  positions,
  reaches,
  tree,
}: PointTree): (point: Point, count: number) => Required<NamedPoint>[] {
  const index = tree && Flatbush.from(tree);
  return ({ lat, lon }, count) =>
    (index?.neighbors(lon, lat, count) ?? []).map((at) => ({
      name: textAt(names, at),
      lat: positions[2 * at]!,
      lon: positions[2 * at + 1]!,
      reachKm: reaches[at]!,
    }));
}

export function nearestIn(points: PointTree): Nearest {
  const neighbours = neighboursIn(points);
  return (point, withinKm) => {
    let nearest: ReturnType<Nearest> = null;
    for (const neighbour of neighbours(point, SHORTLIST)) {
      const km = distanceKm(point, neighbour);
      if (km <= (nearest?.km ?? withinKm)) nearest = { ...neighbour, km };
    }
    return nearest;
  };
}
