import { availableParallelism } from 'node:os';
import type { CarriagewaysHere } from '@ambufleet/core/api/routing';
import type { Point } from '@ambufleet/core/geo';
import { decodePolyline, encodePolyline } from '@ambufleet/core/polyline';
import { fitRoad } from '@ambufleet/core/roadChoice';
import { MINUTE, SECOND } from '@ambufleet/core/time';
import { LRUCache } from 'lru-cache';
import { openService } from '../../workers/service';
import type { StoredMap } from '../mapFolder';
import { type Maps, RoutingUnavailable, type Waypoint } from '../types';
import { consecutivePairs, drivingKm, drivingMinutes, estimateRoute, measureLegs } from './estimate';
import type { MatrixMethods } from './matrix.worker';
import { MAX_SNAP_METRES } from './roadSheets';
import type { DrivenLeg, LegFailure, LegResult, RouterMethods } from './router.worker';
import { routingProblem } from './valhalla';

export type Roads = Pick<Maps, 'startRoute' | 'route' | 'secondRoad' | 'carriagewaysAt' | 'matrix' | 'close'>;

export const ONLY_STREETS: CarriagewaysHere = { items: [], usual: null };

/** One for each leg of the longest trip. But each holds its own copy of the tiles, and a state's are large. */
const ROUTING_THREADS = { city: 4, state: 2 };
const CACHED_LEGS = 5000;
/** About 300 m: a house beside the map's outermost road is still on the map. */
const MARGIN_DEGREES = 0.003;

function unavailable(cause: unknown): never {
  throw new RoutingUnavailable('Road routing is not answering. Try again.', { cause });
}

function stopName(index: number, count: number): string {
  if (index === count - 1) return 'The drop';
  return count === 2 ? 'The pickup' : `Pickup ${index + 1}`;
}

function explain(failure: LegFailure, leg: number, stopCount: number): string {
  const [start, end] = [stopName(leg, stopCount), stopName(leg + 1, stopCount)];
  if (failure === 'no_road') return `${start} has no road on the map to ${end.toLowerCase()}.`;
  return `${failure === 'start_off_road' ? start : end} is more than ${MAX_SNAP_METRES / 1000} km from a road.`;
}

/** Routing on one imported map, in other processes, so that a native crash cannot stop dispatch. */
export function openRoads({ folder, map: { bounds, detailedCities } }: StoredMap): Roads {
  const threads = Math.min(ROUTING_THREADS[detailedCities ? 'state' : 'city'], availableParallelism());
  const router = openService<RouterMethods>('router', {
    args: [folder],
    timeoutMs: 15 * SECOND,
    env: { UV_THREADPOOL_SIZE: String(threads) },
  });
  const matrices = openService<MatrixMethods>('matrix', {
    args: [folder],
    timeoutMs: 5 * MINUTE,
    background: true,
  });
  const legs = new LRUCache<string, Promise<LegResult>>({ max: CACHED_LEGS });

  function findLeg([from, to]: [Waypoint, Waypoint]): Promise<LegResult> {
    const ends = [position(from), position(to)] as const;
    const key = JSON.stringify(ends);
    let leg = legs.get(key);
    if (!leg) {
      leg = router.call('findLeg', ...ends);
      legs.set(key, leg);
      leg.catch(() => legs.delete(key));
    }
    return leg;
  }

  function isOutside({ lat, lon }: Point): boolean {
    return (
      Math.max(bounds.south - lat, lat - bounds.north, bounds.west - lon, lon - bounds.east) > MARGIN_DEGREES
    );
  }

  // Both processes start now and stay, so that no caller waits for a map to load. A failure meets the first caller.
  const centre = { lat: (bounds.south + bounds.north) / 2, lon: (bounds.west + bounds.east) / 2 };
  if (!routingProblem) void findLeg([centre, centre]);
  matrices.call('distances', [], [], 0).catch(() => {});

  return {
    startRoute(stops) {
      if (!routingProblem && !stops.some(isOutside))
        for (const ends of consecutivePairs(stops)) void findLeg(ends);
    },

    async route(stops, citySpeedKmh, chosen) {
      if (routingProblem) return estimateRoute(stops, citySpeedKmh, routingProblem);
      const outside = stops.findIndex(isOutside);
      if (outside >= 0)
        return estimateRoute(
          stops,
          citySpeedKmh,
          `${stopName(outside, stops.length)} is outside the imported map.`,
        );
      const results = await Promise.all(consecutivePairs(stops).map(findLeg)).catch(unavailable);
      const driven: DrivenLeg[] = [];
      for (const [index, leg] of results.entries()) {
        if ('failure' in leg)
          return estimateRoute(stops, citySpeedKmh, explain(leg.failure, index, stops.length));
        driven.push(leg);
      }
      const fit = fitRoad(chosen, stops);
      const other =
        fit && (await router.call('findLegThrough', driven[fit.leg]!, fit.road.through).catch(unavailable));
      if (other) driven[fit.leg] = other;
      const measured = measureLegs(
        driven.map((leg) => leg.km),
        citySpeedKmh,
      );
      return {
        routeKm: measured.routeKm,
        legs: measured.legs.map((leg, index) => (driven[index]?.hasToll ? { ...leg, hasToll: true } : leg)),
        routePolyline: encodePolyline(driven.flatMap((leg) => decodePolyline(leg.polyline))),
        source: 'road',
        estimateReason: null,
        ...(other && { road: fit.road }),
      };
    },

    async secondRoad(from, to) {
      if (routingProblem || [from, to].some(isOutside)) return null;
      const usual = await findLeg([from, to]).catch(unavailable);
      return 'failure' in usual ? null : router.call('findSecondRoad', usual).catch(unavailable);
    },

    async carriagewaysAt(point) {
      return routingProblem
        ? ONLY_STREETS
        : router.call('carriagewaysAt', position(point)).catch(unavailable);
    },

    async matrix(sources, targets, citySpeedKmh, withinMinutes = Infinity) {
      const maxMetres = 1000 * drivingKm(withinMinutes, citySpeedKmh);
      const metres = await matrices
        .call('distances', sources.map(position), targets.map(position), maxMetres)
        .catch(unavailable);
      return sources.map((_, source) =>
        targets.map((_, target) => {
          const km = metres[source * targets.length + target]! / 1000;
          return Number.isNaN(km) ? null : { km, minutes: drivingMinutes(km, citySpeedKmh) };
        }),
      );
    },

    async close() {
      await Promise.all([router.close(), matrices.close()]);
    },
  };
}

/** Callers pass whole stops and vehicles; only the position is sent on. */
function position({ lat, lon, isMoving, carriageway }: Waypoint): Waypoint {
  return { lat, lon, isMoving, carriageway };
}
