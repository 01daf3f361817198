import Ambulance from 'lucide-react-native/icons/ambulance';
import { notBuilt } from '../../navigation/notBuilt';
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
    load: notBuilt,
    menu: { icon: Ambulance, rank: 10, group: 'Dispatch' },
  },
  {
    name: 'DriverTrip',
    path: 'trips/:id',
    title: 'Trip',
    roles: ['driver'],
    load: notBuilt,
  },
];
