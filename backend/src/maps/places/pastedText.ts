import { isInIndia, type Point } from '@ambufleet/core/geo';
import { normalisePhone } from '@ambufleet/core/phone';
import { findCoordinates, isOnEarth } from './coordinates';
import { findDigipin, findPlusCode, type PlusCode } from './gridCodes';
import { LINK, readLink } from './mapLinks';

export interface PastedPosition extends Point {
  name?: string;
  approximate?: boolean;
}

/** What a box's text says about a place. Positions come first; `words` are searched when there are none. */
export interface Reading {
  positions: PastedPosition[];
  /** Needs a town to be near, which `words` may name. */
  shortCode: PlusCode | null;
  pin: number | null;
  words: string;
  /** For the person typing. */
  notice: string | null;
}

const NOTICES = {
  emptyLink:
    'A short link holds no position. Open it in a browser and paste the full address from the address bar, or ask the caller to send their location on WhatsApp.',
  viewOnly: 'This link shows only where the map was centred. Check the pin with the caller.',
  phone: 'That is a phone number. Type a landmark, locality or PIN code here.',
  swapped: 'Latitude and longitude look swapped, so the first result reads them the other way round.',
  offEarth: 'Those coordinates are out of range. Latitude comes first, as in 26.9124, 75.7873.',
};

/** "[06/01/27, 10:15 pm] Asha: " or "06/01/2027, 22:15 - Asha: ", as WhatsApp copies and exports. */
const CHAT_HEADER = /^\[?[\d/.:, apm]{9,26}(?:\]| - )[^:\n]{0,40}:\s/gim;
const PHONE = /(?<![\d.])(?:\+?91[ -]?|0)?[6-9]\d{4}[ -]?\d{5}(?![\d.])/g;
const PIN = /(?:\bpin ?(?:code)?\W{0,3})?(?<![\d.])([1-8]\d\d) ?(\d{3})(?!\d|\.\d)/i;

function fromCoordinates(point: Point, name?: string): Partial<Reading> {
  const swapped = { lat: point.lon, lon: point.lat };
  if (isInIndia(swapped)) {
    return { positions: [swapped, point].filter(isOnEarth), notice: NOTICES.swapped };
  }
  return isOnEarth(point) ? { positions: [{ ...point, name }] } : { notice: NOTICES.offEarth };
}

function readPlainText(text: string): Partial<Reading> {
  if (normalisePhone(text)) return { notice: NOTICES.phone };
  const coordinates = findCoordinates(text);
  if (coordinates) return fromCoordinates(coordinates);
  const plusCode = findPlusCode(text);
  if (plusCode?.isShort) return { shortCode: plusCode, words: text.replace(plusCode.written, ' ') };
  const coded = plusCode?.locate({ lat: 0, lon: 0 }) ?? findDigipin(text);
  if (coded) return { positions: [coded] };
  const words = text.replace(PHONE, ',');
  const [written, first, second] = PIN.exec(words) ?? [];
  return written ? { pin: Number(`${first}${second}`), words: words.replace(written, ',') } : { words };
}

function read(text: string): Partial<Reading> {
  const links = (text.match(LINK) ?? []).map(readLink);
  if (links.length === 0) return readPlainText(text);
  const placed = links.find(({ position }) => position);
  if (placed?.position) return fromCoordinates(placed.position, placed.words.trim().slice(0, 150));

  const inLinks = links.map(({ words }) => words).join(',');
  const around = readPlainText(`${inLinks},${text.replace(LINK, ',')}`);
  if (around.positions || around.shortCode) return around;
  const viewed = links.find(({ view }) => view && isOnEarth(view));
  if (viewed?.view) return { positions: [{ ...viewed.view, approximate: true }], notice: NOTICES.viewOnly };
  return /\p{L}/u.test(inLinks) ? readPlainText(inLinks) : { ...around, notice: NOTICES.emptyLink };
}

export function readPastedText(typed: string): Reading {
  const text = typed
    .replace(/\p{Cf}/gu, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - '०'.charCodeAt(0)))
    .replace(CHAT_HEADER, '');
  return { positions: [], shortCode: null, pin: null, words: '', notice: null, ...read(text) };
}
