import type { TrackPart, TrackPoint, TripTrack } from '@ambufleet/core/api/fleet';
import { toMillis } from '@ambufleet/core/time';

export interface Sample extends TrackPoint {
  time: number;
}

export interface Gap {
  from: number;
  to: number;
  part: number;
  /** The fixes on either side, where there are any. */
  ends: Sample[];
}

export interface Timeline {
  start: number;
  end: number;
  parts: TrackPart[];
  /** Each is one vehicle's fixes with no gap among them. Nothing is drawn or worked out across two. */
  runs: Sample[][];
  gaps: Gap[];
}

export function toTimeline({ points, parts }: TripTrack): Timeline {
  const samples = points.map((point) => ({ ...point, time: toMillis(point.at) }));
  const runs: Sample[][] = [];
  const gaps = parts.flatMap((held, part) => {
    const own = samples.filter((sample) => sample.part === part);
    const resumptions = new Set(held.gaps.map(({ to }) => to));
    for (const [index, sample] of own.entries()) {
      if (index === 0 || resumptions.has(sample.at)) runs.push([]);
      runs.at(-1)?.push(sample);
    }
    return held.gaps.map(({ from, to }) => ({
      from: toMillis(from),
      to: toMillis(to),
      part,
      ends: own.filter(({ at }) => at === from || at === to),
    }));
  });
  const edges = [parts[0]?.from, parts.at(-1)?.to, points[0]?.at, points.at(-1)?.at].flatMap((at) =>
    at ? toMillis(at) : [],
  );
  return { start: Math.min(...edges), end: Math.max(...edges), parts, runs, gaps };
}

/** The index of the crew that held the trip at that time. */
export function partAt(parts: readonly TrackPart[], time: number): number {
  return Math.max(
    0,
    parts.findLastIndex(({ from }) => toMillis(from) <= time),
  );
}

/** A run as far as `time`. It ends with the readings of the last fix, part of the way to the next. */
export function runUntil(run: readonly Sample[], time: number): Sample[] {
  const passed = run.slice(0, run.findLastIndex((sample) => sample.time <= time) + 1);
  const [from, to] = [passed.at(-1), run[passed.length]];
  if (!from || !to) return passed;
  const share = (time - from.time) / (to.time - from.time);
  const [lat, lon] = [from.lat + (to.lat - from.lat) * share, from.lon + (to.lon - from.lon) * share];
  return [...passed, { ...from, time, lat, lon }];
}

export interface Moment {
  part: number;
  /** Where that crew's vehicle was, or was last seen. */
  place: Sample | undefined;
  /** Undefined in a gap, and before the vehicle's first fix. */
  measured: Sample | undefined;
}

export function momentAt({ parts, runs, gaps }: Timeline, time: number): Moment {
  const part = partAt(parts, time);
  const run = runs.findLast(([first]) => first?.part === part && first.time <= time);
  const place = run && runUntil(run, time).at(-1);
  const isSilent = gaps.some((gap) => gap.part === part && gap.from === place?.time && gap.from < time);
  return { part, place, measured: isSilent ? undefined : place };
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
