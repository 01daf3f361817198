import { ACCOUNT_HOLDERS } from '@ambufleet/core/api/invoices';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Invoice: { id: string };
    Invoices: { hospitalId?: string };
  }
}

export const invoicesScreens: ScreenEntry[] = [
  {
    name: 'Invoices',
    path: 'invoices',
    title: 'Invoices',
    roles: ACCOUNT_HOLDERS,
    load: async () => (await import('./InvoicesScreen')).InvoicesScreen,
    menu: { icon: ReceiptIndianRupee, rank: 120, group: 'Business' },
  },
  {
    name: 'Invoice',
    path: 'invoices/:id',
    title: 'Invoice',
    roles: ACCOUNT_HOLDERS,
    load: async () => (await import('./InvoiceScreen')).InvoiceScreen,
  },
];
