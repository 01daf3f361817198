import { MINUTE } from '@ambufleet/core/time';
import { Mutex } from 'async-mutex';
import { Refusal } from '../../../http/refusals';
import { openService } from '../../../workers/service';
import type { Day } from '../day';
import type { Roads, RoadTable } from '../roads';
import { walk } from '../rules';
import type { Solve } from '../suggest';
import type { Task } from './network';
import type { SolverMethods } from './planSolver.worker';

const MOST_AT_ONCE = 3;
/** Waiting behind more runs than this takes longer than starting a second process. */
const RUNS_WORTH_A_PROCESS = 300;

interface Solver {
  use<Result>(day: Day, work: (solve: Solve) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export async function tableFor(roads: Roads, task: Task): Promise<RoadTable> {
  const runs = [...task.runs, ...task.lanes.flatMap((lane) => lane.runs)];
  const starts = task.lanes.flatMap(({ free }) => free.spot ?? []);
  const [sources, targets] = [[...runs.map(({ to }) => to), ...starts], runs.map(({ from }) => from)];
  const count = task.runs.length;
  await roads.measureAll(sources, targets.slice(0, count));
  await roads.measureAll(sources.slice(0, count), targets.slice(count));
  // Of the drives between pencilled runs, only those from each to its next can matter.
  await roads.reckon((drive) => task.lanes.map((lane) => walk(lane, drive)));
  return roads.table(sources, targets);
}

/** It starts when first needed, and takes one task at a time. */
function openProcess() {
  const service = openService<SolverMethods>('planSolver', { timeoutMs: 5 * MINUTE, idleMs: 10 * MINUTE });
  const turn = new Mutex();
  let runsAhead = 0;
  return {
    runsAhead: () => runsAhead,
    solve(task: Task, table: RoadTable) {
      runsAhead += task.runs.length;
      return turn
        .runExclusive(() => service.call('solve', task, table))
        .finally(() => (runsAhead -= task.runs.length));
    },
    close: service.close,
  };
}

export function openSolver(): Solver {
  const [usual, spare] = [openProcess(), openProcess()];
  const underWay = new Set<Day>();

  function solveFor({ roads }: Day): Solve {
    return async (task) => {
      if (task.runs.length === 0 || task.lanes.length === 0) return new Map();
      const table = await tableFor(roads, task);
      return (usual.runsAhead() > spare.runsAhead() + RUNS_WORTH_A_PROCESS ? spare : usual).solve(
        task,
        table,
      );
    };
  }

  return {
    async use(day, work) {
      if (
        [...underWay].filter(({ organisation }) => organisation.id === day.organisation.id).length >=
        MOST_AT_ONCE
      )
        throw new Refusal(
          429,
          'too_fast',
          `${MOST_AT_ONCE} plans are being worked out already. Try again in a moment.`,
        );
      underWay.add(day);
      return work(solveFor(day)).finally(() => underWay.delete(day));
    },
    close: async () => void (await Promise.all([usual.close(), spare.close()])),
  };
}
