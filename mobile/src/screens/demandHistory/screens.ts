import { DESK } from '@ambufleet/core/api/endpoint';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    DemandHistory: object;
  }
}

export const demandHistoryScreens: ScreenEntry[] = [
  {
    name: 'DemandHistory',
    path: 'demand/history',
    title: 'Import history',
    roles: DESK,
    load: async () => (await import('./HistoryScreen')).HistoryScreen,
  },
];
