import { z } from 'zod';
import { BOOKING_STATUSES } from '../bookingStatus';
import { booking } from './bookingRecord';
import { BOOKERS, DESK, endpoint } from './endpoint';
import { id, instant, itemsOf, optional, phone, point, timestamp } from './fields';
import { MAX_STOPS } from './routing';
import { assumedBasis, VEHICLE_TYPES } from './vehicles';

/** A patient as on their latest booking. */
export const earlierPatient = booking
  .pick({
    patientName: true,
    patientAge: true,
    patientSex: true,
    patientPhone: true,
    condition: true,
    vehicleType: true,
    hospitalId: true,
    referralSource: true,
    stops: true,
    scheduledAt: true,
  })
  .extend({ bookingId: id, trips: z.number() });
export type EarlierPatient = z.output<typeof earlierPatient>;

/** Where the vehicle stood as a patient boarded, with the address and directions of that pickup. */
export const boardedSpot = point.extend({
  address: z.string(),
  directions: z.string().nullable(),
  /** Where the booking had put it. */
  bookedPin: point,
  boardedAt: timestamp,
});
export type BoardedSpot = z.output<typeof boardedSpot>;

export const likelyDuplicate = z.object({
  bookingId: id,
  number: z.string(),
  status: z.enum(BOOKING_STATUSES),
  patientName: z.string().nullable(),
  pickup: z.string(),
  scheduledAt: timestamp,
  reason: z.enum(['same_phone', 'nearby_pickup']),
});
export type LikelyDuplicate = z.output<typeof likelyDuplicate>;

export const freeVehicles = z.object({
  type: z.enum(VEHICLE_TYPES),
  count: z.number(),
  /** Straight line. Null without a pickup, or when nothing is known of where any free vehicle is. */
  nearest: z
    .object({ regNumber: z.string(), distanceKm: z.number(), assumed: assumedBasis.nullable() })
    .nullable(),
});
export type FreeVehicles = z.output<typeof freeVehicles>;

// These only read. They are POSTs so that a caller's phone and home stay out of URLs and proxies' logs.
export const intakeApi = {
  patients: endpoint({
    method: 'POST',
    path: '/intake/patients',
    summary: 'Earlier patients on a phone number, latest first',
    access: BOOKERS,
    body: z.object({ phone }),
    response: itemsOf(earlierPatient),
  }),
  boardedSpots: endpoint({
    method: 'POST',
    path: '/intake/boarded-spots',
    summary: "Where a phone number's patients really boarded, if not at the booked pin; latest first",
    access: BOOKERS,
    body: z.object({ phone }),
    response: itemsOf(boardedSpot),
  }),
  duplicates: endpoint({
    method: 'POST',
    path: '/intake/duplicates',
    summary: 'Open bookings that may be the same call',
    access: BOOKERS,
    body: z.object({
      phone: optional(phone),
      pickups: z.array(point).max(MAX_STOPS - 1),
      scheduledAt: optional(instant),
      /** The booking being edited. */
      exceptId: optional(id),
    }),
    response: itemsOf(likelyDuplicate),
  }),
  vehicles: endpoint({
    method: 'POST',
    path: '/intake/vehicles',
    summary: 'For each type, how many vehicles are free and which is nearest',
    access: DESK,
    body: z.object({ pickup: optional(point) }),
    response: itemsOf(freeVehicles),
  }),
};
