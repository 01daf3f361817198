import type { Prospect } from '../../moves/coverAhead';
import { MovePlanner } from '../../moves/movePlanner';
import type { Policy } from '../simulator';

/** Every move that Coverage would suggest is made at once. */
export function advisedMoves(prospectAt: (at: number) => Prospect): Policy {
  return (at, fleet) => new MovePlanner(prospectAt(at), fleet, at).bestMoves();
}
