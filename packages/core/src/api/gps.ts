import { z } from 'zod';
import { ADMIN, endpoint } from './endpoint';
import { byId, choice, done, id, itemsOf, pageOf, paging, requiredText, text, timestamp } from './fields';
import { editOf } from './records';

export const MAX_BATCH_FIXES = 5000;
export const MAX_DEVICE_ID_LENGTH = 100;

export const DISCARD_REASONS = {
  malformed: 'Malformed fix',
  unknown_device: 'No vehicle has this device',
  no_position: 'No position (0,0 or marked invalid)',
  future: 'Time over two minutes ahead (is the tracker sending IST as UTC?)',
  duplicate: 'Sent again',
  erased: 'Part of an anonymised trip',
  jump: 'Jumped too far, unconfirmed',
  vague: 'Vaguer than 200 m (a tower or Wi-Fi position)',
  impossible:
    'Impossibly far from the last fix (if that one is wrong, detach the tracker and attach it again)',
  too_old: 'Dated years ago (is the tracker’s clock set?)',
} as const;
export type DiscardReason = keyof typeof DISCARD_REASONS;
const discardReason = z.enum(Object.keys(DISCARD_REASONS) as DiscardReason[]);

/** Where a tracker reports the AC: a named value, or one bit of the mask `input` (`bit0` is the lowest). */
export const AC_SOURCES = [
  ...(['ac', 'acStatus', 'in1', 'in2', 'in3', 'in4'] as const),
  ...(['bit0', 'bit1', 'bit2', 'bit3', 'bit4', 'bit5', 'bit6', 'bit7', 'none'] as const),
] as const;
export type AcSource = (typeof AC_SOURCES)[number];

/** Describes the batch for clients. The server checks each fix by itself, so that a bad one loses no other. */
export const sentFix = z.object({
  deviceId: z.string(),
  at: timestamp,
  lat: z.number(),
  lon: z.number(),
  speedKmh: z.number().nullish(),
  heading: z.number().nullish(),
  ignition: z.boolean().nullish(),
  acOn: z.boolean().nullish(),
});
export type SentFix = z.input<typeof sentFix>;
/** With what a live tracker knows and a recording does not. `accuracy` is metres. */
const liveFix = sentFix.extend({ accuracy: z.number().nullish(), sos: z.boolean().nullish() });

export const feedReceipt = z.object({
  accepted: z.number(),
  discarded: z.number(),
  /** Only when something was discarded: the count for each reason. */
  reasons: z.partialRecord(discardReason, z.number()).optional(),
  /** Only when something was malformed: the first few causes, by place in the batch. */
  problems: z.array(z.object({ index: z.number(), message: z.string() })).optional(),
});
export type FeedReceipt = z.output<typeof feedReceipt>;

export const gpsKey = z.object({
  id,
  name: z.string(),
  createdAt: timestamp,
  lastUsedAt: timestamp.nullable(),
});
export type GpsKey = z.output<typeof gpsKey>;
export const gpsKeyInput = z.object({ name: requiredText(100) });

export const acSetting = z.object({ acSource: choice(AC_SOURCES), acInverted: z.boolean() });

export const deviceHealth = z.object({
  vehicleId: id,
  regNumber: z.string(),
  gpsDeviceId: z.string().nullable(),
  lastFixAt: timestamp.nullable(),
  status: z.enum(['live', 'stale', 'never', 'no_device']),
  acOn: z.boolean().nullable(),
  acSource: z.enum(AC_SOURCES),
  acInverted: z.boolean(),
  /** The tracker sends values, and the chosen AC source has never been among them. */
  acSourceMissing: z.boolean(),
  /** The named values of its latest message that had any. */
  attributes: z.array(z.tuple([z.string(), z.string()])),
  sleepsWhenParked: z.boolean(),
  /** Latest first. */
  discards: z.array(z.object({ reason: discardReason, count: z.number(), lastAt: timestamp })),
});
export type DeviceHealth = z.output<typeof deviceHealth>;

export const unknownDevice = z.object({ deviceId: z.string(), fixes: z.number(), lastSeenAt: timestamp });

const feed = { access: 'feed', response: feedReceipt } as const;
const osmAnd = { ...feed, path: '/gps/osmand/:key', params: z.object({ key: z.string() }) };

export const gpsApi = {
  fixes: endpoint({
    ...feed,
    method: 'POST',
    path: '/gps/fixes',
    summary: 'Send up to 5,000 fixes, with a GPS key as the bearer token',
    body: z.object({ fixes: z.array(liveFix).max(MAX_BATCH_FIXES) }),
  }),
  traccar: endpoint({
    ...feed,
    method: 'POST',
    path: '/gps/traccar',
    summary: "Take a position from Traccar's JSON forwarding, with a GPS key as the bearer token",
  }),
  osmAndGet: endpoint({ ...osmAnd, method: 'GET', summary: 'Take a fix in the OsmAnd protocol' }),
  osmAndPost: endpoint({ ...osmAnd, method: 'POST', summary: 'Take an OsmAnd fix as a query, form or JSON' }),

  keys: endpoint({
    method: 'GET',
    path: '/gps/keys',
    summary: 'List GPS keys',
    access: ADMIN,
    response: itemsOf(gpsKey),
  }),
  createKey: endpoint({
    method: 'POST',
    path: '/gps/keys',
    summary: 'Make a key that can do nothing but send fixes',
    access: ADMIN,
    status: 201,
    body: gpsKeyInput,
    response: gpsKey.extend({ key: z.string() }),
  }),
  revokeKey: endpoint({
    method: 'DELETE',
    path: '/gps/keys/:id',
    summary: 'Revoke a GPS key',
    access: ADMIN,
    params: byId,
    response: done,
  }),
  devices: endpoint({
    method: 'GET',
    path: '/gps/devices',
    summary: "Each vehicle's tracker with its last fix and discards, those in trouble first",
    access: ADMIN,
    query: z.object({ ...paging, q: text(100).optional() }),
    response: pageOf(deviceHealth).extend({ counts: z.record(deviceHealth.shape.status, z.number()) }),
  }),
  setAcSource: endpoint({
    method: 'PUT',
    path: '/vehicles/:id/ac-source',
    summary: "Choose where a vehicle's tracker reports the AC",
    access: ADMIN,
    params: byId,
    body: editOf(acSetting),
    response: done,
  }),
  moveTracker: endpoint({
    method: 'POST',
    path: '/vehicles/:id/move-tracker',
    summary: "Move this vehicle's tracker to another, in place of the one named in `replaces`",
    access: ADMIN,
    params: byId,
    body: z.object({
      deviceId: requiredText(MAX_DEVICE_ID_LENGTH),
      vehicleId: id,
      replaces: text(MAX_DEVICE_ID_LENGTH).nullish(),
    }),
    response: done,
  }),
  unknownDevices: endpoint({
    method: 'GET',
    path: '/gps/unknown-devices',
    summary: "Devices that send fixes but are no vehicle's `gpsDeviceId` (the latest 200)",
    access: ADMIN,
    response: itemsOf(unknownDevice),
  }),
};
