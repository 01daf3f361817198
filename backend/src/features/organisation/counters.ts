import { financialYear } from '@ambufleet/core/time';
import { sql } from 'drizzle-orm';
import { counters } from '../../db/schema/organisations';
import type { Db } from '../../db/types';
import { found } from '../../http/refusals';

/** Takes the next `count` numbers and returns the last. A rollback gives them back. */
export async function takeNumber(tx: Db, orgId: string, name: string, count = 1): Promise<number> {
  const rows = await tx
    .insert(counters)
    .values({ orgId, name, value: count })
    .onConflictDoUpdate({
      target: [counters.orgId, counters.name],
      set: { value: sql`${counters.value} + ${count}` },
    })
    .returning({ value: counters.value });
  return found(rows, 'counter').value;
}

/** `R/26-27/000123`: consecutive within a financial year and at most 16 characters, as a bill of supply needs. */
export async function takeBillNumber(
  tx: Db,
  orgId: string,
  series: 'R' | 'T' | 'I' | 'C' | 'V',
  at: string,
): Promise<string> {
  const prefix = `${series}/${financialYear(at)}/`;
  return prefix + String(await takeNumber(tx, orgId, prefix)).padStart(6, '0');
}

export function splitBillNumber(number: string): { counter: string; value: number } {
  const digitsAt = number.lastIndexOf('/') + 1;
  return { counter: number.slice(0, digitsAt), value: Number(number.slice(digitsAt)) };
}
