import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { Arrival } from '@ambufleet/core/api/eta';
import { familyLinkApi } from '@ambufleet/core/api/familyLink';
import { isActive } from '@ambufleet/core/bookingStatus';
import { hasBoarded } from '@ambufleet/core/stopIdentity';
import { useEffect, useId } from 'react';
import { useSelector } from 'react-redux';
import { storeValue } from '../../platform/store';
import { POLL, useRead } from './hooks';

/** More would not fit in a proxy's longest address, so every trip is read instead. */
const MOST_NAMED = 100;

const watched = storeValue<{ watcher: string; ids: string[] }[]>('watchedArrivals', []);

/** The ids of these bookings, and of those in every other row and card that shows an arrival. */
function useWatchedIds(bookings: readonly Booking[]): string[] {
  const watcher = useId();
  const own = bookings.map(({ id }) => id).join();
  useEffect(() => {
    if (!own) return;
    watched.set([...watched.get(), { watcher, ids: own.split(',') }]);
    return () => watched.set(watched.get().filter((entry) => entry.watcher !== watcher));
  }, [watcher, own]);
  return [...new Set(useSelector(watched.select).flatMap(({ ids }) => ids))].sort();
}

/** Gives a trip's arrival. Every row and card on a screen shares the one read, so they cannot disagree. */
export function useArrivals(bookings: readonly Booking[]): (booking: Booking) => Arrival | undefined {
  const ids = useWatchedIds(bookings);
  const { data, isError } = useRead(
    familyLinkApi.arrivals,
    { query: { bookingIds: ids.length > MOST_NAMED ? undefined : ids } },
    { enabled: ids.length > 0, poll: POLL, staleTime: POLL, keepPrevious: true, gcTime: 0 },
  );
  // Offline, the last answer would pass for a live one.
  const items = isError ? [] : data?.items;
  return (booking) =>
    items?.find(
      ({ bookingId, to }) =>
        bookingId === booking.id && isActive(booking.status) && (to === 'drop') === hasBoarded(booking),
    );
}
