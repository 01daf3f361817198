import { distanceKm, RADIANS_PER_DEGREE, type Point } from '@ambufleet/core/geo';

/** Further than GPS errs, so the driver has taken another road. */
const OFF_ROAD_KM = 0.12;

function nearestOn(from: Point, to: Point, point: Point): Point {
  const narrowing = Math.cos(point.lat * RADIANS_PER_DEGREE) ** 2;
  const [north, east] = [to.lat - from.lat, to.lon - from.lon];
  const reach = (point.lat - from.lat) * north + (point.lon - from.lon) * east * narrowing;
  const share = Math.max(0, Math.min(1, reach / (north ** 2 + east ** 2 * narrowing || 1)));
  return { lat: from.lat + share * north, lon: from.lon + share * east };
}

/** What is left of a road from where the vehicle is on it: nothing, if it has left it. */
export function roadAhead(road: readonly Point[], vehicle: Point): Point[] {
  let best = { km: OFF_ROAD_KM, next: 0, at: vehicle };
  for (let next = 1; next < road.length; next++) {
    const at = nearestOn(road[next - 1]!, road[next]!, vehicle);
    const km = distanceKm(at, vehicle);
    if (km < best.km) best = { km, next, at };
  }
  return best.next === 0 ? [] : [best.at, ...road.slice(best.next)];
}
