import type { Coverage } from '@ambufleet/core/api/demand';
import { VEHICLE_TYPES, type VehicleType } from '@ambufleet/core/api/vehicles';
import { describeCell } from '../cells';
import { TYPE_CODES, typeCode, UNKNOWN_TYPE } from '../history/importedRows';
import { sum } from '../model/shrink';
import type { DemandGrid } from './demandGrid';

const MOST_GAPS = 800;
/** The gaps drawn hold this much of the missed demand; the rest is a haze of nearly empty cells. */
const SHARE_OF_MISSED_DRAWN = 0.95;

export interface FreeVehicle {
  id: string;
  type: VehicleType;
  cell: string;
}

/** A booking takes only a vehicle of its own type. Any ambulance answers an imported call of no known type. */
export function typesServedBy(type: VehicleType): number[] {
  return type === 'mortuary' ? [typeCode(type)] : [typeCode(type), UNKNOWN_TYPE];
}

/** Each cell's demand for each type in turn. */
export function demandByType({ demand }: DemandGrid, mix: Float32Array): Float64Array {
  return Float64Array.from(
    { length: demand.length * TYPE_CODES },
    (_, at) => demand[Math.floor(at / TYPE_CODES)]! * mix[at]!,
  );
}

function measure(grid: DemandGrid, mix: Float32Array, fleet: readonly FreeVehicle[], only?: VehicleType) {
  const counted = only && typesServedBy(only);
  const wanted = demandByType(grid, mix).map((share, at) =>
    !counted || counted.includes(at % TYPE_CODES) ? share : 0,
  );
  const missed = wanted.slice();
  for (const vehicle of fleet.filter(({ type }) => !only || type === only)) {
    const { cells, parts } = grid.reachFrom(vehicle.cell);
    for (const type of typesServedBy(vehicle.type)) {
      cells.forEach((cell, index) => (missed[cell * TYPE_CODES + type]! *= 1 - parts[index]!));
    }
  }
  const total = sum(wanted);
  return { wanted, missed, total, coverage: total > 0 ? 1 - sum(missed) / total : 0 };
}

function gapsOf(grid: DemandGrid, { wanted, missed, total }: ReturnType<typeof measure>): Coverage['gaps'] {
  const ofCell = (shares: Float64Array, cell: number): number =>
    sum(shares.subarray(cell * TYPE_CODES, (cell + 1) * TYPE_CODES)) / total;
  const gaps = grid.cells
    .map((id, cell) => ({ id, missed: ofCell(missed, cell), wanted: ofCell(wanted, cell) }))
    .filter((gap) => gap.missed > gap.wanted / 2)
    .sort((one, other) => other.missed - one.missed);
  let left = SHARE_OF_MISSED_DRAWN * sum(gaps.map((gap) => gap.missed));
  return gaps
    .filter((gap) => (left -= gap.missed) + gap.missed > 0)
    .slice(0, MOST_GAPS)
    .map((gap) => ({ ...describeCell(gap.id, true), missed: gap.missed }));
}

/** Coverage with the free vehicles where they stand. */
export function coverNow(
  grid: DemandGrid,
  mix: Float32Array,
  fleet: readonly FreeVehicle[],
  only?: VehicleType,
) {
  const chosen = measure(grid, mix, fleet, only);
  const byType = VEHICLE_TYPES.flatMap((vehicleType) => {
    const { coverage, total } = measure(grid, mix, fleet, vehicleType);
    const freeVehicles = fleet.filter(({ type }) => type === vehicleType).length;
    const isWanted = mix.some((share, at) => share > 0 && at % TYPE_CODES === typeCode(vehicleType));
    return isWanted || (freeVehicles > 0 && total > 0) ? [{ vehicleType, coverage, freeVehicles }] : [];
  });
  return { coverage: chosen.coverage, gaps: gapsOf(grid, chosen), byType };
}
