import { setImmediate } from 'node:timers/promises';
import { distanceKm, type Point } from '@ambufleet/core/geo';
import { Refusal } from '../../../http/refusals';
import { similarity } from '../../../maps/places/similarity';
import { plainWords, spellingOf } from '../../../maps/places/words';
import type { Place, Places } from '../../../maps/types';

const MOST_PLACE_NAMES = 20_000;
/** A namesake farther than this from the operator's city is not taken for a locality. */
const FARTHEST_KM = 150;
/** Nobody checks each match, so it must be nearly the same name. */
const LEAST_LIKENESS = 0.85;
const PIN_CODE = /\b[1-9]\d{5}\b/;

function isNamedBy(part: string, { name }: Place): boolean {
  const typed = spellingOf(plainWords(part));
  const known = spellingOf(plainWords(name.split(',')[0]!));
  return typed.words.length > 0 && similarity(typed, known) >= LEAST_LIKENESS;
}

/** The first part of "12 Park Road, Mansarovar, Jaipur, 302020" that names a place, or else its PIN code. */
async function findPlace(places: Places, text: string, city: Point | null): Promise<Point | null> {
  const pin = PIN_CODE.exec(text)?.[0];
  const [postalArea] = pin ? await places.search(pin, { limit: 1 }) : [];
  const near = postalArea ?? city;
  const parts = text
    .replace(PIN_CODE, '')
    .split(',')
    .map((part) => part.trim())
    .filter((part) => /\p{L}/u.test(part));
  for (const [index, part] of parts.slice(0, 4).entries()) {
    await setImmediate();
    const match = (await places.search(parts.slice(index).join(', '), { near })).find(
      (place) =>
        isNamedBy(part, place) &&
        // A whole town would pile the rows on its middle, unless it is all that the row names.
        (place.kind !== 'town' || index === 0) &&
        (postalArea
          ? distanceKm(place, postalArea) <= 15
          : !city ||
            distanceKm(place, city) <= FARTHEST_KM ||
            parts.slice(index + 1).some((town) => place.address.includes(town))),
    );
    if (match) return { lat: match.lat, lon: match.lon };
  }
  return postalArea ? { lat: postalArea.lat, lon: postalArea.lon } : null;
}

export async function findPlaces(
  places: Places,
  texts: readonly string[],
  city: Point | null,
  onProgress: (share: number) => void,
): Promise<(Point | null)[]> {
  if (texts.length > MOST_PLACE_NAMES) {
    const message =
      'The file names more than 20,000 different places. Give localities or PIN codes in place of full addresses.';
    throw new Refusal(413, 'too_large', message);
  }
  const found: (Point | null)[] = [];
  for (const text of texts) {
    await setImmediate();
    found.push(await findPlace(places, text, city));
    onProgress(found.length / texts.length);
  }
  return found;
}
