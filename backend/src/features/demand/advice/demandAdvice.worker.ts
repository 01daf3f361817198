import { serve } from '../../../workers/serve';
import { adviseMoves } from '../moves/adviseMoves';
import { fleetCover } from '../moves/fleetCover';
import { advisePosts } from '../posts/advisePosts';
import { sitesAround } from './demandGrid';
import { knownRoads, lacksRoads, learnRoads, nextBatch } from './roadCache';
import type { Travel } from './travel';

const methods = {
  nextBatch,
  learnRoads,
  knownRoads,

  /** The vehicles' own cells come first, since coverage needs only those. */
  cellsLackingRoads: (travel: Travel, demandCells: string[], vehicleCells: string[]) =>
    [...new Set([...vehicleCells, ...sitesAround(travel, demandCells)])].filter((cell) =>
      lacksRoads(travel, cell),
    ),

  posts: advisePosts,
  moves: adviseMoves,
  cover: fleetCover,
};

export type AdviceMethods = typeof methods;
serve(methods);
