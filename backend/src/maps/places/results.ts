import { distanceKm, roundKm, type Point } from '@ambufleet/core/geo';
import type { Place, SearchResult } from '../types';
import { leftoverOf, type Address } from './address';
import { isSmaller, isWide, mayAgree } from './agreement';
import type { Entry } from './gazetteer';
import { isArea, isTown, KINDS } from './kinds';
import { FIT } from './mentions';
import type { Outlook } from './nearness';
import type { Hit } from './ranking';
import { joinAddress, type Surroundings } from './surroundings';

/** The middle of anything longer is not where the patient is. */
const LONGEST_EXACT_KM = { street: 0.5, other: 0.75 };
/** A stop further than this from the operator's city is confirmed. */
const FAR_KM = 100;
const TOGETHER_KM = 1;
/** As much as a stop's directions hold. */
const LONGEST_LEFTOVER = 500;

function isApproximate(place: Entry): boolean {
  if (place.kind === 'hospital') return false;
  return isArea(place) || place.lengthKm > LONGEST_EXACT_KM[place.kind === 'street' ? 'street' : 'other'];
}

export function toPlace(place: Entry, surroundings: Surroundings): Place {
  const { name, area, kind, lat, lon } = place;
  const around = area ? [area] : isTown(place) ? [] : surroundings.areaOf(place).split(', ');
  return {
    ...{ name, lat, lon, kind: KINDS[kind].shownAs, approximate: isApproximate(place) },
    address: kind === 'pin_code' ? area : joinAddress(name.replace(`, ${around.at(-1)}`, ''), ...around),
  };
}

export function farOf(point: Point, { home }: Outlook, surroundings: Surroundings): SearchResult['far'] {
  const km = home ? distanceKm(home, point) : 0;
  return km > FAR_KM ? { state: surroundings.stateOf(point), km: roundKm(km) } : null;
}

export function toResult(
  hit: Hit,
  address: Address,
  outlook: Outlook,
  surroundings: Surroundings,
): Omit<SearchResult, 'ambiguous'> {
  const { place, backers } = hit;
  const shown = toPlace(place, surroundings);
  // A landmark or street that agrees is not in the result's address, so the driver still needs it.
  const around = backers.filter(
    (backer) =>
      isArea(backer.place) &&
      !isSmaller(backer, hit) &&
      mayAgree(place, backer.place) &&
      (backer.place.kind !== 'post_office' || shown.address.includes(backer.place.name)),
  );
  const leftover = leftoverOf(address, [hit, ...around])?.slice(0, LONGEST_LEFTOVER) ?? null;
  const far = farOf(place, outlook, surroundings);
  const standsIn = isTown(place) ? leftover !== null : far !== null && !isWide(hit) && !backers.some(isWide);
  return {
    ...shown,
    leftover,
    far,
    isGuess: !hit.isWhole || hit.fit < FIT.close || (standsIn && hit.source !== 'own'),
    ownIndex: hit.source === 'own' ? hit.index : null,
  };
}

/** Rows that read alike each gain a neighbour's name. Those that still do, and lie together, are shown once. */
export function toldApart(results: SearchResult[], surroundings: Surroundings): SearchResult[] {
  return results
    .map((result) => {
      const isAlike =
        result.ownIndex === null &&
        results.some((other) => other.address === result.address && distanceKm(other, result) > TOGETHER_KM);
      const neighbour = isAlike && surroundings.neighbourOf(result);
      const [name, ...area] = result.address.split(', ');
      return neighbour ? { ...result, address: joinAddress(name, `near ${neighbour}`, ...area) } : result;
    })
    .filter(
      (result, at, all) =>
        result.ownIndex !== null ||
        !all
          .slice(0, at)
          .some(
            (other) =>
              other.address === result.address &&
              other.kind === result.kind &&
              distanceKm(other, result) <= TOGETHER_KM,
          ),
    );
}
