import { isCommon, type Spelling } from './words';

/** What a typo takes off a likeness of 1: a fixed part, and a part that the word's letters share. */
const TYPO_COST = { usual: 0.035, stray: 0.06, ofSeveral: 0.085, shared: 0.3 };
const SAME_SOUND = 0.97;
const RUN_TOGETHER = 0.95;
/** The likeness of a word's beginning, which grows with the share typed, and is less if more words follow. */
const PREFIX = { ofLetters: 0.87, ofSound: 0.78, byShareTyped: 0.06, midTextCost: 0.1 };
/** Factors for the weaker kinds of match. */
const DISCOUNT = { typoInSound: 0.9, chanceSound: 0.92, otherNumber: 0.8, typoInPrefix: 0.85 };
const WORD_WEIGHT = { common: 0.35, number: 0.6, other: 1 };
/** Either the text is found in the name, or the name in the text. Matching more of the other adds to each. */
const TEXT_IN_NAME = { base: 0.76, rest: 0.2 };
const NAME_IN_TEXT = { base: 0.36, rest: 0.5 };

const DIGIT_NINE = '9'.charCodeAt(0);
const LONGEST = 126;
let twoBack = new Uint8Array(LONGEST + 1);
let previous = new Uint8Array(LONGEST + 1);
let current = new Uint8Array(LONGEST + 1);

/** Typos between two spellings, where swapped neighbours are one typo. Gives up with `most + 1`. */
export function countTypos(a: string, b: string, most: number): number {
  if (a === b) return 0;
  if (most === 0 || Math.abs(a.length - b.length) > most || b.length > LONGEST) return most + 1;
  for (let j = 0; j <= b.length; j++) previous[j] = j;
  for (let i = 1; i <= a.length; i++) {
    const letter = a.charCodeAt(i - 1);
    current[0] = i;
    let least = i;
    for (let j = 1; j <= b.length; j++) {
      const other = b.charCodeAt(j - 1);
      let typos = Math.min(
        previous[j]! + 1,
        current[j - 1]! + 1,
        previous[j - 1]! + (letter === other ? 0 : 1),
      );
      if (j > 1 && letter === b.charCodeAt(j - 2) && other === a.charCodeAt(i - 2)) {
        typos = Math.min(typos, twoBack[j - 2]! + 1);
      }
      current[j] = typos;
      if (typos < least) least = typos;
    }
    if (least > most) return most + 1;
    const spare = twoBack;
    twoBack = previous;
    previous = current;
    current = spare;
  }
  return Math.min(previous[b.length]!, most + 1);
}

function sumOfLetters(word: string): number {
  let sum = 0;
  for (let at = 0; at < word.length; at++) sum += word.charCodeAt(at);
  return sum;
}

/** 1 for the same letters, less for each typo (which matters more in a short word), 0 past forgiving. */
function likeness(typed: string, known: string): number {
  const length = Math.max(typed.length, known.length);
  const most = length < 4 ? 0 : length < 8 ? 1 : length < 16 ? 2 : 3;
  const typos = countTypos(typed, known, most);
  if (typos > most) return 0;
  if (typos !== 1) return 1 - typos * (TYPO_COST.ofSeveral + TYPO_COST.shared / length);
  // A letter missed or two swapped is likelier than any one of 25 stray letters.
  const isUsualTypo = typed.length < known.length || sumOfLetters(typed) === sumOfLetters(known);
  return 1 - (isUsualTypo ? TYPO_COST.usual : TYPO_COST.stray) - TYPO_COST.shared / length;
}

/** A typo on top of a different spelling is a longer shot than either alone. */
function soundLikeness(typed: string, known: string): number {
  return typed === known ? SAME_SOUND : likeness(typed, known) * DISCOUNT.typoInSound;
}

function isNumber(word: string): boolean {
  return word.charCodeAt(0) <= DIGIT_NINE;
}

