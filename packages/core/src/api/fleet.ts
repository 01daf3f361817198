import { z } from 'zod';
import { BOOKING_STATUSES } from '../bookingStatus';
import { MINUTE } from '../time';
import { handover, stop } from './bookingRecord';
import { DESK, endpoint } from './endpoint';
import { arrival, eta } from './eta';
import { byId, id, itemsOf, point, rangeEnd, rangeStart, timestamp } from './fields';
import { fleetVehicle, PRIORITIES, VEHICLE_TYPES } from './vehicles';

/** How long a fix says where a vehicle is. */
export const STALE_AFTER = 5 * MINUTE;

/** `waiting`: there is no road to the pickup, so it arms on reaching the route. `off`: no road route. */
export const GEOFENCE_STATES = ['armed', 'waiting', 'off'] as const;
export type GeofenceState = (typeof GEOFENCE_STATES)[number];

export const currentTrip = z.object({
  bookingId: id,
  number: z.string(),
  status: z.enum(BOOKING_STATUSES),
  dispatchedAt: timestamp.nullable(),
  acceptedAt: timestamp.nullable(),
  stops: z.array(stop),
  nextStop: stop.nullable(),
  /** Since when the driver has been asked to accept, while they have given no sign. */
  unansweredSince: timestamp.nullable(),
  /** One still to be made, which comes before `nextStop`. */
  handover: handover.nullable(),
  /** From the vehicle to the handover, or else to `nextStop`; null without both positions. */
  eta: eta.nullable(),
  /** As the family sees it. It differs from `eta` only where another stop comes first. */
  arrival,
  /** Lines are encoded to 5 decimals. This one leads from where the vehicle was assigned to the route. */
  approachPolyline: z.string().nullable(),
  /** While the vehicle is off route: the road from it to where it is heading. */
  detourPolyline: z.string().nullable(),
  routePolyline: z.string().nullable(),
  /** Where the vehicle has driven on this trip. */
  trailPolyline: z.string(),
  geofence: z.enum(GEOFENCE_STATES),
});
export type CurrentTrip = z.output<typeof currentTrip>;

export const vehicleCard = z.object({
  vehicle: fleetVehicle,
  locality: z.string().nullable(),
  driverPhone: z.string().nullable(),
  /** When the driver's phone last reported in this vehicle, with a position or without. */
  phoneHeardAt: timestamp.nullable(),
  /** Set while that phone is far from the vehicle's tracker. */
  phoneApartKm: z.number().nullable(),
  shiftEnd: timestamp.nullable(),
  trip: currentTrip.nullable(),
});
export type VehicleCard = z.output<typeof vehicleCard>;

export const waitingBooking = point.extend({
  id,
  number: z.string(),
  priority: z.enum(PRIORITIES),
  vehicleType: z.enum(VEHICLE_TYPES),
  /** Of the first pickup, as are `lat` and `lon`. */
  address: z.string(),
  planned: z.boolean(),
  /** Its age counts from here. For a planned booking this can be up to 45 minutes ahead. */
  scheduledAt: timestamp,
});
export type WaitingBooking = z.output<typeof waitingBooking>;

const storedFix = point.extend({
  at: timestamp,
  speedKmh: z.number().nullable(),
  heading: z.number().nullable(),
  ignition: z.boolean().nullable(),
  acOn: z.boolean().nullable(),
  /** Set on a fix from the driver's phone. */
  byPhone: z.literal(true).optional(),
});

export const trackPoint = storedFix.extend({
  /** Its index in `parts`. */
  part: z.number(),
  /** Over 500 m from the planned lines while the geofence was armed. */
  offRoute: z.boolean(),
});
export type TrackPoint = z.output<typeof trackPoint>;

/** One crew's spell on a trip. */
const trackPart = z.object({
  vehicleId: id,
  regNumber: z.string(),
  type: z.enum(VEHICLE_TYPES),
  driverName: z.string(),
  from: timestamp,
  /** The present, while the crew still holds the trip. */
  to: timestamp,
  /** Since when the patient is recorded as being in this vehicle. */
  boardedAt: timestamp.nullable(),
  /** A gap counts as the straight line across it, and drift as nothing. Null with fewer than two fixes. */
  travelledKm: z.number().nullable(),
  /** Each silence of over two minutes. `km` is the straight line across it, or null without a fix at both ends. */
  gaps: z.array(z.object({ from: timestamp, to: timestamp, km: z.number().nullable() })),
});
export type TrackPart = z.output<typeof trackPart>;

export const tripTrack = z.object({
  /** Oldest first, across every vehicle that held the trip. */
  points: z.array(trackPoint),
  parts: z.array(trackPart),
  routePolyline: z.string().nullable(),
  /** Other roads that counted as the route: each approach, and a route since replaced. */
  otherPolylines: z.array(z.string()),
  travelledKm: z.number(),
});
export type TripTrack = z.output<typeof tripTrack>;

export const fleetApi = {
  card: endpoint({
    method: 'GET',
    path: '/vehicles/:id/card',
    summary: 'One vehicle with its place, crew and current trip',
    access: DESK,
    params: byId,
    response: vehicleCard,
  }),
  waiting: endpoint({
    method: 'GET',
    path: '/fleet/waiting',
    summary: 'Pending bookings that are due or soon due: emergencies, then the longest waiting (at most 500)',
    access: DESK,
    response: itemsOf(waitingBooking),
  }),
  track: endpoint({
    method: 'GET',
    path: '/bookings/:id/track',
    summary: "Where a trip's vehicles drove",
    access: DESK,
    params: byId,
    response: tripTrack,
  }),
  exportTrack: endpoint({
    method: 'POST',
    path: '/bookings/:id/track/export',
    summary: "A trip's track, for its exported log. The audit trail records who took it",
    access: DESK,
    params: byId,
    response: tripTrack,
  }),
  history: endpoint({
    method: 'GET',
    path: '/vehicles/:id/history',
    summary: "A vehicle's stored fixes over at most a day, oldest first; the last hour's by default",
    access: DESK,
    params: byId,
    query: z.object({ from: rangeStart.optional(), to: rangeEnd.optional() }),
    response: itemsOf(storedFix),
  }),
};
