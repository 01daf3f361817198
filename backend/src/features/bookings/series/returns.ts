import { DAY, istDay, toIso, toMillis } from '@ambufleet/core/time';
import { and, eq } from 'drizzle-orm';
import { bookings } from '../../../db/schema/bookings';
import { visibleTo } from '../../../http/scope';
import { isPlanned } from '../create';
import { LockedBooking } from '../lockedBooking';
import { fareText, quoteTrip } from '../tripQuote';

/** A return with a time of its own keeps it, unless its trip has left that day or passed that time. */
function timeAfterMove(back: number, was: number, is: number): number {
  const stay = back - was;
  if (istDay(is) === istDay(was) && stay > 0) return back > is ? back : is + stay;
  // The desk may have moved the return first, to the trip's new day or the night after it.
  const wentAhead = stay <= 0 || istDay(back) === istDay(is) || (stay > DAY && back > is && back - is <= DAY);
  if (!wentAhead) return is + stay;
  return back > is ? back : is + (((stay % DAY) + DAY) % DAY);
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
  if (!back) return;
  const scheduledAt = back.whenReady
    ? record.scheduledAt
    : toIso(timeAfterMove(toMillis(back.scheduledAt), toMillis(was), toMillis(record.scheduledAt)));
  if (scheduledAt === back.scheduledAt) return;
  const quote = quoteTrip(back, { ...back, scheduledAt });
  const [from, to] = [back.fareQuoted, quote.fareQuoted].map(fareText);
  await new LockedBooking(context, tx, caller, back).change(
    { ...quote, planned: isPlanned(scheduledAt, caller.now), version: back.version + 1 },
    { action: 'moved_with_outward', ...(from !== to && { from, to }) },
  );
}
