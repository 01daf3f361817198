import { randomUUID } from 'node:crypto';
import type { Received } from '@ambufleet/core/api/endpoint';
import { MAX_PAISE } from '@ambufleet/core/api/fields';
import type { paymentsApi } from '@ambufleet/core/api/payments';
import { balanceOf, takesAdvance } from '@ambufleet/core/balance';
import { possibleOriginals } from '@ambufleet/core/duplicatePayment';
import { formatRupees } from '@ambufleet/core/money';
import { REVIEW_REASONS } from '@ambufleet/core/reviewReasons';
import { clampMoment, toMillis } from '@ambufleet/core/time';
import { and, eq } from 'drizzle-orm';
import { assignments, bookings } from '../../db/schema/bookings';
import { payments } from '../../db/schema/payments';
import type { Db } from '../../db/types';
import type { BookingRecord, Context } from '../../http/host';
import { conflict, found, invalid, notFound } from '../../http/refusals';
import { inOrganisation } from '../../http/scope';
import { LockedBooking, type Caller } from '../bookings/lockedBooking';
import { completeIfSettled, owedOn, tellOfMoney } from '../bookings/settlement';
import { takeBillNumber } from '../organisation/counters';
import { selectDriversOf, selectPaymentsOf } from './view';

type PaymentInput = Received<typeof paymentsApi.create>['body'];
export type PaymentRecord = typeof payments.$inferSelect;

export function withPayment(
  { paid, billed }: BookingRecord,
  method: PaymentRecord['method'],
  amount: number,
): Pick<BookingRecord, 'paid' | 'billed'> {
  return { paid: paid + amount, billed: method === 'billed' ? billed + amount : billed };
}

/** Takes the amount off the balance, completing the trip if that settles it, and returns the receipt's number. */
export async function applyToBooking(
  booking: LockedBooking,
  { id, amount, method }: Pick<PaymentRecord, 'id' | 'amount' | 'method'>,
  at: string,
): Promise<string> {
  const { record } = booking;
  const owed = owedOn(booking, 'paid for');
  if (method === 'billed' && !record.hospitalId)
    throw invalid('method', 'billed needs a booking with a hospital', { reason: 'no_hospital' });
  if (owed === 0)
    throw conflict('nothing_owed', `Nothing is owed on ${record.number}.`, { number: record.number });
  if (amount > owed)
    throw invalid('amount', `is more than the ${formatRupees(owed)} owed`, {
      reason: 'more_than_owed',
      owed,
    });
  await booking.change(
    { ...withPayment(record, method, amount), lastMilestoneAt: at },
    { action: 'payment_recorded', subjectId: id, to: `${formatRupees(amount)} ${method}`, at },
  );
  await completeIfSettled(booking, at);
  return takeBillNumber(booking.tx, record.orgId, 'R', at);
}

/** Money that reaches the desk before there is a final fare. A driver collects only balances. */
function isAdvance({ record, caller }: LockedBooking, { method }: PaymentInput): boolean {
  return takesAdvance(record) && method !== 'billed' && caller.actor.role !== 'driver';
}

/** It is no step of the trip, so it leaves `lastMilestoneAt`, which would hold back the times of a driver with no signal. */
async function takeAdvance(
  booking: LockedBooking,
  { id, amount, method }: Pick<PaymentRecord, 'id' | 'amount' | 'method'>,
  at: string,
): Promise<string> {
  const { record } = booking;
  if (record.paid + amount > MAX_PAISE)
    throw invalid('amount', `would bring the advance above ${formatRupees(MAX_PAISE)}`);
  await booking.change(withPayment(record, method, amount), {
    action: 'advance_taken',
    subjectId: id,
    to: `${formatRupees(amount)} ${method}`,
    at,
  });
  return takeBillNumber(booking.tx, record.orgId, 'R', at);
}

/** Unlike other writes, this reaches a trip that the driver held once and holds no longer. */
export async function lockForPayment(
  context: Context,
  tx: Db,
  caller: Caller,
  id: string,
): Promise<LockedBooking> {
  const { actor } = caller;
  const rows = await tx
    .select()
    .from(bookings)
    .where(and(eq(bookings.id, id), inOrganisation(actor, bookings)))
    .for('no key update');
  const theirAssignments = and(eq(assignments.bookingId, id), eq(assignments.driverId, actor.id));
  if (actor.role === 'driver' && (await tx.$count(assignments, theirAssignments)) === 0)
    throw notFound('booking', 'bookingId');
  return new LockedBooking(context, tx, caller, found(rows, 'booking', 'bookingId'));
}

