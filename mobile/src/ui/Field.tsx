import type { ReactNode } from 'react';
import type { Control, FieldError, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { gap } from '../theme';
import { useFaultFrame } from './faults';
import { Text } from './Text';

/** What every field that is bound to a form takes. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** What to enter, as a whole sentence. A translated form shows it in place of the schema's English. */
  rule?: string;
}

/** The server's own refusal says more than the rule does. */
export function ruleBroken(error: FieldError | undefined, rule: string | undefined): string | undefined {
  return error && error.type !== 'server' ? rule : undefined;
}

interface FieldProps {
  label: string;
  hint?: string;
  /** A sentence, or the end of one that starts with the label, such as "is required". */
  error?: string;
  children: ReactNode;
}

export function FieldFault({ label, error }: { label: string; error: string }) {
  return (
    <Text variant="caption" tone="red" role="alert">
      {/^[a-z]/.test(error) ? `${label.replace(/ \(.*\)$/, '')} ${error}` : error}
    </Text>
  );
}

export function Field({ label, hint, error, children }: FieldProps) {
  const frame = useFaultFrame(error);
  return (
    <View {...frame} style={{ gap: gap.xs }}>
      <Text variant="strong">{label}</Text>
      {children}
      {error ? (
        <FieldFault label={label} error={error} />
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}
