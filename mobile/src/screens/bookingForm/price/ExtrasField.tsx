import type { ExtraUnit } from '@ambufleet/core/api/extras';
import { useController } from 'react-hook-form';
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
  const { field, fieldState } = useController({ control, name: 'extras' });
  const isTicked = (id: string) => field.value.some(({ extraId }) => extraId === id);
  const toggle = (id: string) =>
    field.onChange(
      isTicked(id)
        ? field.value.filter(({ extraId }) => extraId !== id)
        : [...field.value, { extraId: id, quantity: null }],
    );
  return (
    <>
      <Field label="Extras" error={fieldState.error?.message}>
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
      {field.value.length > 0 && (
        <Grid least={150}>
          {field.value.map(({ extraId }, index) => {
            const extra = offered.find(({ id }) => id === extraId);
            return (
              extra && (
                <NumberField
                  key={`${extraId} ${index}`}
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
