import type { DateOrder } from '@ambufleet/core/api/tables';
import { addIst, DAY, formatIst, startOfIst } from '@ambufleet/core/time';
import { readTime, withEnglishMonth } from '../../../csv/times';

/** The midnights that start the first day and the last. */
export interface Period {
  first: number;
  last: number;
}

const MONTH =
  '(?<![a-z])(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])';
const DAY_NUMBER = '\\d\\d?(?:st|nd|rd|th)?';
const DATE = `\\d{1,4}[-/.]\\d\\d?[-/.]\\d{2,4}|${DAY_NUMBER}[-/. ]*${MONTH}(?:[-/., ]*\\d{4}|[-/]\\d\\d)?`;
const SPAN = new RegExp(`\\b(${DATE}|${DAY_NUMBER})\\s*(?:[-–—]|to|till|से):?\\s*(${DATE})`, 'i');
const WHOLE_MONTH = new RegExp(`(${MONTH})(?:[-/.,'’\\s]*(\\d{4})|[-'’](\\d\\d)\\b|[.)\\s]*$)`, 'i');
/** Such as the day on which the sheet was printed. */
const LONE_DATES = new RegExp(`\\b(?:${DATE})`, 'gi');
const PART_OF_MONTH = /\b(week|wk)(?![a-z]| ?off)|fortnight|सप्ताह /i;
/** A spreadsheet keeps `Feb 2027` as the first of the month. */
const MONTH_AS_DATE = /^(?:month\W*)?(\d{4}-\d\d-01)$/i;

/** A date that lacks its year is the nearest such date. */
export function readDateNear(typed: string, near: number, order?: DateOrder): number | null {
  const whole = readTime(typed, order);
  if (whole !== null) return startOfIst(whole, 'day');
  const joint = /^\d+([-/.])\d+$/.exec(typed)?.[1] ?? ' ';
  const year = new Date(near).getUTCFullYear();
  const inYears = [year - 1, year, year + 1].flatMap((each) => readTime(typed + joint + each, order) ?? []);
  const [nearest = null] = inYears.sort((one, other) => Math.abs(one - near) - Math.abs(other - near));
  return nearest;
}

function spanIn(title: string, now: number): Period | null {
  const [, from = '', to = ''] = SPAN.exec(title) ?? [];
  const last = to ? readDateNear(to, now) : null;
  if (last === null) return null;
  const first = readDateNear(from, last) ?? readTime(`${from} ${formatIst(last, 'MMM YYYY')}`);
  return first !== null && first <= last ? { first, last } : null;
}

function monthIn(title: string, now: number): Period | null {
  const [, month, year, shortYear] = WHOLE_MONTH.exec(title.replace(LONE_DATES, '')) ?? [];
  const typed = month ? `1 ${month} ${year ?? shortYear ?? ''}`.trim() : MONTH_AS_DATE.exec(title)?.[1];
  const first = typed ? readDateNear(typed, now) : null;
  return first === null ? null : { first, last: addIst(first, 1, 'month') - DAY };
}

export function namesMonth(title: string): boolean {
  return new RegExp(MONTH, 'i').test(withEnglishMonth(title).replace(LONE_DATES, ''));
}

/** The dates, or else the month, that titles give. Null unless they agree. A week needs dates, unless its days are numbered. */
export function periodIn(titles: string[], now: number, areDaysNumbered: boolean): Period | null {
  const english = titles.map(withEnglishMonth);
  const spans = english.flatMap((title) => spanIn(title, now) ?? []);
  if (spans.length === 0 && !areDaysNumbered && titles.some((title) => PART_OF_MONTH.test(title)))
    return null;
  const [period, ...others] =
    spans.length > 0 ? spans : english.flatMap((title) => monthIn(title, now) ?? []);
  return period && others.every(({ first, last }) => first === period.first && last === period.last)
    ? period
    : null;
}
