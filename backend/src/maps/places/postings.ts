/** For each hashed piece of text, the keys that have it: `keys[starts[bucket]..starts[bucket + 1]]`. */
export interface Postings {
  starts: Uint32Array;
  keys: Uint32Array;
}

/** FNV-1a, cut to 30 bits so that it stays a small integer. */
export function hashOf(text: string, skipAt = -1): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) {
    if (at !== skipAt) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  }
  return (hash >>> 1) & 0x3fffffff;
}

/** Files each key under its hashes, in `count` buckets. `onFiled` is told where in `keys` each went. */
export function filePostings(
  filed: readonly (readonly number[])[],
  count: number,
  onFiled?: (at: number, hash: number) => void,
): Postings {
  const starts = new Uint32Array(count + 1);
  for (const hashes of filed) for (const hash of hashes) starts[(hash % count) + 1]!++;
  for (let bucket = 1; bucket <= count; bucket++) starts[bucket]! += starts[bucket - 1]!;
  const keys = new Uint32Array(starts[count]!);
  const next = starts.slice();
  filed.forEach((hashes, key) => {
    for (const hash of hashes) {
      const at = next[hash % count]!++;
      keys[at] = key;
      onFiled?.(at, hash);
    }
  });
  return { starts, keys };
}
