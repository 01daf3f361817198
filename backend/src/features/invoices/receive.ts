import type { AuditAction } from '@ambufleet/core/api/audit';
import type { Received } from '@ambufleet/core/api/endpoint';
import type { invoicesApi } from '@ambufleet/core/api/invoices';
import { formatRupees } from '@ambufleet/core/money';
import { addIst, fromIst, istDay, toIso } from '@ambufleet/core/time';
import { and, eq } from 'drizzle-orm';
import { invoicePayments } from '../../db/schema/invoices';
import type { Db } from '../../db/types';
import { conflict, found, invalid } from '../../http/refusals';
import { recordAudit } from '../audit/record';
import type { Caller } from '../bookings/lockedBooking';
import { applyCredit, lockInvoice, postEntry, type Entry } from './entries';
import { dueOn, type InvoiceRecord } from './view';

type Tender = Received<typeof invoicesApi.pay>['body'];

function auditedAs({ kind, method }: Entry): AuditAction {
  if (kind === 'refund') return 'invoice_refunded';
  if (kind === 'reversal') return 'invoice_payment_reversed';
  if (method === 'tds') return 'invoice_tax_deducted';
  return method === 'write_off' ? 'invoice_written_off' : 'invoice_paid';
}

/** A hospital may pay before its invoice is issued, but a year before is a slip of the hand. */
function backdate({ receivedOn }: Tender, { issuedAt }: InvoiceRecord, now: string): string | null {
  if (!receivedOn || receivedOn === istDay(now)) return null;
  if (receivedOn > istDay(now)) throw invalid('receivedOn', 'cannot be after today');
  if (receivedOn <= istDay(addIst(issuedAt, -1, 'year')))
    throw invalid('receivedOn', 'is a year or more before the invoice');
  return toIso(fromIst(receivedOn));
}

async function post(
  tx: Db,
  caller: Caller,
  { id, hospitalId }: InvoiceRecord,
  entry: Entry,
  note?: string,
): Promise<string> {
  await postEntry(tx, caller, id, entry);
  await recordAudit(tx, caller.actor, {
    action: auditedAs(entry),
    subjectId: id,
    to: formatRupees(entry.amount),
    at: caller.now,
    note,
  });
  await applyCredit(tx, caller, hospitalId);
  return id;
}

export async function payInvoice(tx: Db, caller: Caller, id: string, tender: Tender): Promise<string> {
  const invoice = await lockInvoice(tx, caller, id);
  const owed = Math.max(0, dueOn(invoice));
  if (tender.amount > owed) throw invalid('amount', `is more than the ${formatRupees(owed)} owed`);
  const { amount, method, reference, tds } = tender;
  if (tds && tds > owed - amount)
    throw invalid('tds', `is more than the ${formatRupees(owed - amount)} left after this payment`);
  const dated = { kind: 'payment', backdatedTo: backdate(tender, invoice, caller.now) } as const;
  await post(tx, caller, invoice, { ...dated, amount, method, reference });
  if (tds) await post(tx, caller, invoice, { ...dated, amount: tds, method: 'tds' });
  return id;
}

export async function refundInvoice(tx: Db, caller: Caller, id: string, tender: Tender): Promise<string> {
  const invoice = await lockInvoice(tx, caller, id);
  const overpaid = Math.max(0, -dueOn(invoice));
  if (tender.amount > overpaid)
    throw invalid('amount', `is more than the ${formatRupees(overpaid)} in credit`);
  const { amount, method, reference } = tender;
  const backdatedTo = backdate(tender, invoice, caller.now);
  return post(tx, caller, invoice, { kind: 'refund', amount: -amount, method, reference, backdatedTo });
}

export async function reverseInvoicePayment(
  tx: Db,
  caller: Caller,
  { id, paymentId }: Record<'id' | 'paymentId', string>,
  reason: string,
): Promise<string> {
  const invoice = await lockInvoice(tx, caller, id);
  const thePayment = and(eq(invoicePayments.id, paymentId), eq(invoicePayments.invoiceId, id));
  const { amount, method, kind, reversed, backdatedTo, recordedAt } = found(
    await tx.select().from(invoicePayments).where(thePayment),
    'payment',
  );
  if (reversed || kind === 'reversal' || kind === 'transfer')
    throw conflict('not_reversible', 'Only a payment or a refund can be reversed, and only once.');
  await tx.update(invoicePayments).set({ reversed: true }).where(thePayment);
  // On the same day, or entering it again rightly would count it twice in that month.
  const reversal: Entry = {
    kind: 'reversal',
    amount: -amount,
    method,
    backdatedTo: backdatedTo ?? recordedAt,
  };
  return post(tx, caller, invoice, reversal, reason);
}
