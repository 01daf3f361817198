import { DATE_ORDERS } from '@ambufleet/core/api/tables';
import { addIst, DAY, formatIst, istWeekday, startOfIst } from '@ambufleet/core/time';
import { headingKey, letterOf } from '../../../csv/layout';
import { UnreadableTable } from '../../../csv/unreadable';
import { weekdayNamed } from '../timeCells';
import { readDateNear, type Period } from './period';

export interface DayHeading {
  weekday?: number;
  /** As typed: a date, or only a day of the month. */
  date?: string;
}

/** By column. */
export type DayHeadings = Map<number, DayHeading>;

const FEWEST_DAYS = 3;
/** A roster may leave out weekends and holidays. */
const LONGEST_GAP = 7 * DAY;
const DAY_OF_MONTH = /^(0?[1-9]|[12]\d|3[01])(st|nd|rd|th|\.0+)?$/i;
const INITIALS = 'smtwtfs';
/** Any year will do to tell a date from other words, if it has 29 February. */
const IN_LEAP_YEAR = Date.UTC(2028, 6);

function readHeading(cell: string): DayHeading | null {
  const name = cell.match(/[\p{L}\p{M}\d]{2,}/gu)?.find((word) => weekdayNamed(word) >= 0);
  const date = cell.replace(name ?? '', '').replace(/^[\s,./()'-]+|[\s,./()-]+$/g, '');
  const isDay = date
    ? DAY_OF_MONTH.test(date) || DATE_ORDERS.some((order) => readDateNear(date, IN_LEAP_YEAR, order))
    : !!name;
  return isDay ? { ...(name && { weekday: weekdayNamed(name) }), ...(date && { date }) } : null;
}

/** `M T W T F S S`, where only the order tells Tuesday from Thursday. */
function fromInitials(cells: string[]): DayHeadings {
  const columns = [...cells.keys()].filter((column) => /^[smtwf]$/i.test(cells[column]!));
  const run = columns.map((column) => cells[column]!.toLowerCase()).join('');
  const first = INITIALS.repeat(run.length).indexOf(run);
  return new Map(first < 0 ? [] : columns.map((column, step) => [column, { weekday: (first + step) % 7 }]));
}

/** The days that a line names, or none if it is not such a line. */
export function daysAcross(cells: string[]): DayHeadings {
  const named = cells.flatMap((cell, column) => {
    const heading = headingKey(cell) && readHeading(cell);
    return heading ? [[column, heading] as const] : [];
  });
  const days = named.length >= FEWEST_DAYS ? new Map(named) : fromInitials(cells);
  const different = new Set([...days.values()].map(({ weekday, date }) => date ?? weekday));
  if (different.size < FEWEST_DAYS) return new Map();
  // A mistyped date among or beside the others must be refused, and not passed over.
  const columns = [...days.keys()];
  for (let column = columns[0]! - 1; column <= columns.at(-1)! + 1; column++)
    if (!days.has(column) && /^\d/.test(cells[column] ?? '')) days.set(column, { date: cells[column] });
  return days;
}

/** Hours such as `22-6` read as dates too, but a crew's line repeats them. */
export function isLineOfDays(cells: string[]): boolean {
  const filled = cells.filter(Boolean);
  return (
    filled.length > 0 && new Set(filled).size === filled.length && daysAcross(filled).size === filled.length
  );
}

function dateWithin({ first, last }: Period, dayOfMonth: number): number | null {
  const fits = [0, 1]
    .map((months) => addIst(startOfIst(first, 'month'), months, 'month') + (dayOfMonth - 1) * DAY)
    .filter((date) => date >= first && date <= last && Number(formatIst(date, 'D')) === dayOfMonth);
  return fits.length === 1 ? fits[0]! : null;
}

/** Where the dates stop following one another, or -1. */
function breakIn(dates: (number | null)[]): number {
  return dates.findIndex((date, index) => {
    const gap = index === 0 ? 0 : date! - dates[index - 1]!;
    return date === null || gap < 0 || gap > LONGEST_GAP;
  });
}

/** Each column's date. That they follow one another settles whether the day or the month comes first. */
export function datesOf(headings: DayHeadings, period: Period | null, now: number): Map<number, number> {
  const dated = [...headings].map(([column, { date = '', weekday }]) => ({ column, date, weekday }));
  if (!period && dated.some(({ date }) => DAY_OF_MONTH.test(date)))
    throw new UnreadableTable(
      'The sheet does not name one month for these days. Write it above them, such as “February 2027”.',
    );
  const readings = DATE_ORDERS.map((order) =>
    dated.map(({ date }) =>
      period && DAY_OF_MONTH.test(date)
        ? dateWithin(period, parseInt(date))
        : readDateNear(date, period?.first ?? now, order),
    ),
  );
  const dates = readings.find((reading) => breakIn(reading) < 0);
  if (!dates) {
    const { column } = dated[Math.max(...readings.map(breakIn))]!;
    throw new UnreadableTable(
      `The day over column ${letterOf(column)} is misspelt or out of order. Write each in full, such as 1 Feb 2027.`,
    );
  }
  return new Map(
    dated.map(({ column, weekday }, index) => {
      const date = dates[index]!;
      if (weekday !== undefined && weekday !== istWeekday(date))
        throw new UnreadableTable(
          `The weekday over column ${letterOf(column)} does not fit ${formatIst(date, 'D MMM YYYY, [which is a] dddd')}. Check the month and the weekdays.`,
        );
      return [column, date];
    }),
  );
}
