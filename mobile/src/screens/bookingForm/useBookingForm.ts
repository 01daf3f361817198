import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { DraftSlot } from './draft';
import type { Draft, Stored } from './draftTypes';
import { formSchema, type BookingFormState } from './formSchema';
import { changesBetween } from './saving/changes';
import type { FormValues } from './values';

type Notes = Omit<Draft, 'values'>;

/** The form's state, with every change kept as a draft until `finish`. `edited` is the booking that it edits. */
export function useBookingForm(slot: DraftSlot, initial: FormValues, edited?: Stored) {
  const form: BookingFormState = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: slot.found?.values ?? initial,
  });
  const [isRestored, setRestored] = useState(slot.found !== null);
  const [notes, setNotes] = useState<Notes>(slot.found ?? { base: edited });
  /** A save outlasts the render that began it, so it reads these. */
  const latest = useRef({ notes, isFinished: false, isOpen: true });

  function keep(): Promise<boolean> {
    const { notes, isFinished } = latest.current;
    const values = form.getValues();
    const isWorthKeeping =
      notes.unanswered ||
      values.linkId ||
      notes.base?.isOwnSave ||
      changesBetween(notes.base?.values ?? initial, values).length > 0;
    return slot.keep(isWorthKeeping && !isFinished ? { ...notes, values } : null);
  }

  /** False if another tab has taken the draft. */
  function note(change: Notes): Promise<boolean> {
    latest.current.notes = { ...latest.current.notes, ...change };
    setNotes(latest.current.notes);
    return keep();
  }

  const onChange = useEffectEvent(() => void keep());
  useEffect(() => {
    const state = latest.current;
    state.isOpen = true;
    // Takes over the draft that it opened with.
    onChange();
    const unsubscribe = form.subscribe({ formState: { values: true }, callback: () => onChange() });
    return () => {
      state.isOpen = false;
      unsubscribe();
    };
  }, [form]);

  return {
    form,
    isRestored,
    notes,
    latestNotes: () => latest.current.notes,
    note,
    /** Goes on with `values`, as changes to `base`, or as a new booking. */
    rebase(base: Stored | undefined, values: FormValues): void {
      form.reset(values);
      setRestored(false);
      void note({ base, unanswered: undefined });
    },
    /** Sets the call aside as it stands. */
    hold: () => slot.keep({ ...latest.current.notes, values: form.getValues() }),
    /** Erases the draft. False if the user has left the form meanwhile. */
    finish(): boolean {
      latest.current.isFinished = true;
      void keep();
      return latest.current.isOpen;
    },
  };
}

export type BookingDraft = ReturnType<typeof useBookingForm>;
