import { useController, type FieldValues } from 'react-hook-form';
import type { Bound } from './Field';
import { Column } from './Stack';
import { Text } from './Text';
import { Toggle } from './Toggle';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: Bound<Values, Output>) {
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Column gap="xs">
      <Toggle label={label} hint={hint} value={!!field.value} onChange={field.onChange} />
      {error && (
        <Text variant="caption" tone="red" role="alert">
          {error.message}
        </Text>
      )}
    </Column>
  );
}
