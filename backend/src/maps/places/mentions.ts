import { isEverything, tokensIn, type Address, type Span, type Token } from './address';
import { initialisms } from './aliases';
import {
  entryAt,
  lettersOf,
  nameFiling,
  pointAt,
  readKey,
  SHORTEST_MISTYPED_WORD,
  standingAt,
  wordFiling,
  type Entry,
  type Gazetteer,
  type Key,
} from './gazetteer';
import { likeliestKeys } from './gramIndex';
import { KINDS } from './kinds';
import { isInOwnArea, kmAway, MOST_NEARNESS, nearness, OWN_AREA_KM, type Outlook } from './nearness';
import { textAt } from './packedText';
import { likenessByEar, similarity, UNLIKE, type Likeness } from './similarity';
import { keysFiledUnder } from './typoIndex';
import { countTypos } from './typos';
import { plainWords, spellingOf, spokenAs, type Spelling } from './words';

export type Source = 'own' | 'map' | 'bundled' | 'regions';

/** A place that some of the typed words may name. */
export interface Mention extends Span, Likeness {
  place: Entry;
  source: Source;
  /** In its source's gazetteer. */
  index: number;
  km: number;
}

/** `close` is the name give or take a typo, and `spelling` the name in another spelling. */
export const FIT = { least: 0.55, fair: 0.72, good: 0.8, close: 0.86, sure: 0.9, spelling: 0.96 };
const INITIALS_DISCOUNT = { withWords: 0.96, alone: 0.88, speltOut: 0.88 };
const GRAM_CANDIDATES = 32;
const MOST_WORDS = { inAName: 12, inAPart: 5 };
/** On a whole state's map, "Ram" is in thousands of names. The nearest of them are read. */
const MOST_NAMES_WITH_A_WORD = 250;
const LEAST_WORDS_TO_SETTLE = 3;
const SHORTEST_INSIDE_A_WORD = 3;

function spellingIn(tokens: Token[], { from, to }: Span, leeway: Spelling['leeway']): Spelling {
  const part = tokens.slice(from, to);
  return { words: part.map(({ word }) => word), sounds: part.map(({ sound }) => sound), leeway };
}

function likenessTo(typed: Spelling, name: Key): Likeness {
  if (!name.isInitials) return similarity(typed, name);
  // Initials have no letters to spare for a typo.
  if (!typed.words.includes(name.words[0]!)) return UNLIKE;
  if (typed.words.length === 1 && name.words[0]!.length < SHORTEST_INSIDE_A_WORD) return UNLIKE;
  const likeness = similarity(typed, name);
  return typed.words.length > 1
    ? { ...likeness, fit: likeness.fit * INITIALS_DISCOUNT.withWords }
    : { ...likeness, fit: likeness.fit * INITIALS_DISCOUNT.alone, isWhole: false };
}

function isIn({ sounds }: Key, joined: string, { sound, role }: Token, isByEar: boolean): boolean {
  if (role === 'house') return false;
  if (sounds.includes(sound)) return true;
  if (sound.length >= SHORTEST_INSIDE_A_WORD && joined.includes(sound)) return true;
  if (isByEar && sounds.some((other) => likenessByEar(sound, other) > 0)) return true;
  return sound.length >= SHORTEST_MISTYPED_WORD && sounds.some((other) => countTypos(sound, other, 1) <= 1);
}

/** The stretches of an address whose words are all in a name: within a clause, or over whole clauses. */
function stretchesIn(name: Key, { tokens, clauses, isByEar }: Address): Span[] {
  const stretches: Span[] = [];
  const joined = name.sounds.join('');
  let wholeFrom = 0;
  for (const clause of clauses) {
    let from = clause.from;
    for (let at = from; at < clause.to; at++) {
      if (isIn(name, joined, tokens[at]!, isByEar)) continue;
      if (at > from) stretches.push({ from, to: at });
      [from, wholeFrom] = [at + 1, clause.to];
    }
    if (clause.to > from) stretches.push({ from, to: clause.to });
    if (wholeFrom < clause.from) stretches.push({ from: wholeFrom, to: clause.to });
  }
  return stretches.filter(({ from, to }) => tokens.slice(from, to).some(({ role }) => role === 'name'));
}

