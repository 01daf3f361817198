import { laneIdsOf } from './proposal';
import { mismatches, overlap, tryOn, type Drive, type Lane, type Run, type Step } from './rules';
import { withPlaced, type Solve } from './suggest';

/** How many sound runs, nearest in time first, may be moved to make room. */
const MOST_BYSTANDERS = 60;

type Planned = { lanes: Lane[]; end: number };

/**
 * Mends a day, given its `walk`: the most runs served, then the fewest moved, then the fewest free vehicles taken,
 * then the fewest empty km.
 */
export async function repair(day: Planned, steps: readonly Step[], solve: Solve): Promise<Lane[]> {
  const served = (lanes: Lane[]) => lanes.flatMap(({ runs }) => runs).length;
  // A large day nearly always has room, and is mended far sooner with its sound runs left alone.
  const alone = steps.length > MOST_BYSTANDERS ? await mend(day, steps, 0, solve) : null;
  if (alone && served(alone) === steps.length) return alone;
  const shuffled = await mend(day, steps, MOST_BYSTANDERS, solve);
  return alone && served(alone) >= served(shuffled) ? alone : shuffled;
}

async function mend(
  day: Planned,
  steps: readonly Step[],
  mostBystanders: number,
  solve: Solve,
): Promise<Lane[]> {
  const own = steps.filter(({ run }) => run.start < day.end);
  const troubled = own.filter(({ problems }) => problems.length > 0);
  if (troubled.length === 0) return day.lanes;
  const homes = laneIdsOf(day.lanes);
  const blamed = new Set(
    troubled.flatMap(({ run, problems }) => [run.id, ...problems.map(({ otherId }) => otherId)]),
  );

  // A run goes to a bigger type only if a dispatcher chose one for it, so it is mended among the type that it is on.
  const laneOf = (run: Run) => day.lanes.find(({ id }) => id === homes[run.id])!;
  const typeOf = (run: Run) =>
    mismatches(laneOf(run), run).includes('wrong_type') ? run.type : laneOf(run).type;

  const groups = [...new Set(troubled.map(({ run }) => typeOf(run)))].map((type) => {
    const runs = own.map(({ run }) => run).filter((run) => typeOf(run) === type);
    const loose = runs.filter(({ id }) => blamed.has(id));
    const bystanders = runs
      .filter(({ id }) => !blamed.has(id))
      .map((run) => ({ run, apart: Math.min(...loose.map(({ start }) => Math.abs(start - run.start))) }))
      .sort((a, b) => a.apart - b.apart)
      .slice(0, mostBystanders);
    return { type, runs: [...loose, ...bystanders.map(({ run }) => run)] };
  });
  const lifted = new Set(groups.flatMap(({ runs }) => runs));
  let lanes = day.lanes.map((lane) => ({ ...lane, runs: lane.runs.filter((run) => !lifted.has(run)) }));
  for (const { type, runs } of groups) {
    const task = {
      lanes: lanes.filter((lane) => lane.type === type),
      runs,
      keepFree: {},
      dayEnd: day.end,
      homes,
    };
    lanes = withPlaced(lanes, runs, await solve(task));
  }
  return lanes;
}

/** A run that nobody can reach in time is better late than dropped, so it stays where that delays no other. */
export function keepLate(was: readonly Lane[], mended: readonly Lane[], drive: Drive): Lane[] {
  const placed = laneIdsOf(mended);
  return mended.map((lane, index) =>
    was[index]!.runs.filter(({ id }) => !placed[id]).reduce((kept, run) => {
      const clashes = mismatches(kept, run).length > 0 || kept.runs.some((other) => overlap(other, run));
      return clashes || tryOn(kept, run, drive).delays.length > 0
        ? kept
        : { ...kept, runs: [...kept.runs, run] };
    }, lane),
  );
}
