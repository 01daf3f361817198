import { formatPhone, isMobile, normalisePhone } from '@ambufleet/core/phone';
import { toIso } from '@ambufleet/core/time';
import { and, asc, eq, isNull, sql } from 'drizzle-orm';
import { namedOwners } from '../../db/schema/erasures';
import { organisations } from '../../db/schema/organisations';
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

/**
 * `--owner` stays in a service file for years, so it names a phone once, and brings back nobody who has left.
 * Returns a warning for each phone that an organisation has invited, which stays free to be named later.
 */
export function nameOwnersOnce(
  db: Db,
  secret: Buffer,
  typedPhones: readonly string[],
  now: number,
): Promise<string[]> {
  return db.transaction(async (tx) => {
    const fresh: string[] = [];
    const warnings: string[] = [];
    for (const phone of typedPhones.map(ownerPhone)) {
      const [inviter] = await tx
        .select({ name: organisations.name })
        .from(users)
        .innerJoin(organisations, eq(organisations.id, users.orgId))
        .where(and(eq(users.phone, phone), isNull(users.archivedAt), isNull(users.namedOwnerAt)));
      if (inviter) {
        warnings.push(
          `${formatPhone(phone)} was not made an owner: ${JSON.stringify(inviter.name)} has invited that number, and a number belongs to one organisation. Give --owner another number.`,
        );
        continue;
      }
      const phoneHash = keyedHash(secret, 'owner', phone);
      const added = await tx.insert(namedOwners).values({ phoneHash }).onConflictDoNothing().returning();
      if (added.length > 0) fresh.push(phone);
    }
    await nameOwners(tx, fresh, now);
    return warnings;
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
