import { type Box, boxOf, type Position } from '../lines';

/** Joins ways that share an end into the longest chains. `directed` never turns a way round. */
export function joinWays(ways: readonly number[][], directed: boolean): number[][] {
  const unused = new Set(ways);
  const touching = new Map<number, number[][]>();
  for (const way of ways) {
    for (const end of [way[0]!, way.at(-1)!]) touching.set(end, [...(touching.get(end) ?? []), way]);
  }
  function extend(chain: number[], backward: boolean): number[] {
    while (chain[0] !== chain.at(-1)) {
      const end = chain.at(-1)!;
      const next = touching
        .get(end)
        ?.find((way) => unused.has(way) && (!directed || way.at(backward ? -1 : 0) === end));
      if (!next) break;
      unused.delete(next);
      for (const node of (next[0] === end ? next : next.toReversed()).slice(1)) chain.push(node);
    }
    return chain;
  }
  const chains: number[][] = [];
  for (const way of unused) {
    unused.delete(way);
    chains.push(extend(extend([...way], false).reverse(), true).reverse());
  }
  return chains;
}

export function encloses(ring: readonly Position[], [x, y]: Position): boolean {
  let inside = false;
  for (let at = 0, before = ring.length - 1; at < ring.length; before = at++) {
    const [[x1, y1], [x2, y2]] = [ring[at]!, ring[before]!];
    if (y1 > y !== y2 > y && x < x1 + ((x2 - x1) * (y - y1)) / (y2 - y1)) inside = !inside;
  }
  return inside;
}

/** Where a position meets the nearest side of the box, and how far clockwise that is, from 0 at north-west to 4. */
function onBorder([west, south, east, north]: Box, [x, y]: Position): { position: Position; turn: number } {
  const [across, up] = [(x - west) / (east - west), (y - south) / (north - south)];
  const sides: { gap: number; position: Position; turn: number }[] = [
    { gap: north - y, position: [x, north], turn: across },
    { gap: east - x, position: [east, y], turn: 2 - up },
    { gap: y - south, position: [x, south], turn: 3 - across },
    { gap: x - west, position: [west, y], turn: 3 + up },
  ];
  return sides.reduce((nearest, side) => (side.gap < nearest.gap ? side : nearest));
}

/** How far past the roads and the coast the sea is drawn, in degrees. */
const SEA_MARGIN = 0.01;

/**
 * OpenStreetMap has no sea, only coastlines with the water on their right. Each stretch that the extract cut is
 * carried to the map's border, and the sea runs clockwise along the border to the next stretch.
 */
export function seaOutlines(coasts: readonly Position[][], [west, south, east, north]: Box): Position[][] {
  const extent = boxOf([[west, south], [east, north], ...coasts.flat()]);
  const box = extent.map((side, index) => side + (index < 2 ? -SEA_MARGIN : SEA_MARGIN)) as Box;
  const corners: Position[] = [
    [box[0], box[3]],
    [box[2], box[3]],
    [box[2], box[1]],
    [box[0], box[1]],
  ];
  const stretches = coasts.map((line) => ({
    line,
    start: onBorder(box, line[0]!),
    end: onBorder(box, line.at(-1)!),
  }));
  const unused = new Set(stretches);
  const outlines: Position[][] = [];
  for (const first of unused) {
    const parts: Position[][] = [];
    for (let stretch = first; unused.delete(stretch);) {
      const { line, start, end } = stretch;
      const ahead = (other: typeof first) => (other.start.turn - end.turn + 4) % 4;
      stretch = stretches.reduce((nearest, other) => (ahead(other) < ahead(nearest) ? other : nearest));
      parts.push([start.position], line, [end.position]);
      for (let corner = Math.ceil(end.turn); corner < end.turn + ahead(stretch); corner++)
        parts.push([corners[corner % 4]!]);
    }
    outlines.push(parts.flat());
  }
  return outlines;
}
