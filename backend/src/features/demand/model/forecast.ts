import { DAY } from '@ambufleet/core/time';
import { neighboursOf } from '../cells';
import { exposureOf, type Exposure } from './exposure';
import { LOCAL_GROUPINGS, WATCHES_IN_WEEK, watchOf, weeklyRates } from './rhythm';
import { shrunkFactors, sum } from './shrink';
import { hourOfWeek, HOURS_IN_WEEK } from './week';

const VOLUME_HALF_LIFE = 14 * DAY;
/** A cell's share is checked against each of these latest spans in turn, to follow a city that changes. */
const RECENT_SPANS = [91 * DAY, 28 * DAY, 7 * DAY];
/** Cells with fewer pickups follow the whole area's rhythm. */
const FEWEST_FOR_OWN_RHYTHM = 5;
/** Beyond this many cells, the rest are strays whose neighbours would only swell the answer. */
const MOST_CELLS_POOLED = 20_000;

/** Pickups in order of time. `cells` holds positions in `cellIds`. */
export interface Past {
  times: Float64Array;
  cells: Int32Array;
  cellIds: readonly string[];
}

function dot(left: Float64Array, right: Float64Array): number {
  let total = 0;
  for (let index = 0; index < left.length; index++) total += left[index]! * right[index]!;
  return total;
}

function countsByCell({ cells, cellIds }: Past, { first, ages }: Exposure, span = Infinity): Float64Array {
  const counts = new Float64Array(cellIds.length);
  for (let row = cells.length - 1; row >= first && ages[row]! <= span; row--) counts[cells[row]!]! += 1;
  return counts;
}

/** Each cell's pickups, corrected for how its share has lately moved. */
function followDrift(past: Past, exposure: Exposure, counts: Float64Array): Float64Array {
  const total = sum(counts);
  return RECENT_SPANS.reduce((weights, span) => {
    const recent = countsByCell(past, exposure, span);
    const part = sum(recent) / total;
    if (part > 0.75) return weights;
    const expected = weights.map((weight) => weight * part);
    const factors = shrunkFactors(recent, expected, 1 - part);
    return weights.map((weight, cell) => weight * factors[cell]!);
  }, counts);
}

/** For each cell, how much busier it is in the wanted hours than the whole area's rhythm would make it. */
function localFactors(
  past: Past,
  first: number,
  counts: Float64Array,
  slots: Uint8Array,
  wantedBySlot: Float64Array,
) {
  const busyCells = [...counts.keys()].filter((cell) => counts[cell]! >= FEWEST_FOR_OWN_RHYTHM);
  const rowOf = new Int32Array(counts.length).fill(-1);
  busyCells.forEach((cell, row) => (rowOf[cell] = row));
  const observed = new Float64Array(busyCells.length * WATCHES_IN_WEEK);
  const overall = new Float64Array(WATCHES_IN_WEEK);
  for (let pickup = first; pickup < slots.length; pickup++) {
    const row = rowOf[past.cells[pickup]!]!;
    const watch = watchOf(slots[pickup]!);
    overall[watch]! += 1 / (slots.length - first);
    if (row >= 0) observed[row * WATCHES_IN_WEEK + watch]! += 1;
  }

  const factors = new Float64Array(observed.length).fill(1);
  for (const { size, groupOf } of LOCAL_GROUPINGS) {
    const groups = Uint8Array.from(overall.keys(), groupOf);
    const seen = new Float64Array(busyCells.length * size);
    const due = new Float64Array(seen.length);
    for (let row = 0, at = 0; row < busyCells.length; row++) {
      for (let watch = 0; watch < WATCHES_IN_WEEK; watch++, at++) {
        seen[row * size + groups[watch]!]! += observed[at]!;
        due[row * size + groups[watch]!]! += counts[busyCells[row]!]! * overall[watch]! * factors[at]!;
      }
    }
    const shrunk = shrunkFactors(seen, due, 1 - 1 / size);
    for (let row = 0, at = 0; row < busyCells.length; row++)
      for (let watch = 0; watch < WATCHES_IN_WEEK; watch++)
        factors[at++]! *= shrunk[row * size + groups[watch]!]!;
  }

  const wanted = new Float64Array(WATCHES_IN_WEEK);
  wantedBySlot.forEach((pickups, slot) => (wanted[watchOf(slot)]! += pickups));
  const wantedTotal = sum(wanted);
  return Float64Array.from(rowOf, (row) => {
    if (row < 0) return 1;
    const own = factors.subarray(row * WATCHES_IN_WEEK, (row + 1) * WATCHES_IN_WEEK);
    return dot(own, wanted) / wantedTotal / dot(own, overall);
  });
}

/**
 * Absolute discounting: every cell gives a fraction of one pickup to its neighbours. The more cells have been
 * seen only once, the likelier the next call is from a cell not seen yet, and the larger the fraction.
 */
function poolWithNeighbours(cellIds: readonly string[], counts: Float64Array, weights: Float64Array) {
  const seen = [...counts.keys()].filter((cell) => counts[cell]! > 0);
  const once = seen.filter((cell) => counts[cell] === 1).length;
  const twice = seen.filter((cell) => counts[cell] === 2).length;
  const discount = seen.length > MOST_CELLS_POOLED ? 0 : once / (once + 2 * twice + 1);
  const pooled = new Map<string, number>();
  const add = (id: string, weight: number): unknown => pooled.set(id, (pooled.get(id) ?? 0) + weight);
  for (const cell of seen) {
    const given = (weights[cell]! * discount) / counts[cell]!;
    add(cellIds[cell]!, weights[cell]! - given);
    const disk = given > 0 ? [cellIds[cell]!, ...neighboursOf(cellIds[cell]!)] : [];
    for (const id of disk) add(id, given / disk.length);
  }
  return pooled;
}

/**
 * Expected pickups by cell: the recent volume, spread over the week by the whole area's rhythm and over the map
 * by each cell's share. `hours` is how many of each hour of the week the period holds.
 */
export function forecast(past: Past, hours: Float64Array): Map<string, number> {
  if (past.times.length === 0) return new Map();
  const exposure = exposureOf(past.times);
  const recency = (age: number): number => Math.exp((-Math.LN2 * age) / VOLUME_HALF_LIFE);
  const slots = new Uint8Array(past.times.length);
  const bySlot = new Float64Array(HOURS_IN_WEEK);
  let recentCount = 0;
  for (let row = exposure.first; row < slots.length; row++) {
    slots[row] = hourOfWeek(past.times[row]!);
    bySlot[slots[row]!]! += 1;
    recentCount += recency(exposure.ages[row]!);
  }
  const rates = weeklyRates(
    bySlot,
    exposure.hours(() => 1),
  );
  const trend = recentCount / dot(rates, exposure.hours(recency));
  const wanted = rates.map((rate, slot) => rate * trend * hours[slot]!);
  const total = sum(wanted);
  if (!(total > 0)) return new Map();

  const counts = countsByCell(past, exposure);
  const local = localFactors(past, exposure.first, counts, slots, wanted);
  const weights = followDrift(past, exposure, counts).map((weight, cell) => weight * local[cell]!);
  const scale = total / sum(weights);
  return poolWithNeighbours(
    past.cellIds,
    counts,
    weights.map((weight) => weight * scale),
  );
}
