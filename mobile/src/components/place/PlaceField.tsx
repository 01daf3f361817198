import type { FoundPlace } from '@ambufleet/core/api/places';
import type { Point } from '@ambufleet/core/geo';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type Bound } from '../../ui/Field';
import { Input } from '../../ui/Input';
import { Text } from '../../ui/Text';
import { CarriagewayChoice } from './CarriagewayChoice';
import { directionsWith, MAX_DIRECTIONS_LENGTH, type ChosenPlace } from './chosenPlace';
import { PlaceBox } from './PlaceBox';

type PlaceFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> & {
  near?: Point | null;
  offersUsualDrops?: boolean;
  hospitalsNear?: Point | null;
  autoFocus?: boolean;
  /** Blank is then allowed, so words that name no place yet are held in the form, for its rules to refuse. */
  optional?: boolean;
  /** Adds a box for the driver's directions, which the form holds in the place. */
  withDirections?: boolean;
  /** Where a patient is fetched from, which may be on a flyover and not under it. */
  withCarriageway?: boolean;
  /** For a form that holds the directions in a field of their own. */
  onFound?: (found: FoundPlace) => void;
};

/** The place box as a form's field. The form holds `{address, lat, lon, approximate}`, or null until one is chosen. */
export function PlaceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  optional,
  withDirections,
  withCarriageway,
  onFound,
  ...box
}: PlaceFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const place = (typeof value === 'object' ? value : null) as (ChosenPlace & { directions?: string }) | null;
  const [typed, setTyped] = useState('');
  return (
    <Field label={label} hint={hint} error={error && 'Search for the place and choose it from the list.'}>
      <PlaceBox
        ref={ref}
        label={label}
        invalid={!!error}
        value={{ place, text: place?.address ?? typed }}
        onChange={(next, found) => {
          setTyped(next.text);
          if (found && withDirections) onChange({ ...next.place, directions: directionsWith(null, found) });
          else onChange(next.place ?? ((optional && next.text.trim()) || null));
          if (found) onFound?.(found);
        }}
        {...box}
      />
      {withCarriageway && place && (
        <CarriagewayChoice
          label={label}
          place={place}
          onChange={(carriageway) => onChange({ ...place, carriageway })}
        />
      )}
      {withDirections && place && (
        <Input
          aria-label={`Directions for ${label}`}
          placeholder="Directions: gate, ward, floor"
          value={place.directions ?? ''}
          maxLength={MAX_DIRECTIONS_LENGTH}
          onChangeText={(directions) => onChange({ ...place, directions })}
        />
      )}
      {place?.approximate && (
        <Text variant="caption" tone="amber">
          Approximate: the middle of the area.
        </Text>
      )}
    </Field>
  );
}
