import { FINEST_RESOLUTION, type DemandCell } from '@ambufleet/core/api/demand';
import { decodePolyline } from '@ambufleet/core/polyline';
import type { MapArea } from '../../../map/types';

/** One hue from light to dark, so that the order survives every kind of colour blindness. No marker is purple. */
export const SHADES = ['#E3D7F4', '#C2A5E6', '#9B6FD3', '#7038B3', '#45107A'];
export const GAP_SHADES = ['#FEE0B6', '#FDB863', '#F08A24', '#C85A00', '#8A3500'];
/** Hexagons stay about the same size on screen: each resolution is 2.6 times finer, or 1.4 zoom levels. */
const FINEST_FROM_ZOOM = 11.4;
const ZOOM_A_RESOLUTION = 1.4;
const FILL_OPACITY = 0.55;

export interface Scale {
  /** The least value of each band, rising. */
  floors: number[];
  colors: string[];
}

export function resolutionAt(zoom: number): number {
  return Math.max(
    1,
    FINEST_RESOLUTION - Math.max(0, Math.ceil((FINEST_FROM_ZOOM - zoom) / ZOOM_A_RESOLUTION)),
  );
}

/** Bands by rank rather than by size, so that one busy hospital cannot wash out the rest. */
export function scaleOf(values: readonly number[], shades = SHADES): Scale {
  const sorted = [...values].sort((a, b) => a - b);
  const atRank = (share: number) => sorted[Math.floor(share * sorted.length)] ?? 0;
  const rounded = [0.4, 0.65, 0.85, 0.96].map((share) => Number(atRank(share).toPrecision(2)));
  const floors = [
    ...new Set([atRank(0), ...rounded.filter((floor) => floor > atRank(0) && floor <= (sorted.at(-1) ?? 0))]),
  ];
  const shadeOf = (band: number) =>
    floors.length === 1 ? 2 : Math.round((band * (shades.length - 1)) / (floors.length - 1));
  return { floors, colors: floors.map((_, band) => shades[shadeOf(band)]!) };
}

export function colorOn({ floors, colors }: Scale, value: number): string {
  return colors[Math.max(0, floors.filter((floor) => floor <= value).length - 1)]!;
}

export function hexagon({ id, outline = '' }: DemandCell, fill: string, look?: Partial<MapArea>): MapArea {
  return { id, ring: decodePolyline(outline), fill, opacity: FILL_OPACITY, ...look };
}
