import { readFileSync } from 'node:fs';
import { isMainThread } from 'node:worker_threads';
import { serve } from '../../workers/serve';
import type { NamedFeature } from '../types';
import { buildBundledPlaces } from './bundledPlaces';
import { buildMapPlaces } from './mapPlaces';
import { loadBundledPlaces } from './placeIndex';

const methods = {
  indexBundled: buildBundledPlaces,
  indexMap: (file: string) => buildMapPlaces(JSON.parse(readFileSync(file, 'utf8')) as NamedFeature[]),
};
export type IndexMethods = typeof methods;

// The build runs this file as a program, so that a first start finds the bundled places already indexed.
if (isMainThread) await loadBundledPlaces();
else serve(methods);
