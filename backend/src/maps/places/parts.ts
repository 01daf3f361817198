import { distanceKm, type Point } from '@ambufleet/core/geo';
import { isGeneric, regionKmOf, tokensIn, type Address, type Span, type Token } from './address';
import { isWide, liesIn, mayAgree, namesArea, overlap } from './agreement';
import { groupBy } from './bundledData';
import { isArea, isLargeTown, isSpot } from './kinds';
import { FIT, type Mention } from './mentions';
import { farness, nearness, ramp } from './nearness';
import {
  isAreaWord,
  isCivicWord,
  isCommon,
  isCrossingWord,
  isDwellingWord,
  isNumbered,
  isStreetWord,
  lastSoundOf,
} from './words';

/** What a place loses for lying outside an area that the text states. */
const BOUND = { town: 0.45, pinCode: 0.25, locality: 0.22, postOffice: 0.12 };
/** Of the far namesakes that nothing else in the text points to, only the nearest few are worth weighing. */
const MOST_UNBACKED = 6;
/** Each mention is weighed against every other, so a long text or a whole state's map must not give thousands. */
const MOST_WEIGHED = 320;
const MOST_AREAS_NEARBY = 24;
/** Places this near each other are one spot. A name is rare at the first count of spots, and common at the second. */
const SPOTS = { km: 2.5, rare: 1, common: 6 };
const DIVISION = /\b(?:sector|block|phase|pocket)[ -]*(\d+|[a-z])\b|\b([a-z])[ -]block/i;

/** The places that the same words may name. */
export interface Part extends Span {
  mentions: Mention[];
  /** The localities and towns among them whose whole name the words are. */
  areas: Mention[];
  /** What it costs to agree with none of them: nothing, unless the words surely state an area. */
  bound: number;
  /** 1 where only one spot on the map bears these words, and 0 where they are all over it. */
  rarity: number;
  /** Some name, however far away, holds the words as they are. */
  isSpeltRight: boolean;
  /** The words are just the name of some place nearby. */
  isSure: boolean;
  /** The words are true of many places. "Railway Hospital" is not, in a town that has one. */
  isGeneric: boolean;
  /** "Jal Mahal" is one name, though Mahal is a village too. */
  isInsideAName: boolean;
}

function restOfClause({ to }: Span, { tokens }: Address): Token[] {
  return tokens.slice(to, tokens[to - 1]?.clause.to ?? 0);
}

/** Ajmer Road is not in Ajmer, though "Raja Park lane 4" is in Raja Park. */
export function isRoadTo(mention: Mention, address: Address): boolean {
  const [next, afterNext] = restOfClause(mention, address);
  const isNumberedLane = afterNext?.role === 'house' || isNumbered(afterNext?.sound);
  return isArea(mention.place) && isStreetWord(next?.sound) && !isNumberedLane;
}

/** "Vaishali" for Vaishali Nagar, though it is a district of Bihar too. */
function isShortForm({ place, hasTypo }: Mention): boolean {
  return !hasTypo && isAreaWord(lastSoundOf(place.name));
}

function boundOf(mention: Mention, namesakes: Mention[], address: Address, townStarts: Set<number>): number {
  const { place, to, km, fit } = mention;
  if (place.kind === 'pin_code') return BOUND.pinCode;
  if (!namesArea(mention) || isGeneric(address, mention) || isRoadTo(mention, address)) return 0;
  // Ajmer Road runs far beyond the post office that is named for it.
  if (place.kind === 'post_office' && isStreetWord(address.tokens[to - 1]?.sound)) return 0;
  if (!isLargeTown(place) && place.kind !== 'region') {
    return (1 - farness(km)) * (place.kind === 'post_office' ? BOUND.postOffice : BOUND.locality);
  }
  // Every city has a Gandhi Nagar, and a caller means that one.
  const isLocalNamesake = (other: Mention) =>
    namesArea(other) &&
    (other.fit > FIT.spelling || (place.kind === 'region' && isShortForm(other))) &&
    farness(other.km) === 0 &&
    distanceKm(other.place, place) > place.reachKm;
  if (fit < FIT.spelling || (farness(km) > 0 && namesakes.some(isLocalNamesake))) return 0;
  // "Kota railway station" is in Kota, but "Bikaner Sweets" and "Delhi Public School" can be anywhere.
  const isItsOwn = ({ role, sound }: Token) =>
    role === 'kind' ? isCivicWord(sound) || isNumbered(sound) : role !== 'name';
  return townStarts.has(to) || restOfClause(mention, address).every(isItsOwn) ? BOUND.town : 0;
}

