import { BOOKERS, DESK } from '@ambufleet/core/api/endpoint';
import type { Scope } from '@ambufleet/core/series';
import Star from 'lucide-react-native/icons/star';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    /** `copyOf` books an earlier trip again, and `returnOf` books its way back. `draft` is an unsaved call to go on with. */
    NewBooking: { hospitalId?: string; copyOf?: string; returnOf?: string; draft?: string };
    /** `scope` takes the edit on to other trips of its series. */
    EditBooking: { id: string; scope?: Scope };
    BookingSaved: { id: string };
    SavedPlaces: object;
  }
}

export const bookingFormScreens: ScreenEntry[] = [
  {
    name: 'NewBooking',
    path: 'bookings/new',
    title: 'New booking',
    roles: BOOKERS,
    load: async () => (await import('./NewBookingScreen')).NewBookingScreen,
  },
  {
    name: 'EditBooking',
    path: 'bookings/:id/edit',
    title: 'Edit booking',
    roles: BOOKERS,
    load: async () => (await import('./EditBookingScreen')).EditBookingScreen,
  },
  {
    name: 'BookingSaved',
    path: 'bookings/:id/saved',
    title: 'Booking saved',
    roles: BOOKERS,
    load: async () => (await import('./BookingSavedScreen')).BookingSavedScreen,
  },
  {
    name: 'SavedPlaces',
    path: 'saved-places',
    title: 'Saved places',
    roles: DESK,
    load: async () => (await import('./place/SavedPlacesScreen')).SavedPlacesScreen,
    menu: { icon: Star, rank: 250, group: 'Fleet' },
  },
];
