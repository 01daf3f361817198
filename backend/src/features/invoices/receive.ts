import type { InvoicePayment } from '@ambufleet/core/api/invoices';
import { formatRupees } from '@ambufleet/core/money';
import { and, eq } from 'drizzle-orm';
import { invoicePayments, invoices } from '../../db/schema/invoices';
import type { Db } from '../../db/types';
import { conflict, found, invalid } from '../../http/refusals';
import { visibleRow } from '../../http/scope';
import { recordAudit } from '../audit/record';
import type { Caller } from '../bookings/lockedBooking';

type InvoiceRecord = typeof invoices.$inferSelect;
type Entry = Pick<InvoicePayment, 'amount' | 'method'> & { reference?: string | null };

async function lockInvoice(tx: Db, { actor }: Caller, id: string): Promise<InvoiceRecord> {
  return found(
    await tx
      .select()
      .from(invoices)
      .where(visibleRow(actor, invoices, id))
      .for('no key update'),
    'invoice',
  );
}

async function post(
  tx: Db,
  { actor, now }: Caller,
  invoice: InvoiceRecord,
  entry: Entry,
  note?: string,
): Promise<string> {
  const { id } = invoice;
  await tx
    .insert(invoicePayments)
    .values({ ...entry, orgId: actor.orgId, invoiceId: id, recordedBy: actor.id, recordedAt: now });
  await tx
    .update(invoices)
    .set({ paid: invoice.paid + entry.amount })
    .where(eq(invoices.id, id));
  const action = entry.amount > 0 ? 'invoice_paid' : 'invoice_payment_reversed';
  await recordAudit(tx, actor, { action, subjectId: id, to: formatRupees(entry.amount), at: now, note });
  return id;
}

export async function payInvoice(tx: Db, caller: Caller, id: string, entry: Entry): Promise<string> {
  const invoice = await lockInvoice(tx, caller, id);
  const owed = invoice.total - invoice.paid;
  if (entry.amount > owed) throw invalid('amount', `is more than the ${formatRupees(owed)} owed`);
  return post(tx, caller, invoice, entry);
}

export async function reverseInvoicePayment(
  tx: Db,
  caller: Caller,
  { id, paymentId }: Record<'id' | 'paymentId', string>,
  reason: string,
): Promise<string> {
  const invoice = await lockInvoice(tx, caller, id);
  const thePayment = and(eq(invoicePayments.id, paymentId), eq(invoicePayments.invoiceId, id));
  const { amount, method, reversed } = found(
    await tx.select().from(invoicePayments).where(thePayment),
    'payment',
  );
  if (reversed || amount < 0) throw conflict('not_reversible', 'A payment can be reversed only once.');
  await tx.update(invoicePayments).set({ reversed: true }).where(thePayment);
  return post(tx, caller, invoice, { amount: -amount, method }, reason);
}
