import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type Point, RADIANS_PER_DEGREE } from '@ambufleet/core/geo';
import { offsetPoint, type OsmData, writeOsmFile } from '../demo/town/osmFile';
import { inventTown, type Town, type TownSize } from '../demo/town/town';
import { importMap } from '../maps/import/importMap';
import type { Tags } from '../maps/import/pbfBlocks';
import { mapsDir } from '../maps/mapFolder';
import type { TileAddress } from '../maps/types';
import { workerFile } from '../paths';

/** Imports once for each content and each build of the importer, then copies. */
async function install(dataDir: string, content: OsmData | string): Promise<void> {
  const key = createHash('sha256')
    .update(await readFile(workerFile('mapImport')))
    .update(typeof content === 'string' ? await readFile(content) : JSON.stringify(content))
    .digest('hex');
  const cached = path.join(tmpdir(), `ambufleet-map-${process.getuid?.() ?? 0}-${key.slice(0, 16)}`);
  if (!existsSync(cached)) {
    const scratch = await mkdtemp(path.join(tmpdir(), 'ambufleet-test-'));
    const file = typeof content === 'string' ? content : path.join(scratch, 'invented.osm.pbf');
    if (typeof content !== 'string') await writeOsmFile(file, content);
    await importMap({ file, dataDir: scratch });
    // Another test process may have got there first, with the same result.
    await rename(mapsDir(scratch), cached).catch(() => {});
    await rm(scratch, { recursive: true });
  }
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await cp(cached, mapsDir(dataDir), { recursive: true });
}

/** Gives a data folder the invented town as its map. Call it before the server starts. */
export async function installTown(dataDir: string, size: TownSize = 'tiny'): Promise<Town> {
  const { town, data } = inventTown({ size });
  await install(dataDir, data);
  return town;
}

/** The same for an .osm.pbf file. */
export function installMapFile(dataDir: string, file: string): Promise<void> {
  return install(dataDir, file);
}

export interface Sketch {
  /** Each letter or digit is a node. A column is 100 m wide, and a row 100 m high. */
  drawing: string;
  /** Keyed by their nodes in order, such as `abc`. A way with no tags given is a residential street. */
  ways: Record<string, Tags>;
  nodes?: Record<string, Tags>;
  /** Members are keyed like ways and nodes, and give their roles. */
  relations?: { members: Record<string, string>; tags: Tags }[];
}

const SKETCH_ORIGIN = { lat: 21.1, lon: 79.1 };
const SKETCH_METRES = 100;

/** A tiny map from a drawing. `at('a')` is a node's position; a node on no way marks a stop off the road. */
export function drawMap({ drawing, ways, nodes = {}, relations = [] }: Sketch): {
  data: OsmData;
  at(name: string): Point;
} {
  const marks = drawing.split('\n').flatMap((row, y) =>
    [...row.matchAll(/\w/g)].map(({ 0: name, index: x }) => ({
      name,
      point: offsetPoint(SKETCH_ORIGIN, x * SKETCH_METRES, -y * SKETCH_METRES),
    })),
  );
  const nodeId = (name: string) => marks.findIndex((mark) => mark.name === name) + 1;
  const data: OsmData = {
    nodes: marks.map(({ name, point }) => ({ ...point, tags: nodes[name] })),
    ways: Object.entries(ways).map(([names, tags]) => ({
      nodes: [...names].map(nodeId),
      tags: Object.keys(tags).length > 0 ? tags : { highway: 'residential' },
    })),
    relations: relations.map(({ members, tags }) => ({
      tags,
      members: Object.entries(members).map(([name, role]) =>
        name in ways
          ? { type: 'way', id: Object.keys(ways).indexOf(name) + 1, role }
          : { type: 'node', id: nodeId(name), role },
      ),
    })),
  };
  return { data, at: (name) => marks[nodeId(name) - 1]!.point };
}

/** Gives a data folder a drawn map, and returns its `at`. */
export async function installSketch(dataDir: string, sketch: Sketch): Promise<(name: string) => Point> {
  const { data, at } = drawMap(sketch);
  await install(dataDir, data);
  return at;
}

export function tileAt({ lat, lon }: Point, z: number): TileAddress {
  const fromTop = (1 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI) / 2;
  return { z, x: Math.floor(((lon + 180) / 360) * 2 ** z), y: Math.floor(fromTop * 2 ** z) };
}
