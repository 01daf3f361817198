import { randomUUID } from 'node:crypto';
import type { Received } from '@ambufleet/core/api/endpoint';
import type { paymentsApi } from '@ambufleet/core/api/payments';
import { possibleOriginals } from '@ambufleet/core/duplicatePayment';
import { formatRupees } from '@ambufleet/core/money';
import { REVIEW_REASONS } from '@ambufleet/core/reviewReasons';
import { eq } from 'drizzle-orm';
import { payments } from '../../db/schema/payments';
import { conflict, invalid } from '../../http/refusals';
import { owedOn, tellOfMoney } from '../bookings/settlement';
import type { LockedPayment } from './corrections';
import { applyToBooking, type PaymentRecord } from './record';
import { selectPaymentsOf } from './view';

type Decision = Received<typeof paymentsApi.review>['body'];
/** `amount` is the part of the held money that the decision accounts for. */
type Settled = Pick<PaymentRecord, 'amount'> & Partial<Pick<PaymentRecord, 'receiptNumber' | 'duplicateOf'>>;

async function apply({ booking, payment }: LockedPayment): Promise<Settled> {
  const amount = Math.min(payment.amount, owedOn(booking, 'paid for'));
  return { amount, receiptNumber: await applyToBooking(booking, { ...payment, amount }, booking.caller.now) };
}

/** The receipt stands, and the money counts as taken by the driver who turns out to have it. */
async function matchOriginal({ booking, payment }: LockedPayment, chosen?: string | null): Promise<Settled> {
  const { tx, record } = booking;
  const candidates = possibleOriginals(payment, await selectPaymentsOf(tx, record.id));
  const [original, another] = chosen ? candidates.filter(({ id }) => id === chosen) : candidates;
  if (!original)
    throw conflict(
      'no_original',
      `${record.number} has no such ${payment.method} payment for this to duplicate.`,
    );
  if (another) throw invalid('duplicateOf', 'is required, since several payments could be the same money');
  if (original.collectedBy !== payment.collectedBy) {
    const { collectedBy, heldBy } = payment;
    await tx.update(payments).set({ collectedBy, heldBy }).where(eq(payments.id, original.id));
    await booking.audit({
      action: 'payment_holder_changed',
      subjectId: original.id,
      to: original.receiptNumber,
    });
  }
  return { amount: Math.min(payment.amount, original.unmatched), duplicateOf: original.id };
}

/** Whatever the decision does not account for stays in review, as a payment of its own. */
export async function reviewPayment(
  held: LockedPayment,
  { outcome, duplicateOf, reason }: Decision,
): Promise<string> {
  const { booking, payment } = held;
  if (payment.state !== 'review')
    throw conflict('already_reviewed', 'This payment is not in review any more.');
  const settled: Settled =
    outcome === 'applied'
      ? await apply(held)
      : outcome === 'duplicate'
        ? await matchOriginal(held, duplicateOf ?? payment.duplicateOf)
        : { amount: payment.amount };
  const { tx, record } = booking;
  const { amount } = settled;
  await tx
    .update(payments)
    .set({ duplicateOf: null, ...settled, state: outcome })
    .where(eq(payments.id, payment.id));
  if (amount < payment.amount) {
    const rest = {
      id: randomUUID(),
      position: undefined,
      amount: payment.amount - amount,
      reviewReason: REVIEW_REASONS.excess,
    };
    await tx.insert(payments).values({ ...payment, ...rest, duplicateOf: null });
  }
  const counted = payment.duplicateOf ? 0 : payment.amount;
  await booking.change(
    { inReview: record.inReview - counted + (payment.amount - amount) },
    {
      action: 'payment_reviewed',
      subjectId: payment.id,
      from: formatRupees(amount),
      to: outcome,
      note: reason,
    },
  );
  await tellOfMoney(booking, payment.collectedBy, 'payment_reviewed', { amount, outcome });
  return payment.id;
}
