import { ROLES } from '@ambufleet/core/api/endpoint';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Profile: object;
  }
}

export const profileScreens: ScreenEntry[] = [
  {
    name: 'Profile',
    path: 'profile',
    title: 'Profile',
    roles: ROLES,
    load: async () => (await import('./ProfileScreen')).ProfileScreen,
    menu: { icon: CircleUserRound, rank: 900, group: 'Account' },
  },
];
