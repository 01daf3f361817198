import type { DateOrder } from '@ambufleet/core/api/tables';
import { DAY, IST_OFFSET } from '@ambufleet/core/time';
import { ClockHabits, spellClock, type ClockStyle } from './clockHabits';
import { DateHabits } from './dateHabits';
import type { Table } from './table';
import { readOffset, readTime, readTimeOfDay } from './times';
import { quoted, UnreadableTable } from './unreadable';

export type MomentField = 'date' | 'time' | 'half' | 'zone';
type Parts = Record<MomentField, string>;

/** Epoch milliseconds, or a sentence on why the row has none. */
export type MomentReader = (parts: Parts) => number | string;

interface Convention {
  order: DateOrder;
  style: ClockStyle;
  offset: number;
}

const USUAL: Convention = { order: 'day_first', style: 'dotted', offset: IST_OFFSET };
const EXAMPLES = { day_first: '31/01/2026 17:40', month_first: '01/31/2026 17:40' };

export function hasClock(date: string): boolean {
  return date.includes(':') || !/^(\d{5}|\d+[-/. ][^-/. ]+[-/., ]+\d+|\D+\d+\D+\d+)$/.test(date);
}

function startOfDay(at: number, offset: number): number {
  return at - ((at + offset) % DAY);
}

function withHalf(clock: string, half: string): string {
  return half && !/[ap]\.? ?m/i.test(clock) ? `${clock} ${half.replace(/^[ap]$/i, '$&m')}` : clock;
}

export function momentOf({ date, time, half, zone }: Parts, convention = USUAL): number | string {
  const { order, style } = convention;
  const offset = zone ? readOffset(zone) : convention.offset;
  if (Number.isNaN(offset)) return `${quoted(zone)} is not a time zone, such as IST or UTC.`;
  const written = date || time;
  if (!written) return 'It has no time.';
  const isSplit = date !== '' && time !== '';
  const at = readTime(
    isSplit || !half || !hasClock(written) ? written : withHalf(written, half),
    order,
    offset,
  );
  // A register often has the date only on a day's first row.
  if (at === null && !date && readTimeOfDay(String(spellClock(time, 'dotted')), offset) !== null)
    return 'It has a time but no date. Write the date in each row.';
  if (at === null) return `${quoted(written)} is not a date and time, such as ${EXAMPLES[order]}.`;
  if (!isSplit) return at;

  const clock = spellClock(time, half ? 'dotted' : style);
  if (Array.isArray(clock)) return `The time ${quoted(time)} could be ${clock.join(' or ')}.`;
  const ofDay = readTimeOfDay(withHalf(clock, half), offset);
  if (ofDay !== null) return startOfDay(at, offset) + ofDay;
  const whole = readTime(withHalf(time, half), order, offset);
  if (whole === null) return `${quoted(withHalf(time, half))} is not a time of day, such as 17:40.`;
  const isSameDay = [offset, 0].some(
    (ahead) => startOfDay(whole, ahead) + ahead === startOfDay(at, offset) + offset,
  );
  return isSameDay ? whole : `${quoted(date)} and ${quoted(time)} are different days.`;
}

/** A heading may say how its column is written: `Time (UTC)`, `Date (mm/dd/yyyy)`. */
function statedBy({ date = '', time = '' }: Partial<Parts>): Partial<Convention> {
  const [zone] =
    /(?<![a-z])(IST|(UTC|GMT)( ?[+-][\d:]+)?)(?![a-z])/i.exec(
      `${time} ${date}`.replace(/([a-z])([A-Z])/g, '$1 $2'),
    ) ?? [];
  const [, first] = /\b(?:(mm?)\W?dd?|dd?\W?mm?)\W?yy/i.exec(date) ?? [];
  return {
    ...(zone && { offset: readOffset(zone) }),
    ...(/\b[dm]{1,2}\W?[dm]{1,2}\W?yy/i.test(date) && { order: first ? 'month_first' : 'day_first' }),
  };
}

export interface ReadMoments<Result> {
  result: Result;
  order: DateOrder;
  /** Every date could be read either way, and the file does not say which. */
  isOrderOpen: boolean;
}

/**
 * Runs `read`, which goes through the table's rows. It runs again if the columns as a whole turn out to be written
 * in another way than the usual one.
 */
export function readMoments<Result>(
  table: Pick<Table<MomentField>, 'headings' | 'outline'>,
  chosenOrder: DateOrder | undefined,
  read: (momentIn: MomentReader) => Result,
): ReadMoments<Result> {
  const stated = statedBy(table.headings);
  const given = { ...stated, ...(chosenOrder && { order: chosenOrder }) };
  const [dates, clocks] = [new DateHabits(), new ClockHabits()];
  const guess = { ...USUAL, ...given };
  const result = read((parts) => {
    dates.note(parts.date || parts.time);
    if (parts.date) clocks.note(parts.time);
    return momentOf(parts, guess);
  });
  const fault = clocks.fault ?? (chosenOrder ? null : dates.fault);
  if (fault) throw new UnreadableTable(fault, table.outline);
  const found = { ...guess, order: dates.order, style: clocks.style, ...given };
  const isAsGuessed = found.order === guess.order && found.style === guess.style;
  return {
    result: isAsGuessed ? result : read((parts) => momentOf(parts, found)),
    order: found.order,
    isOrderOpen: dates.fitsEitherOrder && !stated.order,
  };
}
