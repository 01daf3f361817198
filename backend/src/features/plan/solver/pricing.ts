import { tollOf, type Costs } from './costs';
import type { Chain, Prices } from './model';
import type { Network } from './network';

/** In km. A smaller saving is rounding. */
const NEGLIGIBLE = 1e-4;

/**
 * Searches every link of the network, in the model or not, for chains that would lower the cost at these prices.
 * `bound` is the Lagrangian one: no plan costs less, however rough the prices are.
 */
export function findChains(
  { blocks, links, pools }: Network,
  costs: Costs,
  prices: Prices,
): { chains: Chain[]; bound: number } {
  const chains: Chain[] = [];
  let bound = prices.total;
  /** The cost of the best chain from each run on; Infinity once a chain has taken the run. */
  const onward = new Float64Array(blocks.length);

  for (const pool of pools) {
    const { dutyFrom, exitKm, members } = pool;
    const netCost = (run: number) => tollOf(costs, pool, run) - prices.runs[run]!;

    function bestAfter(run: number): { next: number; km: number; cost: number } {
      const { to, km, leaveAt } = links[run]!;
      let [best, cost] = [-1, exitKm[run]!];
      const last = members.at(-1)!;
      for (let link = 0; link < to.length && to[link]! <= last; link++) {
        const through = km[link]! + onward[to[link]!]!;
        if (through < cost && leaveAt[link]! >= dutyFrom[to[link]!]!) {
          best = link;
          cost = through;
        }
      }
      return best < 0 ? { next: -1, km: cost, cost } : { next: to[best]!, km: km[best]!, cost };
    }

    function bestFirst(entryKm: Float64Array): { first: number; cost: number } {
      let [first, cost] = [-1, Infinity];
      for (const run of members)
        if (entryKm[run]! + onward[run]! < cost) [first, cost] = [run, entryKm[run]! + onward[run]!];
      return { first, cost };
    }

    onward.fill(Infinity);
    for (const run of members.toReversed()) onward[run] = netCost(run) + bestAfter(run).cost;
    const promising = pool.gaps
      .map((gap) => ({ gap, cost: prices.gaps[gap.index]! + bestFirst(gap.entryKm).cost }))
      .filter(({ cost }) => cost < 0)
      .sort((a, b) => a.cost - b.cost);

    // Each vehicle would pick the same best chain. Chains that share no run teach the model far more in a round.
    for (const { gap, cost: best } of promising) {
      bound += best;
      const { first } = bestFirst(gap.entryKm);
      if (first < 0) continue;
      const chain: Chain = { pool, gap, runs: [] };
      let cost = prices.gaps[gap.index]! + prices.rents[gap.index]! + gap.entryKm[first]!;
      for (let run = first; run >= 0;) {
        const { next, km } = bestAfter(run);
        chain.runs.push(run);
        cost += netCost(run) + km;
        run = next;
      }
      if (cost > -NEGLIGIBLE) continue;
      for (const run of chain.runs) onward[run] = Infinity;
      chains.push(chain);
    }
  }
  return { chains, bound };
}
