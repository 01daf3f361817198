import type { NamedFeature } from '../types';
import type { SourceEntry } from './gazetteer';
import { KINDS, type Kind } from './kinds';
import { ramp } from './nearness';
import { isAreaWord, isCommon, isGroundsWord, isNumbered, plainWords, soundOf } from './words';

type Tags = NamedFeature['tags'];
export type MapEntry = Required<SourceEntry>;

const NAME_TAG = /^(name|(alt|old|short|official|loc|int)_name)(:[a-z]{2,3})?$/;
const MINOR_AMENITIES = /^(atm|bank|cafe|bar|pub|restaurant|fast_food|pharmacy|dentist|doctors|ice_cream)$/;
const LONGEST_NAME = 150;
/** What "Apex Hospital, Sector 8", "Forest Research Institute (FRI)" and "Paltan Bazar Road" are also known by. */
const SHORT_NAMES = [/^(.{4,}?)\s*(?:\(|,| - )/, /\(([A-Z]{3,})\)(?! \w)/, /^(.+ baz+a+r) (?:road|rd)$/i];

/** What the map's signs of a well-known place add to its score. */
const RENOWN = { encyclopaedia: 0.03, casualty: 0.04, severalNames: 0.01, size: 0.06, suburb: 0.02 };
/** Size counts from the first figure, and in full from the second. */
const LARGE = { km: [0.03, 0.25], beds: [20, 300] } as const;
const REACH_KM: Record<string, number> = { suburb: 1.5, village: 1.2, quarter: 0.8 };
/** A river or a forest is wide, but says little about where in it anything is. */
const MOST_REACH_KM = 1.5;
/** For a map imported before lengths were kept. */
const USUAL_WAY_KM = { main: 1, other: 0.2 };

function kindOf(tags: Tags, name: string): Kind | null {
  const { place, amenity = '', healthcare = '', highway, railway } = tags;
  const sounds = plainWords(name).map(soundOf);
  const lastSound = sounds.at(-1);
  if (place === 'city' || place === 'town') return place;
  // Mappers give this tag to any named spot, such as a crossing or a well-known store.
  const isSpot = isCommon(lastSound) && ![isAreaWord, isGroundsWord, isNumbered].some((is) => is(lastSound));
  if (place === 'locality' && isSpot) return 'landmark';
  if (place) return /^(country|state|region|county|district|state_district)$/.test(place) ? null : 'locality';
  if ([amenity, healthcare, tags.building].includes('hospital')) return 'hospital';
  if (amenity === 'clinic' || healthcare === 'clinic') return 'hospital';
  if (highway === 'bus_stop') return 'bus_stop';
  if (highway) return 'street';
  if (tags.landuse && sounds.slice(tags.landuse === 'residential' ? -2 : -1).some(isAreaWord))
    return 'locality';
  // A line's midpoint is nowhere in particular, and a platform is only part of its station.
  if (railway && /^(rail|subway|light_rail|abandoned|construction|narrow_gauge|stop|platform)$/.test(railway))
    return null;
  return tags.shop || tags.office || MINOR_AMENITIES.test(amenity) ? 'shop' : 'landmark';
}

/** What callers add to a name that the map gives bare: the station "Durgapura" is Durgapura railway station. */
function spokenKindOf({
  railway,
  station,
  amenity,
  tourism,
  shop,
  aeroway,
  office,
  leisure,
}: Tags): string | undefined {
  if (railway === 'station' || railway === 'halt')
    return station === 'subway' ? 'metro station' : 'railway station';
  if (aeroway === 'aerodrome') return 'airport';
  if (shop === 'mall') return shop;
  if (tourism === 'hotel' || tourism === 'museum') return tourism;
  if (leisure === 'park' || leisure === 'stadium') return leisure;
  return office ? 'office' : SPOKEN_AMENITIES.get(amenity);
}

const SPOKEN_AMENITIES = new Map<string | undefined, string>([
  ['bus_station', 'bus stand'],
  ['police', 'police station'],
  ['fuel', 'petrol pump'],
  ['university', 'college'],
  ...['hospital', 'school', 'college', 'cinema', 'restaurant', 'bank'].map((kind) => [kind, kind] as const),
]);

function withKind(name: string, kind: string): string {
  const sounds = plainWords(name).map(soundOf);
  return [name, ...kind.split(' ').filter((word) => !sounds.includes(soundOf(word)))].join(' ');
}

function renownOf(tags: Tags, kind: Kind, names: string[], lengthKm: number): number {
  const isBuilt =
    kind !== 'street' && kind !== 'locality' && !tags.waterway && !tags.natural && !tags.leisure;
  const size = Math.max(
    isBuilt ? ramp(lengthKm, ...LARGE.km) : 0,
    ramp(Number(tags.beds) || 0, ...LARGE.beds),
  );
  return (
    RENOWN.size * size +
    (tags.wikidata || tags.wikipedia ? RENOWN.encyclopaedia : 0) +
    (kind === 'hospital' && tags.emergency === 'yes' ? RENOWN.casualty : 0) +
    (new Set(names).size > 1 ? RENOWN.severalNames : 0) +
    (tags.place === 'suburb' ? RENOWN.suburb : 0)
  );
}

/** None for a feature that is no place to send an ambulance. */
export function toEntry({ tags, lat, lon, span }: NamedFeature): MapEntry[] {
  const names = Object.entries(tags).flatMap(([tag, value]) => (NAME_TAG.test(tag) ? value.split(';') : []));
  const name =
    (/[a-z]/i.test(tags.name ?? '') ? tags.name : tags['name:en']) ??
    tags.name ??
    tags.official_name ??
    names[0];
  const kind = name && kindOf(tags, name);
  if (!kind) return [];
  // "Chitrakoot - Sector 9" is not known by its first part: it is one part of Chitrakoot.
  const shortened =
    kind === 'locality'
      ? []
      : names.flatMap((full) => SHORT_NAMES.flatMap((pattern) => pattern.exec(full)?.[1] ?? []));
  const spokenKind = kind === 'bus_stop' ? 'bus stand' : spokenKindOf(tags);
  // Without its kind, a station reads like the locality that it is named for.
  const shownName = tags.railway && spokenKind ? withKind(name, spokenKind) : name;
  const usualKm =
    /^(motorway|trunk|primary|secondary|tertiary)$/.test(tags.highway ?? '') && !tags.junction
      ? USUAL_WAY_KM.main
      : USUAL_WAY_KM.other;
  const lengthKm = span === undefined ? (kind === 'street' ? usualKm : 0) : span / 1000;
  return [
    {
      ...{ name: shownName.trim().slice(0, LONGEST_NAME), kind, lat, lon, area: '', lengthKm },
      otherNames: [...names, ...shortened, ...(spokenKind ? [withKind(name, spokenKind)] : [])],
      renown: kind === 'city' || kind === 'town' ? 0 : renownOf(tags, kind, names, lengthKm),
      reachKm: Math.max(
        REACH_KM[tags.place ?? ''] ?? KINDS[kind].reachKm,
        Math.min(MOST_REACH_KM, lengthKm / 2),
      ),
    },
  ];
}
