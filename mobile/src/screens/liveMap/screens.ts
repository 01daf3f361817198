import { DESK } from '@ambufleet/core/api/endpoint';
import Flame from 'lucide-react-native/icons/flame';
import MapIcon from 'lucide-react-native/icons/map';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    LiveMap: { vehicleId?: string; bookingId?: string; layer?: string; show?: string };
    /** `from` and `to` are days whose pickups to open on. */
    Demand: Routes['LiveMap'] & { from?: string; to?: string };
  }
}

export const liveMapScreens: ScreenEntry[] = [
  {
    name: 'LiveMap',
    path: 'map',
    title: 'Live map',
    roles: DESK,
    load: async () => (await import('./LiveMapScreen')).LiveMapScreen,
    cardParams: ['vehicleId', 'bookingId'],
    menu: { icon: MapIcon, rank: 30, group: 'Dispatch' },
  },
  {
    name: 'Demand',
    path: 'demand',
    title: 'Demand',
    roles: DESK,
    load: async () => (await import('./LiveMapScreen')).DemandMapScreen,
    cardParams: ['vehicleId', 'bookingId'],
    menu: { icon: Flame, rank: 50, group: 'Dispatch' },
  },
];
