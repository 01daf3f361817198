import { stdCodeOf } from './stdCodes';

const NATIONAL_LENGTH = 10;
const PREFIXES = ['', '0', '91', '091', '0091', '+91', '+910'];

const TOLL_FREE = /^(?:\+91|0)?(18[06]0)(\d{2,5})?(\d{4})$/;
/** Such as 108, 1066, 14416 and 155370. */
const SHORT_CODE = /^1(\d{2,3}|4\d{3}|55\d{3})$/;

function compacted(typed: string): string {
  return typed.replace(/[\s\p{Cf}\p{Pd}().]/gu, '');
}

/** `+91` and ten digits, or null. Prefixes go by length, since 9123456789 is a whole number. */
export function normalisePhone(typed: string): string | null {
  const compact = compacted(typed);
  const national = compact.slice(-NATIONAL_LENGTH);
  const prefix = compact.slice(0, -NATIONAL_LENGTH);
  return /^[1-9]\d{9}$/.test(national) && PREFIXES.includes(prefix) ? `+91${national}` : null;
}

/** Also takes toll-free and short numbers. They are kept as bare digits, since they are dialled with no prefix. */
export function normaliseOfficePhone(typed: string): string | null {
  const compact = compacted(typed);
  if (SHORT_CODE.test(compact)) return compact;
  return TOLL_FREE.exec(compact)?.slice(1).join('') ?? normalisePhone(typed);
}

export function isMobile(phone: string): boolean {
  return /^\+91[6-9]/.test(phone);
}

/** `+91 98290 12345`, `0141 2345678`, `1800 123 4567` or `108`. */
export function formatPhone(phone: string): string {
  const tollFree = TOLL_FREE.exec(phone);
  if (tollFree) return tollFree.slice(1).filter(Boolean).join(' ');
  const national = /^\+91(\d{10})$/.exec(phone)?.[1] ?? '';
  const code = stdCodeOf(national);
  if (code) return `0${code} ${national.slice(code.length)}`;
  return phone.replace(/^(\+91)(\d{5})(\d{5})$/, '$1 $2 $3');
}

/** Part of a number, to be looked for after any `+91`. */
export interface PhonePart {
  anywhere: string;
  /** What is left, where the digits may have been typed with a prefix. */
  starts: string[];
}

export function readPhonePart(typed: string): PhonePart | null {
  const compact = compacted(typed);
  if (!/^\+?\d+$/.test(compact)) return null;
  const starts = PREFIXES.filter((prefix) => prefix && compact.startsWith(prefix))
    .map((prefix) => compact.slice(prefix.length))
    .filter((rest) => /^[1-9]/.test(rest));
  return { anywhere: compact.replace('+', ''), starts };
}

/** Fewer digits than these are in too many callers' numbers to tell anything. */
const FEWEST_CALLER_DIGITS = 4;

export function readCallerPart(typed: string): PhonePart | null {
  const part = readPhonePart(typed);
  return part && part.anywhere.length >= FEWEST_CALLER_DIGITS ? part : null;
}

export function hasPhonePart(phone: string | null, part: PhonePart | null): boolean {
  if (!phone || !part) return false;
  const national = phone.replace('+91', '');
  return national.includes(part.anywhere) || part.starts.some((start) => national.startsWith(start));
}
