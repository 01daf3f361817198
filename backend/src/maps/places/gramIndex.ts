/** Finds the keys that share runs of three letters with a query, whatever the spaces and slips. */
export interface GramIndex {
  /** The keys with a gram are `postings[starts[bucket]..starts[bucket + 1]]`. */
  starts: Uint32Array;
  postings: Uint32Array;
  /** For each key, the summed rarity of its grams. */
  weights: Float32Array;
}

/** One slip can spoil nearly every gram of a name this short, so it is also filed with each letter left out. */
const SHORT_NAME = 7;

function bucketOf(gram: string, buckets: number): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < gram.length; at++) hash = Math.imul(hash ^ gram.charCodeAt(at), 0x01000193);
  return (hash >>> 1) % buckets;
}

// Grams take the lower half of the buckets and clipped names the upper, so that neither passes for the other.
function gramBuckets(sounds: readonly string[], half: number): Set<number> {
  const joined = `${sounds.join('')}$`;
  const buckets = new Set([bucketOf(`^${joined.charAt(0)}`, half)]);
  for (const sound of sounds) buckets.add(bucketOf(`^${sound.slice(0, 2)}`, half));
  for (let at = 0; at + 3 <= joined.length; at++) buckets.add(bucketOf(joined.slice(at, at + 3), half));
  return buckets;
}

function clippedBuckets(sounds: readonly string[], half: number, longest: number): Set<number> {
  const joined = sounds.join('');
  const buckets = new Set<number>();
  for (let at = 0; joined.length <= longest && at <= joined.length; at++) {
    buckets.add(half + bucketOf(joined.slice(0, at) + joined.slice(at + 1), half));
  }
  return buckets;
}

function rarity(starts: Uint32Array, bucket: number, keyCount: number): number {
  // Capped, since the grams that a slip makes are the rarest of all.
  return Math.min(6, Math.log(1 + keyCount / (1 + starts[bucket + 1]! - starts[bucket]!)));
}

export function buildGramIndex(keys: readonly (readonly string[])[]): GramIndex {
  const half = 1021 + keys.length * 4;
  const filed = keys.map((sounds) => [
    ...gramBuckets(sounds, half),
    ...clippedBuckets(sounds, half, SHORT_NAME),
  ]);
  const starts = new Uint32Array(2 * half + 1);
  for (const buckets of filed) for (const bucket of buckets) starts[bucket + 1]!++;
  for (let bucket = 1; bucket < starts.length; bucket++) starts[bucket]! += starts[bucket - 1]!;

  const postings = new Uint32Array(starts.at(-1)!);
  const weights = new Float32Array(keys.length);
  const next = starts.slice();
  filed.forEach((buckets, key) => {
    for (const bucket of buckets) {
      postings[next[bucket]!++] = key;
      if (bucket < half) weights[key]! += rarity(starts, bucket, keys.length);
    }
  });
  return { starts, postings, weights };
}

let shared = new Float32Array(0);
let touched = new Uint32Array(0);

/** The `count` keys with the most overlap (0 to 1) plus `bonusOf`, which is never above `mostBonus`. */
export function likeliestKeys(
  { starts, postings, weights }: GramIndex,
  sounds: readonly string[],
  { count, bonusOf, mostBonus }: { count: number; bonusOf: (key: number) => number; mostBonus: number },
): number[] {
  if (shared.length < weights.length) {
    shared = new Float32Array(weights.length);
    touched = new Uint32Array(weights.length);
  }
  const half = (starts.length - 1) / 2;
  let [touchedCount, queryWeight] = [0, 0];
  for (const bucket of gramBuckets(sounds, half)) {
    const weight = rarity(starts, bucket, weights.length);
    queryWeight += weight;
    for (let at = starts[bucket]!, end = starts[bucket + 1]!; at < end; at++) {
      const key = postings[at]!;
      if (shared[key] === 0) touched[touchedCount++] = key;
      shared[key]! += weight;
    }
  }
  for (const bucket of clippedBuckets(sounds, half, SHORT_NAME + 1)) {
    for (const key of postings.subarray(starts[bucket], starts[bucket + 1])) {
      if (shared[key] === 0) touched[touchedCount++] = key;
      shared[key] = Math.max(shared[key]!, 0.8 * queryWeight);
    }
  }

  let best: { key: number; score: number }[] = [];
  let bar = 0;
  const keepBest = () => (best = best.sort((a, b) => b.score - a.score).slice(0, count));
  for (let at = 0; at < touchedCount; at++) {
    const key = touched[at]!;
    const overlap = (0.65 * shared[key]!) / queryWeight + 0.35 * Math.min(1, shared[key]! / weights[key]!);
    shared[key] = 0;
    if (overlap < 0.2 || overlap + mostBonus <= bar) continue;
    const score = overlap + bonusOf(key);
    if (score > bar && best.push({ key, score }) === 2 * count) bar = keepBest().at(-1)!.score;
  }
  return keepBest().map(({ key }) => key);
}
