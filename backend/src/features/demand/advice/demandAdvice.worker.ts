import type { VehicleType } from '@ambufleet/core/api/vehicles';
import { serve } from '../../../workers/serve';
import { centreOf } from '../cells';
import type { Outlook } from '../history/outlook';
import { choosePosts, rankPosts } from '../model/posts';
import { sitesAround, DemandGrid } from './demandGrid';
import { coverNow } from './fleetCover';
import { planMoves, type MoveRequest } from './planMoves';
import { lacksRoads, learnRoads, nextBatch } from './roadCache';
import type { Travel } from './travel';

/** Among posts that cover the same calls, the search prefers the one nearer to them. */
const PREFERENCE_FOR_NEARNESS = 0.01;

const methods = {
  nextBatch,
  learnRoads,

  /** The vehicles' own cells come first, since coverage needs only those. */
  cellsLackingRoads: (travel: Travel, demandCells: string[], vehicleCells: string[]) =>
    [...new Set([...vehicleCells, ...sitesAround(travel, demandCells)])].filter((cell) =>
      lacksRoads(travel, cell),
    ),

  posts(travel: Travel, outlook: Outlook, count: number) {
    const grid = new DemandGrid(travel, outlook);
    const sites = grid.refined(grid.drivableSites());
    const reaches = sites.map((site) => grid.reachFrom(site, PREFERENCE_FOR_NEARNESS));
    const { chosen, runnerUp } = choosePosts(grid.demand, reaches, count);
    const exactReach = (place: number) => grid.reachFrom(sites[place]!);
    const { ranked, oneMoreAdds } = rankPosts(grid.demand, chosen.map(exactReach), runnerUp.map(exactReach));
    const items = ranked.map(({ place, adds }) => ({ ...centreOf(sites[chosen[place]!]!), adds }));
    return { items, oneMoreAdds, basis: grid.basis(sites) };
  },

  coverage(travel: Travel, outlook: Outlook, request: MoveRequest, only?: VehicleType) {
    const grid = new DemandGrid(travel, outlook);
    const sites = grid.drivableSites();
    const basis = grid.basis(sites);
    return {
      ...coverNow(grid, outlook.mix, request.fleet, only),
      // New advice waits for the road times, or it would change when they come.
      moves: planMoves(grid, outlook.mix, basis === 'measuring' ? [] : sites, request),
      basis,
    };
  },
};

export type AdviceMethods = typeof methods;
serve(methods);
