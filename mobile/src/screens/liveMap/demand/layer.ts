import type { Vehicle } from '@ambufleet/core/api/vehicles';
import type { ReactNode } from 'react';
import type { MapProps } from '../../../map/types';
import type { Controls } from './settings';

/** What demand adds to the live map. */
export interface DemandLayer {
  map: Pick<MapProps, 'areas' | 'lines' | 'pins' | 'camera' | 'onAreaPress' | 'onPinPress'>;
  panel: ReactNode;
  legend?: ReactNode;
  /** When this changes, the panel goes back to its top. */
  page?: string;
}

export interface ViewInput extends Controls {
  /** False while another view is showing, or the layer is off: nothing is fetched then. */
  shown: boolean;
  fleet: readonly Pick<Vehicle, 'type' | 'homeStand'>[];
  /** What the map's zoom and centre ask of the server. */
  drawing: { resolution: number; drawnAround: string };
}
