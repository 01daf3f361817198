import { formatRupees } from '@ambufleet/core/money';
import { and, eq, sql } from 'drizzle-orm';
import { invoiceDue, invoicePayments, invoices } from '../../db/schema/invoices';
import type { Db } from '../../db/types';
import { found } from '../../http/refusals';
import { visibleRow } from '../../http/scope';
import { recordAudit } from '../audit/record';
import type { Caller } from '../bookings/lockedBooking';
import { lockOrganisation } from '../organisation/organisation';
import { dueOn, type InvoiceRecord } from './view';

export type Entry = Pick<typeof invoicePayments.$inferInsert, 'kind' | 'amount' | 'method' | 'reference'>;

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
    .set({ paid: sql`${invoices.paid} + ${entry.amount}` })
    .where(eq(invoices.id, invoiceId));
}

/** Sets what a hospital has overpaid against its own unpaid invoices, oldest first. */
export async function applyCredit(tx: Db, caller: Caller, hospitalId: string): Promise<void> {
  for (;;) {
    const unsettled = await tx
      .select()
      .from(invoices)
      .where(and(eq(invoices.hospitalId, hospitalId), sql`${invoiceDue} <> 0`))
      .orderBy(invoices.position);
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
