import { randomUUID } from 'node:crypto';
import { isOwing } from '@ambufleet/core/balance';
import { stands } from '@ambufleet/core/duplicatePayment';
import { formatRupees } from '@ambufleet/core/money';
import { and, eq } from 'drizzle-orm';
import { payments } from '../../db/schema/payments';
import type { Db } from '../../db/types';
import type { Context } from '../../http/host';
import { conflict, found } from '../../http/refusals';
import { visibleRow } from '../../http/scope';
import { lockBooking, type Caller, type LockedBooking } from '../bookings/lockedBooking';
import { keepCharge, tellOfDebt } from '../bookings/settlement';
import { issueCreditNote } from '../invoices/creditNote';
import { lockOrganisation } from '../organisation/organisation';
import { withPayment, type PaymentRecord } from './record';

export interface LockedPayment {
  booking: LockedBooking;
  payment: PaymentRecord;
}

export async function lockPayment(
  context: Context,
  tx: Db,
  caller: Caller,
  id: string,
): Promise<LockedPayment> {
  const read = async () =>
    found(
      await tx
        .select()
        .from(payments)
        .where(visibleRow(caller.actor, payments, id)),
      'payment',
    );
  const { bookingId, method } = await read();
  // Its booking's lock holds a payment, except against being invoiced.
  if (method === 'billed') await lockOrganisation(tx, caller.actor.orgId);
  return { booking: await lockBooking(context, tx, caller, bookingId), payment: await read() };
}

/** A mistake stays in the books beside its opposite. Returns the reversal's id. */
export async function reversePayment({ booking, payment }: LockedPayment, reason: string): Promise<string> {
  if (!stands(payment)) {
    throw conflict('not_reversible', 'Only an applied payment can be reversed, and only once.');
  }
  const { tx, caller, record } = booking;
  const { orgId, bookingId, kind, method, amount, collectedBy, heldBy, invoiceId } = payment;
  if (method !== 'billed' && amount > record.paid - record.billed)
    throw conflict('refunded', 'Some of this money has been refunded. Reverse the refund first.');
  const id = randomUUID();
  await tx.update(payments).set({ reversed: true }).where(eq(payments.id, payment.id));
  // A driver's own record of this money no longer duplicates anything.
  const reopened = await tx
    .update(payments)
    .set({ state: 'review', duplicateOf: null, reviewReason: 'The payment that it duplicated was reversed' })
    .where(and(eq(payments.bookingId, bookingId), eq(payments.duplicateOf, payment.id)))
    .returning({ amount: payments.amount });
  await booking.change(
    {
      ...withPayment(record, method, -amount),
      inReview: reopened.reduce((sum, held) => sum + held.amount, record.inReview),
    },
    {
      action: kind === 'refund' ? 'refund_reversed' : 'payment_reversed',
      subjectId: payment.id,
      from: `${formatRupees(Math.abs(amount))} ${method}`,
      note: reason,
    },
  );
  await tx.insert(payments).values({
    id,
    orgId,
    bookingId,
    kind,
    method,
    collectedBy,
    heldBy,
    amount: -amount,
    state: 'applied',
    reversesId: payment.id,
    creditNoteId: invoiceId && (await issueCreditNote(booking, invoiceId, amount)),
    recordedBy: caller.actor.id,
    recordedAt: caller.now,
  });
  if (record.status === 'cancelled' && isOwing(booking.record))
    await keepCharge(booking, booking.record.paid, 'charge');
  await tellOfDebt(booking);
  return id;
}
