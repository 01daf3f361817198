import type { Point } from '@ambufleet/core/geo';
import type { Site } from '../advice/demandGrid';
import { missedInReach } from '../model/cover';
import { flatKm, narrowingAt, type Vehicle } from '../replay/simulator';
import { CoverAhead, type Member, type Prospect } from './coverAhead';

/** Charges, in calls reached in time: for disturbing a crew, and for diesel. */
const CHARGE_A_MOVE = 0.015;
const CHARGE_A_KM = 0.0003;
/** Advice once given stays while it is worth half as much, so that it does not flip between polls. */
const WORTH_KEEPING = CHARGE_A_MOVE / 2;
/** A vehicle that is free this soon is planned for too, so that no other is moved to a gap that it can fill. */
const PLANNED_AHEAD_MINUTES = 25;
/** In the rough judgement, a drive of this many response targets leaves a third of the gain, unless stranded. */
const LONG_DRIVE = 4;
/** A vehicle is stranded with less than this part of an even share of the calls in its reach. */
const STRANDED_BELOW = 0.05;
/** A start nearly as good as where the vehicle is may have a better site beside it. */
const NEARLY_AS_GOOD = 0.9;
/** How many starts are weighed in full for each vehicle, and how many vehicles' best moves are then improved. */
const SHORTLIST = 4;
/** Bounds the time for one answer. A fleet that needs more gets the rest when it next asks. */
const STEPS = { aVehicle: 1 / 3, least: 12, most: 60 };

export interface PlannedMove {
  /** Its position in the fleet. */
  vehicle: number;
  to: Site;
}

interface Option extends PlannedMove {
  gain: number;
}

const byGain = (one: { gain: number }, other: { gain: number }): number => other.gain - one.gain;

/** Finds the moves that gain more calls reached in time than they are charged. */
export class MovePlanner {
  private readonly cover: CoverAhead;
  private readonly atStarts: Float64Array;

  constructor(
    private readonly prospect: Prospect,
    private readonly fleet: readonly Vehicle[],
    private readonly now: number,
  ) {
    this.cover = new CoverAhead(prospect, fleet, now);
    this.atStarts = new Float64Array(prospect.destinations.starts.length);
  }

  /** Takes earlier suggestions as made, and returns those that are still worth it. */
  keep(suggested: readonly PlannedMove[]): PlannedMove[] {
    const { cover } = this;
    for (const { vehicle, to } of suggested) cover.send(cover.members[vehicle]!, to);
    return suggested.filter(({ vehicle }) => {
      const member = cover.members[vehicle]!;
      const isWorthIt = -this.weigh(member, (gainOf) => gainOf(member.vehicle)) >= WORTH_KEEPING;
      if (!isWorthIt) cover.send(member, member.vehicle);
      return isWorthIt;
    });
  }

  /** The best first, each taking those before it as made. A relay's second half may go one past `most`. */
  bestMoves(leftAlone: readonly number[] = [], most = Infinity): PlannedMove[] {
    const { cover, fleet, now } = this;
    const movable = new Set(
      [...fleet.keys()].filter((index) => fleet[index]!.freeAt <= now + PLANNED_AHEAD_MINUTES),
    );
    for (const index of leftAlone) movable.delete(index);
    const moves: PlannedMove[] = [];
    const mostSteps = Math.min(STEPS.most, Math.max(STEPS.least, STEPS.aVehicle * fleet.length));
    for (let steps = 0; steps < mostSteps && moves.length < most; steps++) {
      const step = this.bestStep([...movable]);
      if (step.length === 0) break;
      for (const { vehicle, to } of step) {
        cover.send(cover.members[vehicle]!, to);
        movable.delete(vehicle);
        if (fleet[vehicle]!.freeAt <= now) moves.push({ vehicle, to });
      }
    }
    return moves;
  }

  /** One move, a relay of two, or nothing. */
  private bestStep(movable: readonly number[]): PlannedMove[] {
    const { starts } = this.prospect.destinations;
    const gaps = this.cover.missedAtLast.map((missed) =>
      starts.map(({ reach }) => missedInReach(missed, reach)),
    );
    const options = movable
      .flatMap((vehicle) => this.bestStart(vehicle, gaps) ?? [])
      .sort(byGain)
      .slice(0, SHORTLIST)
      .map((option) => this.walkOn(option));
    const steps = options.flatMap((option) => [
      { moves: [option], gain: option.gain - CHARGE_A_MOVE },
      ...movable.flatMap((other) => this.relay(option, other) ?? []),
    ]);
    const [best] = steps.sort(byGain);
    return best && best.gain > 0 ? best.moves : [];
  }

