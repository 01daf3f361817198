import type { AlertKind } from '@ambufleet/core/api/alerts';
import { isActive } from '@ambufleet/core/bookingStatus';
import { hasDeclinedHandover } from '@ambufleet/core/handover';
import { awaitsDrop } from '@ambufleet/core/stops';
import { toIso } from '@ambufleet/core/time';
import { hasLeftWithoutCode, waitsToConfirm } from '@ambufleet/core/waiting';
import { and, eq, isNull } from 'drizzle-orm';
import { alerts } from '../../db/schema/alerts';
import type { BookingChange, BookingRecord } from '../../http/host';
import { raiseAlerts } from '../alerts/alerts';

/** Until Dropped, the stopwatch reading that vouches for a wait may be next in the phone's queue. */
function hasWaitToConfirm(booking: BookingRecord): boolean {
  return waitsToConfirm(booking).some(({ vouched, billed }) => booking.droppedAt || vouched > billed);
}

/** The time itself, so that asking again raises the alert again. */
function unansweredAskForDrop({ status, stops, dropAskedAt }: BookingRecord): string | false {
  return isActive(status) && awaitsDrop(stops) && (dropAskedAt ?? false);
}

const CONDITIONS: [AlertKind, (booking: BookingRecord) => boolean | string][] = [
  ['code_missing', hasLeftWithoutCode],
  ['waiting_to_confirm', hasWaitToConfirm],
  ['drop_needed', unansweredAskForDrop],
  ['relief_declined', hasDeclinedHandover],
];

/** Keeps an alert open for what only the desk can settle: a missing code, a wait to confirm, a drop to set, a relief to replace. */
export async function followPickups({ context, tx, before, after }: BookingChange): Promise<void> {
  if (!before) return;
  const { orgId, id: bookingId, vehicleId, driverId } = after;
  const now = toIso(context.clock.now());
  for (const [kind, holds] of CONDITIONS) {
    if (holds(before) === holds(after) && before.vehicleId === vehicleId) continue;
    const open = and(eq(alerts.bookingId, bookingId), eq(alerts.kind, kind), isNull(alerts.clearedAt));
    if (holds(before)) await tx.update(alerts).set({ clearedAt: now }).where(open);
    if (holds(after) && vehicleId)
      await raiseAlerts(tx, orgId, [{ kind, vehicleId, bookingId, driverId }], now);
  }
}
