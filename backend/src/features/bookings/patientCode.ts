import { randomBytes } from 'node:crypto';
import type { BookingRecord } from '../../http/host';
import { keyedHash, sameHash } from '../../keyedHash';

type StoredCode = Pick<BookingRecord, 'codeNonce' | 'codeHash' | 'codeAttempts'>;

/** The code must be both hashed and shown, so it is derived from the secret and a stored nonce. */
export function showCode(secret: Buffer, nonce: string): string {
  return String(parseInt(keyedHash(secret, 'patient-code', nonce).slice(0, 12), 16) % 10_000).padStart(
    4,
    '0',
  );
}

function hashCode(secret: Buffer, nonce: string, code: string): string {
  return keyedHash(secret, 'patient-code-check', nonce, code);
}

/** Never the same digits as the code that it replaces. */
export function newCode(secret: Buffer, replacedNonce?: string): StoredCode {
  const codeNonce = randomBytes(12).toString('base64url');
  const code = showCode(secret, codeNonce);
  if (replacedNonce && code === showCode(secret, replacedNonce)) return newCode(secret, replacedNonce);
  return { codeNonce, codeHash: hashCode(secret, codeNonce, code), codeAttempts: 0 };
}

export function isRightCode(secret: Buffer, stored: StoredCode, code: string): boolean {
  return sameHash(stored.codeHash, hashCode(secret, stored.codeNonce, code));
}
