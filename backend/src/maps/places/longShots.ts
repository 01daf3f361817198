import type { Address } from './address';
import { isWide } from './agreement';
import { isArea } from './kinds';
import { FIT } from './mentions';
import type { Hit } from './ranking';
import { isDwellingWord } from './words';

// Many a place is missing from the map, and then whatever is a little like it comes first, with no rival.

/** "Meena Eye Hospital" for Misra Eye Hospital, with no locality or street to bear it out. */
function isFaintLikeness({ fit, isWhole, hasTypo, backers }: Hit): boolean {
  return hasTypo && fit < (isWhole ? FIT.close : FIT.good) && backers.every(isWide);
}

/** "Mahima Panorama" for Mahima Cityville: each name has a word that the other lacks. */
function isOtherName({ from, to, fit, isWhole, hasTypo, backers }: Hit, { tokens }: Address): boolean {
  const unexplained = (at: number, own: number, leastFit: number) =>
    tokens[at]?.clause === tokens[own]?.clause &&
    !backers.some((backer) => at >= backer.from && at < backer.to && backer.fit > leastFit)
      ? tokens[at]
      : undefined;
  // A locality may be cut short after a name, as in "Shalby Vaishali". Before one, the word is likelier part of it.
  const before = unexplained(from - 1, from, FIT.spelling);
  const after = tokens[to - 1]?.role === 'name' ? unexplained(to, to - 1, FIT.good) : undefined;
  if (isDwellingWord(after?.sound) && fit <= FIT.spelling && !hasTypo) return true;
  return !isWhole && (before?.role === 'name' || after?.role === 'name');
}

/** Every colony has a water tank and a Lane 4, though the map may name only one. */
function isOneOfMany({ place, source, isWhole, backers }: Hit, { tokens }: Address): boolean {
  const isKnown = isWhole && (isArea(place) || place.kind === 'hospital' || place.renown > 0);
  return source !== 'own' && !isKnown && backers.length === 0 && tokens.every(({ role }) => role !== 'name');
}

/** Whether the text may well mean a place that the map lacks. */
export function isLongShot(hit: Hit, address: Address): boolean {
  return isFaintLikeness(hit) || isOtherName(hit, address) || isOneOfMany(hit, address);
}
