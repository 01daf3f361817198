import { readFile } from 'node:fs/promises';
import { filesOf, readCurrentMap } from '../maps/mapFolder';
import type { NamedFeature } from '../maps/types';
import { makeTempDir, removeDir } from './database';
import { installMapFile } from './maps';

/** What importing an .osm.pbf file gives the place search. */
export async function namedFeaturesIn(file: string): Promise<NamedFeature[]> {
  const dataDir = await makeTempDir();
  await installMapFile(dataDir, file);
  const names = await readFile(filesOf(readCurrentMap(dataDir)!.folder).namedFeatures, 'utf8');
  await removeDir(dataDir);
  return JSON.parse(names) as NamedFeature[];
}
