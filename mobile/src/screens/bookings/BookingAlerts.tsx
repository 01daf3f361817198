import type { AlertKind } from '@ambufleet/core/api/alerts';
import { OpenAlerts } from '../../components/alerts/OpenAlerts';
import { useProfile } from '../../data/session/useProfile';

/** The page has a notice of its own for each of these, with the button that settles it. */
const EXPLAINED: AlertKind[] = [
  'unaccepted',
  'code_locked',
  'code_missing',
  'waiting_to_confirm',
  'drop_needed',
  'relief_declined',
];

export function BookingAlerts({ bookingId }: { bookingId: string }) {
  if (useProfile().user.role === 'hospital') return null;
  return <OpenAlerts key={bookingId} of={{ bookingId }} except={EXPLAINED} />;
}
