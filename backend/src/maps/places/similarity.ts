import { countTypos } from './typos';
import {
  consonantsOf,
  isCommon,
  isNumber,
  isNumbered,
  isParticle,
  isTitle,
  looseSound,
  type Spelling,
} from './words';

/** What a typo takes off a likeness of 1: a fixed part, and a part that the word's letters share. */
const TYPO_COST = { usual: 0.035, stray: 0.06, ofSeveral: 0.085, shared: 0.3 };
const SAME_SOUND = 0.97;
/** It forgives one letter, or two of a long name. */
const LOOSE_SOUND = { fit: 0.962, leastAlike: 0.77 };
/** For the same consonants, less a share for each other letter that differs, of which half may. */
const BY_EAR = { most: 0.96, shared: 0.1, mostDiffering: 0.5 };
const RUN_TOGETHER = 0.95;
/** The likeness of a word's beginning, which grows with the share typed, and is less if more words follow. */
const PREFIX = { ofLetters: 0.87, ofSound: 0.78, byShareTyped: 0.06, midTextCost: 0.1 };
/** Factors for the weaker kinds of match. */
const DISCOUNT = {
  typoInSound: 0.9,
  chanceSound: 0.92,
  typoInPrefix: 0.85,
  onlyWithItsKind: 0.8,
  otherBlock: 0.78,
};
const WORD_WEIGHT = { common: 0.35, number: 0.6, other: 1 };
/** The fit of words that are only part of a name, and what matching the rest of it would add. */
const PART_OF_NAME = { base: 0.76, rest: 0.2 };
/** Each of these lengths forgives one more typo. */
const TYPO_FORGIVEN_FROM = [4, 8, 16];
/** Shorter names often sound alike by chance, and shorter beginnings have no letter to spare for a typo. */
const SHORTEST = { bySound: 7, byLooseSound: 5, mistypedPrefix: 5, prefix: 3 };

function sumOfLetters(word: string): number {
  let sum = 0;
  for (let at = 0; at < word.length; at++) sum += word.charCodeAt(at);
  return sum;
}

/** 1 for the same letters, less for each typo (which matters more in a short word), 0 past forgiving. */
function likeness(typed: string, known: string): number {
  const length = Math.max(typed.length, known.length);
  const most = TYPO_FORGIVEN_FROM.findLastIndex((from) => length >= from) + 1;
  const typos = countTypos(typed, known, most);
  if (typos > most) return 0;
  if (typos !== 1) return 1 - typos * (TYPO_COST.ofSeveral + TYPO_COST.shared / length);
  // A letter missed or two swapped is likelier than any one of 25 stray letters.
  const isUsualTypo = typed.length < known.length || sumOfLetters(typed) === sumOfLetters(known);
  return 1 - (isUsualTypo ? TYPO_COST.usual : TYPO_COST.stray) - TYPO_COST.shared / length;
}

export function likenessByEar(typed: string, known: string): number {
  if (consonantsOf(typed) !== consonantsOf(known)) return 0;
  const length = Math.max(typed.length, known.length);
  const differing = countTypos(typed, known, length) / length;
  return differing > BY_EAR.mostDiffering ? 0 : BY_EAR.most - BY_EAR.shared * differing;
}

/** A typo on top of a different spelling is a longer shot than either alone. */
function soundLikeness(typed: string, known: string, leeway?: Spelling['leeway']): number {
  if (typed === known) return SAME_SOUND;
  const alike = likeness(typed, known);
  if (
    leeway &&
    alike >= LOOSE_SOUND.leastAlike &&
    typed.length >= SHORTEST.byLooseSound &&
    looseSound(typed) === looseSound(known)
  )
    return LOOSE_SOUND.fit;
  return Math.max(alike * DISCOUNT.typoInSound, leeway === 'vowels' ? likenessByEar(typed, known) : 0);
}

function withoutLastWord({ words, sounds, leeway }: Spelling): Spelling {
  return { words: words.slice(0, -1), sounds: sounds.slice(0, -1), leeway };
}

function asWhole(typed: Spelling, name: Spelling): number {
  // A shared "Nagar" earns no typos for the rest: Arya Nagar is not Tara Nagar.
  const kind = typed.sounds.at(-1);
  const sharesKind =
    typed.words.length > 1 && name.words.length > 1 && kind === name.sounds.at(-1) && isCommon(kind);
  const alike = asSpelt(typed, name);
  return sharesKind && alike > 0 && alike < SAME_SOUND
    ? Math.max(asSpelt(withoutLastWord(typed), withoutLastWord(name)), alike * DISCOUNT.onlyWithItsKind)
    : alike;
}

function asSpelt(typed: Spelling, name: Spelling): number {
  const [letters, nameLetters] = [typed.words.join(''), name.words.join('')];
  const bySound = soundLikeness(typed.sounds.join(''), name.sounds.join(''), typed.leeway);
  const isChance = letters.length < SHORTEST.bySound && countTypos(letters, nameLetters, 1) > 1;
  const alike = Math.max(likeness(letters, nameLetters), bySound * (isChance ? DISCOUNT.chanceSound : 1));
  if (alike === 0) return 0;
  // Sector 15 is not a misspelling of Sector 14, nor Block E of Block C.
  if (typed.sounds.filter(isNumber).join() !== name.sounds.filter(isNumber).join()) return 0;
  const [block, nameBlock] = [blockLetterOf(typed), blockLetterOf(name)];
  return block && nameBlock && block !== nameBlock ? alike * DISCOUNT.otherBlock : alike;
}

function blockLetterOf({ words, sounds }: Spelling): string | undefined {
  return words.find(
    (word, at) => word.length === 1 && (isNumbered(sounds[at - 1]) || isNumbered(sounds[at + 1])),
  );
}

