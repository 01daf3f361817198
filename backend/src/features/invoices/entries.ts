import { formatRupees } from '@ambufleet/core/money';
import { and, desc, eq, sql } from 'drizzle-orm';
import { invoiceDue, invoicePayments, invoices } from '../../db/schema/invoices';
import type { Db } from '../../db/types';
import { found } from '../../http/refusals';
import { visibleRow } from '../../http/scope';
import { recordAudit } from '../audit/record';
import type { Caller } from '../bookings/lockedBooking';
import { lockOrganisation } from '../organisation/organisation';
import { dueOn, type InvoiceRecord } from './view';

export type Entry = Pick<
  typeof invoicePayments.$inferInsert,
  'kind' | 'amount' | 'method' | 'reference' | 'backdatedTo'
>;

/** Credit moves between invoices, so all of an organisation's take turns. */
export async function lockInvoice(tx: Db, { actor }: Caller, id: string): Promise<InvoiceRecord> {
  await lockOrganisation(tx, actor.orgId);
  return found(
    await tx
      .select()
      .from(invoices)
      .where(visibleRow(actor, invoices, id)),
    'invoice',
  );
}

export async function postEntry(
  tx: Db,
  { actor, now }: Caller,
  invoiceId: string,
  entry: Entry,
): Promise<void> {
  await tx
    .insert(invoicePayments)
    .values({ ...entry, invoiceId, orgId: actor.orgId, recordedBy: actor.id, recordedAt: now });
  await tx
    .update(invoices)
    .set({
      paid: sql`${invoices.paid} + ${entry.amount}`,
      ...(entry.method === 'tds' && { tds: sql`${invoices.tds} + ${entry.amount}` }),
      ...(entry.method === 'write_off' && { writtenOff: sql`${invoices.writtenOff} + ${entry.amount}` }),
    })
    .where(eq(invoices.id, invoiceId));
}

/** What was forgiven was never paid, so it cannot become credit. The latest write-off gives way to a smaller one. */
async function shrinkWriteOff(tx: Db, caller: Caller, invoice: InvoiceRecord): Promise<void> {
  const method = 'write_off';
  const standing = await tx
    .select()
    .from(invoicePayments)
    .where(
      and(
        eq(invoicePayments.invoiceId, invoice.id),
        sql`method = ${method} and kind = 'payment' and not reversed`,
      ),
    )
    .orderBy(desc(invoicePayments.position));
  const { id, amount, reference } = found(standing, 'write-off');
  const rest = Math.max(0, amount + dueOn(invoice));
  await tx.update(invoicePayments).set({ reversed: true }).where(eq(invoicePayments.id, id));
  await postEntry(tx, caller, invoice.id, { kind: 'reversal', method, amount: -amount });
  if (rest > 0) await postEntry(tx, caller, invoice.id, { kind: 'payment', method, amount: rest, reference });
  await recordAudit(tx, caller.actor, {
    action: 'invoice_written_off',
    subjectId: invoice.id,
    from: formatRupees(amount),
    to: formatRupees(rest),
    at: caller.now,
  });
}

/** Sets what a hospital has overpaid against its own unpaid invoices, oldest first. */
export async function applyCredit(tx: Db, caller: Caller, hospitalId: string): Promise<void> {
  for (;;) {
    const unsettled = await tx
      .select()
      .from(invoices)
      .where(and(eq(invoices.hospitalId, hospitalId), sql`${invoiceDue} <> 0`))
      .orderBy(invoices.position);
    const overForgiven = unsettled.find((invoice) => dueOn(invoice) < 0 && invoice.writtenOff > 0);
    if (overForgiven) {
      await shrinkWriteOff(tx, caller, overForgiven);
      continue;
    }
    const source = unsettled.find((invoice) => dueOn(invoice) < 0);
    const target = unsettled.find((invoice) => dueOn(invoice) > 0);
    if (!source || !target) return;
    const amount = Math.min(-dueOn(source), dueOn(target));
    const transfer = { kind: 'transfer', method: 'credit' } as const;
    await postEntry(tx, caller, source.id, { ...transfer, amount: -amount, reference: target.number });
    await postEntry(tx, caller, target.id, { ...transfer, amount, reference: source.number });
    await recordAudit(tx, caller.actor, {
      action: 'credit_moved',
      subjectId: source.id,
      from: formatRupees(amount),
      to: target.number,
      at: caller.now,
    });
  }
}
