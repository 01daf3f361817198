import { FEWEST_PICKUPS_FOR_ADVICE } from '@ambufleet/core/api/demand';
import { HOUR, IST_OFFSET, MINUTE } from '@ambufleet/core/time';
import type { Expectation } from '../history/forAdvice';
import type { OutlookRequest } from '../history/outlook';
import { hourOfWeek } from '../model/week';
import type { Situation } from './adviseMoves';

/** The forecast's map changes only from one such watch to the next, counted from midnight. */
const WATCH = 4 * HOUR;
/** Vehicles set off this long before a watch begins. */
const LEAD = 30 * MINUTE;
/** With this many pickups, the last few hours' change nothing, and one forecast serves a whole watch. */
const LONG_HISTORY = 1000;

/** Calls an hour, over this hour and the next. */
export function rateAhead({ callsByHour }: Expectation, at: number): number {
  return (callsByHour[hourOfWeek(at) % 24]! + callsByHour[hourOfWeek(at + HOUR) % 24]!) / 2;
}

/** The watch to prepare for at that time, as it was known when vehicles began to set off for it. */
export function watchAt(at: number, resolution: number): OutlookRequest {
  const from = at + LEAD - ((at + LEAD + IST_OFFSET) % WATCH);
  return { from, to: from + WATCH, knownUntil: from - LEAD, resolution, timing: 'immediate' };
}

/** The immediate calls to prepare for at that time, from earlier pickups only. With too few, none are expected. */
export async function callsAhead(
  expect: (request: OutlookRequest) => Promise<Expectation>,
  at: number,
  resolution: number,
): Promise<Pick<Situation, 'expectation' | 'callsAnHour'>> {
  const watch = watchAt(at, resolution);
  let expectation = await expect(watch);
  if (expectation.pickups < LONG_HISTORY) expectation = await expect({ ...watch, knownUntil: at });
  const isEnough = expectation.pickups >= FEWEST_PICKUPS_FOR_ADVICE;
  return { expectation, callsAnHour: isEnough ? rateAhead(expectation, at) : 0 };
}
