import { MAX_BATCH_FIXES, type FeedReceipt } from '@ambufleet/core/api/gps';
import { Refusal } from '../../../http/refusals';
import type { Report } from '../fix';
import type { Delivery } from './intake';
import { asDeviceId, isRecord, Malformed } from './values';

const MOST_PROBLEMS = 10;

export type Decoded = Omit<Delivery, 'keyId'> & Pick<FeedReceipt, 'problems'>;

/** A fix that cannot be read is reported, and the rest of its batch goes on. */
export function decodeBatch(
  body: unknown,
  decodeFix: (sent: unknown) => Report,
  most = MAX_BATCH_FIXES,
): Decoded {
  const fixes = isRecord(body) ? body.fixes : undefined;
  if (!Array.isArray(fixes)) throw new Malformed('fixes must be a list');
  if (fixes.length > most) {
    throw new Refusal(413, 'too_large', `fixes can be at most ${most} in one request`, {
      field: 'fixes',
    });
  }
  const decoded: Decoded = { reports: [], malformed: [] };
  fixes.forEach((fix: unknown, index) => {
    try {
      decoded.reports.push(decodeFix(fix));
    } catch (error) {
      if (!(error instanceof Malformed)) throw error;
      decoded.malformed.push(isRecord(fix) ? asDeviceId(fix.deviceId) : null);
      decoded.problems ??= [];
      if (decoded.problems.length < MOST_PROBLEMS) decoded.problems.push({ index, message: error.message });
    }
  });
  return decoded;
}

export function refuseMalformed<Result>(decode: () => Result): Result {
  try {
    return decode();
  } catch (error) {
    throw error instanceof Malformed ? new Refusal(400, 'invalid', error.message) : error;
  }
}
