import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, ruleBroken, type Bound } from './Field';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface Notation {
  /** NaN for what cannot be read. */
  read: (typed: string) => number;
  write: (value: number) => string;
  unreadable: string;
}

const DECIMAL: Notation = {
  read: (typed) => (/^-?(\d+\.?\d*|\.\d+)$/.test(typed) ? Number(typed) : NaN),
  write: String,
  unreadable: 'must be a number',
};

type NumberFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> &
  InputProps & { unit?: string; notation?: Notation };

/** The form holds a number, or null while the box is blank. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  rule,
  unit,
  notation = DECIMAL,
  ...input
}: NumberFieldProps<Values, Output>) {
  const {
    field: { ref, value: held, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const value: number | null = held ?? null;
  const [typed, setTyped] = useState('');
  const read = (text: string) => (text.trim() === '' ? null : notation.read(text.trim()));
  const written = value === null || Number.isNaN(value) ? '' : notation.write(value);

  let message = error?.message;
  if (error?.type === 'invalid_type' && value === null) message = 'is required';
  if (error && Number.isNaN(value)) message = notation.unreadable;

  return (
    <Field label={label} hint={hint} error={ruleBroken(error, rule) ?? message}>
      <Input
        ref={ref}
        aria-label={label}
        inputMode="decimal"
        // "12." stays as typed for as long as it means what the form holds.
        value={Object.is(read(typed), value) ? typed : written}
        onChangeText={(text) => {
          setTyped(text);
          onChange(read(text));
        }}
        onBlur={onBlur}
        invalid={!!error}
        after={
          unit !== undefined && (
            <Text tone="muted" style={{ flexShrink: 0 }}>
              {unit}
            </Text>
          )
        }
        {...input}
      />
    </Field>
  );
}
