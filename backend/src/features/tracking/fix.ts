import type { Point } from '@ambufleet/core/geo';
import { MINUTE } from '@ambufleet/core/time';

/** How far a tracker's clock may differ from the server's. */
export const CLOCK_TOLERANCE = 2 * MINUTE;

/** Coordinates are kept in whole ten-millionths of a degree, speeds and headings in hundredths. */
export const DEGREE_STEPS = 1e7;
export const MEASURE_STEPS = 100;

export interface Signals {
  ignition: boolean | null;
  acOn: boolean | null;
}

export interface TimedPoint extends Point {
  /** Epoch milliseconds. */
  at: number;
}

export interface Fix extends TimedPoint, Signals {
  speedKmh: number | null;
  heading: number | null;
  /** From the driver's phone, and not the vehicle's own tracker. */
  byPhone?: true;
}

/** The panic button. An AIS-140 tracker says `latched` in every message until it is reset. */
export interface Panic {
  pressed: boolean;
  latched: boolean;
}

/** What every protocol decodes to. */
export interface Report extends Fix {
  /** Null for a phone, which is known by its driver. */
  deviceId: string | null;
  /** False for 0,0, `valid: false` or no coordinates. */
  located: boolean;
  /** The position comes from a mast or Wi-Fi, and could put the vehicle off its route. */
  vague: boolean;
  sos?: Panic;
  /** When ignition and AC were read, which can be later than the position. */
  signalsAt: number;
  /** The tracker's own named values, where the AC has to be looked up in them. */
  attributes: Record<string, unknown> | null;
}

type Whole = number | null;
type Reading = [
  lat: number,
  lon: number,
  speed: Whole,
  heading: Whole,
  ignition: Whole,
  acOn: Whole,
  byPhone?: 1,
];

export function inSteps(value: number | null, steps: number): Whole {
  return value === null ? null : Math.round(value * steps);
}

/** Whole numbers only: the embedded database parses decimals several times slower. */
export function packReading({ lat, lon, speedKmh, heading, ignition, acOn, byPhone }: Fix): string {
  const place = `${inSteps(lat, DEGREE_STEPS)},${inSteps(lon, DEGREE_STEPS)}`;
  const motion = `${inSteps(speedKmh, MEASURE_STEPS)},${inSteps(heading, MEASURE_STEPS)}`;
  const signals = `${ignition === null ? null : +ignition},${acOn === null ? null : +acOn}`;
  return `[${place},${motion},${signals}${byPhone ? ',1' : ''}]`;
}

export function unpackFix({ at, reading }: { at: number; reading: string }): Fix {
  const [lat, lon, speed, heading, ignition, acOn, byPhone] = JSON.parse(reading) as Reading;
  return {
    at,
    lat: lat / DEGREE_STEPS,
    lon: lon / DEGREE_STEPS,
    speedKmh: speed === null ? null : speed / MEASURE_STEPS,
    heading: heading === null ? null : heading / MEASURE_STEPS,
    ignition: ignition === null ? null : ignition === 1,
    acOn: acOn === null ? null : acOn === 1,
    ...(byPhone && { byPhone: true }),
  };
}
