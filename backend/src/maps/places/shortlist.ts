import { distanceKm, type Point } from '@ambufleet/core/geo';
import { areaKey } from './bundledPlaces';
import { byScore, rescored, type Hit } from './nameSearch';
import { plainWords } from './words';

const FIRST_SCREENFUL = 5;
const MOST_STRETCHES_OF_A_STREET = 3;
/** A result this much weaker than the best is noise. */
const WEAKEST = 0.42;
/** Namesakes nearer than this are one place. */
const SAME_PLACE_KM = { towns: 12, ofOneKind: 0.25, bundled: 4 };
/** For a far-off namesake of a better hit: `exact` for each such hit, up to two. */
const REPEAT_PENALTY = { exact: 0.06, guessed: 0.2 };

function isTown({ kind }: Hit): boolean {
  return kind === 'city' || kind === 'district_seat' || kind === 'town';
}

/** Whether two hits of one name are one place. A post office has only its PIN code's position. */
function coincide(kept: Hit, hit: Hit): boolean {
  const km = distanceKm(kept, hit);
  if (isTown(kept) && isTown(hit)) return km < SAME_PLACE_KM.towns;
  return kept.isBundled === hit.isBundled && kept.kind === hit.kind
    ? km < SAME_PLACE_KM.ofOneKind
    : hit.isBundled && km < SAME_PLACE_KM.bundled;
}

const FAR_KM = 100;

/** Five far-off villages of one name help less than five names, above all when that name is only a guess. */
function withVariety(hits: readonly Hit[], near: Point | null): Hit[] {
  const seen = new Map<string, number>();
  return hits
    .map((hit) => {
      const earlier = seen.get(hit.name) ?? 0;
      seen.set(hit.name, earlier + 1);
      if (earlier === 0 || (near && distanceKm(hit, near) < FAR_KM)) return hit;
      return rescored(
        hit,
        -(hit.fit === 1 ? REPEAT_PENALTY.exact * Math.min(earlier, 2) : REPEAT_PENALTY.guessed),
      );
    })
    .sort(byScore);
}

/** The best hits, without repeats. */
export function shortlist(ranked: readonly Hit[], near: Point | null, limit: number): Hit[] {
  const hits = withVariety(ranked, near);
  const kept: Hit[] = [];
  const namesakes = new Map<string, Hit[]>();
  for (const hit of hits) {
    if (kept.length === limit || hit.score < hits[0]!.score - WEAKEST) break;
    const key = areaKey(plainWords(hit.name));
    const earlier = namesakes.get(key) ?? [];
    const stretches = earlier.filter(({ kind }) => kind === 'street').length;
    if (hit.kind === 'street' && stretches === MOST_STRETCHES_OF_A_STREET) continue;
    if (earlier.some((other) => coincide(other, hit))) continue;
    namesakes.set(key, [...earlier, hit]);
    kept.push(hit);
  }
  // However far away, the name most like what was typed is never buried under nearer, poorer ones.
  const truest = hits.reduce<Hit | null>((best, hit) => (hit.fit > (best?.fit ?? 0) ? hit : best), null);
  const shown = kept.slice(0, FIRST_SCREENFUL);
  if (!truest || limit < FIRST_SCREENFUL || shown.some(({ fit }) => fit >= truest.fit)) return kept;
  const others = kept.filter((hit) => hit !== truest);
  return others.toSpliced(FIRST_SCREENFUL - 1, 0, truest).slice(0, limit);
}
