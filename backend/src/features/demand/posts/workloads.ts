import type { DemandGrid } from '../advice/demandGrid';
import { minutesAfterArriving } from '../advice/travel';

/** Neighbours are busy together: each nearer vehicle that is busy raises the odds that the next is, by this share. */
const CROWDING = 0.3;
/** Enough for the workloads to settle after one vehicle has moved. */
const ROUNDS = 3;
/** In response targets. Stray calls from far away would otherwise decide the workloads. */
const LONGEST_DRIVE = 4;
/** A call is followed down this many of its nearest posts. Beyond them it is late, and anyone's. */
const DEPTH = 5;

/** Each cell's nearest vehicles in order, `DEPTH` to a cell. */
interface Ranking {
  vehicles: Uint16Array;
  kms: Float32Array;
}

export interface Load {
  /** As the average call finds it, so busy hours count for more. */
  callsAnHour: number;
  tripMinutes: number;
}

function insert({ vehicles, kms }: Ranking, vehicle: number, kmsToCells: Float32Array): void {
  for (let cell = 0; cell < kmsToCells.length; cell++) {
    const km = kmsToCells[cell]!;
    let at = (cell + 1) * DEPTH - 1;
    if (km >= kms[at]!) continue;
    for (; at > cell * DEPTH && kms[at - 1]! > km; at--) {
      kms[at] = kms[at - 1]!;
      vehicles[at] = vehicles[at - 1]!;
    }
    kms[at] = km;
    vehicles[at] = vehicle;
  }
}

/**
 * The share of calls reached in time when each vehicle is as busy as its own post makes it, in the manner of Larson's
 * hypercube approximation: a call goes to the nearest vehicle that is free, which makes that one busier in turn.
 */
export class Workloads {
  private readonly kms: Float32Array[];
  /** For each vehicle, its time busy over its time free. */
  private odds: Float64Array;
  private readonly others: Ranking;
  private readonly trial: Ranking;
  private lifted = 0;
  /** For each cell, the demand reached late in the layout last tried. */
  readonly missed: Float64Array;

  constructor(
    private readonly grid: DemandGrid,
    private readonly load: Load,
    posts: readonly string[],
  ) {
    const size = grid.cells.length * DEPTH;
    const ranking = (): Ranking => ({ vehicles: new Uint16Array(size), kms: new Float32Array(size) });
    [this.others, this.trial] = [ranking(), ranking()];
    this.kms = posts.map((post) => grid.kmsFrom(post));
    this.odds = new Float64Array(posts.length);
    this.missed = new Float64Array(grid.cells.length);
    this.lift(0);
    for (let round = 0; round <= ROUNDS; round++) this.put(posts[0]!);
  }

  /** Picks the vehicle that `shareWith` and `put` are about. */
  lift(vehicle: number): void {
    this.lifted = vehicle;
    this.others.kms.fill(Infinity);
    this.kms.forEach((kms, other) => other !== vehicle && insert(this.others, other, kms));
  }

  shareWith(site: string): number {
    return this.settle(this.grid.kmsFrom(site), this.odds.slice());
  }

  put(site: string): void {
    this.kms[this.lifted] = this.grid.kmsFrom(site);
    this.settle(this.kms[this.lifted]!, this.odds);
  }

  private settle(kms: Float32Array, odds: Float64Array): number {
    this.trial.kms.set(this.others.kms);
    this.trial.vehicles.set(this.others.vehicles);
    insert(this.trial, this.lifted, kms);
    for (let round = 0; round < ROUNDS; round++) this.shareOutCalls(odds);
    return this.shareInTime(odds);
  }

  /** By vehicle and rank: the chance that it is free when all nearer ones are busy. */
  private chancesFree(odds: Float64Array): Float64Array {
    const chances = new Float64Array(odds.length * DEPTH);
    for (let at = 0; at < chances.length; at++)
      chances[at] = 1 / (1 + odds[Math.floor(at / DEPTH)]! * (1 + CROWDING * (at % DEPTH)));
    return chances;
  }

  private shareOutCalls(odds: Float64Array): void {
    const { demand, speedKmh, travel } = this.grid;
    const { vehicles, kms } = this.trial;
    const free = this.chancesFree(odds);
    const depth = Math.min(DEPTH, odds.length);
    const farthest = LONGEST_DRIVE * travel.limitKm;
    const [calls, driven] = [new Float64Array(odds.length), new Float64Array(odds.length)];
    let unanswered = 0;
    for (let cell = 0; cell < demand.length; cell++) {
      let left = demand[cell]!;
      for (let rank = 0, at = cell * DEPTH; rank < depth; rank++, at++) {
        const vehicle = vehicles[at]!;
        const taken = left * free[vehicle * DEPTH + rank]!;
        calls[vehicle]! += taken;
        driven[vehicle]! += taken * (kms[at]! < farthest ? kms[at]! : farthest);
        left -= taken;
      }
      unanswered += left;
    }
    const { callsAnHour, tripMinutes } = this.load;
    const hoursAfterArriving = minutesAfterArriving(travel, tripMinutes) / 60;
    odds.forEach((before, vehicle) => {
      const hours =
        calls[vehicle]! * hoursAfterArriving +
        driven[vehicle]! / speedKmh +
        (unanswered / odds.length) * (tripMinutes / 60);
      odds[vehicle] = callsAnHour * hours * (1 + before);
    });
  }

  private shareInTime(odds: Float64Array): number {
    const { grid, missed } = this;
    const { vehicles, kms } = this.trial;
    const free = this.chancesFree(odds);
    let share = 0;
    for (let cell = 0; cell < missed.length; cell++) {
      let left = grid.demand[cell]!;
      let reached = 0;
      for (let rank = 0, at = cell * DEPTH; rank < DEPTH; rank++, at++) {
        const part = grid.partInReach(kms[at]!);
        if (part === 0) break;
        const taken = left * free[vehicles[at]! * DEPTH + rank]!;
        reached += taken * part;
        left -= taken;
      }
      missed[cell] = grid.demand[cell]! - reached;
      share += reached;
    }
    return share;
  }
}
