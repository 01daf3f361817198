import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { ACCEPT_WITHIN, CODE_TRIES, isBeforePickup } from '@ambufleet/core/bookingStatus';
import { unansweredSince } from '@ambufleet/core/handover';
import { awaitsDrop } from '@ambufleet/core/stops';
import { toMillis } from '@ambufleet/core/time';

/** Polled push cannot wake a locked phone, so someone must ring a driver who has done nothing for a minute. */
export function needsCall(booking: Booking, now: number): boolean {
  return isOverdue(unansweredSince(booking), now);
}

export function isOverdue(askedAt: string | null, now: number): boolean {
  return askedAt !== null && now - toMillis(askedAt) >= ACCEPT_WITHIN;
}

export function isCodeLocked({ status, codeAttempts }: Booking): boolean {
  return isBeforePickup(status) && codeAttempts >= CODE_TRIES;
}

export function needsDrop({ status, stops }: Booking): boolean {
  return status !== 'cancelled' && awaitsDrop(stops);
}

export function isFarePending({ status, fareQuoted, fareFinal }: Booking): boolean {
  return status !== 'cancelled' && (fareFinal ?? fareQuoted) === null;
}
