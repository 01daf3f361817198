import { transliterate } from './transliterate';

/** Each line is one word, then the other ways of writing or saying it. */
const SAME_WORDS = [
  'road rd marg salai rod sarani',
  'hospital hosp hospitals hsptl hspl aspatal aspataal chikitsalaya chikitsalay',
  'nagar ngr',
  'colony col clny koloni',
  'station stn steshan',
  'railway rly relve',
  'junction jn jct',
  'market mkt',
  'sector sec sect',
  'extension ext extn',
  'apartment apt apts apartments',
  'temple mandir koil kovil',
  'mosque masjid',
  'government govt',
  'doctor dr',
  'st street saint',
  'shri sri shree sree',
  'centre center',
  'college clg',
  'university univ',
  'cantonment cantt',
  'circle cir',
  'stand stop',
];

const standardWords = new Map(
  SAME_WORDS.flatMap((line) => {
    const [standard = '', ...others] = line.split(' ');
    return others.map((other) => [other, standard] as const);
  }),
);

export function withoutAccents(text: string): string {
  return text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
}

/** Lower-case words in Latin letters. "S.M.S." is one word, and "Sector14" two. */
export function plainWords(text: string): string[] {
  const latin = /^[ -~]*$/.test(text)
    ? text
    : transliterate(withoutAccents(text.replace(/\p{Cf}/gu, '')).normalize('NFC'));
  const pieces = latin
    .toLowerCase()
    .replace(/['’`]/g, '')
    .replaceAll('&', ' and ')
    .match(/[\p{L}\p{M}]+|\d+/gu);
  const words: string[] = [];
  let afterInitial = false;
  for (const piece of pieces ?? []) {
    const isInitial = piece.length === 1 && piece > '9';
    if (isInitial && afterInitial) words[words.length - 1] += piece;
    else words.push(piece);
    afterInitial = isInitial;
  }
  return words;
}

const SOUNDS: Record<string, string> = {
  ...{ ee: 'i', y: 'i', oo: 'u', au: 'o', ou: 'o', ow: 'o' },
  ...{ w: 'v', ph: 'f', z: 'j', q: 'k', x: 'ks', c: 'k', ch: 'c', chh: 'c' },
};

/** One spelling for the many ways that an Indian name is put into Latin letters. */
export function soundOf(word: string): string {
  return (standardWords.get(word) ?? word)
    .replace(
      /ee|oo|[ao]u|ow(?![aeiou])|ph|chh?|[bdgjkst]h|[ywzqxc]/g,
      (letters) => SOUNDS[letters] ?? letters.charAt(0),
    )
    .replace(/([a-z])\1+/g, '$1');
}

const commonSounds = new Set(
  `road hospital nagar colony station market sector extension apartment temple st centre college university
   school clinic park circle chowk bazar vihar gate main cross layout lane block phase medical nursing home
   stand and of the new`
    .split(/\s+/)
    .map(soundOf),
);

/** A word that says what kind of place it is, not which one. */
export function isCommon(sound: string): boolean {
  return commonSounds.has(sound);
}

/** A name or a query, ready to compare. */
export interface Spelling {
  words: string[];
  sounds: string[];
}

export function spellingOf(words: string[]): Spelling {
  return { words, sounds: words.map(soundOf) };
}
