import type { Address, Span } from './address';
import { agreement, isWide, liesIn, namesArea, overlap, partsFrom, type Part } from './agreement';
import { isArea, isLargeTown, isTown, KINDS } from './kinds';
import { FIT, type Mention } from './mentions';
import { farness, nearness, ramp } from './nearness';
import { isStreetWord } from './words';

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
const BACKING = { smaller: 0.65, partial: 0.6, least: 0.05 };
/** The share of its evidence that a place far outside the operator's area loses, unless its town is named. */
const FAR_LOSS = { wholeText: 0.12, town: 0.04, partOfText: 0.7 };
/** Taken off a place's score. */
const DOUBT = {
  /** For each point of fit that is missing, where other parts of the text may fit better. */
  misfit: 0.7,
  /** For an unexplained word next to a whole name, or next to part of one: "Shanti" of Shanti Apartments. */
  looseEnd: 0.03,
  looseEndOfPartial: 0.2,
  generic: 0.2,
  /** Its only typed words are the name of the area that it lies in. */
  namedForArea: 0.25,
  /** A street is named for where it leads, so without "Road" the words are likelier to mean that place. */
  streetUnsaid: 0.04,
  beside: 0.05,
  /** Nothing else in the text says which stretch of it is meant. */
  longStreet: 0.15,
};
const LONG_STREET_KM = [1, 5] as const;
/** A place in a far town that the text names is as good as this near. */
const NAMED_TOWN_KM = 30;

export function byScore(a: { score: number }, b: { score: number }): number {
  return b.score - a.score;
}

