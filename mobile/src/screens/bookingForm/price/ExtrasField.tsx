import type { ExtraUnit } from '@ambufleet/core/api/extras';
import { useFieldArray, useFormState } from 'react-hook-form';
import { formatExtraPrice } from '../../../text/fare';
import { Chip } from '../../../ui/Chip';
import { Field } from '../../../ui/Field';
import { Grid } from '../../../ui/Grid';
import { NumberField } from '../../../ui/NumberField';
import { Row } from '../../../ui/Stack';
import type { BookingFormState } from '../formSchema';
import type { Pricing } from '../usePricing';

const QUANTITIES: Record<ExtraUnit, { label: string; placeholder: string }> = {
  trip: { label: 'how many', placeholder: '1' },
  hour: { label: 'hours', placeholder: '1' },
  km: { label: 'km', placeholder: 'The whole route' },
};

export function ExtrasField({
  form: { control },
  offered,
}: {
  form: BookingFormState;
  offered: Pricing['extras'];
}) {
  const { fields, append, remove } = useFieldArray({ control, name: 'extras' });
  const { errors } = useFormState({ control, name: 'extras' });
  const placeOf = (id: string) => fields.findIndex(({ extraId }) => extraId === id);
  const isTicked = (id: string) => placeOf(id) >= 0;
  const toggle = (id: string) =>
    isTicked(id) ? remove(placeOf(id)) : append({ extraId: id, quantity: null }, { shouldFocus: false });
  return (
    <>
      <Field label="Extras" error={(errors.extras?.root ?? errors.extras)?.message}>
        <Row wrap gap="xs" role="group" aria-label="Extras">
          {offered.map((extra) => (
            <Chip
              key={extra.id}
              label={`${extra.name}, ${formatExtraPrice(extra)}`}
              selected={isTicked(extra.id)}
              onPress={() => toggle(extra.id)}
            />
          ))}
        </Row>
      </Field>
      {fields.length > 0 && (
        <Grid least={150}>
          {fields.map(({ id: key, extraId }, index) => {
            const extra = offered.find(({ id }) => id === extraId);
            return (
              extra && (
                <NumberField
                  key={key}
                  control={control}
                  name={`extras.${index}.quantity`}
                  label={`${extra.name}: ${QUANTITIES[extra.unit].label}`}
                  placeholder={QUANTITIES[extra.unit].placeholder}
                />
              )
            );
          })}
        </Grid>
      )}
    </>
  );
}
