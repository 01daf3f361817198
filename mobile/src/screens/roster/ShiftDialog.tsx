import { shiftInput, shiftsApi, type Shift } from '@ambufleet/core/api/shifts';
import { within } from '@ambufleet/core/intervals';
import { toIso } from '@ambufleet/core/time';
import { RecordDialog } from '../../components/records/RecordDialog';
import { deletionsOf, reachOfEdit, type ChosenCell } from '../../components/roster/entryEditing';
import { hoursOf, isLong } from '../../components/roster/week';
import { DateTimeField } from '../../ui/DateTimeField';
import type { Option } from '../../ui/option';
import { SelectField } from '../../ui/SelectField';
import { useZodForm } from '../../ui/useZodForm';

interface ShiftDialogProps extends ChosenCell<Shift> {
  drivers: Option[];
  vehicles: Option[];
  onClose: () => void;
}

/** A relief gets a shift of their own, so that the suspended one is there for its driver to come back to. */
function reliefFor(gap: Shift, day: number, now: number): Partial<Shift> {
  const ahead = within(gap, { start: toIso(now) }) ?? gap;
  const { start, end } = (isLong(gap) && within(ahead, hoursOf(day))) || ahead;
  return { vehicleId: gap.vehicleId, start, end };
}

export function ShiftDialog({ record, values, day, now, drivers, vehicles, onClose }: ShiftDialogProps) {
  const gap = record?.suspended ? record : undefined;
  const form = useZodForm(shiftInput, gap ? reliefFor(gap, day, now) : values);
  const { control } = form;
  return (
    <RecordDialog
      noun="shift"
      description={
        gap
          ? `${gap.driverName} is not driving for now, so ${gap.regNumber} needs a relief for these hours.`
          : record && reachOfEdit('shift', record, now)
      }
      calls={shiftsApi}
      record={gap ? undefined : record}
      form={form}
      onClose={onClose}
      ifDeleted={record ? deletionsOf('shift', record, day, now) : []}
    >
      <SelectField control={control} name="driverId" label="Driver" options={drivers} />
      <SelectField control={control} name="vehicleId" label="Vehicle" options={vehicles} />
      <DateTimeField control={control} name="start" label="Start" />
      <DateTimeField control={control} name="end" label="End" hint="A night shift ends on the next day." />
    </RecordDialog>
  );
}
