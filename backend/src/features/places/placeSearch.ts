import type { Point } from '@ambufleet/core/geo';
import type { Context } from '../../http/host';
import type { SearchOptions, SearchResult } from '../../maps/types';
import { readOrganisation } from '../organisation/organisation';
import { ownPlacesOf, type Seeker } from './ownPlaces';

export interface RankedPlace extends SearchResult {
  directions?: string | null;
}

export interface PlaceSearch {
  /** The organisation's city. */
  home: Point | null;
  /** Best first. Whoever takes the first unseen should check that it is neither `ambiguous` nor `isGuess`. */
  find(text: string, options?: Pick<SearchOptions, 'near' | 'limit'>): Promise<RankedPlace[]>;
}

/** The one search for a place's name: the map, the bundled places and the organisation's own, ranked together. */
export async function openPlaceSearch({ db, places }: Context, seeker: Seeker): Promise<PlaceSearch> {
  const own = ownPlacesOf(db);
  const { centre: home } = await readOrganisation(db, seeker.orgId);
  const book = await own.bookOf(seeker);
  return {
    home,
    async find(text, options) {
      const results = await places.search(text, { ...options, home, own: book.gazetteer });
      return own.notErased(results.map((result) => ({ ...result, ...book.places[result.ownIndex ?? -1] })));
    },
  };
}
