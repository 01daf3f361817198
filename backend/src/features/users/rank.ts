import { and, eq, isNotNull } from 'drizzle-orm';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { forbidden } from '../../http/refusals';
import { isActiveAdmin } from '../auth/owners';

type Target = Pick<typeof users.$inferSelect, 'id' | 'role' | 'namedOwnerAt'>;

/** The owner's powers pass to the other admins when the owner goes, so going is the owner's own choice. */
export function protectOwner(actor: Actor, user: Target, deed: string): void {
  if (user.namedOwnerAt && user.id !== actor.id) throw forbidden(`Only the owner can ${deed}.`);
}

/**
 * Whoever sets a user's phone or issues their code can sign in as them, and a spell in a lesser role would
 * allow both. So for an admin these are left to themselves and, while there is one, the owner.
 */
export async function protectAdmin(
  tx: Db,
  actor: Actor,
  user: Target,
  what: 'phone' | 'role' | 'sign-in code',
): Promise<void> {
  const verb = what === 'sign-in code' ? 'issue' : 'change';
  protectOwner(actor, user, `${verb} the owner's ${what}`);
  if (user.role !== 'admin' || user.id === actor.id) return;
  const [owner] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.orgId, actor.orgId), isNotNull(users.namedOwnerAt), isActiveAdmin));
  if (owner && owner.id !== actor.id) throw forbidden(`Only the owner can ${verb} another admin's ${what}.`);
}
