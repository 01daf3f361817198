import { useController, type FieldValues } from 'react-hook-form';
import { Field, ruleBroken, type Bound } from './Field';
import type { Option } from './option';
import { Segments } from './Segments';
import { Select } from './Select';

interface SelectFieldProps<Values extends FieldValues, Output> extends Bound<Values, Output> {
  options: readonly Option[];
  /** Names the choice of nothing, which the form holds as null. */
  none?: string;
  /** Shows a few options as pills, in place of a drop-down. */
  pills?: boolean;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  rule,
  options,
  none,
  pills,
}: SelectFieldProps<Values, Output>) {
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  const choice = {
    label,
    options: none === undefined ? options : [{ value: '', label: none }, ...options],
    value: field.value ?? '',
    onChange: (value: string) => field.onChange(value || null),
  };
  return (
    <Field
      label={label}
      hint={hint}
      error={
        ruleBroken(error, rule) ??
        (error && !field.value && error.type !== 'server' ? 'is required' : error?.message)
      }
    >
      {pills ? <Segments {...choice} /> : <Select {...choice} invalid={!!error} />}
    </Field>
  );
}
