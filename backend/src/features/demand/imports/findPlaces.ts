import { setImmediate } from 'node:timers/promises';
import { distanceKm, type Point } from '@ambufleet/core/geo';
import { Refusal } from '../../../http/refusals';
import type { PlaceSearch, RankedPlace } from '../../places/placeSearch';
import type { Placing } from './packHistory';
import type { PinOf } from './pins';
import { namesNoPlace } from './readRow';

const MOST_PLACE_NAMES = 20_000;
const MOST_NAMESAKES = 4;
/** A bare name found farther than this from the operator's city is more likely a namesake of a local one. */
const FARTHEST_KM = 150;
const SAME_TOWN_KM = 5;

function isDoubtful(name: string, place: RankedPlace, home: Point | null): boolean {
  const isFarNamesake = (place.far?.km ?? 0) > FARTHEST_KM && !/,|\d{6}/.test(name);
  // The city's own name would pile the rows on its middle.
  const isWholeCity = place.kind === 'town' && !!home && distanceKm(place, home) < SAME_TOWN_KM;
  return place.ambiguous || place.isGuess || isFarNamesake || isWholeCity;
}

async function findPlace(search: PlaceSearch, pinOf: PinOf, name: string): Promise<Placing> {
  const pin = await pinOf(name);
  if (pin) return { name, state: 'pinned', matches: [pin] };
  if (namesNoPlace(name)) return { name, state: 'not_a_place', matches: [] };
  const [best, ...others] = await search.find(name, { limit: MOST_NAMESAKES });
  if (!best) return { name, state: 'unknown', matches: [] };
  const meant = [best, ...others.filter(({ ambiguous }) => ambiguous && best.ambiguous)];
  return {
    name,
    state: isDoubtful(name, best, search.home) ? 'doubtful' : 'found',
    matches: meant.map(({ address, lat, lon }) => ({ address, lat, lon })),
  };
}

export async function findPlaces(
  search: PlaceSearch,
  pinOf: PinOf,
  names: readonly string[],
  onProgress: (share: number) => void,
): Promise<Placing[]> {
  if (names.length > MOST_PLACE_NAMES) {
    const message =
      'The file names more than 20,000 different places. Give localities or PIN codes in place of full addresses.';
    throw new Refusal(413, 'too_large', message);
  }
  const found: Placing[] = [];
  for (const name of names) {
    await setImmediate();
    found.push(await findPlace(search, pinOf, name));
    onProgress(found.length / names.length);
  }
  return found;
}