export function statesTown({ bound }: Part): boolean {
  return bound === BOUND.town;
}

/** The Yadav of "Yadav Nagar" is not Yadav Hospital, nor the Shanti of "Shanti Apartments" Shanti Nagar. */
function isCutShort(mention: Mention, address: Address): boolean {
  const { to, fit, isWhole, place } = mention;
  const [next] = restOfClause(mention, address);
  if (fit > FIT.spelling || next?.role !== 'kind' || address.tokens[to - 1]!.role !== 'name') return false;
  // One caller's circle is another's chowk.
  if (isCrossingWord(next.sound) && isCrossingWord(lastSoundOf(place.name))) return false;
  const isOtherKind =
    place.kind === 'street' || [isAreaWord, isStreetWord, isDwellingWord].some((is) => is(next.sound));
  return isOtherKind && (!isWhole || isCommon(lastSoundOf(place.name)));
}

/** Neither house 9 nor Sector 5 is Sector 9, however well the rest of its name fits. */
function isOtherDivision(mention: Mention, address: Address): boolean {
  const label = DIVISION.exec(mention.place.name)?.slice(1).find(Boolean)?.toLowerCase();
  if (!label || (mention.isWhole && mention.fit >= FIT.close && mention.hasTypo)) return false;
  const marks = address.tokens.filter(({ role }) => role === 'label' || role === 'house');
  const hasName = address.tokens.some(({ role }) => role === 'name');
  return (
    hasName &&
    mention.fit <= FIT.spelling &&
    marks.length > 0 &&
    !marks.some(({ role, sound, word }) => role === 'label' && [sound, word].includes(label))
  );
}

/** "Sikar Road, Jaipur" is not the Jaipur Sikar Road. */
function isJumbled({ place, fit, from, to, hasTypo }: Mention, { tokens }: Address): boolean {
  return (
    place.kind === 'street' &&
    fit <= FIT.spelling &&
    !hasTypo &&
    tokens[from]?.clause !== tokens[to - 1]?.clause
  );
}

/** The end of "Vaishali Nagar Jaipur" is not a slip for Nagrajpura. */
function borrowsAnEnding({ from, to, hasTypo }: Mention, { tokens }: Address): boolean {
  const [before, first] = [tokens[from - 1], tokens[from]];
  const endsAName = before?.role === 'name' && before.clause === first?.clause && isAreaWord(first.sound);
  return hasTypo && to - from > 1 && endsAName;
}

/** Those in an area that other words name, then the best fitting and nearest. */
function likeliest(mentions: Mention[], areas: Mention[], count: number): Mention[] {
  if (mentions.length <= count) return mentions;
  const others = areas.filter((area) => !overlap(area, mentions[0]!)).sort((a, b) => a.km - b.km);
  const named = others.filter((area, rank) => rank < MOST_AREAS_NEARBY || isLargeTown(area.place));
  return mentions
    .map((mention) => {
      const around = new Set(
        named.filter(({ place }) => mayAgree(mention.place, place)).map(({ from }) => from),
      );
      return { mention, promise: around.size + mention.fit + mention.place.renown + nearness(mention.km) };
    })
    .sort((a, b) => b.promise - a.promise)
    .slice(0, count)
    .map(({ mention }) => mention);
}

/** "Tehsil Sanganer" is all the villages around Sanganer. */
function statedRegions(mentions: Mention[], address: Address): Mention[] {
  return mentions.flatMap((mention) => {
    const reachKm = namesArea(mention) && regionKmOf(address, mention);
    if (!reachKm || mention.from === 0 || mention.fit < FIT.spelling) return [];
    return { ...mention, place: { ...mention.place, kind: 'region' as const, reachKm } };
  });
}

