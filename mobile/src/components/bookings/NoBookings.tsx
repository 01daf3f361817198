import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { EmptyState } from '../../ui/EmptyState';
import { NEW_BOOKING } from './newBooking';

export function NoBookings() {
  return (
    <EmptyState
      icon={ClipboardList}
      title="No bookings yet – create one"
      message="A pickup and a drop are all that it takes."
      action={{ label: 'Create a booking', kind: 'secondary', onPress: NEW_BOOKING.onPress }}
    />
  );
}
