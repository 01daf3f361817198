import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { hasToll } from '@ambufleet/core/api/routing';
import { advanceOn, expectedBalance, refundOwed } from '@ambufleet/core/balance';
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
    const more = [waiting && 'waiting time', hours, hasToll(trip) && 'tolls at cost']
      .filter(Boolean)
      .join(' and ');
    return `Fare ${formatRupees(fareQuoted)}${each}${more && `, plus any ${more}`}.`;
  }
  const figure =
    agreedFare === null ? `Fare ${formatRupees(fareQuoted)}` : `Agreed fare ${formatRupees(agreedFare)}`;
  const onTop = ['any tolls and parking, at cost', waiting && `waiting, at ${waiting}`, hours];
  return `${figure}${each}. On top: ${onTop.filter(Boolean).join('; ')}.`;
}

/** What the caller has paid ahead on these trips, and what that leaves. */
export function tellAdvances(trips: readonly Booking[]): string[] {
  return trips
    .filter((trip) => advanceOn(trip) > 0)
    .map((trip) => {
      const rest = expectedBalance(trip);
      const received = `Advance received${trips.length > 1 ? ` for ${trip.number}` : ''}: ${formatRupees(trip.paid)}.`;
      if (rest === null || rest === 0) return received;
      return `${received} ${rest > 0 ? `Balance ${formatRupees(rest)}, to pay at the drop.` : 'Anything left over will be refunded.'}`;
    });
}

export function tellRefund(trips: readonly Booking[]): string | null {
  const owed = trips.reduce((sum, trip) => sum + refundOwed(trip), 0);
  return owed > 0 ? `We will refund ${formatRupees(owed)}.` : null;
}
