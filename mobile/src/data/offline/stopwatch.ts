import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { MINUTE, SECOND, toMillis } from '@ambufleet/core/time';

/** The server's time, and the phone's uptime when that answer came. */
export interface TimeCheck {
  serverTime: number;
  uptime: number;
}

const MOST_DRIFT = 5 * SECOND;

/**
 * The least time that can have passed between two readings of uptime. Nobody can set that clock, but it stops
 * while the phone sleeps, and starts from zero after a reboot or, in a browser, a reload.
 */
export function elapsedAtLeast(earlier: number, later: number): number {
  return later >= earlier ? later - earlier : later;
}

/** The earliest that it can be on the server's clock. */
export function earliestTime(check: TimeCheck | undefined, uptime: number): number {
  return check ? check.serverTime + elapsedAtLeast(check.uptime, uptime) : 0;
}

/** The clocks part when the phone sleeps or its time is set, and only the server can say which. */
export function needsTimeCheck(check: TimeCheck | undefined, uptime: number, now: number): boolean {
  if (!check || uptime < check.uptime || uptime - check.uptime >= MINUTE) return true;
  return Math.abs(now - earliestTime(check, uptime)) > MOST_DRIFT;
}

interface Readings {
  uptime: number;
  /** Missing where this phone did not record the arrival. */
  uptimeAtArrival: number | undefined;
  check: TimeCheck | undefined;
}

/** How long the vehicle has surely waited at a stop since the booked time. */
export function waitedAtLeast(
  trip: Booking,
  seq: number,
  { uptime, uptimeAtArrival, check }: Readings,
): number {
  const stop = trip.stops.find((each) => each.seq === seq);
  const now = earliestTime(check, uptime);
  const arrivedBy = stop?.meter?.arrivedBy ?? stop?.arrivedAt;
  const byServer = arrivedBy ? now - toMillis(arrivedBy) : 0;
  const byPhone = uptimeAtArrival === undefined ? 0 : elapsedAtLeast(uptimeAtArrival, uptime);
  const sinceBookedTime = check ? now - toMillis(trip.scheduledAt) : Infinity;
  return Math.max(0, Math.min(Math.max(byServer, byPhone), sinceBookedTime));
}
