import { createHash, randomUUID } from 'node:crypto';
import { readFile, rename, stat } from 'node:fs/promises';
import path from 'node:path';
import { workerFile } from '../../paths';
import { type RunningWorker, startThread } from '../../workers/worker';
import { readStored, writeStored } from '../storedArrays';
import type { MapInfo } from '../types';
import { DATA_FILES } from './bundledData';
import type { BundledPlaces } from './bundledPlaces';
import type { MapPlaces } from './mapPlaces';
import type { IndexMethods } from './placeIndex.worker';

const WORKER = workerFile('placeIndex');
const STORED_INDEX = path.join(path.dirname(WORKER), 'bundledPlaces.cache');

/** Changes with the code that builds the index, its data, and the engine whose format it is stored in. */
async function stampOfSources(): Promise<string> {
  const hash = createHash('sha256')
    .update(process.versions.v8)
    .update(await readFile(WORKER));
  for (const file of Object.values(DATA_FILES)) hash.update(String((await stat(file)).size));
  return hash.digest('hex');
}

/** Indexing takes seconds and much memory, so it happens once, in a thread that then goes away. */
async function readOrBuild<Index>(
  file: string,
  build: (rpc: RunningWorker<IndexMethods>['rpc']) => Promise<Index>,
): Promise<Index> {
  const stamp = await stampOfSources();
  const stored = await readStored<{ stamp: string; built: Index }>(file).catch(() => null);
  if (stored?.stamp === stamp) return stored.built;
  const { rpc, stop } = startThread<IndexMethods>('placeIndex');
  const built = await build(rpc).finally(stop);
  const unfinished = `${file}.${randomUUID()}`;
  // An installation that cannot be written to only builds it again at each start.
  await writeStored(unfinished, { stamp, built })
    .then(() => rename(unfinished, file))
    .catch(() => {});
  return built;
}

/** Stored with the map by its import, and again after an upgrade that changes the index. */
export function indexMap({ namedFeaturesFile }: Pick<MapInfo, 'namedFeaturesFile'>): Promise<MapPlaces> {
  return readOrBuild(`${namedFeaturesFile}.index`, (rpc) => rpc.indexMap(namedFeaturesFile));
}

/** Built on first use, and kept beside the server's code. */
export function readBundledPlaces(): Promise<BundledPlaces> {
  return readOrBuild(STORED_INDEX, (rpc) => rpc.indexBundled());
}

let bundled: Promise<BundledPlaces> | undefined;

/** The same, held and shared by the whole process. */
export function loadBundledPlaces(): Promise<BundledPlaces> {
  return (bundled ??= readBundledPlaces().catch((error: unknown) => {
    bundled = undefined;
    throw error;
  }));
}
