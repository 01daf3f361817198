import { istDay, toIso, toMillis } from '@ambufleet/core/time';
import { and, eq } from 'drizzle-orm';
import { bookings } from '../../../db/schema/bookings';
import type { BookingRecord } from '../../../http/host';
import { visibleTo } from '../../../http/scope';
import { isPlanned } from '../create';
import { LockedBooking } from '../lockedBooking';
import { fareText, quoteTrip } from '../tripQuote';

/** A return with a time of its own keeps it, unless its trip has left that day or passed that time. */
function isLeftBehind(back: BookingRecord, was: string, is: string): boolean {
  if (back.whenReady || back.scheduledAt <= is) return true;
  // The desk may have moved the return first.
  return istDay(is) !== istDay(was) && istDay(is) !== istDay(back.scheduledAt);
}

/** Moves a return as far as its outward trip has just moved from `was`, where it would otherwise be left behind. */
export async function bringReturnAlong(outward: LockedBooking, was: string): Promise<void> {
  const { context, tx, caller, record } = outward;
  if (!record.seriesId || record.scheduledAt === was) return;
  const [back] = await tx
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.seriesId, record.seriesId),
        eq(bookings.returnOf, record.id),
        eq(bookings.status, 'pending'),
        visibleTo(caller.actor, bookings),
      ),
    )
    .for('no key update');
  if (!back || !isLeftBehind(back, was, record.scheduledAt)) return;
  const stay = back.whenReady ? 0 : toMillis(back.scheduledAt) - toMillis(was);
  const scheduledAt = toIso(toMillis(record.scheduledAt) + stay);
  const quote = quoteTrip(back, { ...back, scheduledAt });
  const [from, to] = [back.fareQuoted, quote.fareQuoted].map(fareText);
  await new LockedBooking(context, tx, caller, back).change(
    { ...quote, planned: isPlanned(scheduledAt, caller.now), version: back.version + 1 },
    { action: 'moved_with_outward', ...(from !== to && { from, to }) },
  );
}
