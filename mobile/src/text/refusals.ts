import type { Problem } from '@ambufleet/core/api/fields';
import { BOOKING_STATUSES } from '@ambufleet/core/bookingStatus';
import { formatRupees } from '@ambufleet/core/money';
import { inPlainWords } from '@ambufleet/core/plainWords';
import { inEnglish, t } from './i18n';
import { en } from './languages/en';

/** Which parameters a refusal has is known only once it has come. */
const word = t as unknown as (key: string, options: { replace: object }) => string;

const WORDS: Record<string, string> = en.refusal;

export function parametersOf(words: string): string[] {
  return [...words.matchAll(/\{\{(\w+)/g)].flatMap(([, name]) => name ?? []);
}

/** What the server refused, from its code and parameters. */
export function describeRefusal(problem: Problem): string {
  const { code, ...details } = problem;
  const message = inPlainWords(problem);
  if (inEnglish()) return message;
  // An installed app may be older or newer than its server.
  const name = [`${code}_${details.reason}`, code].find(
    (key) => WORDS[key] && parametersOf(WORDS[key]).every((needed) => needed in details),
  );
  if (!name) return t('refusal.unknown', { message });
  const status = BOOKING_STATUSES.find((known) => known === details.status);
  const replace = {
    ...details,
    ...(status && { status: t(`status.${status}`) }),
    ...(typeof details.owed === 'number' && { owed: formatRupees(details.owed) }),
  };
  return word(`refusal.${name}`, { replace });
}
