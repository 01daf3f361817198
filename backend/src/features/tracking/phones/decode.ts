import { notificationsSince } from '@ambufleet/core/api/notifications';
import { MAX_PHONE_FIXES } from '@ambufleet/core/api/phone';
import { decodeBatch, type Decoded } from '../feed/batch';
import { decodePlacedFix } from '../feed/decoders';
import { isRecord, Malformed, readRecord } from '../feed/values';
import type { Report } from '../fix';

function decodePhoneFix(sent: unknown): Report {
  return { ...decodePlacedFix(readRecord(sent, 'a fix'), null), byPhone: true };
}

export function decodePhoneReport(body: unknown): Decoded & { since: number | string | null } {
  const decoded = decodeBatch(body, decodePhoneFix, MAX_PHONE_FIXES);
  const sent = isRecord(body) ? body.since : null;
  if (sent === undefined || sent === null || sent === '') return { ...decoded, since: null };
  const since = notificationsSince.safeParse(sent);
  if (!since.success) throw new Malformed(`since ${since.error.issues[0]?.message}`);
  return { ...decoded, since: since.data };
}
