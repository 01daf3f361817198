import type { Point } from '@ambufleet/core/geo';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type Bound } from '../../ui/Field';
import type { ChosenPlace } from './chosenPlace';
import { PlaceBox } from './PlaceBox';

type PlaceFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> & {
  near?: Point | null;
  offersUsualDrops?: boolean;
  hospitalsNear?: Point | null;
  autoFocus?: boolean;
  /** Blank is then allowed, so words that name no place yet are held in the form, for its rules to refuse. */
  optional?: boolean;
};

/** The place box as a form's field. The form holds `{address, lat, lon, approximate}`, or null until one is chosen. */
export function PlaceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  optional,
  ...box
}: PlaceFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const place = (typeof value === 'object' ? value : null) as ChosenPlace | null;
  const [typed, setTyped] = useState('');
  return (
    <Field label={label} hint={hint} error={error && 'Search for the place and choose it from the list.'}>
      <PlaceBox
        ref={ref}
        label={label}
        invalid={!!error}
        value={{ place, text: place?.address ?? typed }}
        onChange={(next) => {
          setTyped(next.text);
          onChange(next.place ?? ((optional && next.text.trim()) || null));
        }}
        {...box}
      />
    </Field>
  );
}
