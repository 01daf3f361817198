import { z } from 'zod';
import { cell, kindOfPickup, period, pickups, timeOfWeek, whole } from './demand';
import { DESK, endpoint } from './endpoint';
import { byId, choice, done, flag, id, instant, point, timestamp } from './fields';
import { VEHICLE_TYPES } from './vehicles';

export const MAX_POSTS = 200;
export const MAX_VEHICLES_ADVISED = 1000;
export const MAX_WEEKS_REPLAYED = 12;
/** Each replay takes a processor. */
export const REPLAYS_AT_ONCE = 2;
/** With fewer trips of the operator's own, each call is taken to hold a vehicle for the usual time. */
export const FEWEST_OWN_TRIPS = 30;
export const USUAL_TRIP_MINUTES = 60;
export const COVERAGE_MINUTES = 60;
/** A parked tracker may wake only once an hour. After this long, nobody knows where the vehicle is. */
export const SILENT_AFTER_HOURS = 2;

const twelveHoursFrom = (first: number) => Array.from({ length: 12 }, (_, hour) => (first + hour) % 24);
export const DAY_AND_NIGHT = { day: twelveHoursFrom(7), night: twelveHoursFrom(19) };

/** Where vehicles wait in a replay. */
export const PARKINGS = ['home', 'best', 'stands', 'moves', 'drop'] as const;
export type Parking = (typeof PARKINGS)[number];

function between(least: number, most: number) {
  const message = `must be a number from ${least} to ${most}`;
  return z.coerce.number<number>(message).min(least, message).max(most, message);
}

function positive(most: number) {
  const message = `must be a number above 0 and at most ${most}`;
  return z.coerce.number<number>(message).positive(message).max(most, message);
}

const withinKm = positive(500).optional();
/** How long a call holds a vehicle; 0 means never busy. */
const tripMinutes = between(0, 1440);
const spot = point.extend({ name: z.string() });

/** `measuring`: road times are still being worked out, and distance stands in for the missing ones. */
const basis = z.enum(['road', 'measuring', 'distance']);
export type TravelBasis = z.output<typeof basis>;
/** The trip length used, and how many of the operator's own trips it comes from. */
const trips = { tripMinutes: z.number(), ownTrips: z.number() };

const layout = z.object({
  /** Best first. `adds` is the share of calls that a post adds to those before it. */
  items: z.array(spot.extend({ vehicles: z.number(), adds: z.number() })),
  /** From 0 to 1, as are all shares. */
  coverage: z.number(),
  oneMoreAdds: z.number(),
});
export type Layout = z.output<typeof layout>;

const posts = layout.extend({
  /** With `standsOnly`: what posts that may be anywhere would reach. */
  coverageAnywhere: z.number().nullable(),
  /** With `dayAndNight`, if separate posts pay. `gain` is a share of all calls. */
  dayAndNight: z.object({ gain: z.number(), day: layout, night: layout }).nullable(),
  ...trips,
  basis,
  pickups,
});
export type Posts = z.output<typeof posts>;

const move = z.object({
  id,
  vehicleId: id,
  regNumber: z.string(),
  vehicleType: z.enum(VEHICLE_TYPES),
  from: spot,
  to: spot,
  minutes: z.number(),
  /** Now, and once all the listed moves are made: one may depend on another. */
  coverageBefore: z.number(),
  coverageAfter: z.number(),
  sentAt: timestamp.nullable(),
});
export type Move = z.output<typeof move>;

const coverage = z.object({
  coverage: z.number(),
  targetMinutes: z.number(),
  freeVehicles: z.number(),
  /** Free, but with no fix, drop or home stand, so they cover nothing. */
  withoutPosition: z.number(),
  /** Free, but not heard from for so long that they cover nothing. */
  silent: z.number(),
  /** Free, and counted from their last drop or home stand. */
  assumed: z.number(),
  byType: z.array(
    z.object({ vehicleType: z.enum(VEHICLE_TYPES), coverage: z.number(), freeVehicles: z.number() }),
  ),
  /** Cells whose demand is mostly out of reach, with the share of all demand that is missed there. */
  gaps: z.array(cell.extend({ missed: z.number() })),
  moves: z.array(move),
  basis,
  pickups,
});
export type Coverage = z.output<typeof coverage>;

const callersId = z.union(
  [z.string().min(1).max(100), z.number()],
  'must be a number, or text of up to 100 characters',
);

