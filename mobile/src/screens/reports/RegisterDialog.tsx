import { registerApi } from '@ambufleet/core/api/reports';
import { spreadsheetFormat } from '@ambufleet/core/api/tables';
import { fromIst } from '@ambufleet/core/time';
import { z } from 'zod';
import { api } from '../../data/api';
import { download } from '../../data/download';
import { formatDate } from '../../text/format';
import { FormDialog } from '../../ui/FormDialog';
import { optionsOf } from '../../ui/option';
import { SelectField } from '../../ui/SelectField';
import { SwitchField } from '../../ui/SwitchField';
import { Text } from '../../ui/Text';
import { useZodForm } from '../../ui/useZodForm';

const choices = z.object({ format: spreadsheetFormat, patientNames: z.boolean() });
const FORMATS = optionsOf({ xlsx: 'Excel', csv: 'CSV' });

export function RegisterDialog({ from, to, onClose }: { from: string; to: string; onClose: () => void }) {
  const form = useZodForm(choices, { format: 'xlsx', patientNames: false });
  const { control } = form;
  return (
    <FormDialog
      title="Trip register"
      description={`${formatDate(fromIst(from))} to ${formatDate(fromIst(to))}`}
      saveLabel="Download"
      form={form}
      onSave={(chosen) =>
        download(`Trip register ${from} to ${to}`, chosen.format, (options) =>
          api(registerApi.export, { ...options, query: { from, to, ...chosen } }),
        )
      }
      onClose={onClose}
    >
      <Text>
        One row for each trip that ended on these dates, with its times, stops, crew, fare lines, payments and
        balance. A whole year can take a minute.
      </Text>
      <SelectField pills control={control} name="format" label="File" options={FORMATS} />
      <SwitchField
        control={control}
        name="patientNames"
        label="Include patient names"
        hint="With the hospitals’ references for them. The audit trail records that you asked."
      />
    </FormDialog>
  );
}
