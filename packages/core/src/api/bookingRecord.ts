import { z } from 'zod';
import { BOOKING_STATUSES } from '../bookingStatus';
import { dropOf } from '../stops';
import { linkFields } from './callerLocation';
import { cost } from './costs';
import { bookedExtra } from './extras';
import { choice, id, instant, optional, phone, requiredText, text, timestamp } from './fields';
import { fixedPrice } from './fixedPrices';
import { needs, needsInput } from './needs';
import { DISTANCE_SOURCES, fareLine, manualKm, priceChoices } from './quotes';
import { rateCard } from './rateCards';
import { CARRIAGEWAYS, leg, MAX_STOPS, roadChoice, stopPoint } from './routing';
import { PRIORITIES, VEHICLE_TYPES } from './vehicles';
import { meter } from './waiting';

export const PATIENT_SEXES = ['male', 'female', 'other', 'unknown'] as const;
export const CANCEL_REASONS = ['duplicate', 'test', 'no_vehicle', 'caller_cancelled', 'other'] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];
const STOP_KINDS = ['pickup', 'drop'] as const;

export const stop = z.object({
  seq: z.number(),
  kind: z.enum(STOP_KINDS),
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** The caller's own words, kept apart from the pin. */
  directions: z.string().nullable(),
  /** The pickup where the patient boards and the code is checked. */
  boards: z.boolean(),
  approximate: z.boolean(),
  /** The stop is on this road, and not on the street below or beside it. */
  carriageway: z.enum(CARRIAGEWAYS).optional(),
  arrivedAt: timestamp.nullable(),
  leftAt: timestamp.nullable(),
  meter: meter.optional(),
  /** `pinOf` each place that a correction moved it from, and whether that was another place altogether. */
  formerPins: z.array(z.object({ pin: z.number(), far: z.boolean() })).optional(),
});
export type Stop = z.output<typeof stop>;

export const handoverPlace = stop.pick({
  address: true,
  lat: true,
  lon: true,
  directions: true,
  approximate: true,
  carriageway: true,
});
export type HandoverPlace = z.output<typeof handoverPlace>;

/** A change of crew with the patient aboard. It is not among `stops`, and bills no distance or waiting. */
export const handover = z.object({
  /** Null while nobody knows where the relieved vehicle stands. */
  place: handoverPlace.nullable(),
  /** The crew that is relieved. */
  vehicleId: id,
  driverId: id,
  /** When the present relief was sent. */
  calledAt: timestamp,
  /** When they said that they cannot go. They hold the trip until the desk sends another. */
  declinedAt: timestamp.optional(),
  doneAt: timestamp.nullable(),
});
export type Handover = z.output<typeof handover>;

/** A change of drop after the vehicle had set out for it. */
export const diversion = z.object({
  /** The address of the drop that was given up. */
  from: z.string(),
  /** Null where a typed distance stood in for it. */
  turnedAt: z.object({ lat: z.number(), lon: z.number() }).nullable(),
  at: timestamp,
});
export type Diversion = z.output<typeof diversion>;

