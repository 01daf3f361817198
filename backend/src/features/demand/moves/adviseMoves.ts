import { LRUCache } from 'lru-cache';
import { DemandGrid } from '../advice/demandGrid';
import { Destinations } from '../advice/destinations';
import { roadsLearnt } from '../advice/roadCache';
import type { Travel } from '../advice/travel';
import type { Expectation } from '../history/forAdvice';
import { TYPE_CODES } from '../history/importedRows';
import type { Vehicle } from '../replay/simulator';
import type { Prospect } from './coverAhead';
import { MovePlanner } from './movePlanner';

export interface CellMove {
  /** Its position in the fleet. */
  vehicle: number;
  cell: string;
}

/** What the next hours hold, whatever the fleet does. */
export interface Situation {
  travel: Travel;
  expectation: Expectation;
  callsAnHour: number;
  tripMinutes: number;
  /** The only cells to send vehicles to. */
  stands?: string[];
}

export interface MovesRequest {
  /** Its times are minutes from now. */
  fleet: Vehicle[];
  suggested?: CellMove[];
  leftAlone?: number[];
  most?: number;
}

const grounds = new LRUCache<string, Pick<Prospect, 'grid' | 'destinations' | 'layers'>>({ max: 8 });

export function prospectOf({ travel, expectation, stands, callsAnHour, tripMinutes }: Situation): Prospect {
  const key = JSON.stringify([expectation.stamp, travel, stands, roadsLearnt()]);
  if (!grounds.has(key)) {
    const grid = new DemandGrid(travel, expectation);
    const layers = Array.from({ length: TYPE_CODES }, (_, type) => ({
      type,
      demand: grid.demand.map((share, cell) => share * expectation.mix[cell * TYPE_CODES + type]!),
    })).filter(({ demand }) => demand.some((share) => share > 0));
    grounds.set(key, { grid, layers, destinations: new Destinations(grid, stands) });
  }
  return { ...grounds.get(key)!, callsAnHour, tripMinutes };
}

/** The suggestions that are still worth making, then new ones. */
export function adviseMoves(
  situation: Situation,
  { fleet, suggested = [], leftAlone = [], most = Infinity }: MovesRequest,
): CellMove[] {
  if (situation.callsAnHour === 0) return [];
  const prospect = prospectOf(situation);
  const { grid, destinations } = prospect;
  const planner = new MovePlanner(prospect, fleet, 0);
  const moves = planner.keep(suggested.map(({ vehicle, cell }) => ({ vehicle, to: grid.site(cell) })));
  // New advice waits for the road times, or it would change when they come.
  if (grid.basis([...destinations.allowed]) !== 'measuring')
    moves.push(
      ...planner.bestMoves([...leftAlone, ...moves.map(({ vehicle }) => vehicle)], most - moves.length),
    );
  return moves.map(({ vehicle, to }) => ({ vehicle, cell: to.id }));
}
