import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { Reach } from '@ambufleet/core/series';
import { describeLeftAlone, describeTrips } from '../../components/bookings/seriesWording';
import { useSeries } from '../../data/queries/bookings';
import { Notice } from '../../ui/Notice';

interface SeriesNoticeProps {
  booking: Booking;
  reach: Reach<Booking>;
}

function describeReturn({ number, whenReady }: Booking, isReached: boolean): string {
  if (isReached) return 'A return moves with its trip.';
  return `But its return, ${number}, moves with it${whenReady ? '' : ' if it goes to another day, or past the return’s time'}.`;
}

/** Which trips of a series an edit of `booking` goes to. */
export function SeriesNotice({ booking, reach }: SeriesNoticeProps) {
  const { trips, leftAlone } = reach;
  const back = useSeries(booking.id).data?.items.find(
    ({ returnOf, status }) => returnOf === booking.id && status === 'pending',
  );
  const isAlone = trips.length === 1;
  const message = [
    isAlone ? 'The others of its series stay as they are.' : 'Only what you change here is copied.',
    back && describeReturn(back, !isAlone),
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
