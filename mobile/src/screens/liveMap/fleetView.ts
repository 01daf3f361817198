import { VEHICLE_TYPES, type FleetVehicle, type VehicleType } from '@ambufleet/core/api/vehicles';
import { bookingNumber, readSerial } from '@ambufleet/core/bookingNumber';
import { plateKey } from '@ambufleet/core/plate';
import { headingWhileMoving } from '../../components/tracking/heading';
import type { MapVehicle, VehicleLook } from '../../map/types';

const STATUS_TESTS = {
  /** Waiting bookings are shown with the vehicles that could take them. */
  waiting: (vehicle) => vehicle.free,
  free: (vehicle) => vehicle.free,
  on_trip: ({ state }) => state === 'on_trip',
  alerts: ({ alerts }) => alerts.length > 0,
  stale: ({ stale }) => stale,
  offline: ({ state }) => state === 'offline',
  maintenance: ({ state }) => state === 'maintenance',
} satisfies Record<string, (vehicle: FleetVehicle) => boolean>;

export type FleetFilter = keyof typeof STATUS_TESTS | `free-${VehicleType}`;

const TESTS = new Map<string, (vehicle: FleetVehicle) => boolean>([
  ...Object.entries(STATUS_TESTS),
  ...VEHICLE_TYPES.map(
    (type) => [`free-${type}`, (vehicle: FleetVehicle) => vehicle.free && vehicle.type === type] as const,
  ),
]);

/** A filter from a link, which may name none that exists. */
export function readFilter(text: string | undefined): FleetFilter | undefined {
  return text !== undefined && TESTS.has(text) ? (text as FleetFilter) : undefined;
}

export type FleetCounts = Record<FleetFilter, number>;

export function countFleet(vehicles: readonly FleetVehicle[]): FleetCounts {
  return Object.fromEntries(
    [...TESTS].map(([filter, test]) => [filter, vehicles.filter(test).length]),
  ) as FleetCounts;
}

/** Matches plates, names and booking numbers whatever their spaces, hyphens and case. */
export function searchFor(typed: string): (...fields: (string | null)[]) => boolean {
  const letters = [...plateKey(typed)];
  const pattern = new RegExp(letters.join('[^\\p{L}\\p{N}]*'), 'iu');
  // People leave the zeros out of a booking's number: B-123 for B-000123.
  const serial = letters[0] === 'B' ? readSerial(letters.join('')) : null;
  const number = serial !== null && bookingNumber(serial);
  return (...fields) => fields.some((field) => field !== null && (field === number || pattern.test(field)));
}

export function narrowFleet(
  vehicles: readonly FleetVehicle[],
  filter: FleetFilter | undefined,
  typed: string,
  /** The bookings and drivers whose phone matches. */
  byPhone: readonly { id: string }[] = [],
): readonly FleetVehicle[] {
  const test = filter && TESTS.get(filter);
  const passing = test ? vehicles.filter(test) : vehicles;
  if (typed.trim() === '') return passing;
  const matches = searchFor(typed);
  return passing.filter(
    ({ regNumber, driverId, driverName, bookingId, bookingNumber }) =>
      matches(regNumber, driverName, bookingNumber) ||
      byPhone.some(({ id }) => id === bookingId || id === driverId),
  );
}

export function lookOf({ state, free }: Pick<FleetVehicle, 'state' | 'free'>): VehicleLook {
  if (state === 'available') return free ? 'free' : 'busy';
  return state === 'on_trip' ? 'busy' : state;
}

const LOOK_URGENCY: Record<VehicleLook, number> = { busy: 5, free: 6, offline: 7, maintenance: 8 };

export function needsAttention({ alerts, stale, state, source }: FleetVehicle): boolean {
  const isExpected = state === 'maintenance' || (state === 'offline' && source === 'phone');
  return alerts.length > 0 || (stale && !isExpected);
}

function urgency(vehicle: FleetVehicle): number {
  if (vehicle.alerts.includes('sos')) return 0;
  if (vehicle.alerts.length > 0) return vehicle.onBoard ? 1 : vehicle.state === 'on_trip' ? 2 : 3;
  return needsAttention(vehicle) ? 4 : LOOK_URGENCY[lookOf(vehicle)];
}

/** An SOS, trouble with a patient on board or on a trip, other trouble, then the rest. Each group keeps the fleet's order, so rows do not jump about. */
export function exceptionsFirst(vehicles: readonly FleetVehicle[]): FleetVehicle[] {
  const groups: FleetVehicle[][] = [];
  for (const vehicle of vehicles) (groups[urgency(vehicle)] ??= []).push(vehicle);
  return groups.flat();
}

/** Those that have a position. An assumed one is drawn like a stale one. */
export function toMapVehicles(vehicles: readonly FleetVehicle[]): MapVehicle[] {
  const placed: MapVehicle[] = [];
  for (const vehicle of vehicles) {
    const { id, regNumber, type, assumed } = vehicle;
    const { lat, lon } = assumed ?? { lat: vehicle.lastLat, lon: vehicle.lastLon };
    const stale = vehicle.stale || Boolean(assumed);
    if (lat === null || lon === null) continue;
    const heading = stale ? null : headingWhileMoving(vehicle.heading, vehicle.lastSpeedKmh);
    placed.push({
      id,
      lat,
      lon,
      regNumber,
      type,
      stale,
      heading,
      look: lookOf(vehicle),
      alert: vehicle.alerts.length > 0,
    });
  }
  return placed;
}
