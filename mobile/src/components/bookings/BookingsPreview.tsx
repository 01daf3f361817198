import { bookingsApi } from '@ambufleet/core/api/bookings';
import type { BookingFilter } from '../../data/queries/bookings';
import { POLL, useRead } from '../../data/queries/hooks';
import { go } from '../../navigation/go';
import { useNow } from '../../platform/clock';
import { Quiet, Section } from '../../ui/Section';
import { QueryView } from '../QueryView';
import { BookingItem } from './BookingItem';
import { openBooking } from './newBooking';

interface BookingsPreviewProps {
  title: string;
  filter: BookingFilter;
  /** The view of the booking list that "See all" opens. */
  view?: string;
  /** What to say when there are none. */
  none: string;
}

/** The first few bookings of a list, for a role's home. */
export function BookingsPreview({ title, filter, view, none }: BookingsPreviewProps) {
  const bookings = useRead(bookingsApi.list, { query: { ...filter, limit: 5 } }, { poll: POLL });
  const now = useNow();
  return (
    <Section title={title} onSeeAll={() => go('Bookings', { status: view })}>
      <QueryView quiet query={bookings}>
        {({ items }) =>
          items.length === 0 ? (
            <Quiet message={none} />
          ) : (
            items.map((booking) => (
              <BookingItem key={booking.id} booking={booking} now={now} onPress={openBooking} />
            ))
          )
        }
      </QueryView>
    </Section>
  );
}