function asWord(typed: Spelling, at: number, name: Spelling, nameAt: number): number {
  const [word, sound] = [typed.words[at]!, typed.sounds[at]!];
  const [nameWord, nameSound] = [name.words[nameAt]!, name.sounds[nameAt]!];
  if (word === nameWord) return 1;
  const unfinished = at === typed.words.length - 1;
  if (sound === nameSound) return SAME_SOUND;
  if (isNumber(word)) return 0;
  const begins = nameWord.startsWith(word)
    ? PREFIX.ofLetters
    : sound.length >= SHORTEST.prefix && nameSound.startsWith(sound)
      ? PREFIX.ofSound
      : 0;
  if (begins && (unfinished || word.length >= SHORTEST.prefix)) {
    const forShare = (PREFIX.byShareTyped * word.length) / Math.max(word.length, nameWord.length);
    return begins + forShare - (unfinished ? 0 : PREFIX.midTextCost);
  }
  const alike = Math.max(likeness(word, nameWord), soundLikeness(sound, nameSound, typed.leeway));
  if (alike > 0 || !unfinished || sound.length < SHORTEST.mistypedPrefix) return alike;
  return likeness(sound, nameSound.slice(0, sound.length)) * DISCOUNT.typoInPrefix;
}

/** How much a word says about which place is meant. */
export function weightOf(sound: string): number {
  if (isCommon(sound) || isParticle(sound) || isTitle(sound)) return WORD_WEIGHT.common;
  return isNumber(sound) || sound.length === 1 ? WORD_WEIGHT.number : WORD_WEIGHT.other;
}

export interface Likeness {
  /** How well the name answers what was typed, from 0 to 1. */
  fit: number;
  /** Every word that tells the name from others was typed. */
  isWhole: boolean;
  /** It fits only if a letter was mistyped. */
  hasTypo: boolean;
}

export const UNLIKE: Likeness = { fit: 0, isWhole: false, hasTypo: false };

function shareMatched({ sounds }: Spelling, matched: number[]): number {
  let [found, all] = [0, 0];
  sounds.forEach((sound, at) => {
    const weight = weightOf(sound);
    found += weight * matched[at]!;
    all += weight;
  });
  return found / all;
}

function isSplitIn(typed: Spelling, at: number, name: Spelling, nameAt: number): boolean {
  const begins = (whole: string, pieces: string[]) =>
    whole.startsWith(pieces[at]!) && whole.startsWith(pieces[at + 1]!, pieces[at]!.length);
  return (
    at + 1 < typed.words.length &&
    (begins(name.sounds[nameAt]!, typed.sounds) || begins(name.words[nameAt]!, typed.words))
  );
}

/** Words in any order, some of the name's left out, the last perhaps unfinished, two perhaps run together. */
function wordByWord(typed: Spelling, name: Spelling): Likeness {
  const typedMatched = typed.words.map(() => 0);
  const nameMatched = name.words.map(() => 0);
  for (let at = 0; at < typed.words.length; at++) {
    if (typedMatched[at]) continue;
    let best = { alike: 0, nameAt: 0, typedCount: 1, nameCount: 1 };
    for (let nameAt = 0; nameAt < name.words.length; nameAt++) {
      if (nameMatched[nameAt]) continue;
      const alike = asWord(typed, at, name, nameAt);
      if (alike > best.alike) best = { alike, nameAt, typedCount: 1, nameCount: 1 };
      const [sound, nameSound] = [typed.sounds[at]!, name.sounds[nameAt]!];
      if (sound.length > nameSound.length && sound.startsWith(nameSound)) {
        const joined = name.sounds.slice(nameAt, nameAt + 2).join('');
        const together = joined.startsWith(sound) ? RUN_TOGETHER : soundLikeness(sound, joined);
        if (together > best.alike) best = { alike: together, nameAt, typedCount: 1, nameCount: 2 };
      } else if (isSplitIn(typed, at, name, nameAt)) {
        if (best.alike < RUN_TOGETHER) best = { alike: RUN_TOGETHER, nameAt, typedCount: 2, nameCount: 1 };
      }
    }
    if (best.alike === 0) return UNLIKE;
    typedMatched.fill(best.alike, at, at + best.typedCount);
    nameMatched.fill(best.alike, best.nameAt, best.nameAt + best.nameCount);
  }
  const [ofTyped, ofName] = [shareMatched(typed, typedMatched), shareMatched(name, nameMatched)];
  return {
    fit: ofTyped * (PART_OF_NAME.base + PART_OF_NAME.rest * ofName),
    isWhole: name.sounds.every((sound, at) => nameMatched[at] || isCommon(sound) || isTitle(sound)),
    hasTypo: typed.sounds.some(
      (sound, at) =>
        typedMatched[at]! < RUN_TOGETHER &&
        !(at === typed.sounds.length - 1 && name.sounds.some((other) => other.startsWith(sound))),
    ),
  };
}

export function similarity(typed: Spelling, name: Spelling): Likeness {
  const fit = asWhole(typed, name);
  const whole = { fit, isWhole: true, hasTypo: fit < LOOSE_SOUND.fit };
  // Between two single words, there is nothing more to find than an unfinished one.
  const isOneWordEach = typed.words.length + name.words.length === 2;
  const isSettled = whole.fit > 0 && isOneWordEach && !name.words[0]!.startsWith(typed.words[0]!);
  if (whole.fit >= SAME_SOUND || isSettled) return whole;
  const byWords = wordByWord(typed, name);
  return byWords.fit > whole.fit ? byWords : whole;
}
