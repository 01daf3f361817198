import { createHmac, timingSafeEqual } from 'node:crypto';

/** Short codes are easy to guess from a plain hash, so theirs depend on the server's secret. */
export function keyedHash(secret: Buffer, ...parts: string[]): string {
  return createHmac('sha256', secret).update(parts.join('\n')).digest('hex');
}

export function sameHash(left: string, right: string): boolean {
  return timingSafeEqual(Buffer.from(left), Buffer.from(right));
}
