import { formatIst } from './time';

/** A driver's shift or a staff member's duty. Times are ISO 8601 in UTC, so they compare as text. */
export interface Interval {
  start: string;
  end: string;
}

/** The hours of an interval that fall within the limits, if any. */
export function within(interval: Interval, ...limits: Partial<Interval>[]): Interval | null {
  let { start, end } = interval;
  for (const limit of limits) {
    if (limit.start && limit.start > start) start = limit.start;
    if (limit.end && limit.end < end) end = limit.end;
  }
  return start < end ? { start, end } : null;
}

/** What is left of an interval once other hours are taken out, earliest first. */
export function without({ start, end }: Interval, taken: readonly Interval[]): Interval[] {
  return taken.reduce(
    (left: Interval[], hole) =>
      left.flatMap((part) =>
        [within(part, { end: hole.start }) ?? [], within(part, { start: hole.end }) ?? []].flat(),
      ),
    [{ start, end }],
  );
}

export function describeInterval({ start, end }: Interval): string {
  return [start, end].map((time) => formatIst(time, 'ddd D MMM HH:mm')).join(' to ');
}
