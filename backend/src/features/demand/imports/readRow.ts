import type { Point } from '@ambufleet/core/geo';
import { headingKey } from '../../../csv/layout';
import { readDegrees } from '../../../csv/numbers';
import { quoted } from '../../../csv/unreadable';
import type { Column } from './columns';

type Values = Record<Column, string>;

/** Where a row says its pickup was: a position, words to look up, or the reason why it does not say. */
export type Whereabouts = { point: Point } | { words: string } | { fault: string };

const LONGEST_PLACE_NAME = 200;
const LONGEST_FILLER = 30;
/** It may mean the row above, or the address in another column. */
const DITTO = /^(same(as.*|place|address)?|do|ditto|asabove|वही|उपरोक्त|तदैव)$/;
const WHOSE_OR_WHERE = 'at|on|near|from|the|own|our|patients?|pts?|accident|incident|rta|main';
const KINDS_OF_PLACE = [
  'home|house|residence|ghar|घर|निवास',
  'hospital|hosp|clinic|icu|emergency|casualty|mortuary|office|base|अस्पताल|हॉस्पिटल',
  'spot|site|scene|place|road(side)?|highway|village|market|school|temple|mandir|masjid|घटनास्थल|गांव|मंदिर',
  'local|city|outstation|लोकल|स्थानीय',
  'others?|self|unknown|cancell?ed|na|nil|none|null',
].join('|');
/** A register's words for a place that only its keeper knows. */
const NO_NAME = new RegExp(`^((${WHOSE_OR_WHERE})*(${KINDS_OF_PLACE})(se|से|केपास)?|\\d{0,5})$`);

export function namesNoPlace(name: string): boolean {
  return name.length < LONGEST_FILLER && NO_NAME.test(headingKey(name));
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

function wordsOf(typed: string, city: string, pin: string): Whereabouts {
  const name = typed.replace(/\s+/g, ' ').slice(0, LONGEST_PLACE_NAME);
  const pinDigits = pin.replace(/\s|\.0+$/g, '').slice(0, 12);
  const isDitto = DITTO.test(headingKey(name));
  if (!isDitto && !namesNoPlace(name))
    return { words: [name, city.slice(0, LONGEST_PLACE_NAME), pinDigits].filter(Boolean).join(', ') };
  if (pinDigits) return { words: pinDigits };
  if (isDitto) return { fault: `${quoted(name)} is not a place. Write the name out in each row.` };
  return /\p{L}/u.test(name) ? { words: name } : { fault: `${quoted(name)} is not a place.` };
}

/** For one file, whose rows repeat the same few names. */
export function whereaboutsReader(): (values: Values) => Whereabouts {
  const known = new Map<string, Whereabouts>();
  return ({ lat, lon, position, pin, locality, city }) => {
    const given = lat || lon ? readPoint(lat, lon) : (readPair(position) ?? readPair(locality));
    if (given && 'point' in given) return given;
    const name = locality || position;
    if (!name && !pin) return given ?? { fault: 'It has no coordinates, locality or PIN code.' };
    const key = nameKey(`${name}|${city}|${pin}`);
    if (!known.has(key)) known.set(key, wordsOf(name, city, pin));
    return known.get(key)!;
  };
}

/** The same for a name in any letter case and spacing. */
export function nameKey(name: string): string {
  return name.toLowerCase().replace(/[\s.,]+/g, '');
}
