import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { isUrgent } from '@ambufleet/core/urgency';
import Siren from 'lucide-react-native/icons/siren';
import { Badge } from '../../ui/Badge';

/** Red until the patient is dropped, and then only a record of what it was. */
export function EmergencyBadge({ booking }: { booking: Pick<Booking, 'priority' | 'status'> }) {
  if (booking.priority !== 'emergency') return null;
  return <Badge tone={isUrgent(booking) ? 'red' : 'grey'} icon={Siren} label="Emergency" />;
}
