import { ADMIN, DESK } from '@ambufleet/core/api/endpoint';
import Ambulance from 'lucide-react-native/icons/ambulance';
import IdCard from 'lucide-react-native/icons/id-card';
import Users from 'lucide-react-native/icons/users';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Vehicles: { state?: string };
    Drivers: object;
    Users: object;
  }
}

export const fleetScreens: ScreenEntry[] = [
  {
    name: 'Vehicles',
    path: 'vehicles',
    title: 'Vehicles',
    roles: DESK,
    load: async () => (await import('./VehiclesScreen')).VehiclesScreen,
    menu: { icon: Ambulance, rank: 210, group: 'Fleet' },
  },
  {
    name: 'Drivers',
    path: 'drivers',
    title: 'Drivers',
    roles: DESK,
    load: async () => (await import('./PeopleScreen')).DriversScreen,
    menu: { icon: IdCard, rank: 220, group: 'Fleet' },
  },
  {
    name: 'Users',
    path: 'users',
    title: 'Users',
    roles: ADMIN,
    load: async () => (await import('./PeopleScreen')).UsersScreen,
    menu: { icon: Users, rank: 310, group: 'Organisation' },
  },
];
