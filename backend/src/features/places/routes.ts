import { emergenciesApi } from '@ambufleet/core/api/emergencies';
import { placesApi, type FoundPlace, type Place } from '@ambufleet/core/api/places';
import { distanceKm, roundKm, type Point } from '@ambufleet/core/geo';
import type { Feature } from '../../http/host';
import { namePosition } from '../../maps/places/finder';
import { readPastedText, type Reading } from '../../maps/places/pastedText';
import { nearestHospitals } from './nearestHospitals';
import { ownPlacesOf } from './ownPlaces';
import { openPlaceSearch, type RankedPlace } from './placeSearch';
import { attachSavedPlaces } from './savedPlaces';

function present(place: Place & Partial<RankedPlace>, near: Point | null): FoundPlace {
  const { name, address, lat, lon, kind, approximate, directions = null } = place;
  const { ambiguous = false, leftover = null, far = null } = place;
  return {
    ...{ name, address, lat, lon, kind, approximate, directions, ambiguous, leftover, far },
    distanceKm: near && roundKm(distanceKm(near, place)),
  };
}

function whyNothing({ shortCode, pin }: Reading): string | null {
  if (shortCode) return 'A short plus code needs its town after it, as in WQ8H+2X Jaipur.';
  return pin ? `PIN code ${pin} is not in the list. Try a locality or a landmark.` : null;
}

export const placesRoutes: Feature = (host) => {
  const { db, places } = host.context;
  const own = ownPlacesOf(db);
  attachSavedPlaces(host, own);

  host.route(placesApi.search, async ({ actor, query: { q, limit, near: given } }) => {
    const search = await openPlaceSearch(host.context, actor);
    const near = given ?? search.home;
    if (q === '') {
      return {
        items: (await own.usualDrops(actor, limit)).map((place) => present(place, near)),
        notice: null,
      };
    }
    const reading = readPastedText(q);
    const items = (await search.find(q, { near, limit })).map((place) => present(place, near));
    return { items, notice: reading.notice ?? (items.length === 0 ? whyNothing(reading) : null) };
  });

  host.route(emergenciesApi.nearestHospitals, async ({ actor, query }) => ({
    items: await nearestHospitals(host.context, actor, { ...query.near, carriageway: query.carriageway }),
  }));

  host.route(placesApi.reverse, async ({ query: { at } }) => namePosition(at, await places.describe(at)));
};
