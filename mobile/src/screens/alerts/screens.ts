import { DESK } from '@ambufleet/core/api/endpoint';
import Bell from 'lucide-react-native/icons/bell';
import type { ScreenEntry } from '../../navigation/routes';
import { AlertBadge } from './AlertBadge';

declare module '../../navigation/routes' {
  interface Routes {
    Alerts: object;
  }
}

export const alertsScreens: ScreenEntry[] = [
  {
    name: 'Alerts',
    path: 'alerts',
    title: 'Alerts',
    roles: DESK,
    load: async () => (await import('./AlertsScreen')).AlertsScreen,
    menu: { icon: Bell, rank: 40, group: 'Dispatch', Badge: AlertBadge },
  },
];
