import { COVERAGE_MINUTES, type Coverage } from '@ambufleet/core/api/parking';
import { VEHICLE_TYPES, type VehicleType } from '@ambufleet/core/api/vehicles';
import { targetMinutesOf } from '../advice/travel';
import { centreOf, describeCell } from '../cells';
import { typeCode, UNKNOWN_TYPE } from '../history/importedRows';
import { sum } from '../model/shrink';
import { CallMaker, type Trips } from '../replay/drawCalls';
import { fixedPosts } from '../replay/policies/fixedPosts';
import { replay, type Call, type Vehicle } from '../replay/simulator';
import { adviseMoves, prospectOf, type CellMove, type Situation } from './adviseMoves';
import type { Prospect } from './coverAhead';

const MOST_GAPS = 800;
/** The gaps drawn hold this much of the missed demand; the rest is a haze of nearly empty cells. */
const SHARE_OF_MISSED_DRAWN = 0.95;
/** Enough to give a share to about a point. */
const CALLS_REPLAYED = 3000;
/** Of the calls that are late only because an earlier one took a vehicle, the share saved by sending every move. */
const SAVED_BY_MOVES = 0.35;

export interface CoverRequest {
  trips: Trips;
  fleet: readonly Vehicle[];
  /** Those on offer now. */
  moves: readonly CellMove[];
  /** How many the desk has lately sent for each call. Advice comes to about one. */
  movesACall: number;
  only?: VehicleType;
}

/** A booking takes only a vehicle of its own type. Any ambulance answers an imported call of no known type. */
export function typesServedBy(type: VehicleType): number[] {
  return type === 'mortuary' ? [typeCode(type)] : [typeCode(type), UNKNOWN_TYPE];
}

/** Cells whose calls are mostly out of every free vehicle's reach. */
function gapsOf({ grid, layers }: Prospect, fleet: readonly Vehicle[]): Coverage['gaps'] {
  const total = sum(layers.map(({ demand }) => sum(demand)));
  const cells = grid.cells.map((id) => ({ id, wanted: 0, missed: 0 }));
  for (const { type, demand } of layers) {
    const missed = demand.slice();
    for (const vehicle of fleet) {
      if (vehicle.freeAt > 0 || vehicle.leavesAt <= 0 || !vehicle.serves.includes(type)) continue;
      const { reach } = grid.siteAt(vehicle.lat, vehicle.lon);
      reach.cells.forEach((cell, index) => (missed[cell]! *= 1 - reach.parts[index]!));
    }
    cells.forEach((cell, index) => {
      cell.wanted += demand[index]! / total;
      cell.missed += missed[index]! / total;
    });
  }
  const gaps = cells
    .filter((gap) => gap.missed > gap.wanted / 2)
    .sort((one, other) => other.missed - one.missed);
  let left = SHARE_OF_MISSED_DRAWN * sum(gaps.map((gap) => gap.missed));
  return gaps
    .filter((gap) => (left -= gap.missed) + gap.missed > 0)
    .slice(0, MOST_GAPS)
    .map((gap) => ({ ...describeCell(gap.id, true), missed: gap.missed }));
}

/** Cuts one long run of calls into many ways in which the next hour could go. */
function futuresOf(calls: readonly Call[]): Call[][] {
  const futures = new Map<number, Call[]>();
  for (const call of calls) {
    const number = Math.floor(call.at / COVERAGE_MINUTES);
    if (!futures.has(number)) futures.set(number, []);
    futures.get(number)!.push({ ...call, at: call.at % COVERAGE_MINUTES });
  }
  return [...futures.values()];
}

function withMoves(fleet: readonly Vehicle[], moves: readonly CellMove[]): Vehicle[] {
  const moved = [...fleet];
  for (const { vehicle, cell } of moves) moved[vehicle] = { ...fleet[vehicle]!, headingTo: centreOf(cell) };
  return moved;
}

/** A busy vehicle will not stay at its drop: it goes where it would be sent if it were free now. */
function withBusyPlaced(situation: Situation, fleet: readonly Vehicle[]): Vehicle[] {
  const leftAlone = [...fleet.keys()].filter((vehicle) => fleet[vehicle]!.freeAt <= 0);
  const freed = fleet.map((vehicle) =>
    vehicle.freeAt < COVERAGE_MINUTES ? { ...vehicle, freeAt: 0 } : vehicle,
  );
  return withMoves(fleet, adviseMoves(situation, { fleet: freed, leftAlone }));
}

/**
 * Replays the next hour from the fleet as it is, each vehicle going back after a call to where it waited. Later moves
 * would take too long to play, so they are allowed for.
 */
export function fleetCover(
  situation: Situation,
  { trips, fleet: asItIs, moves, movesACall, only }: CoverRequest,
) {
  const prospect = prospectOf(situation);
  const { grid, layers, destinations } = prospect;
  const fleet = withBusyPlaced(situation, asItIs);
  const futures = futuresOf(
    new CallMaker(grid, trips).draw(CALLS_REPLAYED, [situation.callsAnHour], situation.expectation.mix),
  );
  const vehiclesOf = (all: readonly Vehicle[], type?: VehicleType) =>
    all.filter(({ serves }) => !type || serves.includes(typeCode(type)));
  const wanting = <Wanted extends { type: number }>(all: Wanted[], type?: VehicleType): Wanted[] =>
    type ? all.filter((wanted) => typesServedBy(type).includes(wanted.type)) : all;

  function shareInTime(all: readonly Vehicle[], type?: VehicleType): number {
    const vehicles = vehiclesOf(all, type);
    const policy = fixedPosts(vehicles.map((vehicle) => vehicle.headingTo ?? vehicle));
    const lateOf = (calls: Call[]): Call[] => {
      const { waits } = replay(calls, vehicles, policy, grid, 0);
      return calls.filter((_, number) => waits[number]! > targetMinutesOf(grid.travel));
    };
    const saved = SAVED_BY_MOVES * Math.min(1, movesACall);
    let [inTime, total] = [0, 0];
    for (const future of futures) {
      const calls = wanting(future, type);
      const late = lateOf(calls);
      // With every vehicle out, there is none to move.
      const savable = late.filter(
        (call) => saved > 0 && calls.indexOf(call) < vehicles.length && lateOf([call]).length === 0,
      );
      inTime += calls.length - late.length + saved * savable.length;
      total += calls.length;
    }
    return inTime / (total || 1);
  }

  const byType = VEHICLE_TYPES.flatMap((vehicleType) => {
    const freeVehicles = vehiclesOf(fleet, vehicleType).filter(({ freeAt }) => freeAt <= 0).length;
    const isShown = wanting(layers, vehicleType).some(
      ({ type }) => freeVehicles > 0 || type !== UNKNOWN_TYPE,
    );
    return isShown ? { vehicleType, freeVehicles, coverage: shareInTime(fleet, vehicleType) } : [];
  });
  const coverage =
    byType.find(({ vehicleType }) => vehicleType === only)?.coverage ?? shareInTime(fleet, only);
  return {
    coverage,
    coverageAfter:
      moves.length > 0 ? shareInTime(withBusyPlaced(situation, withMoves(asItIs, moves)), only) : coverage,
    byType,
    gaps: gapsOf({ ...prospect, layers: wanting(layers, only) }, vehiclesOf(fleet, only)),
    basis: grid.basis([...destinations.allowed]),
  };
}
