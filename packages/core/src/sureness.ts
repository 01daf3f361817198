import type { Tally } from './api/parking';

/** Chance stays within this many standard errors 19 times in 20. */
const STANDARD_ERRORS = 2;
/** The rule of three: what never happened in n calls may still happen to 3 in n. */
const UNSEEN_CALLS = 3;

export interface Estimate {
  share: number;
  /** Other weeks like these would give a share within this much of it, 19 times in 20. */
  margin: number;
}

function totalOf(days: readonly Tally[], countOf: (day: Tally) => number): number {
  return days.reduce((total, day) => total + countOf(day), 0);
}

/** Late calls come in runs, so the margin goes by how whole days differ. */
export function shareInTime(days: readonly Tally[]): Estimate {
  const calls = totalOf(days, (day) => day.calls);
  const share = totalOf(days, (day) => day.inTime) / calls;
  if (days.length < 2) return { share, margin: 1 };
  const squares = totalOf(days, (day) => (day.inTime - share * day.calls) ** 2);
  const error = Math.sqrt((squares * days.length) / (days.length - 1));
  return { share, margin: Math.max(STANDARD_ERRORS * error, UNSEEN_CALLS) / calls };
}

/** For two replays of the same days, whose difference is surer than either. */
export function gainInTime(before: readonly Tally[], after: readonly Tally[]): Estimate {
  return shareInTime(
    after.map(({ calls, inTime }, day) => ({ calls, inTime: inTime - (before[day]?.inTime ?? inTime) })),
  );
}
