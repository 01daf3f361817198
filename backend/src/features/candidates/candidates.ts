import type { Candidate, CandidateWarning, PassedOver, Spare } from '@ambufleet/core/api/candidates';
import { lacking } from '@ambufleet/core/api/needs';
import type { Organisation } from '@ambufleet/core/api/organisation';
import { VEHICLE_TYPE_NAMES, type VehicleType } from '@ambufleet/core/api/vehicles';
import { isActive } from '@ambufleet/core/bookingStatus';
import { distanceKm, type Point } from '@ambufleet/core/geo';
import { MINUTE, toIso, toMillis } from '@ambufleet/core/time';
import { isBigger, isLesser, mayStandIn } from '@ambufleet/core/upgrades';
import type { BookingRecord } from '../../http/host';
import { DETOUR_FACTOR, drivingMinutes } from '../../maps/routing/estimate';
import { standingOf, type Standing } from '../tracking/fleet/assumed';
import { timeBack } from '../tracking/fleet/returning';
import type { Unit, Tracked } from '../tracking/fleet/types';
import { isStale } from '../tracking/rules/silence';
import { phoneApartKm, phoneOf } from '../tracking/rules/source';
import { tripMinutes } from '../tracking/trips/tripLength';

const MOST_PASSED_OVER = 5;
const MOST_OF_OTHER_TYPES = 2;
const MOST_SPARES = 3;
const PHONE_SILENT_AFTER = 2 * MINUTE;

export interface Ranked {
  tracked: Tracked;
  standing: Standing | null;
  km: number | null;
}

type Obstacle = Pick<PassedOver, 'reason' | 'explanation'>;

/** Why a vehicle cannot take the booking. */
function obstacleOf({ vehicle, driverBusyWith }: Unit, booking: BookingRecord): Obstacle | null {
  if (vehicle.type !== booking.vehicleType && !mayStandIn(vehicle.type, booking)) {
    const [has, needs] = [vehicle.type, booking.vehicleType].map((type) => VEHICLE_TYPE_NAMES[type]);
    return { reason: 'other_type', explanation: `${has}, not ${needs}` };
  }
  if (vehicle.state === 'on_trip')
    return { reason: 'on_trip', explanation: `On trip ${vehicle.bookingNumber}` };
  if (vehicle.state === 'maintenance') return { reason: 'maintenance', explanation: 'In maintenance' };
  if (vehicle.state === 'offline') return { reason: 'no_driver', explanation: 'No driver on duty' };
  if (driverBusyWith && driverBusyWith !== booking.number) {
    return { reason: 'driver_busy', explanation: `Its driver is finishing ${driverBusyWith}` };
  }
  return null;
}

export function nearestFirst(a: Ranked, b: Ranked): number {
  if (a.km !== b.km) return (a.km ?? Infinity) - (b.km ?? Infinity);
  return a.tracked.unit.vehicle.regNumber < b.tracked.unit.vehicle.regNumber ? -1 : 1;
}

export function measure(tracked: Tracked, target: Point | null, now: number): Ranked {
  const standing = standingOf(tracked, now);
  return { tracked, standing, km: target && standing && distanceKm(standing.at, target) };
}

/** Free vehicles of a type or a bigger one, for a booking that is still to be stored. */
export function nearestFree(
  vehicles: Iterable<Tracked>,
  booked: VehicleType,
  target: Point,
  now: number,
): Ranked[] {
  return [...vehicles]
    .filter(
      ({ unit: { vehicle } }) => vehicle.free && (vehicle.type === booked || isBigger(vehicle.type, booked)),
    )
    .map((tracked) => measure(tracked, target, now))
    .sort(nearestFirst);
}

export function describe({ tracked, standing, km }: Ranked) {
  const { id: vehicleId, regNumber, type } = tracked.unit.vehicle;
  const distanceKm = km === null ? null : Math.round(km * 100) / 100;
  return { vehicleId, regNumber, type, distanceKm, assumed: standing?.assumed ?? null };
}

