import { z } from 'zod';
import { BOOKING_STATUSES } from '../bookingStatus';
import { booking } from './bookingRecord';
import { DESK, endpoint } from './endpoint';
import { byId, done, id, instant, itemsOf, timestamp } from './fields';
import { needs } from './needs';
import { PRIORITIES, VEHICLE_TYPES } from './vehicles';

export const MOST_RUNS_SUGGESTED = 3000;

export const PLAN_PROBLEMS = [
  'overlap',
  'no_time',
  'no_shift',
  'wrong_type',
  'equipment',
  'maintenance',
] as const;
export type PlanProblem = (typeof PLAN_PROBLEMS)[number];

const DATE_MESSAGE = 'must be a date such as 2027-01-31';
const date = z.iso.date(DATE_MESSAGE).regex(/^2[01]/, DATE_MESSAGE);
/** Today unless given. */
const onDate = z.object({ date: date.optional() });

const run = z.object({
  bookingId: id,
  number: z.string(),
  status: z.enum(BOOKING_STATUSES),
  priority: z.enum(PRIORITIES),
  patientName: z.string().nullable(),
  vehicleType: z.enum(VEHICLE_TYPES),
  needs,
  stops: z.array(booking.shape.stops.element.pick({ kind: true, address: true })),
  /** The booked time; once it is dispatched, the time of that. */
  start: timestamp,
  /** When the vehicle should be free at the drop, if it starts on time. */
  end: timestamp,
});
export type PlanRun = z.output<typeof run>;

/** How a run sits in a vehicle's day. */
const placing = z.object({
  vehicleId: id,
  leaveAt: timestamp,
  /** The drive to the first pickup; 0 where nothing says where the vehicle will be. */
  emptyKm: z.number(),
  problems: z.array(z.enum(PLAN_PROBLEMS)),
  /** Each of `problems` in words. */
  explanations: z.array(z.string()),
});
export type Placing = z.output<typeof placing>;

const plannedRun = run.extend(placing.shape);
export type PlannedRun = z.output<typeof plannedRun>;

const planVehicle = z.object({
  id,
  regNumber: z.string(),
  type: z.enum(VEHICLE_TYPES),
  maintenance: z.boolean(),
  shifts: z.array(z.object({ start: timestamp, end: timestamp, driverName: z.string() })),
  /** Runs that are pencilled on the day before and last into this one. */
  overnight: z.array(z.object({ number: z.string(), end: timestamp })),
});
export type PlanVehicle = z.output<typeof planVehicle>;

const dayPlan = z.object({
  date: z.string(),
  /** Runs that are pencilled, under way or done, by vehicle and time. */
  items: z.array(plannedRun),
  unplanned: z.array(run),
  vehicles: z.array(planVehicle),
  /** How many returns wait for the patient's word, and so have no time to plan by. */
  whenReady: z.number(),
});
export type DayPlan = z.output<typeof dayPlan>;

const pencilling = z.object({
  vehicleId: id.nullable(),
  /** The vehicle that the run was seen on, or null for none, so that a colleague's choice is not overwritten unseen. */
  expectedVehicleId: id.nullable().optional(),
});
const planChange = pencilling.extend({ bookingId: id });
export type PlanChange = z.output<typeof planChange>;

const FREE_MESSAGE = 'must be a whole number from 0 to 1000';
const keepFree = z.partialRecord(
  z.enum(VEHICLE_TYPES),
  z.int(FREE_MESSAGE).min(0, FREE_MESSAGE).max(1000, FREE_MESSAGE),
  `must give a number for any of ${VEHICLE_TYPES.join(', ')}, such as {"BLS": 1}`,
);
export type KeepFree = z.output<typeof keepFree>;

const leftOver = run.extend({
  reason: z.enum([...PLAN_PROBLEMS, 'kept_free', 'not_placed']),
  explanation: z.string(),
});
export type LeftOver = z.output<typeof leftOver>;

const proposal = z.object({
  /** The whole day as it would be, with what is already pencilled. */
  items: z.array(plannedRun),
  unplanned: z.array(leftOver),
  /** What to send to `POST /plan/changes` to make it so. */
  changes: z.array(planChange),
  keepFree,
});
export type Proposal = z.output<typeof proposal>;

