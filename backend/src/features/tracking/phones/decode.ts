import { notificationsSince } from '@ambufleet/core/api/notifications';
import { MAX_PHONE_FIXES } from '@ambufleet/core/api/phone';
import { decodeBatch, type Decoded } from '../feed/batch';
import { decodePlacedFix } from '../feed/decoders';
import { asNumber, isRecord, Malformed, readRecord } from '../feed/values';
import type { Report } from '../fix';

/** A vaguer fix comes from a mast, and could put the vehicle off its route. */
const VAGUEST_METRES = 200;

function decodePhoneFix(sent: unknown): Report {
  const fix = readRecord(sent, 'a fix');
  const report = decodePlacedFix(fix, null);
  return {
    ...report,
    located: report.located && (asNumber(fix.accuracy) ?? 0) <= VAGUEST_METRES,
    byPhone: true,
  };
}

export function decodePhoneReport(body: unknown): Decoded & { since: number | string | null } {
  const decoded = decodeBatch(body, decodePhoneFix, MAX_PHONE_FIXES);
  const sent = isRecord(body) ? body.since : null;
  if (sent === undefined || sent === null || sent === '') return { ...decoded, since: null };
  const since = notificationsSince.safeParse(sent);
  if (!since.success) throw new Malformed(`since ${since.error.issues[0]?.message}`);
  return { ...decoded, since: since.data };
}