  /** `gainOf` gives what a new goal gains over the present one, less the diesel. */
  private weigh<Result>(member: Member, work: (gainOf: (goal: Point) => number) => Result): Result {
    return this.cover.without(member, (worth) => {
      const net = (goal: Point): number =>
        worth(goal) - CHARGE_A_KM * this.prospect.grid.km(member.vehicle, goal);
      const present = net(member.goal);
      return work((goal) => net(goal) - present);
    });
  }

  private bestStart(vehicle: number, gaps: number[][]): Option | null {
    const member = this.cover.members[vehicle]!;
    const sites = this.shortlist(member, gaps);
    if (sites.length === 0) return null;
    const [best] = this.weigh(member, (gainOf) =>
      sites.map((to) => ({ vehicle, to, gain: gainOf(to) })).sort(byGain),
    );
    return best!.gain > 0 ? best! : null;
  }

  /** Judges every start roughly: by what the vehicle would add once there, less for a longer drive. */
  private shortlist({ vehicle, layers, path, chances }: Member, gaps: number[][]): Site[] {
    const { atStarts, cover, prospect } = this;
    const { starts: sites, reachedFrom } = prospect.destinations;
    const { starts, places, parts } = reachedFrom;
    const { reach } = path.at(-1)!;
    const chance = chances.at(-1)!;
    let here = 0;
    let inReach = 0;
    atStarts.fill(0);
    for (const layer of layers) {
      const missed = cover.missedAtLast[layer]!;
      const gap = gaps[layer]!;
      for (let start = 0; start < atStarts.length; start++) atStarts[start]! += gap[start]!;
      for (let index = 0; index < reach.cells.length; index++) {
        const cell = reach.cells[index]!;
        const withoutIt = missed[cell]! / (1 - chance * reach.parts[index]!);
        const uncovered = withoutIt - missed[cell]!;
        here += withoutIt * reach.parts[index]!;
        for (let at = starts[cell]!, end = starts[cell + 1]!; at < end; at++)
          atStarts[places[at]!]! += uncovered * parts[at]!;
      }
      inReach += missedInReach(prospect.layers[layer]!.demand, reach);
    }

    const { limitKm, detour } = prospect.grid.travel;
    const longKm = inReach * this.fleet.length < STRANDED_BELOW ? Infinity : LONG_DRIVE * limitKm;
    const narrowing = narrowingAt(vehicle.lat);
    const best: { site: Site; gain: number }[] = [];
    let bar = 0;
    for (let start = 0; start < atStarts.length; start++) {
      const once = (atStarts[start]! - NEARLY_AS_GOOD * here) * cover.calls * chance;
      if (once <= bar) continue;
      const km = detour * flatKm(vehicle, sites[start]!, narrowing);
      const gain = once * Math.exp(-km / longKm) - CHARGE_A_KM * km;
      if (gain <= bar) continue;
      best.push({ site: sites[start]!, gain });
      if (best.sort(byGain).length >= SHORTLIST) bar = best[SHORTLIST - 1]!.gain;
    }
    return best.slice(0, SHORTLIST).map(({ site }) => site);
  }

  /** Steps from cell to cell while that gains. */
  private walkOn(option: Option): Option {
    return this.weigh(this.cover.members[option.vehicle]!, (gainOf) => {
      let best = option;
      const tried = new Set([option.to]);
      for (let from = null; from !== best.to;) {
        from = best.to;
        for (const to of this.prospect.destinations.nextTo(from)) {
          if (tried.has(to)) continue;
          tried.add(to);
          const gain = gainOf(to);
          if (gain > best.gain) best = { vehicle: option.vehicle, to, gain };
        }
      }
      return best;
    });
  }

  /** A vehicle on the way takes the far gap, and the first takes its place, which closes the gap sooner. */
  private relay({ vehicle, to }: Option, other: number): { moves: PlannedMove[]; gain: number } | null {
    const { cover, prospect } = this;
    const [first, second] = [cover.members[vehicle]!, cover.members[other]!];
    const place = second.path.at(-1)!;
    const km = flatKm(first.vehicle, to);
    if (first === second || flatKm(second.vehicle, to) > km || flatKm(first.vehicle, place) > km) return null;
    if (!prospect.destinations.allows(place)) return null;
    const { goal } = first;
    const firstGain = this.weigh(first, (gainOf) => gainOf(place));
    cover.send(first, place);
    const secondGain = this.weigh(second, (gainOf) => gainOf(to));
    cover.send(first, goal);
    return {
      moves: [
        { vehicle: other, to },
        { vehicle, to: place },
      ],
      gain: firstGain + secondGain - 2 * CHARGE_A_MOVE,
    };
  }
}
