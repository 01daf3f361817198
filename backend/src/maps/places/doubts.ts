import { isEverything, isGeneric, tokensIn, type Address } from './address';
import { isWide, liesIn, mayAgree, overlap } from './agreement';
import { isArea, isLargeTown, isTown } from './kinds';
import { FIT, type Mention } from './mentions';
import { farness, ramp } from './nearness';
import { isRoadTo, type Part } from './parts';
import { isCrossingWord, isStreetWord, lastSoundOf, plainWords } from './words';

/** Taken off a place's score. */
const DOUBT = {
  /** For each point of fit that is missing, where other parts of the text may fit better. */
  misfit: 0.7,
  /** For an unexplained word next to a whole name, or next to part of one: "Shanti" of Shanti Apartments. */
  looseEnd: 0.03,
  looseEndOfPartial: 0.2,
  generic: 0.2,
  /** It needs a typo in a word that spells a town: Ajmer is not a slip for Amer. */
  needlessTypo: 0.3,
  /** Only the road to it was named. */
  roadTo: 0.2,
  /** The text also names, exactly, a spot in or beside this area. */
  vague: 0.12,
  /** A bank or a temple with many branches: the one meant may not be on the map. */
  chain: 0.05,
  /** Its only typed words are the name of an area nearby. */
  namedForArea: 0.25,
  /** A street is named for where it leads, so without "Road" the words are likelier to mean that place. */
  streetUnsaid: 0.07,
  beside: 0.05,
  /** Nothing else in the text says which stretch of it is meant. */
  longStreet: 0.15,
};
const LONG_STREET_KM = [1, 5] as const;
/** A small town further off than this is less likely than a typo. */
const KNOWN_TOWN_KM = 200;
const MOST_BRANCHES = 4;

function looseEnds(head: Mention, backers: Mention[], { tokens }: Address): number {
  const isLoose = (at: number, own: number) =>
    tokens[at] !== undefined &&
    tokens[at].clause === tokens[own]?.clause &&
    tokens[at].role !== 'house' &&
    !backers.some(
      (backer) => (backer.isWhole || isArea(backer.place)) && at >= backer.from && at < backer.to,
    );
  return Number(isLoose(head.from - 1, head.from)) + Number(isLoose(head.to, head.to - 1));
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

/** What speaks against a place being the one meant, beyond how well its name fits. */
export function doubtAbout(
  head: Mention,
  own: Part,
  backers: Mention[],
  parts: Part[],
  address: Address,
): number {
  const { place, fit, isWhole } = head;
  const typed = tokensIn(address, head);
  const isExact = isWhole && fit > FIT.spelling;
  const isAll = isEverything(address, head);
  const isNamedForArea =
    !(isArea(place) && (isExact || isAll)) &&
    own.areas.some((area) =>
      isExact ? area.fit >= fit && liesIn(place, area.place) : area.fit > fit && farness(area.km) === 0,
    );
  const isWayWord = (sound: string) => isStreetWord(sound) || isCrossingWord(sound);
  const isStreetUnsaid =
    !isExact &&
    !head.hasTypo &&
    !typed.some(({ sound }) => isWayWord(sound)) &&
    (place.kind === 'street' || isWayWord(lastSoundOf(place.name)));
  const ofItsName =
    (isNamedForArea ? DOUBT.namedForArea : 0) +
    (isStreetUnsaid ? DOUBT.streetUnsaid : 0) +
    (hasNeedlessTypo(head, parts) ? DOUBT.needlessTypo : 0);
  const misfit = DOUBT.misfit * (1 - fit);
  // A name that is only faintly like the whole text must not beat one that is exactly a part of it.
  if (isAll) return ofItsName + (typed.length > 1 && fit < FIT.fair ? misfit : 0);

  const isPinned = backers.some((backer) => !isWide(backer) && mayAgree(place, backer.place));
  const isLongStreet = place.kind === 'street' && place.lengthKm > LONG_STREET_KM[0];
  const isChain =
    !isArea(place) &&
    place.kind !== 'street' &&
    own.mentions.filter((other) => other.place.kind === place.kind && other.fit >= FIT.close).length >
      MOST_BRANCHES;
  const isSpot = (backer: Mention) =>
    backer.fit > FIT.spelling &&
    !isArea(backer.place) &&
    backer.place.lengthKm < LONG_STREET_KM[0] &&
    !isGeneric(address, backer);
  const isComplete = isExact || (isWhole && typed.at(-1)?.role === 'kind');
  // A town has one Sector 14, but many a Railway Colony.
  const isSectorOfTown =
    typed.some(({ role }) => role === 'label') &&
    (isPinned || (isArea(place) && backers.some((backer) => isWide(backer) && liesIn(place, backer.place))));
  return (
    ofItsName +
    misfit +
    looseEnds(head, backers, address) * (isComplete ? DOUBT.looseEnd : DOUBT.looseEndOfPartial) +
    (isGeneric(address, head) && !isSectorOfTown ? DOUBT.generic : 0) +
    (place.kind === 'street' && !isPinned ? DOUBT.longStreet * ramp(place.lengthKm, ...LONG_STREET_KM) : 0) +
    (isChain ? DOUBT.chain : 0) +
    ((isArea(place) || isLongStreet) && backers.some(isSpot) ? DOUBT.vague : 0) +
    (isRoadTo(head, address) ? DOUBT.roadTo : 0) +
    (typed[0]?.clause.isBeside ? DOUBT.beside : 0)
  );
}
