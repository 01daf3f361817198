import { cardName, type RateCard } from '@ambufleet/core/api/rateCards';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { AgreedFareField } from '../../../components/bookings/AgreedFareField';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/Field';
import { Segments } from '../../../ui/Segments';
import { Column, Row } from '../../../ui/Stack';
import type { BookingFormState } from '../formSchema';
import type { Pricing } from '../usePricing';
import { ExtrasField } from './ExtrasField';

interface PriceProps {
  form: BookingFormState;
  pricing: Pricing;
}

function CardField({ form: { control }, pricing: { cards, defaultCardId, terms } }: PriceProps) {
  const { field, fieldState } = useController({ control, name: 'rateCardId' });
  const isMixed = cards.some(({ hospitalId }) => hospitalId === null);
  const nameOf = (card: RateCard) => `${cardName(card)}${isMixed && card.hospitalId ? ' (hospital)' : ''}`;
  return (
    <Field label="Rate card" error={fieldState.error?.message}>
      <Segments
        label="Rate card"
        options={cards.map((card) => ({ value: card.id, label: nameOf(card) }))}
        value={terms.rateCard?.id}
        onChange={(id) => field.onChange(id === defaultCardId ? null : id)}
      />
    </Field>
  );
}

/** Another card, extras and an agreed fare: one button until they are wanted. */
export function PriceOptions({ form, pricing }: PriceProps) {
  const { control } = form;
  const { cards, extras, terms, isDesk } = pricing;
  const [rateCardId, wanted, agreedFare] = useWatch({
    control,
    name: ['rateCardId', 'extras', 'agreedFare'],
  });
  const [isOpened, setOpened] = useState(false);
  if (!isOpened && (rateCardId !== null || wanted.length > 0 || agreedFare !== null)) setOpened(true);
  const choices = [
    isDesk && 'agreed fare',
    extras.length > 0 && 'extras',
    cards.length > 1 && 'rate card',
  ].filter(Boolean);
  if (choices.length === 0) return null;
  if (!isOpened) {
    return (
      <Row>
        <Button
          size="small"
          kind="secondary"
          icon={IndianRupee}
          label={`Price: ${choices.join(', ')}…`}
          onPress={() => setOpened(true)}
        />
      </Row>
    );
  }
  return (
    <Column gap="md" role="group" aria-label="Price">
      {cards.length > 1 && <CardField form={form} pricing={pricing} />}
      {extras.length > 0 && <ExtrasField form={form} offered={extras} />}
      {isDesk && <AgreedFareField control={control} name="agreedFare" terms={terms} />}
    </Column>
  );
}
