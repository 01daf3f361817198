import { distanceKm } from '@ambufleet/core/geo';
import { isLargeTown, isTown } from './kinds';
import { FIT } from './mentions';
import { OWN_AREA_KM } from './nearness';
import { byScore, type Hit } from './ranking';
import { APART_KM } from './rivals';
import { looseKey } from './words';

const FIRST_SCREENFUL = 5;
const MOST_WEIGHED = 80;
const MOST_STRETCHES_OF_A_STREET = 3;
/** A result this much weaker than the best is noise. */
const WEAKEST = 0.55;
/** Namesakes nearer than this are one place. The bundled positions are rough. */
const SAME_PLACE_KM = { towns: 12, townOffice: 4, bundled: 15, stretches: 2, busStop: 1, ofOneKind: 0.25 };
/** For a far-off namesake of a better hit: `exact` for each such hit, up to two. */
const REPEAT_PENALTY = { exact: 0.06, guessed: 0.2 };

/** A typo cannot tell which of two spellings was meant, so both are shown. */
function mayBeMeant(hit: Hit, other: Hit): boolean {
  return (
    hit.place.name.toLowerCase() !== other.place.name.toLowerCase() &&
    other.fit < 1 &&
    (hit.hasTypo || hit.fit >= Math.min(other.fit, FIT.spelling))
  );
}

/** Whether two hits of one name are one place. */
function coincide(kept: Hit, hit: Hit): boolean {
  const [a, b] = [kept.place, hit.place];
  const km = distanceKm(a, b);
  if (isTown(a) && isTown(b)) return km < SAME_PLACE_KM.towns;
  if (mayBeMeant(hit, kept)) return false;
  if (b.kind === 'post_office' && isTown(a)) return km < SAME_PLACE_KM.townOffice;
  if (b.kind === 'bus_stop') return km < SAME_PLACE_KM.busStop;
  if (a.kind === 'street' && b.kind === 'street')
    return (
      km <
      Math.max(
        SAME_PLACE_KM.stretches,
        Math.min(APART_KM.alongAStreet, a.lengthKm / MOST_STRETCHES_OF_A_STREET),
      )
    );
  return hit.source !== 'own' && (a.kind === b.kind || kept.source === 'own') && km < SAME_PLACE_KM.ofOneKind;
}

/** Five far-off villages of one name help less than five names, above all when that name is only a guess. */
function withVariety(hits: readonly Hit[]): Hit[] {
  const seen = new Map<string, number>();
  return hits
    .map((hit) => {
      const earlier = seen.get(hit.place.name) ?? 0;
      seen.set(hit.place.name, earlier + 1);
      if (earlier === 0 || hit.km < OWN_AREA_KM.none || hit.backers.length > 0)
        return { hit, score: hit.score };
      const penalty = hit.fit === 1 ? REPEAT_PENALTY.exact * Math.min(earlier, 2) : REPEAT_PENALTY.guessed;
      return { hit, score: hit.score - penalty };
    })
    .sort(byScore)
    .map(({ hit }) => hit);
}

/** The hits worth showing, best first, each place once. */
export function withoutRepeats(ranked: readonly Hit[]): Hit[] {
  const hits = withVariety(ranked)
    .filter(({ score, contradiction }) => score + contradiction >= ranked[0]!.score - WEAKEST)
    .slice(0, MOST_WEIGHED)
    .map((hit) => ({ hit, key: looseKey(hit.place.name) }));
  const kept: typeof hits = [];
  for (const { hit, key } of hits) {
    const namesakes = (among: typeof hits) =>
      among.filter((other) => other.key === key).map((other) => other.hit);
    const isOnTheMap = ({ source, place, fit }: Hit) =>
      source === 'map' &&
      fit >= Math.min(hit.fit, FIT.spelling) &&
      place.kind !== 'shop' &&
      distanceKm(place, hit.place) < SAME_PLACE_KM.bundled;
    if (hit.source === 'bundled' && !isLargeTown(hit.place) && namesakes(hits).some(isOnTheMap)) continue;
    const earlier = namesakes(kept);
    const stretches = earlier.filter(({ place }) => place.kind === 'street').length;
    if (hit.place.kind === 'street' && stretches === MOST_STRETCHES_OF_A_STREET) continue;
    if (!earlier.some((other) => coincide(other, hit))) kept.push({ hit, key });
  }
  return kept.map(({ hit }) => hit);
}

/** However far away, the name most like the whole text is never buried under nearer, poorer ones. */
export function shortlist(hits: readonly Hit[], words: number, limit: number): Hit[] {
  const fitOf = (hit?: Hit) => (hit && hit.to - hit.from === words ? hit.fit : 0);
  const truest = hits.reduce<Hit | undefined>(
    (best, hit) => (fitOf(hit) > fitOf(best) ? hit : best),
    undefined,
  );
  if (!truest || hits.indexOf(truest) < FIRST_SCREENFUL) return hits.slice(0, limit);
  return hits
    .filter((hit) => hit !== truest)
    .toSpliced(FIRST_SCREENFUL - 1, 0, truest)
    .slice(0, limit);
}
