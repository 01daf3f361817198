import { DESK } from '@ambufleet/core/api/endpoint';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    DayPlan: { date?: string; run?: string };
  }
}

export const planScreens: ScreenEntry[] = [
  {
    name: 'DayPlan',
    path: 'plan',
    title: 'Day plan',
    roles: DESK,
    load: async () => (await import('./DayPlanScreen')).DayPlanScreen,
    menu: { icon: ChartGantt, rank: 45, group: 'Dispatch' },
  },
];
