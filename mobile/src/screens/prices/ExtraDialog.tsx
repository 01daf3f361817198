import { extraInput, extrasApi, type Extra } from '@ambufleet/core/api/extras';
import { RecordDialog } from '../../components/records/RecordDialog';
import type { EditorProps } from '../../components/records/useEditor';
import { optionsOf } from '../../ui/option';
import { RupeeField } from '../../ui/RupeeField';
import { SelectField } from '../../ui/SelectField';
import { TextField } from '../../ui/TextField';
import { useZodForm } from '../../ui/useZodForm';

const KEPT = 'Bookings that have it already keep their price.';

export function ExtraDialog({ record, onClose }: EditorProps<Extra>) {
  const form = useZodForm(extraInput, record ?? { name: '', unit: 'trip' });
  const { control } = form;
  return (
    <RecordDialog
      noun="extra"
      description={record && KEPT}
      calls={extrasApi}
      record={record}
      form={form}
      onClose={onClose}
      ifDeleted={KEPT}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Oxygen, freezer box, event standby…"
      />
      <RupeeField control={control} name="price" label="Price" />
      <SelectField
        pills
        control={control}
        name="unit"
        label="Charged"
        options={optionsOf({ trip: 'By the trip', hour: 'By the hour', km: 'By the km' })}
      />
    </RecordDialog>
  );
}
