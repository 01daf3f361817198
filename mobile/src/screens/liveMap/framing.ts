import { distanceKm, type Point } from '@ambufleet/core/geo';

const HOME_RADIUS_KM = 60;
const HOME_SHARE = 0.8;

function median(values: Float64Array): number {
  return values.sort()[values.length >> 1] ?? 0;
}

/** Leaves out the few that are far from the rest, so that one long transfer does not shrink the city to a dot. */
export function withoutOutliers(points: readonly Point[]): readonly Point[] {
  const middle = {
    lat: median(Float64Array.from(points, ({ lat }) => lat)),
    lon: median(Float64Array.from(points, ({ lon }) => lon)),
  };
  const near = points.filter((point) => distanceKm(point, middle) <= HOME_RADIUS_KM);
  return near.length >= HOME_SHARE * points.length ? near : points;
}

export function nearest<Place extends Point>(places: readonly Place[], to: Point, count: number): Place[] {
  return places
    .map((place) => ({ place, km: distanceKm(place, to) }))
    .sort((one, other) => one.km - other.km)
    .slice(0, count)
    .map(({ place }) => place);
}
