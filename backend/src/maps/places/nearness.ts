import { distanceKm, EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Point } from '@ambufleet/core/geo';

/** Where a search is made from. */
export interface Outlook {
  /** The trip's other stop. */
  near: Point | null;
  /** The operator's city. */
  home: Point | null;
}

export const MOST_NEARNESS = 0.2;
const HALF_NEAR_KM = 60;
/** The operator's own area fades out between these distances. */
export const OWN_AREA_KM = { whole: 25, none: 80 };

/** To the nearer of the two, and Infinity where neither is known. */
export function kmAway({ near, home }: Outlook, point: Point): number {
  return Math.min(
    near ? distanceKm(near, point) : Infinity,
    home && home !== near ? distanceKm(home, point) : Infinity,
  );
}

/** Never more than the distance, and far cheaper, so it rules out most of a large map first. */
export function northSouthKm(lat: number, otherLat: number): number {
  return Math.abs(lat - otherLat) * RADIANS_PER_DEGREE * EARTH_RADIUS_KM;
}

export function isInOwnArea({ near, home }: Outlook, point: Point): boolean {
  const isAround = (centre: Point | null) =>
    centre !== null &&
    northSouthKm(centre.lat, point.lat) < OWN_AREA_KM.whole &&
    distanceKm(centre, point) < OWN_AREA_KM.whole;
  return isAround(near) || isAround(home);
}

/** Nearly whole across a city, and never quite nothing, so that namesakes sort by distance. */
export function nearness(km: number): number {
  return MOST_NEARNESS / (1 + km / HALF_NEAR_KM);
}

/** 0 up to `from`, 1 from `to` on, and in proportion between them. */
export function ramp(value: number, from: number, to: number): number {
  return Math.min(1, Math.max(0, (value - from) / (to - from)));
}

/** 0 in the operator's own area or where it is unknown, and 1 well outside it. */
export function farness(km: number): number {
  return km === Infinity ? 0 : ramp(km, OWN_AREA_KM.whole, OWN_AREA_KM.none);
}
