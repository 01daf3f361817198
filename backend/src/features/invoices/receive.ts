import type { AuditAction } from '@ambufleet/core/api/audit';
import { formatRupees } from '@ambufleet/core/money';
import { and, eq } from 'drizzle-orm';
import { invoicePayments } from '../../db/schema/invoices';
import type { Db } from '../../db/types';
import { conflict, found, invalid } from '../../http/refusals';
import { recordAudit } from '../audit/record';
import type { Caller } from '../bookings/lockedBooking';
import { applyCredit, lockInvoice, postEntry, type Entry } from './entries';
import { dueOn, type InvoiceRecord } from './view';

type Tender = Omit<Entry, 'kind'>;

const AUDITED_AS = {
  payment: 'invoice_paid',
  refund: 'invoice_refunded',
  reversal: 'invoice_payment_reversed',
} satisfies Record<string, AuditAction>;

async function post(
  tx: Db,
  caller: Caller,
  { id, hospitalId }: InvoiceRecord,
  entry: Tender & { kind: keyof typeof AUDITED_AS },
  note?: string,
): Promise<string> {
  await postEntry(tx, caller, id, entry);
  await recordAudit(tx, caller.actor, {
    action: AUDITED_AS[entry.kind],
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
  return post(tx, caller, invoice, { ...tender, kind: 'payment' });
}

export async function refundInvoice(tx: Db, caller: Caller, id: string, tender: Tender): Promise<string> {
  const invoice = await lockInvoice(tx, caller, id);
  const overpaid = Math.max(0, -dueOn(invoice));
  if (tender.amount > overpaid)
    throw invalid('amount', `is more than the ${formatRupees(overpaid)} in credit`);
  return post(tx, caller, invoice, { ...tender, kind: 'refund', amount: -tender.amount });
}

export async function reverseInvoicePayment(
  tx: Db,
  caller: Caller,
  { id, paymentId }: Record<'id' | 'paymentId', string>,
  reason: string,
): Promise<string> {
  const invoice = await lockInvoice(tx, caller, id);
  const thePayment = and(eq(invoicePayments.id, paymentId), eq(invoicePayments.invoiceId, id));
  const { amount, method, kind, reversed } = found(
    await tx.select().from(invoicePayments).where(thePayment),
    'payment',
  );
  if (reversed || kind === 'reversal' || kind === 'transfer')
    throw conflict('not_reversible', 'Only a payment or a refund can be reversed, and only once.');
  await tx.update(invoicePayments).set({ reversed: true }).where(thePayment);
  return post(tx, caller, invoice, { kind: 'reversal', amount: -amount, method }, reason);
}
