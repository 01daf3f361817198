import { FEWEST_PICKUPS_FOR_ADVICE, type Coverage, type Move } from '@ambufleet/core/api/demand';
import type { VehicleType } from '@ambufleet/core/api/vehicles';
import { distanceKm } from '@ambufleet/core/geo';
import { HOUR, IST_OFFSET, SECOND, toMillis } from '@ambufleet/core/time';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../../http/host';
import { DETOUR_FACTOR, drivingMinutes } from '../../../maps/routing/estimate';
import { readOrganisation } from '../../organisation/organisation';
import { freeVehiclesOf } from '../../tracking/fleet/freeVehicles';
import { cellAt, centreOf } from '../cells';
import type { Histories } from '../history/histories';
import { landmarkName, localityName } from '../names';
import type { Adviser } from './adviser';
import { keepMoves, readMoves, stillHolds } from './standingMoves';
import { driving } from './travel';

/** Counted from the last whole hour, so that the demand being covered stays put between polls. */
const LOOKS_AHEAD = 3 * HOUR;
const PATIENCE_FOR_ROADS = 3 * SECOND;

export interface CoverageRequest {
  orgId: string;
  now: string;
  vehicleType?: VehicleType;
}

export function coverageReader(context: Context, histories: Histories, adviser: Adviser) {
  const { db, maps, places } = context;
  const roadKms = new LRUCache<string, number>({ max: 2000 });

  async function kmBetween(fromCell: string, toCell: string, citySpeedKmh: number): Promise<number> {
    const [from, to] = [centreOf(fromCell), centreOf(toCell)];
    const key = `${maps.current()?.id} ${fromCell} ${toCell}`;
    if (!roadKms.has(key)) {
      // Advice is still worth giving while the router is down.
      const legs = await maps.matrix([from], [to], citySpeedKmh).catch(() => null);
      roadKms.set(key, legs?.[0]?.[0]?.km);
    }
    return roadKms.get(key) ?? distanceKm(from, to) * DETOUR_FACTOR;
  }

  return async ({ orgId, now, vehicleType }: CoverageRequest): Promise<Coverage> => {
    const { targetMinutes, citySpeedKmh } = await readOrganisation(db, orgId);
    const travel = driving(targetMinutes, citySpeedKmh, maps.current());
    const { resolution } = travel;
    const from = toMillis(now) - ((toMillis(now) + IST_OFFSET) % HOUR);
    const period = { from, to: from + LOOKS_AHEAD, knownUntil: toMillis(now) + 1 };
    const outlook = await histories.ask(orgId, 'outlook', { ...period, resolution, timing: 'immediate' });

    const free = await freeVehiclesOf(context, orgId);
    const fleet = free
      .flatMap(({ standing, ...vehicle }) =>
        standing ? { ...vehicle, at: standing.at, cell: cellAt(standing.at, resolution) } : [],
      )
      .sort((one, other) => one.regNumber.localeCompare(other.regNumber));
    const ofType = ({ type }: { type: VehicleType }): boolean => !vehicleType || type === vehicleType;
    const freeVehicles = free.filter(ofType).length;
    const facts = {
      targetMinutes,
      freeVehicles,
      withoutPosition: freeVehicles - fleet.filter(ofType).length,
      assumed: free.filter((vehicle) => ofType(vehicle) && vehicle.standing?.assumed).length,
      pickups: outlook.pickups,
    };
    if (outlook.pickups < FEWEST_PICKUPS_FOR_ADVICE) {
      return {
        ...facts,
        coverage: 0,
        byType: [],
        gaps: [],
        moves: [],
        basis: travel.map ? 'road' : 'distance',
      };
    }

    await adviser.measureRoads(
      travel,
      outlook.cells,
      fleet.map(({ cell }) => cell),
      PATIENCE_FOR_ROADS,
    );
    const vehicles = new Map(fleet.map((vehicle) => [vehicle.id, vehicle]));
    const stored = await readMoves(db, orgId);
    const standing = stored.filter((move) => vehicles.has(move.vehicleId) && stillHolds(move, now));
    const advice = await adviser.call(
      'coverage',
      travel,
      outlook,
      { fleet, standing, citySpeedKmh },
      vehicleType,
    );
    const kept = await keepMoves(db, { orgId, now }, stored, standing, advice.moves);

    const moves: Move[] = [];
    for (const { vehicleId, cell, ...gain } of advice.moves) {
      const vehicle = vehicles.get(vehicleId)!;
      const move = kept.find((other) => other.vehicleId === vehicleId && other.cell === cell);
      if (!move || move.state === 'dismissed' || vehicle.cell === cell || !ofType(vehicle)) continue;
      moves.push({
        ...gain,
        id: move.id,
        vehicleId,
        regNumber: vehicle.regNumber,
        vehicleType: vehicle.type,
        from: { ...vehicle.at, name: await localityName(places, vehicle.at) },
        to: { ...centreOf(cell), name: await landmarkName(places, centreOf(cell)) },
        minutes: Math.ceil(drivingMinutes(await kmBetween(vehicle.cell, cell, citySpeedKmh), citySpeedKmh)),
        sentAt: move.state === 'sent' ? move.at : null,
      });
    }
    return { ...facts, ...advice, moves };
  };
}
