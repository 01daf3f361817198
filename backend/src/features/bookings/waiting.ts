import type { Stop } from '@ambufleet/core/api/bookingRecord';
import { computeFare } from '@ambufleet/core/fare';
import { distanceKm } from '@ambufleet/core/geo';
import { MINUTE, toMillis } from '@ambufleet/core/time';
import { isFarFrom, measureWait, timeToDrive } from '@ambufleet/core/waiting';
import type { BookingRecord, Sighting } from '../../http/host';
import { conflict, found, invalid } from '../../http/refusals';
import type { LockedBooking } from './lockedBooking';
import { adjustFare } from './settlement';

const FIX_IS_FRESH_FOR = 5 * MINUTE;
/** The gap between two fixes alone can move a wait by this many minutes. */
const SLACK_MINUTES = 1;

export function withStop(stops: readonly Stop[], changed: Stop): Stop[] {
  return stops.map((stop) => (stop.seq === changed.seq ? changed : stop));
}

/**
 * How much of a wait the vehicle was far from the stop. A far fix counts until the next one; where that is near,
 * or never comes, for no longer than it stays fresh or the drive would take.
 */
function timeAway(stop: Stop, from: number, to: number, fixes: readonly Sighting[]): number {
  return fixes.reduce((away, fix, index) => {
    const next = fixes[index + 1];
    if (!isFarFrom(stop, fix) || fix.at < from - FIX_IS_FRESH_FOR) return away;
    const drive = timeToDrive(distanceKm(fix, stop));
    const known = next && isFarFrom(stop, next) ? Infinity : fix.at + Math.max(FIX_IS_FRESH_FOR, drive);
    return away + Math.max(0, Math.min(known, next?.at ?? to, to) - Math.max(fix.at, from));
  }, 0);
}

/** The same by the phone's own word at Arrived: for as long as the drive would take, or until a fix at the stop. */
function timeDrivingIn(stop: Stop, from: number, to: number, fixes: readonly Sighting[]): number {
  const arrived = toMillis(stop.arrivedAt ?? from);
  const seenThere = fixes.find((fix) => fix.at >= arrived - MINUTE && !isFarFrom(stop, fix))?.at ?? to;
  return Math.min(arrived + timeToDrive(stop.meter?.farKm ?? 0), seenThere, to) - from;
}

/** The stops, each finished wait checked against where the vehicle was. */
export async function withTimeAway({ context, tx, record }: LockedBooking, stops: Stop[]): Promise<Stop[]> {
  const waits = stops.flatMap((stop) => {
    if (stop.kind !== 'pickup' || !stop.arrivedAt || !stop.leftAt) return [];
    const from = Math.max(toMillis(stop.arrivedAt), toMillis(record.scheduledAt));
    const to = toMillis(stop.leftAt);
    return to - from >= MINUTE ? [{ stop, from, to }] : [];
  });
  if (!waits[0]) return stops;
  const fixes = await context.readSightings(tx, record, waits[0].from - FIX_IS_FRESH_FOR);
  return waits.reduce((checked, { stop, from, to }) => {
    const awayMs = Math.round(
      Math.max(timeAway(stop, from, to, fixes), timeDrivingIn(stop, from, to, fixes)),
    );
    return withStop(checked, { ...stop, meter: { ...stop.meter, awayMs } });
  }, stops);
}

/** How far the fare moves when this many more minutes are billed. */
function priceOfMinutes(trip: BookingRecord, more: number): number {
  const fareWith = (waitingMinutes: number) => computeFare(trip, { ...trip, waitingMinutes })?.fare ?? 0;
  return fareWith(trip.waitingMinutes + more) - fareWith(trip.waitingMinutes);
}

/** For fixes that came after Dropped. The fare may have been paid, so it stands, and the desk is asked to confirm it. */
export async function recheckWaiting(booking: LockedBooking): Promise<void> {
  const { record } = booking;
  for (const [index, stop] of (await withTimeAway(booking, record.stops)).entries()) {
    const { recorded: before, billed } = measureWait(record.stops[index] ?? stop, record.scheduledAt);
    const { recorded } = measureWait(stop, record.scheduledAt);
    const more = recorded - billed;
    const isTrifle =
      Math.abs(more) <= SLACK_MINUTES || (record.fareFinal !== null && priceOfMinutes(record, more) === 0);
    if (stop.meter?.confirmed || recorded === before || (before === billed && isTrifle)) continue;
    const meter = { ...stop.meter, billedMinutes: billed };
    await booking.change(
      { stops: withStop(booking.record.stops, { ...stop, meter }) },
      {
        action: 'positions_sent_late',
        from: `${before} min`,
        to: `${recorded} min of waiting at stop ${stop.seq}`,
      },
    );
  }
}

/** The desk says how much of a wait to bill. After Dropped that adjusts the fare, and any earlier adjustment stands. */
export async function confirmWaiting(
  booking: LockedBooking,
  seq: number,
  { minutes, reason }: { minutes: number; reason?: string | null },
): Promise<void> {
  booking.expectStatus(['pending', 'dispatched', 'picked_up', 'dropped', 'completed'], 'billed for waiting');
  const { record } = booking;
  const stop = found(record.stops.slice(seq - 1), 'stop');
  const { recorded, billed } = measureWait(stop, record.scheduledAt);
  if (!stop.leftAt) throw conflict('still_waiting', 'The vehicle has not left this stop.');
  if (stop.meter?.confirmed) {
    const message = `${billed} minutes of waiting have already been confirmed here. Adjust the fare instead.`;
    throw conflict('already_confirmed', message);
  }
  const most = Math.max(recorded, billed);
  if (minutes > most) throw invalid('minutes', `is more than the ${most} recorded`);

  const meter = { ...stop.meter, billedMinutes: minutes, confirmed: true };
  const waitingMinutes = record.droppedAt ? record.waitingMinutes - billed + minutes : record.waitingMinutes;
  await booking.change(
    { stops: withStop(record.stops, { ...stop, meter }), waitingMinutes },
    { action: 'waiting_confirmed', to: `${minutes} of ${recorded} min at stop ${seq}`, note: reason },
  );
  const difference = priceOfMinutes(record, waitingMinutes - record.waitingMinutes);
  if (record.fareFinal !== null && difference !== 0)
    await adjustFare(booking, Math.max(0, record.fareFinal + difference), 'Waiting confirmed');
}
