import { ADMIN } from '@ambufleet/core/api/endpoint';
import Settings from 'lucide-react-native/icons/settings';
import { notBuilt } from '../../navigation/notBuilt';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Settings: object;
  }
}

export const settingsScreens: ScreenEntry[] = [
  {
    name: 'Settings',
    path: 'settings',
    title: 'Settings',
    roles: ADMIN,
    load: notBuilt,
    menu: { icon: Settings, rank: 320, group: 'Organisation' },
  },
];
