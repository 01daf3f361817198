import { isMobile, normalisePhone } from '@ambufleet/core/phone';
import { toIso } from '@ambufleet/core/time';
import { and, asc, eq, isNull, sql } from 'drizzle-orm';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import { OperatorError } from '../../operatorError';

export const isActiveAdmin = and(eq(users.role, 'admin'), users.active, isNull(users.archivedAt));

/** Lets these phones, as typed, sign in and set up an organisation. A phone that is already a user stays as it is. */
export async function nameOwners(db: Db, typedPhones: readonly string[], now: number): Promise<void> {
  const owners = typedPhones.map((typed, index) => {
    const phone = normalisePhone(typed);
    if (!phone || !isMobile(phone))
      throw new OperatorError(`The owner "${typed}" is not an Indian mobile number.`);
    return { name: 'Owner', phone, role: 'admin' as const, namedOwnerAt: toIso(now + index) };
  });
  if (owners.length > 0) await db.insert(users).values(owners).onConflictDoNothing();
}

export async function hasAdmin(db: Db): Promise<boolean> {
  return (await db.$count(users, isActiveAdmin)) > 0;
}

/** The first owner manages the server's map. Once they have left, the admins of their organisation do. */
export async function managesMap(db: Db, userId: string): Promise<boolean> {
  const [first] = await db
    .select({ id: users.id, orgId: users.orgId, present: sql<boolean>`${isActiveAdmin}` })
    .from(users)
    .orderBy(asc(users.namedOwnerAt))
    .limit(1);
  if (!first?.orgId || first.present) return first?.id === userId;
  return (await db.$count(users, and(eq(users.id, userId), eq(users.orgId, first.orgId), isActiveAdmin))) > 0;
}
