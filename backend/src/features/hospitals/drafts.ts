import { addIst, formatIst, fromIst } from '@ambufleet/core/time';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import { invoices } from '../../db/schema/invoices';
import { payments } from '../../db/schema/payments';
import type { Db } from '../../db/types';

export interface MonthOfBilling {
  /** Null for trips that have not completed. */
  month: string | null;
  amount: number;
}

export interface Draft {
  period: string;
  amount: number;
  /** The completion months whose amounts it takes. */
  months: string[];
}

export const completionMonth = sql<
  string | null
>`to_char(${bookings.completedAt} at time zone 'Asia/Kolkata', 'YYYY-MM')`;

export function notYetInvoiced(orgId: string): SQL | undefined {
  return and(
    sql`${payments.method} = 'billed'`,
    isNull(payments.invoiceId),
    isNull(payments.creditNoteId),
    eq(payments.orgId, orgId),
  );
}

function nextMonth(month: string): string {
  return formatIst(addIst(fromIst(month), 1, 'month'), 'YYYY-MM');
}

/**
 * An amount belongs to its completion month. Where that is already issued it rolls into the next that is not,
 * and so does a month whose reversals leave nothing to charge.
 */
export function planDrafts(billing: readonly MonthOfBilling[], issued: ReadonlySet<string>): Draft[] {
  const drafts: Draft[] = [];
  for (const { month, amount } of billing.toSorted((a, b) =>
    String(a.month).localeCompare(String(b.month)),
  )) {
    if (!month) continue;
    let period = month;
    while (issued.has(period)) period = nextMonth(period);
    const last = drafts.at(-1);
    if (last && (last.period === period || last.amount <= 0)) {
      Object.assign(last, { period, amount: last.amount + amount, months: [...last.months, month] });
    } else {
      drafts.push({ period, amount, months: [month] });
    }
  }
  return drafts.filter(({ amount }) => amount > 0);
}

/** What is billed and on no invoice yet, for any hospital of the organisation. */
export async function readUninvoiced(
  db: Db,
  orgId: string,
): Promise<(hospitalId: string) => { total: number; drafts: Draft[] }> {
  const billing = await db
    .select({
      hospitalId: bookings.hospitalId,
      month: completionMonth,
      amount: sql<number>`sum(${payments.amount})::float8`,
    })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(notYetInvoiced(orgId))
    .groupBy(bookings.hospitalId, completionMonth);
  const issued = await db
    .select({ hospitalId: invoices.hospitalId, periods: sql<string[]>`array_agg(${invoices.period})` })
    .from(invoices)
    .where(eq(invoices.orgId, orgId))
    .groupBy(invoices.hospitalId);

  return (hospitalId) => {
    const months = billing.filter((row) => row.hospitalId === hospitalId);
    return {
      total: months.reduce((sum, { amount }) => sum + amount, 0),
      drafts: planDrafts(months, new Set(issued.find((row) => row.hospitalId === hospitalId)?.periods)),
    };
  };
}
