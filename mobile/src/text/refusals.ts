import type { Problem } from '@ambufleet/core/api/fields';
import { BOOKING_STATUSES } from '@ambufleet/core/bookingStatus';
import { formatRupees } from '@ambufleet/core/money';
import { inEnglish, t } from './i18n';
import { en } from './languages/en';

/** Which parameters a refusal has is known only once it has come. */
const word = t as unknown as (key: string, options: { replace: object }) => string;

/** What the server refused, from its code and parameters. */
export function describeRefusal({ code, message, ...details }: Problem): string {
  if (inEnglish()) return message;
  const name = [`${code}_${details.reason}`, code].find((key) => key in en.refusal);
  const status = BOOKING_STATUSES.find((known) => known === details.status);
  const replace = {
    ...details,
    ...(status && { status: t(`status.${status}`) }),
    ...(typeof details.owed === 'number' && { owed: formatRupees(details.owed) }),
  };
  const words = name && word(`refusal.${name}`, { replace });
  // An installed app may be older or newer than its server.
  return words && !words.includes('{{') ? words : t('refusal.unknown', { message });
}
