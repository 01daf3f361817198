import { setImmediate } from 'node:timers/promises';
import type { Point } from '@ambufleet/core/geo';
import { Refusal } from '../../../http/refusals';
import type { PlaceSearch } from '../../places/placeSearch';

const MOST_PLACE_NAMES = 20_000;

/** Nobody checks each match, so a guess, or one of two namesakes, is no match. */
async function findPlace(search: PlaceSearch, text: string): Promise<Point | null> {
  const [best] = await search.find(text, { limit: 1 });
  return best && !best.ambiguous && !best.isGuess ? { lat: best.lat, lon: best.lon } : null;
}

export async function findPlaces(
  search: PlaceSearch,
  texts: readonly string[],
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
    found.push(await findPlace(search, text));
    onProgress(found.length / texts.length);
  }
  return found;
}
