import { randomUUID } from 'node:crypto';
import type { Received } from '@ambufleet/core/api/endpoint';
import type { paymentsApi } from '@ambufleet/core/api/payments';
import { refundOwed } from '@ambufleet/core/balance';
import { formatRupees } from '@ambufleet/core/money';
import { payments } from '../../db/schema/payments';
import { conflict, invalid } from '../../http/refusals';
import type { LockedBooking } from '../bookings/lockedBooking';
import { takeBillNumber } from '../organisation/counters';
import { collectorOf, withPayment } from './record';

/** A refund is a negative payment with a voucher number, so that whoever paid it out nets it off. Returns its id. */
export async function recordRefund(
  booking: LockedBooking,
  input: Received<typeof paymentsApi.refund>['body'],
): Promise<string> {
  const { tx, caller, record } = booking;
  const { amount, method } = input;
  const owed = refundOwed(record);
  if (owed === 0) throw conflict('no_refund_owed', `No refund is owed on ${record.number}.`);
  if (amount > owed) throw invalid('amount', `is more than the ${formatRupees(owed)} owed back`);
  const id = randomUUID();
  await booking.change(withPayment(record, method, -amount), {
    action: 'refund_recorded',
    subjectId: id,
    to: `${formatRupees(amount)} ${method}`,
  });
  await tx.insert(payments).values({
    id,
    orgId: record.orgId,
    bookingId: record.id,
    kind: 'refund',
    amount: -amount,
    method,
    // Nothing would ever erase one written after anonymising.
    reference: record.anonymisedAt ? null : input.reference,
    receiptNumber: await takeBillNumber(tx, record.orgId, 'V', caller.now),
    state: 'applied',
    ...(await collectorOf(booking, input)),
    recordedBy: caller.actor.id,
    recordedAt: caller.now,
  });
  return id;
}
