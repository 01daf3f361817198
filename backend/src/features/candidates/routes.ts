import { BRIEF_CANDIDATES, candidatesApi } from '@ambufleet/core/api/candidates';
import { boardedAt } from '@ambufleet/core/handover';
import { nextStopOf } from '@ambufleet/core/nextStop';
import { stopPointOf } from '@ambufleet/core/stops';
import type { Feature } from '../../http/host';
import { finishedWork } from '../bookings/handover';
import { readBookingRecord } from '../bookings/lockedBooking';
import { readWhereabouts } from '../bookings/whereabouts';
import { readOrganisation } from '../organisation/organisation';
import { currentFleet } from '../tracking/fleet/fleet';
import { nearestFew, rankVehicles, toCandidate, type Ranked } from './candidates';
import { findComingFree } from './comingFree';
import { driveMinutes, quickestOf, TIMED_BY_ROAD, timeVehicles } from './roads';

export const candidatesRoutes: Feature = (host) => {
  const { db, maps } = host.context;

  host.route(candidatesApi.list, async ({ actor, params, query, now }) => {
    const booking = await readBookingRecord(db, actor, params.id);
    const organisation = await readOrganisation(db, actor.orgId);
    const { citySpeedKmh } = organisation;
    const fleet = await currentFleet(host.context, actor.orgId);
    const aboard = await readWhereabouts(db, booking, now);
    const boarding = boardedAt(booking) ? booking.stops.find(({ boards }) => boards) : null;
    const near = query.near && { ...query.near, carriageway: query.carriageway };
    const place = near ?? aboard.place ?? boarding ?? nextStopOf({ ...booking, ...finishedWork(booking) });
    const target = place && stopPointOf(place);

    const ranking = rankVehicles(fleet.vehicles.values(), booking, target, fleet.cursor.at);
    const bigger = nearestFew(ranking.bigger, booking);
    const lesser = nearestFew(ranking.lesser, booking);
    const timed = [...ranking.offered.slice(0, TIMED_BY_ROAD), ...bigger, ...lesser];
    const isTimed = query.eta !== false;
    const drives = target && isTimed ? await timeVehicles(maps, timed, target, citySpeedKmh) : null;
    const outlook = { booking, organisation, now: fleet.cursor.at };
    const present = (ranked: Ranked) =>
      toCandidate(ranked, drives?.get(ranked.tracked.unit.vehicle.id) ?? null, outlook);
    const isListed = ({ tracked }: Ranked, index: number) =>
      !query.brief || index < BRIEF_CANDIDATES || tracked.unit.vehicle.id === booking.plannedVehicleId;
    const items = ranking.offered.filter(isListed).map(present);
    const upgrades = bigger.map(present);
    const quickest = quickestOf(items.length > 0 ? items.slice(0, TIMED_BY_ROAD) : upgrades, citySpeedKmh);
    const toBeat = items.length > 0 && quickest ? driveMinutes(quickest, citySpeedKmh) : Infinity;
    const comingFree =
      target && isTimed
        ? await findComingFree(host.context, fleet.vehicles.values(), target, toBeat, outlook)
        : [];
    return {
      items,
      leftOut: ranking.offered.length - items.length,
      quickestId: isTimed && quickest ? quickest.vehicleId : null,
      comingFree,
      bigger: upgrades,
      lesser: lesser.map(present),
      spares: ranking.spares,
      notOffered: ranking.notOffered,
      target,
    };
  });
};
