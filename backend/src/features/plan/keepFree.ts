import type { KeepFree } from '@ambufleet/core/api/plan';
import { VEHICLE_TYPES, type VehicleType } from '@ambufleet/core/api/vehicles';
import { HOUR } from '@ambufleet/core/time';
import type { Context } from '../../http/host';
import type { Day } from './day';
import type { Span } from './rules';
import { hasStandbys, isIdle } from './solver/watches';

/** How many pickups of each type the forecast expects. Demand gives it to the plan. */
export type ExpectPickups = (
  context: Context,
  orgId: string,
  span: Span,
) => Promise<Partial<Record<VehicleType, number>>>;

const EMERGENCY_TYPES = ['BLS', 'ALS'] as const;
const A_CALL_TAKES = HOUR;
/** The share of the time for which the free vehicles should be enough. */
const ENOUGH = 0.9;

/** Calls come at random, so the number under way at once is Poisson. */
export function vehiclesFor(meanAtOnce: number, most: number): number {
  let [count, chance] = [0, Math.exp(-meanAtOnce)];
  for (let covered = chance; covered < ENOUGH && count < most; covered += chance)
    chance *= meanAtOnce / ++count;
  return count;
}

/** Enough for the calls that are expected beyond those booked, but never over half of the vehicles on shift. */
export async function usualKeepFree(
  context: Context,
  day: Day,
  expectPickups: ExpectPickups,
): Promise<KeepFree> {
  const runs = [...day.tray, ...day.lanes.flatMap((lane) => lane.runs)].filter(
    ({ start, end }) => end > day.now && start < day.end,
  );
  if (runs.length === 0) return {};
  const span = {
    start: Math.min(...runs.map(({ start }) => start)),
    end: Math.max(...runs.map(({ end }) => end)),
  };
  const expected = await expectPickups(context, day.organisation.id, span);
  const idle = day.lanes.filter((lane) => isIdle(lane, day.end));
  const keepFree: KeepFree = {};
  for (const type of VEHICLE_TYPES) {
    const unbooked = Math.max(0, (expected[type] ?? 0) - runs.filter((run) => run.type === type).length);
    const half = Math.floor(idle.filter((lane) => lane.type === type).length / 2);
    let keep = vehiclesFor((unbooked * A_CALL_TAKES) / (span.end - span.start), half);
    const staffed = day.tray.filter((run) => run.type === type && hasStandbys(idle, run, { [type]: 1 }));
    for (const run of staffed) while (!hasStandbys(idle, run, { [type]: 2 * keep })) keep--;
    keepFree[type] = keep;
  }
  return keepFree;
}

/** What the screen proposes. Even with no calls forecast, it keeps one of each emergency type that can spare one. */
export function advisedKeepFree(day: Day, usual: KeepFree): KeepFree {
  const idle = day.lanes.filter((lane) => isIdle(lane, day.end));
  const advised = { ...usual };
  for (const type of EMERGENCY_TYPES)
    advised[type] ||= Number(day.tray.some((run) => hasStandbys(idle, { ...run, type }, { [type]: 2 })));
  return advised;
}
