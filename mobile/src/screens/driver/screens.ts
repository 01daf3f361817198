import Ambulance from 'lucide-react-native/icons/ambulance';
import type { ScreenEntry } from '../../navigation/routes';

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
    title: 'Trips',
    roles: ['driver'],
    load: async () => (await import('./HomeScreen')).HomeScreen,
    menu: { icon: Ambulance, rank: 10, group: 'Dispatch' },
  },
  {
    name: 'DriverTrip',
    path: 'trips/:id',
    title: 'Trip',
    roles: ['driver'],
    load: async () => (await import('./TripScreen')).TripScreen,
  },
];
