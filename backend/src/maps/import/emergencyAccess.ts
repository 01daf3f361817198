import type { OsmElement, Tags } from './pbfBlocks';
import { pickTags } from './tags';

export const ACCESS_KEYS = ['access', 'vehicle', 'motor_vehicle', 'motorcar'];
/** Closed to cars, but wide enough for one. */
const CAR_FREE_STREETS = ['pedestrian', 'busway'];

function admitsAmbulances(tags: Tags): boolean {
  if (tags.emergency) return ['yes', 'designated', 'permissive'].includes(tags.emergency);
  return (
    tags.service === 'emergency_access' ||
    ACCESS_KEYS.some((key) => tags[key]?.split(';').includes('emergency'))
  );
}

/** Valhalla's car also keeps off a road for being marked as an emergency one. */
function withoutLimits(tags: Tags): Tags {
  const limits = [...ACCESS_KEYS, 'emergency', 'service', 'barrier', 'locked'];
  const open = pickTags(tags, (key) => !limits.includes(key.split(':')[0]!));
  return CAR_FREE_STREETS.includes(open.highway ?? '') ? { ...open, highway: 'service' } : open;
}

/**
 * The router knows only cars, so a road or a gate that is open to emergency vehicles is retagged as open to all.
 * Any other element is returned as the same object.
 */
export function openToAmbulances<Element extends OsmElement>(element: Element): Element {
  const { type, tags } = element;
  // On a hospital, `emergency` tells of its casualty ward.
  const isPassage = tags && !tags.amenity && (type === 'node' ? tags.barrier : tags.highway);
  return isPassage && admitsAmbulances(tags) ? { ...element, tags: withoutLimits(tags) } : element;
}
