import { WHEN_READY } from '@ambufleet/core/api/bookings';
import { returnTime } from '@ambufleet/core/series';
import { istDay } from '@ambufleet/core/time';
import { useWatch } from 'react-hook-form';
import { DateTimeField } from '../../ui/DateTimeField';
import { SelectField } from '../../ui/SelectField';
import type { BookingFormState } from './formSchema';

const RETURNS = [
  { value: 'timed', label: 'At a time' },
  { value: WHEN_READY, label: 'When ready' },
];

/** The way home from each trip of a repeat, whose first is at `outward`. */
export function ReturnFields({
  form: { control },
  outward,
}: {
  form: BookingFormState;
  outward: string | null;
}) {
  const [leg, time] = useWatch({ control, name: ['returnLeg', 'returnTime'] });
  const isNextDay = outward && time && istDay(returnTime(outward, time)) !== istDay(outward);
  return (
    <>
      <SelectField
        pills
        control={control}
        name="returnLeg"
        label="Return"
        none="None"
        options={RETURNS}
        hint={leg ? 'Each return is a trip of its own, with its own fare and code.' : undefined}
      />
      {leg === 'timed' && (
        <DateTimeField
          control={control}
          name="returnTime"
          mode="time"
          label="Return time"
          hint={isNextDay ? 'That is on the day after each outward trip.' : undefined}
        />
      )}
    </>
  );
}
