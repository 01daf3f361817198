import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { symbolArt } from './art';
import type { MapVehicle } from './types';

/** A vehicle as the map draws it, so that a list beside the map is also its legend. */
export function VehicleSymbol(vehicle: Pick<MapVehicle, 'type' | 'look' | 'stale'>): ReactNode {
  return (
    <View aria-hidden>
      <SvgXml xml={symbolArt(vehicle).svg} />
    </View>
  );
}
