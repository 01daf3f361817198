import type { Point } from '@ambufleet/core/geo';
import { cellToParent, gridDisk } from 'h3-js';
import { LRUCache } from 'lru-cache';
import { centreOf } from '../cells';
import { edgeKm, marginKm, type Travel } from './travel';

/** The cells within reach of one cell by road. None at all means that it has no road. */
export interface RoadRow {
  cells: string[];
  kms: number[];
}

/** One call to the router. */
export interface RoadBatch {
  sources: (Point & { id: string })[];
  targets: (Point & { id: string })[];
}

const rows = new LRUCache<string, RoadRow>({
  maxSize: 3_000_000,
  sizeCalculation: ({ cells }) => cells.length + 10,
});

function keyOf({ map, limitKm }: Travel, cell: string): string {
  return `${map?.id} ${limitKm} ${cell}`;
}

export function isOnMap({ map }: Travel, { lat, lon }: Point): boolean {
  if (!map) return false;
  const { south, north, west, east } = map.bounds;
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

export function roadRow(travel: Travel, cell: string): RoadRow | undefined {
  return travel.map ? rows.get(keyOf(travel, cell)) : undefined;
}

export function lacksRoads(travel: Travel, cell: string): boolean {
  return isOnMap(travel, centreOf(cell)) && !rows.has(keyOf(travel, cell));
}

/** Neighbouring cells go together, since they share most of their targets. */
export function nextBatch(travel: Travel, cells: readonly string[]): RoadBatch | null {
  const missing = cells.filter((cell) => lacksRoads(travel, cell));
  if (!missing[0]) return null;
  const regionOf = (cell: string): string => cellToParent(cell, travel.resolution - 2);
  const region = regionOf(missing[0]);
  const sources = missing.filter((cell) => regionOf(cell) === region);
  const rings = Math.ceil((travel.limitKm + marginKm(travel)) / (1.5 * edgeKm(travel.resolution)));
  const targets = new Set(sources.flatMap((cell) => gridDisk(cell, rings)));
  const located = (id: string) => ({ id, ...centreOf(id) });
  return { sources: sources.map(located), targets: [...targets].map(located) };
}

/** `kms` holds a row for each source, with NaN for a target that is out of reach. */
export function learnRoads(travel: Travel, { sources, targets }: RoadBatch, kms: Float32Array): void {
  sources.forEach(({ id }, source) => {
    const row: RoadRow = { cells: [], kms: [] };
    kms.subarray(source * targets.length, (source + 1) * targets.length).forEach((km, target) => {
      if (Number.isNaN(km)) return;
      row.cells.push(targets[target]!.id);
      row.kms.push(km);
    });
    rows.set(keyOf(travel, id), row);
  });
}
