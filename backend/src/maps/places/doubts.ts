import { isEverything, tokensIn, type Address, type Span } from './address';
import { isWide, liesIn, mayAgree, namesHospital, overlap } from './agreement';
import { isArea, isLargeTown, isSpot, isTown } from './kinds';
import { FIT, type Mention } from './mentions';
import { farness, ramp } from './nearness';
import { isRoadTo, statesTown, type Part } from './parts';
import { firstSoundOf, isCrossingWord, isStreetWord, lastSoundOf, plainWords } from './words';

/** Taken off a place's score. */
const DOUBT = {
  /** For each point of fit that is missing, where other parts of the text may fit better. */
  misfit: 0.7,
  /** For an unexplained word next to a whole name, part of one, or one word that says little: "Central" of Central Jail. */
  looseEnd: { ofName: 0.03, ofPartial: 0.2, ofStrayWord: 0.45 },
  /** A word or two of a longer name, which many other names hold too. */
  fragment: 0.3,
  /** With the next or the last word, it is another place's whole name: Durgapura of "Durgapura station". */
  insideAName: 0.2,
  generic: 0.2,
  /** It needs a typo in a word that spells a town: Ajmer is not a slip for Amer. */
  needlessTypo: 0.3,
  /** Dev Nagar is likelier to be missing from the map than to be a slip for Devi Nagar. */
  typoInAKnownName: 0.4,
  /** Only the road to it was named. */
  roadTo: 0.2,
  /** The text also names, exactly, a spot in or beside this area. */
  vague: 0.12,
  /** A bank or a temple with many branches: the one meant may not be on the map. */
  chain: 0.05,
  /** Its only typed words are the name of an area nearby. */
  namedForArea: 0.25,
  namedForTown: 0.2,
  /** The text also names a locality in it, or it is far off and may be miswritten. */
  pinCode: 0.15,
  /** A street is named for where it leads, so without "Road" the words are likelier to mean that place. */
  streetUnsaid: 0.07,
  beside: 0.05,
  /** Nothing else in the text says which stretch of it is meant. */
  longStreet: 0.25,
};
const LONG_STREET_KM = [1, 5] as const;
/** A small town further off than this is less likely than a typo. */
const KNOWN_TOWN_KM = 200;
const MOST_BRANCHES = 4;
/** The rarity of a word that no more than two spots bear. */
const RARE = 0.7;

/** How many of the two words next to a span name nothing. */
export function looseEnds(span: Span, parts: Part[], { tokens }: Address, backers: Mention[] = []): number {
  function isLoose(at: number, own: number): boolean {
    const token = tokens[at];
    if (!token || token.clause !== tokens[own]?.clause || token.role === 'house') return false;
    const holdsIt = ({ from, to }: Span) => at >= from && at < to;
    return (
      !parts.some((part) => part.isSure && holdsIt(part) && !overlap(part, span)) &&
      !backers.some((backer) => (backer.isWhole || isArea(backer.place)) && holdsIt(backer))
    );
  }
  return Number(isLoose(span.from - 1, span.from)) + Number(isLoose(span.to, span.to - 1));
}

function hasNeedlessTypo(head: Mention, parts: Part[]): boolean {
  const isSpelt = (town: Mention) =>
    isTown(town.place) &&
    town.fit === 1 &&
    (isLargeTown(town.place) || town.km < KNOWN_TOWN_KM) &&
    !liesIn(head.place, town.place) &&
    !plainWords(head.place.name).includes(town.place.name.toLowerCase());
  return (
    head.hasTypo &&
    head.km < Infinity &&
    parts.some((part) => overlap(part, head) && part.areas.some(isSpelt))
  );
}

function isExact({ isWhole, fit }: Mention): boolean {
  return isWhole && fit > FIT.spelling;
}

/** The same words may well mean another place. */
function doubtOfName(head: Mention, own: Part, parts: Part[], address: Address): number {
  const { place, fit } = head;
  const isNamedForArea =
    !(isArea(place) && (isExact(head) || isEverything(address, head))) &&
    own.areas.some((area) =>
      isExact(head)
        ? area.fit >= fit && mayAgree(place, area.place)
        : area.fit > fit && farness(area.km) === 0,
    );
  const isWayWord = (sound: string) => isStreetWord(sound) || isCrossingWord(sound);
  const isStreetUnsaid =
    !isExact(head) &&
    !head.hasTypo &&
    !tokensIn(address, head).some(({ sound }) => isWayWord(sound)) &&
    (place.kind === 'street' || isWayWord(lastSoundOf(place.name)));
  return (
    (isNamedForArea ? DOUBT.namedForArea : 0) +
    (isStreetUnsaid ? DOUBT.streetUnsaid : 0) +
    (hasNeedlessTypo(head, parts) ? DOUBT.needlessTypo : 0)
  );
}

