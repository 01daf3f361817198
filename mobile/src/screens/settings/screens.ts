import { ADMIN } from '@ambufleet/core/api/endpoint';
import Settings from 'lucide-react-native/icons/settings';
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
    load: async () => (await import('./SettingsScreen')).SettingsScreen,
    menu: { icon: Settings, rank: 320, group: 'Organisation', keepMounted: true },
  },
];
