import { isEverything, isGeneric, regionKmOf, tokensIn, type Address, type Span } from './address';
import { agreement, isSmaller, isWide, liesIn, mayAgree, namesArea, overlap, vicinity } from './agreement';
import { doubtAbout, looseEnds } from './doubts';
import { isArtery, isLargeTown, isSpot, isTown, KINDS } from './kinds';
import { FIT, type Mention } from './mentions';
import { farness, nearness } from './nearness';
import { isRoadTo, partsFrom, statesTown, type Part } from './parts';

/** One reading of the text: a place, with the other parts of the address that agree with it. */
export interface Hit extends Mention {
  backers: Mention[];
  /** About 1 for a name typed in full, with its standing and nearness added. */
  score: number;
  /** What it lost for lying outside an area that the text states. */
  contradiction: number;
}

/** Evidence is the weight of the words explained, over the weight of all or this, whichever is less. */
const FULL_WEIGHT = 2;
const PIN_CODE_WEIGHT = 1;
/** The most that words can weigh when they only say a kind of place, or name something outside a stated area. */
const MOST_WEIGHT = { generic: 0.4, numbered: 0.8, contradicted: 1 };
/** What a backer's words count for. A smaller one counts less, so the most exact part of an address leads. */
const BACKING = {
  smaller: 0.65,
  partial: { common: 0.18, forRarity: 0.42 },
  typo: 0.7,
  looseEnd: 0.4,
  insideAName: 0.5,
  least: 0.05,
};
/** Shares of full agreement: for a locality's outskirts, and for a main road beyond where the map names it. */
const LEEWAY = { outskirts: 0.85, artery: 0.8 };
/** The share of its evidence that a place far outside the operator's area loses, unless its town is named. */
const FAR_LOSS = { wholeText: 0.12, town: 0.04, partOfText: 0.7 };
/** A place in a far town that the text names is as good as this near. */
const NAMED_TOWN_KM = 30;

export function byScore(a: { score: number }, b: { score: number }): number {
  return b.score - a.score;
}

function weigh(address: Address, span: Span & { isGeneric?: boolean }): number {
  const tokens = tokensIn(address, span);
  // A PIN code stands after the last token, and a name made only of small talk has none.
  if (tokens.length === 0) return PIN_CODE_WEIGHT;
  const weight = tokens.reduce((sum, token) => sum + token.weight, 0);
  const most = tokens.some(({ role }) => role === 'label') ? MOST_WEIGHT.numbered : MOST_WEIGHT.generic;
  return span.isGeneric ? Math.min(weight, most) : weight;
}

interface WeighedPart extends Part {
  weight: number;
  hasLooseEnd: boolean;
  /** The mentions that can vouch for a place named by other words. */
  witnesses: Mention[];
}

interface Backing {
  part: WeighedPart;
  backer: Mention | null;
  agrees: number;
  /** The share of the part's weight that it adds. */
  credit: number;
}

function witnessesOf(part: Part, address: Address): Mention[] {
  if (statesTown(part)) return part.mentions.filter((mention) => isWide(mention) && !mention.hasTypo);
  // Being on New Sanganer Road is not being in Sanganer, and the map knows better than the post where that is.
  const isMapped = part.areas.some(
    ({ source, fit, km }) => source === 'map' && fit > FIT.spelling && farness(km) === 0,
  );
  if (part.bound > 0)
    return part.mentions.filter(
      ({ place, km }) =>
        place.kind !== 'street' && !(isMapped && place.kind === 'post_office' && farness(km) === 0),
    );
  return part.mentions.filter((mention) => !(isWide(mention) && isRoadTo(mention, address)));
}

/** `rarity` is of the head's name: no namesake of a rare one is likely to lie nearer to the stated area. */
function agreementWith(backer: Mention, head: Mention, rarity: number): number {
  const { place } = backer;
  if (place.kind === 'outskirts') return LEEWAY.outskirts * agreement(head.place, place);
  const isAround = rarity > 0 && namesArea(backer) && place.kind !== 'pin_code' && isSmaller(head, backer);
  const leeway = isAround ? rarity : isArtery(place) && backer.fit > FIT.spelling ? LEEWAY.artery : 0;
  return Math.max(agreement(head.place, place), leeway && leeway * vicinity(head.place, place));
}

/** How likely it is that the words mean this place, and do not fit it by chance. */
function trustIn({ fit, isWhole, hasTypo }: Mention, part: WeighedPart): number {
  const trust = fit * (part.isInsideAName ? BACKING.insideAName : 1);
  if (fit > FIT.spelling) return trust;
  return (
    trust *
    (part.hasLooseEnd ? BACKING.looseEnd : 1) *
    (hasTypo ? BACKING.typo : 1) *
    (isWhole ? 1 : BACKING.partial.common + BACKING.partial.forRarity * part.rarity)
  );
}

function backingFrom(part: WeighedPart, head: Mention, rarity: number): Backing {
  const { place } = head;
  let best: Backing = { part, backer: null, credit: 0, agrees: 0 };
  for (const backer of part.witnesses) {
    const agrees = agreementWith(backer, head, part.bound > 0 ? rarity : 0);
    const credit = agrees && agrees * trustIn(backer, part) * (isSmaller(backer, head) ? BACKING.smaller : 1);
    if (credit > best.credit) best = { part, backer, credit, agrees };
  }
  // Anything at all can be found somewhere in a city, and any street or shop in a PIN code.
  const isChance =
    best.backer &&
    (isLargeTown(place) ? !isWide(best.backer) : place.kind === 'pin_code' && !namesArea(best.backer));
  return isChance ? { ...best, credit: 0 } : best;
}

