import { bookingsApi } from '@ambufleet/core/api/bookings';
import type { Sent } from '@ambufleet/core/api/endpoint';
import { savedTripsApi } from '@ambufleet/core/api/savedTrips';
import { ACTIVE_STATUSES } from '@ambufleet/core/bookingStatus';
import { readCallerPart } from '@ambufleet/core/phone';
import { FAST_POLL, POLL, usePages, useRead } from './hooks';

export type BookingFilter = NonNullable<Sent<typeof bookingsApi.list>['query']>;

/** Each poll reads every page so far, so a list that was scrolled far is read less often. */
export function useBookings(query: BookingFilter) {
  return usePages(bookingsApi.list, { query }, { poll: (list) => (list?.pages[1] ? POLL : FAST_POLL) });
}

export function useBooking(id: string | null | undefined) {
  return useRead(bookingsApi.read, { params: { id: id ?? '' } }, { enabled: !!id, poll: FAST_POLL });
}

/** The waiting and running bookings of a caller, once `typed` is part of a phone number. */
export function useCallersBookings(typed: string) {
  const q = readCallerPart(typed) ? typed.trim() : undefined;
  return useRead(
    bookingsApi.list,
    { query: { q, status: ['pending', ...ACTIVE_STATUSES], order: 'due' } },
    { enabled: q !== undefined, poll: FAST_POLL },
  );
}

/** Every trip of the repeat that this booking belongs to, with its code. */
export function useSeries(id: string | null) {
  return useRead(savedTripsApi.read, { params: { id: id ?? '' } }, { enabled: !!id, poll: POLL });
}

export function useBookingAudit(id: string) {
  return useRead(bookingsApi.audit, { params: { id } }, { poll: POLL });
}
