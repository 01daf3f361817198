import type { ResponseTimes } from '@ambufleet/core/api/parking';
import { countInTime } from '../replay/simulator';

/** `waits` holds each call's minutes, with Infinity for one that nobody reached, and is not empty. */
export function responseTimes(waits: Float64Array, targetMinutes: number): ResponseTimes {
  const sorted = waits.toSorted();
  const minutesAt = (share: number): number | null => {
    const minutes = sorted[Math.ceil(share * sorted.length) - 1]!;
    return Number.isFinite(minutes) ? Math.round(minutes * 10) / 10 : null;
  };
  return {
    calls: waits.length,
    inTime: countInTime({ waits }, targetMinutes) / waits.length,
    medianMinutes: minutesAt(0.5),
    p90Minutes: minutesAt(0.9),
  };
}
