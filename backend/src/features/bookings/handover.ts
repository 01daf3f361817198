import type { Handover, HandoverPlace } from '@ambufleet/core/api/bookingRecord';
import { boardedAt, openHandover } from '@ambufleet/core/handover';
import type { Db } from '../../db/types';
import type { BookingRecord } from '../../http/host';
import { readWhereabouts } from './whereabouts';

/** What a crew that gives up the trip leaves for the next. Until a relief has come, the patient has not moved. */
export async function handoverLeftBy(
  db: Db,
  booking: BookingRecord,
  now: string,
  place?: HandoverPlace | null,
): Promise<Handover | null> {
  const open = openHandover(booking);
  if (open) return { ...open, place: place ?? open.place };
  const { vehicleId, driverId } = booking;
  if (!boardedAt(booking) || !vehicleId || !driverId) return null;
  place ??= (await readWhereabouts(db, booking, now)).place;
  return { place, vehicleId, driverId, calledAt: now, doneAt: null };
}

/** What stands when a crew goes: the stops that it left. The wait for the next crew is then nobody's to pay. */
export function finishedWork(record: BookingRecord): Pick<BookingRecord, 'stops' | 'firstArrivedAt'> {
  return {
    stops: record.stops.map((stop) => (stop.leftAt ? stop : { ...stop, arrivedAt: null })),
    firstArrivedAt: record.stops.some(({ leftAt }) => leftAt) ? record.firstArrivedAt : null,
  };
}

/** There is nothing to hand over to the crew that the patient is still with. */
export function handoverTo(
  left: Handover | null,
  crew: Pick<Handover, 'vehicleId' | 'driverId'>,
  now: string,
): Handover | null {
  if (!left || (left.vehicleId === crew.vehicleId && left.driverId === crew.driverId)) return null;
  return { ...left, calledAt: now, declinedAt: undefined };
}
