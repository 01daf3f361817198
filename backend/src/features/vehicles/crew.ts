import type { VehicleState } from '@ambufleet/core/api/vehicles';
import { and, eq, gt, lte, not, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { bookings } from '../../db/schema/bookings';
import { shifts } from '../../db/schema/shifts';
import { users } from '../../db/schema/users';
import { vehiclePositions, vehicles } from '../../db/schema/vehicles';
import type { Db } from '../../db/types';
import { inOrganisation } from '../../http/scope';
import { holdsCrew } from './activeTrips';

const trip = alias(bookings, 'trip');
const otherTrip = alias(bookings, 'other_trip');

const onDuty = sql`(${shifts.id} is not null and not ${shifts.switchedOff} and ${users.active})`;

const state = sql<VehicleState>`case
  when ${trip.id} is not null then 'on_trip'
  when ${vehicles.maintenance} then 'maintenance'
  when ${onDuty} then 'available'
  else 'offline' end`;

const isFree = sql<boolean>`(${state} = 'available' and ${otherTrip.id} is null)`;

/** An organisation's vehicles with their derived state, driver, shift, trip and position. */
export function selectCrews(db: Db, orgId: string, now: string, filter?: SQL) {
  return db
    .select({
      id: vehicles.id,
      orgId: vehicles.orgId,
      regNumber: vehicles.regNumber,
      type: vehicles.type,
      carries: vehicles.carries,
      gpsDeviceId: vehicles.gpsDeviceId,
      homeStand: vehicles.homeStand,
      maintenance: vehicles.maintenance,
      state: state.as('state'),
      free: isFree.as('free'),
      lastLat: vehiclePositions.lastLat,
      lastLon: vehiclePositions.lastLon,
      lastSpeedKmh: vehiclePositions.lastSpeedKmh,
      heading: vehiclePositions.heading,
      ignition: vehiclePositions.ignition,
      acOn: vehiclePositions.acOn,
      lastFixAt: vehiclePositions.lastFixAt,
      driverId: users.id,
      driverName: users.name,
      driverPhone: users.phone,
      shiftEnd: shifts.end,
      bookingId: trip.id,
      bookingNumber: trip.number,
      bookingPriority: trip.priority,
      /** The trip that the driver on duty is still finishing in another vehicle. */
      driverBusyWith: otherTrip.number,
    })
    .from(vehicles)
    .leftJoin(vehiclePositions, eq(vehiclePositions.vehicleId, vehicles.id))
    .leftJoin(trip, and(eq(trip.vehicleId, vehicles.id), holdsCrew(trip.status)))
    .leftJoin(
      shifts,
      and(
        eq(shifts.orgId, orgId),
        eq(shifts.vehicleId, vehicles.id),
        lte(shifts.start, now),
        gt(shifts.end, now),
        not(shifts.suspended),
        or(sql`${trip.id} is null`, eq(shifts.driverId, trip.driverId)),
      ),
    )
    .leftJoin(
      users,
      eq(
        users.id,
        sql`coalesce(${trip.driverId}, case when ${not(shifts.switchedOff)} then ${shifts.driverId} end)`,
      ),
    )
    .leftJoin(
      otherTrip,
      and(eq(otherTrip.driverId, shifts.driverId), holdsCrew(otherTrip.status), sql`${trip.id} is null`),
    )
    .where(and(inOrganisation({ orgId }, vehicles), filter));
}

export type Crew = Awaited<ReturnType<typeof selectCrews>>[number];