export const booking = z.object({
  id,
  orgId: id,
  number: z.string(),
  /** Counts edits. Send it back with an edit, so that it cannot overwrite another unseen. */
  version: z.number(),
  status: z.enum(BOOKING_STATUSES),
  priority: z.enum(PRIORITIES),
  patientName: z.string().nullable(),
  patientAge: z.number().nullable(),
  patientSex: z.enum(PATIENT_SEXES),
  patientPhone: z.string().nullable(),
  condition: z.string().nullable(),
  needs,
  vehicleType: z.enum(VEHICLE_TYPES),
  hospitalId: id.nullable(),
  hospitalName: z.string().nullable(),
  /** The hospital's own number for the patient, such as a UHID. It goes on the invoice. */
  patientReference: z.string().nullable(),
  referralSource: z.string().nullable(),
  /** Empty once anonymised. An emergency may lack its drop until before Dropped. */
  stops: z.array(stop),
  /** When the driver last asked the desk for the drop. */
  dropAskedAt: timestamp.nullable(),
  scheduledAt: timestamp,
  /** Booked ahead, as against wanted at once. */
  planned: z.boolean(),
  seriesId: id.nullable(),
  /** In a series, the outward trip that this one brings the patient home from. */
  returnOf: id.nullable(),
  /** It is not due until someone says that the patient is ready. Till then `scheduledAt` is the outward trip's. */
  whenReady: z.boolean(),
  /** It is not due, and cannot be assigned, until it is resumed. */
  paused: z.boolean(),
  /** It is Pending, and pencilled on a vehicle that is on the road. Only the desk is told which. */
  arranged: z.boolean(),
  plannedVehicleId: id.nullable(),
  plannedRegNumber: z.string().nullable(),

  vehicleId: id.nullable(),
  regNumber: z.string().nullable(),
  /** Of the vehicle sent, which may not be the `vehicleType` that sets the fare. */
  assignedType: z.enum(VEHICLE_TYPES).nullable(),
  /** The `needs` that the vehicle of an active trip is not listed as carrying. */
  lacks: needs,
  driverId: id.nullable(),
  driverName: z.string().nullable(),
  driverPhone: z.string().nullable(),
  /** Changes with every assignment. A queued action names the one that it belongs to. */
  assignmentId: id.nullable(),
  /** The latest one. `driverPhone` is given only until it is made. */
  handover: handover
    .extend({ regNumber: z.string(), driverName: z.string(), driverPhone: z.string().nullable() })
    .nullable(),
  /** Oldest first; null if there was none. */
  diversions: z.array(diversion).nullable(),

  /** On a single booking, until pickup, and never for a driver. */
  code: z.string().optional(),
  codeAttempts: z.number(),
  ...linkFields.partial().shape,

  routeKm: z.number().nullable(),
  routePolyline: z.string().nullable(),
  source: z.enum(DISTANCE_SOURCES).nullable(),
  legs: z.array(leg),
  /** Set where the desk chose another road than the usual one. */
  road: roadChoice.nullish(),
  /** These three are as they stood when the booking was priced. The card's `isDefault` says that nobody chose it. */
  rateCard: rateCard.nullable(),
  fixedPrice: fixedPrice.nullable(),
  extras: z.array(bookedExtra),
  agreedFare: z.number().nullable(),
  /** Null is "fare pending". */
  fareQuoted: z.number().nullable(),
  /** Fixed at Dropped. On a cancelled booking that had an advance, the charge that is kept. */
  fareFinal: z.number().nullable(),
  fareLines: z.array(fareLine),
  waitingMinutes: z.number(),
  /** Tolls and parking. They are in `fareFinal`, and not in `fareQuoted`. */
  costs: z.array(cost),
  /** Payments of every method, advances and billed included, less refunds. */
  paid: z.number(),
  /** The part of `paid` that was billed to the hospital. */
  billed: z.number(),
  writtenOff: z.number(),
  /** Money in review, apart from what seems to duplicate a payment. It is not in `paid`. */
  inReview: z.number(),
  /** Null until there is a final fare. Negative while a refund is owed. */
  balance: z.number().nullable(),

  createdBy: id,
  createdAt: timestamp,
  dispatchedAt: timestamp.nullable(),
  acceptedAt: timestamp.nullable(),
  pickedUpAt: timestamp.nullable(),
  droppedAt: timestamp.nullable(),
  completedAt: timestamp.nullable(),
  cancelledAt: timestamp.nullable(),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  /** The patient asked for erasure, which is owed until `anonymisedAt`. */
  erasureRequestedAt: timestamp.nullable(),
  anonymisedAt: timestamp.nullable(),
});
export type Booking = z.output<typeof booking>;

export const placeInput = stopPoint.extend({
  address: requiredText(300),
  directions: optional(text(500)),
  approximate: z.boolean().optional(),
});

export const stopInput = placeInput.extend({ kind: choice(STOP_KINDS), boards: z.boolean().optional() });
export type StopInput = z.output<typeof stopInput>;

/** Whether the drop may be missing depends on `priority`, which an edit need not send, so the server checks that. */
const stopsInput = z
  .array(stopInput, 'must be a list')
  .min(1, { error: 'needs a pickup and a drop', abort: true })
  .max(MAX_STOPS, `can be at most ${MAX_STOPS}: four pickups and a drop`)
  .refine(
    (stops) =>
      stops.every(({ kind }, index) =>
        kind === 'pickup' ? index < MAX_STOPS - 1 : index > 0 && index === stops.length - 1,
      ),
    'must be one to four pickups, then one drop',
  )
  .refine(
    (stops) => stops.filter(({ boards }) => boards).length <= 1 && !dropOf(stops)?.boards,
    'must have the patient board at one pickup',
  );

const AGE_MESSAGE = 'must be a whole number from 0 to 130';

export const bookingInput = z.object({
  patientName: optional(text(100)),
  patientAge: optional(z.int(AGE_MESSAGE).min(0, AGE_MESSAGE).max(130, AGE_MESSAGE)),
  patientSex: optional(choice(PATIENT_SEXES)),
  patientPhone: optional(phone),
  condition: optional(text(1000)),
  priority: choice(PRIORITIES).optional(),
  needs: needsInput.optional(),
  vehicleType: choice(VEHICLE_TYPES),
  hospitalId: optional(id),
  patientReference: optional(text(50)),
  referralSource: optional(text(100)),
  stops: stopsInput,
  scheduledAt: optional(instant),
  manualKm: optional(manualKm),
  road: roadChoice.nullish(),
  ...priceChoices.shape,
});
export type BookingInput = z.output<typeof bookingInput>;
