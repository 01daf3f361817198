import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { useT } from '../../text/i18n';
import { Notice } from '../../ui/Notice';

export function ErasureNotice({ booking }: { booking: Booking }) {
  const t = useT();
  if (!booking.erasureRequestedAt || booking.anonymisedAt) return null;
  return <Notice title={t('trip.erasure')} message={t('trip.erasureNote')} />;
}
