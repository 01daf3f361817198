import { randomBytes } from 'node:crypto';
import { DAY, HOUR, toIso } from '@ambufleet/core/time';
import { and, eq, gt, isNull, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import { familyLinks } from '../../db/schema/familyLinks';
import type { Db } from '../../db/types';
import type { BookingChange } from '../../http/host';

const LASTS = {
  /** As long as the form's draft is kept. */
  unbooked: 12 * HOUR,
  /** Long enough for a relative to see that the trip ended well. */
  afterEnd: 2 * HOUR,
  /** Longer than any drive, so only a trip that nobody closed gets here. */
  afterLastStep: 3 * DAY,
};

/** What came through a link, or was said of it, goes with it. */
export const REVOKED = { trackingToken: null, callerLocation: null, textedTo: null, linkSms: null };

export function freshLink() {
  return { ...REVOKED, trackingToken: randomBytes(16).toString('hex') };
}

/** For `familyLinks` left-joined to `bookings`. */
export function isUnexpired(now: number): SQL {
  const { droppedAt, cancelledAt, scheduledAt, lastMilestoneAt } = bookings;
  const endedAt = sql`coalesce(${droppedAt}, ${cancelledAt})`;
  return sql`case
    when ${familyLinks.bookingId} is null then ${familyLinks.createdAt} > ${toIso(now - LASTS.unbooked)}
    when ${endedAt} is not null then ${endedAt} > ${toIso(now - LASTS.afterEnd)}
    else greatest(${scheduledAt}, ${lastMilestoneAt}) > ${toIso(now - LASTS.afterLastStep)} end`;
}

/** A link that this user made from a form, and that no booking has taken. */
export function isEarlyLink(id: string, userId: string, now: number): SQL | undefined {
  return and(
    eq(familyLinks.id, id),
    eq(familyLinks.createdBy, userId),
    isNull(familyLinks.bookingId),
    gt(familyLinks.createdAt, toIso(now - LASTS.unbooked)),
  );
}

/**
 * Gives a new booking the link that its form made, or else a fresh one. A link never stays with a booking whose phone
 * is not the one that it was texted to: that number may have been mistyped.
 */
export async function keepLink({ context, tx, before, after, linkId }: BookingChange): Promise<void> {
  const { id: bookingId, orgId, createdBy, createdAt } = after;
  const phone = after.patientPhone ?? '';
  const { textedTo } = familyLinks;
  if (before) {
    if (before.patientPhone === after.patientPhone) return;
    await tx
      .update(familyLinks)
      .set(freshLink())
      .where(and(eq(familyLinks.bookingId, bookingId), ne(textedTo, phone)));
    return;
  }
  if (linkId) {
    const [taken] = await tx
      .update(familyLinks)
      .set({ bookingId })
      .where(
        and(isEarlyLink(linkId, createdBy, context.clock.now()), or(isNull(textedTo), eq(textedTo, phone))),
      )
      .returning({ id: familyLinks.id });
    if (taken) return;
  }
  await tx.insert(familyLinks).values({ ...freshLink(), bookingId, orgId, createdBy, createdAt });
}

/** A call that was never booked leaves no phone or position behind. */
export async function forgetUnbookedLinks(db: Db, now: number): Promise<void> {
  await db
    .delete(familyLinks)
    .where(and(isNull(familyLinks.bookingId), lte(familyLinks.createdAt, toIso(now - LASTS.unbooked))));
}
