import type { Route } from '@ambufleet/core/api/routing';
import { distanceKm, type Point, roundKm } from '@ambufleet/core/geo';
import { encodePolyline } from '@ambufleet/core/polyline';

/** Road distance over straight-line distance: the median on Jaipur. */
export const DETOUR_FACTOR = 1.36;
/** A longer drive than this has left the city. */
const CITY_KM = 30;
const OPEN_ROAD_KMH = 45;

/** A router's own times are for empty roads, over twice as fast as an ambulance moves in an Indian city. */
export function drivingMinutes(km: number, citySpeedKmh: number): number {
  const cityKm = Math.min(km, CITY_KM);
  return 60 * (cityKm / citySpeedKmh + (km - cityKm) / Math.max(citySpeedKmh, OPEN_ROAD_KMH));
}

/** The inverse of `drivingMinutes`. */
export function drivingKm(minutes: number, citySpeedKmh: number): number {
  const cityHours = Math.min(minutes / 60, CITY_KM / citySpeedKmh);
  return cityHours * citySpeedKmh + (minutes / 60 - cityHours) * Math.max(citySpeedKmh, OPEN_ROAD_KMH);
}

export function consecutivePairs<T>(items: readonly T[]): [T, T][] {
  return items.slice(1).map((item, index) => [items[index]!, item]);
}

/** Rounds the running total, so that the legs add up to the distance that is billed. */
export function measureLegs(
  legKms: readonly number[],
  citySpeedKmh: number,
): Pick<Route, 'routeKm' | 'legs'> {
  let total = 0;
  const legs = legKms.map((km) => {
    const before = roundKm(total);
    total += km;
    return { km: roundKm(roundKm(total) - before), minutes: Math.ceil(drivingMinutes(km, citySpeedKmh)) };
  });
  return { routeKm: roundKm(total), legs };
}

export function estimateRoute(stops: readonly Point[], citySpeedKmh: number, reason: string): Route {
  const legKms = consecutivePairs(stops).map(([from, to]) => distanceKm(from, to) * DETOUR_FACTOR);
  return {
    ...measureLegs(legKms, citySpeedKmh),
    routePolyline: encodePolyline(stops),
    source: 'estimate',
    estimateReason: reason,
  };
}
