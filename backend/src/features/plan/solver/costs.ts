import type { Network, Pool } from './network';

/** What each counts for, in km. A repair's move counts as a vehicle. */
export interface Costs {
  vehicle: number;
  leftOver: number;
}

/** A vehicle outweighs all possible km by this much, so that km cannot shift even a part of one. */
const RANK_MARGIN = 10;
const LONGEST_DRIVES_A_VEHICLE = 5;
const VEHICLES_A_RUN = 4;

/** Each outweighs any amount of what ranks below it. */
export function strictCosts({ mostKm, blocks }: Network): Costs {
  const vehicle = Math.ceil(RANK_MARGIN * mostKm);
  return { vehicle, leftOver: vehicle * (blocks.flat().length + 1) };
}

/** The same order with smaller steps, without which a first-order method would not converge. */
export function gentleCosts({ longestKm }: Network): Costs {
  const vehicle = LONGEST_DRIVES_A_VEHICLE * longestKm;
  return { vehicle, leftOver: VEHICLES_A_RUN * vehicle };
}

export function tollOf(costs: Costs, pool: Pool, run: number): number {
  return pool.innerKm[run]! + pool.moves[run]! * costs.vehicle;
}
