import { DESK } from '@ambufleet/core/api/endpoint';
import Hospital from 'lucide-react-native/icons/hospital';
import Users from 'lucide-react-native/icons/users';
import { notBuilt } from '../../navigation/notBuilt';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Hospitals: object;
    Hospital: { id: string };
    Staff: object;
  }
}

export const hospitalsScreens: ScreenEntry[] = [
  {
    name: 'Hospitals',
    path: 'hospitals',
    title: 'Hospitals',
    roles: DESK,
    load: notBuilt,
    menu: { icon: Hospital, rank: 110, group: 'Business' },
  },
  {
    name: 'Hospital',
    path: 'hospitals/:id',
    title: 'Hospital',
    roles: DESK,
    load: notBuilt,
  },
  {
    name: 'Staff',
    path: 'staff',
    title: 'Staff',
    roles: ['hospital'],
    load: notBuilt,
    menu: { icon: Users, rank: 130, group: 'Business' },
  },
];
