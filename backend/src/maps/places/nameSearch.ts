import { distanceKm, type Point } from '@ambufleet/core/geo';
import { initialisms } from './aliases';
import { areaKey, type BundledPlaces } from './bundledPlaces';
import { entryAt, findMatches, type Entry, type Gazetteer, type Kind, type Match } from './gazetteer';
import { isCommon, plainWords, soundOf, spellingOf } from './words';

export interface Hit extends Entry {
  isBundled: boolean;
  fit: number;
  score: number;
}

/** Commas, pleas, and the words that tie one landmark to the next. Hindi puts those after the landmark. */
const PHRASE_BREAK =
  /[,;:|\n]|\s-\s|\b(?:near(?: by| to)?|nr|opp(?:osite)?(?: to)?|behind|beside|next to|in ?front of|adjacent to|close to|at|please|pl[sz]|come|fast|quickly|urgent(?:ly)?|jaldi|ke (?:paas|pass?|samne|saamne|p(?:i|ee)chh?e))\b|के (?:पास|सामने|पीछे)/i;
/** No map has these. */
const HOUSE_NUMBER = /\b(?:plot|flat|house|door|h)\b[. ]*(?:no\b[. ]*)?[a-z]?-?\d[\w/-]*/gi;
/** "4th block" or "sector 5": a part of a locality, which may be known only as a whole. */
const SUBDIVISION =
  /\b\d+(?:st|nd|rd|th)? (?:block|stage|phase|cross|main)\b|\b(?:sector|block|phase|stage)[ -]*\d+\b/gi;
const MAX_WORDS = 12;
const MAX_PHRASES = 6;
const MAX_AREAS = 5;
/** Fits: `close` is the name give or take a typo, and `spelling` the name in another spelling. */
export const FIT = { area: 0.6, fair: 0.75, good: 0.8, close: 0.86, sure: 0.9, joined: 0.95, spelling: 0.96 };
/** Taken off the score of a hit that answers only part of the text, or a rewording of it. */
const PENALTY = { phrase: 0.03, initials: 0.08, undivided: 0.1, withItsArea: 0.1, areaAlone: 0.15 };
/** Added for lying in a named area (less towards its edge), just outside it, or beyond `nearReach` reaches. */
const IN_AREA = { centre: 0.1, lessAtEdge: 0.08, near: -0.08, nearReach: 1.5, far: -0.25 };
/** A town's score when it is all that is found of an address. Each area within another gains a little. */
const AREA_SCORE = { town: 0.8, perDepth: 0.01 };

/** How far each kind of area reaches, when it is given as the whereabouts of something else. */
const REACH_KM: Partial<Record<Kind, number>> = {
  ...{ city: 35, district_seat: 25, town: 15 },
  ...{ locality: 3.5, post_office: 5, street: 3 },
};
const DISTRICT_REACH_KM = 35;
const PIN_REACH_KM = 12;
const TOWN_SIZED_KM = 10;

interface NamedArea extends Point {
  reachKm: number;
  /** A district's post offices are within it however far they lie from its middle. */
  district?: string;
}

export function phrasesOf(text: string): string[][] {
  return text
    .split(PHRASE_BREAK)
    .map((phrase) => plainWords(phrase).slice(0, MAX_WORDS))
    .filter((words) => words.some((word) => !/^\d/.test(word)))
    .slice(-MAX_PHRASES);
}

export function rescored(hit: Hit, change: number): Hit {
  return { ...hit, score: hit.score + change };
}

export function byScore(a: { score: number }, b: { score: number }): number {
  return b.score - a.score;
}

