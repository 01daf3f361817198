import { shiftInput, shiftsApi, type Shift } from '@ambufleet/core/api/shifts';
import { RecordDialog } from '../../components/records/RecordDialog';
import { DateTimeField } from '../../ui/DateTimeField';
import type { Option } from '../../ui/option';
import { SelectField } from '../../ui/SelectField';
import { useZodForm } from '../../ui/useZodForm';

interface ShiftDialogProps {
  /** With an id, the shift to edit; without, what a new one starts from. */
  shift: Partial<Shift>;
  drivers: Option[];
  vehicles: Option[];
  onClose: () => void;
}

export function ShiftDialog({
  shift: { id, driverId, vehicleId, start, end },
  drivers,
  vehicles,
  onClose,
}: ShiftDialogProps) {
  const form = useZodForm(shiftInput, { driverId, vehicleId, start, end });
  const { control } = form;
  return (
    <RecordDialog
      noun="shift"
      calls={shiftsApi}
      record={id ? { id } : undefined}
      form={form}
      onClose={onClose}
      ifDeleted="The vehicle goes offline for these hours. A trip under way carries on."
    >
      <SelectField control={control} name="driverId" label="Driver" options={drivers} />
      <SelectField control={control} name="vehicleId" label="Vehicle" options={vehicles} />
      <DateTimeField control={control} name="start" label="Start" />
      <DateTimeField control={control} name="end" label="End" hint="A night shift ends on the next day." />
    </RecordDialog>
  );
}
