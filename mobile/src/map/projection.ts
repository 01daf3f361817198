import { RADIANS_PER_DEGREE, type Point } from '@ambufleet/core/geo';
import { MIN_ZOOM, type CameraPosition } from './surface';
import type { MapBounds } from './types';

export const TILE_SIZE = 256;
const MERCATOR_LIMIT = 85.05;

export interface Pixel {
  x: number;
  y: number;
}

export function toPixel({ lat, lon }: Point, zoom: number): Pixel {
  const world = TILE_SIZE * 2 ** zoom;
  const sine = Math.sin(Math.max(-MERCATOR_LIMIT, Math.min(MERCATOR_LIMIT, lat)) * RADIANS_PER_DEGREE);
  return { x: (lon / 360 + 0.5) * world, y: (0.5 - Math.atanh(sine) / (2 * Math.PI)) * world };
}

export function toPoint({ x, y }: Pixel, zoom: number): Point {
  const world = TILE_SIZE * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh((0.5 - y / world) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x / world - 0.5) * 360,
  };
}

/** The north-west and south-east corners of the box around the points. */
export function cornersOf(points: readonly Point[]): [Point, Point] {
  const northWest = { lat: -90, lon: 180 };
  const southEast = { lat: 90, lon: -180 };
  for (const { lat, lon } of points) {
    northWest.lat = Math.max(northWest.lat, lat);
    northWest.lon = Math.min(northWest.lon, lon);
    southEast.lat = Math.min(southEast.lat, lat);
    southEast.lon = Math.max(southEast.lon, lon);
  }
  return [northWest, southEast];
}

/** The closest view, up to `maxZoom`, that holds every point in a frame of the given size. */
export function frame(
  points: readonly Point[],
  width: number,
  height: number,
  maxZoom: number,
): CameraPosition {
  const [northWest, southEast] = cornersOf(points);
  const [from, to] = [toPixel(northWest, 0), toPixel(southEast, 0)];
  const scale = Math.min(Math.max(1, width) / (to.x - from.x), Math.max(1, height) / (to.y - from.y));
  return {
    ...toPoint({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }, 0),
    zoom: Math.max(MIN_ZOOM, Math.min(maxZoom, Math.log2(scale))),
  };
}

/** A test for lying within the bounds, widened at each side by a share of their size. */
export function within({ west, south, east, north }: MapBounds, margin: number): (point: Point) => boolean {
  const across = (east - west) * margin;
  const up = (north - south) * margin;
  return ({ lat, lon }) =>
    lon >= west - across && lon <= east + across && lat >= south - up && lat <= north + up;
}

export function bearing(from: Point, to: Point): number {
  const [start, end] = [toPixel(from, 0), toPixel(to, 0)];
  return Math.atan2(end.x - start.x, start.y - end.y) / RADIANS_PER_DEGREE;
}
