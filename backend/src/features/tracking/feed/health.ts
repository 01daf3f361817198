import { STALE_AFTER } from '@ambufleet/core/api/fleet';
import { gpsApi, type DeviceHealth } from '@ambufleet/core/api/gps';
import { plateKey } from '@ambufleet/core/plate';
import { toIso } from '@ambufleet/core/time';
import { and, desc, eq, inArray, ne, notExists } from 'drizzle-orm';
import { acSettings, feedDiscards } from '../../../db/schema/tracking';
import { vehicles } from '../../../db/schema/vehicles';
import type { Db } from '../../../db/types';
import type { Host } from '../../../http/host';
import { pageByOffset } from '../../../http/paging';
import { inOrganisation } from '../../../http/scope';
import { edited } from '../../audit/auditedEdit';
import { lockVehicle } from '../../vehicles/lockVehicle';
import { currentFleet } from '../fleet/fleet';
import { toFleetVehicle } from '../fleet/listing';
import type { Tracked } from '../fleet/types';
import { isNapping, lastHeardAt, sleepsWhenParked } from '../rules/parked';
import { trackerFixAt } from '../rules/source';
import { readSource } from './acSource';

const UNKNOWN_DEVICES_SHOWN = 200;
const WORST_FIRST: DeviceHealth['status'][] = ['stale', 'no_device', 'never', 'live'];

function statusOf({ unit, tracker }: Tracked, now: number): DeviceHealth['status'] {
  if (!unit.vehicle.gpsDeviceId) return 'no_device';
  const fixAt = trackerFixAt(tracker);
  if (fixAt === null) return 'never';
  const heardAt = tracker.memory.byPhone ? fixAt : lastHeardAt(tracker);
  return now - heardAt > STALE_AFTER && !isNapping({ unit, tracker }, now) ? 'stale' : 'live';
}

function isAcSourceMissing({ unit: { acSource }, tracker: { memory } }: Tracked): boolean {
  if (!memory.attributes || acSource === 'none' || memory.acSeenIn === acSource) return false;
  return readSource(Object.fromEntries(memory.attributes), acSource) === null;
}

function matches({ unit: { vehicle } }: Tracked, typed: string): boolean {
  const plate = plateKey(typed);
  const isPlate = plate !== '' && plateKey(vehicle.regNumber).includes(plate);
  return isPlate || (vehicle.gpsDeviceId ?? '').toLowerCase().includes(typed.toLowerCase());
}

async function describe(db: Db, orgId: string, page: Tracked[], now: number): Promise<DeviceHealth[]> {
  const deviceIds = page.flatMap(({ unit }) => unit.vehicle.gpsDeviceId ?? []);
  const discards = await db
    .select()
    .from(feedDiscards)
    .where(
      and(
        eq(feedDiscards.orgId, orgId),
        inArray(feedDiscards.deviceId, deviceIds),
        ne(feedDiscards.reason, 'unknown_device'),
      ),
    )
    .orderBy(desc(feedDiscards.lastAt), feedDiscards.reason);
  return page.map((tracked) => {
    const { id: vehicleId, regNumber, gpsDeviceId, acOn } = toFleetVehicle(tracked, now);
    const fixAt = trackerFixAt(tracked.tracker);
    const lastFixAt = fixAt === null ? null : toIso(fixAt);
    const { acSource, acInverted } = tracked.unit;
    return {
      ...{ vehicleId, regNumber, gpsDeviceId, lastFixAt, acOn, acSource, acInverted },
      status: statusOf(tracked, now),
      acSourceMissing: isAcSourceMissing(tracked),
      attributes: tracked.tracker.memory.attributes ?? [],
      sleepsWhenParked: sleepsWhenParked(tracked.tracker.memory),
      discards: discards.filter(({ deviceId }) => deviceId === gpsDeviceId),
    };
  });
}

export function healthRoutes(host: Host): void {
  const { context } = host;
  const { db } = context;

  host.route(gpsApi.devices, async ({ actor: { orgId }, query }) => {
    const fleet = await currentFleet(context, orgId);
    const now = fleet.cursor.at;
    const counts = { live: 0, stale: 0, never: 0, no_device: 0 };
    for (const tracked of fleet.vehicles.values()) counts[statusOf(tracked, now)] += 1;
    const listed = [...fleet.vehicles.values()]
      .filter((tracked) => matches(tracked, query.q ?? ''))
      .map((tracked) => {
        const order = `${WORST_FIRST.indexOf(statusOf(tracked, now))}${plateKey(tracked.unit.vehicle.regNumber)}`;
        return { tracked, order };
      })
      .sort((a, b) => (a.order < b.order ? -1 : 1));
    const { items, nextCursor } = await pageByOffset(query, {
      limit: (count) => ({ offset: (start) => Promise.resolve(listed.slice(start, start + count)) }),
    });
    const page = items.map(({ tracked }) => tracked);
    return { items: await describe(db, orgId, page, now), nextCursor, counts };
  });

  host.route(gpsApi.unknownDevices, async ({ actor }) => {
    const { deviceId, count: fixes, lastAt: lastSeenAt, reason } = feedDiscards;
    const owner = db
      .select()
      .from(vehicles)
      .where(and(inOrganisation(actor, vehicles), eq(vehicles.gpsDeviceId, deviceId)));
    const items = await db
      .select({ deviceId, fixes, lastSeenAt })
      .from(feedDiscards)
      .where(and(inOrganisation(actor, feedDiscards), eq(reason, 'unknown_device'), notExists(owner)))
      .orderBy(desc(lastSeenAt), deviceId)
      .limit(UNKNOWN_DEVICES_SHOWN);
    // In order of time, the rows of devices that keep sending would shuffle under the admin's finger.
    return { items: items.sort((a, b) => (a.deviceId < b.deviceId ? -1 : 1)) };
  });

  host.write(
    gpsApi.setAcSource,
    edited('ac_source_changed', {
      async lock({ actor, params: { id } }, tx) {
        await lockVehicle(tx, actor, id);
        const [stored] = await tx.select().from(acSettings).where(eq(acSettings.vehicleId, id));
        return { id, acSource: stored?.acSource ?? 'ac', acInverted: stored?.acInverted ?? false };
      },
      save({ actor, body }, tx, before) {
        const { id, acSource, acInverted } = { ...before, ...body };
        return tx
          .insert(acSettings)
          .values({ acSource, acInverted, vehicleId: id, orgId: actor.orgId })
          .onConflictDoUpdate({ target: acSettings.vehicleId, set: { acSource, acInverted } });
      },
    }),
    () => Promise.resolve({ ok: true as const }),
  );
}
