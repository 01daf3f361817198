import { distanceKm } from '@ambufleet/core/geo';
import type { Address, Span } from './address';
import { groupBy } from './bundledData';
import type { Entry } from './gazetteer';
import { isArea, isLargeTown, isTown } from './kinds';
import { FIT, type Mention } from './mentions';
import { farness, ramp } from './nearness';
import { isAreaWord, isCommon, isStreetWord, plainWords, soundOf } from './words';

/** Agreement is whole at the middle, `atEdge` at one reach from it, and gone at `goneAt` reaches. */
const AGREEMENT = { atEdge: 0.88, goneAt: 2.2 };
/** A place may straddle another's edge, so this share of the smaller one's reach is added. */
const STRADDLE = 0.5;
/** What a place loses for lying outside an area that the text states. */
const BOUND = { town: 0.45, pinCode: 0.25, locality: 0.22, postOffice: 0.12 };
/** Of the far namesakes that nothing else in the text points to, only the nearest few are worth weighing. */
const MOST_UNBACKED = 6;

/** How well two places can be parts of one address, from 0 to 1. */
export function agreement(a: Entry, b: Entry): number {
  const reachKm = Math.max(a.reachKm, b.reachKm) + STRADDLE * Math.min(a.reachKm, b.reachKm);
  const reaches = distanceKm(a, b) / reachKm;
  return reaches <= 1
    ? 1 - (1 - AGREEMENT.atEdge) * reaches
    : AGREEMENT.atEdge * (1 - ramp(reaches, 1, AGREEMENT.goneAt));
}

export function liesIn(place: Entry, area: Entry): boolean {
  return agreement(place, area) >= AGREEMENT.atEdge;
}

export function overlap(a: Span, b: Span): boolean {
  return a.from < b.to && b.from < a.to;
}

/** A town, district, state or PIN code: naming one takes the search there. */
export function isWide({ place }: Mention): boolean {
  return isTown(place) || place.kind === 'region' || place.kind === 'pin_code';
}

export function namesArea({ place, fit, isWhole }: Mention): boolean {
  return isArea(place) && isWhole && fit >= FIT.sure;
}

/** The places that the same words may name. */
export interface Part extends Span {
  mentions: Mention[];
  /** The localities and towns among them whose whole name the words are. */
  areas: Mention[];
  /** What it costs to agree with none of them: nothing, unless the words surely state an area. */
  bound: number;
}

function boundOf(
  mention: Mention,
  namesakes: Mention[],
  { tokens }: Address,
  areaStarts: Set<number>,
): number {
  const { place, to, km, fit } = mention;
  if (place.kind === 'pin_code') return BOUND.pinCode;
  if (!namesArea(mention) || !tokens.slice(mention.from, to).some(({ role }) => role === 'name')) return 0;
  const next = to < tokens[to - 1]!.clause.to ? tokens[to] : undefined;
  // Ajmer Road is not in Ajmer, nor Delhi Public School in Delhi.
  if (isStreetWord(next?.sound)) return 0;
  if (isLargeTown(place) || place.kind === 'region') {
    // Every city has a Gandhi Nagar, and a caller means that one.
    const isAlsoLocal =
      farness(km) > 0 &&
      namesakes.some(
        (other) =>
          namesArea(other) &&
          other.fit > FIT.spelling &&
          farness(other.km) === 0 &&
          distanceKm(other.place, place) > place.reachKm,
      );
    return fit > FIT.spelling && !isAlsoLocal && (!next || areaStarts.has(to)) ? BOUND.town : 0;
  }
  return (1 - farness(km)) * (place.kind === 'post_office' ? BOUND.postOffice : BOUND.locality);
}

/** The Yadav of "Yadav Nagar" is not Yadav Hospital. */
function isCutShort({ to, fit, isWhole, place }: Mention, { tokens }: Address): boolean {
  const [last, next] = [tokens[to - 1], tokens[to]];
  if (fit > FIT.spelling || !next || next.clause !== last?.clause || last.role !== 'name') return false;
  return (
    (isAreaWord(next.sound) || isStreetWord(next.sound)) &&
    (!isWhole || isCommon(soundOf(plainWords(place.name).at(-1) ?? '')))
  );
}

/** Groups mentions by their words, and drops those that cannot matter. */
export function partsFrom(found: Mention[], address: Address): Part[] {
  const mentions = found.filter((mention) => !isCutShort(mention, address));
  const areas = mentions.filter(namesArea);
  const wide = areas.filter(isWide);
  const areaStarts = new Set(wide.map(({ from }) => from));
  const isBacked = (mention: Mention) =>
    farness(mention.km) < 1 ||
    wide.some((area) => (area === mention || !overlap(area, mention)) && liesIn(mention.place, area.place));
  const sure = mentions.filter(({ isWhole, fit, km }) => isWhole && fit >= FIT.sure && farness(km) < 1);

  return [...groupBy(mentions, ({ from, to }) => `${from} ${to}`).values()].map((all) => {
    const { from, to } = all[0]!;
    const isEverything = to - from === address.tokens.length;
    const kept = all
      .sort((a, b) => b.fit - a.fit || a.km - b.km)
      .filter((mention, rank) => isEverything || rank < MOST_UNBACKED || isBacked(mention));
    // "Jal Mahal" is one name, though Mahal is a village too.
    const isInsideAName = sure.some(
      (other) => other.from <= from && other.to >= to && other.to - other.from > to - from,
    );
    const bound = isInsideAName
      ? 0
      : Math.max(...kept.map((mention) => boundOf(mention, kept, address, areaStarts)));
    const named = kept.filter((mention) => namesArea(mention) && mention.place.kind !== 'post_office');
    return { from, to, mentions: kept, areas: named, bound };
  });
}
