import type { Point } from '@ambufleet/core/geo';
import { readDegrees } from '../../../csv/numbers';
import type { Column } from './columns';

type Values = Record<Column, string>;

/** Where a row says its pickup was: a position, words to look up, or the reason why it does not say. */
export type Whereabouts = { point: Point } | { words: string } | { fault: string };

const LONGEST_PLACE_NAME = 200;
const CLOCK_ONLY = /^\d\d?([:.]?\d\d){0,2} ?([ap]\.? ?m\.?|hrs?\.?)?( ?IST)?$/i;
const DAY_FRACTION = /^0?[.,]\d{3,}$/;

/** A value for a message: short, and on one line. */
export function quoted(value: string): string {
  return `“${value.slice(0, 40).replace(/[\p{Cc}\p{Cs}]/gu, ' ')}${value.length > 40 ? '…' : ''}”`;
}

/** The date and the time as one text, whether they come in one column or two. */
export function timeText({ moment, date, time }: Values): string {
  if (moment || !date || !time) return moment || date || time;
  if (/^\d{5}$/.test(date) && DAY_FRACTION.test(time)) return date + time.replace(/^0/, '');
  if (CLOCK_ONLY.test(time.replace(/\s/g, ' '))) return `${date.replace(/[ T]0?0:00(:00)?$/, '')} ${time}`;
  // Either the time column holds a whole date as well, or it is unreadable and the row is refused for it.
  return time;
}

/** A date with no time of day. */
export function lacksClock(text: string): boolean {
  return !text.includes(':') && /^(\d{5}|\d+[-/. ]\w+[-/., ]+\d+)$/.test(text);
}

function readPoint(latText: string, lonText: string): Whereabouts {
  const [lat, lon] = [readDegrees(latText), readDegrees(lonText)];
  if (lat === null)
    return { fault: latText ? `The latitude ${quoted(latText)} is not a number.` : 'It has no latitude.' };
  if (lon === null)
    return { fault: lonText ? `The longitude ${quoted(lonText)} is not a number.` : 'It has no longitude.' };
  if (Math.abs(lat) > 90) return { fault: `The latitude ${quoted(latText)} is not between -90 and 90.` };
  if (Math.abs(lon) > 180) return { fault: `The longitude ${quoted(lonText)} is not between -180 and 180.` };
  if (lat === 0 && lon === 0)
    return { fault: 'The position is 0, 0, which a GPS writes when it has no fix.' };
  return { point: { lat, lon } };
}

function readPair(text: string): Whereabouts | null {
  const [, lat, lon] = /^\(?(-?\d+\.\d+)(?: ?[,;] ?| )(-?\d+\.\d+)\)?$/.exec(text) ?? [];
  return lat && lon ? readPoint(lat, lon) : null;
}

export function whereaboutsOf({ lat, lon, position, pin, locality, city }: Values): Whereabouts {
  const given = lat || lon ? readPoint(lat, lon) : (readPair(position) ?? readPair(locality));
  if (given && 'point' in given) return given;
  const pinDigits = pin.replace(/\s|\.0+$/g, '');
  const name = (locality || position).replace(/\s+/g, ' ').slice(0, LONGEST_PLACE_NAME);
  if (name || pinDigits)
    return { words: [name, name && city, pinDigits.slice(0, 12)].filter(Boolean).join(', ') };
  return given ?? { fault: 'It has no coordinates, locality or PIN code.' };
}
