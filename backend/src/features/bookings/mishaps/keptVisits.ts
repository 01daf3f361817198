import type { Stop } from '@ambufleet/core/api/bookingRecord';
import { openHandover } from '@ambufleet/core/handover';
import type { BookingRecord } from '../../../http/host';
import { invalid } from '../../../http/refusals';
import { samePositions } from '../tripQuote';

/**
 * The fields for an edit of the stops of a trip that was unassigned. Its finished pickups keep their times and waiting,
 * but one where the patient is now to board must be visited again.
 */
export function keepingVisits(
  booking: BookingRecord,
  edited: Stop[],
): Pick<BookingRecord, 'stops' | 'handover'> {
  const unclaimed = booking.stops.filter(({ kind }) => kind === 'pickup');
  const formerOf = edited.map((stop) => {
    const at = unclaimed.findIndex((old) => stop.kind === 'pickup' && samePositions([old], [stop]));
    return at < 0 ? undefined : unclaimed.splice(at, 1)[0];
  });
  const stops = edited.map((stop, index) => {
    const old = formerOf[index];
    const stands = old?.leftAt && (!stop.boards || old.boards);
    return stands ? { ...old, ...stop, arrivedAt: old.arrivedAt, leftAt: old.leftAt } : stop;
  });

  // The next driver is sent on from the last finished pickup, and would never see one put before it.
  const last = stops.findLastIndex(({ leftAt }) => leftAt);
  const wasPassed = (old?: Stop) => old && booking.stops.slice(old.seq - 1).some(({ leftAt }) => leftAt);
  if (stops.some(({ boards }, index) => index < last && !boards && !wasPassed(formerOf[index])))
    throw invalid('stops', `must have pickup ${last + 1}, which is finished, before those still to make`);

  const isAboard = stops.some(({ boards, leftAt }) => boards && leftAt);
  return { stops, handover: isAboard ? openHandover(booking) : null };
}
