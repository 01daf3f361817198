import type { RouteEnd } from './api/fixedPrices';
import type { HospitalPlace } from './api/hospitals';
import type { NightCharge } from './api/rateCards';
import type { FieldValue } from './fieldChanges';

export function describeNight({ percent, from, to }: NightCharge): string {
  return `${percent}% from ${from} to ${to}`;
}

/** A field that has parts is compared, and kept in the audit trail, as words. */
export function flatten(value: unknown): FieldValue | undefined {
  if (Array.isArray(value)) return value.join(', ') || null;
  if (typeof value !== 'object' || value === null) return value as FieldValue | undefined;
  const parts = value as NightCharge | RouteEnd | HospitalPlace;
  if ('address' in parts) return `${parts.address} (${parts.lat}, ${parts.lon})`;
  return 'percent' in parts
    ? describeNight(parts)
    : `within ${parts.radiusKm} km of ${parts.name} (${parts.lat}, ${parts.lon})`;
}
