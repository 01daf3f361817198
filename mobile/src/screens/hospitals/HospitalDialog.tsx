import { hospitalInput, hospitalPlace, hospitalsApi, type Hospital } from '@ambufleet/core/api/hospitals';
import { formatPhone } from '@ambufleet/core/phone';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { PinMap } from '../../components/place/PinMap';
import { PlaceField } from '../../components/place/PlaceField';
import { RecordDialog } from '../../components/records/RecordDialog';
import type { EditorProps } from '../../components/records/useEditor';
import { NumberField } from '../../ui/NumberField';
import { SwitchField } from '../../ui/SwitchField';
import { TextField } from '../../ui/TextField';
import { useZodForm } from '../../ui/useZodForm';

const schema = hospitalInput.extend({
  otherNames: z
    .string()
    .transform((typed) => [...new Set(typed.split(',').map((name) => name.trim()))].filter(Boolean))
    .superRefine((names, context) => {
      const fault = hospitalInput.shape.otherNames.safeParse(names).error?.issues[0];
      if (fault) context.addIssue(fault.message);
    }),
});

export function HospitalDialog({ record, onClose }: EditorProps<Hospital>) {
  const form = useZodForm(schema, {
    name: '',
    creditDays: 30,
    active: true,
    ...record,
    otherNames: record?.otherNames.join(', ') ?? '',
    billingPhone: formatPhone(record?.billingPhone ?? ''),
  });
  const { control } = form;
  const place = hospitalPlace.safeParse(useWatch({ control, name: 'place' })).data;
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
      <TextField
        control={control}
        name="otherNames"
        label="Also called"
        hint="What callers say, with commas between: SMS, Bada Aspatal."
      />
      <PlaceField
        optional
        control={control}
        name="place"
        label="Where"
        hint="With a pin, it comes first in a booking's search."
      />
      {place && (
        <PinMap place={place} onMove={(moved) => form.setValue('place', moved, { shouldDirty: true })} />
      )}
      <TextField control={control} name="billingName" label="Billing contact" autoCapitalize="words" />
      <TextField control={control} name="billingPhone" label="Billing phone" inputMode="tel" />
      <TextField control={control} name="billingAddress" label="Billing address" />
      <TextField
        control={control}
        name="gstin"
        label="GSTIN (optional)"
        autoCapitalize="characters"
        hint="Printed on the invoices issued from now on."
      />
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
