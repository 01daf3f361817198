import { z } from 'zod';
import { ADMIN, endpoint } from './endpoint';
import { requiredText, timestamp } from './fields';

export const MAX_MAP_UPLOAD_BYTES = 1024 ** 3;
export const TOO_LARGE_TO_UPLOAD =
  'An upload may be at most 1 GB. Cut a smaller area, or import the file on the server with: ambufleet map import FILE';
export { BASE_MAP, MAP_CREDIT } from '../baseMap';

/** The first zoom at which each class of road is in a tile. */
export const ROAD_CLASS_ZOOMS = {
  motorway: 6,
  trunk: 6,
  primary: 8,
  secondary: 9,
  tertiary: 11,
  minor: 12,
  service: 14,
} as const;
export type RoadClass = keyof typeof ROAD_CLASS_ZOOMS;

/** How far around a served city a large map keeps every street and place. */
export const DETAIL_RADIUS_KM = 40;
const MAX_OTHER_CITIES = 30;

const mapCity = z.object({ name: z.string(), lat: z.number(), lon: z.number() });
export type MapCity = z.output<typeof mapCity>;

export const importedMap = z.object({
  /** A hash of the imported file and of `detailedCities`. */
  id: z.string(),
  fileName: z.string(),
  importedAt: timestamp,
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  /** The map's largest towns, the largest first. */
  towns: z.array(z.string()),
  roadKm: z.number(),
  localities: z.number(),
  hospitals: z.number(),
  /** Where a large file kept its full detail. Absent if it was kept whole. */
  detailedCities: z.array(mapCity).optional(),
});
export type ImportedMap = z.output<typeof importedMap>;

export const IMPORT_STEPS = ['reading', 'drawing', 'routing', 'finishing'] as const;
export const IMPORT_STEP_LABELS: Record<(typeof IMPORT_STEPS)[number], string> = {
  reading: 'Reading the file',
  drawing: 'Collecting roads and places',
  routing: 'Preparing road routing',
  finishing: 'Putting the map in use',
};

export const importProgress = z.object({ step: z.enum(IMPORT_STEPS), percent: z.number() });
export type ImportProgress = z.output<typeof importProgress>;

export const mapStatus = z.object({
  map: importedMap.nullable(),
  importing: importProgress.extend({ fileName: z.string() }).nullable(),
  /** Why the last upload was not used, or that the last import was cut short. */
  importError: z.string().nullable(),
  /** Why this server cannot route on roads, whatever its map. */
  routingProblem: z.string().nullable(),
});
export type MapStatus = z.output<typeof mapStatus>;

/** A forecast, from the file's size. */
export const importPlan = z.object({
  /** Otherwise full detail is kept only around `cities`, or the map's largest town if none of them is on it. */
  isWhole: z.boolean(),
  cities: z.array(mapCity),
  minutes: z.number(),
  importMb: z.number(),
  /** The memory of the whole server, with this map in use. */
  serveMb: z.number(),
  serverMb: z.number(),
  /** Why the map cannot fit. */
  refusal: z.string().nullable(),
});
export type ImportPlan = z.output<typeof importPlan>;

/** Towns to keep in detail besides the organisations' own, each by name or as `LAT,LON`. Repeat the parameter. */
const otherCities = z
  .preprocess(
    (value: string | readonly string[]) => [value].flat(),
    z.array(requiredText(100)).max(MAX_OTHER_CITIES),
  )
  .default([]);

export const mapsApi = {
  status: endpoint({
    method: 'GET',
    path: '/map',
    summary: 'The map in use, and the progress of an import',
    access: 'session',
    response: mapStatus,
  }),
  plan: endpoint({
    method: 'GET',
    path: '/map/plan',
    summary: 'What importing a file of that size would keep and take (the first owner only)',
    access: ADMIN,
    query: z.object({ bytes: z.coerce.number<number>().int().min(0), city: otherCities }),
    response: importPlan,
  }),
  /** Send the file with the client's `upload` option, as application/octet-stream. */
  upload: endpoint({
    method: 'PUT',
    path: '/map',
    summary: 'Replace the map with the .osm.pbf file in the body (the first owner only)',
    access: ADMIN,
    status: 202,
    query: z.object({ fileName: requiredText(200).default('map.osm.pbf'), city: otherCities }),
    response: mapStatus,
  }),
};
