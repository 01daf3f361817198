import { z } from 'zod';
import { plateKey } from '../plate';
import { ALERT_KINDS } from './alerts';
import { DESK, endpoint } from './endpoint';
import { choice, flag, id, optional, point, requiredText, text, timestamp } from './fields';
import { needs, needsInput } from './needs';
import { dependantsEndpoint, recordEndpoints } from './records';

export const VEHICLE_TYPES = ['BLS', 'ALS', 'PTS', 'mortuary'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];
export const VEHICLE_TYPE_NAMES: Record<VehicleType, string> = {
  BLS: 'BLS',
  ALS: 'ALS',
  PTS: 'Patient transport',
  mortuary: 'Mortuary',
};

export const PRIORITIES = ['emergency', 'routine'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const VEHICLE_STATES = ['available', 'on_trip', 'offline', 'maintenance'] as const;
export type VehicleState = (typeof VEHICLE_STATES)[number];

/** Where a vehicle with no fresh position is taken to be. */
export const assumedBasis = z.enum(['last_drop', 'home_stand']);
export type AssumedBasis = z.output<typeof assumedBasis>;
const assumed = point.extend({ basis: assumedBasis });
export type Assumed = z.output<typeof assumed>;

const homeStand = point.extend({ address: requiredText(300) });

export const vehicle = z.object({
  id,
  orgId: id,
  regNumber: z.string(),
  type: z.enum(VEHICLE_TYPES),
  carries: needs,
  gpsDeviceId: z.string().nullable(),
  homeStand: homeStand.nullable(),
  state: z.enum(VEHICLE_STATES),
  /** Assignable now: available, and its driver is not finishing a trip in another vehicle. */
  free: z.boolean(),
  maintenance: z.boolean(),
  lastLat: z.number().nullable(),
  lastLon: z.number().nullable(),
  lastSpeedKmh: z.number().nullable(),
  heading: z.number().nullable(),
  ignition: z.boolean().nullable(),
  acOn: z.boolean().nullable(),
  lastFixAt: timestamp.nullable(),
  /** The trip's driver, or else the one on duty. */
  driverId: id.nullable(),
  driverName: z.string().nullable(),
  bookingId: id.nullable(),
  bookingNumber: z.string().nullable(),
  bookingPriority: z.enum(PRIORITIES).nullable(),
});
export type Vehicle = z.output<typeof vehicle>;

export const vehicleInput = z.object({
  regNumber: requiredText(20)
    .toUpperCase()
    .refine((plate) => plate === '' || plateKey(plate) !== '', 'needs letters or digits'),
  type: choice(VEHICLE_TYPES),
  carries: needsInput.optional(),
  gpsDeviceId: optional(
    z.preprocess((id: string) => (Number.isSafeInteger(id) ? String(id) : id), text(100)),
  ),
  homeStand: homeStand.nullish(),
  maintenance: z.boolean().optional(),
  /** Another way to set `maintenance`. The other states are derived, so they only clear it. */
  state: choice(VEHICLE_STATES).optional(),
});

/** A vehicle as the fleet's list gives it, with what the server's rules say of it. */
export const fleetVehicle = vehicle.extend({
  /** What gave the last fix: its own tracker, or its driver's phone. */
  source: z.enum(['tracker', 'phone']).nullable(),
  /** Set when this is a better guess than the last fix, if there is one. */
  assumed: assumed.nullable(),
  /** It has reported before, but not for over five minutes. */
  stale: z.boolean(),
  /** The kinds of alert whose condition still holds, acknowledged or not. */
  alerts: z.array(z.enum(ALERT_KINDS)),
  /** A patient is in it. */
  onBoard: z.boolean(),
});
export type FleetVehicle = z.output<typeof fleetVehicle>;

const { shape } = fleetVehicle;

/** What a tracker changes, without field names: a quarter of the size of a whole vehicle. */
const movement = z.tuple([
  id,
  shape.lastLat,
  shape.lastLon,
  shape.lastSpeedKmh,
  shape.heading,
  shape.ignition,
  shape.acOn,
  shape.lastFixAt,
  shape.stale,
  shape.alerts,
  shape.source,
  shape.assumed,
]);
export type Movement = z.output<typeof movement>;

export function toMovement(vehicle: FleetVehicle): Movement {
  const { id, lastLat, lastLon, lastSpeedKmh, heading, ignition, acOn, lastFixAt } = vehicle;
  const { stale, alerts, source, assumed } = vehicle;
  return [
    id,
    lastLat,
    lastLon,
    lastSpeedKmh,
    heading,
    ignition,
    acOn,
    lastFixAt,
    stale,
    alerts,
    source,
    assumed,
  ];
}

export function afterMovement(vehicle: FleetVehicle, moved: Movement): FleetVehicle {
  // One plain copy: a refresh makes thousands, and collecting anything more holds up the page.
  const next = { ...vehicle };
  [
    ,
    next.lastLat,
    next.lastLon,
    next.lastSpeedKmh,
    next.heading,
    next.ignition,
    next.acOn,
    next.lastFixAt,
    next.stale,
    next.alerts,
    next.source,
    next.assumed,
  ] = moved;
  return next;
}

export const vehiclesApi = {
  ...recordEndpoints({
    path: '/vehicles',
    noun: 'vehicle',
    input: vehicleInput,
    response: vehicle,
    readers: DESK,
  }),
  dependants: dependantsEndpoint('/vehicles'),
  list: endpoint({
    method: 'GET',
    path: '/vehicles',
    summary: 'The whole fleet, or with `since` only what changed',
    access: DESK,
    query: z.object({ since: text(4000).optional(), brief: flag.optional() }),
    response: z.object({
      items: z.array(fleetVehicle),
      nextCursor: z.null(),
      cursor: z.string(),
      /** True when `items` is the whole fleet and replaces what the client holds. */
      full: z.boolean(),
      removedIds: z.array(id),
      /** With `since` and `brief`: vehicles of which only the tracker has news, in place of their `items`. */
      moved: z.array(movement),
      /** By id, every vehicle that is returning from an outstation drop, changed or not: about when it will be home. */
      backAt: z.record(z.string(), timestamp),
      /** The server's clock, for ages that a wrong clock on the device cannot skew. */
      now: timestamp,
      /** When every vehicle that has ever reported is stale, and there are several: the last fix of any. */
      feedSilentSince: timestamp.nullable(),
    }),
  }),
};
