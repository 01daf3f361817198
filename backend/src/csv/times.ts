import type { DateOrder } from '@ambufleet/core/api/tables';
import { DAY, HOUR, IST_OFFSET, MINUTE, SECOND } from '@ambufleet/core/time';
import { readNumber } from './numbers';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const HINDI_MONTHS = 'जनवरी फ़?रवरी मार्च अप्रैल मई जून जुलाई अगस्त सित(ं|म्)बर अक्[टत]ूबर नव(ं|म्)बर दिस(ं|म्)बर'
  .split(' ')
  .map((name) => new RegExp(name));
const PART_OF_DAY = /(?:(सुबह|प्रात[ः:]?|पूर्वाह्न)|(रात(?:्रि)?)|दोपहर|शाम|सायं|अपराह्न)(?: को)?/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)/;
const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)(?![\d:])/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]{3,9})[-/., ]*(\d{4}|\d\d)(?![\d:])/i;
const NAME_THEN_DAY = /^([a-z]{3,9})[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)(?![\d:])/i;
const WEEKDAY = /^(?:sun|mon|tue|wed|thu|fri|sat)[a-z]*[,. ]+/i;
const CLOCK =
  /^(?:T|,? at |[ ,@-]+)(\d\d?)(?:[:.]?(\d\d)(?:[:.](\d\d)(?:[.,](\d+))?)?)? ?(?:([ap])\.? ?m\.?|hrs?\.?)? ?(.*)$/i;
const OFFSET = /^(?:UTC|GMT)? ?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?(?: \(.*\))?$/i;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const EARLIEST = Date.UTC(1990, 0, 1);
const LATEST = Date.UTC(2100, 0, 1);
const LONGEST_TEXT = 80;

/** NaN for a day that the calendar lacks. */
function midnight(year: string | undefined, month: number, day: number): number {
  const digits = Number(year);
  const fullYear = digits >= 100 ? digits : digits + (digits >= 90 ? 1900 : 2000);
  const start = Date.UTC(fullYear, month - 1, day);
  const exists = month >= 1 && month <= 12 && day >= 1 && (day <= 28 || start < Date.UTC(fullYear, month, 1));
  return exists ? start : NaN;
}

function monthNamed(name = ''): number {
  return MONTHS.findIndex((month) => month.startsWith(name.toLowerCase())) + 1;
}

/** The date that the text starts with, and its length. */
function readDate(text: string, order: DateOrder): [start: number, length: number] | null {
  let found = YEAR_FIRST.exec(text);
  if (found) return [midnight(found[1], Number(found[2]), Number(found[3])), found[0].length];
  found = YEAR_LAST.exec(text);
  if (found) {
    const [day, month] = order === 'day_first' ? [found[1], found[2]] : [found[2], found[1]];
    return [midnight(found[3], Number(month), Number(day)), found[0].length];
  }
  found = DAY_THEN_NAME.exec(text);
  if (found) return [midnight(found[3], monthNamed(found[2]), Number(found[1])), found[0].length];
  found = NAME_THEN_DAY.exec(text);
  return found && [midnight(found[3], monthNamed(found[1]), Number(found[2])), found[0].length];
}

/** How far ahead of UTC a zone such as `IST` or `GMT+5:30` is, or NaN. */
export function readOffset(zone: string): number {
  if (/^\(?(IST|Asia\/(Kolkata|Calcutta))\)?$/i.test(zone)) return IST_OFFSET;
  if (/^(Z|UTC|GMT)$/i.test(zone)) return 0;
  const [, sign, hours, minutes = '0'] = OFFSET.exec(zone) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
}

/** Milliseconds after the date's midnight in UTC, or NaN. */
function readClock(text: string, offset: number): number {
  if (text === '') return -offset;
  const [, hours, minutes, seconds = '0', fraction = '0', half, zone] = CLOCK.exec(text) ?? [];
  const isAfternoon = half === 'p' || half === 'P';
  const hour = Number(hours);
  const minute = Number(minutes ?? (half ? 0 : NaN));
  if ((half && hour > (isAfternoon ? 23 : 12)) || minute > 59 || Number(seconds) > 59) return NaN;
  const ofDay = half ? (hour % 12) + (isAfternoon ? 12 : 0) : hour;
  const millis = Number(fraction.padEnd(3, '0').slice(0, 3));
  const elapsed = ofDay * HOUR + minute * MINUTE + Number(seconds) * SECOND + millis;
  return elapsed > DAY ? NaN : elapsed - (zone ? readOffset(zone) : offset);
}

/** A spreadsheet's count of days, or Unix time in seconds or milliseconds. */
function fromNumber(value: number, offset: number): number {
  if (value < 1e5) return SPREADSHEET_EPOCH + Math.round((value * DAY) / SECOND) * SECOND - offset;
  return Math.round(value < 1e11 ? value * SECOND : value);
}

function readWritten(text: string, order: DateOrder, offset: number): number {
  const date = readDate(text, order);
  return date ? date[0] + readClock(text.slice(date[1]), offset) : NaN;
}

export function withEnglishMonth(typed: string): string {
  return HINDI_MONTHS.reduce(
    (said, name, month) => said.replace(name, MONTHS[month]!),
    typed.normalize('NFKC'),
  );
}

/** "5 मार्च 2026 रात 9 बजे" as "5 march 2026 9 pm". */
function fromHindi(typed: string): string {
  const text = withEnglishMonth(typed);
  const [part, morning, night] = PART_OF_DAY.exec(text) ?? [];
  const rest = text.replace(PART_OF_DAY, ' ').replace('बजे', '').trim();
  if (!part) return rest;
  const isPastMidnight = night && /(^| )(12|0?[0-5])([:.]\d\d){0,2}$/.test(rest);
  return `${rest} ${morning || isPastMidnight ? 'am' : 'pm'}`;
}

function normalise(typed: string): string {
  const text = typed.normalize('NFKC');
  const english = /\p{Script=Devanagari}/u.test(text) ? fromHindi(text) : text;
  return english.replace(/\s+/g, ' ').trim().replace(/^'/, '').replace(WEEKDAY, '');
}

/** Epoch milliseconds of a time as people and spreadsheets write it, from 1990 to 2099. `offset` is for one with no zone. */
export function readTime(typed: string, order: DateOrder = 'day_first', offset = IST_OFFSET): number | null {
  if (typed.length > LONGEST_TEXT) return null;
  let time = readWritten(typed, order, offset);
  if (Number.isNaN(time)) {
    const number = readNumber(typed);
    time = number === null ? readWritten(normalise(typed), order, offset) : fromNumber(number, offset);
  }
  return time >= EARLIEST && time < LATEST ? time : null;
}

/** Milliseconds from midnight at `offset` to a time such as `17:40`, `930` or `5.40 pm`. */
export function readTimeOfDay(typed: string, offset: number): number | null {
  const time = typed.length > LONGEST_TEXT ? NaN : readClock(` ${normalise(typed)}`, offset);
  return Number.isNaN(time) ? null : time + offset;
}

/** The only order in which a date such as 31/01/2027 exists; `either` for 01/02/2027; null for other forms. */
export function dateOrderOf(typed: string): DateOrder | 'either' | null {
  const found = YEAR_LAST.exec(/^\d/.test(typed) ? typed : normalise(typed));
  if (!found) return null;
  const dayFirst = !Number.isNaN(midnight(found[3], Number(found[2]), Number(found[1])));
  const monthFirst = !Number.isNaN(midnight(found[3], Number(found[1]), Number(found[2])));
  if (dayFirst === monthFirst) return dayFirst ? 'either' : null;
  return dayFirst ? 'day_first' : 'month_first';
}
