import { LRUCache } from 'lru-cache';
import { transliterate } from './transliterate';
import {
  AREA_WORDS,
  CIVIC_WORDS,
  CROSSING_WORDS,
  DWELLING_WORDS,
  GROUNDS_WORDS,
  JOINED_WORDS,
  KIND_WORDS,
  NUMBER_WORDS,
  NUMBERED_WORDS,
  PARTICLES,
  SAME_WORDS,
  STREET_WORDS,
  TITLES,
} from './vocabulary';

export function withoutAccents(text: string): string {
  return text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
}

const SIGNS: Record<string, string> = { '&': ' and ', '(e)': ' east ', '(w)': ' west ' };

/** Lower-case words in Latin letters. "S.M.S." is one word, "Sector14" two, and "4th" is 4. */
export function plainWords(text: string): string[] {
  const latin = /^[ -~]*$/.test(text)
    ? text
    : transliterate(withoutAccents(text.replace(/\p{Cf}/gu, '')).normalize('NFC'));
  const pieces = latin
    .toLowerCase()
    .replace(/['’`]/g, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/g, '')
    .replace(/&|\([ew]\)/g, (sign) => SIGNS[sign]!)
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
  ...{ w: 'v', ph: 'f', z: 'j', q: 'k', x: 'ks', c: 'k', ch: 'c', chh: 'c', tion: 'san', ight: 'it' },
};

export function spokenAs(word: string): string {
  return word
    .replace(/c(?=[eiy])/g, 's')
    .replace(
      /tion|ight|ee|oo|[ao]u|ow(?![aeiou])|ph|chh?|[bdgjkst]h|[ywzqxc]/g,
      (letters) => SOUNDS[letters] ?? letters.charAt(0),
    )
    .replace(/([a-z])\1+/g, '$1');
}

/** A shorter word stands for another only as it is spelt: "col" is a colony, but "Kol" is not. */
const SHORTEST_BY_SOUND = 5;

const standardSounds = new Map(
  SAME_WORDS.split('\n').flatMap((line) => {
    const [standard = '', ...others] = plainWords(line);
    const sounds = others.map(spokenAs).filter((sound) => sound.length >= SHORTEST_BY_SOUND);
    return [...others, ...sounds].map((other) => [other, spokenAs(standard)] as const);
  }),
);

/** They are spelt, not spoken: BKC is not BC. */
const INITIALS = /^[^aeiouy]{3,5}$/;

/** One spelling for the many ways that an Indian name is put into Latin letters. */
export function soundOf(word: string): string {
  const sound = INITIALS.test(word) ? word : spokenAs(word);
  return standardSounds.get(word) ?? standardSounds.get(sound) ?? sound;
}

function soundsLike(...lists: string[]): (sound: string | undefined) => boolean {
  const sounds = new Set<string | undefined>(lists.flatMap(plainWords).map(soundOf));
  return (sound) => sounds.has(sound);
}

export const isNumbered = soundsLike(NUMBERED_WORDS);
export const isAreaWord = soundsLike(AREA_WORDS);
export const isStreetWord = soundsLike(STREET_WORDS);
export const isCrossingWord = soundsLike(CROSSING_WORDS);
export const isCivicWord = soundsLike(CIVIC_WORDS);
export const isDwellingWord = soundsLike(DWELLING_WORDS);
export const isTitle = soundsLike(TITLES);
export const isGroundsWord = soundsLike(GROUNDS_WORDS);
/** A word that says what kind of place it is, not which one. */
export const isCommon = soundsLike(
  NUMBERED_WORDS,
  AREA_WORDS,
  STREET_WORDS,
  CROSSING_WORDS,
  DWELLING_WORDS,
  GROUNDS_WORDS,
  CIVIC_WORDS,
  KIND_WORDS,
);

export function isNumber(word: string): boolean {
  return word < ':';
}

const numberWords = NUMBER_WORDS.split(',').map(plainWords);
const numbers = new Map(
  numberWords.flatMap((words, at) => words.map((word) => [spokenAs(word), String(at + 1)] as const)),
);

/** 5 for "panch". */
export function numberSaidAs(sound: string): string | undefined {
  return numbers.get(sound);
}

export function wordsForNumber(digits: string): string[] {
  return numberWords[Number(digits) - 1] ?? [];
}

const particles = new Set([...plainWords(PARTICLES), ...plainWords(PARTICLES).map(spokenAs)]);

export function isParticle(word: string): boolean {
  return particles.has(word);
}

const joinedWords = new Map(
  Object.entries(JOINED_WORDS).map(([pair, word]) => [plainWords(pair).map(soundOf).join(' '), word]),
);

/** The one word that two sounds are said for, if there is one. */
export function joinedWord(first: string, second: string): string | undefined {
  return joinedWords.get(`${first} ${second}`);
}

/** Each key that is typed brings up much the same names again. */
const soundsOfNames = new LRUCache<string, string[]>({
  max: 5000,
  memoMethod: (name) => plainWords(name).map(soundOf),
});

export function firstSoundOf(name: string): string | undefined {
  return soundsOfNames.memo(name).find((sound) => !isTitle(sound) && !isCommon(sound));
}

export function lastSoundOf(name: string): string {
  return soundsOfNames.memo(name).at(-1) ?? '';
}

/** The same for every spelling of a name. */
export function nameKey(words: string[]): string {
  return words.map(soundOf).join('');
}

/** An "a" or an "e" may be silent, and ड़ is written as d or r: Pokhari and Pokhri, Paudi and Pauri. */
export function looseSound(sound: string): string {
  return sound.replace(/\B[aed]/g, (letter) => (letter === 'd' ? 'r' : ''));
}

/** What an English word keeps when it is written in an Indian script: "trade" comes back as "tred". */
export function consonantsOf(sound: string): string {
  return sound
    .replace(/\B[aeiouv]/g, '')
    .replace(/^[eiou]/, 'a')
    .replaceAll('g', 'j');
}

/** For names known to lie together: Mansarovar, Manasarovar and Mansarover. */
export function looseKey(name: string): string {
  return soundsOfNames
    .memo(name)
    .join('')
    .replace(/(?<=.)[ae](?=.)/g, '');
}

/** "PHC Raiwala Bara" holds Raiwala. */
export function holdsName(longer: string, name: string): boolean {
  return looseKey(longer).includes(looseKey(name).replace(/^[ae]|[ae]$/g, ''));
}

/** A name or a query, ready to compare. */
export interface Spelling {
  words: string[];
  sounds: string[];
  /** What else a query may differ in and still be the same name. */
  leeway?: 'silent letters' | 'vowels';
}

export function spellingOf(words: string[]): Spelling {
  return { words, sounds: words.map(soundOf) };
}
