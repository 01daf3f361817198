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
}

/** Weeks begin on Monday. */
export function weekStartOf(moment: Moment): number {
  return startOfIst(moment, 'day') - ((istWeekday(moment) + 6) % 7) * DAY;
}

/** A spell shows on the day that it starts, and on a later one only if it would otherwise go unseen. */
export function spellsOn<S extends Spell>(spells: readonly S[], day: number, isFirstShown: boolean): S[] {
  const starting = spells.filter(({ start }) => toMillis(start) >= day && toMillis(start) < day + DAY);
  if (starting.length > 0) return starting;
  return spells.filter(
    ({ start, end }) => toMillis(start) < day && toMillis(end) > (isFirstShown ? day : day + DAY - 1),
  );
}

/** `19:00–07:00 +1` ends on the next day. */
export function hoursOn({ start, end }: Spell, day: number): string {
  if (toMillis(start) < day) return toMillis(end) >= day + DAY ? 'All day' : `Until ${formatTime(end)}`;
  const daysLater = Math.floor((toMillis(end) - 1 - day) / DAY);
  return `${formatTime(start)}–${formatTime(end)}${daysLater > 0 ? ` +${daysLater}` : ''}`;
}

/** Today's starts this hour, so that whoever is added can work at once. */
export function suggestedTimes(day: number, now: number): Pick<Spell, 'start' | 'end'> {
  const today = startOfIst(now, 'day');
  const start = day + (day === today ? Number(formatIst(now, 'H')) * HOUR : USUAL_START);
  return { start: toIso(start), end: toIso(start + USUAL_LENGTH) };
}
