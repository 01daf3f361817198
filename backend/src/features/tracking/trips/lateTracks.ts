import { eq } from 'drizzle-orm';
import { asBulkWork } from '../../../db/bulkWork';
import { bookings } from '../../../db/schema/bookings';
import { lateTracks } from '../../../db/schema/tracking';
import type { Db } from '../../../db/types';
import type { Context } from '../../../http/host';
import { inNameOf, LockedBooking } from '../../bookings/lockedBooking';
import { recheckWaiting } from '../../bookings/waiting';

/** In the name of the driver, whose phone or vehicle sent the fixes. */
async function checkTrack(context: Context, tx: Db, bookingId: string): Promise<void> {
  const [trip] = await tx.select().from(bookings).where(eq(bookings.id, bookingId)).for('no key update');
  await tx.delete(lateTracks).where(eq(lateTracks.bookingId, bookingId));
  // One that has gone on with another crew is checked at its drop.
  if (!trip?.droppedAt || !trip.driverId) return;
  const caller = inNameOf(context, { id: trip.driverId, orgId: trip.orgId, role: 'driver' });
  await recheckWaiting(new LockedBooking(context, tx, caller, trip));
}

export async function checkLateTracks(context: Context): Promise<void> {
  const { db } = context;
  for (const { bookingId } of await db.selectDistinct().from(lateTracks))
    await asBulkWork(() => db.transaction((tx) => checkTrack(context, tx, bookingId)));
}
