import { authApi } from '@ambufleet/core/api/auth';
import { HOUR, MINUTE, toIso, toMillis } from '@ambufleet/core/time';
import { and, eq, isNull, lt } from 'drizzle-orm';
import { sessions, users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import { rateLimit } from '../../http/guard';
import type { Feature } from '../../http/host';
import { Refusal } from '../../http/refusals';
import { openSession } from '../../http/sessions';
import { sendSms } from '../../sms/sms';
import { recordAudit } from '../audit/record';
import { readProfile } from './profile';
import {
  acceptSentCode,
  type CodeRequest,
  drawCode,
  redeemCode,
  releaseSms,
  reserveSms,
} from './signInCodes';
import { attachSmsRoutes } from './smsRoutes';

/** Generous, since many phones share one carrier address. */
const CALLS_PER_ADDRESS = 100;

async function lockInvitedUser(tx: Db, phone: string): Promise<typeof users.$inferSelect> {
  const [user] = await tx
    .select()
    .from(users)
    .where(and(eq(users.phone, phone), users.active, isNull(users.archivedAt)))
    .for('no key update');
  if (!user) throw new Refusal(403, 'unknown_number', 'Ask your admin to invite you');
  return user;
}

export const authRoutes: Feature = (host) => {
  const { db, secret, sms, clock } = host.context;
  const limitedByAddress = () => ({ onRequest: rateLimit(host.app, CALLS_PER_ADDRESS, 15 * MINUTE) });

  host.route(
    authApi.requestCode,
    async ({ body: { phone }, now }) => {
      const forUser = <T>(work: (request: CodeRequest) => Promise<T>) =>
        db.transaction(async (tx) =>
          work({ tx, secret, now, userId: (await lockInvitedUser(tx, phone)).id }),
        );
      if (!(await forUser(reserveSms))) return { sentBy: 'admin' as const };
      const code = drawCode();
      if (!(await sendSms(host.context, phone, 'sign_in', { code })).sent) {
        await forUser(releaseSms);
        throw new Refusal(
          503,
          'sms_failed',
          'The SMS gateway did not take the code. Try again, or ask your admin for one.',
        );
      }
      const isGood = await forUser((request) => acceptSentCode(request, code));
      return { sentBy: isGood ? sms.kind : ('admin' as const) };
    },
    limitedByAddress(),
  );

  host.route(
    authApi.verifyCode,
    async ({ body: { phone, code }, now }) => {
      const outcome = await db.transaction(async (tx) => {
        const user = await lockInvitedUser(tx, phone);
        const refusal = await redeemCode({ tx, secret, now, userId: user.id }, code);
        return refusal ?? { user, token: await openSession(tx, user.id, toMillis(now)) };
      });
      if (outcome instanceof Refusal) throw outcome;
      return outcome;
    },
    limitedByAddress(),
  );

  host.route(authApi.signOut, async ({ actor }) => {
    await db.delete(sessions).where(eq(sessions.tokenHash, actor.tokenHash));
    return { ok: true as const };
  });

  host.route(authApi.readProfile, ({ actor }) => readProfile(db, actor.id));

  host.route(authApi.updateProfile, async ({ actor, body: { pushToken } }) => {
    if (pushToken !== undefined) await db.update(users).set({ pushToken }).where(eq(users.id, actor.id));
    return readProfile(db, actor.id);
  });

  host.write(
    authApi.requestDeletion,
    ({ actor, now }, commit) =>
      commit(async (tx) => {
        const [flagged] = await tx
          .update(users)
          .set({ deletionRequestedAt: now })
          .where(and(eq(users.id, actor.id), isNull(users.deletionRequestedAt)))
          .returning({ id: users.id });
        if (flagged)
          await recordAudit(tx, actor, { action: 'deletion_requested', subjectId: actor.id, at: now });
        return actor.id;
      }),
    (_call, id) => readProfile(db, id),
  );

  attachSmsRoutes(host);

  host.every(HOUR, 'forget expired sessions', async () => {
    await db.delete(sessions).where(lt(sessions.expiresAt, toIso(clock.now())));
  });
};
