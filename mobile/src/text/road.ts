import type { Carriageway, RoadChoice } from '@ambufleet/core/api/routing';

export function nameRoad(road: RoadChoice | null | undefined): string {
  if (!road) return 'Usual road';
  return road.name ? `Via ${road.name}` : 'Other road';
}

const CARRIAGEWAY_NAMES: Record<Carriageway, string> = {
  flyover: 'On the flyover',
  motorway: 'On the expressway',
  tunnel: 'In the underpass',
};

export function nameCarriageway(carriageway: Carriageway | null | undefined): string {
  return carriageway ? CARRIAGEWAY_NAMES[carriageway] : 'On the street';
}

/** `Tonk Road (On the flyover, white car)` */
export function describeStop(address: string, carriageway?: Carriageway, directions?: string | null): string {
  const notes = [carriageway && nameCarriageway(carriageway), directions].filter(Boolean).join(', ');
  return notes ? `${address} (${notes})` : address;
}
