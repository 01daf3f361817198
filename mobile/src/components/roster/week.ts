import { within } from '@ambufleet/core/spells';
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

export interface Spell {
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

export function isLong({ start, end }: Pick<Spell, 'start' | 'end'>): boolean {
  return toMillis(end) - toMillis(start) > DAY;
}

export function hoursOf(day: number): Pick<Spell, 'start' | 'end'> {
  return { start: toIso(day), end: toIso(day + DAY) };
}

/** A long spell shows on each of its days. A night's shows on the next only if it would otherwise go unseen. */
export function spellsOn<S extends Spell>(spells: readonly S[], day: number, isFirstShown: boolean): S[] {
  const touching = spells.filter((spell) => within(spell, hoursOf(day)));
  const starts = ({ start }: Spell) => toMillis(start) >= day;
  if (isFirstShown && !touching.some(starts)) return touching;
  return touching.filter((spell) => starts(spell) || isLong(spell));
}

/** `19:00–07:00 +1` ends on the next day. */
export function hoursOn({ start, end }: Spell, day: number): string {
  if (toMillis(start) < day) return toMillis(end) >= day + DAY ? 'All day' : `Until ${formatTime(end)}`;
  if (toMillis(start) === day && toMillis(end) >= day + DAY) return 'All day';
  if (isLong({ start, end })) return `From ${formatTime(start)}`;
  const daysLater = Math.floor((toMillis(end) - 1 - day) / DAY);
  return `${formatTime(start)}–${formatTime(end)}${daysLater > 0 ? ` +${daysLater}` : ''}`;
}

/** Today's starts this hour, so that whoever is added can work at once. */
export function suggestedTimes(day: number, now: number): Pick<Spell, 'start' | 'end'> {
  const today = startOfIst(now, 'day');
  const start = day + (day === today ? Number(formatIst(now, 'H')) * HOUR : USUAL_START);
  return { start: toIso(start), end: toIso(start + USUAL_LENGTH) };
}
