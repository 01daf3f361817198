import { useBooking } from '../../data/queries/bookings';
import { useParams } from '../../navigation/go';
import { Screen } from '../../ui/Screen';
import { BookingDetail } from './BookingDetail';

export function BookingScreen() {
  const [{ id }] = useParams('Booking');
  return (
    <Screen title={useBooking(id).data?.number ?? 'Booking'}>
      <BookingDetail id={id} />
    </Screen>
  );
}
