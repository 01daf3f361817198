import { DAY, formatIst, HOUR, istDay, MINUTE, toMillis, type Moment } from '@ambufleet/core/time';

export function formatTime(moment: Moment): string {
  return formatIst(moment, 'HH:mm');
}

export function formatDate(moment: Moment): string {
  return formatIst(moment, 'D MMM YYYY');
}

const NEAR_DAYS = [
  ['Today', 0],
  ['Yesterday', -DAY],
  ['Tomorrow', DAY],
] as const;

/** `Today 14:05`, `3 Feb 09:30`, or with the year when it is another. */
export function formatWhen(moment: Moment, now: number): string {
  const near = NEAR_DAYS.find(([, offset]) => istDay(now + offset) === istDay(moment));
  const thisYear = formatIst(moment, 'YYYY') === formatIst(now, 'YYYY');
  return `${near?.[0] ?? (thisYear ? formatIst(moment, 'D MMM') : formatDate(moment))} ${formatTime(moment)}`;
}

export function formatAgo(moment: Moment, now: number): string {
  const age = now - toMillis(moment);
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  return age < DAY ? `${Math.floor(age / HOUR)} h ago` : `${countOf(Math.floor(age / DAY), 'day')} ago`;
}

export function countOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${count.toLocaleString('en-IN')} ${count === 1 ? noun : plural}`;
}

/** Joins the parts that are there with a middle dot. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : 'Something went wrong.';
}

export function percent(share: number): string {
  return `${Math.round(share * 100)}%`;
}
