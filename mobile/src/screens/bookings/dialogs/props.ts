import type { Booking } from '@ambufleet/core/api/bookingRecord';

export interface BookingDialogProps {
  booking: Booking;
  onClose: () => void;
}
