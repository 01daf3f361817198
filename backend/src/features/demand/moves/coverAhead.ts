import type { Point } from '@ambufleet/core/geo';
import type { DemandGrid, Site } from '../advice/demandGrid';
import type { Destinations } from '../advice/destinations';
import { targetMinutesOf } from '../advice/travel';
import { missedInReach } from '../model/cover';
import { sum } from '../model/shrink';
import type { Vehicle } from '../replay/simulator';

/** The time ahead is cut into spells that begin after this many response targets. The last has no end. */
const SPELLS_BEGIN = [0, 0.8, 1.8, 3.2];
const LAST = SPELLS_BEGIN.length - 1;
/** A layout lasts until about this share of the fleet has been sent out, or one vehicle. */
const SHARE_SENT_IN_A_LAYOUT = 0.2;
/** One shift. */
const LONGEST_LAYOUT_MINUTES = 12 * 60;
/** Later moves mend about half of the gaps that dispatches open, so only the rest needs a second vehicle now. */
const SHARE_OF_GAPS_UNMENDED = 0.5;
/** The chance that a vehicle which is free now has been taken nears its usual level over this many trips' time. */
const TRIPS_TO_SETTLE = 0.6;
const CHANCE_TAKEN = { least: 0.02, most: 0.8 };

/** What is expected of the next hours. */
export interface Prospect {
  grid: DemandGrid;
  destinations: Destinations;
  /** For each type that is called for, each cell's share of all calls. */
  layers: { type: number; demand: Float64Array }[];
  callsAnHour: number;
  tripMinutes: number;
}

interface Spell {
  from: number;
  to: number;
  middle: number;
  /** The calls expected in it while the layout lasts. */
  calls: number;
}

export interface Member {
  readonly vehicle: Vehicle;
  /** The layers that it answers. */
  readonly layers: number[];
  /** The share of all calls that is in its reach, where it was first bound for. */
  readonly inReach: number;
  goal: Point;
  /** For each spell: where it is, and the chance that it is free. */
  path: Site[];
  chances: number[];
}

/** The calls that the fleet can expect to reach in time, as its vehicles drive, come free and are taken. */
export class CoverAhead {
  readonly members: Member[];
  readonly calls: number;
  private readonly spells: Spell[];
  /** By spell, layer and cell: the demand that no vehicle is there for. */
  private readonly missed: Float64Array[][];

  constructor(
    private readonly prospect: Prospect,
    fleet: readonly Vehicle[],
    private readonly now: number,
  ) {
    const { grid, layers, callsAnHour, tripMinutes } = prospect;
    const callsAMinute = callsAnHour / 60;
    const lasts = Math.min(
      LONGEST_LAYOUT_MINUTES,
      Math.max(1, SHARE_SENT_IN_A_LAYOUT * fleet.length) / callsAMinute,
    );
    const callsBetween = (from: number, to: number): number =>
      from < to ? callsAMinute * lasts * (Math.exp(-from / lasts) - Math.exp(-to / lasts)) : 0;
    const begins = SPELLS_BEGIN.map((targets) => targets * targetMinutesOf(grid.travel));
    this.spells = begins.map((from, spell) => {
      const to = begins[spell + 1] ?? Infinity;
      return {
        from,
        to,
        middle: (from + (spell < LAST ? to : from + lasts)) / 2,
        calls: callsBetween(from, to),
      };
    });
    this.calls = callsBetween(0, Infinity);
    this.missed = begins.map(() => layers.map(({ demand }) => demand.slice()));
    this.members = fleet.map((vehicle) => {
      const goal = vehicle.headingTo ?? vehicle;
      const served = [...layers.keys()].filter((layer) => vehicle.serves.includes(layers[layer]!.type));
      const path = this.pathOf(vehicle, goal);
      const inReach = sum(served.map((layer) => missedInReach(layers[layer]!.demand, path[LAST]!.reach)));
      return { vehicle, layers: served, inReach, goal, path, chances: [] };
    });

    const usuallyTaken = Math.min(
      CHANCE_TAKEN.most,
      (SHARE_OF_GAPS_UNMENDED * callsAMinute * tripMinutes) / fleet.length,
    );
    const shares = this.sharesOfCalls();
    this.members.forEach((member, index) => {
      const [freeIn, leavesIn] = [Math.max(0, member.vehicle.freeAt - now), member.vehicle.leavesAt - now];
      const odds = (shares[index]! * fleet.length * usuallyTaken) / (1 - usuallyTaken);
      // The later it comes free, the likelier it is to be wanted elsewhere by then.
      const reliance = Math.exp(-((freeIn / lasts) ** 2));
      member.chances = this.spells.map(({ from, to, middle, calls }) => {
        const present = callsBetween(Math.max(from, freeIn), Math.min(to, leavesIn)) / (calls || 1);
        const settled =
          middle > freeIn ? 1 - Math.exp((freeIn - middle) / (TRIPS_TO_SETTLE * tripMinutes)) : 0;
        return present * reliance * (1 - Math.max(CHANCE_TAKEN.least, (settled * odds) / (1 + odds)));
      });
      this.add(member);
    });
  }

