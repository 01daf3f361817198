import type { Point } from '@ambufleet/core/geo';
import type { Policy } from '../simulator';

/** A freed vehicle drives back to its own post. */
export function fixedPosts(posts: readonly Point[]): Policy {
  return (_at, _fleet, freed) => (freed === undefined ? [] : [{ vehicle: freed, to: posts[freed]! }]);
}
