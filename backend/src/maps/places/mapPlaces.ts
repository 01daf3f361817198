import { distanceKm, type Point } from '@ambufleet/core/geo';
import type { NamedFeature } from '../types';
import { readAddress } from './address';
import { liesIn } from './agreement';
import { groupBy, middleOf } from './bundledData';
import { buildGazetteer, type Gazetteer } from './gazetteer';
import { isArtery, isTown, type Kind } from './kinds';
import { toEntry, type MapEntry } from './mapEntries';
import { buildPointTree, type PointTree } from './pointTree';
import { withSpokenAreas } from './spokenAreas';
import { looseKey } from './words';

/** What the imported map adds to the bundled places. */
export interface MapPlaces {
  gazetteer: Gazetteer;
  /** What a driver would know by sight. */
  landmarks: PointTree;
  /** Those that an ambulance might take an emergency to. */
  hospitals: PointTree;
  shops: PointTree;
  streets: PointTree;
  localities: PointTree;
  towns: PointTree;
  /** Where the map's own addresses put each PIN code, which is truer than the bundled position. */
  pinCodes: Map<number, Point>;
}

/** In India much that is mapped as a hospital treats only teeth, eyes or animals. */
const NO_CASUALTY =
  /\b(dent|eye|netra|vet|animal|pashu|pets?\b|ayurv|hom(o?eo)|unani|naturop|fertility|ivf|skin|hair|physio|diagnos|labs?\b|laborator|pharma|dispensary|clinic|hostel|mortuary)/i;

export function mayTakeEmergencies(name: string): boolean {
  return !NO_CASUALTY.test(name);
}

function emergencyHospitals(features: readonly NamedFeature[]): MapEntry[] {
  return features
    .filter(({ tags }) => [tags.amenity, tags.healthcare].includes('hospital') && tags.emergency !== 'no')
    .flatMap((feature) =>
      toEntry(feature).filter(({ name }) => feature.tags.emergency === 'yes' || mayTakeEmergencies(name)),
    );
}

/** Namesakes nearer than this are one entry. */
const REPEAT_KM = { street: 0.6, locality: 1, other: 0.15 };
/** Stretches of one name are one street when the gap between them is no more than this. */
const GAP_IN_A_STREET_KM = 2;
const ARTERY_REACH_KM = 1.6;
/** A bus stop is named for what everyone around knows. */
const STOP_NAMED_FOR_IT = { withinKm: 0.5, renown: 0.02 };
const LEAST_ADDRESSES_OF_A_PIN_CODE = 3;

/** Gives each stretch of a street the length of the whole. */
function measureStreets(stretches: MapEntry[]): void {
  const unjoined = new Set(stretches);
  for (const first of unjoined) {
    const street = new Set([first]);
    for (const stretch of street) {
      unjoined.delete(stretch);
      for (const other of unjoined) {
        if (distanceKm(stretch, other) - (stretch.lengthKm + other.lengthKm) / 2 < GAP_IN_A_STREET_KM)
          street.add(other);
      }
    }
    const furthestFrom = (from: MapEntry) =>
      [...street].reduce((a, b) => (distanceKm(from, b) > distanceKm(from, a) ? b : a));
    const end = furthestFrom(first);
    const otherEnd = furthestFrom(end);
    const lengthKm = distanceKm(end, otherEnd) + (end.lengthKm + otherEnd.lengthKm) / 2;
    for (const stretch of street) {
      stretch.lengthKm = lengthKm;
      if (isArtery(stretch)) stretch.reachKm = ARTERY_REACH_KM;
    }
  }
}

