import type { TrackPoint } from '@ambufleet/core/api/fleet';
import { toMillis } from '@ambufleet/core/time';

export interface Sample extends TrackPoint {
  time: number;
}

export function toSamples(points: readonly TrackPoint[]): Sample[] {
  return points.map((point) => ({ ...point, time: toMillis(point.at) }));
}

/** The last fix at or before `time`, or the first of all. */
export function indexAt(samples: readonly Sample[], time: number): number {
  return Math.max(
    0,
    samples.findLastIndex((sample) => sample.time <= time),
  );
}

/** The readings of the last fix, at a position part of the way to the next. */
export function sampleAt(samples: readonly Sample[], time: number): Sample | undefined {
  const index = indexAt(samples, time);
  const [from, to] = [samples[index], samples[index + 1]];
  if (!from || !to || time <= from.time) return from;
  const share = (time - from.time) / (to.time - from.time);
  return {
    ...from,
    time,
    lat: from.lat + (to.lat - from.lat) * share,
    lon: from.lon + (to.lon - from.lon) * share,
  };
}

export interface Stretch {
  from: number;
  to: number;
  samples: Sample[];
}

/** Each unbroken run of fixes that pass the test. A run lasts until the fix that ends it. */
export function stretches(samples: readonly Sample[], test: (sample: Sample) => boolean): Stretch[] {
  const found: Stretch[] = [];
  let open: Stretch | undefined;
  for (const sample of samples) {
    if (!open && test(sample)) found.push((open = { from: sample.time, to: sample.time, samples: [] }));
    if (!open) continue;
    open.to = sample.time;
    open.samples.push(sample);
    if (!test(sample)) open = undefined;
  }
  return found;
}
