import { ANONYMISE_BATCH, type PatientRequestOutcome } from '@ambufleet/core/api/privacy';
import { OPEN_STATUSES } from '@ambufleet/core/bookingStatus';
import { and, desc, inArray, isNotNull, isNull, not, type SQL } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import type { Db } from '../../db/types';
import type { Actor, Context } from '../../http/host';
import { transact } from '../../http/idempotency';
import { notFound } from '../../http/refusals';
import { visibleTo } from '../../http/scope';
import { recordAudit } from '../audit/record';
import type { Caller } from '../bookings/lockedBooking';
import { anonymise, owesNoRefund } from './anonymise';

export const isOwed = and(isNotNull(bookings.erasureRequestedAt), isNull(bookings.anonymisedAt));
const isOpen = inArray(bookings.status, OPEN_STATUSES);

export function selectRemaining(db: Db, actor: Actor, which: SQL | undefined) {
  const { id, number, status, patientName, scheduledAt, erasureRequestedAt } = bookings;
  return db
    .select({ id, number, status, patientName, scheduledAt, erasureRequestedAt })
    .from(bookings)
    .where(and(visibleTo(actor, bookings), which));
}

/** Anonymises the bookings that a patient asked about, once they have ended and any refund is paid. */
export async function anonymiseOwed(context: Context, among?: SQL): Promise<number> {
  const due = and(isOwed, not(isOpen), owesNoRefund, among);
  const ended = await context.db.select({ id: bookings.id }).from(bookings).where(due).limit(ANONYMISE_BATCH);
  return anonymise(context, ended, due, { why: 'patient request' });
}

/** Stores the request before anything is erased, so that a crash cannot lose it. */
async function logRequest(tx: Db, { actor, now }: Caller, bookingIds: string[]) {
  const named = and(visibleTo(actor, bookings), inArray(bookings.id, bookingIds));
  const records = await tx
    .select({ phone: bookings.patientPhone })
    .from(bookings)
    .where(named)
    .orderBy(bookings.id)
    .for('no key update');
  if (records.length < new Set(bookingIds).size) throw notFound('booking', 'bookingIds');

  const logged = await tx
    .update(bookings)
    .set({ erasureRequestedAt: now, erasureRequestedBy: actor.id })
    .where(and(named, isNull(bookings.erasureRequestedAt), isNull(bookings.anonymisedAt)))
    .returning({ bookingId: bookings.id });
  for (const { bookingId } of logged)
    await recordAudit(tx, actor, { action: 'erasure_requested', bookingId, at: now });
  return { logged: logged.length, phones: records.flatMap(({ phone }) => phone ?? []) };
}

export async function takePatientRequest(
  context: Context,
  caller: Caller,
  bookingIds: string[],
): Promise<PatientRequestOutcome> {
  const { db } = context;
  const named = inArray(bookings.id, bookingIds);
  const countDone = () => db.$count(bookings, and(named, isNotNull(bookings.anonymisedAt)));
  const doneBefore = await countDone();
  const { logged, phones } = await transact(db, (tx) => logRequest(tx, caller, bookingIds));
  await anonymiseOwed(context, named);

  const leftOut = and(inArray(bookings.patientPhone, phones), isNull(bookings.erasureRequestedAt));
  return {
    logged,
    // The periodic job may have done some of them.
    anonymised: (await countDone()) - doneBefore,
    owed: await selectRemaining(db, caller.actor, and(named, isOwed)).orderBy(bookings.serial),
    samePhone: await selectRemaining(db, caller.actor, leftOut)
      .orderBy(desc(bookings.serial))
      .limit(ANONYMISE_BATCH),
  };
}
