import { DESK } from '@ambufleet/core/api/endpoint';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Cash: { tab?: string; driverId?: string };
  }
}

export const cashScreens: ScreenEntry[] = [
  {
    name: 'Cash',
    path: 'cash',
    title: 'Cash',
    roles: DESK,
    load: async () => (await import('./CashScreen')).CashScreen,
    menu: { icon: Wallet, rank: 125, group: 'Business' },
  },
];
