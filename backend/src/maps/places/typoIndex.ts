import { bucketOf, filePostings, type Postings } from './postings';

/** Shorter texts have no letter to spare for a typo, and longer ones have grams enough to outlast one. */
const FORGIVING_LENGTH = { least: 3, most: 17 };
const BUCKETS = { least: 1021, perText: 8 };

function bucketsOf(text: string, count: number, forgivesTypo: boolean): number[] {
  const isClipped =
    forgivesTypo && text.length >= FORGIVING_LENGTH.least && text.length <= FORGIVING_LENGTH.most;
  return isClipped
    ? Array.from({ length: text.length + 1 }, (_, at) => bucketOf(text, count, at))
    : [bucketOf(text, count)];
}

export interface Filing {
  /** Filed whole and with each letter left out: two spellings one typo apart share such a form. */
  forgiving: string[];
  exact: string[];
}

export function buildTypoIndex(keys: readonly Filing[]): Postings {
  const texts = keys.reduce((sum, { forgiving }) => sum + forgiving.length, 0);
  const count = BUCKETS.least + texts * BUCKETS.perText;
  return filePostings(
    keys.map((filing) => bucketsFor(filing, count)),
    count,
  );
}

function bucketsFor({ forgiving, exact }: Filing, count: number): number[] {
  return [
    ...forgiving.flatMap((text) => bucketsOf(text, count, true)),
    ...exact.flatMap((text) => bucketsOf(text, count, false)),
  ];
}

/** Every key filed under one of these texts, among a few others that only share a bucket. */
export function keysFiledUnder({ starts, keys }: Postings, filing: Filing): Set<number> {
  const found = new Set<number>();
  for (const bucket of bucketsFor(filing, starts.length - 1)) {
    for (let at = starts[bucket]!; at < starts[bucket + 1]!; at++) found.add(keys[at]!);
  }
  return found;
}
