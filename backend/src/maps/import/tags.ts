import type { RoadClass } from '@ambufleet/core/api/maps';
import type { Tags } from './pbfBlocks';

const NAME_KEY = /^((alt|old|short|official|loc|int)_)?name(:|$)/;
const CLASSIFYING_KEYS = new Set(
  'place amenity healthcare emergency highway junction railway public_transport aeroway shop tourism leisure building landuse office historic natural water waterway man_made bridge population station beds wikidata wikipedia'.split(
    ' ',
  ),
);
const ROAD_KEYS = new Set(
  'oneway access vehicle motor_vehicle motorcar service area tunnel layer motorroad ref'.split(' '),
);

export function isSearchTag(key: string): boolean {
  return CLASSIFYING_KEYS.has(key) || key.startsWith('addr:') || NAME_KEY.test(key);
}

export function pickTags(tags: Tags, wanted: (key: string) => boolean): Tags {
  const kept: Tags = {};
  for (const key in tags) if (wanted(key)) kept[key] = tags[key]!;
  return kept;
}

export function usefulTags(tags: Tags): Tags {
  return pickTags(tags, (key) => ROAD_KEYS.has(key) || isSearchTag(key));
}

/** English first, as the rest of the product is. */
export function labelOf(tags: Tags): string | undefined {
  return tags['name:en'] ?? tags.name ?? tags['official_name:en'] ?? tags.official_name ?? tags['name:hi'];
}

/** Bus routes, borders and the like have names, but are not somewhere to send an ambulance. */
export function isNamedPlace(tags: Tags): boolean {
  return (
    labelOf(tags) !== undefined &&
    !tags.route &&
    !tags.power &&
    (!tags.boundary || !!tags.place || !!tags.leisure)
  );
}

export function isHospital(tags: Tags): boolean {
  return tags.amenity === 'hospital' || tags.healthcare === 'hospital';
}

/** Speeds are Valhalla's for towns, so that the road graph prefers the same roads as a quote does. */
const HIGHWAYS = new Map<string, { roadClass: RoadClass; kmh: number }>([
  ['motorway', { roadClass: 'motorway', kmh: 89 }],
  ['trunk', { roadClass: 'trunk', kmh: 73 }],
  ['primary', { roadClass: 'primary', kmh: 57 }],
  ['secondary', { roadClass: 'secondary', kmh: 49 }],
  ['tertiary', { roadClass: 'tertiary', kmh: 40 }],
  ['unclassified', { roadClass: 'minor', kmh: 35 }],
  ['residential', { roadClass: 'minor', kmh: 30 }],
  ['road', { roadClass: 'minor', kmh: 20 }],
  ['living_street', { roadClass: 'minor', kmh: 15 }],
  ['service', { roadClass: 'service', kmh: 15 }],
  ['track', { roadClass: 'service', kmh: 8 }],
]);
const RESTRICTED_KMH = 5;
const CLOSED = new Set(['no', 'agricultural', 'forestry', 'emergency', 'psv', 'discouraged']);
const RESTRICTED = new Set(['private', 'destination', 'customers', 'delivery', 'permit', 'residents']);

export interface Road {
  roadClass: RoadClass;
  /** 0 where cars may not go. */
  kmh: number;
  /** 1 along the way, -1 against it, 0 both. */
  direction: -1 | 0 | 1;
}

export function roadOf(tags: Tags): Road | null {
  const highway = HIGHWAYS.get(tags.highway?.replace('_link', '') ?? '');
  if (!highway || tags.area === 'yes') return null;
  const access = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access ?? '';
  const closed =
    CLOSED.has(access) ||
    (access === 'private' && (tags.emergency === 'yes' || tags.service === 'emergency_access'));
  const oneway =
    tags.oneway ?? (tags.junction === 'roundabout' || tags.junction === 'circular' ? 'yes' : 'no');
  return {
    roadClass: highway.roadClass,
    kmh: closed ? 0 : RESTRICTED.has(access) ? RESTRICTED_KMH : highway.kmh,
    direction: oneway === '-1' ? -1 : ['yes', 'true', '1'].includes(oneway) ? 1 : 0,
  };
}

const AREAS: [kind: string, key: string, values: string[]][] = [
  ['water', 'natural', ['water']],
  ['water', 'landuse', ['reservoir', 'basin']],
  ['water', 'waterway', ['riverbank', 'dock']],
  ['hospital', 'amenity', ['hospital']],
  ['airport', 'aeroway', ['aerodrome']],
  ['campus', 'amenity', ['university', 'college', 'school']],
  ['park', 'leisure', ['park', 'garden', 'golf_course', 'playground', 'pitch', 'stadium']],
  ['park', 'landuse', ['grass', 'recreation_ground', 'village_green', 'cemetery']],
  ['wood', 'natural', ['wood', 'scrub', 'wetland']],
  ['wood', 'landuse', ['forest']],
  ['wood', 'leisure', ['nature_reserve']],
  ['built', 'landuse', ['residential', 'commercial', 'retail', 'industrial']],
];

/** `water`, or a class of the land layer. */
export function areaKindOf(tags: Tags): string | undefined {
  return AREAS.find(([, key, values]) => tags[key] !== undefined && values.includes(tags[key]))?.[0];
}

export function lineKindOf(tags: Tags): 'river' | 'stream' | 'rail' | 'coast' | undefined {
  if (tags.natural === 'coastline') return 'coast';
  if (tags.tunnel && tags.tunnel !== 'no') return undefined;
  if (tags.waterway === 'river') return 'river';
  if (tags.waterway === 'stream' || tags.waterway === 'canal') return 'stream';
  const isRailway = ['rail', 'subway', 'light_rail', 'narrow_gauge', 'monorail'].includes(tags.railway ?? '');
  return isRailway && !tags.service ? 'rail' : undefined;
}
