import { readFileSync } from 'node:fs';
import { open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ImportedMap } from '@ambufleet/core/api/maps';
import { DAY } from '@ambufleet/core/time';

/** A finished import. Its folder never changes; only `current.json`, which names the one in use, does. */
export interface StoredMap {
  folder: string;
  map: ImportedMap;
}

export function mapsDir(dataDir: string): string {
  return path.resolve(dataDir, 'maps');
}

export function pointerFile(dataDir: string): string {
  return path.join(mapsDir(dataDir), 'current.json');
}

export function filesOf(folder: string) {
  return {
    valhalla: path.join(folder, 'valhalla'),
    roadGraph: path.join(folder, 'roads.bin'),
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

/** One rename puts the map in use, once all of it is on disk. */
export async function swapIn(dataDir: string, { folder, map }: StoredMap): Promise<void> {
  const previous = readCurrentMap(dataDir);
  const pointer = path.join(folder, 'current.json');
  await writeFile(pointer, JSON.stringify({ folder: path.basename(folder), map }));
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const file = await open(path.join(entry.parentPath, entry.name), 'r+');
    await file.sync().finally(() => file.close());
  }
  await writeFile(path.join(folder, FINISHED), '');
  await rename(pointer, pointerFile(dataDir));
  // A running server may still be answering from the previous map.
  await removeLeftovers(dataDir, [folder, previous?.folder, pointerFile(dataDir)]);
}

const FINISHED = 'finished';

/** Unfinished work is left for a day, since it may be another process's import. */
async function removeLeftovers(dataDir: string, keep: (string | undefined)[]): Promise<void> {
  for (const name of await readdir(mapsDir(dataDir))) {
    const entry = path.join(mapsDir(dataDir), name);
    if (keep.includes(entry)) continue;
    const finished = await stat(path.join(entry, FINISHED)).catch(() => null);
    const changedAt = (await stat(entry).catch(() => null))?.mtimeMs ?? Date.now();
    if (finished || Date.now() - changedAt > DAY) await rm(entry, { recursive: true, force: true });
  }
}
