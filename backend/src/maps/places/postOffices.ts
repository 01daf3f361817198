import { distanceKm } from '@ambufleet/core/geo';
import { middleOf } from './bundledData';
import type { Mention } from './mentions';
import type { Surroundings } from './surroundings';
import { holdsName } from './words';

/** How far a post office may lie from its PIN code's position: in the distances between PIN codes there, and in km. */
const MOST_OFF = { spacings: 3, km: 15 };

function isNamedAfter(office: Mention, { place, from, to, fit, hasTypo }: Mention): boolean {
  if (from > office.from || to < office.to || hasTypo || place.kind === 'street') return false;
  return (
    distanceKm(place, office.place) < MOST_OFF.km &&
    (fit > office.fit || holdsName(place.name, office.place.name))
  );
}

/** A post office has only its PIN code's position. Whatever the map names after it says better where it is. */
export function placedByMap(office: Mention, mapped: Mention[], surroundings: Surroundings): Mention {
  if (office.place.kind !== 'post_office' || !office.isWhole || office.hasTypo) return office;
  const namesakes = mapped.filter((mention) => isNamedAfter(office, mention)).map(({ place }) => place);
  if (namesakes.length === 0) return office;
  const withinKm = MOST_OFF.spacings * surroundings.postalSpacingKm(office.place);
  const around = namesakes.filter((place) => distanceKm(place, office.place) < withinKm);
  return around.length > 0 ? { ...office, place: { ...office.place, ...middleOf(around) } } : office;
}
