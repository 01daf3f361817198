import type { Draft } from './draftTypes';
import type { Submission } from './formSchema';
import { blankValues, bookingAgain, withItsDirections, type FormValues } from './values';

/** As the first release stored it: no id on `base`, and a lost save as its request. */
export interface FirstDraft {
  values: FormValues;
  base?: { version: number; values: FormValues };
  unanswered?: { key: string; submission: Submission };
}

/** A field that the form has gained since opens blank. */
function complete(values: FormValues): FormValues {
  return { ...blankValues(null), ...values };
}

function valuesSent({ booking, repeat }: Submission): FormValues {
  const { patientPhone, scheduledAt, manualKm, stops, ...fields } = booking;
  const trip = { patientPhone, ...fields, stops: stops.map((stop, at) => ({ ...stop, seq: at + 1 })) };
  return {
    ...bookingAgain(trip as Parameters<typeof bookingAgain>[0]),
    manualKm: manualKm ?? null,
    ...(scheduledAt && { when: repeat ? 'repeat' : 'later', scheduledAt }),
    ...repeat,
  };
}

/** `purpose` ends with the booking's id, for an edit. */
export function fromFirstRelease({ values, base, unanswered }: FirstDraft, purpose: string): Draft {
  return {
    values: { ...values, stops: values.stops.map(withItsDirections) },
    base: base && { ...base, id: purpose.split(' ').at(-1) ?? '' },
    unanswered: unanswered && { key: unanswered.key, values: valuesSent(unanswered.submission) },
  };
}

export function withEveryField({ values, base, unanswered }: Draft): Draft {
  return {
    values: complete(values),
    base: base && { ...base, values: complete(base.values) },
    unanswered: unanswered && { ...unanswered, values: complete(unanswered.values) },
  };
}
