import type { ReviewOutcome } from '@ambufleet/core/api/payments';
import { balanceOf, isOwing, leftToCollect } from '@ambufleet/core/balance';
import { formatRupees } from '@ambufleet/core/money';
import type { BookingRecord } from '../../http/host';
import { conflict, invalid } from '../../http/refusals';
import { notify } from '../notifications/notify';
import type { LockedBooking } from './lockedBooking';

/** A Dropped booking completes by itself once its payer owes nothing. A refund does not hold it open. */
export async function completeIfSettled(booking: LockedBooking, at: string): Promise<void> {
  const { record } = booking;
  if (record.status !== 'dropped' || record.fareFinal === null || isOwing(record)) return;
  await booking.move('completed', { completedAt: at }, { action: 'completed', at });
}

export async function tellOfMoney(
  { tx, record, caller }: LockedBooking,
  driverId: string | null,
  kind: 'money_owed' | 'money_held' | 'payment_reviewed',
  money: { amount: number; outcome?: ReviewOutcome },
): Promise<void> {
  if (!driverId) return;
  const message = { kind, bookingId: record.id, money: { ...money, bookingNumber: record.number } };
  await notify(tx, record.orgId, caller.now, [{ userId: driverId, message }]);
}

/** For a debt that the desk has just made or raised, of which the driver knows nothing. */
export async function tellOfDebt(booking: LockedBooking): Promise<void> {
  const amount = leftToCollect(booking.record);
  if (amount > 0) await tellOfMoney(booking, booking.record.driverId, 'money_owed', { amount });
}

/** What is left to pay on a trip that has its final fare. `done` completes "It cannot be …". */
export function owedOn(booking: LockedBooking, done: string): number {
  booking.expectStatus(['dropped', 'completed'], done);
  const balance = balanceOf(booking.record);
  if (balance === null) {
    throw conflict(
      'fare_pending',
      `${booking.record.number} has no fare yet. A dispatcher must price it first.`,
      { number: booking.record.number },
    );
  }
  return Math.max(0, balance);
}

/** Settles a cancelled booking: of its advance this much is kept, and the rest is owed back. It never owes more. */
export async function keepCharge(
  booking: LockedBooking,
  charge: number,
  field: string,
  note?: string,
): Promise<void> {
  const { paid, fareFinal } = booking.record;
  if (charge > paid) throw invalid(field, `is more than the ${formatRupees(paid)} held as an advance`);
  await booking.change(
    { fareFinal: charge },
    {
      action: 'cancellation_charge_set',
      from: fareFinal === null ? null : formatRupees(fareFinal),
      to: formatRupees(charge),
      note,
    },
  );
}

/**
 * The fields for a new final fare. One below what is settled first shrinks any write-off, and then leaves a refund
 * owed. Where a hospital was billed, the desk must say whose money that is, by reversing.
 */
export function withFinalFare(
  { number, paid, billed, writtenOff }: BookingRecord,
  fareFinal: number,
): Pick<BookingRecord, 'fareFinal' | 'writtenOff'> {
  if (billed > 0 && fareFinal < paid) {
    throw conflict(
      'already_billed',
      `${number} has been billed to its hospital. The desk must reverse a payment before the fare can fall below ${formatRupees(paid)}.`,
      { number },
    );
  }
  return { fareFinal, writtenOff: Math.min(writtenOff, Math.max(0, fareFinal - paid)) };
}

export async function adjustFare(booking: LockedBooking, fareFinal: number, reason: string): Promise<void> {
  const { record } = booking;
  if (record.status === 'cancelled' && record.fareFinal !== null)
    return keepCharge(booking, fareFinal, 'fareFinal', reason);
  owedOn(booking, 'adjusted');
  const before = record.fareFinal ?? 0;
  await booking.change(withFinalFare(record, fareFinal), {
    action: 'fare_adjusted',
    from: formatRupees(before),
    to: formatRupees(fareFinal),
    note: reason,
  });
  await completeIfSettled(booking, booking.caller.now);
  if (fareFinal > before) await tellOfDebt(booking);
}

export async function writeOff(
  booking: LockedBooking,
  amount: number | null | undefined,
  reason: string,
): Promise<void> {
  const owed = owedOn(booking, 'written off');
  if (owed === 0)
    throw conflict('nothing_owed', `Nothing is owed on ${booking.record.number}.`, {
      number: booking.record.number,
    });
  const forgiven = amount ?? owed;
  if (forgiven > owed) throw invalid('amount', `is more than the ${formatRupees(owed)} owed`);
  await booking.change(
    { writtenOff: booking.record.writtenOff + forgiven },
    { action: 'written_off', to: formatRupees(forgiven), note: reason },
  );
  await completeIfSettled(booking, booking.caller.now);
}