/** Scores each mention as the answer, by how much of the address agrees with it. Best first. */
export function rank(mentions: Mention[], address: Address): Hit[] {
  const { tokens } = address;
  const parts = partsFrom(mentions, address);
  const tokensOf = ({ from, to }: Span) => tokens.slice(from, to);
  const isEverything = ({ from, to }: Span) => from === 0 && to >= tokens.length;
  const whole = { from: 0, to: tokens.length };
  const hasName = (span: Span) => tokensOf(span).some(({ role }) => role === 'name');
  const isNumberedPart = (span: Span) => tokensOf(span).some(({ role }) => role === 'label');
  const isGeneric = (span: Span) =>
    !isEverything(span) &&
    span.from < tokens.length &&
    !hasName(span) &&
    (hasName(whole) || tokensOf(span).every(({ role }) => role === 'kind'));

  function weigh(span: Span): number {
    // A PIN code stands after the last token, and a name made only of small talk has none.
    if (span.from >= tokens.length) return PIN_CODE_WEIGHT;
    const weight = tokensOf(span).reduce((sum, token) => sum + token.weight, 0);
    return isGeneric(span)
      ? Math.min(weight, MOST_WEIGHT[isNumberedPart(span) ? 'numbered' : 'generic'])
      : weight;
  }
  const weights = new Map(parts.map((part) => [part, weigh(part)]));
  const fullWeight = Math.min(FULL_WEIGHT, weigh(whole));

  function bestBacker(head: Mention, part: Part) {
    let best = { part, backer: head, credit: 0, agrees: 0 };
    for (const backer of part.mentions) {
      const isSmaller = backer.place.reachKm < head.place.reachKm;
      const agrees = agreement(head.place, backer.place);
      const credit =
        agrees * backer.fit * (isSmaller ? BACKING.smaller : 1) * (backer.isWhole ? 1 : BACKING.partial);
      if (credit > best.credit) best = { part, backer, credit, agrees };
    }
    // Anything at all can be found somewhere in a city.
    return isLargeTown(head.place) && !isWide(best.backer) ? { ...best, credit: 0 } : best;
  }

  function looseEnds(head: Mention, backers: Mention[]): number {
    const isLoose = (at: number, own: number) =>
      tokens[at] !== undefined &&
      tokens[at].clause === tokens[own]?.clause &&
      tokens[at].role !== 'house' &&
      !backers.some((backer) => backer.isWhole && at >= backer.from && at < backer.to);
    return Number(isLoose(head.from - 1, head.from)) + Number(isLoose(head.to, head.to - 1));
  }

  function doubtAbout(head: Mention, part: Part, backers: Mention[]): number {
    const { place, fit, isWhole } = head;
    const isExact = isWhole && fit > FIT.spelling;
    const isNamedForArea =
      !(isExact && isArea(place)) &&
      part.areas.some(
        (area) =>
          area !== head && area.fit >= fit && (area.fit > fit || !isArea(place)) && liesIn(place, area.place),
      );
    const isStreetUnsaid =
      place.kind === 'street' && !isExact && !tokensOf(head).some(({ sound }) => isStreetWord(sound));
    const always = (isNamedForArea ? DOUBT.namedForArea : 0) + (isStreetUnsaid ? DOUBT.streetUnsaid : 0);
    if (isEverything(head)) return isArea(place) ? 0 : always;
    const isPinned = backers.some(
      (backer) => !isLargeTown(backer.place) && backer.place.kind !== 'region' && liesIn(place, backer.place),
    );
    const isComplete = isExact || (isWhole && tokensOf(head).at(-1)?.role === 'kind');
    return (
      always +
      DOUBT.misfit * (1 - fit) +
      looseEnds(head, backers) * (isComplete ? DOUBT.looseEnd : DOUBT.looseEndOfPartial) +
      (isGeneric(head) && !(isNumberedPart(head) && isPinned) ? DOUBT.generic : 0) +
      (place.kind === 'street' && !isPinned
        ? DOUBT.longStreet * ramp(place.lengthKm, ...LONG_STREET_KM)
        : 0) +
      (tokens[head.from]?.clause.isBeside ? DOUBT.beside : 0)
    );
  }

  function read(head: Mention, own: Part): Hit {
    const others = parts
      .filter((part) => !overlap(part, own) && part !== own)
      .map((part) => bestBacker(head, part))
      .sort((a, b) => b.credit * weights.get(b.part)! - a.credit * weights.get(a.part)!);
    const backers: Mention[] = [];
    let backing = 0;
    for (const { part, backer, credit } of others) {
      if (credit < BACKING.least || backers.some((taken) => overlap(taken, part))) continue;
      backers.push(backer);
      backing += credit * weights.get(part)!;
    }

    const weight = weights.get(own)!;
    const surplus = Math.max(0, weight - MOST_WEIGHT.contradicted) / fullWeight;
    const contradiction = Math.max(
      0,
      ...others.map(({ part, agrees }) => {
        // An address runs from small to large, so a later area is not bound by an earlier one.
        if (part.bound === 0 || (own.bound >= part.bound && own.from > part.from)) return 0;
        return (1 - agrees) * (part.bound + surplus);
      }),
    );

    const isNamedTown = isLargeTown(head.place) && head.fit > FIT.spelling && own.bound > 0;
    const isSentFor =
      isNamedTown ||
      head.place.kind === 'pin_code' ||
      backers.some(
        (backer) =>
          isWide(backer) &&
          backer.km > backer.place.reachKm &&
          namesArea(backer) &&
          liesIn(head.place, backer.place),
      );
    const km =
      isSentFor && head.km < Infinity && !isEverything(head) ? Math.min(head.km, NAMED_TOWN_KM) : head.km;
    const farLoss = !isEverything(head)
      ? FAR_LOSS.partOfText
      : head.place.kind === 'town' || (head.fit < FIT.spelling && isTown(head.place))
        ? FAR_LOSS.town
        : FAR_LOSS.wholeText;
    const kept = isSentFor || head.source === 'own' ? 1 : 1 - farLoss * farness(km);
    const evidence = (kept * (head.fit * weight + backing)) / fullWeight;
    const standing = KINDS[head.place.kind].standing + head.place.renown;
    const score = evidence + standing + nearness(km) - doubtAbout(head, own, backers) - contradiction;
    return { ...head, backers, score, contradiction };
  }

  return parts
    .flatMap((part) =>
      part.mentions.filter(({ place }) => place.kind !== 'region').map((head) => read(head, part)),
    )
    .sort(byScore);
}
