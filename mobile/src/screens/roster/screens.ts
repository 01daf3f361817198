import { BOOKERS } from '@ambufleet/core/api/endpoint';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { notBuilt } from '../../navigation/notBuilt';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Roster: object;
  }
}

export const rosterScreens: ScreenEntry[] = [
  {
    name: 'Roster',
    path: 'roster',
    title: 'Roster',
    roles: BOOKERS,
    load: notBuilt,
    menu: { icon: CalendarDays, rank: 60, group: 'Dispatch' },
  },
];
