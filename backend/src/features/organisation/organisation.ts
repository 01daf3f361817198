import type { Organisation } from '@ambufleet/core/api/organisation';
import { eq } from 'drizzle-orm';
import { organisations } from '../../db/schema/organisations';
import type { Db } from '../../db/types';
import { found } from '../../http/refusals';

export async function readOrganisation(db: Db, orgId: string): Promise<Organisation> {
  const rows = await db.select().from(organisations).where(eq(organisations.id, orgId));
  return { ...found(rows, 'organisation'), currency: 'INR' };
}

/** Makes rules that span an organisation's rows, such as keeping one admin, take turns. */
export async function lockOrganisation(tx: Db, orgId: string): Promise<void> {
  await tx
    .select({ id: organisations.id })
    .from(organisations)
    .where(eq(organisations.id, orgId))
    .for('no key update');
}
