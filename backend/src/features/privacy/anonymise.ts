import { toIso } from '@ambufleet/core/time';
import { and, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { asBulkWork } from '../../db/bulkWork';
import { bookings, owingRefund } from '../../db/schema/bookings';
import type { Db } from '../../db/types';
import type { Context } from '../../http/host';
import { transact } from '../../http/idempotency';
import { recordAudit } from '../audit/record';
import { oweScrub } from './scrub';

/** Few enough that a booking being saved meanwhile waits only a moment. */
const SLICE = 20;

/** A refund cannot be paid to someone whose name and phone are gone, so erasure waits for it. */
export const owesNoRefund = sql`(${owingRefund}) is not true`;

/** A patient's request is carried out in the name of the admin who logged it. */
type Grounds = { why: 'retention'; actorId: string } | { why: 'patient request' };

async function anonymiseSlice(context: Context, tx: Db, due: SQL | undefined, grounds: Grounds, now: string) {
  const { id, orgId, erasureRequestedBy } = bookings;
  const records = await tx
    .select({ id, orgId, erasureRequestedBy })
    .from(bookings)
    .where(and(due, isNull(bookings.anonymisedAt)))
    .orderBy(id)
    .for('no key update');
  if (records.length === 0) return 0;

  const ids = records.map((record) => record.id);
  for (const eraser of context.erasers) await eraser.ofBookings?.(tx, ids);
  await tx.update(bookings).set({ anonymisedAt: now }).where(inArray(id, ids));
  for (const record of records) {
    const actor = {
      id: 'actorId' in grounds ? grounds.actorId : record.erasureRequestedBy!,
      orgId: record.orgId,
    };
    await recordAudit(tx, actor, { action: 'anonymised', to: grounds.why, bookingId: record.id, at: now });
  }
  await oweScrub(context, tx, now);
  return ids.length;
}

/** Clears the patient from those of these bookings that are still `due` once locked, and keeps the money. */
export async function anonymise(
  context: Context,
  found: readonly { id: string }[],
  due: SQL | undefined,
  grounds: Grounds,
): Promise<number> {
  let anonymised = 0;
  for (let start = 0; start < found.length; start += SLICE) {
    const ids = found.slice(start, start + SLICE).map(({ id }) => id);
    const slice = and(inArray(bookings.id, ids), due);
    anonymised += await asBulkWork(() =>
      transact(context.db, (tx) => anonymiseSlice(context, tx, slice, grounds, toIso(context.clock.now()))),
    );
  }
  return anonymised;
}
