import { MAX_REPEATS } from './api/bookings';
import { DAY, istWeekday, MINUTE, toIso, toMillis } from './time';

/** A time typed as "now" is a little behind by the end of the call. */
export function hasPassed(time: string, now: number): boolean {
  return toMillis(time) < now - 5 * MINUTE;
}

/** The same time of day on each chosen weekday, from `first` until before `until`. It stops one past `most`. */
export function repeatTimes(
  first: string,
  weekdays: readonly number[],
  until: string,
  most = MAX_REPEATS,
): string[] {
  const times: string[] = [];
  const end = weekdays.length > 0 ? toMillis(until) : 0;
  for (let time = toMillis(first); time < end && times.length <= most; time += DAY) {
    if (weekdays.includes(istWeekday(time))) times.push(toIso(time));
  }
  return times;
}
