import { DESK } from '@ambufleet/core/api/endpoint';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    RateCards: object;
  }
}

export const pricesScreens: ScreenEntry[] = [
  {
    name: 'RateCards',
    path: 'rate-cards',
    title: 'Rate cards',
    roles: DESK,
    load: async () => (await import('./RateCardsScreen')).RateCardsScreen,
    menu: { icon: IndianRupee, rank: 150, group: 'Business' },
  },
];
