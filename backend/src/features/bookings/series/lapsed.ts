import type { AuditAction } from '@ambufleet/core/api/audit';
import { DAY, startOfIst, toIso } from '@ambufleet/core/time';
import { and, desc, eq, exists, inArray, lt, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { auditEntries } from '../../../db/schema/audit';
import { awaitingWord, bookings, onPause } from '../../../db/schema/bookings';
import type { Context } from '../../../http/host';
import { transact } from '../../../http/idempotency';
import { inNameOf, lockBooking } from '../lockedBooking';
import { transition } from '../transition';

interface Lapsed {
  id: string;
  orgId: string;
  /** In whose name it is cancelled. */
  actorId: string;
}

/** Passes over a trip for which `stillHolds` no longer does. */
async function cancelEach(
  context: Context,
  trips: Lapsed[],
  stillHolds: SQL | undefined,
  action: AuditAction,
): Promise<void> {
  for (const { id, orgId, actorId } of trips) {
    const caller = inNameOf(context, { id: actorId, orgId, role: 'dispatcher' });
    await transact(context.db, async (tx) => {
      const trip = await lockBooking(context, tx, caller, id);
      if ((await tx.$count(bookings, and(eq(bookings.id, id), stillHolds))) === 0) return;
      // An action and not a note, which a coordinator would not be shown.
      await trip.audit({ action });
      await transition(trip, { to: 'cancelled', reason: 'caller_cancelled' });
    });
  }
}

/** A trip whose day passed during a pause would otherwise stay an open ticket for ever. Whoever paused it cancels it. */
export async function cancelMissedTrips(context: Context): Promise<void> {
  const isMissed = and(onPause, lt(bookings.scheduledAt, toIso(startOfIst(context.clock.now(), 'day'))));
  const missed = await context.db
    .selectDistinctOn([bookings.id], {
      id: bookings.id,
      orgId: bookings.orgId,
      actorId: auditEntries.actorId,
    })
    .from(bookings)
    .innerJoin(auditEntries, and(eq(auditEntries.bookingId, bookings.id), eq(auditEntries.action, 'paused')))
    .where(isMissed)
    .orderBy(bookings.id, desc(auditEntries.position));
  await cancelEach(context, missed, isMissed, 'missed_while_paused');
}

/** So would a "when ready" return that nobody calls for. It waits a whole day after its outward trip's, for a patient kept overnight. */
export async function cancelUnusedReturns(context: Context): Promise<void> {
  const yesterday = toIso(startOfIst(context.clock.now(), 'day') - DAY);
  const outward = alias(bookings, 'outward');
  const longOver = context.db
    .select({ id: outward.id })
    .from(outward)
    .where(
      and(
        eq(outward.id, bookings.returnOf),
        or(
          eq(outward.status, 'cancelled'),
          // A patient who was taken there and has paid to come back still expects to.
          and(inArray(outward.status, ['dropped', 'completed']), eq(bookings.paid, 0)),
        ),
        sql`coalesce(${outward.droppedAt}, ${outward.scheduledAt}) < ${yesterday}`,
      ),
    );
  const isUnused = and(awaitingWord, lt(bookings.scheduledAt, yesterday), exists(longOver));
  const unused = await context.db
    .select({ id: bookings.id, orgId: bookings.orgId, actorId: bookings.createdBy })
    .from(bookings)
    .where(isUnused);
  await cancelEach(context, unused, isUnused, 'return_unused');
}