/** The strongest backers that share no word, and the weight that they add. */
function strongestOf(backings: Backing[], head: Mention): { backers: Mention[]; backing: number } {
  const backers: Mention[] = [];
  let backing = 0;
  for (const { part, backer, credit } of backings.toSorted(
    (a, b) => b.credit * b.part.weight - a.credit * a.part.weight,
  )) {
    if (!backer || credit < BACKING.least || backers.some((taken) => overlap(taken, part))) continue;
    // Namesakes at opposite ends of a PIN code are not one address.
    const isApart = (taken: Mention) =>
      !isWide(taken) && !isWide(backer) && !mayAgree(taken.place, backer.place);
    if (head.place.kind === 'pin_code' && backers.some(isApart)) continue;
    backers.push(backer);
    backing += credit * part.weight;
  }
  return { backers, backing };
}

function contradictionOf(head: Mention, own: WeighedPart, backings: Backing[], fullWeight: number): number {
  const surplus = Math.max(0, own.weight - MOST_WEIGHT.contradicted) / fullWeight;
  // An address runs from small to large, so a later area is not bound by an earlier one. A PIN code is, since
  // people so often have it wrong.
  const isWithinOwn = ({ bound, from }: Part) =>
    own.bound >= bound && own.from > from && head.place.kind !== 'pin_code';
  const binding = backings.filter(({ part }) => part.bound > 0 && !isWithinOwn(part));
  return Math.max(0, ...binding.map(({ part, agrees }) => (1 - agrees) * (part.bound + surplus)));
}

/** Whether the text sends the search to this place's town, however far that is. */
function isSentFor(head: Mention, own: Part, backers: Mention[], address: Address): boolean {
  if (head.place.kind === 'pin_code' || (isLargeTown(head.place) && !head.hasTypo && statesTown(own)))
    return true;
  return backers.some(
    (backer) =>
      isWide(backer) &&
      (backer.km > backer.place.reachKm || !!regionKmOf(address, backer)) &&
      namesArea(backer) &&
      liesIn(head.place, backer.place),
  );
}

function farLossOf(head: Mention, own: Part, address: Address): number {
  // Some far post office is called just "Bus Stand".
  const isOnlyAKind = !isTown(head.place) && address.tokens.every(({ role }) => role === 'kind');
  if (!isEverything(address, head) || isOnlyAKind) return FAR_LOSS.partOfText;
  return isTown(head.place) && own.bound === 0 ? FAR_LOSS.town : FAR_LOSS.wholeText;
}

/** Scores each mention as the answer, by how much of the address agrees with it. Best first. */
export function rank(mentions: Mention[], address: Address): Hit[] {
  const parts = partsFrom(mentions, address).map((part, _, all) => ({
    ...part,
    weight: weigh(address, part),
    hasLooseEnd: looseEnds(part, all, address) > 0,
    witnesses: witnessesOf(part, address),
  }));
  const fullWeight = Math.min(FULL_WEIGHT, weigh(address, { from: 0, to: address.tokens.length }));

  function read(head: Mention, own: WeighedPart): Hit {
    const isNamedSpot =
      isSpot(head.place) &&
      head.fit >= FIT.good &&
      (head.isWhole || head.place.kind === 'hospital') &&
      !isGeneric(address, head);
    const backings = parts
      .filter((part) => part !== own && !overlap(part, own))
      .map((part) => backingFrom(part, head, isNamedSpot ? own.rarity : 0));
    const { backers, backing } = strongestOf(backings, head);
    const contradiction = contradictionOf(head, own, backings, fullWeight);
    const [isAll, isWanted] = [isEverything(address, head), isSentFor(head, own, backers, address)];
    const km = isWanted && !isAll && head.km < Infinity ? Math.min(head.km, NAMED_TOWN_KM) : head.km;
    const kept = isWanted || head.source === 'own' ? 1 : 1 - farLossOf(head, own, address) * farness(km);
    const evidence = (kept * (head.fit * own.weight + backing)) / fullWeight;
    // A city's fame makes it the likeliest of its namesakes, not a better answer than a place in it.
    const { standing } =
      KINDS[isLargeTown(head.place) && !isAll && head.km < head.place.reachKm ? 'town' : head.place.kind];
    const doubt = doubtAbout(head, own, backers, parts, address);
    const score = evidence + standing + head.place.renown + nearness(km) - doubt - contradiction;
    // Spelt out, since a spread here took a fifth of the ranking's time.
    const { place, source, index, from, to, fit, isWhole, hasTypo } = head;
    return {
      place,
      source,
      index,
      from,
      to,
      fit,
      isWhole,
      hasTypo,
      km: head.km,
      backers,
      score,
      contradiction,
    };
  }

  return parts
    .flatMap((part) =>
      part.mentions
        .filter(({ place }) => place.kind !== 'region' && place.kind !== 'outskirts')
        .map((head) => read(head, part)),
    )
    .sort(byScore);
}
