import type { RoadChoice } from '@ambufleet/core/api/routing';

export function nameRoad(road: RoadChoice | null | undefined): string {
  if (!road) return 'Usual road';
  return road.name ? `Via ${road.name}` : 'Other road';
}
