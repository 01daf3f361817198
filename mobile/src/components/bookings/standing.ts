import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { ACCEPT_WITHIN, CODE_TRIES, isBeforePickup } from '@ambufleet/core/bookingStatus';
import { toMillis } from '@ambufleet/core/time';

/** Polled push cannot wake a locked phone, so someone must ring a driver who has done nothing for a minute. */
export function needsCall({ status, acceptedAt, dispatchedAt, stops }: Booking, now: number): boolean {
  if (status !== 'dispatched' || acceptedAt || stops.some(({ arrivedAt }) => arrivedAt)) return false;
  return dispatchedAt !== null && now - toMillis(dispatchedAt) >= ACCEPT_WITHIN;
}

export function isCodeLocked({ status, codeAttempts }: Booking): boolean {
  return isBeforePickup(status) && codeAttempts >= CODE_TRIES;
}

export function isFarePending({ status, fareQuoted, fareFinal }: Booking): boolean {
  return status !== 'cancelled' && (fareFinal ?? fareQuoted) === null;
}
