import { readFileSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
import type { NamedFeature } from '../types';
import { buildBundledPlaces } from './bundledPlaces';
import { buildMapPlaces } from './mapPlaces';
import { loadBundledPlaces } from './placeIndex';

const featuresFile = workerData as string | undefined;
const features = featuresFile && (JSON.parse(readFileSync(featuresFile, 'utf8')) as NamedFeature[]);
if (parentPort) parentPort.postMessage(features ? buildMapPlaces(features) : buildBundledPlaces());
// The build runs this file as a program, so that a first start finds the bundled places already indexed.
else await loadBundledPlaces();
