import { distanceKm } from '@ambufleet/core/geo';
import type { NamedFeature } from '../types';
import { groupBy } from './bundledData';
import { buildGazetteer, type Gazetteer, type Kind, type SourceEntry } from './gazetteer';
import { buildPointTree, type PointTree } from './pointTree';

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
}

const NAME_TAG = /^(name|(alt|old|short|official|loc|int)_name)(:[a-z]{2,3})?$/;
const MINOR_AMENITIES = /^(atm|bank|cafe|bar|pub|restaurant|fast_food|pharmacy|dentist|doctors|ice_cream)$/;

/** In India much that is mapped as a hospital treats only teeth, eyes or animals. */
const NO_CASUALTY =
  /\b(dent|eye|netra|vet|animal|pashu|pets?\b|ayurv|hom(o?eo)|unani|naturop|fertility|ivf|skin|hair|physio|diagnos|labs?\b|laborator|pharma|dispensary|clinic|hostel|mortuary)/i;

export function mayTakeEmergencies(name: string): boolean {
  return !NO_CASUALTY.test(name);
}

function emergencyHospitals(features: readonly NamedFeature[]): SourceEntry[] {
  return features
    .filter(({ tags }) => [tags.amenity, tags.healthcare].includes('hospital') && tags.emergency !== 'no')
    .flatMap((feature) =>
      toEntry(feature).filter(({ name }) => feature.tags.emergency === 'yes' || mayTakeEmergencies(name)),
    );
}

function kindOf(tags: NamedFeature['tags']): Kind | null {
  const { place, amenity = '', healthcare = '', highway, railway } = tags;
  if (place === 'city' || place === 'town') return place;
  if (place) return /^(country|state|region|county|district|state_district)$/.test(place) ? null : 'locality';
  if ([amenity, healthcare, tags.building].includes('hospital')) return 'hospital';
  if (amenity === 'clinic' || healthcare === 'clinic') return 'hospital';
  if (highway) return highway === 'bus_stop' ? 'landmark' : 'street';
  // A line's midpoint is nowhere in particular.
  if (railway && /^(rail|subway|light_rail|abandoned|construction|narrow_gauge)$/.test(railway)) return null;
  return tags.shop || tags.office || MINOR_AMENITIES.test(amenity) ? 'shop' : 'landmark';
}

function toEntry({ tags, lat, lon }: NamedFeature): SourceEntry[] {
  const names = Object.entries(tags).flatMap(([tag, value]) => (NAME_TAG.test(tag) ? value.split(';') : []));
  const name = (/[a-z]/i.test(tags.name ?? '') ? tags.name : tags['name:en']) ?? tags.name ?? names[0];
  const kind = kindOf(tags);
  if (!name || !kind) return [];
  // "Fortis Hospital (Malviya Nagar)" and "Apex Hospital, Sector 8" are also known by their first part.
  const shortened = names.flatMap((full) => /^(.{4,}?)\s*(\(|,| - )/.exec(full)?.[1] ?? []);
  return [
    { name: name.trim().slice(0, 150), kind, lat, lon, area: '', otherNames: [...names, ...shortened] },
  ];
}

/** A street is mapped as many ways, and a hospital often as both a point and its grounds. */
function withoutRepeats(entries: SourceEntry[]): SourceEntry[] {
  // Grouping by the square degree too keeps the work linear where every town has a Station Road.
  const keyOf = ({ kind, name, lat, lon }: SourceEntry) =>
    `${kind} ${Math.floor(lat)} ${Math.floor(lon)} ${name.toLowerCase()}`;
  return [...groupBy(entries, keyOf).values()].flatMap((namesakes) => {
    const kept: SourceEntry[] = [];
    for (const entry of namesakes) {
      const twin = kept.find((other) => distanceKm(other, entry) < (entry.kind === 'street' ? 2 : 0.15));
      if (twin) twin.otherNames = [...new Set([...(twin.otherNames ?? []), ...(entry.otherNames ?? [])])];
      else kept.push(entry);
    }
    return kept;
  });
}

export function buildMapPlaces(features: readonly NamedFeature[]): MapPlaces {
  const entries = features.flatMap(toEntry);
  const treeOf = (...kinds: Kind[]) => buildPointTree(entries.filter(({ kind }) => kinds.includes(kind)));
  return {
    gazetteer: buildGazetteer(withoutRepeats(entries)),
    landmarks: treeOf('hospital', 'landmark'),
    hospitals: buildPointTree(withoutRepeats(emergencyHospitals(features))),
    shops: treeOf('shop'),
    streets: treeOf('street'),
    localities: treeOf('locality'),
    towns: treeOf('city', 'town'),
  };
}
