import type { Route } from '@ambufleet/core/api/routing';
import { distanceKm, type Point, roundKm } from '@ambufleet/core/geo';
import { encodePolyline } from '@ambufleet/core/polyline';

/** Road distance over straight-line distance: the median on Jaipur. */
export const DETOUR_FACTOR = 1.36;

export function consecutivePairs<T>(items: readonly T[]): [T, T][] {
  return items.slice(1).map((item, index) => [items[index]!, item]);
}

export function estimateRoute(stops: readonly Point[], citySpeedKmh: number, reason: string): Route {
  const legKms = consecutivePairs(stops).map(([from, to]) => distanceKm(from, to) * DETOUR_FACTOR);
  return {
    routeKm: roundKm(legKms.reduce((sum, km) => sum + km, 0)),
    routePolyline: encodePolyline(stops),
    source: 'estimate',
    legs: legKms.map((km) => ({ km: roundKm(km), minutes: Math.ceil((km / citySpeedKmh) * 60) })),
    estimateReason: reason,
  };
}
