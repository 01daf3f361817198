import type { Point } from '@ambufleet/core/geo';
import type { Site } from '../advice/demandGrid';
import { flatKm, type Vehicle } from '../replay/simulator';
import { CoverAhead, type Member, type Prospect } from './coverAhead';
import { CHARGE_A_KM, Shortlists } from './shortlists';

/** In calls reached in time, for disturbing a crew. */
const CHARGE_A_MOVE = 0.015;
/** Advice once given stays while it is worth half as much, so that it does not flip between polls. */
const WORTH_KEEPING = CHARGE_A_MOVE / 2;
/** A vehicle that is free this soon is planned for too, so that no other is moved to a gap that it can fill. */
const PLANNED_AHEAD_MINUTES = 25;
/** How many vehicles' best moves are improved. Weighing fewer is quicker, but leaves more calls late. */
const RIVALS = 4;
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

  constructor(
    private readonly prospect: Prospect,
    private readonly fleet: readonly Vehicle[],
    private readonly now: number,
  ) {
    this.cover = new CoverAhead(prospect, fleet, now);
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
    const shortlists = new Shortlists(this.prospect, cover);
    const moves: PlannedMove[] = [];
    const mostSteps = Math.min(STEPS.most, Math.max(STEPS.least, STEPS.aVehicle * fleet.length));
    for (let steps = 0; steps < mostSteps && moves.length < most; steps++) {
      const step = this.bestStep([...movable], shortlists);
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
  private bestStep(movable: readonly number[], shortlists: Shortlists): PlannedMove[] {
    shortlists.recount();
    const options = movable
      .flatMap((vehicle) => this.bestStart(vehicle, shortlists) ?? [])
      .sort(byGain)
      .slice(0, RIVALS)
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

  private bestStart(vehicle: number, shortlists: Shortlists): Option | null {
    const member = this.cover.members[vehicle]!;
    const sites = shortlists.of(member);
    if (sites.length === 0) return null;
    const [best] = this.weigh(member, (gainOf) =>
      sites.map((to) => ({ vehicle, to, gain: gainOf(to) })).sort(byGain),
    );
    return best!.gain > 0 ? best! : null;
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
