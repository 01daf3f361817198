import type { Place, SearchOptions, SearchResult } from '../types';
import { isEverything, readAddress, type Address } from './address';
import type { BundledPlaces } from './bundledPlaces';
import { isOnEarth } from './coordinates';
import { entryAt, type Entry, type Gazetteer } from './gazetteer';
import { isTown, KINDS } from './kinds';
import type { MapPlaces } from './mapPlaces';
import { answers, FIT, mentionsIn, type Mention } from './mentions';
import { farness, kmAway, type Outlook } from './nearness';
import { withOwnPlaces } from './ownMentions';
import { readPastedText, type PastedPosition } from './pastedText';
import { placedByMap } from './postOffices';
import { rank, type Hit } from './ranking';
import { farOf, toldApart, toPlace, toResult } from './results';
import { rivalsAmong } from './rivals';
import { shortlist, withoutRepeats } from './shortlist';
import { joinAddress, surroundingsIn } from './surroundings';
import { isAreaWord } from './words';

const DEFAULT_LIMIT = 8;
const ANYWHERE: Outlook = { near: null, home: null };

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

/** Far from the city of Thane, "Sanganer thane" is a police station. */
function isPoliceStation({ from, km }: Hit, { text, tokens }: Address): boolean {
  const [before, token] = [tokens[from - 1], tokens[from]];
  if (!before || before.clause !== token?.clause) return false;
  if (before.role !== 'name' && !isAreaWord(before.sound)) return false;
  return farness(km) === 1 && token.word === 'thane' && /\bthane\b/i.test(text);
}

/** Every look-up, over one map and the bundled places. */
export function finderOver(bundled: BundledPlaces, map: MapPlaces) {
  const surroundings = surroundingsIn(bundled, map);

  /** A PIN code is read as one more part, after the address's last word. */
  function mentionOfPin(pin: number | null, { tokens }: Address, outlook: Outlook): Mention[] {
    if (pin === null) return [];
    const index = bundled.pinOffices.get(pin);
    const office = index === undefined ? undefined : entryAt(bundled.gazetteer, index);
    // The postal list lacks the newest codes, which the map's addresses may have.
    const middle = map.pinCodes.get(pin) ?? office;
    if (!middle) return [];
    const place: Entry = {
      ...{ name: String(pin), kind: 'pin_code', lat: middle.lat, lon: middle.lon, renown: 0, lengthKm: 0 },
      area: office
        ? `${office.name}, ${office.area}`
        : `${surroundings.locality(middle)?.address ?? ''} ${pin}`.trim(),
      reachKm: Math.max(KINDS.pin_code.reachKm, surroundings.postalSpacingKm(office ?? middle)),
    };
    const span = { from: tokens.length, to: tokens.length + 1 };
    return [
      {
        place,
        source: 'bundled',
        index: pin,
        ...span,
        fit: 1,
        isWhole: true,
        hasTypo: false,
        km: kmAway(outlook, place),
      },
    ];
  }

  function hitsFor(address: Address, outlook: Outlook, pin: number | null = null, own?: Gazetteer): Hit[] {
    const regions = mentionsIn(bundled.regions, 'regions', address, outlook);
    const isTownName = (at: number) =>
      regions.some(({ from, to, km, place }) => at >= from && at < to && km < place.reachKm);
    const mapped = mentionsIn(map.gazetteer, 'map', address, outlook, { isTownName });
    const isAnswered = address.tokens.length > 1 && mapped.some((mention) => answers(mention, address));
    const mentions = [
      ...mapped,
      ...mentionsIn(bundled.gazetteer, 'bundled', address, outlook, { isTownName, isAnswered }).map(
        (mention) => placedByMap(mention, mapped, surroundings),
      ),
      ...regions,
      ...mentionOfPin(pin, address, outlook),
    ];
    const onTheMap = (name: string) => findHospital(name, outlook.home);
    return rank(own ? withOwnPlaces(mentions, own, address, outlook, onTheMap) : mentions, address);
  }

  /** The map's hospital of just this name, unless it has two. */
  function findHospital(name: string, home: Outlook['home']): Hit | undefined {
    const address = readAddress(name);
    const named = mentionsIn(
      map.gazetteer,
      'map',
      address,
      { near: home, home },
      { isAnswered: true },
    ).filter(
      (mention) =>
        mention.place.kind === 'hospital' &&
        isEverything(address, mention) &&
        mention.isWhole &&
        !mention.hasTypo,
    );
    const hits = rank(named, address);
    return rivalsAmong(hits, address).length === 0 ? hits[0] : undefined;
  }

  function search(
    text: string,
    { near = null, home = null, own, limit = DEFAULT_LIMIT }: SearchOptions = {},
  ): SearchResult[] {
    const outlook = { near, home };
    const named = (position: PastedPosition): SearchResult => ({
      ...namePosition(position, surroundings.describe(position)),
      ...{ ambiguous: false, leftover: null, isGuess: false, ownIndex: null },
      far: farOf(position, outlook, surroundings),
    });
    const { positions, shortCode, pin, words } = readPastedText(text);
    if (positions.length > 0) return positions.slice(0, limit).map(named);
    const address = readAddress(words);
    if (shortCode) {
      // Words around a code name its town, unless they are only chat.
      const town = hitsFor(address, outlook).find(
        (hit) =>
          hit.fit > FIT.sure &&
          (isTown(hit.place) || hit.backers.length > 0 || hit.to - hit.from === address.tokens.length),
      );
      const reference = town?.place ?? near ?? home;
      return reference ? [shortCode.locate(reference)].filter(isOnEarth).map(named) : [];
    }
    const hits = withoutRepeats(hitsFor(address, outlook, pin, own));
    const rivals = rivalsAmong(hits, address);
    if ([...hits.slice(0, 1), ...rivals].some((hit) => isPoliceStation(hit, address)))
      return search(text.replace(/\bthane\b/gi, 'thana'), { near, home, own, limit });
    const results = shortlist(
      [...new Set([...rivals.slice(0, 2), ...hits])],
      address.tokens.length,
      limit,
    ).map((hit) => ({
      ...toResult(hit, address, outlook, surroundings),
      ambiguous: rivals.includes(hit),
    }));
    return toldApart(results, surroundings);
  }

  function findCity(name: string): Place | null {
    const hits = hitsFor(readAddress(name), ANYWHERE).filter(({ fit }) => fit > FIT.good);
    const towns = hits.filter(({ place, from }) => isTown(place) && from === 0);
    const town =
      towns.find(({ fit }) => fit > FIT.spelling) ??
      towns[0] ??
      hits.find(({ place, fit }) => isTown(place) || fit > FIT.spelling);
    return town ? toPlace(town.place, surroundings) : null;
  }

  const { describe, locality, hospitalsNear } = surroundings;
  return { search, findCity, describe, locality, hospitalsNear };
}

export type Finder = ReturnType<typeof finderOver>;
