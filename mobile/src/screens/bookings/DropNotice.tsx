import type { Booking } from '@ambufleet/core/api/bookingRecord';
import Hospital from 'lucide-react-native/icons/hospital';
import type { ReactNode } from 'react';
import { formatTime } from '../../text/format';
import { Notice } from '../../ui/Notice';

/** For an emergency that has no drop yet. `setDrop` is the button, for those who may. */
export function DropNotice({ booking, setDrop }: { booking: Booking; setDrop: ReactNode }) {
  const { status, dropAskedAt, driverName } = booking;
  return (
    <Notice
      tone={dropAskedAt || status === 'picked_up' ? 'red' : 'amber'}
      icon={Hospital}
      title={dropAskedAt ? `${driverName} asked for the drop at ${formatTime(dropAskedAt)}` : 'No drop yet'}
      message="The trip cannot be Dropped until a dispatcher sets it."
      action={setDrop}
    />
  );
}
