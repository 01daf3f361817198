import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { sum } from '../model/shrink';
import { chosenHours, hoursIn } from '../model/week';
import type { History, Selection } from './history';
import { outlookOf, type Outlook, type OutlookRequest } from './outlook';

/** Added to each hour's count, so that no hour of a short history looks certain to be quiet. */
const PRIOR_PICKUPS_AN_HOUR = 1;

export interface Expectation extends Outlook {
  /** Two with the same stamp are the same. */
  stamp: string;
  /** Calls an hour at each hour of the day, at the period's level. */
  callsByHour: number[];
  /** The hours of the day that the period holds. */
  hours: number[];
}

const recent = new LRUCache<string, Expectation>({ max: 20 });

/** Advice is asked for at every poll and dispatch, so the answer is kept until other pickups are known. */
export function expectationOf(history: History, request: OutlookRequest): Expectation {
  const key = JSON.stringify({
    ...request,
    knownUntil: history.revisionBefore(request.knownUntil ?? request.from),
  });
  if (recent.has(key)) return recent.get(key)!;
  const outlook = outlookOf(history, request);
  const [pickups, held] = [Array<number>(24).fill(PRIOR_PICKUPS_AN_HOUR), Array<number>(24).fill(0)];
  const onChosenDay = chosenHours({ weekdays: request.weekdays });
  history.forEach({ ...request, from: -Infinity, to: request.knownUntil ?? request.from }, (_at, slot) => {
    if (onChosenDay[slot]) pickups[slot % 24]! += 1;
  });
  hoursIn(request.from, request.to, request).forEach((hours, slot) => (held[slot % 24]! += hours));
  const scale = sum(outlook.expected) / (sum(pickups.map((count, hour) => count * held[hour]!)) || 1);
  const expectation = {
    ...outlook,
    stamp: randomUUID(),
    callsByHour: pickups.map((count) => count * scale),
    hours: [...held.keys()].filter((hour) => held[hour]! > 0),
  };
  recent.set(key, expectation);
  return expectation;
}

export interface PastCall {
  at: number;
  cell: string;
  /** Infinity where no vehicle could be sent; null where no arrival is recorded. */
  minutesToArrive: number | null;
}

/** One for each booking or imported row, in order of time. */
export function callsOf(history: History, selection: Selection, resolution: number): PastCall[] {
  const { cells, cellOf } = history.places.countingGrid(resolution);
  const calls: PastCall[] = [];
  history.forEach(selection, (at, _slot, place, _type, booked, stop) => {
    const seconds = booked?.unserved ? Infinity : (booked?.secondsToArrive ?? null);
    if (stop === 0)
      calls.push({ at, cell: cells.texts[cellOf[place]!]!, minutesToArrive: seconds && seconds / 60 });
  });
  return calls.sort((one, other) => one.at - other.at);
}
