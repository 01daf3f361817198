import type { TIMINGS } from '@ambufleet/core/api/demand';
import type { VehicleType } from '@ambufleet/core/api/vehicles';
import type { DateRange } from '../../../ui/DateRangePicker';

export const VIEW_NAMES = {
  past: 'Past',
  forecast: 'Forecast',
  coverage: 'Coverage',
  posts: 'Park',
  whatIf: 'What if',
};
export type DemandView = keyof typeof VIEW_NAMES;

export interface DemandSettings {
  view: DemandView;
  range: DateRange;
  vehicleType?: VehicleType;
  hospitalId?: string;
  timing?: (typeof TIMINGS)[number];
  /** Empty means all. */
  weekdays: number[];
  hours: number[];
  playing: boolean;
  /** The H3 cell whose details are open. */
  cell?: string;
  forecast: { startsInHours: number; hours: number };
  /** The fleet's own size unless set. */
  vehicleCount?: number;
  /** The post or move that the map is showing. */
  focus?: string;
}

export interface Controls {
  settings: DemandSettings;
  change: (change: Partial<DemandSettings>) => void;
}

export type TimeOfWeek = Pick<DemandSettings, 'weekdays' | 'hours'>;

export function timeOfWeek({ weekdays, hours }: TimeOfWeek) {
  return { weekdays: weekdays.join() || undefined, hours: hours.join() || undefined };
}

export function pastFilter(settings: DemandSettings) {
  const { range, vehicleType, hospitalId, timing } = settings;
  return { ...range, vehicleType, hospitalId, timing, ...timeOfWeek(settings) };
}
