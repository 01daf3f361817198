import { hospitalInput, hospitalsApi, type Hospital } from '@ambufleet/core/api/hospitals';
import { formatPhone } from '@ambufleet/core/phone';
import { RecordDialog } from '../../components/records/RecordDialog';
import type { EditorProps } from '../../components/records/useEditor';
import { NumberField } from '../../ui/NumberField';
import { SwitchField } from '../../ui/SwitchField';
import { TextField } from '../../ui/TextField';
import { useZodForm } from '../../ui/useZodForm';

export function HospitalDialog({ record, onClose }: EditorProps<Hospital>) {
  const form = useZodForm(hospitalInput, {
    name: '',
    creditDays: 30,
    active: true,
    ...record,
    billingPhone: formatPhone(record?.billingPhone ?? ''),
  });
  const { control } = form;
  return (
    <RecordDialog
      noun="hospital"
      calls={hospitalsApi}
      record={record}
      form={form}
      onClose={onClose}
      ifDeleted="Its past bookings and invoices stay."
    >
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <TextField control={control} name="billingName" label="Billing contact" autoCapitalize="words" />
      <TextField control={control} name="billingPhone" label="Billing phone" inputMode="tel" />
      <TextField control={control} name="billingAddress" label="Billing address" />
      <NumberField
        control={control}
        name="creditDays"
        label="Credit days"
        hint="An invoice falls due this long after it is issued."
      />
      {record && (
        <SwitchField
          control={control}
          name="active"
          label="Active"
          hint="Switching this off stops new bookings."
        />
      )}
    </RecordDialog>
  );
}
