import type { Network, Pool } from './network';

/** What each counts for, in km. */
export interface Costs {
  vehicle: number;
  move: number;
  leftOver: number;
}

/** A vehicle outweighs all possible km by this much, so that km cannot shift even a part of one. */
const RANK_MARGIN = 10;
const LONGEST_DRIVES_A_VEHICLE = 5;
const VEHICLES_A_RUN = 4;

/** Each outweighs any amount of what ranks below it. */
export function strictCosts({ mostKm, blocks, pools }: Network): Costs {
  const vehicle = Math.ceil(RANK_MARGIN * mostKm);
  const step = blocks.flat().length + 1;
  const move = pools.some(({ moves }) => moves.some(Boolean)) ? vehicle * step : vehicle;
  return { vehicle, move, leftOver: move * step };
}

/** The same order with smaller steps, without which a first-order method would not converge. */
export function gentleCosts({ longestKm }: Network): Costs {
  const vehicle = LONGEST_DRIVES_A_VEHICLE * longestKm;
  return { vehicle, move: vehicle, leftOver: VEHICLES_A_RUN * vehicle };
}

export function tollOf(costs: Costs, pool: Pool, run: number): number {
  return pool.innerKm[run]! + pool.moves[run]! * costs.move;
}
