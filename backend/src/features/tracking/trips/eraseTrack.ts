import { inArray, sql } from 'drizzle-orm';
import { deleteWithBooking, type Eraser } from '../../../db/erasers';
import { assignments } from '../../../db/schema/bookings';
import { feedVersions, tripFixes } from '../../../db/schema/tracking';

const deleteFixes = deleteWithBooking(tripFixes.bookingId);

export const eraseTrack: Eraser = {
  ...deleteFixes,
  async ofBookings(tx, ids) {
    // A new feed version has any write that is under way judged again, so that it cannot put fixes back.
    const owners = tx
      .select({ id: assignments.orgId })
      .from(assignments)
      .where(inArray(assignments.bookingId, ids));
    await tx
      .update(feedVersions)
      .set({ version: sql`${feedVersions.version} + 1` })
      .where(inArray(feedVersions.orgId, owners));
    await deleteFixes.ofBookings?.(tx, ids);
  },
};
