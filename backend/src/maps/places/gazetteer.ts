import type { Point } from '@ambufleet/core/geo';
import { initialisms, withOtherCityNames, withOtherNumerals, withOtherPhrases } from './aliases';
import { buildGramIndex, type GramIndex } from './gramIndex';
import { KINDS, type Kind } from './kinds';
import { packText, textAt, type PackedText } from './packedText';
import { buildTypoIndex, type Filing, type TypoIndex } from './typoIndex';
import {
  consonantsOf,
  isCommon,
  isNumber,
  isParticle,
  looseSound,
  plainWords,
  soundOf,
  type Spelling,
} from './words';

export interface Entry extends Point {
  name: string;
  kind: Kind;
  /** Empty when it is to be worked out from the position. */
  area: string;
  /** What this place has over others of its kind, added to its score. */
  renown: number;
  reachKm: number;
  /** From end to end: for a stretch of a street, of the whole street. */
  lengthKm: number;
}

type Measures = 'renown' | 'reachKm' | 'lengthKm';

export interface SourceEntry extends Omit<Entry, Measures>, Partial<Pick<Entry, Measures>> {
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
  renowns: Float32Array;
  reaches: Float32Array;
  lengths: Float32Array;
  /** A key is one spelling of an entry: its words, a bar, its sounds. A leading star marks initials. */
  keys: PackedText;
  keyEntries: Uint32Array;
  byGrams: GramIndex;
  byName: TypoIndex;
  byWord: TypoIndex;
}

export type Key = Spelling & { isInitials: boolean };

const MICRO = 1e6;
const KIND_NAMES = Object.keys(KINDS) as Kind[];
const STANDINGS = Object.values(KINDS).map(({ standing }) => standing);
/** One typo away from a shorter word lie too many others. */
export const SHORTEST_MISTYPED_WORD = 5;

function keysOf({ name, kind, otherNames = [] }: SourceEntry): Set<string> {
  const spellings = [...new Set([name, ...otherNames])]
    .map(plainWords)
    .flatMap((words) =>
      words.some(isParticle) ? [words, words.filter((word) => !isParticle(word))] : [words],
    )
    .filter((words) => words.length > 0);
  const keyOf = (words: string[]) => `${words.join(' ')}|${words.map(soundOf).join(' ')}`;
  const isMinor = kind === 'shop' || kind === 'post_office' || kind === 'region';
  const wellKnown = isMinor ? [] : spellings;
  return new Set([
    ...spellings.map(keyOf),
    ...spellings.flatMap(withOtherCityNames).map(keyOf),
    ...wellKnown.flatMap(withOtherPhrases).map(keyOf),
    ...wellKnown.flatMap(withOtherNumerals).map(keyOf),
    ...wellKnown.flatMap(initialisms).map((words) => `*${keyOf(words)}`),
  ]);
}

export function readKey(key: string): Key {
  const isInitials = key.startsWith('*');
  const bar = key.indexOf('|');
  return {
    isInitials,
    words: key.slice(isInitials ? 1 : 0, bar).split(' '),
    sounds: key.slice(bar + 1).split(' '),
  };
}

export function lettersOf(key: string): string {
  return key.slice(0, key.indexOf('|')).replaceAll(' ', '');
}

export function nameFiling({ words, sounds }: Spelling, isByEar = false): Filing {
  const sound = sounds.join('');
  return {
    forgiving: [words.join('')],
    exact: [looseSound(sound), ...(isByEar ? [consonantsOf(sound)] : [])],
  };
}

/** The telling words, each also with the next run on to it. */
export function wordFiling(sounds: string[], isByEar: boolean): Filing {
  const filing: Filing = { forgiving: [], exact: [] };
  sounds.forEach((sound, at) => {
    if (isCommon(sound) || isNumber(sound) || isParticle(sound)) return;
    filing[sound.length < SHORTEST_MISTYPED_WORD ? 'exact' : 'forgiving'].push(sound);
    if (isByEar) filing.exact.push(consonantsOf(sound));
    if (at + 1 < sounds.length) filing.exact.push(sound + sounds[at + 1]);
  });
  return filing;
}

/** `isByEar` lets English names be found in Indian scripts. */
export function buildGazetteer(entries: readonly SourceEntry[], { isByEar = true } = {}): Gazetteer {
  const keys: string[] = [];
  const keyEntries: number[] = [];
  entries.forEach((entry, index) => {
    for (const key of keysOf(entry)) {
      keys.push(key);
      keyEntries.push(index);
    }
  });
  const spellings = keys.map(readKey);
  return {
    names: packText(entries.map(({ name }) => name)),
    areas: packText(entries.map(({ area }) => area)),
    kinds: Uint8Array.from(entries, ({ kind }) => KIND_NAMES.indexOf(kind)),
    lats: Int32Array.from(entries, ({ lat }) => Math.round(lat * MICRO)),
    lons: Int32Array.from(entries, ({ lon }) => Math.round(lon * MICRO)),
    renowns: Float32Array.from(entries, ({ renown = 0 }) => renown),
    reaches: Float32Array.from(entries, ({ kind, reachKm }) => reachKm ?? KINDS[kind].reachKm),
    lengths: Float32Array.from(entries, ({ lengthKm = 0 }) => lengthKm),
    keys: packText(keys),
    keyEntries: Uint32Array.from(keyEntries),
    byGrams: buildGramIndex(spellings.map(({ sounds }) => sounds)),
    byName: buildTypoIndex(spellings.map((spelling) => nameFiling(spelling, isByEar))),
    byWord: buildTypoIndex(
      spellings.map(({ sounds }) => wordFiling(sounds.length > 1 ? sounds : [], isByEar)),
    ),
  };
}

export function pointAt({ lats, lons }: Gazetteer, index: number): Point {
  return { lat: lats[index]! / MICRO, lon: lons[index]! / MICRO };
}

export function standingAt({ kinds, renowns }: Gazetteer, index: number): number {
  return STANDINGS[kinds[index]!]! + renowns[index]!;
}

export function entryAt(gazetteer: Gazetteer, index: number): Entry {
  const { lat, lon } = pointAt(gazetteer, index);
  return {
    name: textAt(gazetteer.names, index),
    area: textAt(gazetteer.areas, index),
    kind: KIND_NAMES[gazetteer.kinds[index]!]!,
    lat,
    lon,
    renown: gazetteer.renowns[index]!,
    reachKm: gazetteer.reaches[index]!,
    lengthKm: gazetteer.lengths[index]!,
  };
}
