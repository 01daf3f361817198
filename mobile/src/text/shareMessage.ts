import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { Organisation } from '@ambufleet/core/api/organisation';
import { isBeforePickup } from '@ambufleet/core/bookingStatus';
import { familyLinkOf } from '@ambufleet/core/familyLink';
import { formatRupees } from '@ambufleet/core/money';
import { formatPhone } from '@ambufleet/core/phone';
import { isPaused } from '@ambufleet/core/series';
import { formatIst } from '@ambufleet/core/time';
import { tellAdvances, tellFare, tellRefund } from './fareMessage';

export function formatTripTime({ scheduledAt, whenReady }: Booking): string {
  return formatIst(scheduledAt, whenReady ? 'ddd D MMM, [when ready]' : 'ddd D MMM, h:mm a');
}

export function tellLink(link: string): string {
  return `Follow the ambulance, or send us your location: ${link}`;
}

/** For the caller. It may be forwarded or read on a locked screen, so it names no patient and no condition. */
export function shareMessage(
  { name, phone }: Organisation,
  booked: readonly Booking[],
  address: string,
): string {
  const questions = phone && `Questions? Call ${formatPhone(phone)}.`;
  const standing = booked.filter(({ status }) => status !== 'cancelled');
  const toCome = standing.filter(({ status, paused }) => isBeforePickup(status) && !paused);
  if (toCome.length === 0 && standing.some(isPaused))
    return [`${name}: your trips are paused. Tell us when they should start again.`, questions]
      .filter(Boolean)
      .join('\n');
  const trips = toCome.length > 0 ? toCome : standing.slice(-1);
  const [first] = trips;
  if (!first) {
    const what = booked.length > 1 ? `all ${booked.length} trips are` : `booking ${booked[0]?.number} is`;
    return [`${name}: ${what} cancelled.`, tellRefund(booked), questions].filter(Boolean).join('\n');
  }
  const { number, fareQuoted, code, trackingToken, scheduledAt, createdAt } = first;
  const isSeries = trips.length > 1;
  // A return leg, or a trip moved into the night, has a fare of its own.
  const ownFare = (trip: Booking) =>
    trip.fareQuoted === fareQuoted
      ? ''
      : `, ${trip.fareQuoted === null ? 'fare to be confirmed' : formatRupees(trip.fareQuoted)}`;
  const each = trips.some(ownFare) ? ' a trip unless shown below' : ' a trip';
  const time = scheduledAt > createdAt ? ` for ${formatTripTime(first)}` : '';
  return [
    isSeries
      ? `${name}: ${trips.length} trips are booked.`
      : `${name}: booking ${number} is confirmed${time}.`,
    tellFare(first, isSeries ? each : ''),
    ...tellAdvances(trips),
    tellRefund(booked),
    ...(isSeries
      ? [
          "Give the driver that trip's code at pickup:",
          ...trips.map(
            (trip) =>
              `${formatTripTime(trip)}${trip.returnOf ? ' (return)' : ''}: ${trip.number}, code ${trip.code}${ownFare(trip)}`,
          ),
        ]
      : [code && `Give the driver code ${code} at pickup.`]),
    trackingToken && `${isSeries ? `${number}: ` : ''}${tellLink(familyLinkOf(address, trackingToken))}`,
    questions,
  ]
    .filter(Boolean)
    .join('\n');
}
