/** The demand cells that a vehicle at one place reaches in time, and what part of each. */
export interface Reach {
  cells: Int32Array;
  parts: Float32Array;
}

/** The places that reach cell `c` are `places[starts[c]]` up to `places[starts[c + 1]]`. */
export interface ReachedFrom {
  starts: Int32Array;
  places: Int32Array;
  parts: Float32Array;
}

export function reachedFrom(cellCount: number, reaches: readonly Reach[]): ReachedFrom {
  const starts = new Int32Array(cellCount + 1);
  for (const { cells } of reaches) for (const cell of cells) starts[cell + 1]! += 1;
  for (let cell = 0; cell < cellCount; cell++) starts[cell + 1]! += starts[cell]!;
  const places = new Int32Array(starts[cellCount]!);
  const parts = new Float32Array(places.length);
  const next = starts.slice();
  reaches.forEach((reach, place) => {
    for (let index = 0; index < reach.cells.length; index++) {
      const at = next[reach.cells[index]!]!++;
      places[at] = place;
      parts[at] = reach.parts[index]!;
    }
  });
  return { starts, places, parts };
}

/** Just short of 1, so that taking a vehicle away can undo adding it. */
const FULLEST_PART = 1 - 1e-4;

/** Keeps, as vehicles come and go, the demand still out of reach and what each place would add. */
export class Cover {
  /** For each cell, the demand that no vehicle reaches. */
  readonly missed: Float64Array;
  /** For each place, the demand that one more vehicle there would add. */
  readonly gains: Float64Array;
  covered = 0;
  private readonly logMissedPart: Float64Array;
  private readonly reachedFrom: ReachedFrom;

  constructor(
    private readonly demand: Float64Array,
    private readonly reaches: readonly Reach[],
    /** The share of the time for which a vehicle is away on trips. */
    private readonly busy = 0,
  ) {
    this.missed = demand.slice();
    this.gains = new Float64Array(reaches.length);
    this.logMissedPart = new Float64Array(demand.length);
    this.reachedFrom = reachedFrom(demand.length, reaches);
    const { places, parts, starts } = this.reachedFrom;
    for (let cell = 0; cell < demand.length; cell++) {
      for (let at = starts[cell]!; at < starts[cell + 1]!; at++) {
        parts[at] = Math.min(parts[at]! * (1 - busy), FULLEST_PART);
        this.gains[places[at]!]! += parts[at]! * demand[cell]!;
      }
    }
  }

  add(place: number): void {
    this.change(place, 1);
  }

  remove(place: number): void {
    this.change(place, -1);
  }

  /** The place where one more vehicle adds most. */
  best(): number {
    const { gains } = this;
    let best = 0;
    for (let place = 1; place < gains.length; place++) if (gains[place]! > gains[best]!) best = place;
    return best;
  }

  private change(place: number, vehicles: 1 | -1): void {
    const { gains, missed, logMissedPart } = this;
    const { starts, places, parts } = this.reachedFrom;
    const reach = this.reaches[place]!;
    for (let index = 0; index < reach.cells.length; index++) {
      const cell = reach.cells[index]!;
      logMissedPart[cell]! +=
        vehicles * Math.log1p(-Math.min(reach.parts[index]! * (1 - this.busy), FULLEST_PART));
      const change = this.demand[cell]! * Math.exp(logMissedPart[cell]!) - missed[cell]!;
      missed[cell]! += change;
      this.covered -= change;
      for (let at = starts[cell]!, end = starts[cell + 1]!; at < end; at++)
        gains[places[at]!]! += change * parts[at]!;
    }
  }
}

export function missedInReach(missed: Float64Array, { cells, parts }: Reach): number {
  let total = 0;
  for (let index = 0; index < cells.length; index++) total += missed[cells[index]!]! * parts[index]!;
  return total;
}
