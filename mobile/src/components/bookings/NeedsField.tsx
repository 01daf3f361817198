import { NEED_NAMES, NEEDS, type Need } from '@ambufleet/core/api/needs';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Field, type Bound } from '../../ui/Field';
import { Row } from '../../ui/Stack';

type NeedsFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> & {
  /** The label of a button that stands in for it while nothing is ticked. */
  foldedAs?: string;
};

/** Ticks what a patient needs, or what a vehicle carries. */
export function NeedsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  foldedAs,
}: NeedsFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const ticked = (field.value ?? []) as Need[];
  const [isOpened, setOpened] = useState(false);

  function toggle(need: Need): void {
    setOpened(true);
    field.onChange(NEEDS.filter((other) => ticked.includes(other) !== (other === need)));
  }

  if (foldedAs && !isOpened && ticked.length === 0) {
    return (
      <Row>
        <Button size="small" kind="secondary" icon={Plus} label={foldedAs} onPress={() => setOpened(true)} />
      </Row>
    );
  }
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row wrap gap="xs" role="group" aria-label={label}>
        {NEEDS.map((need) => (
          <Chip
            key={need}
            label={NEED_NAMES[need]}
            selected={ticked.includes(need)}
            onPress={() => toggle(need)}
          />
        ))}
      </Row>
    </Field>
  );
}
