import type { Point } from '@ambufleet/core/geo';

/**
 * Milliseconds between positions. Android cannot change this from the background, so one rate serves a trip and
 * a parked phone alike. Two beats and a slow network must fit into the ten seconds within which a trip rings.
 */
export const BEAT = 4500;

/** Null where the phone does not know. `time` is by the phone's clock or the satellites'. */
export interface Position extends Point {
  time: number;
  accuracy: number | null;
  metresPerSecond: number | null;
  heading: number | null;
}

/** `approximate` is good to a few kilometres. `switchedOff` is location for the whole phone. */
export type LocationAccess = 'allowed' | 'approximate' | 'refused' | 'switchedOff';

type Coordinates = Record<'latitude' | 'longitude', number> &
  Record<'accuracy' | 'speed' | 'heading', number | null>;

/** iOS gives -1 for what it does not know, and a browser NaN. */
function known(reading: number | null): number | null {
  return reading !== null && reading >= 0 ? reading : null;
}

export function toPosition(
  { latitude, longitude, accuracy, speed, heading }: Coordinates,
  time: number,
): Position {
  const metresPerSecond = known(speed);
  return {
    lat: latitude,
    lon: longitude,
    time,
    accuracy: known(accuracy),
    metresPerSecond,
    // Android gives north for a phone that stands still.
    heading: metresPerSecond ? known(heading) : null,
  };
}
