import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ImportedMap } from '@ambufleet/core/api/maps';
import { DAY } from '@ambufleet/core/time';
import { syncPath, syncTree } from '../durable';

/** A finished import. Its roads and places never change; `current.json` names the one in use. */
export interface StoredMap {
  folder: string;
  map: ImportedMap;
}

const POINTER = 'current.json';

export function mapsDir(dataDir: string): string {
  return path.resolve(dataDir, 'maps');
}

export function pointerFile(dataDir: string): string {
  return path.join(mapsDir(dataDir), POINTER);
}

export function filesOf(folder: string) {
  return {
    /** Only during the import. */
    extract: path.join(folder, 'kept.osm.pbf'),
    valhalla: path.join(folder, 'valhalla'),
    roadGraph: path.join(folder, 'roads.bin'),
    roadSheets: path.join(folder, 'sheets'),
    baseMap: path.join(folder, 'basemap.bin'),
    namedFeatures: path.join(folder, 'names.json'),
  };
}

export function readCurrentMap(dataDir: string): StoredMap | null {
  try {
    const { folder, map } = JSON.parse(readFileSync(pointerFile(dataDir), 'utf8')) as StoredMap;
    return { folder: path.join(mapsDir(dataDir), folder), map };
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

/** A name for unfinished work in the maps folder. Backups leave out what starts with a dot. */
export async function scratchPath(dataDir: string): Promise<string> {
  await mkdir(mapsDir(dataDir), { recursive: true, mode: 0o700 });
  return path.join(mapsDir(dataDir), `.${randomUUID()}`);
}

/** One rename puts the map in use, once all of it is on disk. */
export async function swapIn(dataDir: string, scratchFolder: string, map: ImportedMap): Promise<void> {
  const name = path.basename(scratchFolder).slice(1);
  const folder = path.join(mapsDir(dataDir), name);
  await writeFile(path.join(scratchFolder, POINTER), JSON.stringify({ folder: name, map }));
  await syncTree(scratchFolder);
  const previous = readCurrentMap(dataDir);
  await rename(scratchFolder, folder);
  await rename(path.join(folder, POINTER), pointerFile(dataDir));
  await syncPath(mapsDir(dataDir));
  // A running server may still be answering from the previous map.
  await removeLeftovers(dataDir, [folder, previous?.folder, pointerFile(dataDir)]);
}

/** Unfinished work is left for a day, since it may be another process's import. */
async function removeLeftovers(dataDir: string, keep: (string | undefined)[]): Promise<void> {
  for (const name of await readdir(mapsDir(dataDir))) {
    const entry = path.join(mapsDir(dataDir), name);
    const changedAt = (await stat(entry).catch(() => null))?.mtimeMs ?? Date.now();
    if (keep.includes(entry) || (name.startsWith('.') && Date.now() - changedAt < DAY)) continue;
    await rm(entry, { recursive: true, force: true });
  }
}
