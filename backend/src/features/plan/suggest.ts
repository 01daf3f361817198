import type { KeepFree } from '@ambufleet/core/api/plan';
import { VEHICLE_TYPES } from '@ambufleet/core/api/vehicles';
import { laneIdsOf } from './proposal';
import { overlap, type Lane, type Run, type Span } from './rules';
import type { Task } from './solver/network';
import { hasStandbys, isIdle } from './solver/watches';

/** Gives the lane for each of a task's runs that can be served. */
export type Solve = (task: Task) => Promise<Map<string, string>>;

export function withPlaced(
  lanes: readonly Lane[],
  runs: readonly Run[],
  placed: Map<string, string>,
): Lane[] {
  return lanes.map((lane) => ({
    ...lane,
    runs: [...lane.runs, ...runs.filter(({ id }) => placed.get(id) === lane.id)],
  }));
}

/** The vehicles that can be given more without leaving too few free at any time of their shifts. */
function spareLanes(day: Span, lanes: readonly Lane[], keepFree: KeepFree): Lane[] {
  let idle = lanes.filter((lane) => isIdle(lane, day.end));
  return lanes.filter((lane) => {
    const others = idle.filter((other) => other !== lane);
    const isSpare = lane.spells
      .filter((spell) => overlap(spell, day))
      .map(({ start, end }) => ({
        type: lane.type,
        start: Math.max(start, day.start, lane.free.at),
        end: Math.min(end, day.end),
      }))
      .every((work) => hasStandbys(others, work, keepFree));
    if (isSpare) idle = others;
    return isSpare;
  });
}

/** Fills the day from its tray. Each type is planned by itself, since a bigger vehicle is kept for the calls that need it. */
export async function suggest(
  day: Span & { lanes: Lane[]; tray: Run[] },
  { keepFree, upgrade }: { keepFree: KeepFree; upgrade?: boolean },
  solve: Solve,
): Promise<Lane[]> {
  const byType = await Promise.all(
    VEHICLE_TYPES.map((type) =>
      solve({
        lanes: day.lanes.filter((lane) => lane.type === type),
        runs: day.tray.filter((run) => run.type === type),
        keepFree,
        dayEnd: day.end,
      }),
    ),
  );
  const lanes = withPlaced(day.lanes, day.tray, new Map(byType.flatMap((placed) => [...placed])));
  if (!upgrade) return lanes;
  const placed = laneIdsOf(lanes);
  const runs = day.tray.filter(({ id }) => !placed[id]);
  return withPlaced(
    lanes,
    runs,
    await solve({ lanes: spareLanes(day, lanes, keepFree), runs, keepFree: {}, dayEnd: day.end }),
  );
}
