import type { Point } from '@ambufleet/core/geo';
import type { Address } from './address';
import { entryAt, type Entry, type Gazetteer } from './gazetteer';
import { FIT, mentionsIn, type Mention } from './mentions';
import { kmAway, type Outlook } from './nearness';

/** Enough to settle a tie between namesakes, even when only one patient went there. */
const CHOSEN_BEFORE = 0.1;

function pinOf({ lat, lon }: Point): string {
  return `${lat} ${lon}`;
}

const pastChoices = new WeakMap<Gazetteer, Map<string, Entry>>();

function pastChoicesIn(own: Gazetteer): Map<string, Entry> {
  if (!pastChoices.has(own)) {
    const choices = Array.from(own.kinds, (_, index) => entryAt(own, index)).filter(
      ({ kind }) => kind === 'past_choice',
    );
    pastChoices.set(own, new Map(choices.map((choice) => [pinOf(choice), choice])));
  }
  return pastChoices.get(own)!;
}

/** Adds the operator's own places. A past choice of a place on the map is that place, with more renown. */
export function withOwnPlaces(
  others: Mention[],
  own: Gazetteer,
  address: Address,
  outlook: Outlook,
  findHospital: (name: string) => Mention | undefined,
): Mention[] {
  const choices = pastChoicesIn(own);
  const merged = new Set<string>();
  const raised = others.map((mention) => {
    const { place } = mention;
    const choice = choices.get(pinOf(place));
    if (!choice || !place.name.startsWith(choice.name)) return mention;
    merged.add(pinOf(place));
    return { ...mention, place: { ...place, renown: place.renown + choice.renown + CHOSEN_BEFORE } };
  });
  // A weak match is no reason to stand ahead of the map's results.
  const ours = mentionsIn(own, 'own', address, outlook).filter(
    ({ place, fit }) => fit >= FIT.fair && !(place.kind === 'past_choice' && merged.has(pinOf(place))),
  );
  const placed = ours.flatMap((mention) => {
    if (mention.place.kind !== 'unpinned_hospital') return mention;
    const found = findHospital(mention.place.name);
    if (!found) return [];
    const place = { ...found.place, renown: mention.place.renown };
    return { ...mention, place, source: found.source, index: found.index, km: kmAway(outlook, place) };
  });
  return [...placed, ...raised];
}
