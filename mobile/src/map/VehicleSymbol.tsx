import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { symbolIcon } from './icons';
import type { MapVehicle } from './types';

/** A vehicle as the map draws it, so that a list beside the map is also its legend. */
export function VehicleSymbol(vehicle: Pick<MapVehicle, 'type' | 'look' | 'stale'>): ReactNode {
  return (
    <View aria-hidden>
      <SvgXml xml={symbolIcon(vehicle).svg} />
    </View>
  );
}
