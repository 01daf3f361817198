import { BOOKERS } from '@ambufleet/core/api/endpoint';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Roster: { day?: string; by?: string };
  }
}

export const rosterScreens: ScreenEntry[] = [
  {
    name: 'Roster',
    path: 'roster',
    title: 'Roster',
    roles: BOOKERS,
    load: async () => (await import('./RosterScreen')).RosterScreen,
    menu: { icon: CalendarDays, rank: 60, group: 'Dispatch' },
  },
];
