import { DAY, HOUR } from '@ambufleet/core/time';
import { forEachHour, hourOfWeek, HOURS_IN_WEEK } from './week';

/** A silence in which this many pickups were due is a gap in the records, not a lull. */
const PICKUPS_DUE_IN_A_GAP = 12;
const MEMORY = 365 * DAY;

/** The time over which pickups were being recorded. */
export interface Exposure {
  /** The first pickup that is young enough to matter. */
  first: number;
  /** For each pickup, the recorded time since it: gaps in the records do not age it. */
  ages: Float64Array;
  /** The recorded hours, by hour of the week, each weighted by its age. */
  hours(weightOf: (age: number) => number): Float64Array;
}

function longestLull(times: Float64Array): number {
  const silences = times.subarray(1).map((time, index) => time - times[index]!);
  let limit = 60 * DAY;
  for (let round = 0; round < 3; round++) {
    let lulls = 0;
    let length = 0;
    for (const silence of silences) {
      if (silence > limit) continue;
      lulls += 1;
      length += silence;
    }
    // A weekend off is part of the rhythm, however busy the weekdays are.
    limit = Math.max(3 * DAY, (PICKUPS_DUE_IN_A_GAP * length) / (lulls || 1));
  }
  return limit;
}

/** `times` is in rising order and not empty. */
export function exposureOf(times: Float64Array): Exposure {
  const limit = longestLull(times);
  const ages = new Float64Array(times.length);
  const stretches = [{ from: times.at(-1)!, to: times.at(-1)!, ageAtEnd: 0 }];
  let first = times.length - 1;
  while (first > 0 && ages[first]! < MEMORY) {
    const silence = times[first]! - times[first - 1]!;
    const age = ages[first]! + (silence > limit ? 0 : silence);
    first -= 1;
    ages[first] = age;
    if (silence > limit) stretches.push({ from: times[first]!, to: times[first]!, ageAtEnd: age });
    else stretches.at(-1)!.from = times[first]!;
  }
  // Each stretch reaches a little past its first and last pickups, so that no pickup lies in an hour that was never
  // recorded. Less than a day is never taken for a rate.
  const margin = Math.max(ages[first]! / (times.length - first), DAY - ages[first]!, HOUR / 60);
  for (const stretch of stretches) {
    stretch.from -= margin / 2;
    stretch.to += margin / 2;
    stretch.ageAtEnd -= margin / 2;
  }

  return {
    first,
    ages,
    hours(weightOf) {
      const held = new Float64Array(HOURS_IN_WEEK);
      for (const { from, to, ageAtEnd } of stretches) {
        forEachHour(from, to, (start, hours) => {
          held[hourOfWeek(start)]! += hours * weightOf(ageAtEnd + to - start - (hours * HOUR) / 2);
        });
      }
      return held;
    },
  };
}
