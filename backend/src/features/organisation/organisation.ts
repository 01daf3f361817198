import { DESK, type Role } from '@ambufleet/core/api/endpoint';
import type { Organisation } from '@ambufleet/core/api/organisation';
import { eq } from 'drizzle-orm';
import { organisations } from '../../db/schema/organisations';
import type { Db } from '../../db/types';
import { found } from '../../http/refusals';

export async function readOrganisation(db: Db, orgId: string): Promise<Organisation> {
  const rows = await db.select().from(organisations).where(eq(organisations.id, orgId));
  return { ...found(rows, 'organisation'), currency: 'INR' };
}

/** How far the desk may be bargained down is not for customers or drivers to know. */
export async function readOrganisationAs(db: Db, orgId: string, role: Role): Promise<Organisation> {
  const organisation = await readOrganisation(db, orgId);
  return DESK.some((desk) => desk === role) ? organisation : { ...organisation, maxDiscountPercent: null };
}

/** Makes rules that span an organisation's rows, such as keeping one admin, take turns. */
export async function lockOrganisation(tx: Db, orgId: string): Promise<void> {
  await tx
    .select({ id: organisations.id })
    .from(organisations)
    .where(eq(organisations.id, orgId))
    .for('no key update');
}
