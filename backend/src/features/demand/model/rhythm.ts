import { shrunkFactors, sum } from './shrink';
import { HOURS_IN_WEEK } from './week';

const HOURS_A_WATCH = 4;
export const WATCHES_IN_WEEK = HOURS_IN_WEEK / HOURS_A_WATCH;

export function watchOf(slot: number): number {
  return Math.floor(slot / HOURS_A_WATCH);
}

function isWeekend(slot: number): boolean {
  return slot < 24 || slot >= 6 * 24;
}

/** Ways of grouping the week's hours, from the broadest pattern to the finest. */
const GROUPINGS: ((slot: number) => number)[] = [
  (slot) => Math.floor((slot % 24) / 3),
  (slot) => slot % 24,
  (slot) => Math.floor(slot / 24),
  (slot) => Math.floor((slot % 24) / 3) + (isWeekend(slot) ? 8 : 0),
  watchOf,
  (slot) => slot,
];

/** Pickups an hour for each hour of the week, over the whole area. */
export function weeklyRates(counts: Float64Array, recordedHours: Float64Array): Float64Array {
  let rates = new Float64Array(HOURS_IN_WEEK).fill(sum(counts) / sum(recordedHours));
  for (const groupOf of GROUPINGS) {
    const observed = new Float64Array(HOURS_IN_WEEK);
    const expected = new Float64Array(HOURS_IN_WEEK);
    rates.forEach((rate, slot) => {
      observed[groupOf(slot)]! += counts[slot]!;
      expected[groupOf(slot)]! += rate * recordedHours[slot]!;
    });
    const factors = shrunkFactors(observed, expected);
    rates = rates.map((rate, slot) => rate * factors[groupOf(slot)]!);
  }
  return rates;
}

/** Ways in which one cell's rhythm may differ from the whole area's: homes at night, a clinic on its days. */
export const LOCAL_GROUPINGS: { size: number; groupOf: (watch: number) => number }[] = [
  { size: 6, groupOf: (watch) => watch % 6 },
  { size: 2, groupOf: (watch) => Number(isWeekend(watch * HOURS_A_WATCH)) },
  { size: WATCHES_IN_WEEK, groupOf: (watch) => watch },
];
