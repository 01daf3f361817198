import type { Site } from '../advice/demandGrid';
import type { CoverAhead, Member, Prospect } from './coverAhead';

/** In calls reached in time, for diesel. */
export const CHARGE_A_KM = 0.0003;
/** How many starts are kept for a vehicle. */
const SHORTLIST = 4;
/** A drive of this many response targets leaves a third of the gain, unless stranded. */
const LONG_DRIVE = 4;
/** A start nearly as good as where the vehicle is may have a better site beside it. */
const NEARLY_AS_GOOD = 0.9;
/** A vehicle is stranded with less than this part of an even share of the calls in its reach. */
const STRANDED_BELOW = 0.05;
/** A smaller change in a cell's share of calls is rounding error. */
const NEGLIGIBLE = 1e-12;

/** Judges every start roughly: by what a vehicle would add once there, less for a longer drive. */
export class Shortlists {
  /** By layer and start: the missed demand in its reach. */
  private readonly gaps: Float64Array[];
  /** By layer and cell: the missed demand that `gaps` holds. */
  private readonly counted: Float64Array[];
  private readonly atStarts: Float64Array;

  constructor(
    private readonly prospect: Prospect,
    private readonly cover: CoverAhead,
  ) {
    const { layers, destinations } = prospect;
    this.atStarts = new Float64Array(destinations.starts.length);
    this.gaps = layers.map(() => new Float64Array(destinations.starts.length));
    this.counted = layers.map(({ demand }) => new Float64Array(demand.length));
  }

  /** Takes in what has changed since the last count. */
  recount(): void {
    this.cover.missedAtLast.forEach((missed, layer) => {
      const counted = this.counted[layer]!;
      for (let cell = 0; cell < missed.length; cell++) {
        const change = missed[cell]! - counted[cell]!;
        if (Math.abs(change) > NEGLIGIBLE) this.spread(this.gaps[layer]!, cell, change);
      }
      counted.set(missed);
    });
  }

  of(member: Member): Site[] {
    const { atStarts, cover, prospect } = this;
    const { vehicle, chances, inReach } = member;
    const { starts } = prospect.destinations;
    const { limitKm } = prospect.grid.travel;
    const toBeat = NEARLY_AS_GOOD * this.countWithout(member);
    const calls = cover.calls * chances.at(-1)!;
    const longKm = inReach * cover.members.length < STRANDED_BELOW ? Infinity : LONG_DRIVE * limitKm;
    const kms = prospect.destinations.kmsFrom(prospect.grid.siteAt(vehicle.lat, vehicle.lon));
    const [sites, gains]: [Site[], number[]] = [[], []];
    let bar = 0;
    for (let start = 0; start < atStarts.length; start++) {
      const once = (atStarts[start]! - toBeat) * calls;
      const km = kms[start]!;
      // Most fail these kinder tests, which saves the exponential.
      if (once <= bar || once <= (bar + CHARGE_A_KM * km) * (1 + km / longKm)) continue;
      const gain = once * Math.exp(-km / longKm) - CHARGE_A_KM * km;
      if (gain <= bar) continue;
      let rank = Math.min(sites.length, SHORTLIST - 1);
      for (; rank > 0 && gains[rank - 1]! < gain; rank--) {
        sites[rank] = sites[rank - 1]!;
        gains[rank] = gains[rank - 1]!;
      }
      sites[rank] = starts[start]!;
      gains[rank] = gain;
      if (gains.length === SHORTLIST) bar = gains[SHORTLIST - 1]!;
    }
    return sites;
  }

  /** Fills `atStarts` with the demand that would be missed without the vehicle, and gives that at its own goal. */
  private countWithout({ layers, path, chances }: Member): number {
    const { atStarts } = this;
    const { cells, parts } = path.at(-1)!.reach;
    const chance = chances.at(-1)!;
    let here = 0;
    atStarts.fill(0);
    for (const layer of layers) {
      const missed = this.cover.missedAtLast[layer]!;
      const gaps = this.gaps[layer]!;
      for (let start = 0; start < atStarts.length; start++) atStarts[start]! += gaps[start]!;
      for (let index = 0; index < cells.length; index++) {
        const cell = cells[index]!;
        const withoutIt = missed[cell]! / (1 - chance * parts[index]!);
        here += withoutIt * parts[index]!;
        this.spread(atStarts, cell, withoutIt - missed[cell]!);
      }
    }
    return here;
  }

  /** Adds a cell's demand to every start that reaches it. */
  private spread(totals: Float64Array, cell: number, demand: number): void {
    const { starts, places, parts } = this.prospect.destinations.reachedFrom;
    for (let at = starts[cell]!, end = starts[cell + 1]!; at < end; at++)
      totals[places[at]!]! += demand * parts[at]!;
  }
}
