import { seededRandom } from '../../../random';
import { Cover, type Reach } from './cover';
import { sum } from './shrink';

/** The search stops after about this many steps of arithmetic, not after a time, so that it always gives the same answer. */
const SEARCH_STEPS = 8e7;
const MOST_SWAPS_A_POST = 400;
/** Below this share of demand, a gain is rounding error. */
const NEGLIGIBLE = 1e-9;

/**
 * Expected covering, for vehicles that are each `busy` for that share of the time: greedy, then swaps, then repeated
 * shake-ups that are kept when they end up better. Vehicles that are never busy never share a post.
 */
export function choosePosts(
  demand: Float64Array,
  reaches: readonly Reach[],
  count: number,
  busy = 0,
): number[] {
  const cover = new Cover(demand, reaches, busy);
  const tolerance = sum(demand) * NEGLIGIBLE;
  const posts: number[] = [];
  const isTaken = (place: number): boolean => busy === 0 && posts.includes(place);
  const hasRoom = (): boolean => reaches.length > (busy === 0 ? posts.length : 0);
  const bestUnused = (): number => {
    const best = cover.best();
    if (!isTaken(best)) return best;
    const unused = [...cover.gains.keys()].filter((place) => !isTaken(place));
    return unused.reduce((one, other) => (cover.gains[other]! > cover.gains[one]! ? other : one));
  };
  while (posts.length < count && hasRoom()) {
    const place = bestUnused();
    posts.push(place);
    cover.add(place);
  }
  if (posts.length === 0) return [];

  const pairs = sum(reaches.map((reach) => reach.cells.length));
  const stepsASwap = reaches.length + (2 * pairs * pairs) / (reaches.length * demand.length);
  let swapsLeft = Math.min(Math.max(SEARCH_STEPS / stepsASwap, 2 * count), MOST_SWAPS_A_POST * count);

  function put(index: number, place: number): void {
    if (posts[index] === place) return;
    cover.remove(posts[index]!);
    cover.add((posts[index] = place));
  }

  function swapUntilSettled(start: number): void {
    for (let index = start, unmoved = 0; unmoved < posts.length && swapsLeft > 0; swapsLeft--) {
      index = (index + 1) % posts.length;
      const before = posts[index]!;
      cover.remove(before);
      const best = cover.best();
      const isBetter = cover.gains[best]! > cover.gains[before]! + tolerance && !isTaken(best);
      cover.add((posts[index] = isBetter ? best : before));
      unmoved = isBetter ? 1 : unmoved + 1;
    }
  }

  swapUntilSettled(0);
  const fraction = seededRandom(1);
  const random = (below: number): number => Math.floor(fraction() * below);
  while (swapsLeft-- > 0) {
    const kept = { posts: [...posts], covered: cover.covered };
    const index = random(posts.length);
    // The most promising of a few places at random: new enough to escape, good enough to be worth settling.
    const place = Array.from({ length: 8 }, () => random(reaches.length)).reduce((one, other) =>
      cover.gains[other]! > cover.gains[one]! ? other : one,
    );
    if (isTaken(place)) continue;
    put(index, place);
    swapUntilSettled(index);
    if (cover.covered <= kept.covered + tolerance) kept.posts.forEach((old, at) => put(at, old));
  }

  return posts;
}

/** Orders posts best first, each with the demand that it adds to those before it, and weighs one more at the best of `others`. */
export function rankPosts(demand: Float64Array, posts: readonly Reach[], others: readonly Reach[], busy = 0) {
  const cover = new Cover(demand, [...posts, ...others], busy);
  const gainOf = (place: number): number => Math.max(0, cover.gains[place] ?? 0);
  const left = [...posts.keys()];
  const ranked: { place: number; adds: number }[] = [];
  while (left.length > 0) {
    const place = left.sort((one, other) => gainOf(one) - gainOf(other)).pop()!;
    ranked.push({ place, adds: gainOf(place) });
    cover.add(place);
  }
  return { ranked, oneMoreAdds: Math.max(0, ...others.map((_, other) => gainOf(posts.length + other))) };
}
