import type { Booking } from './api/bookingRecord';
import type { Organisation } from './api/organisation';
import { dropOf, pickupsOf } from './stops';

export type StopTimes = Pick<Organisation, 'pickupMinutes' | 'dropMinutes'>;

/** Allowed for the drive of an emergency whose hospital is not yet known. */
const OPEN_DROP_MINUTES = 20;

/** From reaching the first pickup to being free at the drop. */
export function runMinutes({ stops, legs }: Pick<Booking, 'stops' | 'legs'>, times: StopTimes): number {
  const driving = legs.reduce((sum, { minutes }) => sum + minutes, dropOf(stops) ? 0 : OPEN_DROP_MINUTES);
  return driving + pickupsOf(stops).length * times.pickupMinutes + times.dropMinutes;
}