/** Every run of words that could be a name by itself. */
function partsOf({ tokens, clauses }: Address): Span[] {
  const parts: Span[] = [];
  for (const clause of clauses) {
    for (let from = clause.from; from < clause.to; from++) {
      for (let to = from + 1; to <= Math.min(clause.to, from + MOST_WORDS.inAPart); to++) {
        const roles = tokens.slice(from, to).map(({ role }) => role);
        const isClause = from === clause.from && to === clause.to;
        if (roles.includes('name') || (roles.includes('kind') && (isClause || roles.length > 1)))
          parts.push({ from, to });
      }
    }
  }
  return parts;
}

function once<From, To>(work: (from: From) => To): (from: From) => To {
  const done = new Map<From, To>();
  return (from) => {
    let result = done.get(from);
    if (result === undefined) done.set(from, (result = work(from)));
    return result;
  };
}

/** It is nearby, and fits the whole text give or take a typo. */
export function answers(mention: Mention, address: Address): boolean {
  return isEverything(address, mention) && mention.fit >= FIT.close && mention.km < OWN_AREA_KM.none;
}

interface Shortcuts {
  /** Hundreds of a city's names hold its own, so that word alone finds none of them. */
  isTownName?: (token: number) => boolean;
  /** Another gazetteer has the whole text nearby, so names that are merely like it need not be sought. */
  isAnswered?: boolean;
}

