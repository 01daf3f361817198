import { HOUR, MINUTE } from '@ambufleet/core/time';

export function formatKm(km: number): string {
  return km < 1 ? `${Math.round(km * 100) * 10} m` : `${km.toFixed(km < 100 ? 1 : 0)} km`;
}

/** `7 min`, `2 h 5 min` or `3 d`: short enough for a pin. */
export function formatSpan(span: number): string {
  const minutes = Math.floor(span / MINUTE);
  if (span < HOUR) return `${minutes} min`;
  const hours = Math.floor(span / HOUR);
  if (hours >= 48) return `${Math.floor(hours / 24)} d`;
  return minutes % 60 === 0 || hours >= 10 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

export function formatEta(minutes: number): string {
  return formatSpan(Math.max(1, Math.round(minutes)) * MINUTE);
}

export function formatSpeed(speedKmh: number | null): string {
  return speedKmh === null ? 'Unknown' : `${Math.round(speedKmh)} km/h`;
}
