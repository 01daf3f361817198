import type { ReviewOutcome } from '@ambufleet/core/api/payments';
import { balanceOf, leftToCollect } from '@ambufleet/core/balance';
import { formatRupees } from '@ambufleet/core/money';
import { conflict, invalid } from '../../http/refusals';
import { notify } from '../notifications/notify';
import type { LockedBooking } from './lockedBooking';

/** A Dropped booking completes by itself once nothing is owed. */
export async function completeIfSettled(booking: LockedBooking, at: string): Promise<void> {
  if (booking.record.status !== 'dropped' || balanceOf(booking.record) !== 0) return;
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
  return balance;
}

export async function adjustFare(booking: LockedBooking, fareFinal: number, reason: string): Promise<void> {
  const owed = owedOn(booking, 'adjusted');
  const settled = booking.record.paid + booking.record.writtenOff;
  if (fareFinal < settled) {
    throw invalid(
      'fareFinal',
      `is below the ${formatRupees(settled)} already settled; reverse a payment first`,
    );
  }
  await booking.change(
    { fareFinal },
    {
      action: 'fare_adjusted',
      from: formatRupees(owed + settled),
      to: formatRupees(fareFinal),
      note: reason,
    },
  );
  await completeIfSettled(booking, booking.caller.now);
  if (fareFinal > owed + settled) await tellOfDebt(booking);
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