export async function collectorOf(
  { tx, caller: { actor }, record }: LockedBooking,
  input: Pick<PaymentInput, 'collectedBy' | 'method'>,
): Promise<Pick<PaymentRecord, 'collectedBy' | 'heldBy'>> {
  const { collectedBy, method } = input;
  if (!collectedBy || collectedBy === actor.id || method === 'billed')
    return { collectedBy: actor.id, heldBy: actor.role === 'driver' ? actor.id : null };
  if (actor.role === 'driver') throw invalid('collectedBy', 'must be yourself');
  if (!(await selectDriversOf(tx, record.id)).some(({ id }) => id === collectedBy))
    throw invalid('collectedBy', `must be yourself or a driver of ${record.number}`);
  return { collectedBy, heldBy: collectedBy };
}

/** A driver with no signal phones a payment in. Their own copy follows, and may still fit a part-paid fare. */
async function findPhonedIn(
  { tx, caller: { actor, now }, record }: LockedBooking,
  input: PaymentInput,
): Promise<string | undefined> {
  if (actor.role !== 'driver' || input.method === 'billed' || !input.assignmentId) return;
  return possibleOriginals(input, await selectPaymentsOf(tx, record.id)).find(
    ({ kind, recordedBy, collectedBy, recordedAt, unmatched }) =>
      recordedBy !== actor.id &&
      recordedBy !== record.driverId &&
      // An earlier advance that they took may well equal the balance.
      ((collectedBy === actor.id && kind !== 'advance') ||
        toMillis(recordedAt) > toMillis(input.at ?? now)) &&
      unmatched === input.amount,
  )?.id;
}

/** Money that a driver already holds is never refused: what the trip cannot take goes to review. */
function strayPart(
  booking: BookingRecord,
  { actor }: Caller,
  input: PaymentInput,
): { amount: number; reason: string } | null {
  if (actor.role !== 'driver' || input.method === 'billed') return null;
  const all = (reason: string) => ({ amount: input.amount, reason });
  if (booking.status === 'cancelled') return all(REVIEW_REASONS.cancelled);
  if (
    booking.driverId !== actor.id ||
    (input.assignmentId ?? booking.assignmentId) !== booking.assignmentId
  ) {
    return all(REVIEW_REASONS.reassigned);
  }
  // Without its assignment a payment was not queued, so the driver is there to hear a refusal.
  if (!input.assignmentId) return null;
  const balance = balanceOf(booking);
  if (balance === null) return all(REVIEW_REASONS.unpriced);
  const owed = Math.max(0, balance);
  return input.amount > owed ? { amount: input.amount - owed, reason: REVIEW_REASONS.excess } : null;
}

/** Returns the id of the applied payment, or of the one in review where nothing could be applied. */
export async function recordPayment(
  context: Context,
  tx: Db,
  caller: Caller,
  input: PaymentInput,
): Promise<string> {
  const { actor, now } = caller;
  const booking = await lockForPayment(context, tx, caller, input.bookingId);
  const { record } = booking;
  const duplicateOf = await findPhonedIn(booking, input);
  const stray = duplicateOf
    ? { amount: input.amount, reason: REVIEW_REASONS.phonedIn }
    : strayPart(record, caller, input);
  const amount = input.amount - (stray?.amount ?? 0);
  const recordedAt = clampMoment(input.at ?? undefined, record.lastMilestoneAt, now);
  const { bookingId, method } = input;
  const common = {
    orgId: actor.orgId,
    bookingId,
    method,
    // Nothing would ever erase one written after anonymising.
    reference: record.anonymisedAt ? null : input.reference,
    ...(await collectorOf(booking, input)),
    recordedBy: actor.id,
    recordedAt,
  };
  const [appliedId, strayId] = [randomUUID(), randomUUID()];

  if (amount > 0) {
    if (actor.role === 'driver' && record.driverId !== actor.id) throw notFound('booking', 'bookingId');
    const kind = isAdvance(booking, input) ? 'advance' : 'fare';
    const applied = { ...common, id: appliedId, kind, amount, state: 'applied' } as const;
    const take = kind === 'advance' ? takeAdvance : applyToBooking;
    await tx.insert(payments).values({ ...applied, receiptNumber: await take(booking, applied, recordedAt) });
  }
  if (stray) {
    await tx.insert(payments).values({
      ...common,
      id: strayId,
      amount: stray.amount,
      state: 'review',
      reviewReason: stray.reason,
      duplicateOf,
    });
    await booking.change(
      { inReview: record.inReview + (duplicateOf ? 0 : stray.amount) },
      { action: 'payment_held', subjectId: strayId, to: `${formatRupees(stray.amount)} ${method}` },
    );
    if (!duplicateOf && record.driverId !== actor.id && record.status !== 'cancelled')
      await tellOfMoney(booking, record.driverId, 'money_held', { amount: stray.amount });
  }
  return amount > 0 ? appliedId : strayId;
}
