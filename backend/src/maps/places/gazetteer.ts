import { distanceKm, type Point } from '@ambufleet/core/geo';
import { initialisms, withOtherCityNames } from './aliases';
import {
  buildGramIndex,
  buildTypoIndex,
  keysAboutOneTypoFrom,
  likeliestKeys,
  type GramIndex,
  type Postings,
} from './gramIndex';
import { packText, textAt, type PackedText } from './packedText';
import { countTypos, similarity } from './similarity';
import { plainWords, soundOf, type Spelling } from './words';

/** What each kind of place adds to its score: callers name a hospital or a locality sooner than a shop. */
const STANDING = {
  city: 0.15,
  district_seat: 0.12,
  town: 0.04,
  locality: 0.05,
  hospital: 0.05,
  landmark: 0.02,
  street: 0.02,
  shop: 0,
  post_office: -0.02,
} as const;
export type Kind = keyof typeof STANDING;
const KINDS = Object.keys(STANDING) as Kind[];
const STANDINGS = Object.values(STANDING);

export interface Entry extends Point {
  name: string;
  kind: Kind;
  /** Empty when it is to be worked out from the position. */
  area: string;
}

export interface SourceEntry extends Entry {
  otherNames?: string[];
}

/** Searchable names, in typed arrays and a few long strings, so that it is cheap to store and to hand over. */
export interface Gazetteer {
  names: PackedText;
  areas: PackedText;
  kinds: Uint8Array;
  /** Millionths of a degree. */
  lats: Int32Array;
  lons: Int32Array;
  /** A key is one spelling of an entry: its words, a bar, its sounds. A leading star marks initials. */
  keys: PackedText;
  keyEntries: Uint32Array;
  grams: GramIndex;
  typos: Postings;
}

const MICRO = 1e6;

function keysOf({ name, kind, otherNames = [] }: SourceEntry): Set<string> {
  const spellings = [name, ...otherNames].map(plainWords).filter((words) => words.length > 0);
  const keyOf = (words: string[]) => `${words.join(' ')}|${words.map(soundOf).join(' ')}`;
  return new Set([
    ...spellings.map(keyOf),
    ...spellings.flatMap(withOtherCityNames).map(keyOf),
    ...(kind === 'shop' || kind === 'post_office'
      ? []
      : spellings.flatMap(initialisms).map((words) => `*${keyOf(words)}`)),
  ]);
}

function readKey(key: string): Spelling & { isInitials: boolean } {
  const isInitials = key.startsWith('*');
  const bar = key.indexOf('|');
  return {
    isInitials,
    words: key.slice(isInitials ? 1 : 0, bar).split(' '),
    sounds: key.slice(bar + 1).split(' '),
  };
}

function lettersOf(key: string): string {
  return key.slice(0, key.indexOf('|')).replaceAll(' ', '');
}

export function buildGazetteer(entries: readonly SourceEntry[]): Gazetteer {
  const keys: string[] = [];
  const keyEntries: number[] = [];
  entries.forEach((entry, index) => {
    for (const key of keysOf(entry)) {
      keys.push(key);
      keyEntries.push(index);
    }
  });
  return {
    names: packText(entries.map(({ name }) => name)),
    areas: packText(entries.map(({ area }) => area)),
    kinds: Uint8Array.from(entries, ({ kind }) => KINDS.indexOf(kind)),
    lats: Int32Array.from(entries, ({ lat }) => Math.round(lat * MICRO)),
    lons: Int32Array.from(entries, ({ lon }) => Math.round(lon * MICRO)),
    keys: packText(keys),
    keyEntries: Uint32Array.from(keyEntries),
    grams: buildGramIndex(keys.map((key) => readKey(key).sounds)),
    typos: buildTypoIndex(keys.map(lettersOf)),
  };
}

export function entryAt({ names, areas, kinds, lats, lons }: Gazetteer, index: number): Entry {
  return {
    name: textAt(names, index),
    area: textAt(areas, index),
    kind: KINDS[kinds[index]!]!,
    lat: lats[index]! / MICRO,
    lon: lons[index]! / MICRO,
  };
}

export interface Match {
  gazetteer: Gazetteer;
  index: number;
  /** How well the name alone answers the query. */
  fit: number;
  /** The fit, with what nearness and standing add. */
  score: number;
}

const NEARNESS = 0.2;
const LEAST_FIT = 0.55;
const HALF_NEAR_KM = 60;
const INITIALS_DISCOUNT = { withWords: 0.96, alone: 0.88 };
const CANDIDATES = 32;

/** Nearly whole across a city, and never quite nothing, so that namesakes sort by distance. */
function nearness(km: number): number {
  return NEARNESS / (1 + km / HALF_NEAR_KM);
}

export function findMatches(gazetteer: Gazetteer, typed: Spelling, near: Point | null): Match[] {
  const { keys, keyEntries, kinds, lats, lons, grams, typos } = gazetteer;
  const bonusOf = (key: number) => {
    const index = keyEntries[key]!;
    const km = near ? distanceKm(near, { lat: lats[index]! / MICRO, lon: lons[index]! / MICRO }) : Infinity;
    return nearness(km) + STANDINGS[kinds[index]!]!;
  };
  const mostBonus = (near ? NEARNESS : 0) + STANDING.city;

  const letters = typed.words.join('');
  const candidates = new Set([
    ...likeliestKeys(grams, typed.sounds, { count: CANDIDATES, bonusOf, mostBonus }),
    ...[...keysAboutOneTypoFrom(typos, letters)].filter(
      (key) => countTypos(letters, lettersOf(textAt(keys, key)), 1) <= 1,
    ),
  ]);

  const matches = new Map<number, Match>();
  for (const key of candidates) {
    const name = readKey(textAt(keys, key));
    // Initials have no letters to spare for a typo.
    if (name.isInitials && !typed.words.includes(name.words[0]!)) continue;
    const discount = name.words.length > 1 ? INITIALS_DISCOUNT.withWords : INITIALS_DISCOUNT.alone;
    const fit = similarity(typed, name) * (name.isInitials ? discount : 1);
    const index = keyEntries[key]!;
    if (fit > (matches.get(index)?.fit ?? LEAST_FIT)) {
      matches.set(index, { gazetteer, index, fit, score: fit + bonusOf(key) });
    }
  }
  return [...matches.values()];
}
