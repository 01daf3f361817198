import { isMobile, normalisePhone } from '@ambufleet/core/phone';
import { toIso } from '@ambufleet/core/time';
import { and, asc, eq, isNull, sql } from 'drizzle-orm';
import { namedOwners } from '../../db/schema/erasures';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import { keyedHash } from '../../keyedHash';
import { OperatorError } from '../../operatorError';

export const isActiveAdmin = and(eq(users.role, 'admin'), users.active, isNull(users.archivedAt));

function ownerPhone(typed: string): string {
  const phone = normalisePhone(typed);
  if (phone && isMobile(phone)) return phone;
  throw new OperatorError(`The owner "${typed}" is not an Indian mobile number.`);
}

/** Lets these phones, as typed, sign in and set up an organisation. A phone that is already a user stays as it is. */
export async function nameOwners(db: Db, typedPhones: readonly string[], now: number): Promise<void> {
  const owners = typedPhones.map((typed, index) => ({
    name: 'Owner',
    phone: ownerPhone(typed),
    role: 'admin' as const,
    namedOwnerAt: toIso(now + index),
  }));
  if (owners.length > 0) await db.insert(users).values(owners).onConflictDoNothing();
}

/** `--owner` stays in a service file for years, so it names a phone once, and brings back nobody who has left. */
export function nameOwnersOnce(
  db: Db,
  secret: Buffer,
  typedPhones: readonly string[],
  now: number,
): Promise<void> {
  return db.transaction(async (tx) => {
    const fresh: string[] = [];
    for (const phone of typedPhones.map(ownerPhone)) {
      const phoneHash = keyedHash(secret, 'owner', phone);
      const added = await tx.insert(namedOwners).values({ phoneHash }).onConflictDoNothing().returning();
      if (added.length > 0) fresh.push(phone);
    }
    await nameOwners(tx, fresh, now);
  });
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
