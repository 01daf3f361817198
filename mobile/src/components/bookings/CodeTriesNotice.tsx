import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { CODE_TRIES, isBeforePickup } from '@ambufleet/core/bookingStatus';
import { useT } from '../../text/i18n';
import { Notice } from '../../ui/Notice';
import { isCodeLocked } from './standing';

/** Wrong tries stay with the booking, so whoever is sent next must hear of them before the patient's door. */
export function CodeTriesNotice({ booking, advice }: { booking: Booking; advice: string }) {
  const t = useT();
  const { status, codeAttempts } = booking;
  if (!isBeforePickup(status) || codeAttempts === 0) return null;
  if (isCodeLocked(booking)) return <Notice tone="red" title={t('code.locked')} message={advice} />;
  const message = t('code.wrongSoFar', { count: codeAttempts, left: CODE_TRIES - codeAttempts });
  return <Notice tone="amber" message={message} />;
}
