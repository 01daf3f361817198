import type { Payment } from './api/payments';

type Entry = Pick<Payment, 'id' | 'amount' | 'method' | 'state' | 'reversed' | 'reversesId' | 'duplicateOf'>;

/** Applied, and neither a reversal nor reversed. */
export function stands({ state, reversed, reversesId }: Entry): boolean {
  return state === 'applied' && !reversed && !reversesId;
}

/** The payments of a trip that could record the same money, each with the part that no other copy accounts for yet. */
export function possibleOriginals<T extends Entry>(
  { id, method }: Pick<Entry, 'method'> & { id?: string },
  payments: readonly T[],
): (T & { unmatched: number })[] {
  const less = (rest: number, { amount }: Entry) => rest - amount;
  return payments
    .filter((payment) => stands(payment) && payment.method === method)
    .map((payment) => ({
      ...payment,
      unmatched: payments
        .filter((copy) => copy.duplicateOf === payment.id && copy.id !== id)
        .reduce(less, payment.amount),
    }))
    .filter(({ unmatched }) => unmatched > 0);
}
