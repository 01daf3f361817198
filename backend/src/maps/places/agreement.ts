import { distanceKm } from '@ambufleet/core/geo';
import type { Span } from './address';
import type { Entry } from './gazetteer';
import { isArea, isTown } from './kinds';
import { FIT, type Mention } from './mentions';
import { northSouthKm, ramp } from './nearness';

/** Agreement is whole at the middle, `atEdge` at one reach from it, and gone at `goneAt` reaches. */
const AGREEMENT = { atEdge: 0.82, fair: 0.6, goneAt: 2.2 };
/** A place may straddle another's edge, so this share of the smaller one's reach is added. */
const STRADDLE = 0.5;

/** How well two places can be parts of one address, from 0 to 1. */
export function agreement(a: Entry, b: Entry): number {
  const reachKm = Math.max(a.reachKm, b.reachKm) + STRADDLE * Math.min(a.reachKm, b.reachKm);
  if (northSouthKm(a.lat, b.lat) > AGREEMENT.goneAt * reachKm) return 0;
  const reaches = distanceKm(a, b) / reachKm;
  return reaches <= 1
    ? 1 - (1 - AGREEMENT.atEdge) * reaches
    : AGREEMENT.atEdge * (1 - ramp(reaches, 1, AGREEMENT.goneAt));
}

/** Callers give a locality or a main road that everyone knows for places well beyond it. */
const VICINITY = { agreement: 0.6, km: [3, 9] } as const;

/** How well an area may be given for a place outside it. */
export function vicinity(place: Entry, area: Entry): number {
  return VICINITY.agreement * (1 - ramp(distanceKm(place, area) - area.reachKm, ...VICINITY.km));
}

export function mayAgree(a: Entry, b: Entry): boolean {
  return agreement(a, b) >= AGREEMENT.fair;
}

export function liesIn(place: Entry, area: Entry): boolean {
  return agreement(place, area) >= AGREEMENT.atEdge;
}

/** Of two of a size, the one said first: an address runs from small to large. */
export function isSmaller(a: Mention, b: Mention): boolean {
  return (a.place.reachKm - b.place.reachKm || a.from - b.from) < 0;
}

export function overlap(a: Span, b: Span): boolean {
  return a.from < b.to && b.from < a.to;
}

/** A town, district, state or PIN code: naming one takes the search there. */
export function isWide({ place }: Mention): boolean {
  return isTown(place) || place.kind === 'region' || place.kind === 'pin_code';
}

export function namesArea({ place, fit, isWhole }: Mention): boolean {
  return isArea(place) && isWhole && fit >= FIT.sure;
}

/** Nobody says the whole of "Gautam Hospital and Research Center". */
export function namesHospital({ place, from, to, hasTypo }: Mention): boolean {
  return place.kind === 'hospital' && to - from > 1 && !hasTypo;
}
