import { shiftPattern, shiftsApi, type Shift } from '@ambufleet/core/api/shifts';
import type { Interval } from '@ambufleet/core/intervals';
import { faultOfLastDay, shiftsOf } from '@ambufleet/core/shiftPattern';
import { addIst, DAY, istDay } from '@ambufleet/core/time';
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

interface PatternDialogProps {
  first: Partial<Shift> & Interval;
  drivers: Option[];
  vehicles: Option[];
  /** Goes back to adding one shift. */
  onSingle: () => void;
  onClose: () => void;
}

export function PatternDialog({ first, drivers, vehicles, onSingle, onClose }: PatternDialogProps) {
  const form = useZodForm(shiftPattern, {
    driverId: first.driverId,
    vehicleId: first.vehicleId,
    startTime: formatTime(first.start),
    endTime: formatTime(first.end),
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    firstDay: istDay(first.start),
    lastDay: istDay(addIst(first.start, 1, 'month') - DAY),
  });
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
      <Toggle label="Repeat on other days" value onChange={onSingle} />
      <WeekdaysField control={control} name="weekdays" label="Days" />
      <Grid least={140}>
        <DateTimeField control={control} name="firstDay" mode="date" label="First day" />
        <DateTimeField control={control} name="lastDay" mode="date" label="Last day" />
      </Grid>
    </FormDialog>
  );
}
