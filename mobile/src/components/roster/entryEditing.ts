import { describeInterval, within, type Interval } from '@ambufleet/core/intervals';
import { toIso } from '@ambufleet/core/time';
import type { Deletion } from '../records/DeleteButton';
import { hoursOf, isLong, type RosterEntry } from './week';

type Noun = 'shift' | 'duty';

/** The cell whose dialog is open. */
export interface ChosenCell<S> {
  /** Left out for an empty cell. */
  record?: S;
  /** What the form starts from. */
  values: Partial<S>;
  day: number;
  now: number;
}

/** The times go with each, so that an entry which someone has since lengthened loses only what was asked about. */
export function deletionsOf(noun: Noun, entry: RosterEntry, day: number, now: number): Deletion[] {
  const deletion = (hours: Interval, label: string, what: string): Deletion => {
    const ahead = within(hours, { start: toIso(now) });
    const { start: from, end: to } = ahead ?? hours;
    const common = { id: entry.id, label, title: `Delete ${what}?`, done: 'Taken off the roster' };
    if (!ahead) {
      return {
        ...common,
        query: { from, to, neverWorked: true },
        message: `${describeInterval(hours)} is past, and is the record of hours worked. Delete it only if nobody worked them.`,
        action: 'Delete as never worked',
      };
    }
    const worked = entry.start < toIso(now) ? ' The hours already worked stay.' : '';
    return {
      ...common,
      query: { from, to },
      message: `${describeInterval(ahead)} comes off the roster.${worked}`,
      action: what === 'this day' ? label : `Delete ${noun}`,
    };
  };

  const thatDay = isLong(entry) && within(entry, hoursOf(day));
  if (!thatDay) return [deletion(entry, 'Delete', `this ${noun}`)];
  const oneDay = deletion(thatDay, 'Delete day', 'this day');
  if (entry.end <= toIso(now)) return [oneDay];
  return [oneDay, deletion(entry, 'Delete all', `all of this ${noun} that is still to come`)];
}

/** What an edit reaches, where that is not plain from the cell that was chosen. */
export function reachOfEdit(noun: Noun, entry: RosterEntry, now: number): string | undefined {
  if (entry.end <= toIso(now))
    return `This ${noun} is over, so a change corrects the record of hours worked.`;
  const days = isLong(entry) && `This is one ${noun} of several days, and a change is to all of them.`;
  const begun =
    entry.start < toIso(now) &&
    'If you hand it over or put it off, the hours already worked stay as they are.';
  return [days, begun].filter(Boolean).join(' ') || undefined;
}
