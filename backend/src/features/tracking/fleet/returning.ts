import type { Organisation } from '@ambufleet/core/api/organisation';
import { distanceKm } from '@ambufleet/core/geo';
import { DAY, MINUTE, toIso } from '@ambufleet/core/time';
import type { Db } from '../../../db/types';
import { DETOUR_FACTOR, drivingMinutes } from '../../../maps/routing/estimate';
import { readOrganisation } from '../../organisation/organisation';
import { assumedPlace } from './assumed';
import type { Fleet } from './fleet';
import type { Tracked, Unit } from './types';

/** In a straight line, both from the trip's pickup and from home. */
const OUTSTATION_KM = 40;
const BACK_WITHIN_KM = 15;
/** A vehicle that is still away after this long has been posted there. */
const RETURNS_WITHIN = 2 * DAY;

function lastLongTrip({ trip, vehicle, lastDrop }: Unit, now: number): Unit['lastDrop'] {
  if (trip || vehicle.maintenance || !lastDrop || now - lastDrop.at > RETURNS_WITHIN) return null;
  return distanceKm(lastDrop.pickup, lastDrop) > OUTSTATION_KM ? lastDrop : null;
}

/**
 * When a vehicle should be home after an outstation drop; null if it is not on such a return. It is estimated, since
 * the fleet's poll must not wait for routing.
 */
export function timeBack(
  tracked: Tracked,
  { centre, citySpeedKmh }: Pick<Organisation, 'centre' | 'citySpeedKmh'>,
  now: number,
): string | null {
  const drop = lastLongTrip(tracked.unit, now);
  if (!drop || assumedPlace(tracked, now)?.basis === 'home_stand') return null;
  const home = tracked.unit.vehicle.homeStand ?? centre ?? drop.pickup;
  const { fix } = tracked.tracker;
  const seen = fix && fix.at > drop.at ? fix : drop;
  const km = distanceKm(seen, home);
  if (distanceKm(drop, home) <= OUTSTATION_KM || km <= BACK_WITHIN_KM) return null;
  const at = seen.at + Math.round(drivingMinutes(km * DETOUR_FACTOR, citySpeedKmh)) * MINUTE;
  return at > now ? toIso(at) : null;
}

/** `timeBack` of each vehicle that has one, by its id. */
export async function timesBack(db: Db, { orgId, vehicles, cursor }: Fleet): Promise<Record<string, string>> {
  const away = [...vehicles.values()].filter(({ unit }) => lastLongTrip(unit, cursor.at));
  if (away.length === 0) return {};
  const organisation = await readOrganisation(db, orgId);
  return Object.fromEntries(
    away.flatMap((tracked) => {
      const at = timeBack(tracked, organisation, cursor.at);
      return at ? [[tracked.unit.vehicle.id, at]] : [];
    }),
  );
}
