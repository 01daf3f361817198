import { createHash, randomBytes } from 'node:crypto';
import { DAY, toIso, toMillis } from '@ambufleet/core/time';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { sessions, signInCodes, users } from '../db/schema/users';
import type { Db } from '../db/types';
import type { Session } from './host';

const SESSION_LENGTH = 30 * DAY;

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** Returns the token, of which only a hash is stored. */
export async function openSession(db: Db, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: sha256(token), userId, expiresAt: toIso(now + SESSION_LENGTH) });
  return token;
}

export async function endSessionsOf(db: Db, userId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.userId, userId));
  await db.delete(signInCodes).where(eq(signInCodes.userId, userId));
}

export function sessionFinder(db: Db): (token: string, now: number) => Promise<Session | null> {
  const lookUp = db
    .select({
      id: users.id,
      orgId: users.orgId,
      role: users.role,
      hospitalId: users.hospitalId,
      tokenHash: sessions.tokenHash,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
        users.active,
        isNull(users.archivedAt),
      ),
    )
    .prepare('find_session');

  return async (token, now) => {
    const [row] = await lookUp.execute({ tokenHash: sha256(token), now: toIso(now) });
    if (!row) return null;
    const { expiresAt, ...session } = row;
    // Sliding once a day keeps polls from being writes.
    if (toMillis(expiresAt) < now + SESSION_LENGTH - DAY) {
      await db
        .update(sessions)
        .set({ expiresAt: toIso(now + SESSION_LENGTH) })
        .where(eq(sessions.tokenHash, session.tokenHash));
    }
    return session;
  };
}
