import { ADMIN } from '@ambufleet/core/api/endpoint';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { notBuilt } from '../../navigation/notBuilt';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Reports: { report?: string };
  }
}

export const reportsScreens: ScreenEntry[] = [
  {
    name: 'Reports',
    path: 'reports',
    title: 'Reports',
    roles: ADMIN,
    load: notBuilt,
    menu: { icon: ChartColumn, rank: 140, group: 'Business' },
  },
];
