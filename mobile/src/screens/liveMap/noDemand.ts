import type { ReactNode } from 'react';
import type { MapProps, MapViewport } from '../../platform/map/types';

export function useDemandLayer(_: { active: boolean; viewport: MapViewport | null }): {
  map: Partial<MapProps>;
  panel: ReactNode;
  legend?: ReactNode;
} {
  return { map: {}, panel: null };
}
