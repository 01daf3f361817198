import { computeFare, type FareTerms, type Incurred } from './fare';
import { roundKm } from './geo';
import { PAISE_PER_RUPEE } from './money';

export interface FareRange {
  low: number;
  high: number;
}

/** How much shorter and longer than its estimate the road usually is. */
const SHORTER = 0.8;
const LONGER = 1.25;
/** Round figures read as what they are: no quote. */
const RANGE_STEP = 50 * PAISE_PER_RUPEE;

function fareOver(terms: FareTerms, routeKm: number, incurred?: Incurred): number | null {
  return computeFare({ ...terms, routeKm: roundKm(routeKm), source: 'manual' }, incurred)?.fare ?? null;
}

/** What a trip whose fare waits only for a real distance is likely to cost. It is shown, and never billed. */
export function estimateFare(terms: FareTerms): FareRange | null {
  const { source, routeKm } = terms;
  if (source !== 'estimate' || routeKm === null || computeFare(terms)) return null;
  const [low, high] = [fareOver(terms, routeKm * SHORTER), fareOver(terms, routeKm * LONGER)];
  if (low === null || high === null) return null;
  if (low === high) return { low, high };
  return { low: Math.floor(low / RANGE_STEP) * RANGE_STEP, high: Math.ceil(high / RANGE_STEP) * RANGE_STEP };
}

/** What an agreed fare stands in for: the trip by the rates, with its extras as they were booked. */
export function withoutAgreement(terms: FareTerms): FareTerms {
  return { ...terms, agreedFare: null, extras: terms.extras?.map((extra) => ({ ...extra, used: null })) };
}

/** What a discount is measured from: the fare had none been agreed, or the least that it is likely to be. */
export function undiscountedFare(terms: FareTerms, incurred?: Incurred): number | null {
  const routeKm = (terms.routeKm ?? 0) * (terms.source === 'estimate' ? SHORTER : 1);
  return fareOver({ ...terms, agreedFare: null }, routeKm, incurred);
}

/** The lowest fare that a dispatcher may give, in whole rupees. */
export function leastFare(undiscounted: number | null, maxDiscountPercent: number | null): number {
  if (undiscounted === null || maxDiscountPercent === null) return 0;
  return Math.ceil((undiscounted * (100 - maxDiscountPercent)) / (100 * PAISE_PER_RUPEE)) * PAISE_PER_RUPEE;
}
