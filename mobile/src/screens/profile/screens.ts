import { ROLES } from '@ambufleet/core/api/endpoint';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ScreenEntry } from '../../navigation/routes';
import { t } from '../../text/i18n';

declare module '../../navigation/routes' {
  interface Routes {
    Profile: object;
  }
}

export const profileScreens: ScreenEntry[] = [
  {
    name: 'Profile',
    path: 'profile',
    get title() {
      return t('profile.title');
    },
    roles: ROLES,
    load: async () => (await import('./ProfileScreen')).ProfileScreen,
    menu: { icon: CircleUserRound, rank: 900, group: 'Account' },
  },
];
