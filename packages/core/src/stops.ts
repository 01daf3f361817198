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
