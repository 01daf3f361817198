import { randomUUID } from 'node:crypto';
import { formatRupees } from '@ambufleet/core/money';
import { eq } from 'drizzle-orm';
import { payments } from '../../db/schema/payments';
import type { Db } from '../../db/types';
import type { Context } from '../../http/host';
import { conflict, found } from '../../http/refusals';
import { visibleRow } from '../../http/scope';
import { lockBooking, type Caller, type LockedBooking } from '../bookings/lockedBooking';
import { applyToBooking, withPayment, type PaymentRecord } from './record';

interface LockedPayment {
  booking: LockedBooking;
  payment: PaymentRecord;
}

export async function lockPayment(
  context: Context,
  tx: Db,
  caller: Caller,
  id: string,
): Promise<LockedPayment> {
  const payment = found(
    await tx
      .select()
      .from(payments)
      .where(visibleRow(caller.actor, payments, id))
      .for('no key update'),
    'payment',
  );
  return { payment, booking: await lockBooking(context, tx, caller, payment.bookingId) };
}

/** A mistake stays in the books beside its opposite. Returns the reversal's id. */
export async function reversePayment({ booking, payment }: LockedPayment, reason: string): Promise<string> {
  if (payment.state !== 'applied' || payment.reversed || payment.reversesId) {
    throw conflict('not_reversible', 'Only an applied payment can be reversed, and only once.');
  }
  const { tx, caller, record } = booking;
  const { orgId, bookingId, method, amount, collectedBy } = payment;
  const id = randomUUID();
  await tx.update(payments).set({ reversed: true }).where(eq(payments.id, payment.id));
  await tx.insert(payments).values({
    id,
    orgId,
    bookingId,
    method,
    collectedBy,
    amount: -amount,
    state: 'applied',
    reversesId: payment.id,
    recordedBy: caller.actor.id,
    recordedAt: caller.now,
  });
  await booking.change(withPayment(record, method, -amount), {
    action: 'payment_reversed',
    subjectId: payment.id,
    from: `${formatRupees(amount)} ${method}`,
    note: reason,
  });
  return id;
}

export async function reviewPayment(
  { booking, payment }: LockedPayment,
  { outcome, reason }: { outcome: 'applied' | 'returned'; reason?: string | null },
): Promise<string> {
  if (payment.state !== 'review') throw conflict('already_reviewed', 'This payment is not in review.');
  await booking.audit({ action: 'payment_reviewed', subjectId: payment.id, to: outcome, note: reason });
  const receiptNumber =
    outcome === 'applied' ? await applyToBooking(booking, payment, booking.caller.now) : null;
  await booking.tx.update(payments).set({ state: outcome, receiptNumber }).where(eq(payments.id, payment.id));
  return payment.id;
}
