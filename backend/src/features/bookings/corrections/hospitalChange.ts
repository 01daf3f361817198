import { formatRupees } from '@ambufleet/core/money';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { hospitals } from '../../../db/schema/hospitals';
import { invoices } from '../../../db/schema/invoices';
import { payments } from '../../../db/schema/payments';
import { conflict } from '../../../http/refusals';
import type { LockedBooking } from '../lockedBooking';

/** A billed amount follows its booking to another hospital, until an invoice has taken it. */
export async function expectMovableBill(
  { tx, record }: LockedBooking,
  hospitalId: string | null,
): Promise<void> {
  const [invoiced] = await tx
    .select({ number: invoices.number, amount: payments.amount })
    .from(payments)
    .innerJoin(invoices, eq(invoices.id, payments.invoiceId))
    .where(and(eq(payments.bookingId, record.id), eq(payments.reversed, false), isNull(payments.reversesId)));
  if (invoiced) {
    throw conflict(
      'already_invoiced',
      `${formatRupees(invoiced.amount)} of this trip is on invoice ${invoiced.number}. Reverse that billing first, which issues a credit note.`,
    );
  }
  if (!hospitalId && record.billed > 0) {
    throw conflict(
      'already_billed',
      `${formatRupees(record.billed)} of this trip is billed to the hospital. Reverse that billing first.`,
    );
  }
}

/** For the audit trail. */
export async function nameHospitals(
  { tx, record }: LockedBooking,
  hospitalId: string | null,
): Promise<{ from: string; to: string }> {
  const ids = [record.hospitalId, hospitalId].filter((id) => id !== null);
  const rows = await tx.select().from(hospitals).where(inArray(hospitals.id, ids));
  const nameOf = (id: string | null) => rows.find((row) => row.id === id)?.name ?? 'none';
  return { from: nameOf(record.hospitalId), to: nameOf(hospitalId) };
}
