import { bookingsApi } from '@ambufleet/core/api/bookings';
import type { Sent } from '@ambufleet/core/api/endpoint';
import { savedTripsApi } from '@ambufleet/core/api/savedTrips';
import { isActive } from '@ambufleet/core/bookingStatus';
import { FAST_POLL, POLL, usePages, useRead } from './hooks';

export type BookingFilter = NonNullable<Sent<typeof bookingsApi.list>['query']>;

export function useBookings(query: BookingFilter) {
  return usePages(bookingsApi.list, { query }, { poll: POLL });
}

export function useBooking(id: string | null | undefined) {
  return useRead(
    bookingsApi.read,
    { params: { id: id ?? '' } },
    { enabled: !!id, poll: (booking) => (booking && isActive(booking.status) ? FAST_POLL : POLL) },
  );
}

/** Every trip of the repeat that this booking belongs to, with its code. */
export function useSeries(id: string | null) {
  return useRead(savedTripsApi.read, { params: { id: id ?? '' } }, { enabled: !!id, poll: POLL });
}

export function useBookingAudit(id: string) {
  return useRead(bookingsApi.audit, { params: { id } }, { poll: POLL });
}
