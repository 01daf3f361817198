import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { Arrival } from '@ambufleet/core/api/eta';
import { familyLinkApi } from '@ambufleet/core/api/familyLink';
import { isActive } from '@ambufleet/core/bookingStatus';
import { hasBoarded } from '@ambufleet/core/stopIdentity';
import { POLL, useRead } from './hooks';

/** Gives a trip's arrival. Every row and card on a screen shares the one read, so they cannot disagree. */
export function useArrivals(enabled = true): (booking: Booking) => Arrival | undefined {
  const { data, isError } = useRead(familyLinkApi.arrivals, {}, { enabled, poll: POLL, staleTime: POLL });
  // Offline, the last answer would pass for a live one.
  const items = isError ? [] : data?.items;
  return (booking) =>
    items?.find(
      ({ bookingId, to }) =>
        bookingId === booking.id && isActive(booking.status) && (to === 'drop') === hasBoarded(booking),
    );
}
