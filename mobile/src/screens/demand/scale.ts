import type { DemandCell } from '@ambufleet/core/api/demand';
import { decodePolyline } from '@ambufleet/core/polyline';
import type { MapArea } from '../../platform/map/types';
import { color } from '../../theme';

/** One hue from light to dark, which reads the same with any colour blindness, and is no vehicle's colour. */
export const SHADES = ['#DCD3F0', '#BBA8E2', '#9576CD', '#6F45B0', '#461A85'] as const;
export const HEAT_OPACITY = 0.6;
/** Ranks, not amounts, so that one busy hospital cannot wash out the rest. */
const RANKS = [0, 0.4, 0.7, 0.88, 0.97];

export interface Band {
  least: number;
  shade: string;
}

export function bandsOf(values: readonly number[]): Band[] {
  const sorted = [...values].sort((one, other) => one - other);
  const steps =
    sorted.length === 0 ? [] : [...new Set(RANKS.map((rank) => sorted[Math.floor(rank * sorted.length)]!))];
  const shadeOf = (step: number) =>
    steps.length === 1 ? 2 : Math.round((step * (SHADES.length - 1)) / (steps.length - 1));
  return steps.map((least, step) => ({ least, shade: SHADES[shadeOf(step)]! }));
}

export function shadeOf(bands: readonly Band[], value: number): string {
  return bands.reduce<string>((shade, band) => (value >= band.least ? band.shade : shade), SHADES[0]);
}

export function hexagon(
  { id, outline = '' }: DemandCell,
  fill: string,
  opacity: number,
  selected = false,
): MapArea {
  return {
    id,
    ring: decodePolyline(outline),
    fill,
    opacity,
    ...(selected && { outline: color.text, outlineWidth: 3 }),
  };
}

/** Each step out makes cells about 2.6 times as wide, so they stay large enough to tap. */
export function resolutionAt(zoom: number): number {
  return Math.max(3, Math.min(8, Math.floor((zoom - 10.6) / 1.4) + 8));
}
