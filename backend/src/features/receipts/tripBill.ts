import { toIso } from '@ambufleet/core/time';
import { eq } from 'drizzle-orm';
import { tripBills } from '../../db/schema/invoices';
import type { BookingChange, BookingRecord } from '../../http/host';
import { takeBillNumber } from '../organisation/counters';

/** A trip that is wholly on a hospital's account gets none, since its bill is the month's invoice. */
function needsBill({ fareFinal, paid, billed, writtenOff }: BookingRecord): boolean {
  return !!fareFinal && paid - billed + writtenOff > 0;
}

export async function issueTripBill({ context, tx, before, after }: BookingChange): Promise<void> {
  if (!needsBill(after) || (before && needsBill(before) && before.paid === after.paid)) return;
  const { id: bookingId, orgId } = after;
  // A trip that is paid again after a reversal keeps its number.
  if (await tx.$count(tripBills, eq(tripBills.bookingId, bookingId))) return;
  const issuedAt = toIso(context.clock.now());
  const number = await takeBillNumber(tx, orgId, 'T', issuedAt);
  await tx.insert(tripBills).values({ bookingId, orgId, number, issuedAt });
}
