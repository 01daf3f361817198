import { formatRupees } from './money';

/** The lines of a handover that take from a driver's cash in hand, and those that add to it. */
export const CASH_OUT = ['amount', 'diesel', 'tolls', 'shortfall'] as const;
export const CASH_IN = ['surplus', 'given'] as const;
export const CASH_LINES = [...CASH_OUT, ...CASH_IN];
export type CashLine = (typeof CASH_LINES)[number];
type Lines = Partial<Record<CashLine, number | null>>;

export const CASH_LINE_NAMES: Record<CashLine, string> = {
  amount: 'Handed over',
  diesel: 'Diesel',
  tolls: 'Tolls and parking',
  shortfall: 'Shortfall',
  surplus: 'Surplus',
  given: 'Given to the driver',
};

/** How much lower cash in hand is after a handover. */
export function accountedFor(lines: Lines): number {
  const total = (names: readonly CashLine[]) => names.reduce((sum, name) => sum + (lines[name] || 0), 0);
  return total(CASH_OUT) - total(CASH_IN);
}

/** `Handed over ₹800, Diesel ₹500` */
export function describeCashLines(lines: Lines, separator = ', '): string {
  return CASH_LINES.flatMap((name) =>
    lines[name] ? `${CASH_LINE_NAMES[name]} ${formatRupees(lines[name])}` : [],
  ).join(separator);
}
