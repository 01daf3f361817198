import { nameNeeds } from '@ambufleet/core/api/needs';
import type { KeepFree, LeftOver, Proposal } from '@ambufleet/core/api/plan';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import type { Day } from './day';
import { inTimeOrder, mismatches, overlap, tryOn, type Drive, type Lane, type Run } from './rules';
import { presentLanes, presentRun } from './view';

const OVERDUE = {
  reason: 'no_time',
  explanation: 'Its time has passed. Assign it now, or book a new time.',
} as const;

function whyLeftOver(
  lanes: readonly Lane[],
  run: Run,
  keepFree: KeepFree,
  drive: Drive,
): Pick<LeftOver, 'reason' | 'explanation'> {
  const type = VEHICLE_TYPE_NAMES[run.type];
  const fitting = lanes.filter((lane) => {
    if (mismatches(lane, run).length > 0 || lane.runs.some((other) => overlap(other, run))) return false;
    const { step, delays } = tryOn(lane, run, drive);
    return step.problems.length + delays.length === 0;
  });
  if (fitting.some((lane) => lane.type === run.type))
    return keepFree[run.type]
      ? { reason: 'kept_free', explanation: `It would leave too few ${type} vehicles free.` }
      : { reason: 'not_placed', explanation: `Another ${type} vehicle has room. Pencil it by hand.` };

  const hint = fitting[0] ? ` A bigger vehicle (${VEHICLE_TYPE_NAMES[fitting[0].type]}) could take it.` : '';
  let left = lanes.filter((lane) => lane.type === run.type);
  for (const [reason, explanation] of [
    ['wrong_type', `The fleet has no ${type} vehicle.`],
    ['equipment', `No ${type} vehicle carries: ${nameNeeds(run.needs)}.`],
    ['maintenance', `Every ${type} vehicle that suits it is in maintenance.`],
    ['no_shift', `No ${type} vehicle that suits it has a driver on shift then.`],
  ] as const) {
    left = left.filter((lane) => !mismatches(lane, run).includes(reason));
    if (left.length === 0) return { reason, explanation: explanation + hint };
  }
  return left.every(({ runs }) => runs.some((other) => overlap(other, run)))
    ? { reason: 'overlap', explanation: `Every ${type} vehicle that suits it has another run then.${hint}` }
    : { reason: 'no_time', explanation: `No ${type} vehicle that suits it has time for the drive.${hint}` };
}

export function laneIdsOf(lanes: readonly Lane[]): Record<string, string> {
  return Object.fromEntries(lanes.flatMap((lane) => lane.runs.map(({ id }) => [id, lane.id])));
}

/** The day with these lanes in place of its own. `tried` are the runs that were to be placed. */
export async function propose(day: Day, lanes: Lane[], tried: Run[], keepFree: KeepFree): Promise<Proposal> {
  const [was, now] = [laneIdsOf(day.lanes), laneIdsOf(lanes)];
  const leftOver = inTimeOrder(tried.filter(({ id }) => !now[id]));
  return {
    items: await presentLanes(day, lanes),
    unplanned: await day.roads.reckon((drive) =>
      leftOver.map((run) => ({
        ...presentRun(day, run),
        ...(run.start < day.now ? OVERDUE : whyLeftOver(lanes, run, keepFree, drive)),
      })),
    ),
    changes: inTimeOrder(tried)
      .filter(({ id }) => was[id] !== now[id])
      .map(({ id }) => ({ bookingId: id, vehicleId: now[id] ?? null, expectedVehicleId: was[id] ?? null })),
    keepFree,
  };
}
