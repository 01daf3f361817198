import type { RoadChoice } from '@ambufleet/core/api/routing';
import { distanceKm, headingOf } from '@ambufleet/core/geo';
import { decodePolyline } from '@ambufleet/core/polyline';
import { consecutivePairs } from './estimate';

export type Through = RoadChoice['through'];

interface Driven {
  km: number;
  polyline: string;
}

/** Any longer is a detour, for which no patient should be billed. */
const MOST_STRETCH = 1.3;
/** Roads that stay closer than this, or than this share of the trip, differ only by a few streets. */
const LEAST_GAP_KM = 1;
const LEAST_GAP_SHARE = 0.05;
const SAMPLES = 200;

/** Evenly spaced points of a road, each with the direction of travel. */
function sample({ km, polyline }: Driven): Through[] {
  const samples: Through[] = [];
  const stepKm = km / SAMPLES;
  let aheadKm = stepKm;
  for (const [from, to] of consecutivePairs(decodePolyline(polyline))) {
    const [length, north, east] = [distanceKm(from, to), to.lat - from.lat, to.lon - from.lon];
    const heading = headingOf(from, to);
    for (; aheadKm < length; aheadKm += stepKm) {
      const share = aheadKm / length;
      samples.push({ lat: from.lat + share * north, lon: from.lon + share * east, heading });
    }
    aheadKm -= length;
  }
  return samples;
}

export function isDetour(other: Pick<Driven, 'km'>, usual: Driven): boolean {
  return other.km > MOST_STRETCH * usual.km;
}

/** Where `other` is furthest from the usual road; null unless it is a clearly different one, and no detour. */
export function partingOf(other: Driven, usual: Driven): Through | null {
  if (Math.min(usual.km, other.km) < LEAST_GAP_KM || isDetour(other, usual)) return null;
  const beaten = sample(usual);
  const [furthest] = sample(other)
    .map((point) => ({ point, gapKm: Math.min(...beaten.map((near) => distanceKm(near, point))) }))
    .sort((a, b) => b.gapKm - a.gapKm);
  const leastGapKm = Math.max(LEAST_GAP_KM, LEAST_GAP_SHARE * usual.km);
  return furthest && furthest.gapKm >= leastGapKm ? furthest.point : null;
}
