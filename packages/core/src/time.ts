import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
/** India has one zone and no daylight saving. */
export const IST_OFFSET = 5.5 * HOUR;

/** Epoch milliseconds or an ISO 8601 time. */
export type Moment = number | string;

export function toMillis(moment: Moment): number {
  return typeof moment === 'number' ? moment : Date.parse(moment);
}

export function toIso(moment: Moment): string {
  return new Date(moment).toISOString();
}

function wallClock(moment: Moment): Dayjs {
  return dayjs.utc(toMillis(moment) + IST_OFFSET);
}

/** Formats in Asia/Kolkata with a Day.js template, whatever the zone of the device. */
export function formatIst(moment: Moment, template: string): string {
  return wallClock(moment).format(template);
}

/** `YYYY-MM-DD` in Asia/Kolkata. */
export function istDay(moment: Moment): string {
  return formatIst(moment, 'YYYY-MM-DD');
}

/** 0 is Sunday. */
export function istWeekday(moment: Moment): number {
  return wallClock(moment).day();
}

/** Epoch milliseconds of a zoneless `YYYY-MM`, `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm` read as Indian time. */
export function fromIst(wallTime: string): number {
  return dayjs.utc(wallTime).valueOf() - IST_OFFSET;
}

export function startOfIst(moment: Moment, unit: 'day' | 'month'): number {
  return wallClock(moment).startOf(unit).valueOf() - IST_OFFSET;
}

export function addIst(moment: Moment, count: number, unit: 'day' | 'month' | 'year'): number {
  return wallClock(moment).add(count, unit).valueOf() - IST_OFFSET;
}

/** `26-27` for 1 April 2026 to 31 March 2027. */
export function financialYear(moment: Moment): string {
  const start = wallClock(moment).subtract(3, 'month');
  return `${start.format('YY')}-${start.add(1, 'year').format('YY')}`;
}

/** A device's clock may be wrong, so its time is held between the previous milestone and now. */
export function clampMoment(claimed: Moment | undefined, earliest: Moment, now: Moment): string {
  return toIso(Math.max(toMillis(earliest), Math.min(toMillis(claimed ?? now), toMillis(now))));
}
