import type { Point } from '@ambufleet/core/geo';
import Supercluster from 'supercluster';
import type { Tally } from './icons';
import { TILE_SIZE } from './projection';
import type { MapVehicle } from './types';

/** Vehicles this many points apart would cover each other. */
const TOUCHING = 40;
const WIDENING = 1.3;

export interface Group extends Point, Tally {
  /** Its first vehicle, which names it from one refresh to the next. */
  first: MapVehicle;
  members: () => MapVehicle[];
}

type Leaf = { index: number };
type Sums = { index: number; free: number; busy: number };

function isLive(vehicle: MapVehicle | undefined, look: MapVehicle['look']): number {
  return Number(vehicle?.look === look && !vehicle.stale);
}

/** Gathers vehicles that touch at this zoom, reaching wider until there are at most `limit` groups. */
export function gather(vehicles: readonly MapVehicle[], zoom: number, area: number, limit: number): Group[] {
  const level = Math.floor(zoom);
  const sumsOf = ({ index }: Leaf): Sums => ({
    index,
    free: isLive(vehicles[index], 'free'),
    busy: isLive(vehicles[index], 'busy'),
  });
  const leaves = vehicles.map(({ lat, lon }, index) => ({
    type: 'Feature' as const,
    properties: { index },
    geometry: { type: 'Point' as const, coordinates: [lon, lat] },
  }));

  // Starting near the right reach saves a large fleet several rounds.
  let reach =
    vehicles.length > 2 * limit ? Math.max(1.5 * TOUCHING, Math.sqrt(area / limit) * 0.7) : TOUCHING;
  for (; ; reach *= WIDENING) {
    const index = new Supercluster<Leaf, Sums>({
      minZoom: level,
      maxZoom: level,
      radius: reach,
      extent: TILE_SIZE * 2 ** (zoom - level),
      map: sumsOf,
      reduce: (sums, next) => {
        sums.index = Math.min(sums.index, next.index);
        sums.free += next.free;
        sums.busy += next.busy;
      },
    }).load(leaves);
    const found = index.getClusters([-180, -90, 180, 90], level);
    if (found.length > limit) continue;

    return found.flatMap(({ properties, geometry }): Group[] => {
      const first = vehicles[properties.index];
      if (!first) return [];
      if (!('cluster' in properties)) return [alone(first)];
      const [lon = first.lon, lat = first.lat] = geometry.coordinates;
      const { free, busy, point_count: count, cluster_id: id } = properties;
      const members = (): MapVehicle[] =>
        index.getLeaves(id, Infinity).flatMap((leaf) => vehicles[leaf.properties.index] ?? []);
      return [{ lat, lon, first, count, free, busy, members }];
    });
  }
}

export function alone(vehicle: MapVehicle): Group {
  return {
    lat: vehicle.lat,
    lon: vehicle.lon,
    first: vehicle,
    count: 1,
    free: isLive(vehicle, 'free'),
    busy: isLive(vehicle, 'busy'),
    members: () => [vehicle],
  };
}
