import { bookingInput, type BookingInput } from '@ambufleet/core/api/bookingRecord';
import { bookingsApi, MAX_REPEATS } from '@ambufleet/core/api/bookings';
import { instant, rangeEnd } from '@ambufleet/core/api/fields';
import { repeatTimes } from '@ambufleet/core/repeats';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { boardingStop, leavesDropOpen, stopsToSave, type FormValues } from './values';

export interface Submission {
  booking: BookingInput;
  repeat: { weekdays: number[]; until: string; returnAt?: string | null } | null;
}

export type BookingFormState = UseFormReturn<FormValues, unknown, Submission>;

export function scheduledTime({
  when,
  scheduledAt,
}: Pick<FormValues, 'when' | 'scheduledAt'>): string | null {
  return when === 'now' ? null : (instant.safeParse(scheduledAt).data ?? null);
}

/** The trips that a repeat would book, or null while its time or last day is missing. */
export function plannedTrips(values: Pick<FormValues, 'when' | 'scheduledAt' | 'weekdays' | 'until'>) {
  const [first, until] = [scheduledTime(values), rangeEnd.safeParse(values.until).data];
  return first && until ? repeatTimes(first, values.weekdays, until) : null;
}

export function returnAtOf({ returnLeg, returnTime }: FormValues): string | null {
  return returnLeg === 'timed' ? returnTime : returnLeg;
}

type Fault = [path: PropertyKey[], message: string];

function faultsOfStops(values: FormValues): Fault[] {
  return stopsToSave(values).flatMap((stop): Fault[] => {
    const message = stop.text.trim() ? 'Choose a place from the list, or tap the map.' : 'is required';
    return stop.place ? [] : [[['stops', values.stops.indexOf(stop)], message]];
  });
}

function faultsOfTime(values: FormValues): Fault[] {
  if (values.when === 'now') return [];
  if (!scheduledTime(values)) return [[['scheduledAt'], 'must be a date and a time']];
  if (values.when === 'later') return [];
  const weekdays = bookingsApi.createSeries.body.shape.weekdays.safeParse(values.weekdays).error?.issues[0];
  if (weekdays) return [[['weekdays'], 'Choose at least one day.']];
  if (returnAtOf(values) === '') return [[['returnTime'], 'is required']];
  const count = plannedTrips(values)?.length ?? 0;
  if (count > MAX_REPEATS)
    return [[['until'], `That is more than ${MAX_REPEATS} trips. Choose an earlier date.`]];
  return count === 0 ? [[['until'], 'must be on or after the first trip']] : [];
}

/** The server's own rules, with the few that only a half-filled form needs. */
export const formSchema = z.custom<FormValues>().transform((values, context): Submission => {
  const inUse = stopsToSave(values);
  const checked = bookingInput.safeParse({
    ...values,
    ...(leavesDropOpen(values) && { manualKm: null, fixedPriceId: null }),
    scheduledAt: scheduledTime(values),
    stops: inUse.map((stop) => ({
      ...stop.place,
      address: stop.place?.address.slice(0, 300),
      kind: stop === values.stops.at(-1) ? 'drop' : 'pickup',
      directions: stop.directions,
      boards: stop === boardingStop(values.stops),
    })),
  });
  const unplaced = faultsOfStops(values);
  const faults = [...unplaced, ...faultsOfTime(values)];
  for (const { path, message } of checked.error?.issues ?? []) {
    if (path[0] !== 'stops') faults.push([path, message]);
    else if (unplaced.length === 0)
      faults.push([['stops', values.stops.indexOf(inUse[Number(path[1] ?? 0)]!)], message]);
  }
  for (const [path, message] of faults) context.addIssue({ code: 'custom', path, message });
  if (!checked.success) return z.NEVER;
  const { when, weekdays, until } = values;
  return {
    booking: checked.data,
    repeat: when === 'repeat' ? { weekdays, until, returnAt: returnAtOf(values) } : null,
  };
});
