import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Draft, DraftSlot } from './draft';
import { formSchema, type BookingFormState } from './formSchema';
import { isSame, type FormValues } from './values';

type DraftNotes = Omit<Draft, 'values'>;

/** The form's state, with every change kept as a draft until `finish`. */
export function useBookingForm(initial: FormValues, slot: DraftSlot, initialNotes: DraftNotes = {}) {
  const form: BookingFormState = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: slot.found?.values ?? initial,
  });
  const [isRestored, setRestored] = useState(slot.found !== null);
  const notes = useRef<DraftNotes | null>(slot.found ?? initialNotes);
  const untouched = useRef(initial);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          if (!notes.current) return;
          const isWorthKeeping = notes.current.unanswered || !isSame(values, untouched.current);
          void slot.keep(isWorthKeeping ? { ...notes.current, values } : null);
        },
      }),
    [form, slot],
  );

  return {
    form,
    isRestored,
    notes: () => notes.current ?? {},
    note(change: DraftNotes): Promise<unknown> {
      notes.current = { ...notes.current, ...change };
      return slot.keep({ ...notes.current, values: form.getValues() });
    },
    startOver(values: FormValues, fresh: DraftNotes = {}): void {
      [notes.current, untouched.current] = [fresh, values];
      form.reset(values);
      setRestored(false);
      void slot.keep(null);
    },
    finish(): void {
      notes.current = null;
      void slot.keep(null);
    },
  };
}
