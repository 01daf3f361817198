import type { KeptDraft } from './draftTypes';
import type { Submission } from './formSchema';
import { blankValues, bookingAgain, withItsDirections, type FormValues } from './values';

/** As the first release stored it: no id on `base`, and a lost save as its request. */
interface FirstDraft {
  savedAt: number;
  values: FormValues;
  base?: { version: number; values: FormValues };
  unanswered?: { key: string; submission: Submission };
}

/** All in one value, each under a name such as `USER New booking ` or `USER Edit BOOKING`. */
export type FirstDrafts = Record<string, FirstDraft>;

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

export function fromFirstRelease(drafts: FirstDrafts): KeptDraft[] {
  return Object.entries(drafts).map(([name, { values, base, unanswered, savedAt }]) => {
    const [userId = '', , bookingId = ''] = name.split(' ');
    return {
      ...{ id: name.trim().replaceAll(' ', '-'), userId, editOf: base ? bookingId : null, savedAt },
      values: { ...values, stops: values.stops.map(withItsDirections) },
      base: base && { ...base, id: bookingId },
      unanswered: unanswered && { key: unanswered.key, values: valuesSent(unanswered.submission) },
    };
  });
}

export function withEveryField({ values, base, unanswered, ...rest }: KeptDraft): KeptDraft {
  return {
    ...rest,
    values: complete(values),
    base: base && { ...base, values: complete(base.values) },
    unanswered: unanswered && { ...unanswered, values: complete(unanswered.values) },
  };
}
