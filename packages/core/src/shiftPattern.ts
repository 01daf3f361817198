import type { ShiftPattern } from './api/shifts';
import type { Interval } from './intervals';
import { repeatTimes } from './repeats';
import { DAY, fromIst, istDay, toIso, toMillis } from './time';

export const LONGEST_PATTERN_DAYS = 366;

type Hours = Omit<ShiftPattern, 'driverId' | 'vehicleId'>;

export function shiftsOf({ startTime, endTime, weekdays, firstDay, lastDay, onlyOn }: Hours): Interval[] {
  const first = fromIst(`${firstDay}T${startTime}`);
  const length = (fromIst(`${firstDay}T${endTime}`) - first + DAY) % DAY || DAY;
  return repeatTimes(toIso(first), weekdays, toIso(fromIst(lastDay) + DAY), LONGEST_PATTERN_DAYS)
    .filter((start) => onlyOn?.includes(istDay(start)) ?? true)
    .map((start) => ({
      start,
      end: toIso(toMillis(start) + length),
    }));
}

/** Ends a sentence that starts "Last day". */
export function faultOfLastDay(pattern: Hours): string | null {
  const days = (fromIst(pattern.lastDay) - fromIst(pattern.firstDay)) / DAY;
  if (days < 0) return 'cannot be before the first';
  if (days >= LONGEST_PATTERN_DAYS) return 'must be within a year of the first';
  return shiftsOf(pattern).length === 0 ? 'leaves none of the chosen weekdays' : null;
}
