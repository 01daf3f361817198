import { DESK } from '@ambufleet/core/api/endpoint';
import Bell from 'lucide-react-native/icons/bell';
import { notBuilt } from '../../navigation/notBuilt';
import type { ScreenEntry } from '../../navigation/routes';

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
    load: notBuilt,
    menu: { icon: Bell, rank: 40, group: 'Dispatch' },
  },
];
