import { WEEKDAY_NAMES } from '@ambufleet/core/api/demand';
import { shiftsApi, type ShiftPattern } from '@ambufleet/core/api/shifts';
import { describeInterval, within, type Interval } from '@ambufleet/core/intervals';
import { faultOfLastDay, shiftsOf } from '@ambufleet/core/shiftPattern';
import { formatIst, istDay } from '@ambufleet/core/time';
import { and, eq } from 'drizzle-orm';
import { readTime } from '../../csv/times';
import { shifts } from '../../db/schema/shifts';
import type { Db } from '../../db/types';
import { touches } from '../shifts/rosterHours';
import type { Directory } from './directory';
import { asBody, BadRow, inCell, readFields, type Step, type Typed } from './rowFields';
import { EVERY_DAY, readHours } from './timeCells';

async function readPattern(
  { to, ...cells }: Typed,
  directory: Directory,
  now: string,
): Promise<ShiftPattern> {
  const typed: Typed = {
    ...(to && { [readTime(to, directory.dates.order) ? 'lastDay' : 'end']: to }),
    ...cells,
  };
  const {
    weekdays = EVERY_DAY,
    daysOff = [],
    date,
    ...fields
  } = await readFields('roster', typed, directory);
  const hours = [typed.hours, typed.end].filter(Boolean).join('-');
  const [startTime, endTime] = await inCell('The hours', hours, () => readHours(hours));
  const worked = (weekdays as number[]).filter((day) => !(daysOff as number[]).includes(day));
  const onlyOn = typed.onlyOn?.split(',');
  const pattern = {
    firstDay: date ?? onlyOn?.[0] ?? istDay(now),
    lastDay: date ?? onlyOn?.at(-1),
    onlyOn,
    ...fields,
    startTime,
    endTime,
    weekdays: worked,
  };
  return asBody('roster', shiftsApi.addPattern, pattern, typed) as ShiftPattern;
}

/** Turns a sheet's rows into shift patterns. It only ever adds shifts. */
export function rosterSteps(
  db: Db,
  directory: Directory,
  now: string,
): (typed: Typed, row: number) => Promise<Step> {
  /** By driver and by vehicle. A preview stores none of them, so the database cannot see these clashes. */
  const planned = new Map<string, (Interval & { row: number })[]>();

  return async (typed, row) => {
    const pattern = await readPattern(typed, directory, now);
    const fault = faultOfLastDay(pattern);
    if (fault) throw new BadRow(`Last day ${fault}.`);
    const { driverId, vehicleId, startTime, endTime, weekdays } = pattern;
    const wanted = shiftsOf(pattern);
    const held = await db
      .select({ start: shifts.start, end: shifts.end })
      .from(shifts)
      .where(
        and(
          eq(shifts.driverId, driverId),
          eq(shifts.vehicleId, vehicleId),
          touches(shifts, wanted[0]!.start, wanted.at(-1)!.end),
        ),
      );
    const missing = wanted.filter(
      ({ start, end }) => !held.some((shift) => shift.start === start && shift.end === end),
    );
    if (missing.length === 0) return { outcome: 'same', detail: '' };

    const crew = [driverId, vehicleId];
    const clash = crew
      .flatMap((id) => planned.get(id) ?? [])
      .find((other) => missing.some((hours) => within(other, hours)));
    if (clash) throw new BadRow(`This overlaps the shift of row ${clash.row}, ${describeInterval(clash)}.`);
    const [first, last] = [missing[0]!, missing.at(-1)!].map(({ start }) => formatIst(start, 'D MMM YYYY'));
    const days =
      weekdays.length === EVERY_DAY.length
        ? 'every day'
        : weekdays.map((day) => WEEKDAY_NAMES[day]).join(', ');
    const when =
      missing.length === 1
        ? first
        : `${pattern.onlyOn ? '' : `${days} · `}${missing.length} shifts, ${first} to ${last}`;
    return {
      outcome: 'added',
      detail: `${directory.nameOf(vehicleId)} · ${startTime}–${endTime} · ${when}`,
      write: { endpoint: shiftsApi.addPattern, id: '', body: pattern },
      settle() {
        for (const id of crew)
          planned.set(id, [...(planned.get(id) ?? []), ...missing.map((hours) => ({ ...hours, row }))]);
      },
    };
  };
}
