import { weightOf } from './similarity';
import { INDIAN_LETTER, SPACED_LETTERS } from './transliterate';
import { CHAT, COMPLAINTS, POSITIONS_AFTER, POSITIONS_BEFORE, REGION_WORDS } from './vocabulary';
import {
  isAreaWord,
  isCivicWord,
  isCommon,
  isNumber,
  isNumbered,
  isParticle,
  joinedWord,
  numberSaidAs,
  plainWords,
  soundOf,
} from './words';

interface Piece {
  word: string;
  sound: string;
  /** Where it is in the text. */
  start: number;
  end: number;
  /** It names a district or a tehsil, which reaches this far. */
  regionKm?: number;
  /** With a particle run on or taken off: "bala ji" may be Balaji, and "hanumanji" Hanuman. */
  otherWord?: string;
}

export interface Token extends Piece {
  /** A `label` is the 5 of Sector 5. Any other number or lone letter is taken for a `house`'s. */
  role: 'name' | 'kind' | 'label' | 'house';
  weight: number;
  clause: Clause;
}

/** Tokens `from` up to `to`. */
export interface Span {
  from: number;
  to: number;
}

/** What stands between two commas, or words that do a comma's work. */
export interface Clause extends Span {
  /** Given as "behind …" or "… ke paas": something near the place, not the place. */
  isBeside: boolean;
}

export interface Address {
  text: string;
  tokens: Token[];
  clauses: Clause[];
  /** Small talk, which is no use to a driver either. */
  chat: Piece[];
  /** Some of it is in an Indian script. */
  isByEar: boolean;
}

const MOST_TOKENS = 24;
const LONGEST_WORD = 40;
const LONGEST_POSITION = 3;
/** Initials with their stops, the (W) of Andheri (W), a number with its "th", or a word. */
const PIECE = new RegExp(
  [
    SPACED_LETTERS,
    /(?<![\p{L}\d'’])[a-z](?:[. ]{1,2}[a-z](?![\p{L}'’]|-?\d))+/u.source,
    /\([ew]\)|\d+(?:(?:st|nd|rd|th)\b)?|[\p{L}\p{M}'’`]+/u.source,
  ].join('|'),
  'giu',
);
const WITH_JI = /^(.{5,})ji$/;
const CLAUSE_BREAK = /[,;:|\n()।]|\s-\s/;
/** No map has these. */
const WITHIN_A_BUILDING = new RegExp(
  [
    String.raw`(?:plot|flat|house|quarter|qtr|door|shop|room|bed|ward|platform|pillar|makaa?n|dukaa?n|प्लॉट|फ्लैट|मकान|दुकान|[hp](?=[. ]*no))[. -]*(?:(?:no|number|नंबर|नं)[.: -]*)?[a-z]?-?\d[\w/-]*`,
    String.raw`(?<=gate )(?:(?:no|number)[. -]*)?\d+`,
    String.raw`(?:\d+(?:st|nd|rd|th)|(?:lower |upper )?ground|first|second|third|top) floor|(?:level|floor) \d+`,
    String.raw`(?<!of )india\W*$`,
  ]
    .map((pattern) => String.raw`(?<![\p{L}\d])(?:${pattern})`)
    .join('|'),
  'giu',
);

function saidAs(list: string): Set<string> {
  return new Set(list.split(',').map((words) => plainWords(words).map(soundOf).join(' ')));
}
const [positionsBefore, positionsAfter] = [saidAs(POSITIONS_BEFORE), saidAs(POSITIONS_AFTER)];
const chatWords = new Set(plainWords(CHAT));
const complaintWords = new Set(plainWords(COMPLAINTS));
const regionWords = new Map(
  REGION_WORDS.flatMap(({ words, reachKm }) => plainWords(words).map((word) => [word, reachKm] as const)),
);

function piecesOf(text: string): Piece[] {
  const pieces: Piece[] = [];
  for (const { 0: written, index: start } of text.matchAll(PIECE)) {
    const word = plainWords(written.slice(0, LONGEST_WORD)).join('');
    if (!word) continue;
    const piece = {
      word,
      sound: soundOf(word),
      start,
      end: start + written.length,
      otherWord: WITH_JI.exec(word)?.[1],
    };
    const last = pieces.at(-1);
    const joined = last && joinedWord(last.sound, piece.sound);
    if (joined) Object.assign(last, { word: joined, sound: soundOf(joined), end: piece.end });
    else pieces.push(piece);
    if (last && isParticle(word)) last.otherWord = last.word + word;
    const digits = isNumbered(last?.sound) && numberSaidAs(piece.sound);
    if (digits) Object.assign(piece, { word: digits, sound: digits, otherWord: word });
  }
  return pieces;
}

/** How many of the first pieces say "near", "in front of" or the like. */
function positionLength(pieces: Piece[]): number {
  const sounds = pieces.map(({ sound }) => sound);
  return sounds.findLastIndex((_, at) => positionsBefore.has(sounds.slice(0, at + 1).join(' '))) + 1;
}

