import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { CODE_TRIES, isBeforePickup } from '@ambufleet/core/bookingStatus';
import { countOf } from '../../text/format';
import { Notice } from '../../ui/Notice';
import { isCodeLocked } from './standing';

/** Wrong tries stay with the booking, so whoever is sent next must hear of them before the patient's door. */
export function CodeTriesNotice({ booking, advice }: { booking: Booking; advice: string }) {
  const { status, codeAttempts } = booking;
  if (!isBeforePickup(status) || codeAttempts === 0) return null;
  if (isCodeLocked(booking)) return <Notice tone="red" title="The patient code is locked" message={advice} />;
  const message = `${countOf(codeAttempts, 'wrong code')} so far. It locks after ${CODE_TRIES - codeAttempts} more.`;
  return <Notice tone="amber" message={message} />;
}
