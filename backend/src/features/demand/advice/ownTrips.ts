import { FEWEST_OWN_TRIPS, USUAL_TRIP_MINUTES } from '@ambufleet/core/api/parking';
import { dropOf } from '@ambufleet/core/stops';
import { HOUR, MINUTE, toIso, toMillis } from '@ambufleet/core/time';
import { and, desc, eq, lt, not } from 'drizzle-orm';
import { bookings } from '../../../db/schema/bookings';
import type { Db } from '../../../db/types';
import { cellAt, centreOf } from '../cells';
import { sum } from '../model/shrink';
import type { Trips } from '../replay/drawCalls';

const LATEST_TRIPS = 400;
/** Outside these, the milestones were recorded afterwards in one go, or Dropped was forgotten. */
const BELIEVABLE = { least: 5 * MINUTE, most: 12 * HOUR };

export function tripsOfLength(minutes: number): Trips {
  return { minutes, own: [], isStated: true };
}

/** The latest immediate trips that ended before that time, or the usual length while there are too few. */
export async function readOwnTrips(db: Db, orgId: string, before: number): Promise<Trips> {
  const { stops, scheduledAt, dispatchedAt, firstArrivedAt, droppedAt } = bookings;
  const rows = await db
    .select({ stops, dispatchedAt, firstArrivedAt, droppedAt })
    .from(bookings)
    .where(
      and(
        eq(bookings.orgId, orgId),
        not(bookings.planned),
        lt(scheduledAt, toIso(before)),
        lt(droppedAt, toIso(before)),
      ),
    )
    .orderBy(desc(scheduledAt), desc(bookings.serial))
    .limit(LATEST_TRIPS);
  const own = rows.flatMap((trip) => {
    const [pickup, drop] = [trip.stops[0], dropOf(trip.stops)];
    if (!pickup || !drop || !trip.dispatchedAt || !trip.firstArrivedAt || !trip.droppedAt) return [];
    const held = toMillis(trip.droppedAt) - toMillis(trip.dispatchedAt);
    if (held < BELIEVABLE.least || held > BELIEVABLE.most) return [];
    return {
      pickup: centreOf(cellAt(pickup)),
      drop: centreOf(cellAt(drop)),
      minutesHeld: held / MINUTE,
      minutesToFree: (toMillis(trip.droppedAt) - toMillis(trip.firstArrivedAt)) / MINUTE,
    };
  });
  if (own.length < FEWEST_OWN_TRIPS) return { minutes: USUAL_TRIP_MINUTES, own: [] };
  return { minutes: sum(own.map(({ minutesHeld }) => minutesHeld)) / own.length, own };
}
