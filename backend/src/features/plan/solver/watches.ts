import type { KeepFree } from '@ambufleet/core/api/plan';
import type { Lane, Run, Span } from '../rules';

/** Unless all of `runs` are left over, `keep` of these vehicles must stay without any run. */
export interface Watch {
  laneIds: Set<string>;
  keep: number;
  runs: Set<number>;
}

type Work = Span & Pick<Run, 'type'>;

export function isIdle({ runs }: Lane, dayEnd: number): boolean {
  return runs.every(({ start }) => start >= dayEnd);
}

/** For each part of a run's time, the vehicles of a type that could answer a call then. */
function standbysDuring(idle: readonly Lane[], run: Work): Lane[][] {
  const able = idle.filter(({ type, maintenance }) => type === run.type && !maintenance);
  const shiftEnds = able.flatMap(({ spells }) => spells.map(({ end }) => end));
  const moments = new Set([run.start, ...shiftEnds.filter((end) => end > run.start && end < run.end)]);
  return [...moments].map((at) =>
    able.filter(
      ({ spells, free }) => free.at <= at && spells.some(({ start, end }) => start <= at && at < end),
    ),
  );
}

export function hasStandbys(idle: readonly Lane[], work: Work, keepFree: KeepFree): boolean {
  const keep = keepFree[work.type];
  return !keep || standbysDuring(idle, work).every(({ length }) => length >= keep);
}

/** A vehicle counts as kept free only while it has a driver, so each change of shift has its own watch. */
export function watchesOf(idle: readonly Lane[], runs: readonly Run[], keepFree: KeepFree): Watch[] {
  const watches = new Map<string, Watch>();
  runs.forEach((run, index) => {
    const keep = keepFree[run.type];
    if (!keep) return;
    for (const standbys of standbysDuring(idle, run)) {
      const ids = standbys.map(({ id }) => id);
      const key = ids.join();
      if (!watches.has(key)) watches.set(key, { laneIds: new Set(ids), keep, runs: new Set() });
      watches.get(key)!.runs.add(index);
    }
  });
  return [...watches.values()];
}
