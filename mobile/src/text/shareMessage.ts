import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { Organisation } from '@ambufleet/core/api/organisation';
import { formatRupees } from '@ambufleet/core/money';
import { formatPhone } from '@ambufleet/core/phone';
import { formatIst } from '@ambufleet/core/time';

export function formatTripTime(scheduledAt: string): string {
  return formatIst(scheduledAt, 'ddd D MMM, h:mm a');
}

/** For the caller. It may be forwarded or read on a locked screen, so it names no patient and no condition. */
export function shareMessage({ name, phone }: Organisation, trips: readonly Booking[]): string {
  const [first] = trips;
  if (!first) return '';
  const { number, fareQuoted, code, scheduledAt, createdAt } = first;
  const isSeries = trips.length > 1;
  const fare = fareQuoted === null ? 'Fare to be confirmed.' : `Fare ${formatRupees(fareQuoted)}`;
  const waiting = first.rateCard?.waitingPerMin ? ', plus any waiting time.' : '.';
  const time = scheduledAt > createdAt ? ` for ${formatTripTime(scheduledAt)}` : '';
  return [
    isSeries
      ? `${name}: ${trips.length} trips are booked.`
      : `${name}: booking ${number} is confirmed${time}.`,
    fareQuoted === null ? fare : `${fare}${isSeries ? ' a trip' : ''}${waiting}`,
    ...(isSeries
      ? [
          "Give the driver that day's code at pickup:",
          ...trips.map((trip) => `${formatTripTime(trip.scheduledAt)}: ${trip.number}, code ${trip.code}`),
        ]
      : [code && `Give the driver code ${code} at pickup.`]),
    phone && `Questions? Call ${formatPhone(phone)}.`,
  ]
    .filter(Boolean)
    .join('\n');
}
