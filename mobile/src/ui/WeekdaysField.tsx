import { WEEKDAY_NAMES } from '@ambufleet/core/api/demand';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip } from './Chip';
import { Field, type Bound } from './Field';
import { Row } from './Stack';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

/** The form holds a list of days, with 0 for Sunday. */
export function WeekdaysField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: Bound<Values, Output>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const chosen: number[] = value;
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Row wrap gap="xs">
        {MONDAY_FIRST.map((day) => (
          <Chip
            key={day}
            label={WEEKDAY_NAMES[day]!}
            selected={chosen.includes(day)}
            style={{ flexGrow: 1, paddingHorizontal: 0 }}
            onPress={() =>
              onChange(chosen.includes(day) ? chosen.filter((other) => other !== day) : [...chosen, day])
            }
          />
        ))}
      </Row>
    </Field>
  );
}