const planOption = placing.extend({
  regNumber: z.string(),
  type: z.enum(VEHICLE_TYPES),
  driverName: z.string().nullable(),
  otherRuns: z.number(),
  /** Nothing says where it will be, so `emptyKm` is 0 and `leaveAt` a guess. */
  hasNoPosition: z.boolean(),
});
export type PlanOption = z.output<typeof planOption>;

const dueRun = plannedRun.extend({ regNumber: z.string(), free: z.boolean() });
export type DueRun = z.output<typeof dueRun>;

const ownRun = z.object({
  leaveAt: timestamp,
  start: timestamp,
  regNumber: z.string(),
  /** Localities, where the place list knows one. */
  from: z.string().nullable(),
  to: z.string().nullable(),
});

export const planApi = {
  read: endpoint({
    method: 'GET',
    path: '/plan',
    summary: "A day's runs on their vehicles, with the problems of each",
    access: DESK,
    query: onDate,
    response: dayPlan,
  }),
  pencil: endpoint({
    method: 'PUT',
    path: '/bookings/:id/plan',
    summary: 'Pencil a Pending booking onto a vehicle, or with null take it off. It holds nothing',
    access: DESK,
    params: byId,
    body: pencilling,
    response: booking,
  }),
  change: endpoint({
    method: 'POST',
    path: '/plan/changes',
    summary: 'Pencil many bookings: all of them or none',
    access: DESK,
    body: z.object({
      changes: z
        .array(planChange, 'must be a list')
        .max(MOST_RUNS_SUGGESTED, `can be at most ${MOST_RUNS_SUGGESTED}`)
        .refine(
          (changes) => new Set(changes.map(({ bookingId }) => bookingId)).size === changes.length,
          'must name each booking once',
        ),
    }),
    response: done,
  }),
  suggest: endpoint({
    method: 'POST',
    path: '/plan/suggest',
    summary: 'Fill a day: the most runs, then the fewest vehicles, then the fewest empty km. Stores nothing',
    access: DESK,
    body: z.object({
      date,
      /** Without it, the `keepFree` of `GET /plan/keep-free`. */
      keepFree: keepFree.optional(),
      /** Puts runs that are left over on a more capable type. */
      upgrade: z.boolean('must be true or false').optional(),
    }),
    response: proposal,
  }),
  repair: endpoint({
    method: 'POST',
    path: '/plan/repair',
    summary: "The fewest moves that mend a day's problems. Stores nothing",
    access: DESK,
    body: z.object({ date }),
    response: proposal,
  }),
  keepFree: endpoint({
    method: 'GET',
    path: '/plan/keep-free',
    summary: 'How many vehicles of each type the forecast would keep free for calls not yet booked',
    access: DESK,
    query: onDate,
    response: z.object({
      keepFree,
      /** The same, but at least one BLS and one ALS where two are on shift. */
      advised: keepFree,
    }),
  }),
  options: endpoint({
    method: 'GET',
    path: '/bookings/:id/plan/options',
    summary: "How a Pending booking would sit in each vehicle's day, best first",
    access: DESK,
    params: byId,
    response: itemsOf(planOption),
  }),
  upsets: endpoint({
    method: 'GET',
    path: '/bookings/:id/plan/upsets',
    summary: 'The planned runs that each vehicle would be late for, if it took this booking now',
    access: DESK,
    params: byId,
    response: itemsOf(
      z.object({
        vehicleId: id,
        bookingId: id,
        number: z.string(),
        start: timestamp,
        lateMinutes: z.number(),
      }),
    ),
  }),
  due: endpoint({
    method: 'GET',
    path: '/plan/due',
    summary: 'Pencilled runs for which it is nearly time to leave, or past it',
    access: DESK,
    response: itemsOf(dueRun).extend({
      /** Those of the next few hours that are not yet due, and have a problem. */
      troubled: z.array(dueRun),
    }),
  }),
  dispatch: endpoint({
    method: 'POST',
    path: '/bookings/:id/plan/dispatch',
    summary: 'Dispatch a run, if it is still pencilled on this vehicle and booked for this time',
    access: DESK,
    params: byId,
    body: z.object({ vehicleId: id, start: instant }),
    response: booking,
  }),
  own: endpoint({
    method: 'GET',
    path: '/me/plan',
    summary: "The runs pencilled into a driver's shifts today and tomorrow, as times and localities",
    access: ['driver'],
    response: itemsOf(ownRun),
  }),
};
