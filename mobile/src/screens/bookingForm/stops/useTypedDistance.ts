import type { Point } from '@ambufleet/core/geo';
import { useRef } from 'react';
import type { BookingFormState } from '../formSchema';
import { isSame } from '../values';

/** A typed distance belongs to the stops that it was typed for: it leaves when they move, and returns with them. */
export function useTypedDistance(form: BookingFormState) {
  const setAside = useRef<{ positions: Point[]; km: number } | null>(null);
  return (before: Point[], after: Point[]): void => {
    if (isSame(before, after)) return;
    const [km, earlier] = [form.getValues('manualKm'), setAside.current];
    const isBack = earlier && isSame(earlier.positions, after);
    if (km !== null || isBack) setAside.current = km === null ? null : { positions: before, km };
    form.setValue('manualKm', isBack ? earlier.km : null);
  };
}
