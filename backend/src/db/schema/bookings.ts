import {
  CANCEL_REASONS,
  PATIENT_SEXES,
  type Diversion,
  type Handover,
  type Stop,
} from '@ambufleet/core/api/bookingRecord';
import type { Cost } from '@ambufleet/core/api/costs';
import type { BookedExtra } from '@ambufleet/core/api/extras';
import type { FixedPrice } from '@ambufleet/core/api/fixedPrices';
import type { Need } from '@ambufleet/core/api/needs';
import { DISTANCE_SOURCES } from '@ambufleet/core/api/quotes';
import type { RateCard } from '@ambufleet/core/api/rateCards';
import type { Leg, RoadChoice } from '@ambufleet/core/api/routing';
import { PRIORITIES, VEHICLE_TYPES } from '@ambufleet/core/api/vehicles';
import { BOOKING_STATUSES } from '@ambufleet/core/bookingStatus';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, paise, primaryId } from '../columns';
import { hospitalReference } from './hospitals';
import { owningOrganisation } from './organisations';
import { userReference } from './users';
import { vehicleReference } from './vehicles';

const holdsCrew = sql`status in ('dispatched', 'picked_up')`;

/** `balanceOf`, `isOwing`, `refundOwed` and `advanceOn`, for queries. */
export const balance = sql`(fare_final - paid - written_off)`;
export const owing = sql`${balance} > 0`;
export const owingRefund = sql`${balance} < 0`;
export const holdingAdvance = sql`(fare_final is null and paid > 0)`;

/** The moment that files a trip in the register: that of its revenue, or its drop while it is unpaid. */
export const filedAt = sql`coalesce(completed_at, cancelled_at, dropped_at)`;

/** `isUrgent`, for queries. */
export const urgent = sql`(priority = 'emergency' and status in ('pending', 'dispatched', 'picked_up'))`;

export const onPause = sql`(paused and status = 'pending')`;
export const awaitingWord = sql`(when_ready and status = 'pending')`;
/** Neither paused nor waiting for the patient's word, so its time means what it says. */
export const wanted = sql`not (paused or when_ready)`;

/** In the day plan, on a vehicle. */
export const pencilled = sql`(planned_vehicle_id is not null and status = 'pending' and not (paused or when_ready))`;

/** A drop that the desk changed on the way, with what priced it. A phone with no signal may have ended the trip there. */
export interface FormerDrop {
  stop: Stop;
  changedAt: string;
  diversions: Diversion[] | null;
  routeKm: number | null;
  source: (typeof DISTANCE_SOURCES)[number] | null;
  routePolyline: string | null;
  onRoads: boolean;
  legs: Leg[];
  road?: RoadChoice | null;
  fixedPrice: FixedPrice | null;
  agreedFare: number | null;
}

