import { distanceKm } from '@ambufleet/core/geo';
import { isGeneric, type Address, type Span } from './address';
import { liesIn, mayAgree, namesHospital, overlap } from './agreement';
import type { Entry } from './gazetteer';
import { isLargeTown } from './kinds';
import { isLongShot } from './longShots';
import { FIT } from './mentions';
import { nearness, OWN_AREA_KM } from './nearness';
import type { Hit } from './ranking';

/** Two results are rivals when they lie this far apart. */
export const APART_KM = { places: 2, alongAStreet: 5 };
/** And their scores this close: `discord` when one explains words that the other cannot. */
const MARGIN = { namesakes: 0.05, discord: 0.15 };

/** Within the operator's area, being nearer says little about which namesake a caller means. */
function merit({ score, km }: Hit): number {
  return score - Math.max(0, nearness(km) - nearness(OWN_AREA_KM.whole));
}

function liesApart(a: Entry, b: Entry): boolean {
  const km = distanceKm(a, b);
  const isOneStreet = a.kind === 'street' && b.kind === 'street' && km <= a.lengthKm + b.lengthKm;
  return km > (isOneStreet ? APART_KM.alongAStreet : APART_KM.places) && !liesIn(a, b);
}

/** The best hit and the far-apart ones that answer the text about as well. Empty when it can be taken unasked. */
export function rivalsAmong([best, ...others]: readonly Hit[], address: Address): Hit[] {
  if (!best) return [];
  const explained = [best, ...best.backers.filter(({ place }) => mayAgree(best.place, place))];
  const isUnexplained = (span: Span) => !explained.some((other) => overlap(other, span));
  const hasNamesake = (hit: Hit) =>
    others.some(
      (other) =>
        other.from === hit.from &&
        other.to === hit.to &&
        other.fit >= hit.fit &&
        other.km < OWN_AREA_KM.none &&
        liesApart(other.place, hit.place),
    );

  const hasName = address.tokens.some(({ role }) => role === 'name');
  const rivals = others.filter((hit) => {
    if (!liesApart(best.place, hit.place)) return false;
    // What merely surrounds the best hit is no other answer.
    if (
      hit.backers.some((backer) => overlap(backer, best) && !liesApart(backer.place, best.place)) &&
      !isUnexplained(hit) &&
      !overlap(hit, best)
    )
      return false;
    const isSure = (hit.isWhole && hit.fit >= FIT.sure) || namesHospital(hit);
    if (isSure && isUnexplained(hit) && !isGeneric(address, hit)) {
      // A name that only one place has may be right, and the locality given with it wrong.
      return merit(hit) + (hasNamesake(hit) ? 0 : hit.contradiction) > merit(best) - MARGIN.discord;
    }
    const isOutrankedByMap =
      hit.place.kind === 'post_office' && best.source !== 'bundled' && best.fit >= hit.fit;
    return (
      !isOutrankedByMap &&
      merit(hit) >
        merit(best) -
          (hasName || (best.fit > FIT.spelling && address.tokens.length > 1)
            ? MARGIN.namesakes
            : MARGIN.discord)
    );
  });
  // The middle of the operator's own city answers nothing, when more than its name was typed.
  const isOnlyTheCity =
    isLargeTown(best.place) &&
    best.km < best.place.reachKm &&
    address.tokens.some(({ role }, at) => role === 'name' && isUnexplained({ from: at, to: at + 1 }));
  return rivals.length > 0 || isOnlyTheCity || isLongShot(best, address) ? [best, ...rivals] : [];
}
