import { BOOKING_STATUSES, STATUS_NAMES } from '@ambufleet/core/bookingStatus';
import { useT } from '../text/i18n';
import type { Tone } from '../theme';
import { Badge } from '../ui/Badge';

/** The label and colour of every status of a booking, a vehicle or an invoice. */
export const STATUSES = {
  pending: { label: STATUS_NAMES.pending, tone: 'amber' },
  dispatched: { label: STATUS_NAMES.dispatched, tone: 'blue' },
  picked_up: { label: STATUS_NAMES.picked_up, tone: 'blue' },
  dropped: { label: STATUS_NAMES.dropped, tone: 'amber' },
  completed: { label: STATUS_NAMES.completed, tone: 'green' },
  cancelled: { label: STATUS_NAMES.cancelled, tone: 'grey' },

  available: { label: 'Available', tone: 'green' },
  on_trip: { label: 'On trip', tone: 'blue' },
  offline: { label: 'Offline', tone: 'grey' },
  maintenance: { label: 'Maintenance', tone: 'amber' },

  open: { label: 'Open', tone: 'blue' },
  part_paid: { label: 'Part paid', tone: 'amber' },
  paid: { label: 'Paid', tone: 'green' },
  overdue: { label: 'Overdue', tone: 'red' },
} as const satisfies Record<string, { label: string; tone: Tone }>;

export function StatusBadge({ status }: { status: keyof typeof STATUSES }) {
  const t = useT();
  const { label, tone } = STATUSES[status];
  const ofBooking = BOOKING_STATUSES.find((known) => known === status);
  return <Badge tone={tone} label={ofBooking ? t(`status.${ofBooking}`) : label} />;
}
