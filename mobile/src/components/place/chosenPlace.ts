import type { FoundPlace } from '@ambufleet/core/api/places';
import type { StopPoint } from '@ambufleet/core/api/routing';
import type { Point } from '@ambufleet/core/geo';

export interface ChosenPlace extends StopPoint {
  address: string;
  approximate: boolean;
  far?: FoundPlace['far'];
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
  carriageway,
  far,
}: Point & { address: string } & Partial<ChosenPlace>): BoxValue {
  return {
    text: address,
    place: { address, lat, lon, approximate, ...(carriageway && { carriageway }), ...(far && { far }) },
  };
}

export const MAX_DIRECTIONS_LENGTH = 500;

/** Puts `words` in front of the directions, unless those already say them. */
export function withWords(directions: string | null | undefined, words: string | null | undefined): string {
  const held = directions ?? '';
  if (!words || `, ${held.trim().toLowerCase()},`.includes(`, ${words.toLowerCase()},`)) return held;
  return (held.trim() ? `${words}, ${held}` : words).slice(0, MAX_DIRECTIONS_LENGTH);
}

/** The directions with what a result adds: the typed words that it does not account for, and a saved place's own. */
export function directionsWith(directions: string | null | undefined, found: FoundPlace): string {
  return withWords(withWords(directions, found.directions), found.leftover);
}

/** A pin moved by less keeps its address: about the width of a large hospital's grounds. */
export const NUDGE_KM = 0.5;

/** What a pin is called until its name arrives, and for good if none does. */
export function unnamedPin({ lat, lon }: Point): ChosenPlace {
  const rounded = { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
  return { ...rounded, address: `${lat.toFixed(5)}, ${lon.toFixed(5)}`, approximate: false };
}
