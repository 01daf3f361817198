import type { Booking } from './api/bookingRecord';
import { isActive } from './bookingStatus';

/** An emergency comes first, and looks it, until the patient is dropped. */
export function isUrgent({ priority, status }: Pick<Booking, 'priority' | 'status'>): boolean {
  return priority === 'emergency' && (status === 'pending' || isActive(status));
}
