import { MAX_DEVICE_ID_LENGTH } from '@ambufleet/core/api/gps';
import { DEGREE_STEPS, MEASURE_STEPS } from '../fix';

// The readers of single values are written by hand, because they run tens of thousands of times a second.

/** A message that cannot be read. Its text names the field and never repeats the value. */
export class Malformed extends Error {}

const FASTEST_KMH = 1000;
/** Epoch numbers below this are seconds: as milliseconds they would lie in 1973. */
const FIRST_EPOCH_MILLIS = 1e11;
const LAST_EPOCH_MILLIS = Date.UTC(9999, 11, 31);
const DECIMAL = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?\s*$/i;
const ISO_TIME = /^(\d{4}-\d\d-(\d\d))[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(Z|[+ -]\d\d(?::?\d\d)?)?$/;
const SWITCH_WORDS = new Map([
  ...['true', '1', 'on', 'yes'].map((word) => [word, true] as const),
  ...['false', '0', 'off', 'no'].map((word) => [word, false] as const),
]);

export function isAbsent(value: unknown): value is null | undefined | '' {
  return value === undefined || value === null || value === '';
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function readRecord(value: unknown, field: string): Record<string, unknown> {
  if (isRecord(value)) return value;
  throw new Malformed(`${field} must be an object`);
}

export function asDeviceId(value: unknown): string | null {
  const id = typeof value === 'string' ? value.trim() : Number.isSafeInteger(value) ? String(value) : '';
  return id !== '' && id.length <= MAX_DEVICE_ID_LENGTH && !/[\0\p{Cs}]/u.test(id) ? id : null;
}

export function readDeviceId(value: unknown, field: string): string {
  const id = asDeviceId(value);
  if (id === null) throw new Malformed(`${field} must be text of 1 to ${MAX_DEVICE_ID_LENGTH} characters`);
  return id;
}

export function asNumber(value: unknown): number | null {
  const number = typeof value === 'string' && DECIMAL.test(value) ? Number(value) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : null;
}

export function readDegrees(value: unknown, field: string, limit: 90 | 180): number {
  const degrees = asNumber(value);
  if (degrees === null || Math.abs(degrees) > limit) {
    throw new Malformed(`${field} must be a number from -${limit} to ${limit}`);
  }
  return Math.round(degrees * DEGREE_STEPS) / DEGREE_STEPS;
}

/** Trackers send a negative or absurd measure for one that they do not know. */
function readMeasure(value: unknown, field: string, factor: number, most: number): number | null {
  if (isAbsent(value)) return null;
  const measure = asNumber(value);
  if (measure === null) throw new Malformed(`${field} must be a number`);
  if (measure < 0 || measure * factor > most) return null;
  return Math.round(measure * factor * MEASURE_STEPS) / MEASURE_STEPS;
}

export const KMH_PER = { kmh: 1, knot: 1.852, metrePerSecond: 3.6 } as const;

export function readSpeed(value: unknown, field: string, kmhPerUnit: number): number | null {
  return readMeasure(value, field, kmhPerUnit, FASTEST_KMH);
}

export function readHeading(value: unknown, field: string): number | null {
  const heading = readMeasure(value, field, 1, 360);
  return heading === 360 ? 0 : heading;
}

/** On, off, or null for anything else. */
export function asSwitch(value: unknown): boolean | null {
  if (typeof value === 'boolean') return value;
  if (typeof value !== 'string' && typeof value !== 'number') return null;
  return SWITCH_WORDS.get(String(value).trim().toLowerCase()) ?? null;
}

export function readSwitch(value: unknown, field: string): boolean | null {
  const state = asSwitch(value);
  if (state === null && !isAbsent(value)) throw new Malformed(`${field} must be true or false`);
  return state;
}

/** Turns a time without a zone, read as if it were UTC, into the moment that it means. */
export type ZonelessRule = (wallClock: number) => number;

function parseIsoTime(text: string, zoneless: ZonelessRule): number {
  const match = ISO_TIME.exec(text.trim());
  if (!match) return NaN;
  const [, date, day, time, zone] = match;
  // Date.parse takes 30 February for 2 March.
  if (day! > '28' && new Date(date!).getUTCDate() !== Number(day)) return NaN;
  // An unescaped "+" in a query string arrives as a space.
  const offset = zone && zone !== 'Z' ? zone.replace(' ', '+').padEnd(5, '0') : 'Z';
  const moment = Date.parse(`${date}T${time}${offset}`);
  return zone ? moment : zoneless(moment);
}

/** ISO 8601, or epoch seconds or milliseconds. */
export function readTime(value: unknown, field: string, zoneless: ZonelessRule): number {
  const epoch = asNumber(value);
  let moment = NaN;
  if (epoch !== null) moment = Math.round(epoch < FIRST_EPOCH_MILLIS ? epoch * 1000 : epoch);
  else if (typeof value === 'string') moment = parseIsoTime(value, zoneless);
  if (moment >= 0 && moment <= LAST_EPOCH_MILLIS) return moment;
  throw new Malformed(`${field} must be an ISO 8601 time, such as 2027-01-31T09:30:00+05:30`);
}
