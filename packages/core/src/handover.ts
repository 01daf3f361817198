import type { Booking, Handover, Stop } from './api/bookingRecord';
import { isActive } from './bookingStatus';

interface Relayed<H> extends Pick<Booking, 'stops' | 'status'> {
  handover: H | null;
}
type Times = Pick<Handover, 'calledAt' | 'declinedAt' | 'doneAt'>;

/** A change of crew clears every unfinished Arrived, so one that stands is the present crew's. */
function isMarkedSince(stops: readonly Stop[], moment: string): boolean {
  return stops.some(({ arrivedAt, leftAt }) => (leftAt ? leftAt > moment : arrivedAt !== null));
}

/** Since when the patient has been in the vehicle that they are in. Left counts where the code is still to come. */
export function boardedAt({ stops, handover }: Relayed<Times>): string | null {
  return handover?.doneAt ?? stops.find(({ boards }) => boards)?.leftAt ?? null;
}

/** The handover that the relief has still to make. As with any missed step, a later one stands in for it. */
export function openHandover<H extends Times>({ status, stops, handover }: Relayed<H>): H | null {
  if (!handover || handover.doneAt || !(status === 'pending' || isActive(status))) return null;
  return isMarkedSince(stops, handover.calledAt) ? null : handover;
}

/** The relief has said no, and has not accepted after all. */
export function hasDeclinedHandover(trip: Relayed<Times> & Pick<Booking, 'acceptedAt'>): boolean {
  return !trip.acceptedAt && !!openHandover(trip)?.declinedAt;
}

/** Since when the crew that holds the trip has been asked to take it, while they have given no sign. */
export function unansweredSince(
  trip: Relayed<Times> & Pick<Booking, 'acceptedAt' | 'dispatchedAt'>,
): string | null {
  const { status, acceptedAt, dispatchedAt, stops } = trip;
  if (acceptedAt || !isActive(status) || hasDeclinedHandover(trip)) return null;
  if (trip.handover || status === 'picked_up') return openHandover(trip)?.calledAt ?? null;
  return dispatchedAt && !isMarkedSince(stops, dispatchedAt) ? dispatchedAt : null;
}
