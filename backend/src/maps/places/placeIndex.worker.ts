import { parentPort, workerData } from 'node:worker_threads';
import type { NamedFeature } from '../types';
import { buildBundledPlaces } from './bundledPlaces';
import { buildMapPlaces } from './mapPlaces';

const features = workerData as NamedFeature[] | undefined;
parentPort?.postMessage(features ? buildMapPlaces(features) : buildBundledPlaces());
