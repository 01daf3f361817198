import { DAY, fromIst, HOUR, toMillis, type Moment } from '@ambufleet/core/time';

export const ROW_HEIGHT = 68;
/** Above it is the driver's name. */
export const BAR_TOP = 19;
export const LABEL_WIDTH = 148;

/** Turns a day's times into pixels from its start. */
export interface Scale {
  dayStart: number;
  hourWidth: number;
  width: number;
  /** When each hour that is shown starts. */
  hours: number[];
  x(moment: Moment): number;
  span(from: Moment, to: Moment): { left: number; width: number };
}

/** A run that starts just before midnight still needs room for its bar. */
const SHOWN = DAY + HOUR;

export function scaleOf(date: string, hourWidth: number): Scale {
  const dayStart = fromIst(date);
  const x = (moment: Moment) =>
    (Math.min(SHOWN, Math.max(0, toMillis(moment) - dayStart)) / HOUR) * hourWidth;
  return {
    dayStart,
    hourWidth,
    width: x(dayStart + SHOWN),
    hours: Array.from({ length: SHOWN / HOUR }, (_, hour) => dayStart + hour * HOUR),
    x,
    span: (from, to) => ({ left: x(from), width: x(to) - x(from) }),
  };
}
