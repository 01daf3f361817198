import { DESK } from '@ambufleet/core/api/endpoint';
import MapIcon from 'lucide-react-native/icons/map';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    LiveMap: { vehicleId?: string; bookingId?: string; layer?: string; show?: string };
  }
}

export const liveMapScreens: ScreenEntry[] = [
  {
    name: 'LiveMap',
    path: 'map',
    title: 'Live map',
    roles: DESK,
    load: async () => (await import('./LiveMapScreen')).LiveMapScreen,
    menu: { icon: MapIcon, rank: 30, group: 'Dispatch' },
  },
];
