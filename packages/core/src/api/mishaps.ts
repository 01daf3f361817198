import { z } from 'zod';
import { booking, handoverPlace, placeInput } from './bookingRecord';
import { CREW, DESK, endpoint } from './endpoint';
import { byId, point, timestamp } from './fields';
import { DISTANCE_SOURCES, fareLine } from './quotes';
import { diversionInput, milestone } from './trips';
import { vehicle } from './vehicles';

/** What a change to a booking's route would cost, before any waiting. */
export const farePreview = z.object({
  routeKm: z.number().nullable(),
  source: z.enum(DISTANCE_SOURCES).nullable(),
  /** Null is "fare pending". */
  fare: z.number().nullable(),
  lines: z.array(fareLine),
  /** What the rates would give in place of an agreed fare. */
  computedFare: z.number().nullable(),
  /** The new stops are off the route of the booking's fixed price. */
  endsFixedPrice: z.boolean(),
  /** The agreed fare would be past a dispatcher's discount limit, so `fare` is the least within it. */
  raisesAgreedFare: z.boolean(),
  before: z.object({ routeKm: z.number().nullable(), fare: z.number().nullable() }),
});
export type FarePreview = z.output<typeof farePreview>;

const whereabouts = z.object({
  /** Null before pickup, and where the vehicle has not reported since. */
  place: handoverPlace.nullable(),
  /** When the tracker gave `place`; null where it is a handover's. */
  fixAt: timestamp.nullable(),
  /** Too old to say where a moving vehicle is. */
  stale: z.boolean(),
});
export type Whereabouts = z.output<typeof whereabouts>;

/** Breakdowns and diversions, beside `changeCrew` and `changeDrop`. */
export const mishapsApi = {
  whereabouts: endpoint({
    method: 'GET',
    path: '/bookings/:id/whereabouts',
    summary: 'Where a patient who has been picked up is',
    access: DESK,
    params: byId,
    response: whereabouts,
  }),
  moveHandover: endpoint({
    method: 'PUT',
    path: '/bookings/:id/handover',
    summary: 'Correct the place where the relief is to fetch the patient',
    access: DESK,
    params: byId,
    body: z.object({ place: placeInput }),
    response: booking,
  }),
  takeOver: endpoint({
    method: 'POST',
    path: '/bookings/:id/take-over',
    summary: 'The relief has the patient on board',
    access: CREW,
    params: byId,
    body: milestone,
    response: booking,
  }),
  previewDrop: endpoint({
    method: 'POST',
    path: '/bookings/:id/change-drop/preview',
    summary: 'The distance and fare that a diversion would give; stores nothing',
    access: DESK,
    params: byId,
    body: diversionInput,
    response: farePreview.extend({
      /** Null while the vehicle has not set out for the drop, or where only `manualKm` is known. */
      turnedAt: point.nullable(),
      /** The part of `routeKm` before the turn. */
      drivenKm: z.number().nullable(),
    }),
  }),
  setMaintenance: endpoint({
    method: 'PUT',
    path: '/vehicles/:id/maintenance',
    summary: 'Take a vehicle off the road, or put it back',
    access: DESK,
    params: byId,
    body: z.object({ maintenance: z.boolean('must be true or false') }),
    response: vehicle,
  }),
};
