import { randomUUID } from 'node:crypto';
import { formatRupees } from '@ambufleet/core/money';
import { addIst, formatIst, istDay } from '@ambufleet/core/time';
import { and, eq, inArray } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import { hospitals } from '../../db/schema/hospitals';
import { invoices } from '../../db/schema/invoices';
import { payments } from '../../db/schema/payments';
import { vehicles } from '../../db/schema/vehicles';
import type { Db } from '../../db/types';
import { invalid } from '../../http/refusals';
import { when } from '../../http/scope';
import { recordAudit } from '../audit/record';
import type { Caller } from '../bookings/lockedBooking';
import { completionMonth, notYetInvoiced, readUninvoiced, type Draft } from '../hospitals/drafts';
import { readHospital } from '../hospitals/hospitals';
import { asRecipient } from '../hospitals/recipient';
import { takeBillNumber } from '../organisation/counters';
import { lockOrganisation } from '../organisation/organisation';
import { applyCredit } from './entries';
import { onInvoice } from './view';

async function readPlates(tx: Db, invoiceId: string): Promise<Record<string, string>> {
  const rows = await tx
    .selectDistinct({ id: vehicles.id, regNumber: vehicles.regNumber })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .innerJoin(vehicles, eq(vehicles.id, bookings.vehicleId))
    .where(onInvoice(invoiceId));
  return Object.fromEntries(rows.map(({ id, regNumber }) => [id, regNumber]));
}

async function issueOne(
  tx: Db,
  { actor, now }: Caller,
  hospital: typeof hospitals.$inferSelect,
  draft: Draft,
): Promise<void> {
  const id = randomUUID();
  const lines = await tx
    .update(payments)
    .set({ invoiceId: id })
    .from(bookings)
    .where(
      and(
        notYetInvoiced(actor.orgId),
        eq(bookings.id, payments.bookingId),
        eq(bookings.hospitalId, hospital.id),
        inArray(completionMonth, draft.months),
      ),
    )
    .returning({ bookingId: payments.bookingId, amount: payments.amount });

  const owedByBooking = new Map<string, number>();
  for (const { bookingId, amount } of lines)
    owedByBooking.set(bookingId, (owedByBooking.get(bookingId) ?? 0) + amount);
  const total = lines.reduce((sum, { amount }) => sum + amount, 0);
  await tx.insert(invoices).values({
    id,
    total,
    orgId: actor.orgId,
    hospitalId: hospital.id,
    ...asRecipient(hospital),
    plates: await readPlates(tx, id),
    number: await takeBillNumber(tx, actor.orgId, 'I', now),
    period: draft.period,
    bookingIds: [...owedByBooking].filter(([, owed]) => owed !== 0).map(([bookingId]) => bookingId),
    dueDate: istDay(addIst(now, hospital.creditDays, 'day')),
    issuedAt: now,
  });
  await recordAudit(tx, actor, { action: 'invoice_issued', subjectId: id, to: formatRupees(total), at: now });
  await applyCredit(tx, { actor, now }, hospital.id);
}

/** A hospital that has its invoice for the month, or owes nothing for it, is passed over. */
export async function issueInvoices(
  tx: Db,
  caller: Caller,
  period: string,
  hospitalId?: string | null,
): Promise<void> {
  const { actor, now } = caller;
  if (period > formatIst(now, 'YYYY-MM')) throw invalid('period', 'has not begun yet');
  if (hospitalId) await readHospital(tx, actor, hospitalId, 'hospitalId');
  await lockOrganisation(tx, actor.orgId);
  const uninvoiced = await readUninvoiced(tx, actor.orgId);
  const chosen = await tx
    .select()
    .from(hospitals)
    .where(
      and(
        eq(hospitals.orgId, actor.orgId),
        when(hospitalId, (id) => eq(hospitals.id, id)),
      ),
    )
    .orderBy(hospitals.name);
  for (const hospital of chosen) {
    const draft = uninvoiced(hospital.id).drafts.find((candidate) => candidate.period === period);
    if (draft) await issueOne(tx, caller, hospital, draft);
  }
}
