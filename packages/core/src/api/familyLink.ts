import { z } from 'zod';
import { BOOKING_STATUSES } from '../bookingStatus';
import { booking } from './bookingRecord';
import { linkFields, sentLocation } from './callerLocation';
import { BOOKERS, DESK, endpoint } from './endpoint';
import { arrival } from './eta';
import { byId, done, id, itemsOf, listOf, mobile, point, timestamp } from './fields';

/** All that a link shows. It may be forwarded to anyone, so it has no name, address, condition, code or id. */
export const familyView = z.object({
  status: z.enum(BOOKING_STATUSES),
  /** Null while the desk is still filling the form. */
  number: z.string().nullable(),
  operator: z.object({ name: z.string(), phone: z.string().nullable() }),
  /** Why a Pending booking has no vehicle yet, if it is not simply waiting for one. */
  waitsFor: z.enum(['its_time', 'patient_ready', 'resuming']).nullable(),
  /** Given with `its_time`. */
  scheduledAt: timestamp.nullable(),
  /** From dispatch to the drop, as are the next three. Its position is null until it has a fix since its last trip. */
  vehicle: z
    .object({ regNumber: z.string(), lat: z.number().nullable(), lon: z.number().nullable() })
    .nullable(),
  /** Once the patient is aboard, the phone is given only if the operator has none. */
  driver: z.object({ firstName: z.string(), phone: z.string().nullable() }).nullable(),
  etaMinutes: z.number().nullable(),
  arrival: arrival.nullable(),
  /** The vehicle is a relief, on its way to take the patient over. */
  isRelief: z.boolean(),
  /** Where the patient boards, until they have. */
  pickup: point.nullable(),
  /** While the patient is on the way there. */
  drop: point.nullable(),
  takesLocation: z.boolean(),
  /** The server's time, since a phone's clock may be wrong. */
  now: timestamp,
  /** For the `?v=` of tiles. */
  mapId: z.string().nullable(),
});
export type FamilyView = z.output<typeof familyView>;

export const byToken = z.object({ token: z.string().regex(/^[\da-f]{32}$/) });
const withToken = { access: 'public', params: byToken } as const;

/** For whoever holds the link. One that is unknown, revoked or expired answers 404. */
export const trackApi = {
  read: endpoint({
    ...withToken,
    method: 'GET',
    path: '/track/:token',
    summary: "What the family's link shows",
    response: familyView,
  }),
  road: endpoint({
    ...withToken,
    method: 'GET',
    path: '/track/:token/road',
    summary: 'The road that the vehicle has ahead of it; null where none is known',
    response: z.object({ polyline: z.string().nullable() }),
  }),
  sendLocation: endpoint({
    ...withToken,
    method: 'POST',
    path: '/track/:token/location',
    summary: "Before pickup, give the desk the caller's position; it becomes `callerLocation`",
    body: sentLocation,
    response: done,
  }),
};

const ofForm = { access: BOOKERS, response: linkFields.extend({ id }) };

/** A link made before its booking, which only its maker can read. */
export const earlyLinksApi = {
  create: endpoint({
    ...ofForm,
    method: 'POST',
    path: '/family-links',
    summary: 'Make a link for a call that is not booked yet; give its id as `linkId` when booking',
    status: 201,
  }),
  read: endpoint({
    ...ofForm,
    method: 'GET',
    path: '/family-links/:id',
    summary: 'A link that has no booking yet, with any location sent through it',
    params: byId,
  }),
  text: endpoint({
    ...ofForm,
    method: 'POST',
    path: '/family-links/:id/sms',
    summary: 'Text a link that has no booking yet; one that went to another number is replaced first',
    params: byId,
    body: z.object({ phone: mobile }),
  }),
};

const ofBooking = { access: BOOKERS, params: byId, response: booking };

export const familyLinkApi = {
  reissue: endpoint({
    ...ofBooking,
    method: 'POST',
    path: '/bookings/:id/link',
    summary: "Replace the family's link; the old one stops working",
  }),
  revoke: endpoint({
    ...ofBooking,
    method: 'DELETE',
    path: '/bookings/:id/link',
    summary: "Revoke the family's link",
  }),
  text: endpoint({
    ...ofBooking,
    method: 'POST',
    path: '/bookings/:id/link/sms',
    summary: "Text the family's link to the booking's phone",
  }),
  dismissLocation: endpoint({
    ...ofBooking,
    method: 'DELETE',
    path: '/bookings/:id/caller-location',
    access: DESK,
    summary: 'Forget the location that the caller sent',
  }),
  arrivals: endpoint({
    method: 'GET',
    path: '/arrivals',
    summary: "The ETA of each active trip, or of those named, as on the family's page",
    access: BOOKERS,
    query: z.object({ bookingIds: listOf(id).optional() }),
    response: itemsOf(arrival.extend({ bookingId: id })),
  }),
};
