import type { Role } from '@ambufleet/core/api/endpoint';
import { usersApi, type User } from '@ambufleet/core/api/users';
import { readPhonePart } from '@ambufleet/core/phone';
import { and, eq, or, type SQL } from 'drizzle-orm';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import { explainViolation } from '../../http/databaseFaults';
import type { Actor, Feature } from '../../http/host';
import { pageByOffset } from '../../http/paging';
import { conflict, found, invalid } from '../../http/refusals';
import { contains, inPhone, visibleTo, when } from '../../http/scope';
import { endSessionsOf } from '../../http/sessions';
import { edited } from '../audit/auditedEdit';
import { audited, onlyId } from '../audit/auditedWrite';
import { recordAudit } from '../audit/record';
import { issueAdminCode } from '../auth/signInCodes';
import { readHospital } from '../hospitals/hospitals';
import { countShiftsToCome, resumeShiftsOf } from '../shifts/suspension';
import { archiveUser, lockUser, releaseFromRole } from './membership';
import { protectAdmin } from './rank';

const explainDuplicate = explainViolation({
  users_one_per_phone: conflict('duplicate', 'phone already belongs to a user', { field: 'phone' }),
});

function listedFor(actor: Actor): SQL | undefined {
  return and(visibleTo(actor, users), actor.role === 'admin' ? undefined : eq(users.role, 'driver'));
}

async function hospitalFor(
  tx: Db,
  actor: Actor,
  user: { role: Role; hospitalId?: string | null },
): Promise<string | null> {
  if (user.role !== 'hospital') return null;
  if (!user.hospitalId) throw invalid('hospitalId', 'is required for a hospital coordinator');
  return (await readHospital(tx, actor, user.hospitalId, 'hospitalId')).id;
}

export const usersRoutes: Feature = (host) => {
  const { db, secret } = host.context;
  const render = async ({ actor }: { actor: Actor }, id: string): Promise<User> =>
    found(
      await db
        .select()
        .from(users)
        .where(and(eq(users.id, id), listedFor(actor))),
      'user',
    );

  host.route(usersApi.read, (call) => render(call, call.params.id));

  // It is asked before an erasure too, so it reaches deleted users.
  host.route(usersApi.dependants, async ({ actor, params: { id }, now }) => {
    found(
      await db
        .select()
        .from(users)
        .where(and(eq(users.id, id), eq(users.orgId, actor.orgId))),
      'user',
    );
    return { shifts: await countShiftsToCome(db, 'driverId', id, now) };
  });

  host.route(usersApi.list, ({ actor, query }) => {
    const matching = and(
      listedFor(actor),
      when(query.role, (role) => eq(users.role, role)),
      when(query.q, (text) =>
        or(
          contains(users.name, text),
          when(readPhonePart(text), (part) => inPhone(users.phone, part)),
        ),
      ),
    );
    return pageByOffset(query, db.select().from(users).where(matching).orderBy(users.name, users.id));
  });

  host.write(
    usersApi.create,
    audited('user_added', async ({ actor, body }, tx) => {
      const user = { ...body, orgId: actor.orgId, hospitalId: await hospitalFor(tx, actor, body) };
      return found(await tx.insert(users).values(user).returning().catch(explainDuplicate), 'user').id;
    }),
    render,
  );

  host.write(
    usersApi.update,
    edited('user_changed', {
      personal: ['name', 'phone'],
      lock: ({ actor, params }, tx) => lockUser(tx, actor, params.id),
      async save({ actor, params: { id }, body, now }, tx, before) {
        const after = { ...before, ...body };
        for (const field of ['phone', 'role'] as const)
          if (after[field] !== before[field]) await protectAdmin(tx, actor, before, field);
        if (after.role !== before.role || (before.active && !after.active))
          await releaseFromRole(tx, actor, before, now);
        if (after.role === 'driver' && after.active) await resumeShiftsOf(tx, id, now);
        const lostPhone = after.phone !== before.phone && id !== actor.id;
        if (!after.active || lostPhone) await endSessionsOf(tx, id);
        await tx
          .update(users)
          .set({ ...body, hospitalId: await hospitalFor(tx, actor, after) })
          .where(eq(users.id, id))
          .catch(explainDuplicate);
      },
    }),
    render,
  );

  host.write(
    usersApi.remove,
    audited('user_deleted', async ({ actor, params: { id }, now }, tx) => {
      await archiveUser(tx, actor, await lockUser(tx, actor, id), now);
      return id;
    }),
    onlyId,
  );

  host.route(usersApi.issueSignInCode, ({ actor, params: { id }, now }) =>
    db.transaction(async (tx) => {
      const user = await lockUser(tx, actor, id);
      await protectAdmin(tx, actor, user, 'sign-in code');
      if (!user.active) throw conflict('inactive', 'Activate this user first.');
      await recordAudit(tx, actor, { action: 'sign_in_code_issued', subjectId: id, at: now });
      return issueAdminCode({ tx, secret, now, userId: id });
    }),
  );
};
