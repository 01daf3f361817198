import { within, type Interval } from '@ambufleet/core/intervals';
import {
  DAY,
  formatIst,
  HOUR,
  istWeekday,
  startOfIst,
  toIso,
  toMillis,
  type Moment,
} from '@ambufleet/core/time';
import { formatTime } from '../../text/format';

export const WEEK = 7 * DAY;
const USUAL_START = 8 * HOUR;
const USUAL_LENGTH = 12 * HOUR;

export interface RosterEntry {
  id: string;
  start: string;
  end: string;
  /** Nobody is working it. */
  suspended?: boolean;
}

/** Weeks begin on Monday. */
export function weekStartOf(moment: Moment): number {
  return startOfIst(moment, 'day') - ((istWeekday(moment) + 6) % 7) * DAY;
}

export function isLong({ start, end }: Interval): boolean {
  return toMillis(end) - toMillis(start) > DAY;
}

export function hoursOf(day: number): Interval {
  return { start: toIso(day), end: toIso(day + DAY) };
}

/** A long entry shows on each of its days. A night's shows on the next only if it would otherwise go unseen. */
export function entriesOn<S extends RosterEntry>(
  entries: readonly S[],
  day: number,
  isFirstShown: boolean,
): S[] {
  const touching = entries.filter((entry) => within(entry, hoursOf(day)));
  const starts = ({ start }: RosterEntry) => toMillis(start) >= day;
  if (isFirstShown) return touching;
  return touching.filter((entry) => starts(entry) || isLong(entry));
}

/** It began on an earlier day, and leaves the rest of this one free. */
export function endsOn({ start, end }: Interval, day: number): boolean {
  return toMillis(start) < day && toMillis(end) < day + DAY;
}

/** `19:00–07:00 +1` ends on the next day. */
export function hoursOn({ start, end }: RosterEntry, day: number): string {
  if (toMillis(start) < day) return toMillis(end) >= day + DAY ? 'All day' : `Until ${formatTime(end)}`;
  if (toMillis(start) === day && toMillis(end) >= day + DAY) return 'All day';
  if (isLong({ start, end })) return `From ${formatTime(start)}`;
  const daysLater = Math.floor((toMillis(end) - 1 - day) / DAY);
  return `${formatTime(start)}–${formatTime(end)}${daysLater > 0 ? ` +${daysLater}` : ''}`;
}

/** Today's starts this hour, so that whoever is added can work at once. */
export function suggestedTimes(day: number, now: number): Interval {
  const today = startOfIst(now, 'day');
  const start = day + (day === today ? Number(formatIst(now, 'H')) * HOUR : USUAL_START);
  return { start: toIso(start), end: toIso(start + USUAL_LENGTH) };
}
