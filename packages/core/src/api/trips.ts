import { z } from 'zod';
import { BOOKING_STATUSES } from '../bookingStatus';
import { booking, placeInput } from './bookingRecord';
import { ADMIN, CREW, DESK, endpoint, ROLES } from './endpoint';
import { byId, choice, id, instant, MAX_PAISE, optional, paise, point, requiredText, text } from './fields';
import { manualKm } from './quotes';
import { MAX_STOPS } from './routing';
import { stopwatchMs } from './waiting';

const reason = requiredText(500);
const wholeRupees = paise.multipleOf(100, 'must be whole rupees');

/** What every step of a trip may carry. */
export const milestone = z.object({
  /** When it happened, if it was queued offline. */
  at: optional(instant),
  assignmentId: optional(id),
  /** Why a dispatcher acts for the driver, or why a trip is declined or cancelled. */
  reason: optional(text(500)),
});
export type Milestone = z.output<typeof milestone>;

/** The steps that waiting depends on may bring evidence that does not rest on the phone's time of day. */
const timedMilestone = milestone.extend({
  /** It happened at least this long before it was sent. */
  ageMs: stopwatchMs,
  /** With Left: the vehicle waited at least this long after the booked time. No more is billed unconfirmed. */
  waitedMs: stopwatchMs,
});
export type TimedMilestone = z.output<typeof timedMilestone>;

const pin = optional(z.int('must be a whole number'));

const stopMilestone = timedMilestone.extend({
  /** `pinOf` the stop. With it, the step finds its stop though a correction has renumbered them. */
  pin,
  /** With an Arrived pressed far from the stop: how far. The drive from there is not waiting. */
  farKm: optional(z.number().min(0).max(25_000)),
});
export type StopMilestone = z.output<typeof stopMilestone>;

export const diversionInput = z.object({
  drop: placeInput,
  /** Where the vehicle turned; by default, where its tracker has it now. */
  turnedAt: optional(point),
  /** Of the whole trip. */
  manualKm: optional(manualKm),
});
export type DiversionInput = z.output<typeof diversionInput>;

/** Sent with a change whose fare was shown first, so that no other is stored. Null is "fare pending". */
export const expectedFare = paise.nullable().optional();

/** Allows a more capable type than the booked one, at the booked fare. */
const upgrade = z.boolean('must be true or false').optional();

const onBooking = { method: 'POST', params: byId, response: booking } as const;
const onStop = {
  ...onBooking,
  params: byId.extend({ seq: z.coerce.number<number>().int().min(1).max(MAX_STOPS) }),
  access: CREW,
  body: stopMilestone,
};

export const tripsApi = {
  transition: endpoint({
    ...onBooking,
    path: '/bookings/:id/transition',
    summary: 'Move a booking to another status',
    access: ROLES,
    body: milestone.extend({
      to: choice(BOOKING_STATUSES),
      vehicleId: optional(id),
      driverId: optional(id),
      upgrade,
      /** With Dropped: `pinOf` the drop that the driver saw. */
      pin,
      /** With a cancellation, `reason` is one of CANCEL_REASONS and this is the free text. */
      note: optional(text(500)),
      /** With a cancellation by the desk: how much of the advance is kept. The rest is owed back. */
      charge: optional(wholeRupees),
    }),
  }),
  accept: endpoint({
    ...onBooking,
    path: '/bookings/:id/accept',
    summary: 'Accept the trip',
    access: CREW,
    body: timedMilestone.omit({ waitedMs: true }),
  }),
  arrive: endpoint({ ...onStop, path: '/bookings/:id/stops/:seq/arrive', summary: 'Arrive at a stop' }),
  depart: endpoint({ ...onStop, path: '/bookings/:id/stops/:seq/depart', summary: 'Leave a pickup' }),
  confirmWaiting: endpoint({
    ...onStop,
    path: '/bookings/:id/stops/:seq/confirm-waiting',
    summary: 'Say how many minutes of the wait at a pickup to bill',
    access: DESK,
    body: z.object({
      minutes: z.int('must be a whole number').min(0, 'cannot be negative'),
      reason: optional(text(500)),
    }),
  }),
  verifyCode: endpoint({
    ...onBooking,
    path: '/bookings/:id/verify-code',
    summary: 'Check the patient code: 422 with `attemptsLeft` if wrong, 423 once locked',
    access: CREW,
    body: milestone.omit({ at: true }).extend({
      code: text(20)
        .overwrite((typed) => typed.replace(/[\s-]/g, ''))
        .regex(/^\d{4}$/, 'must be 4 digits'),
    }),
  }),
  reissueCode: endpoint({
    ...onBooking,
    path: '/bookings/:id/reissue-code',
    summary: 'Make a new patient code and reset the tries',
    access: DESK,
  }),
  changeCrew: endpoint({
    ...onBooking,
    path: '/bookings/:id/change-crew',
    summary: 'Hand an active trip to another vehicle and driver',
    access: DESK,
    body: z.object({
      vehicleId: id,
      /** The trip's driver, or the one awaiting a relief, may be named with a vehicle that has none. */
      driverId: optional(id),
      upgrade,
      /** The assignment that is meant to end, so that a colleague's relief is not replaced unseen. */
      assignmentId: optional(id),
      /** Puts the relieved vehicle in maintenance. */
      offRoad: z.boolean('must be true or false').optional(),
      /** Where the relief fetches a patient who is aboard; by default, where the relieved vehicle is. */
      handoverAt: optional(placeInput),
      reason,
    }),
  }),
  undoAssignment: endpoint({
    ...onBooking,
    path: '/bookings/:id/undo-assignment',
    summary: 'Take back an assignment or a change of crew: within a minute, and before any step of the trip',
    access: DESK,
    body: z.object({
      /** These two are as the assignment answered, so that a colleague's later choice is never undone. */
      assignmentId: id,
      vehicleId: id,
      /** After a change of crew: the vehicle that gets the trip back. Without it, the booking is Pending again. */
      formerVehicleId: optional(id),
      /** Takes that vehicle out of maintenance, where the change put it. */
      backOnRoad: z.boolean('must be true or false').optional(),
    }),
  }),
  changeDrop: endpoint({
    ...onBooking,
    path: '/bookings/:id/change-drop',
    summary: 'Divert an active trip, or give an emergency its drop, and requote it',
    access: DESK,
    body: diversionInput.extend({ expectedFare, reason: optional(text(500)) }),
  }),
  price: endpoint({
    ...onBooking,
    path: '/bookings/:id/price',
    summary: 'Price a "fare pending" trip, by road or by `manualKm`',
    access: DESK,
    body: z.object({ manualKm: optional(manualKm) }),
  }),
  adjustFare: endpoint({
    ...onBooking,
    path: '/bookings/:id/adjust-fare',
    summary: 'Change a final fare, or the charge that a cancellation keeps of its advance',
    access: DESK,
    body: z.object({
      fareFinal: wholeRupees,
      /** The final fare that was read, so that a colleague's change or a late toll is not overwritten unseen. */
      expectedFare,
      reason,
    }),
  }),
  writeOff: endpoint({
    ...onBooking,
    path: '/bookings/:id/write-off',
    summary: 'Write off what is left to pay, or `amount` of it',
    access: ADMIN,
    body: z.object({ amount: optional(z.int().min(1).max(MAX_PAISE)), reason }),
  }),
};
