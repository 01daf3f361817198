import { FEWEST_PICKUPS_FOR_ADVICE, type Area, type TravelBasis } from '@ambufleet/core/api/demand';
import { countOf } from '../../format';

export function percent(share: number): string {
  return `${Math.round(share * 100)}%`;
}

export function points(share: number): string {
  return `+${(share * 100).toFixed(share < 0.1 ? 1 : 0)}%`;
}

export function amount(value: number): string {
  return value.toLocaleString(
    'en-IN',
    value < 10 ? { maximumSignificantDigits: 2 } : { maximumFractionDigits: 0 },
  );
}

export function clock(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function changeOf({ count, countBefore }: Area): string {
  if (countBefore === 0) return 'None before';
  return `${count < countBefore ? '−' : '+'}${percent(Math.abs(count / countBefore - 1))}`;
}

/** The busiest three hours in a row. */
export function peakOf({ byHour, count }: Area): string | null {
  const runs = byHour.map((first, hour) => first + byHour[(hour + 1) % 24]! + byHour[(hour + 2) % 24]!);
  const start = runs.indexOf(Math.max(...runs));
  return count === 0 ? null : `${clock(start)}–${clock((start + 3) % 24)}`;
}

export function tooFew(pickups: number): string {
  return `Advice needs at least ${FEWEST_PICKUPS_FOR_ADVICE} pickups, and this has ${countOf(pickups, 'pickup')}. Import past trips, or keep taking bookings.`;
}

export const BASIS_NOTES: Record<TravelBasis, string> = {
  road: 'Times are by road, at your city speed.',
  measuring: 'Road times are still being measured. Distance stands in for now.',
  distance: 'No map covers this area, so times are estimated from distance.',
};
