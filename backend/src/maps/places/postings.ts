/** For each hashed piece of text, the keys that have it: `keys[starts[bucket]..starts[bucket + 1]]`. */
export interface Postings {
  starts: Uint32Array;
  keys: Uint32Array;
}

/** FNV-1a. */
export function bucketOf(text: string, buckets: number, skipAt = -1): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) {
    if (at !== skipAt) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  }
  return (hash >>> 1) % buckets;
}

export function filePostings(filed: readonly (readonly number[])[], count: number): Postings {
  const starts = new Uint32Array(count + 1);
  for (const buckets of filed) for (const bucket of buckets) starts[bucket + 1]!++;
  for (let bucket = 1; bucket <= count; bucket++) starts[bucket]! += starts[bucket - 1]!;
  const keys = new Uint32Array(starts[count]!);
  const next = starts.slice();
  filed.forEach((buckets, key) => buckets.forEach((bucket) => (keys[next[bucket]!++] = key)));
  return { starts, keys };
}
