import { cellToCenterChild } from 'h3-js';
import type { DemandGrid } from '../advice/demandGrid';
import type { Destinations } from '../advice/destinations';
import { isOnMap } from '../advice/roadCache';
import { centreOf, neighboursOf } from '../cells';
import { missedInReach } from '../model/cover';
import { Workloads, type Load } from './workloads';

/** The search stops after trying this many layouts times demand cells, so that it always gives the same answer. */
const SEARCH_STEPS = 6e6;
/** How many far-off places each vehicle is tried at. */
const JUMPS = 3;
const FINER_ROUNDS = 2;
/** Below this share of calls, a gain is the model's rounding. */
const NEGLIGIBLE = 2e-5;

/** Tries the vehicle next to its post and at `farOff`, and then next to the best so far, until nothing is better. */
function climb(
  model: Workloads,
  vehicle: number,
  from: string,
  nextTo: (post: string) => string[],
  farOff: string[] = [],
) {
  model.lift(vehicle);
  let best = { post: from, share: model.shareWith(from) + NEGLIGIBLE };
  const tried = new Set([from]);
  for (let posts = [...farOff, ...nextTo(from)]; posts.length > 0;) {
    for (const post of posts) {
      const share = model.shareWith(post);
      if (share > best.share) best = { post, share };
      tried.add(post);
    }
    posts = nextTo(best.post).filter((post) => !tried.has(post));
  }
  model.put(best.post);
  return { post: best.post, tries: tried.size };
}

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
  const posts = [...start];
  const nextTo = (post: string) => destinations.nextTo(grid.site(post)).map(({ id }) => id);
  const model = new Workloads(grid, load, start);
  let triesLeft = SEARCH_STEPS / grid.cells.length;

  /** Each is taken as served before the next is looked for, so that they are different places. */
  function worstServed(): string[] {
    const missed = model.missed.slice();
    return Array.from({ length: JUMPS }, () => {
      const late = destinations.starts.map(({ reach }) => missedInReach(missed, reach));
      const site = destinations.starts[late.indexOf(Math.max(...late))]!;
      for (const cell of site.reach.cells) missed[cell] = 0;
      return site.id;
    });
  }

  for (let turn = 0, unmoved = 0; unmoved < posts.length - fixed && triesLeft > 0; turn++) {
    const vehicle = fixed + (turn % (posts.length - fixed));
    const before = posts[vehicle]!;
    const { post, tries } = climb(model, vehicle, before, nextTo, worstServed());
    posts[vehicle] = post;
    triesLeft -= tries;
    unmoved = post === before ? unmoved + 1 : 0;
  }

  // Where distance is all that counts, a post need not be the middle of a cell, so lone ones walk on in finer steps.
  const isOffMap = (post: string): boolean => !isOnMap(grid.travel, centreOf(post));
  const isLoose = (post: string): boolean =>
    !destinations.areStands && isOffMap(post) && posts.indexOf(post) === posts.lastIndexOf(post);
  const loose = [...posts.keys()].filter((vehicle) => vehicle >= fixed && isLoose(posts[vehicle]!));
  for (let round = 0; round < FINER_ROUNDS; round++) {
    for (const vehicle of loose) {
      const from = cellToCenterChild(posts[vehicle]!, grid.travel.resolution + 1);
      posts[vehicle] = climb(model, vehicle, from, (post) => neighboursOf(post).filter(isOffMap)).post;
    }
  }
  return posts;
}
