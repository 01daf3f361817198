import { fleetApi } from '@ambufleet/core/api/fleet';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import { DUE_AHEAD } from '@ambufleet/core/bookingStatus';
import { DAY, HOUR, toIso, toMillis } from '@ambufleet/core/time';
import { and, desc, eq, lte } from 'drizzle-orm';
import { bookings, urgent, wanted } from '../../../db/schema/bookings';
import type { Actor, Host } from '../../../http/host';
import { invalid, notFound } from '../../../http/refusals';
import { inOrganisation } from '../../../http/scope';
import { onBooking, readBookingRecord, type Caller } from '../../bookings/lockedBooking';
import { CLOCK_TOLERANCE } from '../fix';
import { readHistory } from '../history';
import { readCard } from '../trips/card';
import { readTrack } from '../trips/trackParts';
import { currentFleet } from './fleet';
import { listFleet } from './listing';
import type { Tracked } from './types';

const MOST_PINS = 500;

export function fleetRoutes(host: Host): void {
  const { context } = host;
  const { db } = context;

  async function findVehicle({ orgId }: Actor, id: string): Promise<Tracked> {
    const tracked = (await currentFleet(context, orgId)).vehicles.get(id);
    if (!tracked) throw notFound('vehicle');
    return tracked;
  }

  host.route(vehiclesApi.list, async ({ actor, query }) =>
    listFleet(db, await currentFleet(context, actor.orgId), query),
  );

  host.route(fleetApi.card, async ({ actor, params }) =>
    readCard(context, actor, await findVehicle(actor, params.id)),
  );

  const trackOf = async ({ actor, params, now }: Caller & { params: { id: string } }) =>
    readTrack(db, await readBookingRecord(db, actor, params.id), now);
  host.route(fleetApi.track, trackOf);
  host.write(
    fleetApi.exportTrack,
    onBooking(context, (booking) => booking.audit({ action: 'trip_log_exported' })),
    trackOf,
  );

  host.route(fleetApi.history, async ({ actor, params, query, now }) => {
    await findVehicle(actor, params.id);
    const to = query.to ? toMillis(query.to) : toMillis(now) + CLOCK_TOLERANCE + 1;
    const from = query.from ? toMillis(query.from) : toMillis(query.to ?? now) - HOUR;
    if (from > to) throw invalid('from', 'must be before the end');
    if (toMillis(query.to ?? now) - from > DAY) throw invalid('from', 'must be at most a day before the end');
    const fixes = await readHistory(db, params.id, from, to);
    return { items: fixes.map((fix) => ({ ...fix, at: toIso(fix.at) })) };
  });

  host.route(fleetApi.waiting, async ({ actor, now }) => {
    const { id, number, priority, vehicleType, planned, scheduledAt, stops, status } = bookings;
    const rows = await db
      .select({ id, number, priority, vehicleType, planned, scheduledAt, stops })
      .from(bookings)
      .where(
        and(
          inOrganisation(actor, bookings),
          eq(status, 'pending'),
          wanted,
          lte(scheduledAt, toIso(toMillis(now) + DUE_AHEAD)),
        ),
      )
      .orderBy(desc(urgent), scheduledAt, bookings.serial)
      .limit(MOST_PINS);
    return {
      items: rows.flatMap(({ stops: [first], ...booking }) =>
        first ? { ...booking, lat: first.lat, lon: first.lon, address: first.address } : [],
      ),
    };
  });
}
