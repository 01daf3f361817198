import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Point } from '@ambufleet/core/geo';
import { decodePolyline } from '@ambufleet/core/polyline';

export const GEOFENCE_METRES = 500;
const METRES_PER_DEGREE = EARTH_RADIUS_KM * 1000 * RADIANS_PER_DEGREE;
const LIMIT_SQUARED = (GEOFENCE_METRES / METRES_PER_DEGREE) ** 2;

/** The ground within 500 m of some lines, measured to their segments. */
export class Corridor {
  /** Four numbers a segment: the latitude and longitude of each end. */
  private segments: Float64Array | undefined;
  /** A vehicle is nearly always beside the segment that it was last beside, so the search starts there. */
  private lastMatch = 0;

  constructor(private readonly polylines: readonly string[]) {}

  contains({ lat, lon }: Point): boolean {
    const segments = (this.segments ??= this.decode());
    const narrowing = Math.cos(lat * RADIANS_PER_DEGREE);
    for (let step = 0; step < segments.length; step += 4) {
      const start = (this.lastMatch + step) % segments.length;
      const north = segments[start]! - lat;
      const east = (segments[start + 1]! - lon) * narrowing;
      const runNorth = segments[start + 2]! - lat - north;
      const runEast = (segments[start + 3]! - lon) * narrowing - east;
      const share = -(north * runNorth + east * runEast) / (runNorth ** 2 + runEast ** 2 || 1);
      const along = Math.max(0, Math.min(1, share));
      if ((north + along * runNorth) ** 2 + (east + along * runEast) ** 2 <= LIMIT_SQUARED) {
        this.lastMatch = start;
        return true;
      }
    }
    return false;
  }

  private decode(): Float64Array {
    const ends: number[] = [];
    for (const polyline of this.polylines) {
      decodePolyline(polyline).forEach((to, index, points) => {
        const from = points[index - 1] ?? to;
        ends.push(from.lat, from.lon, to.lat, to.lon);
      });
    }
    return Float64Array.from(ends);
  }
}
