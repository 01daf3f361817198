import Ambulance from 'lucide-react-native/icons/ambulance';
import type { ScreenEntry } from '../../navigation/routes';
import { t } from '../../text/i18n';

declare module '../../navigation/routes' {
  interface Routes {
    DriverHome: object;
    DriverTrip: { id: string };
  }
}

export const driverScreens: ScreenEntry[] = [
  {
    name: 'DriverHome',
    path: 'driver',
    get title() {
      return t('home.tab');
    },
    roles: ['driver'],
    load: async () => (await import('./HomeScreen')).HomeScreen,
    menu: { icon: Ambulance, rank: 10, group: 'Dispatch' },
  },
  {
    name: 'DriverTrip',
    path: 'trips/:id',
    get title() {
      return t('trip.title');
    },
    roles: ['driver'],
    load: async () => (await import('./TripScreen')).TripScreen,
  },
];
