import { BASE_MAP } from '@ambufleet/core/api/maps';
import type { Point } from '@ambufleet/core/geo';
import { lineAt, LinePacker, type PackedLines, type Position, unpackLine } from '../lines';
import { openStored } from '../storedArrays';

/** What shapes that look alike share. */
export interface Look {
  layer: string;
  geometry: 'point' | 'line' | 'polygon';
  minZoom: number;
  properties: Record<string, string | number | boolean | undefined>;
}

/** Everything that tiles are cut from. A polygon's holes are the lines that follow it. */
export interface BaseMap {
  lines: PackedLines;
  looks: Look[];
  /** For each line, its place in `looks`, or HOLE. */
  lookOf: Int32Array;
}

/** A base map as tiles are cut from it, wherever its lines are held. */
export interface TileSource extends Omit<BaseMap, 'lines'> {
  lineOf(line: number): Position[];
}

export function tileSourceOf({ lines, looks, lookOf }: BaseMap): TileSource {
  return { looks, lookOf, lineOf: (line) => lineAt(lines, line) };
}

/** Positions are most of the file, so they stay on disk. */
export async function openBaseMap(file: string): Promise<TileSource> {
  const { value, slice } = await openStored<BaseMap>(file, ({ lines }) => lines.microdegrees);
  const { starts } = value.lines;
  return { ...value, lineOf: (line) => unpackLine(slice(2 * starts[line]!, 2 * starts[line + 1]!)) };
}

export const HOLE = -1;
/** Labels nearer than this share of a tile would collide. */
const LABEL_CELLS_PER_TILE = 12;

export class BaseMapBuilder {
  private readonly lines = new LinePacker();
  private readonly looks: Look[] = [];
  private readonly lookNumbers = new Map<string, number>();
  private readonly lookOf: number[] = [];

  add(look: Look, line: readonly Position[], holes: readonly Position[][] = []): void {
    const key = JSON.stringify(look);
    if (!this.lookNumbers.has(key)) this.lookNumbers.set(key, this.looks.push(JSON.parse(key) as Look) - 1);
    this.lookOf.push(this.lookNumbers.get(key)!, ...holes.map(() => HOLE));
    for (const part of [line, ...holes]) this.lines.add(part);
  }

  /** Give the most important first. Each label waits for the first zoom, from its own, at which it has room. */
  addLabels(layer: string, labels: readonly (Point & Pick<Look, 'minZoom' | 'properties'>)[]): void {
    const taken = new Set<string>();
    for (const { lat, lon, minZoom: earliest, properties } of labels) {
      let minZoom: number = BASE_MAP.maxZoom;
      for (let zoom = minZoom - 1; zoom >= earliest; zoom--) {
        const cellsPerDegree = (2 ** zoom * LABEL_CELLS_PER_TILE) / 360;
        const cell = `${zoom}/${Math.floor(lon * cellsPerDegree)}/${Math.floor(lat * cellsPerDegree)}`;
        if (taken.has(cell)) break;
        taken.add(cell);
        minZoom = zoom;
      }
      this.add({ layer, geometry: 'point', minZoom, properties }, [[lon, lat]]);
    }
  }

  finish(): BaseMap {
    return { lines: this.lines.finish(), looks: this.looks, lookOf: Int32Array.from(this.lookOf) };
  }
}
