import Plus from 'lucide-react-native/icons/plus';
import { go } from '../../navigation/go';
import { useShortcut } from '../../ui/useShortcut';

export const NEW_BOOKING = { label: 'New booking', icon: Plus, onPress: () => go('NewBooking') };

/** The page's main action, which N also runs. */
export function useNewBooking(): typeof NEW_BOOKING {
  useShortcut('n', NEW_BOOKING.onPress);
  return NEW_BOOKING;
}

export function openBooking(id: string): void {
  go('Booking', { id });
}
