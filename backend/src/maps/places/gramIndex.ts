import { filePostings, hashOf, type Postings } from './postings';

/** Finds the keys that share runs of three letters with a query, whatever the spaces and typos. */
export interface GramIndex extends Postings {
  /** For each key, the summed rarity of its grams. */
  weights: Float32Array;
}

/** Capped, since the grams that a typo makes are the rarest of all. */
const MOST_RARITY = 6;
/** An overlap weighs the share of the query that a key has, and the share of the key that the query has. */
const OVERLAP = { ofQuery: 0.65, ofKey: 0.35, least: 0.2 };
const BUCKETS = { least: 1021, most: 200_003, perKey: 8 };

function gramBuckets(sounds: readonly string[], count: number): Set<number> {
  const joined = `${sounds.join('')}$`;
  const buckets = new Set([hashOf(`^${joined.charAt(0)}`) % count]);
  for (const sound of sounds) buckets.add(hashOf(`^${sound.slice(0, 2)}`) % count);
  for (let at = 0; at + 3 <= joined.length; at++) buckets.add(hashOf(joined.slice(at, at + 3)) % count);
  return buckets;
}

function rarity(starts: Uint32Array, bucket: number, keyCount: number): number {
  return Math.min(MOST_RARITY, Math.log(1 + keyCount / (1 + starts[bucket + 1]! - starts[bucket]!)));
}

export function buildGramIndex(keys: readonly (readonly string[])[]): GramIndex {
  const count = Math.min(BUCKETS.most, BUCKETS.least + keys.length * BUCKETS.perKey);
  const filed = keys.map((sounds) => [...gramBuckets(sounds, count)]);
  const postings = filePostings(filed, count);
  const weights = Float32Array.from(filed, (buckets) =>
    buckets.reduce((sum, bucket) => sum + rarity(postings.starts, bucket, keys.length), 0),
  );
  return { ...postings, weights };
}

/** Kept between searches, and all zeros then. */
let tally = new Float32Array(0);

function addTo(shared: Float32Array, keys: Uint32Array, weight: number): void {
  for (let at = 0; at < keys.length; at++) shared[keys[at]!]! += weight;
}

interface Candidate {
  key: number;
  score: number;
}

function leadersOf(candidates: Candidate[], count: number): Candidate[] {
  return candidates.sort((a, b) => b.score - a.score || a.key - b.key).slice(0, count);
}

/** The `count` keys with the most overlap (0 to 1) plus `bonusOf`, which is never above `mostBonus`. */
export function likeliestKeys(
  { starts, keys, weights }: GramIndex,
  sounds: readonly string[],
  { count, bonusOf, mostBonus }: { count: number; bonusOf: (key: number) => number; mostBonus: number },
): number[] {
  if (tally.length < weights.length) tally = new Float32Array(weights.length);
  const shared = tally;
  const grams = [...gramBuckets(sounds, starts.length - 1)]
    .map((bucket) => ({
      holders: keys.subarray(starts[bucket], starts[bucket + 1]),
      weight: rarity(starts, bucket, weights.length),
    }))
    .sort((a, b) => a.holders.length - b.holders.length);
  for (const { holders, weight } of grams) addTo(shared, holders, weight);
  const queryWeight = grams.reduce((sum, { weight }) => sum + weight, 0);

  const perWeight = OVERLAP.ofQuery / queryWeight;
  let best: Candidate[] = [];
  let bar = 0;
  let least = OVERLAP.least;
  let unread = queryWeight;
  // The rarest grams first. A key that has only the commonest cannot overlap enough, so most of India is never read.
  for (const { holders, weight } of grams) {
    if (unread < least * queryWeight) break;
    unread -= weight;
    for (let at = 0; at < holders.length; at++) {
      const key = holders[at]!;
      const overlap = perWeight * shared[key]! + OVERLAP.ofKey * Math.min(1, shared[key]! / weights[key]!);
      if (overlap < least) continue;
      shared[key] = 0;
      const score = overlap + bonusOf(key);
      if (score > bar) best.push({ key, score });
      if (best.length === 2 * count) {
        best = leadersOf(best, count);
        bar = best.at(-1)!.score;
        least = Math.max(least, bar - mostBonus);
      }
    }
  }
  shared.fill(0, 0, weights.length);
  return leadersOf(best, count).map(({ key }) => key);
}