  /** By layer and cell, once every vehicle has arrived. */
  get missedAtLast(): readonly Float64Array[] {
    return this.missed[LAST]!;
  }

  /** Runs `work` with the vehicle taken out. `worth` gives the calls that it would add by driving to a goal. */
  without<Result>(member: Member, work: (worth: (goal: Point) => number) => Result): Result {
    this.remove(member);
    const result = work((goal) => this.worth(member, goal));
    this.add(member);
    return result;
  }

  send(member: Member, goal: Point): void {
    this.remove(member);
    member.goal = goal;
    member.path = this.pathOf(member.vehicle, goal);
    this.add(member);
  }

  private worth({ vehicle, layers, chances }: Member, goal: Point): number {
    const path = this.pathOf(vehicle, goal);
    let calls = 0;
    for (let spell = 0; spell <= LAST; spell++) {
      const weight = chances[spell]! * this.spells[spell]!.calls;
      for (const layer of layers)
        calls += weight * missedInReach(this.missed[spell]![layer]!, path[spell]!.reach);
    }
    return calls;
  }

  private pathOf(vehicle: Vehicle, goal: Point): Site[] {
    const { grid } = this.prospect;
    const { lat, lon } = vehicle;
    const minutes = (60 * grid.km(vehicle, goal)) / grid.speedKmh;
    const setsOff = Math.max(0, vehicle.freeAt - this.now);
    const end = grid.siteAt(goal.lat, goal.lon);
    return this.spells.map(({ middle }, spell) => {
      const driven = Math.max(0, middle - setsOff);
      if (spell === LAST || driven >= minutes) return end;
      const part = driven / minutes;
      return grid.siteAt(lat + part * (goal.lat - lat), lon + part * (goal.lon - lon));
    });
  }

  /**
   * Each vehicle's share of all calls. Busier places have more vehicles too, so it grows as the root of the demand in
   * reach. Counting the neighbours instead would send a spare vehicle to and fro, since the side it left looks busier.
   */
  private sharesOfCalls(): number[] {
    const workloads = this.members.map(({ inReach }) => Math.sqrt(inReach));
    const total = sum(workloads) || 1;
    return workloads.map((workload) => workload / total);
  }

  private add(member: Member): void {
    this.change(member, true);
  }

  private remove(member: Member): void {
    this.change(member, false);
  }

  private change({ layers, path, chances }: Member, isAdded: boolean): void {
    for (let spell = 0; spell <= LAST; spell++) {
      const chance = chances[spell]!;
      const { cells, parts } = path[spell]!.reach;
      for (const layer of chance > 0 ? layers : []) {
        const missed = this.missed[spell]![layer]!;
        for (let index = 0; index < cells.length; index++) {
          const left = 1 - chance * parts[index]!;
          missed[cells[index]!]! *= isAdded ? left : 1 / left;
        }
      }
    }
  }
}
