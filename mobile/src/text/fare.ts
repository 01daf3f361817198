import type { Extra } from '@ambufleet/core/api/extras';
import type { Rates } from '@ambufleet/core/fare';
import type { FareRange } from '@ambufleet/core/fareLimits';
import { formatRupees } from '@ambufleet/core/money';

/** `about ₹1,150–₹1,600`: never to be mistaken for a quote. */
export function formatRange({ low, high }: FareRange): string {
  return `about ${formatRupees(low)}${low === high ? '' : `–${formatRupees(high)}`}`;
}

export const UNIT_NAMES = { trip: 'a trip', hour: 'an hour', km: 'a km' };

/** `₹300 an hour` */
export function formatExtraPrice({ price, unit }: Pick<Extra, 'price' | 'unit'>): string {
  return `${formatRupees(price)} ${UNIT_NAMES[unit]}`;
}

/** `₹5 a minute after the first 15`, or null where waiting is free. */
export function describeWaitingRate(card: Rates | null): string | null {
  if (!card?.waitingPerMin) return null;
  const free = card.freeWaitingMinutes ? ` after the first ${card.freeWaitingMinutes}` : '';
  return `${formatRupees(card.waitingPerMin)} a minute${free}`;
}

/** `₹1,200 (8%) below the ₹15,000 that the rates give` */
export function describeDifference(agreed: number, computed: number): string {
  if (agreed === computed) return 'Just what the rates give.';
  const by = Math.abs(agreed - computed);
  const share = computed > 0 ? ` (${Math.round((100 * by) / computed)}%)` : '';
  return `${formatRupees(by)}${share} ${agreed < computed ? 'below' : 'above'} the ${formatRupees(computed)} that the rates give.`;
}
