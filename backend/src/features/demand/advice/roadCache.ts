import type { Point } from '@ambufleet/core/geo';
import { cellToParent, gridDisk } from 'h3-js';
import { LRUCache } from 'lru-cache';
import { centreOf } from '../cells';
import { Numbering } from '../history/places';
import { edgeKm, type Travel } from './travel';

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

let batchesLearnt = 0;

/** Grows whenever more roads are known, which outdates what was worked out before. */
export function roadsLearnt(): number {
  return batchesLearnt;
}

function keyOf({ map, measuredKm }: Travel, cell: string): string {
  return `${map?.id} ${measuredKm} ${cell}`;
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
  const rings = Math.ceil(travel.measuredKm / (1.5 * edgeKm(travel.resolution)));
  const targets = new Set(sources.flatMap((cell) => gridDisk(cell, rings)));
  const located = (id: string) => ({ id, ...centreOf(id) });
  return { sources: sources.map(located), targets: [...targets].map(located) };
}

/** `kms` holds a row for each source, with NaN for a target that is out of reach. */
export function learnRoads(travel: Travel, { sources, targets }: RoadBatch, kms: Float32Array): void {
  batchesLearnt += 1;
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

/** Each cell is named once, since copying a name for every pair would take longer than a replay. */
export interface KnownRoads {
  names: string[];
  rows: { key: string; cells: Uint32Array; kms: Float32Array }[];
}

/** For another thread to adopt. */
export function knownRoads(travel: Travel): KnownRoads {
  const names = new Numbering();
  const packed = [...rows.entries()]
    .filter(([key]) => key.startsWith(keyOf(travel, '')))
    .map(([key, row]) => ({
      key,
      cells: new Uint32Array(row.cells.map((id) => names.add(id))),
      kms: new Float32Array(row.kms),
    }));
  return { names: names.texts, rows: packed };
}

export function adoptRoads(known: KnownRoads): void {
  for (const { key, cells, kms } of known.rows)
    rows.set(key, { cells: Array.from(cells, (cell) => known.names[cell]!), kms: [...kms] });
}
