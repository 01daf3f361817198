import type { AlertKind } from '@ambufleet/core/api/alerts';
import type { DiscardReason } from '@ambufleet/core/api/gps';
import type { Point } from '@ambufleet/core/geo';
import { toIso } from '@ambufleet/core/time';
import type { AlertEnd, NewAlert } from '../../alerts/alerts';
import type { Fix } from '../fix';
import type { OpenAlert, Unit, Tracked, Tracker } from './types';

/** A vehicle as the filters and rules work on it. */
export interface EditedVehicle {
  readonly unit: Unit;
  readonly tracker: Tracker;
  openAlerts: readonly OpenAlert[];
}

export interface HistoryRow {
  vehicleId: string;
  bookingId: string | null;
  fix: Fix;
}

export interface DiscardTally {
  deviceId: string;
  reason: DiscardReason;
  count: number;
}

/** An approach to draw afresh. */
export interface Redraw {
  assignmentId: string;
  from: Fix;
  /** The one drawn before began where the vehicle never was. */
  replaces: boolean;
}

export function editableCopy({ unit, tracker }: Tracked): EditedVehicle {
  return { unit, tracker: { ...tracker, memory: { ...tracker.memory } }, openAlerts: unit.openAlerts };
}

/** Everything that one write to the fleet will store. It changes nothing until then, and can be thrown away. */
export class Draft {
  readonly vehicles = new Map<string, EditedVehicle>();
  readonly history: HistoryRow[] = [];
  readonly discards = new Map<string, DiscardTally>();
  readonly raised: NewAlert[] = [];
  readonly cleared: AlertEnd[] = [];
  /** By vehicle. */
  readonly redraws = new Map<string, Redraw>();

  constructor(readonly now: number) {}

  /** Whether it holds more than one statement can store. */
  get needsLock(): boolean {
    return this.raised.length > 0 || this.cleared.length > 0 || this.redraws.size > 0;
  }

  /** The working copy of a vehicle, which will be stored. */
  edit(tracked: Tracked): EditedVehicle {
    const { id } = tracked.unit.vehicle;
    let edited = this.vehicles.get(id);
    if (!edited) this.vehicles.set(id, (edited = editableCopy(tracked)));
    return edited;
  }

  noteDiscard(deviceId: string, reason: DiscardReason): void {
    const key = `${reason} ${deviceId}`;
    const tally = this.discards.get(key);
    if (tally) tally.count += 1;
    else this.discards.set(key, { deviceId, reason, count: 1 });
  }

  /** Does nothing while an alert of that kind is open, which makes it one alert an episode. */
  raise(edited: EditedVehicle, kind: AlertKind, place?: Point): void {
    if (edited.openAlerts.some((open) => open.kind === kind)) return;
    const { id: vehicleId, bookingId, driverId } = edited.unit.vehicle;
    edited.openAlerts = [...edited.openAlerts, { kind }];
    this.raised.push({ kind, vehicleId, bookingId, driverId, place });
  }

  clear(edited: EditedVehicle, kind: AlertKind): void {
    if (!edited.openAlerts.some((open) => open.kind === kind)) return;
    edited.openAlerts = edited.openAlerts.filter((open) => open.kind !== kind);
    const vehicleId = edited.unit.vehicle.id;
    const unstored = this.raised.find(
      (alert) => alert.vehicleId === vehicleId && alert.kind === kind && !alert.clearedAt,
    );
    if (unstored) unstored.clearedAt = toIso(this.now);
    else this.cleared.push({ vehicleId, kind });
  }
}
