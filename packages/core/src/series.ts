import type { Booking, Stop } from './api/bookingRecord';
import { WHEN_READY } from './api/bookings';
import { isActive } from './bookingStatus';
import { DAY, fromIst, istDay, toIso, toMillis, type Moment } from './time';
import { isUrgent } from './urgency';

type Trip = Pick<Booking, 'id' | 'status' | 'scheduledAt' | 'returnOf' | 'paused'>;

/** Which trips of a series a change is for. */
export type Scope = 'this' | 'withReturn' | 'rest';

export interface Reach<T> {
  trips: T[];
  /** Within the scope, but under way, or the way home from a trip that has begun. */
  leftAlone: T[];
}

/** A return that waits for the patient's word is filed under its outward trip's time until then. */
export function returnTime(outward: string, returnAt: string): string {
  if (returnAt === WHEN_READY) return outward;
  const sameDay = fromIst(`${istDay(outward)}T${returnAt}`);
  return toIso(sameDay > toMillis(outward) ? sameDay : sameDay + DAY);
}

/** From the drop to where the patient boarded. */
export function wayBack<S extends Pick<Stop, 'kind'> & { boards?: boolean }>(stops: readonly S[]): S[] {
  const [home, drop] = [stops.find(({ boards }) => boards) ?? stops[0], stops.at(-1)];
  if (!home || drop?.kind !== 'drop') return [];
  return [
    { ...drop, kind: 'pickup', boards: true },
    { ...home, kind: 'drop', boards: false },
  ];
}

function outwardOf<T extends Trip>(series: readonly T[], trip: T): T {
  return series.find(({ id }) => id === trip.returnOf) ?? trip;
}

/** Whether a trip comes at or after another. A return goes with its outward trip, whatever its own time. */
function isFrom<T extends Trip>(series: readonly T[], first: T, trip: T): boolean {
  if (trip.id === first.returnOf) return false;
  return toMillis(outwardOf(series, trip).scheduledAt) >= toMillis(outwardOf(series, first).scheduledAt);
}

/** `first`, and the Pending trips that go with it. Nobody who was taken out loses their way home unasked. */
export function reachOf<T extends Trip>(series: readonly T[], first: T, scope: Scope): Reach<T> {
  const others = series.filter((trip) => {
    if (trip.id === first.id || scope === 'this') return false;
    return scope === 'rest' ? isFrom(series, first, trip) : trip.returnOf === first.id;
  });
  const open = others.filter(({ status }) => status === 'pending' || isActive(status));
  const isFree = (trip: T) => trip.status === 'pending' && !isWayHome(series, trip, first.id);
  return { trips: [first, ...open.filter(isFree)], leftAlone: open.filter((trip) => !isFree(trip)) };
}

/** Whether this returns from a trip that has begun, other than the one that is being dealt with. */
export function isWayHome<T extends Trip>(series: readonly T[], trip: T, exceptId: string): boolean {
  const { id, status } = outwardOf(series, trip);
  return id !== trip.id && id !== exceptId && status !== 'pending' && status !== 'cancelled';
}

/** The trips from `first` on that a stay in hospital covers. Without `backOn`, a day, it has no end yet. */
export function reachOfPause<T extends Trip & Pick<Booking, 'priority'>>(
  series: readonly T[],
  first: T,
  backOn?: string | null,
): Reach<T> {
  const isDuring = (trip: T) => !backOn || istDay(outwardOf(series, trip).scheduledAt) < backOn;
  const { trips, leftAlone } = reachOf(series, first, 'rest');
  return {
    trips: trips.filter(
      (trip) => trip.status === 'pending' && !trip.paused && !isUrgent(trip) && isDuring(trip),
    ),
    leftAlone: leftAlone.filter(isDuring),
  };
}

/** The paused trips that can still be made, from the day `backOn`. */
export function tripsToResume<T extends Trip>(series: readonly T[], backOn: string, now: Moment): T[] {
  const from = backOn > istDay(now) ? backOn : istDay(now);
  return series.filter((trip) => isPaused(trip) && istDay(outwardOf(series, trip).scheduledAt) >= from);
}

export function isPaused({ status, paused }: Pick<Trip, 'status' | 'paused'>): boolean {
  return paused && status === 'pending';
}

/** Whether someone may now say that the patient of this return is ready. */
export function canBeReady(
  trip: Pick<Booking, 'status' | 'paused' | 'whenReady' | 'scheduledAt'>,
  now: Moment,
): boolean {
  return (
    trip.status === 'pending' && trip.whenReady && !trip.paused && istDay(trip.scheduledAt) <= istDay(now)
  );
}
