import { DESK } from '@ambufleet/core/api/endpoint';
import Flame from 'lucide-react-native/icons/flame';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Demand: Routes['LiveMap'];
    DemandHistory: object;
  }
}

export const demandScreens: ScreenEntry[] = [
  {
    name: 'Demand',
    path: 'demand',
    title: 'Demand',
    roles: DESK,
    load: async () => (await import('../liveMap/LiveMapScreen')).DemandMapScreen,
    menu: { icon: Flame, rank: 50, group: 'Dispatch' },
  },
  {
    name: 'DemandHistory',
    path: 'demand/history',
    title: 'Import history',
    roles: DESK,
    load: async () => (await import('./HistoryScreen')).HistoryScreen,
  },
];
