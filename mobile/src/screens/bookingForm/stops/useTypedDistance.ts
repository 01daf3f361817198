import type { StopPoint } from '@ambufleet/core/api/routing';
import { useRef } from 'react';
import type { BookingFormState } from '../formSchema';
import { isSame } from '../values';

/** A typed distance belongs to the stops that it was typed for: it leaves when they move, and returns with them. */
export function useTypedDistance(form: BookingFormState) {
  const setAside = useRef<{ stops: StopPoint[]; km: number } | null>(null);
  return (before: StopPoint[], after: StopPoint[]): void => {
    if (isSame(before, after)) return;
    const [km, earlier] = [form.getValues('manualKm'), setAside.current];
    const isBack = earlier && isSame(earlier.stops, after);
    if (km !== null || isBack) setAside.current = km === null ? null : { stops: before, km };
    form.setValue('manualKm', isBack ? earlier.km : null);
  };
}
