import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { estimateFare } from '@ambufleet/core/fareLimits';
import { formatRupees } from '@ambufleet/core/money';
import { describeWaitingRate, formatRange } from './fare';

/** What the caller is told of one trip's fare. It names no extra, since oxygen or a freezer box tells a condition. */
export function tellFare(trip: Booking, each = ''): string {
  const { fareQuoted, agreedFare, fixedPrice, rateCard, extras } = trip;
  if (fareQuoted === null) {
    const range = estimateFare(trip);
    return `Fare to be confirmed${range ? `: ${formatRange(range)}${each}. This is not a quote` : ''}.`;
  }
  const waiting = describeWaitingRate(rateCard);
  const hours = extras.some(({ unit }) => unit === 'hour') && 'extras beyond the hours booked';
  if (agreedFare === null && !fixedPrice) {
    const more = [waiting && 'waiting time', hours].filter(Boolean).join(' and ');
    return `Fare ${formatRupees(fareQuoted)}${each}${more && `, plus any ${more}`}.`;
  }
  const figure =
    agreedFare === null ? `Fare ${formatRupees(fareQuoted)}` : `Agreed fare ${formatRupees(agreedFare)}`;
  const onTop = ['any tolls and parking, at cost', waiting && `waiting, at ${waiting}`, hours];
  return `${figure}${each}. On top: ${onTop.filter(Boolean).join('; ')}.`;
}
