import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { gap } from '../theme';
import { useFaultFrame } from './faults';
import { FieldFault, type Bound } from './Field';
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
  const frame = useFaultFrame(error?.message);
  return (
    <View {...frame} style={{ gap: gap.xs }}>
      <Toggle label={label} hint={hint} value={!!field.value} onChange={field.onChange} />
      {!!error?.message && <FieldFault label={label} error={error.message} />}
    </View>
  );
}