export function nameSearchIn(bundled: BundledPlaces, mapped: Gazetteer) {
  const regions = new Set([
    ...bundled.towns.map(({ state }) => areaKey(plainWords(state))),
    soundOf('india'),
  ]);

  function toHit({ gazetteer, index, fit, score }: Match): Hit {
    return { ...entryAt(gazetteer, index), isBundled: gazetteer !== mapped, fit, score };
  }

  function lookUp(words: string[], near: Point | null): Hit[] {
    const typed = spellingOf(words);
    const matches = [...findMatches(mapped, typed, near), ...findMatches(bundled.gazetteer, typed, near)];
    return matches.sort(byScore).map(toHit);
  }

  /** The area that a phrase ends with, as in "Apex Hospital Malviya Nagar", and how many words it took. */
  function trailingArea(words: string[], most: number, near: Point | null) {
    for (let count = Math.min(3, most); count > 0; count--) {
      const tail = words.slice(-count);
      // "New Delhi" and "Sector 14" are areas; "Nagar" and "Hospital Parel" are not.
      if (isCommon(soundOf(tail[0]!)) && (count === 1 || !/^(new|sec)/.test(tail[0]!))) continue;
      const key = areaKey(tail);
      const hits = lookUp(tail, near);
      // Post offices are often named after a hospital, which is then the place meant and not its whereabouts.
      if (hits[0]?.kind === 'hospital' && hits[0].fit > FIT.joined) continue;
      const hit = hits.find(
        ({ kind, fit, name }) =>
          REACH_KM[kind] && fit >= FIT.close && (fit > FIT.spelling || plainWords(name).length === count),
      );
      const [district] = [...(bundled.districts.get(key) ?? [])].sort((a, b) =>
        near ? distanceKm(a, near) - distanceKm(b, near) : 0,
      );
      const isCity = hit?.kind === 'city';
      const isSeat = isCity || hit?.kind === 'district_seat';
      if (regions.has(key) && !isCity) return { count };
      if (district)
        return {
          count,
          hit,
          area: { ...(isSeat ? hit : district), reachKm: DISTRICT_REACH_KM, district: key },
        };
      if (hit) return { count, hit, area: { ...hit, reachKm: REACH_KM[hit.kind]! } };
    }
    return null;
  }

  function within(area: NamedArea | null, hits: Hit[]): Hit[] {
    if (!area) return hits;
    return hits.map((hit) => {
      const inDistrict = area.district && areaKey(plainWords(hit.area).slice(0, -1)) === area.district;
      const share = Math.min(distanceKm(hit, area) / area.reachKm, inDistrict ? 1 : Infinity);
      const outside = share < IN_AREA.nearReach ? IN_AREA.near : IN_AREA.far;
      return rescored(hit, share <= 1 ? IN_AREA.centre - IN_AREA.lessAtEdge * share : outside);
    });
  }

  /**
   * Reads an address from its end, where each area named narrows the search for what stands before it. The
   * areas are answers too, the smaller the better, for when the house or landmark itself is not on the map.
   */
  function readAddress(
    phrases: string[][],
    near: Point | null,
    known: NamedArea | null,
    guesses: Hit[],
  ): Hit[] {
    let hits = [...guesses];
    const rest = [...phrases];
    let area = known;
    for (let depth = 0; depth < MAX_AREAS && rest.length > 0; depth++) {
      const last = rest.at(-1)!;
      const found = trailingArea(last, last.length - (rest.length === 1 ? 1 : 0), area ?? near);
      if (!found) break;
      if (found.count < last.length) {
        // "Jal Mahal" is one name, though Mahal is a village too.
        const whole = within(area, lookUp(last, area ?? near));
        if (whole.some(({ fit }) => fit >= FIT.close)) break;
        hits.push(...whole.map((hit) => rescored(hit, -PENALTY.withItsArea)));
        rest[rest.length - 1] = last.slice(0, -found.count);
      } else rest.pop();
      if (!found.area || (area && distanceKm(area, found.area) > 2 * area.reachKm)) continue;
      if (area && found.area.reachKm > area.reachKm) continue;
      // Once a town is named, earlier guesses in other towns fall behind.
      if (!area && found.area.reachKm > TOWN_SIZED_KM) hits = within(found.area, hits);
      area = found.area;
      if (!found.hit) continue;
      const score = area.reachKm > TOWN_SIZED_KM ? AREA_SCORE.town : found.hit.score - PENALTY.areaAlone;
      hits.push({ ...found.hit, fit: FIT.area, score: score + depth * AREA_SCORE.perDepth });
    }
    for (const words of rest) {
      const inArea = within(area, lookUp(words, area ?? near));
      hits.push(...inArea.map((hit) => rescored(hit, -PENALTY.phrase)));
    }
    return hits;
  }

  /** Best first. `postalArea` is where a PIN code in the text lies. */
  function search(typed: string, near: Point | null, postalArea: Point | null): Hit[] {
    const text = typed.replace(HOUSE_NUMBER, ' ');
    const words = plainWords(text);
    const area = postalArea && { ...postalArea, reachKm: PIN_REACH_KM };
    const isName = words.length > 0 && words.length <= MAX_WORDS;
    let hits = isName ? within(area, lookUp(words, area ?? near)) : [];
    const phrases = phrasesOf(text);
    const isOneWord = words.length === 1;
    if (!isOneWord && !hits.some(({ fit }) => fit >= FIT.close)) {
      hits = readAddress(phrases, near, area, hits);
      const undivided = text.replace(SUBDIVISION, ' ');
      if (undivided !== text) {
        const wholes = readAddress(phrasesOf(undivided), near, area, []);
        hits.push(...wholes.map((hit) => rescored(hit, -PENALTY.undivided)));
      }
      // The map may know only the initials of what was spelt out.
      for (const short of phrases.length === 1 ? initialisms(phrases[0]!) : []) {
        if (short.length === 1 || short[0]!.length < 3) continue;
        const named = lookUp(short, near).filter(({ name }) => plainWords(name).includes(short[0]!));
        hits.push(...named.map((hit) => rescored(hit, -PENALTY.initials)));
      }
    }
    return hits.sort(byScore);
  }

  return { search, lookUp };
}
