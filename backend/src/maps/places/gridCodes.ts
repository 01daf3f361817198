import type { Point } from '@ambufleet/core/geo';
import plusCodes from 'pluscodes';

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

const PLUS_CODE = /(?<![\w+])((?:[2-9CFGHJMPQRVWX]{2}){2,4})\+([2-9CFGHJMPQRVWX]{2,7})(?![\w+])/i;
const DIGITS_BEFORE_PLUS = 8;
/** A full code's first two digits count steps of 20°, of which there are 9 and 18. */
const ON_EARTH = /^[2-9C][2-9CFGHJMPQRV]/i;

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
  const isShort = before.length < DIGITS_BEFORE_PLUS;
  if (!isShort && !ON_EARTH.test(before)) return null;
  // `expand` is right only for a code that ends two digits after the plus.
  const [code, finerDigits] = [`${before}+${after.slice(0, 2)}`.toUpperCase(), after.slice(2).toUpperCase()];
  return {
    written,
    isShort,
    locate({ lat, lon }) {
      const full = plusCodes.expand(code, { latitude: lat, longitude: lon });
      const { latitude, longitude } = plusCodes.decode(full + finerDigits)!;
      return { lat: latitude, lon: longitude };
    },
  };
}
