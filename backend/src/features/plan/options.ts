import type { Answer } from '@ambufleet/core/api/endpoint';
import type { planApi, PlanOption } from '@ambufleet/core/api/plan';
import { toIso } from '@ambufleet/core/time';
import type { Day } from './day';
import { delayed, mismatches, overlap, tryOn, walk, type Run } from './rules';
import { minutesLate, presentPlacing, presentRun } from './view';

/** Each vehicle of a type that could do the run. Best first, by the measures that a suggestion goes by. */
export async function optionsFor(day: Day, run: Run): Promise<PlanOption[]> {
  const lanes = day.lanes.filter((lane) => !mismatches(lane, run).includes('wrong_type'));
  const options = await day.roads.reckon((drive) =>
    lanes.map((lane) => {
      const { step, delays } = tryOn(lane, run, drive);
      const placing = presentPlacing(day, lane, step);
      const next = delays.find((later) => !overlap(later.run, run));
      if (next) {
        placing.problems.push('no_time');
        placing.explanations.push(`Makes ${presentRun(day, next.run).number} ${minutesLate(next)} min late`);
      }
      const { regNumber, type, shifts } = day.vehicles.get(lane.id)!;
      const shift = shifts.find(({ start, end }) => end > placing.leaveAt && start <= toIso(run.start));
      const otherRuns = lane.runs.filter(({ id, start }) => id !== run.id && start < day.end).length;
      const hasNoPosition = step.before.spot === null;
      return { ...placing, regNumber, type, driverName: shift?.driverName ?? null, otherRuns, hasNoPosition };
    }),
  );
  return options.sort(
    (a, b) =>
      a.problems.length - b.problems.length ||
      Number(a.type !== run.type) - Number(b.type !== run.type) ||
      Number(a.otherRuns === 0) - Number(b.otherRuns === 0) ||
      Number(a.hasNoPosition) - Number(b.hasNoPosition) ||
      a.emptyKm - b.emptyKm,
  );
}

/** What each free vehicle would be late for if it set out on this run now, and what the one that has is late for. */
export function upsetsBy(day: Day, run: Run): Promise<Answer<typeof planApi.upsets>['items']> {
  const lanes = day.lanes
    .map((lane) => ({ ...lane, runs: lane.runs.filter(({ id }) => id !== run.id) }))
    .filter(({ id, runs, free }) => runs.length > 0 && (free.runId === run.id || day.vehicles.get(id)!.free));
  return day.roads.reckon((drive) =>
    lanes.flatMap((lane) => {
      const start = Math.max(run.start, day.now + drive(lane.free.spot, run.from).millis);
      const free = { at: start + run.end - run.start, spot: run.to, runId: run.id };
      const steps = walk(lane, drive);
      const upset =
        lane.free.runId === run.id
          ? steps.filter(({ late }) => late > 0)
          : delayed(steps, walk({ ...lane, free }, drive));
      return upset.map((step) => ({
        ...presentRun(day, step.run),
        vehicleId: lane.id,
        lateMinutes: minutesLate(step),
      }));
    }),
  );
}
