import type { BookingInput } from '@ambufleet/core/api/bookingRecord';
import { formSchema } from '../formSchema';
import { isSame, type FormValues } from '../values';

/** The part of a request that differs between two states of the form. Empty while `after` cannot be saved. */
export function changedFields(before: FormValues, after: FormValues): Partial<BookingInput> {
  const [was, now] = [before, after].map((values) => formSchema.safeParse(values).data?.booking);
  const changed = Object.entries(now ?? {}).filter(
    ([name, value]) => !isSame(value, was?.[name as keyof BookingInput]),
  );
  const fields: Partial<BookingInput> = Object.fromEntries(changed);
  // New stops without a distance would be measured afresh.
  return fields.stops ? { ...fields, manualKm: now?.manualKm } : fields;
}
