import type { EarlierPatient } from '@ambufleet/core/api/intake';
import { useRef } from 'react';
import type { BookingFormState } from './formSchema';
import { blankStop, boardingStop, bookingAgain, emergencyType, isSame, type FormValues } from './values';

/** Fills the form from an earlier patient. What this call has already given wins over what the last one gave. */
export function useEarlierPatient(form: BookingFormState, blank: FormValues) {
  /** What each field holds unless the user has changed it, so that a second choice replaces the first. */
  const unchanged = useRef(blank);
  return (patient: EarlierPatient): void => {
    const [current, earlier] = [form.getValues(), bookingAgain(patient)];
    // Where they went last time, and in what, says nothing of where an emergency goes.
    if (current.priority === 'emergency') {
      earlier.vehicleType = emergencyType(earlier.vehicleType);
      earlier.stops = [boardingStop(earlier.stops) ?? blankStop(), blankStop()];
    }
    const isGiven = (name: keyof FormValues): boolean => {
      if (name === 'hospitalId' && blank.hospitalId) return true;
      // BLS is there from the start, so only the touch shows that it was chosen.
      if (name === 'vehicleType' && form.getFieldState(name).isTouched) return true;
      if (name === 'stops' && current.stops.every(({ text }) => text.trim() === '')) return false;
      return !isSame(current[name], unchanged.current[name]);
    };
    const names = Object.keys(earlier) as (keyof FormValues)[];
    const taken = Object.fromEntries(names.flatMap((name) => (isGiven(name) ? [] : [[name, earlier[name]]])));
    unchanged.current = { ...unchanged.current, ...taken };
    form.reset({ ...current, ...taken }, { keepTouched: true });
  };
}
