import { DESK } from '@ambufleet/core/api/endpoint';
import Flame from 'lucide-react-native/icons/flame';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Demand: object;
  }
}

export const demandScreens: ScreenEntry[] = [
  {
    name: 'Demand',
    path: 'demand',
    title: 'Demand',
    roles: DESK,
    load: async () => (await import('./history/HistoryScreen')).HistoryScreen,
    menu: { icon: Flame, rank: 50, group: 'Dispatch' },
  },
];
