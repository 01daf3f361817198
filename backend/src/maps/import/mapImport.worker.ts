import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { serialize } from 'node:v8';
import type { ImportedMap, ImportProgress } from '@ambufleet/core/api/maps';
import { OperatorError } from '../../operatorError';
import { serve } from '../../workers/serve';
import { indexLines } from '../lines';
import { filesOf } from '../mapFolder';
import { routingProblem } from '../routing/valhalla';
import { buildBaseMap } from './buildBaseMap';
import { buildRoadGraph } from './buildRoadGraph';
import { buildRoutingTiles } from './buildRoutingTiles';
import { localitiesOf, namedFeaturesOf } from './namedFeatures';
import { readExtract } from './readExtract';
import { isHospital } from './tags';

export type MapContents = Omit<ImportedMap, 'fileName' | 'importedAt'>;
export type ImportMethods = { build: typeof build };

const [file, folder] = process.argv.slice(2) as [string, string];
const files = filesOf(folder);
const TOWNS_NAMED = 5;
const caller = serve<{ onProgress(progress: ImportProgress): void }>({ build });

let reported = -1;
function report(step: ImportProgress['step'], exactPercent: number): void {
  const percent = Math.round(exactPercent);
  if (percent <= reported) return;
  reported = percent;
  void caller.onProgress.asEvent({ step, percent });
}

async function hashOfFile(): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex').slice(0, 16);
}

async function buildOwnFiles(): Promise<MapContents> {
  const extract = await readExtract(file, (fraction) => report('reading', 25 * fraction));
  report('drawing', 26);
  const graph = buildRoadGraph(extract);
  if (graph.metres.length === 0) {
    throw new OperatorError(
      'The file has no roads. It may be cut short, or be an extract of something else.',
    );
  }
  await writeFile(files.roadGraph, serialize(graph));
  report('drawing', 33);
  const { minX: west, minY: south, maxX: east, maxY: north } = indexLines(graph.lines);
  const features = namedFeaturesOf(extract);
  const localities = localitiesOf(features);
  await writeFile(files.namedFeatures, JSON.stringify(features));
  await writeFile(files.baseMap, serialize(buildBaseMap(extract, features, [west, south, east, north])));
  return {
    id: await hashOfFile(),
    bounds: { south, west, north, east },
    towns: localities
      .filter(({ kind }) => kind === 'city' || kind === 'town')
      .slice(0, TOWNS_NAMED)
      .map(({ name }) => name),
    roadKm: Math.round(graph.metres.reduce((sum, metres) => sum + metres, 0) / 1000),
    localities: localities.length,
    hospitals: features.filter(({ tags }) => isHospital(tags)).length,
  };
}

async function build(): Promise<MapContents | { refusal: string }> {
  try {
    const contents = await buildOwnFiles();
    if (!routingProblem)
      await buildRoutingTiles(file, files.valhalla, (fraction) => report('routing', 40 + 58 * fraction));
    return contents;
  } catch (error) {
    if (error instanceof OperatorError) return { refusal: error.message };
    if ((error as NodeJS.ErrnoException).code === 'ENOSPC') return { refusal: 'The disk is full.' };
    throw error;
  }
}
