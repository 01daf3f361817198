import { z } from 'zod';
import { DESK, endpoint } from './endpoint';
import { byId, flag, id, point, timestamp } from './fields';
import { needs } from './needs';
import { position } from './places';
import { carriageway } from './routing';
import { assumedBasis, VEHICLE_TYPES } from './vehicles';

export const CANDIDATE_WARNINGS = ['stale_fix', 'no_fix', 'silent_phone', 'shift_ending'] as const;
export type CandidateWarning = (typeof CANDIDATE_WARNINGS)[number];

const nearbyVehicle = z.object({
  vehicleId: id,
  regNumber: z.string(),
  type: z.enum(VEHICLE_TYPES),
  /** Straight line to `target`; null for a vehicle of which nothing is known. */
  distanceKm: z.number().nullable(),
  /** Set when distances and times are from an assumed place, and not from a fix. */
  assumed: assumedBasis.nullable(),
});

export const candidate = nearbyVehicle.extend({
  driverId: id,
  driverName: z.string(),
  /** By road, for the nearest few; null for the rest, and without a map. */
  roadKm: z.number().nullable(),
  etaMinutes: z.number().nullable(),
  lastFixAt: timestamp.nullable(),
  /** Null if this driver's phone has not reported in this vehicle. */
  phoneHeardAt: timestamp.nullable(),
  /** Set while the phone is far from the vehicle's tracker. */
  phoneApartKm: z.number().nullable(),
  shiftEnd: timestamp,
  /** Set while it is returning from an outstation drop: about when it will be home. */
  backAt: timestamp.nullable(),
  /** The booking's `needs` that it is not listed as carrying. */
  lacks: needs,
  /**
   * `silent_phone`: heard before, but not for two minutes.
   * `shift_ending`: the shift is likely to end before the trip does.
   */
  warnings: z.array(z.enum(CANDIDATE_WARNINGS)),
});
export type Candidate = z.output<typeof candidate>;

export type Spare = z.output<typeof nearbyVehicle>;

const comingFree = nearbyVehicle.extend({
  /** The trip that it is finishing. */
  bookingNumber: z.string(),
  freeInMinutes: z.number(),
  /** Until it could be at `target`, by way of its drop. */
  etaMinutes: z.number(),
});
export type ComingFree = z.output<typeof comingFree>;

export const passedOver = nearbyVehicle.extend({
  reason: z.enum(['on_trip', 'maintenance', 'no_driver', 'driver_busy', 'other_type']),
  /** The reason in words for the dispatcher, such as "On trip B-000123". */
  explanation: z.string(),
});
export type PassedOver = z.output<typeof passedOver>;

export const BRIEF_CANDIDATES = 50;

export const candidatesApi = {
  list: endpoint({
    method: 'GET',
    path: '/bookings/:id/candidates',
    summary: 'Free vehicles of the right type, nearest first',
    access: DESK,
    params: byId,
    /**
     * `eta=false` skips the road times, and so answers at once. `near` stands in for `target`. `brief` keeps `items` to
     * the nearest `BRIEF_CANDIDATES`, and the pencilled vehicle.
     */
    query: z.object({ eta: flag.optional(), near: position.optional(), carriageway, brief: flag.optional() }),
    response: z.object({
      items: z.array(candidate),
      /** How many `brief` left out of `items`. */
      leftOut: z.number(),
      /** The quickest by road of the nearest `items`, or with none, of `bigger`. Null with `eta=false`. */
      quickestId: id.nullable(),
      /** Not assignable yet, but about to be, and then there sooner than any of `items`. Empty with `eta=false`. */
      comingFree: z.array(comingFree),
      /** The nearest few of a more capable type, to send with `upgrade`. After pickup they are among `items`. */
      bigger: z.array(candidate),
      /** With the patient aboard: the nearest few of a less capable type, which beat waiting in a broken vehicle. */
      lesser: z.array(candidate),
      /** For a trip under way: the nearest few with no driver on duty, in which its own could carry on. */
      spares: z.array(nearbyVehicle),
      /** The few vehicles nearer than the first of `items` that are not offered. */
      notOffered: z.array(passedOver),
      /** The next pickup or, once the patient is on board, where they are, failing which where they boarded. */
      target: point.nullable(),
    }),
  }),
};