/** A street is mapped as many ways, and a hospital often as both a point and its grounds. */
function withoutRepeats(entries: MapEntry[]): MapEntry[] {
  // Grouping by the square degree too keeps the work linear where every town has a Station Road.
  const keyOf = ({ kind, name, lat, lon }: MapEntry) =>
    `${kind} ${Math.floor(lat)} ${Math.floor(lon)} ${name.toLowerCase()}`;
  return [...groupBy(entries, keyOf).values()].flatMap((namesakes) => {
    const { kind } = namesakes[0]!;
    const repeatKm = kind === 'street' || kind === 'locality' ? REPEAT_KM[kind] : REPEAT_KM.other;
    const kept: MapEntry[] = [];
    for (const entry of namesakes) {
      const twin = kept.find((other) => distanceKm(other, entry) < repeatKm);
      if (!twin) {
        kept.push({ ...entry });
        continue;
      }
      const endToEnd = distanceKm(twin, entry) + (twin.lengthKm + entry.lengthKm) / 2;
      twin.otherNames = [...new Set([...twin.otherNames, ...entry.otherNames])];
      twin.renown = Math.max(twin.renown, entry.renown);
      twin.reachKm = Math.max(twin.reachKm, entry.reachKm);
      twin.lengthKm = Math.max(twin.lengthKm, entry.lengthKm, endToEnd);
    }
    if (kind === 'street') measureStreets(kept);
    return kept;
  });
}

function withRenownOfStops(entries: MapEntry[]): MapEntry[] {
  const stops = groupBy(
    entries.filter(({ kind }) => kind === 'bus_stop'),
    ({ name }) => looseKey(name),
  );
  const hasStop = (entry: MapEntry) =>
    entry.otherNames.some((name) =>
      stops.get(looseKey(name))?.some((stop) => distanceKm(stop, entry) < STOP_NAMED_FOR_IT.withinKm),
    );
  return entries.map((entry) =>
    entry.kind !== 'bus_stop' && hasStop(entry)
      ? { ...entry, renown: entry.renown + STOP_NAMED_FOR_IT.renown }
      : entry,
  );
}

/** In Jaipur, "Manipal University Jaipur" is Manipal University. */
function withoutTownNames(entries: MapEntry[]): MapEntry[] {
  const towns = groupBy(entries.filter(isTown), ({ name }) => looseKey(name));
  return entries.map((entry) => {
    const [, shorter, last] = /^(\S+ .*[^,]),? (\S+)$/.exec(entry.name) ?? [];
    const isInIt = last && towns.get(looseKey(last))?.some((town) => liesIn(entry, town));
    return isInIt ? { ...entry, otherNames: [...entry.otherNames, shorter!] } : entry;
  });
}

function locatePinCodes(features: readonly NamedFeature[]): Map<number, Point> {
  return new Map(
    [...groupBy(features, ({ tags }) => Number(tags['addr:postcode']))]
      .filter(([pin, addresses]) => pin && addresses.length >= LEAST_ADDRESSES_OF_A_PIN_CODE)
      .map(([pin, addresses]) => [pin, middleOf(addresses)]),
  );
}

/** Nobody says that they are in "Block C", nor in a colony that one address alone speaks of. */
function namesPositions({ kind, name, renown }: MapEntry): boolean {
  if (kind !== 'locality' || renown < 0) return false;
  return /^sector/i.test(name) || readAddress(name).tokens.some(({ role }) => role === 'name');
}

export function buildMapPlaces(features: readonly NamedFeature[]): MapPlaces {
  const mapped = withoutTownNames(features.flatMap(toEntry));
  const entries = withSpokenAreas(withRenownOfStops(withoutRepeats(mapped)), features);
  const treeOf = (...kinds: Kind[]) => buildPointTree(mapped.filter(({ kind }) => kinds.includes(kind)));
  return {
    gazetteer: buildGazetteer(entries),
    landmarks: treeOf('hospital', 'landmark', 'bus_stop'),
    hospitals: buildPointTree(withoutRepeats(emergencyHospitals(features))),
    shops: treeOf('shop'),
    streets: treeOf('street'),
    localities: buildPointTree(entries.filter(namesPositions)),
    towns: treeOf('city', 'town'),
    pinCodes: locatePinCodes(features),
  };
}
