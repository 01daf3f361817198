import type { StopPoint } from './api/routing';

interface Kinded {
  kind?: 'pickup' | 'drop';
}

export function pickupsOf<S extends Kinded>(stops: readonly S[]): S[] {
  return stops.filter(({ kind }) => kind === 'pickup');
}

export function dropOf<S extends Kinded>(stops: readonly S[]): S | undefined {
  return stops.find(({ kind }) => kind === 'drop');
}

/** An emergency may set out with pickups alone. An anonymised booking has no stops, and awaits nothing. */
export function awaitsDrop(stops: readonly Kinded[]): boolean {
  return stops.at(-1)?.kind === 'pickup';
}

export function describeRoute(addresses: readonly string[]): string {
  return addresses.join(' → ');
}

/** All that routing needs to know of a stop. */
export function stopPointOf({ lat, lon, carriageway }: StopPoint): StopPoint {
  return { lat, lon, ...(carriageway && { carriageway }) };
}

export function areRoutedAlike(left: readonly StopPoint[], right: readonly StopPoint[]): boolean {
  return JSON.stringify(left.map(stopPointOf)) === JSON.stringify(right.map(stopPointOf));
}
