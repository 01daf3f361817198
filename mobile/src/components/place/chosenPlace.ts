import type { Point } from '@ambufleet/core/geo';

export interface ChosenPlace extends Point {
  address: string;
  approximate: boolean;
}

/** A place box holds words until they are resolved to a place, and then that place's address. */
export interface BoxValue {
  text: string;
  place: ChosenPlace | null;
}

export function boxHolding({
  address,
  lat,
  lon,
  approximate = false,
}: Point & { address: string; approximate?: boolean }): BoxValue {
  return { text: address, place: { address, lat, lon, approximate } };
}

/** What a pin is called until its name arrives, and for good if none does. */
export function unnamedPin({ lat, lon }: Point): ChosenPlace {
  const rounded = { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
  return { ...rounded, address: `${lat.toFixed(5)}, ${lon.toFixed(5)}`, approximate: false };
}
