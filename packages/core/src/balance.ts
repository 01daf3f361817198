import type { Booking } from './api/bookingRecord';

type Sums = Pick<Booking, 'fareFinal' | 'paid' | 'writtenOff'>;

/** Fare = collected + billed + written off + balance, where `paid` is the first two. Null without a final fare. */
export function balanceOf({ fareFinal, paid, writtenOff }: Sums): number | null {
  return fareFinal === null ? null : fareFinal - paid - writtenOff;
}

/** Whatever the status: a reversal or a raised fare leaves a Completed trip owing. */
export function isOwing(booking: Sums): boolean {
  return (balanceOf(booking) ?? 0) > 0;
}

/** What to ask the payer for. Money in review has not reduced the balance, but has left their hands. */
export function leftToCollect(booking: Sums & Partial<Pick<Booking, 'inReview'>>): number {
  return Math.max(0, (balanceOf(booking) ?? 0) - (booking.inReview ?? 0));
}
