/** The demand cells that a vehicle at one place reaches in time, and what part of each. */
export interface Reach {
  cells: Int32Array;
  parts: Float32Array;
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
  /** The places that reach cell `c` are `places[starts[c]]` up to `places[starts[c + 1]]`. */
  private readonly starts: Int32Array;
  private readonly places: Int32Array;
  private readonly parts: Float32Array;

  constructor(
    private readonly demand: Float64Array,
    private readonly reaches: readonly Reach[],
  ) {
    this.missed = demand.slice();
    this.gains = new Float64Array(reaches.length);
    this.logMissedPart = new Float64Array(demand.length);
    this.starts = new Int32Array(demand.length + 1);
    for (const { cells } of reaches) for (const cell of cells) this.starts[cell + 1]! += 1;
    for (let cell = 0; cell < demand.length; cell++) this.starts[cell + 1]! += this.starts[cell]!;
    this.places = new Int32Array(this.starts[demand.length]!);
    this.parts = new Float32Array(this.places.length);
    const next = this.starts.slice();
    reaches.forEach(({ cells, parts }, place) => {
      for (let index = 0; index < cells.length; index++) {
        const at = next[cells[index]!]!++;
        this.places[at] = place;
        this.parts[at] = Math.min(parts[index]!, FULLEST_PART);
        this.gains[place]! += this.parts[at] * demand[cells[index]!]!;
      }
    });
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
    const { starts, places, parts, gains, missed, logMissedPart } = this;
    const reach = this.reaches[place]!;
    for (let index = 0; index < reach.cells.length; index++) {
      const cell = reach.cells[index]!;
      logMissedPart[cell]! += vehicles * Math.log1p(-Math.min(reach.parts[index]!, FULLEST_PART));
      const change = this.demand[cell]! * Math.exp(logMissedPart[cell]!) - missed[cell]!;
      missed[cell]! += change;
      this.covered -= change;
      for (let at = starts[cell]!, end = starts[cell + 1]!; at < end; at++)
        gains[places[at]!]! += change * parts[at]!;
    }
  }
}
