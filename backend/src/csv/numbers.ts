const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

const HINDI_DIGIT = /[०-९]/;

export function withWesternDigits(text: string): string {
  if (!HINDI_DIGIT.test(text)) return text;
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - '०'.charCodeAt(0)));
}

/** A number with a decimal point or comma, and no grouping. */
export function readNumber(typed: string): number | null {
  const plain = DECIMAL.test(typed)
    ? typed
    : typed.normalize('NFKC').replace(/^'/, '').replace('−', '-').replace(',', '.').trim();
  return DECIMAL.test(plain) && Number.isFinite(Number(plain)) ? Number(plain) : null;
}

const ANGLE = /^(-?[\d.,]+) ?°? ?(?:([\d.,]+) ?['′’] ?(?:([\d.,]+) ?(?:["″”]|'') ?)?)?([NSEW])?$/i;

/** A latitude or longitude: `26.9124`, `26.9124° N` or `26°54'45"N`. */
export function readDegrees(typed: string): number | null {
  const plain = readNumber(typed);
  if (plain !== null) return plain;
  const [, whole = '', minutes = '0', seconds = '0', side = ''] = ANGLE.exec(typed) ?? [];
  const part = (text: string): number => Math.abs(readNumber(text) ?? NaN);
  const size = part(whole) + part(minutes) / 60 + part(seconds) / 3600;
  if (!Number.isFinite(size)) return null;
  return whole.startsWith('-') || /[SW]/i.test(side) ? -size : size;
}
