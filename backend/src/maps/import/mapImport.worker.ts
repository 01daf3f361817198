import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type { ImportedMap, MapCity } from '@ambufleet/core/api/maps';
import { OperatorError } from '../../operatorError';
import { serve } from '../../workers/serve';
import { extentOf } from '../lines';
import { filesOf } from '../mapFolder';
import { indexMap } from '../places/placeIndex';
import { writeSheets } from '../routing/roadSheets';
import { writeStored } from '../storedArrays';
import { buildBaseMap } from './buildBaseMap';
import { buildRoadGraph } from './buildRoadGraph';
import { buildRoutingTiles } from './buildRoutingTiles';
import { copyExtract } from './copyExtract';
import { localitiesOf, namedFeaturesOf, withFewFarStretches } from './namedFeatures';
import type { Report } from './progress';
import { readExtract } from './readExtract';
import { isHospital } from './tags';
import { chooseParts } from './trim/choose';

export type MapContents = Omit<ImportedMap, 'fileName' | 'importedAt'>;
type Source = Pick<MapContents, 'id' | 'detailedCities'>;
export type Outcome<Value> = { value: Value } | { refusal: string };

const [file, folder] = process.argv.slice(2) as [string, string];
const files = filesOf(folder);
const TOWNS_NAMED = 5;

const methods = {
  /** Null keeps the whole file. */
  prepare: (cities: readonly MapCity[] | null) => outcomeOf(prepare(cities)),
  build: (detailedCities?: MapCity[]) => outcomeOf(buildOwnFiles(detailedCities)),
  indexPlaces: () => outcomeOf(indexMap({ namedFeaturesFile: files.namedFeatures }).then(() => {})),
  buildRouting: () =>
    outcomeOf(buildRoutingTiles(files.extract, files.valhalla, (fraction) => report('routing', fraction))),
};
export type ImportMethods = typeof methods;

const caller = serve<{ report: Report }>(methods);
const report: Report = (stage, fraction) => void caller.report.asEvent(stage, fraction);

/** The same file with other cities in detail is another map. */
async function idOf(cities: readonly MapCity[] = []): Promise<string> {
  const hash = createHash('sha256');
  for (const position of cities.map(({ lat, lon }) => `${lat},${lon};`).sort()) hash.update(position);
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex').slice(0, 16);
}

async function prepare(served: readonly MapCity[] | null): Promise<Source> {
  const choice = served && (await chooseParts(file, served, report));
  await copyExtract(file, files.extract, choice?.trim ?? ((element) => element), (fraction) =>
    report('copying', fraction),
  );
  return { id: await idOf(choice?.cities), detailedCities: choice?.cities };
}

async function buildOwnFiles(detailedCities?: MapCity[]): Promise<Omit<MapContents, keyof Source>> {
  const extract = await readExtract(files.extract, (fraction) => report('collecting', fraction));
  const { lines, networkSize, setting, ...graph } = buildRoadGraph(extract);
  if (graph.metres.length === 0) {
    throw new OperatorError(
      'The file has no roads. It may be cut short, or be an extract of something else.',
    );
  }
  await writeStored(files.roadGraph, graph);
  await writeSheets(folder, { lines, networkSize, setting, kmh: graph.kmh });
  report('drawing', 1 / 2);
  const [west, south, east, north] = extentOf(lines);
  const named = namedFeaturesOf(extract);
  const features = detailedCities ? withFewFarStretches(named, detailedCities) : named;
  const localities = localitiesOf(features);
  await writeFile(files.namedFeatures, JSON.stringify(features));
  await writeStored(files.baseMap, buildBaseMap(extract, features, [west, south, east, north]));
  return {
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

async function outcomeOf<Value>(work: Promise<Value>): Promise<Outcome<Value>> {
  try {
    return { value: await work };
  } catch (error) {
    if (error instanceof OperatorError) return { refusal: error.message };
    if ((error as NodeJS.ErrnoException).code === 'ENOSPC') return { refusal: 'The disk is full.' };
    throw error;
  }
}
