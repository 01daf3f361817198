import { z } from 'zod';
import { DESK, endpoint } from './endpoint';
import { choice, id, itemsOf, listOf, point, rangeEnd, rangeStart, timestamp } from './fields';
import { position } from './places';
import { VEHICLE_TYPES } from './vehicles';

/** About 0.7 km² a cell. Nothing finer leaves the server. */
export const FINEST_RESOLUTION = 8;
export const DEFAULT_PERIOD_DAYS = 30;
export const FEWEST_PICKUPS_FOR_ADVICE = 30;
export const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'] as const;
export const TIMINGS = ['immediate', 'scheduled'] as const;

export function whole(least: number, most: number) {
  const message = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number<number>(message).int(message).min(least, message).max(most, message);
}

/** Values and inclusive ranges on a cycle, such as `8,9` or `22-5`. */
function cycleOf(length: number, read: (typed: string) => number, message: string) {
  const span = z.coerce.string<string | number>().transform((typed, context) => {
    const [first = NaN, last = first, extra] = typed.split('-').map((end) => read(end.trim()));
    if (!(first >= 0 && last >= 0) || extra !== undefined) context.addIssue(message);
    const count = last - first === length ? length : ((last - first + length) % length) + 1;
    return Array.from({ length: count }, (_, step) => (first + step) % length);
  });
  return listOf(span).transform((spans) => spans.flat());
}

const weekdays = cycleOf(
  7,
  (typed) =>
    /^[0-7]$/.test(typed)
      ? Number(typed)
      : WEEKDAY_NAMES.findIndex((name) => typed.toLowerCase().startsWith(name.toLowerCase())),
  'must be days from 0 (Sunday) to 6, or names such as mon-fri',
);
const hours = cycleOf(
  24,
  (typed) => (/^([01]?\d|2[0-3])$/.test(typed) ? Number(typed) : NaN),
  'must be hours from 0 to 23, such as 8,9 or 22-5',
);

export const period = { from: rangeStart.optional(), to: rangeEnd.optional() };
export const kindOfPickup = {
  vehicleType: choice(VEHICLE_TYPES).optional(),
  timing: choice(TIMINGS).optional(),
};
export const timeOfWeek = { weekdays: weekdays.optional(), hours: hours.optional() };
const resolution = whole(0, FINEST_RESOLUTION);
/** For a map: the answer then has outlines, for at most the 3,000 cells nearest to this `LAT,LON`. */
const drawnAround = position.optional();

export const demandFilter = z.object({
  ...period,
  ...kindOfPickup,
  ...timeOfWeek,
  hospitalId: id.optional(),
});
export type DemandFilter = z.output<typeof demandFilter>;

/** An H3 cell and its centre. `outline` is its boundary as an encoded polyline. */
export const cell = point.extend({ id: z.string(), outline: z.string().optional() });
export type DemandCell = z.output<typeof cell>;

const heat = z.object({
  total: z.number(),
  cells: z.array(cell.extend({ count: z.number() })),
  /** 168 counts, from Sunday 00:00 in India, under every filter but weekdays and hours. */
  rhythm: z.array(z.number()),
  /** With `drawnAround`, two corners around most of the pickups, leaving out far-flung ones. */
  view: z.array(point),
  /** The first and last pickup held, under no filter. */
  recorded: z.object({ from: timestamp, to: timestamp }).nullable(),
});
export type Heat = z.output<typeof heat>;

const area = cell.extend({
  name: z.string(),
  count: z.number(),
  /** In the period of the same length just before. */
  countBefore: z.number(),
  /** 24 counts, from midnight in India. */
  byHour: z.array(z.number()),
  /** From the time wanted to the crew's arrival. Null where no arrival is recorded. */
  medianMinutes: z.number().nullable(),
  p90Minutes: z.number().nullable(),
  unserved: z.number(),
});
export type Area = z.output<typeof area>;

/** How many pickups the answer rests on. */
export const pickups = z.number();

const read = { method: 'GET', access: DESK } as const;

export const demandApi = {
  heat: endpoint({
    ...read,
    path: '/demand',
    summary: 'Pickups by H3 cell; the last 30 days by default',
    query: demandFilter.extend({
      resolution: resolution.default(FINEST_RESOLUTION),
      drawnAround,
    }),
    response: heat,
  }),
  areas: endpoint({
    ...read,
    path: '/demand/areas',
    summary: 'The busiest cells, with their details',
    query: demandFilter.extend({
      resolution: resolution.default(FINEST_RESOLUTION),
      limit: whole(1, 200).default(10),
    }),
    response: itemsOf(area),
  }),
  area: endpoint({
    ...read,
    path: '/demand/areas/:cell',
    summary: "One cell's details",
    params: z.object({
      cell: z.string().regex(/^8[0-8][\da-f]{13}$/, 'must be an H3 cell of resolution 8 or coarser'),
    }),
    query: demandFilter,
    response: area,
  }),
  forecast: endpoint({
    ...read,
    path: '/demand/forecast',
    summary: 'Expected pickups by cell, from the pickups before `from`; the next 4 hours by default',
    query: z.object({
      ...period,
      ...kindOfPickup,
      resolution: resolution.default(7),
      drawnAround,
    }),
    response: z.object({ total: z.number(), cells: z.array(cell.extend({ expected: z.number() })), pickups }),
  }),
};
