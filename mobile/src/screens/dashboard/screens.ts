import { DESK } from '@ambufleet/core/api/endpoint';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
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
    load: async () => (await import('./DashboardScreen')).DashboardScreen,
    menu: { icon: LayoutDashboard, rank: 10, group: 'Dispatch' },
  },
];