/** Every place of one gazetteer that the address may name, whole or in any part of it. */
export function mentionsIn(
  gazetteer: Gazetteer,
  source: Source,
  address: Address,
  outlook: Outlook,
  { isTownName = () => false, isAnswered = false }: Shortcuts = {},
): Mention[] {
  const { keys, keyEntries, byGrams, byName, byWord } = gazetteer;
  const { tokens, clauses, isByEar } = address;
  const whole = { from: 0, to: tokens.length };
  // Among all of India's villages, a silent letter makes another name.
  const leeway = isByEar ? 'vowels' : source === 'map' || source === 'own' ? 'silent letters' : undefined;
  const mentions = new Map<number, Mention>();
  let isSettled = false;
  const spellings: Spelling[][] = [];
  const spelt = (span: Span) => ((spellings[span.from] ??= [])[span.to] ??= spellingIn(tokens, span, leeway));
  const pointOf = (key: number) => pointAt(gazetteer, keyEntries[key]!);
  const kmTo = (key: number) => kmAway(outlook, pointOf(key));
  // Namesakes, and the stretches of a street, share their keys' text.
  const read = once(readKey);
  const likenessOf = once((typed: Spelling) => once((name: string) => likenessTo(typed, read(name))));
  const stretchesOf = once((name: string) => stretchesIn(read(name), address));

  function compare(key: number, { from, to }: Span, typed: Spelling, discount = 1): void {
    const likeness = likenessOf(typed)(textAt(keys, key));
    const fit = likeness.fit * discount;
    // Only part of a text has less to go by, so it must fit better.
    if (fit < (to - from === tokens.length ? FIT.least : FIT.fair)) return;
    const index = keyEntries[key]!;
    const id = (index * (whole.to + 1) + from) * (whole.to + 1) + to;
    if (fit <= (mentions.get(id)?.fit ?? 0)) return;
    const place = entryAt(gazetteer, index);
    const { isWhole, hasTypo } = likeness;
    mentions.set(id, { place, source, index, from, to, fit, isWhole, hasTypo, km: kmTo(key) });
  }

  function byWholeName(span: Span, typed: Spelling): void {
    const letters = typed.words.join('');
    const { forgiving, exact } = nameFiling(typed, isByEar);
    for (const key of keysFiledUnder(byName, { forgiving: [], exact })) compare(key, span, typed);
    if (span !== whole && (isSettled || letters.length < SHORTEST_MISTYPED_WORD)) return;
    for (const key of keysFiledUnder(byName, { forgiving, exact: [] })) {
      if (countTypos(letters, lettersOf(textAt(keys, key)), 1) <= 1) compare(key, span, typed);
    }
  }

  function byLikeness(span: Span, typed: Spelling): void {
    if (typed.words.length === 0 || typed.words.length > MOST_WORDS.inAName) return;
    const likeliest = (sounds: string[]) =>
      likeliestKeys(byGrams, sounds, {
        count: GRAM_CANDIDATES,
        bonusOf: (key) => nearness(kmTo(key)) + standingAt(gazetteer, keyEntries[key]!),
        mostBonus: (outlook.near || outlook.home ? MOST_NEARNESS : 0) + KINDS.city.standing,
      });
    // "Pul" means a flyover, unless it is about to become Pulse.
    const begun = spokenAs(typed.words.at(-1)!);
    const mayGoOn = source !== 'bundled' && begun !== typed.sounds.at(-1);
    const readings = mayGoOn ? [typed.sounds, typed.sounds.with(-1, begun)] : [typed.sounds];
    if (!isAnswered) for (const key of readings.flatMap(likeliest)) compare(key, span, typed);
    byWholeName(span, typed);
  }

  function bySomeWords(): void {
    const candidates = tokens.flatMap(({ sound, role }, at) => {
      if (role !== 'name' || isTownName(at)) return [];
      const { forgiving, exact } = wordFiling([sound], isByEar);
      const runOn = sound + (tokens[at + 1]?.sound ?? '');
      return [...keysFiledUnder(byWord, { forgiving, exact: [...exact, runOn] })]
        .filter((key) => source !== 'bundled' || isInOwnArea(outlook, pointOf(key)))
        .map((key) => ({ key, km: kmTo(key) }))
        .sort((a, b) => a.km - b.km)
        .slice(0, MOST_NAMES_WITH_A_WORD)
        .map(({ key }) => key);
    });
    for (const key of new Set(candidates)) {
      for (const span of stretchesOf(textAt(keys, key))) compare(key, span, spelt(span));
    }
  }

  /** The map may know only the initials of what was spelt out. */
  function byInitials(span: Span): void {
    for (const words of initialisms(spelt(span).words)) {
      if (words.length === 1 || words[0]!.length < SHORTEST_INSIDE_A_WORD) continue;
      const short = spellingOf(words);
      for (const key of keysFiledUnder(byName, nameFiling(short))) {
        if (textAt(keys, key).startsWith(`${words[0]} `))
          compare(key, span, short, INITIALS_DISCOUNT.speltOut);
      }
    }
  }

  if (source === 'regions') {
    for (const part of partsOf(address)) byWholeName(part, spelt(part));
    return [...mentions.values()].filter(({ fit }) => fit >= FIT.sure);
  }

  // A name may itself hold what looks like small talk or a house number.
  const [asTyped, asRead]: [Spelling, Spelling] = [
    { ...spellingOf(plainWords(address.text)), leeway },
    spelt(whole),
  ];
  const isLongShot = source === 'bundled' && (clauses.length === 1 || tokens.length > MOST_WORDS.inAPart);
  if (clauses.length < 2) byLikeness(whole, asRead);
  if (asTyped.words.join() !== asRead.words.join() || clauses.length > 1) {
    (isLongShot ? byWholeName : byLikeness)(whole, asTyped);
  }
  // Once a long text is one name, the hundreds that share a word or two with it cannot matter.
  isSettled =
    tokens.length >= LEAST_WORDS_TO_SETTLE &&
    (isAnswered || [...mentions.values()].some((mention) => mention.isWhole && answers(mention, address)));
  for (const part of partsOf(address)) {
    if (!isEverything(address, part)) byWholeName(part, spelt(part));
    const said = tokensIn(address, part);
    if (said.some(({ otherWord }) => otherWord))
      byWholeName(part, spellingOf(said.map(({ word, otherWord }) => otherWord ?? word)));
  }
  if (tokens.length > 1 && !isSettled) bySomeWords();
  if (source !== 'bundled') {
    clauses.forEach(byInitials);
    // The last clause may be half typed.
    if (clauses.length > 1 && !isSettled && !isTownName(tokens.length - 1))
      byLikeness(clauses.at(-1)!, spelt(clauses.at(-1)!));
  }
  return [...mentions.values()];
}
