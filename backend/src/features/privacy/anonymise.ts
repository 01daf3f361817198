import type { Retention } from '@ambufleet/core/api/privacy';
import { addIst, toIso } from '@ambufleet/core/time';
import { and, inArray, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import type { Db } from '../../db/types';
import type { BookingRecord, Context } from '../../http/host';
import { found } from '../../http/refusals';
import { inOrganisation } from '../../http/scope';
import { LockedBooking, type Caller } from '../bookings/lockedBooking';
import { readOrganisation } from '../organisation/organisation';

export async function pastRetention(
  db: Db,
  { actor, now }: Caller,
): Promise<Pick<Retention, 'retentionYears' | 'cutoff'> & { condition: SQL | undefined }> {
  const { retentionYears } = await readOrganisation(db, actor.orgId);
  const cutoff = toIso(addIst(now, -retentionYears, 'year'));
  const ended = or(lt(bookings.completedAt, cutoff), lt(bookings.cancelledAt, cutoff));
  return {
    retentionYears,
    cutoff,
    condition: and(inOrganisation(actor, bookings), isNull(bookings.anonymisedAt), ended),
  };
}

export async function previewRetention(db: Db, caller: Caller): Promise<Retention> {
  const { condition, ...period } = await pastRetention(db, caller);
  const rows = await db
    .select({
      completed: sql<number>`count(${bookings.completedAt})::int`,
      cancelled: sql<number>`count(${bookings.cancelledAt})::int`,
      oldest: sql`min(${bookings.createdAt})`.mapWith(bookings.createdAt),
    })
    .from(bookings)
    .where(condition);
  return { ...period, ...found(rows, 'organisation') };
}

/** Clears the patient from locked bookings and keeps the money. */
export async function anonymise(
  context: Context,
  tx: Db,
  caller: Caller,
  records: readonly BookingRecord[],
  why: 'retention' | 'patient request',
): Promise<{ anonymised: number }> {
  const ids = records.map(({ id }) => id);
  for (const eraser of context.erasers) await eraser.ofBookings?.(tx, ids);
  await tx.update(bookings).set({ anonymisedAt: caller.now }).where(inArray(bookings.id, ids));
  for (const record of records)
    await new LockedBooking(context, tx, caller, record).audit({ action: 'anonymised', to: why });
  return { anonymised: records.length };
}