function asWhole(typed: Spelling, name: Spelling): number {
  const [letters, nameLetters] = [typed.words.join(''), name.words.join('')];
  const bySound = soundLikeness(typed.sounds.join(''), name.sounds.join(''));
  // Very short names often sound alike by chance.
  const isChance = letters.length < 7 && countTypos(letters, nameLetters, 1) > 1;
  const alike = Math.max(likeness(letters, nameLetters), bySound * (isChance ? DISCOUNT.chanceSound : 1));
  if (alike === 0) return 0;
  // Sector 15 is not a misspelling of Sector 14.
  return typed.words.filter(isNumber).join() === name.words.filter(isNumber).join()
    ? alike
    : alike * DISCOUNT.otherNumber;
}

function asWord(typed: Spelling, at: number, name: Spelling, nameAt: number): number {
  const [word, sound] = [typed.words[at]!, typed.sounds[at]!];
  const [nameWord, nameSound] = [name.words[nameAt]!, name.sounds[nameAt]!];
  if (word === nameWord) return 1;
  if (isNumber(word)) return 0;
  const unfinished = at === typed.words.length - 1;
  if (sound === nameSound) return SAME_SOUND;
  const begins = nameWord.startsWith(word)
    ? PREFIX.ofLetters
    : sound.length > 2 && nameSound.startsWith(sound)
      ? PREFIX.ofSound
      : 0;
  if (begins && (unfinished || word.length > 2)) {
    const forShare = (PREFIX.byShareTyped * word.length) / Math.max(word.length, nameWord.length);
    return begins + forShare - (unfinished ? 0 : PREFIX.midTextCost);
  }
  const alike = Math.max(likeness(word, nameWord), soundLikeness(sound, nameSound));
  if (alike > 0 || !unfinished || sound.length < 5) return alike;
  return likeness(sound, nameSound.slice(0, sound.length)) * DISCOUNT.typoInPrefix;
}

function weightOf(sound: string): number {
  return isCommon(sound) ? WORD_WEIGHT.common : isNumber(sound) ? WORD_WEIGHT.number : WORD_WEIGHT.other;
}

function shareMatched({ sounds }: Spelling, matched: number[]): number {
  let [found, all] = [0, 0];
  sounds.forEach((sound, at) => {
    const weight = weightOf(sound);
    found += weight * matched[at]!;
    all += weight;
  });
  return found / all;
}

/** Words in any order, some of the name's left out, the last perhaps unfinished, two perhaps run together. */
function wordByWord(typed: Spelling, name: Spelling): number {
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
      } else if (at + 1 < typed.sounds.length && nameSound.startsWith(sound + typed.sounds[at + 1])) {
        if (best.alike < RUN_TOGETHER) best = { alike: RUN_TOGETHER, nameAt, typedCount: 2, nameCount: 1 };
      }
    }
    if (best.alike === 0) continue;
    typedMatched.fill(best.alike, at, at + best.typedCount);
    nameMatched.fill(best.alike, best.nameAt, best.nameAt + best.nameCount);
  }
  const [ofTyped, ofName] = [shareMatched(typed, typedMatched), shareMatched(name, nameMatched)];
  // A name found whole within a longer text is a fair answer too.
  return Math.max(
    ofTyped * (TEXT_IN_NAME.base + TEXT_IN_NAME.rest * ofName),
    ofName ** 2 * (NAME_IN_TEXT.base + NAME_IN_TEXT.rest * ofTyped),
  );
}

/** How well a name answers what was typed, from 0 to 1. */
export function similarity(typed: Spelling, name: Spelling): number {
  const whole = asWhole(typed, name);
  // Between two single words, there is nothing more to find than an unfinished one.
  const isOneWordEach = typed.words.length + name.words.length === 2;
  const isSettled = whole > 0 && isOneWordEach && !name.words[0]!.startsWith(typed.words[0]!);
  return whole >= SAME_SOUND || isSettled ? whole : Math.max(whole, wordByWord(typed, name));
}
