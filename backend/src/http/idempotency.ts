import { DAY, toIso } from '@ambufleet/core/time';
import { and, eq, lt } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { idempotencyKeys } from '../db/schema/users';
import type { Db } from '../db/types';
import { isDeadlock } from './databaseFaults';
import type { Commit, Context } from './host';
import { sha256 } from './sessions';

/** Long enough for a phone that stays offline, or signed out, for months. */
const KEYS_KEPT_FOR = 180 * DAY;
const DEADLOCK_RETRIES = 3;
/** Stands for the record of a write that was given up before it stored anything. */
const NO_RECORD = '00000000-0000-0000-0000-000000000000';

interface KeyedCall {
  method: string;
  url: string;
  key: string;
}

function hashKey({ method, url, key }: KeyedCall): string {
  return sha256(`${method} ${url} ${key}`);
}

/** Runs `work` again if PostgreSQL chose its transaction as the victim of a deadlock. */
export async function transact<T>(
  db: Db,
  work: (tx: Db) => Promise<T>,
  retries = DEADLOCK_RETRIES,
): Promise<T> {
  try {
    return await db.transaction(work);
  } catch (error) {
    if (retries === 0 || !isDeadlock(error)) throw error;
    return transact(db, work, retries - 1);
  }
}

/** Runs a write once for each Idempotency-Key, and returns the id of its record. */
export async function actOnce(
  db: Db,
  request: FastifyRequest,
  now: string,
  act: (commit: Commit) => Promise<string>,
): Promise<string> {
  const key = request.headers['idempotency-key'];
  if (!key || !request.session) return act((work) => transact(db, work));

  const userId = request.session.id;
  const keyHash = hashKey({ method: request.method, url: request.url, key: String(key) });
  const thisKey = and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.keyHash, keyHash));
  const earlierRecord = async (from: Db): Promise<string | null> =>
    (await from.select().from(idempotencyKeys).where(thisKey))[0]?.recordId ?? null;

  const commit: Commit = (work) =>
    transact(db, async (tx) => {
      // A twin that is still in flight holds this row, so the insert waits for its outcome.
      const claimed = await tx
        .insert(idempotencyKeys)
        .values({ userId, keyHash, at: now })
        .onConflictDoNothing()
        .returning({ userId: idempotencyKeys.userId });
      const recordId = (claimed.length === 0 && (await earlierRecord(tx))) || (await work(tx));
      await tx.update(idempotencyKeys).set({ recordId }).where(thisKey);
      return recordId;
    });

  return (await earlierRecord(db)) ?? act(commit);
}

/** The record that a write stored. Null uses up its key, so that it stores nothing if it is still on its way. */
export async function settleKey(
  db: Db,
  userId: string,
  call: KeyedCall,
  now: string,
): Promise<string | null> {
  const [row] = await db
    .insert(idempotencyKeys)
    .values({ userId, keyHash: hashKey(call), recordId: NO_RECORD, at: now })
    .onConflictDoUpdate({ target: [idempotencyKeys.userId, idempotencyKeys.keyHash], set: { at: now } })
    .returning({ recordId: idempotencyKeys.recordId });
  return row?.recordId === NO_RECORD ? null : (row?.recordId ?? null);
}

export async function forgetOldKeys({ db, clock }: Context): Promise<void> {
  await db.delete(idempotencyKeys).where(lt(idempotencyKeys.at, toIso(clock.now() - KEYS_KEPT_FOR)));
}
