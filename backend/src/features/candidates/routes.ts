import { candidatesApi } from '@ambufleet/core/api/candidates';
import { boardedAt } from '@ambufleet/core/handover';
import { nextStopOf } from '@ambufleet/core/nextStop';
import type { Feature } from '../../http/host';
import { timeDrives } from '../../maps/routing/roadTimes';
import { finishedWork } from '../bookings/assignment';
import { readBookingRecord } from '../bookings/lockedBooking';
import { readWhereabouts } from '../bookings/whereabouts';
import { readOrganisation } from '../organisation/organisation';
import { currentFleet } from '../tracking/fleet/fleet';
import { nearestFew, rankVehicles, toCandidate, type Ranked } from './candidates';

const TIMED_BY_ROAD = 5;

export const candidatesRoutes: Feature = (host) => {
  const { db, maps } = host.context;

  host.route(candidatesApi.list, async ({ actor, params, query, now }) => {
    const booking = await readBookingRecord(db, actor, params.id);
    const { citySpeedKmh } = await readOrganisation(db, actor.orgId);
    const fleet = await currentFleet(host.context, actor.orgId);
    const aboard = await readWhereabouts(db, booking, now);
    const boarding = boardedAt(booking) ? booking.stops.find(({ boards }) => boards) : null;
    const place =
      query.near ?? aboard.place ?? boarding ?? nextStopOf({ ...booking, ...finishedWork(booking) });
    const target = place ? { lat: place.lat, lon: place.lon } : null;

    const ranking = rankVehicles(fleet.vehicles.values(), booking, target, fleet.cursor.at);
    const bigger = nearestFew(ranking.bigger, booking);
    const lesser = nearestFew(ranking.lesser, booking);
    const timed = [...ranking.offered.slice(0, TIMED_BY_ROAD), ...bigger, ...lesser].filter(
      ({ standing }) => standing,
    );
    const sources = timed.map(({ standing }) => standing!.at);
    const roads =
      target && query.eta !== false ? await timeDrives(maps, sources, [target], citySpeedKmh) : [];
    const outlook = { booking, citySpeedKmh, now: fleet.cursor.at };
    const present = (ranked: Ranked) => toCandidate(ranked, roads[timed.indexOf(ranked)] ?? null, outlook);
    return {
      items: ranking.offered.map(present),
      bigger: bigger.map(present),
      lesser: lesser.map(present),
      spares: ranking.spares,
      notOffered: ranking.notOffered,
      target,
    };
  });
};
