import { BOOKERS, DESK } from '@ambufleet/core/api/endpoint';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Bookings: { status?: string; hospitalId?: string; from?: string; to?: string; selected?: string };
    Booking: { id: string };
    PaymentReview: object;
  }
}

export const bookingsScreens: ScreenEntry[] = [
  {
    name: 'Bookings',
    path: 'bookings',
    title: 'Bookings',
    roles: BOOKERS,
    load: async () => (await import('./BookingsScreen')).BookingsScreen,
    menu: { icon: ClipboardList, rank: 20, group: 'Dispatch' },
  },
  {
    name: 'Booking',
    path: 'bookings/:id',
    title: 'Booking',
    roles: BOOKERS,
    load: async () => (await import('./BookingScreen')).BookingScreen,
  },
  {
    name: 'PaymentReview',
    path: 'payments/review',
    title: 'Payments to review',
    roles: DESK,
    load: async () => (await import('./PaymentReviewScreen')).PaymentReviewScreen,
  },
];
