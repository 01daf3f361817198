import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { toMovement, type FleetVehicle } from '@ambufleet/core/api/vehicles';
import { toIso } from '@ambufleet/core/time';
import type { Db } from '../../../db/types';
import { feedSilentSince, isStale } from '../rules/silence';
import type { Fleet } from './fleet';
import { CHANGES_REACH, readNews, type Horizon } from './horizon';
import type { Tracked } from './types';

/** A large fleet's whole list is shared for this long among callers, if only positions have changed. */
const SHARE_FOR = 500;
const LARGE_FLEET = 1000;

export function toFleetVehicle({ posting, tracker }: Tracked, now: number): FleetVehicle {
  const { fix } = tracker;
  const showing = posting.openAlerts.filter(
    ({ kind, acknowledged }) => kind !== 'stale_position' || !acknowledged,
  );
  return {
    ...posting.vehicle,
    lastLat: fix?.lat ?? null,
    lastLon: fix?.lon ?? null,
    lastSpeedKmh: fix?.speedKmh ?? null,
    heading: fix?.heading ?? null,
    ignition: tracker.ignition,
    acOn: posting.acSource === 'none' ? null : tracker.acOn,
    lastFixAt: fix && toIso(fix.at),
    stale: isStale(tracker, now),
    alerts: [...new Set(showing.map(({ kind }) => kind))],
  };
}

interface Cursor extends Horizon {
  feedVersion: number;
}

function writeCursor({ feedVersion, horizon: { at, nextXid, runningXids } }: Fleet): string {
  return [feedVersion, at, nextXid, ...runningXids].map((part) => part.toString(36)).join('-');
}

/** Null for a cursor that is not ours, or too old to say what has changed since. */
function readCursor(text: string, fleet: Fleet): Cursor | null {
  if (!/^[\da-z]{1,10}(-[\da-z]{1,10}){2,}$/.test(text)) return null;
  const [feedVersion = 0, at = 0, nextXid = 0, ...runningXids] = text
    .split('-')
    .map((part) => parseInt(part, 36));
  const isAhead = feedVersion > fleet.feedVersion || nextXid > fleet.horizon.nextXid;
  if (isAhead || Math.abs(fleet.horizon.at - at) >= CHANGES_REACH) return null;
  return { feedVersion, at, nextXid, runningXids };
}

const rendered = new WeakMap<Tracked, { stale: boolean; json: Buffer }>();

/** The vehicle's JSON, with a comma before it. */
function render(tracked: Tracked, now: number): Buffer {
  const known = rendered.get(tracked);
  if (known?.stale === isStale(tracked.tracker, now)) return known.json;
  const vehicle = toFleetVehicle(tracked, now);
  const json = Buffer.from(`,${JSON.stringify(vehicle)}`);
  rendered.set(tracked, { stale: vehicle.stale, json });
  return json;
}

/** An answer to `GET /vehicles`, ready to send. */
export class Listing {
  readonly json: Buffer;
  private zipped: Promise<Buffer> | undefined;

  /** `removedIds` is null for the whole fleet. */
  constructor(
    fleet: Fleet,
    cursor: string,
    vehicles: Tracked[],
    removedIds: string[] | null,
    moved: Tracked[] = [],
  ) {
    const now = fleet.horizon.at;
    const items = vehicles.map((tracked) => render(tracked, now));
    if (items[0]) items[0] = items[0].subarray(1);
    const rest = JSON.stringify({
      nextCursor: null,
      cursor,
      full: removedIds === null,
      removedIds: removedIds ?? [],
      moved: moved.map((tracked) => toMovement(toFleetVehicle(tracked, now))),
      now: toIso(now),
      feedSilentSince: feedSilentSince(fleet.vehicles.values(), now),
    });
    this.json = Buffer.concat([Buffer.from('{"items":['), ...items, Buffer.from(`],${rest.slice(1)}`)]);
  }

  gzipped(): Promise<Buffer> {
    return (this.zipped ??= promisify(gzip)(this.json, { level: 1 }));
  }
}

const shared = new WeakMap<Fleet, { at: number; edition: number; listing: Listing }>();

function listAll(fleet: Fleet): Listing {
  const { at } = fleet.horizon;
  const last = shared.get(fleet);
  if (last?.edition === fleet.postingsEdition && at >= last.at && at - last.at < SHARE_FOR)
    return last.listing;
  const listing = new Listing(fleet, writeCursor(fleet), [...fleet.vehicles.values()], null);
  if (fleet.vehicles.size > LARGE_FLEET) shared.set(fleet, { at, edition: fleet.postingsEdition, listing });
  return listing;
}

/** The fleet, or what has changed in it since a cursor that any server gave out. */
export async function listFleet(
  db: Db,
  fleet: Fleet,
  { since, brief }: { since?: string; brief?: boolean },
): Promise<Listing> {
  const seen = since ? readCursor(since, fleet) : null;
  if (!seen) return listAll(fleet);
  // Taken first: whatever the copy learns during the next query is then sent again, rather than never.
  const cursor = writeCursor(fleet);
  const { vehicleIds } = await readNews(db, fleet.orgId, seen, fleet.horizon.at);
  const reposted = new Set(vehicleIds);
  const changed = [...fleet.vehicles.values()].filter(
    ({ posting, tracker }) =>
      tracker.version > seen.feedVersion ||
      reposted.has(posting.vehicle.id) ||
      isStale(tracker, seen.at) !== isStale(tracker, fleet.horizon.at),
  );
  const isWhole = ({ posting }: Tracked): boolean => !brief || reposted.has(posting.vehicle.id);
  const removedIds = vehicleIds.filter((id) => !fleet.vehicles.has(id));
  return new Listing(
    fleet,
    cursor,
    changed.filter(isWhole),
    removedIds,
    changed.filter((tracked) => !isWhole(tracked)),
  );
}
