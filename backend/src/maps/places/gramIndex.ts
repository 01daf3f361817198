import { bucketOf, filePostings, type Postings } from './postings';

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
  const buckets = new Set([bucketOf(`^${joined.charAt(0)}`, count)]);
  for (const sound of sounds) buckets.add(bucketOf(`^${sound.slice(0, 2)}`, count));
  for (let at = 0; at + 3 <= joined.length; at++) buckets.add(bucketOf(joined.slice(at, at + 3), count));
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

/** The next key whose overlap may reach `least`. It runs over every name in India, so it divides nothing. */
function nextPromising(
  shared: Float32Array,
  weights: Float32Array,
  from: number,
  perWeight: number,
  least: number,
): number {
  const { ofKey } = OVERLAP;
  for (let key = from; key < weights.length; key++) {
    if (shared[key]! * (perWeight * weights[key]! + ofKey) >= least * weights[key]!) return key;
  }
  return -1;
}

/** The `count` keys with the most overlap (0 to 1) plus `bonusOf`, which is never above `mostBonus`. */
export function likeliestKeys(
  { starts, keys, weights }: GramIndex,
  sounds: readonly string[],
  { count, bonusOf, mostBonus }: { count: number; bonusOf: (key: number) => number; mostBonus: number },
): number[] {
  if (tally.length < weights.length) tally = new Float32Array(weights.length);
  let queryWeight = 0;
  for (const bucket of gramBuckets(sounds, starts.length - 1)) {
    const weight = rarity(starts, bucket, weights.length);
    queryWeight += weight;
    addTo(tally, keys.subarray(starts[bucket], starts[bucket + 1]), weight);
  }

  let best: { key: number; score: number }[] = [];
  let bar = 0;
  const leaders = () => best.sort((a, b) => b.score - a.score).slice(0, count);
  const perWeight = OVERLAP.ofQuery / queryWeight;
  const next = (from: number) =>
    nextPromising(tally, weights, from, perWeight, Math.max(OVERLAP.least, bar - mostBonus));
  for (let key = next(0); key >= 0; key = next(key + 1)) {
    const overlap = perWeight * tally[key]! + OVERLAP.ofKey * Math.min(1, tally[key]! / weights[key]!);
    if (overlap < OVERLAP.least || overlap + mostBonus <= bar) continue;
    const score = overlap + bonusOf(key);
    if (score > bar) best.push({ key, score });
    if (best.length === 2 * count) {
      best = leaders();
      bar = best.at(-1)!.score;
    }
  }
  tally.fill(0, 0, weights.length);
  return leaders().map(({ key }) => key);
}
