import { availableParallelism } from 'node:os';
import type { Point } from '@ambufleet/core/geo';
import { decodePolyline, encodePolyline } from '@ambufleet/core/polyline';
import { MINUTE, SECOND } from '@ambufleet/core/time';
import { LRUCache } from 'lru-cache';
import type { StoredMap } from '../mapFolder';
import { Subprocess } from '../subprocess';
import { type Maps, RoutingUnavailable } from '../types';
import { consecutivePairs, drivingKm, drivingMinutes, estimateRoute, measureLegs } from './estimate';
import type { MatrixRequest } from './matrix.worker';
import type { LegResult } from './router.worker';
import { MAX_SNAP_METRES } from './snap';
import { routingProblem } from './valhalla';

export type Roads = Pick<Maps, 'route' | 'matrix' | 'close'>;

/** One for each leg of the longest trip. */
const ROUTING_THREADS = Math.min(4, availableParallelism());
const CACHED_LEGS = 5000;

function unavailable(cause: unknown): never {
  throw new RoutingUnavailable('Road routing is not answering. Try again.', { cause });
}

function stopName(index: number, count: number): string {
  if (index === count - 1) return 'The drop';
  return count === 2 ? 'The pickup' : `Pickup ${index + 1}`;
}

/** Routing on one imported map, in other processes, so that a native crash cannot stop dispatch. */
export function openRoads({ folder, map: { bounds } }: StoredMap): Roads {
  const router = new Subprocess<[Point, Point], LegResult>('router', {
    args: [folder],
    timeoutMs: 15 * SECOND,
    env: { UV_THREADPOOL_SIZE: String(ROUTING_THREADS) },
  });
  const matrices = new Subprocess<MatrixRequest, Float32Array>('matrix', {
    args: [folder],
    timeoutMs: 5 * MINUTE,
    background: true,
    idleMs: 30 * MINUTE,
  });
  const legs = new LRUCache<string, Promise<LegResult>>({ max: CACHED_LEGS });

  function findLeg([from, to]: [Point, Point]): Promise<LegResult> {
    const key = `${from.lat},${from.lon},${to.lat},${to.lon}`;
    let leg = legs.get(key);
    if (!leg) {
      leg = router.call([position(from), position(to)]);
      legs.set(key, leg);
      leg.catch(() => legs.delete(key));
    }
    return leg;
  }

  function explain(stops: readonly Point[], leg: number, failure: string): string {
    if (failure === 'no_road') {
      return `${stopName(leg, stops.length)} has no road on the map to ${stopName(leg + 1, stops.length).toLowerCase()}.`;
    }
    const index = failure === 'start_off_road' ? leg : leg + 1;
    const { lat, lon } = stops[index]!;
    const inside = lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
    const where = inside ? `more than ${MAX_SNAP_METRES / 1000} km from a road` : 'outside the imported map';
    return `${stopName(index, stops.length)} is ${where}.`;
  }

  if (!routingProblem) {
    // Started now, so that the first caller does not wait for it.
    const centre = { lat: (bounds.south + bounds.north) / 2, lon: (bounds.west + bounds.east) / 2 };
    void findLeg([centre, centre]);
  }

  return {
    async route(stops, citySpeedKmh) {
      if (routingProblem) return estimateRoute(stops, citySpeedKmh, routingProblem);
      const results = await Promise.all(consecutivePairs(stops).map(findLeg)).catch(unavailable);
      const driven = [];
      for (const [index, leg] of results.entries()) {
        if ('failure' in leg) return estimateRoute(stops, citySpeedKmh, explain(stops, index, leg.failure));
        driven.push(leg);
      }
      return {
        ...measureLegs(
          driven.map((leg) => leg.km),
          citySpeedKmh,
        ),
        routePolyline: encodePolyline(driven.flatMap((leg) => decodePolyline(leg.polyline))),
        source: 'road',
        estimateReason: null,
      };
    },

    async matrix(sources, targets, citySpeedKmh, withinMinutes = Infinity) {
      const maxMetres = 1000 * drivingKm(withinMinutes, citySpeedKmh);
      const metres = await matrices
        .call({ sources: sources.map(position), targets: targets.map(position), maxMetres })
        .catch(unavailable);
      return sources.map((_, source) =>
        targets.map((_, target) => {
          const km = metres[source * targets.length + target]! / 1000;
          return Number.isNaN(km) ? null : { km, minutes: drivingMinutes(km, citySpeedKmh) };
        }),
      );
    },

    async close() {
      await Promise.all([router.stop(), matrices.stop()]);
    },
  };
}

/** Callers pass whole stops and vehicles; only the position is sent on. */
function position({ lat, lon }: Point): Point {
  return { lat, lon };
}
