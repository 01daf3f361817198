import { toMovement, type FleetVehicle, type vehiclesApi } from '@ambufleet/core/api/vehicles';
import { toIso } from '@ambufleet/core/time';
import type { z } from 'zod';
import type { Db } from '../../../db/types';
import { feedSilentSince, isStale } from '../rules/silence';
import { assumedPlace } from './assumed';
import { CHANGES_REACH, readChanges, type Cursor } from './changes';
import type { Fleet } from './fleet';
import { timesBack } from './returning';
import type { Tracked } from './types';

export function toFleetVehicle(tracked: Tracked, now: number): FleetVehicle {
  const { unit, tracker } = tracked;
  const { fix } = tracker;
  return {
    ...unit.vehicle,
    lastLat: fix?.lat ?? null,
    lastLon: fix?.lon ?? null,
    lastSpeedKmh: fix?.speedKmh ?? null,
    heading: fix?.heading ?? null,
    ignition: tracker.ignition,
    acOn: unit.acSource === 'none' ? null : tracker.acOn,
    lastFixAt: fix && toIso(fix.at),
    source: fix && (tracker.memory.byPhone ? 'phone' : 'tracker'),
    assumed: assumedPlace(tracked, now),
    stale: isStale(tracker, now),
    alerts: [...new Set(unit.openAlerts.map(({ kind }) => kind))],
    onBoard: Boolean(unit.trip?.boardedAt),
  };
}

/** Whether time alone has changed what the list says of it. */
function hasAged(tracked: Tracked, from: number, to: number): boolean {
  const { tracker } = tracked;
  return (
    isStale(tracker, from) !== isStale(tracker, to) ||
    assumedPlace(tracked, from)?.basis !== assumedPlace(tracked, to)?.basis
  );
}

interface ListCursor extends Cursor {
  feedVersion: number;
}

function writeCursor({ feedVersion, cursor: { at, nextXid, runningXids } }: Fleet): string {
  return [feedVersion, at, nextXid, ...runningXids].map((part) => part.toString(36)).join('-');
}

/** Null for a cursor that is not ours, or too old to say what has changed since. */
function readCursor(text: string, fleet: Fleet): ListCursor | null {
  if (!/^[\da-z]{1,10}(-[\da-z]{1,10}){2,}$/.test(text)) return null;
  const [feedVersion = 0, at = 0, nextXid = 0, ...runningXids] = text
    .split('-')
    .map((part) => parseInt(part, 36));
  const isAhead = feedVersion > fleet.feedVersion || nextXid > fleet.cursor.nextXid;
  if (isAhead || Math.abs(fleet.cursor.at - at) >= CHANGES_REACH) return null;
  return { feedVersion, at, nextXid, runningXids };
}

/** The fleet, or what has changed in it since a cursor that any server gave out. */
export async function listFleet(
  db: Db,
  fleet: Fleet,
  { since, brief }: { since?: string; brief?: boolean },
): Promise<z.output<typeof vehiclesApi.list.response>> {
  const seen = since ? readCursor(since, fleet) : null;
  // Taken first: whatever the mirror learns during the next query is then sent again, rather than never.
  const cursor = writeCursor(fleet);
  const changedIds = new Set(seen && (await readChanges(db, fleet.orgId, seen, fleet.cursor.at)).vehicleIds);
  const now = fleet.cursor.at;
  const items: FleetVehicle[] = [];
  const moved: FleetVehicle[] = [];
  for (const [id, tracked] of fleet.vehicles) {
    const { tracker } = tracked;
    if (!seen || changedIds.has(id)) items.push(toFleetVehicle(tracked, now));
    else if (tracker.version > seen.feedVersion || hasAged(tracked, seen.at, now))
      (brief ? moved : items).push(toFleetVehicle(tracked, now));
  }
  return {
    items,
    nextCursor: null,
    cursor,
    full: !seen,
    removedIds: [...changedIds].filter((id) => !fleet.vehicles.has(id)),
    moved: moved.map(toMovement),
    backAt: await timesBack(db, fleet),
    now: toIso(now),
    feedSilentSince: feedSilentSince(fleet.vehicles.values(), now),
  };
}
