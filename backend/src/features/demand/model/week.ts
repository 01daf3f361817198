import { HOUR, IST_OFFSET } from '@ambufleet/core/time';

export const HOURS_IN_WEEK = 168;
/** 1 January 1970 was a Thursday. */
const EPOCH_HOUR_OF_WEEK = 4 * 24;

export interface TimeOfWeek {
  weekdays?: readonly number[];
  hours?: readonly number[];
}

/** 0 is the hour after midnight on Sunday, in India. */
export function hourOfWeek(time: number): number {
  return (Math.floor((time + IST_OFFSET) / HOUR) + EPOCH_HOUR_OF_WEEK) % HOURS_IN_WEEK;
}

/** For each hour of the week, whether it is chosen. An empty list chooses all. */
export function chosenHours({ weekdays, hours }: TimeOfWeek): boolean[] {
  return Array.from(
    { length: HOURS_IN_WEEK },
    (_, slot) =>
      (!weekdays?.length || weekdays.includes(Math.floor(slot / 24))) &&
      (!hours?.length || hours.includes(slot % 24)),
  );
}

/** Cuts a stretch of time at India's whole hours. */
export function forEachHour(from: number, to: number, visit: (start: number, hours: number) => void): void {
  for (let start = from; start < to;) {
    const end = Math.min(to, (Math.floor((start + IST_OFFSET) / HOUR) + 1) * HOUR - IST_OFFSET);
    visit(start, (end - start) / HOUR);
    start = end;
  }
}

/** How many hours of each hour of the week a period holds. */
export function hoursIn(from: number, to: number, only: TimeOfWeek = {}): Float64Array {
  const chosen = chosenHours(only);
  const held = new Float64Array(HOURS_IN_WEEK);
  forEachHour(from, to, (start, hours) => {
    if (chosen[hourOfWeek(start)]) held[hourOfWeek(start)]! += hours;
  });
  return held;
}
