import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { useEffect, useRef } from 'react';
import type { BookingFilter } from '../../data/queries/bookings';
import type { Pages } from '../../data/queries/hooks';

/**
 * Keeps the booking beside the list among the results of a new search or filter. Until the next one it is
 * pinned, so that neither a newer booking nor its own change of status takes it away.
 */
export function useSelection(
  shown: boolean,
  filter: BookingFilter,
  bookings: Pages<Booking>,
  selected: string | undefined,
  select: (id?: string) => void,
): void {
  const asked = JSON.stringify(filter);
  const answered = useRef(asked);
  const results = bookings.isPlaceholderData ? undefined : bookings.data;
  const failed = bookings.isError;

  useEffect(() => {
    if (!shown || (!results && !failed)) return;
    const stale = answered.current !== asked && !results?.some(({ id }) => id === selected);
    answered.current = asked;
    const first = results?.[0]?.id;
    if ((stale || !selected) && first !== selected) select(first);
  }, [shown, asked, results, failed, selected, select]);
}
