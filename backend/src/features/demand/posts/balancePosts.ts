import type { DemandGrid, Site } from '../advice/demandGrid';
import type { Destinations } from '../advice/destinations';
import { missedInReach } from '../model/cover';
import { Workloads, type Load } from './workloads';

/** The search stops after trying this many layouts times demand cells, so that it always gives the same answer. */
const SEARCH_STEPS = 6e6;
/** How many far-off places each vehicle is tried at. */
const JUMPS = 3;
/** Below this share of calls, a gain is the model's rounding. */
const NEGLIGIBLE = 2e-5;

/**
 * Moves one vehicle at a time, a step or to where most calls are late, while that gets more of them reached in time.
 * The first `fixed` stay where they are.
 */
export function balancePosts(
  grid: DemandGrid,
  destinations: Destinations,
  load: Load,
  start: readonly string[],
  fixed = 0,
): string[] {
  const posts = start.map((id) => grid.site(id));
  const model = new Workloads(grid, load, start);
  let triesLeft = SEARCH_STEPS / grid.cells.length;

  /** Each is taken as served before the next is looked for, so that they are different places. */
  function worstServed(): Site[] {
    const missed = model.missed.slice();
    return Array.from({ length: JUMPS }, () => {
      const late = destinations.starts.map(({ reach }) => missedInReach(missed, reach));
      const site = destinations.starts[late.indexOf(Math.max(...late))]!;
      for (const cell of site.reach.cells) missed[cell] = 0;
      return site;
    });
  }

  for (let turn = 0, unmoved = 0; unmoved < posts.length - fixed && triesLeft > 0; turn++) {
    const vehicle = fixed + (turn % (posts.length - fixed));
    const before = posts[vehicle]!;
    const farOff = worstServed();
    model.lift(vehicle);
    let best = { site: before, share: model.shareWith(before.id) + NEGLIGIBLE };
    const tried = new Set([before]);
    for (let sites = [...farOff, ...destinations.nextTo(before)]; sites.length > 0;) {
      for (const site of sites) {
        const share = model.shareWith(site.id);
        if (share > best.share) best = { site, share };
        tried.add(site);
      }
      sites = destinations.nextTo(best.site).filter((site) => !tried.has(site));
    }
    model.put((posts[vehicle] = best.site).id);
    triesLeft -= tried.size;
    unmoved = best.site === before ? unmoved + 1 : 0;
  }
  return posts.map(({ id }) => id);
}
