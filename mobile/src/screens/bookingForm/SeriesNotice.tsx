import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { Reach } from '@ambufleet/core/series';
import { describeLeftAlone, describeTrips } from '../../components/bookings/seriesWording';
import { Notice } from '../../ui/Notice';

/** Which trips of a series an edit of `booking` goes to. */
export function SeriesNotice({ booking, reach }: { booking: Booking; reach: Reach<Booking> }) {
  const { trips, leftAlone } = reach;
  const isAlone = trips.length === 1;
  const message = [
    isAlone ? 'The others of its series stay as they are.' : 'Only what you change here is copied.',
    trips.some(({ returnOf }) => returnOf === booking.id) && 'A return moves with its trip.',
    booking.whenReady && 'It returns when the patient is ready, unless you give it another time.',
    describeLeftAlone(leftAlone),
  ];
  return (
    <Notice
      title={`Changes go to ${isAlone ? 'this trip only' : describeTrips(trips)}`}
      message={message.filter(Boolean).join(' ')}
    />
  );
}
