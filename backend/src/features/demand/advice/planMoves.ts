import { distanceKm } from '@ambufleet/core/geo';
import { DETOUR_FACTOR, drivingMinutes } from '../../../maps/routing/estimate';
import { centreOf } from '../cells';
import { TYPE_CODES } from '../history/importedRows';
import { Cover, type Reach } from '../model/cover';
import { sum } from '../model/shrink';
import type { DemandGrid } from './demandGrid';
import { demandByType, typesServedBy, type FreeVehicle } from './fleetCover';

const MOST_SUGGESTIONS = 3;
/** Shares of demand. The distance between the two is what keeps advice from flipping. */
const GAIN_TO_SUGGEST = 0.02;
const GAIN_TO_KEEP = 0.01;
/** A move must earn its drive: one point of coverage for every ten minutes. */
const COST_A_MINUTE = 0.001;
const LONGEST_MOVE_MINUTES = 45;

export interface StandingMove {
  vehicleId: string;
  cell: string;
  state: 'suggested' | 'sent' | 'dismissed';
}

export interface PlannedMove {
  vehicleId: string;
  cell: string;
  coverageBefore: number;
  coverageAfter: number;
}

export interface MoveRequest {
  fleet: readonly FreeVehicle[];
  /** Oldest first. */
  standing: readonly StandingMove[];
  citySpeedKmh: number;
}

function forTypes({ cells, parts }: Reach, types: readonly number[]): Reach {
  const spread = {
    cells: new Int32Array(cells.length * types.length),
    parts: new Float32Array(cells.length * types.length),
  };
  types.forEach((type, turn) => {
    spread.cells.set(
      cells.map((cell) => cell * TYPE_CODES + type),
      turn * cells.length,
    );
    spread.parts.set(parts, turn * cells.length);
  });
  return spread;
}

/** Each move's coverage takes the moves before it as done. Without `sites`, only standing moves are weighed. */
export function planMoves(
  grid: DemandGrid,
  mix: Float32Array,
  sites: readonly string[],
  { fleet, standing, citySpeedKmh }: MoveRequest,
): PlannedMove[] {
  const cells = [
    ...new Set([...sites, ...fleet.map(({ cell }) => cell), ...standing.map(({ cell }) => cell)]),
  ];
  const numbers = new Map(cells.map((cell, number) => [cell, number]));
  const centres = sites.map(centreOf);
  const types = [...new Set(fleet.map(({ type }) => type))];
  const demand = demandByType(grid, mix);
  const total = sum(demand);
  const reaches = cells.map((cell) => grid.reachFrom(cell));
  const cover = new Cover(
    demand.map((share) => share / total),
    types.flatMap((type) => {
      const wanted = typesServedBy(type).filter((code) =>
        demand.some((share, at) => share > 0 && at % TYPE_CODES === code),
      );
      return reaches.map((reach) => forTypes(reach, wanted));
    }),
  );
  const firstPlaceOf = ({ type }: FreeVehicle): number => types.indexOf(type) * cells.length;
  const placeOf = (vehicle: FreeVehicle, cell = vehicle.cell): number =>
    firstPlaceOf(vehicle) + numbers.get(cell)!;
  for (const vehicle of fleet) cover.add(placeOf(vehicle));

  const movable = new Map(fleet.map((vehicle) => [vehicle.id, vehicle]));
  const moves: PlannedMove[] = [];

  function tryMove(vehicle: FreeVehicle, cell: string, leastGain: number): boolean {
    const coverageBefore = cover.covered;
    cover.remove(placeOf(vehicle));
    const isWorthIt = cover.gains[placeOf(vehicle, cell)]! - cover.gains[placeOf(vehicle)]! >= leastGain;
    cover.add(placeOf(vehicle, isWorthIt ? cell : vehicle.cell));
    if (!isWorthIt) return false;
    moves.push({ vehicleId: vehicle.id, cell, coverageBefore, coverageAfter: cover.covered });
    return movable.delete(vehicle.id);
  }

  function bestMove(): { vehicle: FreeVehicle; cell: string } | null {
    let best = null;
    let bestNet = GAIN_TO_SUGGEST;
    for (const vehicle of movable.values()) {
      const [first, start] = [firstPlaceOf(vehicle), centreOf(vehicle.cell)];
      cover.remove(placeOf(vehicle));
      const lost = cover.gains[placeOf(vehicle)]!;
      for (let site = 0; site < sites.length; site++) {
        const gain = cover.gains[first + site]! - lost;
        if (gain <= bestNet) continue;
        const minutes = drivingMinutes(distanceKm(start, centres[site]!) * DETOUR_FACTOR, citySpeedKmh);
        const net = gain - minutes * COST_A_MINUTE;
        if (minutes <= LONGEST_MOVE_MINUTES && net > bestNet)
          [best, bestNet] = [{ vehicle, cell: sites[site]! }, net];
      }
      cover.add(placeOf(vehicle));
    }
    return best;
  }

  let suggestions = 0;
  for (const { vehicleId, cell, state } of standing) {
    const vehicle = movable.get(vehicleId);
    if (!vehicle) continue;
    if (state === 'dismissed') movable.delete(vehicleId);
    else if (state === 'sent') tryMove(vehicle, cell, -Infinity);
    else if (tryMove(vehicle, cell, GAIN_TO_KEEP)) suggestions += 1;
  }
  for (; suggestions < MOST_SUGGESTIONS; suggestions++) {
    const move = bestMove();
    if (!move) break;
    tryMove(move.vehicle, move.cell, 0);
  }
  return moves;
}
