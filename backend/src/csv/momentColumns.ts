import { istDay, MINUTE } from '@ambufleet/core/time';
import { LEFT_OUT, type Claims, type Evidence, type FieldRule } from './layout';
import { hasClock, momentOf, type MomentField } from './moments';
import { readTime } from './times';

/** What may follow a heading without changing whose time it is: `Time (UTC)`, `Date (dd/mm/yyyy)`. */
export const TIME_NOTE = '((in)?(ist|utc|gmt)\\d*|(24)?(hrs?|hours?|h)|hhmm(ss)?|[dmy]{6,8})*';

function onOneDay(one: string, other: string): boolean {
  const [first, second] = [readTime(one), readTime(other)];
  return first === null || second === null ? one === other : istDay(first) === istDay(second);
}

/** The columns that a time may be spread over, given the headings of its date and of its time of day. */
export function momentFields(date: RegExp[], time: RegExp[]): Record<MomentField, FieldRule> {
  return {
    half: { label: 'AM or PM', headings: [/^(amo?r?pm|meridiem|सुबहशाम|पूर्वाह्नअपराह्न)$/] },
    zone: { label: 'Time zone', headings: [/^(timezone|tz)$/] },
    date: { label: 'Date', headings: date, agree: onOneDay },
    time: { label: 'Time', headings: time },
  };
}

/** A date column may hold times of its own. Where a time column says otherwise, only one of them is the right one. */
export function reconcileMoments<Field extends string>(
  claims: Claims<Field | MomentField>,
  { someRow }: Evidence,
): void {
  const [date, time, half] = [claims.get('date'), claims.get('time'), claims.get('half')];
  if (date?.columns.length !== 1 || !time || time.rank < 0) return;
  const clashes = someRow((cells) => {
    const written = cells[date.columns[0]!] ?? '';
    const own =
      hasClock(written) && !/[ T](0?0:00(:00)?|12:00(:00)? am)$/i.test(written) && readTime(written);
    return time.columns.some((column) => {
      const parts = {
        date: written,
        time: cells[column] ?? '',
        half: cells[half?.columns[0] ?? LEFT_OUT] ?? '',
      };
      const joined = own && momentOf({ ...parts, zone: '' });
      return !!own && (typeof joined !== 'number' || Math.abs(joined - own) >= MINUTE);
    });
  });
  if (!clashes) return;
  if (date.rank < time.rank) claims.delete('time');
  else time.columns.push(LEFT_OUT);
}
