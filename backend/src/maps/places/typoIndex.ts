import { filePostings, hashOf, type Postings } from './postings';

export interface TypoIndex extends Postings {
  /** Beside each key, the top of its hash. It tells those that only share a bucket without reading their names. */
  checks: Uint8Array;
}

export interface Filing {
  /** Filed whole and with each letter left out: two spellings one typo apart share such a form. */
  forgiving: string[];
  exact: string[];
}

/** Shorter texts have no letter to spare for a typo, and longer ones have grams enough to outlast one. */
const FORGIVING_LENGTH = { least: 3, most: 17 };
const BUCKETS = { least: 1021, perText: 4 };

function checkOf(hash: number): number {
  return hash >>> 22;
}

function hashesOf({ forgiving, exact }: Filing): number[] {
  const hashes = [...exact, ...forgiving].map((text) => hashOf(text));
  for (const text of forgiving) {
    if (text.length < FORGIVING_LENGTH.least || text.length > FORGIVING_LENGTH.most) continue;
    for (let at = 0; at < text.length; at++) hashes.push(hashOf(text, at));
  }
  return hashes;
}

export function buildTypoIndex(keys: readonly Filing[]): TypoIndex {
  const texts = keys.reduce((sum, { forgiving }) => sum + forgiving.length, 0);
  const filed = keys.map(hashesOf);
  const checks = new Uint8Array(filed.reduce((sum, hashes) => sum + hashes.length, 0));
  const count = BUCKETS.least + texts * BUCKETS.perText;
  return { ...filePostings(filed, count, (at, hash) => (checks[at] = checkOf(hash))), checks };
}

/** Every key filed under one of these texts, and now and then another. */
export function keysFiledUnder({ starts, keys, checks }: TypoIndex, filing: Filing): Set<number> {
  const found = new Set<number>();
  for (const hash of hashesOf(filing)) {
    const bucket = hash % (starts.length - 1);
    for (let at = starts[bucket]!; at < starts[bucket + 1]!; at++) {
      if (checks[at] === checkOf(hash)) found.add(keys[at]!);
    }
  }
  return found;
}
