import type { Point } from '@ambufleet/core/geo';
import { decodePolyline, encodePolyline } from '@ambufleet/core/polyline';
import { MINUTE, toMillis } from '@ambufleet/core/time';
import { eq, isNotNull } from 'drizzle-orm';
import { tripLines } from '../../../db/schema/tracking';
import type { Context } from '../../../http/host';
import { RoutingUnavailable } from '../../../maps/types';
import { fleetOf } from '../fleet/fleet';
import { sweep } from '../rules/sweep';

const LINES_AT_ONCE = 20;
const GIVE_UP_AFTER = MINUTE;
/** Only the line is wanted, which no speed changes. */
const ANY_SPEED_KMH = 20;

/** Null where there is no road; undefined if routing should be tried again. */
export async function findRoad(
  { maps, clock }: Context,
  waypoints: Point[],
  since: string,
): Promise<string | null | undefined> {
  try {
    const { source, routePolyline } = await maps.route(waypoints, ANY_SPEED_KMH);
    // The vehicle may stand some way from the nearest road.
    return source === 'road'
      ? encodePolyline([...waypoints.slice(0, 1), ...decodePolyline(routePolyline)])
      : null;
  } catch (error) {
    if (!(error instanceof RoutingUnavailable)) throw error;
    return clock.now() - toMillis(since) > GIVE_UP_AFTER ? null : undefined;
  }
}

/** Finds the road of every planned approach, then lets the geofence judge the fixes that waited for it. */
export async function routeApproaches(context: Context): Promise<void> {
  const { db } = context;
  for (let more = true; more;) {
    const lines = await db
      .select()
      .from(tripLines)
      .where(isNotNull(tripLines.waypoints))
      .orderBy(tripLines.createdAt)
      .limit(LINES_AT_ONCE);
    more = lines.length === LINES_AT_ONCE;
    for (const { id, waypoints, createdAt } of lines) {
      const polyline = await findRoad(context, waypoints ?? [], createdAt);
      if (polyline === undefined) more = false;
      else await db.update(tripLines).set({ polyline, waypoints: null }).where(eq(tripLines.id, id));
    }
    for (const orgId of new Set(lines.map((line) => line.orgId))) await sweep(fleetOf(context, orgId));
  }
}
