import { BOOKERS } from '@ambufleet/core/api/endpoint';
import { notBuilt } from '../../navigation/notBuilt';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    NewBooking: { hospitalId?: string; copyOf?: string };
    EditBooking: { id: string };
  }
}

export const bookingFormScreens: ScreenEntry[] = [
  {
    name: 'NewBooking',
    path: 'bookings/new',
    title: 'New booking',
    roles: BOOKERS,
    load: notBuilt,
  },
  {
    name: 'EditBooking',
    path: 'bookings/:id/edit',
    title: 'Edit booking',
    roles: BOOKERS,
    load: notBuilt,
  },
];
