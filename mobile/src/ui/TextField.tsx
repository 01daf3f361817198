import { useController, type FieldValues } from 'react-hook-form';
import { Field, ruleBroken, type Bound } from './Field';
import { Input, type InputProps } from './Input';

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  rule,
  ...input
}: Bound<Values, Output> & InputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={ruleBroken(error, rule) ?? error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={!!error}
        {...input}
      />
    </Field>
  );
}
