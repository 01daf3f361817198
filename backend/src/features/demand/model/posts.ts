import { seededRandom } from '../../../random';
import { Cover, type Reach } from './cover';
import { sum } from './shrink';

/** The search stops after about this many steps of arithmetic, not after a time, so that it always gives the same answer. */
const SEARCH_STEPS = 8e7;
const MOST_SWAPS_A_POST = 400;
/** Below this share of demand, a gain is rounding error. */
const NEGLIGIBLE = 1e-9;

export interface Layout {
  chosen: number[];
  /** Where one more post would go, if there is a place left. */
  runnerUp: number[];
}

/** Maximal covering: greedy, then swaps, then repeated shake-ups that are kept when they end up better. */
export function choosePosts(demand: Float64Array, reaches: readonly Reach[], count: number): Layout {
  const cover = new Cover(demand, reaches);
  const tolerance = sum(demand) * NEGLIGIBLE;
  const posts: number[] = [];
  const bestUnused = (): number => {
    const best = cover.best();
    if (!posts.includes(best)) return best;
    const unused = [...cover.gains.keys()].filter((place) => !posts.includes(place));
    return unused.reduce((one, other) => (cover.gains[other]! > cover.gains[one]! ? other : one));
  };
  while (posts.length < Math.min(count, reaches.length)) {
    const place = bestUnused();
    posts.push(place);
    cover.add(place);
  }
  if (posts.length === 0) return { chosen: [], runnerUp: [] };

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
      const isBetter = cover.gains[best]! > cover.gains[before]! + tolerance && !posts.includes(best);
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
    if (posts.includes(place)) continue;
    put(index, place);
    swapUntilSettled(index);
    if (cover.covered <= kept.covered + tolerance) kept.posts.forEach((old, at) => put(at, old));
  }

  return { chosen: posts, runnerUp: posts.length < reaches.length ? [bestUnused()] : [] };
}

/** Orders posts best first, each with the demand that it adds to those before it. */
export function rankPosts(demand: Float64Array, posts: readonly Reach[], runnerUp: readonly Reach[]) {
  const cover = new Cover(demand, [...posts, ...runnerUp]);
  const gainOf = (place: number): number => Math.max(0, cover.gains[place] ?? 0);
  const left = [...posts.keys()];
  const ranked: { place: number; adds: number }[] = [];
  while (left.length > 0) {
    const place = left.sort((one, other) => gainOf(one) - gainOf(other)).pop()!;
    ranked.push({ place, adds: gainOf(place) });
    cover.add(place);
  }
  return { ranked, oneMoreAdds: gainOf(posts.length) };
}
