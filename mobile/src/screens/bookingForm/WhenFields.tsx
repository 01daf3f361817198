import { MAX_REPEATS } from '@ambufleet/core/api/bookings';
import { hasPassed } from '@ambufleet/core/repeats';
import { formatIst, HOUR, MINUTE } from '@ambufleet/core/time';
import { useWatch } from 'react-hook-form';
import { useNow } from '../../platform/clock';
import { countOf, formatDate, formatWhen } from '../../text/format';
import { DateTimeField } from '../../ui/DateTimeField';
import { Field } from '../../ui/Field';
import { WALL_FORMATS } from '../../ui/inputProps';
import { Notice } from '../../ui/Notice';
import { Segments } from '../../ui/Segments';
import { WeekdaysField } from '../../ui/WeekdaysField';
import { plannedTrips, scheduledTime, type BookingFormState } from './formSchema';
import { ReturnFields } from './ReturnFields';
import type { FormValues } from './values';

const TIMINGS = [
  { value: 'now', label: 'Now' },
  { value: 'later', label: 'Later' },
  { value: 'repeat', label: 'Repeat' },
] as const;
const HALF_HOUR = 30 * MINUTE;

function describeTrips(trips: string[] | null, now: number): string {
  const [first, last] = [trips?.[0], trips?.at(-1)];
  if (!trips || !first || !last) return `Up to ${MAX_REPEATS} trips, each with its own code.`;
  if (trips.length > MAX_REPEATS) return `That is more than ${MAX_REPEATS} trips.`;
  return `${countOf(trips.length, 'trip')}, from ${formatWhen(first, now)} to ${formatDate(last)}, each with its own code.`;
}

export function WhenFields({ form, mayRepeat }: { form: BookingFormState; mayRepeat: boolean }) {
  const { control, setValue } = form;
  const now = useNow();
  const [when, scheduledAt, weekdays, until] = useWatch({
    control,
    name: ['when', 'scheduledAt', 'weekdays', 'until'],
  });
  const time = scheduledTime({ when, scheduledAt });

  function choose(timing: FormValues['when']): void {
    const inAboutAnHour = Math.ceil((now + HOUR) / HALF_HOUR) * HALF_HOUR;
    setValue('when', timing);
    if (timing !== 'now' && !scheduledAt)
      setValue('scheduledAt', formatIst(inAboutAnHour, WALL_FORMATS.datetime));
  }

  return (
    <>
      <Field label="When">
        <Segments
          label="When"
          options={mayRepeat || when === 'repeat' ? TIMINGS : TIMINGS.slice(0, 2)}
          value={when}
          onChange={choose}
        />
      </Field>
      {when !== 'now' && (
        <DateTimeField
          control={control}
          name="scheduledAt"
          label={when === 'later' ? 'Pickup time' : 'Starting'}
        />
      )}
      {time && hasPassed(time, now) && <Notice tone="amber" message="That time has passed." />}
      {when === 'repeat' && (
        <>
          <WeekdaysField control={control} name="weekdays" label="Days" />
          <DateTimeField
            control={control}
            name="until"
            mode="date"
            label="Last day"
            hint={describeTrips(plannedTrips({ when, scheduledAt, weekdays, until }), now)}
          />
          <ReturnFields form={form} outward={time} />
        </>
      )}
    </>
  );
}