export const bookings = pgTable(
  'bookings',
  {
    id: primaryId(),
    orgId: owningOrganisation(),
    /** The digits of `number`. */
    serial: integer().notNull(),
    number: text().notNull(),
    version: integer().notNull().default(1),
    status: text({ enum: BOOKING_STATUSES }).notNull(),
    priority: text({ enum: PRIORITIES }).notNull().default('routine'),
    patientName: text(),
    patientAge: integer(),
    patientSex: text({ enum: PATIENT_SEXES }).notNull(),
    patientPhone: text(),
    condition: text(),
    needs: jsonb().$type<Need[]>().notNull().default([]),
    vehicleType: text({ enum: VEHICLE_TYPES }).notNull(),
    hospitalId: hospitalReference(),
    patientReference: text(),
    referralSource: text(),
    stops: jsonb().$type<Stop[]>().notNull(),
    scheduledAt: instant().notNull(),
    planned: boolean().notNull(),
    seriesId: uuid(),
    returnOf: uuid(),
    whenReady: boolean().notNull().default(false),
    paused: boolean().notNull().default(false),
    /** Pencilled in the day plan. It holds nothing, and counts only while Pending. */
    plannedVehicleId: vehicleReference(),
    /** Who last changed the pencil, to name to a colleague whose own change is refused. */
    plannedBy: userReference(),

    vehicleId: vehicleReference(),
    driverId: userReference(),
    assignmentId: uuid(),
    /** Differs from `driverId` after a change of crew. */
    pickupDriverId: userReference(),
    handover: jsonb().$type<Handover>(),
    diversions: jsonb().$type<Diversion[]>(),
    /** Oldest first, and only until Dropped. */
    formerDrops: jsonb().$type<FormerDrop[]>(),

    codeNonce: text().notNull(),
    codeHash: text().notNull(),
    codeAttempts: integer().notNull().default(0),

    routeKm: doublePrecision(),
    routePolyline: text(),
    /** Whether `routePolyline` follows roads, which it may do under a manual distance too. */
    onRoads: boolean().notNull(),
    source: text({ enum: DISTANCE_SOURCES }),
    legs: jsonb().$type<Leg[]>().notNull(),
    road: jsonb().$type<RoadChoice>(),
    rateCard: jsonb().$type<RateCard>(),
    fixedPrice: jsonb().$type<FixedPrice>(),
    extras: jsonb().$type<BookedExtra[]>().notNull().default([]),
    agreedFare: paise(),
    fareQuoted: paise(),
    fareFinal: paise(),
    waitingMinutes: integer().notNull().default(0),
    costs: jsonb().$type<Cost[]>().notNull().default([]),
    paid: paise().notNull().default(0),
    /** The part of `paid` that was billed to the hospital. */
    billed: paise().notNull().default(0),
    writtenOff: paise().notNull().default(0),
    inReview: paise().notNull().default(0),

    createdBy: userReference().notNull(),
    createdAt: instant().notNull(),
    dispatchedAt: instant(),
    acceptedAt: instant(),
    dropAskedAt: instant(),
    /** The first arrival at a pickup, or the pickup itself where Arrived was missed. */
    firstArrivedAt: instant(),
    pickedUpAt: instant(),
    droppedAt: instant(),
    completedAt: instant(),
    cancelledAt: instant(),
    cancelReason: text({ enum: CANCEL_REASONS }),
    lastMilestoneAt: instant().notNull(),
    /** When the patient's own request was logged, and by whom. It is carried out once the booking has ended. */
    erasureRequestedAt: instant(),
    erasureRequestedBy: userReference(),
    /** On the server's clock, however long ago the driver recorded the change. */
    changedAt: instant(),
    anonymisedAt: instant(),
  },
  (table) => [
    uniqueIndex('bookings_by_serial').on(table.orgId, table.serial),
    uniqueIndex('bookings_one_trip_per_vehicle').on(table.vehicleId).where(holdsCrew),
    uniqueIndex('bookings_one_trip_per_driver').on(table.driverId).where(holdsCrew),
    index('bookings_by_status').on(table.orgId, table.status, table.serial),
    index('bookings_by_hospital').on(table.hospitalId, table.serial),
    index('bookings_by_driver').on(table.driverId, table.status),
    index('bookings_by_change').on(table.driverId, table.changedAt),
    index('bookings_owing').on(table.orgId, table.serial).where(owing),
    index('bookings_owing_refund').on(table.orgId, table.serial).where(owingRefund),
    index('bookings_holding_advance').on(table.orgId).where(holdingAdvance),
    index('bookings_urgent').on(table.orgId, table.serial).where(urgent),
    index('bookings_by_schedule').on(table.orgId, table.scheduledAt, table.serial),
    index('bookings_by_cancellation')
      .on(table.orgId, table.cancelledAt)
      .where(sql`${table.cancelledAt} is not null`),
    index('bookings_by_completion').on(table.orgId, table.completedAt),
    index('bookings_by_filing')
      .on(table.orgId, filedAt, table.serial)
      .where(sql`${filedAt} is not null`),
    index('bookings_owed_erasure')
      .on(table.orgId, table.serial)
      .where(sql`${table.erasureRequestedAt} is not null and ${table.anonymisedAt} is null`),
    index('bookings_retained')
      .on(table.orgId, sql`coalesce(${table.completedAt}, ${table.cancelledAt})`)
      .where(sql`${table.anonymisedAt} is null`),
    index('bookings_by_phone').on(table.orgId, table.patientPhone),
    index('bookings_by_series')
      .on(table.seriesId)
      .where(sql`${table.seriesId} is not null`),
    index('bookings_pencilled').on(table.orgId, table.scheduledAt).where(pencilled),
    index('bookings_on_pause').on(table.scheduledAt).where(onPause),
    index('bookings_awaiting_word').on(table.scheduledAt).where(awaitingWord),
    index('bookings_by_phone_part').using('gin', table.patientPhone.op('gin_trgm_ops')),
    index('bookings_by_name').using('gin', table.patientName.op('gin_trgm_ops')),
  ],
);

export function bookingReference() {
  return uuid().references(() => bookings.id);
}

/** Each spell for which a crew held a trip. */
export const assignments = pgTable(
  'assignments',
  {
    id: primaryId(),
    orgId: owningOrganisation(),
    bookingId: bookingReference().notNull(),
    vehicleId: vehicleReference().notNull(),
    driverId: userReference().notNull(),
    assignedBy: userReference().notNull(),
    startedAt: instant().notNull(),
    endedAt: instant(),
  },
  (table) => [
    index('assignments_by_booking').on(table.bookingId),
    index('assignments_by_driver').on(table.driverId, sql`coalesce(${table.endedAt}, 'infinity')`),
    index('assignments_by_end').on(table.orgId, table.endedAt),
  ],
);
