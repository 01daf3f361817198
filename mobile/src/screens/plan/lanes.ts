import type { DayPlan, PlannedRun, PlanRun, PlanVehicle } from '@ambufleet/core/api/plan';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { isActive, STATUS_NAMES } from '@ambufleet/core/bookingStatus';
import { toMillis } from '@ambufleet/core/time';
import type { ReactElement } from 'react';
import { journeyOf } from '../../components/bookings/wording';
import { hoursOf, nameRun } from '../../components/plan/wording';
import { countOf, dotted, formatTime } from '../../text/format';
import type { Tone } from '../../theme';

export interface Lane extends PlanVehicle {
  runs: PlannedRun[];
}

/** In the tray or on a vehicle. `explanation` says why a proposal left it over. */
export type AnyRun = PlanRun & Partial<PlannedRun> & { explanation?: string };

export interface PlanViewProps {
  date: string;
  header: ReactElement;
  lanes: Lane[];
  tray: AnyRun[];
  /** The runs that the proposal on show would move; null while the stored plan shows. */
  proposed: ReadonlySet<string> | null;
  onOpen: (run: AnyRun) => void;
  onMove: (run: AnyRun, vehicleId: string | null) => void;
}

export function lanesOf({ vehicles, items }: Pick<DayPlan, 'vehicles' | 'items'>): Lane[] {
  const lanes = new Map(vehicles.map((vehicle): [string, Lane] => [vehicle.id, { ...vehicle, runs: [] }]));
  const inOrder = [...items].sort((a, b) => toMillis(a.start) - toMillis(b.start));
  for (const run of inOrder) lanes.get(run.vehicleId)?.runs.push(run);
  return [...lanes.values()];
}

export function isTroubled({ problems = [] }: AnyRun): boolean {
  return problems.length > 0;
}

export function toneOf(run: AnyRun, isProposed?: boolean): Tone {
  if (isTroubled(run)) return 'red';
  if (isProposed) return 'green';
  if (run.status === 'pending') return run.vehicleId ? 'blue' : 'grey';
  return isActive(run.status) ? 'amber' : 'grey';
}

export function describeRun(run: AnyRun): string {
  const status = run.status !== 'pending' && STATUS_NAMES[run.status];
  return dotted(hoursOf(run), nameRun(run), journeyOf(run), status, ...(run.explanations ?? []));
}

export function describeShifts({ shifts }: PlanVehicle): string {
  return dotted(...shifts.map((shift) => `${shift.driverName} ${hoursOf(shift)}`)) || 'No shift';
}

/** `B-000123 until 02:30` */
export function describeOvernight({ overnight }: PlanVehicle): string {
  return dotted(...overnight.map(({ number, end }) => `${number} until ${formatTime(end)}`));
}

/** `18 of 20 runs planned · 4 vehicles · 63 km empty` */
export function summarise({ items, unplanned }: Pick<DayPlan, 'items' | 'unplanned'>): string {
  const emptyKm = Math.round(items.reduce((sum, run) => sum + run.emptyKm, 0));
  return dotted(
    `${items.length.toLocaleString('en-IN')} of ${countOf(items.length + unplanned.length, 'run')} planned`,
    items.length > 0 && countOf(new Set(items.map(({ vehicleId }) => vehicleId)).size, 'vehicle'),
    emptyKm > 0 && `${emptyKm.toLocaleString('en-IN')} km empty`,
  );
}

const plain = (text: string) => text.toLowerCase().replaceAll(' ', '');

export function runMatches(run: AnyRun, search: string): boolean {
  return plain(dotted(nameRun(run), VEHICLE_TYPE_NAMES[run.vehicleType], journeyOf(run))).includes(
    plain(search),
  );
}

export function laneMatches(lane: Lane, search: string): boolean {
  const own = dotted(
    lane.regNumber,
    VEHICLE_TYPE_NAMES[lane.type],
    ...lane.shifts.map(({ driverName }) => driverName),
  );
  return plain(own).includes(plain(search)) || lane.runs.some((run) => runMatches(run, search));
}
