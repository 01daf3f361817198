import House from 'lucide-react-native/icons/house';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    CoordinatorHome: object;
  }
}

export const coordinatorScreens: ScreenEntry[] = [
  {
    name: 'CoordinatorHome',
    path: 'home',
    title: 'Home',
    roles: ['hospital'],
    load: async () => (await import('./CoordinatorHomeScreen')).CoordinatorHomeScreen,
    menu: { icon: House, rank: 10, group: 'Dispatch' },
  },
];
