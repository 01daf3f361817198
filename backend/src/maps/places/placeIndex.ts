import { createHash, randomUUID } from 'node:crypto';
import { readFile, rename, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { workerFile } from '../../paths';
import { startThread } from '../../workers/worker';
import type { MapInfo } from '../types';
import { DATA_FILES } from './bundledData';
import type { BundledPlaces } from './bundledPlaces';
import type { MapPlaces } from './mapPlaces';
import type { IndexMethods } from './placeIndex.worker';

const WORKER = workerFile('placeIndex');
const STORED_INDEX = path.join(path.dirname(WORKER), 'bundledPlaces.cache');

/** Indexing takes seconds and much memory, so it happens in a thread that then goes away. */
export function indexMap({ namedFeaturesFile }: MapInfo): Promise<MapPlaces> {
  const { rpc, stop } = startThread<IndexMethods>('placeIndex');
  return rpc.indexMap(namedFeaturesFile).finally(stop);
}

/** Changes with the code that builds the index, its data, and the engine whose format it is stored in. */
async function stampOfSources(): Promise<Buffer> {
  const hash = createHash('sha256')
    .update(process.versions.v8)
    .update(await readFile(WORKER));
  for (const file of Object.values(DATA_FILES)) hash.update(String((await stat(file)).size));
  return hash.digest();
}

async function readOrBuild(): Promise<BundledPlaces> {
  const stamp = await stampOfSources();
  const stored = await readFile(STORED_INDEX).catch(() => null);
  if (stored?.subarray(0, stamp.length).equals(stamp)) {
    return deserialize(stored.subarray(stamp.length)) as BundledPlaces;
  }
  const { rpc, stop } = startThread<IndexMethods>('placeIndex');
  const built = await rpc.indexBundled().finally(stop);
  const unfinished = `${STORED_INDEX}.${randomUUID()}`;
  // An installation that cannot be written to only builds it again at each start.
  await writeFile(unfinished, [stamp, serialize(built)], { flush: true })
    .then(() => rename(unfinished, STORED_INDEX))
    .catch(() => {});
  return built;
}

let bundled: Promise<BundledPlaces> | undefined;

/** Built on first use, kept beside the server's code, and shared by the whole process. */
export function loadBundledPlaces(): Promise<BundledPlaces> {
  return (bundled ??= readOrBuild().catch((error: unknown) => {
    bundled = undefined;
    throw error;
  }));
}
