import { distanceKm, type Point } from '@ambufleet/core/geo';
import type { Place } from '../types';
import type { BundledPlaces } from './bundledPlaces';
import { isOnEarth } from './coordinates';
import { entryAt, type Kind } from './gazetteer';
import type { MapPlaces } from './mapPlaces';
import { FIT, nameSearchIn, phrasesOf, type Hit } from './nameSearch';
import { readPastedText, type PastedPosition } from './pastedText';
import { shortlist } from './shortlist';
import { joinAddress, surroundingsIn, type Surroundings } from './surroundings';

const PUBLIC_KINDS: Partial<Record<Kind, string>> = { city: 'town', district_seat: 'town', shop: 'landmark' };
const TOWN_KINDS: Kind[] = ['city', 'district_seat', 'town'];
const FAR_FROM_PIN_KM = 25;

/** A position named by what is around it, or by its numbers where nothing is. */
export function namePosition(position: PastedPosition, described: Place | null): Place {
  const [lat, lon] = [Number(position.lat.toFixed(6)), Number(position.lon.toFixed(6))];
  const numbers = `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
  const area = described?.address.slice(described.name.length + 2);
  const name = position.name || described?.name || numbers;
  return {
    ...{ name, lat, lon, kind: 'position', approximate: position.approximate ?? false },
    address: joinAddress(name, ...(area?.split(', ') ?? [])),
  };
}

function toPlace({ name, area, kind, lat, lon, isBundled }: Hit, surroundings: Surroundings): Place {
  const around = area
    ? [area]
    : TOWN_KINDS.includes(kind)
      ? []
      : surroundings.areaOf({ lat, lon }).split(', ');
  return {
    ...{ name, lat, lon, kind: PUBLIC_KINDS[kind] ?? kind, approximate: isBundled },
    address: joinAddress(name.replace(`, ${around.at(-1)}`, ''), ...around),
  };
}

/** Every look-up, over one map and the bundled places. */
export function finderOver(bundled: BundledPlaces, map: MapPlaces) {
  const surroundings = surroundingsIn(bundled, map);
  const names = nameSearchIn(bundled, map.gazetteer);
  const named = (position: PastedPosition) => namePosition(position, surroundings.describe(position));

  function findPin(pin: number | null): Place | null {
    const index = bundled.pinOffices.get(pin ?? 0);
    if (index === undefined) return null;
    const { name, area, lat, lon } = entryAt(bundled.gazetteer, index);
    return { name: String(pin), address: `${name}, ${area}`, lat, lon, kind: 'pin_code', approximate: true };
  }

  function search(text: string, near: Point | null, limit: number): Place[] {
    const { positions, shortCode, pin, words } = readPastedText(text);
    if (positions.length > 0) return positions.slice(0, limit).map(named);
    if (shortCode) {
      // Words around a code name its town, unless they are only chat.
      const isNamed = ({ name, fit }: Hit) =>
        name.length > 3 && (fit > FIT.sure || words.toLowerCase().includes(name.toLowerCase()));
      const reference = names.search(words, near, null).find(isNamed) ?? near;
      return reference ? [shortCode.locate(reference)].filter(isOnEarth).map(named) : [];
    }
    const postalArea = findPin(pin);
    const hits = shortlist(names.search(words, near, postalArea), postalArea ?? near, limit);
    const places = hits.map((hit) => toPlace(hit, surroundings));
    if (!postalArea) return places;
    // The PIN code is a better answer than a whole town, or than a namesake somewhere else.
    const better = hits.findIndex(
      (hit) =>
        hit.fit < FIT.fair || TOWN_KINDS.includes(hit.kind) || distanceKm(hit, postalArea) > FAR_FROM_PIN_KM,
    );
    return places.toSpliced(Math.min(better < 0 ? limit : better, 2), 0, postalArea).slice(0, limit);
  }

  function findCity(name: string): Place | null {
    const [words] = phrasesOf(name);
    const isSettlement = ({ kind, fit }: Hit) => TOWN_KINDS.includes(kind) && fit > FIT.good;
    const state = name.toLowerCase();
    const towns = words ? names.lookUp(words, null).filter(isSettlement) : [];
    const town =
      towns.find(({ area, fit }) => fit > FIT.spelling && area && state.includes(area.toLowerCase())) ??
      towns.find(({ fit }) => fit > FIT.spelling) ??
      towns[0] ??
      names.search(name, null, null).find((hit) => isSettlement(hit) || hit.fit > FIT.spelling);
    return town ? toPlace(town, surroundings) : null;
  }

  const { describe, locality, hospitalsNear } = surroundings;
  return { search, findCity, describe, locality, hospitalsNear };
}

export type Finder = ReturnType<typeof finderOver>;
