import type { Hospital } from './api/hospitals';
import type { Place } from './api/places';

/** A hospital as a place to drive to, under the organisation's own name for it. Null until it has a pin. */
export function hospitalStop({ name, place }: Pick<Hospital, 'name' | 'place'>): Place | null {
  if (!place) return null;
  const { lat, lon, approximate = false } = place;
  const area = place.address.split(', ').filter((part) => !name.toLowerCase().includes(part.toLowerCase()));
  return { name, address: [name, ...area].join(', '), lat, lon, kind: 'hospital', approximate };
}
