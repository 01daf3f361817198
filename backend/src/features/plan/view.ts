import { lacking, nameNeeds } from '@ambufleet/core/api/needs';
import type { DayPlan, Placing, PlannedRun, PlanRun } from '@ambufleet/core/api/plan';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { DUE_AHEAD } from '@ambufleet/core/bookingStatus';
import { roundKm } from '@ambufleet/core/geo';
import { clampMoment, MINUTE, toIso, toMillis } from '@ambufleet/core/time';
import type { Day } from './day';
import { UNKNOWN_DRIVE } from './roads';
import { overlap, spellFor, walk, type Drive, type Lane, type Problem, type Run, type Step } from './rules';

export function minutesLate({ late }: Step): number {
  return Math.ceil(late / MINUTE);
}

export function presentRun(day: Day, { id, start, end }: Pick<Run, 'id' | 'start' | 'end'>): PlanRun {
  const { number, status, priority, patientName, vehicleType, needs, stops } = day.bookings.get(id)!;
  return {
    bookingId: id,
    number,
    status,
    priority,
    patientName,
    vehicleType,
    needs,
    stops,
    start: toIso(start),
    end: toIso(end),
  };
}

function explain(day: Day, lane: Lane, step: Step, { kind, otherId }: Problem): string {
  const { number: other, status, scheduledAt } = day.bookings.get(otherId ?? '') ?? {};
  // Such a run has no bar on this day to be seen overlapping.
  const isLeftFromYesterday = status === 'pending' && toMillis(scheduledAt!) < Math.min(day.start, day.now);
  const off = day.vehicles.get(lane.id)?.switchedOff;
  const wantsDriver = kind === 'no_shift' || (kind === 'no_time' && step.before.at <= step.leaveAt);
  if (off && wantsDriver && step.leaveAt < Math.min(day.now + DUE_AHEAD, toMillis(off.end)))
    return `${off.driverName} has gone off duty`;
  switch (kind) {
    case 'overlap':
      return isLeftFromYesterday ? `Held up by ${other}, which has not left yet` : `Overlaps ${other}`;
    case 'no_time':
      return `No time to get there${other ? ` after ${other}` : ''}: ${minutesLate(step)} min late`;
    case 'no_shift':
      return lane.spells.some((spell) => overlap(spell, step.run))
        ? 'The shift covers only part of it'
        : 'No driver on shift';
    case 'wrong_type':
      return `Needs ${VEHICLE_TYPE_NAMES[step.run.type]}, not ${VEHICLE_TYPE_NAMES[lane.type]}`;
    case 'equipment':
      return `Not carried: ${nameNeeds(lacking(step.run.needs, lane.carries))}`;
    case 'maintenance':
      return 'The vehicle is in maintenance';
  }
}

export function presentPlacing(day: Day, lane: Lane, step: Step): Placing {
  const { run, before, problems } = step;
  const cautious = Math.max(run.start - UNKNOWN_DRIVE, spellFor(lane, run)?.start ?? -Infinity);
  return {
    vehicleId: lane.id,
    leaveAt: toIso(before.spot === null ? cautious : step.leaveAt),
    emptyKm: before.spot === null ? 0 : roundKm(step.km),
    problems: problems.map(({ kind }) => kind),
    explanations: problems.map((problem) => explain(day, lane, step, problem)),
  };
}

export function pencilledRuns(day: Day, lanes: readonly Lane[], drive: Drive): PlannedRun[] {
  return lanes.flatMap((lane) =>
    walk(lane, drive)
      .filter(({ run }) => run.start < day.end)
      .map((step) => ({ ...presentRun(day, step.run), ...presentPlacing(day, lane, step) })),
  );
}

/** The trips that are under way or done. */
function sentRuns(day: Day): PlannedRun[] {
  return [...day.bookings.values()].flatMap((booking) => {
    const { id, vehicleId, dispatchedAt: leaveAt, droppedAt } = booking;
    const lane = leaveAt && day.lanes.find((lane) => lane.id === vehicleId);
    if (!lane) return [];
    const end = droppedAt ? toMillis(droppedAt) : (day.tripEnds.get(id) ?? day.now);
    if (!overlap(day, { start: toMillis(leaveAt), end })) return [];
    const start = toMillis(clampMoment(booking.scheduledAt, leaveAt, booking.pickedUpAt ?? end));
    return {
      ...presentRun(day, { id, start, end }),
      vehicleId: lane.id,
      leaveAt,
      emptyKm: 0,
      problems: [],
      explanations: [],
    };
  });
}

export async function presentLanes(day: Day, lanes: readonly Lane[]): Promise<PlannedRun[]> {
  return [...sentRuns(day), ...(await day.roads.reckon((drive) => pencilledRuns(day, lanes, drive)))];
}

export async function presentDay(day: Day): Promise<DayPlan> {
  return {
    date: day.date,
    items: await presentLanes(day, day.lanes),
    unplanned: day.tray.map((run) => presentRun(day, run)),
    vehicles: [...day.vehicles.values()],
    whenReady: [...day.bookings.values()].filter(({ whenReady }) => whenReady).length,
  };
}
