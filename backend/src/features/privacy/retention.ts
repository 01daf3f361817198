import { ANONYMISE_BATCH, type Retention } from '@ambufleet/core/api/privacy';
import { addIst, toIso } from '@ambufleet/core/time';
import { and, isNull, lt, sql } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import type { Db } from '../../db/types';
import type { Context } from '../../http/host';
import { found } from '../../http/refusals';
import { inOrganisation, when } from '../../http/scope';
import type { Caller } from '../bookings/lockedBooking';
import { readOrganisation } from '../organisation/organisation';
import { anonymise, owesNoRefund } from './anonymise';

const endedAt = sql`coalesce(${bookings.completedAt}, ${bookings.cancelledAt})`;

async function pastRetention(db: Db, { actor, now }: Caller) {
  const { retentionYears } = await readOrganisation(db, actor.orgId);
  const cutoff = toIso(addIst(now, -retentionYears, 'year'));
  const due = and(
    inOrganisation(actor, bookings),
    isNull(bookings.anonymisedAt),
    lt(endedAt, cutoff),
    owesNoRefund,
  );
  return { retentionYears, cutoff, due };
}

export async function previewRetention(db: Db, caller: Caller): Promise<Retention> {
  const { due, ...period } = await pastRetention(db, caller);
  const rows = await db
    .select({
      completed: sql<number>`count(${bookings.completedAt})::int`,
      cancelled: sql<number>`count(${bookings.cancelledAt})::int`,
      oldest: sql`min(${bookings.createdAt})`.mapWith(bookings.createdAt),
    })
    .from(bookings)
    .where(due);
  return { ...period, ...found(rows, 'organisation') };
}

export async function anonymisePastRetention(
  context: Context,
  caller: Caller,
  endedBefore?: string,
): Promise<number> {
  const { db } = context;
  const due = and(
    (await pastRetention(db, caller)).due,
    when(endedBefore, (time) => lt(endedAt, time)),
  );
  const oldest = await db
    .select({ id: bookings.id })
    .from(bookings)
    .where(due)
    .orderBy(endedAt)
    .limit(ANONYMISE_BATCH);
  return anonymise(context, oldest, due, { why: 'retention', actorId: caller.actor.id });
}
