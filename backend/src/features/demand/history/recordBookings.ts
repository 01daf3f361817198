import { isDeepStrictEqual } from 'node:util';
import { SECOND, toMillis } from '@ambufleet/core/time';
import { inArray } from 'drizzle-orm';
import type { Eraser } from '../../../db/erasers';
import { bookedPickups, thisTransaction } from '../../../db/schema/demand';
import type { BookingChange, BookingRecord } from '../../../http/host';
import { cellAt, DISTRICT_RESOLUTION } from '../cells';

const LONGEST_WAIT_SECONDS = 2 ** 31 - 1;

function pickupsOf(booking: BookingRecord) {
  const { scheduledAt, firstArrivedAt, cancelReason, vehicleType, hospitalId, planned } = booking;
  const wasNoCall = cancelReason === 'duplicate' || cancelReason === 'test';
  const stops = wasNoCall ? [] : booking.stops.filter((stop) => stop.kind === 'pickup');
  const waited = firstArrivedAt && Math.round((toMillis(firstArrivedAt) - toMillis(scheduledAt)) / SECOND);
  return {
    at: scheduledAt,
    cells: stops.map((stop) => cellAt(stop)),
    districts: stops.map((stop) => cellAt(stop, DISTRICT_RESOLUTION)),
    vehicleType,
    hospitalId,
    planned,
    unserved: cancelReason === 'no_vehicle',
    secondsToArrive: typeof waited === 'number' ? Math.max(0, Math.min(waited, LONGEST_WAIT_SECONDS)) : null,
  };
}

export async function recordBooking({ tx, before, after }: BookingChange): Promise<void> {
  const pickups = pickupsOf(after);
  if (before && isDeepStrictEqual(pickups, pickupsOf(before))) return;
  await tx
    .insert(bookedPickups)
    .values({ ...pickups, bookingId: after.id, orgId: after.orgId })
    .onConflictDoUpdate({ target: bookedPickups.bookingId, set: { ...pickups, changedIn: thisTransaction } });
}

/** A cell and its district together would narrow down where the pickup was. */
export const eraseDistricts: Eraser = {
  table: bookedPickups,
  erases: [bookedPickups.districts],
  ofBookings: (tx, ids) =>
    tx
      .update(bookedPickups)
      .set({ districts: null, changedIn: thisTransaction })
      .where(inArray(bookedPickups.bookingId, ids)),
};
