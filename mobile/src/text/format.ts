import { ApiError } from '@ambufleet/core/api/client';
import { DAY, formatIst, HOUR, istDay, MINUTE, toMillis, type Moment } from '@ambufleet/core/time';
import { t } from './i18n';
import { describeRefusal } from './refusals';

export function formatTime(moment: Moment): string {
  return formatIst(moment, 'HH:mm');
}

function dateParts(moment: Moment) {
  const month = t('time.months').split(' ')[Number(formatIst(moment, 'M')) - 1] ?? '';
  return { day: formatIst(moment, 'D'), month, year: formatIst(moment, 'YYYY') };
}

export function formatDate(moment: Moment): string {
  return t('time.date', dateParts(moment));
}

const NEAR_DAYS = [
  ['today', 0],
  ['yesterday', -DAY],
  ['tomorrow', DAY],
] as const;

/** `Today 14:05`, `3 Feb 09:30`, or with the year when it is another. */
export function formatWhen(moment: Moment, now: number): string {
  const near = NEAR_DAYS.find(([, offset]) => istDay(now + offset) === istDay(moment));
  const thisYear = formatIst(moment, 'YYYY') === formatIst(now, 'YYYY');
  return t(`time.${near?.[0] ?? (thisYear ? 'thisYear' : 'otherYear')}`, {
    ...dateParts(moment),
    time: formatTime(moment),
  });
}

export function formatAgo(moment: Moment, now: number): string {
  const age = now - toMillis(moment);
  if (age < MINUTE) return t('time.justNow');
  if (age < HOUR) return t('time.minutesAgo', { minutes: Math.floor(age / MINUTE) });
  if (age < DAY) return t('time.hoursAgo', { hours: Math.floor(age / HOUR) });
  return t('time.daysAgo', { count: Math.floor(age / DAY) });
}

export function countOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${count.toLocaleString('en-IN')} ${count === 1 ? noun : plural}`;
}

/** Joins the parts that are there with a middle dot. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function messageOf(error: unknown): string {
  if (error instanceof ApiError) return describeRefusal(error.problem);
  return error instanceof Error ? error.message : t('trouble.unknown');
}

export function percent(share: number): string {
  return `${Math.round(share * 100)}%`;
}
