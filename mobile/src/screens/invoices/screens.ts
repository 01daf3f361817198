import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { notBuilt } from '../../navigation/notBuilt';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Invoices: { hospitalId?: string };
  }
}

export const invoicesScreens: ScreenEntry[] = [
  {
    name: 'Invoices',
    path: 'invoices',
    title: 'Invoices',
    roles: ['admin', 'hospital'],
    load: notBuilt,
    menu: { icon: ReceiptIndianRupee, rank: 120, group: 'Business' },
  },
];
