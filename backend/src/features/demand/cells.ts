import { FINEST_RESOLUTION, type DemandCell } from '@ambufleet/core/api/demand';
import type { Point } from '@ambufleet/core/geo';
import { encodePolyline } from '@ambufleet/core/polyline';
import { cellToBoundary, cellToLatLng, gridDisk, latLngToCell } from 'h3-js';
import { LRUCache } from 'lru-cache';

export const DISTRICT_RESOLUTION = FINEST_RESOLUTION - 1;

const centres = new LRUCache<string, Point>({
  max: 50_000,
  memoMethod(id) {
    const [lat, lon] = cellToLatLng(id);
    return { lat: Math.round(lat * 1e6) / 1e6, lon: Math.round(lon * 1e6) / 1e6 };
  },
});

const outlines = new LRUCache<string, string>({
  max: 20_000,
  memoMethod: (id) => encodePolyline(cellToBoundary(id).map(([lat, lon]) => ({ lat, lon }))),
});

const neighbours = new LRUCache<string, string[]>({
  max: 20_000,
  memoMethod: (id) => gridDisk(id, 1).filter((other) => other !== id),
});

export function neighboursOf(id: string): string[] {
  return neighbours.memo(id);
}

export function cellAt({ lat, lon }: Point, resolution = FINEST_RESOLUTION): string {
  return latLngToCell(lat, lon, resolution);
}

export function centreOf(id: string): Point {
  return centres.memo(id);
}

export function describeCell(id: string, withOutline = false): DemandCell {
  const { lat, lon } = centreOf(id);
  return withOutline ? { id, lat, lon, outline: outlines.memo(id) } : { id, lat, lon };
}
