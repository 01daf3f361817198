import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { Notice } from '../../ui/Notice';

export function ErasureNotice({ booking }: { booking: Booking }) {
  if (!booking.erasureRequestedAt || booking.anonymisedAt) return null;
  return (
    <Notice
      title="The patient asked for erasure"
      message="Their name, phone and addresses go, from the receipt too, once this trip is completed or cancelled."
    />
  );
}
