import { DESK } from '@ambufleet/core/api/endpoint';
import Hospital from 'lucide-react-native/icons/hospital';
import Users from 'lucide-react-native/icons/users';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Hospitals: object;
    Hospital: { id: string; tab?: string };
    Staff: object;
  }
}

export const hospitalsScreens: ScreenEntry[] = [
  {
    name: 'Hospitals',
    path: 'hospitals',
    title: 'Hospitals',
    roles: DESK,
    load: async () => (await import('./HospitalsScreen')).HospitalsScreen,
    menu: { icon: Hospital, rank: 110, group: 'Business' },
  },
  {
    name: 'Hospital',
    path: 'hospitals/:id',
    title: 'Hospital',
    roles: DESK,
    load: async () => (await import('./HospitalScreen')).HospitalScreen,
  },
  {
    name: 'Staff',
    path: 'staff',
    title: 'Staff',
    roles: ['hospital'],
    load: async () => (await import('./StaffScreen')).StaffScreen,
    menu: { icon: Users, rank: 130, group: 'Business' },
  },
];
