// Unicode lays out the nine Brahmic scripts alike, 128 places apart, so one table reads them all.
const FIRST_BLOCK = 0x900;
const BLOCK_SIZE = 0x80;
export const INDIAN_LETTER = /[\u0900-\u0d7f]/;

function lettersFrom(first: number, spellings: string): [number, string][] {
  return spellings.split(' ').map((spelling, index) => [first + index, spelling]);
}

const CONSONANTS = new Map(
  lettersFrom(
    0x15,
    'k kh g gh n ch chh j jh n t th d dh n t th d dh n n p ph b bh m y r r l l l v sh sh s h',
  ),
);
const VOWEL_SIGNS = new Map(lettersFrom(0x3e, 'a i i u u ri ri e e e ai o o o au'));
const OTHER_LETTERS = new Map([
  ...lettersFrom(0x01, 'n n h'),
  ...lettersFrom(0x05, 'a a i i u u ri l e e e ai o o o au'),
  ...lettersFrom(0x66, '0 1 2 3 4 5 6 7 8 9 n'),
  ...lettersFrom(0x7a, 'n n r l l k'),
]);
const VIRAMA = 0x4d;
/** Stands for the "a" that a bare consonant carries, until we know whether it is spoken. */
const INHERENT = 'A';

/** Odia, and the southern scripts after it. */
const FIRST_TO_SPEAK_EVERY_A = 0xb00;
const LAST_SILENT_A = /^(.*[aeiouA]n?[^aeiouA]h{0,2})A(?=[^aeiouA]h{0,2}[aeiouA])/;

/** The north drops it between two spoken syllables: Jagatpura, not Jagatapura. */
function withoutSilentA(latin: string): string {
  const shorter = latin.replace(LAST_SILENT_A, '$1');
  return shorter === latin ? latin : withoutSilentA(shorter);
}

/** A to Z, as Hindi writes their names. */
const LETTER_NAMES = 'ए बी सी डी ई एफ जी एच आई जे के एल एम एन ओ पी क्यू आर एस टी यू वी डब्ल्यू एक्स वाई जेड'.split(' ');
const LETTER_NAME = new RegExp(LETTER_NAMES.toSorted((a, b) => b.length - a.length).join('|'), 'g');
/** By themselves these are Hindi words. */
const NOT_LETTERS = ['के', 'जी'];

const LONE_LETTER = String.raw`(?:${LETTER_NAME.source})(?![\p{L}\p{M}])`;
/** आर के is RK, but the के of एस एम एस के पास is a word. */
export const SPACED_LETTERS = String.raw`(?<![\p{L}\p{M}])(?!जी के)${LONE_LETTER}[. ]{1,2}${LONE_LETTER}(?:[. ]{1,2}(?!के)${LONE_LETTER})*`;
const WORD = new RegExp(`${SPACED_LETTERS}|${INDIAN_LETTER.source}+`, 'gu');

/** एसएमएस is SMS. */
function asInitials(word: string): string | null {
  const initials = word
    .replace(/[. ]/g, '')
    .replace(LETTER_NAME, (name) => String.fromCharCode('a'.charCodeAt(0) + LETTER_NAMES.indexOf(name)));
  return /^[a-z]+$/.test(initials) && !NOT_LETTERS.includes(word) ? initials : null;
}

function spell(word: string): string {
  let latin = '';
  for (const letter of word) {
    const place = (letter.charCodeAt(0) - FIRST_BLOCK) % BLOCK_SIZE;
    const sign = place === VIRAMA ? '' : VOWEL_SIGNS.get(place);
    if (sign !== undefined) latin = latin.replace(/A$/, '') + sign;
    else if (CONSONANTS.has(place)) latin += CONSONANTS.get(place) + INHERENT;
    else latin += OTHER_LETTERS.get(place) ?? '';
  }
  const spoken = latin
    .replace(/A$/, '')
    .replace(/n(?=[pb])/g, 'm')
    .replace('sinh', 'singh')
    .replace('jn', 'gy');
  return (word.charCodeAt(0) < FIRST_TO_SPEAK_EVERY_A ? withoutSilentA(spoken) : spoken).toLowerCase();
}

/** Rough Latin spelling of Indian scripts: near enough for a forgiving search to meet the English name. */
export function transliterate(text: string): string {
  return text.replace(WORD, (word) => asInitials(word) ?? spell(word));
}
