import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { WaitingBooking } from '@ambufleet/core/api/fleet';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { MINUTE, toMillis } from '@ambufleet/core/time';
import type { MapPin } from '../../map/types';
import { formatSpan } from '../../text/travel';

const OVERDUE_AFTER = 10 * MINUTE;

export interface Wait {
  /** For a pin. */
  short: string;
  long: string;
  overdue: boolean;
}

export function waitOf(scheduledAt: string, now: number): Wait {
  const age = now - toMillis(scheduledAt);
  if (age <= -MINUTE)
    return { short: `in ${formatSpan(-age)}`, long: `Due in ${formatSpan(-age)}`, overdue: false };
  if (age < MINUTE) return { short: 'New', long: 'New', overdue: false };
  return { short: formatSpan(age), long: `Waiting ${formatSpan(age)}`, overdue: age >= OVERDUE_AFTER };
}

/** A row for a Pending booking that a search found, though it is not due yet. */
export function asWaiting({
  stops: [first],
  status,
  id,
  number,
  priority,
  vehicleType,
  planned,
  scheduledAt,
}: Booking): WaitingBooking[] {
  if (status !== 'pending' || !first) return [];
  const { lat, lon, address } = first;
  return [{ id, number, priority, vehicleType, planned, scheduledAt, lat, lon, address }];
}

export function waitingPin(booking: WaitingBooking, now: number, selected: boolean): MapPin {
  const { id, lat, lon, number, vehicleType } = booking;
  const { short, long, overdue } = waitOf(booking.scheduledAt, now);
  const name = `Booking ${number}, ${VEHICLE_TYPE_NAMES[vehicleType]}, ${long}`;
  if (booking.priority === 'emergency')
    return {
      id,
      lat,
      lon,
      kind: 'emergency',
      text: `Emergency · ${short}`,
      name: `Emergency. ${name}`,
      selected,
    };
  return { id, lat, lon, kind: overdue ? 'overdue' : 'waiting', text: short, name, selected };
}
