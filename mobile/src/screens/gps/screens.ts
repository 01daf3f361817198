import { ADMIN } from '@ambufleet/core/api/endpoint';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    GpsFeeds: object;
  }
}

export const gpsScreens: ScreenEntry[] = [
  {
    name: 'GpsFeeds',
    path: 'gps',
    title: 'GPS feeds',
    roles: ADMIN,
    load: async () => (await import('./GpsScreen')).GpsScreen,
    menu: { icon: SatelliteDish, rank: 230, group: 'Fleet' },
  },
];
