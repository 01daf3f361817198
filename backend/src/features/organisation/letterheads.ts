import { isDeepStrictEqual } from 'node:util';
import { issuer, type Issuer, type Organisation } from '@ambufleet/core/api/organisation';
import { eq } from 'drizzle-orm';
import { counters, formerLetterheads } from '../../db/schema/organisations';
import type { Db } from '../../db/types';
import { splitBillNumber } from './counters';

/** Call it with every change of the settings. */
export async function retireLetterhead(tx: Db, before: Organisation, after: Organisation): Promise<void> {
  const former = issuer.parse(before);
  if (isDeepStrictEqual(former, issuer.parse(after))) return;
  const reached = await tx.select().from(counters).where(eq(counters.orgId, before.id));
  const lastNumbers = Object.fromEntries(reached.map(({ name, value }) => [name, value]));
  await tx.insert(formerLetterheads).values({ orgId: before.id, issuer: former, lastNumbers });
}

/** Gives the letterhead under which any of the organisation's documents was numbered. */
export async function readLetterheads(
  db: Db,
  today: Organisation,
): Promise<(number?: string | null) => Issuer> {
  const former = await db
    .select()
    .from(formerLetterheads)
    .where(eq(formerLetterheads.orgId, today.id))
    .orderBy(formerLetterheads.position);
  return (number) => {
    if (!number) return today;
    const { counter, value } = splitBillNumber(number);
    return former.find(({ lastNumbers }) => value <= (lastNumbers[counter] ?? 0))?.issuer ?? today;
  };
}
