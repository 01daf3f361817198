import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { Point } from '@ambufleet/core/geo';
import Flatbush from 'flatbush';
import { LRUCache } from 'lru-cache';
import { boxAround, boxOf, indexLines, lineAt, LinePacker } from '../lines';
import { filesOf } from '../mapFolder';
import type { RoadShapes } from './roadGraph';

/** Further than this from a road, a distance would leave out too much of the trip to bill on. */
export const MAX_SNAP_METRES = 1000;

const SHEET_DEGREES = 0.25;
const CACHE_BYTES = 32 * 1024 ** 2;

/** The roads in reach of one square of the map. Shapes are most of a map's bulk, so they stay on disk until used. */
export interface Sheet extends Omit<RoadShapes, 'setting'> {
  index: Flatbush;
  largestNetwork: number;
  /** Each line's edge in the road graph. An older import is one sheet, with neither this nor `setting`. */
  edge?: Uint32Array;
  setting?: Uint8Array;
}

type StoredSheet = Omit<Sheet, 'index' | 'largestNetwork'> & { index: ArrayBufferLike };

const squareOf = (degrees: number) => Math.floor(degrees / SHEET_DEGREES);
const nameOf = (row: number, column: number) => `${row}_${column}.bin`;

export async function writeSheets(
  folder: string,
  { lines, kmh, networkSize, setting }: RoadShapes,
): Promise<void> {
  const edgesBySheet = new Map<string, number[]>();
  for (let edge = 0; edge < kmh.length; edge++) {
    const box = boxOf(lineAt(lines, edge));
    const [west, south] = boxAround({ lon: box[0], lat: box[1] }, MAX_SNAP_METRES);
    const [, , east, north] = boxAround({ lon: box[2], lat: box[3] }, MAX_SNAP_METRES);
    for (let row = squareOf(south); row <= squareOf(north); row++) {
      for (let column = squareOf(west); column <= squareOf(east); column++) {
        const name = nameOf(row, column);
        if (!edgesBySheet.get(name)?.push(edge)) edgesBySheet.set(name, [edge]);
      }
    }
  }
  await mkdir(filesOf(folder).roadSheets);
  for (const [name, edges] of edgesBySheet) {
    const packer = new LinePacker();
    for (const edge of edges) packer.add(lineAt(lines, edge));
    const own = packer.finish();
    const sheet: StoredSheet = {
      lines: own,
      index: indexLines(own).data,
      edge: Uint32Array.from(edges),
      kmh: Uint8Array.from(edges, (edge) => kmh[edge]!),
      networkSize: Uint32Array.from(edges, (edge) => networkSize[edge]!),
      setting: Uint8Array.from(edges, (edge) => setting[edge]!),
    };
    await writeFile(path.join(filesOf(folder).roadSheets, name), serialize(sheet));
  }
}

/** V8 copies some arrays out of the file's bytes and leaves others in them, so that a sheet would be held twice. */
function readSheet(bytes: Buffer): StoredSheet {
  const { lines, index, edge, kmh, networkSize, setting } = deserialize(bytes) as Required<StoredSheet>;
  return {
    index,
    lines: { microdegrees: lines.microdegrees.slice(), starts: lines.starts.slice() },
    edge: edge.slice(),
    kmh: kmh.slice(),
    networkSize: networkSize.slice(),
    setting: setting.slice(),
  };
}

function sheetFrom(roads: Omit<StoredSheet, 'index'>, index: Flatbush): Sheet {
  return {
    ...roads,
    index,
    largestNetwork: roads.networkSize.reduce((most, size) => Math.max(most, size), 1),
  };
}

/** Gives the sheet of a point, if it has any roads. */
export type Sheets = (point: Point) => Sheet | undefined;

export function openSheets(folder: string): Sheets {
  const files = filesOf(folder);
  if (!existsSync(files.roadSheets)) {
    const { lines, kmh, networkSize } = deserialize(readFileSync(files.roadGraph)) as RoadShapes;
    const whole = sheetFrom({ lines, kmh, networkSize }, indexLines(lines));
    return () => whole;
  }
  const names = new Set(readdirSync(files.roadSheets));
  const cache = new LRUCache<string, Sheet>({ maxSize: CACHE_BYTES });
  return ({ lat, lon }) => {
    const name = nameOf(squareOf(lat), squareOf(lon));
    if (names.has(name) && !cache.has(name)) {
      const bytes = readFileSync(path.join(files.roadSheets, name));
      const stored = readSheet(bytes);
      const size = Math.min(bytes.length, CACHE_BYTES);
      cache.set(name, sheetFrom(stored, Flatbush.from(stored.index)), { size });
    }
    return cache.get(name);
  };
}
