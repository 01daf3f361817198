import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { isActive } from '@ambufleet/core/bookingStatus';
import { formatIst } from '@ambufleet/core/time';
import { countOf, formatWhen } from '../../text/format';

export function formatDay(moment: string): string {
  return formatIst(moment, 'ddd D MMM');
}

/** A trip's time, or its day while it waits for the patient's word. */
export function tripTimeOf({ scheduledAt, whenReady }: Booking, now: number): string {
  return whenReady ? `${formatDay(scheduledAt)}, when ready` : formatWhen(scheduledAt, now);
}

/** `6 trips (3 of them returns), Mon 11 Jan to Fri 15 Jan` */
export function describeTrips(trips: readonly Booking[]): string {
  const days = [
    ...new Set(
      trips
        .map(({ scheduledAt }) => scheduledAt)
        .sort()
        .map(formatDay),
    ),
  ];
  const returns = trips.filter(({ returnOf }) => returnOf).length;
  const share = returns > 0 && trips.length > 1 ? ` (${countOf(returns, 'return')})` : '';
  return `${countOf(trips.length, 'trip')}${share}, ${days.length > 1 ? `${days[0]} to ${days.at(-1)}` : days[0]}`;
}

/** Names each trip that a change to the series passes over, and why. Empty if there is none. */
export function describeLeftAlone(trips: readonly Booking[]): string {
  return trips
    .map(({ number, status }) => {
      const why = isActive(status) ? 'is under way' : 'is the way home from a trip that has begun';
      return `${number} ${why}, and is left alone.`;
    })
    .join(' ');
}
