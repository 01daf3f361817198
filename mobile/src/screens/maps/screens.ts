import { ADMIN } from '@ambufleet/core/api/endpoint';
import Route from 'lucide-react-native/icons/route';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    MapData: object;
  }
}

export const mapsScreens: ScreenEntry[] = [
  {
    name: 'MapData',
    path: 'map-data',
    title: 'Map data',
    roles: ADMIN,
    load: async () => (await import('./MapDataScreen')).MapDataScreen,
    menu: { icon: Route, rank: 240, group: 'Fleet' },
  },
];
