import { useParams } from '../../navigation/go';
import { useBooking } from '../../queries/bookings';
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