function rarityOf(span: Span, mapped: Mention[], address: Address): number {
  const roles = tokensIn(address, span).map(({ role }) => role);
  const [first, last] = roles.includes('name')
    ? [span.from + roles.indexOf('name'), span.from + roles.lastIndexOf('name')]
    : [span.from, span.to - 1];
  const spots: Point[] = [];
  for (const { from, to, place } of mapped) {
    if (from <= first && to > last && spots.every((spot) => distanceKm(spot, place) > SPOTS.km))
      spots.push(place);
    if (spots.length === SPOTS.common) break;
  }
  return 1 - ramp(spots.length, SPOTS.rare, SPOTS.common);
}

/** "Vaishali Nagar Jaipur" is an address, even where a shop has it for a name. */
function isAreaAndTown({ from, to }: Span, areas: Mention[], towns: Mention[]): boolean {
  return towns.some(
    (town) =>
      town.to === to &&
      town.from > from &&
      areas.some((area) => area.from === from && area.to === town.from && liesIn(area.place, town.place)),
  );
}

function isWellKnown({ place }: Mention): boolean {
  return place.kind === 'hospital' || place.kind === 'bus_stop' || (isSpot(place) && place.renown > 0);
}

/** Groups mentions by their words, and drops those that cannot matter. */
export function partsFrom(found: Mention[], address: Address): Part[] {
  const mentions = [...found, ...statedRegions(found, address)].filter((mention) =>
    [isCutShort, isOtherDivision, isJumbled, borrowsAnEnding].every(
      (isMisread) => !isMisread(mention, address),
    ),
  );
  const areas = mentions.filter(namesArea);
  const wide = areas.filter(isWide);
  const areaStarts = new Set(wide.map(({ from }) => from));
  const isNearby = ({ km }: Mention) => farness(km) < 1;
  const isBacked = (mention: Mention) =>
    isNearby(mention) ||
    wide.some((area) => (area === mention || !overlap(area, mention)) && liesIn(mention.place, area.place));
  const names = mentions.filter(
    (mention) =>
      mention.isWhole &&
      mention.fit >= FIT.close &&
      isNearby(mention) &&
      !isAreaAndTown(mention, areas, wide),
  );
  const mapped = found.filter(
    (mention) =>
      mention.source === 'map' &&
      !['street', 'outskirts'].includes(mention.place.kind) &&
      !mention.hasTypo &&
      isNearby(mention),
  );

  const groups = [...groupBy(mentions, ({ from, to }) => `${from} ${to}`).values()];
  const mostEach = Math.ceil(MOST_WEIGHED / groups.length);

  return groups.map((all) => {
    const { from, to } = all[0]!;
    const isEverything = to - from === address.tokens.length;
    const next = restOfClause({ from, to }, address)[0];
    const runsOn = next?.role === 'kind' && !isCivicWord(next.sound) && !isNumbered(next.sound);
    const possible = all
      .sort((a, b) => b.fit - a.fit || a.km - b.km)
      .filter(
        (mention, rank) =>
          isEverything || (rank < MOST_UNBACKED && !mention.hasTypo && !runsOn) || isBacked(mention),
      );
    const kept = isEverything ? possible : likeliest(possible, areas, mostEach);
    const exact = kept.filter((mention) => mention.fit > FIT.spelling && isNearby(mention));
    const longer = names.filter(
      (other) => other.from <= from && other.to >= to && other.to - other.from > to - from,
    );
    const rarity = rarityOf({ from, to }, mapped, address);
    const soundsGeneric = isGeneric(address, { from, to });
    const isOneOfAKind = to - from > 1 && rarity === 1 && exact.some(isWellKnown);
    return {
      from,
      to,
      mentions: kept,
      areas: kept.filter((mention) => namesArea(mention) && mention.place.kind !== 'post_office'),
      bound: longer.some(({ fit }) => fit >= FIT.sure)
        ? 0
        : Math.max(...kept.map((mention) => boundOf(mention, kept, address, areaStarts))),
      rarity,
      isSure: exact.length > 0 && !soundsGeneric,
      isSpeltRight: all.some(({ hasTypo }) => !hasTypo),
      isGeneric: soundsGeneric && !isOneOfAKind,
      isInsideAName: longer.length > 0,
    };
  });
}
