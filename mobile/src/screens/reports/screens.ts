import { ADMIN } from '@ambufleet/core/api/endpoint';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Reports: { report?: string; from?: string; to?: string };
  }
}

export const reportsScreens: ScreenEntry[] = [
  {
    name: 'Reports',
    path: 'reports',
    title: 'Reports',
    roles: ADMIN,
    load: async () => (await import('./ReportsScreen')).ReportsScreen,
    menu: { icon: ChartColumn, rank: 140, group: 'Business' },
  },
];
