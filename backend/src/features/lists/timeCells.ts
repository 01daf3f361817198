import { formatIst, IST_OFFSET, istDay } from '@ambufleet/core/time';
import { spellClock } from '../../csv/clockHabits';
import { readTime, readTimeOfDay } from '../../csv/times';
import { bad, NONE, type Cell } from './cells';

const RANGE = /\s*(?:[-–—]|\b(?:to|till|thru|through)\b|से)\s*/i;
const DAY_NAMES = [
  /^(su(n|ndays?)?$|रवि|इतवार)/,
  /^(m(o|on|ondays?)?$|सोम)/,
  /^(tu(es?|esdays?)?$|मंगल)/,
  /^(w(e|eds?|ednesdays?)?$|बुध)/,
  /^(th(u|urs?|ursdays?)?$|गुरु|बृह)/,
  /^(f(r|ri|ridays?)?$|शुक्र)/,
  /^(sa(t|turdays?)?$|शनि)/,
];
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** 0 is Sunday, and -1 no weekday. */
export function weekdayNamed(name: string): number {
  return DAY_NAMES.findIndex((spelling) => spelling.test(name.toLowerCase()));
}

function readClock(typed: string): string {
  const elapsed = readTimeOfDay(String(spellClock(typed, 'dotted')), IST_OFFSET);
  return formatIst((elapsed ?? bad('is not a time of day, such as 08:00 or 8 pm')) - IST_OFFSET, 'HH:mm');
}

/** A time that a 12-hour clock could show, written without AM or PM. */
const ON_DIAL = /^(0?[1-9]|1[0-2])([.:]\d\d?){0,2}$/;
/** `2-10` is the afternoon shift far more often than one that starts in the night. */
const SMALL_HOUR = /^[1-4](?!\d)/;

/** `08:00-20:00` or `8 pm to 8 am`. */
export function readHours(typed: string): [from: string, to: string] {
  const [from = '', to = '', ...rest] = typed.replace(/ ?तक$/, '').split(RANGE);
  if (!to || rest.length > 0) bad('are not hours such as 08:00-20:00');
  const [start, end] = [readClock(from), readClock(to)];
  const onDial = [from, to].filter((time) => ON_DIAL.test(time));
  const isDoubtful =
    onDial.length === 2
      ? end < start || SMALL_HOUR.test(from) || (end === start && !/^0|:/.test(from))
      : onDial.length === 1 && /[ap]\.?m/i.test(typed);
  if (isDoubtful) bad('could be by day or by night. Write them as 08:00-20:00, or as 8 am to 8 pm');
  return [start, end];
}

export const day: Cell = {
  read: (typed, { dates }) =>
    dates.mayBeSwapped(typed)
      ? bad(
          'may have had its day and month swapped by the spreadsheet. Write the sheet’s dates as 1 Feb 2027',
        )
      : istDay(readTime(typed, dates.order) ?? bad('is not a date, such as 31/01/2027')),
};

export const nightCharge: Cell = {
  read(typed) {
    if (NONE.test(typed)) return null;
    const [, percent, hours = ''] =
      /^(\d+) ?%,? (?:from )?(.+)$/i.exec(typed) ?? bad('is not like “25% from 22:00 to 06:00”');
    const [from, to] = readHours(hours);
    return { percent: Number(percent), from, to };
  },
};

function daysIn(typed: string): number[] {
  const spelt = typed
    .replace(NONE, '')
    .replace(/^from | तक$/g, '')
    .replace(/daily|every ?day|all( days)?|रोज़?(ाना)?|प्रतिदिन/, 'mon-sun')
    .replace('weekdays', 'mon-fri')
    .replace(/weekends?/, 'sat-sun');
  const spans = spelt
    .split(RANGE)
    .join('-')
    .split(/(?:[\s,;/&+.]|\band\b)+/)
    .filter(Boolean);
  return spans.flatMap((span) => {
    const named = span.split('-').map(weekdayNamed);
    if (named.includes(-1)) bad('are not weekdays, such as Mon-Sat, or Mon, Wed, Fri');
    const [first = 0, last = 0] = named;
    if (named.length !== 2) return named;
    return EVERY_DAY.slice(0, ((last - first + 7) % 7) + 1).map((step) => (first + step) % 7);
  });
}

export const weekdays: Cell = {
  read(typed) {
    const [on, off = ''] = typed.toLowerCase().split('except');
    const [worked, rested] = [daysIn(on || 'daily'), daysIn(off)];
    return EVERY_DAY.filter((weekday) => worked.includes(weekday) && !rested.includes(weekday));
  },
};