/** Some of the words of a longer text may fit a name by chance. */
function doubtOfFit(head: Mention, own: Part, backers: Mention[], parts: Part[], address: Address): number {
  const { place, fit, isWhole, hasTypo } = head;
  const typed = tokensIn(address, head);
  const isComplete = isExact(head) || (isWhole && typed.at(-1)?.role === 'kind');
  const isStrayWord =
    typed.length === 1 &&
    (own.rarity < RARE || firstSoundOf(place.name) !== typed[0]!.sound) &&
    parts.some((part) => part.isSure && !overlap(part, own));
  const ofLooseEnd = DOUBT.looseEnd[isComplete ? 'ofName' : isStrayWord ? 'ofStrayWord' : 'ofPartial'];
  const isFragment = !isWhole && typed.every(({ role }) => role === 'name');
  return (
    DOUBT.misfit * (1 - fit) +
    ofLooseEnd * looseEnds(head, parts, address, backers) +
    (isFragment ? DOUBT.fragment * (1 - own.rarity) : 0) +
    (own.isInsideAName ? DOUBT.insideAName : 0) +
    (hasTypo && own.isSpeltRight ? DOUBT.typoInAKnownName : 0)
  );
}

/** It is rightly named, but may not be the part of the address to drive to. */
function doubtOfPlace(head: Mention, own: Part, backers: Mention[], parts: Part[], address: Address): number {
  const { place } = head;
  const typed = tokensIn(address, head);
  const namesakes = () =>
    own.mentions.filter((other) => other.place.kind === place.kind && other.fit >= FIT.close);
  const isPinned = backers.some((backer) => !isWide(backer) && liesIn(place, backer.place));
  // A gap in the map's names cuts a long road into short ones.
  const streetKm =
    place.kind === 'street'
      ? Math.max(place.lengthKm, ...namesakes().map((other) => other.place.lengthKm))
      : 0;
  const isNamedSpot = (backer: Mention) =>
    ((backer.isWhole && backer.fit > FIT.sure) || namesHospital(backer)) &&
    !isArea(backer.place) &&
    backer.place.lengthKm < LONG_STREET_KM[0] &&
    !parts.some((part) => part.isGeneric && part.mentions.includes(backer));
  const isVague = isArea(place) || (place.kind === 'street' && place.lengthKm > LONG_STREET_KM[0]);
  // A town has one Sector 14, but many a Railway Colony.
  const isSectorOfTown =
    typed.some(({ role }) => role === 'label') &&
    backers.some((backer) =>
      isWide(backer) ? isArea(place) && liesIn(place, backer.place) : mayAgree(place, backer.place),
    );
  const isLastResort =
    place.kind === 'pin_code' &&
    (farness(head.km) > 0
      ? parts.some((part) => part !== own && part.isSure)
      : backers.some((backer) => backer.place.kind === 'locality'));
  return (
    (own.isGeneric && !isSectorOfTown ? DOUBT.generic : 0) +
    (isPinned ? 0 : DOUBT.longStreet * ramp(streetKm, ...LONG_STREET_KM)) +
    (isSpot(place) && namesakes().length > MOST_BRANCHES ? DOUBT.chain : 0) +
    (isVague && backers.some(isNamedSpot) ? DOUBT.vague : 0) +
    (isLastResort ? DOUBT.pinCode : 0) +
    (statesTown(own) && !isWide(head) ? DOUBT.namedForTown : 0) +
    (isRoadTo(head, address) ? DOUBT.roadTo : 0) +
    (typed[0]?.clause.isBeside ? DOUBT.beside : 0)
  );
}

/** What speaks against a place being the one meant, beyond how well its name fits. */
export function doubtAbout(
  head: Mention,
  own: Part,
  backers: Mention[],
  parts: Part[],
  address: Address,
): number {
  const ofName = doubtOfName(head, own, parts, address);
  if (!isEverything(address, head))
    return (
      ofName +
      doubtOfFit(head, own, backers, parts, address) +
      doubtOfPlace(head, own, backers, parts, address)
    );
  // A name that is only faintly like the whole text must not beat one that is exactly a part of it.
  return ofName + (address.tokens.length > 1 && head.fit < FIT.fair ? DOUBT.misfit * (1 - head.fit) : 0);
}
