import type { Point } from '@ambufleet/core/geo';
import type { Site } from '../advice/demandGrid';
import { bisect } from '../model/bisect';
import { flatKm, narrowingAt, type Vehicle } from '../replay/simulator';
import { CoverAhead, type Member, type Prospect } from './coverAhead';
import { CHARGE_A_KM, Shortlists } from './shortlists';

/** In calls reached in time, for disturbing a crew. */
const CHARGE_A_MOVE = 0.015;
/** Advice once given stays while it is worth half as much, so that it does not flip between polls. */
const WORTH_KEEPING = CHARGE_A_MOVE / 2;
/** A vehicle that is free this soon is planned for too, so that no other is moved to a gap that it can fill. */
const PLANNED_AHEAD_MINUTES = 25;
/** A vehicle is weighed in full if it roughly promises this much. */
const WORTH_WEIGHING = CHARGE_A_MOVE / 2;
/** Each step is the best of this many that gain. */
const RIVALS = 2;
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

/** A vehicle that may be worth moving. */
interface Lead {
  vehicle: number;
  /** Null once another move has outdated them. */
  sites: Site[] | null;
  promise: number;
}

interface Step {
  moves: PlannedMove[];
  gain: number;
}

function better<Choice extends { gain: number }>(one: Choice, other: Choice): Choice {
  return other.gain > one.gain ? other : one;
}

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
    const leads: Lead[] = [...movable].map((vehicle) => ({ vehicle, sites: null, promise: Infinity }));
    for (let steps = 0; steps < mostSteps && moves.length < most; steps++) {
      const step = this.bestStep(shortlists, leads, movable);
      if (step.length === 0) break;
      for (const { vehicle, to } of step) {
        cover.send(cover.members[vehicle]!, to);
        movable.delete(vehicle);
        if (fleet[vehicle]!.freeAt <= now) moves.push({ vehicle, to });
      }
      shortlists.recount();
      for (const lead of leads) lead.sites = null;
    }
    return moves;
  }

  /**
   * One move, a relay of two, or nothing. A move seldom makes another more promising, so only the leads that come up
   * are judged afresh, and one with nothing to gain is dropped.
   */
  private bestStep(shortlists: Shortlists, leads: Lead[], movable: ReadonlySet<number>): PlannedMove[] {
    const queue = (lead: Lead) =>
      leads.splice(
        bisect(leads.length, (index) => leads[index]!.promise < lead.promise),
        0,
        lead,
      );
    const gaining: Lead[] = [];
    let best: Step = { moves: [], gain: 0 };
    while (leads.length > 0 && gaining.length < RIVALS) {
      const lead = leads.pop()!;
      const { vehicle } = lead;
      if (!movable.has(vehicle)) continue;
      if (!lead.sites) {
        const { sites, promise } = shortlists.of(this.cover.members[vehicle]!);
        if (promise > WORTH_WEIGHING) queue({ vehicle, sites, promise });
        continue;
      }
      const option = this.bestSite(vehicle, lead.sites);
      const alone: Step = { moves: [option], gain: option.gain - CHARGE_A_MOVE };
      const partner = option.gain > 0 ? this.partnerFor(option, movable) : undefined;
      const step = partner === undefined ? alone : better(alone, this.relay(option, partner));
      if (step.gain > 0) gaining.push(lead);
      best = better(best, step);
    }
    gaining.forEach(queue);
    return best.moves;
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

  /** The best of the starts, and from there from cell to cell while that gains. */
  private bestSite(vehicle: number, starts: readonly Site[]): Option {
    return this.weigh(this.cover.members[vehicle]!, (gainOf) => {
      let best = { vehicle, to: starts[0]!, gain: -Infinity };
      const tried: Site[] = [];
      for (let sites = starts; sites.length > 0;) {
        for (const to of sites) best = better(best, { vehicle, to, gain: gainOf(to) });
        tried.push(...sites);
        const next = best.gain > 0 ? this.prospect.destinations.nextTo(best.to) : [];
        sites = next.filter((site) => !tried.includes(site));
      }
      return best;
    });
  }

  /** The vehicle on the way that would split a long drive most evenly. */
  private partnerFor({ vehicle, to }: Option, movable: ReadonlySet<number>): number | undefined {
    const { grid, destinations } = this.prospect;
    const from = this.fleet[vehicle]!;
    const narrowing = narrowingAt(from.lat);
    let leastKm = flatKm(from, to, narrowing);
    if (leastKm * grid.travel.detour < grid.travel.limitKm) return undefined;
    let partner: number | undefined;
    for (const other of movable) {
      const place = this.cover.members[other]!.path.at(-1)!;
      const km = Math.max(flatKm(from, place, narrowing), flatKm(this.fleet[other]!, to, narrowing));
      if (other === vehicle || km > leastKm || !destinations.allows(place)) continue;
      partner = other;
      leastKm = km;
    }
    return partner;
  }

  /** A vehicle on the way takes the far gap, and the first takes its place, which closes the gap sooner. */
  private relay({ vehicle, to }: Option, other: number): Step {
    const { cover } = this;
    const [first, second] = [cover.members[vehicle]!, cover.members[other]!];
    const place = second.path.at(-1)!;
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