/** The vehicles that can take the booking, nearest first, and the nearer ones that cannot. With the patient aboard, a bigger one is offered like any other. */
export function rankVehicles(
  vehicles: Iterable<Tracked>,
  booking: BookingRecord,
  target: Point | null,
  now: number,
): { offered: Ranked[]; bigger: Ranked[]; lesser: Ranked[]; spares: Spare[]; notOffered: PassedOver[] } {
  const isStepDown = ({ tracked }: Pick<Ranked, 'tracked'>) =>
    isLesser(tracked.unit.vehicle.type, booking.vehicleType);
  const offered: Ranked[] = [];
  const bigger: Ranked[] = [];
  const lesser: Ranked[] = [];
  const blocked: (Ranked & { obstacle: Obstacle })[] = [];
  for (const tracked of vehicles) {
    if (tracked.unit.vehicle.bookingId === booking.id) continue;
    const { standing, km } = measure(tracked, target, now);
    const obstacle = obstacleOf(tracked.unit, booking);
    if (obstacle) blocked.push({ tracked, standing, km, obstacle });
    else if (isStepDown({ tracked })) lesser.push({ tracked, standing, km });
    else if (booking.status === 'picked_up' || tracked.unit.vehicle.type === booking.vehicleType)
      offered.push({ tracked, standing, km });
    else bigger.push({ tracked, standing, km });
  }
  offered.sort(nearestFirst);
  bigger.sort(nearestFirst);
  lesser.sort(nearestFirst);
  const spares = blocked
    .filter(({ obstacle }) => isActive(booking.status) && obstacle.reason === 'no_driver')
    .sort((a, b) => Number(isStepDown(a)) - Number(isStepDown(b)) || nearestFirst(a, b))
    .slice(0, MOST_SPARES);
  // With nothing to offer, a vehicle of the right type is worth explaining wherever it is.
  const isWorthExplaining = ({ km, obstacle }: (typeof blocked)[number]) =>
    km === null
      ? offered.length === 0 && obstacle.reason !== 'other_type'
      : km < (offered[0]?.km ?? Infinity);
  const nearer = blocked
    .filter((ranked) => !spares.includes(ranked) && isWorthExplaining(ranked))
    .sort(nearestFirst)
    .slice(0, MOST_PASSED_OVER);
  return {
    offered,
    bigger,
    lesser,
    spares: spares.map(describe),
    notOffered: nearer.map((ranked) => ({ ...describe(ranked), ...ranked.obstacle })),
  };
}

/** The nearest few, and the nearest that carries all that is needed. */
export function nearestFew(vehicles: Ranked[], { needs }: BookingRecord): Ranked[] {
  const equipped = vehicles.find(({ tracked }) => lacking(needs, tracked.unit.vehicle.carries).length === 0);
  return vehicles.filter((ranked, index) => index < MOST_OF_OTHER_TYPES || ranked === equipped);
}

export interface Outlook {
  booking: BookingRecord;
  organisation: Organisation;
  now: number;
}

export function toCandidate(
  ranked: Ranked,
  road: { km: number; minutes: number } | null,
  { booking, organisation, now }: Outlook,
): Candidate {
  const { unit, tracker } = ranked.tracked;
  const shiftEnd = unit.shiftEnd!;
  const approach =
    road?.minutes ?? drivingMinutes((ranked.km ?? 0) * DETOUR_FACTOR, organisation.citySpeedKmh);
  const start = Math.max(now + approach * MINUTE, toMillis(booking.scheduledAt));
  const phone = phoneOf(ranked.tracked);
  const warnings: CandidateWarning[] = [];
  if (!tracker.fix) warnings.push('no_fix');
  if (isStale(tracker, now)) warnings.push('stale_fix');
  if (phone && now - phone.heardAt > PHONE_SILENT_AFTER) warnings.push('silent_phone');
  if (toMillis(shiftEnd) < start + tripMinutes(booking, organisation) * MINUTE) warnings.push('shift_ending');
  return {
    ...describe(ranked),
    driverId: unit.vehicle.driverId!,
    driverName: unit.vehicle.driverName!,
    roadKm: road?.km ?? null,
    etaMinutes: road?.minutes ?? null,
    lastFixAt: tracker.fix && toIso(tracker.fix.at),
    phoneHeardAt: phone && toIso(phone.heardAt),
    phoneApartKm: phoneApartKm(ranked.tracked, now),
    shiftEnd,
    backAt: timeBack(ranked.tracked, organisation, now),
    lacks: lacking(booking.needs, unit.vehicle.carries),
    warnings,
  };
}