function roleOf(clause: Piece[], at: number): Token['role'] {
  const isMark = (piece?: Piece) => piece !== undefined && (isNumber(piece.sound) || piece.word.length === 1);
  if (!isMark(clause[at])) return isCommon(clause[at]!.sound) ? 'kind' : 'name';
  // The C of C Scheme is all the name that it has.
  if (!isNumber(clause[at]!.sound) && isAreaWord(clause[at + 1]?.sound)) return 'name';
  const labelsNext = isNumbered(clause[at + 1]?.sound) && !isMark(clause[at + 2]);
  return labelsNext || isNumbered(clause[at - 1]?.sound) ? 'label' : 'house';
}

/** Splits a text into the words that may name a place, without floors, position words and small talk. */
export function readAddress(text: string): Address {
  const masked = text.replace(WITHIN_A_BUILDING, (written) => ','.repeat(written.length));
  const pieces = piecesOf(masked);
  const address: Address = { text, tokens: [], clauses: [], chat: [], isByEar: INDIAN_LETTER.test(text) };
  let open: Piece[] = [];
  let isBeside = false;

  function endClause(isChatNext = false): void {
    const kept = open.slice(0, MOST_TOKENS - address.tokens.length);
    open = [];
    // "Padi hai" says that she is lying there, but "Padi, Chennai" is an address.
    if ((kept.length !== 1 || isChatNext) && kept.every(({ word }) => complaintWords.has(word))) return;
    const clause = { from: address.tokens.length, to: address.tokens.length + kept.length, isBeside };
    address.clauses.push(clause);
    address.tokens.push(
      ...kept.map((piece, at) => ({
        ...piece,
        clause,
        role: roleOf(kept, at),
        weight: weightOf(piece.sound),
      })),
    );
    isBeside = false;
  }

  const breaksBefore = (at: number) =>
    at === pieces.length || CLAUSE_BREAK.test(masked.slice(pieces[at - 1]?.end ?? 0, pieces[at]!.start));

  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at]!;
    if (breaksBefore(at)) endClause();
    const before = positionLength(pieces.slice(at, at + LONGEST_POSITION));
    if (before > 0) {
      endClause();
      isBeside = true;
      at += before - 1;
    } else if (at > 0 && positionsAfter.has(piece.sound)) {
      endClause();
      const landmark = address.clauses.at(-1);
      if (landmark) landmark.isBeside = true;
    } else if (regionWords.has(piece.word) && (breaksBefore(at + 1) || !isCivicWord(pieces[at + 1]!.sound))) {
      // Either "Tonk district" or "district Tonk", but not "district hospital".
      const name = breaksBefore(at + 1) ? open.at(-1) : pieces[at + 1];
      if (name) name.regionKm = regionWords.get(piece.word);
      endClause();
      address.chat.push(piece);
    } else if (chatWords.has(piece.word)) {
      endClause(true);
      address.chat.push(piece);
    } else if (!isParticle(piece.word)) open.push(piece);
  }
  endClause();
  return address;
}

export function tokensIn({ tokens }: Address, { from, to }: Span): Token[] {
  return tokens.slice(from, to);
}

export function regionKmOf(address: Address, span: Span): number | undefined {
  return tokensIn(address, span).find(({ regionKm }) => regionKm)?.regionKm;
}

export function isEverything({ tokens }: Address, { from, to }: Span): boolean {
  return from === 0 && to >= tokens.length;
}

/** "Railway Station", or "Sector 5" where the text also has a name: true of many places. */
export function isGeneric(address: Address, span: Span): boolean {
  const roles = tokensIn(address, span).map(({ role }) => role);
  if (roles.length === 0 || roles.includes('name') || isEverything(address, span)) return false;
  return !roles.includes('label') || address.tokens.some(({ role }) => role === 'name');
}

/** The text without the tokens that a result accounts for. "Behind the fort" stays whole: it is a direction. */
export function leftoverOf({ text, tokens, chat }: Address, understood: readonly Span[]): string | null {
  const isUnderstood = (at: number) => understood.some(({ from, to }) => at >= from && at < to);
  const isCut = (at: number) => isUnderstood(at) && !tokens[at]!.clause.isBeside;
  const letters = text.split('');
  tokens.forEach(({ start, end, clause }, at) => {
    if (isCut(at)) letters.fill('\n', at > clause.from && isCut(at - 1) ? tokens[at - 1]!.end : start, end);
  });
  const idle = new Set([...chat.flatMap(({ start, end }) => plainWords(text.slice(start, end))), 'india']);
  const kept = letters
    .join('')
    .split(/[,;|\n]/)
    .map((part) => part.replace(/^[\s.:)-]+|[\s:(-]+$/g, ''))
    .filter((part) => plainWords(part).some((word) => !idle.has(word) && !isParticle(word)));
  return kept.join(', ') || null;
}
