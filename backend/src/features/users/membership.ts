import { and, eq, ne } from 'drizzle-orm';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { conflict, found } from '../../http/refusals';
import { visibleRow } from '../../http/scope';
import { endSessionsOf } from '../../http/sessions';
import { isActiveAdmin } from '../auth/owners';
import { lockOrganisation } from '../organisation/organisation';
import { endShiftsOf, suspendShiftsOf } from '../shifts/suspension';
import { refuseIfOnTrip } from '../vehicles/activeTrips';
import { protectOwner } from './rank';

export type UserRecord = typeof users.$inferSelect;

export async function lockUser(tx: Db, actor: Actor, id: string): Promise<UserRecord> {
  return found(
    await tx
      .select()
      .from(users)
      .where(visibleRow(actor, users, id))
      .for('no key update'),
    'user',
  );
}

/** Readies a locked user for losing their role, or refuses where the organisation still needs them in it. */
export async function releaseFromRole(tx: Db, actor: Actor, user: UserRecord, now: string): Promise<void> {
  if (user.role === 'admin') {
    if (!user.deletionRequestedAt) protectOwner(actor, user, "switch off or delete the owner's account");
    await lockOrganisation(tx, actor.orgId);
    const others = await tx.$count(
      users,
      and(eq(users.orgId, actor.orgId), isActiveAdmin, ne(users.id, user.id)),
    );
    if (others === 0)
      throw conflict('last_admin', 'The last admin cannot be removed. Add another admin first.');
  }
  if (user.role === 'driver') {
    await refuseIfOnTrip(tx, 'driver', user.id);
    await suspendShiftsOf(tx, user.id, now);
  }
}

export async function archiveUser(tx: Db, actor: Actor, user: UserRecord, now: string): Promise<void> {
  await releaseFromRole(tx, actor, user, now);
  await endShiftsOf(tx, 'driverId', user.id, now);
  await endSessionsOf(tx, user.id);
  await tx
    .update(users)
    .set({ active: false, archivedAt: now, pushToken: null })
    .where(eq(users.id, user.id));
}
