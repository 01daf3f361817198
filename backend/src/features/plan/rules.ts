import { lacking, type Need } from '@ambufleet/core/api/needs';
import type { PlanProblem } from '@ambufleet/core/api/plan';
import type { VehicleType } from '@ambufleet/core/api/vehicles';
import { isBigger } from '@ambufleet/core/upgrades';

/** Epoch milliseconds, as are all times here. */
export interface Span {
  start: number;
  end: number;
}

/** A position's number among those of one day. */
export type Spot = number;

export interface Run extends Span {
  id: string;
  type: VehicleType;
  needs: Need[];
  from: Spot;
  to: Spot;
  /** So long overdue that the vehicle is no longer expected to do it. */
  forgotten?: boolean;
}

/** When and where a vehicle comes free, and of which run. */
export interface Release {
  at: number;
  spot: Spot | null;
  runId: string | null;
}

/** One vehicle's day. */
export interface Lane {
  id: string;
  type: VehicleType;
  carries: Need[];
  maintenance: boolean;
  /** When it has a driver. Shifts that meet are one spell. */
  spells: Span[];
  free: Release;
  /** Pencilled, in any order. */
  runs: Run[];
}

export type Drive = (from: Spot | null, to: Spot) => { km: number; millis: number };

export interface Problem {
  kind: PlanProblem;
  /** The run that it clashes with, or cannot follow in time. */
  otherId?: string | null;
}

export interface Step {
  run: Run;
  km: number;
  /** The last moment to set out and be on time. */
  leaveAt: number;
  late: number;
  problems: Problem[];
  before: Release;
  after: Release;
}

export function overlap(one: Span, other: Span): boolean {
  return one.start < other.end && other.start < one.end;
}

export function inTimeOrder<R extends Run>(runs: readonly R[]): R[] {
  return runs.toSorted((a, b) => a.start - b.start || a.end - b.end || (a.id < b.id ? -1 : 1));
}

/** The spell that covers the whole of a run. The vehicle cannot set out before it starts. */
export function spellFor({ spells }: Lane, run: Span): Span | undefined {
  return spells.find(({ start, end }) => start <= run.start && run.end <= end);
}

/** What is wrong with the pairing, whatever else the vehicle does that day. */
export function mismatches(lane: Lane, run: Run): PlanProblem[] {
  const found: PlanProblem[] = [];
  if (lane.type !== run.type && !isBigger(lane.type, run.type)) found.push('wrong_type');
  if (lacking(run.needs, lane.carries).length > 0) found.push('equipment');
  if (lane.maintenance) found.push('maintenance');
  if (!spellFor(lane, run)) found.push('no_shift');
  return found;
}

/** The empty drive to a run. It is on time if the vehicle is free, and has a driver, by `leaveAt`. */
export function approach(drive: Drive, from: Spot | null, run: Run): Pick<Step, 'km' | 'leaveAt'> {
  const { km, millis } = drive(from, run.from);
  return { km, leaveAt: run.start - millis };
}

/** Plays a vehicle's day through. A late run ends late, so one delay shows on each run that it reaches. */
export function walk(lane: Lane, drive: Drive): Step[] {
  let before = lane.free;
  return inTimeOrder(lane.runs).map((run) => {
    const { km, leaveAt } = approach(drive, before.spot, run);
    const late = Math.max(before.at, spellFor(lane, run)?.start ?? leaveAt, leaveAt) - leaveAt;
    const problems: Problem[] = mismatches(lane, run).map((kind) => ({ kind }));
    const clashId =
      lane.runs.find((other) => other !== run && overlap(other, run))?.id ??
      (run.start < lane.free.at ? lane.free.runId : null);
    if (clashId) problems.push({ kind: 'overlap', otherId: clashId });
    else if (late > 0) problems.push({ kind: 'no_time', otherId: before.runId });
    const step = {
      run,
      km,
      leaveAt,
      late,
      problems,
      before,
      after: run.forgotten ? before : { at: run.end + late, spot: run.to, runId: run.id },
    };
    before = step.after;
    return step;
  });
}

/** The steps that a change makes later than they were. */
export function delayed(was: readonly Step[], now: readonly Step[]): Step[] {
  return now.filter(({ run, late }) => late > (was.find((step) => step.run === run)?.late ?? late));
}

/** How a run would sit in a vehicle's day, and which later runs it would delay. */
export function tryOn(lane: Lane, run: Run, drive: Drive): { step: Step; delays: Step[] } {
  const others = lane.runs.filter(({ id }) => id !== run.id);
  const steps = walk({ ...lane, runs: [...others, run] }, drive);
  return {
    step: steps.find((step) => step.run === run)!,
    delays: delayed(walk({ ...lane, runs: others }, drive), steps),
  };
}
