import type { AlertKind } from '@ambufleet/core/api/alerts';
import type { AcSource } from '@ambufleet/core/api/gps';
import type { Vehicle } from '@ambufleet/core/api/vehicles';
import type { Point } from '@ambufleet/core/geo';
import type { AcSetting } from '../feed/acSource';
import type { Fix, Panic, Signals, TimedPoint } from '../fix';
import type { Corridor } from '../rules/corridor';

export interface ActiveTrip {
  bookingId: string;
  assignmentId: string;
  /** When this vehicle took the trip. */
  startedAt: number;
  /** Since when the patient has been in this vehicle. */
  boardedAt: number | null;
  /** Null without a road route. */
  corridor: Corridor | null;
  /** `routing` until the road from the vehicle to the route has been looked for. */
  approach: 'routing' | 'found' | 'none';
}

export interface OpenAlert {
  kind: AlertKind;
}

type Position = 'lastLat' | 'lastLon' | 'lastSpeedKmh' | 'heading' | 'ignition' | 'acOn' | 'lastFixAt';

/** A vehicle with its crew, trip and alerts: all that does not come from its tracker. */
export interface Unit extends AcSetting {
  vehicle: Omit<Vehicle, Position>;
  driverPhone: string | null;
  shiftEnd: string | null;
  /** The trip that the driver on duty is still finishing in another vehicle. */
  driverBusyWith: string | null;
  trip: ActiveTrip | null;
  lastTripEnd: number | null;
  lastDrop: (TimedPoint & { pickup: Point }) | null;
  openAlerts: readonly OpenAlert[];
}

export interface FenceMemory {
  assignmentId: string;
  reachedRoute: boolean;
  /** Fixes in a row off the route. */
  offRoute: number;
  /** Fixes that came while the approach was being routed. */
  unjudged?: Point[];
  /** The phone took over somewhere else, and is judged only once it has reached the route. */
  adrift?: true;
}

export interface FiledFix extends Fix {
  bookingId: string | null;
}

/** The last driver's phone that was heard in this vehicle. */
export interface PhoneMemory {
  driverId: string;
  heardAt: number;
  fixAt?: number;
  /** Which of the driver's sessions gave that fix. */
  device?: string;
  /** Set while it is far from the vehicle's tracker. */
  apartKm?: number;
}

/** A vehicle's stay in one place. */
export interface ParkedSpell extends Point {
  since: number;
  /** The end of its last silence. */
  wokeAt?: number;
  /** It has had its one alert. */
  alerted?: true;
  /** The engine was off when that silence began. */
  engineOff?: boolean;
  /** The engine has run since the last fix, so that it runs is no sign of setting off. */
  idling?: boolean;
}

/** What the filters and rules remember between fixes. */
export interface Memory {
  signalsAt?: number;
  acOffSince?: number;
  /** A jump that waits for the next fix to confirm it. */
  suspect?: FiledFix;
  /** Where the tracker claims to be, and the vehicle cannot. */
  impossible?: TimedPoint;
  /** The marker has been seen to drive to where it is, so it is no stray first fix. */
  driven?: true;
  /** The marker came further than the speeds on either side explain, and no second fix has agreed yet. */
  leapt?: true;
  /** The marker's time was put back with the server's clock. */
  redated?: true;
  /** The last message that had no usable position, and still showed that all is well. */
  aliveAt?: number;
  /** Since when such messages have said that the vehicle may be driving. */
  stirredAt?: number;
  silenceAlerted?: true;
  /** The assignment during which the present silence was alerted. */
  lostOn?: string;
  parked?: ParkedSpell;
  /** The alerted silences from which the tracker woke where it had parked. `longest` is 0 if only the engine wakes it. */
  naps?: { count: number; longest: number };
  sos?: { at: number } & Partial<Panic>;
  attributes?: [name: string, value: string][];
  /** The AC source that last gave a value. */
  acSeenIn?: AcSource;
  /**
   * `doubted` while the assignment's approach starts from a fix too old to trust. `formerStart` is that start, from
   * when one fix far away replaced it until the next.
   */
  approach?: { assignmentId: string; doubted?: { start: Point | null }; formerStart?: Point };
  fence?: FenceMemory;
  phone?: PhoneMemory;
  /** The marker is the phone's, and `trackerAt` the time of the tracker's last fix. */
  byPhone?: true;
  trackerAt?: number;
}

/** One row of `vehicle_positions`. */
export interface Tracker extends Signals {
  fix: Omit<Fix, keyof Signals | 'byPhone'> | null;
  memory: Memory;
  version: number;
}

/** Replaced, never changed in place, so that a draft can be thrown away. */
export interface Tracked {
  readonly unit: Unit;
  readonly tracker: Readonly<Tracker>;
}

export const NEVER_REPORTED: Tracker = { fix: null, ignition: null, acOn: null, memory: {}, version: 0 };
