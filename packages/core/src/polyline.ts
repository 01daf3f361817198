import polyline from '@mapbox/polyline';
import type { Point } from './geo';

export function encodePolyline(points: readonly Point[]): string {
  return polyline.encode(points.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(encoded: string, decimals = 5): Point[] {
  return polyline.decode(encoded, decimals).map(([lat, lon]) => ({ lat, lon }));
}
