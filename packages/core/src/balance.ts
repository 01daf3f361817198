import type { Booking } from './api/bookingRecord';

type Sums = Pick<Booking, 'fareFinal' | 'paid' | 'writtenOff'>;

/**
 * Fare = collected + billed + written off + balance, where `paid` is the first two. Null without a final fare, and
 * negative while a refund is owed. The fare of a cancelled booking is the charge that it keeps.
 */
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

export function refundOwed(booking: Sums): number {
  return Math.max(0, -(balanceOf(booking) ?? 0));
}

export function takesAdvance({ status, fareFinal }: Pick<Booking, 'status' | 'fareFinal'>): boolean {
  return fareFinal === null && status !== 'cancelled';
}

/** What is held for a trip that has no final fare yet. */
export function advanceOn({ fareFinal, paid }: Pick<Booking, 'fareFinal' | 'paid'>): number {
  return fareFinal === null ? paid : 0;
}

/** A phone may hold a trip from before there were costs. */
const totalOf = (costs: Booking['costs'] = []) => costs.reduce((sum, { amount }) => sum + amount, 0);

/**
 * A toll added or taken off after Dropped moves the final fare by itself alone, so any adjustment stands. A cancelled
 * trip is charged none.
 */
export function finalFareWith(
  { status, fareFinal, costs: before }: Pick<Booking, 'status' | 'fareFinal' | 'costs'>,
  costs: Booking['costs'],
): number | null {
  if (fareFinal === null || status === 'cancelled') return fareFinal;
  return Math.max(0, fareFinal + totalOf(costs) - totalOf(before));
}

type Fares = Pick<Booking, 'fareFinal' | 'fareQuoted' | 'costs'>;

/** The final fare, or until then the quote with the tolls and parking so far. Null while the fare is pending. */
export function fareSoFar({ fareFinal, fareQuoted, costs }: Fares): number | null {
  return fareFinal ?? (fareQuoted === null ? null : fareQuoted + totalOf(costs));
}

export function expectedBalance(booking: Sums & Fares): number | null {
  return balanceOf({ ...booking, fareFinal: fareSoFar(booking) });
}
