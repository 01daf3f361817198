import { DESK } from '@ambufleet/core/api/endpoint';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { notBuilt } from '../../navigation/notBuilt';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Dashboard: object;
  }
}

export const dashboardScreens: ScreenEntry[] = [
  {
    name: 'Dashboard',
    path: 'dashboard',
    title: 'Dashboard',
    roles: DESK,
    load: notBuilt,
    menu: { icon: LayoutDashboard, rank: 10, group: 'Dispatch' },
  },
];
