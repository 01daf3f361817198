import { emergenciesApi } from '@ambufleet/core/api/emergencies';
import { placesApi, type FoundPlace, type Place } from '@ambufleet/core/api/places';
import { distanceKm, roundKm, type Point } from '@ambufleet/core/geo';
import type { Feature } from '../../http/host';
import { namePosition } from '../../maps/places/finder';
import { readPastedText, type Reading } from '../../maps/places/pastedText';
import { readOrganisation } from '../organisation/organisation';
import { nearestHospitals } from './nearestHospitals';
import { ownPlacesOf, type OwnPlace } from './ownPlaces';
import { attachSavedPlaces } from './savedPlaces';

/** The organisation's own places lead the list, but never fill it. */
const MOST_OWN = 3;

function present(place: Place & { directions?: string | null }, near: Point | null): FoundPlace {
  const { name, address, lat, lon, kind, approximate, directions = null } = place;
  return {
    ...{ name, address, lat, lon, kind, approximate, directions },
    distanceKm: near && roundKm(distanceKm(near, place)),
  };
}

function ownFirst(ours: OwnPlace[], others: Place[]): Place[] {
  const leading: Place[] = [];
  const trailing: Place[] = [];
  for (const place of ours) {
    const twin = others.find((other) => other.address === place.address && distanceKm(other, place) < 0.005);
    if (twin && place.kind === 'used') leading.push(twin);
    // One patient's pin "Near City Hospital" must never be taken for the hospital.
    else if (place.isPersonal && others.some(({ name }) => place.address.includes(name)))
      trailing.push(place);
    else leading.push(place);
  }
  return [...new Set([...leading, ...others.slice(0, MOST_OWN), ...trailing, ...others])];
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
    const near = given ?? (await readOrganisation(db, actor.orgId)).centre;
    if (q === '') {
      return {
        items: (await own.usualDrops(actor, limit)).map((place) => present(place, near)),
        notice: null,
      };
    }
    const reading = readPastedText(q);
    const ours = reading.shortCode ? [] : await own.search(actor, reading.words, near, MOST_OWN);
    const others = await places.search(q, { near, limit });
    const items = ownFirst(ours, others)
      .slice(0, limit)
      .map((place) => present(place, near));
    return { items, notice: reading.notice ?? (items.length === 0 ? whyNothing(reading) : null) };
  });

  host.route(emergenciesApi.nearestHospitals, async ({ actor, query }) => ({
    items: await nearestHospitals(host.context, actor, query.near),
  }));

  host.route(placesApi.reverse, async ({ query: { at } }) => namePosition(at, await places.describe(at)));
};
