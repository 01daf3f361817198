import { formatIst } from '@ambufleet/core/time';
import { useController, type FieldValues } from 'react-hook-form';
import { DateTimeInput } from './DateTimeInput';
import { Field, type Bound } from './Field';
import { WALL_FORMATS, type DateTimeMode } from './inputProps';

/** The form may start with an ISO time, and gets Indian wall time with no zone, which the API reads as such. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  mode = 'datetime',
}: Bound<Values, Output> & { mode?: DateTimeMode }) {
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  const held: string = field.value ?? '';
  return (
    <Field label={label} hint={hint} error={error && !held ? 'is required' : error?.message}>
      <DateTimeInput
        label={label}
        mode={mode}
        value={held.endsWith('Z') ? formatIst(held, WALL_FORMATS[mode]) : held}
        onChange={field.onChange}
        invalid={!!error}
      />
    </Field>
  );
}
