import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { isPaused } from '@ambufleet/core/series';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Pause from 'lucide-react-native/icons/pause';
import { dotted } from '../../text/format';
import { Badge } from '../../ui/Badge';

export function SeriesBadge({ booking }: { booking: Booking }) {
  if (!booking.seriesId) return null;
  const paused = isPaused(booking);
  return (
    <Badge
      tone={paused ? 'amber' : 'grey'}
      icon={paused ? Pause : CalendarSync}
      label={dotted('Series', booking.returnOf && 'return', paused && 'paused')}
    />
  );
}
