import { setTimeout as sleep } from 'node:timers/promises';
import type { Candidate } from '@ambufleet/core/api/candidates';
import type { VehicleType } from '@ambufleet/core/api/vehicles';
import type { Point } from '@ambufleet/core/geo';
import { forbidden, Refusal } from '../../http/refusals';
import { DETOUR_FACTOR } from '../../maps/routing/estimate';
import type { Maps } from '../../maps/types';
import { assign } from '../bookings/assignment';
import type { Dispatching } from '../bookings/create';
import { lockBooking, type LockedBooking } from '../bookings/lockedBooking';
import { readOrganisation } from '../organisation/organisation';
import { currentFleet } from '../tracking/fleet/fleet';
import { nearestFree, rankVehicles, toCandidate, type Ranked } from './candidates';
import { driveKm, TIMED_BY_ROAD, timeVehicles, type Drives } from './roads';

/** A bigger vehicle is kept for the calls that need it, and a silent phone may not ring: each must be this much nearer. */
const HANDICAP_KM = 5;
/** Equipment is worth some minutes, but not any wait. Each further thing lacking counts 1 km more. */
const LACKING_KM = 10;
/** Further than any vehicle whose place is known. */
const UNKNOWN_KM = 100_000;
/** An emergency waits no longer than this for road times, and then goes by straight lines. */
const ROADS_WITHIN_MS = 700;

/** Nearest by road first, once each drawback is counted as straight-line distance. */
function inOrderToSend(candidates: readonly Candidate[], booked: VehicleType): Candidate[] {
  const drawbacks = ({ type, lacks, warnings }: Candidate) =>
    (lacks.length > 0 ? LACKING_KM + lacks.length - 1 : 0) +
    HANDICAP_KM * (Number(type !== booked) + Number(warnings.includes('silent_phone')));
  const reach = (candidate: Candidate) =>
    (driveKm(candidate) ?? UNKNOWN_KM) + drawbacks(candidate) * DETOUR_FACTOR;
  return candidates.toSorted((a, b) => reach(a) - reach(b));
}

async function timeRivals(
  maps: Maps,
  rivals: Ranked[],
  pickup: Point,
  citySpeedKmh: number,
): Promise<Drives | null> {
  if (rivals.length < 2) return null;
  return Promise.race([
    timeVehicles(maps, rivals.slice(0, TIMED_BY_ROAD), pickup, citySpeedKmh),
    sleep(ROADS_WITHIN_MS, null, { ref: false }),
  ]);
}

/** `assign` refuses before it stores anything, so a vehicle that a colleague has just taken is passed over. */
async function assignFirstFree(booking: LockedBooking, candidates: Candidate[]): Promise<void> {
  for (const { vehicleId, driverId } of candidates) {
    try {
      return await assign(booking, { vehicleId, driverId, upgrade: true });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
}

/** Assigns in the transaction that stores the booking, so that one Idempotency-Key covers both. */
export const sendingNearest: Dispatching = (context, call, commit) => {
  const { actor, body } = call;
  if (actor.role === 'hospital') throw forbidden('Only a dispatcher may send the nearest vehicle.');
  return async (store) => {
    const organisation = await readOrganisation(context.db, actor.orgId);
    const fleet = await currentFleet(context, actor.orgId);
    const now = fleet.cursor.at;
    const pickup = body.stops[0]!;
    const rivals = nearestFree(fleet.vehicles.values(), body.vehicleType, pickup, now);
    const drives = await timeRivals(context.maps, rivals, pickup, organisation.citySpeedKmh);
    return commit(async (tx) => {
      const booking = await lockBooking(context, tx, call, await store(tx));
      const { record } = booking;
      const { offered, bigger } = rankVehicles(fleet.vehicles.values(), record, pickup, now);
      const candidates = [...offered, ...(body.upgrade ? bigger : [])].map((ranked) =>
        toCandidate(ranked, drives?.get(ranked.tracked.unit.vehicle.id) ?? null, {
          booking: record,
          organisation,
          now,
        }),
      );
      await assignFirstFree(booking, inOrderToSend(candidates, record.vehicleType));
      return record.id;
    });
  };
};
