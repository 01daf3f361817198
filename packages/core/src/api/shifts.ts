import { z } from 'zod';
import { CREW, DESK, endpoint } from './endpoint';
import {
  flag,
  id,
  instant,
  pageOf,
  paging,
  rangeEnd,
  rangeStart,
  timeOfDay,
  timestamp,
  weekdays,
  calendarDay,
} from './fields';
import { recordEndpoints } from './records';

export const shift = z.object({
  id,
  driverId: id,
  driverName: z.string(),
  vehicleId: id,
  regNumber: z.string(),
  start: timestamp,
  end: timestamp,
  /** The driver has gone off duty within this shift. */
  switchedOff: z.boolean(),
  /** Kept for a driver whom an admin has switched off. It crews nothing and counts in no report. */
  suspended: z.boolean(),
  patternId: id.nullable(),
});
export type Shift = z.output<typeof shift>;

export const shiftInput = z.object({ driverId: id, vehicleId: id, start: instant, end: instant });

/** A shift whose end is not after its start ends on the next day. */
export const shiftPattern = z.object({
  driverId: id,
  vehicleId: id,
  startTime: timeOfDay,
  endTime: timeOfDay,
  weekdays,
  firstDay: calendarDay,
  lastDay: calendarDay,
  /** Narrows it to these dates, for a rota that does not repeat by the week. */
  onlyOn: z.array(calendarDay).max(366).optional(),
});
export type ShiftPattern = z.output<typeof shiftPattern>;

/** Reaches the later shifts of the same pattern too, except those that are over. */
const andFollowing = { following: flag.optional() };

const duty = z.object({ onDuty: z.boolean(), current: shift.nullable(), next: shift.nullable() });
export type Duty = z.output<typeof duty>;

/** Which hours of a shift or duty to delete. Past ones stay unless `neverWorked` is given. */
export const hoursToDelete = z.object({
  from: rangeStart.optional(),
  to: rangeEnd.optional(),
  neverWorked: flag.optional(),
});

const oneShift = recordEndpoints({
  path: '/shifts',
  noun: 'shift',
  input: shiftInput,
  response: shift,
  readers: CREW,
  writers: DESK,
});

export const shiftsApi = {
  ...oneShift,
  update: endpoint({ ...oneShift.update, query: z.object(andFollowing) }),
  remove: endpoint({ ...oneShift.remove, query: hoursToDelete.extend(andFollowing) }),
  addPattern: endpoint({
    method: 'POST',
    path: '/shifts/patterns',
    summary: 'Add the same shift on chosen weekdays until a date, passing over days that have it already',
    access: DESK,
    status: 201,
    body: shiftPattern,
    response: z.object({ id, shifts: z.number() }),
  }),
  list: endpoint({
    method: 'GET',
    path: '/shifts',
    summary: 'List the shifts that touch a range, earliest first; a driver gets their own',
    access: CREW,
    query: z.object({
      ...paging,
      from: rangeStart.optional(),
      to: rangeEnd.optional(),
      driverId: id.optional(),
      vehicleId: id.optional(),
    }),
    response: pageOf(shift),
  }),
  copyWeek: endpoint({
    method: 'POST',
    path: '/shifts/copy-week',
    summary: 'Copy the week before `weekStart` onto it, passing over shifts that would overlap',
    access: DESK,
    body: z.object({ weekStart: rangeStart }),
    response: z.object({
      copied: z.number(),
      skipped: z.number(),
      /** How many of the skipped are on the week already. */
      already: z.number(),
    }),
  }),
  readDuty: endpoint({
    method: 'GET',
    path: '/me/duty',
    summary: "The driver's current and next shift",
    access: ['driver'],
    response: duty,
  }),
  setDuty: endpoint({
    method: 'PUT',
    path: '/me/duty',
    summary: 'Go on or off duty within the current shift',
    access: ['driver'],
    body: z.object({ onDuty: z.boolean() }),
    response: duty,
  }),
};
