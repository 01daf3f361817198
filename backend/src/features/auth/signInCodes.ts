import { randomInt } from 'node:crypto';
import { MINUTE, toIso, toMillis } from '@ambufleet/core/time';
import { eq } from 'drizzle-orm';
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

async function storeNewCode(
  { tx, secret, userId, now }: CodeRequest,
  rest: Pick<StoredCode, 'fromAdmin' | 'sentInWindow' | 'windowStart'>,
): Promise<IssuedCode> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = toIso(toMillis(now) + CODE_LIFE);
  const row = {
    ...rest,
    userId,
    codeHash: keyedHash(secret, 'sign-in', userId, code),
    triesLeft: TRIES,
    expiresAt,
  };
  await tx.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.userId, set: row });
  return { code, expiresAt };
}

export function issueAdminCode(request: CodeRequest): Promise<IssuedCode> {
  return storeNewCode(request, { fromAdmin: true, sentInWindow: 0, windowStart: request.now });
}

/** Null while an admin's code is still good, since asking for an SMS is the app's first step with one too. */
export async function issueSmsCode(request: CodeRequest): Promise<IssuedCode | null> {
  const stored = await storedCode(request);
  if (stored?.fromAdmin && isUsable(stored, request.now)) return null;

  const windowLeft = stored ? toMillis(stored.windowStart) + THROTTLE_WINDOW - toMillis(request.now) : 0;
  const { sentInWindow, windowStart } =
    stored && windowLeft > 0 ? stored : { sentInWindow: 0, windowStart: request.now };
  if (sentInWindow >= CODES_PER_WINDOW) {
    const minutes = Math.ceil(windowLeft / MINUTE);
    throw new Refusal(
      429,
      'too_fast',
      `Too many codes. Try again in ${minutes} min, or ask your admin for one.`,
    );
  }
  return storeNewCode(request, { fromAdmin: false, sentInWindow: sentInWindow + 1, windowStart });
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
