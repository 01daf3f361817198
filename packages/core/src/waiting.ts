import type { Booking, Stop } from './api/bookingRecord';
import { distanceKm, type Point } from './geo';
import { HOUR, MINUTE, toMillis } from './time';

/** The most that one stop bills before the desk confirms it. */
export const UNCONFIRMED_MINUTES = 60;
/** A longer wait is more likely an outage or a forgotten step, so none of it is billed unconfirmed. */
const BELIEVED_FOR = 3 * HOUR;
const CITY_KMH = 20;
const FAR_KM = 0.5;
/** An approximate pin may be the middle of a whole PIN code. */
const FAR_FROM_APPROXIMATE_KM = 3;

type MeteredStop = Pick<Stop, 'kind' | 'arrivedAt' | 'leftAt' | 'meter'>;
type Trip = Pick<Booking, 'status' | 'stops' | 'scheduledAt'>;

/** In whole minutes, from the booked time at the earliest, and without the time spent elsewhere. */
export interface Wait {
  /** From Arrived to Left. */
  recorded: number;
  /** The part of that which no setting of a phone's clock could have added. */
  vouched: number;
  billed: number;
}

export function isFarFrom(stop: Stop, position: Point): boolean {
  return distanceKm(position, stop) > (stop.approximate ? FAR_FROM_APPROXIMATE_KM : FAR_KM);
}

export function timeToDrive(km: number): number {
  return (km / CITY_KMH) * HOUR;
}

export function measureWait({ kind, arrivedAt, leftAt, meter = {} }: MeteredStop, scheduledAt: string): Wait {
  if (kind !== 'pickup' || !arrivedAt || !leftAt) return { recorded: 0, vouched: 0, billed: 0 };
  const span = toMillis(leftAt) - Math.max(toMillis(arrivedAt), toMillis(scheduledAt));
  const timed = Math.min(span, meter.waitedMs ?? toMillis(leftAt) - toMillis(meter.arrivedBy ?? arrivedAt));
  const early = toMillis(leftAt) - toMillis(arrivedAt) - span;
  const awayMs = meter.awayMs ?? Math.max(0, timeToDrive(meter.farKm ?? 0) - early);
  const minutesOf = (ms: number) => Math.max(0, Math.floor((ms - awayMs) / MINUTE));
  const vouched = minutesOf(timed);
  return {
    // The network's delay alone makes the two differ by a moment.
    recorded: span - timed < MINUTE ? vouched : minutesOf(span),
    vouched,
    billed: meter.billedMinutes ?? (timed > BELIEVED_FOR ? 0 : Math.min(vouched, UNCONFIRMED_MINUTES)),
  };
}

export function countWaitingMinutes(stops: readonly MeteredStop[], scheduledAt: string): number {
  return stops.reduce((minutes, stop) => minutes + measureWait(stop, scheduledAt).billed, 0);
}

/** The stops whose bill is not what their times say, until the desk has had its word. */
export function waitsToConfirm({ status, stops, scheduledAt }: Trip): (Wait & { stop: Stop })[] {
  if (status === 'cancelled') return [];
  return stops
    .filter(({ meter }) => meter && !meter.confirmed)
    .map((stop) => ({ ...measureWait(stop, scheduledAt), stop }))
    .filter(({ recorded, billed }) => recorded !== billed);
}

/** The driver has left with the patient, and nobody has entered the code. */
export function hasLeftWithoutCode({ status, stops }: Pick<Trip, 'status' | 'stops'>): boolean {
  return status === 'dispatched' && stops.some(({ boards, leftAt }) => boards && leftAt !== null);
}
