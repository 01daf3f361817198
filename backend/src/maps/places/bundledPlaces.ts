import { distanceKm, type Point } from '@ambufleet/core/geo';
import { withOtherCityNames } from './aliases';
import { groupBy, middleOf, radiusHolding, readPostOffices, readTowns, type PostOffice } from './bundledData';
import { buildGazetteer, type Gazetteer, type SourceEntry } from './gazetteer';
import { buildPointTree, type PointTree } from './pointTree';
import { isCommon, nameKey, plainWords, soundOf } from './words';

export interface Town extends Point {
  name: string;
  state: string;
  /** 0 for a large city, 1 for a district's seat, 2 for any other town. */
  rank: 0 | 1 | 2;
}

/** What is known of all India with no map imported. */
export interface BundledPlaces {
  gazetteer: Gazetteer;
  towns: Town[];
  /** PIN codes, each with the gazetteer's entry for the office that it is known by. */
  pinOffices: Map<number, number>;
  /** Districts and states, which say where a place is but are never the answer. */
  regions: Gazetteer;
  postalAreas: PointTree;
}

function areaKeys(name: string): string[] {
  const words = plainWords(name);
  return [words, ...withOtherCityNames(words)].map(nameKey);
}

const REGION = { shareInReach: 0.9, leastReachKm: 15 };

function regionAround(name: string, members: Point[]): SourceEntry {
  const middle = middleOf(members);
  const reachKm = Math.max(REGION.leastReachKm, radiusHolding(REGION.shareInReach, members, middle));
  return { ...middle, name, kind: 'region', area: '', reachKm };
}

function locateDistricts(offices: PostOffice[]): SourceEntry[] {
  // Namesakes lie in different postal regions, which a PIN code's first digit tells apart.
  return [...groupBy(offices, ({ district, pin }) => district + String(pin)[0]).values()].map((members) =>
    regionAround(members[0]!.district, members),
  );
}

const LARGE_CITY = { pins: 14, withinKm: 10 };
const TOWN_KINDS = ['city', 'district_seat', 'town'] as const;

/** The list of towns has no populations, so a town's size is judged by the post around it. */
function rankTowns(districts: SourceEntry[], pins: PostOffice[], offices: PostOffice[]): Town[] {
  const middles = groupBy(districts, ({ name }) => nameKey(plainWords(name)));
  const headOffices = groupBy(
    offices.filter(({ name }) => /G\.?\s?P\.?\s?O/.test(name)),
    ({ name }) => nameKey(plainWords(name).filter((word) => word !== 'gpo')),
  );
  return readTowns().map((town) => {
    const isSeat = areaKeys(town.name)
      .flatMap((key) => [...(middles.get(key) ?? []), ...(headOffices.get(key) ?? [])])
      .some((middle) => distanceKm(middle, town) < 70);
    if (!isSeat) return { ...town, rank: 2 };
    const pinsAround = pins.filter(
      (pin) => Math.abs(pin.lat - town.lat) < 0.1 && distanceKm(pin, town) < LARGE_CITY.withinKm,
    );
    return { ...town, rank: pinsAround.length >= LARGE_CITY.pins ? 0 : 1 };
  });
}

/** Of a PIN code's offices, the one whose name most sounds like the name of the neighbourhood. */
function namingOffice(offices: PostOffice[]): PostOffice {
  const merit = ({ name, taluk, isBranch }: PostOffice) => {
    const words = plainWords(name);
    const isPlainName = !/[.(]/.test(name) && (words.length === 1 || isCommon(soundOf(words.at(-1) ?? '')));
    return (isBranch ? 0 : 4) + (name === taluk ? 2 : 0) + (isPlainName ? 1 : 0);
  };
  return offices.reduce((best, office) => (merit(office) > merit(best) ? office : best));
}

export function buildBundledPlaces(): BundledPlaces {
  const offices = readPostOffices();
  const namingOffices = new Set([...groupBy(offices, ({ pin }) => pin).values()].map(namingOffice));
  const districts = locateDistricts(offices);
  const towns = rankTowns(districts, [...namingOffices], offices);
  const entries: SourceEntry[] = [
    ...offices.map(({ name, lat, lon, district, pin }) => ({
      ...{ name, lat, lon, area: `${district} ${pin}` },
      kind: 'post_office' as const,
    })),
    ...towns.map(({ name, lat, lon, state, rank }) => ({
      name,
      lat,
      lon,
      area: state,
      kind: TOWN_KINDS[rank],
    })),
  ];
  const pinOffices = new Map<number, number>();
  offices.forEach((office, index) => {
    if (namingOffices.has(office)) pinOffices.set(office.pin, index);
  });
  return {
    gazetteer: buildGazetteer(entries, { isByEar: false }),
    towns,
    pinOffices,
    regions: buildGazetteer([
      ...districts,
      ...[...groupBy(towns, ({ state }) => state)].map(([state, members]) => regionAround(state, members)),
    ]),
    postalAreas: buildPointTree([...namingOffices]),
  };
}
