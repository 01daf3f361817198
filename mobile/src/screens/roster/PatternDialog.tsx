import { shiftPattern, shiftsApi, type Shift, type ShiftPattern } from '@ambufleet/core/api/shifts';
import type { Interval } from '@ambufleet/core/intervals';
import { faultOfLastDay, shiftsOf } from '@ambufleet/core/shiftPattern';
import { addIst, DAY, istDay } from '@ambufleet/core/time';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useWrite } from '../../data/queries/hooks';
import { countOf, formatTime } from '../../text/format';
import { DateTimeField } from '../../ui/DateTimeField';
import { FormDialog } from '../../ui/FormDialog';
import { Grid } from '../../ui/Grid';
import type { Option } from '../../ui/option';
import { SelectField } from '../../ui/SelectField';
import { toast } from '../../ui/toast';
import { Toggle } from '../../ui/Toggle';
import { useZodForm } from '../../ui/useZodForm';
import { WeekdaysField } from '../../ui/WeekdaysField';

type Draft = Partial<Shift> & Interval;

interface PatternDialogProps {
  /** The one shift as its form opened, and as it has been typed since. */
  opened: Draft;
  first: Draft;
  drivers: Option[];
  vehicles: Option[];
  /** Goes back to adding one shift. */
  onSingle: (crew: Pick<Shift, 'driverId' | 'vehicleId'>) => void;
  onClose: () => void;
}

function monthFrom({ driverId, vehicleId, start, end }: Draft): Partial<ShiftPattern> {
  return {
    driverId,
    vehicleId,
    startTime: formatTime(start),
    endTime: formatTime(end),
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    firstDay: istDay(start),
    lastDay: istDay(addIst(start, 1, 'month') - DAY),
  };
}

export function PatternDialog({ opened, first, drivers, vehicles, onSingle, onClose }: PatternDialogProps) {
  const form = useZodForm(shiftPattern, monthFrom(opened));
  // What was typed for the one shift is unsaved here too.
  useEffect(() => form.reset(monthFrom(first), { keepDefaultValues: true }), [form, first]);
  const { control } = form;
  const pattern = shiftPattern.safeParse(useWatch({ control })).data;
  const count = pattern && !faultOfLastDay(pattern) ? countOf(shiftsOf(pattern).length, 'shift') : 'shifts';
  const add = useWrite(shiftsApi.addPattern, { onSuccess: () => toast('Shifts added') });

  return (
    <FormDialog
      title="Add shifts"
      form={form}
      saveLabel={`Add ${count}`}
      onSave={(body) => add.mutateAsync({ body })}
      onClose={onClose}
    >
      <SelectField control={control} name="driverId" label="Driver" options={drivers} />
      <SelectField control={control} name="vehicleId" label="Vehicle" options={vehicles} />
      <Grid least={140}>
        <DateTimeField control={control} name="startTime" mode="time" label="Start" />
        <DateTimeField
          control={control}
          name="endTime"
          mode="time"
          label="End"
          hint={pattern && pattern.endTime <= pattern.startTime ? 'On the next day.' : undefined}
        />
      </Grid>
      <Toggle label="Repeat on other days" value onChange={() => onSingle(form.getValues())} />
      <WeekdaysField control={control} name="weekdays" label="Days" />
      <Grid least={140}>
        <DateTimeField control={control} name="firstDay" mode="date" label="First day" />
        <DateTimeField control={control} name="lastDay" mode="date" label="Last day" />
      </Grid>
    </FormDialog>
  );
}
