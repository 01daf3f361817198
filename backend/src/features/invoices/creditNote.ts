import { randomUUID } from 'node:crypto';
import { formatRupees } from '@ambufleet/core/money';
import { eq } from 'drizzle-orm';
import { creditNotes, invoices } from '../../db/schema/invoices';
import type { LockedBooking } from '../bookings/lockedBooking';
import { takeBillNumber } from '../organisation/counters';
import { applyCredit, lockInvoice } from './entries';

/** An issued invoice never changes, so a trip comes off it by a document of its own. Returns that one's id. */
export async function issueCreditNote(
  booking: LockedBooking,
  invoiceId: string,
  amount: number,
): Promise<string> {
  const { tx, caller } = booking;
  const { orgId, hospitalId, credited, number: against } = await lockInvoice(tx, caller, invoiceId);
  const id = randomUUID();
  const number = await takeBillNumber(tx, orgId, 'C', caller.now);
  await tx.insert(creditNotes).values({ id, orgId, invoiceId, number, amount, issuedAt: caller.now });
  await tx
    .update(invoices)
    .set({ credited: credited + amount })
    .where(eq(invoices.id, invoiceId));
  await booking.audit({
    action: 'credit_note_issued',
    subjectId: invoiceId,
    to: `${number} for ${formatRupees(amount)} against ${against}`,
  });
  await applyCredit(tx, caller, hospitalId);
  return id;
}
