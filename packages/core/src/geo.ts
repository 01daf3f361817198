export interface Point {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance. */
export function distanceKm(from: Point, to: Point): number {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const eastward = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(northward ** 2 + narrowing * eastward ** 2)));
}

/** Whole degrees clockwise from north, for points that are not far apart. */
export function headingOf(from: Point, to: Point): number {
  const eastward = (to.lon - from.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return Math.round(Math.atan2(eastward, to.lat - from.lat) / RADIANS_PER_DEGREE + 360) % 360;
}

/** By the box around it, which takes in its neighbours too. */
export function isInIndia({ lat, lon }: Point): boolean {
  return lat > 6 && lat < 37.5 && lon > 68 && lon < 97.5;
}

export function roundKm(km: number): number {
  return Math.round(km * 10) / 10;
}
