import type { Point } from '@ambufleet/core/geo';

/** India Post's grid, read from the north-west corner: a square of 36°, quartered both ways ten times. */
const DIGIPIN_SYMBOLS = 'FC98J327K456LMPT';
const DIGIPIN_SQUARE = { north: 38.5, west: 63.5, side: 36 };
const DIGIPIN = /(?<![\w+/-])[2-9CFJKLMPT]{3}(?:[- ]?[2-9CFJKLMPT]){7}(?![\w+/-])/gi;

export function findDigipin(text: string): Point | null {
  const code = text
    .match(DIGIPIN)
    ?.map((written) => written.replace(/[- ]/g, '').toUpperCase())
    // Ten digits are a phone number, unless the text says otherwise.
    .find((symbols) => /\D/.test(symbols) || /digi ?pin/i.test(text));
  if (!code) return null;
  let { north, west, side } = DIGIPIN_SQUARE;
  for (const symbol of code) {
    const cell = DIGIPIN_SYMBOLS.indexOf(symbol);
    side /= 4;
    north -= Math.floor(cell / 4) * side;
    west += (cell % 4) * side;
  }
  return { lat: north - side / 2, lon: west + side / 2 };
}

/** Open Location Code: five pairs of base-20 digits, then single digits on a grid of 5 rows and 4 columns. */
const PLUS_DIGITS = '23456789CFGHJMPQRVWX';
const PLUS_CODE = /(?<![\w+])((?:[2-9CFGHJMPQRVWX]{2}){2,4})\+([2-9CFGHJMPQRVWX]{2,7})(?![\w+])/i;
const DIGITS_BEFORE_PLUS = 8;

export interface PlusCode {
  written: string;
  /** A short code lacks its first digits, and so repeats across the world. */
  isShort: boolean;
  /** Of the places with this code, the nearest to `reference`. */
  locate(reference: Point): Point;
}

export function findPlusCode(text: string): PlusCode | null {
  const [written, before = '', after = ''] = PLUS_CODE.exec(text) ?? [];
  if (!written) return null;
  const missingPairs = (DIGITS_BEFORE_PLUS - before.length) / 2;
  const period = 400 / 20 ** missingPairs;
  const digits = [...(before + after).toUpperCase()].map((digit) => PLUS_DIGITS.indexOf(digit));
  if (missingPairs === 0 && (digits[0]! > 8 || digits[1]! > 17)) return null;

  let [south, west, height, width] = [0, 0, period, period];
  digits.forEach((digit, at) => {
    if (at >= before.length + 2) {
      south += Math.floor(digit / 4) * (height /= 5);
      west += (digit % 4) * (width /= 4);
    } else if (at % 2 === 0) south += digit * (height /= 20);
    else west += digit * (width /= 20);
  });
  const first = { lat: south + height / 2 - 90, lon: west + width / 2 - 180 };
  const nearestRepeat = (value: number, to: number) =>
    missingPairs === 0 ? value : value + period * Math.round((to - value) / period);
  return {
    written,
    isShort: missingPairs > 0,
    locate: ({ lat, lon }) => ({ lat: nearestRepeat(first.lat, lat), lon: nearestRepeat(first.lon, lon) }),
  };
}
