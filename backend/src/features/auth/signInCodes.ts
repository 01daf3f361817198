import { randomInt } from 'node:crypto';
import { MINUTE, toIso, toMillis } from '@ambufleet/core/time';
import { eq, sql } from 'drizzle-orm';
import { signInCodes } from '../../db/schema/users';
import type { Db } from '../../db/types';
import { Refusal } from '../../http/refusals';
import { keyedHash, sameHash } from '../../keyedHash';

const CODE_LIFE = 5 * MINUTE;
const TRIES = 5;
const THROTTLE_WINDOW = 15 * MINUTE;
const CODES_PER_WINDOW = 5;

type StoredCode = typeof signInCodes.$inferSelect;

export interface IssuedCode {
  code: string;
  expiresAt: string;
}

/** The caller holds the lock on the user's row, so that tries and sends are counted one at a time. */
export interface CodeRequest {
  tx: Db;
  secret: Buffer;
  userId: string;
  now: string;
}

async function storedCode({ tx, userId }: CodeRequest): Promise<StoredCode | undefined> {
  return (await tx.select().from(signInCodes).where(eq(signInCodes.userId, userId)))[0];
}

function isUsable(stored: StoredCode, now: string): boolean {
  return stored.triesLeft > 0 && stored.expiresAt >= now;
}

export function drawCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

function asStored({ secret, userId, now }: CodeRequest, code: string) {
  const expiresAt = toIso(toMillis(now) + CODE_LIFE);
  return { codeHash: keyedHash(secret, 'sign-in', userId, code), triesLeft: TRIES, expiresAt };
}

export async function issueAdminCode(request: CodeRequest): Promise<IssuedCode> {
  const { tx, userId, now } = request;
  const code = drawCode();
  const row = { ...asStored(request, code), userId, fromAdmin: true, sentInWindow: 0, windowStart: now };
  await tx.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.userId, set: row });
  return { code, expiresAt: row.expiresAt };
}

/**
 * Counts an SMS that is about to be sent. False while an admin's code is still good, since asking for an SMS
 * is the app's first step with one too.
 */
export async function reserveSms(request: CodeRequest): Promise<boolean> {
  const { tx, userId, now } = request;
  const stored = await storedCode(request);
  if (stored?.fromAdmin && isUsable(stored, now)) return false;

  const windowLeft = stored ? toMillis(stored.windowStart) + THROTTLE_WINDOW - toMillis(now) : 0;
  const { sentInWindow, windowStart } =
    stored && windowLeft > 0 ? stored : { sentInWindow: 0, windowStart: now };
  if (sentInWindow >= CODES_PER_WINDOW) {
    const minutes = Math.ceil(windowLeft / MINUTE);
    throw new Refusal(
      429,
      'too_fast',
      `Too many codes. Try again in ${minutes} min, or ask your admin for one.`,
      { reason: 'codes', minutes },
    );
  }
  const count = { fromAdmin: false, sentInWindow: sentInWindow + 1, windowStart };
  await tx
    .insert(signInCodes)
    .values({ ...count, userId, codeHash: '', triesLeft: 0, expiresAt: now })
    .onConflictDoUpdate({ target: signInCodes.userId, set: count });
  return true;
}

/** Takes back the count of an SMS that the gateway did not send. */
export async function releaseSms({ tx, userId }: CodeRequest): Promise<void> {
  await tx
    .update(signInCodes)
    .set({ sentInWindow: sql`greatest(${signInCodes.sentInWindow} - 1, 0)` })
    .where(eq(signInCodes.userId, userId));
}

/**
 * A code is good only once it is sent: failed sends are not counted, so they must bring no new tries.
 * False if an admin has issued one meanwhile, which stands.
 */
export async function acceptSentCode(request: CodeRequest, code: string): Promise<boolean> {
  const { tx, userId } = request;
  if ((await storedCode(request))?.fromAdmin) return false;
  await tx.update(signInCodes).set(asStored(request, code)).where(eq(signInCodes.userId, userId));
  return true;
}

/** Returns the refusal rather than throwing it, so that a wrong try is committed. */
export async function redeemCode(request: CodeRequest, code: string): Promise<Refusal | null> {
  const { tx, secret, userId, now } = request;
  const stored = await storedCode(request);
  const ofUser = eq(signInCodes.userId, userId);
  if (!stored || !isUsable(stored, now)) {
    return new Refusal(422, 'code_expired', 'That code is no longer good. Ask for a new one.', {
      field: 'code',
    });
  }
  if (sameHash(stored.codeHash, keyedHash(secret, 'sign-in', userId, code))) {
    await tx.delete(signInCodes).where(ofUser);
    return null;
  }
  const attemptsLeft = stored.triesLeft - 1;
  await tx.update(signInCodes).set({ triesLeft: attemptsLeft }).where(ofUser);
  return new Refusal(422, 'wrong_code', `Wrong code. Tries left: ${attemptsLeft}.`, {
    field: 'code',
    attemptsLeft,
  });
}
