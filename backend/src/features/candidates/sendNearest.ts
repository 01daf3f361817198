import type { Candidate } from '@ambufleet/core/api/candidates';
import type { VehicleType } from '@ambufleet/core/api/vehicles';
import { forbidden, Refusal } from '../../http/refusals';
import { assign } from '../bookings/assignment';
import type { Dispatching } from '../bookings/create';
import { lockBooking, type LockedBooking } from '../bookings/lockedBooking';
import { readOrganisation } from '../organisation/organisation';
import { currentFleet } from '../tracking/fleet/fleet';
import { rankVehicles, toCandidate } from './candidates';

/** A bigger vehicle is kept for the calls that need it, and a silent phone may not ring: each must be this much nearer. */
const HANDICAP_KM = 5;
/** Equipment is worth some minutes, but not any wait. Each further thing lacking counts 1 km more. */
const LACKING_KM = 10;
/** Further than any vehicle whose place is known. */
const UNKNOWN_KM = 100_000;

/** Nearest first, once each drawback is counted as distance. */
function inOrderToSend(candidates: readonly Candidate[], booked: VehicleType): Candidate[] {
  const reach = ({ type, distanceKm, lacks, warnings }: Candidate) =>
    (distanceKm ?? UNKNOWN_KM) +
    (lacks.length > 0 ? LACKING_KM + lacks.length - 1 : 0) +
    HANDICAP_KM * (Number(type !== booked) + Number(warnings.includes('silent_phone')));
  return candidates.toSorted((a, b) => reach(a) - reach(b));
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
  if (actor.role === 'hospital') throw forbidden('Only a dispatcher may set sendNearest.');
  return async (store) => {
    const { citySpeedKmh } = await readOrganisation(context.db, actor.orgId);
    const fleet = await currentFleet(context, actor.orgId);
    const now = fleet.cursor.at;
    return commit(async (tx) => {
      const booking = await lockBooking(context, tx, call, await store(tx));
      const { record } = booking;
      const { offered, bigger } = rankVehicles(fleet.vehicles.values(), record, record.stops[0]!, now);
      const candidates = [...offered, ...(body.upgrade ? bigger : [])].map((ranked) =>
        toCandidate(ranked, null, { booking: record, citySpeedKmh, now }),
      );
      await assignFirstFree(booking, inOrderToSend(candidates, record.vehicleType));
      return record.id;
    });
  };
};