/** With a later `freeAt` it is busy until then, and will be free at its position. At `leavesAt` a planned run takes it. */
const advisedVehicle = point.extend({
  id: callersId,
  type: choice(VEHICLE_TYPES).nullish(),
  headingTo: point.nullish(),
  freeAt: instant.nullish(),
  leavesAt: instant.nullish(),
});

/** A time is null where so many calls were never reached. */
const responseTimes = z.object({
  calls: z.number(),
  inTime: z.number(),
  medianMinutes: z.number().nullable(),
  p90Minutes: z.number().nullable(),
});
export type ResponseTimes = z.output<typeof responseTimes>;

/** Both are counts. */
const tally = z.object({ calls: z.number(), inTime: z.number() });
export type Tally = z.output<typeof tally>;

const whatIf = z.object({
  from: timestamp,
  to: timestamp,
  vehicles: z.number(),
  targetMinutes: z.number(),
  replayed: responseTimes,
  /** Of the calls whose arrival was recorded, or for which there was no vehicle. */
  actual: responseTimes.nullable(),
  /** To patients, back to posts, and on moves. */
  emptyKm: z.number(),
  moves: z.number(),
  posts: z.array(spot.extend({ vehicles: z.number() })),
  /** Each day that had a call. Two replays of the same weeks have the same days and areas. */
  days: z.array(tally),
  areas: z.array(cell.extend(tally.shape)),
  /** There were too few earlier calls, so the posts were chosen knowing the replayed ones. */
  withHindsight: z.boolean(),
  ...trips,
  basis,
});
export type WhatIf = z.output<typeof whatIf>;

const read = { method: 'GET', access: DESK } as const;
const post = { method: 'POST', access: DESK } as const;

export const parkingApi = {
  posts: endpoint({
    ...read,
    path: '/demand/posts',
    summary: 'The best standby posts, from the pickups before `from`; for the next 7 days by default',
    query: z
      .object({
        ...period,
        ...kindOfPickup,
        ...timeOfWeek,
        count: whole(1, MAX_POSTS).default(5),
        withinMinutes: positive(240).optional(),
        withinKm,
        tripMinutes: z
          .union([z.literal('own'), tripMinutes], 'must be a number from 0 to 1440, or own')
          .default(0),
        standsOnly: flag.optional(),
        dayAndNight: flag.optional(),
      })
      .refine((query) => !(query.withinKm && query.withinMinutes), {
        path: ['withinKm'],
        message: 'cannot be given together with withinMinutes',
      }),
    response: posts,
  }),
  advice: endpoint({
    ...post,
    path: '/demand/advice',
    summary:
      'Which of the given vehicles should move, and where, from the pickups before `at`; stores nothing',
    body: z.object({
      at: instant.optional(),
      withinKm,
      speedKmh: between(1, 200).optional(),
      tripMinutes: tripMinutes.optional(),
      vehicles: z
        .array(advisedVehicle, 'must be a list of vehicles')
        .max(MAX_VEHICLES_ADVISED, `must be at most ${MAX_VEHICLES_ADVISED}`)
        .refine(
          (all) => new Set(all.map((one) => one.id)).size === all.length,
          'must each have a different id',
        ),
    }),
    response: z.object({ moves: z.array(point.extend({ id: callersId })) }),
  }),
  coverage: endpoint({
    ...read,
    path: '/demand/coverage',
    summary:
      "The share of the next hours' calls that the fleet reaches in time, the gaps, and moves that close them",
    query: z.object({ vehicleType: kindOfPickup.vehicleType }),
    response: coverage,
  }),
  sendMove: endpoint({
    ...post,
    path: '/demand/moves/:id/send',
    summary: "Send a suggested move to the vehicle's driver",
    params: byId,
    response: done,
  }),
  dismissMove: endpoint({
    ...post,
    path: '/demand/moves/:id/dismiss',
    summary: 'Leave the vehicle alone for half an hour, recalling the move if it was sent',
    params: byId,
    response: done,
  }),
  whatIf: endpoint({
    ...read,
    path: '/demand/what-if',
    summary: "Replay the last weeks' immediate calls with another fleet size, way of parking or target",
    query: z.object({
      vehicles: whole(1, MAX_POSTS).default(5),
      /** The weeks end here, or else with the last pickup on record. */
      to: period.to,
      weeks: whole(1, MAX_WEEKS_REPLAYED).default(4),
      parking: choice(PARKINGS).default('best'),
      targetMinutes: whole(1, 120).optional(),
      vehicleType: kindOfPickup.vehicleType,
    }),
    response: whatIf,
  }),
};
